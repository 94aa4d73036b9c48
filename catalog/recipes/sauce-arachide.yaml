name: Sauce d’arachide
description: Une sauce fluide au bon goût d’arachide grillée, où mijotent mouton et wagashi. Dans les Collines, l’igname pilée ne vient guère sans elle.
aliases: [Azin nùsúnnú, Azi dessi, Peanut soup, Groundnut soup]
country: Bénin
region: Centre et Nord
category: sauce
course: main
moodTags: [creamy, comforting, hearty]
difficulty: 2
prepMin: 20
cookMin: 90
servings: 4
servedWith: [agoun, pate-blanche, riz-blanc]
ingredients:
  - {quantity: 500, unit: g, name: mouton}
  - {quantity: 200, unit: g, name: wagashi}
  - {quantity: 150, unit: g, name: pâte d’arachide}
  - {quantity: 3, name: tomates}
  - {quantity: 1, name: oignon}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 15, unit: g, name: gingembre}
  - {quantity: 1, name: piment vert}
  - {quantity: 2, unit: cl, name: huile d’arachide}
  - {quantity: 1.2, unit: l, name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
steps:
  - text: Coupez le mouton en morceaux. Écrasez l’ail avec le gingembre et le sel, puis frottez-en la viande.
  - text: Chauffez l’huile d’arachide dans une marmite et faites-y dorer la viande de tous côtés.
    timerMin: 6
  - text: Versez l’eau, couvrez et laissez mijoter jusqu’à ce que la viande soit presque tendre.
    timerMin: 45
  - text: Pendant ce temps, faites bouillir le wagashi dans une autre casserole. Égouttez-le et coupez-le en pointes.
    timerMin: 20
  - text: Écrasez finement les tomates avec l’oignon.
  - text: Dans un bol, délayez la pâte d’arachide avec du bouillon chaud, louche par louche, jusqu’à obtenir une crème lisse.
  - text: Versez la crème et la purée dans la marmite. Cuisez à petit feu, à découvert, en raclant souvent le fond, jusqu’à ce que l’huile perle.
    timerMin: 25
  - text: "Ajoutez le fromage et le piment vert entier, et laissez frémir. La sauce doit couler de la louche : allongez-la un peu si elle a trop épaissi."
    timerMin: 8
