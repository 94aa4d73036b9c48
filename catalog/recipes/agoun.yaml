name: Igname pilée
description: De l’igname bouillie, pilée toute chaude jusqu’à devenir souple et élastique. À Savalou, elle est la reine de la fête de l’igname nouvelle, à la mi-août.
aliases: [Agoun, Agou, Agǔ, Sokoro, Tchokourou, Iyán, Foufou d’igname, Pounded yam, Yam fufu]
country: Bénin
region: Collines et Borgou
category: festive
course: side
moodTags: [comforting, mild, vegetarian]
difficulty: 2
prepMin: 30
cookMin: 30
servings: 4
servedWith: [sauce-arachide, sauce-goussi, sauce-graine, sauce-tchayo, wagashi-frit]
ingredients:
  - {quantity: 1.8, unit: kg, name: igname}
  - {name: eau}
steps:
  - text: "Préparez d’abord votre sauce : la pâte n’attend pas. Lavez le mortier et le pilon, et choisissez si possible des tubercules de la variété laboko."
  - text: Mettez des gants, car l’igname crue irrite la peau. Épluchez-la, ôtez les parties brunes et coupez-la en gros morceaux.
  - text: Rincez les morceaux, couvrez-les d’eau et faites-les bouillir sans saler, jusqu’à ce qu’un couteau y entre sans effort.
    timerMin: 25
  - text: Laissez-les au chaud dans la marmite. Écrasez-les dans le mortier quelques-uns à la fois, à petits coups, jusqu’au dernier grumeau.
  - text: Réunissez le tout et pilez franchement, jusqu’à ce que la masse s’étire. Ne mettez jamais la main dans le mortier sans avoir posé le pilon. Un robot pétrisseur fait aussi l’affaire.
    timerMin: 10
  - text: Ajoutez un peu d’eau de cuisson, cuillerée par cuillerée, en pilant entre chaque ajout. La pâte doit être lisse et molle, mais se tenir.
  - text: Mouillez vos mains, façonnez des boules et servez aussitôt, avec la sauce dans un bol à part.
