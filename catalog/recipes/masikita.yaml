name: Masikita
description: De toutes petites brochettes de zébu ou de bœuf, grillées le soir sur les trottoirs malgaches. On les commande par dizaines, avec une pointe de sakay, la purée de piment.
aliases: [Mosakiky, Brochettes malgaches]
country: Madagascar
region: Îles
category: grill
course: main
moodTags: [streetFood, smoky, spicy]
difficulty: 1
prepMin: 105
cookMin: 15
servings: 4
servedWith: [riz-blanc]
ingredients:
  - {quantity: 650, unit: g, name: bœuf}
  - {quantity: 120, unit: g, name: gras de bœuf}
  - {quantity: 4, unit: gousse, name: ail}
  - {quantity: 30, unit: g, name: gingembre}
  - {quantity: 4, name: piments rouges}
  - {quantity: 1, name: tomate}
  - {quantity: 1, name: citron vert}
  - {quantity: 4, unit: cl, name: huile}
  - {quantity: 1.5, unit: tsp, name: sel}
  - {quantity: 0.5, unit: tsp, name: poivre}
steps:
  - text: Taillez le bœuf, un morceau tendre, en dés de 1,5 cm, et le gras de bœuf en dés plus petits.
  - text: Pilez l’ail et le gingembre avec le sel. Mettez-en un quart de côté pour le sakay.
  - text: Mêlez le reste aux dés avec le poivre et la moitié de l’huile. Laissez mariner au réfrigérateur et faites tremper de fines piques en bois.
    timerMin: 60
  - text: Pendant ce temps, avec des gants, pilez les piments rouges avec la pâte réservée. Ajoutez la tomate hachée, le jus du citron vert et le reste de l’huile.
  - text: Allumez le charbon dehors et attendez des braises vives, sans flammes.
    timerMin: 20
  - text: "Garnissez le haut des piques en glissant un dé de gras entre les dés de viande : il les arrosera en fondant."
  - text: Grillez par fournées, en tournant souvent, jusqu’à ce que le gras soit doré et la viande bien saisie (63 °C à cœur).
    timerMin: 5
  - text: Laissez reposer un instant, puis servez en éventail avec le sakay.
    timerMin: 3
