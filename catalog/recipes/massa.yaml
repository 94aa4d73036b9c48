name: Massa
description: De petites galettes levées, dorées sur le bord et alvéolées au cœur, cuites dans une poêle à creux. Celles-ci sont au riz ; on en fait aussi au mil ou au maïs.
aliases: [Masa, Galette de maïs, Galette de mil]
country: Bénin
region: Nord
category: other
course: snack
moodTags: [sweet, streetFood, vegetarian, budget]
difficulty: 2
prepMin: 120
cookMin: 30
servings: 6
servedWith: [abobo, bouillie-de-mil]
ingredients:
  - {quantity: 350, unit: g, name: farine de riz}
  - {quantity: 55, unit: cl, name: eau}
  - {quantity: 60, unit: g, name: sucre}
  - {quantity: 5, unit: g, name: levure boulangère}
  - {quantity: 0.5, unit: tsp, name: sel}
  - {quantity: 10, unit: cl, name: huile}
steps:
  - text: Dans une casserole, fouettez un sixième de la farine de riz avec la moitié de l’eau et faites prendre en bouillie sur feu moyen.
    timerMin: 4
  - text: Hors du feu, détendez avec le reste de l’eau et attendez que le mélange soit à peine tiède.
    timerMin: 10
  - text: Ajoutez la levure boulangère, le sucre, le sel et le reste de la farine de riz. Battez jusqu’à obtenir une pâte à crêpes très épaisse.
  - text: Laissez lever sous un linge, jusqu’à ce que la surface mousse et sente un peu l’aigre.
    timerMin: 90
  - text: Chauffez à feu moyen une poêle à alvéoles, ou à blinis, avec un filet d’huile dans chaque creux.
  - text: Remplissez aux trois quarts et laissez cuire jusqu’à ce que le bord dore et que le dessus se perce de trous.
    timerMin: 3
  - text: "Retournez avec une pique et cuisez l’autre face : le centre doit rebondir sous le doigt."
    timerMin: 2
  - text: Continuez en remettant de l’huile à chaque fournée, et servez chaud.
