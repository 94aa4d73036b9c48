name: Brochettes d’escargots
description: Sur la route d’Allada, les vendeuses les tendent aux vitres des taxis. Les gros escargots, fermes sous la dent, sont bouillis puis dorés en brochettes sous une sauce bien pimentée.
aliases: [Agouin, Aguin, Brochettes d’achatines]
country: Bénin
region: Sud (Allada)
category: grill
course: snack
moodTags: [spicy, smoky, streetFood]
difficulty: 2
prepMin: 35
cookMin: 70
servings: 4
servedWith: [akassa, dja, piment-vert]
ingredients:
  - {quantity: 600, unit: g, name: achatines}
  - {quantity: 2, name: citrons verts}
  - {name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 20, unit: g, name: gingembre}
  - {quantity: 2, name: tomates}
  - {quantity: 1, name: oignon}
  - {quantity: 1, quantityMax: 2, name: piments rouges}
  - {quantity: 5, unit: cl, name: huile}
steps:
  - text: Prenez des achatines d’élevage, décoquillées et vidées. Avec des gants, frottez-les au jus des citrons verts et rincez-les jusqu’à ce qu’elles ne glissent plus.
  - text: Écrasez l’ail et le gingembre pelé. Mettez des piques en bois à tremper.
  - text: "Couvrez largement les escargots d’eau, avec la moitié de ces aromates et les deux tiers du sel. Faites bouillir jusqu’à ce qu’une pique les traverse : ils doivent être cuits à cœur."
    timerMin: 45
  - text: Pendant ce temps, allumez le charbon, dehors, ou prévoyez le gril du four.
  - text: Mixez les tomates, l’oignon et les piments rouges avec le reste des aromates et le reste du sel.
  - text: Faites frire cette purée dans l’huile, à feu moyen, jusqu’à ce qu’elle soit épaisse et brillante.
    timerMin: 12
  - text: Égouttez les escargots, coupez les plus gros en bouchées et roulez-les dans la moitié de la sauce avant de les embrocher.
  - text: Dorez les brochettes sur la braise ou sous le gril bien chaud, en les tournant jusqu’à ce que les bords grésillent.
    timerMin: 8
  - text: Servez chaud, avec le reste de la sauce et une boule d’akassa.
