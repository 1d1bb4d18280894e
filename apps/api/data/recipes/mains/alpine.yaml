- id: tafelspitz-mit-semmelkren
  title: Tafelspitz mit Semmelkren
  servings: 4
  durationMinutes: 195
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Zwiebel
    - 2 l Wasser
    - 900 g Rinderhüfte
    - 2 Lorbeerblätter
    - 10 Pfefferkörner
    - 4 Karotten
    - 200 g Knollensellerie
    - 600 g festkochende Kartoffeln
    - 1 TL Salz
    - 2 Semmeln
    - 50 ml Sahne
    - 40 g frischer Meerrettich
    - 1 Bund Schnittlauch
  steps:
    - Die Zwiebel ungeschält halbieren und im trockenen Topf auf den Schnittflächen dunkel rösten. Das Wasser zugießen und aufkochen.
    - Das spitze Endstück der Rinderhüfte samt Fettdeckel mit Lorbeer und Pfefferkörnern einlegen. 135 Minuten knapp unter dem Siedepunkt garen und öfter abschäumen.
    - Karotten, Sellerie und Kartoffeln schälen, grob teilen und mit dem Salz 35 Minuten mitgaren. Das Fleisch ist fertig, wenn es von der Gabel gleitet.
    - Die Semmeln würfeln, mit 350 ml Sud 5 Minuten köcheln lassen und cremig schlagen. Die Sahne und den fein geriebenen Meerrettich einrühren.
    - Das Fleisch quer zur Faser aufschneiden, mit Gemüse und etwas Sud anrichten und mit Schnittlauch bestreuen. Den Kren getrennt dazu reichen.
- id: wiener-saftgulasch
  title: Wiener Saftgulasch
  servings: 4
  durationMinutes: 195
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 700 g Zwiebeln
    - 4 EL Rapsöl
    - 1 EL Tomatenmark
    - 3 EL edelsüßes Paprikapulver
    - 1 EL Zitronensaft
    - 600 ml Wasser
    - 800 g Rinderwade
    - 2 Knoblauchzehen
    - 1 TL Kümmel
    - 2 TL getrockneter Majoran
    - 2/3 TL Salz
    - 800 g Kartoffeln
  steps:
    - Die Zwiebeln schälen, fein schneiden und im Öl unter häufigem Rühren 25 Minuten gleichmäßig goldbraun rösten.
    - Den Topf vom Herd ziehen, Tomatenmark und Paprikapulver einrühren und sofort mit Zitronensaft und der Hälfte des Wassers ablöschen.
    - Die Rinderwade in 4 cm große Würfel schneiden und roh mit gehacktem Knoblauch, Kümmel, Majoran und Salz zugeben.
    - Halb zugedeckt 150 Minuten leise schmoren. Den Saft dabei mehrmals einkochen lassen und mit dem übrigen Wasser wieder aufgießen, bis er dunkel und sämig und das Fleisch weich ist.
    - Die Kartoffeln schälen, 20 Minuten kochen und dazu servieren.
- id: tiroler-groestl
  title: Tiroler Gröstl
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 550 g festkochende Kartoffeln
    - 220 g Rinderhüfte
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 1/2 TL Kümmel
    - 1 TL getrockneter Majoran
    - 1/3 TL Salz
    - 2 Eier (weich serviert)
    - 4 Zweige Petersilie
  steps:
    - Die Kartoffeln 20 Minuten in der Schale kochen, pellen, 10 Minuten auskühlen lassen und in Scheiben schneiden.
    - Die Rinderhüfte blättrig schneiden, in 1 EL Öl 2 Minuten scharf anbraten und herausnehmen.
    - Die Kartoffeln mit 1 1/2 EL Öl in derselben Pfanne 8 Minuten rösten. Die geschälte, gewürfelte Zwiebel 5 Minuten mitbraten, dann Fleisch, Kümmel, Majoran und Salz unterschwenken.
    - Die Eier im restlichen Öl 4 Minuten braten, auf das Gröstl setzen und mit gehackter Petersilie in der Pfanne auftragen.
- id: steirisches-backhendl
  title: Steirisches Backhendl
  servings: 4
  durationMinutes: 100
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 600 g Hähnchenoberkeulen
    - 80 g Naturjoghurt
    - 1 EL Zitronensaft
    - 1 TL Salz
    - 600 g festkochende Kartoffeln
    - 3 EL Apfelessig
    - 80 ml Wasser
    - 40 g Weizenmehl
    - 2 Eier
    - 110 g Semmelbrösel
    - 400 ml Rapsöl zum Frittieren
    - 100 g Feldsalat
    - 2 EL Kürbiskernöl
  steps:
    - Die Hähnchenoberkeulen häuten, entbeinen und halbieren. Mit Joghurt, Zitronensaft und der Hälfte des Salzes 1 Stunde kalt stellen.
    - Die Kartoffeln 22 Minuten kochen, pellen und in Scheiben schneiden. Mit Essig, dem heißen Wasser und dem übrigen Salz mischen und ziehen lassen.
    - Die Eier verquirlen. Das Fleisch abstreifen und der Reihe nach in Mehl, Ei und Semmelbröseln wenden.
    - Das Öl in einer tiefen Pfanne auf 160 °C erhitzen und die Stücke portionsweise pro Seite 5 bis 6 Minuten ausbacken, bis sie goldbraun und innen ganz durch sind. Gut abtropfen lassen.
    - Feldsalat und Kürbiskernöl unter die Kartoffeln heben und zum Hendl reichen.
