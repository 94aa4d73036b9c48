name: Dambou
description: Une semoule de riz cuite à la vapeur, toute mouchetée de feuilles de moringa et relevée d’huile à l’oignon. Au Niger, on la sert à midi comme aux baptêmes.
aliases: [Dambu, Couscous au moringa]
country: Niger
region: Afrique de l’Ouest
category: everyday
course: main
moodTags: [vegetarian, spicy, budget]
difficulty: 2
prepMin: 25
cookMin: 55
servings: 4
servedWith: [pintade-braisee]
ingredients:
  - {quantity: 400, unit: g, name: semoule de riz}
  - {quantity: 250, unit: g, name: feuilles de moringa}
  - {quantity: 2, name: oignons rouges}
  - {quantity: 1, name: tomate}
  - {quantity: 2, unit: gousse, name: ail}
  - {quantity: 2, name: piments rouges}
  - {quantity: 10, unit: cl, name: huile d’arachide}
  - {quantity: 40, unit: cl, name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
steps:
  - text: Humectez la semoule de riz avec la moitié de l’eau, frottez-la entre vos paumes et laissez-la gonfler.
    timerMin: 10
  - text: Détachez les feuilles de moringa de leurs tiges, même les plus fines, et lavez-les.
  - text: Tapissez d’un linge fin le panier d’un couscoussier. Dès que la vapeur monte, versez-y les grains et cuisez-les à couvert.
    timerMin: 20
  - text: Pendant ce temps, faites blanchir les feuilles à gros bouillons jusqu’à ce qu’elles soient tendres, puis égouttez-les et pressez-les.
    timerMin: 12
  - text: Renversez la semoule dans un saladier, brisez les mottes et incorporez le reste de l’eau, le sel et la verdure.
  - text: Remettez à la vapeur jusqu’à ce que les grains ne croquent plus sous la dent.
    timerMin: 25
  - text: Pendant cette cuisson, émincez les oignons rouges. Gardez quelques anneaux crus et dorez le reste dans l’huile d’arachide.
    timerMin: 8
  - text: Ajoutez l’ail, la tomate et la moitié des piments rouges, hachés, et laissez frire jusqu’à ce que le jus s’évapore.
    timerMin: 4
  - text: Versez cette friture sur la semoule et mélangez. Décorez avec les anneaux crus et le reste des piments rouges.
