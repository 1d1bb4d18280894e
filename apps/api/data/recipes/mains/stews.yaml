- id: linseneintopf-mit-suppengruen
  title: Linseneintopf mit Suppengrün
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 1 Zwiebel
    - 1 Bund Suppengrün
    - 500 g festkochende Kartoffeln
    - 3 EL Rapsöl
    - 1 EL Tomatenmark
    - 320 g Tellerlinsen
    - 1600 ml Wasser
    - 2 Lorbeerblätter
    - 2 TL getrockneter Majoran
    - 3/4 TL Salz
    - 3 EL Apfelessig
  steps:
    - Zwiebel und Kartoffeln schälen, das Suppengrün putzen und alles klein würfeln.
    - Zwiebel und Suppengrün im Öl 6 Minuten anrösten und das Tomatenmark unterrühren. Die abgespülten Linsen, Wasser und Lorbeer zugeben und zugedeckt 15 Minuten köcheln lassen.
    - Kartoffeln, Majoran und Salz zufügen und weitere 20 bis 25 Minuten garen, bis die Linsen weich sind.
    - Den Lorbeer entfernen, zwei Kellen pürieren und zurückrühren. Mit dem Essig säuerlich abschmecken.
- id: erbseneintopf-mit-bockwurst
  title: Erbseneintopf mit Bockwurst
  servings: 4
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 1 Zwiebel
    - 1 EL Rapsöl
    - 300 g grüne Schälerbsen
    - 1600 ml Wasser
    - 1 Bund Suppengrün
    - 400 g mehligkochende Kartoffeln
    - 1 EL getrockneter Majoran
    - 2/3 TL Salz
    - 3 glutenfreie Bockwürste
    - 2 Prisen Pfeffer
  steps:
    - Die Zwiebel schälen, würfeln und im Öl goldgelb dünsten. Die gewaschenen Erbsen und das Wasser zugeben, aufkochen, abschäumen und zugedeckt 50 Minuten köcheln lassen.
    - Suppengrün und Kartoffeln putzen und würfeln. Mit Majoran und Salz 25 Minuten mitkochen, bis die Erbsen zerfallen. Öfter umrühren, damit nichts ansetzt.
    - Die Bockwürste in Scheiben schneiden und 5 Minuten im Eintopf heiß werden lassen. Mit Pfeffer würzen.
- id: pichelsteiner
  title: Pichelsteiner
  servings: 4
  durationMinutes: 120
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 250 g Rinderschulter
    - 200 g Schweineschulter
    - 150 g Lammschulter
    - 2 Zwiebeln
    - 2 EL Rapsöl
    - 750 ml Wasser
    - 700 g festkochende Kartoffeln
    - 3 Karotten
    - 150 g Knollensellerie
    - 400 g Wirsing
    - 2/3 TL Salz
    - 1 TL Kümmel
    - 1/2 Bund Petersilie
  steps:
    - Rinderschulter, Schweineschulter und Lammschulter 2 cm groß würfeln und mit den geschälten, gehackten Zwiebeln im Öl 10 Minuten anbraten. Das Wasser zugießen und zugedeckt 40 Minuten schmoren.
    - Kartoffeln, Karotten und Sellerie schälen und in dicke Scheiben schneiden, den Wirsing in Streifen.
    - Erst die Wurzeln, dann die Kartoffeln und zuletzt den Wirsing auf das Fleisch schichten und jede Lage mit Salz und Kümmel bestreuen.
    - Fest zugedeckt 45 Minuten bei kleiner Hitze garen, ohne umzurühren. Erst am Tisch mischen und mit gehackter Petersilie bestreuen.
