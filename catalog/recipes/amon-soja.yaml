name: Fromage de soja frit
description: Le cousin végétal du wagashi, vendu à la bassine dans le Centre et le Nord. Ses cubes gonflent à la friture et remplacent la viande sur le riz ou le wassa-wassa.
aliases: [Amon soja, Soja frit]
country: Bénin
region: Centre et Nord
category: everyday
course: main
moodTags: [crispy, spicy, vegetarian, budget]
difficulty: 1
prepMin: 15
cookMin: 18
servings: 4
servedWith: [wassa-wassa, atassi, dja, riz-blanc]
ingredients:
  - {quantity: 600, unit: g, name: fromage de soja}
  - {quantity: 2, unit: gousse, name: ail}
  - {quantity: 15, unit: g, name: gingembre}
  - {quantity: 1, name: piment rouge}
  - {quantity: 1, unit: tsp, name: sel}
  - {quantity: 15, unit: cl, name: eau}
  - {quantity: 50, unit: cl, name: huile de friture}
  - {quantity: 1, unit: tsp, name: piment en poudre}
steps:
  - text: Pressez le fromage de soja dans un torchon, puis coupez-le en cubes de 3 cm.
  - text: Pilez l’ail, le gingembre pelé et le piment rouge avec le sel, et délayez dans l’eau bien chaude.
  - text: Baignez les cubes dans cette marinade en les retournant une fois.
    timerMin: 8
  - text: "Égouttez-les et essuyez-les soigneusement : humides, ils feraient gicler la friture."
  - text: Chauffez l’huile de friture à 180 °C dans une casserole remplie au tiers, sans la quitter des yeux.
  - text: Plongez-y la moitié des cubes, bien séparés, jusqu’à ce qu’ils soient gonflés et dorés de tous côtés. Recommencez avec les autres.
    timerMin: 5
  - text: Égouttez-les et secouez-les tout chauds dans un saladier avec le piment en poudre. Servez sur du riz ou du wassa-wassa, avec du dja.
