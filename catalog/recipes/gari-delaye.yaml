name: Gari délayé
description: Le goûter des élèves et des fins de mois, sans feu ni marmite. Du gari, de l’eau glacée, du sucre et des arachides, à manger avant que tout ne gonfle.
aliases: [Délayé]
country: Bénin
category: other
course: snack
moodTags: [fresh, sweet, budget, vegetarian]
difficulty: 1
prepMin: 5
cookMin: 0
servings: 4
servedWith: [kluiklui]
ingredients:
  - {quantity: 200, unit: g, name: gari}
  - {quantity: 1, unit: l, name: eau}
  - {quantity: 60, unit: g, name: sucre}
  - {quantity: 8, unit: cl, name: lait concentré}
  - {quantity: 12, name: glaçons}
  - {quantity: 100, unit: g, name: arachides grillées}
steps:
  - text: "Répartissez le gari, fin et bien sec, dans des bols remplis au quart seulement : il triple de volume."
  - text: Versez la moitié de l’eau, potable et fraîche, remuez et retirez à la cuillère les fibres qui flottent.
  - text: Ajoutez le sucre, le lait concentré et le reste de l’eau, puis mélangez.
  - text: Jetez-y les glaçons et les arachides grillées.
  - text: Mangez aussitôt à la cuillère, en croquant un kluiklui.
