name: Yèkè-yèkè
description: Un couscous de maïs blanc, fin et léger, que les Guin et les Mina partagent pour leur nouvel an. La pâte fermentée lui laisse une pointe d’acidité.
aliases: [Yɛkɛyɛkɛ̀, Couscous de maïs]
country: Bénin
region: Mono
category: festive
course: side
moodTags: [light, tangy, vegetarian]
difficulty: 2
prepMin: 30
cookMin: 40
servings: 4
servedWith: [sauce-tomate, gboma-dessi, dja]
ingredients:
  - {quantity: 700, unit: g, name: mawè}
  - {quantity: 1, unit: tsp, name: sel}
  - {quantity: 10, unit: cl, name: eau}
steps:
  - text: Prenez du mawè tout prêt, blanc et sans moisissure. Pressez-le dans un linge propre, jusqu’à ce qu’il s’effrite comme du sable humide.
  - text: Frottez-le à travers un tamis à grosses mailles, au-dessus d’un plateau, pour obtenir des grains fins.
  - text: Étalez les grains et laissez-les sécher un peu à l’air, pour qu’ils ne collent pas entre eux.
    timerMin: 10
  - text: Remplissez au tiers le bas d’un couscoussier et portez à ébullition. Garnissez le panier d’un linge fin et versez-y les grains sans tasser.
  - text: Couvrez et cuisez à la vapeur, jusqu’à ce qu’ils aient gonflé et ne s’écrasent plus en farine.
    timerMin: 20
  - text: Faites fondre le sel dans l’eau. Renversez la semoule dans un plat, aspergez-la peu à peu et défaites les mottes à la fourchette.
  - text: Remettez-la à la vapeur, jusqu’à ce qu’elle soit moelleuse et sans goût de cru.
    timerMin: 15
  - text: Égrenez une dernière fois et servez en dôme, avec la sauce tomate et sa viande à part.
