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
    - 240 g weiße Bohnen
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
    - 500 g weiße Bohnen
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
- id: westfaelisches-blindhuhn
  title: Westfälisches Blindhuhn
  servings: 4
  durationMinutes: 110
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 200 g getrocknete weiße Bohnen
    - 1400 ml Wasser
    - 160 g durchwachsener Speck
    - 300 g grüne Bohnen
    - 3 Karotten
    - 400 g Kartoffeln
    - 1 Apfel
    - 2 Birnen
    - 2 Zwiebeln
    - 1 EL Rapsöl
    - 1 EL Zitronensaft
    - 3 Prisen Pfeffer
  steps:
    - Die weißen Bohnen über Nacht einweichen und abgießen. Im frischen Wasser 10 Minuten sprudelnd kochen, den Speck am Stück zugeben und zugedeckt 50 Minuten köcheln lassen.
    - Die grünen Bohnen brechen, Karotten und Kartoffeln schälen und würfeln. Alles 20 Minuten mitkochen.
    - Apfel und Birnen schälen, in Spalten zugeben und 12 Minuten weitergaren, bis auch die Bohnenkerne ganz weich sind. Die Zwiebeln schälen, würfeln und im Öl bräunen.
    - Den Speck klein schneiden und mit den Zwiebeln zurück in den Topf geben. Mit Zitronensaft und Pfeffer würzen.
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
- id: locro-kuerbiseintopf-mit-mais
  title: Locro – Kürbiseintopf mit Mais
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, soup]
  ingredients:
    - 900 g Butternutkürbis
    - 600 g Kartoffeln
    - 2 Zwiebeln
    - 3 Knoblauchzehen
    - 1/2 Chilischote
    - 5 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 1 TL getrockneter Oregano
    - 600 ml Wasser
    - 1/2 TL Salz
    - 280 g Mais
    - 200 g Erbsen
    - 1/2 Bund Koriander
  steps:
    - Kürbis und Kartoffeln schälen und 3 cm groß würfeln. Die geschälten Zwiebeln, Knoblauch und Chilischote fein hacken.
    - Das Gehackte im Öl 7 Minuten weich dünsten und mit Kreuzkümmel und Oregano würzen.
    - Kürbis, Kartoffeln, Wasser und Salz zugeben und zugedeckt 25 Minuten kochen. Dann kräftig rühren, bis der Kürbis zu einer dicken Sauce zerfällt.
    - Den Mais abtropfen lassen und mit den Erbsen 5 Minuten mitgaren. Mit gezupftem Koriander bestreuen.
- id: feijoada
  title: Feijoada
  servings: 6
  durationMinutes: 160
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 400 g getrocknete schwarze Bohnen
    - 1800 ml Wasser
    - 3 Lorbeerblätter
    - 450 g Schweineschulter
    - 300 g Kasseler
    - 100 g Räucherspeck
    - 2 Zwiebeln
    - 5 Knoblauchzehen
    - 270 g Langkornreis
    - 300 g Grünkohl
    - 1 EL Rapsöl
    - 2 Orangen
  steps:
    - Die Bohnen über Nacht einweichen, abgießen und im frischen Wasser mit dem Lorbeer 10 Minuten sprudelnd kochen.
    - Den Speck würfeln und in einer Pfanne auslassen. Schweineschulter und Kasseler in großen Stücken darin 8 Minuten anbraten, zu den Bohnen geben und halb zugedeckt 100 Minuten köcheln lassen.
    - Zwiebeln und Knoblauch schälen, hacken und im verbliebenen Fett goldgelb braten. Zwei Kellen weiche Bohnen darin zerdrücken, zurück in den Topf rühren und 20 Minuten offen eindicken lassen.
    - Den Reis 18 Minuten kochen. Den Grünkohl in feine Streifen schneiden und im Öl 5 Minuten braten.
    - Die Orangen schälen, in Scheiben schneiden und mit Reis und Kohl zu den Bohnen reichen.
