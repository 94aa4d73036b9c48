name: Sauce graine
description: Le jus des noix de palme pilées réduit doucement jusqu’à devenir une sauce orange et veloutée. Crabe, poisson fumé et kpanman en font un grand repas du dimanche.
aliases: [Dékoun, Dékounoun sounnou, De nùsúnnú, Dékou dessi, Palm nut soup, Banga soup]
country: Bénin
region: Sud
category: sauce
course: main
moodTags: [hearty, creamy, comforting, smoky]
difficulty: 3
prepMin: 40
cookMin: 110
servings: 6
servedWith: [pate-blanche, akassa, agoun, riz-blanc]
ingredients:
  - {quantity: 1.5, unit: kg, name: noix de palme}
  - {quantity: 300, unit: g, name: kpanman}
  - {quantity: 3, name: crabes}
  - {quantity: 400, unit: g, name: poisson fumé}
  - {quantity: 2, name: tomates}
  - {quantity: 1, name: oignon}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 20, unit: g, name: gingembre}
  - {quantity: 2, name: piments verts}
  - {quantity: 1, unit: tbsp, name: poudre de crevettes}
  - {quantity: 1.5, unit: l, name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
steps:
  - text: Grattez le kpanman, coupez-le en morceaux et faites-le bouillir, largement couvert, jusqu’à ce qu’il soit souple. Égouttez.
    timerMin: 60
  - text: Pendant ce temps, lavez les noix de palme et faites-les bouillir à part, bien immergées, jusqu’à ce que la pulpe se détache sous l’ongle.
    timerMin: 35
  - text: Égouttez les noix et pilez-les chaudes, à petits coups, pour défaire la pulpe sans casser les noyaux.
  - text: Faites tiédir l’eau. Malaxez la pulpe dans la moitié, pressez les fibres, puis recommencez avec l’autre moitié.
  - text: Filtrez tout le jus dans une marmite à travers une passoire fine, en laissant le dépôt. Faites-le bouillir à découvert, car il déborde vite.
    timerMin: 15
  - text: Écrasez les tomates avec l’oignon, l’ail et le gingembre. Ajoutez-les au jus avec la poudre de crevettes et le sel.
  - text: Brossez les crabes et plongez-les dans la sauce avec la peau de bœuf et les piments verts entiers. Laissez réduire d’un tiers à feu moyen ; les carapaces doivent être rouges.
    timerMin: 20
  - text: Ajoutez le poisson fumé, en morceaux et sans arêtes. Laissez frémir jusqu’à ce que la sauce nappe la louche et qu’un anneau d’huile rouge se forme.
    timerMin: 10
