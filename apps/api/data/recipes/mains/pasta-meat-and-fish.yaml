- id: tagliatelle-mit-ragu-bolognese
  title: Tagliatelle mit Ragù bolognese
  servings: 4
  durationMinutes: 160
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 60 g Pancetta
    - 1 Zwiebel
    - 1 Karotte
    - 2 Stangen Staudensellerie
    - 1 EL Olivenöl
    - 350 g Rinderhackfleisch
    - 120 ml Rotwein
    - 1 EL Tomatenmark
    - 300 g passierte Tomaten
    - 250 ml Wasser
    - 1/2 TL Salz
    - 120 ml Milch
    - 320 g Tagliatelle
    - 30 g Parmesan
  steps:
    - Pancetta, Zwiebel, Karotte und Sellerie so fein wie möglich würfeln. Die Pancetta im Olivenöl auslassen und das Gemüse darin 10 Minuten sanft dünsten.
    - Das Hackfleisch zugeben und bei stärkerer Hitze 10 Minuten krümelig braten, bis es hörbar brutzelt. Den Rotwein angießen und verdampfen lassen.
    - Tomatenmark, Tomaten, Wasser und Salz einrühren. Mit leicht geöffnetem Deckel 2 Stunden bei kleinster Hitze schmoren und nach der Hälfte der Zeit die Milch zugießen.
    - Die Tagliatelle bissfest kochen und mit einem Schuss Kochwasser im dicken Ragù wenden. Den Parmesan bei Tisch darüberreiben.
- id: spaghetti-carbonara
  title: Spaghetti carbonara
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 80 g Guanciale
    - 190 g Spaghetti
    - 1 Ei (halbgar serviert)
    - 2 Eigelb (halbgar serviert)
    - 40 g Pecorino
    - 1/2 TL Pfeffer
  steps:
    - Den Guanciale in Streifen schneiden und in einer anfangs kalten Pfanne bei mittlerer Hitze in 8 Minuten knusprig auslassen. Die Streifen herausnehmen, das Fett in der Pfanne lassen.
    - Die Spaghetti bissfest kochen. Ei, Eigelb, fein geriebenen Pecorino und Pfeffer verquirlen und 4 EL heißes Kochwasser unterschlagen.
    - Die tropfnassen Spaghetti im Fett wenden, die Pfanne vom Herd ziehen und die Eimischung einrühren.
    - Bei kleinster Hitze 1 bis 2 Minuten ununterbrochen weiterrühren, bis die Sauce bei etwa 70 Grad dick und cremig wird, aber nicht flockt. Mit dem Guanciale bestreuen.
- id: bucatini-all-amatriciana
  title: Bucatini all'amatriciana
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 80 g Guanciale
    - 1/4 TL Chiliflocken
    - 40 ml Weißwein
    - 400 g Dosentomaten
    - 190 g Bucatini
    - 30 g Pecorino
  steps:
    - Den Guanciale ohne Schwarte in bleistiftdicke Stifte schneiden und mit den Chiliflocken 7 Minuten braten, bis sein Fett glasig und der Rand goldbraun ist. Die Stifte auf einen Teller heben.
    - Den Bratsatz mit dem Weißwein loskochen. Die Tomaten mit der Hand zerdrücken, zugeben und 15 Minuten einkochen.
    - Die Bucatini knapp bissfest kochen und zusammen mit dem Guanciale 1 Minute in der Sauce schwenken.
    - Den Pecorino reiben, die Hälfte neben dem Herd unterziehen und den Rest auf die Portionen streuen.
