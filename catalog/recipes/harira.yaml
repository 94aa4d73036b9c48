name: Harira
description: La soupe veloutée qui rompt le jeûne du ramadan, riche de tomate, de lentilles et d’herbes, servie avec des dattes. Les pois chiches trempent dès la veille.
aliases: [Hrira]
country: Maroc et Algérie
region: Afrique du Nord
category: everyday
course: main
moodTags: [comforting, mild, budget]
difficulty: 2
prepMin: 505
cookMin: 115
servings: 6
servedWith: [brik]
ingredients:
  - {quantity: 300, unit: g, name: bœuf}
  - {quantity: 150, unit: g, name: pois chiches secs}
  - {quantity: 100, unit: g, name: lentilles}
  - {quantity: 6, name: tomates}
  - {quantity: 70, unit: g, name: concentré de tomate}
  - {quantity: 1, name: oignon}
  - {quantity: 2, unit: branche, name: céleri}
  - {quantity: 1, unit: botte, name: coriandre}
  - {quantity: 0.5, unit: botte, name: persil}
  - {quantity: 1, unit: tsp, name: gingembre moulu}
  - {quantity: 1, unit: tsp, name: curcuma}
  - {quantity: 70, unit: g, name: farine de blé}
  - {quantity: 4, unit: cl, name: huile d’olive}
  - {quantity: 2.5, unit: l, name: eau}
  - {quantity: 3, unit: tsp, name: sel}
  - {quantity: 1, unit: tsp, name: poivre}
  - {quantity: 1, name: citron}
  - {quantity: 12, name: dattes}
steps:
  - text: La veille, faites tremper les pois chiches secs au moins 8 heures. Égouttez-les et frottez-les pour ôter les peaux qui se détachent.
  - text: Hachez finement l’oignon, le céleri avec ses feuilles, le persil et la moitié de la coriandre. Mixez les tomates.
  - text: Coupez le bœuf en petits dés. Faites-le revenir dans l’huile d’olive avec le hachis, le gingembre moulu, le curcuma et le poivre.
    timerMin: 6
  - text: Ajoutez les pois égouttés et presque toute l’eau, dont vous gardez un bol pour la liaison. Faites bouillir fort au moins 10 minutes, en écumant.
    timerMin: 10
  - text: Ajoutez les lentilles rincées et la pulpe mixée. Couvrez et laissez mijoter jusqu’à ce que les pois s’écrasent entre deux doigts.
    timerMin: 75
  - text: Incorporez le concentré de tomate et le sel. À part, fouettez la farine de blé dans le reste de l’eau, froide, jusqu’à ce qu’il n’y ait plus de grumeaux.
  - text: Versez cette liaison en filet dans la soupe, sans cesser de tourner.
  - text: Laissez frémir en remuant souvent, jusqu’à ce que la mousse disparaisse et que la soupe soit veloutée.
    timerMin: 12
  - text: Parsemez du reste de la coriandre. Servez avec le citron en quartiers et les dattes.
