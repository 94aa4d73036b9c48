name: Sosaties
description: Les brochettes de tout bon braai, le barbecue sud-africain. L’agneau passe la nuit dans un curry aigre-doux avant de griller entre abricots et oignons.
aliases: [Sosatie]
country: Afrique du Sud
region: Afrique australe
category: grill
course: main
moodTags: [sweet, tangy, smoky]
difficulty: 2
prepMin: 550
cookMin: 25
servings: 4
servedWith: [chakalaka, pate-blanche]
ingredients:
  - {quantity: 800, unit: g, name: agneau}
  - {quantity: 160, unit: g, name: abricots secs}
  - {quantity: 3, name: oignons rouges}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 4, unit: tsp, name: curry}
  - {quantity: 4, unit: tbsp, name: confiture d’abricots}
  - {quantity: 5, unit: tbsp, name: vinaigre}
  - {quantity: 3, unit: feuille, name: laurier}
  - {quantity: 3, unit: cl, name: huile}
  - {quantity: 15, unit: cl, name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
steps:
  - text: La veille, hachez un tiers des oignons rouges et l’ail. Faites-les fondre dans l’huile, puis ajoutez le curry.
    timerMin: 5
  - text: Ajoutez la confiture d’abricots, le vinaigre, l’eau, le laurier et le sel. Laissez frémir jusqu’à ce que la marinade soit sirupeuse.
    timerMin: 4
  - text: Laissez-la refroidir complètement, le temps de couper l’agneau, pris dans le gigot, en cubes de 3 cm.
    timerMin: 20
  - text: Enrobez la viande de marinade, couvrez et laissez au moins 8 heures au réfrigérateur.
  - text: Le jour même, ébouillantez les abricots secs et laissez-les gonfler. Faites aussi tremper des piques en bois.
    timerMin: 15
  - text: "Sans attendre, allumez le charbon dehors : il doit être couvert de cendre au moment de griller."
  - text: Coupez le reste des oignons rouges en quartiers. Montez les brochettes en alternant viande, abricots et oignons.
  - text: "Faites bouillir la marinade restante à gros bouillons : elle a touché la viande crue."
    timerMin: 3
  - text: Grillez sur des braises modérées, en tournant et en badigeonnant souvent, jusqu’à ce que les bords caramélisent (63 °C à cœur).
    timerMin: 12
  - text: Laissez reposer les brochettes hors du feu avant de servir.
    timerMin: 3
