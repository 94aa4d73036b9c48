name: Riz au gras
description: Un riz orangé, gorgé du bouillon de la viande, pour les jours où la cour est pleine d’invités. On le dresse sur un grand plat, avec le chou et les carottes par-dessus.
aliases: [Riz gras]
country: Bénin
category: festive
course: main
moodTags: [hearty, comforting, mild]
difficulty: 2
prepMin: 25
cookMin: 115
servings: 6
servedWith: [aloko, poulet-bicyclette-braise, pintade-braisee]
ingredients:
  - {quantity: 600, unit: g, name: riz}
  - {quantity: 800, unit: g, name: bœuf}
  - {quantity: 5, name: tomates}
  - {quantity: 50, unit: g, name: concentré de tomate}
  - {quantity: 2, name: oignons}
  - {quantity: 3, name: carottes}
  - {quantity: 400, unit: g, name: chou blanc}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 15, unit: g, name: gingembre}
  - {quantity: 2, unit: feuille, name: laurier}
  - {quantity: 12, unit: cl, name: huile}
  - {quantity: 1.2, unit: l, name: eau}
  - {quantity: 2.5, unit: tsp, name: sel}
steps:
  - text: Coupez le bœuf en morceaux et faites-le brunir dans l’huile, au fond d’une grande cocotte.
    timerMin: 8
  - text: Ajoutez les oignons émincés, l’ail et le gingembre écrasés, et laissez blondir.
    timerMin: 4
  - text: Mixez les tomates et versez-les avec le concentré de tomate. Faites frire jusqu’à ce que le gras remonte, tout rouge.
    timerMin: 10
  - text: Ajoutez l’eau, le laurier et le sel. Couvrez et laissez mijoter jusqu’à ce que la viande soit presque tendre.
    timerMin: 45
  - text: Pelez les carottes et coupez-les en tronçons, puis le chou blanc en quartiers. Cuisez-les dans la sauce, à couvert, jusqu’à ce que le couteau y entre.
    timerMin: 15
  - text: Pendant ce temps, mesurez le riz avec un bol, puis rincez-le jusqu’à ce qu’il ne blanchisse plus et égouttez-le.
  - text: "Retirez viande et légumes et mesurez le bouillon avec le même bol. Il en faut une fois et demie le volume du riz : ôtez le surplus ou complétez."
  - text: Ramenez-le à ébullition, versez le riz et remuez une fois. Couvrez bien et cuisez à tout petit feu, jusqu’à ce que le liquide soit absorbé.
    timerMin: 20
  - text: Posez viande et légumes dessus, refermez et laissez reposer hors du feu.
    timerMin: 10
  - text: Égrenez à la fourchette et dressez sur un grand plat, la garniture au sommet. Mettez les restes au frais dans l’heure.
