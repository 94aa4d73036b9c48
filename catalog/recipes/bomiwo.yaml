name: Bomiwo
description: Cousin blond de l’amiwo, né dans les cérémonies vodun, le bomiwo se passe de tomate. Le maïs y boit tout le jus d’un poulet bicyclette, que l’on sert frit à côté.
aliases: [Pâte assaisonnée]
country: Bénin
region: Bohicon et Mono
category: festive
course: main
moodTags: [hearty, spicy]
difficulty: 2
prepMin: 20
cookMin: 95
servings: 4
servedWith: [piment-vert]
ingredients:
  - {quantity: 1.2, unit: kg, name: poulet bicyclette}
  - {quantity: 350, unit: g, name: farine de maïs}
  - {quantity: 2, name: oignons}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 2, unit: tbsp, name: poudre de crevettes}
  - {quantity: 1, unit: tsp, name: poivre}
  - {quantity: 3, name: piments rouges}
  - {quantity: 1, name: piment vert}
  - {quantity: 12, unit: cl, name: huile d’arachide}
  - {quantity: 1.5, unit: l, name: eau}
  - {quantity: 2, unit: tsp, name: sel}
steps:
  - text: Pilez l’ail avec le poivre, la moitié des oignons et presque tout le sel.
  - text: Découpez le poulet bicyclette sans le rincer et enrobez-le de cette pâte. Faites-le suer à couvert dans une marmite, à feu doux.
    timerMin: 8
  - text: Versez les trois quarts de l’eau et laissez mijoter à couvert, jusqu’à ce que la cuisse soit tendre (au moins 74 °C à cœur).
    timerMin: 50
  - text: Sortez les morceaux et épongez-les. Faites-les frire dans l’huile d’arachide jusqu’à ce que la peau croustille, puis gardez-les au chaud.
    timerMin: 10
  - text: Ajoutez au bouillon la poudre de crevettes et un filet du gras de friture. Ramenez à ébullition et prélevez une louche de ce jus pour la fin.
  - text: Délayez le tiers de la farine de maïs dans le reste de l’eau, froide, et versez dans le bouillon. Remuez jusqu’à ce que la bouillie fasse de grosses bulles.
    timerMin: 5
  - text: Incorporez le reste de la farine de maïs en pluie, puis la louche réservée.
  - text: Travaillez à feu doux jusqu’à ce que la pâte soit lisse, ferme et sans goût de cru.
    timerMin: 12
  - text: Écrasez les piments rouges avec le reste du sel. À part, hachez le reste des oignons avec le piment vert.
  - text: Moulez la pâte dans un bol humide et retournez-la sur le plat. Entourez-la de la volaille frite et des deux condiments.
