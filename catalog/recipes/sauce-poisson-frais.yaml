name: Sauce de poisson frais
description: "Le poisson du jour, poché dans un bouillon léger de tomate et de gingembre, comme au bord du lac Nokoué. Une seule règle : ne pas remuer."
aliases: [Houévi mou nùsúnnú, Fresh fish stew]
country: Bénin
region: Lacs et lagunes du Sud
category: sauce
course: main
moodTags: [light, fresh, spicy]
difficulty: 1
prepMin: 15
cookMin: 25
servings: 4
servedWith: [akassa, pate-blanche, piron]
ingredients:
  - {quantity: 2, name: tilapias}
  - {quantity: 5, name: tomates}
  - {quantity: 1, name: oignon}
  - {quantity: 2, unit: gousse, name: ail}
  - {quantity: 20, unit: g, name: gingembre}
  - {quantity: 3, name: piments verts}
  - {quantity: 1, name: citron vert}
  - {quantity: 2, unit: cl, name: huile rouge}
  - {quantity: 40, unit: cl, name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
steps:
  - text: Prenez de gros tilapias, écaillés et vidés. Coupez-les en darnes épaisses et entaillez les queues.
  - text: Frottez les morceaux avec le jus du citron vert et la moitié du sel. Gardez-les au frais.
  - text: Écrasez les tomates avec l’oignon, l’ail et le gingembre.
  - text: Versez cette purée dans une marmite large avec l’eau, l’huile rouge et le reste du sel. Faites bouillir jusqu’à ce que la mousse disparaisse.
    timerMin: 12
  - text: Baissez le feu et rangez le poisson en une seule couche. Ajoutez les deux tiers des piments verts, entiers.
  - text: Couvrez et laissez frémir sans remuer, en faisant juste tourner la marmite. La chair doit être opaque et quitter l’arête (63 °C à cœur).
    timerMin: 10
  - text: Hachez le reste des piments verts et parsemez-en la sauce. Soulevez les darnes à l’écumoire et arrosez-les de bouillon.
