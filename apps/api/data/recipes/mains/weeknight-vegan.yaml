- id: berliner-kartoffelsalat-mit-apfel
  title: Berliner Kartoffelsalat mit Apfel
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 700 g festkochende Kartoffeln
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 100 ml Wasser
    - 2 EL Apfelessig
    - 2 TL Senf
    - 2 Prisen Salz
    - 2 Gewürzgurken
    - 1 Apfel
    - 6 Radieschen
    - 1/2 Bund Petersilie
  steps:
    - Die Kartoffeln schälen, in 5 mm dicke Scheiben schneiden und 10 Minuten sanft kochen, sodass sie gar sind, aber nicht zerfallen.
    - Die Zwiebel würfeln und in 1 EL Öl 3 Minuten glasig dünsten. Wasser, Essig, Senf und Salz einrühren, aufkochen und heiß über die abgegossenen Kartoffeln geben.
    - 10 Minuten ziehen lassen. In dieser Zeit Gewürzgurken und Apfel klein würfeln, die Radieschen hobeln und die Petersilie hacken.
    - Alles mit dem übrigen Öl behutsam unterheben und lauwarm essen.
- id: tomatensuppe-mit-reis
  title: Tomatensuppe mit Reis
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 110 g Langkornreis
    - 1 Zwiebel
    - 1 Möhre
    - 2 EL Olivenöl
    - 1 EL Tomatenmark
    - 800 g gehackte Tomaten
    - 250 ml Wasser
    - 1 Lorbeerblatt
    - 1/3 TL Salz
    - 1 TL Zucker
    - 60 ml Sojasahne
    - 4 Zweige Petersilie
  steps:
    - Die Zwiebel würfeln, die Möhre schälen und raspeln. Beides im Öl 4 Minuten dünsten und das Tomatenmark kurz mitrösten.
    - Tomaten, Wasser, Lorbeerblatt und Salz zugeben und zugedeckt 15 Minuten köcheln lassen.
    - Den Reis in einem eigenen Topf 15 Minuten körnig kochen und abgießen.
    - Das Lorbeerblatt herausfischen, die Suppe mit Sojasahne und Zucker fein pürieren. Den Reis in die Teller geben, die Suppe darüberschöpfen und mit gehackter Petersilie bestreuen.
- id: holsteiner-ruebenmus
  title: Holsteiner Rübenmus
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g Steckrübe
    - 2 Möhren
    - 350 g mehligkochende Kartoffeln
    - 300 ml Wasser
    - 1/3 TL Salz
    - 2 Zwiebeln
    - 3 EL Rapsöl
    - 30 g Sonnenblumenkerne
    - 1/2 TL geräuchertes Paprikapulver
    - 1 Prise Muskat
  steps:
    - Steckrübe, Möhren und Kartoffeln schälen und 1 cm groß würfeln. Mit Wasser und Salz zugedeckt 18 Minuten kochen, bis sich die Rübe leicht zerdrücken lässt.
    - Die Zwiebeln in Streifen schneiden und in 2 EL Öl 10 Minuten braun braten. Die Sonnenblumenkerne 2 Minuten mitrösten und alles mit dem Paprikapulver bestäuben.
    - Das Gemüse abgießen und das Kochwasser auffangen. Mit dem übrigen Öl und dem Muskat stampfen und so viel Kochwasser zugeben, dass ein saftiges Mus entsteht.
    - Die rauchigen Zwiebeln auf dem Mus verteilen.
- id: raeuchertofu-mit-imbiss-currysauce
  title: Räuchertofu mit Imbiss-Currysauce
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 2 EL Tomatenmark
    - 3 TL Currypulver
    - 120 ml Apfelsaft
    - 250 g gehackte Tomaten
    - 1 EL Apfelessig
    - 1 TL Zucker
    - 1 Prise Cayennepfeffer
    - 250 g Räuchertofu
    - 2 Brötchen
  steps:
    - Die Zwiebel hacken und in 2 TL Öl 3 Minuten dünsten. Tomatenmark und 2 TL Currypulver 1 Minute mitrösten und mit dem Apfelsaft ablöschen.
    - Tomaten, Essig, Zucker und Cayennepfeffer einrühren, offen 10 Minuten dick einkochen und glatt pürieren.
    - Den Räuchertofu in daumendicke Stangen und diese in Scheiben schneiden. Im übrigen Öl 7 Minuten rundum knusprig braten.
    - Mit der Sauce übergießen, das restliche Currypulver darüberstäuben und die Brötchen dazulegen.
- id: kidneybohnen-frikadellen-mit-moehrensalat
  title: Kidneybohnen-Frikadellen mit Möhrensalat
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 250 g gekochte Kidneybohnen
    - 1 Zwiebel
    - 60 g zarte Haferflocken
    - 1 EL geschrotete Leinsamen
    - 2 EL Wasser
    - 2 TL Senf
    - 2 TL getrockneter Majoran
    - 1 TL Paprikapulver
    - 2 Prisen Salz
    - 3 EL Rapsöl
    - 350 g Möhren
    - 1 Orange
  steps:
    - Die Bohnen abspülen, gut abtropfen lassen und mit der Gabel zerdrücken. Die Zwiebel sehr fein würfeln.
    - Beides mit Haferflocken, Leinsamen, Wasser, Senf, Majoran, Paprikapulver und Salz kräftig verkneten und 8 Minuten quellen lassen.
    - Die Möhren schälen und raspeln. Eine Hälfte der Orange darüber auspressen, die andere schälen, würfeln und mit 1 EL Öl untermischen.
    - Aus der Bohnenmasse 6 flache Taler formen und im übrigen Öl bei mittlerer Hitze 5 Minuten pro Seite braten, bis sie eine dunkle Kruste haben. Mit den Möhren anrichten.
- id: sauerkraut-kartoffel-pfanne
  title: Sauerkraut-Kartoffel-Pfanne
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 650 g festkochende Kartoffeln
    - 3 EL Rapsöl
    - 1 Zwiebel
    - 1 Apfel
    - 250 g Sauerkraut
    - 1/2 TL Kümmel
    - 1 TL getrockneter Majoran
    - 2 Prisen Pfeffer
    - 120 g Sojajoghurt
    - 1/2 Bund Schnittlauch
  steps:
    - Die Kartoffeln schälen, 1,5 cm groß würfeln und trocken tupfen. In 2 EL Öl zugedeckt bei mittlerer Hitze 10 Minuten braten, dann offen 8 Minuten, bis sie gar und knusprig sind.
    - Zwiebel und Apfel in dünne Spalten schneiden und in einer zweiten Pfanne im restlichen Öl 4 Minuten anbraten.
    - Das Sauerkraut ausdrücken, zerzupfen und mit dem Kümmel 7 Minuten mitbraten, bis es leicht bräunt.
    - Das Kraut unter die Kartoffeln heben und mit Majoran und Pfeffer würzen. Den Schnittlauch in den Sojajoghurt schneiden und dazu reichen.
- id: bauerntopf-mit-sojahack
  title: Bauerntopf mit Sojahack
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 70 g Sojagranulat
    - 400 g festkochende Kartoffeln
    - 2 rote Paprika
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 2 EL Tomatenmark
    - 2 TL Paprikapulver
    - 450 ml Wasser
    - 1/3 TL Salz
    - 200 g gehackte Tomaten
    - 1 TL getrockneter Majoran
  steps:
    - Das Sojagranulat mit kochendem Wasser übergießen und 5 Minuten quellen lassen. Kartoffeln und Zwiebel schälen und wie die Paprika 1,5 cm groß würfeln.
    - Das Granulat fest ausdrücken und mit der Zwiebel im Öl 5 Minuten kräftig anbraten. Tomatenmark und Paprikapulver kurz mitrösten.
    - Kartoffeln, Paprika, das abgemessene Wasser und das Salz zugeben und zugedeckt 14 Minuten kochen, bis die Kartoffeln weich sind.
    - Tomaten und Majoran einrühren und offen noch 4 Minuten sämig köcheln lassen.
