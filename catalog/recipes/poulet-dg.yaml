name: Poulet DG
description: "Un plat digne d’un directeur général, dit-on au Cameroun : poulet doré, plantains mûrs frits et légumes colorés, réunis dans une sauce courte au gingembre."
aliases: [Poulet directeur général]
country: Cameroun
region: Afrique centrale
category: festive
course: main
moodTags: [hearty, sweet, comforting]
difficulty: 2
prepMin: 30
cookMin: 65
servings: 4
servedWith: []
ingredients:
  - {quantity: 1200, unit: g, name: poulet}
  - {quantity: 4, name: bananes plantains}
  - {quantity: 3, name: carottes}
  - {quantity: 150, unit: g, name: haricots verts}
  - {quantity: 1, name: poivron rouge}
  - {quantity: 4, name: tomates}
  - {quantity: 2, name: oignons}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 20, unit: g, name: gingembre}
  - {quantity: 1, unit: branche, name: céleri}
  - {quantity: 4, unit: cl, name: huile}
  - {quantity: 50, unit: cl, name: huile de friture}
  - {quantity: 20, unit: cl, name: eau}
  - {quantity: 2, unit: tsp, name: sel}
  - {quantity: 1, unit: tsp, name: poivre}
steps:
  - text: Mixez l’ail, le gingembre et le céleri avec le sel et le poivre. Frottez le poulet en morceaux, sans le rincer, avec la moitié de cette pâte.
  - text: Coupez les carottes en rondelles, les haricots verts en tronçons et le poivron rouge en lanières. Hachez les oignons et les tomates.
  - text: Dans une grande sauteuse, dorez la viande dans l’huile sur toutes ses faces, puis retirez-la.
    timerMin: 12
  - text: Faites-y fondre les oignons et les tomates avec le reste de la pâte, jusqu’à obtenir une sauce épaisse.
    timerMin: 10
  - text: Remettez la viande, versez l’eau et couvrez. Laissez mijoter jusqu’à ce que la chair commence à se rétracter sur l’os.
    timerMin: 20
  - text: Pendant ce temps, pelez les bananes plantains, bien mûres, et coupez-les en rondelles épaisses.
  - text: Chauffez l’huile de friture à 175 °C dans une casserole remplie au tiers au plus. Dorez-y les rondelles par fournées, sans vous éloigner, et égouttez-les.
    timerMin: 12
  - text: Ajoutez les carottes, les haricots verts et le poivron rouge à la sauteuse. Couvrez et cuisez jusqu’à ce qu’ils soient juste tendres et la viande cuite à l’os (74 °C).
    timerMin: 10
  - text: Incorporez les plantains frits en secouant la sauteuse pour ne pas les écraser. Laissez-les s’imprégner de sauce et servez.
    timerMin: 3