- id: gaisburger-marsch
  title: Gaisburger Marsch
  servings: 4
  durationMinutes: 150
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 600 g Rinderwade
    - 1800 ml Wasser
    - 1 Lorbeerblatt
    - 1 TL Salz
    - 1 Bund Suppengrün
    - 500 g festkochende Kartoffeln
    - 180 g Weizenmehl
    - 2 Eier
    - 2 Zwiebeln
    - 25 g Butter
    - 2 Prisen Muskat
    - 1/2 Bund Schnittlauch
  steps:
    - Vom Wasser 50 ml für den Teig abnehmen. Die Rinderwade im Rest mit Lorbeer und 3/4 TL Salz aufkochen, abschäumen und halb zugedeckt 110 Minuten sieden.
    - Das Fleisch herausheben und würfeln. Das geputzte Suppengrün klein schneiden, die geschälten Kartoffeln in Schnitze teilen und beides 18 Minuten im Sud kochen.
    - Mehl, Eier, das zurückbehaltene Wasser und das übrige Salz zu einem zähen Teig schlagen. In einen zweiten Topf mit kochendem Wasser schaben und die Spätzle nach 2 Minuten abschöpfen.
    - Die Zwiebeln schälen, in Ringe schneiden und in der Butter 12 Minuten bräunen.
    - Fleisch und Spätzle im Eintopf erhitzen, mit Muskat würzen und mit Zwiebeln und Schnittlauch anrichten.
- id: steckruebeneintopf-mit-majoran
  title: Steckrübeneintopf mit Majoran
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 800 g Steckrübe
    - 1 kg mehligkochende Kartoffeln
    - 4 Karotten
    - 5 EL Rapsöl
    - 1 TL Zucker
    - 1100 ml Wasser
    - 2 Lorbeerblätter
    - 3/4 TL Salz
    - 1 EL getrockneter Majoran
    - 1 EL Zitronensaft
    - 60 g Kürbiskerne
  steps:
    - Steckrübe, Kartoffeln und Karotten schälen und in 2 cm große Würfel schneiden.
    - Steckrübe und Karotten im Öl mit dem Zucker 8 Minuten anbraten, bis die Kanten goldbraun sind.
    - Kartoffeln, Wasser, Lorbeer und Salz zugeben und zugedeckt 25 Minuten kochen. Den Majoran für die letzten 5 Minuten hineinreiben.
    - Den Lorbeer herausnehmen, ein paarmal mit dem Stampfer durch den Topf gehen und mit Zitronensaft abschmecken. Die Kürbiskerne trocken rösten und aufstreuen.
- id: schnippelbohneneintopf
  title: Schnippelbohneneintopf
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 750 g Stangenbohnen
    - 1 kg mehligkochende Kartoffeln
    - 2 Karotten
    - 2 Zwiebeln
    - 5 EL Rapsöl
    - 1200 ml Wasser
    - 5 Zweige Bohnenkraut
    - 2/3 TL Salz
    - 240 g gekochte weiße Bohnen
    - 1 EL Zitronensaft
    - 3 Prisen Pfeffer
  steps:
    - Die Stangenbohnen putzen und schräg in schmale Rauten schnippeln. Kartoffeln, Karotten und Zwiebeln schälen und würfeln.
    - Die Zwiebeln im Öl 7 Minuten hellbraun braten. Das übrige vorbereitete Gemüse, Wasser, Bohnenkraut und Salz zugeben und zugedeckt 25 Minuten kochen.
    - Die weißen Bohnen abspülen, zur Hälfte zerdrücken und 5 Minuten mitköcheln lassen, bis der Eintopf bindet.
    - Das Bohnenkraut herausziehen und mit Zitronensaft und Pfeffer würzen.
