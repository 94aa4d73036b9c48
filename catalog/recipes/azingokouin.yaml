name: Azingokouin
description: Le voandzou est un pois rond qui mûrit sous terre et rappelle la châtaigne. Il trempe une nuit et cuit longtemps, puis se contente de tomate frite et de gari.
aliases: [Aziíngòkwín, Voandzou, Pois bambara]
country: Bénin
region: Centre et Sud
category: everyday
course: main
moodTags: [hearty, vegetarian, budget]
difficulty: 1
prepMin: 730
cookMin: 135
servings: 4
servedWith: [dja, aloko]
ingredients:
  - {quantity: 400, unit: g, name: voandzou}
  - {quantity: 2.5, unit: l, name: eau}
  - {quantity: 1, unit: pincée, name: bicarbonate}
  - {quantity: 2, unit: tsp, name: sel}
  - {quantity: 4, name: tomates}
  - {quantity: 1, name: oignon}
  - {quantity: 1, name: piment rouge}
  - {quantity: 8, unit: cl, name: huile d’arachide}
  - {quantity: 100, unit: g, name: gari}
steps:
  - text: La veille, triez le voandzou, jetez les graines moisies et laissez-le tremper toute la nuit, largement couvert.
  - text: Égouttez-le, mettez-le dans une marmite avec l’eau et le bicarbonate, et faites bouillir vivement au moins 10 minutes.
    timerMin: 10
  - text: Couvrez et laissez cuire à petits bouillons, en gardant les pois immergés, jusqu’à ce qu’ils soient fondants à cœur. Les vieilles graines demandent davantage.
    timerMin: 100
  - text: Ajoutez les trois quarts du sel et laissez le jus réduire de moitié, à découvert et à feu doux.
    timerMin: 15
  - text: Pendant ce temps, hachez l’oignon, les tomates et le piment rouge.
  - text: Faites frire ce hachis dans l’huile d’arachide avec le reste du sel, jusqu’à ce que le gras remonte, bien rouge.
    timerMin: 15
  - text: Servez les pois à l’écumoire, avec une louche de friture dessus et le gari à côté.
