name: Poisson braisé
description: Un poisson entier, entaillé et frotté d’ail et de gingembre, qui dore sur la braise comme le soir dans les maquis de Cotonou. La dorade et le bar s’y prêtent aussi bien que le tilapia.
aliases: [Poisson grillé, Dorade braisée, Tilapia braisé, Grilled fish]
country: Bénin
region: Sud
category: grill
course: main
moodTags: [smoky, spicy, light]
difficulty: 2
prepMin: 55
cookMin: 25
servings: 4
servedWith: [aloko, akassa, ablo, moyo, attieke]
ingredients:
  - {quantity: 2, name: tilapias}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 30, unit: g, name: gingembre}
  - {quantity: 1, name: piment vert}
  - {quantity: 0.5, unit: botte, name: persil}
  - {quantity: 1.5, unit: tsp, name: sel}
  - {quantity: 2, name: citrons verts}
  - {quantity: 6, unit: cl, name: huile}
  - {quantity: 2, name: tomates}
  - {quantity: 1, name: oignon rouge}
steps:
  - text: Choisissez de gros tilapias, écaillés et vidés. Épongez-les et entaillez chaque flanc en biais, jusqu’à l’arête.
  - text: Écrasez l’ail, le gingembre pelé, le piment vert et la moitié du persil avec le sel, puis ajoutez le jus de la moitié des citrons verts.
  - text: "Délayez un tiers de cette pâte dans l’huile et gardez ce bol à part : il servira à badigeonner."
  - text: Garnissez les entailles et le ventre des poissons avec le reste de la pâte. Laissez mariner au réfrigérateur pendant que le charbon prend, dehors, ou que le gril du four chauffe.
    timerMin: 30
  - text: Badigeonnez les poissons, serrez-les dans une grille double et posez-la sur braise moyenne. N’y touchez plus avant que la peau soit dorée.
    timerMin: 12
  - text: Retournez, badigeonnez encore et poursuivez jusqu’à ce que la chair soit opaque et quitte l’arête (63 °C à cœur).
    timerMin: 12
  - text: Servez avec les tomates et l’oignon rouge en rondelles, le reste du persil et le reste des citrons verts à presser.
