name: Rolex
description: "À Kampala, une rolex ne se porte pas, elle se mange : c’est une omelette aux légumes roulée toute chaude dans un chapati."
aliases: []
country: Ouganda
region: Afrique de l’Est
category: everyday
course: main
moodTags: [streetFood, vegetarian, budget]
difficulty: 1
prepMin: 10
cookMin: 20
servings: 4
servedWith: [kachumbari]
ingredients:
  - {quantity: 4, name: chapatis}
  - {quantity: 8, name: œufs}
  - {quantity: 150, unit: g, name: chou blanc}
  - {quantity: 3, name: tomates}
  - {quantity: 1, name: oignon rouge}
  - {quantity: 0.5, name: poivron vert}
  - {quantity: 4, unit: cl, name: huile}
  - {quantity: 1, unit: tsp, name: sel}
steps:
  - text: Émincez le chou blanc très finement. Hachez l’oignon rouge et le poivron vert.
  - text: Coupez la moitié des tomates en petits dés et l’autre en rondelles fines.
  - text: Battez les œufs avec le sel, puis ajoutez tous les légumes, sauf les rondelles.
  - text: Chauffez un filet d’huile dans une grande poêle. Étalez-y une portion du mélange en couche mince et laissez dorer le dessous.
    timerMin: 2
  - text: Retournez l’omelette à l’aide d’une assiette, posez un chapati dessus pour le réchauffer et cuisez jusqu’à ce qu’elle soit ferme.
    timerMin: 2
  - text: Renversez le tout sur une planche, galette dessous. Garnissez de quelques rondelles et roulez bien serré.
  - text: Recommencez avec les autres chapatis et le reste de l’huile. Coupez les rouleaux en deux et mangez-les chauds.
