name: Jus de baobab
description: La pulpe sèche du pain de singe fond en un jus épais et velouté, entre la poire et le citron. Un peu de lait en arrondit l’acidité.
aliases: [Jus de pain de singe, Bouye]
country: Bénin
region: Nord
category: other
course: drink
moodTags: [creamy, tangy, fresh, vegetarian]
difficulty: 1
prepMin: 195
cookMin: 5
servings: 6
servedWith: []
ingredients:
  - {quantity: 250, unit: g, name: pain de singe}
  - {quantity: 1.5, unit: l, name: eau}
  - {quantity: 100, unit: g, name: sucre}
  - {quantity: 15, unit: cl, name: lait concentré}
  - {quantity: 1, unit: pincée, name: muscade}
steps:
  - text: Séparez les morceaux de pain de singe et retirez les fibres rousses et les éclats de coque.
  - text: Faites bouillir l’eau, versez-la dessus et laissez tremper à couvert, jusqu’à ce que la pulpe soit toute ramollie.
    timerMin: 60
  - text: "Fouettez longuement pour la décoller des graines, jusqu’à ce qu’elles soient nues et brunes. N’utilisez pas de mixeur : elles sont très dures."
  - text: Passez au tamis fin en appuyant avec une louche.
  - text: "Ajoutez le sucre, le lait concentré et la muscade, et mélangez : le jus doit napper le verre."
  - text: Faites-le bien refroidir au réfrigérateur, où il se garde deux jours.
    timerMin: 120
  - text: Remuez juste avant de servir, car la pulpe se dépose.
