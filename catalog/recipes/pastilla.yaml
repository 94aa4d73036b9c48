name: Pastilla au poulet
description: La tourte de cérémonie de Fès cache sous ses feuilles croustillantes du poulet au safran, des œufs fondants et des amandes sucrées. Un voile de sucre et de cannelle la signe.
aliases: [Bastilla, Bestila]
country: Maroc
region: Afrique du Nord
category: festive
course: main
moodTags: [sweet, crispy, hearty]
difficulty: 3
prepMin: 60
cookMin: 110
servings: 6
servedWith: []
ingredients:
  - {quantity: 10, name: feuilles de brick}
  - {quantity: 1300, unit: g, name: poulet}
  - {quantity: 4, name: oignons}
  - {quantity: 6, name: œufs}
  - {quantity: 200, unit: g, name: amandes mondées}
  - {quantity: 1, unit: botte, name: coriandre}
  - {quantity: 2, unit: tsp, name: gingembre moulu}
  - {quantity: 1, unit: pincée, name: safran}
  - {quantity: 3, unit: tsp, name: cannelle}
  - {quantity: 70, unit: g, name: sucre glace}
  - {quantity: 1, unit: tbsp, name: fleur d’oranger}
  - {quantity: 90, unit: g, name: beurre}
  - {quantity: 4, unit: cl, name: huile}
  - {quantity: 25, unit: cl, name: eau}
  - {quantity: 2, unit: tsp, name: sel}
  - {quantity: 0.5, unit: tsp, name: poivre}
steps:
  - text: Coupez le poulet en morceaux, sans le rincer, et hachez les oignons.
  - text: Faites-les blondir dans l’huile, en cocotte, avec le gingembre moulu, le safran, le sel, le poivre et un tiers de la cannelle.
    timerMin: 8
  - text: Ajoutez l’eau et la coriandre ciselée. Couvrez et laissez mijoter jusqu’à ce que la chair se détache de l’os (74 °C à cœur).
    timerMin: 40
  - text: Retirez la viande et faites réduire la sauce à feu vif, en remuant, jusqu’à obtenir une compotée sans jus.
    timerMin: 15
  - text: "Versez-y les œufs battus et remuez à feu doux jusqu’à ce qu’ils soient pris et presque secs : une farce humide détrempe la pâte."
    timerMin: 6
  - text: Laissez tiédir. Pendant ce temps, effilochez la viande, sans peau ni os, et chauffez le four à 190 °C.
    timerMin: 20
  - text: Dorez les amandes mondées à sec. Gardez-en quelques-unes et concassez les autres avec la fleur d’oranger et la moitié du sucre glace.
    timerMin: 5
  - text: Faites fondre le beurre et badigeonnez-en les feuilles de brick. Disposez-en les deux tiers en rosace dans un moule rond, en les laissant déborder.
  - text: Étalez la viande, puis la farce brouillée, puis les amandes concassées. Rabattez les bords et couvrez des dernières feuilles, en les bordant dessous.
  - text: Enfournez jusqu’à ce que la tourte soit bien dorée et craquante.
    timerMin: 30
  - text: Démoulez, poudrez du reste du sucre glace et tracez des croisillons avec le reste de la cannelle. Décorez des amandes réservées et servez chaud.
