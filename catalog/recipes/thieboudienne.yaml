name: Thiéboudienne
description: Né à Saint-Louis, le plat national sénégalais se partage autour d’un grand plateau. Poisson farci au persil, légumes et riz rouge cuisent tour à tour dans le même bouillon.
aliases: [Ceebu jën, Tiep bou dien, Riz au poisson]
country: Sénégal
region: Afrique de l’Ouest
category: festive
course: main
moodTags: [hearty, comforting]
difficulty: 3
prepMin: 35
cookMin: 100
servings: 6
servedWith: [bissap]
ingredients:
  - {quantity: 750, unit: g, name: riz brisé}
  - {quantity: 1200, unit: g, name: mérou}
  - {quantity: 30, unit: g, name: guedj}
  - {quantity: 1, unit: botte, name: persil}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 2, name: piments rouges}
  - {quantity: 2, name: oignons}
  - {quantity: 3, name: tomates}
  - {quantity: 120, unit: g, name: concentré de tomate}
  - {quantity: 400, unit: g, name: manioc doux}
  - {quantity: 3, name: carottes}
  - {quantity: 400, unit: g, name: chou blanc}
  - {quantity: 2, name: aubergines}
  - {quantity: 15, unit: cl, name: huile d’arachide}
  - {quantity: 2, unit: l, name: eau}
  - {quantity: 3, unit: tsp, name: sel}
  - {quantity: 1, unit: tsp, name: poivre}
steps:
  - text: "Pilez le persil avec l’ail, le poivre, la moitié des piments rouges et un tiers du sel : c’est la farce, le rof."
  - text: Coupez le mérou en darnes épaisses, fendez la chair en deux endroits et poussez-y la farce.
  - text: Pelez les carottes et le manioc doux, puis tronçonnez-les en ôtant la fibre centrale du manioc. Coupez le chou blanc en quartiers et fendez les aubergines.
  - text: Chauffez l’huile d’arachide dans une grande marmite, dorez les darnes épongées sur les deux faces et retirez-les.
    timerMin: 6
  - text: Faites-y revenir les oignons hachés, les tomates écrasées et le concentré de tomate jusqu’à obtenir une pâte rouge sombre.
    timerMin: 10
  - text: Ajoutez l’eau, le guedj rincé, les légumes, le reste du sel et le reste des piments rouges, entiers. Faites bouillir à demi couvert, jusqu’à ce que les racines soient presque tendres.
    timerMin: 25
  - text: Posez les darnes dessus et laissez frémir jusqu’à ce qu’elles soient opaques à l’arête et les racines tendres jusqu’au cœur.
    timerMin: 12
  - text: Sortez poisson et légumes à l’écumoire et gardez-les au chaud, couverts, avec une louche de bouillon.
  - text: "Rincez le riz brisé et versez-le dans la marmite. Le bouillon doit le dépasser d’un doigt à peine : retirez le surplus ou complétez."
  - text: Couvrez et cuisez à feu très doux, en retournant le riz à mi-cuisson, jusqu’à ce qu’il soit tendre et sec.
    timerMin: 30
  - text: Étalez-le sur un grand plateau, le poisson au centre et les légumes tout autour.