- id: zwiebelrostbraten
  title: Zwiebelrostbraten
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 3 Zwiebeln
    - 2 EL Weizenmehl
    - 1/2 TL Paprikapulver
    - 4 EL Rapsöl
    - 320 g Rumpsteak
    - 1/4 TL Salz
    - 2 Prisen Pfeffer
    - 1 TL Senf
    - 200 ml Rinderfond
  steps:
    - Die Kartoffeln schälen, vierteln und 20 Minuten kochen.
    - Die Zwiebeln schälen, in feine Ringe hobeln und mit Paprikapulver und 1 1/2 EL Mehl mischen. In 3 EL Öl 12 Minuten knusprig braten und auf Küchenpapier ausbreiten.
    - Das Rumpsteak in 2 Scheiben leicht klopfen, den Rand einschneiden und mit Salz, Pfeffer und Senf einreiben. Eine Seite in das restliche Mehl drücken. Im übrigen Öl pro Seite 2 Minuten braten und herausnehmen.
    - Den Bratsatz mit dem Fond lösen und mit einem Drittel der Zwiebeln 5 Minuten einkochen. Das Fleisch darin 2 Minuten ziehen lassen, mit den restlichen Zwiebeln bedecken und mit den Kartoffeln anrichten.
- id: paprikahendl-mit-nockerln
  title: Paprikahendl mit Nockerln
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 8 Hähnchenunterkeulen
    - 1 TL Salz
    - 2 EL Rapsöl
    - 2 Zwiebeln
    - 2 rote Paprika
    - 2 EL edelsüßes Paprikapulver
    - 1 EL Tomatenmark
    - 530 ml Wasser
    - 290 g Weizenmehl
    - 2 Eier
    - 150 g saure Sahne
    - 1/2 TL Zitronenschale
  steps:
    - Die Keulen mit der Hälfte des Salzes einreiben, im Öl 8 Minuten anbraten und herausnehmen. Die geschälten Zwiebeln und die Paprika würfeln und im Bratfett 8 Minuten dünsten.
    - Paprikapulver und Tomatenmark kurz einrühren und 400 ml Wasser zugießen. Die Keulen darin zugedeckt 35 Minuten schmoren, bis sich das Fleisch vom Knochen zurückzieht.
    - 280 g Mehl, die Eier, das übrige Wasser und Salz rasch verrühren. Den Teig durch ein grobes Lochsieb in kochendes Wasser drücken und die Nockerln nach 3 Minuten abseihen.
    - Die Keulen herausheben. Die saure Sahne mit dem restlichen Mehl und der Zitronenschale glatt rühren, in der Sauce 3 Minuten köcheln lassen und fein pürieren. Über Hendl und Nockerln gießen.
- id: krautfleckerl
  title: Krautfleckerl
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 600 g Weißkohl
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 1 EL Zucker
    - 1/2 TL Kümmel
    - 1/3 TL Salz
    - 80 ml Wasser
    - 170 g Hartweizennudeln
    - 1 TL Apfelessig
    - 1/2 TL Pfeffer
  steps:
    - Den Kohl in 2 cm große Quadrate schneiden, die Zwiebel schälen und würfeln.
    - Den Zucker im Öl bernsteinfarben schmelzen und die Zwiebel darin 2 Minuten wenden. Kohl, Kümmel, Salz und Wasser zugeben und zugedeckt 15 Minuten dünsten.
    - Offen weitere 20 Minuten unter gelegentlichem Rühren rösten, bis das Kraut weich und braun ist.
    - Kleine, flache Nudeln etwa 8 Minuten bissfest kochen und tropfnass untermischen. Mit Essig und dem Pfeffer würzen und vor dem Servieren 3 Minuten durchziehen lassen.
- id: kaspressknoedel-auf-blattsalat
  title: Kaspressknödel auf Blattsalat
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 120 ml Milch
    - 120 g Knödelbrot
    - 60 g Bergkäse
    - 50 g Graukäse
    - 1 Ei
    - 1/2 Bund Petersilie
    - 150 g Kopfsalat
    - 6 Radieschen
    - 2 EL Apfelessig
    - 2 Prisen Pfeffer
  steps:
    - Die Zwiebel schälen, würfeln und in 1/2 EL Öl glasig dünsten. Die Milch darin erwärmen und alles über das Knödelbrot gießen.
    - Den Bergkäse reiben, den Graukäse zerbröseln und beide mit dem Ei und der gehackten Petersilie einkneten. 15 Minuten rasten lassen.
    - 6 Kugeln formen, fingerdick flach pressen und in 1 1/2 EL Öl bei mäßiger Hitze pro Seite 5 Minuten braten, bis der Käse eine braune Kruste bildet.
    - Den Salat zerpflücken, die Radieschen hobeln und mit Essig, Pfeffer und dem übrigen Öl anmachen. Die heißen Knödel darauflegen.
- id: suedtiroler-spinatknoedel
  title: Südtiroler Spinatknödel
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 150 g Knödelbrot
    - 70 ml Milch
    - 1 Schalotte
    - 1 Knoblauchzehe
    - 30 g Butter
    - 350 g Blattspinat
    - 2 Eier
    - 2 EL Weizenmehl
    - 3 Prisen Salz
    - 2 Prisen Muskat
    - 30 g Bergkäse
  steps:
    - Das Knödelbrot mit der lauwarmen Milch beträufeln. Schalotte und Knoblauch schälen, hacken und in 1 TL der Butter anschwitzen. Den Spinat darin 3 Minuten zusammenfallen lassen und in einem Sieb gut ausdrücken.
    - Den Spinat und die Eier pürieren und mit Brot, Mehl, Salz und Muskat verkneten. 15 Minuten durchziehen lassen.
    - 6 Knödel fest zusammendrücken, rund rollen und in leise siedendem Wasser 15 Minuten garen.
    - Die übrige Butter hellbraun aufschäumen. Die Knödel mit dem geriebenen Bergkäse bestreuen und damit übergießen.
