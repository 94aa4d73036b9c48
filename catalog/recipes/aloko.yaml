name: Aloko
description: Des tranches de plantain mûr, fondantes au milieu et caramélisées sur les bords. Le Bénin partage avec la Côte d’Ivoire cet accompagnement dont il ne reste jamais rien.
aliases: [Alloco, Dòdò, Bananes plantains frites, Fried plantain]
country: Bénin
region: Sud
category: other
course: side
moodTags: [sweet, streetFood, vegetarian]
difficulty: 1
prepMin: 8
cookMin: 17
servings: 4
servedWith: [poisson-braise, dja, poulet-bicyclette-braise]
ingredients:
  - {quantity: 4, name: bananes plantains}
  - {quantity: 0.5, unit: tsp, name: sel}
  - {quantity: 60, unit: cl, name: huile de friture}
steps:
  - text: Choisissez des bananes plantains jaunes, bien tachées de noir et souples sous le pouce. Coupez les bouts, fendez la peau et retirez-la.
  - text: Taillez-les en biais, en tranches de 1 cm, et mêlez-les doucement avec le sel.
  - text: Chauffez l’huile de friture à 175 °C dans une sauteuse profonde, remplie au tiers au plus. Restez près du feu.
  - text: Glissez-y la moitié des tranches, une par une, et laissez-les dorer dessous.
    timerMin: 3
  - text: Retournez-les et attendez qu’elles soient ambrées, avec le bord brun. Égouttez, puis cuisez l’autre moitié.
    timerMin: 2
  - text: Servez tout de suite, avec du dja pour relever leur douceur.
