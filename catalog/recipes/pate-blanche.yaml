name: Pâte de maïs
description: "C’est elle que l’on mange presque chaque jour : une pâte de maïs blanche, lisse et sans sel, qui laisse toute la place à la sauce. Tout le secret est dans le poignet."
aliases: [Pâte blanche, Wô, Owo, Akoumé, Akumè]
country: Bénin
category: everyday
course: side
moodTags: [mild, comforting, vegetarian, budget]
difficulty: 1
prepMin: 5
cookMin: 25
servings: 4
servedWith: [gboma-dessi, sauce-crincrin, sauce-gombo, sauce-tomate, man-tindjan]
ingredients:
  - {quantity: 400, unit: g, name: farine de maïs}
  - {quantity: 1.4, unit: l, name: eau}
steps:
  - text: Mettez les trois quarts de l’eau à bouillir dans une marmite à fond épais.
  - text: Délayez un quart de la farine de maïs dans le reste de l’eau, froide, jusqu’à ne plus sentir de grumeau.
  - text: Versez dans la marmite en remuant, et laissez cuire à feu moyen jusqu’à obtenir une bouillie qui fait de grosses bulles.
    timerMin: 5
  - text: Prélevez un bol de cette bouillie et gardez-le près de vous.
  - text: Baissez le feu et versez le reste de la farine de maïs en pluie. Tournez fort à la spatule en écrasant la pâte contre la paroi, jusqu’à ce qu’elle soit lisse.
    timerMin: 4
  - text: "Assouplissez avec la bouillie réservée, couvrez et laissez cuire à feu très doux : le goût de cru doit disparaître."
    timerMin: 6
  - text: Battez une dernière fois, tassez dans des bols mouillés et laissez prendre un instant.
    timerMin: 2
  - text: Retournez les dômes sur les assiettes et servez avec la sauce bien chaude.
