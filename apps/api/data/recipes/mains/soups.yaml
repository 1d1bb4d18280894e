- id: kuerbissuppe-mit-ingwer
  title: Kürbissuppe mit Ingwer
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 600 g Hokkaidokürbis
    - 300 g mehligkochende Kartoffeln
    - 1 Karotte
    - 25 g Ingwer
    - 2 EL Rapsöl
    - 750 ml Wasser
    - 1/3 TL Salz
    - 35 g Kürbiskerne
    - 1 EL Limettensaft
    - 1 Prise Muskatnuss
    - 2 TL Kürbiskernöl
  steps:
    - Den Kürbis waschen, entkernen und mit der Schale würfeln. Die Kartoffeln und die Karotte schälen und klein schneiden, den Ingwer fein reiben.
    - Das Gemüse im Rapsöl 6 Minuten anbraten, bis es etwas Farbe nimmt. Zwei Drittel vom Ingwer einrühren, das Wasser und das Salz zugeben und zugedeckt 18 Minuten weich kochen.
    - Die Kürbiskerne in einer trockenen Pfanne 3 Minuten rösten, bis sie sich wölben.
    - Die Suppe fein pürieren und mit dem übrigen Ingwer, Limettensaft und Muskatnuss abschmecken. Mit den Kernen und dem Kürbiskernöl anrichten.
- id: saechsische-kartoffelsuppe
  title: Sächsische Kartoffelsuppe
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 1200 g mehligkochende Kartoffeln
    - 3 Karotten
    - 200 g Knollensellerie
    - 1 Stange Lauch
    - 4 EL Rapsöl
    - 1500 ml Wasser
    - 2 Lorbeerblätter
    - 1 TL Kümmel
    - 3/4 TL Salz
    - 2 Zwiebeln
    - 250 g Tofu
    - 1 TL geräuchertes Paprikapulver
    - 2 TL getrockneter Majoran
    - 1/4 TL Pfeffer
    - 1/2 Bund Petersilie
  steps:
    - Kartoffeln, Karotten und Sellerie schälen und würfeln, den Lauch waschen und in Ringe schneiden. Alles in 2 EL Öl 6 Minuten andünsten.
    - Mit dem Wasser aufgießen, Lorbeer, Kümmel und Salz zufügen und zugedeckt 25 Minuten köcheln lassen, bis die Kartoffeln zerfallen.
    - Die Zwiebeln und den Tofu klein würfeln, im übrigen Öl 8 Minuten kräftig bräunen und mit dem Paprikapulver würzen.
    - Den Lorbeer entfernen und die Suppe mit dem Stampfer sämig zerdrücken. Majoran und Pfeffer einrühren und 3 Minuten ziehen lassen.
    - Die Suppe in Teller schöpfen und mit dem Tofu, den Zwiebeln und der gehackten Petersilie bestreuen.
- id: tomatensuppe-aus-ofentomaten
  title: Tomatensuppe aus Ofentomaten
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [mediterranean, soup]
  ingredients:
    - 800 g Tomaten
    - 2 Karotten
    - 4 Zweige Thymian
    - 2 EL Olivenöl
    - 1/3 TL Salz
    - 110 g Reis
    - 520 ml Wasser
    - 1 EL Knoblauchöl
    - 1 Prise Pfeffer
    - 1/2 Bund Basilikum
  steps:
    - Die Tomaten halbieren und mit der Schnittfläche nach oben in eine Form setzen. Die Karotten in dünnen Scheiben und den Thymian dazwischenstecken, Olivenöl und Salz darübergeben.
    - Im vorgeheizten Ofen bei 200 °C Ober-/Unterhitze 40 Minuten rösten, bis die Tomaten einsinken und an den Rändern bräunen.
    - Den Reis in 220 ml Wasser zugedeckt 18 Minuten garen.
    - Den Thymian entfernen und den Röstsatz mit 300 ml heißem Wasser lösen. Alles in einem Topf mit dem Knoblauchöl pürieren, kurz aufkochen und mit Pfeffer würzen.
    - Den Reis in die Tellermitte setzen, die Suppe ringsum einfüllen und das Basilikum darüberzupfen.
- id: moehren-orangen-suppe
  title: Möhren-Orangen-Suppe
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 550 g Möhren
    - 10 g Ingwer
    - 3 EL Olivenöl
    - 1 TL gemahlener Koriander
    - 830 ml Wasser
    - 1/3 TL Salz
    - 90 g Quinoa
    - 2 Bio-Orangen
    - 1 Prise Cayennepfeffer
    - 4 Zweige Petersilie
  steps:
    - Die Möhren schälen und in Scheiben schneiden, den Ingwer hacken. Beides mit dem Koriander in 2 EL Öl 7 Minuten sanft dünsten.
    - 650 ml Wasser und das Salz zugeben und zugedeckt 20 Minuten kochen, bis die Möhren ganz weich sind.
    - Die Quinoa heiß abspülen und in 180 ml Wasser zugedeckt 15 Minuten garen. Mit dem übrigen Öl und der gehackten Petersilie mischen.
    - Von den Orangen 1 TL Schale abreiben und den Saft auspressen. Beides zur Suppe geben, glatt pürieren und nicht mehr kochen lassen.
    - Mit Cayennepfeffer schärfen und die Quinoa als Einlage hineingeben.
- id: spargelcremesuppe
  title: Spargelcremesuppe
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 600 g weißer Spargel
    - 800 ml Wasser
    - 1/3 TL Salz
    - 1/2 TL Zucker
    - 20 g Butter
    - 25 g Weizenmehl
    - 80 ml Sahne
    - 2 TL Zitronensaft
    - 1 Prise Muskatnuss
    - 1/4 Bund Schnittlauch
    - 130 g Baguette
  steps:
    - Den Spargel waschen und schälen. Schalen und Enden mit Wasser, Salz und Zucker aufkochen, neben dem Herd 15 Minuten ziehen lassen und abseihen. Längeres Kochen macht den Sud bitter.
    - Die Köpfe abschneiden, im Sud 4 Minuten garen und beiseitelegen. Die Stangen in Stücke teilen.
    - Das Mehl in der Butter 2 Minuten hell anschwitzen und den Sud mit dem Schneebesen einrühren. Die Spargelstücke darin 15 Minuten köcheln lassen.
    - Mit der Sahne fein pürieren, mit Zitronensaft und Muskatnuss abschmecken und die Köpfe darin erwärmen.
    - Mit Schnittlauchröllchen bestreuen und das Baguette dazu reichen.
- id: brokkolisuppe-mit-mandelblaettchen
  title: Brokkolisuppe mit Mandelblättchen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 500 g Brokkoli
    - 300 g mehligkochende Kartoffeln
    - 1 Zwiebel
    - 1 Knoblauchzehe
    - 1 EL Olivenöl
    - 750 ml Wasser
    - 1/3 TL Salz
    - 30 g Mandelblättchen
    - 35 g Mandelmus
    - 1 EL Zitronensaft
    - 1 Prise Muskatnuss
  steps:
    - Den Brokkoli in Röschen teilen. Den Strunk und die Kartoffeln schälen und klein würfeln, Zwiebel und Knoblauch hacken.
    - Zwiebel und Knoblauch im Öl 4 Minuten glasig dünsten. Strunk, Kartoffeln, Wasser und Salz zugeben und 10 Minuten kochen.
    - Die Röschen nur 6 Minuten offen mitgaren, damit die Suppe grün bleibt. Die Mandelblättchen währenddessen ohne Fett goldgelb rösten.
    - Einige Röschen herausnehmen und den Rest mit dem Mandelmus cremig mixen. Mit Zitronensaft und Muskatnuss würzen und mit den Röschen und den Mandeln belegen.
