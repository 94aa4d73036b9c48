name: Nyama choma
description: "Des côtes de chèvre, du sel et une braise patiente : le rendez-vous du week-end à Nairobi. La viande se découpe sur la planche et se partage avec les doigts."
aliases: [Chèvre grillée]
country: Kenya et Tanzanie
region: Afrique de l’Est
category: grill
course: main
moodTags: [smoky, hearty, mild]
difficulty: 2
prepMin: 40
cookMin: 80
servings: 4
servedWith: [kachumbari, sukuma-wiki, pate-blanche]
ingredients:
  - {quantity: 1600, unit: g, name: côtes de chèvre}
  - {quantity: 1, name: citron}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 25, unit: cl, name: eau}
  - {quantity: 3, unit: tsp, name: sel}
steps:
  - text: Allumez le charbon dehors. Quand il est gris, poussez-le d’un côté du barbecue pour ménager une zone de chaleur douce.
    timerMin: 25
  - text: Pendant qu’il prend, gardez les côtes de chèvre en grands pans. Entaillez le gras et frottez-les avec un tiers du sel.
  - text: Tiédissez l’eau et mêlez-y l’ail écrasé, le jus du citron et un autre tiers du sel, pour faire une saumure.
  - text: Saisissez la viande au-dessus des braises jusqu’à ce que les deux faces soient colorées.
    timerMin: 10
  - text: Déplacez-la vers la zone douce, os dessous. Rôtissez en la retournant et en l’aspergeant de saumure tous les quarts d’heure, et rechargez le feu au besoin.
    timerMin: 60
  - text: Quand la chair se rétracte sur les os (au moins 63 °C à cœur), cessez d’arroser et repassez-la sur les braises pour faire croustiller le gras.
    timerMin: 5
  - text: Laissez reposer sur une planche propre.
    timerMin: 10
  - text: Séparez les os, taillez les parties charnues en bouchées et servez avec le reste du sel en petit tas, pour y tremper chaque morceau.
