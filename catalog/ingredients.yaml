- singular: abricot sec
  plural: abricots secs
  aisle: fruits
  explanation: Les abricots secs bien orange sont traités aux sulfites, un allergène.
  substitute: Des abricots secs bruns, sans sulfites, au rayon bio.
- singular: achatine
  plural: achatines
  aisle: meatAndFish
  explanation: Escargot géant d’Afrique, à acheter d’élevage et à faire bouillir à cœur. C’est un mollusque, donc un allergène.
  substitute: Des escargots en conserve, déjà cuits, qu’il suffit d’égoutter.
- singular: afitin
  plural: afitin
  aisle: spices
  explanation: Des graines de néré fermentées, à l’odeur puissante, dites « moutarde locale » sans être de la moutarde. Certaines préparations contiennent du soja.
  substitute: Du miso brun, qui contient du soja.
- {singular: agneau, plural: agneau, aisle: meatAndFish}
- {singular: ail, plural: ail, aisle: vegetables}
- {singular: amande mondée, plural: amandes mondées, aisle: legumesAndNuts}
- {singular: ananas, plural: ananas, aisle: fruits}
- singular: arachide crue
  plural: arachides crues
  aisle: legumesAndNuts
  explanation: Des cacahuètes non grillées et sans peau, qui donnent une crème blanche et douce. L’arachide est un allergène majeur.
  substitute: Des cacahuètes non salées, les moins grillées possible.
- {singular: arachide grillée, plural: arachides grillées, aisle: legumesAndNuts}
- singular: assrokouin
  plural: assrokouin
  aisle: legumesAndNuts
  explanation: L’amande séchée de la pomme sauvage, aussi appelée ogbono. Moulue, elle fait filer la sauce.
  substitute: Rien n’en a le goût ; du gombo haché donne une texture voisine.
- singular: attiéké
  plural: attiéké
  aisle: grains
  explanation: Une semoule ivoirienne de manioc fermenté, déjà cuite à la vapeur et légèrement acide. Elle se vend fraîche ou surgelée.
  substitute: Du couscous fin cuit et arrosé de citron, qui contient du gluten.
- {singular: aubergine, plural: aubergines, aisle: vegetables}
- {singular: baguette, plural: baguettes, aisle: grains}
- singular: banane plantain
  plural: bananes plantains
  aisle: fruits
  explanation: Une grande banane à cuire, d’autant plus sucrée que sa peau se tache de noir.
  substitute: On la trouve au rayon exotique ; la banane dessert ne la remplace pas.
- {singular: bâton de cannelle, plural: bâtons de cannelle, aisle: spices}
- singular: berbéré
  plural: berbéré
  aisle: spices
  explanation: "Le mélange rouge d’Éthiopie et d’Érythrée : piment, fenugrec, gingembre, cardamome et autres épices. Sa force varie beaucoup."
  substitute: Du paprika relevé de piment de Cayenne et d’un peu de ras el-hanout.
- {singular: beurre, plural: beurre, aisle: dairyAndEggs}
- {singular: bicarbonate, plural: bicarbonate, aisle: pantry}
- {singular: bœuf, plural: bœuf, aisle: meatAndFish}
- {singular: bœuf haché, plural: bœuf haché, aisle: meatAndFish}
- singular: brède mafane
  plural: brèdes mafane
  aisle: vegetables
  explanation: Une plante dont les feuilles et les boutons jaunes font picoter la langue, aussi appelée cresson de Pará.
  substitute: Du cresson, qui n’en donne pas le picotement.
- singular: brède moutarde
  plural: brèdes moutarde
  aisle: vegetables
  explanation: Les feuilles d’un chou de la famille de la moutarde, légèrement piquantes. À éviter en cas d’allergie à la moutarde.
  substitute: Du pak choï ou du vert de blettes.
