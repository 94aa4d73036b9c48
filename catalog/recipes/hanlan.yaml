name: Porc grillé d’Adjarra
description: On fait la route jusqu’à Adjarra pour ce porc grillé au feu de bois, croustillant dehors et juteux dedans. Il se picore en bouchées, entre oignon cru et piment.
aliases: [Hanlan, Halan, Porc braisé, Grilled pork]
country: Bénin
region: Adjarra et Porto-Novo
category: grill
course: main
moodTags: [smoky, crispy, streetFood]
difficulty: 2
prepMin: 145
cookMin: 45
servings: 4
servedWith: [piron, akassa, kpete, piment-vert]
ingredients:
  - {quantity: 1, unit: kg, name: porc}
  - {quantity: 5, unit: gousse, name: ail}
  - {quantity: 30, unit: g, name: gingembre}
  - {quantity: 1, unit: tsp, name: poivre}
  - {quantity: 2, unit: cl, name: huile}
  - {quantity: 2, name: oignons rouges}
  - {quantity: 3, name: piments rouges}
  - {quantity: 2, unit: tsp, name: piment en poudre}
  - {quantity: 1.5, unit: tsp, name: sel}
steps:
  - text: Prenez du porc entrelardé, poitrine ou échine. Coupez-le en tranches épaisses de deux doigts et entaillez le gras.
  - text: Pilez l’ail avec le gingembre, le poivre et presque tout le sel, puis liez avec l’huile.
  - text: Faites pénétrer cette pâte dans les entailles. Couvrez et laissez mariner au réfrigérateur.
    timerMin: 120
  - text: Une demi-heure avant la fin de la marinade, allumez un feu de bois ou de charbon, dehors. Quand les braises sont grises, poussez-les d’un seul côté.
  - text: Posez la viande du côté doux et laissez-la cuire lentement, en la retournant, jusqu’à ce que le gras devienne translucide.
    timerMin: 35
  - text: Passez-la sur les braises vives pour la faire croustiller, en l’écartant si le gras s’enflamme. Elle doit atteindre au moins 63 °C à cœur.
    timerMin: 6
  - text: Laissez-la reposer sur une planche propre.
    timerMin: 4
  - text: Écrasez les piments rouges avec le reste du sel et émincez les oignons rouges.
  - text: Débitez la viande en bouchées et parsemez-la des lamelles. Servez avec la purée rouge, le piment en poudre et de la sauce au piment vert, en trois petits tas.
