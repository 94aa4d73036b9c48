name: Blokoto
description: Du pied de bœuf mijoté des heures, jusqu’à devenir fondant, dans un bouillon rouge et pimenté qui colle aux lèvres. Le temps fait presque tout le travail.
aliases: [Blocoto, Sauce de pied de bœuf, Cow foot stew]
country: Bénin
region: Sud
category: sauce
course: main
moodTags: [hearty, spicy, comforting]
difficulty: 2
prepMin: 20
cookMin: 220
servings: 4
servedWith: [akassa, piron, riz-blanc]
ingredients:
  - {quantity: 1.5, unit: kg, name: pied de bœuf}
  - {quantity: 6, name: tomates}
  - {quantity: 2, name: oignons}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 30, unit: g, name: gingembre}
  - {quantity: 1, name: piment rouge}
  - {quantity: 1, name: piment vert}
  - {quantity: 2, unit: feuille, name: laurier}
  - {quantity: 3, unit: cl, name: huile}
  - {quantity: 2.5, unit: l, name: eau}
  - {quantity: 2, unit: tsp, name: sel}
steps:
  - text: Demandez au boucher de nettoyer et de scier le pied de bœuf en tronçons. Grattez la peau et rincez pour ôter les éclats d’os.
  - text: Faites blanchir les morceaux à gros bouillons, largement couverts, puis jetez ce premier bouillon et lavez la marmite.
    timerMin: 10
  - text: Écrasez l’ail et le gingembre. Mettez-les dans la marmite avec la viande, l’eau, le laurier et la moitié du sel.
  - text: Couvrez et laissez mijoter jusqu’à ce que la peau soit translucide et quitte l’os. Vérifiez de temps en temps que les morceaux baignent toujours.
    timerMin: 180
  - text: Vers la fin de la cuisson, mixez les tomates avec les oignons et le piment rouge.
  - text: Faites revenir cette purée à la poêle dans l’huile, jusqu’à ce qu’elle ait réduit de moitié.
    timerMin: 10
  - text: Dégraissez le bouillon et n’en gardez que de quoi affleurer la viande. Ajoutez la purée, le reste du sel et le piment vert entier.
  - text: Laissez bouillonner à découvert en décollant le fond, jusqu’à ce que la sauce brille. Servez brûlant, car elle fige en refroidissant.
    timerMin: 15