- id: lasagne-al-forno
  title: Lasagne al forno
  servings: 6
  durationMinutes: 135
  mealSlots: [lunch, dinner]
  tags: [italian, pasta, casserole]
  ingredients:
    - 1 Zwiebel
    - 2 Karotten
    - 2 Stangen Staudensellerie
    - 2 EL Olivenöl
    - 500 g Rinderhackfleisch
    - 150 ml Rotwein
    - 800 g Dosentomaten
    - 200 ml Wasser
    - 1 TL Salz
    - 50 g Butter
    - 50 g Weizenmehl
    - 800 ml Milch
    - 1 Prise Muskat
    - 15 Lasagneplatten
    - 90 g Parmesan
  steps:
    - Zwiebel, Karotten und Sellerie fein hacken. Das Hackfleisch im Olivenöl 8 Minuten braun braten und das Gemüse 5 Minuten mitrösten.
    - Mit dem Rotwein ablöschen. Tomaten, Wasser und zwei Drittel vom Salz zufügen und halb zugedeckt 50 Minuten köcheln lassen. Die Sauce soll recht flüssig bleiben.
    - Die Butter schmelzen, das Mehl darin hell anschwitzen und unter Rühren mit der Milch aufgießen. Die Béchamel 8 Minuten leise kochen und mit Muskat und dem übrigen Salz würzen.
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen. Den Boden einer Form mit Béchamel bestreichen und fünf Lagen aus Lasagneplatten, Fleischsauce, Béchamel und geriebenem Parmesan einschichten.
    - Die Lasagne 40 Minuten backen, bis die Ecken knusprig sind, und 10 Minuten ruhen lassen, damit die Stücke ihre Form behalten.
- id: spaghetti-puttanesca
  title: Spaghetti puttanesca
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta, spicy]
  ingredients:
    - 2 Knoblauchzehen
    - 4 Sardellenfilets
    - 1/2 TL Chiliflocken
    - 2 EL Olivenöl
    - 60 g schwarze Oliven
    - 1 EL Kapern
    - 400 g Dosentomaten
    - 200 g Spaghetti
    - 4 Zweige Petersilie
  steps:
    - Den Knoblauch in Scheibchen schneiden und mit Sardellen und Chiliflocken im Olivenöl 3 Minuten mild erhitzen, bis die Filets zergangen sind.
    - Die Oliven entsteinen und halbieren, die Kapern abspülen. Beides mit den zerkleinerten Tomaten zugeben und 12 Minuten lebhaft köcheln lassen.
    - Die Spaghetti in ungesalzenem Wasser bissfest kochen, die Sauce ist würzig genug.
    - Die Nudeln abgießen und mit der grob gehackten Petersilie in der Pfanne durchmischen.
- id: linguine-alle-vongole
  title: Linguine alle vongole
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 800 g Venusmuscheln mit Schale
    - 2 Knoblauchzehen
    - 3 EL Olivenöl
    - 1 Prise Chiliflocken
    - 80 ml Weißwein
    - 200 g Linguine
    - 1/2 Bund Petersilie
  steps:
    - Die Venusmuscheln 20 Minuten in kaltes Wasser legen und danach mehrmals spülen. Beschädigte Exemplare und solche, die sich beim Anklopfen nicht schließen, wegwerfen.
    - Den gehackten Knoblauch mit den Chiliflocken in 2 EL Olivenöl andünsten. Muscheln und Weißwein zugeben und zugedeckt bei starker Hitze 5 Minuten garen.
    - Die Muscheln herausheben und geschlossen gebliebene aussortieren. Den Sud durch ein feines Tuch gießen und zurück in die Pfanne geben.
    - Die Linguine 3 Minuten kürzer kochen als angegeben und im Sud unter Schwenken fertig garen, bis er sämig ist.
    - Die Muscheln, das restliche Öl und die gehackte Petersilie untermischen und noch einmal heiß werden lassen.
