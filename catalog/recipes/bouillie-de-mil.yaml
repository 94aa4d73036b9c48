name: Bouillie de mil
description: Une bouillie lisse, parfumée de citronnelle et chauffée de gingembre, que l’on boit à la calebasse. Rien de tel par un matin d’harmattan.
aliases: [Koko de mil, Kókó, Coco, Millet porridge]
country: Bénin
region: Nord
category: other
course: snack
moodTags: [comforting, tangy, vegetarian, budget]
difficulty: 1
prepMin: 10
cookMin: 20
servings: 4
servedWith: [massa, ata, yovo-doko]
ingredients:
  - {quantity: 150, unit: g, name: farine de mil fermentée}
  - {quantity: 1.3, unit: l, name: eau}
  - {quantity: 2, unit: tige, name: citronnelle}
  - {quantity: 20, unit: g, name: gingembre}
  - {quantity: 70, unit: g, name: sucre}
steps:
  - text: Écrasez la citronnelle et le gingembre pelé du plat d’un couteau.
  - text: Faites-les bouillir à couvert dans les trois quarts de l’eau, jusqu’à ce que la cuisine embaume.
    timerMin: 8
  - text: Pendant ce temps, vérifiez que la farine de mil fermentée est sèche et sans moisissure. Délayez-la dans le reste de l’eau, froide, et passez au tamis fin.
  - text: Retirez les aromates de la marmite et versez-y le mélange en fouettant.
  - text: Laissez frémir en remuant, jusqu’à ce que la bouillie soit veloutée et n’ait plus goût de cru. Elle doit rester assez fluide pour se boire.
    timerMin: 8
  - text: Faites-y fondre le sucre et servez bien chaud, avec des massa.
