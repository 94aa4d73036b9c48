name: Amiwo
description: "La pâte rouge des dimanches et des fêtes : de la farine de maïs tournée dans un bouillon de poulet à la tomate, moulée en dôme et servie avec le poulet doré."
aliases: [Djèwo, Pâte rouge, Djenkoumé]
country: Bénin
region: Sud et Centre
category: festive
course: main
moodTags: [comforting, hearty]
difficulty: 2
prepMin: 20
cookMin: 75
servings: 4
servedWith: [moyo, piment-vert, dja]
ingredients:
  - {quantity: 1, unit: kg, name: poulet}
  - {quantity: 350, unit: g, name: farine de maïs}
  - {quantity: 5, name: tomates}
  - {quantity: 35, unit: g, name: concentré de tomate}
  - {quantity: 2, name: oignons rouges}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 15, unit: g, name: gingembre}
  - {quantity: 1, unit: tbsp, name: poudre de crevettes}
  - {quantity: 1, unit: feuille, name: laurier}
  - {quantity: 10, unit: cl, name: huile d’arachide}
  - {quantity: 1.3, unit: l, name: eau}
  - {quantity: 2, unit: tsp, name: sel}
steps:
  - text: Découpez le poulet sans le rincer. Frottez-le avec l’ail et le gingembre écrasés et la moitié du sel.
  - text: Faites-le mijoter à couvert avec le laurier et les deux tiers de l’eau, jusqu’à 74 °C à cœur, sans trace rose à l’os. Égouttez-le en gardant le bouillon.
    timerMin: 25
  - text: Coupez quelques rondelles de tomates et d’oignons rouges pour le service, et mixez le reste de ces légumes en purée.
  - text: Épongez la volaille et dorez-la dans l’huile d’arachide, au fond d’une marmite épaisse. Gardez-la au chaud.
    timerMin: 10
  - text: Ôtez la moitié du gras. Dans ce qu’il en reste, faites frire la purée, le concentré de tomate et la poudre de crevettes, jusqu’à ce que le rouge fonce.
    timerMin: 10
  - text: Versez le bouillon, ajoutez le reste du sel et portez à ébullition. Mettez une bonne louche de ce jus de côté.
  - text: Délayez le tiers de la farine de maïs dans le reste de l’eau, froide. Versez dans la marmite et remuez jusqu’à obtenir une bouillie épaisse.
    timerMin: 5
  - text: Ajoutez le reste de la farine de maïs en pluie. Tournez fort à la spatule en écrasant les grumeaux contre la paroi.
  - text: Arrosez du jus réservé, couvrez et cuisez à feu doux en tournant souvent, jusqu’à ce que la pâte se décolle et perde son goût de cru.
    timerMin: 12
  - text: Tassez la pâte dans un bol mouillé et démoulez-la sur le plat.
  - text: Servez avec la volaille, les rondelles réservées, du dja et de la sauce au piment vert.
