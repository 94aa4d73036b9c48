name: Wagashi frit
description: "Le fromage des éleveurs peuls dore sans fondre : croûte fine dehors, cœur blanc et tendre dedans. On le trempe dans un piment écrasé, à côté d’un riz ou d’un atassi."
aliases: [Wagassi, Wagasi, Warangashi, Gasiigue, Amɔn, Fromage peul]
country: Bénin
region: Nord
category: everyday
course: main
moodTags: [crispy, spicy, vegetarian]
difficulty: 1
prepMin: 8
cookMin: 37
servings: 4
servedWith: [atassi, wassa-wassa, sauce-arachide, dja, riz-blanc]
ingredients:
  - {quantity: 600, unit: g, name: wagashi}
  - {name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
  - {quantity: 2, name: tomates}
  - {quantity: 1, quantityMax: 2, name: piments rouges}
  - {quantity: 0.5, name: oignon}
  - {quantity: 20, unit: cl, name: huile de friture}
steps:
  - text: Rincez le wagashi et coupez-le en quartiers, en gardant sa croûte rouge.
  - text: "Faites-le bouillir 20 minutes dans une casserole d’eau avec les deux tiers du sel. Ne sautez pas cette étape : elle l’assainit et l’attendrit."
    timerMin: 20
  - text: Pendant ce temps, écrasez les piments rouges, l’oignon et les tomates épépinées avec le reste du sel.
  - text: Égouttez le fromage, recoupez-le en triangles épais comme le pouce et séchez-les bien dans un torchon.
  - text: Chauffez l’huile de friture à 175 °C dans une grande sauteuse, remplie au tiers au plus, et restez à côté.
  - text: Dorez les triangles sur leurs deux faces, par fournées s’ils se touchent. Sortez-les dès qu’ils sont blonds, sinon ils durcissent.
    timerMin: 6
  - text: Égouttez sur du papier et servez chaud, avec la sauce dans une coupelle.
