name: Sauce tchayo
description: Ici, le basilic africain n’est pas une herbe mais le légume lui-même. Taillé en fins rubans, il donne une sauce sombre qui embaume le poivre et le girofle.
aliases: [Tchiayo, Tchayo man, Sauce au basilic africain]
country: Bénin
region: Sud et Centre
category: sauce
course: main
moodTags: [smoky, spicy]
difficulty: 2
prepMin: 20
cookMin: 30
servings: 4
servedWith: [agoun, pate-blanche, akassa]
ingredients:
  - {quantity: 350, unit: g, name: feuilles de tchayo}
  - {quantity: 300, unit: g, name: poisson fumé}
  - {quantity: 60, unit: g, name: goussi}
  - {quantity: 4, name: tomates}
  - {quantity: 1, name: oignon}
  - {quantity: 2, name: piments rouges}
  - {quantity: 1, unit: tbsp, name: afitin}
  - {quantity: 7, unit: cl, name: huile rouge}
  - {quantity: 20, unit: cl, name: eau}
  - {quantity: 0.75, unit: tsp, name: sel}
steps:
  - text: Gardez les feuilles de tchayo sans leurs tiges et lavez-les. Roulez-les par poignées et taillez-les en très fins rubans.
  - text: Ébouillantez les rubans pour adoucir leur parfum, puis rincez-les à froid et pressez-les.
    timerMin: 4
  - text: Hachez les tomates et l’oignon. Écrasez l’afitin avec la moitié des piments rouges.
  - text: Chauffez l’huile rouge à feu moyen. Faites-y revenir les légumes et le condiment écrasé avec le sel, jusqu’à obtenir une compote épaisse.
    timerMin: 8
  - text: Triez le goussi, moulez-le et mouillez-le d’une partie de l’eau, juste assez pour former une pâte.
  - text: Versez le reste de l’eau dans la sauce et émiettez-y la pâte. Couvrez et laissez-la prendre en grains, sans remuer.
    timerMin: 8
  - text: Ajoutez les feuilles, le poisson fumé sans arêtes et le reste des piments rouges, entiers. Laissez mijoter jusqu’à ce que les rubans soient tendres et luisants.
    timerMin: 6
