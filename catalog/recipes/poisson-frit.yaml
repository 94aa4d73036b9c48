name: Poisson frit
description: "Ni farine ni panure : juste un poisson bien assaisonné, frit jusqu’à ce que sa peau craque. C’est le compagnon de l’akassa, de l’ablo et du kom."
aliases: [Kannami, Kanami, Fried fish]
country: Bénin
region: Sud
category: everyday
course: main
moodTags: [crispy, streetFood]
difficulty: 1
prepMin: 20
cookMin: 25
servings: 4
servedWith: [akassa, ablo, kom, moyo, atassi]
ingredients:
  - {quantity: 4, name: chinchards}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 20, unit: g, name: gingembre}
  - {quantity: 1.5, unit: tsp, name: sel}
  - {quantity: 0.5, unit: tsp, name: poivre}
  - {quantity: 75, unit: cl, name: huile de friture}
  - {quantity: 1, name: oignon rouge}
steps:
  - text: Faites vider les chinchards. Ôtez la ligne d’écailles dures près de la queue et entaillez les flancs.
  - text: Pilez l’ail et le gingembre pelé avec le sel et le poivre.
  - text: Enfoncez cette pâte dans les entailles et le ventre, puis laissez le goût pénétrer, au frais.
    timerMin: 10
  - text: Chauffez l’huile de friture à 175 °C dans une large marmite, remplie au tiers au plus. Ne vous en éloignez pas.
  - text: Séchez la peau des poissons et glissez-en la moitié dans le bain, en les lâchant loin de vous. Attendez qu’une croûte se forme avant d’y toucher.
    timerMin: 5
  - text: Retournez-les et laissez-les devenir raides et bien dorés, la chair opaque jusqu’à l’arête.
    timerMin: 4
  - text: Égouttez-les sur une grille, laissez le bain remonter en température et faites frire les autres de la même façon.
    timerMin: 9
  - text: Servez bien chaud, avec l’oignon rouge en fines rondelles.
