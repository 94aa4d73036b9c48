name: Pâte de lafun
description: "Claire, souple et un peu acidulée, cette pâte de manioc fermenté glisse toute seule avec une sauce gombo. Elle prend très vite : ayez tout sous la main."
aliases: [Lafou, Lafoun, Láfún, Pâte de manioc]
country: Bénin
region: Centre et Plateau
category: everyday
course: side
moodTags: [tangy, light, vegetarian, budget]
difficulty: 1
prepMin: 3
cookMin: 15
servings: 4
servedWith: [sauce-gombo, sauce-crincrin, sauce-graine, sauce-tomate]
ingredients:
  - {quantity: 320, unit: g, name: lafun}
  - {quantity: 1.1, unit: l, name: eau}
steps:
  - text: Prenez du lafun du commerce, bien sec et sans odeur de moisi. Passez-le au tamis pour ôter les fibres.
  - text: Faites bouillir l’eau, réservez-en une grande louche et retirez la marmite du feu.
  - text: Jetez-y la farine en deux ou trois fois, en tournant très vite avant qu’elle ne fasse des boules.
  - text: Remettez sur feu doux, arrosez de la louche réservée et couvrez. La pâte doit perdre son blanc de craie.
    timerMin: 4
  - text: Étirez-la et rabattez-la contre la paroi jusqu’à ce qu’elle soit élastique et légèrement translucide.
    timerMin: 3
  - text: Détachez des portions avec une spatule mouillée et servez-les au milieu de la sauce, avant qu’elles ne durcissent.