- id: erbsen-minz-suppe
  title: Erbsen-Minz-Suppe
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 3 Schalotten
    - 300 g mehligkochende Kartoffeln
    - 3 EL Olivenöl
    - 700 ml Wasser
    - 1/3 TL Salz
    - 500 g Erbsen
    - 1/2 Bund Minze
    - 1 EL Zitronensaft
    - 1 Prise Pfeffer
  steps:
    - Die Schalotten hacken und in 2 EL Öl 3 Minuten anschwitzen. Die Kartoffeln schälen, 1 cm groß würfeln und mit dem Wasser und dem Salz zugeben.
    - Zugedeckt 10 Minuten kochen, dann die Erbsen einstreuen und nach dem erneuten Aufwallen 4 Minuten garen. Eine Kelle Erbsen abnehmen.
    - Die Minzeblätter in den Topf geben und die Suppe sofort sehr fein pürieren.
    - Erst kurz vor dem Essen mit Zitronensaft und Pfeffer würzen, sonst verblasst die Farbe. Die ganzen Erbsen und das restliche Öl daraufgeben.
- id: pastinakensuppe-mit-petersilienoel
  title: Pastinakensuppe mit Petersilienöl
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 450 g Pastinaken
    - 250 g mehligkochende Kartoffeln
    - 4 EL Rapsöl
    - 850 ml Wasser
    - 1 Lorbeerblatt
    - 1/3 TL Salz
    - 1 Bund Petersilie
    - 20 g Sonnenblumenkerne
    - 1 EL Zitronensaft
    - 1 Prise weißer Pfeffer
  steps:
    - Pastinaken und Kartoffeln schälen und würfeln. Die Pastinaken in 1 EL Öl 6 Minuten goldgelb anbraten.
    - Die Kartoffeln, das Wasser, den Lorbeer und das Salz zufügen und zugedeckt 18 Minuten köcheln lassen.
    - Die Petersilie 10 Sekunden überbrühen, abschrecken, gut ausdrücken und mit dem übrigen Öl fein mixen. Die Sonnenblumenkerne trocken anrösten.
    - Den Lorbeer herausnehmen, das weiche Gemüse pürieren und mit Zitronensaft und Pfeffer abschmecken.
    - Das grüne Öl in Spiralen auf die Suppe träufeln und die Kerne aufstreuen.
- id: geroestete-blumenkohlsuppe
  title: Geröstete Blumenkohlsuppe
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 600 g Blumenkohl
    - 1 Zwiebel
    - 3 Knoblauchzehen
    - 180 g gekochte Kichererbsen
    - 3 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 200 g mehligkochende Kartoffeln
    - 800 ml Wasser
    - 1/4 TL Salz
    - 1 EL Zitronensaft
    - 1/2 TL geräuchertes Paprikapulver
  steps:
    - Den Blumenkohl in Röschen und die Zwiebel in Spalten schneiden und mit dem ungeschälten Knoblauch auf ein Blech legen. Die Kichererbsen abspülen, trocken reiben und daneben verteilen.
    - Alles mit dem Öl und dem Kreuzkümmel würzen und im vorgeheizten Ofen bei 220 °C Ober-/Unterhitze 28 Minuten rösten, bis der Kohl tiefbraune Spitzen hat.
    - Die Kartoffeln schälen, würfeln und im Wasser mit dem Salz 15 Minuten kochen.
    - Blumenkohl, Zwiebel und den aus der Schale gedrückten Knoblauch 5 Minuten mitköcheln lassen und mit dem Zitronensaft pürieren.
    - Die knusprigen Kichererbsen im Paprikapulver wenden und auf die Suppe streuen.
- id: champignoncremesuppe
  title: Champignoncremesuppe
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 500 g braune Champignons
    - 2 EL Rapsöl
    - 1 Zwiebel
    - 1 Knoblauchzehe
    - 350 g mehligkochende Kartoffeln
    - 3 Zweige Thymian
    - 650 ml Wasser
    - 1/2 TL Salz
    - 100 ml Sahne
    - 1 TL Zitronensaft
    - 1 Prise Pfeffer
    - 4 Zweige Petersilie
  steps:
    - Die Champignons in Scheiben schneiden und in zwei Portionen im Öl je 5 Minuten kräftig bräunen. Ein Viertel für die Einlage zurückbehalten.
    - Zwiebel und Knoblauch würfeln und mit den übrigen Pilzen 3 Minuten dünsten.
    - Die geschälten, klein geschnittenen Kartoffeln, den Thymian, das Wasser und das Salz zugeben. Den Bratsatz lösen und alles zugedeckt 15 Minuten weich kochen.
    - Den Thymian entfernen, die Sahne zugießen und die Suppe kurz pürieren. Mit Zitronensaft und Pfeffer abrunden und mit den gebratenen Pilzen und gehackter Petersilie servieren.
- id: kaese-lauch-suppe-mit-hack
  title: Käse-Lauch-Suppe mit Hack
  servings: 4
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 3 Stangen Lauch
    - 600 g mehligkochende Kartoffeln
    - 1 Zwiebel
    - 1 EL Rapsöl
    - 400 g mageres Rinderhackfleisch
    - 1100 ml Wasser
    - 3/4 TL Salz
    - 150 g Frischkäse
    - 80 g Gouda
    - 1/4 TL Pfeffer
    - 1 Prise Muskatnuss
  steps:
    - Den Lauch längs aufschneiden, gründlich waschen und in Halbringe schneiden. Die geschälten Kartoffeln und die Zwiebel klein würfeln.
    - Das Hackfleisch im Öl 6 Minuten braun und krümelig braten. Zwiebel und Lauch 4 Minuten mitdünsten.
    - Kartoffeln, Wasser und Salz zugeben und zugedeckt 15 Minuten köcheln lassen, bis die Würfel weich sind und die Suppe leicht binden.
    - Den Topf vom Herd nehmen, den Frischkäse einrühren und den fein geriebenen Gouda nach und nach darin schmelzen. Mit Pfeffer und Muskatnuss würzen.
- id: huehnersuppe-mit-nudeln
  title: Hühnersuppe mit Nudeln
  servings: 4
  durationMinutes: 110
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 1 Zwiebel
    - 900 g Hähnchenschenkel
    - 2200 ml Wasser
    - 2 Lorbeerblätter
    - 1 TL Pfefferkörner
    - 1 TL Salz
    - 4 Karotten
    - 200 g Knollensellerie
    - 1 Stange Lauch
    - 200 g Suppennudeln
    - 1 Prise Muskatnuss
    - 1/2 Bund Petersilie
  steps:
    - Die Zwiebel ungeschält halbieren und im trockenen Topf auf den Schnittflächen bräunen. Die Hähnchenschenkel und das kalte Wasser zugeben, langsam aufkochen und abschäumen.
    - Lorbeer, Pfeffer, Salz, 1 Karotte, die Hälfte vom Sellerie und das Grün vom Lauch zufügen und 75 Minuten leise sieden lassen.
    - Das übrige Gemüse klein würfeln. Die Schenkel herausheben, die Brühe durchsieben und die Würfel darin 10 Minuten garen.
    - Das Fleisch von Haut und Knochen lösen und zerpflücken. Die Nudeln getrennt etwa 5 Minuten kochen, damit die Brühe klar bleibt.
    - Fleisch und Nudeln in der Suppe erhitzen und mit Muskatnuss und gehackter Petersilie servieren.
- id: flaedlesuppe
  title: Flädlesuppe
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 120 g Weizenmehl
    - 220 ml Milch
    - 2 Eier
    - 1 Prise Muskatnuss
    - 4 TL Rapsöl
    - 2 Karotten
    - 1/2 Stange Lauch
    - 650 ml Gemüsebrühe
    - 200 ml Wasser
    - 1/2 Bund Schnittlauch
  steps:
    - Das Mehl mit der Milch glatt rühren, dann die Eier und die Muskatnuss unterschlagen. Den Teig 15 Minuten quellen lassen.
    - In je 1 TL Öl 4 dünne Pfannkuchen pro Seite 1 bis 2 Minuten goldgelb backen. Abkühlen lassen, aufrollen und in schmale Streifen schneiden.
    - Karotten und Lauch in feine Stifte schneiden und in der Brühe mit dem Wasser 5 Minuten köcheln lassen.
    - Die Streifen in vorgewärmte Teller legen und erst bei Tisch mit der heißen Suppe übergießen. Reichlich Schnittlauch darüberschneiden.