- id: suesssaure-linsen-mit-backpflaumen
  title: Süßsaure Linsen mit Backpflaumen
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Zwiebel
    - 2 Möhren
    - 250 g festkochende Kartoffeln
    - 2 EL Rapsöl
    - 400 ml Wasser
    - 1 Lorbeerblatt
    - 70 g Backpflaumen
    - 400 g Linsen aus der Dose
    - 2 EL Rotweinessig
    - 1 TL Zuckerrübensirup
    - 1 Prise Salz
    - 2 Prisen Pfeffer
  steps:
    - Zwiebel, Möhren und Kartoffeln schälen, knapp 1 cm groß würfeln und im Öl 3 Minuten anschwitzen.
    - Das Wasser und das Lorbeerblatt zufügen und zugedeckt 10 Minuten kochen.
    - Die Backpflaumen vierteln, die Linsen abspülen. Beides in den Topf geben und 5 Minuten köcheln lassen, bis die Pflaumen weich werden und die Flüssigkeit binden.
    - Das Lorbeerblatt entfernen und mit Essig, Sirup, Salz und Pfeffer so abschmecken, dass sich Süße und Säure die Waage halten.
- id: haferflockensuppe-mit-suppengemuese
  title: Haferflockensuppe mit Suppengemüse
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 1 Bund Suppengrün
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 100 g kernige Haferflocken
    - 950 ml Wasser
    - 1/3 TL Salz
    - 1 Prise Muskat
    - 2 Zweige Liebstöckel
    - 20 g Kürbiskerne
  steps:
    - Das Suppengrün putzen. Die Wurzeln und die Knolle grob raspeln, den Lauch und die Zwiebel fein schneiden.
    - Die Haferflocken im Öl bei mittlerer Hitze 3 Minuten rösten, bis sie goldbraun sind. Das Gemüse zugeben und 3 Minuten mitdünsten.
    - Mit dem Wasser aufgießen, Salz und Muskat einrühren und 10 Minuten leise köcheln lassen, bis die Suppe leicht gebunden ist.
    - Liebstöckel und Kürbiskerne hacken und über die Teller streuen.
- id: buchstabensuppe-mit-buntem-gemuese
  title: Buchstabensuppe mit buntem Gemüse
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 1 Zwiebel
    - 2 Möhren
    - 1/2 Kohlrabi
    - 2 EL Rapsöl
    - 1 TL Tomatenmark
    - 1 l Wasser
    - 1/3 TL Salz
    - 1 Lorbeerblatt
    - 120 g Buchstabennudeln ohne Ei
    - 150 g TK-Erbsen
    - 1 EL Hefeflocken
    - 1/2 Bund Schnittlauch
  steps:
    - Zwiebel, Möhren und Kohlrabi schälen und erbsenklein würfeln. Im Öl 5 Minuten anbraten, bis sich ein goldener Bodensatz bildet, und das Tomatenmark einrühren.
    - Mit dem Wasser ablöschen, Salz und Lorbeerblatt zugeben und 5 Minuten kochen.
    - Nudeln und Erbsen einstreuen und 6 Minuten mitgaren, dabei ab und zu umrühren.
    - Das Lorbeerblatt herausnehmen, die Suppe mit den Hefeflocken würzen und den Schnittlauch in Röllchen daraufgeben.
- id: panierte-austernpilze-mit-vogerlsalat
  title: Panierte Austernpilze mit Vogerlsalat
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 300 g festkochende Kartoffeln
    - 250 g Austernpilze
    - 50 g Weizenmehl
    - 100 ml Wasser
    - 1/4 TL Salz
    - 1/2 TL Paprikapulver
    - 70 g Semmelbrösel
    - 4 EL Rapsöl
    - 100 g Vogerlsalat
    - 2 EL Apfelessig
    - 1 EL Kürbiskernöl
    - 1/2 Zitrone
  steps:
    - Die Kartoffeln schälen, in Scheiben schneiden und 10 Minuten kochen. Abgießen und warm mit dem Essig und der Hälfte vom Salz mischen.
    - Mehl, Wasser, Paprikapulver und das übrige Salz zu einem dünnen Teig rühren. Die Austernpilze flach drücken, eintauchen und in den Semmelbröseln wenden.
    - In zwei Portionen im Rapsöl bei mittlerer Hitze 3 bis 4 Minuten je Seite backen und dabei andrücken, bis sie goldbraun und durchgegart sind.
    - Den Vogerlsalat waschen und mit dem Kürbiskernöl unter die Kartoffeln heben. Die Pilze mit Spalten der Zitrone dazulegen.
- id: champignonpfanne-mit-knoblauchsauce
  title: Champignonpfanne mit Knoblauchsauce
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 600 g kleine Champignons
    - 2 Zwiebeln
    - 2 EL Rapsöl
    - 2 TL Paprikapulver
    - 1 TL getrockneter Thymian
    - 2 Prisen Salz
    - 150 g Sojajoghurt
    - 25 g Cashewmus
    - 1 Knoblauchzehe
    - 1 TL Zitronensaft
    - 1/2 Bund Petersilie
    - 120 g Baguette
  steps:
    - Die Champignons abreiben und nur die größeren halbieren. Die Zwiebeln in Streifen schneiden.
    - Die Pilze in einer großen Pfanne im Öl bei starker Hitze 6 Minuten braten. Die Zwiebeln zugeben und bei mittlerer Hitze 8 Minuten weiterbraten, bis alles braun glänzt.
    - Unterdessen den Knoblauch pressen, die Petersilie hacken und beides mit Sojajoghurt, Cashewmus und Zitronensaft verrühren.
    - Die Pilze mit Paprikapulver, Thymian und Salz würzen und noch 1 Minute schwenken. In Schalen füllen, die kalte Sauce darüberlöffeln und das Baguette dazu brechen.
- id: rote-bete-groestl-mit-kren
  title: Rote-Bete-Gröstl mit Kren
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 550 g Drillinge
    - 350 g vorgegarte Rote Bete
    - 1 rote Zwiebel
    - 2 EL Rapsöl
    - 1/2 TL Kümmel
    - 1/4 TL Salz
    - 1 EL Apfelessig
    - 30 g Walnüsse
    - 15 g frischer Meerrettich
    - 4 Zweige Petersilie
  steps:
    - Die Drillinge waschen, vierteln und 10 Minuten vorkochen. Abgießen und trocken dampfen lassen.
    - Die Rote Bete abtupfen und wie die Zwiebel in Spalten schneiden.
    - Die Drillinge im Öl bei kräftiger Hitze 7 Minuten braun braten. Zwiebel, Kümmel und die zerbrochenen Walnüsse 3 Minuten mitrösten.
    - Die Rote Bete zugeben, 3 Minuten heiß werden lassen und mit Salz und Essig würzen. Den Meerrettich schälen und am Tisch darüberreiben, die Petersilie dazuzupfen.
- id: kuerbisgulasch-mit-hirse
  title: Kürbisgulasch mit Hirse
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 2 Zwiebeln
    - 500 g Hokkaidokürbis
    - 1 Knoblauchzehe
    - 2 EL Rapsöl
    - 2 EL Tomatenmark
    - 1 EL Paprikapulver
    - 1/2 TL Kümmel
    - 600 ml Wasser
    - 1/3 TL Salz
    - 120 g Hirse
    - 1 TL getrockneter Majoran
    - 2 TL Apfelessig
  steps:
    - Die Zwiebeln fein würfeln und im Öl 7 Minuten goldgelb braten. Derweil den Kürbis entkernen und mit Schale 3 cm groß würfeln, den Knoblauch mit dem Kümmel hacken.
    - Tomatenmark, Paprikapulver und die Knoblauchmischung zu den Zwiebeln rühren und sofort 350 ml Wasser angießen. Kürbis und Salz zugeben und zugedeckt 14 Minuten schmoren.
    - Die Hirse heiß abspülen, mit dem übrigen Wasser zugedeckt 7 Minuten köcheln und neben dem Herd 10 Minuten quellen lassen.
    - Ein paar Kürbiswürfel in der Sauce zerdrücken, mit Majoran und Essig abschmecken und zur aufgelockerten Hirse servieren.
- id: schneller-gruenkohltopf-mit-hafer
  title: Schneller Grünkohltopf mit Hafer
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 2 Zwiebeln
    - 2 EL Rapsöl
    - 450 g TK-Grünkohl
    - 450 ml Wasser
    - 400 g festkochende Kartoffeln
    - 2 Prisen Piment
    - 2 Prisen Salz
    - 25 g kernige Haferflocken
    - 150 g Räuchertofu
    - 2 TL Senf
  steps:
    - Die Zwiebeln würfeln und in 1 EL Öl 3 Minuten anbraten. Den gefrorenen Grünkohl mit Wasser, Piment und Salz zugeben und zugedeckt aufkochen.
    - Die Kartoffeln schälen, 2 cm groß würfeln und mit den Haferflocken unter den Kohl rühren. Bei mäßiger Hitze 18 Minuten schmoren und gelegentlich umrühren.
    - Den Räuchertofu klein würfeln und im übrigen Öl 6 Minuten kross braten.
    - Sobald die Kartoffeln weich sind, den Senf in den Kohl rühren und den Tofu darüberstreuen.