- id: lachsnudeln-in-dillrahm
  title: Lachsnudeln in Dillrahm
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [pasta]
  ingredients:
    - 160 g Farfalle
    - 220 g Lachsfilet
    - 1 Stange Lauch
    - 2 TL Rapsöl
    - 100 ml Sahne
    - 1/3 TL Salz
    - 1/2 Bund Dill
    - 1 EL Zitronensaft
    - 1 Prise Pfeffer
  steps:
    - Die Farfalle bissfest kochen. Den Lachs ohne Haut 3 cm groß würfeln, den Lauch waschen und in feine Ringe schneiden.
    - Die Lachswürfel im Rapsöl 2 Minuten rundum anbraten und herausnehmen. Den Lauch in derselben Pfanne 4 Minuten dünsten.
    - Sahne, Salz und 100 ml Kochwasser zugeben und 2 Minuten einkochen. Den Lachs einlegen und bei kleiner Hitze in 3 Minuten gar ziehen lassen.
    - Den Dill hacken und mit Zitronensaft, Pfeffer und den Farfalle so vorsichtig unterheben, dass die Würfel ganz bleiben.
- id: penne-mit-thunfisch-und-kapern
  title: Penne mit Thunfisch und Kapern
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 190 g Penne
    - 1 rote Zwiebel
    - 2 EL Olivenöl
    - 300 g Kirschtomaten
    - 2 EL Kapern
    - 1/2 TL getrockneter Oregano
    - 150 g Thunfisch aus der Dose
    - 1 TL Zitronenschale
    - 1 Prise Salz
    - 1 Prise Pfeffer
  steps:
    - Die Penne nach Packungsangabe kochen. Währenddessen die Zwiebel in Streifen schneiden und im Olivenöl 3 Minuten anschwitzen.
    - Die halbierten Kirschtomaten, die Kapern und den Oregano zugeben und 6 Minuten schmoren, bis die Tomaten Saft abgeben.
    - Den Thunfisch abtropfen lassen, in groben Stücken in die Sauce legen und nur erwärmen, damit er nicht trocken wird.
    - Die Penne mit einem Schuss Kochwasser untermengen und mit Zitronenschale, Salz und Pfeffer würzen.
- id: rigatoni-mit-salsiccia-und-fenchel
  title: Rigatoni mit Salsiccia und Fenchel
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 160 g Salsiccia
    - 1 TL Olivenöl
    - 1 Fenchelknolle
    - 1 Knoblauchzehe
    - 1/2 TL Fenchelsamen
    - 60 ml Weißwein
    - 250 g passierte Tomaten
    - 170 g Rigatoni
    - 15 g Pecorino
  steps:
    - Das Brät der Salsiccia in kleinen Stücken aus der Pelle drücken und im Olivenöl 5 Minuten kräftig bräunen.
    - Den Fenchel fein hobeln, den Knoblauch hacken. Beides mit den Fenchelsamen im ausgetretenen Fett 6 Minuten mitbraten.
    - Mit dem Weißwein ablöschen, die Tomaten zugießen und zugedeckt 12 Minuten schmoren, bis der Fenchel weich ist.
    - Die Rigatoni bissfest kochen und mit einer halben Kelle Kochwasser in die Sauce rühren. Mit geriebenem Pecorino und dem Fenchelgrün servieren.
- id: tortellini-alla-panna
  title: Tortellini alla panna
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 60 g Kochschinken
    - 1 TL Butter
    - 120 g Erbsen
    - 100 ml Sahne
    - 50 ml Milch
    - 300 g Tortellini
    - 15 g Parmesan
    - 1 Prise Muskat
    - 1 Prise Pfeffer
  steps:
    - Den Schinken in kleine Quadrate schneiden und in der Butter 2 Minuten anschwitzen, ohne ihn zu bräunen.
    - Erbsen, Sahne und Milch zufügen und 5 Minuten sacht köcheln lassen.
    - Die Tortellini nach Packungsangabe in siedendem Wasser garen und mit der Schaumkelle in die Pfanne heben.
    - Den Parmesan dazureiben, mit Muskat und Pfeffer würzen und die Pfanne rütteln, bis die Sauce an den Tortellini haftet.
