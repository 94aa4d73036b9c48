name: Piment vert écrasé
description: Cru, vif et écrasé à la minute sur la pierre, il attend au bord de presque toutes les assiettes. Une pointe de cuillère suffit.
aliases: [Takín, Atakín, Purée de piment vert]
country: Bénin
category: other
course: condiment
moodTags: [spicy, fresh, vegetarian]
difficulty: 1
prepMin: 10
cookMin: 0
servings: 6
servedWith: [amiwo, ablo, hanlan, poisson-frit]
ingredients:
  - {quantity: 10, name: piments verts}
  - {quantity: 0.5, name: oignon rouge}
  - {quantity: 2, unit: gousse, name: ail}
  - {quantity: 0.5, unit: tsp, name: sel}
steps:
  - text: Enfilez des gants, puis lavez, séchez et équeutez les piments verts. Pour moins de feu, retirez les graines et les côtes blanches.
  - text: Sur une pierre à moudre ou au mortier, réduisez l’ail en pâte avec le sel.
  - text: Ajoutez les piments coupés en morceaux et écrasez-les d’un mouvement de va-et-vient, le visage à distance. La purée doit rester grossière.
  - text: Hachez l’oignon rouge et écrasez-le à peine avec le reste, pour qu’il ne rende pas trop de jus.
  - text: Rassemblez dans une coupelle et servez le jour même. Savonnez la pierre et vos mains, et ne vous frottez pas les yeux.
