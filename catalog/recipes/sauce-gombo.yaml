name: Sauce gombo
description: Du gombo frais, à peine bouilli et bien battu pour qu’il file, dans un bouillon de crabe et de poisson fumé. L’huile rouge ne s’ajoute qu’à la fin.
aliases: [Févi, Feví nùsúnnú, Fétri dessi, Ilá, Okra soup, Okro soup]
country: Bénin
category: sauce
course: main
moodTags: [light, smoky]
difficulty: 1
prepMin: 15
cookMin: 25
servings: 4
servedWith: [pate-blanche, telibo, akassa, piron]
ingredients:
  - {quantity: 500, unit: g, name: gombos}
  - {quantity: 250, unit: g, name: poisson fumé}
  - {quantity: 2, name: crabes}
  - {quantity: 1, name: oignon}
  - {quantity: 1, name: piment rouge}
  - {quantity: 10, unit: g, name: gingembre}
  - {quantity: 4, unit: cl, name: huile rouge}
  - {quantity: 60, unit: cl, name: eau}
  - {quantity: 1, unit: pincée, name: bicarbonate}
  - {quantity: 1, unit: tsp, name: sel}
steps:
  - text: Brossez les crabes, ôtez la carapace et les branchies, puis coupez-les en deux. Écrasez l’oignon avec le gingembre.
  - text: Mettez le tout dans une marmite avec l’eau, le sel et le piment rouge entier. Couvrez et faites bouillir jusqu’à ce que les pinces soient rouges.
    timerMin: 10
  - text: Pendant ce temps, lavez et équeutez les gombos. Taillez-en une poignée en rondelles et hachez le reste très fin, c’est lui qui fera filer.
  - text: Retirez les arêtes du poisson fumé et réchauffez-le en gros morceaux dans le bouillon.
    timerMin: 3
  - text: Sortez toute la garniture à l’écumoire, pour pouvoir battre la sauce sans rien briser.
  - text: Versez les gombos et le bicarbonate dans le bouillon. Cuisez à découvert en battant à la cuillère de bois, jusqu’à ce que la sauce mousse et file.
    timerMin: 6
  - text: Remettez la garniture, arrosez d’huile rouge et laissez frémir un instant. Servez tant que la sauce est bien verte.
    timerMin: 2
