name: Méchoui
description: L’agneau des grandes tablées, ramené ici à une épaule rôtie lentement au four et arrosée de beurre. On la détache à la main et on trempe chaque bouchée dans le sel et le cumin.
aliases: [Méchoui d’agneau]
country: Algérie et Maroc
region: Afrique du Nord
category: grill
course: main
moodTags: [hearty, mild, comforting]
difficulty: 2
prepMin: 20
cookMin: 235
servings: 6
servedWith: []
ingredients:
  - {quantity: 2000, unit: g, name: épaule d’agneau}
  - {quantity: 100, unit: g, name: beurre}
  - {quantity: 5, unit: gousse, name: ail}
  - {quantity: 6, unit: tsp, name: cumin}
  - {quantity: 2, unit: tsp, name: paprika}
  - {quantity: 400, unit: g, name: semoule de couscous}
  - {quantity: 80, unit: cl, name: eau}
  - {quantity: 4, unit: tsp, name: sel}
steps:
  - text: Chauffez le four à 160 °C. Travaillez les trois quarts du beurre, mou, avec l’ail écrasé, le paprika, la moitié du cumin et la moitié du sel.
  - text: Incisez profondément l’épaule d’agneau et massez-la avec cette pommade, jusque dans les entailles.
  - text: Posez-la dans un plat, côté gras dessus. Versez la moitié de l’eau autour et fermez avec une feuille d’aluminium.
  - text: Enfournez et arrosez de jus toutes les demi-heures, en refermant bien, jusqu’à ce que l’os tourne tout seul dans la chair.
    timerMin: 200
  - text: Découvrez, montez le four à 220 °C et laissez rôtir, en arrosant encore, jusqu’à ce que la peau soit couleur de bronze.
    timerMin: 20
  - text: Sortez le plat et laissez reposer la viande sous l’aluminium.
    timerMin: 15
  - text: Pendant ce temps, faites bouillir le reste de l’eau avec une pincée du sel restant, versez-la sur la semoule de couscous, couvrez et laissez gonfler.
    timerMin: 5
  - text: Égrenez avec le reste du beurre, étalez sur un plateau et posez la viande dessus, arrosée de son jus.
  - text: Présentez le reste du cumin et le reste du sel dans deux coupelles.
