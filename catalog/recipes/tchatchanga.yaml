name: Tchatchanga
description: Le mouton grillé des coins de rue, à la nuit tombée. Enrobé d’épices et de kluiklui pilé, à base d’arachide, il se mange brûlant dans son papier, avec de l’oignon cru.
aliases: [Tchantchanga, Tchachanga, Chachenga, Cacawungá, Suya]
country: Bénin
category: grill
course: main
moodTags: [spicy, smoky, streetFood]
difficulty: 2
prepMin: 85
cookMin: 15
servings: 4
servedWith: [akassa, igname-frite, piment-vert]
ingredients:
  - {quantity: 800, unit: g, name: mouton}
  - {quantity: 80, unit: g, name: poudre de kluiklui}
  - {quantity: 3, unit: tsp, name: piment en poudre}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 20, unit: g, name: gingembre}
  - {quantity: 6, unit: cl, name: huile d’arachide}
  - {quantity: 1, name: oignon rouge}
  - {quantity: 1, name: piment vert}
  - {quantity: 1.25, unit: tsp, name: sel}
steps:
  - text: Choisissez du mouton tendre, dans le gigot, et taillez-le en fines lamelles en gardant un peu de gras.
  - text: Écrasez l’ail et le gingembre avec le sel et la moitié de l’huile d’arachide. Massez-en la viande et laissez mariner au réfrigérateur.
    timerMin: 60
  - text: Pendant ce temps, faites tremper des piques en bois. Vers la fin de l’attente, allumez le charbon, toujours dehors, et laissez-le se couvrir de cendre.
  - text: Mélangez la poudre de kluiklui et le piment en poudre. Mettez-en le tiers de côté pour la table, loin de la viande crue.
  - text: Délayez un peu du mélange restant dans le reste de l’huile d’arachide, pour arroser.
  - text: Enfilez les lamelles en accordéon sur les piques, puis roulez-les dans ce qui reste d’épices.
  - text: Grillez les brochettes sur des braises moyennes, en les tournant et en les badigeonnant, jusqu’à ce que les bords croustillent (63 °C à cœur au moins).
    timerMin: 12
  - text: Laissez-les reposer sur du papier, le temps de couper l’oignon rouge en anneaux et d’émincer le piment vert.
    timerMin: 3
  - text: Servez avec ces crudités et la poudre réservée, en petit tas pour y tremper chaque bouchée.
