- id: falafel-mit-tahinsauce
  title: Falafel mit Tahinsauce
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 320 g getrocknete Kichererbsen
    - 1 Zwiebel
    - 3 Knoblauchzehen
    - 1 Bund Petersilie
    - 1 Bund Koriander
    - 3 TL Kreuzkümmel
    - 1 TL Salz
    - 1/4 TL Natron
    - 80 g Tahin
    - 5 EL Zitronensaft
    - 80 ml Wasser
    - 4 Tomaten
    - 1 Salatgurke
    - 100 ml Rapsöl
  steps:
    - Die Kichererbsen 18 Stunden im Kühlschrank einweichen, abgießen und trocken tupfen. Sie werden nicht vorgekocht, sonst zerfallen die Falafel.
    - Die Kichererbsen mit Zwiebel, Knoblauch, Petersilie, Koriander, Kreuzkümmel und 3/4 TL Salz im Blitzhacker feinkörnig mahlen. Das Natron untermischen und die Masse 15 Minuten kühlen.
    - Das Tahin mit 3 EL Zitronensaft, dem Wasser und dem übrigen Salz cremig rühren. Tomaten und Gurke würfeln und mit dem restlichen Zitronensaft mischen.
    - Aus der Masse 24 Taler von 1,5 cm Dicke pressen. In einer kleinen Pfanne im heißen Rapsöl portionsweise pro Seite 4 Minuten ausbacken, bis sie dunkelgolden und durchgegart sind.
    - Die Falafel kurz abtropfen lassen und mit der Sauce und dem Gemüse servieren.
- id: mujaddara
  title: Mujaddara
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 130 g braune Linsen
    - 550 ml Wasser
    - 3 Zwiebeln
    - 4 EL Olivenöl
    - 90 g Basmatireis
    - 1 TL Kreuzkümmel
    - 1/2 TL Piment
    - 1/3 TL Salz
    - 2 Tomaten
    - 1/2 Salatgurke
    - 1 EL Zitronensaft
  steps:
    - Die Linsen abspülen und im Wasser zugedeckt 18 Minuten vorgaren, sodass sie noch Biss haben.
    - Währenddessen die Zwiebeln in dünne Halbringe schneiden und im Olivenöl bei mittlerer Hitze 25 Minuten unter häufigem Wenden tiefbraun braten.
    - Den gewaschenen Reis mit Kreuzkümmel, gemahlenem Piment und Salz zu den Linsen geben. Zugedeckt 15 Minuten leise garen, dann die Hälfte der Zwiebeln samt Bratöl unterheben und 5 Minuten ruhen lassen.
    - Tomaten und Gurke würfeln und mit dem Zitronensaft beträufeln. Die Mujaddara mit den übrigen Zwiebeln bedecken und das frische Gemüse dazu essen.
- id: taboule
  title: Taboulé
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [middleEastern, salad]
  ingredients:
    - 120 g feiner Bulgur
    - 120 ml Wasser
    - 4 Tomaten
    - 5 EL Zitronensaft
    - 4 Bund Petersilie
    - 1 Bund Minze
    - 3 Frühlingszwiebeln
    - 5 EL Olivenöl
    - 1/3 TL Salz
    - 1 Prise Piment
  steps:
    - Den Bulgur mit dem kochenden Wasser übergießen und 10 Minuten quellen lassen. Die Tomaten sehr klein würfeln, samt ihrem Saft und dem Zitronensaft untermischen und abkühlen lassen.
    - Petersilie und Minze waschen, sehr gut trocknen und von groben Stielen befreien. Die Blätter bündeln und mit einem scharfen Messer in feinste Streifen schneiden, die Frühlingszwiebeln in dünne Ringe.
    - Alles mit Olivenöl, Salz und gemahlenem Piment locker vermengen und nach 5 Minuten servieren, solange die Kräuter noch knackig sind.
- id: fattoush
  title: Fattoush
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [middleEastern, salad]
  ingredients:
    - 2 Pitabrote
    - 5 EL Olivenöl
    - 3 TL Sumach
    - 1 Knoblauchzehe
    - 3 EL Zitronensaft
    - 1 EL Granatapfelsirup
    - 1/4 TL Salz
    - 1 Römersalat
    - 3 Tomaten
    - 1/2 Salatgurke
    - 6 Radieschen
    - 2 Frühlingszwiebeln
    - 1/2 Bund Minze
  steps:
    - Die Pitabrote in ihre zwei Lagen trennen und in Stücke reißen. In einer großen Pfanne in 2 EL Olivenöl 5 Minuten knusprig rösten und mit 1 TL Sumach bestreuen.
    - Den Knoblauch zerdrücken und mit Zitronensaft, Granatapfelsirup, Salz, dem übrigen Sumach und dem restlichen Öl verquirlen.
    - Römersalat, Tomaten und Gurke mundgerecht schneiden, Radieschen und Frühlingszwiebeln in Scheiben. Die Minzeblätter abzupfen und alles mit der Zitronenmischung anmachen.
    - Das Brot erst bei Tisch unterheben, damit es kross bleibt.