- id: sancocho-mit-huhn
  title: Sancocho mit Huhn
  servings: 4
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, soup]
  ingredients:
    - 1 Zwiebel
    - 3 Knoblauchzehen
    - 2 Tomaten
    - 1 EL Rapsöl
    - 1 TL Kreuzkümmel
    - 8 Hähnchenunterkeulen
    - 1800 ml Wasser
    - 2/3 TL Salz
    - 2 Maiskolben
    - 1 Kochbanane
    - 300 g Maniok
    - 300 g Kartoffeln
    - 1 Bund Koriander
    - 1 Limette
  steps:
    - Zwiebel und Knoblauch schälen, mit den Tomaten hacken und mit dem Kreuzkümmel 5 Minuten im Öl schmoren. Keulen, Wasser und Salz zugeben und aufkochen.
    - Die Maiskolben in dicke Räder schneiden, die grüne Kochbanane schälen und in Stücke teilen. Beides 20 Minuten mitköcheln lassen.
    - Inzwischen den Maniok dick schälen, längs vierteln und die holzige Mitte entfernen. In einem eigenen Topf offen 15 Minuten vorkochen und das Kochwasser weggießen.
    - Maniok und die geschälten, halbierten Kartoffeln zum Huhn geben und 30 Minuten garen, bis alles ganz weich ist und der Sud leicht bindet.
    - Den gehackten Koriander einrühren und die Limette in Spalten dazu reichen.