- id: gruenkernpfanne-mit-paprika
  title: Grünkernpfanne mit Paprika
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 150 g Grünkernschrot
    - 300 ml Wasser
    - 1/3 TL Salz
    - 2 rote Paprika
    - 1 Zwiebel
    - 1 Knoblauchzehe
    - 3 EL Rapsöl
    - 1 EL Tomatenmark
    - 1 TL getrockneter Thymian
    - 120 g Sojajoghurt
    - 2 Prisen Pfeffer
  steps:
    - Den Grünkernschrot im trockenen Topf 2 Minuten anrösten. Wasser und Salz zugeben und zugedeckt bei kleinster Hitze 12 Minuten quellen lassen, dann offen ausdampfen lassen.
    - Paprika und Zwiebel in Streifen schneiden, den Knoblauch hacken. In einer großen Pfanne in 1 EL Öl 6 Minuten braten und herausnehmen.
    - Den Grünkern im restlichen Öl 6 Minuten krümelig und braun braten. Tomatenmark und Thymian einrühren und das Gemüse wieder untermischen.
    - Mit Pfeffer würzen und mit einem großen Klecks Sojajoghurt servieren.
- id: graupensalat-mit-gurke-und-dill
  title: Graupensalat mit Gurke und Dill
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 150 g Perlgraupen
    - 120 g TK-Erbsen
    - 1 Salatgurke
    - 1/4 TL Salz
    - 2 Frühlingszwiebeln
    - 1 Bund Dill
    - 2 EL Weißweinessig
    - 1 TL Senf
    - 1 TL Ahornsirup
    - 2 EL Rapsöl
    - 25 g Sonnenblumenkerne
  steps:
    - Die Graupen in reichlich Wasser 22 bis 25 Minuten bissfest kochen und die Erbsen die letzten 3 Minuten mitgaren.
    - Die Gurke längs halbieren, entkernen, in dünne Scheiben schneiden und mit dem Salz mischen. Frühlingszwiebeln und Dill fein schneiden, die Sonnenblumenkerne ohne Fett anrösten.
    - Essig, Senf, Ahornsirup und Öl verschlagen und die Gurke samt ihrem Saft hineingeben.
    - Graupen und Erbsen im Sieb kalt abbrausen, bis nichts mehr klebt, und gut abschütteln. Mit Dill und Frühlingszwiebeln unterheben und die Kerne aufstreuen.
- id: brotzeitsalat-mit-raeuchertofu
  title: Brotzeitsalat mit Räuchertofu
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 250 g Räuchertofu
    - 1 rote Zwiebel
    - 2 Gewürzgurken
    - 1 Bund Radieschen
    - 60 ml Wasser
    - 3 EL Weißweinessig
    - 1 TL süßer Senf
    - 2 EL Rapsöl
    - 2 Prisen Pfeffer
    - 1/2 Bund Schnittlauch
    - 3 Scheiben Roggenbrot
  steps:
    - Den Räuchertofu erst in sehr dünne Scheiben, dann in Streifen schneiden. Die Zwiebel in feine Ringe hobeln.
    - Wasser und Essig kurz erhitzen, mit Senf, Öl und Pfeffer verquirlen und warm über Tofu und Zwiebel gießen. 15 Minuten durchziehen lassen.
    - Gewürzgurken und Radieschen in Stifte schneiden und untermengen.
    - Dick mit Schnittlauch bestreuen und mit dem Roggenbrot auf den Tisch stellen.
- id: abendbrot-mit-linsenaufstrich
  title: Abendbrot mit Linsenaufstrich
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, sandwich]
  ingredients:
    - 1 Schalotte
    - 2 EL Olivenöl
    - 90 g rote Linsen
    - 200 ml Wasser
    - 1 EL Tomatenmark
    - 1/2 TL geräuchertes Paprikapulver
    - 2 TL Zitronensaft
    - 2 Prisen Salz
    - 1 Fenchel
    - 150 g Kirschtomaten
    - 4 Scheiben Roggenbrot
    - 10 g Kresse
  steps:
    - Die Schalotte würfeln und in 1 EL Öl 2 Minuten dünsten. Die abgespülten Linsen mit dem Wasser zugeben und zugedeckt 12 Minuten köcheln lassen, bis sie zerfallen und trocken sind.
    - Mit Tomatenmark, Paprikapulver, Zitronensaft, Salz und dem übrigen Öl pürieren. Auf einem Teller ausstreichen und 10 Minuten abkühlen lassen, dabei wird die Masse streichfest.
    - Den Fenchel in dünne Spalten schneiden und die Tomaten halbieren.
    - Das Brot fingerdick bestreichen, mit der Kresse bestreuen und das rohe Gemüse dazu knabbern.
- id: tomatenbrot-mit-wachsbohnensalat
  title: Tomatenbrot mit Wachsbohnensalat
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, sandwich]
  ingredients:
    - 400 g Wachsbohnen
    - 2 Zweige Bohnenkraut
    - 1 Zwiebel
    - 2 EL Apfelessig
    - 2 EL Rapsöl
    - 1 TL Zucker
    - 2 Prisen Salz
    - 4 Scheiben Roggenbrot
    - 30 g Cashewmus
    - 3 Tomaten
    - 2 Prisen Pfeffer
  steps:
    - Die Wachsbohnen putzen, halbieren und mit dem Bohnenkraut 12 bis 14 Minuten sprudelnd kochen, bis sie ganz gar sind.
    - Die Zwiebel fein würfeln und die Hälfte mit Essig, Öl, Zucker und 1 Prise Salz verrühren. Die abgegossenen Bohnen heiß darin wenden und 8 Minuten ziehen lassen.
    - Das Brot dünn mit Cashewmus bestreichen und dachziegelartig mit den in Scheiben geschnittenen Tomaten belegen.
    - Die restliche Zwiebel, das übrige Salz und den Pfeffer darüberstreuen und den lauwarmen Salat dazu essen.
- id: rohkostteller-mit-walnussbrot
  title: Rohkostteller mit Walnussbrot
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 2 Möhren
    - 200 g Rote Bete
    - 150 g Knollensellerie
    - 1 Apfel
    - 3 EL Zitronensaft
    - 2 EL Walnussöl
    - 80 g Sojajoghurt
    - 1 Prise Salz
    - 20 g Rosinen
    - 20 g Hanfsamen
    - 140 g Walnussbrot
  steps:
    - Den Sellerie schälen, fein raspeln und gleich mit Sojajoghurt, Salz und 1 EL Zitronensaft verrühren, damit er hell bleibt.
    - Die Möhren schälen, raspeln und mit den Rosinen, 1 EL Öl und 1 EL Zitronensaft mischen.
    - Zuletzt den Apfel und die geschälte Rote Bete reiben und mit dem restlichen Öl und Zitronensaft anmachen.
    - Die drei Salate nebeneinander auf Teller häufen, mit Hanfsamen bestreuen und das Walnussbrot in Scheiben dazulegen.
- id: gebratener-wirsing-mit-senfbroeseln
  title: Gebratener Wirsing mit Senfbröseln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 600 g Wirsing
    - 3 EL Rapsöl
    - 150 ml Wasser
    - 1 Knoblauchzehe
    - 240 g gekochte weiße Bohnen
    - 80 ml Hafersahne
    - 1 Prise Salz
    - 1 Prise Muskat
    - 35 g Semmelbrösel
    - 2 TL körniger Senf
    - 1 TL Zitronensaft
  steps:
    - Den Wirsing so in 3 cm dicke Spalten schneiden, dass der Strunk die Blätter zusammenhält. In einer großen Pfanne in 2 EL Öl 3 Minuten je Seite dunkel anbraten.
    - Den Knoblauch in Scheiben und das Wasser zugeben und zugedeckt 9 Minuten dünsten, bis sich der Strunk leicht einstechen lässt.
    - Die Semmelbrösel mit dem Senf und dem übrigen Öl verreiben und in einem Pfännchen 4 Minuten knusprig rösten.
    - Die Bohnen abspülen, mit Hafersahne, Salz und Muskat zwischen die Spalten geben und 3 Minuten einköcheln lassen. Mit Zitronensaft beträufeln und die Brösel aufstreuen.