- {singular: cannelle, plural: cannelle, aisle: spices}
- {singular: câpre, plural: câpres, aisle: spices}
- {singular: capsule de cardamome, plural: capsules de cardamome, aisle: spices}
- {singular: cardamome moulue, plural: cardamome moulue, aisle: spices}
- {singular: carotte, plural: carottes, aisle: vegetables}
- {singular: céleri, plural: céleri, aisle: vegetables}
- singular: chapati
  plural: chapatis
  aisle: grains
  explanation: Une galette de blé souple et feuilletée, cuite à la poêle. Contient du gluten.
  substitute: De grandes tortillas de blé.
- singular: chinchard
  plural: chinchards
  aisle: meatAndFish
  explanation: Poisson de mer à chair ferme, le plus courant des poissons à frire au Bénin.
  substitute: Du maquereau.
- {singular: chorizo, plural: chorizo, aisle: meatAndFish}
- {singular: chou blanc, plural: choux blancs, aisle: vegetables}
- singular: chou cavalier
  plural: choux cavaliers
  aisle: vegetables
  explanation: Un chou sans pomme, aux grandes feuilles lisses et vert sombre.
  substitute: Du chou kale ou les feuilles extérieures d’un chou vert.
- {singular: chutney de mangue, plural: chutney de mangue, aisle: spices}
- {singular: citron, plural: citrons, aisle: fruits}
- {singular: citron vert, plural: citrons verts, aisle: fruits}
- {singular: citronnelle, plural: citronnelle, aisle: vegetables}
- {singular: clou de girofle, plural: clous de girofle, aisle: spices}
- {singular: concentré de tomate, plural: concentré de tomate, aisle: pantry}
- {singular: confiture d’abricots, plural: confiture d’abricots, aisle: pantry}
- {singular: coriandre, plural: coriandre, aisle: vegetables}
- singular: côte de chèvre
  plural: côtes de chèvre
  aisle: meatAndFish
  explanation: Une viande maigre et goûteuse, la préférée des grillades d’Afrique de l’Est. Choisissez un animal jeune.
  substitute: De la poitrine ou du carré d’agneau.
- {singular: courge, plural: courges, aisle: vegetables}
- {singular: courgette, plural: courgettes, aisle: vegetables}
- singular: couscous de mil
  plural: couscous de mil
  aisle: grains
  explanation: Petits grains de farine de mil roulés et précuits, vendus aussi sous le nom de thiakry.
  substitute: Du couscous de blé complet, qui contient du gluten.
- singular: crabe
  plural: crabes
  aisle: meatAndFish
  explanation: Un petit crabe de lagune ou de terre, cuit dans sa carapace. C’est un crustacé.
  substitute: Des étrilles ou des pinces de tourteau.
- {singular: crevette, plural: crevettes, aisle: meatAndFish}
- singular: cube de bouillon
  plural: cubes de bouillon
  aisle: spices
  explanation: Un assaisonnement très salé. Selon la marque, il contient du gluten, du soja, du céleri, de la moutarde ou des crustacés.
  substitute: Un cube de volaille ou de légumes, ou simplement un peu plus de sel.
- {singular: cumin, plural: cumin, aisle: spices}
- {singular: curcuma, plural: curcuma, aisle: spices}
- singular: curry
  plural: curry
  aisle: spices
  explanation: Un mélange d’épices en poudre, qui contient souvent de la moutarde et parfois du céleri.
  substitute: Du curcuma, du cumin et de la coriandre moulue, à parts égales.
- {singular: datte, plural: dattes, aisle: fruits}
- {singular: dorade, plural: dorades, aisle: meatAndFish}
- singular: doyiwé
  plural: doyiwé
  aisle: legumesAndNuts
  explanation: Un petit haricot clair qui mûrit sous terre, rare et recherché pour sa finesse.
  substitute: De petits haricots blancs secs.
