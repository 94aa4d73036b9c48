name: Zankpiti
description: Haricots, farine de maïs et huile rouge, tournés ensemble en une pâte ferme qui tient au corps. À Porto-Novo, on la sert avec du dja et un poisson frit.
aliases: [Sankpiti, Djongoli]
country: Bénin
region: Porto-Novo
category: festive
course: main
moodTags: [hearty, budget, vegetarian]
difficulty: 2
prepMin: 250
cookMin: 90
servings: 4
servedWith: [dja, poisson-frit]
ingredients:
  - {quantity: 300, unit: g, name: niébé}
  - {quantity: 200, unit: g, name: farine de maïs}
  - {quantity: 1, name: oignon}
  - {quantity: 10, unit: cl, name: huile rouge}
  - {quantity: 1.4, unit: l, name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
steps:
  - text: Triez le niébé, rouge de préférence, et laissez-le tremper largement couvert.
    timerMin: 240
  - text: Égouttez et rincez les haricots. Mettez-les dans une marmite avec l’eau et faites-les bouillir à gros bouillons, au moins dix minutes.
    timerMin: 10
  - text: Ajoutez l’oignon haché, couvrez et laissez mijoter jusqu’à ce que les grains s’écrasent entre deux doigts, sans être en purée.
    timerMin: 45
  - text: Pendant ce temps, chauffez la farine de maïs à sec dans une poêle, en remuant, jusqu’à ce qu’elle sente le grillé.
    timerMin: 5
  - text: "Ajoutez le sel et l’huile rouge aux haricots. Le jus doit les dépasser d’un bon doigt : ôtez-en ou complétez, puis mettez-en une louche de côté."
  - text: Versez la farine grillée en pluie, à feu doux, en tournant à la spatule jusqu’à obtenir une masse épaisse.
  - text: Arrosez du jus réservé et couvrez. Laissez cuire en retournant la pâte de temps en temps, jusqu’à ce qu’elle se détache de la marmite.
    timerMin: 15
  - text: Moulez dans un bol mouillé et démoulez sur les assiettes. Servez chaud, avec le dja et le poisson frit.
