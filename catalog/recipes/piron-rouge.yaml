name: Piron rouge
description: Ici, le gari gonfle dans une sauce tomate frite qui le parfume jusqu’au dernier grain. Avec un petit poisson doré à côté, le repas du soir est vite prêt.
aliases: [Èba rouge, Pinon rouge]
country: Bénin
region: Sud
category: everyday
course: main
moodTags: [comforting, hearty, budget]
difficulty: 1
prepMin: 15
cookMin: 30
servings: 4
servedWith: [piment-vert, hanlan]
ingredients:
  - {quantity: 300, unit: g, name: gari}
  - {quantity: 4, name: chinchards}
  - {quantity: 5, name: tomates}
  - {quantity: 2, name: oignons rouges}
  - {quantity: 2, unit: gousse, name: ail}
  - {quantity: 1, name: piment rouge}
  - {quantity: 30, unit: g, name: concentré de tomate}
  - {quantity: 1, unit: tbsp, name: poudre de crevettes}
  - {quantity: 12, unit: cl, name: huile}
  - {quantity: 60, unit: cl, name: eau}
  - {quantity: 2, unit: tsp, name: sel}
steps:
  - text: Épongez bien les chinchards, petits et déjà vidés. Entaillez-les et frottez-les avec la moitié du sel.
  - text: Gardez quelques rondelles pour servir et mixez le reste des tomates avec l’ail, le piment rouge et la moitié des oignons rouges.
  - text: Chauffez l’huile dans une grande poêle et dorez les poissons des deux côtés, sans vous éloigner, jusqu’à ce que la chair soit opaque à l’arête.
    timerMin: 12
  - text: Dans une marmite, faites réduire la purée et le concentré de tomate avec un tiers du gras de la poêle, jusqu’à ce qu’elle fonce.
    timerMin: 8
  - text: Ajoutez l’eau, la poudre de crevettes et le reste du sel, puis portez à gros bouillons.
    timerMin: 4
  - text: À feu doux, versez le gari en pluie et travaillez-le à la spatule jusqu’à obtenir une pâte souple, rouge partout.
    timerMin: 3
  - text: Moulez en dômes et coiffez du reste des oignons rouges en anneaux. Servez avec les poissons et les rondelles réservées.