- {singular: eau, plural: eau, aisle: other}
- {singular: épaule d’agneau, plural: épaules d’agneau, aisle: meatAndFish}
- {singular: épinard, plural: épinards, aisle: vegetables}
- {singular: farine de blé, plural: farine de blé, aisle: grains}
- singular: farine de cossettes d’igname
  plural: farine de cossettes d’igname
  aisle: grains
  explanation: Farine de morceaux d’igname précuits et séchés, qui brunit à la cuisson. On la vend aussi sous le nom d’elubo.
  substitute: "Rien ne la remplace : cherchez-la en épicerie africaine."
- singular: farine de maïs
  plural: farine de maïs
  aisle: grains
  explanation: Une farine fine de maïs blanc, base de la pâte de tous les jours.
  substitute: De la farine de maïs jaune fine, jamais de la fécule seule.
- singular: farine de mil fermentée
  plural: farine de mil fermentée
  aisle: grains
  explanation: Farine de mil trempé, aigri puis séché, vendue pour la bouillie.
  substitute: De la farine de millet, avec un filet de citron en fin de cuisson.
- singular: farine de niébé
  plural: farine de niébé
  aisle: grains
  explanation: Farine de haricots niébé crus, à toujours cuire à cœur.
  substitute: De la farine de pois chiches, au goût plus marqué.
- singular: farine de pois chiches
  plural: farine de pois chiches
  aisle: grains
  explanation: Une farine jaune pâle qui épaissit en crème. En Éthiopie, elle se vend déjà grillée et épicée sous le nom de shiro.
  substitute: On la trouve au rayon bio ou sans gluten.
- {singular: farine de riz, plural: farine de riz, aisle: grains}
- singular: farine de sorgho
  plural: farine de sorgho
  aisle: grains
  explanation: Farine d’une céréale du Nord, rouge ou blanche, sans gluten.
  substitute: De la farine de millet, au rayon bio.
- singular: farine de teff
  plural: farine de teff
  aisle: grains
  explanation: La farine d’une minuscule céréale des hauts plateaux éthiopiens, sans gluten.
  substitute: Rien ne la remplace vraiment ; la farine de sarrasin donne une galette voisine.
- {singular: fécule de maïs, plural: fécule de maïs, aisle: grains}
- singular: feuille d’amanvivè
  plural: feuilles d’amanvivè
  aisle: vegetables
  explanation: Les feuilles très amères de la vernonie, à frotter et à rincer plusieurs fois avant la cuisson.
  substitute: Du chou kale avec une poignée de roquette, simplement lavés.
- singular: feuille d’eru séchée
  plural: feuilles d’eru séchées
  aisle: vegetables
  explanation: Les feuilles coriaces d’une liane d’Afrique centrale, le Gnetum, vendues en très fins filaments, aussi sous le nom d’okok ou de fumbwa.
  substitute: Du chou kale frais émincé très fin, en triplant le poids et sans trempage.
- singular: feuille de bananier
  plural: feuilles de bananier
  aisle: vegetables
  explanation: Une grande feuille qui enveloppe et parfume les aliments pendant la cuisson. Elle ne se mange pas.
  substitute: Du papier cuisson doublé d’aluminium, sans le parfum.
- singular: feuille de brick
  plural: feuilles de brick
  aisle: grains
  explanation: Une feuille de pâte très fine, appelée malsouka en Tunisie et ouarka au Maroc. Contient du gluten.
  substitute: On la trouve au rayon frais ; à défaut, de la pâte filo en double épaisseur.
- singular: feuille de crincrin
  plural: feuilles de crincrin
  aisle: vegetables
  explanation: Les petites feuilles de la corète, qui rendent la sauce filante en cuisant.
  substitute: Des épinards hachés avec quelques gombos ou, en épicerie orientale, des feuilles de mloukhia surgelées.
- singular: feuille de fotètè
  plural: feuilles de fotètè
  aisle: vegetables
  explanation: Les feuilles de l’amarante, douces et vite cuites.
  substitute: Des épinards frais.
- singular: feuille de gboma
  plural: feuilles de gboma
  aisle: vegetables
  explanation: Les grandes feuilles d’une aubergine africaine, fermes et un peu amères. On les ébouillante avant de les mettre en sauce.
  substitute: Des épinards ou du vert de blettes, ébouillantés moins longtemps.
