name: Kédjénou
description: "En pays baoulé, le poulet cuit à l’étouffée dans un canari fermé, sans une goutte d’eau. On ne remue jamais : on secoue la marmite."
aliases: [Kédjénou de poulet]
country: Côte d’Ivoire
region: Afrique de l’Ouest
category: sauce
course: main
moodTags: [spicy, light, comforting]
difficulty: 1
prepMin: 20
cookMin: 55
servings: 4
servedWith: [attieke, riz-blanc]
ingredients:
  - {quantity: 1200, unit: g, name: poulet}
  - {quantity: 5, name: tomates}
  - {quantity: 3, name: oignons}
  - {quantity: 1, name: aubergine}
  - {quantity: 1, name: piment vert}
  - {quantity: 1, name: piment jaune}
  - {quantity: 25, unit: g, name: gingembre}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 2, unit: feuille, name: laurier}
  - {quantity: 2, unit: brin, name: thym}
  - {quantity: 2, unit: tsp, name: sel}
  - {quantity: 1, name: feuille de bananier}
steps:
  - text: Coupez le poulet en morceaux, sans le rincer, et frottez-le avec l’ail et le gingembre pilés et le sel.
  - text: Émincez les oignons. Coupez les tomates et l’aubergine en dés, en gardant tout leur jus.
  - text: Tapissez une cocotte épaisse avec la moitié des légumes, posez la viande dessus et recouvrez avec le reste.
  - text: Ajoutez le thym, le laurier, puis le piment vert et le piment jaune, entiers. Ne versez aucun liquide.
  - text: Rincez la feuille de bananier, tendez-la sur la cocotte et coincez-la sous le couvercle. Coupez ce qui dépasse, pour l’éloigner de la flamme.
  - text: Chauffez à feu moyen jusqu’à entendre le jus bouillonner.
    timerMin: 10
  - text: Passez à feu doux. Toutes les 5 à 10 minutes, secouez la cocotte avec des maniques en maintenant le couvercle, sans l’ouvrir.
    timerMin: 45
  - text: Ouvrez en vous écartant de la vapeur. La chair doit baigner dans un jus rouge et se détacher de l’os (74 °C à cœur). Servez aussitôt, avec de l’attiéké.
