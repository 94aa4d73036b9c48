name: Akpan
description: "On l’appelle le yaourt de maïs : une crème acidulée, battue avec du lait et de la glace. À Porto-Novo comme à Cotonou, elle fait oublier la chaleur de midi."
aliases: [Yaourt de maïs]
country: Bénin
region: Sud
category: other
course: drink
moodTags: [fresh, creamy, tangy, vegetarian]
difficulty: 1
prepMin: 100
cookMin: 10
servings: 4
servedWith: []
ingredients:
  - {quantity: 200, unit: g, name: ogui}
  - {quantity: 80, unit: cl, name: eau}
  - {quantity: 20, unit: cl, name: lait concentré}
  - {quantity: 50, unit: g, name: sucre}
  - {quantity: 12, name: glaçons}
steps:
  - text: Prenez de l’ogui bien frais, sans tache et à l’odeur de yaourt. Délayez-le dans les trois quarts de l’eau et filtrez.
  - text: Chauffez à feu moyen en fouettant, jusqu’à ce que le mélange épaississe et fasse ses premières bulles.
    timerMin: 5
  - text: "Laissez frémir en remuant, puis arrêtez : il doit rester une crème blanche, bien moins cuite qu’un akassa."
    timerMin: 3
  - text: Versez dans un plat large et laissez tiédir.
    timerMin: 25
  - text: Couvrez et mettez au réfrigérateur, jusqu’à ce que la crème soit froide et prise.
    timerMin: 60
  - text: Fouettez-la ou mixez-la avec le lait concentré, le sucre et le reste de l’eau, potable et bien froide, jusqu’à ce qu’elle soit lisse.
  - text: Versez sur les glaçons et servez avec une cuillère. Ne la gardez pas au-delà du lendemain, au frais.