- singular: feuille de manioc
  plural: feuilles de manioc
  aisle: vegetables
  explanation: Elles se vendent pilées et surgelées. Toxiques crues, elles doivent bouillir au moins une heure à découvert.
  substitute: Des épinards hachés, qui cuisent en un quart d’heure avec très peu d’eau.
- singular: feuille de moringa
  plural: feuilles de moringa
  aisle: vegetables
  explanation: Les petites feuilles rondes du moringa, appelé kpatima au Bénin, au goût vert et un peu poivré.
  substitute: Des pousses d’épinard, à peine ébouillantées.
- singular: feuille de ndolé
  plural: feuilles de ndolé
  aisle: vegetables
  explanation: Les feuilles amères de la vernonie, l’amanvivè du Bénin. Elles se vendent lavées et hachées, souvent surgelées.
  substitute: Du chou kale haché, avec un peu de roquette pour l’amertume.
- singular: feuille de sorgho
  plural: feuilles de sorgho
  aisle: spices
  explanation: Gaine séchée d’un sorgho rouge, qui colore le riz et se retire avant de servir.
  substitute: "Rien ne la remplace, mais le plat s’en passe : il sera seulement plus pâle."
- singular: feuille de tchayo
  plural: feuilles de tchayo
  aisle: vegetables
  explanation: Un grand basilic africain au parfum de girofle, que l’on cuisine comme un légume.
  substitute: Des épinards, avec un bouquet de basilic et un peu de thym.
- singular: fleur d’hibiscus
  plural: fleurs d’hibiscus
  aisle: pantry
  explanation: Calices rouges séchés de l’oseille de Guinée, appelés bissap.
  substitute: De l’hibiscus séché pur, au rayon des infusions.
- {singular: fleur d’oranger, plural: fleur d’oranger, aisle: pantry}
- singular: fromage de soja
  plural: fromage de soja
  aisle: legumesAndNuts
  explanation: Caillé de lait de soja pressé, appelé amon soja. Le soja est un allergène.
  substitute: Du tofu ferme nature.
- singular: gari
  plural: gari
  aisle: grains
  explanation: Une semoule de manioc fermenté puis grillé, prête à manger.
  substitute: Rien n’en a le goût ; de la semoule fine cuite dépanne, mais contient du gluten.
- {singular: gingembre, plural: gingembre, aisle: vegetables}
- {singular: gingembre moulu, plural: gingembre moulu, aisle: spices}
- {singular: glaçon, plural: glaçons, aisle: other}
- singular: gombo
  plural: gombos
  aisle: vegetables
  explanation: Un légume vert à côtes, qui file d’autant plus qu’on le coupe fin.
  substitute: Des gombos surgelés.
- singular: goussi
  plural: goussi
  aisle: legumesAndNuts
  explanation: Les graines blanches d’une courge africaine, décortiquées, que l’on moud pour les sauces. Malgré leurs surnoms, ce ne sont ni du sésame ni des pistaches.
  substitute: Des graines de courge ordinaires, moulues, qui verdissent la sauce.
- {singular: gras de bœuf, plural: gras de bœuf, aisle: meatAndFish}
- {singular: graine de cumin, plural: graines de cumin, aisle: spices}
- {singular: graine de sésame, plural: graines de sésame, aisle: legumesAndNuts}
- singular: guedj
  plural: guedj
  aisle: meatAndFish
  explanation: Un poisson sénégalais fermenté, salé et séché, proche du lanhouin. Un petit morceau parfume toute une marmite.
  substitute: Quelques anchois salés ou un trait de nuoc-mâm.
- singular: haricot blanc à la tomate
  plural: haricots blancs à la tomate
  aisle: pantry
  explanation: Des haricots déjà cuits, en conserve dans une sauce tomate un peu sucrée, vendus aussi sous le nom de « baked beans ».
  substitute: Des haricots blancs en conserve, égouttés, avec un peu de coulis de tomate.