- id: soljanka
  title: Soljanka
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, soup]
  ingredients:
    - 250 g Kasseler
    - 250 g Schweinenacken
    - 3 Zwiebeln
    - 2 rote Paprika
    - 500 g festkochende Kartoffeln
    - 2 EL Rapsöl
    - 3 EL Tomatenmark
    - 1 EL Paprikapulver
    - 900 ml Wasser
    - 2 Lorbeerblätter
    - 400 g gehackte Tomaten
    - 4 Gewürzgurken
    - 80 ml Gurkenwasser
    - 100 g saure Sahne
    - 1/2 Zitrone
  steps:
    - Kasseler, Nacken, die geschälten Zwiebeln und die Paprika in kurze Streifen schneiden. Die Kartoffeln schälen und klein würfeln.
    - Das Fleisch im Öl 6 Minuten kräftig anbraten. Zwiebeln und Paprika 4 Minuten mitbraten, dann Tomatenmark und Paprikapulver einrühren.
    - Wasser, Lorbeer und Kartoffeln zugeben und zugedeckt 18 Minuten kochen.
    - Die Gurken in Stifte schneiden, mit Gurkenwasser und Tomaten zufügen und 12 Minuten weiterköcheln lassen. Jeden Teller mit saurer Sahne und einer Scheibe Zitrone servieren.
- id: gulaschsuppe
  title: Gulaschsuppe
  servings: 4
  durationMinutes: 120
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, soup]
  ingredients:
    - 550 g Rinderschulter
    - 4 Zwiebeln
    - 2 Knoblauchzehen
    - 3 EL Rapsöl
    - 2 EL Tomatenmark
    - 2 EL edelsüßes Paprikapulver
    - 1400 ml Wasser
    - 1 TL Kümmel
    - 1 TL Salz
    - 650 g Kartoffeln
    - 2 rote Paprika
    - 1 TL getrockneter Majoran
    - 2 Prisen Cayennepfeffer
  steps:
    - Die Rinderschulter in löffelgerechte Würfel schneiden und im Öl 8 Minuten anbraten. Zwiebeln und Knoblauch schälen, hacken und 8 Minuten mitrösten.
    - Tomatenmark und Paprikapulver bei kleiner Hitze unterrühren. Das Wasser zugießen, Kümmel und Salz zufügen und zugedeckt 65 Minuten köcheln lassen.
    - Die geschälten Kartoffeln und die Paprika 1 cm groß würfeln und 25 Minuten mitgaren, bis das Fleisch weich und die Suppe leicht gebunden ist.
    - Mit Majoran und Cayennepfeffer abschmecken.
- id: graupeneintopf-mit-wintergemuese
  title: Graupeneintopf mit Wintergemüse
  servings: 4
  durationMinutes: 65
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 1 Zwiebel
    - 4 EL Rapsöl
    - 250 g Perlgraupen
    - 800 ml Gemüsebrühe
    - 1 l Wasser
    - 2 Lorbeerblätter
    - 3 Karotten
    - 300 g Pastinaken
    - 200 g Knollensellerie
    - 1 Stange Lauch
    - 250 g Wirsing
    - 2 Prisen Muskat
    - 1/2 Bund Petersilie
  steps:
    - Die Graupen in einem Sieb abspülen, bis das Wasser klar bleibt. Mit der geschälten, gewürfelten Zwiebel im Öl 3 Minuten anschwitzen.
    - Brühe, Wasser und Lorbeer zugeben und zugedeckt 20 Minuten köcheln lassen.
    - Karotten, Pastinaken und Sellerie schälen, würfeln und 10 Minuten mitkochen. Lauch und Wirsing in feinen Streifen zufügen und weitere 12 Minuten garen, bis die Graupen weich sind.
    - Den Lorbeer entfernen und Muskat und gehackte Petersilie unterrühren.
- id: irish-stew
  title: Irish Stew
  servings: 4
  durationMinutes: 130
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 650 g Lammschulter
    - 1 EL Rapsöl
    - 3 Zwiebeln
    - 1 kg mehligkochende Kartoffeln
    - 800 ml Wasser
    - 4 Zweige Thymian
    - 2/3 TL Salz
    - 4 Karotten
    - 1/2 TL Pfeffer
    - 1/2 Bund Petersilie
  steps:
    - Die Lammschulter in große Würfel schneiden, dickes Fett entfernen und das Fleisch im Öl 6 Minuten leicht bräunen.
    - Zwiebeln und Kartoffeln schälen. Die Zwiebeln und ein Drittel der Kartoffeln in dünne Scheiben schneiden und mit Wasser, Thymian und Salz zugeben. Zugedeckt 65 Minuten leise köcheln lassen.
    - Kräftig umrühren, damit die Scheiben zerfallen und den Sud binden. Die übrigen Kartoffeln und die geschälten Karotten in großen Stücken einlegen und 40 Minuten garen.
    - Mit Pfeffer würzen und mit reichlich gehackter Petersilie bestreuen.