- id: pasta-con-le-sarde
  title: Pasta con le sarde
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 1 Fenchelknolle
    - 1 Prise Safran
    - 2 EL Semmelbrösel
    - 1 Zwiebel
    - 2 EL Olivenöl
    - 2 Sardellenfilets
    - 20 g Rosinen
    - 15 g Pinienkerne
    - 200 g frische Sardinenfilets
    - 1/4 TL Salz
    - 160 g Bucatini
    - 4 Zweige Dill
  steps:
    - Den Fenchel vierteln, samt Grün 10 Minuten in reichlich Wasser kochen, herausheben und hacken. Den Safran in 150 ml des Kochwassers auflösen.
    - Die Semmelbrösel in einer Pfanne trocken bräunen und umfüllen. Dann die gewürfelte Zwiebel im Olivenöl weich dünsten und die Sardellen darin zerdrücken.
    - Fenchel, Rosinen, Pinienkerne und Safranwasser zugeben und 5 Minuten köcheln lassen. Die Sardinenfilets mit dem Salz bestreuen, auflegen und zugedeckt 5 Minuten garen.
    - Die Bucatini im Fenchelwasser bissfest kochen und mit dem gehackten Dill unter die Sauce heben, wobei die Sardinen zerfallen dürfen. Mit den Bröseln bestreuen.
- id: tagliolini-mit-garnelen-und-safran
  title: Tagliolini mit Garnelen und Safran
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 1 Prise Safran
    - 80 ml Weißwein
    - 250 g geschälte Garnelen
    - 2 EL Olivenöl
    - 1 Schalotte
    - 1 Zucchini
    - 50 ml Sahne
    - 170 g Tagliolini
    - 1 Prise Salz
    - 1 Prise Pfeffer
  steps:
    - Den Safran zerreiben und 10 Minuten im Weißwein ziehen lassen. Die Schalotte würfeln, die Zucchini in streichholzdünne Stifte schneiden und die Garnelen entdarmen.
    - Die Garnelen im Olivenöl je Seite 1 Minute scharf anbraten und herausnehmen.
    - Schalotte und Zucchini im Bratfett 2 Minuten dünsten. Den Safranwein angießen, auf die Hälfte einkochen und die Sahne zufügen.
    - Die Tagliolini sehr bissfest kochen. Mit den Garnelen, einer Kelle Kochwasser, Salz und Pfeffer 2 Minuten in der Sauce schwenken, bis die Garnelen durchgehend fest und rosa sind.
- id: spaghetti-mit-fleischbaellchen
  title: Spaghetti mit Fleischbällchen
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [american, pasta]
  ingredients:
    - 40 g Semmelbrösel
    - 70 ml Milch
    - 400 g Rinderhackfleisch
    - 1 Ei
    - 30 g Parmesan
    - 2 Knoblauchzehen
    - 3/4 TL Salz
    - 2 EL Olivenöl
    - 1 Zwiebel
    - 800 g Dosentomaten
    - 1 TL getrockneter Oregano
    - 320 g Spaghetti
  steps:
    - Die Semmelbrösel 5 Minuten in der Milch quellen lassen. Mit Hackfleisch, Ei, geriebenem Parmesan, einer gepressten Knoblauchzehe und 1/2 TL Salz locker verkneten und mit nassen Händen 20 Bällchen rollen.
    - Die Bällchen im Olivenöl 6 Minuten rundherum bräunen und auf einen Teller legen.
    - Die Zwiebel und den übrigen Knoblauch würfeln und im Bratfett glasig werden lassen. Tomaten, Oregano und das restliche Salz zugeben und aufkochen.
    - Die Bällchen in der Sauce 18 Minuten leise köcheln lassen, bis sie innen nicht mehr rosa sind.
    - Die Spaghetti bissfest kochen, mit zwei Kellen Sauce mischen und die Bällchen mit dem Rest darauf anrichten.
