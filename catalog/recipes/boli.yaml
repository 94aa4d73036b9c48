name: Boli
description: Des plantains entiers rôtis sur la braise, comme au bord des routes nigérianes. Une bouchée fondante, quelques arachides croquantes, et on recommence.
aliases: [Bole, Plantain braisé, Roasted plantain]
country: Nigeria
region: Afrique de l’Ouest
category: grill
course: snack
moodTags: [smoky, sweet, streetFood, vegetarian]
difficulty: 1
prepMin: 25
cookMin: 20
servings: 4
servedWith: [poisson-braise]
ingredients:
  - {quantity: 4, name: bananes plantains}
  - {quantity: 120, unit: g, name: arachides grillées}
  - {quantity: 0.25, unit: tsp, name: sel}
steps:
  - text: Allumez le charbon dehors et attendez des braises douces, grises de cendre. À défaut, préchauffez le gril du four.
    timerMin: 20
  - text: Pendant ce temps, pelez les bananes plantains, choisies jaunes, tachées de noir mais encore fermes.
  - text: Frottez les fruits entiers avec le sel et posez-les sur la grille, à une main au-dessus des braises.
  - text: Tournez-les souvent d’un quart de tour, jusqu’à ce qu’ils soient dorés et rayés de brun.
    timerMin: 15
  - text: "Poussez-les sur le bord de la grille et laissez-les finir de cuire : un couteau doit entrer sans résistance."
    timerMin: 5
  - text: Grattez ce qui a trop noirci, fendez les fruits en long et servez chaud avec les arachides grillées.
