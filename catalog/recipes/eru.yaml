name: Eru
description: Dans le Sud-Ouest camerounais, ces feuilles de forêt coupées fin comme des cheveux fondent avec des épinards et beaucoup d’huile rouge. Un plat presque sans jus, au goût fumé.
aliases: [Okazi]
country: Cameroun
region: Afrique centrale
category: sauce
course: main
moodTags: [smoky, hearty, spicy]
difficulty: 2
prepMin: 30
cookMin: 105
servings: 6
servedWith: [piron]
ingredients:
  - {quantity: 150, unit: g, name: feuilles d’eru séchées}
  - {quantity: 900, unit: g, name: épinards}
  - {quantity: 400, unit: g, name: kpanman}
  - {quantity: 300, unit: g, name: poisson fumé}
  - {quantity: 5, unit: tbsp, name: poudre de crevettes}
  - {quantity: 1, quantityMax: 2, name: piments rouges}
  - {quantity: 25, unit: cl, name: huile rouge}
  - {quantity: 70, unit: cl, name: eau}
  - {quantity: 1, unit: tsp, name: sel}
steps:
  - text: Grattez et rincez le kpanman, puis coupez-le en carrés.
  - text: Faites-le cuire à couvert avec l’eau et le sel, jusqu’à ce qu’une fourchette le traverse facilement.
    timerMin: 60
  - text: Pendant ce temps, mettez les feuilles d’eru séchées à tremper pour les assouplir, puis rincez-les et pressez-les.
    timerMin: 20
  - text: Lavez et hachez finement les épinards. Ôtez la peau et les arêtes du poisson fumé et défaites-le en gros morceaux.
  - text: Découvrez la marmite et faites réduire à feu vif jusqu’à ce qu’il ne reste qu’un fond de bouillon.
    timerMin: 12
  - text: Ajoutez la verdure hachée par poignées, puis les piments rouges écrasés. Attendez qu’elle retombe et rende son jus.
    timerMin: 5
  - text: Incorporez les feuilles trempées en les démêlant, puis le poisson. Cuisez à découvert jusqu’à ce que le jus soit absorbé.
    timerMin: 10
  - text: Versez l’huile rouge et la poudre de crevettes. Remuez à feu doux jusqu’à ce que les filaments soient souples et brillants.
    timerMin: 10
  - text: Servez bien chaud, avec une boule de piron, la pâte de gari.
