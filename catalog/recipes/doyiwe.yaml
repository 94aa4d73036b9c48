name: Doyiwé
description: Ce petit haricot rare, qui mûrit sous terre, se réserve aux fêtes et aux invités de marque. On le garde entier et fondant, sous une friture de tomate à la viande.
aliases: [Doyi, Cassoulet béninois, Lentille de terre]
country: Bénin
region: Zou et Collines
category: festive
course: main
moodTags: [comforting, hearty, mild]
difficulty: 2
prepMin: 500
cookMin: 105
servings: 4
servedWith: [dja, poulet-bicyclette-braise, riz-blanc]
ingredients:
  - {quantity: 400, unit: g, name: doyiwé}
  - {quantity: 400, unit: g, name: bœuf}
  - {quantity: 6, name: tomates}
  - {quantity: 2, name: oignons}
  - {quantity: 2, unit: gousse, name: ail}
  - {quantity: 1, unit: feuille, name: laurier}
  - {quantity: 8, unit: cl, name: huile d’arachide}
  - {quantity: 60, unit: g, name: gari}
  - {quantity: 2, unit: tsp, name: sel}
  - {name: eau}
steps:
  - text: La veille, triez le doyiwé pour en ôter les petits cailloux. Laissez-le tremper au frais toute la nuit, huit heures au moins.
  - text: Égouttez les grains, couvrez-les largement d’eau fraîche et faites-les bouillir à feu vif, au moins dix minutes, en écumant.
    timerMin: 10
  - text: Ajoutez le laurier et la moitié des oignons, hachés. Laissez frémir à couvert, jusqu’à ce que les grains soient fondants mais entiers.
    timerMin: 70
  - text: Pendant ce temps, coupez le bœuf en cubes. Cuisez-le à couvert, mouillé à hauteur, avec l’ail écrasé et le quart du sel, jusqu’à ce qu’il soit tendre.
    timerMin: 50
  - text: Égouttez et épongez la viande, puis dorez-la dans l’huile d’arachide.
    timerMin: 5
  - text: Ajoutez le reste des oignons et les tomates, hachés, avec un autre quart du sel. Laissez réduire jusqu’à obtenir une friture épaisse.
    timerMin: 15
  - text: Ôtez l’excès de jus des grains. Mêlez-y délicatement le reste du sel et une cuillerée de friture, et laissez-les s’en imprégner à feu doux.
    timerMin: 5
  - text: Dressez dans un plat creux, la viande et sa sauce au centre, et saupoudrez de gari sur le côté.