- id: ribollita
  title: Ribollita
  servings: 4
  durationMinutes: 85
  mealSlots: [lunch, dinner]
  tags: [italian, soup]
  ingredients:
    - 1 Zwiebel
    - 2 Karotten
    - 2 Stangen Staudensellerie
    - 2 Knoblauchzehen
    - 6 EL Olivenöl
    - 400 g Schwarzkohl
    - 250 g gehackte Tomaten
    - 1300 ml Wasser
    - 4 Zweige Thymian
    - 1/2 TL Salz
    - 500 g gekochte weiße Bohnen
    - 200 g Ciabatta
    - 3 Prisen Pfeffer
  steps:
    - Zwiebel, Karotten, Sellerie und Knoblauch putzen, fein würfeln und in 3 EL Öl 10 Minuten sanft dünsten.
    - Den Schwarzkohl von den Rippen streifen und klein schneiden. Mit Tomaten, 1 l Wasser, Thymian und Salz zugeben und 25 Minuten köcheln lassen.
    - Die Bohnen abspülen und die Hälfte mit dem übrigen Wasser pürieren. Samt den ganzen Bohnen 10 Minuten mitkochen.
    - Das altbackene Ciabatta in Stücke reißen, untermischen und neben dem Herd 20 Minuten quellen lassen.
    - Die dicke Suppe unter Rühren nochmals 5 Minuten aufkochen und mit Pfeffer und dem restlichen Öl servieren.
- id: caldo-verde
  title: Caldo Verde
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [mediterranean, soup]
  ingredients:
    - 1100 g mehligkochende Kartoffeln
    - 2 Zwiebeln
    - 3 Knoblauchzehen
    - 4 EL Olivenöl
    - 1500 ml Wasser
    - 3/4 TL Salz
    - 300 g Grünkohl
    - 150 g glutenfreie Chorizo
  steps:
    - Kartoffeln, Zwiebeln und Knoblauch schälen und klein schneiden. In 2 EL Öl 4 Minuten ohne Farbe andünsten, dann mit Wasser und Salz 20 Minuten kochen.
    - Die Blätter vom Grünkohl entrippen, fest aufrollen und in haarfeine Streifen schneiden. Die Chorizo in Scheiben in einer trockenen Pfanne 4 Minuten braten.
    - Die Suppe kurz glatt pürieren, den Kohl hineingeben und offen 7 Minuten kochen, bis er zart, aber noch leuchtend grün ist.
    - In Schalen füllen, die Chorizo darauflegen und mit dem übrigen Öl beträufeln.
- id: wirsingeintopf-mit-kuemmel
  title: Wirsingeintopf mit Kümmel
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 800 g Wirsing
    - 900 g Kartoffeln
    - 3 Karotten
    - 2 Zwiebeln
    - 5 EL Rapsöl
    - 2 TL Kümmel
    - 100 g rote Linsen
    - 1400 ml Wasser
    - 3/4 TL Salz
    - 2 Prisen Muskat
    - 1 EL Zitronensaft
  steps:
    - Den Wirsing vierteln, vom Strunk befreien und in Rauten schneiden. Kartoffeln, Karotten und Zwiebeln schälen und würfeln.
    - Die Zwiebeln mit der Hälfte des Wirsings im Öl 8 Minuten anbraten, bis der Kohl braune Ränder bekommt. Den Kümmel kurz mitrösten.
    - Kartoffeln, Karotten, die abgespülten Linsen, Wasser und Salz zugeben und zugedeckt 12 Minuten kochen.
    - Den übrigen Wirsing unterrühren und 10 Minuten garen, bis die Linsen zerfallen sind. Mit Muskat und Zitronensaft abschmecken.
