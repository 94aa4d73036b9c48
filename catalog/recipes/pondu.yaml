name: Pondu
description: Sur les deux rives du fleuve Congo, les feuilles de manioc pilées mijotent longtemps avec l’huile rouge et le poisson fumé. Toxiques crues, elles ne souffrent aucun raccourci.
aliases: [Saka-saka, Sombé, Feuilles de manioc, Cassava leaf stew]
country: RD Congo et Congo
region: Afrique centrale
category: sauce
course: main
moodTags: [smoky, comforting, budget]
difficulty: 2
prepMin: 20
cookMin: 110
servings: 6
servedWith: [riz-blanc, pate-de-lafun]
ingredients:
  - {quantity: 1000, unit: g, name: feuilles de manioc}
  - {quantity: 300, unit: g, name: poisson fumé}
  - {quantity: 1, name: aubergine}
  - {quantity: 2, name: oignons}
  - {quantity: 1, name: poireau}
  - {quantity: 1, name: poivron vert}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 1, name: piment rouge}
  - {quantity: 18, unit: cl, name: huile rouge}
  - {quantity: 2, unit: l, name: eau}
  - {quantity: 2, unit: tsp, name: sel}
steps:
  - text: Prenez des feuilles de manioc déjà pilées, décongelées au besoin, et mettez-les dans une grande marmite avec l’eau. Ne les goûtez jamais crues.
  - text: Portez à ébullition, puis faites bouillir au moins une heure, sans couvercle, dans une cuisine aérée. Complétez le niveau si le fond sèche.
    timerMin: 60
  - text: Pendant ce temps, pelez l’aubergine et mixez-la grossièrement avec les oignons, le poireau, le poivron vert et l’ail.
  - text: Rincez le poisson fumé, ôtez sa peau et ses arêtes et séparez-le en morceaux.
  - text: Ajoutez les légumes mixés, le sel et le piment rouge entier à la marmite. Cuisez jusqu’à ce qu’ils se fondent dans la verdure.
    timerMin: 15
  - text: Chauffez doucement l’huile rouge dans une poêle, sans la laisser fumer, et versez-la dans la marmite en vous écartant des projections.
  - text: Ajoutez le poisson et laissez mijoter, en remuant de temps en temps, jusqu’à obtenir une purée vert olive bordée de rouge.
    timerMin: 25
  - text: Servez chaud, en posant le piment sur le dessus pour ceux qui l’aiment.
