name: Talé-talé
description: "Ne jetez pas les plantains devenus noirs : ils font les meilleurs talé-talé. Ces beignets fondants, aux bords caramélisés, aiment une pointe de piment."
aliases: [Beignets de banane]
country: Bénin
region: Sud
category: other
course: snack
moodTags: [sweet, streetFood, vegetarian, budget]
difficulty: 1
prepMin: 8
cookMin: 18
servings: 4
servedWith: [piment-vert, ata]
ingredients:
  - {quantity: 3, name: bananes plantains}
  - {quantity: 80, unit: g, name: farine de blé}
  - {quantity: 0.5, unit: tsp, name: sel}
  - {quantity: 40, unit: cl, name: huile de friture}
steps:
  - text: Pelez des bananes plantains très mûres, molles et presque noires, et écrasez-les à la fourchette.
  - text: "Ajoutez le sel, puis la farine de blé peu à peu : la pâte doit tomber lourdement de la cuillère."
  - text: Chauffez l’huile de friture à 170 °C dans une sauteuse remplie au tiers au plus, sans vous absenter.
  - text: Déposez de petits tas espacés et aplatissez-les du dos de la cuillère. Laissez brunir les bords.
    timerMin: 2
  - text: Retournez-les et cuisez jusqu’à une couleur caramel, le cœur bien pris. Baissez le feu s’ils foncent trop vite, et continuez par fournées.
    timerMin: 2
  - text: Égouttez-les sur du papier sans les empiler, et servez avec du piment vert écrasé.