- id: haehncheneintopf-mit-pastinaken
  title: Hähncheneintopf mit Pastinaken
  servings: 4
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 3 Hähnchenschenkel
    - 1 EL Rapsöl
    - 1300 ml Wasser
    - 2 Lorbeerblätter
    - 4 Zweige Thymian
    - 2/3 TL Salz
    - 500 g Pastinaken
    - 3 Karotten
    - 500 g festkochende Kartoffeln
    - 1 EL Zitronensaft
    - 1 Bund Schnittlauch
  steps:
    - Die Hähnchenschenkel in einem großen Topf im Öl 8 Minuten goldbraun anbraten. Wasser, Lorbeer, Thymian und Salz zugeben und 20 Minuten köcheln lassen.
    - Pastinaken, Karotten und Kartoffeln schälen, in Stücke schneiden und 20 Minuten mitgaren, bis sich das Fleisch leicht vom Knochen löst.
    - Schenkel und Kräuter herausnehmen. Das Fleisch ohne Haut und Knochen zerzupfen und wieder im Eintopf erhitzen.
    - Mit Zitronensaft abschmecken und den Schnittlauch in Röllchen darüberstreuen.
- id: westafrikanischer-erdnusseintopf
  title: Westafrikanischer Erdnusseintopf
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [african, soup, spicy]
  ingredients:
    - 2 Zwiebeln
    - 3 Knoblauchzehen
    - 25 g Ingwer
    - 1 Chilischote
    - 2 EL Rapsöl
    - 2 EL Tomatenmark
    - 700 g Süßkartoffeln
    - 400 g gehackte Tomaten
    - 800 ml Wasser
    - 1/2 TL Salz
    - 120 g Langkornreis
    - 120 g Erdnussmus
    - 200 g Blattspinat
    - 2 EL Limettensaft
  steps:
    - Zwiebeln, Knoblauch und Ingwer schälen, mit der Chilischote hacken und im Öl 5 Minuten dünsten. Das Tomatenmark 2 Minuten mitrösten.
    - Die Süßkartoffeln schälen, grob würfeln und mit Tomaten, Wasser und Salz 12 Minuten darin kochen. Den Reis in einem eigenen Topf 18 Minuten garen.
    - Das Erdnussmus mit einer Kelle Sud glatt rühren, zugeben und 10 Minuten sanft köcheln lassen, bis der Eintopf dick wird.
    - Den Spinat darin zusammenfallen lassen, mit Limettensaft abschmecken und mit dem Reis servieren.
- id: peruanischer-quinoatopf
  title: Peruanischer Quinoatopf
  servings: 4
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, soup]
  ingredients:
    - 600 g festkochende Kartoffeln
    - 2 Karotten
    - 300 g Hokkaidokürbis
    - 2 Tomaten
    - 4 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 2 TL Paprikapulver
    - 220 g Quinoa
    - 1500 ml Wasser
    - 3/4 TL Salz
    - 120 g Blattspinat
    - 2 TL getrockneter Oregano
    - 2 EL Limettensaft
  steps:
    - Kartoffeln und Karotten schälen und wie den entkernten Kürbis würfeln. Die Quinoa heiß abspülen, damit sie nicht bitter schmeckt.
    - Die Tomaten hacken und mit Kreuzkümmel und Paprikapulver im Öl 4 Minuten einschmoren.
    - Gemüse, Quinoa, Wasser und Salz zugeben und 20 Minuten köcheln lassen, bis die Körner aufspringen und die Kartoffeln weich sind.
    - Spinat und Oregano 2 Minuten mitziehen lassen und den Topf mit Limettensaft abschmecken.