- id: schawarma-teller-mit-haehnchen
  title: Schawarma-Teller mit Hähnchen
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 2 Knoblauchzehen
    - 3 EL Zitronensaft
    - 1 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 2 TL Paprikapulver
    - 1/4 TL Zimt
    - 1/4 TL Kardamom
    - 1/3 TL Salz
    - 300 g Hähnchenoberkeulenfilet
    - 120 g Basmatireis
    - 1/2 TL Kurkuma
    - 220 ml Wasser
    - 100 g Joghurt
    - 20 g Tahin
    - 2 Tomaten
    - 1/2 Salatgurke
  steps:
    - Den Knoblauch pressen und mit 2 EL Zitronensaft, Olivenöl, Kreuzkümmel, Paprikapulver, Zimt, gemahlenem Kardamom und Salz verrühren. Das Hähnchen damit einreiben und 20 Minuten marinieren.
    - Den Reis waschen und mit Kurkuma im Wasser zugedeckt 12 Minuten garen. Den Joghurt mit dem Tahin und dem übrigen Zitronensaft glatt rühren.
    - Das Fleisch in einer beschichteten Pfanne bei mittlerer Hitze pro Seite 6 Minuten braten. In dünne Streifen schneiden und bei starker Hitze weitere 2 Minuten rösten, bis es durchgegart und kross ist.
    - Tomaten und Gurke aufschneiden und mit dem Reis, dem Fleisch und der Sauce auf Tellern anrichten.
- id: sabich
  title: Sabich
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [middleEastern, sandwich]
  ingredients:
    - 2 Eier
    - 1 Aubergine
    - 3 EL Olivenöl
    - 1/4 TL Salz
    - 80 g Mango
    - 1/4 TL Bockshornklee
    - 1/4 TL Kurkuma
    - 3 EL Zitronensaft
    - 35 g Tahin
    - 3 EL Wasser
    - 2 Tomaten
    - 1/2 Salatgurke
    - 2 Pitabrote
  steps:
    - Die Eier in 10 Minuten hart kochen, pellen und in Scheiben schneiden.
    - Die Aubergine in fingerdicke Scheiben schneiden, mit dem Olivenöl bepinseln und pro Seite 5 Minuten braten, bis sie braun und ganz weich ist. Mit dem Salz bestreuen.
    - Die Mango mit gemahlenem Bockshornklee, Kurkuma und der Hälfte des Zitronensafts pürieren. Das Tahin mit dem übrigen Saft und dem Wasser verrühren. Tomaten und Gurke klein würfeln.
    - Die Pitabrote 1 Minute in der Pfanne erwärmen und oben aufschneiden. Aubergine, Ei und Gemüse abwechselnd hineinschichten und jede Lage mit beiden Saucen beträufeln.
- id: hummus-mit-lammhack-und-pinienkernen
  title: Hummus mit Lammhack und Pinienkernen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 300 g gekochte Kichererbsen
    - 40 g Tahin
    - 3 EL Zitronensaft
    - 1 Knoblauchzehe
    - 70 ml Wasser
    - 1/4 TL Salz
    - 20 g Pinienkerne
    - 1 Zwiebel
    - 200 g Lammhackfleisch
    - 2 TL Baharat
    - 4 Zweige Petersilie
    - 1 Paprika
    - 1/2 Salatgurke
  steps:
    - Die Kichererbsen abspülen, 10 Minuten sehr weich kochen und abgießen. Mit Tahin, Zitronensaft, Knoblauch, dem eiskalten Wasser und der Hälfte des Salzes 3 Minuten seidig pürieren.
    - Die Pinienkerne in einer trockenen Pfanne goldgelb rösten und herausnehmen.
    - Die Zwiebel fein würfeln. Das Hackfleisch in der heißen Pfanne zerteilen und mit der Zwiebel 8 Minuten braun und gar braten. Mit Baharat und dem übrigen Salz würzen.
    - Den Hummus auf Teller streichen, das Fleisch in die Mitte geben und mit den Pinienkernen und der gehackten Petersilie bestreuen. Paprika und Gurke zum Eintunken in Streifen schneiden.
