name: Sukuma wiki
description: "Son nom veut dire « pousser la semaine » : ces rubans de chou sautés à la tomate nourrissent le Kenya pour trois fois rien. Ils doivent rester bien verts."
aliases: [Sukuma]
country: Kenya
region: Afrique de l’Est
category: everyday
course: side
moodTags: [vegetarian, budget, light]
difficulty: 1
prepMin: 10
cookMin: 12
servings: 4
servedWith: [pate-blanche, nyama-choma]
ingredients:
  - {quantity: 500, unit: g, name: chou cavalier}
  - {quantity: 2, name: tomates}
  - {quantity: 1, name: oignon}
  - {quantity: 3, unit: cl, name: huile}
  - {quantity: 0.75, unit: tsp, name: sel}
steps:
  - text: Lavez le chou cavalier, secouez-le sans le sécher et retirez les côtes les plus dures.
  - text: Empilez les feuilles, roulez-les serré et tranchez le rouleau en rubans aussi fins que possible.
  - text: Hachez l’oignon et faites-le blondir dans l’huile, dans une grande poêle.
    timerMin: 3
  - text: Ajoutez les tomates en dés et le sel, et cuisez jusqu’à ce qu’elles commencent à s’affaisser.
    timerMin: 3
  - text: Montez le feu, ajoutez les rubans par poignées et retournez-les sans couvrir, jusqu’à ce qu’ils soient souples et d’un vert vif.
    timerMin: 5
  - text: Servez sans attendre avec de la pâte de maïs bien ferme, l’ugali des Kényans.
