name: Adowè
description: Une purée de niébé blanc débarrassé de sa peau, douce et fine comme une crème. On y creuse un puits d’huile rouge où chacun trempe son pain.
aliases: [Purée de haricots]
country: Bénin
region: Sud
category: everyday
course: main
moodTags: [creamy, mild, vegetarian, budget]
difficulty: 2
prepMin: 90
cookMin: 75
servings: 4
servedWith: [dja]
ingredients:
  - {quantity: 400, unit: g, name: niébé}
  - {quantity: 1.2, unit: l, name: eau}
  - {quantity: 1.25, unit: tsp, name: sel}
  - {quantity: 6, unit: cl, name: huile rouge}
  - {quantity: 1, name: baguette}
steps:
  - text: Choisissez du niébé blanc et faites-le tremper juste assez pour que sa peau se ride.
    timerMin: 15
  - text: Frottez les grains à pleines mains, puis rincez en laissant partir les peaux qui flottent. Recommencez jusqu’à ce qu’il n’en reste plus.
  - text: Remettez-les à tremper pour qu’ils gonflent, puis égouttez.
    timerMin: 45
  - text: Faites bouillir fort les haricots dans l’eau pendant au moins 10 minutes, à découvert, en retirant la mousse.
    timerMin: 10
  - text: Couvrez à demi et cuisez à feu doux, en remuant de temps en temps, jusqu’à ce qu’ils se défassent tout seuls.
    timerMin: 50
  - text: Ajoutez le sel et battez à la spatule sur feu doux, jusqu’à obtenir une purée lisse qui garde la trace de la cuillère.
    timerMin: 8
  - text: Tiédissez l’huile rouge, sans la faire fumer. Mêlez-en un tiers à la purée.
  - text: Dressez, creusez un puits pour le reste de l’huile rouge et servez avec la baguette en tranches.
