name: Jus de bissap
description: Rouge rubis, acidulé et parfumé de menthe, le jus d’hibiscus est de toutes les fêtes. Servez-le aussi froid que possible.
aliases: [Bissap, Bisap, Jus d’hibiscus, Zobo, Hibiscus drink]
country: Bénin
category: other
course: drink
moodTags: [fresh, tangy, sweet, vegetarian]
difficulty: 1
prepMin: 180
cookMin: 15
servings: 8
servedWith: [atchomon]
ingredients:
  - {quantity: 80, unit: g, name: fleurs d’hibiscus}
  - {quantity: 2, unit: l, name: eau}
  - {quantity: 160, unit: g, name: sucre}
  - {quantity: 8, unit: brin, name: menthe}
  - {quantity: 24, name: glaçons}
steps:
  - text: Triez les fleurs d’hibiscus et rincez-les vite pour ôter le sable, sans leur laisser perdre leur couleur.
  - text: Portez-les à ébullition avec l’eau dans une marmite en inox, puis laissez frémir jusqu’à un rouge profond.
    timerMin: 8
  - text: Coupez le feu, ajoutez la moitié de la menthe et laissez infuser à couvert.
    timerMin: 20
  - text: Filtrez dans un linge fin, en laissant le dépôt au fond. Attention, le jus tache.
  - text: Faites-y fondre le sucre en goûtant, puis laissez tiédir.
    timerMin: 30
  - text: Mettez en bouteille et placez au réfrigérateur, où il se garde trois jours.
    timerMin: 120
  - text: Servez sur les glaçons, avec le reste de la menthe.