- id: schlutzkrapfen
  title: Schlutzkrapfen
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 180 g Roggenmehl
    - 160 g Weizenmehl
    - 2 Eier
    - 80 ml Wasser
    - 2 EL Olivenöl
    - 3/4 TL Salz
    - 1 Zwiebel
    - 400 g Blattspinat
    - 180 g Magerquark
    - 60 g Bergkäse
    - 2 Prisen Muskat
    - 50 g Butter
    - 1 Bund Schnittlauch
  steps:
    - Roggenmehl, Weizenmehl, Eier, Wasser, 1 EL Öl und 1/4 TL Salz geschmeidig kneten und 30 Minuten zugedeckt ruhen lassen.
    - Die Zwiebel schälen, fein würfeln und mit dem Spinat im übrigen Öl 5 Minuten dünsten. Ausdrücken, fein hacken und mit Quark, der Hälfte des geriebenen Käses, Muskat und dem restlichen Salz mischen.
    - Den Teig portionsweise dünn ausrollen und Kreise von 8 cm ausstechen. Je einen Teelöffel Füllung daraufsetzen, den Rand befeuchten und zu Halbmonden zusammendrücken.
    - Die Taschen in siedendem Wasser 4 Minuten garen. Die Butter bräunen, darüberlöffeln und mit dem übrigen Bergkäse und Schnittlauch bestreuen.
- id: eiernockerl-mit-haeuptelsalat
  title: Eiernockerl mit Häuptelsalat
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 180 g Weizenmehl
    - 4 Eier
    - 110 ml Milch
    - 1/4 TL Salz
    - 1 Prise Muskat
    - 1 Kopfsalat
    - 2 EL Apfelessig
    - 1 EL Rapsöl
    - 1/2 TL Zucker
    - 15 g Butter
    - 1/2 Bund Schnittlauch
  steps:
    - Das Mehl mit 1 Ei, Milch, Salz und Muskat nur so lange verrühren, bis nichts Trockenes mehr zu sehen ist.
    - Den Teig in kleinen Stücken vom nassen Brett in kochendes Wasser schaben, 3 Minuten kochen und abseihen.
    - Den Salat waschen und zerpflücken. Essig, Öl und Zucker verrühren und die Blätter darin wenden.
    - Die Nockerl in der Butter heiß schwenken. Die übrigen Eier leicht verschlagen, darübergießen und in 2 Minuten unter Wenden stocken lassen. Mit Schnittlauch bestreuen und mit dem Salat essen.
- id: erdaepfelgulasch
  title: Erdäpfelgulasch
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 4 Zwiebeln
    - 1400 g mehligkochende Kartoffeln
    - 2 rote Paprika
    - 2 Knoblauchzehen
    - 5 EL Rapsöl
    - 2 EL edelsüßes Paprikapulver
    - 1 TL geräuchertes Paprikapulver
    - 1 EL Zitronensaft
    - 900 ml Wasser
    - 1 TL Kümmel
    - 2 TL getrockneter Majoran
    - 3/4 TL Salz
  steps:
    - Zwiebeln und Knoblauch schälen und fein hacken. Die geschälten Kartoffeln und die Paprika 3 cm groß würfeln.
    - Die Zwiebeln im Öl 12 Minuten goldgelb rösten. Knoblauch und beide Sorten Paprikapulver wenige Sekunden mitrühren und mit Zitronensaft und Wasser ablöschen.
    - Kartoffeln, Paprika, Kümmel, Majoran und Salz zugeben und halb zugedeckt 25 Minuten köcheln lassen.
    - Einige Kartoffelstücke am Topfrand zerdrücken und rühren, bis der Saft dick wird.
- id: speckknoedel-mit-krautsalat
  title: Speckknödel mit Krautsalat
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 350 g Weißkohl
    - 2 Prisen Salz
    - 1/2 TL Kümmel
    - 2 EL Weißweinessig
    - 2 EL Rapsöl
    - 60 g Tiroler Speck
    - 1 Zwiebel
    - 140 g Knödelbrot
    - 2 Eier
    - 100 ml Milch
    - 1/2 Bund Schnittlauch
    - 1 EL Weizenmehl
  steps:
    - Den Kohl hauchfein hobeln und mit dem Salz 3 Minuten weich kneten. Kümmel, Essig und 1 1/2 EL Öl untermischen und ziehen lassen.
    - Den Speck und die geschälte Zwiebel sehr klein würfeln, im übrigen Öl 4 Minuten anbraten und zum Knödelbrot geben.
    - Eier und Milch verquirlen, darübergießen und 15 Minuten einziehen lassen. Schnittlauchröllchen und Mehl einarbeiten und 4 Knödel drehen.
    - In schwach siedendem Wasser 15 Minuten garen, abtropfen lassen und auf das Kraut setzen.
- id: rote-bete-knoedel-mit-mohnbutter
  title: Rote-Bete-Knödel mit Mohnbutter
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Schalotte
    - 30 g Butter
    - 180 g gekochte Rote Bete
    - 2 Eier
    - 140 g Knödelbrot
    - 2 EL Weizenmehl
    - 3 Prisen Salz
    - 2 EL gemahlener Mohn
    - 60 g Rucola
    - 10 g frischer Meerrettich
  steps:
    - Die Schalotte schälen, würfeln und in 1 TL der Butter weich dünsten. Die Rote Bete und die Eier zugeben und abseits der Hitze fein pürieren.
    - Die rote Masse mit Knödelbrot, Mehl und Salz vermengen und 20 Minuten stehen lassen, bis das Brot ganz durchgefärbt ist.
    - Mit nassen Händen 6 Knödel formen und 15 Minuten in siedendem Wasser ziehen lassen.
    - Den Mohn in der übrigen Butter 2 Minuten aufschäumen. Die Knödel auf den Rucola setzen, damit begießen und den Meerrettich darüberreiben.