- id: griessnockerlsuppe
  title: Grießnockerlsuppe
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 35 g Butter
    - 1 Ei
    - 80 g Hartweizengrieß
    - 1 Prise Muskatnuss
    - 1 Prise Salz
    - 2 Karotten
    - 100 g Petersilienwurzel
    - 700 ml Gemüsebrühe
    - 150 ml Wasser
    - 150 g Erbsen
    - 1/2 Bund Schnittlauch
  steps:
    - Die weiche Butter schaumig rühren und das zimmerwarme Ei, den Grieß, Muskatnuss und Salz einarbeiten. Die Masse 20 Minuten kühl quellen lassen.
    - Mit zwei nassen Teelöffeln 10 Nocken abstechen und in einen weiten Topf mit siedendem Kochwasser gleiten lassen.
    - 12 Minuten ganz leise köcheln und anschließend zugedeckt ohne Hitze 12 Minuten ziehen lassen, bis sie doppelt so groß sind und keinen harten Kern mehr haben.
    - Karotten und Petersilienwurzel in dünne Scheiben schneiden und in der mit dem Wasser verdünnten Brühe 8 Minuten garen. Die Erbsen 3 Minuten mitkochen.
    - Die Nocken in die Suppe heben und mit Schnittlauchröllchen bestreuen.
- id: hochzeitssuppe
  title: Hochzeitssuppe
  servings: 4
  durationMinutes: 120
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 600 g Hähnchenschenkel
    - 1 Bund Suppengrün
    - 2200 ml Wasser
    - 1 TL Salz
    - 4 Eier
    - 120 ml Milch
    - 1 Prise Muskatnuss
    - 1 TL Butter
    - 200 g mageres Rinderhackfleisch
    - 25 g Semmelbrösel
    - 300 g weißer Spargel
    - 2 Karotten
    - 100 g Suppennudeln
    - 1/2 Bund Petersilie
  steps:
    - Die Hähnchenschenkel mit dem grob zerteilten Suppengrün, dem Wasser und 3/4 TL Salz aufsetzen, abschäumen und 80 Minuten sanft köcheln lassen.
    - Für den Eierstich 3 Eier mit Milch und Muskatnuss verrühren, ohne Schaum zu schlagen. In eine mit der Butter gefettete Form gießen und abgedeckt im siedenden Wasserbad 30 Minuten stocken lassen. Abgekühlt in Rauten schneiden.
    - Das Hackfleisch mit dem letzten Ei, den Semmelbröseln und dem übrigen Salz verkneten und zu kirschgroßen Klößchen rollen. Spargel und Karotten schälen und klein schneiden.
    - Die Brühe abseihen und das Hähnchenfleisch würfeln. Spargel, Karotten und Klößchen in der Brühe 12 Minuten gar ziehen lassen, die Nudeln in den letzten 5 Minuten mitkochen.
    - Das Fleisch und den Eierstich darin erwärmen und die Suppe mit gehackter Petersilie auftragen.
- id: buendner-gerstensuppe
  title: Bündner Gerstensuppe
  servings: 4
  durationMinutes: 115
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 3 Karotten
    - 200 g Knollensellerie
    - 1 Stange Lauch
    - 1 Zwiebel
    - 120 g Bündnerfleisch
    - 2 EL Rapsöl
    - 160 g Graupen
    - 2 l Wasser
    - 1 Lorbeerblatt
    - 120 ml Sahne
    - 1/3 TL Salz
    - 1/4 TL Pfeffer
    - 1/2 Bund Schnittlauch
    - 4 Scheiben Roggenbrot
  steps:
    - Karotten, Sellerie, Lauch, Zwiebel und das Bündnerfleisch in sehr kleine Würfel schneiden.
    - Das Gemüse im Öl 5 Minuten andünsten. Die abgespülten Graupen und zwei Drittel des Fleischs kurz mitrühren.
    - Das Wasser und den Lorbeer zugeben und halb zugedeckt 90 Minuten köcheln lassen, bis die Körner aufplatzen und die Suppe sämig ist. Hin und wieder umrühren.
    - Den Lorbeer entfernen, die Sahne einrühren und mit Salz und Pfeffer würzen.
    - Das übrige Bündnerfleisch und den geschnittenen Schnittlauch aufstreuen und das Brot dazu essen.
- id: franzoesische-zwiebelsuppe
  title: Französische Zwiebelsuppe
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [french, soup]
  ingredients:
    - 1 kg Zwiebeln
    - 20 g Butter
    - 2 EL Olivenöl
    - 1 EL Weizenmehl
    - 150 ml Weißwein
    - 700 ml Gemüsebrühe
    - 700 ml Wasser
    - 4 Zweige Thymian
    - 1 Lorbeerblatt
    - 1/4 TL Pfeffer
    - 220 g Baguette
    - 1 Knoblauchzehe
    - 140 g Gruyère
  steps:
    - Die Zwiebeln in dünne Halbringe hobeln und in Butter und Öl zugedeckt 10 Minuten weich dünsten. Dann offen bei mäßiger Hitze 40 Minuten unter häufigem Rühren tiefbraun schmoren.
    - Das Mehl darüberstäuben, mit dem Wein ablöschen und den Bodensatz losschaben.
    - Brühe, Wasser, Thymian und Lorbeer zugeben und 20 Minuten köcheln lassen. Die Kräuter entfernen und mit Pfeffer würzen.
    - Das Baguette in Scheiben rösten und mit dem Knoblauch abreiben. Die Suppe in ofenfeste Schalen füllen, mit Brot bedecken und den Gruyère daraufreiben.
    - Im vorgeheizten Ofen bei 230 °C Ober-/Unterhitze 8 Minuten überbacken, bis der Käse bräunt. Übrige Brotscheiben dazu reichen.
- id: maronensuppe
  title: Maronensuppe
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 2 Schalotten
    - 120 g Knollensellerie
    - 4 TL Rapsöl
    - 300 g gegarte Maronen
    - 700 ml Wasser
    - 1/3 TL Salz
    - 3 Zweige Thymian
    - 60 ml Sahne
    - 2 TL Zitronensaft
    - 1 Prise Zimt
    - 1 Prise Pfeffer
  steps:
    - Die Schalotten und den Sellerie schälen, fein würfeln und in 3 TL Öl 5 Minuten anschwitzen.
    - 250 g Maronen 3 Minuten mitrösten. Das Wasser und das Salz zugeben und zugedeckt 18 Minuten köcheln lassen, bis sie mürbe sind.
    - Die übrigen Maronen zerbröckeln und mit den Thymianblättchen im restlichen Öl 3 Minuten knusprig braten.
    - Die Suppe mit der Sahne samtig mixen und mit Zitronensaft, Zimt und Pfeffer abschmecken. Die gebratenen Stückchen in die Mitte häufen.
- id: sellerie-apfel-suppe
  title: Sellerie-Apfel-Suppe
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 400 g Knollensellerie
    - 250 g mehligkochende Kartoffeln
    - 1 Zwiebel
    - 2 Äpfel
    - 2 EL Rapsöl
    - 750 ml Wasser
    - 1/3 TL Salz
    - 40 g Walnüsse
    - 1/2 TL getrockneter Majoran
    - 2 TL Zitronensaft
    - 1 Prise Muskatnuss
  steps:
    - Sellerie, Kartoffeln, Zwiebel und 1 säuerlichen Apfel schälen und würfeln. In 1 EL Öl 5 Minuten dünsten, ohne dass etwas bräunt.
    - Das Wasser angießen, das Salz zugeben und zugedeckt 20 Minuten kochen, bis sich der Sellerie zerdrücken lässt.
    - Den zweiten Apfel mit der Schale in dünne Spalten schneiden. Mit den grob gehackten Walnüssen und dem Majoran im übrigen Öl 3 Minuten braten.
    - Die Suppe pürieren, mit Zitronensaft und Muskatnuss würzen und die warmen Apfelspalten samt Nüssen darauflegen.