- id: seitan-zwiebel-pfanne-mit-malzbiersauce
  title: Seitan-Zwiebel-Pfanne mit Malzbiersauce
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g festkochende Kartoffeln
    - 200 g Seitan
    - 3 Zwiebeln
    - 2 EL Rapsöl
    - 1 EL Tomatenmark
    - 2 TL Weizenmehl
    - 120 ml Malzbier
    - 150 ml Wasser
    - 1 TL Senf
    - 1 TL Apfelessig
    - 1/2 TL getrockneter Majoran
    - 2 Prisen Pfeffer
  steps:
    - Die Kartoffeln schälen, vierteln und in 18 Minuten gar kochen.
    - Den Seitan in dünne Streifen schneiden, in 1 EL Öl 4 Minuten scharf anbraten und herausnehmen. Die Zwiebeln in Ringe schneiden und im restlichen Öl 9 Minuten bräunen.
    - Tomatenmark und Mehl einrühren, mit Malzbier und Wasser ablöschen und 5 Minuten zu einer dunklen Sauce köcheln lassen.
    - Den Seitan darin erwärmen und mit Senf, Essig, Majoran und Pfeffer würzen. Zu den Kartoffeln anrichten.
- id: wiener-erdaepfelsuppe-mit-pilzen
  title: Wiener Erdäpfelsuppe mit Pilzen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 10 g getrocknete Steinpilze
    - 800 ml Wasser
    - 550 g mehligkochende Kartoffeln
    - 1 Möhre
    - 1 Zwiebel
    - 150 g Champignons
    - 2 EL Rapsöl
    - 1/2 TL Kümmel
    - 2 TL getrockneter Majoran
    - 1/3 TL Salz
    - 100 ml Sojasahne
    - 2 TL Apfelessig
  steps:
    - Die Steinpilze abspülen, zerbröseln und in 200 ml heißem Wasser einweichen. Kartoffeln, Möhre und Zwiebel schälen und 1 cm groß würfeln, die Champignons blättrig schneiden.
    - Zwiebel und Champignons im Öl 5 Minuten anrösten.
    - Kartoffeln, Möhre, die Steinpilze samt Einweichwasser, das übrige Wasser, Kümmel, Majoran und Salz zugeben und 15 Minuten köcheln lassen.
    - Mit dem Stampfer zwei- oder dreimal in den Topf drücken, sodass die Suppe bindet und doch stückig bleibt. Die Sojasahne einrühren und mit dem Essig leicht säuerlich abschmecken.
- id: wurzelgemuesepfanne-mit-haselnuessen
  title: Wurzelgemüsepfanne mit Haselnüssen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 110 g Buchweizen
    - 250 g Pastinaken
    - 2 Möhren
    - 150 g Knollensellerie
    - 2 EL Rapsöl
    - 100 ml Apfelsaft
    - 4 Zweige Thymian
    - 1/3 TL Salz
    - 30 g Haselnüsse
    - 1 EL Apfelessig
  steps:
    - Pastinaken, Möhren und Sellerie schälen und in bleistiftdicke Stifte schneiden. Die Haselnüsse grob hacken, in einer großen Pfanne trocken anrösten und herausnehmen.
    - Den Buchweizen heiß abspülen, 12 Minuten in reichlich Wasser köcheln lassen und abgießen.
    - Währenddessen das Gemüse im Öl 6 Minuten anbraten. Apfelsaft, Thymian und Salz zugeben, zugedeckt 5 Minuten dünsten und offen einkochen lassen, bis die Stifte glänzen.
    - Den Buchweizen und den Essig untermischen und die Nüsse darüberstreuen.
- id: schwammerlreis-mit-petersilie
  title: Schwammerlreis mit Petersilie
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 150 g Langkornreis
    - 300 ml Wasser
    - 1/3 TL Salz
    - 1 Lorbeerblatt
    - 200 g Kräuterseitlinge
    - 250 g braune Champignons
    - 1 Knoblauchzehe
    - 1 Bund Petersilie
    - 2 Prisen Pfeffer
    - 2 TL Zitronensaft
  steps:
    - Die Zwiebel würfeln und in 1 EL Öl 3 Minuten anschwitzen. Reis, Wasser, Lorbeerblatt und die Hälfte vom Salz zugeben und zugedeckt bei kleiner Hitze 17 Minuten dünsten.
    - Kräuterseitlinge und Champignons putzen und in grobe Stücke schneiden. Im übrigen Öl bei starker Hitze 8 Minuten braten, bis ihr Saft verdampft ist und sie bräunen.
    - Knoblauch und Petersilie hacken, 1 Minute mitschwenken und mit Pfeffer, Zitronensaft und dem restlichen Salz würzen.
    - Den Reis ohne das Lorbeerblatt in die Pfanne geben und locker durchmischen, damit er den Bratsatz aufnimmt.
- id: rote-bete-nach-hausfrauenart
  title: Rote Bete nach Hausfrauenart
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 600 g kleine Kartoffeln
    - 300 g vorgegarte Rote Bete
    - 1 Apfel
    - 1 Zwiebel
    - 2 Gewürzgurken
    - 200 g Sojajoghurt
    - 100 ml Sojasahne
    - 1 EL Apfelessig
    - 2 Prisen Salz
    - 1 Prise Piment
    - 1/2 Bund Dill
  steps:
    - Die Kartoffeln waschen und ungeschält 20 Minuten kochen.
    - Die Zwiebel in dünne Halbringe schneiden, mit kochendem Wasser überbrühen und abtropfen lassen. Rote Bete, Apfel und Gewürzgurken in feine Scheibchen schneiden.
    - Sojajoghurt, Sojasahne, Essig, Salz, Piment und den gehackten Dill verrühren. Alles Geschnittene unterheben und 10 Minuten durchziehen lassen.
    - Die Kartoffeln pellen und heiß zu dem kalten Salat essen.
- id: spitzkohlsalat-mit-knusperlinsen
  title: Spitzkohlsalat mit Knusperlinsen
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 450 g Spitzkohl
    - 2 Prisen Salz
    - 2 EL Apfelessig
    - 1 TL Ahornsirup
    - 3 EL Rapsöl
    - 300 g Linsen aus der Dose
    - 1/2 TL Kümmel
    - 1/2 TL geräuchertes Paprikapulver
    - 1 Birne
    - 25 g Kürbiskerne
  steps:
    - Den Spitzkohl in haarfeine Streifen schneiden und mit dem Salz 2 Minuten weich kneten. Essig, Ahornsirup und 1 EL Öl untermischen.
    - Die Linsen abspülen und auf einem Küchentuch gründlich trocknen.
    - Im restlichen Öl bei mittlerer bis starker Hitze 9 Minuten braten, bis sie in der Pfanne rascheln. Kürbiskerne und Kümmel 2 Minuten mitrösten und neben dem Herd mit Paprikapulver würzen.
    - Die Birne in Stifte schneiden, unter den Kohl heben und die heißen Linsen erst beim Servieren darübergeben.
- id: rosenkohlcremesuppe-mit-roestblaettchen
  title: Rosenkohlcremesuppe mit Röstblättchen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 450 g Rosenkohl
    - 350 g mehligkochende Kartoffeln
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 750 ml Wasser
    - 1/3 TL Salz
    - 35 g Mandelmus
    - 1 Prise Muskat
    - 2 TL Zitronensaft
  steps:
    - Den Rosenkohl putzen, zwei Handvoll schöne Blättchen ablösen und die Röschen halbieren. Kartoffeln und Zwiebel schälen und klein würfeln.
    - Zwiebel und Röschen in 1 EL Öl 3 Minuten anbraten. Kartoffeln, Wasser und Salz zugeben und zugedeckt 13 Minuten kochen, nicht länger, sonst schmeckt der Kohl streng.
    - Die Blättchen im übrigen Öl bei starker Hitze 2 Minuten braten, bis ihre Ränder braun sind.
    - Die Suppe mit dem Mandelmus samtig pürieren, mit Muskat und Zitronensaft abschmecken und die Blättchen daraufsetzen.
