name: Chakalaka
description: Née dans les townships de Johannesburg, cette poêlée de haricots et de légumes au curry ne manque pas de nerf. Avec une pâte de maïs, elle fait un dîner complet.
aliases: []
country: Afrique du Sud
region: Afrique australe
category: everyday
course: main
moodTags: [spicy, vegetarian, budget]
difficulty: 1
prepMin: 12
cookMin: 26
servings: 4
servedWith: [pate-blanche, sosaties]
ingredients:
  - {quantity: 800, unit: g, name: haricots blancs à la tomate}
  - {quantity: 3, name: carottes}
  - {quantity: 1, name: poivron vert}
  - {quantity: 1, name: poivron jaune}
  - {quantity: 3, name: tomates}
  - {quantity: 1, name: oignon}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 15, unit: g, name: gingembre}
  - {quantity: 1, quantityMax: 2, name: piments verts}
  - {quantity: 4, unit: tsp, name: curry}
  - {quantity: 2, unit: brin, name: thym}
  - {quantity: 4, unit: cl, name: huile}
  - {quantity: 0.75, unit: tsp, name: sel}
steps:
  - text: Râpez grossièrement les carottes. Coupez le poivron vert et le poivron jaune en dés.
  - text: Hachez l’oignon et faites-le revenir dans l’huile jusqu’à ce qu’il soit translucide.
    timerMin: 4
  - text: Ajoutez l’ail, le gingembre et les piments verts hachés, puis le curry. Remuez sans laisser brunir.
    timerMin: 1
  - text: Versez les légumes râpés et en dés et faites-les sauter jusqu’à ce qu’ils commencent à s’assouplir.
    timerMin: 6
  - text: Ajoutez les tomates concassées, le thym et le sel. Laissez réduire jusqu’à ce qu’il n’y ait plus de jus clair.
    timerMin: 8
  - text: Incorporez les haricots blancs à la tomate, en conserve, avec leur sauce et réchauffez à feu doux, en remuant sans les écraser.
    timerMin: 5
  - text: Servez chaud avec une pâte de maïs, ou froid à côté de grillades.
