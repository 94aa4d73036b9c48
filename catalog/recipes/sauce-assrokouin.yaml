name: Sauce assrokouin
description: L’amande de la pomme sauvage donne cette sauce brune, élastique, au parfum de sous-bois. Avec du poisson fumé, c’est la compagne préférée du télibo.
aliases: [Assrokoui, Asrokouin, Sauce pomme sauvage, Ogbono, Àpọ̀n, Ogbono soup]
country: Bénin
region: Sud et Centre
category: sauce
course: main
moodTags: [smoky, hearty, comforting]
difficulty: 2
prepMin: 15
cookMin: 80
servings: 4
servedWith: [telibo, pate-blanche, piron]
ingredients:
  - {quantity: 60, unit: g, name: assrokouin}
  - {quantity: 350, unit: g, name: bœuf}
  - {quantity: 250, unit: g, name: poisson fumé}
  - {quantity: 1, name: oignon}
  - {quantity: 10, unit: g, name: gingembre}
  - {quantity: 2, name: piments rouges}
  - {quantity: 1, unit: tbsp, name: poudre de crevettes}
  - {quantity: 5, unit: cl, name: huile rouge}
  - {quantity: 1.1, unit: l, name: eau}
  - {quantity: 1.25, unit: tsp, name: sel}
steps:
  - text: Écrasez l’oignon avec le gingembre et la moitié des piments rouges. Coupez le bœuf en morceaux.
  - text: Mettez le tout dans une marmite avec l’eau et le sel. Couvrez et laissez mijoter jusqu’à ce que la viande cède sous la fourchette.
    timerMin: 55
  - text: "Pendant ce temps, moulez l’assrokouin très finement. Il doit sentir bon : des amandes rances ne fileront pas."
  - text: Tiédissez l’huile rouge dans une petite casserole. Hors du feu, délayez-y cette poudre jusqu’au dernier grumeau, sans la faire frire.
  - text: Versez ce mélange dans le bouillon frémissant en tournant vivement.
  - text: Laissez cuire à feu doux et à découvert, en raclant le fond, jusqu’à ce que la sauce gonfle et s’étire en longs fils.
    timerMin: 10
  - text: Ajoutez le poisson fumé en morceaux sans arêtes, la poudre de crevettes et le reste des piments rouges, entiers. Laissez frémir sans couvrir, jusqu’à ce que le poisson soit chaud à cœur.
    timerMin: 7
