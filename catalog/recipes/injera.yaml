name: Injera
description: La grande galette de teff, souple et acidulée, qui sert à la fois d’assiette et de couvert. Un levain actif acheté tout prêt ramène ses jours de fermentation à une vingtaine d’heures.
aliases: [Enjera, Taita]
country: Éthiopie et Érythrée
region: Afrique de l’Est
category: everyday
course: side
moodTags: [tangy, vegetarian, light]
difficulty: 3
prepMin: 1240
cookMin: 45
servings: 6
servedWith: [doro-wat, shiro]
ingredients:
  - {quantity: 500, unit: g, name: farine de teff}
  - {quantity: 150, unit: g, name: levain actif}
  - {quantity: 90, unit: cl, name: eau}
  - {quantity: 0.5, unit: tsp, name: sel}
steps:
  - text: La veille, dans un grand saladier propre, mélangez la farine de teff, le levain actif et les deux tiers de l’eau, potable et à peine tiède.
  - text: Couvrez sans fermer hermétiquement et laissez fermenter environ 18 heures à température ambiante.
  - text: La pâte doit buller et sentir le yaourt aigre. Jetez-la si elle est moisie ou tachée, si elle sent le pourri ou n’est pas acide.
  - text: Faites bouillir la moitié de l’eau restante, fouettez-y une louche de pâte et remuez jusqu’à obtenir une bouillie épaisse.
    timerMin: 3
  - text: "Détendez cette bouillie avec le reste de l’eau, froide, et laissez-la tiédir : trop chaude, elle arrêterait la fermentation."
    timerMin: 10
  - text: "Incorporez-la à la pâte avec le sel : le tout doit couler comme une pâte à crêpes."
  - text: Couvrez et laissez reprendre jusqu’à ce que la surface mousse.
    timerMin: 120
  - text: Chauffez une grande poêle antiadhésive à feu moyen-vif. Versez une louche de pâte en spirale, du bord vers le centre, sans l’étaler.
  - text: Attendez que presque toute la surface se perce de petits trous.
    timerMin: 1
  - text: Couvrez et cuisez, sans jamais retourner, jusqu’à ce que le dessus soit mat et que les bords se soulèvent.
    timerMin: 2
  - text: Glissez la galette sur un linge et recommencez. Laissez-les tiédir avant de les empiler ou de les rouler, sinon elles collent.
