name: Akassa
description: Une pâte de maïs fermenté, fraîche et acidulée, qui prend dans sa feuille comme un flan. Avec de l’ogui acheté tout prêt, vous évitez les trois jours de trempage.
aliases: [Akasá, Gì, Gui, Kanan, Ẹ̀kọ]
country: Bénin
category: everyday
course: side
moodTags: [tangy, light, vegetarian, budget]
difficulty: 2
prepMin: 105
cookMin: 25
servings: 6
servedWith: [moyo, poisson-frit, sauce-poisson-frais, magni-magni]
ingredients:
  - {quantity: 600, unit: g, name: ogui}
  - {quantity: 1.6, unit: l, name: eau}
  - {quantity: 3, name: feuilles de bananier}
steps:
  - text: Lavez les feuilles de bananier, passez-les au-dessus d’une flamme pour les assouplir et coupez-les en carrés de 25 cm.
  - text: "Vérifiez l’ogui : il doit sentir l’aigre frais, sans tache ni moisissure. Délayez-le dans un tiers de l’eau, froide, et passez au tamis."
  - text: Faites bouillir le reste de l’eau dans une marmite épaisse.
  - text: "Baissez le feu et versez le mélange en filet, en tournant sans arrêt : il épaissit d’un coup."
  - text: Cuisez à feu doux en raclant le fond, jusqu’à ce que la pâte soit brillante et tombe de la spatule par paquets. Gare aux éclaboussures.
    timerMin: 20
  - text: Roulez chaque carré en cornet, remplissez-le d’une louche de pâte brûlante et rabattez les bords.
  - text: Posez les paquets sur leur pli et laissez refroidir jusqu’à ce qu’ils soient fermes sous le doigt.
    timerMin: 90
  - text: Déballez à table, avec du moyo. Rangez aussitôt au réfrigérateur ceux que vous ne mangez pas.
