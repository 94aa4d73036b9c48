name: Moyo
description: Tomate, oignon et piment vert, tout juste tiédis, versés sur un poisson bien doré. Une sauce vive et croquante pour les jours de grande chaleur.
aliases: [Monyo]
country: Bénin
region: Sud
category: sauce
course: main
moodTags: [fresh, spicy, light]
difficulty: 1
prepMin: 15
cookMin: 20
servings: 4
servedWith: [akassa, piron, amiwo]
ingredients:
  - {quantity: 2, name: dorades}
  - {quantity: 5, name: tomates}
  - {quantity: 2, name: oignons rouges}
  - {quantity: 1, quantityMax: 2, name: piments verts}
  - {quantity: 1, name: citron vert}
  - {quantity: 2, unit: gousse, name: ail}
  - {quantity: 10, unit: cl, name: huile d’arachide}
  - {quantity: 1.5, unit: tsp, name: sel}
steps:
  - text: Faites écailler et vider les dorades. Épongez-les bien, entaillez leurs flancs et garnissez les entailles avec l’ail écrasé et la moitié du sel.
  - text: Coupez les tomates en petits dés, en gardant leur jus. Hachez la moitié des oignons rouges et taillez le reste en anneaux.
  - text: Émincez le piment vert, sans les graines si vous craignez le feu. Mélangez-le aux légumes, sauf les anneaux, avec le reste du sel.
  - text: Chauffez l’huile d’arachide dans une grande poêle. Couchez-y les poissons et laissez-les dorer à feu moyen, sans les déplacer ni vous éloigner.
    timerMin: 7
  - text: Retournez-les et cuisez jusqu’à ce que la chair soit blanche et se détache de l’arête (63 °C). Posez-les sur un plat.
    timerMin: 7
  - text: "Ne gardez qu’un fond de gras dans la poêle. Hors du feu, tournez-y les légumes, juste pour les tiédir : ils doivent rester crus."
    timerMin: 1
  - text: Arrosez du jus du citron vert, versez sur les poissons et couronnez avec les anneaux.