- id: wiener-kuerbisgemuese-mit-dill
  title: Wiener Kürbisgemüse mit Dill
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g festkochende Kartoffeln
    - 650 g Kürbis
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 2 TL edelsüßes Paprikapulver
    - 1 EL Apfelessig
    - 100 ml Wasser
    - 1/2 TL Kümmel
    - 1/3 TL Salz
    - 150 g saure Sahne
    - 2 TL Maisstärke
    - 1 Bund Dill
  steps:
    - Die Kartoffeln schälen und 20 Minuten kochen. Den Kürbis schälen, entkernen und in grobe Streifen raspeln.
    - Die Zwiebel schälen, hacken und im Öl hell anrösten. Das Paprikapulver einrühren und mit Essig und Wasser ablöschen.
    - Kürbis, Kümmel und Salz zugeben und zugedeckt 8 Minuten dünsten, bis die Streifen weich sind, aber nicht zerfallen.
    - Die saure Sahne mit der Stärke verrühren, untermischen und 2 Minuten köcheln lassen. Den gehackten Dill zugeben und mit den Kartoffeln servieren.
- id: kaeferbohnensalat-mit-kernoel
  title: Käferbohnensalat mit Kernöl
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 400 g gekochte Käferbohnen
    - 1 rote Zwiebel
    - 3 EL Zitronensaft
    - 2 Prisen Pfeffer
    - 150 g Rettich
    - 1 Apfel
    - 25 g Kürbiskerne
    - 60 g Feldsalat
    - 3 EL Kürbiskernöl
  steps:
    - Die Käferbohnen aus der Dose abspülen und abtropfen lassen. Die Zwiebel schälen, in feine Ringe schneiden und beides mit Zitronensaft und Pfeffer 15 Minuten marinieren.
    - Den Rettich schälen und grob raspeln, den Apfel entkernen und würfeln. Die Kürbiskerne in einer trockenen Pfanne 3 Minuten rösten.
    - Rettich und Apfel unter die Bohnen heben und auf dem Feldsalat verteilen. Das Kürbiskernöl erst zuletzt darübergießen und die Kerne aufstreuen.
- id: gebackene-champignons-mit-sauce-tartare
  title: Gebackene Champignons mit Sauce tartare
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Gewürzgurke
    - 1 TL Kapern
    - 4 Zweige Petersilie
    - 120 g Naturjoghurt
    - 1 EL Mayonnaise
    - 350 g kleine Champignons
    - 2 Eier
    - 3 Prisen Salz
    - 30 g Weizenmehl
    - 80 g Semmelbrösel
    - 250 ml Rapsöl zum Frittieren
    - 150 g Kopfsalat
    - 1 EL Zitronensaft
  steps:
    - Gurke, Kapern und Petersilie fein hacken, mit Joghurt und Mayonnaise verrühren und kalt stellen.
    - Die Champignons trocken abreiben und die Stiele kürzen. Die Eier mit dem Salz verschlagen. Die Pilze in Mehl, Ei und Semmelbröseln rollen.
    - Das Öl in einem kleinen Topf auf 170 °C erhitzen. Die Pilze portionsweise 4 Minuten goldbraun ausbacken, dabei wenden, und auf Küchenpapier abtropfen lassen.
    - Den Salat mit dem Zitronensaft beträufeln und mit den heißen Pilzen und der Sauce anrichten.
- id: dillfisolen-mit-roesterdaepfeln
  title: Dillfisolen mit Rösterdäpfeln
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 550 g festkochende Kartoffeln
    - 450 g grüne Bohnen
    - 300 ml Wasser
    - 1/3 TL Salz
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 150 g saure Sahne
    - 2 EL Weizenmehl
    - 1 Bund Dill
    - 2 TL Apfelessig
  steps:
    - Die Kartoffeln 22 Minuten in der Schale kochen, pellen und blättrig schneiden.
    - Die Bohnen putzen, schräg in 3 cm lange Stücke teilen und im Wasser mit der Hälfte des Salzes zugedeckt 12 Minuten kochen.
    - Die Zwiebel schälen, in Streifen schneiden und im Öl anschwitzen. Die Kartoffeln mit dem übrigen Salz 12 Minuten mitrösten und dabei grob zerstoßen.
    - Saure Sahne und Mehl glatt rühren, zu den Bohnen in den Sud geben und 5 Minuten sämig kochen. Gehackten Dill und Essig einrühren und neben den Kartoffeln anrichten.
- id: zuercher-geschnetzeltes
  title: Zürcher Geschnetzeltes
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g festkochende Kartoffeln
    - 1/2 TL Salz
    - 3 EL Rapsöl
    - 280 g Kalbsnuss
    - 1 Schalotte
    - 180 g Champignons
    - 80 ml Weißwein
    - 100 ml Sahne
    - 60 ml Wasser
    - 1 TL Maisstärke
    - 1/2 TL Zitronenschale
    - 2 Prisen Pfeffer
  steps:
    - Die Kartoffeln schälen, grob raffeln, ausdrücken und mit der Hälfte des Salzes mischen. In 2 EL Öl zu einem Fladen drücken und pro Seite 12 Minuten goldbraun braten.
    - Die Kalbsnuss quer zur Faser in dünne Blättchen schneiden. In zwei Portionen im übrigen, sehr heißen Öl je 1 Minute anbraten und herausnehmen.
    - Die geschälte Schalotte hacken, die Champignons in Scheiben schneiden und beides 4 Minuten im Bratsatz dünsten. Den Wein zugießen und fast verkochen lassen.
    - Sahne, Wasser und Stärke verrühren, zugeben und 3 Minuten köcheln lassen. Mit Zitronenschale, Pfeffer und dem restlichen Salz würzen, das Fleisch 2 Minuten darin ziehen lassen und zu den Kartoffeln servieren.
- id: aelplermagronen
  title: Älplermagronen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 2 Zwiebeln
    - 1 EL Rapsöl
    - 250 g festkochende Kartoffeln
    - 130 g Makkaroni
    - 120 ml Milch
    - 40 ml Sahne
    - 70 g Bergkäse
    - 1/3 TL Salz
    - 1 Prise Muskat
    - 160 g Apfelmus
  steps:
    - Die Zwiebeln schälen, in Ringe schneiden und im Öl langsam in 15 Minuten braun braten.
    - Die Kartoffeln schälen, 2 cm groß würfeln und 4 Minuten kochen. Die Makkaroni in denselben Topf geben, beides weitere 9 Minuten garen und abgießen.
    - Milch und Sahne mit Salz und Muskat im leeren Topf aufkochen. Kartoffeln, Makkaroni und den geriebenen Bergkäse untermischen und zugedeckt 3 Minuten schmelzen lassen.
    - Mit den Zwiebeln bedecken und das Apfelmus dazu reichen.
