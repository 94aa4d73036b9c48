name: Dja
description: De la tomate longuement réduite, puis frite jusqu’au rouge brique. Une cuillerée suffit pour relever l’atassi, les haricots ou l’igname frite.
aliases: [Friture, Friture de tomate, Jus]
country: Bénin
category: sauce
course: condiment
moodTags: [spicy, smoky, budget]
difficulty: 1
prepMin: 15
cookMin: 65
servings: 6
servedWith: [atassi, abobo, ablo, igname-frite, riz-blanc]
ingredients:
  - {quantity: 12, name: tomates}
  - {quantity: 2, name: oignons}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 20, unit: g, name: gingembre}
  - {quantity: 1, quantityMax: 2, name: piments rouges}
  - {quantity: 2, unit: tbsp, name: poudre de crevettes}
  - {quantity: 15, unit: cl, name: huile d’arachide}
  - {quantity: 1, unit: tsp, name: sel}
steps:
  - text: Choisissez des tomates très mûres. Mixez-les avec l’ail, le gingembre et les piments rouges, sans ajouter de liquide.
  - text: Faites bouillir cette purée à découvert dans une marmite large, en remuant de temps en temps, jusqu’à ce que la cuillère y laisse un sillon sec.
    timerMin: 35
  - text: Chauffez l’huile d’arachide dans une sauteuse et faites-y blondir les oignons finement hachés, à feu moyen.
    timerMin: 5
  - text: Ajoutez la purée réduite, cuillerée par cuillerée, car elle crépite. Faites-la frire en remuant, jusqu’à ce qu’elle soit rouge sombre.
    timerMin: 15
  - text: Incorporez la poudre de crevettes et le sel. Continuez à feu doux, jusqu’à ce que l’huile se sépare sur les bords.
    timerMin: 3
  - text: Servez chaud ou tiède. Mettez le reste en bocal au réfrigérateur dans les deux heures, et finissez-le sous trois jours.
