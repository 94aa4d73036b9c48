name: Atchomon
description: De tout petits dés de pâte croquants, parfumés à la muscade. On les garde en bouteille pour les fêtes et les visites, mais ils durent rarement jusque-là.
aliases: [Atchonmon, Chin-chin]
country: Bénin
region: Sud
category: other
course: snack
moodTags: [sweet, crispy, vegetarian]
difficulty: 1
prepMin: 75
cookMin: 35
servings: 8
servedWith: [bissap]
ingredients:
  - {quantity: 500, unit: g, name: farine de blé}
  - {quantity: 110, unit: g, name: sucre}
  - {quantity: 70, unit: g, name: beurre}
  - {quantity: 2, name: œufs}
  - {quantity: 8, unit: cl, name: lait}
  - {quantity: 4, unit: pincée, name: muscade}
  - {quantity: 0.25, unit: tsp, name: sel}
  - {quantity: 75, unit: cl, name: huile de friture}
steps:
  - text: Mélangez la farine de blé, le sucre, la muscade et le sel.
  - text: Frottez-y le beurre du bout des doigts, jusqu’à obtenir un sable fin.
  - text: Ajoutez les œufs battus, puis le lait petit à petit. Pétrissez juste assez pour former une boule ferme qui ne colle pas.
  - text: Couvrez et laissez la pâte se détendre.
    timerMin: 20
  - text: Étalez-la sur 5 mm d’épaisseur, taillez des lanières, puis des dés de 1 cm. Écartez-les pour qu’ils ne se soudent pas.
  - text: Chauffez l’huile de friture à 170 °C dans une marmite remplie au tiers seulement, car elle va mousser. Ne la laissez pas seule.
  - text: "Plongez-y les dés par poignées et remuez jusqu’à ce qu’ils soient blonds : ils foncent encore une fois sortis."
    timerMin: 4
  - text: Étalez-les sur du papier et laissez-les refroidir et durcir avant de remplir une bouteille bien sèche.
    timerMin: 30
