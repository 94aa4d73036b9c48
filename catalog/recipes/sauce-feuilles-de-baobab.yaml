name: Sauce de feuilles de baobab
description: Quand la saison sèche vide les jardins du Nord, on puise dans la réserve de feuilles de baobab. Leur poudre change un bouillon de poisson en sauce lisse, vert olive, légèrement acidulée.
aliases: [Sauce baobab, Kuka, Miyan kuka, Baobab leaf soup]
country: Bénin
region: Atacora et Alibori
category: sauce
course: main
moodTags: [smoky, budget, light]
difficulty: 1
prepMin: 10
cookMin: 25
servings: 4
servedWith: [pate-de-sorgho, pate-blanche, telibo]
ingredients:
  - {quantity: 30, unit: g, name: poudre de feuilles de baobab}
  - {quantity: 350, unit: g, name: poisson fumé}
  - {quantity: 1, name: oignon}
  - {quantity: 1, unit: tbsp, name: afitin}
  - {quantity: 1, name: piment rouge}
  - {quantity: 0.5, unit: tsp, name: piment en poudre}
  - {quantity: 3, unit: cl, name: huile rouge}
  - {quantity: 90, unit: cl, name: eau}
  - {quantity: 1, unit: tsp, name: sel}
steps:
  - text: Rincez le poisson fumé, ôtez ses arêtes et partagez-le en morceaux.
  - text: Pilez grossièrement l’oignon avec l’afitin et le piment en poudre.
  - text: Faites revenir cette pâte dans l’huile rouge, à feu moyen, jusqu’à ce que son odeur s’adoucisse.
    timerMin: 3
  - text: Ajoutez l’eau, le sel, le poisson fumé et le piment rouge entier. Couvrez et laissez bouillir doucement pour parfumer le bouillon.
    timerMin: 12
  - text: Pendant ce temps, tamisez la poudre de feuilles de baobab pour en retirer les fibres.
  - text: Sortez le poisson et le piment, puis baissez le feu. Versez la poudre en pluie fine, en fouettant sans arrêt pour éviter les grumeaux.
  - text: Laissez frémir à découvert, jusqu’à ce que la sauce soit lisse et glissante. Une cuisson trop longue la rendrait amère.
    timerMin: 4
  - text: Remettez le poisson et le piment dans la marmite, et servez tout de suite.
