name: Attiéké
description: La semoule de manioc des lagunes ivoiriennes, légère et acidulée. On l’achète toute prête, fraîche ou surgelée, et un passage à la vapeur lui rend son moelleux.
aliases: [Atchèkè, Semoule de manioc]
country: Côte d’Ivoire
region: Afrique de l’Ouest
category: everyday
course: side
moodTags: [tangy, light, vegetarian]
difficulty: 1
prepMin: 10
cookMin: 15
servings: 4
servedWith: [kedjenou, poisson-braise, aloko]
ingredients:
  - {quantity: 600, unit: g, name: attiéké}
  - {quantity: 8, unit: cl, name: eau}
  - {quantity: 2, unit: cl, name: huile}
  - {quantity: 0.5, unit: tsp, name: sel}
steps:
  - text: Émiettez l’attiéké, décongelé s’il y a lieu, dans un saladier jusqu’à ce qu’il ne reste aucune motte.
  - text: Dissolvez le sel dans l’eau et aspergez-en les grains peu à peu, en les soulevant du bout des doigts.
  - text: "Laissez gonfler : la semoule doit être à peine humide, jamais collante."
    timerMin: 5
  - text: Mettez un couscoussier à chauffer. Dès que la vapeur monte, versez la semoule dans le panier sans la tasser. Ne la cuisez jamais dans son sachet en plastique.
  - text: Couvrez et laissez la vapeur traverser, jusqu’à ce que les grains soient souples et brûlants.
    timerMin: 8
  - text: Reversez dans le saladier, arrosez avec l’huile et aérez à la fourchette. Servez chaud ou tiède.
