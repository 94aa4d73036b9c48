name: Shiro
description: Une crème de pois chiches au berbéré, apportée encore bouillonnante dans son pot de terre. C’est le repas des jours de jeûne et des soirs pressés.
aliases: [Shiro wat, Shiro wot]
country: Éthiopie et Érythrée
region: Afrique de l’Est
category: sauce
course: main
moodTags: [vegetarian, creamy, spicy, budget]
difficulty: 1
prepMin: 10
cookMin: 30
servings: 4
servedWith: [injera]
ingredients:
  - {quantity: 150, unit: g, name: farine de pois chiches}
  - {quantity: 2, name: oignons}
  - {quantity: 2, name: tomates}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 1.5, unit: tbsp, name: berbéré}
  - {quantity: 1, name: piment vert}
  - {quantity: 7, unit: cl, name: huile}
  - {quantity: 90, unit: cl, name: eau}
  - {quantity: 1, unit: tsp, name: sel}
steps:
  - text: Hachez très finement les oignons et l’ail. Râpez les tomates.
  - text: Dans une casserole sèche, remuez la farine de pois chiches à feu moyen jusqu’à ce qu’elle sente la noisette. Versez-la dans un bol.
    timerMin: 2
  - text: Faites blondir les oignons et l’ail dans l’huile, dans la même casserole.
    timerMin: 5
  - text: Ajoutez le berbéré puis, aussitôt, les tomates râpées. Laissez réduire en pâte.
    timerMin: 3
  - text: Versez l’eau et le sel et portez à frémissement.
  - text: Jetez-y la farine grillée en pluie fine, en fouettant sans arrêt pour éviter les grumeaux.
  - text: Cuisez à feu doux, à demi couvert car la purée éclabousse. Remuez souvent, jusqu’à ce qu’elle nappe la cuillère et n’ait plus goût de cru.
    timerMin: 13
  - text: Fendez le piment vert, posez-le dessus et servez brûlant.
