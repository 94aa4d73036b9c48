name: Concada
description: Des arachides prises dans un caramel ambré, la friandise que l’on achète au bocal en sortant de l’école. Préparez tout avant d’allumer le feu, car le caramel n’attend pas.
aliases: [Kohun cada, Konkada, Caramel d’arachide]
country: Bénin
region: Sud
category: other
course: snack
moodTags: [sweet, crispy, streetFood, vegetarian]
difficulty: 2
prepMin: 40
cookMin: 12
servings: 8
servedWith: []
ingredients:
  - {quantity: 300, unit: g, name: arachides grillées}
  - {quantity: 250, unit: g, name: sucre}
  - {quantity: 5, unit: cl, name: eau}
  - {quantity: 0.5, name: citron vert}
  - {quantity: 1, unit: cl, name: huile}
steps:
  - text: Frottez les arachides grillées, non salées, pour ôter leur peau, et écartez les graines abîmées.
  - text: Posez une feuille de papier cuisson sur une planche. Graissez-la avec l’huile, ainsi qu’un rouleau et un grand couteau.
  - text: Mettez le sucre, l’eau et le jus du citron vert dans une casserole épaisse. Cuisez à feu moyen, sans remuer, jusqu’à une couleur d’ambre.
    timerMin: 10
  - text: "Hors du feu, versez les graines et enrobez-les vite à la spatule. Ne touchez pas et ne goûtez pas : le caramel brûle gravement."
  - text: Renversez sur le papier et aplatissez au rouleau, sur 1 cm d’épaisseur.
  - text: Attendez que la plaque se tienne tout en restant souple, puis découpez-la en carrés.
    timerMin: 2
  - text: Laissez durcir complètement et rangez dans un bocal fermé, à l’abri de l’humidité.
    timerMin: 30