- id: arayes
  title: Arayes
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [middleEastern, sandwich]
  ingredients:
    - 1/2 Zwiebel
    - 1 Knoblauchzehe
    - 1/2 Bund Petersilie
    - 250 g mageres Rinderhackfleisch
    - 2 TL Baharat
    - 1/4 TL Salz
    - 3 Pitabrote
    - 2 EL Olivenöl
    - 120 g fettarmer Joghurt
    - 1 EL Zitronensaft
    - 3 Tomaten
  steps:
    - Zwiebel und Knoblauch reiben und leicht ausdrücken, die Petersilie fein hacken. Mit Hackfleisch, Baharat und Salz verkneten.
    - Die Pitabrote halbieren und zu Taschen öffnen. Die Masse höchstens 1 cm dick hineinstreichen, die Taschen flach drücken und außen mit dem Olivenöl bepinseln.
    - In einer großen Pfanne bei mittlerer Hitze zuerst 2 Minuten auf der offenen Kante, dann pro Seite 4 Minuten braten, bis das Brot knusprig und das Fleisch durchgegart ist.
    - Den Joghurt mit dem Zitronensaft verrühren, die Tomaten achteln und beides zu den heißen Arayes reichen.
- id: batata-harra
  title: Batata Harra
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern, spicy]
  ingredients:
    - 750 g festkochende Kartoffeln
    - 4 EL Olivenöl
    - 1/3 TL Salz
    - 2 rote Paprika
    - 4 Knoblauchzehen
    - 1 Bund Koriander
    - 1 TL Chiliflocken
    - 1 TL Paprikapulver
    - 3 EL Zitronensaft
  steps:
    - Den Ofen auf 230 °C Ober-/Unterhitze vorheizen. Die Kartoffeln schälen, 2 cm groß würfeln, trocken reiben und auf einem Blech mit 3 EL Olivenöl und dem Salz mischen.
    - Die Kartoffeln 15 Minuten backen. Die Paprika würfeln, untermischen und alles weitere 20 Minuten rösten, bis die Kanten kross sind.
    - Knoblauch und Koriander hacken. Den Knoblauch im übrigen Öl 1 Minute anschwitzen, dann Chiliflocken, Paprikapulver und die Hälfte des Korianders einrühren.
    - Das Gemüse vom Blech darin schwenken und mit dem Zitronensaft und dem restlichen Koriander sofort servieren.
- id: freekeh-mit-roestmoehren
  title: Freekeh mit Röstmöhren
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 500 g Möhren
    - 3 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 1/3 TL Salz
    - 1 Zwiebel
    - 150 g Freekeh
    - 1/4 TL Zimt
    - 380 ml Wasser
    - 30 g Mandeln
    - 1/2 Bund Minze
    - 2 EL Zitronensaft
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Die Möhren schälen, längs halbieren und mit 2 EL Olivenöl, dem Kreuzkümmel und der Hälfte des Salzes auf einem Blech 25 Minuten rösten.
    - Die Zwiebel würfeln und im übrigen Öl 4 Minuten dünsten. Den geschroteten Freekeh abspülen und mit Zimt, dem restlichen Salz und dem Wasser zugeben. Zugedeckt 20 Minuten bissfest köcheln.
    - Die Mandeln grob hacken und für die letzten 4 Minuten zu den Möhren geben.
    - Die Minze schneiden, mit dem Zitronensaft unter den Freekeh heben und die Möhren samt Mandeln darauf anrichten.
- id: ganzer-ofenblumenkohl-mit-dukkah
  title: Ganzer Ofenblumenkohl mit Dukkah
  servings: 2
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 800 g Blumenkohl
    - 2 EL Olivenöl
    - 1/3 TL Salz
    - 25 g Haselnüsse
    - 1 EL Sesam
    - 2 TL Koriandersamen
    - 1 TL Kreuzkümmel
    - 90 g Quinoa
    - 240 ml Wasser
    - 30 g Tahin
    - 2 EL Zitronensaft
  steps:
    - Den Ofen auf 230 °C Ober-/Unterhitze vorheizen. Den Blumenkohl putzen, den Strunk gerade schneiden und den Kopf im Ganzen 8 Minuten kochen. Anschließend 10 Minuten ausdampfen lassen.
    - Den Kopf in eine Form setzen, mit Olivenöl und Salz einreiben und 35 Minuten backen, bis er tiefbraun und bis zum Strunk weich ist.
    - Haselnüsse, Sesam, Koriandersamen und Kreuzkümmel in einer trockenen Pfanne 4 Minuten rösten und im Mörser grob zerstoßen.
    - Die Quinoa abspülen und in 200 ml Wasser zugedeckt 15 Minuten garen. Das Tahin mit dem Zitronensaft und dem übrigen Wasser glatt rühren.
    - Den Blumenkohl auf die Quinoa setzen, mit der Sauce übergießen und dick mit der Gewürzmischung bestreuen.