- id: broeselnudeln-mit-apfelmus
  title: Bröselnudeln mit Apfelmus
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german, sweet, pasta]
  ingredients:
    - 160 g Bandnudeln ohne Ei
    - 2 EL Rapsöl
    - 40 g Semmelbrösel
    - 20 g gemahlene Haselnüsse
    - 1 EL Zucker
    - 1/2 TL Zimt
    - 1 Prise Salz
    - 250 g Apfelmus
  steps:
    - Die Bandnudeln 9 Minuten weich kochen und abgießen.
    - Das Öl in einer großen Pfanne erwärmen. Semmelbrösel und Haselnüsse darin bei mittlerer Hitze 4 Minuten unter ständigem Rühren goldbraun rösten.
    - Zucker, Zimt und Salz einstreuen, die Pfanne vom Herd nehmen und die noch feuchten Nudeln darin wälzen, bis sie rundum bedeckt sind.
    - Sofort mit dem kalten Apfelmus servieren.
- id: erbsenbratlinge-mit-radieschensalat
  title: Erbsenbratlinge mit Radieschensalat
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g TK-Erbsen
    - 2 Frühlingszwiebeln
    - 80 g Kichererbsenmehl
    - 1/3 TL Salz
    - 1/2 TL Zitronenschale
    - 3 EL Rapsöl
    - 2 Bund Radieschen
    - 100 g Sojajoghurt
    - 1 EL Zitronensaft
    - 1/2 Bund Schnittlauch
  steps:
    - Die Erbsen 3 Minuten kochen, gut abtropfen lassen und mit dem Stabmixer nur grob zerkleinern.
    - Die Frühlingszwiebeln fein schneiden und mit Kichererbsenmehl, Zitronenschale und zwei Dritteln vom Salz unterkneten. Mit nassen Händen 8 dünne Taler formen.
    - In einer großen Pfanne im Öl bei mittlerer Hitze 5 Minuten pro Seite braten, bis sie gebräunt und auch in der Mitte fest sind.
    - Die Radieschen hobeln und mit Sojajoghurt, Zitronensaft, dem restlichen Salz und dem geschnittenen Schnittlauch mischen. Zu den Talern reichen.
- id: moehren-in-petersiliensauce
  title: Möhren in Petersiliensauce
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g festkochende Kartoffeln
    - 500 g Möhren
    - 1 Schalotte
    - 1 EL Rapsöl
    - 250 ml Wasser
    - 1/3 TL Salz
    - 45 g Cashewmus
    - 1 TL Maisstärke
    - 1 Bund Petersilie
    - 2 TL Zitronensaft
    - 1 Prise Muskat
  steps:
    - Die Kartoffeln schälen, in Stücke schneiden und 18 Minuten kochen.
    - Die Möhren schälen und schräg in Scheiben schneiden, die Schalotte würfeln. Im Öl 2 Minuten andünsten, 200 ml Wasser und das Salz zugeben und zugedeckt 9 Minuten bissfest garen.
    - Cashewmus und Stärke mit dem restlichen kalten Wasser glatt rühren, zu den Möhren gießen und 1 Minute cremig kochen.
    - Die Petersilie sehr fein hacken und mit Zitronensaft und Muskat erst neben dem Herd einrühren, damit sie grün bleibt. Über die Kartoffeln geben.
- id: lauwarmer-blumenkohlsalat
  title: Lauwarmer Blumenkohlsalat
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 110 g Quinoa
    - 600 g Blumenkohl
    - 1 Schalotte
    - 3 EL Weißweinessig
    - 1 TL Senf
    - 1 TL Zucker
    - 1/4 TL Salz
    - 2 EL Rapsöl
    - 1 Bund Schnittlauch
    - 25 g Mandelblättchen
  steps:
    - Die Quinoa gründlich abspülen, 15 Minuten kochen und in einem feinen Sieb abtropfen lassen.
    - Den Blumenkohl in kleine Röschen teilen und 5 Minuten bissfest garen. Die Mandelblättchen in einer trockenen Pfanne hellbraun rösten.
    - Die Schalotte fein würfeln und mit 4 EL heißem Kochwasser, Essig, Senf, Zucker, Salz und Öl verrühren. Die heißen Röschen darin 8 Minuten marinieren.
    - Die Quinoa und den fein geschnittenen Schnittlauch unterheben und die Mandeln darüberstreuen.
- id: nudeln-mit-kohlrabi-und-blaetterpesto
  title: Nudeln mit Kohlrabi und Blätterpesto
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 1 Kohlrabi
    - 50 g Kohlrabiblätter
    - 30 g Sonnenblumenkerne
    - 1 Knoblauchzehe
    - 3 EL Olivenöl
    - 1 EL Hefeflocken
    - 1 EL Zitronensaft
    - 1/3 TL Salz
    - 180 g Hartweizennudeln
  steps:
    - Die Sonnenblumenkerne in einer Pfanne ohne Fett rösten und in einen Mixbecher geben. Die Kohlrabiblätter von den Stielen streifen, 1 Minute in kochendes Wasser tauchen und kalt abspülen.
    - Die Nudeln im selben Wasser 10 Minuten kochen. Den Kohlrabi schälen, 1 cm groß würfeln und in 1 EL Öl 8 Minuten goldbraun braten.
    - Blätter und Kerne mit Knoblauch, Hefeflocken, Zitronensaft, Salz, dem übrigen Öl und einer kleinen Kelle Kochwasser pürieren.
    - Die abgegossenen Nudeln in der Pfanne mit den Würfeln und der grünen Paste mischen, ohne sie weiter zu erhitzen.
- id: marinierter-spargel-mit-tomatenvinaigrette
  title: Marinierter Spargel mit Tomatenvinaigrette
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 550 g Drillinge
    - 700 g weißer Spargel
    - 2 Tomaten
    - 1 Schalotte
    - 1/2 Bund Kerbel
    - 2 EL Weißweinessig
    - 1 TL Zucker
    - 1/3 TL Salz
    - 3 EL Rapsöl
    - 20 g Pinienkerne
  steps:
    - Die Drillinge abbürsten und 20 Minuten in der Schale kochen.
    - Den Spargel schälen, die Enden abschneiden und die Stangen in wenig Wasser 10 Minuten garen, bis sie sich auf der Gabel leicht biegen.
    - Tomaten und Schalotte sehr fein würfeln, den Kerbel hacken. Mit Essig, Zucker, Salz, Öl und 3 EL Kochwasser vom Spargel verrühren.
    - Die heißen Stangen auf einer Platte damit übergießen und 8 Minuten ziehen lassen. Die Pinienkerne trocken anrösten, aufstreuen und die Drillinge dazu reichen.
- id: zucchini-kartoffel-pfanne-mit-kraeuterdip
  title: Zucchini-Kartoffel-Pfanne mit Kräuterdip
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 600 g festkochende Kartoffeln
    - 3 EL Olivenöl
    - 2 Zucchini
    - 1 Zwiebel
    - 1 Knoblauchzehe
    - 1 TL getrocknetes Bohnenkraut
    - 1/3 TL Salz
    - 150 g Seidentofu
    - 1 EL Zitronensaft
    - 1/2 Bund Basilikum
  steps:
    - Die Kartoffeln schälen, in 3 mm dünne Scheiben hobeln und abtrocknen. In einer großen Pfanne in 2 EL Öl zugedeckt 12 Minuten braten und zweimal wenden.
    - Die Zucchini in Halbmonde und die Zwiebel in Streifen schneiden. Zugeben und offen bei stärkerer Hitze 9 Minuten mitbraten, bis alles gar und gebräunt ist.
    - Den Seidentofu mit Knoblauch, Basilikum, Zitronensaft, dem übrigen Öl und der Hälfte vom Salz glatt mixen.
    - Die Pfanne mit Bohnenkraut und dem restlichen Salz würzen und den Dip dazustellen.
- id: schaschlikpfanne-mit-tempeh
  title: Schaschlikpfanne mit Tempeh
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 110 g Langkornreis
    - 200 g Tempeh
    - 2 EL Rapsöl
    - 2 Zwiebeln
    - 1 grüne Paprika
    - 1 rote Paprika
    - 2 TL Paprikapulver
    - 1/2 TL Currypulver
    - 250 g passierte Tomaten
    - 120 ml Wasser
    - 1 EL Apfelessig
    - 2 TL Zucker
    - 1/4 TL Salz
  steps:
    - Den Reis 16 Minuten kochen, abgießen und zugedeckt warm halten. Tempeh, Zwiebeln und beide Paprika in 2 cm große Stücke schneiden.
    - Den Tempeh im Öl 5 Minuten rundum braun braten. Das Gemüse zugeben und 4 Minuten scharf mitbraten.
    - Paprikapulver, Currypulver und Zucker darüberstreuen, kurz durchrühren und Tomaten, Wasser und Salz zufügen. Zugedeckt 10 Minuten schmoren, bis die Zwiebeln weich sind.
    - Mit dem Essig pikant abschmecken und auf dem Reis anrichten.
