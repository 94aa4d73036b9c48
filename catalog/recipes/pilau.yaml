name: Pilau
description: "Le riz des mariages swahilis, parfumé de cannelle, de cumin et de cardamome. Sa couleur brune ne doit rien à la tomate : elle vient des oignons, poussés jusqu’au caramel."
aliases: [Pilau ya nyama, Riz pilau]
country: Tanzanie et Kenya
region: Afrique de l’Est
category: festive
course: main
moodTags: [hearty, mild, comforting]
difficulty: 2
prepMin: 20
cookMin: 105
servings: 6
servedWith: [kachumbari]
ingredients:
  - {quantity: 600, unit: g, name: riz basmati}
  - {quantity: 750, unit: g, name: bœuf}
  - {quantity: 4, name: oignons rouges}
  - {quantity: 5, unit: gousse, name: ail}
  - {quantity: 25, unit: g, name: gingembre}
  - {quantity: 1, unit: tbsp, name: graines de cumin}
  - {quantity: 8, name: capsules de cardamome}
  - {quantity: 2, name: bâtons de cannelle}
  - {quantity: 6, name: clous de girofle}
  - {quantity: 10, unit: cl, name: huile}
  - {quantity: 1.3, unit: l, name: eau}
  - {quantity: 3, unit: tsp, name: sel}
  - {quantity: 1, unit: tsp, name: poivre}
steps:
  - text: Coupez le bœuf en cubes et faites-le frémir à couvert avec l’eau et la moitié du sel, jusqu’à ce qu’il soit tendre.
    timerMin: 50
  - text: Pendant ce temps, émincez finement les oignons rouges et pilez l’ail avec le gingembre. Rincez le riz basmati et égouttez-le.
  - text: Sortez la viande, égouttez-la et gardez tout son bouillon.
  - text: Dans une cocotte, faites frire les oignons dans l’huile, en remuant, jusqu’à ce qu’ils soient brun foncé, sans noircir.
    timerMin: 15
  - text: Ajoutez les graines de cumin, les capsules de cardamome fendues, les bâtons de cannelle, les clous de girofle et le poivre. Remuez jusqu’à ce qu’ils embaument.
    timerMin: 1
  - text: Ajoutez les aromates pilés et la viande, et faites rissoler jusqu’à ce que les cubes soient bien bruns.
    timerMin: 5
  - text: Versez le riz et le reste du sel, puis du bouillon jusqu’à un doigt au-dessus, en complétant s’il en manque. Faites bouillir jusqu’à ce que le liquide affleure.
    timerMin: 4
  - text: Couvrez bien et cuisez à feu très doux, sans remuer, jusqu’à absorption complète.
    timerMin: 15
  - text: Laissez reposer hors du feu, puis soulevez délicatement à la fourchette. Les épices entières parfument, mais ne se mangent pas.
    timerMin: 10