- id: berner-roesti
  title: Berner Rösti
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 650 g festkochende Kartoffeln
    - 60 g Speck
    - 1 Zwiebel
    - 3 Prisen Salz
    - 20 g Butterschmalz
    - 2 EL Milch
    - 2 Eier (weich serviert)
    - 80 g Feldsalat
    - 1 EL Apfelessig
  steps:
    - Die Kartoffeln am Vortag in der Schale 15 Minuten knapp gar kochen und über Nacht kalt stellen. Dann pellen, grob raffeln und mit dem Salz mischen.
    - Den Speck und die geschälte Zwiebel fein würfeln und in der Hälfte des Butterschmalzes 3 Minuten anbraten. Die Kartoffeln untermischen, zu einem runden Fladen schieben und 12 Minuten bei mittlerer Hitze braten.
    - Mit der Milch beträufeln und auf einen Teller stürzen. Das übrige Schmalz in die Pfanne geben, die Rösti zurückgleiten lassen und weitere 10 Minuten knusprig braten.
    - Die Rösti herausnehmen und die Eier im verbliebenen Fett 4 Minuten braten. Obenauf legen und den mit Essig beträufelten Feldsalat dazugeben.
- id: kaesefondue
  title: Käsefondue
  servings: 4
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g kleine Kartoffeln
    - 400 g Brokkoli
    - 200 g Weizenmischbrot
    - 1 Knoblauchzehe
    - 260 g Gruyère
    - 240 g Freiburger Vacherin
    - 260 ml Weißwein
    - 1 EL Maisstärke
    - 1 TL Zitronensaft
    - 2 Prisen Muskat
  steps:
    - Die Kartoffeln in der Schale 18 Minuten kochen und die Röschen vom Brokkoli die letzten 4 Minuten mitgaren. Das Brot so würfeln, dass jedes Stück etwas Rinde hat.
    - Den Fonduetopf mit dem halbierten Knoblauch ausreiben. Gruyère und Vacherin grob hineinraffeln.
    - Wein, Stärke und Zitronensaft verrühren und zugießen. Bei mittlerer Hitze etwa 8 Minuten ständig rühren, bis die Masse glatt ist und Blasen wirft. Mit Muskat würzen.
    - Auf dem Rechaud heiß halten und Brot, Kartoffeln und Brokkoli eintauchen, dabei immer über den Topfboden rühren.
- id: raclette-aus-dem-ofen
  title: Raclette aus dem Ofen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german, casserole]
  ingredients:
    - 500 g kleine Kartoffeln
    - 1 rote Paprika
    - 150 g Champignons
    - 1 rote Zwiebel
    - 1 EL Rapsöl
    - 180 g Raclettekäse
    - 2 Prisen Pfeffer
    - 2 Prisen Paprikapulver
    - 60 g Cornichons
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Die Kartoffeln ungeschält 18 Minuten kochen.
    - Paprika, Champignons und die geschälte Zwiebel in Stücke schneiden, in einer flachen Form mit dem Öl mischen und 15 Minuten rösten.
    - Die Kartoffeln dazwischensetzen, leicht aufdrücken und mit dem Raclettekäse in Scheiben belegen. Oben im Ofen 6 bis 8 Minuten schmelzen lassen, bis er brodelt.
    - Mit Pfeffer und Paprikapulver bestreuen und sofort mit den Cornichons essen.
- id: pizzoccheri-mit-wirsing
  title: Pizzoccheri mit Wirsing
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 100 g Buchweizenmehl
    - 50 g Weizenmehl
    - 85 ml Wasser
    - 1/3 TL Salz
    - 200 g festkochende Kartoffeln
    - 300 g Wirsing
    - 80 g Bergkäse
    - 25 g Butter
    - 2 Knoblauchzehen
    - 6 Salbeiblätter
  steps:
    - Buchweizenmehl, Weizenmehl, Salz und das lauwarme Wasser 5 Minuten verkneten und 15 Minuten ruhen lassen. 2 mm dick ausrollen und in 1 cm breite, fingerlange Streifen schneiden.
    - Die Kartoffeln schälen und würfeln, den Wirsing in breite Streifen teilen. Beides in reichlich Wasser 6 Minuten kochen, die Teigstreifen zugeben und weitere 8 Minuten sieden.
    - Mit der Schaumkelle herausheben und abwechselnd mit dem gehobelten Bergkäse in eine heiße Schüssel schichten.
    - Den Knoblauch in Scheiben mit dem Salbei in der Butter 3 Minuten goldgelb braten. Darübergießen und ohne Umrühren servieren.
- id: ghackets-mit-hoernli
  title: Ghackets mit Hörnli
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 230 g mageres Rinderhackfleisch
    - 1 EL Rapsöl
    - 1 Zwiebel
    - 1 Karotte
    - 1 EL Tomatenmark
    - 1 TL Weizenmehl
    - 60 ml Rotwein
    - 250 ml Rinderbrühe
    - 2 Prisen Pfeffer
    - 150 g Hörnli
    - 20 g Sbrinz
    - 160 g Apfelmus
  steps:
    - Das Hackfleisch im heißen Öl 6 Minuten braten, bis es braun und bröselig ist. Zwiebel und Karotte schälen, sehr fein würfeln und 3 Minuten mitdünsten.
    - Tomatenmark und Mehl anrösten, mit dem Wein ablöschen und die Brühe zugießen. Halb zugedeckt 20 Minuten köcheln lassen und mit Pfeffer würzen.
    - Die Hörnli etwa 8 Minuten bissfest kochen und abgießen.
    - Das Fleisch darüberschöpfen, den Sbrinz daraufreiben und das Apfelmus mit auf den Teller geben.
