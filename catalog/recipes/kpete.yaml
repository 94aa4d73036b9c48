name: Kpètè
description: "La fierté de Porto-Novo : du porc mijoté dans une sauce sombre et épaisse, liée au sang et à la farine de maïs. Commandez le sang à l’avance chez votre boucher."
aliases: [Han kpètè, Gbo kpètè, Hankpêtè]
country: Bénin
region: Porto-Novo et Adjarra
category: festive
course: main
moodTags: [hearty, spicy]
difficulty: 3
prepMin: 20
cookMin: 85
servings: 4
servedWith: [piron, akassa, hanlan, pate-blanche]
ingredients:
  - {quantity: 700, unit: g, name: porc}
  - {quantity: 25, unit: cl, name: sang de porc}
  - {quantity: 30, unit: g, name: farine de maïs}
  - {quantity: 10, unit: g, name: lanhouin}
  - {quantity: 1, unit: tbsp, name: poudre de crevettes}
  - {quantity: 2, name: oignons}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 15, unit: g, name: gingembre}
  - {quantity: 3, name: piments verts}
  - {quantity: 3, unit: cl, name: huile}
  - {quantity: 80, unit: cl, name: eau}
  - {quantity: 1, unit: tsp, name: sel}
steps:
  - text: Gardez le sang au réfrigérateur jusqu’au dernier moment, et utilisez-le le jour de l’achat.
  - text: Coupez le porc en cubes, de préférence dans l’échine. Faites-le rissoler dans l’huile jusqu’à ce qu’il soit bien doré.
    timerMin: 8
  - text: Écrasez les oignons avec l’ail, le gingembre et le tiers des piments verts. Faites revenir cette pâte avec la viande.
    timerMin: 4
  - text: Rincez le lanhouin et ôtez ses arêtes. Ajoutez-le avec l’eau, la poudre de crevettes et le sel, puis laissez mijoter à couvert jusqu’à ce que la viande soit tendre.
    timerMin: 45
  - text: Passez le sang de porc au tamis et fouettez-le avec la farine de maïs. Détendez avec une louche de bouillon tiédi.
  - text: Baissez le feu et versez ce mélange en filet dans la marmite, en tournant sans arrêt pour qu’il ne caille pas.
  - text: Ajoutez le reste des piments verts, entiers. Ramenez à ébullition et laissez bouillir doucement en raclant le fond. Ne goûtez pas tant que le sang n’est pas cuit.
    timerMin: 20
  - text: Vérifiez que la sauce est épaisse et brun chocolat, sans aucun reflet rouge, puis servez bien chaud.
