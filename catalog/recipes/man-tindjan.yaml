name: Man tindjan
description: La sauce feuilles des jours d’abondance, si garnie que crabe, poisson fumé, wagashi et peau de bœuf s’y disputent la place. On la cuit presque à sec.
aliases: [Mantindjan, Mantindjian]
country: Bénin
region: Abomey et Bohicon
category: sauce
course: main
moodTags: [hearty, smoky, spicy]
difficulty: 3
prepMin: 35
cookMin: 105
servings: 6
servedWith: [pate-blanche, lio, akassa]
ingredients:
  - {quantity: 800, unit: g, name: feuilles de gboma}
  - {quantity: 250, unit: g, name: kpanman}
  - {quantity: 250, unit: g, name: wagashi}
  - {quantity: 3, name: crabes}
  - {quantity: 200, unit: g, name: crevettes}
  - {quantity: 300, unit: g, name: poisson fumé}
  - {quantity: 80, unit: g, name: goussi}
  - {quantity: 1, unit: tbsp, name: afitin}
  - {quantity: 4, name: tomates}
  - {quantity: 2, name: oignons}
  - {quantity: 2, name: piments rouges}
  - {quantity: 12, unit: cl, name: huile rouge}
  - {quantity: 1.5, unit: tsp, name: sel}
  - {name: eau}
steps:
  - text: Grattez le kpanman, coupez-le en morceaux et faites-le bouillir dans beaucoup d’eau, jusqu’à ce qu’une fourchette le traverse. Égouttez.
    timerMin: 60
  - text: Pendant ce temps, faites bouillir le wagashi à part, puis épongez-le et coupez-le en cubes.
    timerMin: 20
  - text: Lavez et émincez les feuilles de gboma. Ébouillantez-les jusqu’à ce qu’elles soient tendres, rafraîchissez-les et pressez-les bien.
    timerMin: 6
  - text: Brossez les crabes, décortiquez les crevettes et ôtez les arêtes du poisson fumé.
  - text: Écrasez les tomates avec les oignons, les piments rouges et l’afitin.
  - text: Chauffez l’huile rouge dans une marmite, sans la faire fumer. Dorez-y les cubes de fromage sur toutes les faces, puis retirez-les.
    timerMin: 5
  - text: Versez la purée dans la marmite avec le sel, les crabes et la peau de bœuf. Couvrez et cuisez à feu moyen, jusqu’à ce que les carapaces soient bien rouges.
    timerMin: 15
  - text: Pendant ce temps, triez le goussi en jetant toute graine moisie, puis moulez-le.
  - text: Délayez cette poudre avec un peu de sauce et répartissez-la dans la marmite. Couvrez et laissez-la prendre en grains, à feu doux.
    timerMin: 8
  - text: Incorporez les feuilles, les crevettes, le poisson et le fromage. Laissez mijoter à découvert, jusqu’à ce que les crevettes soient opaques et le jus absorbé.
    timerMin: 8
