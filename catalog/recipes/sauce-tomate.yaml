name: Sauce tomate béninoise
description: La première sauce que l’on apprend, celle qui va avec tout. Son secret tient à la viande, bouillie puis frite avant de rejoindre la tomate.
aliases: [Nùsúnnú, Tomato stew]
country: Bénin
category: sauce
course: main
moodTags: [comforting, hearty, mild]
difficulty: 1
prepMin: 15
cookMin: 90
servings: 4
servedWith: [pate-blanche, riz-blanc, piron, akassa]
ingredients:
  - {quantity: 600, unit: g, name: bœuf}
  - {quantity: 8, name: tomates}
  - {quantity: 20, unit: g, name: concentré de tomate}
  - {quantity: 2, name: oignons}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 15, unit: g, name: gingembre}
  - {quantity: 1, name: piment vert}
  - {quantity: 1, unit: feuille, name: laurier}
  - {quantity: 8, unit: cl, name: huile}
  - {quantity: 60, unit: cl, name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
steps:
  - text: Coupez le bœuf en gros cubes. Écrasez l’ail et le gingembre, puis mélangez-les à la viande avec le sel.
  - text: Mettez la viande dans une marmite avec l’eau et le laurier. Couvrez et laissez mijoter jusqu’à ce qu’elle soit tendre.
    timerMin: 50
  - text: Pendant ce temps, mixez les tomates avec les oignons.
  - text: Sortez la viande et épongez-la bien. Versez le bouillon dans un bol et essuyez la marmite.
  - text: Chauffez-y l’huile et faites frire les morceaux jusqu’à ce qu’ils soient bien bruns, puis retirez-les.
    timerMin: 6
  - text: Baissez le feu et versez la purée et le concentré de tomate, en prenant garde aux éclaboussures. Laissez réduire jusqu’à ce que la sauce fonce et perde son acidité.
    timerMin: 18
  - text: Allongez avec le bouillon, remettez la viande et ajoutez le piment vert entier. Laissez frémir jusqu’à ce que la sauce soit brillante, mais encore coulante.
    timerMin: 10
