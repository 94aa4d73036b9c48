name: Sauce gombo sec
description: Séché au soleil puis pilé, le gombo prend un goût profond, presque grillé. Il lie en quelques minutes cette sauce brune du Nord, à la viande et au poisson fumé.
aliases: [Sauce de poudre de gombo, Miyan kubewa, Dried okra soup]
country: Bénin
region: Nord
category: sauce
course: main
moodTags: [smoky, comforting]
difficulty: 1
prepMin: 10
cookMin: 30
servings: 4
servedWith: [pate-de-sorgho, pate-blanche, telibo]
ingredients:
  - {quantity: 40, unit: g, name: poudre de gombo}
  - {quantity: 300, unit: g, name: bœuf}
  - {quantity: 150, unit: g, name: poisson fumé}
  - {quantity: 1, name: oignon}
  - {quantity: 1, unit: tbsp, name: afitin}
  - {quantity: 1, name: piment jaune}
  - {quantity: 3, unit: cl, name: huile d’arachide}
  - {quantity: 85, unit: cl, name: eau}
  - {quantity: 1, unit: tsp, name: sel}
steps:
  - text: Prenez du bœuf tendre, un morceau à griller, car la cuisson est courte. Coupez-le en petits cubes et frottez-le avec la moitié du sel.
  - text: Saisissez la viande à feu vif dans l’huile d’arachide, jusqu’à ce qu’elle soit brune de tous côtés, puis retirez-la.
    timerMin: 4
  - text: Hachez l’oignon et faites-le roussir dans la même marmite avec l’afitin.
    timerMin: 3
  - text: Versez l’eau en grattant les sucs. Ajoutez le poisson fumé sans arêtes, le piment jaune entier et le reste du sel, puis laissez bouillir à couvert.
    timerMin: 10
  - text: Poussez les morceaux sur le côté. Saupoudrez la poudre de gombo peu à peu sur le bouillon, en fouettant de l’autre main.
  - text: Laissez gonfler à feu doux, sans couvercle, jusqu’à ce que la sauce retombe de la louche en ruban.
    timerMin: 5
  - text: Remettez la viande avec son jus et laissez-la finir de cuire à petits frémissements.
    timerMin: 4
