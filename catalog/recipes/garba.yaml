name: Garba
description: "Le déjeuner des rues d’Abidjan : un morceau de thon frit bien salé sur de l’attiéké, avec tomate, oignon et piment hachés à la minute."
aliases: [Attiéké-thon]
country: Côte d’Ivoire
region: Afrique de l’Ouest
category: everyday
course: main
moodTags: [streetFood, crispy, spicy, budget]
difficulty: 1
prepMin: 15
cookMin: 25
servings: 4
servedWith: [aloko]
ingredients:
  - {quantity: 600, unit: g, name: attiéké}
  - {quantity: 700, unit: g, name: thon frais}
  - {quantity: 60, unit: g, name: farine de blé}
  - {quantity: 3, name: tomates}
  - {quantity: 1, name: oignon}
  - {quantity: 2, quantityMax: 3, name: piments verts}
  - {quantity: 1, name: cube de bouillon}
  - {quantity: 50, unit: cl, name: huile de friture}
  - {quantity: 6, unit: cl, name: eau}
  - {quantity: 1, unit: tsp, name: sel}
steps:
  - text: Coupez le thon frais en gros pavés de 3 cm d’épaisseur, frottez-les avec le sel et gardez-les au frais.
  - text: Taillez les tomates et l’oignon en petits dés. Avec des gants, émincez les piments verts, sauf un que vous garderez entier pour l’assiette.
  - text: Émiettez l’attiéké, aspergez-le avec l’eau et réchauffez-le à la vapeur jusqu’à ce qu’il soit souple.
    timerMin: 8
  - text: Pendant ce temps, chauffez l’huile de friture à 175 °C dans une casserole remplie au tiers au plus, sans la quitter des yeux.
  - text: Épongez les pavés, roulez-les dans la farine de blé et tapotez pour ôter l’excédent.
  - text: Faites-les frire en deux fournées, en les retournant une fois, jusqu’à ce que la croûte soit brune et la chair opaque à cœur. Égouttez.
    timerMin: 8
  - text: Répartissez la semoule dans les assiettes, émiettez dessus le cube de bouillon et arrosez d’un filet du bain de friture tiédi.
  - text: Posez le poisson dessus et les crudités à côté. Chacun mélange du bout des doigts.
