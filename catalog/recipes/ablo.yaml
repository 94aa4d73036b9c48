name: Ablo
description: Les petits pains vapeur de Comè, blancs, moelleux et à peine sucrés. Leur douceur fait merveille avec un poisson frit et une friture de tomate.
aliases: [Abolo]
country: Bénin
region: Sud (Comè)
category: everyday
course: side
moodTags: [mild, light, streetFood, vegetarian]
difficulty: 2
prepMin: 115
cookMin: 40
servings: 6
servedWith: [poisson-frit, dja, piment-vert, gboma-dessi]
ingredients:
  - {quantity: 400, unit: g, name: farine de riz}
  - {quantity: 80, unit: g, name: fécule de maïs}
  - {quantity: 65, unit: cl, name: eau}
  - {quantity: 7, unit: g, name: levure boulangère}
  - {quantity: 40, unit: g, name: sucre}
  - {quantity: 1, unit: tsp, name: sel}
  - {quantity: 1, unit: cl, name: huile}
steps:
  - text: Délayez un cinquième de la farine de riz dans la moitié de l’eau, puis remuez sur feu moyen jusqu’à obtenir une bouillie épaisse.
    timerMin: 5
  - text: "Laissez-la tiédir dans un saladier : vous devez pouvoir y garder le doigt."
    timerMin: 15
  - text: Pendant ce temps, délayez la levure boulangère et le sucre dans le reste de l’eau, à peine tiède.
  - text: Versez sur la bouillie, ajoutez le reste de la farine de riz, la fécule de maïs et le sel.
  - text: Fouettez jusqu’à obtenir une pâte lisse qui coule en ruban épais.
  - text: Couvrez et laissez lever au chaud, jusqu’à ce que la pâte soit gonflée et pleine de bulles.
    timerMin: 90
  - text: Graissez de petits moules avec l’huile. Remuez doucement la pâte et remplissez-les aux deux tiers.
  - text: Cuisez chaque fournée à la vapeur, sous un couvercle enveloppé d’un torchon noué loin de la flamme. Une pique doit ressortir sèche.
    timerMin: 15
  - text: Attendez un instant avant de démouler, et servez tiède avec du dja.
