name: Man gnan do kâmin
description: "Une sauce qui ne mijote pas : les feuilles bouillies sont malaxées à la main avec l’afitin, l’oignon cru et l’huile rouge. On la mange tiède, à même la calebasse."
aliases: [Mangnignan, Mangnigan, Sauce feuilles dans la jarre]
country: Bénin
region: Ouidah et Bohicon
category: sauce
course: main
moodTags: [light, smoky, spicy]
difficulty: 1
prepMin: 25
cookMin: 15
servings: 4
servedWith: [pate-blanche, akassa, lio]
ingredients:
  - {quantity: 400, unit: g, name: feuilles d’amanvivè}
  - {quantity: 300, unit: g, name: poisson fumé}
  - {quantity: 1, name: oignon rouge}
  - {quantity: 1, name: tomate}
  - {quantity: 1, quantityMax: 2, name: piments rouges}
  - {quantity: 1, unit: tbsp, name: afitin}
  - {quantity: 6, unit: cl, name: huile rouge}
  - {quantity: 0.75, unit: tsp, name: sel}
  - {name: eau}
steps:
  - text: Mettez une marmite d’eau à bouillir. Émincez les feuilles d’amanvivè, puis frottez-les et rincez-les plusieurs fois, jusqu’à ce qu’elles ne moussent plus.
  - text: Faites bouillir les feuilles à découvert, jusqu’à ce qu’elles soient tendres et juste un peu amères.
    timerMin: 10
  - text: Pendant ce temps, posez le poisson fumé et l’afitin côte à côte sur une assiette. Couvrez et chauffez-les à cœur au-dessus d’une casserole frémissante.
    timerMin: 8
  - text: Égouttez les feuilles et laissez-les tiédir, puis pressez-les jusqu’à la dernière goutte.
    timerMin: 5
  - text: Dans une calebasse ou un saladier, écrasez l’afitin réchauffé avec le piment rouge et le sel.
  - text: Ajoutez la tomate en tout petits dés, l’oignon rouge en fines lamelles et l’huile rouge.
  - text: Enfilez un gant, à cause du piment, et malaxez les feuilles dans cet assaisonnement jusqu’à ce que toutes brillent.
  - text: Ôtez les arêtes du poisson. Émiettez-en la moitié dans les feuilles, posez le reste dessus et servez sans attendre.