- {singular: haricot rouge sec, plural: haricots rouges secs, aisle: legumesAndNuts}
- {singular: haricot vert, plural: haricots verts, aisle: vegetables}
- singular: harissa
  plural: harissa
  aisle: spices
  explanation: La purée tunisienne de piments rouges, à l’ail, au carvi et à la coriandre.
  substitute: On la trouve en tube ; à défaut, du piment en poudre avec un peu d’ail.
- {singular: huile, plural: huile, aisle: pantry}
- singular: huile d’arachide
  plural: huile d’arachide
  aisle: pantry
  explanation: Artisanale, comme celle d’Agonlin, elle n’est pas raffinée et garde le parfum de la graine. À éviter en cas d’allergie à l’arachide.
  substitute: De l’huile de tournesol.
- {singular: huile d’olive, plural: huile d’olive, aisle: pantry}
- {singular: huile de friture, plural: huile de friture, aisle: pantry}
- singular: huile rouge
  plural: huile rouge
  aisle: pantry
  explanation: L’huile de palme non raffinée, qui donne aux sauces couleur et goût. Ne la laissez jamais fumer.
  substitute: Une huile neutre avec un peu de paprika doux, pour la couleur seulement.
- singular: igname
  plural: ignames
  aisle: vegetables
  explanation: Un gros tubercule à peau brune et à chair farineuse, à ne pas confondre avec la patate douce. Crue, elle irrite la peau.
  substitute: Des pommes de terre farineuses, avec un peu de fécule pour les pâtes.
- singular: kpanman
  plural: kpanman
  aisle: meatAndFish
  explanation: De la peau de bœuf séchée et fumée, appelée kanda au Cameroun, qui devient fondante après une longue cuisson.
  substitute: Du pied de veau désossé.
- singular: lafun
  plural: lafun
  aisle: grains
  explanation: Farine de manioc fermenté puis séché, à acheter toute prête.
  substitute: De la farine de manioc, au rayon bio, moins acidulée.
- {singular: lait, plural: lait, aisle: dairyAndEggs}
- singular: lait concentré
  plural: lait concentré
  aisle: pantry
  explanation: Du lait de vache épaissi, vendu en boîte. Prenez-le non sucré quand la recette compte déjà du sucre.
  substitute: Du lait concentré sucré, en supprimant le sucre de la recette.
- {singular: lait de coco, plural: lait de coco, aisle: pantry}
- singular: lanhouin
  plural: lanhouin
  aisle: meatAndFish
  explanation: Du poisson salé, fermenté et séché, qui sert d’assaisonnement. Riche en histamine, il s’emploie en petit morceau.
  substitute: Des anchois salés ou un trait de nuoc-mâm.
- {singular: laurier, plural: laurier, aisle: spices}
- {singular: lentille, plural: lentilles, aisle: legumesAndNuts}
- singular: levain actif
  plural: levain actif
  aisle: grains
  explanation: Une pâte fermentée vivante, appelée ersho en Éthiopie, à acheter fraîche. Les levains de blé et de seigle contiennent du gluten.
  substitute: Un levain liquide de boulanger, bien bulleux ; le levain désactivé en sachet ne convient pas.
- {singular: levure boulangère, plural: levure boulangère, aisle: pantry}
- singular: levure de brasserie
  plural: levure de brasserie
  aisle: pantry
  explanation: Levure vivante qui fait fermenter la bière ; ce n’est pas la levure de bière en paillettes.
  substitute: Le même poids de levure boulangère sèche.
- singular: maïs concassé
  plural: maïs concassé
  aisle: grains
  explanation: Des grains de maïs sec débarrassés de leur peau et cassés, aussi vendus sous le nom de hominy ou de samp.
  substitute: Rien de vraiment proche ; du maïs en conserve, ajouté en fin de cuisson, dépanne.
