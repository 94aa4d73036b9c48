name: Piron
description: "Du gari, de l’eau bouillante, quelques tours de spatule : voilà la plus rapide des pâtes. À Porto-Novo, elle accompagne volontiers le porc grillé."
aliases: [Piron blanc, Èba, Bà, Pinon]
country: Bénin
region: Sud
category: everyday
course: side
moodTags: [tangy, budget, vegetarian]
difficulty: 1
prepMin: 3
cookMin: 10
servings: 4
servedWith: [hanlan, kpete, moyo, sauce-crincrin, piment-vert]
ingredients:
  - {quantity: 350, unit: g, name: gari}
  - {quantity: 85, unit: cl, name: eau}
  - {quantity: 0.5, unit: tsp, name: sel}
steps:
  - text: Étalez le gari sur un plateau et retirez les fibres et les gros grains durs.
  - text: Faites bouillir l’eau avec le sel. Gardez-en une louche de côté et coupez le feu.
  - text: Versez le gari en pluie sur toute la surface, jusqu’à ce que le liquide disparaisse dessous.
  - text: Couvrez et laissez gonfler sans remuer.
    timerMin: 2
  - text: Sur feu doux, écrasez et retournez la pâte jusqu’à ce qu’elle se tienne d’un bloc. Ajoutez la louche réservée s’il reste des grains secs.
    timerMin: 2
  - text: Moulez dans un bol mouillé et servez chaud, avec du porc grillé et du piment vert écrasé.