- id: jota-sauerkraut-bohnen-topf
  title: Jota – Sauerkraut-Bohnen-Topf
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, soup]
  ingredients:
    - 1 Zwiebel
    - 4 Knoblauchzehen
    - 5 EL Olivenöl
    - 2 TL geräuchertes Paprikapulver
    - 500 g Sauerkraut
    - 2 Lorbeerblätter
    - 1 TL Kümmel
    - 1200 ml Wasser
    - 700 g mehligkochende Kartoffeln
    - 500 g gekochte Borlottibohnen
    - 3 Prisen Pfeffer
  steps:
    - Zwiebel und Knoblauch schälen, hacken und in 3 EL Öl goldgelb dünsten. Paprikapulver, das kurz abgespülte Sauerkraut, Lorbeer, Kümmel und 400 ml Wasser zugeben und 25 Minuten schmoren.
    - Die Kartoffeln schälen, würfeln und getrennt im übrigen Wasser 15 Minuten kochen, denn im sauren Kraut blieben sie hart.
    - Die Bohnen aus der Dose abspülen, zu den Kartoffeln geben und etwa die Hälfte im Kochwasser zerstampfen.
    - Alles zum Kraut gießen und 12 Minuten zusammen köcheln lassen. Mit Pfeffer würzen und mit dem restlichen Öl beträufeln.
- id: pizzasuppe
  title: Pizzasuppe
  servings: 4
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 300 g Champignons
    - 2 rote Paprika
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 3 EL Olivenöl
    - 140 g rote Linsen
    - 750 ml Wasser
    - 800 g gehackte Tomaten
    - 140 g Mais
    - 1 EL getrockneter Oregano
    - 3/4 TL Salz
    - 100 g Frischkäse
    - 125 g Mozzarella
    - 1/2 Bund Basilikum
  steps:
    - Die Champignons in Scheiben schneiden, Paprika, Zwiebel und Knoblauch putzen und würfeln. Alles im Öl 6 Minuten kräftig anbraten.
    - Die abgespülten Linsen und das Wasser zugeben und 10 Minuten kochen.
    - Tomaten, abgetropften Mais, Oregano und Salz zufügen und 10 Minuten weiterköcheln lassen. Den Frischkäse einrühren, bis er sich aufgelöst hat.
    - Den Mozzarella klein zupfen, auf die Teller verteilen und mit der kochend heißen Suppe übergießen. Mit Basilikum bestreuen.
- id: fruehlingstopf-mit-jungem-gemuese
  title: Frühlingstopf mit jungem Gemüse
  servings: 4
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 900 g Frühkartoffeln
    - 4 Karotten
    - 2 Kohlrabi
    - 4 Frühlingszwiebeln
    - 6 EL Olivenöl
    - 1300 ml Wasser
    - 3/4 TL Salz
    - 300 g grüner Spargel
    - 300 g Erbsen
    - 1 Bund Kerbel
    - 1 TL Zitronenschale
  steps:
    - Die Kartoffeln abbürsten, Karotten und Kohlrabi schälen und alles mundgerecht schneiden. Die Frühlingszwiebeln in Ringe teilen.
    - Das Gemüse in 2 EL Öl 4 Minuten andünsten, Wasser und Salz zugeben und 12 Minuten köcheln lassen.
    - Den Spargel ohne die holzigen Enden in Stücke schneiden und mit den Erbsen 5 Minuten mitgaren, sodass er noch Biss hat.
    - Den Kerbel mit der Zitronenschale, dem übrigen Öl und einer kleinen Kelle Sud pürieren und erst im Teller in den Eintopf rühren.