- id: fettuccine-mit-haehnchen-und-parmesansauce
  title: Fettuccine mit Hähnchen und Parmesansauce
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [american, pasta]
  ingredients:
    - 250 g Hähnchenbrustfilet
    - 1 Prise Salz
    - 1/4 TL Pfeffer
    - 1 EL Olivenöl
    - 160 g Fettuccine
    - 2 Knoblauchzehen
    - 70 ml Sahne
    - 80 ml Milch
    - 100 g Babyspinat
    - 40 g Parmesan
  steps:
    - Das Hähnchen waagerecht halbieren, mit Salz und Pfeffer einreiben und im Olivenöl je Seite 4 bis 5 Minuten braten, bis es durchgegart ist. Zugedeckt ruhen lassen.
    - Die Fettuccine bissfest kochen und eine Tasse Kochwasser zurückbehalten.
    - Den gehackten Knoblauch im Bratsatz 30 Sekunden anschwitzen, Sahne und Milch zugießen und 2 Minuten köcheln lassen. Den Spinat darin zusammenfallen lassen.
    - Die Pfanne vom Herd nehmen, den geriebenen Parmesan und die Fettuccine einrühren und mit Kochwasser geschmeidig machen. Das Hähnchen in Scheiben darauflegen.
- id: wurstgulasch-mit-spirelli
  title: Wurstgulasch mit Spirelli
  servings: 4
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 300 g Jagdwurst
    - 2 Zwiebeln
    - 2 rote Paprika
    - 2 EL Rapsöl
    - 3 EL Tomatenmark
    - 1 EL Weizenmehl
    - 2 TL Paprikapulver
    - 400 g passierte Tomaten
    - 300 ml Wasser
    - 350 g Spirelli
    - 80 g Gewürzgurken
    - 1 TL Zucker
    - 1/4 TL Pfeffer
  steps:
    - Jagdwurst, Zwiebeln und Paprika 1 cm groß würfeln. Die Wurst im Rapsöl 4 Minuten braun braten, dann das Gemüse 4 Minuten mitdünsten.
    - Tomatenmark, Mehl und Paprikapulver kurz anschwitzen und unter Rühren mit den Tomaten und dem Wasser aufgießen.
    - Die Sauce 12 Minuten köcheln lassen, bis sie sämig ist. Inzwischen die Spirelli kochen.
    - Die Gewürzgurken klein schneiden, mit Zucker und Pfeffer einrühren und die Sauce über die abgetropften Nudeln schöpfen.
- id: schwarze-nudeln-mit-tintenfisch
  title: Schwarze Nudeln mit Tintenfisch
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 300 g Tintenfischtuben
    - 3 EL Olivenöl
    - 2 Knoblauchzehen
    - 250 g Kirschtomaten
    - 60 ml Weißwein
    - 1 Prise Chiliflocken
    - 1 Prise Salz
    - 180 g Sepianudeln
    - 4 Zweige Petersilie
  steps:
    - Die Tintenfischtuben innen und außen waschen, in schmale Ringe schneiden und sehr gut abtrocknen.
    - Die Ringe in 2 EL Olivenöl bei größter Hitze 2 Minuten braten, bis sie weiß sind, und sofort herausnehmen. Längeres Braten macht sie zäh.
    - Im übrigen Öl den gehackten Knoblauch und die halbierten Kirschtomaten andünsten. Weißwein, Chiliflocken und Salz zugeben und 7 Minuten einköcheln.
    - Die Sepianudeln bissfest kochen und mit dem Tintenfisch samt seinem Saft in der Sauce schwenken. Die Petersilie grob darüberschneiden.
- id: paccheri-mit-schwertfisch-und-minze
  title: Paccheri mit Schwertfisch und Minze
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 1 Aubergine
    - 3 EL Olivenöl
    - 220 g Schwertfisch
    - 1 Knoblauchzehe
    - 50 ml Weißwein
    - 250 g Kirschtomaten
    - 1/3 TL Salz
    - 170 g Paccheri
    - 4 Zweige Minze
  steps:
    - Die Aubergine klein würfeln, in einer beschichteten Pfanne in 2 EL Olivenöl in 10 Minuten weich und braun braten und beiseitestellen.
    - Den Schwertfisch häuten, 2 cm groß würfeln und mit dem angedrückten Knoblauch im übrigen Öl 2 Minuten anbraten. Den Fisch zur Aubergine legen.
    - Die Paccheri in etwa 14 Minuten bissfest kochen. Währenddessen den Weißwein, die geviertelten Kirschtomaten und das Salz in die Pfanne geben und 8 Minuten schmoren.
    - Den Knoblauch entfernen. Fisch, Aubergine und Paccheri mit etwas Kochwasser 2 Minuten in der Sauce ziehen lassen und die zerzupfte Minze untermischen.
