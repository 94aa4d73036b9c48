name: Poulet bicyclette braisé
description: Le poulet qui a couru dans la cour a la chair ferme et beaucoup de goût. On l’attendrit d’abord à la marmite avec ses aromates, puis la braise lui donne sa peau acajou.
aliases: [Poulet braisé, Poulet local grillé, Grilled chicken]
country: Bénin
category: grill
course: main
moodTags: [smoky, hearty]
difficulty: 2
prepMin: 90
cookMin: 80
servings: 4
servedWith: [amiwo, bomiwo, aloko, riz-au-gras, piment-vert]
ingredients:
  - {quantity: 1.3, unit: kg, name: poulet bicyclette}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 30, unit: g, name: gingembre}
  - {quantity: 2, name: oignons rouges}
  - {quantity: 1, name: piment rouge}
  - {quantity: 2, unit: tsp, name: sel}
  - {quantity: 0.5, unit: tsp, name: poivre}
  - {quantity: 2, unit: feuille, name: laurier}
  - {quantity: 50, unit: cl, name: eau}
  - {quantity: 4, unit: cl, name: huile}
steps:
  - text: Sans le rincer, fendez le poulet bicyclette le long du dos et aplatissez-le avec la paume. Lavez ensuite vos mains et la planche.
  - text: Écrasez en purée l’ail, le gingembre pelé, le piment rouge et la moitié des oignons rouges avec le sel et le poivre.
  - text: Frottez-en la volaille, jusque sous la peau, et laissez-la mariner au réfrigérateur.
    timerMin: 60
  - text: Couchez-la dans une large marmite avec sa marinade, le laurier et l’eau. Faites mijoter à couvert, en la retournant une fois, jusqu’à ce qu’un couteau entre bien dans la cuisse.
    timerMin: 45
  - text: Vers la fin de cette cuisson, allumez le charbon, toujours dehors, et attendez qu’il se couvre de cendre ; à défaut, chauffez le gril du four.
    timerMin: 20
  - text: Sortez la volaille et faites bouillir le jus de la marmite avec l’huile, jusqu’à ce qu’il nappe la cuillère.
    timerMin: 10
  - text: Grillez la volaille sur braise moyenne en la retournant et en la badigeonnant de ce jus. La peau doit être bien brune et la cuisse à 74 °C au moins.
    timerMin: 20
  - text: Laissez reposer sur un plateau, puis servez avec le reste des oignons rouges en rondelles.
    timerMin: 5
