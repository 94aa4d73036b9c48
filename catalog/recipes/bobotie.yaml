name: Bobotie
description: "Le gratin des Malais du Cap : une viande hachée au curry, adoucie de raisins secs et de chutney, sous un flan doré piqué de laurier."
aliases: [Babotie, Bobotjie]
country: Afrique du Sud
region: Afrique australe
category: festive
course: main
moodTags: [sweet, comforting, mild]
difficulty: 1
prepMin: 20
cookMin: 65
servings: 6
servedWith: [riz-blanc]
ingredients:
  - {quantity: 900, unit: g, name: bœuf haché}
  - {quantity: 2, name: oignons}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 2, unit: tranche, name: pain de mie}
  - {quantity: 40, unit: cl, name: lait}
  - {quantity: 3, name: œufs}
  - {quantity: 80, unit: g, name: raisins secs}
  - {quantity: 3, unit: tbsp, name: chutney de mangue}
  - {quantity: 6, unit: tsp, name: curry}
  - {quantity: 1, unit: tsp, name: curcuma}
  - {quantity: 2, unit: tbsp, name: vinaigre}
  - {quantity: 3, unit: feuille, name: laurier}
  - {quantity: 3, unit: cl, name: huile}
  - {quantity: 2, unit: tsp, name: sel}
steps:
  - text: Faites tremper le pain de mie dans le lait et chauffez le four à 180 °C.
  - text: Hachez les oignons et l’ail et faites-les fondre dans l’huile, dans une sauteuse.
    timerMin: 6
  - text: Ajoutez le curry et la moitié du curcuma, et remuez jusqu’à ce que le parfum monte.
    timerMin: 1
  - text: Ajoutez le bœuf haché et émiettez-le à la cuillère jusqu’à ce qu’il ne soit plus rosé.
    timerMin: 8
  - text: Pressez les tranches trempées, en gardant tout le liquide, et écrasez-les dans la viande.
  - text: Ajoutez les raisins secs, le chutney de mangue, le vinaigre et presque tout le sel. Laissez mijoter jusqu’à ce que la farce soit liée.
    timerMin: 5
  - text: Tassez-la dans un plat à gratin et lissez bien la surface, pour que le flan reste dessus.
  - text: Battez les œufs avec le liquide de trempage, le reste du curcuma et du sel. Versez sur la viande et posez le laurier.
  - text: Enfournez jusqu’à ce que le dessus soit doré et ferme au centre (71 °C à cœur).
    timerMin: 35
  - text: Laissez reposer avant de découper en carrés.
    timerMin: 5
