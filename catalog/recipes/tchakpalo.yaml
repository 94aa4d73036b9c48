name: Tchakpalo
description: "Une bière de maïs douce, couleur caramel, qui se boit glacée après une nuit de fermentation : comptez un jour entier. Plus légère que le tchoukoutou, elle reste alcoolisée et réservée aux adultes."
aliases: [Cakpálò, Chakpalo, Liha]
country: Bénin
region: Centre et Sud
category: other
course: drink
moodTags: [sweet, fresh, streetFood, vegetarian]
difficulty: 3
prepMin: 1260
cookMin: 145
servings: 10
servedWith: []
ingredients:
  - {quantity: 600, unit: g, name: maïs malté}
  - {quantity: 4, unit: l, name: eau}
  - {quantity: 200, unit: g, name: sucre}
  - {quantity: 2, unit: g, name: levure de brasserie}
  - {quantity: 30, name: glaçons}
steps:
  - text: "Prenez du maïs malté du commerce, sec et sain : au moindre grain moisi, renoncez au lot. Broyez-le en grosse semoule."
  - text: Mélangez-le à l’eau potable et tenez-le vers 70 °C sur tout petit feu, en remuant, jusqu’à ce que le liquide ait un goût doux.
    timerMin: 75
  - text: Laissez déposer, puis filtrez deux fois dans un linge pour obtenir un jus clair.
    timerMin: 20
  - text: Faites bouillir ce jus à découvert, en écumant, jusqu’à ce qu’il ait un peu réduit et pris une teinte ambrée.
    timerMin: 45
  - text: Dans une casserole haute, faites fondre la moitié du sucre en caramel brun.
    timerMin: 6
  - text: "Hors du feu, détendez-le d’une louche de jus chaud, à bout de bras : il éclabousse."
  - text: Versez-le dans la marmite avec le reste du sucre, puis refroidissez à 30 °C dans un bain-marie froid.
    timerMin: 40
  - text: Transvasez dans un récipient ébouillanté, ajoutez la levure de brasserie et couvrez d’un linge. Laissez fermenter seize heures environ, sans jamais boucher.
  - text: La boisson doit pétiller et être un peu acidulée ; jetez-la si elle file, moisit ou sent mauvais. Filtrez et mettez au frais, toujours sans bouchon.
    timerMin: 120
  - text: "Servez dans la journée, sur les glaçons. Malgré sa douceur, elle contient de l’alcool : ni pour les enfants, ni pendant la grossesse, ni avant de conduire."
