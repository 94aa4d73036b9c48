name: Romazava
description: Le bouillon clair des tables malgaches, au bœuf et aux brèdes. Les petites fleurs jaunes du mafane y laissent sur la langue un picotement qui ne ressemble à rien d’autre.
aliases: [Roumazava, Roumazaf]
country: Madagascar
region: Îles
category: sauce
course: main
moodTags: [light, comforting, mild]
difficulty: 1
prepMin: 20
cookMin: 120
servings: 4
servedWith: [riz-blanc]
ingredients:
  - {quantity: 800, unit: g, name: bœuf}
  - {quantity: 200, unit: g, name: brèdes mafane}
  - {quantity: 300, unit: g, name: brèdes moutarde}
  - {quantity: 2, name: oignons}
  - {quantity: 2, name: tomates}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 30, unit: g, name: gingembre}
  - {quantity: 3, unit: cl, name: huile}
  - {quantity: 1.4, unit: l, name: eau}
  - {quantity: 2, unit: tsp, name: sel}
steps:
  - text: Coupez le bœuf, du jarret ou du paleron, en gros cubes. Faites-le dorer dans l’huile, dans une marmite.
    timerMin: 8
  - text: Ajoutez les oignons émincés, puis l’ail et le gingembre pilés. Remuez en grattant les sucs.
    timerMin: 3
  - text: Ajoutez les tomates en petits dés et laissez-les fondre entièrement.
    timerMin: 5
  - text: Versez l’eau, ajoutez le sel et écumez à la première ébullition.
  - text: Couvrez et laissez frémir, sans gros bouillons pour garder un jus clair, jusqu’à ce que la viande soit très tendre.
    timerMin: 85
  - text: Pendant ce temps, effeuillez les brèdes mafane en gardant leurs fleurs. Coupez les brèdes moutarde en larges lanières et lavez le tout.
  - text: Plongez feuilles et fleurs dans la marmite et cuisez à découvert, jusqu’à ce que les côtes soient tendres.
    timerMin: 12
  - text: Servez en bols avec beaucoup de bouillon, dont chacun arrose son riz.
