name: Chakchouka
description: Des poivrons et des tomates compotés à l’huile d’olive, où l’on casse les œufs au dernier moment. La poêle va sur la table et chacun y trempe son pain.
aliases: [Shakshouka, Tchoutchouka]
country: Tunisie
region: Afrique du Nord
category: everyday
course: main
moodTags: [vegetarian, spicy, budget, comforting]
difficulty: 1
prepMin: 10
cookMin: 30
servings: 4
servedWith: []
ingredients:
  - {quantity: 6, name: œufs}
  - {quantity: 6, name: tomates}
  - {quantity: 2, name: poivrons verts}
  - {quantity: 1, name: oignon}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 2, unit: tsp, name: harissa}
  - {quantity: 1, unit: tsp, name: cumin}
  - {quantity: 1, unit: tsp, name: paprika}
  - {quantity: 5, unit: cl, name: huile d’olive}
  - {quantity: 1, unit: tsp, name: sel}
  - {quantity: 250, unit: g, name: pain}
steps:
  - text: Émincez l’oignon. Épépinez les poivrons verts et coupez-les en dés.
  - text: Chauffez l’huile d’olive dans une grande poêle et faites-y revenir ces légumes, jusqu’à ce qu’ils soient souples.
    timerMin: 7
  - text: Ajoutez l’ail écrasé, la harissa, le cumin et le paprika, et remuez pour réveiller les épices.
    timerMin: 1
  - text: Ajoutez les tomates concassées et le sel. Laissez compoter à découvert jusqu’à ce que la cuillère laisse un sillon.
    timerMin: 14
  - text: Creusez des nids dans la sauce et cassez-y les œufs, un par un.
  - text: Couvrez et cuisez à feu doux jusqu’à ce que les blancs soient opaques et les jaunes pris.
    timerMin: 7
  - text: Apportez la poêle à table et servez aussitôt avec le pain.
