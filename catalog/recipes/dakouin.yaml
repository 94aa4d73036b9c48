name: Dakouin
description: Le plat des pêcheurs du lac Ahémé et de Grand-Popo. Le poisson du jour poche dans un bouillon pimenté, puis le gari s’y imbibe de tout son goût.
aliases: [Dakoin]
country: Bénin
region: Sud-Ouest (lac Ahémé)
category: everyday
course: main
moodTags: [spicy, hearty, comforting]
difficulty: 2
prepMin: 12
cookMin: 32
servings: 4
servedWith: [piment-vert, moyo]
ingredients:
  - {quantity: 4, name: tilapias}
  - {quantity: 300, unit: g, name: gari}
  - {quantity: 4, name: tomates}
  - {quantity: 1, name: oignon}
  - {quantity: 2, unit: gousse, name: ail}
  - {quantity: 15, unit: g, name: gingembre}
  - {quantity: 3, name: piments verts}
  - {quantity: 3, unit: cl, name: huile rouge}
  - {quantity: 1.1, unit: l, name: eau}
  - {quantity: 2, unit: tsp, name: sel}
steps:
  - text: Prenez de petits tilapias écaillés et vidés. Entaillez-les et frottez-les avec la moitié du sel.
  - text: Écrasez les tomates avec l’oignon, l’ail et le gingembre pelé.
  - text: Versez dans une large marmite avec l’eau, l’huile rouge, les piments verts entiers et le reste du sel. Faites bouillir jusqu’à ce que l’odeur de cru disparaisse.
    timerMin: 10
  - text: Glissez-y les poissons, couvrez et laissez frémir sans remuer, jusqu’à ce que la chair soit opaque et se détache de l’arête.
    timerMin: 10
  - text: Sortez-les à l’écumoire et gardez-les au chaud avec les piments et un quart du bouillon. Vérifiez qu’il ne reste pas d’arête dans la marmite.
  - text: Versez le gari en pluie dans la marmite et tournez sur feu doux, jusqu’à obtenir une pâte moelleuse, plus molle qu’un piron.
    timerMin: 4
  - text: Dressez-la dans un plat creux, couchez les poissons à côté et arrosez du bouillon réservé.
