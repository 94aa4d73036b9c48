name: Toubani
description: Un pain de haricot cuit à la vapeur, que les vendeuses du Nord tranchent devant vous. Tout simple, il se réveille sous l’huile d’arachide, l’oignon et le piment sec.
aliases: [Tubani]
country: Bénin
region: Nord
category: everyday
course: main
moodTags: [spicy, streetFood, vegetarian, budget]
difficulty: 2
prepMin: 45
cookMin: 50
servings: 4
servedWith: [poisson-frit, dja]
ingredients:
  - {quantity: 300, unit: g, name: farine de niébé}
  - {quantity: 50, unit: g, name: farine de cossettes d’igname}
  - {quantity: 45, unit: cl, name: eau}
  - {quantity: 1, unit: pincée, name: bicarbonate}
  - {quantity: 1.5, unit: tsp, name: sel}
  - {quantity: 2, name: feuilles de bananier}
  - {quantity: 8, unit: cl, name: huile d’arachide}
  - {quantity: 2, name: oignons rouges}
  - {quantity: 2, unit: tsp, name: piment en poudre}
steps:
  - text: Mélangez la farine de niébé, la farine de cossettes d’igname, le bicarbonate et les deux tiers du sel.
  - text: Versez l’eau tiède peu à peu, jusqu’à obtenir une pâte épaisse et lisse, et laissez-la gonfler. Ne la goûtez pas crue.
    timerMin: 15
  - text: Fouettez-la énergiquement jusqu’à ce qu’elle pâlisse et devienne mousseuse.
    timerMin: 5
  - text: Ébouillantez les feuilles de bananier et coupez-les en rectangles. Déposez une louche de pâte sur chacun et pliez sans serrer.
  - text: Cuisez à la vapeur vive, à couvert, jusqu’à ce qu’une lame plantée au centre ressorte propre.
    timerMin: 45
  - text: Pendant ce temps, hachez la moitié des oignons rouges et faites-les dorer dans l’huile d’arachide.
    timerMin: 5
  - text: Laissez les pains raffermir hors du cuiseur, sinon ils s’effritent sous le couteau.
    timerMin: 10
  - text: Déballez-les, coupez-les en tranches et arrosez-les de la friture.
  - text: Poudrez de piment en poudre mêlé au reste du sel, et garnissez du reste des oignons rouges en anneaux.