- id: schweizer-kaesewaehe
  title: Schweizer Käsewähe
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 190 g Weizenmehl
    - 60 g Butter
    - 1/4 TL Salz
    - 70 ml Wasser
    - 180 g Gruyère
    - 1 Zwiebel
    - 3 Eier
    - 250 ml Milch
    - 2 Prisen Muskat
    - 1 Kopfsalat
    - 1 EL Rapsöl
    - 2 EL Apfelessig
  steps:
    - 180 g Mehl mit Salz und der kalten Butter krümelig reiben. Das Wasser zugeben, ohne Kneten zusammenfügen und 30 Minuten kühlen.
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Den Teig ausrollen, ein rundes Blech von 28 cm damit auslegen und den Boden dicht einstechen.
    - Den Gruyère reiben, die Zwiebel schälen und fein hacken und beides auf dem Boden verteilen. Eier, Milch, Muskat und das übrige Mehl verquirlen und darübergießen.
    - Auf der untersten Schiene 30 bis 35 Minuten backen, bis der Guss aufgegangen und braun gefleckt ist.
    - Die Wähe 5 Minuten setzen lassen und derweil den Salat mit Öl und Essig anmachen.
- id: riz-casimir
  title: Riz Casimir
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, curry]
  ingredients:
    - 120 g Langkornreis
    - 15 g Mandelblättchen
    - 280 g Hähnchenbrustfilet
    - 1 EL Rapsöl
    - 1 Schalotte
    - 1 EL Currypulver
    - 150 ml Wasser
    - 100 ml Kochsahne
    - 1 TL Maisstärke
    - 1/2 TL Salz
    - 120 g Ananas aus der Dose
    - 1 Banane
  steps:
    - Den Reis 18 Minuten kochen. Die Mandelblättchen in einer beschichteten Pfanne hell rösten und herausschütten.
    - Die Hähnchenbrust in Streifen schneiden, in einem weiten Topf im Öl 4 Minuten anbraten und herausnehmen. Die geschälte, gehackte Schalotte mit dem Currypulver 2 Minuten im Bratfett dünsten.
    - Wasser, Kochsahne, Stärke und Salz verquirlen, zugießen und aufkochen. Das Fleisch darin 5 Minuten durchgaren.
    - Ananas und Banane in Stücke schneiden und in der Pfanne 2 Minuten anbräunen. Den Reis als Ring anrichten, das Fleisch hineinfüllen und mit Früchten und Mandeln belegen.
- id: eglifilets-mit-mandelbutter
  title: Eglifilets mit Mandelbutter
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 250 g Blattspinat
    - 320 g Eglifilets
    - 1/4 TL Salz
    - 2 EL Reismehl
    - 1 EL Rapsöl
    - 20 g Butter
    - 30 g Mandelblättchen
    - 1 EL Zitronensaft
  steps:
    - Die Kartoffeln schälen, längs vierteln und 18 Minuten kochen. Den Spinat tropfnass in einem Topf 2 Minuten zusammenfallen lassen.
    - Die Eglifilets trocken tupfen, mit Salz würzen und hauchdünn mit Reismehl bestäuben.
    - Im heißen Öl auf der Hautseite 2 Minuten, auf der anderen 1 Minute braten, bis das Fleisch weiß ist. Mit Kartoffeln und Spinat auf warme Teller legen.
    - Butter und Mandelblättchen in der Pfanne 2 Minuten goldbraun schäumen lassen, den Zitronensaft zugeben und über den Fisch löffeln.
- id: tessiner-polenta-mit-steinpilzen
  title: Tessiner Polenta mit Steinpilzen
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 750 ml Wasser
    - 1 Lorbeerblatt
    - 1/3 TL Salz
    - 150 g Maisgrieß
    - 350 g Steinpilze
    - 4 EL Olivenöl
    - 2 Schalotten
    - 1 Knoblauchzehe
    - 2 Tomaten
    - 1/2 Bund Petersilie
    - 2 Prisen Pfeffer
  steps:
    - Das Wasser mit Lorbeer und zwei Dritteln des Salzes aufkochen. Den groben Maisgrieß einrieseln lassen und bei kleinster Hitze 40 Minuten garen, dabei alle paar Minuten rühren.
    - Die Steinpilze putzen, in dicke Scheiben schneiden und in 2 EL Öl 8 Minuten goldbraun braten.
    - Schalotten und Knoblauch schälen und wie die Tomaten fein würfeln. Zu den Pilzen geben, 7 Minuten schmoren und mit gehackter Petersilie, Pfeffer und dem übrigen Salz würzen.
    - Den Lorbeer entfernen, das restliche Öl unter die Polenta schlagen und die Pilze darauf verteilen.
- id: cordon-bleu
  title: Cordon bleu
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 300 g festkochende Kartoffeln
    - 3 Karotten
    - 2 Kalbsschnitzel
    - 2 Scheiben Kochschinken
    - 50 g Gruyère
    - 3 Prisen Salz
    - 2 EL Weizenmehl
    - 1 Ei
    - 45 g Semmelbrösel
    - 3 EL Rapsöl
    - 1/2 Zitrone
  steps:
    - Kartoffeln und Karotten schälen, in Stücke schneiden und zusammen 20 Minuten dämpfen.
    - Die Schnitzel groß und dünn klopfen. Den Gruyère in den Schinken einschlagen, auf je eine Hälfte legen, das Fleisch darüberklappen und mit Holzspießchen verschließen.
    - Mit Salz würzen und sorgfältig, auch an den Kanten, in Mehl, verquirltem Ei und Semmelbröseln wenden.
    - Im Öl bei mittlerer Hitze pro Seite 5 bis 6 Minuten braten, bis die Hülle goldbraun und der Käse geschmolzen ist. Die Spießchen ziehen und mit dem Gemüse und der Zitrone anrichten.