- id: norddeutscher-fischtopf
  title: Norddeutscher Fischtopf
  servings: 4
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 800 g Kartoffeln
    - 3 Karotten
    - 2 Stangen Lauch
    - 2 EL Rapsöl
    - 900 ml Wasser
    - 1 Lorbeerblatt
    - 3/4 TL Salz
    - 150 ml Kochsahne
    - 1 EL körniger Senf
    - 600 g Seelachsfilet
    - 100 g Nordseekrabben
    - 1 EL Zitronensaft
    - 1 Bund Dill
  steps:
    - Kartoffeln und Karotten schälen und würfeln, den Lauch in Ringe schneiden und waschen. Alles im Öl 4 Minuten andünsten.
    - Mit Wasser, Lorbeer und Salz 15 Minuten kochen. Einige Kartoffeln zerdrücken und Kochsahne und Senf einrühren.
    - Den Seelachs in große Würfel schneiden, einlegen und bei kleinster Hitze 6 Minuten ziehen lassen, bis er sich blättrig teilt. Nicht mehr umrühren.
    - Die Krabben 1 Minute darin erwärmen, den Zitronensaft zugeben und mit gehacktem Dill bestreuen.
- id: holsteiner-schnuesch
  title: Holsteiner Schnüsch
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 800 g Frühkartoffeln
    - 4 Karotten
    - 1 Kohlrabi
    - 300 g grüne Bohnen
    - 200 g dicke Bohnen
    - 250 g Erbsen
    - 750 ml Milch
    - 30 g Butter
    - 2/3 TL Salz
    - 2 Prisen Muskat
    - 1 Bund Petersilie
  steps:
    - Die Kartoffeln 20 Minuten in der Schale kochen, pellen und in Scheiben schneiden.
    - Karotten und Kohlrabi schälen und in Stifte schneiden, die grünen Bohnen brechen. Mit den dicken Bohnen 12 Minuten kochen, die Erbsen weitere 3 Minuten mitgaren und alles abgießen.
    - Die Milch mit Butter, Salz und Muskat erhitzen. Eine Handvoll Kartoffeln fein zerdrücken und einrühren.
    - Das Gemüse und die übrigen Kartoffeln 5 Minuten darin ziehen lassen, ohne dass die Milch kocht. Die gehackte Petersilie untermischen.
- id: belugalinsentopf-mit-mangold
  title: Belugalinsentopf mit Mangold
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern, soup]
  ingredients:
    - 450 g Mangold
    - 2 Zwiebeln
    - 400 g festkochende Kartoffeln
    - 5 EL Olivenöl
    - 300 g Belugalinsen
    - 1300 ml Wasser
    - 1/2 TL Salz
    - 4 Knoblauchzehen
    - 2 TL Kreuzkümmel
    - 4 EL Zitronensaft
  steps:
    - Die Stiele vom Mangold würfeln und die Blätter in Streifen schneiden. Zwiebeln und Kartoffeln schälen und ebenfalls würfeln.
    - Zwiebeln und Stiele in 2 EL Öl 5 Minuten dünsten. Die abgespülten Linsen, Kartoffeln und Wasser zugeben und zugedeckt 22 Minuten köcheln lassen.
    - Blätter und Salz unterrühren und 5 Minuten weitergaren, bis die Linsen weich sind.
    - Den Knoblauch in Scheibchen mit dem Kreuzkümmel im übrigen Öl 1 Minute hellgelb braten. Samt Öl in den Topf gießen und mit Zitronensaft abschmecken.
- id: lumpensuppe-mit-weisskohl-und-hack
  title: Lumpensuppe mit Weißkohl und Hack
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 800 g Weißkohl
    - 650 g Kartoffeln
    - 2 Zwiebeln
    - 400 g gemischtes Hackfleisch
    - 1 EL Rapsöl
    - 2 EL Tomatenmark
    - 1 EL Paprikapulver
    - 1 TL Kümmel
    - 1300 ml Wasser
    - 2/3 TL Salz
    - 3 Prisen Pfeffer
  steps:
    - Den Kohl ohne Strunk in unregelmäßige Flecken schneiden. Kartoffeln und Zwiebeln schälen und würfeln.
    - Das Hackfleisch im Öl 6 Minuten bröselig braten. Zwiebeln und Kohl zugeben und 8 Minuten mitschmoren, bis der Kohl Farbe annimmt.
    - Tomatenmark, Paprikapulver und Kümmel unterrühren, dann Kartoffeln, Wasser und Salz zufügen.
    - Zugedeckt 25 Minuten köcheln lassen, bis der Kohl weich ist, und mit Pfeffer abschmecken.