- id: maghmour-auberginen-mit-kichererbsen
  title: Maghmour – Auberginen mit Kichererbsen
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 2 Auberginen
    - 5 EL Olivenöl
    - 2 Zwiebeln
    - 4 Knoblauchzehen
    - 5 Tomaten
    - 1 EL Tomatenmark
    - 240 g gekochte Kichererbsen
    - 120 ml Wasser
    - 3 Prisen Salz
    - 2 TL getrocknete Minze
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Die Auberginen 4 cm groß würfeln, mit 3 EL Olivenöl mischen und auf einem Blech 25 Minuten goldbraun rösten.
    - Inzwischen Zwiebeln und Knoblauch in Scheiben schneiden und im übrigen Öl 8 Minuten dünsten. Die Tomaten würfeln und mit dem Tomatenmark, den abgespülten Kichererbsen, Wasser und Salz 10 Minuten mitköcheln.
    - Die Auberginen unterheben und zugedeckt 12 Minuten schmoren, bis sie sich mit Sauce vollgesogen haben.
    - Die Minze darüberreiben und das Gericht vor dem Servieren 5 Minuten stehen lassen.
- id: harira
  title: Harira
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [african, soup]
  ingredients:
    - 2 Zwiebeln
    - 3 Stangen Staudensellerie
    - 1 Bund Koriander
    - 4 EL Olivenöl
    - 2 TL Ingwerpulver
    - 1 TL Kurkuma
    - 1/2 TL Zimt
    - 600 g passierte Tomaten
    - 160 g braune Linsen
    - 1700 ml Wasser
    - 240 g gekochte Kichererbsen
    - 80 g Spaghetti ohne Ei
    - 30 g Weizenmehl
    - 3/4 TL Salz
    - 3 EL Zitronensaft
    - 80 g Datteln
  steps:
    - Zwiebeln, Sellerie und die Stiele vom Koriander fein schneiden und im Olivenöl 8 Minuten dünsten. Ingwerpulver, Kurkuma und Zimt kurz mitrösten.
    - Tomaten, Linsen und 1600 ml Wasser zugeben und zugedeckt 40 Minuten köcheln, bis die Linsen weich sind.
    - Die Kichererbsen abspülen und die Spaghetti in kurze Stücke brechen. Beides 6 Minuten mitkochen.
    - Das Mehl mit dem übrigen kalten Wasser glatt rühren, in dünnem Strahl einlaufen lassen und 5 Minuten unter Rühren köcheln, bis die Suppe samtig wird.
    - Mit Salz, Zitronensaft und den gehackten Korianderblättern abschmecken. Die Datteln dazu reichen.
- id: gemuesetajine-mit-aprikosen
  title: Gemüsetajine mit Aprikosen
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 2 Zwiebeln
    - 20 g Ingwer
    - 5 EL Olivenöl
    - 2 TL Kreuzkümmel
    - 1 TL Kurkuma
    - 1 TL Zimt
    - 4 Karotten
    - 400 g Süßkartoffeln
    - 850 ml Wasser
    - 1/2 TL Salz
    - 1 Zucchini
    - 240 g gekochte Kichererbsen
    - 300 g Aprikosen
    - 200 g Hirse
    - 1/2 Bund Koriander
  steps:
    - Die Zwiebeln in Spalten schneiden und den Ingwer reiben. Beides in einem Schmortopf im Olivenöl 6 Minuten dünsten, dann Kreuzkümmel, Kurkuma und Zimt einrühren.
    - Karotten und Süßkartoffeln schälen und in grobe Stücke schneiden. Mit 350 ml Wasser und dem Salz zugeben und zugedeckt 15 Minuten schmoren.
    - Die Zucchini in dicke Scheiben schneiden, die Kichererbsen abspülen und die Aprikosen halbieren und entsteinen. Alles obenauf legen und ohne Rühren 12 Minuten weitergaren.
    - Die Hirse heiß waschen, im übrigen Wasser 8 Minuten köcheln und 10 Minuten zugedeckt quellen lassen. Die Tajine mit dem gezupften Koriander bestreuen und dazu servieren.
