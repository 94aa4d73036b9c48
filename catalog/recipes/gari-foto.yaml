name: Gari foto
description: "Du gari à peine mouillé, sauté avec des œufs et de la tomate : le dîner des soirs pressés. Réussi, il s’égrène comme un couscous."
aliases: [Galifoto, Gari garni]
country: Bénin
region: Sud
category: everyday
course: main
moodTags: [budget, comforting, vegetarian]
difficulty: 1
prepMin: 10
cookMin: 14
servings: 4
servedWith: [poisson-frit, aloko, abobo]
ingredients:
  - {quantity: 250, unit: g, name: gari}
  - {quantity: 15, unit: cl, name: eau}
  - {quantity: 6, name: œufs}
  - {quantity: 4, name: tomates}
  - {quantity: 1, name: oignon}
  - {quantity: 1, name: piment rouge}
  - {quantity: 30, unit: g, name: concentré de tomate}
  - {quantity: 6, unit: cl, name: huile}
  - {quantity: 1, unit: tsp, name: sel}
steps:
  - text: Aspergez le gari avec l’eau, petit à petit, en le frottant entre vos doigts. Il doit être humide sans coller ; laissez-le gonfler.
    timerMin: 5
  - text: Pendant ce temps, hachez l’oignon et le piment rouge. Coupez les tomates en dés, sauf quelques rondelles pour l’assiette.
  - text: Chauffez l’huile dans une grande poêle et faites revenir ces légumes à feu vif avec le concentré de tomate, jusqu’à ce que le jus soit évaporé.
    timerMin: 7
  - text: Battez les œufs avec le sel. Poussez la sauce sur un côté, versez-les et brouillez-les en gros morceaux, jusqu’à ce qu’ils soient bien pris.
    timerMin: 3
  - text: Baissez le feu, ajoutez la semoule gonflée et soulevez à la fourchette, sans écraser, jusqu’à ce que tout soit orangé et chaud.
    timerMin: 2
  - text: Servez aussitôt, avec les rondelles réservées.
