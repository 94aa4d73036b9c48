name: Yovo doko
description: Le « beignet du Blanc » est depuis longtemps celui de tous les Béninois. Rond, doré et moelleux, il accompagne la bouillie du matin.
aliases: [Doko, Botokoin, Puff-puff, Mikaté]
country: Bénin
category: other
course: snack
moodTags: [sweet, streetFood, vegetarian, budget]
difficulty: 1
prepMin: 75
cookMin: 25
servings: 6
servedWith: [aklui, bouillie-de-mil, bouillie-de-tapioca]
ingredients:
  - {quantity: 400, unit: g, name: farine de blé}
  - {quantity: 90, unit: g, name: sucre}
  - {quantity: 7, unit: g, name: levure boulangère}
  - {quantity: 35, unit: cl, name: eau}
  - {quantity: 0.5, unit: tsp, name: sel}
  - {quantity: 1, unit: pincée, name: muscade}
  - {quantity: 1, unit: l, name: huile de friture}
steps:
  - text: Délayez la levure boulangère dans l’eau tiède avec une petite partie du sucre, et attendez qu’elle mousse.
    timerMin: 5
  - text: Dans un grand saladier, mêlez la farine de blé, le reste du sucre, le sel et la muscade.
  - text: Versez le liquide et battez avec la main jusqu’à obtenir une pâte molle, collante et élastique.
    timerMin: 4
  - text: Couvrez d’un linge et laissez doubler de volume dans un coin chaud.
    timerMin: 60
  - text: "Chauffez l’huile de friture à 170 °C dans une marmite remplie au tiers. Restez devant : une goutte de pâte doit remonter en grésillant."
  - text: Prélevez des boules de la taille d’une noix avec deux cuillères graissées et lâchez-les au ras du bain, sans les serrer.
  - text: Faites-les rouler à l’écumoire jusqu’à ce qu’elles soient brun doré partout et cuites au centre, puis passez à la fournée suivante.
    timerMin: 6
  - text: Égouttez dans un panier garni de papier et mangez tiède.