- id: couscous-mit-sieben-gemuesen
  title: Couscous mit sieben Gemüsen
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 2 Zwiebeln
    - 3 Tomaten
    - 6 EL Olivenöl
    - 3 TL Ras el-Hanout
    - 1 TL Ingwerpulver
    - 1300 ml Wasser
    - 1/2 TL Salz
    - 3 Karotten
    - 250 g Speiserüben
    - 300 g Weißkohl
    - 400 g Hokkaidokürbis
    - 1 Zucchini
    - 240 g gekochte Kichererbsen
    - 300 g Couscous
  steps:
    - Die Zwiebeln in Streifen schneiden und die Tomaten reiben. In einem großen Topf mit 4 EL Olivenöl, Ras el-Hanout und Ingwerpulver 10 Minuten schmoren. 950 ml Wasser und das Salz zugeben.
    - Karotten und Speiserüben schälen und längs vierteln, den Weißkohl samt Strunk in 4 Spalten teilen. Im Sud zugedeckt 20 Minuten köcheln.
    - Den entkernten Kürbis und die Zucchini in große Stücke schneiden. Mit den abgespülten Kichererbsen zugeben und 18 Minuten weitergaren, bis alles weich ist, aber nicht zerfällt.
    - Den Couscous mit dem übrigen Öl verreiben, mit dem restlichen kochenden Wasser übergießen und zugedeckt 8 Minuten quellen lassen.
    - Den Couscous auflockern, zu einem Hügel häufen und das Gemüse sternförmig darauflegen. Mit 2 Kellen Sud tränken und den Rest getrennt reichen.
- id: chraime-fisch-in-scharfer-tomatensauce
  title: Chraime – Fisch in scharfer Tomatensauce
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [african, spicy]
  ingredients:
    - 5 Knoblauchzehen
    - 1 Chilischote
    - 1 TL Kümmel
    - 1 TL Kreuzkümmel
    - 3 TL Paprikapulver
    - 3 EL Olivenöl
    - 3 Tomaten
    - 2 EL Tomatenmark
    - 400 ml Wasser
    - 1/4 TL Salz
    - 125 g Reis
    - 340 g Kabeljaufilet
    - 2 EL Zitronensaft
    - 1/2 Bund Koriander
  steps:
    - Den Knoblauch mit der Chilischote, Kümmel, Kreuzkümmel und Paprikapulver im Mörser zerreiben. Im Olivenöl bei mittlerer Hitze 40 Sekunden anbraten, ohne dass die Gewürze dunkel werden.
    - Die Tomaten würfeln und mit Tomatenmark, 150 ml Wasser und Salz einrühren. 12 Minuten köcheln lassen. Den Reis im übrigen Wasser zugedeckt 15 Minuten garen.
    - Den Kabeljau in 4 Stücke teilen, in die Sauce legen und damit beschöpfen. Zugedeckt bei kleiner Hitze 8 Minuten ziehen lassen, bis er innen nicht mehr glasig ist.
    - Den Zitronensaft darüberträufeln, mit dem gehackten Koriander bestreuen und zum Reis servieren.
- id: brik-mit-thunfisch-und-ei
  title: Brik mit Thunfisch und Ei
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 200 g Kartoffeln
    - 120 g Thunfisch im eigenen Saft
    - 2 Frühlingszwiebeln
    - 1/2 Bund Petersilie
    - 10 g Kapern
    - 1 TL Harissa
    - 100 g Brikteig
    - 4 Eier
    - 4 EL Rapsöl
    - 3 Tomaten
    - 1/2 Zitrone
  steps:
    - Die Kartoffeln schälen, klein würfeln, 12 Minuten kochen und zerdrücken. Den Thunfisch abtropfen lassen. Frühlingszwiebeln, Petersilie und Kapern hacken und alles mit dem Harissa mischen.
    - Ein Blatt Brikteig in einen tiefen Teller legen. Ein Viertel der Füllung als Ring auf eine Hälfte setzen und ein Ei hineinschlagen. Den Rand anfeuchten und das Blatt zum Halbmond schließen.
    - Die Tasche sofort in das heiße Rapsöl gleiten lassen und bei mittlerer Hitze pro Seite 2 bis 3 Minuten backen, bis sie goldbraun und das Ei gestockt ist. Drei weitere ebenso zubereiten.
    - Die Tomaten in Scheiben und die Zitrone in Spalten schneiden und zu den knusprigen Taschen reichen.
- id: borani-kadu-afghanischer-schmorkuerbis
  title: Borani Kadu – afghanischer Schmorkürbis
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 600 g Butternutkürbis
    - 3 EL Rapsöl
    - 1 Zwiebel
    - 15 g Ingwer
    - 2 Knoblauchzehen
    - 1 EL Tomatenmark
    - 1 TL gemahlener Koriander
    - 1/2 TL Kurkuma
    - 1 TL Zucker
    - 1/3 TL Salz
    - 380 ml Wasser
    - 100 g Basmatireis
    - 200 g Joghurt
    - 1 TL getrocknete Minze
  steps:
    - Den Kürbis schälen, entkernen und in 4 cm große Stücke schneiden. In 2 EL Rapsöl 6 Minuten goldbraun anbraten und herausnehmen.
    - Zwiebel, Ingwer und eine Knoblauchzehe fein hacken und im übrigen Öl 5 Minuten dünsten. Tomatenmark, Koriander, Kurkuma, Zucker und Salz einrühren und mit 200 ml Wasser ablöschen.
    - Den Kürbis zurückgeben und zugedeckt 20 Minuten weich schmoren. Den Reis im restlichen Wasser zugedeckt 12 Minuten garen.
    - Den übrigen Knoblauch in den Joghurt pressen. Die Hälfte auf eine Platte streichen, den Kürbis daraufsetzen und den Rest darüberträufeln. Mit der Minze bestreuen und den Reis dazu reichen.
