name: Maboké
description: Un poisson de rivière ficelé dans des feuilles et cuit sur la braise, dans son propre jus. Le paquet s’ouvre à table, tout parfumé de tomate et de citron.
aliases: [Liboké, Liboke ya mbisi]
country: Congo et Centrafrique
region: Afrique centrale
category: grill
course: main
moodTags: [light, smoky, spicy]
difficulty: 2
prepMin: 45
cookMin: 40
servings: 4
servedWith: [aloko, riz-blanc]
ingredients:
  - {quantity: 2, name: tilapias}
  - {quantity: 4, name: tomates}
  - {quantity: 2, name: oignons}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 2, name: piments verts}
  - {quantity: 2, name: citrons}
  - {quantity: 4, name: feuilles de bananier}
  - {quantity: 4, unit: cl, name: huile}
  - {quantity: 2, unit: tsp, name: sel}
steps:
  - text: Prenez de gros tilapias, vidés et écaillés. Épongez-les et entaillez chaque flanc jusqu’à l’arête.
  - text: Pilez l’ail avec le sel et la moitié des piments verts. Délayez avec l’huile et le jus de la moitié des citrons.
  - text: Enduisez les poissons de cette pâte, jusque dans le ventre, et laissez-les mariner au réfrigérateur.
    timerMin: 20
  - text: Pendant ce temps, préparez des braises modérées, dehors, ou chauffez le four à 200 °C.
  - text: Coupez les tomates en rondelles et émincez les oignons.
  - text: Rincez les feuilles de bananier et passez-les au-dessus de la chaleur jusqu’à ce qu’elles brillent et se plient sans casser.
  - text: Croisez-les en double épaisseur. Couchez chaque poisson sur un lit de légumes, avec sa marinade et le reste des piments verts, entiers.
  - text: Rabattez les bords vers le haut pour retenir le jus et fermez chaque paquet avec de la ficelle de cuisine mouillée.
  - text: Cuisez sur la grille, sans retourner, sous un couvercle si possible. L’enveloppe noircit, c’est normal.
    timerMin: 35
  - text: "Ouvrez avec précaution : la chair doit être opaque et quitter l’arête (63 °C), sinon refermez et prolongez. Servez dans le paquet avec le reste des citrons."
