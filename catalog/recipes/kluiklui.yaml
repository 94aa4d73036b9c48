name: Kluiklui
description: Les bâtonnets d’arachide du pays Agonlin, qui claquent sous la dent. Plus vous tirez d’huile de la pâte, mieux ils tiennent à la friture.
aliases: [Kwlíkwlí, Kuli-kuli, Koukloui, Galette d’arachide]
country: Bénin
region: Centre (Agonlin)
category: other
course: snack
moodTags: [crispy, spicy, streetFood, vegetarian]
difficulty: 3
prepMin: 75
cookMin: 30
servings: 8
servedWith: [gari-delaye, bouillie-de-mil]
ingredients:
  - {quantity: 500, unit: g, name: arachides grillées}
  - {quantity: 10, unit: g, name: gingembre}
  - {quantity: 1, unit: tsp, name: piment en poudre}
  - {quantity: 1, unit: tsp, name: sel}
  - {quantity: 10, unit: cl, name: eau}
  - {quantity: 50, unit: cl, name: huile d’arachide}
steps:
  - text: Ôtez la peau des arachides grillées, non salées, et jetez toutes celles qui sont moisies ou ratatinées.
  - text: Mixez-les par à-coups jusqu’à obtenir une pâte fine et coulante.
  - text: Ajoutez le gingembre râpé, le piment en poudre et le sel.
  - text: Pétrissez en ajoutant l’eau chaude cuillerée par cuillerée. Arrêtez d’en verser dès que la pâte fonce et rend son gras, et continuez à la travailler.
    timerMin: 15
  - text: Tordez-la très fort dans un linge, au-dessus d’un bol, jusqu’à ce qu’elle soit mate et se modèle comme de l’argile.
  - text: Roulez sur une planche des bâtonnets fins comme un crayon, bien serrés. Refermez-en quelques-uns en anneaux.
  - text: "Chauffez l’huile d’arachide à 170 °C dans une casserole remplie au tiers, et surveillez-la. Essayez un bâtonnet : s’il se défait, pressez encore la pâte."
  - text: Faites frire par petites fournées, sans remuer au début, jusqu’à un brun noisette. Trop foncés, ils seraient amers.
    timerMin: 5
  - text: Laissez-les durcir sur du papier avant de les enfermer dans un bocal.
    timerMin: 30
