name: Féchouada
description: Rapporté du Brésil par les familles agouda, ce ragoût de haricots et de viandes mijote jusqu’à devenir crémeux. À table, chacun le saupoudre de gari.
aliases: [Feijoada, Féjoada]
country: Bénin
region: Ouidah et Porto-Novo
category: festive
course: main
moodTags: [hearty, creamy, comforting]
difficulty: 2
prepMin: 620
cookMin: 155
servings: 6
servedWith: [riz-blanc, moyo]
ingredients:
  - {quantity: 500, unit: g, name: haricots rouges secs}
  - {quantity: 500, unit: g, name: bœuf}
  - {quantity: 300, unit: g, name: porc}
  - {quantity: 4, name: tomates}
  - {quantity: 2, name: oignons}
  - {quantity: 5, unit: gousse, name: ail}
  - {quantity: 3, unit: feuille, name: laurier}
  - {quantity: 4, unit: cl, name: huile}
  - {quantity: 0.5, unit: tsp, name: poivre}
  - {quantity: 150, unit: g, name: gari}
  - {quantity: 2, unit: l, name: eau}
  - {quantity: 2, unit: tsp, name: sel}
steps:
  - text: La veille, mettez les haricots rouges secs à tremper au frais, largement couverts, pour une dizaine d’heures.
  - text: "Égouttez-les, rincez-les et faites-les bouillir à gros bouillons dans l’eau pendant trente minutes. N’abrégez pas : mal cuits, ils sont toxiques."
    timerMin: 30
  - text: Pendant ce temps, coupez le bœuf et le porc en gros cubes. Faites-les brunir dans l’huile, en plusieurs fois, dans une cocotte.
    timerMin: 10
  - text: Ajoutez les oignons et l’ail hachés, puis les tomates en dés. Laissez compoter en grattant le fond.
    timerMin: 10
  - text: Versez les haricots dans la cocotte avec le laurier, le poivre et assez de leur jus pour tout couvrir.
  - text: Couvrez et laissez mijoter en remuant parfois, jusqu’à ce que les viandes soient tendres et les grains fondants à cœur.
    timerMin: 100
  - text: Écrasez une louche de grains et remettez-la dans la cocotte avec le sel. Laissez épaissir à découvert, jusqu’à ce que le jus soit crémeux.
    timerMin: 15
  - text: Chauffez le gari à sec dans une poêle, juste pour le rendre croustillant, et servez-le dans une coupelle à côté.
    timerMin: 3
