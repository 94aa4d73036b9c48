name: Magni-magni
description: Dans la vallée de l’Ouémé, le haricot moulu avec le gingembre et l’huile rouge cuit à la vapeur dans des feuilles. On déballe un petit pain orange, tendre comme un flan.
aliases: [Mangni-mangni, Moin-moin, Ọ̀lẹ̀lẹ̀, Alélé, Moi moi]
country: Bénin
region: Sud-Est (Ouémé)
category: everyday
course: main
moodTags: [light, comforting, vegetarian]
difficulty: 2
prepMin: 110
cookMin: 50
servings: 4
servedWith: [akassa, dja]
ingredients:
  - {quantity: 300, unit: g, name: niébé}
  - {quantity: 1, name: oignon}
  - {quantity: 20, unit: g, name: gingembre}
  - {quantity: 1, name: piment rouge}
  - {quantity: 40, unit: cl, name: eau}
  - {quantity: 7, unit: cl, name: huile rouge}
  - {quantity: 1.25, unit: tsp, name: sel}
  - {quantity: 3, name: feuilles de bananier}
steps:
  - text: Faites tremper le niébé jusqu’à ce que sa peau glisse sous le pouce.
    timerMin: 15
  - text: Pelez-le en le frottant entre vos paumes, et rincez plusieurs fois pour chasser les pellicules.
  - text: Laissez les grains pelés tremper encore, afin qu’ils se mixent finement.
    timerMin: 60
  - text: Égouttez-les et mixez-les avec l’oignon, le gingembre pelé, le piment rouge et l’eau, jusqu’à ne plus sentir de grain entre les doigts.
  - text: Ajoutez l’huile rouge tiédie et le sel, puis battez jusqu’à obtenir une crème orange et légère. Ne la goûtez pas crue.
    timerMin: 3
  - text: Assouplissez les feuilles de bananier à la flamme et taillez-les en grands carrés.
  - text: Roulez-les en cornets, pointe repliée, remplissez-les de pâte aux deux tiers et rabattez le haut.
  - text: Calez les cornets debout dans un cuiseur vapeur bien fermé et cuisez à feu vif, sans le laisser à sec. Le centre doit être pris et ne plus coller au couteau.
    timerMin: 50
  - text: Laissez raffermir, puis ouvrez les paquets à table.
    timerMin: 10
