name: Tchoukoutou
description: La bière de sorgho de l’Atacora, trouble et acidulée, se partage à la calebasse les jours de marché. Cette boisson alcoolisée, réservée aux adultes, demande deux jours en tout.
aliases: [Tchouk, Choukoutou, Bière de sorgho]
country: Bénin
region: Nord (Atacora)
category: other
course: drink
moodTags: [tangy, hearty, vegetarian]
difficulty: 3
prepMin: 1440
cookMin: 150
servings: 10
servedWith: [tchatchanga]
ingredients:
  - {quantity: 1, unit: kg, name: sorgho malté}
  - {quantity: 5, unit: l, name: eau}
  - {quantity: 3, unit: g, name: levure de brasserie}
steps:
  - text: Achetez du sorgho malté bien sec, débarrassé de ses germes et sans trace de moisi. Concassez-le grossièrement et ébouillantez tout votre matériel.
  - text: Brassez-le dans l’eau, potable et tiède, puis laissez déposer. Prélevez le tiers le plus clair du liquide et réservez-le.
    timerMin: 45
  - text: Faites bouillir le reste en remuant, jusqu’à obtenir une bouillie épaisse.
    timerMin: 30
  - text: Laissez-la redescendre à 70 °C, en remuant de temps en temps.
    timerMin: 25
  - text: Reversez le liquide réservé et maintenez vers 62 °C, jusqu’à ce que le mélange soit fluide et sucré.
    timerMin: 60
  - text: "Couvrez et laissez aigrir une nuit. L’odeur doit rappeler le yaourt ; si ce n’est pas acide, si c’est moisi ou putride, jetez tout : bouillir n’y changerait rien."
  - text: Filtrez dans un linge en pressant, puis faites bouillir le jus à découvert, jusqu’à ce qu’il soit brun-rouge.
    timerMin: 45
  - text: Refroidissez-le à 30 °C dans un bain-marie froid, puis semez la levure de brasserie.
    timerMin: 40
  - text: Laissez fermenter un jour sous un linge propre, jamais en récipient fermé, jusqu’à ce qu’une mousse beige se forme. Jetez si la surface moisit ou se colore.
  - text: "Servez le jour même, encore pétillant. Cette bière contient de l’alcool : ni pour les enfants, ni pendant la grossesse, ni avant de conduire."