- {singular: maïs frais, plural: maïs frais, aisle: vegetables}
- singular: maïs malté
  plural: maïs malté
  aisle: grains
  explanation: Maïs germé puis séché, dont l’amidon se change en sucre au brassage.
  substitute: Rien en supermarché ; le malt d’orge des brasseurs convient, mais contient du gluten.
- singular: manioc doux
  plural: manioc doux
  aisle: vegetables
  explanation: Une racine à chair blanche et farineuse, toxique crue. N’utilisez que la variété douce, pelée et cuite à cœur, même surgelée.
  substitute: Des pommes de terre à chair ferme.
- singular: mawè
  plural: mawè
  aisle: grains
  explanation: Une pâte fermentée de maïs décortiqué, blanche et acidulée, qui s’achète toute prête.
  substitute: De la farine de maïs fine, humectée d’eau et d’un peu de citron.
- {singular: menthe, plural: menthe, aisle: vegetables}
- singular: mérou
  plural: mérous
  aisle: meatAndFish
  explanation: Le thiof des Sénégalais, un gros poisson à chair blanche et ferme qui tient bien au bouillon.
  substitute: Des darnes de lieu jaune, de maigre ou de merlu.
- {singular: miel, plural: miel, aisle: pantry}
- {singular: moutarde, plural: moutarde, aisle: spices}
- {singular: mouton, plural: mouton, aisle: meatAndFish}
- {singular: muscade, plural: muscade, aisle: spices}
- {singular: navet, plural: navets, aisle: vegetables}
- singular: niébé
  plural: niébé
  aisle: legumesAndNuts
  explanation: Le petit haricot blanc ou rouge que l’on appelle simplement « haricot » au Bénin.
  substitute: Des cornilles, qui sont le même haricot ; les haricots blancs, plus longs à cuire, ne conviennent qu’aux plats de grains entiers.
- singular: niter kibbeh
  plural: niter kibbeh
  aisle: dairyAndEggs
  explanation: Un beurre clarifié éthiopien, infusé d’épices et d’herbes. Contient du lait.
  substitute: Du ghee ou du beurre, fondu avec de l’ail et une pincée de cardamome.
- singular: noix de palme
  plural: noix de palme
  aisle: fruits
  explanation: Les fruits rouge orangé du palmier à huile, dont la pulpe donne le jus de la sauce graine.
  substitute: Du concentré de sauce graine en boîte, au rayon du monde, à délayer sans piler.
- {singular: œuf, plural: œufs, aisle: dairyAndEggs}
- singular: ogui
  plural: ogui
  aisle: grains
  explanation: Amidon de maïs fermenté, vendu en pâte blanche, humide et acidulée.
  substitute: La moitié de son poids en fécule de maïs, avec un peu de jus de citron ; pour l’adoyo, le citron suffit.
- {singular: oignon, plural: oignons, aisle: vegetables}
- {singular: oignon rouge, plural: oignons rouges, aisle: vegetables}
- {singular: pain, plural: pains, aisle: grains}
- {singular: pain de mie, plural: pain de mie, aisle: grains}
- singular: pain de singe
  plural: pain de singe
  aisle: fruits
  explanation: Pulpe sèche et acidulée du fruit du baobab, vendue en morceaux avec ses graines.
  substitute: Le tiers de son poids en poudre de baobab, au rayon bio.
- {singular: pain plat, plural: pains plats, aisle: grains}
- {singular: paprika, plural: paprika, aisle: spices}
- {singular: patate douce, plural: patates douces, aisle: vegetables}
- singular: pâte d’arachide
  plural: pâte d’arachide
  aisle: legumesAndNuts
  explanation: Des arachides grillées et broyées, sans sucre. L’arachide est un allergène majeur.
  substitute: Du beurre de cacahuète 100 % arachide, sans sucre.
