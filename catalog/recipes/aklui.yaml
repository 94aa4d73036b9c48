name: Aklui
description: La bouillie du matin dans le Sud, acidulée et pleine de petites perles de maïs. Pour une fois, les grumeaux sont voulus.
aliases: [Àkwlí, Aklui koko, Aklui zogbon, Akloui]
country: Bénin
region: Sud
category: other
course: snack
moodTags: [tangy, comforting, vegetarian, budget]
difficulty: 2
prepMin: 25
cookMin: 25
servings: 4
servedWith: [yovo-doko, ata]
ingredients:
  - {quantity: 300, unit: g, name: mawè}
  - {quantity: 1.4, unit: l, name: eau}
  - {quantity: 60, unit: g, name: sucre}
  - {quantity: 8, unit: cl, name: lait concentré}
  - {quantity: 80, unit: g, name: arachides grillées}
steps:
  - text: Émiettez dans une bassine les trois quarts du mawè, acheté frais et sans moisissure. S’il colle, pressez-le d’abord dans un linge.
  - text: Roulez les miettes sous la main, en cercles, jusqu’à obtenir des perles grosses comme des grains de poivre.
  - text: Étalez-les sur un plateau et laissez-les sécher un peu, pour qu’elles tiennent à la cuisson.
    timerMin: 10
  - text: Dans un bol, délayez le reste du mawè avec un peu de l’eau, froide. Faites bouillir le reste de l’eau dans une marmite.
  - text: Jetez-y les perles en pluie. Attendez qu’elles raffermissent avant de remuer doucement, et cuisez jusqu’à ce qu’elles ne soient plus farineuses.
    timerMin: 10
  - text: Versez le contenu du bol en tournant et laissez frémir, jusqu’à ce que la bouillie nappe la louche.
    timerMin: 5
  - text: Ajoutez le sucre, puis servez chaud avec le lait concentré et les arachides grillées.