- id: zucchinisuppe-mit-basilikum
  title: Zucchinisuppe mit Basilikum
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean, soup]
  ingredients:
    - 90 g Rundkornreis
    - 770 ml Wasser
    - 500 g Zucchini
    - 200 g mehligkochende Kartoffeln
    - 2 EL Knoblauchöl
    - 1/3 TL Salz
    - 20 g Sonnenblumenkerne
    - 1 Bund Basilikum
    - 1 EL Olivenöl
    - 1 EL Zitronensaft
    - 1 Prise Pfeffer
  steps:
    - Den Reis in 220 ml Wasser zugedeckt 18 Minuten ausquellen lassen. Die Zucchini in Scheiben schneiden, die Kartoffeln schälen und klein würfeln.
    - Die Zucchini im Knoblauchöl 7 Minuten kräftig anbraten, denn die Röststellen geben der Suppe Geschmack.
    - Die Kartoffeln, 550 ml Wasser und das Salz zufügen und 12 Minuten weich kochen. Die Sonnenblumenkerne ohne Fett rösten.
    - Das Basilikum mit den zarten Stielen und das Olivenöl zugeben, sofort pürieren und mit Zitronensaft und Pfeffer würzen.
    - Den Reis in die Suppe rühren und die Kerne darüberstreuen.
- id: kohlrabisuppe-mit-kresse
  title: Kohlrabisuppe mit Kresse
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 600 g Kohlrabi
    - 350 g mehligkochende Kartoffeln
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 40 g Sonnenblumenkerne
    - 700 ml Wasser
    - 1/3 TL Salz
    - 2 TL Zitronensaft
    - 1 Prise Muskatnuss
    - 1 Kästchen Kresse
  steps:
    - Den Kohlrabi großzügig schälen, eine Handvoll sehr fein und den Rest grob würfeln. Die Kartoffeln und die Zwiebel schälen und klein schneiden.
    - Die Zwiebel in 2 EL Öl 3 Minuten dünsten. Die groben Kohlrabiwürfel, Kartoffeln, Sonnenblumenkerne, Wasser und Salz zugeben und zugedeckt 20 Minuten kochen.
    - Die feinen Würfel im übrigen Öl 5 Minuten goldbraun braten.
    - Die Suppe mixen, bis die Kerne ganz zerkleinert sind und sie cremig machen. Mit Zitronensaft und Muskatnuss abschmecken.
    - Die gebratenen Würfel hineingeben und die Kresse direkt über die Teller schneiden.
- id: sauerampfersuppe-mit-ei
  title: Sauerampfersuppe mit Ei
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, soup]
  ingredients:
    - 500 g Kartoffeln
    - 1 Karotte
    - 1 Zwiebel
    - 1 EL Rapsöl
    - 750 ml Wasser
    - 1 Lorbeerblatt
    - 1/3 TL Salz
    - 3 Eier
    - 120 g Sauerampfer
    - 80 g saure Sahne
    - 1 Prise Pfeffer
    - 1/2 Bund Dill
  steps:
    - Die Kartoffeln schälen und würfeln, die Karotte raspeln und die Zwiebel hacken. Karotte und Zwiebel im Öl 4 Minuten anschwitzen.
    - Kartoffeln, Wasser, Lorbeer und Salz zugeben und 15 Minuten kochen. Die Würfel müssen ganz weich sein, bevor die Säure dazukommt. Die Eier 9 Minuten kochen und pellen.
    - Den Lorbeer entfernen und einen Teil der Kartoffeln zerdrücken. Den Sauerampfer entstielen, in Streifen schneiden und 2 Minuten mitköcheln lassen.
    - Die saure Sahne mit einer Kelle Suppe verrühren und abseits der Hitze unterziehen. Mit Pfeffer würzen und mit Eivierteln und gehacktem Dill anrichten.
- id: baerlauchsuppe
  title: Bärlauchsuppe
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 650 g Kartoffeln
    - 1 Zwiebel
    - 100 g Petersilienwurzel
    - 4 EL Olivenöl
    - 750 ml Wasser
    - 1/3 TL Salz
    - 80 g Bärlauch
    - 2 TL Zitronensaft
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln schälen, 250 g davon in 1 cm kleine Würfel und den Rest grob schneiden. Zwiebel und Petersilienwurzel würfeln und in 2 EL Öl 4 Minuten dünsten.
    - Die groben Kartoffelstücke, das Wasser und das Salz zugeben und zugedeckt 18 Minuten garen.
    - Die kleinen Würfel trocken tupfen und im übrigen Öl 14 Minuten rundum knusprig braten.
    - Den Bärlauch waschen, grob schneiden und nur 30 Sekunden in der Suppe zusammenfallen lassen. Sofort leuchtend grün pürieren.
    - Mit Zitronensaft und Pfeffer abschmecken und die Röstkartoffeln erst im Teller daraufgeben.
- id: rote-bete-kokos-suppe
  title: Rote-Bete-Kokos-Suppe
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 450 g Rote Bete
    - 1 rote Zwiebel
    - 20 g Ingwer
    - 1 EL Rapsöl
    - 1 TL gemahlener Koriander
    - 750 ml Wasser
    - 80 g rote Linsen
    - 150 ml Kokosmilch
    - 1/4 TL Salz
    - 2 EL Limettensaft
    - 1/4 TL Chiliflocken
  steps:
    - Die Rote Bete mit Handschuhen schälen und 1 cm groß würfeln. Zwiebel und Ingwer hacken und mit dem Koriander im Öl 3 Minuten anschwitzen.
    - Die Rote Bete und das Wasser zugeben und zugedeckt 15 Minuten kochen. Die abgespülten Linsen einstreuen und weitere 15 Minuten garen, bis alles weich ist.
    - Von der Kokosmilch 2 EL abnehmen, den Rest mit dem Salz zur Suppe geben und glatt pürieren.
    - Mit dem Limettensaft abschmecken, die übrige Kokosmilch hineinziehen und die Chiliflocken aufstreuen.
- id: suesskartoffelsuppe-mit-limette
  title: Süßkartoffelsuppe mit Limette
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 600 g Süßkartoffeln
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 1 rote Chilischote
    - 1 EL Rapsöl
    - 1 TL Kreuzkümmel
    - 650 ml Wasser
    - 1/4 TL Salz
    - 25 g Kürbiskerne
    - 150 ml fettreduzierte Kokosmilch
    - 1 Bio-Limette
    - 4 Zweige Koriander
  steps:
    - Die Süßkartoffeln schälen und würfeln. Zwiebel, Knoblauch und die entkernte Chili hacken und mit dem Kreuzkümmel im Öl 4 Minuten anbraten.
    - Die Süßkartoffeln mit dem Wasser und dem Salz zugeben und zugedeckt in 15 Minuten weich kochen.
    - Die Kürbiskerne trocken rösten und mit dem Koriander hacken. Die Schale der Limette abreiben und untermischen, den Saft auspressen.
    - Die Suppe mit der Kokosmilch pürieren und den Limettensaft einrühren, der die Süße ausgleicht. Mit der Kernmischung bestreuen.
- id: gazpacho
  title: Gazpacho
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [mediterranean, soup]
  ingredients:
    - 700 g Tomaten
    - 1/2 Gurke
    - 1 grüne Paprika
    - 1 Knoblauchzehe
    - 110 g Baguette
    - 2 EL Sherryessig
    - 3 Prisen Salz
    - 100 ml Wasser
    - 5 EL Olivenöl
  steps:
    - Von Gurke und Paprika je ein Viertel fein würfeln und aufheben. Den Rest mit den vollreifen Tomaten und dem Knoblauch grob schneiden.
    - Das grobe Gemüse mit 40 g zerzupftem Baguette, Essig und Salz mischen und 40 Minuten im Kühlschrank Saft ziehen lassen.
    - Das übrige Baguette würfeln und in 1 EL Öl 4 Minuten knusprig rösten.
    - Das Gemüse mit dem eiskalten Wasser fein mixen und dabei das restliche Öl einlaufen lassen, bis die Suppe orangerot und cremig ist. Durch ein Sieb streichen.
    - In gekühlte Schalen füllen und die Gemüse- und Brotwürfel darüberstreuen.
- id: tarator-kalte-gurkensuppe
  title: Tarator – kalte Gurkensuppe
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, soup]
  ingredients:
    - 300 g kleine Kartoffeln
    - 1 Gurke
    - 2 Knoblauchzehen
    - 1/4 TL Salz
    - 40 g Walnüsse
    - 400 g Naturjoghurt
    - 200 ml Wasser
    - 1 Bund Dill
    - 1 EL Olivenöl
  steps:
    - Die Kartoffeln als Beilage in der Schale 20 Minuten kochen. Die Gurke schälen und in sehr kleine Würfel schneiden.
    - Den Knoblauch mit dem Salz und der Hälfte der Walnüsse im Mörser zerreiben.
    - Den Joghurt mit dem eiskalten Wasser glatt schlagen. Gurke, Nusspaste und den fein gehackten Dill einrühren und 20 Minuten kühlen.
    - Die übrigen Nüsse hacken und mit dem Öl auf die Suppe geben. Die warmen Kartoffeln pellen und dazu essen.
