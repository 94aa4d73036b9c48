name: Brik à l’œuf
description: Un triangle de pâte fine comme du papier, frit à la minute autour d’un œuf, de thon et de câpres. En Tunisie, on le croque avec les doigts, arrosé de citron.
aliases: [Brick à l’œuf, Brik au thon]
country: Tunisie
region: Afrique du Nord
category: other
course: snack
moodTags: [crispy, streetFood]
difficulty: 2
prepMin: 10
cookMin: 25
servings: 4
servedWith: [harira]
ingredients:
  - {quantity: 4, name: feuilles de brick}
  - {quantity: 4, name: œufs}
  - {quantity: 140, unit: g, name: thon en conserve}
  - {quantity: 0.5, name: oignon}
  - {quantity: 0.5, unit: botte, name: persil}
  - {quantity: 1, unit: tbsp, name: câpres}
  - {quantity: 1, name: citron}
  - {quantity: 30, unit: cl, name: huile de friture}
  - {quantity: 0.25, unit: tsp, name: sel}
  - {quantity: 0.25, unit: tsp, name: poivre}
steps:
  - text: Hachez très finement l’oignon et le persil. Mélangez-les avec le thon en conserve bien égoutté, les câpres, le sel et le poivre.
  - text: Chauffez l’huile de friture à 170 °C dans une large sauteuse remplie au tiers au plus. Ne la laissez jamais sans surveillance.
  - text: Posez une feuille de brick dans une assiette creuse et rabattez ses bords pour former un carré.
  - text: Déposez une part de farce en couronne, un peu décalée vers un angle, et cassez un œuf au milieu.
  - text: Repliez en triangle, pressez les bords et faites aussitôt glisser dans la sauteuse, avant que la pâte ne se détrempe.
  - text: Faites frire en arrosant le dessus à la cuillère, jusqu’à ce que la pâte cloque et blondisse.
    timerMin: 2
  - text: Retournez délicatement et poursuivez jusqu’à ce que le triangle soit doré et ferme au centre, signe que l’intérieur est pris.
    timerMin: 2
  - text: Égouttez debout sur du papier absorbant et façonnez les suivants un par un. Servez sans attendre avec le citron en quartiers.