- id: atakilt-wat-aethiopisches-kohlgemuese
  title: Atakilt Wat – äthiopisches Kohlgemüse
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 1 Zwiebel
    - 3 Karotten
    - 500 g festkochende Kartoffeln
    - 450 g Weißkohl
    - 4 EL Rapsöl
    - 3 Knoblauchzehen
    - 20 g Ingwer
    - 1 TL Kurkuma
    - 1/2 TL Kreuzkümmel
    - 1/3 TL Salz
    - 150 ml Wasser
  steps:
    - Die Zwiebel in Streifen und die Karotten in dicke Stifte schneiden. Die Kartoffeln schälen und wie den Weißkohl in 3 cm große Stücke teilen.
    - Zwiebel und Karotten im Rapsöl 6 Minuten anbraten. Knoblauch und Ingwer hacken und mit Kurkuma und Kreuzkümmel 1 Minute mitbraten.
    - Kartoffeln, Salz und Wasser zugeben und zugedeckt 8 Minuten dünsten.
    - Den Kohl unterheben und weitere 15 Minuten zugedeckt garen, bis die Kartoffeln weich sind. Übrige Flüssigkeit offen verdampfen lassen.
- id: jollof-reis-mit-kochbanane
  title: Jollof-Reis mit Kochbanane
  servings: 4
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [african, spicy]
  ingredients:
    - 2 rote Paprika
    - 4 Tomaten
    - 1 Chilischote
    - 20 g Ingwer
    - 3 Knoblauchzehen
    - 2 Zwiebeln
    - 7 EL Rapsöl
    - 4 EL Tomatenmark
    - 2 TL getrockneter Thymian
    - 1 TL geräuchertes Paprikapulver
    - 3/4 TL Salz
    - 300 g Parboiled-Reis
    - 400 ml Wasser
    - 2 Kochbananen
  steps:
    - Paprika, Tomaten, Chilischote, Ingwer, Knoblauch und eine Zwiebel putzen, grob zerteilen und glatt pürieren.
    - Die zweite Zwiebel würfeln und in 4 EL Rapsöl 4 Minuten braten. Das Tomatenmark 2 Minuten mitrösten. Das pürierte Gemüse mit Thymian, Paprikapulver und Salz zugeben und 12 Minuten auf die Hälfte einkochen.
    - Den Reis waschen und mit dem Wasser einrühren. Dicht verschlossen bei kleiner Hitze 28 Minuten garen, bis er weich ist und am Boden leicht ansetzt.
    - Die reifen Kochbananen schälen, schräg in 1 cm dicke Scheiben schneiden und im übrigen Öl pro Seite 3 Minuten goldbraun braten. Zum aufgelockerten Reis servieren.
- id: chakalaka-mit-maisbrei
  title: Chakalaka mit Maisbrei
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [african, spicy]
  ingredients:
    - 1 Zwiebel
    - 1 grüne Paprika
    - 1 Chilischote
    - 15 g Ingwer
    - 3 EL Rapsöl
    - 1 TL Kurkuma
    - 1 TL Kreuzkümmel
    - 1 TL gemahlener Koriander
    - 2 Karotten
    - 4 Tomaten
    - 160 g gekochte weiße Bohnen
    - 550 ml Wasser
    - 1/4 TL Salz
    - 130 g Maisgrieß
  steps:
    - Zwiebel und Paprika würfeln, Chilischote und Ingwer fein hacken. Alles im Rapsöl 5 Minuten braten und Kurkuma, Kreuzkümmel und Koriander kurz mitrösten.
    - Die Karotten grob raspeln, die Tomaten würfeln und beides 15 Minuten mitschmoren. Die Bohnen abspülen und 5 Minuten darin erhitzen.
    - Währenddessen das Wasser mit dem Salz aufkochen und den Maisgrieß einrühren. Zugedeckt bei kleinster Hitze 20 Minuten garen und alle paar Minuten kräftig durchrühren, bis der Brei steif ist.
    - Den Maisbrei mit einem nassen Löffel abstechen und das Chakalaka darübergeben.
