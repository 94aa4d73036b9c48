name: Igname frite
description: De gros bâtons d’igname, croûtés dehors et farineux dedans. L’après-midi, la vendeuse les sert dans le même papier que les ata.
aliases: [Tévi sisɔ, Tévi, Frites d’igname, Dùndún, Fried yam]
country: Bénin
category: other
course: side
moodTags: [crispy, streetFood, vegetarian]
difficulty: 1
prepMin: 10
cookMin: 30
servings: 4
servedWith: [ata, dja, piment-vert]
ingredients:
  - {quantity: 1, unit: kg, name: igname}
  - {name: eau}
  - {quantity: 2, unit: tsp, name: sel}
  - {quantity: 1, unit: l, name: huile de friture}
steps:
  - text: Mettez des gants, car l’igname crue irrite la peau. Coupez-la en tronçons, épluchez-les généreusement et taillez des bâtons de 2 cm.
  - text: Rincez-les, puis plongez-les dans une casserole d’eau bouillante avec les trois quarts du sel. Ils doivent rester un peu fermes.
    timerMin: 5
  - text: Égouttez, laissez la vapeur s’échapper et séchez-les dans un torchon.
  - text: Chauffez l’huile de friture à 175 °C dans une marmite remplie au tiers, sans jamais la quitter des yeux.
  - text: Faites frire les bâtons en deux fournées, jusqu’à ce que la croûte soit blond pâle et qu’une pointe entre sans effort. N’attendez pas qu’ils brunissent.
    timerMin: 8
  - text: Égouttez, parsemez du reste du sel et servez très chaud, avec du dja.
