name: Poulet piri-piri
description: "Un poulet ouvert à plat, mariné au piment oiseau, à l’ail et au citron, puis laqué sur la braise comme à Maputo. Il pique franchement : dosez à votre goût."
aliases: [Frango piri-piri, Peri-peri, Piri-piri chicken]
country: Mozambique
region: Afrique australe
category: grill
course: main
moodTags: [spicy, smoky, tangy]
difficulty: 2
prepMin: 265
cookMin: 60
servings: 4
servedWith: [riz-blanc]
ingredients:
  - {quantity: 1400, unit: g, name: poulet}
  - {quantity: 4, quantityMax: 8, name: piments oiseaux}
  - {quantity: 3, name: citrons}
  - {quantity: 6, unit: gousse, name: ail}
  - {quantity: 6, unit: tsp, name: paprika}
  - {quantity: 2, unit: feuille, name: laurier}
  - {quantity: 8, unit: cl, name: huile}
  - {quantity: 2, unit: tsp, name: sel}
steps:
  - text: Avec des gants, équeutez les piments oiseaux. Mixez-les avec l’ail, le paprika, le laurier sans sa nervure, le sel, l’huile et le jus des deux tiers des citrons.
  - text: "Mettez un tiers de cette sauce au frais dans un bol propre : elle servira à laquer."
  - text: Sans le rincer, ouvrez le poulet aux ciseaux le long de la colonne. Aplatissez-le de la paume et entaillez cuisses et blancs. Lavez ensuite vos mains et vos ustensiles.
  - text: Enduisez-le du reste de la sauce, jusque sous la peau, couvrez et laissez mariner au réfrigérateur.
    timerMin: 240
  - text: Avant la fin de l’attente, préparez des braises modérées, dehors, ou chauffez le four à 200 °C.
  - text: Posez la volaille côté os sur la grille, à l’écart des flammes, et cuisez à couvert.
    timerMin: 30
  - text: Retournez-la côté peau et poursuivez jusqu’à ce que le jus de la cuisse coule clair (74 °C à cœur). Au four, laissez la peau dessus.
    timerMin: 18
  - text: Badigeonnez avec la sauce réservée et rapprochez de la chaleur, jusqu’à ce que la peau grésille et noircisse par endroits.
    timerMin: 5
  - text: Laissez reposer, puis découpez et servez avec le reste des citrons, coupés en deux.
    timerMin: 5