- id: gumbo-mit-okra-und-garnelen
  title: Gumbo mit Okra und Garnelen
  servings: 4
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [american, soup, spicy]
  ingredients:
    - 2 Zwiebeln
    - 1 grüne Paprika
    - 3 Stangen Staudensellerie
    - 3 Knoblauchzehen
    - 5 EL Rapsöl
    - 50 g Weizenmehl
    - 400 ml Fischfond
    - 600 ml Wasser
    - 200 g gehackte Tomaten
    - 2 TL geräuchertes Paprikapulver
    - 1 TL getrockneter Thymian
    - 1/2 TL Cayennepfeffer
    - 1/3 TL Salz
    - 300 g Okra
    - 220 g Langkornreis
    - 450 g Garnelen
  steps:
    - Zwiebeln, Paprika, Sellerie und Knoblauch putzen, fein würfeln und neben dem Herd bereitstellen.
    - Öl und Mehl in einem schweren Topf bei mittlerer Hitze 18 bis 20 Minuten ununterbrochen rühren, bis die Masse dunkelbraun ist. Sofort das Gemüse zugeben und 5 Minuten dünsten.
    - Fond und Wasser nach und nach einrühren. Tomaten, Paprikapulver, Thymian, Cayennepfeffer, Salz und die in Ringe geschnittene Okra zufügen und 35 Minuten köcheln lassen.
    - Währenddessen den Reis 18 Minuten kochen.
    - Die geschälten Garnelen 4 Minuten im Topf ziehen lassen, bis sie rosa und fest sind. In Schalen mit je einer Kelle Reis anrichten.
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
    - 500 g Borlottibohnen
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
- id: rindfleisch-reis-topf-mit-liebstoeckel
  title: Rindfleisch-Reis-Topf mit Liebstöckel
  servings: 4
  durationMinutes: 125
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 600 g Rinderschulter
    - 2 EL Rapsöl
    - 1900 ml Wasser
    - 2 Lorbeerblätter
    - 4 Pimentkörner
    - 4 Zweige Liebstöckel
    - 2/3 TL Salz
    - 4 Karotten
    - 250 g Pastinaken
    - 180 g Langkornreis
    - 2 Prisen Muskat
  steps:
    - Die Rinderschulter 2 cm groß würfeln und im Öl 8 Minuten braun anbraten.
    - Wasser, Lorbeer, Piment, Salz und die Stiele vom Liebstöckel zugeben. Zugedeckt 85 Minuten sieden, bis das Fleisch fast weich ist, dann Stiele und Gewürze entfernen.
    - Karotten und Pastinaken schälen, würfeln und mit dem gewaschenen Reis 18 Minuten mitkochen.
    - Die Liebstöckelblätter in feine Streifen schneiden und mit dem Muskat einrühren. Gleich servieren, bevor der Reis nachquillt.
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
- id: ochsenschwanzragout
  title: Ochsenschwanzragout
  servings: 4
  durationMinutes: 240
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 10 Stück Ochsenschwanz
    - 1 EL Rapsöl
    - 3 Zwiebeln
    - 3 Karotten
    - 150 g Petersilienwurzel
    - 400 g gehackte Tomaten
    - 700 ml Wasser
    - 2 Lorbeerblätter
    - 2 Gewürznelken
    - 4 Zweige Thymian
    - 1/2 TL Salz
    - 750 g Kartoffeln
    - 3 Prisen Pfeffer
  steps:
    - Den in den Gelenken geteilten Ochsenschwanz, mit Knochen etwa 1,5 kg, abtrocknen und im Öl 12 Minuten von allen Seiten dunkel anbraten.
    - Zwiebeln, Karotten und Petersilienwurzel schälen, würfeln und 6 Minuten mitrösten. Tomaten, Wasser, Lorbeer, Nelken, Thymian und Salz zugeben.
    - Zugedeckt bei kleinster Hitze gut 3 Stunden schmoren, bis das Fleisch vom Knochen fällt. Die Stücke herausheben und das Fleisch abzupfen.
    - Die Kartoffeln schälen und 20 Minuten kochen.
    - Die Sauce gründlich entfetten, die Gewürze entfernen und den Rest 10 Minuten einkochen. Das Fleisch darin erhitzen, mit Pfeffer würzen und zu den Kartoffeln geben.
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
- id: genter-waterzooi
  title: Genter Waterzooi
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 3 Karotten
    - 2 Stangen Lauch
    - 3 Stangen Staudensellerie
    - 700 g festkochende Kartoffeln
    - 20 g Butter
    - 1 l Wasser
    - 3 Zweige Thymian
    - 1 TL Salz
    - 600 g Hähnchenbrustfilet
    - 2 Eigelb
    - 120 ml Sahne
    - 1 EL Zitronensaft
    - 1/2 Bund Petersilie
  steps:
    - Karotten, Lauch und Sellerie putzen und in feine Streifen schneiden, die Kartoffeln schälen und würfeln. In der Butter 5 Minuten farblos dünsten.
    - Wasser, Thymian und Salz zugeben und 5 Minuten kochen. Die Hähnchenbrust einlegen und zugedeckt 18 Minuten sanft sieden, bis sie durchgegart ist. Herausnehmen und in Scheiben schneiden.
    - Eigelb und Sahne mit einer Kelle heißem Sud verquirlen. In den Topf rühren und 3 Minuten erhitzen, bis die Suppe leicht bindet. Sie darf nicht mehr kochen.
    - Das Fleisch zurückgeben, mit Zitronensaft abschmecken und mit gehackter Petersilie bestreuen.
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
- id: flaemische-karbonade
  title: Flämische Karbonade
  servings: 4
  durationMinutes: 175
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 750 g Rinderschulter
    - 2 EL Rapsöl
    - 4 Zwiebeln
    - 1 EL brauner Zucker
    - 500 ml dunkles Bier
    - 150 ml Wasser
    - 2 Lorbeerblätter
    - 4 Zweige Thymian
    - 3/4 TL Salz
    - 1 Scheibe Weizenmischbrot
    - 2 EL Senf
    - 800 g Kartoffeln
    - 1 EL Rotweinessig
  steps:
    - Die Rinderschulter in flache, 4 cm große Stücke schneiden, portionsweise im Öl je 5 Minuten bräunen und herausnehmen.
    - Die Zwiebeln schälen, in Streifen schneiden und mit dem Zucker 10 Minuten im Bratfett karamellisieren. Mit Bier und Wasser ablöschen und Fleisch, Lorbeer, Thymian und Salz zugeben.
    - Das entrindete Brot mit dem Senf bestreichen und obenauf legen. Zugedeckt 2 Stunden sanft schmoren.
    - Das zerfallene Brot unterrühren und die Sauce offen 20 Minuten einkochen. Ebenso lange die geschälten Kartoffeln kochen.
    - Die Kräuter entfernen, mit dem Essig abschmecken und mit den Kartoffeln servieren.