- id: apfelreis-mit-mandeln
  title: Apfelreis mit Mandeln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 140 g Langkornreis
    - 250 ml Wasser
    - 150 ml Apfelsaft
    - 1 Zimtstange
    - 1 Prise Salz
    - 3 Äpfel
    - 20 g Rosinen
    - 35 g Mandelstifte
    - 2 TL Zucker
    - 1 TL Zitronensaft
  steps:
    - Den Reis mit Wasser, Apfelsaft, Zimtstange und Salz aufkochen und zugedeckt bei kleiner Hitze 10 Minuten garen.
    - Die Äpfel schälen, entkernen und würfeln. Mit den Rosinen unterheben und weitere 12 Minuten dünsten, bis der Reis weich ist und die Äpfel zu zerfallen beginnen.
    - Die Mandelstifte in einem Pfännchen hell rösten, mit dem Zucker bestreuen und 1 Minute karamellisieren lassen.
    - Die Zimtstange entfernen, den Zitronensaft einrühren und die Mandeln über den warmen Reis bröckeln.
- id: serbische-bohnensuppe
  title: Serbische Bohnensuppe
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, soup]
  ingredients:
    - 2 Zwiebeln
    - 1 Möhre
    - 1 rote Paprika
    - 2 Knoblauchzehen
    - 2 EL Sonnenblumenöl
    - 2 EL Tomatenmark
    - 2 TL geräuchertes Paprikapulver
    - 1 Prise Chiliflocken
    - 550 ml Wasser
    - 480 g gekochte weiße Bohnen
    - 1 TL getrocknetes Bohnenkraut
    - 1 Prise Salz
    - 2 TL Rotweinessig
  steps:
    - Zwiebeln, Möhre und Paprika putzen und klein würfeln. Im Öl 6 Minuten anbraten, bis die Zwiebeln goldgelb sind.
    - Den Knoblauch dazupressen, Tomatenmark, Paprikapulver und Chiliflocken 30 Sekunden mitrösten und das Wasser angießen.
    - Die Bohnen abspülen und ein Viertel davon zu Mus drücken. Alle mit dem Bohnenkraut in den Topf geben und 12 Minuten köcheln lassen, bis die Suppe dick und ziegelrot ist.
    - Mit Salz und Essig abschmecken.
- id: chili-sin-carne-mit-roten-linsen
  title: Chili sin Carne mit roten Linsen
  servings: 4
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, soup, spicy]
  ingredients:
    - 2 Zwiebeln
    - 3 Knoblauchzehen
    - 1 rote Chilischote
    - 2 grüne Paprika
    - 4 EL Olivenöl
    - 3 TL Kreuzkümmel
    - 1 EL Paprikapulver
    - 200 g rote Linsen
    - 650 ml Wasser
    - 800 g gehackte Tomaten
    - 250 g gekochte Kidneybohnen
    - 140 g Mais
    - 2 TL Kakaopulver
    - 1/2 TL Salz
    - 2 EL Limettensaft
  steps:
    - Zwiebeln und Paprika würfeln, Knoblauch und Chilischote hacken. In einem großen Topf im Öl 4 Minuten anbraten, dann Kreuzkümmel und Paprikapulver einrühren.
    - Die Linsen abspülen, mit dem Wasser zugeben und zugedeckt 9 Minuten kochen, bis sie fast weich sind.
    - Bohnen und Mais abspülen und mit Tomaten, Kakaopulver und Salz zufügen. Offen 10 Minuten einköcheln lassen und öfter über den Boden rühren.
    - Den Limettensaft erst kurz vor dem Servieren untermischen.
- id: mexikanische-reispfanne
  title: Mexikanische Reispfanne
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 1 rote Zwiebel
    - 1 gelbe Paprika
    - 1 EL Olivenöl
    - 120 g Langkornreis
    - 1 TL Kreuzkümmel
    - 1 TL getrockneter Oregano
    - 1 Prise Cayennepfeffer
    - 200 g gehackte Tomaten
    - 250 ml Wasser
    - 1/4 TL Salz
    - 150 g gekochte schwarze Bohnen
    - 100 g Mais
    - 1/2 Avocado
    - 1/2 Limette
  steps:
    - Zwiebel und Paprika würfeln. Den trockenen Reis in einer tiefen Pfanne im Öl 2 Minuten rösten, dann das Gemüse 3 Minuten mitbraten.
    - Kreuzkümmel, Oregano, Cayennepfeffer, Tomaten, Wasser und Salz einrühren. Zugedeckt bei kleiner Hitze 18 Minuten garen, ohne umzurühren.
    - Bohnen und Mais abspülen, auf dem Reis verteilen und bei geschlossenem Deckel 4 Minuten heiß werden lassen.
    - Alles locker mischen, mit der gewürfelten Avocado belegen und die Limette darüber ausdrücken.
- id: kartoffel-erbsen-curry
  title: Kartoffel-Erbsen-Curry
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 550 g festkochende Kartoffeln
    - 1 Zwiebel
    - 15 g Ingwer
    - 2 EL Rapsöl
    - 1 TL Kreuzkümmel
    - 1/2 TL Kurkuma
    - 350 ml Wasser
    - 1/3 TL Salz
    - 200 g gehackte Tomaten
    - 250 g TK-Erbsen
    - 20 g Cashewmus
    - 1 TL Garam Masala
    - 4 Zweige Koriander
  steps:
    - Die Kartoffeln schälen und 2 cm groß würfeln, Zwiebel und Ingwer fein hacken.
    - Den Kreuzkümmel im heißen Öl 20 Sekunden duften lassen, Zwiebel und Ingwer zugeben und 4 Minuten bräunen. Kartoffeln, Kurkuma, Wasser und Salz zufügen und zugedeckt 12 Minuten kochen.
    - Tomaten, Erbsen und Cashewmus einrühren und offen 7 Minuten köcheln lassen, bis die Sauce an den Kartoffeln haftet.
    - Mit Garam Masala würzen und mit gezupftem Koriander in Schalen füllen.
- id: suesskartoffel-spinat-curry
  title: Süßkartoffel-Spinat-Curry
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 100 g Basmatireis
    - 400 g Süßkartoffeln
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 10 g Ingwer
    - 1 EL Rapsöl
    - 1 EL Currypulver
    - 150 ml Kokosmilch
    - 200 ml Wasser
    - 1/4 TL Salz
    - 200 g Blattspinat
    - 1 EL Limettensaft
  steps:
    - Die Süßkartoffeln schälen und in 2 cm große Würfel schneiden. Zwiebel, Knoblauch und Ingwer hacken und im Öl 3 Minuten dünsten.
    - Das Currypulver kurz mitrösten, dann Süßkartoffeln, Kokosmilch, Wasser und Salz zugeben. Zugedeckt 12 Minuten köcheln lassen, bis die Würfel weich sind.
    - In dieser Zeit den Reis waschen, 10 Minuten kochen und abgießen.
    - Den gewaschenen Spinat portionsweise in die Sauce rühren und 2 Minuten zusammenfallen lassen. Mit Limettensaft abschmecken und zum Reis servieren.
- id: gemuesedoener-mit-sesamsauce
  title: Gemüsedöner mit Sesamsauce
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [middleEastern, sandwich]
  ingredients:
    - 120 g Rotkohl
    - 2 EL Zitronensaft
    - 2 Prisen Salz
    - 1 Zucchini
    - 1 rote Paprika
    - 1 Möhre
    - 1 Zwiebel
    - 2 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 1/2 TL Pul Biber
    - 100 g Sojajoghurt
    - 25 g Tahin
    - 1 Knoblauchzehe
    - 200 g Fladenbrot
  steps:
    - Den Rotkohl fein hobeln und mit 1 EL Zitronensaft und 1 Prise Salz durchkneten.
    - Zucchini, Paprika, Möhre und Zwiebel in dünne Streifen schneiden. Im Öl bei starker Hitze 9 Minuten braten, bis sie dunkle Ränder haben, und mit Kreuzkümmel, Pul Biber und dem übrigen Salz würzen.
    - Sojajoghurt, Tahin, den gepressten Knoblauch und den restlichen Zitronensaft verrühren.
    - Das Fladenbrot in 2 Ecken teilen, in einer trockenen Pfanne 2 Minuten je Seite rösten und Taschen hineinschneiden. Innen mit der Sauce bestreichen und mit Bratgemüse und Kohl füllen.