- id: mercimek-corbasi
  title: Mercimek Çorbası
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [middleEastern, soup]
  ingredients:
    - 1 Zwiebel
    - 1 Karotte
    - 150 g Kartoffeln
    - 3 EL Olivenöl
    - 1 EL Tomatenmark
    - 160 g rote Linsen
    - 950 ml Wasser
    - 1/2 TL Kreuzkümmel
    - 1/3 TL Salz
    - 1 TL Chiliflocken
    - 1 TL getrocknete Minze
    - 1/2 Zitrone
  steps:
    - Die Zwiebel hacken und in 1 EL Öl 4 Minuten weich werden lassen. Karotte und Kartoffeln schälen, grob dazuraspeln und mit dem Tomatenmark 2 Minuten anrösten.
    - Die Linsen waschen, mit dem Wasser zugeben und bei schräg aufgelegtem Deckel 20 Minuten kochen, bis sie sich aufgelöst haben.
    - Kreuzkümmel und Salz zufügen und die Suppe seidig glatt mixen.
    - Das übrige Öl in einem Pfännchen erwärmen und die Chiliflocken mit der Minze 30 Sekunden darin aufschäumen lassen.
    - Das rote Öl auf die Suppe träufeln und die Zitrone in Spalten zum Ausdrücken reichen.
- id: yayla-corbasi-joghurtsuppe-mit-minze
  title: Yayla Çorbası – Joghurtsuppe mit Minze
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [middleEastern, soup]
  ingredients:
    - 80 g Rundkornreis
    - 850 ml Wasser
    - 350 g Naturjoghurt
    - 1 Eigelb
    - 15 g Weizenmehl
    - 100 g gekochte Kichererbsen
    - 1/4 TL Salz
    - 20 g Butter
    - 1 EL getrocknete Minze
    - 1/2 TL Chiliflocken
  steps:
    - Den Reis im Wasser zugedeckt 20 Minuten sehr weich kochen.
    - Den Joghurt mit dem Eigelb und dem Mehl glatt rühren. Zwei Kellen heißen Reissud nach und nach unterschlagen, damit er später nicht ausflockt.
    - Die Mischung in den Topf gießen und ununterbrochen rühren, bis sie aufwallt. Die abgespülten Kichererbsen zugeben, offen 8 Minuten leise köcheln lassen und erst dann das Salz zufügen.
    - Die Butter aufschäumen, die Minze und die Chiliflocken 20 Sekunden darin schwenken und über die Suppe gießen.
- id: minestrone
  title: Minestrone
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [italian, soup]
  ingredients:
    - 1 Zwiebel
    - 3 Karotten
    - 2 Stangen Staudensellerie
    - 2 Knoblauchzehen
    - 6 EL Olivenöl
    - 300 g Kartoffeln
    - 250 g Wirsing
    - 400 g Dosentomaten
    - 1600 ml Wasser
    - 1 Zweig Rosmarin
    - 1 TL Salz
    - 1 Zucchini
    - 300 g gekochte weiße Bohnen
    - 160 g Hartweizennudeln
    - 1/2 Bund Basilikum
  steps:
    - Zwiebel, Karotten, Sellerie und Knoblauch klein würfeln und in 4 EL Öl 10 Minuten langsam anschwitzen.
    - Die Kartoffeln schälen und würfeln, den Wirsing in Streifen schneiden. Mit Tomaten, Wasser, Rosmarin und Salz zugeben und 20 Minuten köcheln lassen.
    - Die Zucchini würfeln. Die Bohnen abspülen und ein Drittel davon mit der Gabel zerdrücken.
    - Zucchini, alle Bohnen und kurze Nudeln in die Suppe rühren und etwa 10 Minuten kochen, bis die Nudeln bissfest sind.
    - Den Rosmarin entfernen, die Minestrone 5 Minuten ruhen lassen und mit Basilikum und dem übrigen Öl servieren.
- id: pappa-al-pomodoro
  title: Pappa al Pomodoro
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [italian, soup]
  ingredients:
    - 750 g Tomaten
    - 3 Knoblauchzehen
    - 4 EL Olivenöl
    - 1 Bund Basilikum
    - 1/4 TL Salz
    - 170 g Ciabatta
    - 400 ml Wasser
    - 1 Prise Pfeffer
  steps:
    - Die Tomaten einritzen, 30 Sekunden überbrühen, häuten und hacken. Den Knoblauch in Scheibchen schneiden.
    - Den Knoblauch mit den Stielen vom Basilikum in 2 EL Öl 2 Minuten sanft erhitzen. Die Tomaten und das Salz zugeben, 15 Minuten einkochen und die Stiele herausnehmen.
    - Das altbackene Ciabatta in Stücke brechen und mit dem heißen Wasser unterrühren. Bei kleiner Hitze 12 Minuten köcheln lassen und mit dem Schneebesen zu einem dicken Brei zerteilen.
    - Die Basilikumblätter hineinzupfen und zugedeckt 10 Minuten ziehen lassen. Lauwarm mit Pfeffer und dem restlichen Öl essen.
- id: finnische-lachssuppe
  title: Finnische Lachssuppe
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 260 g Lachsfilet
    - 650 ml Wasser
    - 5 Pimentkörner
    - 1 Lorbeerblatt
    - 1 Stange Lauch
    - 1 Karotte
    - 400 g festkochende Kartoffeln
    - 2 TL Rapsöl
    - 1/3 TL Salz
    - 80 ml Sahne
    - 1 Bund Dill
    - 2 TL Zitronensaft
  steps:
    - Den Lachs häuten, 3 cm groß würfeln und kalt stellen. Die Haut mit Wasser, Piment und Lorbeer 10 Minuten sieden lassen und den Sud abseihen.
    - Lauch und Karotte in Scheiben, die geschälten Kartoffeln in Würfel schneiden. Den Lauch im Öl 3 Minuten farblos dünsten.
    - Kartoffeln, Karotte, Sud und Salz zugeben und 12 Minuten kochen, bis das Gemüse gerade weich ist.
    - Die Sahne zugießen, den Lachs einlegen und knapp unter dem Siedepunkt 5 Minuten gar ziehen lassen.
    - Den gehackten Dill und den Zitronensaft vorsichtig einrühren, damit die Fischstücke ganz bleiben.
- id: buesumer-krabbensuppe
  title: Büsumer Krabbensuppe
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 2 Schalotten
    - 1 Karotte
    - 20 g Butter
    - 1 EL Tomatenmark
    - 20 g Weizenmehl
    - 60 ml Weißwein
    - 300 ml Fischfond
    - 350 ml Wasser
    - 150 g Nordseekrabben
    - 90 ml Sahne
    - 1 TL Zitronensaft
    - 1 Prise Cayennepfeffer
    - 4 Zweige Dill
    - 80 g Baguette
  steps:
    - Schalotten und Karotte fein würfeln und in der Butter 5 Minuten dünsten. Das Tomatenmark und das Mehl 2 Minuten mitschwitzen.
    - Mit dem Wein ablöschen, den Fischfond und das Wasser einrühren und 15 Minuten köcheln lassen.
    - Ein Viertel der gepulten Krabben und die Sahne zugeben, einmal aufkochen und sehr fein pürieren. Mit Zitronensaft und Cayennepfeffer abschmecken.
    - Die übrigen Krabben in heiße Teller verteilen und mit der Suppe übergießen, denn mitgekocht würden sie zäh. Mit Dill bestreuen und mit dem Baguette servieren.
