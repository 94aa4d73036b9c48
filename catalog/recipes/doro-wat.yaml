name: Doro wat
description: Le ragoût des grandes fêtes éthiopiennes, rouge sombre et ardent, avec un œuf dur pour chacun. Sa profondeur vient des oignons, longuement fondus à sec.
aliases: [Doro wot, Doro wet]
country: Éthiopie
region: Afrique de l’Est
category: festive
course: main
moodTags: [spicy, hearty, comforting]
difficulty: 3
prepMin: 30
cookMin: 115
servings: 4
servedWith: [injera]
ingredients:
  - {quantity: 1000, unit: g, name: pilons de poulet}
  - {quantity: 6, name: oignons rouges}
  - {quantity: 4, name: œufs}
  - {quantity: 4, unit: tbsp, name: berbéré}
  - {quantity: 100, unit: g, name: niter kibbeh}
  - {quantity: 5, unit: gousse, name: ail}
  - {quantity: 25, unit: g, name: gingembre}
  - {quantity: 1, name: citron}
  - {quantity: 0.5, unit: tsp, name: cardamome moulue}
  - {quantity: 40, unit: cl, name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
steps:
  - text: Ôtez la peau des pilons de poulet, entaillez-les et frottez-les avec le jus du citron et la moitié du sel. Gardez-les au réfrigérateur.
  - text: Hachez les oignons rouges très finement, presque en purée.
  - text: Cuisez ce hachis à sec dans une cocotte, à feu doux, en remuant souvent, jusqu’à ce qu’il soit brun et réduit des deux tiers.
    timerMin: 40
  - text: Ajoutez le niter kibbeh, l’ail et le gingembre râpés, et laissez confire.
    timerMin: 8
  - text: Incorporez le berbéré et un quart de l’eau. Remuez à feu doux, sans laisser brûler, jusqu’à obtenir une pâte rouge sombre.
    timerMin: 15
  - text: Roulez-y la viande, ajoutez le reste de l’eau et du sel. Couvrez et laissez mijoter jusqu’à ce qu’elle quitte l’os (74 °C à cœur).
    timerMin: 40
  - text: Pendant ce temps, faites cuire les œufs durs à gros bouillons, puis refroidissez-les et écalez-les.
    timerMin: 10
  - text: Incisez-les légèrement et glissez-les dans la sauce avec la cardamome moulue. Cuisez à découvert jusqu’à ce que le beurre remonte.
    timerMin: 10
  - text: Servez au centre d’une injera, avec d’autres galettes roulées pour saisir les bouchées.
