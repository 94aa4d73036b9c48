name: Brochettes de kefta
description: De la viande hachée pétrie d’herbes et de cumin, grillée comme dans les échoppes des souks. Une poêle-gril suffit, et le pain recueille le jus.
aliases: [Kefta grillée, Kofta]
country: Maroc
region: Afrique du Nord
category: grill
course: main
moodTags: [smoky, streetFood, mild]
difficulty: 1
prepMin: 25
cookMin: 12
servings: 4
servedWith: []
ingredients:
  - {quantity: 600, unit: g, name: bœuf haché}
  - {quantity: 1, name: oignon}
  - {quantity: 0.5, unit: botte, name: persil}
  - {quantity: 0.5, unit: botte, name: coriandre}
  - {quantity: 2, unit: tsp, name: cumin}
  - {quantity: 2, unit: tsp, name: paprika}
  - {quantity: 1, unit: cl, name: huile d’olive}
  - {quantity: 1, unit: tsp, name: sel}
  - {quantity: 0.5, unit: tsp, name: poivre}
  - {quantity: 2, name: tomates}
  - {quantity: 4, name: pains plats}
steps:
  - text: Râpez l’oignon et pressez-le fort pour en retirer le jus. Hachez finement le persil et la coriandre.
  - text: Ajoutez le bœuf haché, choisi un peu gras, le cumin, le paprika, le sel et le poivre. Pétrissez jusqu’à ce que la farce colle aux doigts.
  - text: Les mains mouillées, serrez-la autour de piques plates, en boudins de la grosseur d’un pouce.
  - text: Laissez raffermir au réfrigérateur, pour que les brochettes tiennent à la cuisson.
    timerMin: 10
  - text: Chauffez une poêle-gril à feu vif et graissez-la avec l’huile d’olive.
  - text: Grillez les brochettes en ne les tournant qu’une fois bien marquées, jusqu’à ce qu’elles ne soient plus rosées au centre (71 °C).
    timerMin: 9
  - text: Tiédissez les pains plats sur le gril, posez la viande dessus et servez avec les tomates en rondelles.