- id: mais-chowder
  title: Mais-Chowder
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [american, soup]
  ingredients:
    - 3 Maiskolben
    - 1 Zwiebel
    - 1/2 rote Paprika
    - 350 g mehligkochende Kartoffeln
    - 15 g Butter
    - 1/2 TL geräuchertes Paprikapulver
    - 450 ml Wasser
    - 1/3 TL Salz
    - 300 ml Milch
    - 1 Prise Pfeffer
    - 1/2 Bund Schnittlauch
  steps:
    - Die Körner von den Maiskolben schneiden und die leeren Kolben halbieren. Zwiebel, Paprika und die geschälten Kartoffeln würfeln.
    - Zwiebel und Paprika in der Butter 5 Minuten dünsten und mit dem Paprikapulver bestäuben.
    - Kartoffeln, Körner, Kolben, Wasser und Salz zugeben und zugedeckt 15 Minuten kochen, bis die Kartoffeln weich sind. Die Kolben herausnehmen.
    - Ein Drittel der Suppe mit der Milch pürieren, zurückgießen und 4 Minuten sanft erhitzen. Mit Pfeffer und Schnittlauchröllchen anrichten.
- id: paprikasuppe-mit-polentawuerfeln
  title: Paprikasuppe mit Polentawürfeln
  servings: 2
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [mediterranean, soup]
  ingredients:
    - 900 ml Wasser
    - 1/3 TL Salz
    - 90 g Maisgrieß
    - 3 rote Paprika
    - 1 Karotte
    - 150 g mehligkochende Kartoffeln
    - 1 EL Knoblauchöl
    - 2 TL Paprikapulver
    - 2 EL Olivenöl
    - 2 Zweige Thymian
    - 2 TL Zitronensaft
  steps:
    - 350 ml Wasser mit einem Drittel des Salzes aufkochen, den Maisgrieß einrieseln lassen und 10 Minuten dick rühren. Auf einem Teller 1,5 cm hoch verstreichen und 35 Minuten kalt stellen.
    - Paprika, Karotte und die geschälten Kartoffeln klein schneiden und im Knoblauchöl 7 Minuten anschmoren. Das Paprikapulver kurz unterrühren.
    - Mit 550 ml Wasser und dem übrigen Salz zugedeckt 20 Minuten kochen. Pürieren, durch ein Sieb streichen und mit dem Zitronensaft abschmecken.
    - Die feste Polenta würfeln und mit den Thymianblättchen im Olivenöl 8 Minuten knusprig braten. Erst bei Tisch in die Suppe geben.
- id: topinambursuppe-mit-haselnuessen
  title: Topinambursuppe mit Haselnüssen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 400 g Topinambur
    - 300 g mehligkochende Kartoffeln
    - 1 EL Zitronensaft
    - 2 Schalotten
    - 2 EL Rapsöl
    - 750 ml Wasser
    - 1/3 TL Salz
    - 30 g Haselnüsse
    - 20 g Haselnussmus
    - 1 Prise Muskatnuss
    - 4 Zweige Petersilie
  steps:
    - Topinambur und Kartoffeln schälen, in Scheiben schneiden und gleich mit dem Zitronensaft mischen, damit sie hell bleiben.
    - Die Schalotten würfeln und im Öl 3 Minuten dünsten. Die Knollen 4 Minuten mitschwitzen, dann mit Wasser und Salz zugedeckt 20 Minuten weich kochen.
    - Die Haselnüsse in einer Pfanne 5 Minuten rösten, die Häutchen in einem Tuch abreiben und die Kerne mit der Petersilie grob hacken.
    - Die Suppe mit dem Haselnussmus schaumig pürieren, mit Muskatnuss würzen und mit den Nüssen bestreuen.
- id: fenchelsuppe-mit-safran
  title: Fenchelsuppe mit Safran
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [mediterranean, soup]
  ingredients:
    - 0,1 g Safran
    - 80 ml Orangensaft
    - 500 g Fenchel
    - 1 Zwiebel
    - 350 g mehligkochende Kartoffeln
    - 4 EL Olivenöl
    - 1/2 TL Fenchelsamen
    - 700 ml Wasser
    - 1/4 TL Salz
    - 120 g gekochte weiße Bohnen
    - 1 Prise Pfeffer
  steps:
    - Den Safran zerreiben und im Orangensaft einweichen. Den Fenchel in Streifen schneiden und das Grün aufheben, die Zwiebel und die geschälten Kartoffeln würfeln.
    - Drei Viertel vom Fenchel mit der Zwiebel und den Fenchelsamen in 3 EL Öl 8 Minuten dünsten. Kartoffeln, Wasser und Salz zugeben und zugedeckt 18 Minuten weich kochen.
    - Den übrigen Fenchel im restlichen Öl 6 Minuten bräunen und die abgespülten Bohnen darin erwärmen.
    - Den Safransaft zur Suppe gießen, fein pürieren und 2 Minuten ziehen lassen, bis sie goldgelb ist.
    - Mit dem Bohnengemüse, dem Fenchelgrün und dem Pfeffer anrichten.
- id: vichyssoise
  title: Vichyssoise
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [french, soup]
  ingredients:
    - 2 Stangen Lauch
    - 450 g mehligkochende Kartoffeln
    - 15 g Butter
    - 550 ml Wasser
    - 1/3 TL Salz
    - 200 ml Milch
    - 80 ml Sahne
    - 1 Prise weißer Pfeffer
    - 1 Prise Muskatnuss
    - 1/2 Bund Schnittlauch
  steps:
    - Nur das Weiße und Hellgrüne vom Lauch in Ringe schneiden und in der Butter bei kleiner Hitze 10 Minuten dünsten, ohne dass es Farbe annimmt.
    - Die Kartoffeln schälen, in dünne Scheiben schneiden und mit Wasser und Salz zugeben. Zugedeckt 20 Minuten kochen, bis sie zerfallen.
    - Mit der Milch nur kurz pürieren und durch ein feines Sieb streichen. Im kalten Wasserbad abkühlen und über Nacht in den Kühlschrank stellen.
    - Die Sahne unterrühren, mit Pfeffer und Muskatnuss würzen und eiskalt mit Schnittlauchröllchen servieren.
- id: radieschenblaettersuppe
  title: Radieschenblättersuppe
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 500 g mehligkochende Kartoffeln
    - 120 g Pastinaken
    - 2 EL Knoblauchöl
    - 800 ml Wasser
    - 1/3 TL Salz
    - 120 g Radieschenblätter
    - 8 Radieschen
    - 40 g Sonnenblumenkerne
    - 2 TL Zitronensaft
    - 1 Prise Muskatnuss
  steps:
    - Kartoffeln und Pastinaken schälen, klein würfeln und im Knoblauchöl 4 Minuten andünsten. Mit dem Wasser und dem Salz 15 Minuten weich kochen.
    - Die Radieschenblätter verlesen und mehrmals waschen, da sie oft sandig sind. Die Radieschen in Stifte schneiden und die Sonnenblumenkerne ohne Fett goldbraun rösten.
    - Die Blätter 2 Minuten in der Suppe garen und alles mit der Hälfte der Kerne pürieren.
    - Mit Zitronensaft und Muskatnuss würzen und die Radieschenstifte mit den übrigen Kernen obenauf geben.
- id: fraenkische-brotsuppe
  title: Fränkische Brotsuppe
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 200 g Roggenbrot
    - 15 g Butter
    - 3 Zwiebeln
    - 2 EL Rapsöl
    - 1 Knoblauchzehe
    - 1/2 TL Kümmel
    - 400 ml Gemüsebrühe
    - 500 ml Wasser
    - 1 TL getrockneter Majoran
    - 1 Prise Pfeffer
    - 60 g saure Sahne
    - 1/2 Bund Schnittlauch
  steps:
    - Das altbackene Brot würfeln, im Suppentopf in der Butter 6 Minuten kross rösten und herausnehmen.
    - Die Zwiebeln in Ringe schneiden und im Öl 12 Minuten braun braten. Die Hälfte beiseitelegen, den gehackten Knoblauch und den Kümmel zum Rest geben.
    - Brühe, Wasser und zwei Drittel der Brotwürfel zufügen und 10 Minuten köcheln lassen. Mit dem Schneebesen durchschlagen, bis das Brot die Suppe bindet.
    - Mit Majoran und Pfeffer würzen. Die saure Sahne, die übrigen Zwiebeln und Brotwürfel und den geschnittenen Schnittlauch daraufgeben.
