name: Mafé
description: Du bœuf et de gros légumes longuement mijotés dans une sauce à l’arachide, épaisse à napper le riz. Il est prêt quand l’huile perle à la surface.
aliases: [Maafe, Tigadèguèna, Peanut stew]
country: Mali et Sénégal
region: Afrique de l’Ouest
category: sauce
course: main
moodTags: [creamy, hearty, comforting]
difficulty: 1
prepMin: 20
cookMin: 105
servings: 6
servedWith: [riz-blanc]
ingredients:
  - {quantity: 900, unit: g, name: bœuf}
  - {quantity: 250, unit: g, name: pâte d’arachide}
  - {quantity: 2, name: oignons}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 3, name: tomates}
  - {quantity: 50, unit: g, name: concentré de tomate}
  - {quantity: 3, name: carottes}
  - {quantity: 400, unit: g, name: patates douces}
  - {quantity: 300, unit: g, name: chou blanc}
  - {quantity: 1, name: piment rouge}
  - {quantity: 2, unit: feuille, name: laurier}
  - {quantity: 4, unit: cl, name: huile}
  - {quantity: 1.3, unit: l, name: eau}
  - {quantity: 2.5, unit: tsp, name: sel}
steps:
  - text: Coupez le bœuf, un morceau à braiser, en gros cubes. Dorez-le dans l’huile, à feu vif, dans une grande cocotte.
    timerMin: 8
  - text: Ajoutez les oignons et l’ail hachés et remuez jusqu’à ce qu’ils blondissent.
    timerMin: 4
  - text: Incorporez les tomates écrasées et le concentré de tomate. Laissez réduire jusqu’à ce que la couleur fonce.
    timerMin: 5
  - text: "Versez l’eau, ajoutez le laurier et le sel, couvrez et laissez mijoter : la viande doit commencer à s’attendrir."
    timerMin: 40
  - text: Pendant ce temps, pelez les carottes et les patates douces et coupez-les en gros morceaux. Taillez le chou blanc en quartiers.
  - text: Délayez la pâte d’arachide dans un bol avec du bouillon chaud jusqu’à obtenir une crème lisse, puis versez-la dans la cocotte.
  - text: Ajoutez les légumes et le piment rouge entier. Cuisez à feu doux, à demi couvert, en raclant souvent le fond, qui attache vite.
    timerMin: 30
  - text: Découvrez et laissez épaissir jusqu’à ce qu’un voile orangé perle en surface et que la viande cède sous la fourchette.
    timerMin: 10
  - text: Retirez le piment sans le percer et servez la sauce sur du riz.
