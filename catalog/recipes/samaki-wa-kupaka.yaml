name: Samaki wa kupaka
description: Sur la côte swahilie, le poisson à demi grillé est badigeonné d’une sauce au coco et au tamarin, puis remis au feu jusqu’à ce qu’elle cloque.
aliases: [Poisson grillé au lait de coco]
country: Kenya et Tanzanie
region: Afrique de l’Est
category: grill
course: main
moodTags: [creamy, tangy, smoky]
difficulty: 2
prepMin: 45
cookMin: 35
servings: 4
servedWith: [riz-blanc, kachumbari]
ingredients:
  - {quantity: 2, name: dorades}
  - {quantity: 40, unit: cl, name: lait de coco}
  - {quantity: 1, unit: tbsp, name: pâte de tamarin}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 20, unit: g, name: gingembre}
  - {quantity: 1, name: piment rouge}
  - {quantity: 2, name: citrons verts}
  - {quantity: 1, unit: tsp, name: curry}
  - {quantity: 0.5, unit: tsp, name: curcuma}
  - {quantity: 3, unit: cl, name: huile}
  - {quantity: 1.5, unit: tsp, name: sel}
steps:
  - text: Pilez l’ail, le gingembre et le piment rouge avec le sel. Mettez la moitié de cette pâte de côté pour la sauce.
  - text: Entaillez les dorades, vidées et écaillées. Frottez-les avec l’autre moitié de la pâte et le jus de la moitié des citrons verts.
  - text: Laissez mariner au réfrigérateur, le temps de préparer les braises dehors ou de chauffer le gril du four.
    timerMin: 30
  - text: Faites revenir la pâte réservée dans la moitié de l’huile avec le curry et le curcuma, jusqu’à ce qu’elle embaume.
    timerMin: 1
  - text: Ajoutez le lait de coco et la pâte de tamarin. Faites réduire à petit feu, en remuant, jusqu’à obtenir une crème épaisse. Gardez-en un bol pour la table.
    timerMin: 12
  - text: Épongez les poissons, enduisez-les du reste de l’huile et grillez-les dans une grille double, en les retournant à mi-cuisson.
    timerMin: 12
  - text: Badigeonnez-les de sauce et remettez-les au feu, une face puis l’autre, jusqu’à ce qu’elle cloque et que la chair soit opaque à l’arête (63 °C).
    timerMin: 6
  - text: Nappez avec la sauce mise de côté et servez avec le reste des citrons verts.
