name: Cachupa
description: La grande marmite du Cap-Vert, où maïs, haricots, porc et chorizo mijotent des heures après une nuit de trempage. Le lendemain, les restes se font rissoler à la poêle.
aliases: [Catchupa, Katxupa, Cachupa rica]
country: Cap-Vert
region: Îles
category: festive
course: main
moodTags: [hearty, comforting, smoky]
difficulty: 2
prepMin: 745
cookMin: 170
servings: 6
servedWith: []
ingredients:
  - {quantity: 400, unit: g, name: maïs concassé}
  - {quantity: 200, unit: g, name: haricots rouges secs}
  - {quantity: 700, unit: g, name: porc}
  - {quantity: 200, unit: g, name: chorizo}
  - {quantity: 400, unit: g, name: patates douces}
  - {quantity: 350, unit: g, name: chou cavalier}
  - {quantity: 2, name: oignons}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 2, name: tomates}
  - {quantity: 2, unit: feuille, name: laurier}
  - {quantity: 2, unit: tsp, name: paprika}
  - {quantity: 4, unit: cl, name: huile d’olive}
  - {quantity: 3, unit: l, name: eau}
  - {quantity: 2.5, unit: tsp, name: sel}
steps:
  - text: La veille, mettez le maïs concassé et les haricots rouges secs à tremper, largement couverts, pour 12 heures au frais.
  - text: Coupez le porc en gros morceaux, frottez-le avec l’ail écrasé, le paprika et la moitié du sel, et gardez-le au réfrigérateur.
  - text: "Le lendemain, égouttez et rincez les grains. Faites-les bouillir à gros bouillons dans l’eau pendant 30 minutes : mal cuits, les haricots sont toxiques."
    timerMin: 30
  - text: Ajoutez le laurier, baissez le feu et laissez mijoter à couvert.
    timerMin: 40
  - text: Pendant ce temps, dorez la viande dans l’huile d’olive, puis faites fondre avec elle les oignons et les tomates hachés.
    timerMin: 15
  - text: Versez cette poêlée dans la marmite avec le chorizo entier. Cuisez jusqu’à ce que les grains soient tendres, en les gardant toujours couverts de liquide.
    timerMin: 55
  - text: Ajoutez les patates douces pelées, en gros morceaux, le chou cavalier déchiré et le reste du sel. Cuisez jusqu’à ce que les légumes soient fondants.
    timerMin: 25
  - text: Écrasez une louche de grains pour épaissir le bouillon, puis laissez reposer hors du feu.
    timerMin: 10
  - text: Coupez la saucisse en rondelles et servez dans des assiettes creuses.
