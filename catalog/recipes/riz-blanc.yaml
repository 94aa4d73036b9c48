name: Riz blanc
description: Des grains tendres qui se détachent, prêts à boire toutes les sauces. Tout tient à un bon rinçage et à un couvercle que l’on ne soulève pas.
aliases: [Riz nature, Monlikoun, Vary, White rice]
country: Toute l’Afrique
category: everyday
course: side
moodTags: [mild, vegetarian, budget]
difficulty: 1
prepMin: 5
cookMin: 25
servings: 4
servedWith: [dja, mafe, poulet-yassa, romazava]
ingredients:
  - {quantity: 400, unit: g, name: riz}
  - {quantity: 65, unit: cl, name: eau}
  - {quantity: 1, unit: tsp, name: sel}
steps:
  - text: Rincez le riz en le frottant entre vos mains, plusieurs fois, jusqu’à ce qu’il ne blanchisse plus le bol. Égouttez-le bien.
  - text: Portez l’eau à ébullition avec le sel dans une casserole à fond épais.
  - text: Versez les grains, remuez une seule fois et attendez que l’ébullition reprenne.
  - text: Couvrez et cuisez à feu très doux, sans remuer, jusqu’à ce que le liquide soit absorbé et la surface creusée de petits trous.
    timerMin: 14
  - text: "Éteignez le feu et laissez reposer sans ouvrir : la vapeur finit de cuire le cœur des grains."
    timerMin: 5
  - text: Égrenez à la fourchette et servez en dôme. Mettez les restes au réfrigérateur dans l’heure et ne les réchauffez qu’une fois.