- id: harissa-moehren-auf-hirse
  title: Harissa-Möhren auf Hirse
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [african, spicy]
  ingredients:
    - 600 g Möhren
    - 3 EL Olivenöl
    - 20 g Harissa
    - 1 EL Ahornsirup
    - 1 TL Kreuzkümmel
    - 140 g Hirse
    - 340 ml Wasser
    - 3 Prisen Salz
    - 25 g Kürbiskerne
    - 1/2 Bund Petersilie
    - 2 EL Zitronensaft
  steps:
    - Den Ofen auf 210 °C Ober-/Unterhitze vorheizen. Die Möhren schälen, längs vierteln und mit 1 EL Olivenöl auf einem Blech 15 Minuten backen.
    - Das Harissa mit Ahornsirup, Kreuzkümmel und 1 EL Öl verrühren. Die Möhren darin wenden und weitere 12 Minuten rösten, bis sie weich sind und glänzen.
    - Die Hirse heiß waschen, mit Wasser und Salz 8 Minuten köcheln und zugedeckt 10 Minuten quellen lassen. Die Kürbiskerne trocken rösten, bis sie knacken.
    - Die gehackte Petersilie, den Zitronensaft und das übrige Öl unter die Hirse ziehen. Möhren und Kerne darauf verteilen.
- id: perlcouscous-mit-granatapfel-und-kraeutern
  title: Perlcouscous mit Granatapfel und Kräutern
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [middleEastern, salad]
  ingredients:
    - 160 g Perlcouscous
    - 3 EL Olivenöl
    - 280 ml Wasser
    - 1/3 TL Salz
    - 1/2 Salatgurke
    - 2 Frühlingszwiebeln
    - 1 Bund Petersilie
    - 1/2 Bund Minze
    - 3 EL Zitronensaft
    - 1 TL Sumach
    - 130 g Granatapfelkerne
    - 30 g Pistazien
  steps:
    - Den Perlcouscous in 1 EL Olivenöl 3 Minuten goldgelb rösten. Wasser und Salz zugeben und zugedeckt 10 Minuten leise köcheln, bis die Flüssigkeit aufgesogen ist. Auf einem Teller 10 Minuten ausdampfen lassen.
    - Die Gurke klein würfeln und Frühlingszwiebeln, Petersilie und Minze fein schneiden.
    - Den Zitronensaft mit dem Sumach und dem übrigen Öl verrühren und mit Couscous, Gemüse und Kräutern mischen.
    - Die Granatapfelkerne unterheben und die grob gehackten Pistazien darüberstreuen.
- id: harak-osbao-linsen-mit-nudeln-und-tamarinde
  title: Harak Osbao – Linsen mit Nudeln und Tamarinde
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern, pasta]
  ingredients:
    - 130 g braune Linsen
    - 750 ml Wasser
    - 2 Zwiebeln
    - 4 EL Olivenöl
    - 3 Knoblauchzehen
    - 1 Bund Koriander
    - 90 g Hartweizennudeln
    - 25 g Tamarindenpaste
    - 1/3 TL Salz
    - 2 TL Sumach
    - 60 g Granatapfelkerne
  steps:
    - Die Linsen abspülen und im Wasser zugedeckt 22 Minuten köcheln, bis sie fast weich sind.
    - Inzwischen die Zwiebeln in Streifen schneiden, im Olivenöl 18 Minuten dunkelgolden braten und herausheben. Knoblauch und Koriander hacken und im selben Öl 1 Minute schwenken.
    - Kleine Nudeln, die Tamarindenpaste, das Salz und die Hälfte der Zwiebeln zu den Linsen geben. Offen 10 bis 12 Minuten unter Rühren garen, bis die Nudeln weich sind und der Sud dick ist.
    - Die Hälfte der Knoblauchmischung einrühren. Den Rest mit den übrigen Zwiebeln, dem Sumach und den Granatapfelkernen darauf verteilen.
- id: sukuma-wiki-mit-ugali
  title: Sukuma Wiki mit Ugali
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 560 ml Wasser
    - 180 g Maismehl
    - 400 g Grünkohl
    - 3 Tomaten
    - 10 g Ingwer
    - 2 EL Rapsöl
    - 1 EL Knoblauchöl
    - 1 TL gemahlener Koriander
    - 1/3 TL Salz
    - 1 EL Zitronensaft
  steps:
    - 500 ml Wasser aufkochen und das Maismehl nach und nach einrühren. Bei kleiner Hitze 8 Minuten mit einem Holzlöffel gegen die Topfwand streichen, bis die Masse steif und glatt ist. Zugedeckt 10 Minuten bei kleinster Hitze nachgaren.
    - Den Grünkohl entstielen, aufrollen und in sehr feine Streifen schneiden. Die Tomaten würfeln und den Ingwer reiben.
    - Tomaten und Ingwer mit Rapsöl, Knoblauchöl und Koriander 4 Minuten schmoren. Den Kohl, das Salz und das übrige Wasser zugeben und 8 Minuten unter Wenden garen, bis er zart und noch grün ist.
    - Mit dem Zitronensaft abschmecken. Das Ugali auf einen Teller stürzen, in Stücke schneiden und zum Kohl essen.
