name: Atassi
description: Riz et haricots cuisent dans la même marmite, et l’on fait la queue dès le matin pour en avoir. Au Nord, où on l’appelle watché, des feuilles de sorgho lui donnent sa teinte rosée.
aliases: [Watché, Ouaké, Waakye, Ayimolou, Rice and beans]
country: Bénin
category: everyday
course: main
moodTags: [hearty, comforting, streetFood, budget]
difficulty: 1
prepMin: 255
cookMin: 80
servings: 4
servedWith: [dja, wagashi-frit, poisson-frit, piment-noir]
ingredients:
  - {quantity: 200, unit: g, name: niébé}
  - {quantity: 300, unit: g, name: riz}
  - {quantity: 4, name: feuilles de sorgho}
  - {quantity: 1.3, unit: l, name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
  - {quantity: 4, name: œufs}
  - {quantity: 0.25, unit: botte, name: persil}
steps:
  - text: Triez le niébé, rouge de préférence, et mettez-le à tremper largement couvert.
    timerMin: 240
  - text: Égouttez-le et versez-le dans une marmite avec l’eau et les feuilles de sorgho rincées. Faites bouillir à gros bouillons au moins 10 minutes.
    timerMin: 10
  - text: Baissez le feu et laissez cuire à demi couvert, jusqu’à ce que les haricots soient tendres mais bien entiers.
    timerMin: 30
  - text: "Retirez les feuilles. Ajoutez le riz bien rincé et le sel : le bouillon doit dépasser les grains d’un doigt. Ôtez-en ou complétez au besoin."
  - text: Couvrez et cuisez à feu doux, sans remuer, jusqu’à ce que tout le liquide soit bu.
    timerMin: 20
  - text: Pendant ce temps, faites cuire les œufs durs à gros bouillons, puis refroidissez-les, écalez-les et fendez-les pour garnir les assiettes.
    timerMin: 10
  - text: Quand les grains sont tendres, coupez le feu et laissez reposer la marmite fermée.
    timerMin: 10
  - text: Égrenez, parsemez de persil et servez avec du dja et du wagashi frit. Mettez les restes au frais dans l’heure.
