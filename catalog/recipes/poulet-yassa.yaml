name: Poulet yassa
description: "Le grand plat de Casamance : du poulet mariné au citron, bien doré, puis mijoté dans une montagne d’oignons fondants à la moutarde."
aliases: [Yassa ginaar, Yassa au poulet, Chicken yassa]
country: Sénégal
region: Afrique de l’Ouest
category: sauce
course: main
moodTags: [tangy, comforting]
difficulty: 2
prepMin: 145
cookMin: 70
servings: 4
servedWith: [riz-blanc]
ingredients:
  - {quantity: 1200, unit: g, name: poulet}
  - {quantity: 6, name: oignons}
  - {quantity: 4, name: citrons}
  - {quantity: 3, unit: tbsp, name: moutarde}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 1, name: piment rouge}
  - {quantity: 2, unit: feuille, name: laurier}
  - {quantity: 8, unit: cl, name: huile d’arachide}
  - {quantity: 25, unit: cl, name: eau}
  - {quantity: 2, unit: tsp, name: sel}
  - {quantity: 1, unit: tsp, name: poivre}
steps:
  - text: Prélevez quelques rondelles sur les citrons, pour servir, et pressez le reste. Mêlez le jus à la moutarde, à l’ail écrasé, au sel et au poivre.
  - text: Émincez les oignons. Coupez le poulet en morceaux, sans le rincer, et entaillez la chair.
  - text: Enrobez le tout de marinade, couvrez et laissez reposer au réfrigérateur.
    timerMin: 120
  - text: Sortez la viande et épongez-la. Versez le reste dans une passoire, au-dessus d’un bol, pour recueillir la marinade.
  - text: Chauffez l’huile d’arachide dans une cocotte et dorez franchement les morceaux sur toutes leurs faces, puis retirez-les.
    timerMin: 12
  - text: Mettez les oignons égouttés à leur place et faites-les fondre à feu moyen, en remuant, jusqu’à ce qu’ils soient blonds et souples.
    timerMin: 20
  - text: Ajoutez la marinade, l’eau, le laurier et le piment rouge entier. Faites bouillir à gros bouillons.
    timerMin: 2
  - text: Remettez la viande, couvrez et laissez mijoter jusqu’à ce qu’elle ne soit plus rosée à l’os (74 °C à cœur).
    timerMin: 30
  - text: "Goûtez : la sauce doit être acidulée et épaisse. Faites-la réduire à découvert au besoin, puis servez avec les rondelles réservées."
