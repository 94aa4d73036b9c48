name: Bouillie de tapioca
description: Des grains de manioc devenus transparents, un ruban de lait et quelques arachides. Une bouillie toute douce, pour le matin comme pour le goûter.
aliases: [Lɛwayí, Tapioca zogbon]
country: Bénin
region: Sud
category: other
course: snack
moodTags: [sweet, creamy, comforting, vegetarian]
difficulty: 1
prepMin: 15
cookMin: 15
servings: 4
servedWith: [yovo-doko, kluiklui]
ingredients:
  - {quantity: 150, unit: g, name: tapioca}
  - {quantity: 1.2, unit: l, name: eau}
  - {quantity: 2, unit: tige, name: citronnelle}
  - {quantity: 50, unit: g, name: sucre}
  - {quantity: 0.25, unit: tsp, name: sel}
  - {quantity: 12, unit: cl, name: lait concentré}
  - {quantity: 60, unit: g, name: arachides grillées}
steps:
  - text: Couvrez le tapioca d’un tiers de l’eau, froide, et laissez-le gonfler.
    timerMin: 15
  - text: Pendant le trempage, faites bouillir le reste de l’eau avec la citronnelle fendue et le sel.
  - text: Ôtez les tiges, puis versez les grains avec leur liquide, en les séparant à la cuillère.
  - text: Cuisez à feu doux en raclant souvent le fond, jusqu’à ce que les grains soient translucides, sans point blanc.
    timerMin: 12
  - text: "Ajoutez le sucre et coupez le feu tant que la bouillie coule encore : elle épaissit dans le bol."
  - text: Servez avec une spirale de lait concentré et les arachides grillées par-dessus.