- singular: pâte de maïs fermentée
  plural: pâte de maïs fermentée
  aisle: grains
  explanation: Pâte aigre de maïs entier, plus rustique que le mawè, vendue fraîche ou surgelée.
  substitute: De la farine de maïs complète pétrie avec de l’eau citronnée, moins parfumée.
- singular: pâte de tamarin
  plural: pâte de tamarin
  aisle: spices
  explanation: La pulpe brune et acidulée des gousses du tamarinier.
  substitute: Du jus de citron vert avec une pincée de sucre.
- {singular: persil, plural: persil, aisle: vegetables}
- singular: pied de bœuf
  plural: pieds de bœuf
  aisle: meatAndFish
  explanation: Un morceau riche en gélatine, vendu flambé et scié, qui demande des heures de cuisson.
  substitute: Du pied de veau, qui cuit plus vite.
- {singular: pilon de poulet, plural: pilons de poulet, aisle: meatAndFish}
- {singular: piment en poudre, plural: piment en poudre, aisle: spices}
- {singular: piment jaune, plural: piments jaunes, aisle: vegetables}
- singular: piment oiseau
  plural: piments oiseaux
  aisle: vegetables
  explanation: Un tout petit piment très fort, appelé piri-piri au Mozambique. Manipulez-le avec des gants.
  substitute: Du piment de Cayenne en poudre, ajouté peu à peu.
- {singular: piment rouge, plural: piments rouges, aisle: vegetables}
- {singular: piment séché, plural: piments séchés, aisle: spices}
- {singular: piment vert, plural: piments verts, aisle: vegetables}
- {singular: pintade, plural: pintades, aisle: meatAndFish}
- {singular: pois chiche sec, plural: pois chiches secs, aisle: legumesAndNuts}
- {singular: poireau, plural: poireaux, aisle: vegetables}
- singular: poisson fumé
  plural: poissons fumés
  aisle: meatAndFish
  explanation: Du poisson fumé à chaud, entier, qui garnit et parfume les sauces. Retirez les arêtes avec soin.
  substitute: Du maquereau ou du hareng fumé, en salant moins.
- {singular: poivre, plural: poivre, aisle: spices}
- {singular: poivron jaune, plural: poivrons jaunes, aisle: vegetables}
- {singular: poivron rouge, plural: poivrons rouges, aisle: vegetables}
- {singular: poivron vert, plural: poivrons verts, aisle: vegetables}
- {singular: porc, plural: porc, aisle: meatAndFish}
- singular: poudre de crevettes
  plural: poudre de crevettes
  aisle: spices
  explanation: De petites crevettes fumées, séchées puis moulues, qui servent d’assaisonnement. Contient des crustacés.
  substitute: Des crevettes séchées mixées ou un trait de nuoc-mâm, qui contient du poisson.
- singular: poudre de feuilles de baobab
  plural: poudre de feuilles de baobab
  aisle: spices
  explanation: Des feuilles de baobab séchées et pilées, qui épaississent les sauces du Nord. Ne la confondez pas avec la poudre du fruit.
  substitute: Rien n’en a le goût ; du gombo mixé donne le même liant.
- singular: poudre de gombo
  plural: poudre de gombo
  aisle: spices
  explanation: Des rondelles de gombo séchées au soleil puis pilées, au goût plus profond que le légume frais.
  substitute: Du gombo surgelé mixé, en bien plus grande quantité et avec moins d’eau.
- singular: poudre de kluiklui
  plural: poudre de kluiklui
  aisle: spices
  explanation: Des bâtonnets d’arachide frits, réduits en poudre pour enrober les grillades. L’arachide est un allergène majeur.
  substitute: Des cacahuètes grillées finement moulues.
- {singular: poulet, plural: poulets, aisle: meatAndFish}
- singular: poulet bicyclette
  plural: poulets bicyclette
  aisle: meatAndFish
  explanation: Le poulet de village, élevé en liberté, à la chair ferme et goûteuse.
  substitute: Un poulet fermier, qui cuit plus vite.
