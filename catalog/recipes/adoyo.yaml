name: Adoyo
description: L’eau acidulée du maïs fermenté, bouillie avec de l’ananas et de la citronnelle. Les vendeuses la puisent, glacée, dans une grande calebasse.
aliases: []
country: Bénin
region: Sud
category: other
course: drink
moodTags: [fresh, tangy, streetFood, vegetarian]
difficulty: 1
prepMin: 285
cookMin: 30
servings: 8
servedWith: []
ingredients:
  - {quantity: 300, unit: g, name: ogui}
  - {quantity: 2.2, unit: l, name: eau}
  - {quantity: 1, name: ananas}
  - {quantity: 4, unit: tige, name: citronnelle}
  - {quantity: 130, unit: g, name: sucre}
  - {quantity: 24, name: glaçons}
steps:
  - text: Prenez de l’ogui bien frais, sans moisissure, et délayez-le dans l’eau. Couvrez et laissez reposer jusqu’à ce que l’amidon soit tombé au fond.
    timerMin: 120
  - text: Versez doucement le liquide du dessus dans une marmite. Gardez le dépôt blanc au frais pour une bouillie.
  - text: Brossez et rincez l’ananas, puis coupez-le en morceaux avec sa peau, qui donne couleur et parfum.
  - text: Mettez-le dans la marmite avec la citronnelle écrasée et faites bouillir à demi couvert, jusqu’à ce que le jus soit bien jaune.
    timerMin: 25
  - text: Filtrez en pressant les morceaux, ajoutez le sucre et laissez tiédir.
    timerMin: 30
  - text: Placez au réfrigérateur dans une carafe, et buvez dans les deux jours.
    timerMin: 120
  - text: Remuez avant de servir à la louche, sur les glaçons.
