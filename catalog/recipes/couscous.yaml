name: Couscous aux sept légumes
description: "Le couscous du vendredi à Casablanca : une graine légère, passée trois fois à la vapeur du bouillon, sous l’agneau et les légumes. Les pois chiches trempent dès la veille."
aliases: [Seksou, Kesksou, Couscous bidaoui]
country: Maroc
region: Afrique du Nord
category: festive
course: main
moodTags: [hearty, comforting, mild]
difficulty: 3
prepMin: 520
cookMin: 145
servings: 6
servedWith: []
ingredients:
  - {quantity: 750, unit: g, name: semoule de couscous}
  - {quantity: 1000, unit: g, name: agneau}
  - {quantity: 150, unit: g, name: pois chiches secs}
  - {quantity: 2, name: oignons}
  - {quantity: 2, name: tomates}
  - {quantity: 4, name: carottes}
  - {quantity: 3, name: navets}
  - {quantity: 3, name: courgettes}
  - {quantity: 500, unit: g, name: courge}
  - {quantity: 400, unit: g, name: chou blanc}
  - {quantity: 0.5, unit: botte, name: coriandre}
  - {quantity: 2, unit: tsp, name: gingembre moulu}
  - {quantity: 1, unit: tsp, name: curcuma}
  - {quantity: 8, unit: cl, name: huile d’olive}
  - {quantity: 40, unit: g, name: beurre}
  - {quantity: 3.2, unit: l, name: eau}
  - {quantity: 4, unit: tsp, name: sel}
  - {quantity: 1, unit: tsp, name: poivre}
steps:
  - text: La veille, mettez les pois chiches secs à tremper, largement couverts, pour au moins 8 heures. Égouttez-les.
  - text: Dans le bas du couscoussier, dorez l’agneau en morceaux et les oignons émincés avec la moitié de l’huile d’olive, le gingembre moulu, le curcuma et le poivre.
    timerMin: 10
  - text: Ajoutez les tomates râpées, la coriandre ficelée, les pois égouttés et les trois quarts de l’eau. Faites bouillir fort au moins 10 minutes.
    timerMin: 10
  - text: Ajoutez la moitié du sel, couvrez et laissez mijoter, jusqu’à ce que la viande commence à s’attendrir.
    timerMin: 35
  - text: Roulez la semoule de couscous avec le reste de l’huile d’olive et un tiers de l’eau restante, jusqu’à ce que les grains se détachent.
  - text: Cuisez-la dans le panier, à découvert, sur le bouillon. Lancez le minuteur quand la vapeur la traverse.
    timerMin: 20
  - text: Renversez-la dans un grand plat, défaites les mottes à la cuillère et aspergez-la de la moitié de l’eau restante, avec le reste du sel.
  - text: Plongez dans le bouillon les carottes fendues en long, avec les navets et le chou blanc en quartiers.
  - text: Remettez la graine au-dessus pour une deuxième vapeur, jusqu’à ce qu’elle soit bien gonflée.
    timerMin: 20
  - text: Renversez-la de nouveau et égrenez-la avec le reste de l’eau.
  - text: "Ajoutez au bouillon les courgettes fendues et la courge en quartiers, puis donnez la dernière vapeur : tout doit être fondant."
    timerMin: 20
  - text: Mêlez le beurre à la graine et dressez-la en dôme, la viande et les pois au centre, les légumes en rayons. Arrosez de bouillon et servez le reste en bol.
