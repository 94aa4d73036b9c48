name: Ndolé
description: "Le plat de fête de Douala : des feuilles délicatement amères dans une crème d’arachides bouillies, avec du bœuf. Crevettes et oignons frits arrivent dessus au dernier moment."
aliases: [Bitterleaf stew]
country: Cameroun
region: Afrique centrale
category: sauce
course: main
moodTags: [creamy, hearty, comforting]
difficulty: 3
prepMin: 35
cookMin: 105
servings: 6
servedWith: [aloko, riz-blanc]
ingredients:
  - {quantity: 600, unit: g, name: feuilles de ndolé}
  - {quantity: 350, unit: g, name: arachides crues}
  - {quantity: 700, unit: g, name: bœuf}
  - {quantity: 350, unit: g, name: crevettes}
  - {quantity: 3, name: oignons}
  - {quantity: 5, unit: gousse, name: ail}
  - {quantity: 15, unit: g, name: gingembre}
  - {quantity: 2, unit: tbsp, name: poudre de crevettes}
  - {quantity: 15, unit: cl, name: huile d’arachide}
  - {quantity: 1, unit: l, name: eau}
  - {quantity: 1, unit: pincée, name: bicarbonate}
  - {quantity: 2.5, unit: tsp, name: sel}
steps:
  - text: Coupez le bœuf en cubes et faites-le mijoter à couvert avec l’eau, un tiers des oignons, haché, et la moitié du sel, jusqu’à ce qu’il soit tendre.
    timerMin: 60
  - text: Pendant ce temps, triez les arachides crues, sans peau, et jetez toute graine moisie. Faites-les bouillir à part, puis égouttez-les.
    timerMin: 15
  - text: Faites bouillir les feuilles de ndolé, achetées lavées et hachées, dans une grande casserole avec le bicarbonate.
    timerMin: 10
  - text: "Rincez-les à froid et pressez-les fort. Goûtez : s’il reste plus qu’une légère amertume, frottez et rincez encore."
  - text: Mixez les arachides avec l’ail, le gingembre et du bouillon de la viande, jusqu’à obtenir une crème un peu granuleuse.
  - text: Versez cette crème sur la viande et son bouillon. Cuisez à feu doux, en raclant le fond, jusqu’à ce que le goût de cru disparaisse.
    timerMin: 20
  - text: Émiettez-y les feuilles, ajoutez la poudre de crevettes et le reste du sel. Laissez mijoter jusqu’à ce que la sauce tienne à la cuillère.
    timerMin: 12
  - text: Dans une poêle, faites blondir le reste des oignons, émincés, dans l’huile d’arachide.
    timerMin: 6
  - text: Ajoutez les crevettes décortiquées et épongées et saisissez-les jusqu’à ce qu’elles soient roses et opaques.
    timerMin: 3
  - text: Versez toute la poêlée grésillante sur le plat et mélangez à peine avant de servir.