- id: gnocchipfanne-mit-chorizo
  title: Gnocchipfanne mit Chorizo
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [mediterranean, pasta]
  ingredients:
    - 80 g Chorizo
    - 1 EL Olivenöl
    - 400 g Gnocchi
    - 1 rote Paprika
    - 1 rote Zwiebel
    - 200 g Kirschtomaten
    - 4 EL Wasser
    - 80 g Babyspinat
  steps:
    - Die Chorizo pellen, in Halbmonde schneiden und in einer großen Pfanne 3 Minuten ausbraten. Herausnehmen und das rote Fett zurücklassen.
    - Das Olivenöl zugeben und die Gnocchi ungekocht 6 Minuten darin braten, bis sie eine Kruste haben. Zur Chorizo legen.
    - Paprika und Zwiebel in Streifen schneiden und 4 Minuten anbraten. Die halbierten Kirschtomaten und das Wasser zufügen und 3 Minuten schmoren.
    - Gnocchi und Chorizo zurück in die Pfanne geben und den Spinat unterheben, bis er eben zusammenfällt.
- id: nudeln-mit-rinderfiletspitzen-und-rucola
  title: Nudeln mit Rinderfiletspitzen und Rucola
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 170 g Penne
    - 250 g Rinderfilet
    - 2 EL Olivenöl
    - 1/4 TL Salz
    - 1/4 TL Pfeffer
    - 2 Schalotten
    - 200 g Kirschtomaten
    - 1 EL Balsamico
    - 60 g Rucola
    - 15 g Parmesan
  steps:
    - Die Penne bissfest kochen. Das Rinderfilet trocken tupfen und in fingerdicke Streifen schneiden, die Schalotten in Ringe.
    - Eine Pfanne stark erhitzen und das Filet in 1 EL Olivenöl 2 Minuten scharf anbraten. Auf einem Teller mit Salz und Pfeffer würzen.
    - Die Schalotten und die halbierten Kirschtomaten im restlichen Öl 4 Minuten dünsten, dann mit dem Balsamico und einer kleinen Kelle Kochwasser ablöschen.
    - Penne und Filet samt ausgetretenem Saft 1 Minute darin schwenken. Den Rucola locker unterheben und den Parmesan darüberhobeln.
- id: one-pot-pasta-mit-pute-und-cajun-gewuerz
  title: One-Pot-Pasta mit Pute und Cajun-Gewürz
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [american, pasta, spicy]
  ingredients:
    - 2 TL geräuchertes Paprikapulver
    - 1/2 TL getrockneter Thymian
    - 1/2 TL getrockneter Oregano
    - 1/4 TL Cayennepfeffer
    - 1/4 TL Salz
    - 250 g Putenbrustfilet
    - 1 EL Rapsöl
    - 1 Zwiebel
    - 1 grüne Paprika
    - 2 Knoblauchzehen
    - 170 g Penne
    - 200 g Dosentomaten
    - 420 ml Wasser
    - 40 g Frischkäse
  steps:
    - Paprikapulver, Thymian, Oregano, Cayennepfeffer und Salz mischen. Das Putenbrustfilet würfeln und darin wälzen.
    - Das Fleisch in einem weiten Topf im Rapsöl 3 Minuten anbraten und herausnehmen. Zwiebel, Paprika und Knoblauch klein schneiden und 3 Minuten im Bratsatz dünsten.
    - Die ungekochten Penne mit Tomaten und Wasser zugeben. Zugedeckt 8 Minuten kochen und zwischendurch umrühren.
    - Das Fleisch zurück in den Topf geben und offen weitere 6 Minuten köcheln lassen, bis es durchgegart ist und die Nudeln bissfest sind. Den Frischkäse in der Sauce schmelzen.