- {singular: pruneau, plural: pruneaux, aisle: fruits}
- singular: raisin sec
  plural: raisins secs
  aisle: fruits
  explanation: Les raisins secs, surtout blonds, contiennent souvent des sulfites, un allergène.
  substitute: Des raisins secs sans sulfites, au rayon bio.
- {singular: riz, plural: riz, aisle: grains}
- {singular: riz basmati, plural: riz basmati, aisle: grains}
- singular: riz brisé
  plural: riz brisé
  aisle: grains
  explanation: Des grains de riz cassés, souvent parfumés, qui absorbent mieux le bouillon. C’est le riz de tous les jours au Sénégal.
  substitute: Du riz thaï, concassé par quelques brèves impulsions de mixeur.
- {singular: riz étuvé, plural: riz étuvé, aisle: grains}
- {singular: safran, plural: safran, aisle: spices}
- singular: sang de porc
  plural: sang de porc
  aisle: meatAndFish
  explanation: Du sang frais de boucherie, qui lie le kpètè. Il se garde au froid et doit bouillir à cœur.
  substitute: Du boudin noir sans sa peau, écrasé dans du bouillon ; il peut contenir du lait ou du gluten.
- {singular: saucisse fumée, plural: saucisses fumées, aisle: meatAndFish}
- {singular: sel, plural: sel, aisle: spices}
- {singular: semoule de couscous, plural: semoule de couscous, aisle: grains}
- singular: semoule de riz
  plural: semoule de riz
  aisle: grains
  explanation: Du riz moulu en grains de la taille d’un couscous fin, que l’on cuit à la vapeur.
  substitute: Du couscous fin, qui cuit plus vite et contient du gluten.
- singular: sorgho malté
  plural: sorgho malté
  aisle: grains
  explanation: Sorgho rouge germé, séché et débarrassé de ses germes, vendu pour le brassage.
  substitute: "Rien en supermarché : demandez du malt de sorgho à un fournisseur de brasserie."
- singular: spathe de maïs
  plural: spathes de maïs
  aisle: other
  explanation: Feuille séchée qui entoure l’épi de maïs et sert d’emballage de cuisson.
  substitute: Du papier cuisson ficelé, jamais de plastique.
- {singular: sucre, plural: sucre, aisle: pantry}
- {singular: sucre glace, plural: sucre glace, aisle: pantry}
- singular: tapioca
  plural: tapioca
  aisle: grains
  explanation: Fécule de manioc séchée en grains irréguliers, qui deviennent transparents à la cuisson.
  substitute: Des perles du Japon, qui cuisent un peu plus longtemps.
- singular: tête de mouton
  plural: têtes de mouton
  aisle: meatAndFish
  explanation: Elle se vend flambée et fendue, et garde du feu un léger goût fumé.
  substitute: Du collier d’agneau, moins gélatineux et plus vite cuit.
- {singular: thon en conserve, plural: thon en conserve, aisle: pantry}
- {singular: thon frais, plural: thon frais, aisle: meatAndFish}
- {singular: thym, plural: thym, aisle: vegetables}
- singular: tilapia
  plural: tilapias
  aisle: meatAndFish
  explanation: Un poisson des lacs et des lagunes, à chair blanche et douce.
  substitute: De la dorade ou du bar.
- {singular: tomate, plural: tomates, aisle: vegetables}
- {singular: vinaigre, plural: vinaigre, aisle: spices}
- singular: voandzou
  plural: voandzou
  aisle: legumesAndNuts
  explanation: Pois rond, crème ou bordeaux, qui mûrit sous terre comme l’arachide ; on dit aussi pois bambara.
  substitute: Des pois chiches secs.
- singular: wagashi
  plural: wagashi
  aisle: dairyAndEggs
  explanation: Le fromage peul au lait de vache, souvent teint en rouge, qui ne fond pas. On le fait bouillir avant de le cuisiner.
  substitute: Du paneer ou du halloumi dessalé.
- {singular: yaourt nature, plural: yaourts nature, aisle: dairyAndEggs}
