name: Maïs grillé
description: Dès les premières récoltes, son odeur gagne tous les carrefours. L’épi se grille à même la braise et se croque avec une poignée d’arachides.
aliases: [Maïs braisé, Roasted corn]
country: Bénin
category: grill
course: snack
moodTags: [smoky, streetFood, vegetarian, budget]
difficulty: 1
prepMin: 20
cookMin: 15
servings: 4
servedWith: []
ingredients:
  - {quantity: 4, unit: épi, name: maïs frais}
  - {quantity: 25, unit: cl, name: eau}
  - {quantity: 2, unit: tsp, name: sel}
  - {quantity: 100, unit: g, name: arachides grillées}
steps:
  - text: Allumez le charbon dehors et laissez-le devenir une braise grise, sans flamme.
    timerMin: 15
  - text: Effeuillez le maïs frais et ôtez ses barbes. Un grain percé de l’ongle doit être laiteux. Gardez les plus belles feuilles pour servir.
  - text: Faites fondre le sel dans l’eau, dans un plat creux.
  - text: Posez les épis sur la grille et tournez-les dès que les grains crépitent, jusqu’à ce qu’ils soient tachetés de brun tout autour.
    timerMin: 12
  - text: Roulez-les vite dans la saumure, puis remettez-les sur le feu le temps de sécher.
    timerMin: 1
  - text: Présentez chaque épi dans ses feuilles, avec les arachides grillées à grignoter entre deux bouchées.