- id: bigoli-in-sardellensauce
  title: Bigoli in Sardellensauce
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 300 g weiße Zwiebeln
    - 3 EL Olivenöl
    - 120 ml Wasser
    - 40 g Sardellenfilets
    - 200 g Bigoli
    - 1/4 TL Pfeffer
    - 3 Zweige Petersilie
  steps:
    - Die Zwiebeln hauchdünn hobeln und im Olivenöl 5 Minuten anschwitzen. Das Wasser zugießen und zugedeckt 20 Minuten dünsten, bis sie zerfallen, ohne zu bräunen.
    - Die Sardellen abspülen, hacken und bei kleiner Hitze 5 Minuten unter die Zwiebeln rühren, bis eine hellbraune Creme entsteht.
    - Die Bigoli in ungesalzenem Wasser bissfest kochen und mit einigen Löffeln Kochwasser in der Sauce wenden.
    - Mit dem Pfeffer und der fein gehackten Petersilie bestreuen.
- id: turos-csusza-quarknudeln-mit-speck
  title: Túrós Csusza – Quarknudeln mit Speck
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, pasta]
  ingredients:
    - 70 g Räucherspeck
    - 170 g Eiernudeln
    - 120 g saure Sahne
    - 200 g Magerquark
    - 1 Prise Salz
    - 1 Prise Pfeffer
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Den Quark in einem Küchentuch auswringen, bis er trocken und bröckelig ist.
    - Den Speck würfeln, in einer ofenfesten Pfanne in 7 Minuten kross auslassen und aus dem Fett heben.
    - Die Nudeln in grobe Stücke brechen und bissfest kochen. Abgießen und im Speckfett mit der Hälfte der sauren Sahne, Salz und Pfeffer mischen.
    - Den Quark darüberbröckeln, die übrige saure Sahne in Klecksen daraufsetzen und 8 Minuten im Ofen erhitzen. Zum Schluss den Speck aufstreuen.
- id: bandnudeln-mit-haehnchenleber-und-salbei
  title: Bandnudeln mit Hähnchenleber und Salbei
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 250 g Hähnchenleber
    - 3 Schalotten
    - 1 EL Olivenöl
    - 10 Salbeiblätter
    - 1 TL Tomatenmark
    - 60 ml Marsala
    - 150 g Bandnudeln
    - 15 g Butter
    - 1 Prise Salz
    - 1/4 TL Pfeffer
  steps:
    - Die Leber von Sehnen und grünlichen Stellen befreien, trocken tupfen und in mundgerechte Stücke teilen. Die Schalotten in Streifen schneiden.
    - Die Schalotten mit dem Salbei im Olivenöl 4 Minuten goldgelb dünsten. Die Hitze erhöhen und die Leber 3 Minuten rundum anbraten.
    - Das Tomatenmark im Marsala auflösen, angießen und 4 Minuten köcheln lassen, bis die Leber auch im Kern durchgegart ist.
    - Die Bandnudeln bissfest kochen und mit der Butter und 5 EL Kochwasser in die Pfanne geben. Durchschwenken und mit Salz und Pfeffer würzen.
- id: spaghetti-mit-miesmuscheln-und-pecorino
  title: Spaghetti mit Miesmuscheln und Pecorino
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 1 kg Miesmuscheln mit Schale
    - 2 Knoblauchzehen
    - 2 EL Olivenöl
    - 150 g Kirschtomaten
    - 190 g Spaghetti
    - 30 g Pecorino
    - 1/4 TL Pfeffer
    - 3 Zweige Basilikum
  steps:
    - Die Miesmuscheln abbürsten und entbarten. Zerbrochene und offene, die auf Klopfen nicht reagieren, wegwerfen.
    - Die Muscheln tropfnass in einem heißen Topf zugedeckt 6 Minuten dämpfen. Die geöffneten auslösen, die geschlossenen entsorgen und den Sud durch ein feines Sieb gießen.
    - Den Knoblauch in Scheiben im Olivenöl anschwitzen, die halbierten Kirschtomaten 3 Minuten mitbraten und 150 ml Sud angießen.
    - Die Spaghetti in ungesalzenem Wasser 2 Minuten kürzer kochen als angegeben und in der Pfanne fertig garen. Die Muscheln darin erwärmen.
    - Abseits der Hitze den fein geriebenen Pecorino einrühren, bis die Sauce cremig ist. Mit Pfeffer und Basilikum anrichten.
