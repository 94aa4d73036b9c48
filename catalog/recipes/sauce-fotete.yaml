name: Sauce fotètè
description: L’amarante est une feuille tendre, sans amertume, qui cuit en un instant. Avec des dés de tomate et du poisson fumé, elle fait un dîner simple qui plaît aux enfants.
aliases: [Fɔtɛtɛ nùsúnnú, Tɛtɛ̀, Sauce d’amarante, Ẹ̀fọ́ tẹ̀tẹ̀]
country: Bénin
region: Sud
category: sauce
course: main
moodTags: [light, mild, budget]
difficulty: 1
prepMin: 15
cookMin: 20
servings: 4
servedWith: [pate-blanche, akassa, riz-blanc]
ingredients:
  - {quantity: 600, unit: g, name: feuilles de fotètè}
  - {quantity: 250, unit: g, name: poisson fumé}
  - {quantity: 4, name: tomates}
  - {quantity: 1, name: oignon}
  - {quantity: 1, name: piment vert}
  - {quantity: 1, unit: tbsp, name: afitin}
  - {quantity: 6, unit: cl, name: huile}
  - {quantity: 0.75, unit: tsp, name: sel}
  - {name: eau}
steps:
  - text: Mettez de l’eau à bouillir. Triez les feuilles de fotètè en gardant les pointes tendres, lavez-les plusieurs fois et coupez-les grossièrement.
  - text: Arrosez-les d’eau bouillante dans une bassine et attendez qu’elles retombent.
    timerMin: 2
  - text: Égouttez les feuilles et pressez-les doucement, car elles sont fragiles.
  - text: Coupez les tomates en dés et émincez l’oignon. Ôtez les arêtes du poisson fumé et émiettez-en la moitié.
  - text: Chauffez l’huile et faites-y blondir l’oignon avec l’afitin.
    timerMin: 3
  - text: Ajoutez les tomates, le sel et le piment vert, entier pour qu’il parfume sans piquer. Cuisez à feu moyen, jusqu’à ce que les dés s’affaissent.
    timerMin: 7
  - text: Ajoutez tout le poisson, couvrez et laissez-le s’attendrir dans la sauce.
    timerMin: 3
  - text: Retirez le piment, incorporez les feuilles et réchauffez à découvert. Arrêtez le feu tant qu’elles sont bien vertes.
    timerMin: 3
