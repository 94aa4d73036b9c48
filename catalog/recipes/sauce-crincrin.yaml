name: Sauce crincrin
description: Verte, brillante et filante, la sauce aux feuilles de corète fait glisser chaque bouchée de pâte. Une cuillerée de tomate pimentée la réveille au moment de servir.
aliases: [Crin-crin, Adémè, Adémè dessi, Ninnouwi, Nɛnúwì, Nɛnúsìn, Ewédú, Jute leaf soup]
country: Bénin
region: Sud et Centre
category: sauce
course: main
moodTags: [light, smoky, comforting]
difficulty: 1
prepMin: 15
cookMin: 20
servings: 4
servedWith: [pate-blanche, telibo, piron, akassa]
ingredients:
  - {quantity: 300, unit: g, name: feuilles de crincrin}
  - {quantity: 250, unit: g, name: poisson fumé}
  - {quantity: 150, unit: g, name: crevettes}
  - {quantity: 1, unit: tbsp, name: afitin}
  - {quantity: 2, name: tomates}
  - {quantity: 0.5, name: oignon}
  - {quantity: 1, name: piment rouge}
  - {quantity: 3, unit: cl, name: huile rouge}
  - {quantity: 50, unit: cl, name: eau}
  - {quantity: 1, unit: pincée, name: bicarbonate}
  - {quantity: 0.75, unit: tsp, name: sel}
steps:
  - text: Détachez les feuilles de crincrin de leurs tiges, lavez-les jusqu’à ce qu’il ne reste plus de sable et hachez-les finement.
  - text: Décortiquez les crevettes et partagez le poisson fumé en morceaux, sans les arêtes.
  - text: Écrasez les tomates avec l’oignon, le piment rouge et un tiers du sel.
  - text: Faites frire cette purée dans l’huile rouge, à feu moyen, jusqu’à ce qu’elle soit épaisse. Gardez-la de côté.
    timerMin: 7
  - text: Dans une casserole, portez l’eau à ébullition avec l’afitin et le bicarbonate, qui remplace la potasse et fait filer la sauce.
  - text: Jetez-y les feuilles et cuisez en battant au fouet, jusqu’à ce que la sauce fasse des fils. Ne couvrez jamais, elle brunirait.
    timerMin: 4
  - text: Ajoutez le poisson, le reste du sel et les crevettes. Laissez frémir jusqu’à ce que celles-ci soient roses et opaques.
    timerMin: 4
  - text: Servez aussitôt, avec une cuillerée de la purée frite au milieu de chaque bol.