- id: kulajda-boehmische-dillsuppe
  title: Kulajda – böhmische Dillsuppe
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, soup]
  ingredients:
    - 10 g getrocknete Steinpilze
    - 750 ml Wasser
    - 200 g Champignons
    - 20 g Butter
    - 20 g Weizenmehl
    - 400 g festkochende Kartoffeln
    - 2 Lorbeerblätter
    - 3 Pimentkörner
    - 1/2 TL Kümmel
    - 1/2 TL Salz
    - 2 Eier
    - 120 g saure Sahne
    - 1 EL Weißweinessig
    - 1 TL Zucker
    - 1 Bund Dill
  steps:
    - Die Steinpilze 15 Minuten im lauwarmen Wasser einweichen und hacken, den Sud filtern. Die Champignons in Scheiben und die geschälten Kartoffeln in Würfel schneiden.
    - Die Champignons in der Butter 5 Minuten braten, das Mehl kurz mitschwitzen und den Sud nach und nach einrühren.
    - Kartoffeln, Steinpilze, Lorbeer, Piment, Kümmel und Salz zugeben und 18 Minuten köcheln lassen. Die Eier 8 Minuten kochen und pellen.
    - Lorbeer und Piment entfernen. Die saure Sahne mit etwas Suppe anrühren, unterziehen und mit Essig und Zucker süßsauer abschmecken.
    - Den gehackten Dill erst neben dem Herd einrühren und in jeden Teller ein halbiertes Ei setzen.
- id: badische-gruenkernsuppe
  title: Badische Grünkernsuppe
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 110 g Grünkern
    - 1 Zwiebel
    - 1 Karotte
    - 80 g Knollensellerie
    - 1/2 Stange Lauch
    - 3 EL Rapsöl
    - 1 l Wasser
    - 1/2 TL Salz
    - 1 Scheibe Roggenbrot
    - 80 ml Hafercuisine
    - 1 Prise Muskatnuss
    - 2 Zweige Liebstöckel
  steps:
    - Den Grünkern in der Mühle oder im Mixer mittelgrob schroten. Zwiebel, Karotte, Sellerie und Lauch sehr fein würfeln.
    - Den Schrot in 2 EL Öl 3 Minuten rösten, bis er rauchig duftet, und das Gemüse 4 Minuten mitdünsten.
    - Das Wasser unter Rühren zugießen, das Salz zufügen und halb zugedeckt 25 Minuten köcheln lassen. Öfter umrühren, da die Suppe leicht ansetzt.
    - Das Brot klein würfeln und im übrigen Öl 4 Minuten knusprig braten.
    - Die Hafercuisine, die Muskatnuss und den gehackten Liebstöckel in die Suppe rühren und die Brotwürfel aufstreuen.
- id: mulligatawny
  title: Mulligatawny
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [indian, soup]
  ingredients:
    - 1 Zwiebel
    - 1 Karotte
    - 1 Apfel
    - 15 g Ingwer
    - 1 EL Rapsöl
    - 2 TL Garam Masala
    - 1 TL Kurkuma
    - 1/2 TL Pfeffer
    - 70 g rote Linsen
    - 900 ml Wasser
    - 220 g Hähnchenbrust
    - 50 g Basmatireis
    - 120 ml fettreduzierte Kokosmilch
    - 1/3 TL Salz
    - 1 EL Zitronensaft
  steps:
    - Zwiebel, Karotte, Apfel und Ingwer schälen, würfeln und im Öl 6 Minuten anbraten. Garam Masala, Kurkuma und Pfeffer 1 Minute mitrösten.
    - Die abgespülten Linsen, 800 ml Wasser und die ganze Hähnchenbrust zugeben und zugedeckt 20 Minuten leise köcheln lassen, bis das Fleisch durchgegart ist.
    - Den Reis in einem kleinen Topf in 100 ml Wasser zugedeckt 12 Minuten garen.
    - Das Hähnchen herausheben und zerzupfen. Die Suppe mit der Kokosmilch pürieren und mit Salz und Zitronensaft würzen.
    - Fleisch und Reis hineingeben und noch einmal heiß werden lassen.
- id: stracciatella-roemische-eiersuppe
  title: Stracciatella – römische Eiersuppe
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, soup]
  ingredients:
    - 500 ml Gemüsebrühe
    - 550 ml Wasser
    - 90 g Rundkornreis
    - 4 Eier
    - 50 g Parmesan
    - 1/2 TL Zitronenschale
    - 1 Prise Muskatnuss
    - 100 g Blattspinat
    - 1 Prise Pfeffer
    - 2 TL Olivenöl
  steps:
    - Die Brühe mit dem Wasser aufkochen und den Reis darin zugedeckt 15 Minuten garen.
    - Den Parmesan fein reiben und mit den Eiern, der Zitronenschale und der Muskatnuss verquirlen. Den Spinat in Streifen schneiden und in die Suppe geben.
    - Die Eimasse in dünnem Strahl in die siedende Suppe gießen, 20 Sekunden warten und mit einer Gabel zu Flocken zerziehen.
    - Noch 2 Minuten leise köcheln lassen, bis das Ei fest und die Brühe wieder klar ist. Mit Pfeffer und Olivenöl servieren.
- id: kastilische-knoblauchsuppe
  title: Kastilische Knoblauchsuppe
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean, soup]
  ingredients:
    - 8 Knoblauchzehen
    - 140 g Baguette
    - 4 EL Olivenöl
    - 2 TL geräuchertes Paprikapulver
    - 400 ml Gemüsebrühe
    - 500 ml Wasser
    - 2 Eier (weich serviert)
    - 4 Zweige Petersilie
  steps:
    - Den Knoblauch und das Baguette vom Vortag in dünne Scheiben schneiden.
    - Den Knoblauch im Öl bei kleiner Hitze 3 Minuten hellgolden werden lassen. Das Brot zugeben und 4 Minuten wenden, bis es das Öl aufgesogen hat.
    - Den Topf vom Herd ziehen und das Paprikapulver einrühren, damit es nicht verbrennt. Brühe und Wasser angießen und 12 Minuten köcheln lassen.
    - Die Eier einzeln in eine Tasse schlagen, in die Suppe gleiten lassen und zugedeckt 4 bis 5 Minuten pochieren, bis das Weiße fest ist. Mit gehackter Petersilie bestreuen.
- id: ogorkowa-polnische-salzgurkensuppe
  title: Ogórkowa – polnische Salzgurkensuppe
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, soup]
  ingredients:
    - 600 g Kartoffeln
    - 2 Karotten
    - 100 g Petersilienwurzel
    - 850 ml Wasser
    - 1 Lorbeerblatt
    - 3 Pimentkörner
    - 220 g Salzgurken
    - 1 Zwiebel
    - 15 g Butter
    - 80 g Schmand
    - 1 Prise Pfeffer
    - 1/2 Bund Dill
  steps:
    - Die Kartoffeln schälen und würfeln, Karotten und Petersilienwurzel grob raspeln. Mit Wasser, Lorbeer und Piment 18 Minuten kochen.
    - Die Salzgurken raspeln und ihren Saft auffangen. Die Zwiebel hacken, in der Butter glasig dünsten und die Gurken 6 Minuten mitschmoren.
    - Die Gurken samt Saft erst in die Suppe geben, wenn die Kartoffeln weich sind, da die Säure sie sonst hart hält. 5 Minuten köcheln lassen und Lorbeer und Piment entfernen.
    - Den Schmand mit einer Kelle Suppe verquirlen und einrühren. Mit Pfeffer und reichlich gehacktem Dill servieren.
- id: cullen-skink
  title: Cullen Skink
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 250 g geräucherter Schellfisch
    - 400 ml Milch
    - 1 Lorbeerblatt
    - 1 Zwiebel
    - 1/2 Stange Lauch
    - 15 g Butter
    - 420 g mehligkochende Kartoffeln
    - 300 ml Wasser
    - 1 Prise Pfeffer
    - 1/2 Bund Schnittlauch
  steps:
    - Den Schellfisch mit der Milch und dem Lorbeer langsam bis zum Siedepunkt erhitzen, 2 Minuten simmern und zugedeckt neben dem Herd 8 Minuten gar ziehen lassen.
    - Zwiebel und Lauch fein schneiden und in der Butter 6 Minuten farblos dünsten. Die Kartoffeln schälen, würfeln und mit dem Wasser zugedeckt 15 Minuten mitkochen.
    - Den Fisch herausheben, von Haut und Gräten befreien und in Stücke blättern. Die Milch durch ein Sieb zu den Kartoffeln gießen.
    - Etwa die Hälfte der Kartoffeln zerstampfen und den Fisch 2 Minuten in der Suppe erwärmen. Mit Pfeffer und Schnittlauchröllchen servieren.
