name: Riz jollof
description: Pas de fête à Lagos ni à Accra sans ce riz rouge au poivron et à la tomate, servi avec du poulet doré. On le laisse attacher un instant pour son goût fumé.
aliases: [Jollof rice, Jollof]
country: Nigeria et Ghana
region: Afrique de l’Ouest
category: festive
course: main
moodTags: [spicy, smoky, hearty]
difficulty: 2
prepMin: 25
cookMin: 90
servings: 6
servedWith: [aloko]
ingredients:
  - {quantity: 600, unit: g, name: riz étuvé}
  - {quantity: 1200, unit: g, name: poulet}
  - {quantity: 5, name: tomates}
  - {quantity: 3, name: poivrons rouges}
  - {quantity: 1, quantityMax: 2, name: piments rouges}
  - {quantity: 3, name: oignons}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 15, unit: g, name: gingembre}
  - {quantity: 70, unit: g, name: concentré de tomate}
  - {quantity: 2, unit: tsp, name: curry}
  - {quantity: 3, unit: brin, name: thym}
  - {quantity: 2, unit: feuille, name: laurier}
  - {quantity: 12, unit: cl, name: huile}
  - {quantity: 80, unit: cl, name: eau}
  - {quantity: 3, unit: tsp, name: sel}
steps:
  - text: Mettez le poulet en morceaux, sans le rincer, dans une casserole avec l’eau, le thym, un tiers des oignons et la moitié du sel. Faites frémir à couvert, jusqu’à ce qu’il soit tendre.
    timerMin: 25
  - text: Pendant ce temps, mixez les tomates, les poivrons rouges, les piments rouges, l’ail, le gingembre et un autre tiers des oignons.
  - text: Sortez la viande, épongez-la et gardez son bouillon. Dorez-la dans l’huile, dans une grande cocotte (74 °C à cœur), puis gardez-la au four à 90 °C.
    timerMin: 8
  - text: Dans la même cocotte, faites revenir le reste des oignons émincés avec le concentré de tomate, le curry et le laurier.
    timerMin: 4
  - text: Versez la purée et faites-la réduire de moitié, à demi couvert, jusqu’à ce que le gras remonte.
    timerMin: 15
  - text: Rincez le riz étuvé, enrobez-le de sauce, puis ajoutez le reste du sel et du bouillon juste à hauteur des grains.
  - text: Fermez avec une feuille d’aluminium et le couvercle. Cuisez à feu très doux, en remuant une seule fois à mi-cuisson, jusqu’à ce que les grains soient tendres.
    timerMin: 30
  - text: "Montez le feu sans ouvrir ni vous éloigner : le fond doit crépiter et sentir le grillé."
    timerMin: 3
  - text: Laissez reposer hors du feu, puis aérez à la fourchette et posez la viande dessus. Servez avec de l’aloko.
    timerMin: 5