- id: suya-spiesse
  title: Suya-Spieße
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [african, spicy]
  ingredients:
    - 40 g Erdnüsse
    - 2 TL geräuchertes Paprikapulver
    - 1 TL Ingwerpulver
    - 1/2 TL Cayennepfeffer
    - 1/3 TL Salz
    - 300 g Rinderhüfte
    - 2 EL Knoblauchöl
    - 110 g Reis
    - 220 ml Wasser
    - 2 Tomaten
    - 1/2 Salatgurke
    - 1/2 Limette
  steps:
    - Die Erdnüsse 4 Minuten trocken rösten, abkühlen lassen und fein zerstoßen. Mit Paprikapulver, Ingwerpulver, Cayennepfeffer und Salz mischen und 1 EL davon zum Servieren beiseitestellen.
    - Die Rinderhüfte in 3 mm dünne Streifen schneiden und wellenförmig auf 6 Spieße fädeln. Mit 1 EL Knoblauchöl bestreichen, in die Mischung drücken und 20 Minuten ziehen lassen.
    - Den Reis im Wasser zugedeckt 15 Minuten garen. Tomaten und Gurke in Scheiben schneiden und die Limette darüber ausdrücken.
    - Die Spieße mit dem übrigen Öl beträufeln und in einer Grillpfanne bei mittlerer Hitze pro Seite 3 Minuten braten. Mit der aufbewahrten Mischung bestreuen und mit Reis und Gemüse servieren.
- id: red-red-ghanaische-bohnen
  title: Red Red – ghanaische Bohnen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [african, spicy]
  ingredients:
    - 1 Zwiebel
    - 15 g Palmöl
    - 20 g Ingwer
    - 2 Knoblauchzehen
    - 1 Chilischote
    - 4 Tomaten
    - 1 EL Tomatenmark
    - 1 TL geräuchertes Paprikapulver
    - 360 g Schwarzaugenbohnen aus der Dose
    - 100 ml Wasser
    - 280 g Kochbananen
    - 2 EL Rapsöl
    - 1 Prise Salz
  steps:
    - Die Zwiebel in Streifen schneiden und im roten Palmöl 6 Minuten dünsten.
    - Ingwer, Knoblauch, Chilischote und Tomaten pürieren. Mit dem Tomatenmark und dem Paprikapulver zugeben und 10 Minuten einkochen, bis sich rotes Öl absetzt.
    - Die Schwarzaugenbohnen abspülen und mit dem Wasser 10 Minuten in der Sauce köcheln. Einige davon am Topfrand zerdrücken.
    - Die sehr reifen Kochbananen schälen, schräg aufschneiden und im Rapsöl pro Seite 3 Minuten karamellbraun braten. Mit dem Salz bestreuen und zu den Bohnen legen.
- id: maakouda-mit-tomatensalsa
  title: Maakouda mit Tomatensalsa
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 700 g mehligkochende Kartoffeln
    - 1 Bund Koriander
    - 3 Tomaten
    - 1/2 Bund Schnittlauch
    - 1 EL Zitronensaft
    - 1/3 TL Salz
    - 1 EL Knoblauchöl
    - 2 TL Kreuzkümmel
    - 1/2 TL Kurkuma
    - 40 g Kartoffelstärke
    - 3 EL Olivenöl
  steps:
    - Die Kartoffeln schälen, vierteln und 18 Minuten kochen. Gründlich ausdampfen lassen, zerstampfen und 10 Minuten abkühlen lassen.
    - Den Koriander hacken. Die Tomaten klein würfeln und mit einem Drittel davon, dem geschnittenen Schnittlauch, dem Zitronensaft und einer Prise vom Salz mischen.
    - Die Kartoffeln mit Knoblauchöl, Kreuzkümmel, Kurkuma, 30 g Kartoffelstärke und dem übrigen Koriander und Salz verkneten. 10 Taler formen und in der restlichen Stärke wenden.
    - Die Taler im Olivenöl pro Seite 4 Minuten braten und erst wenden, wenn sich eine feste Kruste gebildet hat. Mit den Tomaten servieren.
