name: Rougail saucisse
description: "Le plat des pique-niques réunionnais : des saucisses fumées roussies à la marmite, puis mijotées dans une sauce tomate courte, au curcuma et au piment."
aliases: [Rougail saucisses, Rougay sosis]
country: La Réunion
region: Îles
category: everyday
course: main
moodTags: [smoky, spicy, comforting]
difficulty: 1
prepMin: 15
cookMin: 55
servings: 4
servedWith: [riz-blanc]
ingredients:
  - {quantity: 700, unit: g, name: saucisses fumées}
  - {quantity: 6, name: tomates}
  - {quantity: 3, name: oignons}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 1, quantityMax: 3, name: piments verts}
  - {quantity: 1, unit: tsp, name: curcuma}
  - {quantity: 3, unit: brin, name: thym}
  - {quantity: 2, unit: cl, name: huile}
  - {name: eau}
  - {quantity: 0.25, unit: tsp, name: sel}
steps:
  - text: Piquez les saucisses fumées, couvrez-les d’eau froide et faites-les bouillir pour les dessaler.
    timerMin: 10
  - text: Pendant ce temps, émincez les oignons et coupez les tomates en petits dés. Pilez l’ail avec les piments verts et le sel.
  - text: Égouttez les saucisses et coupez-les en rondelles de 2 cm.
  - text: Faites roussir les rondelles dans l’huile, dans une marmite en fonte, jusqu’à ce que le fond se couvre de sucs.
    timerMin: 6
  - text: Ajoutez les oignons et laissez-les fondre en grattant le fond.
    timerMin: 5
  - text: Ajoutez les aromates pilés, le curcuma et le thym, et remuez jusqu’à ce que tout soit doré.
    timerMin: 1
  - text: Versez les tomates et leur jus, couvrez et laissez mijoter à petit feu jusqu’à ce qu’elles soient fondues.
    timerMin: 20
  - text: "Découvrez et faites réduire : la sauce doit être épaisse, bien rouge et coller aux rondelles."
    timerMin: 7
