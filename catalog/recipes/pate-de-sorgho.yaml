name: Pâte de sorgho
description: La pâte brun-rouge des greniers du Nord, au bon goût de céréale complète. Elle tient au corps et se prépare de la même façon avec du mil.
aliases: [Pâte de mil, Dibou, Tô]
country: Bénin
region: Nord
category: everyday
course: side
moodTags: [hearty, mild, vegetarian, budget]
difficulty: 1
prepMin: 10
cookMin: 25
servings: 4
servedWith: [sauce-feuilles-de-baobab, sauce-gombo-sec, sauce-arachide]
ingredients:
  - {quantity: 420, unit: g, name: farine de sorgho}
  - {quantity: 1.4, unit: l, name: eau}
steps:
  - text: Tamisez la farine de sorgho pour retirer le gros son, puis fouettez-en un tiers avec un tiers de l’eau, froide.
  - text: Portez le reste de l’eau à ébullition et versez-y ce mélange en remuant.
  - text: Laissez bouillonner à feu moyen, en raclant le fond, jusqu’à ce que la bouillie fonce. Mettez-en deux louches de côté.
    timerMin: 8
  - text: Ajoutez le reste de la farine de sorgho poignée par poignée, en battant après chacune, jusqu’à ce que la spatule tienne debout.
  - text: Reversez la bouillie réservée, mélangez et couvrez. Laissez à feu très doux, jusqu’à ce que la pâte ne crisse plus sous la dent.
    timerMin: 8
  - text: Battez encore, versez dans une calebasse mouillée et laissez raffermir avant de servir avec une sauce de feuilles de baobab.
    timerMin: 5
