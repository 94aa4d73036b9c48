name: Piment noir
description: Piment sec, oignon et crevettes fumées confisent à petit feu jusqu’à devenir presque noirs. Une cuillerée de ce condiment profond et brûlant change un kom ou un atassi.
aliases: [Yébéssé fionfion, Shito, Piment frit]
country: Bénin
region: Sud
category: other
course: condiment
moodTags: [spicy, smoky]
difficulty: 2
prepMin: 60
cookMin: 60
servings: 12
servedWith: [kom, atassi, poisson-frit]
ingredients:
  - {quantity: 30, unit: g, name: piments séchés}
  - {quantity: 3, name: oignons}
  - {quantity: 40, unit: g, name: gingembre}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 25, unit: cl, name: huile}
  - {quantity: 50, unit: g, name: concentré de tomate}
  - {quantity: 6, unit: tbsp, name: poudre de crevettes}
  - {quantity: 1, unit: tsp, name: sel}
steps:
  - text: Ouvrez la fenêtre et mettez des gants. Équeutez les piments séchés et moulez-les, puis laissez la poussière retomber avant d’ouvrir le moulin.
  - text: Mixez les oignons, le gingembre pelé et l’ail, sans ajouter de liquide.
  - text: Chauffez l’huile à feu moyen dans une cocotte. Versez-y doucement la purée et remuez jusqu’à ce qu’elle ait séché et blondi.
    timerMin: 18
  - text: Ajoutez le concentré de tomate et faites-le frire jusqu’à une couleur brique.
    timerMin: 5
  - text: Baissez le feu au plus doux, puis incorporez les piments moulus, la poudre de crevettes et le sel.
  - text: Laissez confire en raclant le fond très souvent, jusqu’à ce que la pâte soit grenue et brun-noir. Elle ne doit jamais fumer ni sentir le brûlé.
    timerMin: 35
  - text: Laissez tiédir, puis versez dans un bocal ébouillanté et bien sec.
    timerMin: 40
  - text: Gardez au réfrigérateur quatre jours au plus, et congelez le surplus en petites portions.