- id: garganelli-mit-mortadella-und-pistazien
  title: Garganelli mit Mortadella und Pistazien
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 170 g Garganelli
    - 40 g ungesalzene Pistazien
    - 80 g Mortadella
    - 80 g Ricotta
    - 4 Zweige Basilikum
    - 1 TL Zitronenschale
    - 1 Prise Pfeffer
  steps:
    - Die Garganelli bissfest kochen. Die Pistazien in einer Pfanne 2 Minuten anrösten und ein Viertel davon hacken.
    - Die Mortadella würfeln und in derselben Pfanne ohne Fett 4 Minuten braten, bis die Kanten knusprig sind.
    - Die ganzen Pistazien mit Ricotta, Basilikumblättern, Zitronenschale und 100 ml Kochwasser zu einer hellgrünen Creme mixen.
    - Die Nudeln und die Creme neben dem Herd unter die Mortadella mischen. Mit den gehackten Pistazien und dem Pfeffer bestreuen.
- id: flusskrebsnudeln-mit-estragon
  title: Flusskrebsnudeln mit Estragon
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [french, pasta]
  ingredients:
    - 2 Tomaten
    - 2 Schalotten
    - 1 EL Rapsöl
    - 2 TL Tomatenmark
    - 80 ml Weißwein
    - 60 g Crème fraîche
    - 180 g Linguine
    - 200 g gekochte Flusskrebsschwänze
    - 3 Zweige Estragon
    - 1/4 TL Salz
    - 1 Prise Cayennepfeffer
  steps:
    - Die Tomaten vierteln, entkernen und würfeln. Die Schalotten fein schneiden und im Rapsöl 3 Minuten glasig dünsten.
    - Das Tomatenmark kurz mitrösten, den Weißwein zugießen und auf ein Drittel einkochen. Die Crème fraîche einrühren.
    - Die Linguine bissfest kochen und die Sauce mit 100 ml Kochwasser verlängern.
    - Die Flusskrebsschwänze abspülen und mit den Tomaten 2 Minuten in der Sauce erhitzen, ohne sie sprudeln zu lassen.
    - Mit gehacktem Estragon, Salz und Cayennepfeffer würzen und die Linguine unterziehen.
- id: orzo-mit-kabeljau-aus-einem-topf
  title: Orzo mit Kabeljau aus einem Topf
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean, pasta]
  ingredients:
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 2 EL Olivenöl
    - 160 g Orzo
    - 250 g Kirschtomaten
    - 430 ml Wasser
    - 1/3 TL Salz
    - 300 g Kabeljaufilet
    - 1/2 Bio-Zitrone
    - 1 Prise Pfeffer
    - 4 Zweige Dill
  steps:
    - Zwiebel und Knoblauch würfeln und in einem flachen Topf in 1 EL Olivenöl andünsten. Den Orzo 2 Minuten mitrösten.
    - Die halbierten Kirschtomaten, das Wasser und zwei Drittel vom Salz zugeben und 5 Minuten unter gelegentlichem Rühren kochen.
    - Den Kabeljau in vier Stücke teilen und mit dem übrigen Salz, Pfeffer und der abgeriebenen Schale der Zitrone würzen.
    - Den Fisch auf den Orzo setzen und zugedeckt bei kleiner Hitze 7 Minuten garen, bis er sich blättrig teilen lässt.
    - Die Zitrone darüber ausdrücken, das restliche Öl aufträufeln und mit Dill bestreuen.
