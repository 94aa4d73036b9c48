name: Kom
description: Une boule de maïs dense et franchement acidulée, longuement cuite dans les feuilles de l’épi. À Cotonou, on ne l’imagine pas sans poisson frit ni piment noir.
aliases: [Côme, Com, Komi, Dokounou, Kenkey]
country: Bénin
region: Sud
category: everyday
course: side
moodTags: [tangy, hearty, streetFood, vegetarian]
difficulty: 2
prepMin: 40
cookMin: 100
servings: 6
servedWith: [poisson-frit, piment-noir, moyo]
ingredients:
  - {quantity: 1, unit: kg, name: pâte de maïs fermentée}
  - {quantity: 24, name: spathes de maïs}
  - {quantity: 40, unit: cl, name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
  - {quantity: 1, name: oignon rouge}
steps:
  - text: Ébouillantez les spathes de maïs et laissez-les tremper jusqu’à ce qu’elles plient sans casser.
    timerMin: 15
  - text: Partagez en deux la pâte de maïs fermentée, achetée toute prête. Ne l’utilisez pas si elle est tachée ou sent le pourri.
  - text: Délayez une moitié dans l’eau avec le sel, puis tournez-la sur feu moyen jusqu’à ce qu’elle devienne épaisse et collante.
    timerMin: 10
  - text: Hors du feu, ajoutez la moitié crue et travaillez à la spatule jusqu’à ne plus les distinguer. Laissez tiédir.
    timerMin: 10
  - text: Formez des boules grosses comme une orange et habillez-les de feuilles qui se chevauchent. Tordez les pointes et enfoncez-les sur le côté.
  - text: Cuisez-les à la vapeur, bien couvertes, sans jamais laisser la marmite à sec. Elles doivent être fermes et sans trace de cru au centre.
    timerMin: 90
  - text: Ouvrez les boules encore chaudes et servez avec l’oignon rouge en rondelles, du poisson frit, du moyo et du piment noir.