- id: hirseeintopf-mit-tomaten-und-zucchini
  title: Hirseeintopf mit Tomaten und Zucchini
  servings: 4
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean, soup]
  ingredients:
    - 260 g Zucchini
    - 3 Karotten
    - 5 EL Olivenöl
    - 250 g Hirse
    - 2 TL Paprikapulver
    - 2 TL getrockneter Thymian
    - 1200 ml Wasser
    - 3/4 TL Salz
    - 400 g gehackte Tomaten
    - 40 g Kürbiskerne
    - 1 Bund Basilikum
  steps:
    - Die Zucchini würfeln, im Topf in 2 EL Öl 4 Minuten goldbraun braten und herausnehmen.
    - Die Karotten schälen, klein schneiden und mit der heiß abgespülten Hirse in 1 EL Öl 3 Minuten anrösten. Paprikapulver, Thymian, Wasser und Salz zugeben und 10 Minuten kochen.
    - Die Tomaten einrühren und 8 Minuten weiterköcheln lassen, bis die Hirse weich ist. Die Zucchini wieder zugeben.
    - Kürbiskerne und Basilikum zusammen fein hacken, mit dem übrigen Öl verrühren und auf den Eintopf löffeln.
- id: moqueca-brasilianischer-fischtopf
  title: Moqueca – brasilianischer Fischtopf
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, soup]
  ingredients:
    - 650 g Kabeljaufilet
    - 3 Knoblauchzehen
    - 3 EL Limettensaft
    - 2/3 TL Salz
    - 2 Zwiebeln
    - 2 rote Paprika
    - 4 Tomaten
    - 2 EL Olivenöl
    - 2 TL Paprikapulver
    - 300 ml Kokosmilch
    - 220 g Langkornreis
    - 1 Bund Koriander
  steps:
    - Den Kabeljau in große Stücke teilen und mit zerdrücktem Knoblauch, Limettensaft und der Hälfte des Salzes 15 Minuten kalt marinieren.
    - Die geschälten Zwiebeln, Paprika und Tomaten in Ringe schneiden und mit dem Öl in einen weiten Topf schichten. Mit Paprikapulver und dem übrigen Salz bestreuen und zugedeckt 10 Minuten dünsten.
    - Den Reis aufsetzen und 18 Minuten kochen.
    - Den Fisch samt Saft auf das Gemüse legen, die Kokosmilch angießen und zugedeckt 10 Minuten leise köcheln lassen, bis er nicht mehr glasig ist. Den Topf dabei nur rütteln.
    - Mit gehacktem Koriander bestreuen und mit dem Reis auftragen.
- id: callaloo-mit-suesskartoffel
  title: Callaloo mit Süßkartoffel
  servings: 4
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, soup]
  ingredients:
    - 300 g Süßkartoffeln
    - 250 g Hokkaidokürbis
    - 200 g Okra
    - 2 EL Knoblauchöl
    - 240 ml Kokosmilch
    - 550 ml Wasser
    - 5 Zweige Thymian
    - 1 Chilischote
    - 2/3 TL Salz
    - 220 g Langkornreis
    - 400 g Blattspinat
    - 1 Bund Schnittlauch
    - 1 EL Limettensaft
  steps:
    - Die geschälten Süßkartoffeln und den Kürbis würfeln, die Okra in Scheiben schneiden. Im Knoblauchöl 4 Minuten andünsten.
    - Kokosmilch, Wasser, Thymian, Salz und die unversehrte Chilischote zugeben und zugedeckt 15 Minuten köcheln lassen. Daneben den Reis 18 Minuten kochen.
    - Spinat und Schnittlauch grob schneiden und 5 Minuten mitgaren.
    - Chilischote und Thymian herausnehmen und den Eintopf nur kurz anpürieren, sodass Stücke bleiben. Mit Limettensaft abschmecken und über den Reis schöpfen.