- id: spaghetti-mit-pesto-rosso
  title: Spaghetti mit Pesto rosso
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 50 g getrocknete Tomaten
    - 120 ml Wasser
    - 200 g Spaghetti ohne Ei
    - 30 g Walnüsse
    - 1 Knoblauchzehe
    - 1 EL Tomatenmark
    - 2 EL Olivenöl
    - 1 TL Balsamico
    - 1 Prise Chiliflocken
    - 2 Prisen Salz
    - 50 g Rucola
  steps:
    - Die getrockneten Tomaten klein schneiden, mit dem kochenden Wasser übergießen und 10 Minuten einweichen.
    - Die Spaghetti 9 Minuten bissfest kochen. Die Walnüsse in einer Pfanne ohne Fett 3 Minuten rösten.
    - Die Tomaten samt Einweichwasser mit Nüssen, Knoblauch, Tomatenmark, Öl, Balsamico, Chiliflocken und Salz zu einer leicht körnigen Paste mixen.
    - Die Nudeln tropfnass im Topf damit vermengen, bis sie gleichmäßig rot sind, und den Rucola unterziehen.
- id: bandnudeln-in-cashewrahm-mit-zuckerschoten
  title: Bandnudeln in Cashewrahm mit Zuckerschoten
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [pasta]
  ingredients:
    - 60 g Cashewkerne
    - 2 Knoblauchzehen
    - 180 ml Wasser
    - 2 EL Hefeflocken
    - 1 EL Zitronensaft
    - 1/3 TL Salz
    - 190 g Bandnudeln ohne Ei
    - 200 g Zuckerschoten
    - 2 Zweige Estragon
    - 2 Prisen Pfeffer
  steps:
    - Die Cashewkerne mit dem geschälten Knoblauch in einem kleinen Topf 12 Minuten weich kochen und abgießen.
    - Die Bandnudeln 8 Minuten garen. Die Zuckerschoten schräg halbieren und die letzten 3 Minuten mitkochen.
    - Kerne und Knoblauch mit dem abgemessenen Wasser, Hefeflocken, Zitronensaft und Salz 2 Minuten mixen, bis nichts mehr körnig ist.
    - Nudeln und Schoten abgießen und mit der Creme im Topf 1 Minute erwärmen, wobei sie rasch andickt. Mit gehacktem Estragon und Pfeffer bestreuen.
- id: kritharaki-topf-mit-oliven-und-aubergine
  title: Kritharaki-Topf mit Oliven und Aubergine
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean, pasta]
  ingredients:
    - 1 Aubergine
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 3 EL Olivenöl
    - 160 g Kritharaki ohne Ei
    - 400 g gehackte Tomaten
    - 400 ml Wasser
    - 2 TL getrockneter Oregano
    - 1 Prise Zimt
    - 2 Prisen Salz
    - 40 g schwarze Oliven
    - 4 Zweige Petersilie
  steps:
    - Die Aubergine 1,5 cm groß würfeln und in einem weiten Topf im Öl 6 Minuten anbraten. Zwiebel und Knoblauch hacken und 2 Minuten mitbraten.
    - Die Kritharaki einstreuen und kurz anrösten. Tomaten, Wasser, Oregano, Zimt und Salz zugeben.
    - Bei kleiner Hitze 14 Minuten köcheln lassen und häufig umrühren, bis die Nudeln weich sind und die Sauce cremig ist.
    - Die Oliven in Ringe schneiden und mit der gehackten Petersilie unterheben.
- id: orangen-tofu-mit-reis
  title: Orangen-Tofu mit Reis
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 120 g Jasminreis
    - 300 g Tofu
    - 3 EL Maisstärke
    - 2 EL Rapsöl
    - 180 ml Orangensaft
    - 1 EL Tamari
    - 1 EL Reisessig
    - 2 TL Ahornsirup
    - 15 g Ingwer
    - 2 Möhren
    - 3 Frühlingszwiebeln
  steps:
    - Den Reis waschen, 12 Minuten kochen, abgießen und zugedeckt ruhen lassen.
    - Von der Stärke 1 TL zurückbehalten. Den Tofu in einem Tuch ausdrücken, in Stücke brechen und im Rest wälzen. Im Öl 8 Minuten rundum knusprig braten und herausnehmen.
    - Die Möhren in dünne Stifte und die Frühlingszwiebeln in Stücke schneiden, den Ingwer reiben. Alles in derselben Pfanne 3 Minuten unter Rühren braten.
    - Orangensaft, Tamari, Essig und Ahornsirup mit der übrigen Stärke verquirlen, angießen und 2 Minuten glänzend einkochen. Den Tofu darin schwenken und sofort auf den Reis geben.
- id: glasnudelsuppe-mit-pak-choi
  title: Glasnudelsuppe mit Pak Choi
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, soup]
  ingredients:
    - 150 g Shiitake
    - 20 g Ingwer
    - 2 Knoblauchzehen
    - 1 EL Rapsöl
    - 900 ml Wasser
    - 1 Sternanis
    - 4 TL Tamari
    - 300 g Pak Choi
    - 250 g Tofu
    - 100 g Glasnudeln
    - 2 TL Sesamöl
    - 1 EL Limettensaft
  steps:
    - Die Shiitake ohne Stiele in Streifen schneiden, Ingwer und Knoblauch in feine Stifte. Im Rapsöl 4 Minuten anbraten.
    - Wasser, Sternanis und Tamari zugeben und zugedeckt 10 Minuten köcheln lassen.
    - Den Pak Choi in breite Streifen und den Tofu in Würfel schneiden. Mit den Glasnudeln in die Suppe geben und 4 Minuten sieden lassen, bis die Nudeln durchsichtig sind.
    - Den Sternanis herausnehmen, die Nudeln mit der Schere kürzen und die Suppe mit Sesamöl und Limettensaft würzen.
- id: griechische-dill-erbsen-in-tomatensauce
  title: Griechische Dill-Erbsen in Tomatensauce
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 4 Frühlingszwiebeln
    - 1 Möhre
    - 300 g festkochende Kartoffeln
    - 3 EL Olivenöl
    - 250 ml Wasser
    - 1/3 TL Salz
    - 2 Tomaten
    - 1 EL Tomatenmark
    - 450 g TK-Erbsen
    - 1 Bund Dill
    - 2 Prisen Pfeffer
  steps:
    - Frühlingszwiebeln und Möhre in Scheiben schneiden, die Kartoffeln schälen und 1,5 cm groß würfeln. Im Öl 3 Minuten andünsten.
    - Wasser und Salz zugeben und zugedeckt 8 Minuten kochen. Die Tomaten halbieren und auf der groben Reibe bis auf die Haut abreiben.
    - Tomaten, Tomatenmark und Erbsen einrühren und offen 13 Minuten schmoren, bis die Kartoffeln weich sind und nur wenig ölige Sauce bleibt.
    - Den Dill hacken, mit dem Pfeffer untermischen und das Gemüse warm, aber nicht kochend heiß essen.
- id: sushi-bowl-mit-mango-und-nori
  title: Sushi-Bowl mit Mango und Nori
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 140 g Sushireis
    - 210 ml Wasser
    - 2 EL Reisessig
    - 1 TL Zucker
    - 150 g Edamame
    - 1/2 Mango
    - 1/2 Salatgurke
    - 6 Radieschen
    - 1 Noriblatt
    - 1 EL Sesam
    - 1 EL Tamari
    - 2 TL Sesamöl
    - 1 EL Limettensaft
  steps:
    - Den Reis waschen, bis nichts Trübes mehr abläuft. Mit dem Wasser aufkochen, zugedeckt bei kleinster Hitze 12 Minuten garen und neben dem Herd 8 Minuten ruhen lassen.
    - Die ausgelösten Edamame 5 Minuten kochen und abschrecken. Die Mango schälen und wie die Gurke würfeln, die Radieschen hobeln.
    - Den Zucker im Essig auflösen, unter den Reis heben und diesen in zwei weiten Schalen 5 Minuten abdampfen lassen.
    - Obst und Gemüse darauf anordnen und mit einer Mischung aus Tamari, Sesamöl und Limettensaft beträufeln. Das Noriblatt in Streifen darüberschneiden und den Sesam aufstreuen.
