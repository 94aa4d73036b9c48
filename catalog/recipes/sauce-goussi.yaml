name: Sauce goussi
description: Les graines de courge moulues prennent en petites boulettes moelleuses dans une sauce tomate à l’huile rouge. On l’appelle souvent « sauce sésame », bien qu’elle n’en contienne pas.
aliases: [Gùsí nùsúnnú, Goussi dessi, Égoussi, Ẹ̀gúsí, Sauce sésame, Sauce pistache, Egusi soup]
country: Bénin
category: sauce
course: main
moodTags: [hearty, creamy, smoky]
difficulty: 2
prepMin: 20
cookMin: 90
servings: 4
servedWith: [agoun, pate-blanche, piron, riz-blanc]
ingredients:
  - {quantity: 200, unit: g, name: goussi}
  - {quantity: 400, unit: g, name: bœuf}
  - {quantity: 150, unit: g, name: poisson fumé}
  - {quantity: 4, name: tomates}
  - {quantity: 2, name: oignons}
  - {quantity: 1, name: piment rouge}
  - {quantity: 2, unit: gousse, name: ail}
  - {quantity: 60, unit: g, name: feuilles de fotètè}
  - {quantity: 6, unit: cl, name: huile rouge}
  - {quantity: 80, unit: cl, name: eau}
  - {quantity: 1.25, unit: tsp, name: sel}
steps:
  - text: Coupez le bœuf en morceaux. Faites-le mijoter à couvert avec l’eau, l’ail écrasé et le sel, jusqu’à ce qu’il soit tendre. Gardez le bouillon.
    timerMin: 55
  - text: Pendant ce temps, triez le goussi en jetant toute graine moisie ou amère, puis moulez-le en poudre fine.
  - text: Râpez la moitié des oignons et pétrissez-les avec cette poudre. Mouillez d’un peu de bouillon tiédi, pour obtenir une pâte qui tient sur la cuillère.
  - text: Écrasez les tomates avec le piment rouge et le reste des oignons.
  - text: Dans une large marmite, chauffez l’huile rouge à feu moyen et faites-y réduire la purée, jusqu’à ce qu’elle fonce.
    timerMin: 10
  - text: Ajoutez la viande, son bouillon et le poisson fumé sans arêtes, puis ramenez à petits bouillons.
  - text: Déposez la pâte dans la sauce par petites cuillerées. Couvrez et cuisez à feu doux sans remuer, jusqu’à ce que les boulettes soient fermes à cœur.
    timerMin: 15
  - text: Lavez et ciselez les feuilles de fotètè. Glissez-les dans la sauce et laissez-les fondre, en remuant avec précaution.
    timerMin: 4
