name: Gbota
description: La tête de mouton flambée cuit lentement dans un bouillon poivré qui garde un petit goût de feu. On la partage le soir au maquis, sous une poignée d’oignon cru.
aliases: [Sauce de tête de mouton]
country: Bénin
region: Sud
category: sauce
course: main
moodTags: [spicy, hearty, streetFood]
difficulty: 3
prepMin: 30
cookMin: 155
servings: 4
servedWith: [akassa, piron]
ingredients:
  - {quantity: 1.5, unit: kg, name: tête de mouton}
  - {quantity: 4, name: tomates}
  - {quantity: 2, name: oignons rouges}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 30, unit: g, name: gingembre}
  - {quantity: 2, name: piments rouges}
  - {quantity: 1, name: piment vert}
  - {quantity: 1, name: citron}
  - {quantity: 1, unit: tsp, name: poivre}
  - {quantity: 3, unit: cl, name: huile}
  - {quantity: 1.5, unit: l, name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
steps:
  - text: Achetez la tête de mouton déjà flambée, sans la cervelle et coupée en morceaux. Grattez la peau au couteau jusqu’au dernier poil.
  - text: Frottez les morceaux avec le jus du citron, puis rincez-les en retirant les dents et les esquilles.
  - text: Faites-les blanchir à gros bouillons, largement couverts, puis égouttez-les et rincez-les de leur écume.
    timerMin: 10
  - text: Pilez l’ail avec le gingembre, le poivre et le sel. Faites revenir la viande dans l’huile avec cette pâte, jusqu’à ce qu’elle embaume.
    timerMin: 5
  - text: Versez l’eau, couvrez et laissez cuire à petit feu, jusqu’à ce que la joue se détache de l’os.
    timerMin: 100
  - text: Écrasez les tomates avec les piments rouges et la moitié des oignons rouges.
  - text: Retirez les gros os et recoupez la chair en bouchées. Remettez-la dans le bouillon avec la purée et laissez réduire jusqu’à une couleur brun-rouge.
    timerMin: 25
  - text: Servez très chaud, avec le reste des oignons rouges en anneaux et le piment vert haché.
