name: Gboma dessi
description: Des feuilles de gboma fondantes, à peine amères, enrobées de tomate et d’huile rouge avec du poisson fumé et du crabe. C’est la sauce de tous les jours dans les maisons du Sud.
aliases: [Sauce gboma, Gboman, Gbòmá, Sauce légumes]
country: Bénin
region: Sud
category: sauce
course: main
moodTags: [comforting, smoky]
difficulty: 1
prepMin: 15
cookMin: 30
servings: 4
servedWith: [pate-blanche, akassa, ablo, riz-blanc]
ingredients:
  - {quantity: 500, unit: g, name: feuilles de gboma}
  - {quantity: 300, unit: g, name: poisson fumé}
  - {quantity: 2, name: crabes}
  - {quantity: 4, name: tomates}
  - {quantity: 1, name: oignon}
  - {quantity: 1, quantityMax: 2, name: piments rouges}
  - {quantity: 2, unit: gousse, name: ail}
  - {quantity: 8, unit: cl, name: huile rouge}
  - {quantity: 1, unit: tbsp, name: poudre de crevettes}
  - {quantity: 1, unit: tsp, name: sel}
  - {name: eau}
steps:
  - text: Mettez une grande marmite d’eau à bouillir. Pendant ce temps, équeutez les feuilles de gboma, lavez-les et coupez-les en lanières.
  - text: Plongez les lanières dans la marmite et laissez bouillir à découvert, jusqu’à ce qu’une nervure s’écrase entre les doigts.
    timerMin: 6
  - text: Égouttez les feuilles, rafraîchissez-les et pressez-les fort entre vos mains, sinon elles noieront la sauce.
  - text: Écrasez les tomates avec l’oignon, l’ail et les piments rouges, à la meule ou au mixeur.
  - text: Brossez les crabes, ôtez la carapace et les branchies, puis fendez-les. Coupez le poisson fumé en gros morceaux, sans les arêtes.
  - text: Chauffez l’huile rouge sans la faire fumer. Versez la purée, ajoutez le sel et laissez épaissir à feu vif en remuant.
    timerMin: 5
  - text: Ajoutez les crustacés et la poudre de crevettes. Couvrez et cuisez à feu moyen, jusqu’à ce que les pinces soient rouges et la chair opaque.
    timerMin: 10
  - text: Démêlez les feuilles dans la sauce, mélangez et posez les morceaux de poisson dessus.
  - text: Laissez mijoter à découvert jusqu’à ce que l’huile perle sur les bords, puis servez.
    timerMin: 5