- id: schwedische-gelbe-erbsensuppe
  title: Schwedische gelbe Erbsensuppe
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 450 g gelbe Schälerbsen
    - 1800 ml Wasser
    - 3 Zwiebeln
    - 2 Gewürznelken
    - 2 Karotten
    - 2 TL getrockneter Majoran
    - 1 TL getrockneter Thymian
    - 3/4 TL Salz
    - 4 EL Rapsöl
    - 3 Prisen Pfeffer
  steps:
    - Die Erbsen waschen, mit dem Wasser aufkochen und den Schaum abschöpfen. Eine Zwiebel schälen, mit den Nelken spicken, dazulegen und alles zugedeckt 50 Minuten köcheln lassen.
    - Die Karotten schälen, fein würfeln und mit Majoran, Thymian und Salz 25 Minuten mitkochen, bis die Erbsen zerfallen.
    - Die übrigen Zwiebeln schälen, würfeln und im Öl 12 Minuten goldbraun braten.
    - Die gespickte Zwiebel herausnehmen, die Suppe mit dem Schneebesen sämig schlagen und die gebratenen Zwiebeln samt Öl und Pfeffer einrühren.
- id: pot-au-feu
  title: Pot-au-feu
  servings: 4
  durationMinutes: 210
  mealSlots: [lunch, dinner]
  tags: [french, soup]
  ingredients:
    - 500 g Rinderwade
    - 300 g Rinderbrust
    - 2200 ml Wasser
    - 1 Zwiebel
    - 2 Gewürznelken
    - 2 Lorbeerblätter
    - 4 Zweige Thymian
    - 1 TL Salz
    - 4 Karotten
    - 300 g Mairübchen
    - 2 Stangen Lauch
    - 2 Stangen Staudensellerie
    - 600 g festkochende Kartoffeln
    - 4 TL Dijonsenf
  steps:
    - Rinderwade und Rinderbrust im kalten Wasser aufsetzen, langsam zum Sieden bringen und abschäumen, bis der Sud klar bleibt.
    - Die Zwiebel mit den Nelken spicken und mit Lorbeer, Thymian und Salz zugeben. Halb zugedeckt 140 Minuten ganz leise ziehen lassen.
    - Karotten und Mairübchen schälen und halbieren. Lauch und Sellerie in lange Stücke schneiden und bündeln. Alles 35 Minuten mitgaren.
    - Die Kartoffeln schälen und getrennt 20 Minuten kochen, damit sie den Sud nicht trüben.
    - Das Fleisch aufschneiden, mit Gemüse und Kartoffeln in tiefe Teller legen und mit dem entfetteten Sud übergießen. Den Senf dazustellen.
- id: cocido-madrileno
  title: Cocido madrileño
  servings: 6
  durationMinutes: 190
  mealSlots: [lunch, dinner]
  tags: [mediterranean, soup]
  ingredients:
    - 350 g getrocknete Kichererbsen
    - 500 g Rinderwade
    - 120 g Räucherspeck
    - 80 g Serranoschinken
    - 2500 ml Wasser
    - 2 Hähnchenschenkel
    - 3 Karotten
    - 600 g festkochende Kartoffeln
    - 700 g Weißkohl
    - 3 Knoblauchzehen
    - 2 EL Olivenöl
    - 1 EL geräuchertes Paprikapulver
  steps:
    - Die Kichererbsen über Nacht einweichen und abgießen.
    - Rinderwade, Speck und Schinken am Stück im Wasser aufkochen und abschäumen. Die Kichererbsen zugeben, 10 Minuten sprudelnd und dann halb zugedeckt 100 Minuten leise kochen.
    - Die Hähnchenschenkel einlegen, nach 20 Minuten auch die geschälten, halbierten Karotten und Kartoffeln. Weitere 30 Minuten garen, bis alles weich ist.
    - Den Kohl grob schneiden und in einem zweiten Topf 15 Minuten kochen. Den Knoblauch in Scheiben im Öl anbraten, das Paprikapulver einrühren und den abgetropften Kohl darin schwenken.
    - Den Sud abseihen und vorweg als Suppe reichen. Danach Kichererbsen, Gemüse und das zerteilte Fleisch auf einer Platte auftragen.
