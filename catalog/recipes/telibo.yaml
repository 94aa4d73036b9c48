name: Télibo
description: La farine d’igname séchée entre beige dans la marmite et en ressort couleur chocolat. Souple, élastique, à peine amère, cette pâte appelle une sauce gluante.
aliases: [Pâte noire, Telibɔ̆ wɔ̆, Àmàlà]
country: Bénin
region: Centre et Nord
category: everyday
course: side
moodTags: [comforting, hearty, vegetarian]
difficulty: 2
prepMin: 5
cookMin: 15
servings: 4
servedWith: [sauce-crincrin, sauce-gombo, sauce-assrokouin, sauce-tomate]
ingredients:
  - {quantity: 350, unit: g, name: farine de cossettes d’igname}
  - {quantity: 1.1, unit: l, name: eau}
steps:
  - text: "Tamisez la farine de cossettes d’igname : le moindre grumeau se retrouverait dans l’assiette."
  - text: Portez l’eau à gros bouillons, puis mettez-en environ un cinquième de côté dans un bol.
  - text: Baissez le feu au minimum et versez la farine en pluie rapide, sans cesser de tourner à la spatule.
  - text: Calez bien la marmite et battez la pâte en la ramenant vers vous, jusqu’à ce qu’elle brunisse et ne montre plus de point clair.
    timerMin: 3
  - text: Creusez-la de quelques trous, videz-y le bol mis de côté et laissez cuire à couvert, à feu doux.
    timerMin: 5
  - text: Battez de nouveau jusqu’à ce qu’elle ait tout bu, qu’elle brille et s’étire sous la spatule.
    timerMin: 2
  - text: Formez des boules avec une écuelle mouillée et servez sans attendre, entourées de sauce crincrin.