- id: saibling-mit-fenchelgemuese
  title: Saibling mit Fenchelgemüse
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g kleine Kartoffeln
    - 450 g Fenchel
    - 2 EL Rapsöl
    - 80 ml Apfelsaft
    - 1/3 TL Salz
    - 300 g Saiblingsfilets
    - 10 g Butter
    - 1 EL Zitronensaft
  steps:
    - Die Kartoffeln in der Schale 20 Minuten kochen. Den Fenchel in dünne Streifen schneiden und sein Grün aufheben.
    - Die Streifen in 1 EL Öl 4 Minuten anbraten, mit dem Apfelsaft und der Hälfte des Salzes zugedeckt 8 Minuten dünsten.
    - Die Saiblingsfilets entgräten, mit dem übrigen Salz würzen und im restlichen Öl auf der Haut 3 Minuten knusprig braten. Butter und Zitronensaft zugeben, wenden und neben dem Herd 2 Minuten gar ziehen lassen.
    - Mit der Haut nach oben auf den Fenchel legen, mit dem Bratfett beträufeln und mit dem Grün und den Kartoffeln servieren.
- id: kalbsbutterschnitzel
  title: Kalbsbutterschnitzel
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 30 g Knödelbrot
    - 170 ml Milch
    - 400 g mehligkochende Kartoffeln
    - 260 g Kalbshackfleisch
    - 1 Eigelb
    - 1/2 TL Zitronenschale
    - 1/3 TL Salz
    - 2 Prisen Muskat
    - 25 g Butter
    - 150 ml Kalbsfond
    - 150 g Erbsen
  steps:
    - Das Knödelbrot in 60 ml Milch einweichen und fein zerdrücken. Die Kartoffeln schälen und 20 Minuten kochen.
    - Das Hackfleisch mit Brot, Eigelb, Zitronenschale und je der Hälfte von Salz und Muskat glatt verkneten. 4 ovale Laibchen formen.
    - In 15 g Butter bei mäßiger Hitze pro Seite 4 Minuten braten. Den Fond angießen und zugedeckt 8 Minuten durchgaren. Die Laibchen herausheben und die übrige kalte Butter in den Saft rühren.
    - Die Erbsen 4 Minuten kochen. Die Kartoffeln mit der restlichen heißen Milch, Salz und Muskat zu Püree stampfen und alles mit dem Saft anrichten.
- id: glarner-zigerhoernli
  title: Glarner Zigerhörnli
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 2 Äpfel
    - 4 EL Wasser
    - 1 Zwiebel
    - 20 g Butter
    - 160 g Hörnli
    - 1 EL Weizenmehl
    - 250 ml Milch
    - 40 g Schabziger
    - 30 g Bergkäse
  steps:
    - Die Äpfel entkernen, in Schnitze schneiden und im Wasser zugedeckt 6 Minuten dünsten. Die Zwiebel schälen, in Ringe schneiden und in der Hälfte der Butter 10 Minuten bräunen.
    - Die Hörnli etwa 8 Minuten kochen.
    - Das Mehl in der übrigen Butter anschwitzen, die Milch einrühren und 4 Minuten köcheln lassen. Den Schabziger und den Bergkäse fein reiben und bei kleiner Hitze darin schmelzen.
    - Die abgetropften Hörnli in der Sauce wenden, die Zwiebel darübergeben und die Äpfel dazu reichen.
- id: montafoner-kaesesuppe
  title: Montafoner Käsesuppe
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 1 Stange Lauch
    - 250 g mehligkochende Kartoffeln
    - 15 g Butter
    - 1 EL Weizenmehl
    - 450 ml Wasser
    - 200 ml Milch
    - 2 Scheiben Roggenmischbrot
    - 70 g Bergkäse
    - 40 g Sauermilchkäse
    - 2 Prisen Salz
    - 1 Prise Muskat
    - 1/2 Bund Schnittlauch
  steps:
    - Den Lauch waschen, die Kartoffeln schälen und beides klein schneiden. In 10 g Butter 4 Minuten dünsten und mit dem Mehl bestäuben.
    - Das Wasser einrühren und 15 Minuten köcheln lassen. Die Milch zugießen, erhitzen und alles fein pürieren.
    - Das Brot würfeln und in der übrigen Butter 4 Minuten knusprig rösten.
    - Bergkäse und Sauermilchkäse fein zerkleinern und nach und nach in der heißen, nicht mehr kochenden Suppe schmelzen. Mit Salz und Muskat würzen, nochmals aufmixen und mit Brot und Schnittlauch bestreuen.
- id: schnitz-und-drunder
  title: Schnitz und Drunder
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 55 g Räucherspeck
    - 1 Zwiebel
    - 1 EL Rapsöl
    - 1 EL Zucker
    - 2 Birnen
    - 1 Apfel
    - 500 g festkochende Kartoffeln
    - 250 ml Wasser
    - 2 Prisen Pfeffer
  steps:
    - Birnen und Apfel mit der Schale vierteln und entkernen. Die Kartoffeln schälen und in ebenso große Stücke schneiden, den Speck und die geschälte Zwiebel würfeln.
    - Speck und Zwiebel im Öl 4 Minuten anbraten und herausnehmen. Den Zucker im Topf hellbraun schmelzen und die Früchte darin 2 Minuten wenden.
    - Vorsichtig das Wasser angießen, Kartoffeln, Speck und Zwiebel daraufschichten und zugedeckt 25 Minuten köcheln lassen.
    - Offen 5 Minuten einkochen, bis der Saft dicklich ist. Behutsam mischen und mit Pfeffer würzen.