- id: cacciucco
  title: Cacciucco
  servings: 4
  durationMinutes: 85
  mealSlots: [lunch, dinner]
  tags: [italian, soup]
  ingredients:
    - 4 Knoblauchzehen
    - 1 Chilischote
    - 6 Salbeiblätter
    - 5 EL Olivenöl
    - 400 g Tintenfisch
    - 2 EL Tomatenmark
    - 200 ml Rotwein
    - 400 g gehackte Tomaten
    - 450 ml Wasser
    - 400 g Seeteufel
    - 300 g Miesmuscheln
    - 150 g Garnelen
    - 200 g Ciabatta
  steps:
    - 3 Knoblauchzehen mit Chilischote und Salbei hacken und in 4 EL Öl anschwitzen. Den geputzten Tintenfisch in Streifen zugeben und 5 Minuten braten.
    - Das Tomatenmark einrühren, den Wein zugießen und zur Hälfte verkochen lassen. Mit Tomaten und Wasser zugedeckt 45 Minuten schmoren, bis der Tintenfisch zart ist.
    - Die Muscheln abbürsten. Beschädigte und solche, die sich beim Anklopfen nicht schließen, wegwerfen.
    - Den Seeteufel in Stücken 5 Minuten im Sud ziehen lassen. Muscheln und Garnelen darauflegen und zugedeckt 6 Minuten kochen. Geschlossen gebliebene Muscheln aussortieren.
    - Das Ciabatta in Scheiben rösten, mit dem letzten Knoblauch einreiben und in tiefe Teller legen. Den Eintopf darüberschöpfen und mit dem übrigen Öl beträufeln.
- id: ajiaco-kolumbianischer-kartoffeltopf
  title: Ajiaco – kolumbianischer Kartoffeltopf
  servings: 4
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, soup]
  ingredients:
    - 600 g mehligkochende Kartoffeln
    - 500 g festkochende Kartoffeln
    - 3 Frühlingszwiebeln
    - 2 Knoblauchzehen
    - 500 g Hähnchenbrustfilet
    - 1700 ml Wasser
    - 1/2 TL Salz
    - 2 Maiskolben
    - 3 EL getrocknete Guascas
    - 1 Avocado
    - 20 g Kapern
    - 1/2 Bund Koriander
  steps:
    - Alle Kartoffeln schälen, die mehligen in dünne und die festen in dicke Scheiben schneiden. Frühlingszwiebeln und Knoblauch fein hacken.
    - Die dünnen Scheiben mit Zwiebeln, Knoblauch, Hähnchenbrust, Wasser und Salz aufkochen und 20 Minuten sieden. Das durchgegarte Fleisch herausnehmen.
    - Die dicken Scheiben und die halbierten Maiskolben zugeben und offen 35 Minuten köcheln lassen. Öfter rühren, bis die mehligen Kartoffeln zerfallen sind und die Suppe dick ist.
    - Das Fleisch zerzupfen und mit den Guascas 5 Minuten darin erhitzen.
    - Mit je einem Stück Mais anrichten und Avocado in Spalten, Kapern und Koriander daraufgeben.
