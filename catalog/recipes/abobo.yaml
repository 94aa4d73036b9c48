name: Abobo
description: Des haricots fondants, une bonne cuillerée d’huile rouge et du gari pour boire le jus. Avec ce plat-là, on tient jusqu’au soir.
aliases: [Vèyi, Haricot-gari]
country: Bénin
region: Sud et Centre
category: everyday
course: main
moodTags: [comforting, hearty, vegetarian, budget]
difficulty: 1
prepMin: 250
cookMin: 70
servings: 4
servedWith: [dja, massa, aloko]
ingredients:
  - {quantity: 400, unit: g, name: niébé}
  - {quantity: 1.4, unit: l, name: eau}
  - {quantity: 2, name: oignons}
  - {quantity: 2, unit: gousse, name: ail}
  - {quantity: 1.5, unit: tsp, name: sel}
  - {quantity: 8, unit: cl, name: huile rouge}
  - {quantity: 120, unit: g, name: gari}
steps:
  - text: Étalez le niébé, rouge de préférence, pour ôter les cailloux et les grains percés, puis faites-le tremper, largement couvert.
    timerMin: 240
  - text: Égouttez, mettez en marmite avec l’eau et maintenez une forte ébullition au moins 10 minutes, en écumant.
    timerMin: 10
  - text: Ajoutez l’ail écrasé et la moitié des oignons, hachés. Laissez mijoter à demi couvert, jusqu’à ce qu’un grain s’écrase entre deux doigts.
    timerMin: 35
  - text: "Ajoutez le sel et laissez réduire à découvert : il ne doit rester qu’un fond de jus épais."
    timerMin: 10
  - text: Émincez le reste des oignons et faites-les fondre dans l’huile rouge, à feu doux, sans la laisser fumer.
    timerMin: 6
  - text: Répartissez les haricots dans des assiettes creuses et arrosez-les de cette friture.
  - text: Saupoudrez de gari au dernier moment, pour qu’il croque encore un peu.