- id: rieslingsuppe-mit-zimtcroutons
  title: Rieslingsuppe mit Zimtcroûtons
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 2 Schalotten
    - 120 g Petersilienwurzel
    - 1 EL Rapsöl
    - 1 EL Weizenmehl
    - 180 ml Riesling
    - 450 ml Gemüsebrühe
    - 80 g Weißbrot
    - 10 g Butter
    - 1/2 TL Zimt
    - 2 Eigelb
    - 80 ml Sahne
    - 1 Prise Muskatnuss
  steps:
    - Die Schalotten und die Petersilienwurzel schälen, fein würfeln und im Öl 4 Minuten hell dünsten. Mit dem Mehl bestäuben.
    - Den Riesling und die Brühe einrühren, 15 Minuten köcheln lassen und glatt pürieren.
    - Das Brot würfeln, in der Butter 4 Minuten goldbraun rösten und noch heiß im Zimt schwenken.
    - Das Eigelb mit der Sahne und einer Kelle Suppe verquirlen. In den Topf gießen und bei kleiner Hitze 3 Minuten schaumig schlagen, bis die Suppe bei etwa 75 °C bindet. Nicht aufkochen.
    - Mit Muskatnuss würzen und sofort mit den Brotwürfeln servieren.
- id: petersilienwurzelsuppe-mit-birne
  title: Petersilienwurzelsuppe mit Birne
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 400 g Petersilienwurzeln
    - 250 g mehligkochende Kartoffeln
    - 2 Schalotten
    - 2 Birnen
    - 3 EL Rapsöl
    - 800 ml Wasser
    - 1/3 TL Salz
    - 30 g Buchweizen
    - 2 Zweige Thymian
    - 1 EL Zitronensaft
    - 1 Prise Pfeffer
  steps:
    - Petersilienwurzeln, Kartoffeln, Schalotten und 1 Birne schälen, in Stücke schneiden und in 2 EL Öl 5 Minuten anschwitzen.
    - Mit dem Wasser bedecken, das Salz zugeben und bei geschlossenem Topf 18 Minuten weich garen.
    - Den Buchweizen in einer trockenen Pfanne 4 Minuten knusprig rösten und herausnehmen. Die zweite Birne würfeln und mit den Thymianblättchen im übrigen Öl 3 Minuten goldbraun braten.
    - Die Suppe cremig pürieren und mit Zitronensaft und Pfeffer abschmecken. Die Birnenwürfel und den Buchweizen darauf verteilen.
- id: kalte-avocadosuppe
  title: Kalte Avocadosuppe
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, soup]
  ingredients:
    - 2 Avocados
    - 1 Gurke
    - 2 Frühlingszwiebeln
    - 1 grüne Chilischote
    - 1/2 Bund Koriander
    - 3 EL Limettensaft
    - 1/3 TL Salz
    - 300 ml Wasser
    - 2 Maiskolben
    - 1 EL Olivenöl
    - 1/2 TL Kreuzkümmel
    - 1 Tomate
  steps:
    - Die reifen Avocados aus der Schale lösen. Die Gurke schälen und mit den Frühlingszwiebeln und der entkernten Chili grob schneiden.
    - Alles mit Koriander, Limettensaft, Salz und dem eiskalten Wasser glatt mixen und dicht abgedeckt 30 Minuten kühlen.
    - Die Körner von den Maiskolben schneiden und im Öl 6 Minuten braten, bis sie braune Flecken haben. Mit dem Kreuzkümmel würzen und abkühlen lassen.
    - Die Tomate fein würfeln, unter den Mais mischen und auf die kalte Suppe häufen.
- id: brennnesselsuppe-mit-kartoffelwuerfeln
  title: Brennnesselsuppe mit Kartoffelwürfeln
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 150 g Brennnesseln
    - 650 g Kartoffeln
    - 100 g Pastinaken
    - 1 EL Knoblauchöl
    - 750 ml Wasser
    - 1/3 TL Salz
    - 2 EL Rapsöl
    - 1/2 TL Kümmel
    - 2 TL Zitronensaft
    - 1 Prise Muskatnuss
  steps:
    - Die jungen Brennnesseln mit Handschuhen waschen und die Blätter abzupfen. Kartoffeln und Pastinaken schälen und 1 cm groß würfeln.
    - Die Pastinaken und die Hälfte der Kartoffeln im Knoblauchöl 3 Minuten andünsten und mit Wasser und Salz 12 Minuten kochen.
    - Die übrigen Kartoffelwürfel abspülen, abtrocknen und im Rapsöl 15 Minuten goldbraun und gar braten. Zum Schluss den Kümmel mitrösten.
    - Die Brennnesseln 4 Minuten in der Suppe köcheln lassen, danach brennen sie nicht mehr. Fein pürieren und mit Zitronensaft und Muskatnuss würzen.
    - Die knusprigen Würfel auf die Teller verteilen und die Suppe ringsum angießen.
- id: schwarze-bohnen-suppe-mit-limette
  title: Schwarze-Bohnen-Suppe mit Limette
  servings: 4
  durationMinutes: 110
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, soup]
  ingredients:
    - 380 g getrocknete schwarze Bohnen
    - 1800 ml Wasser
    - 2 Lorbeerblätter
    - 2 rote Zwiebeln
    - 1 grüne Paprika
    - 4 Knoblauchzehen
    - 3 EL Olivenöl
    - 2 TL Kreuzkümmel
    - 2 TL geräuchertes Paprikapulver
    - 1 TL getrockneter Oregano
    - 3/4 TL Salz
    - 2 Limetten
    - 1 Avocado
    - 1/2 Bund Koriander
  steps:
    - Die Bohnen über Nacht einweichen und abgießen. Im frischen Wasser 10 Minuten sprudelnd kochen, dann mit dem Lorbeer zugedeckt etwa 75 Minuten köcheln lassen, bis sie cremig weich sind.
    - Zwiebeln, Paprika und Knoblauch fein würfeln. Die Limetten auspressen und 3 EL Zwiebelwürfel in der Hälfte des Safts einlegen.
    - Das übrige Gemüse im Öl 10 Minuten schmoren und Kreuzkümmel, Paprikapulver und Oregano kurz mitrösten. Mit dem Salz zu den Bohnen geben und 15 Minuten offen kochen.
    - Den Lorbeer entfernen, die Suppe etwa zur Hälfte pürieren und den restlichen Limettensaft einrühren.
    - Mit der gewürfelten Avocado, den eingelegten Zwiebeln und dem Koriander anrichten.
- id: spinatsuppe-mit-hirsekloesschen
  title: Spinatsuppe mit Hirseklößchen
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 100 g Hirse
    - 930 ml Wasser
    - 1/4 TL Salz
    - 25 g Kartoffelstärke
    - 1/2 Bund Schnittlauch
    - 1 EL Olivenöl
    - 250 g mehligkochende Kartoffeln
    - 2 EL Knoblauchöl
    - 250 g Blattspinat
    - 1 Prise Muskatnuss
    - 2 TL Zitronensaft
  steps:
    - Die Hirse heiß waschen und in 280 ml Wasser mit der Hälfte des Salzes zugedeckt 20 Minuten sehr weich kochen. Kräftig zerstampfen und 10 Minuten abkühlen lassen.
    - Die Stärke, den fein geschnittenen Schnittlauch und das Olivenöl unterkneten und mit nassen Händen 14 feste Klößchen rollen. In einem Dämpfeinsatz 10 Minuten dämpfen, so zerfallen sie nicht.
    - Währenddessen die Kartoffeln schälen, klein würfeln und im Knoblauchöl andünsten. Mit 650 ml Wasser und dem übrigen Salz 12 Minuten kochen.
    - Den Spinat 2 Minuten mitgaren, die Suppe fein pürieren und mit Muskatnuss und Zitronensaft abschmecken.
    - Die Klößchen in tiefe Teller setzen und mit der Suppe umgießen.
