name: Dibi
description: L’agneau des dibiteries de Dakar, saisi au feu de bois puis attendri en papillote avec des oignons. On le mange avec les doigts, à même le papier.
aliases: [Dibi d’agneau, Afra]
country: Sénégal
region: Afrique de l’Ouest
category: grill
course: main
moodTags: [smoky, streetFood, hearty]
difficulty: 2
prepMin: 35
cookMin: 40
servings: 4
servedWith: [aloko]
ingredients:
  - {quantity: 1200, unit: g, name: agneau}
  - {quantity: 2, name: oignons rouges}
  - {quantity: 4, unit: tbsp, name: moutarde}
  - {quantity: 1, name: cube de bouillon}
  - {quantity: 0.5, unit: tsp, name: piment en poudre}
  - {quantity: 3, unit: cl, name: huile}
  - {quantity: 1, unit: tsp, name: sel}
  - {quantity: 1, unit: tsp, name: poivre}
steps:
  - text: Faites couper l’agneau par le boucher en petits morceaux avec l’os, dans les côtes et l’épaule. Gardez le gras.
  - text: Allumez un feu de bois ou de charbon, dehors, et attendez que les braises se couvrent de cendre.
    timerMin: 25
  - text: Pendant ce temps, frottez la viande avec le sel, le poivre et la moitié de l’huile.
  - text: Émincez les oignons rouges et malaxez-les avec la moitié de la moutarde, le cube de bouillon émietté, le piment en poudre et le reste de l’huile.
  - text: Grillez les morceaux en les retournant souvent, jusqu’à ce que le gras croustille et que les bords brunissent.
    timerMin: 20
  - text: Mélangez la viande aux lamelles assaisonnées. Enfermez le tout dans du papier cuisson, puis dans une double feuille d’aluminium.
  - text: Posez le paquet sur le côté de la grille, loin des flammes, et laissez la viande s’attendrir dans son jus (au moins 63 °C à cœur).
    timerMin: 15
  - text: Laissez reposer hors du feu, sans ouvrir.
    timerMin: 3
  - text: Ouvrez en vous écartant de la vapeur et servez dans le papier, avec le reste de la moutarde.