- id: cachupa-mit-mais-und-bohnen
  title: Cachupa mit Mais und Bohnen
  servings: 4
  durationMinutes: 115
  mealSlots: [lunch, dinner]
  tags: [african, soup]
  ingredients:
    - 130 g getrocknete Kidneybohnen
    - 120 g getrocknete weiße Bohnen
    - 1500 ml Wasser
    - 2 Lorbeerblätter
    - 2 Zwiebeln
    - 4 Knoblauchzehen
    - 5 EL Olivenöl
    - 2 Tomaten
    - 2 TL geräuchertes Paprikapulver
    - 350 g Süßkartoffeln
    - 300 g Weißkohl
    - 1/3 TL Salz
    - 400 g Mais
  steps:
    - Beide Sorten Bohnen über Nacht einweichen und abgießen. Im frischen Wasser mit dem Lorbeer 10 Minuten sprudelnd kochen, dann zugedeckt etwa 60 Minuten weich köcheln.
    - Zwiebeln und Knoblauch schälen, hacken und im Öl 10 Minuten goldbraun braten. Die gewürfelten Tomaten und das Paprikapulver 5 Minuten mitschmoren.
    - Die geschälten Süßkartoffeln und den Kohl grob schneiden, den Mais abspülen. Alles mit der Zwiebelmischung und dem Salz zu den Bohnen geben.
    - Offen 25 Minuten köcheln lassen, bis der Sud sämig ist, und vor dem Servieren 10 Minuten ruhen lassen.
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
- id: sinigang-mit-schweinerippchen
  title: Sinigang mit Schweinerippchen
  servings: 4
  durationMinutes: 105
  mealSlots: [lunch, dinner]
  tags: [asian, soup]
  ingredients:
    - 12 Schweinerippchen
    - 1700 ml Wasser
    - 1 Zwiebel
    - 3 Tomaten
    - 2/3 TL Salz
    - 250 g Rettich
    - 1 Aubergine
    - 200 g grüne Bohnen
    - 200 g Jasminreis
    - 60 g Tamarindenpaste
    - 150 g Blattspinat
    - 1 EL Limettensaft
  steps:
    - Die einzeln geschnittenen Schweinerippchen im Wasser aufkochen und gründlich abschäumen. Die geschälte Zwiebel und die Tomaten vierteln, mit dem Salz zugeben und zugedeckt 70 Minuten köcheln lassen.
    - Den geschälten Rettich und die Aubergine in dicke Scheiben schneiden, die Bohnen halbieren. Alles 12 Minuten mitkochen und nebenher den Reis 12 Minuten garen.
    - Die Tamarindenpaste in einer Kelle Sud auflösen, einrühren und 5 Minuten weiterköcheln lassen.
    - Den Spinat neben dem Herd in der Suppe zusammenfallen lassen. Mit Limettensaft kräftig sauer abschmecken und mit dem Reis essen.
- id: abgoosht
  title: Abgoosht
  servings: 4
  durationMinutes: 170
  mealSlots: [lunch, dinner]
  tags: [middleEastern, soup]
  ingredients:
    - 100 g getrocknete Kichererbsen
    - 100 g getrocknete weiße Bohnen
    - 550 g Lammschulter
    - 2 Zwiebeln
    - 2 TL Kurkuma
    - 1700 ml Wasser
    - 550 g Kartoffeln
    - 3 Tomaten
    - 2 getrocknete Limetten
    - 1 EL Tomatenmark
    - 2/3 TL Salz
    - 8 Radieschen
    - 6 Zweige Minze
  steps:
    - Kichererbsen und Bohnen über Nacht einweichen und abgießen.
    - Mit der grob zerteilten Lammschulter, den geschälten, geviertelten Zwiebeln und dem Wasser 10 Minuten sprudelnd kochen und abschäumen. Kurkuma zugeben und zugedeckt 100 Minuten köcheln lassen.
    - Die Kartoffeln schälen und wie die Tomaten halbieren, die Limetten mehrmals anstechen. Mit Tomatenmark und Salz zufügen und 40 Minuten garen, bis alles sehr weich ist.
    - Die Limetten ausdrücken und wegwerfen. Den Sud in Schalen abgießen und den Rest im Topf zu einem groben Brei stampfen.
    - Sud und Brei nebeneinander servieren und Radieschen und Minze dazu essen.
- id: kochbananentopf-mit-tomate-und-ingwer
  title: Kochbananentopf mit Tomate und Ingwer
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [african, soup]
  ingredients:
    - 900 g Kochbananen
    - 30 g Ingwer
    - 2 Karotten
    - 1 grüne Paprika
    - 4 EL Rapsöl
    - 1 TL Kreuzkümmel
    - 1 TL Kurkuma
    - 400 g gehackte Tomaten
    - 750 ml Wasser
    - 3/4 TL Salz
    - 150 g Blattspinat
    - 1 EL Limettensaft
    - 1/2 Bund Koriander
  steps:
    - Die Schale der grünen Kochbananen längs einritzen und ablösen, die Früchte in 3 cm dicke Stücke schneiden. Den Ingwer reiben, Karotten und Paprika putzen und würfeln.
    - Ingwer, Karotten und Paprika im Öl 4 Minuten anbraten. Kreuzkümmel, Kurkuma und Tomaten zugeben und 5 Minuten einkochen.
    - Kochbananen, Wasser und Salz zufügen und zugedeckt 25 Minuten köcheln lassen, bis die Stücke weich sind und die Sauce binden.
    - Den Spinat 2 Minuten mitgaren, mit Limettensaft abschmecken und mit Koriander bestreuen.
