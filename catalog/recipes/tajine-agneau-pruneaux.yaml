name: Tajine d’agneau aux pruneaux
description: "Le tajine des noces marocaines : un agneau au safran qui se défait à la cuillère, couronné de pruneaux confits au miel et d’amandes dorées."
aliases: [Tajine lham bel barkouk, Lham bel barkouk]
country: Maroc
region: Afrique du Nord
category: festive
course: main
moodTags: [sweet, hearty, comforting]
difficulty: 2
prepMin: 20
cookMin: 135
servings: 4
servedWith: []
ingredients:
  - {quantity: 1200, unit: g, name: agneau}
  - {quantity: 250, unit: g, name: pruneaux}
  - {quantity: 80, unit: g, name: amandes mondées}
  - {quantity: 3, name: oignons}
  - {quantity: 3, unit: gousse, name: ail}
  - {quantity: 1.5, unit: tsp, name: gingembre moulu}
  - {quantity: 1, unit: pincée, name: safran}
  - {quantity: 0.5, unit: tsp, name: curcuma}
  - {quantity: 1.5, unit: tsp, name: cannelle}
  - {quantity: 3, unit: tbsp, name: miel}
  - {quantity: 1, unit: tbsp, name: graines de sésame}
  - {quantity: 5, unit: cl, name: huile d’olive}
  - {quantity: 20, unit: g, name: beurre}
  - {quantity: 60, unit: cl, name: eau}
  - {quantity: 1.5, unit: tsp, name: sel}
  - {quantity: 0.5, unit: tsp, name: poivre}
steps:
  - text: Frottez l’agneau, en gros morceaux d’épaule ou en souris, avec l’ail écrasé, le gingembre moulu, le curcuma, le sel et le poivre.
  - text: Faites-le colorer doucement dans l’huile d’olive, en cocotte ou dans un tajine posé sur un diffuseur.
    timerMin: 10
  - text: Ajoutez les oignons finement hachés et laissez-les devenir translucides.
    timerMin: 8
  - text: Versez les deux tiers de l’eau, chaude, avec le safran. Couvrez et cuisez à petit feu, en vérifiant qu’il reste du jus, jusqu’à ce que la chair quitte l’os.
    timerMin: 100
  - text: Pendant ce temps, pochez les pruneaux à couvert dans le reste de l’eau jusqu’à ce qu’ils gonflent.
    timerMin: 12
  - text: Ajoutez-leur le miel, la cannelle et le beurre. Laissez confire à découvert jusqu’à ce qu’ils brillent dans un sirop épais.
    timerMin: 8
  - text: Dorez les amandes mondées dans une poêle sèche, retirez-les, puis faites-y blondir les graines de sésame.
    timerMin: 5
  - text: Découvrez la viande et faites réduire la sauce jusqu’à ce qu’elle soit courte et onctueuse.
    timerMin: 12
  - text: Disposez dessus les fruits confits et leur sirop, parsemez des amandes et du sésame et servez dans le plat.