- id: hummusnudeln-mit-schmortomaten
  title: Hummusnudeln mit Schmortomaten
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [mediterranean, pasta]
  ingredients:
    - 180 g Penne ohne Ei
    - 350 g Kirschtomaten
    - 1 Knoblauchzehe
    - 1 EL Olivenöl
    - 1/2 TL Kreuzkümmel
    - 140 g Hummus
    - 1 EL Zitronensaft
    - 1 Prise Salz
    - 1 Prise Chiliflocken
    - 1/2 Bund Petersilie
  steps:
    - Die Penne 10 Minuten kochen und beim Abgießen 150 ml Kochwasser auffangen.
    - Die ganzen Tomaten im Öl bei kräftiger Hitze 6 Minuten braten, bis sie aufplatzen. Den gehackten Knoblauch, Kreuzkümmel und Salz 1 Minute mitschmoren.
    - Den Hummus im leeren Nudeltopf mit dem Kochwasser und dem Zitronensaft zu einer glatten Sauce rühren und die Penne darin wenden.
    - Die Tomaten mit ihrem Saft darübergeben und mit Chiliflocken und gehackter Petersilie bestreuen.
- id: fencheltopf-mit-borlottibohnen-und-orange
  title: Fencheltopf mit Borlottibohnen und Orange
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean, soup]
  ingredients:
    - 2 Fenchelknollen
    - 1 Zwiebel
    - 250 g festkochende Kartoffeln
    - 3 EL Olivenöl
    - 1 TL Fenchelsamen
    - 1 EL Tomatenmark
    - 450 ml Wasser
    - 2 Prisen Salz
    - 240 g gekochte Borlottibohnen
    - 1 Orange
    - 2 Prisen Pfeffer
  steps:
    - Die Fenchelknollen in Streifen schneiden und das Grün aufheben. Zwiebel und Kartoffeln schälen und klein würfeln.
    - Fenchel und Zwiebel in 2 EL Öl 5 Minuten goldgelb anbraten. Fenchelsamen und Tomatenmark einrühren, Kartoffeln, Wasser und Salz zugeben und zugedeckt 12 Minuten kochen.
    - Die Bohnen abspülen und 3 Minuten mitköcheln lassen. Die Orange auspressen und den Saft neben dem Herd einrühren.
    - Mit Pfeffer und dem gehackten Grün bestreuen und das übrige Öl darüberträufeln.
- id: fruehlingsrollen-pfanne-mit-weisskohl
  title: Frühlingsrollen-Pfanne mit Weißkohl
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 120 g Reisnudeln
    - 200 g Tofu
    - 2 EL Rapsöl
    - 350 g Weißkohl
    - 1 Möhre
    - 2 Knoblauchzehen
    - 10 g Ingwer
    - 100 g Mungbohnensprossen
    - 4 TL Tamari
    - 1 EL Reisessig
    - 1 TL Zucker
    - 1 TL Sesamöl
  steps:
    - Die Reisnudeln 4 Minuten kochen, kalt abspülen und mehrmals durchschneiden. Den Weißkohl fein hobeln, die Möhre raspeln, Knoblauch und Ingwer hacken.
    - Den Tofu zerkrümeln und im Rapsöl bei starker Hitze 6 Minuten goldbraun braten.
    - Kohl, Möhre, Knoblauch und Ingwer 4 Minuten unter Rühren mitbraten. Die abgespülten Sprossen zugeben und 3 Minuten durchgaren.
    - Tamari, Essig, Zucker und Sesamöl verrühren, mit den Nudeln in die Pfanne geben und wenden, bis alles heiß ist.
- id: kuerbiscouscous-mit-datteln
  title: Kürbiscouscous mit Datteln
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 400 g Hokkaidokürbis
    - 1 rote Zwiebel
    - 2 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 1/2 TL Zimt
    - 1 Prise Cayennepfeffer
    - 230 ml Wasser
    - 120 g Couscous
    - 1/3 TL Salz
    - 40 g Datteln
    - 25 g Mandeln
    - 2 EL Zitronensaft
    - 4 Zweige Minze
  steps:
    - Den Kürbis entkernen und ungeschält 1,5 cm groß würfeln, die Zwiebel in Spalten schneiden. Beides im Öl 6 Minuten anbraten.
    - Kreuzkümmel, Zimt und Cayennepfeffer darüberstäuben, 60 ml Wasser angießen und zugedeckt 5 Minuten weich dünsten.
    - Das übrige Wasser mit dem Salz aufkochen, über den Couscous gießen und abgedeckt 5 Minuten quellen lassen. Datteln, Mandeln und Minze grob hacken.
    - Den Couscous mit dem Zitronensaft auflockern und mit allem Gehackten unter den Kürbis heben.
- id: roestbrokkoli-auf-bohnenpueree
  title: Röstbrokkoli auf Bohnenpüree
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 500 g Brokkoli
    - 3 EL Olivenöl
    - 160 ml Wasser
    - 2 Knoblauchzehen
    - 400 g gekochte weiße Bohnen
    - 2 EL Zitronensaft
    - 1 Prise Salz
    - 20 g Haselnüsse
    - 1/2 TL Chiliflocken
  steps:
    - Den Brokkoli in Röschen teilen und diese halbieren. Mit der Schnittfläche nach unten in 2 EL Öl 5 Minuten dunkel anbraten, 60 ml Wasser zugeben und zugedeckt 3 Minuten dämpfen.
    - Den Knoblauch in Scheiben schneiden und in einem Topf im restlichen Öl 1 Minute andünsten. Die abgespülten Bohnen und das übrige Wasser zufügen und 4 Minuten köcheln lassen.
    - Mit 1 EL Zitronensaft fein pürieren und auf zwei Teller streichen.
    - Die Haselnüsse hacken und mit Chiliflocken und Salz 1 Minute offen mit dem Brokkoli rösten. Auf die Bohnen häufen und mit dem restlichen Zitronensaft beträufeln.
- id: avocado-wraps-mit-knuspertofu
  title: Avocado-Wraps mit Knuspertofu
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 200 g Tofu
    - 1 EL Maisstärke
    - 1 TL geräuchertes Paprikapulver
    - 1/2 TL Knoblauchpulver
    - 1 Prise Salz
    - 1 EL Rapsöl
    - 1 Avocado
    - 1 EL Limettensaft
    - 2 Tomaten
    - 100 g Eisbergsalat
    - 4 Weizentortillas
  steps:
    - Den Tofu trocken pressen und in fingerlange Streifen schneiden. Stärke, Paprikapulver, Knoblauchpulver und Salz mischen und die Streifen darin wenden.
    - In einer beschichteten Pfanne im Öl 8 Minuten von allen Seiten kross braten.
    - Die Avocado mit dem Limettensaft zerdrücken. Die Tomaten entkernen und wie den Salat in Streifen schneiden.
    - Die Tortillas je 20 Sekunden in der Pfanne anwärmen und mit der Avocado bestreichen. Salat, Tomaten und Tofu in die Mitte legen, das untere Ende einschlagen und straff aufrollen.
- id: spinat-bulgur-mit-korinthen-und-pinienkernen
  title: Spinat-Bulgur mit Korinthen und Pinienkernen
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 25 g Pinienkerne
    - 2 Zwiebeln
    - 2 EL Olivenöl
    - 150 g Bulgur
    - 1 EL Tomatenmark
    - 2 Prisen Piment
    - 25 g Korinthen
    - 320 ml Wasser
    - 1/4 TL Salz
    - 250 g Blattspinat
    - 1 TL Sumach
  steps:
    - Die Pinienkerne in einem weiten Topf ohne Fett goldgelb rösten und herausnehmen. Die Zwiebeln in Streifen schneiden und darin im Öl 6 Minuten bräunen.
    - Bulgur, Tomatenmark und Piment 1 Minute mitrühren. Korinthen, Wasser und Salz zugeben und zugedeckt bei kleiner Hitze 9 Minuten garen.
    - Den Spinat waschen, grob schneiden und obenauf legen. Bei geschlossenem Deckel 4 Minuten zusammenfallen lassen.
    - Mit der Gabel durchmischen und mit Sumach und den Kernen bestreuen.
