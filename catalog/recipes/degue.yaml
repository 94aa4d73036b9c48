name: Dèguè
description: Des grains de mil tendres dans un yaourt sucré et très froid. Entre le dessert et le goûter, il cale une petite faim tout en rafraîchissant.
aliases: [Thiakry]
country: Bénin
category: other
course: snack
moodTags: [fresh, creamy, sweet, vegetarian]
difficulty: 1
prepMin: 65
cookMin: 15
servings: 4
servedWith: []
ingredients:
  - {quantity: 150, unit: g, name: couscous de mil}
  - {quantity: 18, unit: cl, name: eau}
  - {quantity: 600, unit: g, name: yaourt nature}
  - {quantity: 12, unit: cl, name: lait concentré}
  - {quantity: 50, unit: g, name: sucre}
  - {quantity: 1, unit: pincée, name: muscade}
steps:
  - text: Versez l’eau bouillante sur le couscous de mil, couvrez et laissez-le tout absorber.
    timerMin: 5
  - text: Égrenez-le et passez-le à la vapeur, jusqu’à ce que les grains soient tendres sous la dent.
    timerMin: 10
  - text: "Étalez-les sur un plateau, défaites les mottes à la fourchette et laissez refroidir : chauds, ils feraient tourner le laitage."
    timerMin: 20
  - text: Fouettez le yaourt nature avec le lait concentré, le sucre et la muscade.
  - text: Incorporez les grains, en gardant une cuillerée pour le dessus, et placez au réfrigérateur.
    timerMin: 30
  - text: Remuez, répartissez dans des verres et parsemez des grains réservés.
