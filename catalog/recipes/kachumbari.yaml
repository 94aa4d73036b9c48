name: Kachumbari
description: Tomate, oignon rouge, piment et citron vert, sans une goutte d’huile. Cette salade vive rafraîchit les grillades et les riz épicés d’Afrique de l’Est.
aliases: [Salade kachumbari]
country: Kenya et Tanzanie
region: Afrique de l’Est
category: other
course: side
moodTags: [fresh, tangy, vegetarian, light]
difficulty: 1
prepMin: 15
cookMin: 0
servings: 4
servedWith: [nyama-choma, pilau]
ingredients:
  - {quantity: 5, name: tomates}
  - {quantity: 1, name: oignon rouge}
  - {quantity: 0.5, unit: botte, name: coriandre}
  - {quantity: 1, name: piment rouge}
  - {quantity: 1, name: citron vert}
  - {quantity: 1, unit: tsp, name: sel}
steps:
  - text: Émincez l’oignon rouge en demi-lunes très fines.
  - text: Frottez-les avec la moitié du sel et laissez-les dégorger pour adoucir leur piquant.
    timerMin: 5
  - text: Pendant ce temps, coupez les tomates, mûres mais fermes, en minces quartiers.
  - text: Épépinez le piment rouge, avec des gants, et hachez-le finement. Ciselez la coriandre.
  - text: Rincez les demi-lunes, pressez-les dans vos mains et réunissez tout dans un saladier.
  - text: Au moment de servir, arrosez du jus du citron vert, ajoutez le reste du sel et mélangez délicatement.
