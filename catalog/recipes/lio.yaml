name: Lio
description: Le pain de maïs fermenté du plateau d’Abomey, cuit deux fois et ficelé dans ses feuilles. Plus ferme que l’akassa, il se coupe en tranches.
aliases: [Lyŏ, Lio kanblado, Liho]
country: Bénin
region: Centre (Abomey, Bohicon)
category: everyday
course: side
moodTags: [tangy, hearty, vegetarian]
difficulty: 2
prepMin: 55
cookMin: 70
servings: 6
servedWith: [moyo, man-tindjan, poisson-frit]
ingredients:
  - {quantity: 900, unit: g, name: mawè}
  - {quantity: 70, unit: cl, name: eau}
  - {quantity: 4, name: feuilles de bananier}
steps:
  - text: Ébouillantez les feuilles de bananier, essuyez-les et taillez-les en grands rectangles. Préparez des liens de raphia ou de ficelle.
  - text: Prenez du mawè tout prêt, à l’odeur acidulée et sans moisissure. Délayez-en les deux tiers dans l’eau.
  - text: Faites épaissir à feu moyen en tournant sans relâche, jusqu’à obtenir une pâte lourde, à moitié cuite.
    timerMin: 10
  - text: Hors du feu, incorporez le reste du mawè en l’écrasant à la spatule, puis laissez tiédir.
    timerMin: 10
  - text: Les mains mouillées, façonnez des pains de la taille du poing. Roulez-les serré dans les rectangles, repliez les bouts et ficelez.
  - text: "Rangez-les dans un cuiseur vapeur et cuisez à couvert, sans le laisser à sec. Ouvrez-en un : le cœur ne doit plus être farineux."
    timerMin: 60
  - text: Laissez les paquets se raffermir hors du feu.
    timerMin: 25
  - text: Déballez, coupez en tranches épaisses et servez avec du moyo.
