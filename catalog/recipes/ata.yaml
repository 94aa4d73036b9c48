name: Ata
description: "Les beignets de haricot de quatre heures, croustillants dehors et aérés dedans. Il n’y a pas de levure : c’est le battage qui les fait gonfler."
aliases: [Aklà, Àkàrà, Beignets de haricot, Gaou, Bean fritters]
country: Bénin
category: other
course: snack
moodTags: [crispy, streetFood, vegetarian, budget]
difficulty: 2
prepMin: 115
cookMin: 30
servings: 6
servedWith: [igname-frite, piment-vert, aklui, dja]
ingredients:
  - {quantity: 300, unit: g, name: niébé}
  - {quantity: 2, name: oignons}
  - {quantity: 15, unit: cl, name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
  - {quantity: 75, unit: cl, name: huile de friture}
  - {quantity: 2, name: piments rouges}
  - {quantity: 1, name: tomate}
steps:
  - text: Faites tremper le niébé, largement couvert, jusqu’à ce que les peaux se plissent.
    timerMin: 15
  - text: Frottez les grains par poignées pour les peler, en rinçant jusqu’à ce qu’il ne flotte plus aucune peau.
  - text: Faites-les tremper de nouveau, jusqu’à ce qu’ils cassent facilement sous l’ongle.
    timerMin: 60
  - text: Pour la sauce, écrasez les piments rouges et la tomate avec un quart des oignons et un tiers du sel.
  - text: Mixez les haricots égouttés avec l’eau, versée peu à peu, en une pâte très lisse et épaisse. Ne la goûtez pas crue.
  - text: Battez-la au fouet jusqu’à ce qu’elle blanchisse et prenne du volume, comme une mousse.
    timerMin: 7
  - text: Chauffez l’huile de friture à 170 °C dans une marmite remplie au tiers, sous surveillance.
  - text: Incorporez délicatement à la pâte le reste des oignons, hachés fin, et le reste du sel.
  - text: "Déposez des cuillerées dans le bain, par fournées, et retournez-les une fois. Ouvrez le premier beignet doré : il doit être cuit jusqu’au centre."
    timerMin: 6
  - text: Égouttez sur du papier et servez brûlant avec la sauce.
