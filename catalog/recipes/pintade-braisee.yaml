name: Pintade braisée
description: "La volaille de l’Atacora et du Borgou : une pintade ouverte à plat, grillée sans hâte et poudrée de piment. Sa chair est maigre, alors ne lâchez pas le pinceau."
aliases: [Pintade grillée, Grilled guinea fowl]
country: Bénin
region: Nord
category: grill
course: main
moodTags: [smoky, spicy, crispy]
difficulty: 2
prepMin: 145
cookMin: 60
servings: 4
servedWith: [riz-au-gras, igname-frite, atassi]
ingredients:
  - {quantity: 1.4, unit: kg, name: pintade}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 30, unit: g, name: gingembre}
  - {quantity: 2, unit: tsp, name: sel}
  - {quantity: 0.5, unit: tsp, name: poivre}
  - {quantity: 8, unit: cl, name: huile d’arachide}
  - {quantity: 2, unit: tsp, name: piment en poudre}
steps:
  - text: Ouvrez la pintade par le dos, sans la rincer, aplatissez-la et entaillez les cuisses. Lavez vos mains et vos ustensiles.
  - text: Pilez l’ail et le gingembre pelé avec le sel et le poivre, puis détendez avec un quart de l’huile d’arachide.
  - text: Massez la volaille avec cette pâte, couvrez et laissez-la au réfrigérateur.
    timerMin: 120
  - text: Vers la fin de l’attente, préparez dehors une braise douce et poussez le plus gros du charbon sur les côtés. Sans barbecue, chauffez le four à 190 °C.
  - text: Posez la volaille au centre de la grille, côté os vers le feu. Badigeonnez-la souvent avec le reste de l’huile d’arachide, jusqu’à ce que la chair se raffermisse.
    timerMin: 30
  - text: Retournez-la, sauf au four, et badigeonnez-la encore jusqu’à ce que la peau soit cuivrée. Le jus de la cuisse doit couler clair (74 °C à cœur).
    timerMin: 25
  - text: Saupoudrez de piment en poudre des deux côtés et laissez encore un instant sur le feu, sans le brûler.
    timerMin: 2
  - text: Laissez reposer à couvert avant de découper, pour que les blancs restent juteux.
    timerMin: 5