- id: urner-rispor-lauchreis
  title: Urner Rispor – Lauchreis
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 2 Stangen Lauch
    - 2 EL Rapsöl
    - 150 g Risottoreis
    - 550 ml Wasser
    - 1/3 TL Salz
    - 1 Zwiebel
    - 1 Knoblauchzehe
    - 60 g Bergkäse
    - 2 Prisen Pfeffer
  steps:
    - Den Lauch in fingerbreite Ringe schneiden, waschen und in 1 EL Öl 4 Minuten dünsten. Den Reis zugeben und glasig rühren.
    - Wasser und Salz zufügen und bei kleiner Hitze 18 bis 20 Minuten köcheln lassen. Öfter rühren, bis der Reis sämig ist und noch leichten Biss hat.
    - Zwiebel und Knoblauch schälen, in feine Streifen schneiden und im übrigen Öl 10 Minuten goldbraun braten.
    - Den geriebenen Bergkäse und den Pfeffer unter den Reis ziehen und die Zwiebel samt Bratöl darübergeben.
- id: felchen-nach-zuger-art
  title: Felchen nach Zuger Art
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 2 Schalotten
    - 10 g Butter
    - 120 ml Weißwein
    - 300 g Felchenfilets
    - 1/4 TL Salz
    - 80 ml Sahne
    - 4 Zweige Petersilie
    - 2 Zweige Estragon
    - 1/2 Bund Schnittlauch
    - 1 TL Zitronensaft
  steps:
    - Die Kartoffeln schälen und 20 Minuten kochen. Petersilie, Estragon und Schnittlauch fein schneiden.
    - Die Schalotten schälen, hacken und in einer weiten Pfanne in der Butter glasig dünsten. Den Wein zugießen und aufkochen.
    - Die Felchenfilets mit Salz würzen, einlegen und zugedeckt bei kleinster Hitze 4 bis 5 Minuten pochieren, bis sie nicht mehr glasig sind. Warm stellen.
    - Den Sud mit der Sahne 4 Minuten sprudelnd einkochen. Kräuter und Zitronensaft einrühren und die Sauce über Fisch und Kartoffeln gießen.
- id: suuri-laeberli
  title: Suuri Läberli
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g festkochende Kartoffeln
    - 3 EL Rapsöl
    - 1/3 TL Salz
    - 280 g Kalbsleber
    - 1 EL Weizenmehl
    - 1 Zwiebel
    - 1 TL Tomatenmark
    - 80 ml Rotwein
    - 120 ml Wasser
    - 2 EL Rotweinessig
    - 4 Zweige Petersilie
  steps:
    - Die Kartoffeln schälen, raffeln und ausdrücken. Mit der Hälfte des Salzes in 2 EL Öl als flache Rösti pro Seite 12 Minuten braten.
    - Die Leber häuten, in bleistiftdicke Streifen schneiden und im Mehl wenden. Im übrigen Öl 2 Minuten rundum anbraten und herausnehmen.
    - Die Zwiebel schälen, hacken und mit dem Tomatenmark 4 Minuten in der Pfanne dünsten. Wein, Wasser und Essig zugießen und 5 Minuten einkochen.
    - Die Leber in der Sauce 3 Minuten durchziehen lassen, ohne sie zu kochen. Mit dem restlichen Salz und gehackter Petersilie zur Rösti geben.
- id: burgenlaendischer-bohnenstrudel
  title: Burgenländischer Bohnenstrudel
  servings: 4
  durationMinutes: 140
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 220 g getrocknete weiße Bohnen
    - 220 g Weizenmehl
    - 120 ml Wasser
    - 7 EL Rapsöl
    - 3/4 TL Salz
    - 3 Zwiebeln
    - 2 Knoblauchzehen
    - 40 g Semmelbrösel
    - 1 EL getrockneter Majoran
    - 1/2 TL Pfeffer
    - 2 Salatgurken
    - 2 EL Apfelessig
  steps:
    - Die Bohnen über Nacht einweichen und abgießen. In frischem Wasser 10 Minuten sprudelnd und etwa 60 Minuten leise kochen, bis sie ganz weich sind.
    - Inzwischen Mehl, 120 ml lauwarmes Wasser, 2 EL Öl und 1/4 TL Salz 10 Minuten seidig kneten und zugedeckt 45 Minuten ruhen lassen.
    - Zwiebeln und Knoblauch schälen, hacken und in 3 EL Öl 10 Minuten bräunen. Die Semmelbrösel mitrösten. Die abgetropften Bohnen, Majoran, Pfeffer und das übrige Salz zugeben und grob zerdrücken.
    - Den Ofen auf 190 °C Ober-/Unterhitze vorheizen. Den Teig auf einem Tuch papierdünn ausziehen, mit 1 EL Öl beträufeln, die lauwarme Füllung darauf verteilen und einrollen.
    - Mit dem restlichen Öl bestreichen und 35 Minuten knusprig backen. Die Gurken hobeln, mit dem Essig mischen und dazu reichen.
- id: eierschwammerlsauce-mit-polentanocken
  title: Eierschwammerlsauce mit Polentanocken
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 200 ml Milch
    - 380 ml Wasser
    - 1/3 TL Salz
    - 125 g Maisgrieß
    - 1 Prise Muskat
    - 400 g Pfifferlinge
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 1/2 TL Paprikapulver
    - 100 ml Kochsahne
    - 1 TL Zitronensaft
    - 1/2 Bund Petersilie
  steps:
    - Die Milch mit 280 ml Wasser, Muskat und der Hälfte des Salzes aufkochen. Den Maisgrieß einrühren, 10 Minuten dick kochen und zugedeckt 15 Minuten ausquellen lassen.
    - Die Pfifferlinge putzen. Die Zwiebel schälen, würfeln und im Öl anschwitzen. Die Pilze zugeben und bei starker Hitze 7 Minuten braten, bis die Pfanne wieder trocken ist.
    - Paprikapulver, Kochsahne und das übrige Wasser einrühren und 6 Minuten einkochen. Mit Zitronensaft, gehackter Petersilie und dem restlichen Salz abschmecken.
    - Mit zwei nassen Esslöffeln Nocken aus der Polenta stechen und in die Sauce setzen.
