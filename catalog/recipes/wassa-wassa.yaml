name: Wassa-wassa
description: Le couscous noir de Parakou et de Natitingou, roulé à la main dans la farine d’igname séchée. Deux passages à la vapeur le rendent léger et brillant.
aliases: [Couscous d’igname, Wasa-wasa]
country: Bénin
region: Nord
category: everyday
course: main
moodTags: [hearty, spicy, streetFood, vegetarian]
difficulty: 3
prepMin: 35
cookMin: 50
servings: 4
servedWith: [dja, wagashi-frit, amon-soja, poisson-frit]
ingredients:
  - {quantity: 400, unit: g, name: farine de cossettes d’igname}
  - {quantity: 30, unit: cl, name: eau}
  - {quantity: 1, unit: tsp, name: sel}
  - {quantity: 6, unit: cl, name: huile d’arachide}
  - {quantity: 2, name: oignons rouges}
  - {quantity: 2, name: piments rouges}
steps:
  - text: Versez la farine de cossettes d’igname dans une bassine. Aspergez-la peu à peu des trois quarts de l’eau, en tournant du bout des doigts.
  - text: Roulez sous la paume jusqu’à obtenir de petits grains. Passez-les dans une passoire à gros trous et émiettez ce qui reste.
  - text: Cuisez-les dans un couscoussier tapissé d’un linge, sans tasser, jusqu’à ce qu’ils soient brun foncé et ne s’écrasent plus en poudre.
    timerMin: 20
  - text: Rincez-les à froid en les séparant avec les doigts, deux ou trois fois, pour ôter l’amertume. Égouttez bien.
  - text: Aspergez-les du reste de l’eau, où vous aurez fait fondre le sel, et remettez à la vapeur jusqu’à ce qu’ils soient tendres et presque noirs.
    timerMin: 20
  - text: Pendant ce temps, hachez la moitié des oignons rouges et la moitié des piments rouges, puis faites-les blondir dans l’huile d’arachide.
    timerMin: 5
  - text: Versez cette friture sur le couscous et égrenez à la fourchette.
  - text: Garnissez du reste des oignons rouges en anneaux et du reste des piments rouges. Servez avec du dja et du wagashi frit.
