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
- id: maqluba-mit-aubergine
  title: Maqluba mit Aubergine
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 300 g Basmatireis
    - 2 Auberginen
    - 400 g Blumenkohl
    - 7 EL Olivenöl
    - 2 Zwiebeln
    - 4 Knoblauchzehen
    - 1 TL Kurkuma
    - 1 TL Piment
    - 1 TL Zimt
    - 2/3 TL Salz
    - 550 ml Wasser
    - 3 Tomaten
    - 240 g Kichererbsen
    - 1/2 Bund Petersilie
  steps:
    - Den Reis waschen und 30 Minuten einweichen. Die Auberginen in 1 cm dicke Scheiben schneiden und den Blumenkohl in Röschen teilen. Beides mit 5 EL Olivenöl im vorgeheizten Ofen bei 220 °C Ober-/Unterhitze 25 Minuten bräunen.
    - Zwiebeln und Knoblauch in Streifen schneiden und im übrigen Öl 8 Minuten braten. Kurkuma, gemahlenen Piment, Zimt, Salz und das Wasser zugeben und einmal aufkochen.
    - Den Boden eines Topfs von 22 cm mit Backpapier belegen. Die Tomaten in Scheiben hineinlegen und Auberginen, Blumenkohl, die abgespülten Kichererbsen und den abgetropften Reis darüberschichten.
    - Den Zwiebelsud angießen, alles andrücken und aufkochen. Zugedeckt bei kleiner Hitze 25 Minuten garen und ungeöffnet 10 Minuten ruhen lassen.
    - Den Topf auf eine Platte stürzen, langsam abheben und das Papier abziehen. Mit der gehackten Petersilie bestreuen.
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
    - 300 g Kichererbsen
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
- id: kibbeh-vom-blech
  title: Kibbeh vom Blech
  servings: 4
  durationMinutes: 85
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 200 g feiner Bulgur
    - 220 ml Wasser
    - 3 Zwiebeln
    - 5 EL Olivenöl
    - 40 g Pinienkerne
    - 550 g mageres Rinderhackfleisch
    - 4 TL Baharat
    - 1 TL Salz
    - 1 Salatgurke
    - 300 g fettarmer Joghurt
    - 2 TL getrocknete Minze
  steps:
    - Den Bulgur im kalten Wasser 20 Minuten quellen lassen. Den Ofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Für die Füllung 2 Zwiebeln würfeln und mit den Pinienkernen in 1 EL Olivenöl goldgelb braten. 200 g Hackfleisch 6 Minuten mitbraten und mit 2 TL Baharat und 1/4 TL Salz würzen.
    - Die dritte Zwiebel reiben. Mit dem Bulgur und dem Rest von Hackfleisch, Baharat und Salz im Blitzhacker zu einer glatten Masse verarbeiten.
    - Ein kleines Blech von 20 × 30 cm mit 1 EL Öl bestreichen und die Hälfte der Masse hineindrücken. Die Füllung darauf verteilen und mit der übrigen, portionsweise flach gedrückten Masse bedecken. In Rauten schneiden und mit dem restlichen Öl bepinseln.
    - Die Kibbeh 35 Minuten backen, bis sie braun und durchgegart ist. Die Gurke würfeln, mit dem Joghurt und der Minze verrühren und dazu reichen.
- id: musakhan-sumachhaehnchen
  title: Musakhan – Sumachhähnchen
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 900 g Hähnchenschenkel
    - 5 EL Olivenöl
    - 25 g Sumach
    - 1 TL Piment
    - 1 TL Kreuzkümmel
    - 1/2 TL Salz
    - 800 g rote Zwiebeln
    - 280 g Lavash
    - 20 g Pinienkerne
    - 1/2 Bund Petersilie
    - 2 EL Zitronensaft
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Die Hähnchenschenkel mit 1 EL Olivenöl, einem Drittel des Sumachs, gemahlenem Piment, Kreuzkümmel und der Hälfte des Salzes einreiben. In einer Form 45 Minuten braten, bis der Saft am Knochen klar ist.
    - Die Zwiebeln in Streifen schneiden und mit dem übrigen Öl und Salz bei kleiner Hitze 30 Minuten schmelzend weich dünsten. Den restlichen Sumach und den Bratensaft aus der Form einrühren.
    - Das Lavash in doppelter Lage auf ein Blech legen. Die Zwiebeln darauf verstreichen, die Schenkel daraufsetzen und die Pinienkerne darüberstreuen.
    - Alles 6 Minuten backen, bis die Brotränder knusprig sind. Mit der gehackten Petersilie und dem Zitronensaft servieren.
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
- id: sayadieh-libanesischer-fischreis
  title: Sayadieh – libanesischer Fischreis
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 3 Zwiebeln
    - 4 EL Olivenöl
    - 2 TL Kreuzkümmel
    - 1/2 TL Zimt
    - 350 ml Wasser
    - 1/3 TL Salz
    - 140 g Basmatireis
    - 15 g Pinienkerne
    - 300 g Kabeljaufilet
    - 4 Zweige Petersilie
    - 1/2 Zitrone
  steps:
    - Die Zwiebeln in feine Streifen schneiden und in einem Topf in 3 EL Olivenöl 20 Minuten dunkelbraun braten, denn sie geben dem Reis seine Farbe. Ein Drittel herausnehmen.
    - Die Hälfte vom Kreuzkümmel, den Zimt, das Wasser und zwei Drittel des Salzes in den Topf geben. Zugedeckt 5 Minuten köcheln und pürieren. Den gewaschenen Reis darin zugedeckt 15 Minuten bei kleiner Hitze garen.
    - Die Pinienkerne in einer Pfanne trocken rösten und beiseitestellen. Den Kabeljau mit dem übrigen Kreuzkümmel und Salz einreiben und im restlichen Öl pro Seite 3 Minuten braten, bis er blättrig zerfällt.
    - Den Fisch in großen Stücken auf den Reis legen. Mit den aufbewahrten Zwiebeln, den Pinienkernen und der gezupften Petersilie bestreuen und die Zitrone in Spalten dazugeben.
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
    - 240 g Kichererbsen
    - 120 ml Wasser
    - 3 Prisen Salz
    - 2 TL getrocknete Minze
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Die Auberginen 4 cm groß würfeln, mit 3 EL Olivenöl mischen und auf einem Blech 25 Minuten goldbraun rösten.
    - Inzwischen Zwiebeln und Knoblauch in Scheiben schneiden und im übrigen Öl 8 Minuten dünsten. Die Tomaten würfeln und mit dem Tomatenmark, den abgespülten Kichererbsen, Wasser und Salz 10 Minuten mitköcheln.
    - Die Auberginen unterheben und zugedeckt 12 Minuten schmoren, bis sie sich mit Sauce vollgesogen haben.
    - Die Minze darüberreiben und das Gericht vor dem Servieren 5 Minuten stehen lassen.
- id: koshari
  title: Koshari
  servings: 4
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 150 g braune Linsen
    - 700 ml Wasser
    - 150 g Reis
    - 3 TL Kreuzkümmel
    - 1/2 TL Salz
    - 4 Zwiebeln
    - 7 EL Rapsöl
    - 5 Knoblauchzehen
    - 500 g passierte Tomaten
    - 1/2 TL Chiliflocken
    - 2 EL Weißweinessig
    - 120 g Makkaroni ohne Ei
    - 150 g Kichererbsen
  steps:
    - Die Linsen im Wasser zugedeckt 18 Minuten vorkochen. Den gewaschenen Reis, 2 TL Kreuzkümmel und die Hälfte des Salzes zugeben und weitere 18 Minuten bei kleiner Hitze garen.
    - Die Zwiebeln in dünne Ringe hobeln, trocken tupfen und in 6 EL Rapsöl etwa 25 Minuten braun und knusprig braten. Herausheben und das Bratöl unter den Linsenreis mischen.
    - Den Knoblauch hacken und im übrigen Öl 1 Minute anschwitzen. Tomaten, Chiliflocken und den Rest von Kreuzkümmel und Salz zugeben, 15 Minuten köcheln und mit dem Weißweinessig abschmecken.
    - Kurze Makkaroni 8 Minuten kochen und in den letzten 2 Minuten die abgespülten Kichererbsen darin erhitzen. Beides abgießen.
    - In Schalen erst den Linsenreis, dann Nudeln und Kichererbsen, die Sauce und zuoberst die Zwiebeln schichten.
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
    - 240 g Kichererbsen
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
    - 240 g Kichererbsen
    - 300 g Aprikosen
    - 200 g Hirse
    - 1/2 Bund Koriander
  steps:
    - Die Zwiebeln in Spalten schneiden und den Ingwer reiben. Beides in einem Schmortopf im Olivenöl 6 Minuten dünsten, dann Kreuzkümmel, Kurkuma und Zimt einrühren.
    - Karotten und Süßkartoffeln schälen und in grobe Stücke schneiden. Mit 350 ml Wasser und dem Salz zugeben und zugedeckt 15 Minuten schmoren.
    - Die Zucchini in dicke Scheiben schneiden, die Kichererbsen abspülen und die Aprikosen halbieren und entsteinen. Alles obenauf legen und ohne Rühren 12 Minuten weitergaren.
    - Die Hirse heiß waschen, im übrigen Wasser 8 Minuten köcheln und 10 Minuten zugedeckt quellen lassen. Die Tajine mit dem gezupften Koriander bestreuen und dazu servieren.
- id: haehnchentajine-mit-salzzitrone
  title: Hähnchentajine mit Salzzitrone
  servings: 4
  durationMinutes: 85
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 1000 g Hähnchenschenkel
    - 2 EL Olivenöl
    - 3 Zwiebeln
    - 4 Knoblauchzehen
    - 2 TL Ingwerpulver
    - 1 TL Kurkuma
    - 1 Prise Safran
    - 1/4 TL Salz
    - 350 ml Wasser
    - 800 g festkochende Kartoffeln
    - 1 Salzzitrone
    - 70 g grüne Oliven
    - 1 Bund Koriander
  steps:
    - Die Hähnchenschenkel im Gelenk teilen, in einem Schmortopf im Olivenöl 8 Minuten goldbraun anbraten und herausnehmen.
    - Zwiebeln und Knoblauch fein hacken und im Bratfett 8 Minuten dünsten. Ingwerpulver, Kurkuma, Safran, Salz und Wasser einrühren, das Fleisch zurücklegen und zugedeckt 20 Minuten schmoren.
    - Die Kartoffeln schälen, vierteln und 25 Minuten im Sud mitgaren.
    - Die Salzzitrone abspülen, entkernen und in feine Streifen schneiden. Mit den Oliven zugeben und offen 10 Minuten einkochen, bis sich das Fleisch vom Knochen löst. Den gehackten Koriander darüberstreuen.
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
    - 240 g Kichererbsen
    - 300 g Couscous
  steps:
    - Die Zwiebeln in Streifen schneiden und die Tomaten reiben. In einem großen Topf mit 4 EL Olivenöl, Ras el-Hanout und Ingwerpulver 10 Minuten schmoren. 950 ml Wasser und das Salz zugeben.
    - Karotten und Speiserüben schälen und längs vierteln, den Weißkohl samt Strunk in 4 Spalten teilen. Im Sud zugedeckt 20 Minuten köcheln.
    - Den entkernten Kürbis und die Zucchini in große Stücke schneiden. Mit den abgespülten Kichererbsen zugeben und 18 Minuten weitergaren, bis alles weich ist, aber nicht zerfällt.
    - Den Couscous mit dem übrigen Öl verreiben, mit dem restlichen kochenden Wasser übergießen und zugedeckt 8 Minuten quellen lassen.
    - Den Couscous auflockern, zu einem Hügel häufen und das Gemüse sternförmig darauflegen. Mit 2 Kellen Sud tränken und den Rest getrennt reichen.
- id: kefta-tajine-mit-ei
  title: Kefta-Tajine mit Ei
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 2 Zwiebeln
    - 3 Knoblauchzehen
    - 3 EL Olivenöl
    - 800 g Tomaten
    - 3 TL Kreuzkümmel
    - 3 TL Paprikapulver
    - 2/3 TL Salz
    - 700 g Kartoffeln
    - 1 Bund Koriander
    - 450 g mageres Rinderhackfleisch
    - 1/4 TL Zimt
    - 4 Eier
  steps:
    - Eine Zwiebel und den Knoblauch würfeln und in einer Schmorpfanne im Olivenöl 4 Minuten dünsten. Die Tomaten dazureiben, mit je der Hälfte von Kreuzkümmel, Paprikapulver und Salz würzen und 15 Minuten einkochen.
    - Die Kartoffeln schälen und in 20 Minuten gar kochen. Die zweite Zwiebel reiben und ausdrücken, den Koriander hacken.
    - Das Hackfleisch mit der Zwiebel, der Hälfte des Korianders, dem Zimt und den übrigen Gewürzen verkneten. Kirschgroße Bällchen rollen und zugedeckt 10 Minuten in der Sauce garen, dabei einmal wenden.
    - Die Eier zwischen die Bällchen schlagen und zugedeckt 6 Minuten stocken lassen, bis das Eiweiß fest ist. Mit dem restlichen Koriander bestreuen und mit den Kartoffeln servieren.
- id: merguez-mit-mechouia-salat
  title: Merguez mit Méchouia-Salat
  servings: 4
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [african, spicy]
  ingredients:
    - 4 grüne Paprika
    - 4 Tomaten
    - 700 g Drillinge
    - 4 EL Olivenöl
    - 4 Knoblauchzehen
    - 1 TL Fenchelsamen
    - 500 g Lammhackfleisch
    - 4 TL Paprikapulver
    - 2 TL Kreuzkümmel
    - 1/2 TL Cayennepfeffer
    - 1 TL Salz
    - 1/2 TL Kümmel
    - 2 EL Zitronensaft
  steps:
    - Den Ofen auf 240 °C Ober-/Unterhitze vorheizen. Paprika, Tomaten und Drillinge halbieren, die Paprika entkernen. Mit 2 EL Olivenöl und der Schnittfläche nach unten auf einem Blech 30 Minuten rösten, bis die Paprikahaut schwarze Blasen wirft.
    - Für die Merguez 3 Knoblauchzehen mit den Fenchelsamen zerstoßen. Mit Hackfleisch, Paprikapulver, Kreuzkümmel, Cayennepfeffer und 2/3 TL Salz klebrig kneten, zu 12 fingerdicken Rollen formen und kühlen.
    - Paprika und Tomaten 10 Minuten abgedeckt ruhen lassen, häuten und fein hacken. Mit dem übrigen gepressten Knoblauch, dem zerstoßenen Kümmel, Zitronensaft und dem Rest von Öl und Salz anmachen.
    - Die Merguez in einer heißen Grillpfanne rundum 8 Minuten braten, bis sie durchgegart sind. Mit dem Salat und den Drillingen anrichten.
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
- id: rotbarsch-mit-chermoula
  title: Rotbarsch mit Chermoula
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 1 Paprika
    - 4 EL Olivenöl
    - 1/3 TL Salz
    - 1 Bund Koriander
    - 1/2 Bund Petersilie
    - 2 Knoblauchzehen
    - 1 TL Kreuzkümmel
    - 2 TL Paprikapulver
    - 3 EL Zitronensaft
    - 320 g Rotbarschfilet
    - 2 Tomaten
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Die Kartoffeln schälen und in 4 mm dünne Scheiben, die Paprika in Ringe schneiden. Mit 1 EL Olivenöl und der Hälfte des Salzes in einer großen Form 25 Minuten vorbacken.
    - Koriander, Petersilie und Knoblauch sehr fein hacken und mit Kreuzkümmel, Paprikapulver, Zitronensaft und dem übrigen Öl und Salz verrühren. Den Rotbarsch mit der Hälfte dieser Chermoula bestreichen und kalt stellen.
    - Die Tomaten in Scheiben auf die Kartoffeln legen und den Fisch daraufsetzen. 12 bis 15 Minuten backen, bis er sich leicht zerteilen lässt.
    - Die restliche Chermoula vor dem Servieren über Fisch und Gemüse löffeln.
- id: pastilla-mit-huhn
  title: Pastilla mit Huhn
  servings: 4
  durationMinutes: 115
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 4 Zwiebeln
    - 500 g Hähnchenoberkeulenfilet
    - 5 EL Olivenöl
    - 3 TL Ras el-Hanout
    - 1 Prise Safran
    - 1/2 TL Salz
    - 250 ml Wasser
    - 4 Eier
    - 1 Bund Koriander
    - 70 g Mandeln
    - 20 g Puderzucker
    - 2 TL Zimt
    - 200 g Filoteig
    - 2 Orangen
  steps:
    - Die Zwiebeln würfeln und mit dem Hähnchen in 1 EL Olivenöl 8 Minuten anbraten. Ras el-Hanout, Safran, Salz und Wasser zugeben und zugedeckt 30 Minuten gar schmoren. Das Fleisch herausnehmen und zerzupfen.
    - Den Sud 10 Minuten fast trocken einkochen. Die Eier verquirlen und darin unter Rühren 4 Minuten stocken lassen. Den gehackten Koriander untermischen und die Masse abkühlen lassen.
    - Die Mandeln trocken rösten, hacken und mit je der Hälfte von Puderzucker und Zimt mischen. Den Ofen auf 190 °C Ober-/Unterhitze vorheizen.
    - Den Filoteig mit dem übrigen Öl bepinseln und bis auf 2 Blätter überhängend in eine Springform von 24 cm legen. Eimasse, Fleisch und Mandeln einschichten, den Teig darüberklappen und mit den letzten Blättern abdecken.
    - Die Pastilla 30 Minuten goldbraun backen und mit dem restlichen Puderzucker und Zimt bestäuben. Die Orangen schälen und in Scheiben dazu servieren.
- id: zaalouk-mit-fladenbrot
  title: Zaalouk mit Fladenbrot
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 150 g Weizenmehl
    - 4 g Backpulver
    - 1/2 TL Salz
    - 190 ml Wasser
    - 5 EL Olivenöl
    - 2 Auberginen
    - 4 Tomaten
    - 3 Knoblauchzehen
    - 2 TL Paprikapulver
    - 2 TL Kreuzkümmel
    - 1/2 Bund Koriander
    - 1 EL Zitronensaft
  steps:
    - Das Mehl mit dem Backpulver, der Hälfte des Salzes, 85 ml Wasser und 1 EL Olivenöl glatt kneten und zugedeckt 30 Minuten ruhen lassen.
    - Die Auberginen streifig schälen und wie die Tomaten würfeln, den Knoblauch hacken. Mit Paprikapulver, Kreuzkümmel und dem übrigen Öl, Wasser und Salz zugedeckt 20 Minuten schmoren.
    - Das Gemüse zerdrücken und offen unter Rühren 10 Minuten einkochen, bis es dick ist und glänzt. Den gehackten Koriander und den Zitronensaft einrühren.
    - Den Teig zu 4 dünnen Fladen ausrollen und in einer heißen trockenen Pfanne pro Seite 1 bis 2 Minuten backen. Warm zum Zaalouk essen.
- id: persischer-juwelenreis
  title: Persischer Juwelenreis
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 320 g Basmatireis
    - 1 Prise Safran
    - 150 ml Wasser
    - 6 EL Rapsöl
    - 3/4 TL Salz
    - 4 Karotten
    - 1 Bio-Orange
    - 1 EL Zucker
    - 1/2 TL Kardamom
    - 40 g Mandeln
    - 40 g Pistazien
    - 30 g Berberitzen
    - 50 g Rosinen
  steps:
    - Den Reis klar waschen und 30 Minuten einweichen. Den Safran zerreiben und in 50 ml heißem Wasser ziehen lassen. Den Reis in einem großen Topf 5 Minuten sprudelnd vorkochen und abgießen.
    - In einem beschichteten Topf 4 EL Rapsöl mit 50 ml Wasser erhitzen. Den Reis mit dem Salz mischen und kegelförmig einfüllen. Den Deckel in ein Tuch binden und den Reis 8 Minuten bei mittlerer, dann 30 Minuten bei kleinster Hitze dämpfen.
    - Die Karotten und die dünn abgeschälte Schale der Orange in feine Streifen schneiden. In 1 EL Öl andünsten und mit dem Saft der Orange, Zucker, gemahlenem Kardamom und dem übrigen Wasser 10 Minuten glasieren.
    - Mandeln und Pistazien in Stifte schneiden und im restlichen Öl 2 Minuten rösten. Die abgespülten Berberitzen und Rosinen 1 Minute mitschwenken.
    - Ein Drittel vom Reis mit dem Safranwasser färben. Weißen und gelben Reis mit den Karotten aufhäufen, mit der Fruchtmischung bestreuen und die Kruste vom Topfboden in Stücken dazulegen.
- id: fesenjan
  title: Fesenjan
  servings: 4
  durationMinutes: 110
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 160 g Walnüsse
    - 2 Zwiebeln
    - 2 EL Rapsöl
    - 950 ml Wasser
    - 500 g Hähnchenbrust
    - 1/2 TL Kurkuma
    - 100 g Granatapfelsirup
    - 1/4 TL Zimt
    - 3/4 TL Salz
    - 200 g Basmatireis
    - 80 g Granatapfelkerne
  steps:
    - Die Walnüsse in einer trockenen Pfanne 5 Minuten hell rösten, abkühlen lassen und sehr fein mahlen.
    - Die Zwiebeln würfeln und in 1 EL Rapsöl 8 Minuten goldgelb dünsten. Die Walnüsse und 600 ml Wasser zugeben und halb zugedeckt 60 Minuten leise köcheln. Regelmäßig rühren, bis sich Öl an der Oberfläche zeigt.
    - Die Hähnchenbrust in große Stücke schneiden, mit Kurkuma bestäuben und im übrigen Öl 4 Minuten anbraten. Mit Granatapfelsirup, Zimt und Salz in die Sauce geben und 20 Minuten sanft durchgaren.
    - Den Reis waschen, im restlichen Wasser zugedeckt 12 Minuten garen und kurz ruhen lassen. Das dunkelbraune Ragout mit den Granatapfelkernen bestreuen und dazu servieren.
- id: ghormeh-sabzi
  title: Ghormeh Sabzi
  servings: 4
  durationMinutes: 150
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 500 g Lammkeule
    - 2 Zwiebeln
    - 5 EL Rapsöl
    - 2 TL Kurkuma
    - 1150 ml Wasser
    - 200 g Petersilie
    - 3 Bund Koriander
    - 1 Stange Lauch
    - 1 EL Bockshornkleeblätter
    - 3 getrocknete Limetten
    - 200 g Kidneybohnen
    - 1/2 TL Salz
    - 240 g Basmatireis
  steps:
    - Die ausgelöste Lammkeule und die Zwiebeln würfeln und in 2 EL Rapsöl 10 Minuten anbraten. Kurkuma einrühren, 720 ml Wasser angießen und zugedeckt 30 Minuten köcheln.
    - Petersilie, Koriander und Lauch waschen, gut trocknen und sehr fein hacken. Im übrigen Öl 15 Minuten unter Rühren braten, bis alles dunkelgrün ist. Die getrockneten Bockshornkleeblätter zuletzt untermischen.
    - Die Kräuter zum Fleisch geben und 60 Minuten bei kleiner Hitze schmoren.
    - Die Limetten mehrmals einstechen und mit den abgespülten Kidneybohnen und dem Salz 35 Minuten mitschmoren. Dann am Topfrand ausdrücken und herausnehmen.
    - Den gewaschenen Reis im restlichen Wasser zugedeckt 12 Minuten garen und mit dem Kräuterragout anrichten.
- id: mirza-ghasemi
  title: Mirza Ghasemi
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 2 Auberginen
    - 110 g Basmatireis
    - 200 ml Wasser
    - 5 Knoblauchzehen
    - 3 EL Olivenöl
    - 1 TL Kurkuma
    - 3 Tomaten
    - 1/3 TL Salz
    - 3 Eier
    - 1/4 TL Pfeffer
  steps:
    - Die Auberginen einstechen und im vorgeheizten Ofen bei 250 °C Ober-/Unterhitze auf der oberen Schiene 30 Minuten rösten, bis die Haut verkohlt. Das weiche Innere herauslöffeln und hacken.
    - Den Reis waschen, im Wasser zugedeckt 12 Minuten garen und warm halten.
    - Den Knoblauch hacken und mit Kurkuma im Olivenöl 1 Minute anschwitzen. Die Tomaten dazureiben, Auberginen und Salz zufügen und 12 Minuten braten, bis die Flüssigkeit verdampft ist.
    - Das Gemüse an den Rand schieben, die Eier in der Mitte verrühren und 3 Minuten stocken lassen. Dann alles vermengen, mit dem Pfeffer würzen und zum Reis servieren.
- id: baghali-polo-dillreis-mit-dicken-bohnen
  title: Baghali Polo – Dillreis mit dicken Bohnen
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 350 g dicke Bohnen
    - 160 g Basmatireis
    - 80 g Dill
    - 1 Knoblauchzehe
    - 1/3 TL Salz
    - 1 Prise Safran
    - 80 ml Wasser
    - 4 EL Rapsöl
    - 1 Kartoffel
  steps:
    - Die Bohnen 3 Minuten kochen, abschrecken und aus den Häutchen drücken. Den Reis gründlich waschen, 6 Minuten sprudelnd vorkochen und abgießen.
    - Dill und Knoblauch fein hacken und mit den Bohnen und dem Salz locker unter den Reis heben. Den Safran im heißen Wasser auflösen.
    - In einem beschichteten Topf 3 EL Rapsöl erhitzen. Die Kartoffel schälen, in 5 mm dicke Scheiben schneiden und den Boden damit auslegen. Den Reis daraufhäufen und mit dem Safranwasser und dem übrigen Öl beträufeln.
    - Mit einem in ein Tuch gebundenen Deckel 6 Minuten bei mittlerer und 25 Minuten bei kleiner Hitze dämpfen. Den Reis mit den knusprigen Kartoffelscheiben anrichten.
- id: persische-safran-haehnchenspiesse
  title: Persische Safran-Hähnchenspieße
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 1 Prise Safran
    - 290 ml Wasser
    - 340 g Hähnchenbrust
    - 3 EL Limettensaft
    - 3 EL Olivenöl
    - 1/3 TL Salz
    - 1/4 TL Pfeffer
    - 140 g Basmatireis
    - 3 Tomaten
    - 1 TL Sumach
    - 4 Zweige Basilikum
  steps:
    - Den Safran im Mörser zerreiben und 5 Minuten in 40 ml heißem Wasser ziehen lassen. Die Hähnchenbrust in 4 cm große Stücke schneiden.
    - Das Fleisch mit zwei Dritteln des Safranwassers, dem Limettensaft, 2 EL Olivenöl, Salz und Pfeffer mischen und 30 Minuten kalt marinieren.
    - Den gewaschenen Reis mit dem übrigen Wasser und Öl zugedeckt 12 Minuten garen. Einige Löffel davon mit dem restlichen Safranwasser gelb färben.
    - Das Fleisch aufspießen und mit den halbierten Tomaten in einer Grillpfanne 12 bis 14 Minuten unter Wenden braten, bis es vollständig durchgegart ist.
    - Den gelben Reis auf dem weißen verteilen, Spieße und Tomaten dazulegen und mit Sumach und Basilikum servieren.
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
- id: bolani-mit-lauch
  title: Bolani mit Lauch
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 200 g Weizenmehl
    - 115 ml Wasser
    - 1/3 TL Salz
    - 400 g Lauch
    - 4 EL Rapsöl
    - 1/2 TL Chiliflocken
    - 1 Bund Koriander
    - 2 Tomaten
    - 1 Knoblauchzehe
    - 1 EL Zitronensaft
  steps:
    - Das Mehl bis auf 1 EL mit dem Wasser und der Hälfte des Salzes 6 Minuten kneten. Den Teig unter einer Schüssel 25 Minuten entspannen lassen.
    - Den Lauch längs vierteln, waschen und fein schneiden. In 1 EL Rapsöl 4 Minuten dünsten und mit den Chiliflocken, dem übrigen Salz und der Hälfte vom gehackten Koriander mischen.
    - Die Tomaten mit dem Knoblauch, dem Zitronensaft und dem restlichen Koriander grob pürieren.
    - Den Teig auf dem übrigen Mehl zu 4 Kreisen von 22 cm ausrollen. Je zur Hälfte mit dem abgekühlten Lauch belegen, zuklappen, die Luft herausstreichen und die Ränder festdrücken.
    - Die Bolani im restlichen Öl bei mittlerer Hitze pro Seite 3 Minuten goldbraun braten und zum Essen in die pürierten Tomaten tunken.
- id: misir-wot
  title: Misir Wot
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [african, spicy]
  ingredients:
    - 2 rote Zwiebeln
    - 3 EL Rapsöl
    - 3 Knoblauchzehen
    - 15 g Ingwer
    - 4 TL Berbere
    - 2 EL Tomatenmark
    - 150 g rote Linsen
    - 750 ml Wasser
    - 90 g Hirse
    - 1/4 TL Salz
  steps:
    - Die Zwiebeln sehr fein hacken und im Rapsöl bei milder Hitze 12 Minuten weich schmoren. Knoblauch und Ingwer dazureiben und mit Berbere und Tomatenmark 3 Minuten mitrösten.
    - Die Linsen waschen und mit 520 ml Wasser einrühren. Halb zugedeckt 25 Minuten köcheln und öfter umrühren, bis ein dickes, dunkelrotes Ragout entsteht.
    - Die Hirse heiß abspülen, im übrigen Wasser 8 Minuten kochen und zugedeckt 10 Minuten ausquellen lassen.
    - Die Linsen mit dem Salz würzen und auf der Hirse anrichten.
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
- id: poulet-yassa
  title: Poulet Yassa
  servings: 4
  durationMinutes: 85
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 700 g Zwiebeln
    - 4 Knoblauchzehen
    - 100 ml Zitronensaft
    - 25 g Dijonsenf
    - 1/2 TL Pfeffer
    - 900 g Hähnchenschenkel
    - 2 EL Rapsöl
    - 1 Chilischote
    - 2 Lorbeerblätter
    - 1/3 TL Salz
    - 730 ml Wasser
    - 240 g Reis
  steps:
    - Die Zwiebeln in Ringe schneiden, den Knoblauch hacken und beides mit Zitronensaft, Senf und Pfeffer mischen. Die Hähnchenschenkel darin über Nacht im Kühlschrank marinieren.
    - Die Schenkel abstreifen, trocken tupfen und in einem Bräter im Rapsöl 10 Minuten kräftig bräunen. Herausnehmen und die abgetropften Zwiebeln im Bratfett 15 Minuten goldgelb schmoren.
    - Den Zitronensud, die ganze Chilischote, Lorbeerblätter, Salz und 250 ml Wasser zugeben und aufkochen. Das Fleisch einlegen und zugedeckt 40 Minuten schmoren, bis es bis zum Knochen gar ist.
    - Den Reis im übrigen Wasser zugedeckt 15 Minuten garen. Chili und Lorbeer entfernen und das Hähnchen mit reichlich Zwiebeln auf dem Reis anrichten.
- id: bobotie
  title: Bobotie
  servings: 4
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [african, casserole]
  ingredients:
    - 50 g Weißbrot
    - 300 ml fettarme Milch
    - 2 Zwiebeln
    - 2 Karotten
    - 2 EL Rapsöl
    - 500 g mageres Rinderhackfleisch
    - 4 TL Currypulver
    - 40 g Rosinen
    - 40 g Mangochutney
    - 2 EL Zitronensaft
    - 3/4 TL Salz
    - 3 Eier
    - 4 Lorbeerblätter
    - 200 g Reis
    - 1 TL Kurkuma
    - 400 ml Wasser
  steps:
    - Das Weißbrot in der Milch einweichen. Den Ofen auf 180 °C Ober-/Unterhitze vorheizen.
    - Die Zwiebeln würfeln, die Karotten raspeln und beides im Rapsöl 5 Minuten dünsten. Das Hackfleisch und das Currypulver zugeben und 8 Minuten krümelig braten.
    - Das Brot ausdrücken und die Milch auffangen. Das Brot mit Rosinen, Mangochutney, Zitronensaft und Salz unter das Fleisch mischen und alles fest in eine Form drücken.
    - Die Eier mit der Milch verquirlen, darübergießen und die Lorbeerblätter darauflegen. 35 Minuten backen, bis der Guss gestockt und goldgelb ist.
    - Den Reis mit Kurkuma im Wasser zugedeckt 15 Minuten garen und zum Auflauf reichen.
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
    - 160 g weiße Bohnen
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
- id: mansaf
  title: Mansaf
  servings: 4
  durationMinutes: 135
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 600 g Lammkeule
    - 1300 ml Wasser
    - 1 Zwiebel
    - 5 Kardamomkapseln
    - 2 Lorbeerblätter
    - 1 TL Salz
    - 600 g Joghurt
    - 20 g Maisstärke
    - 2 EL Zitronensaft
    - 220 g Reis
    - 15 g Ghee
    - 1 TL Kurkuma
    - 30 g Mandelblättchen
    - 1 Lavash
    - 1/2 Bund Petersilie
  steps:
    - Die ausgelöste Lammkeule in 8 Stücke teilen, mit 860 ml Wasser aufkochen und abschäumen. Die halbierte Zwiebel, Kardamom, Lorbeer und die Hälfte des Salzes zugeben und zugedeckt 90 Minuten köcheln. Den Sud abseihen.
    - Den Joghurt mit der Maisstärke kalt verquirlen und unter ständigem Rühren aufkochen. 400 ml Sud, den Zitronensaft und das Fleisch zugeben und offen 20 Minuten leise ziehen lassen.
    - Den Reis im Ghee mit Kurkuma anschwitzen und mit dem übrigen Wasser und Salz zugedeckt 15 Minuten garen. Die Mandelblättchen trocken goldbraun rösten.
    - Das Lavash auf eine Platte legen und mit einer Kelle Sauce tränken. Reis und Fleisch daraufhäufen, mit den Mandeln und der gehackten Petersilie bestreuen und die übrige Sauce dazu reichen.
- id: molokhia-mit-huhn
  title: Molokhia mit Huhn
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 600 g Hähnchenoberkeulenfilet
    - 1 Zwiebel
    - 4 Kardamomkapseln
    - 1/2 TL Salz
    - 1200 ml Wasser
    - 250 g Reis
    - 600 g tiefgekühlte Juteblätter
    - 4 EL Olivenöl
    - 8 Knoblauchzehen
    - 3 TL gemahlener Koriander
    - 4 EL Zitronensaft
  steps:
    - Das Hähnchen mit der halbierten Zwiebel, Kardamom und Salz in 700 ml Wasser zugedeckt 25 Minuten gar köcheln. Herausheben und den Sud abseihen. Den Reis im übrigen Wasser zugedeckt 15 Minuten garen.
    - Die fein gehackten Juteblätter im heißen Sud unter Rühren auftauen und offen 5 Minuten knapp unter dem Siedepunkt ziehen lassen, bis sie seidig binden. Kochen sie stark, setzen sie sich ab.
    - Das Fleisch trocken tupfen, in 2 EL Olivenöl 5 Minuten goldbraun braten und in Streifen schneiden.
    - Den Knoblauch zerdrücken, mit dem Koriander im übrigen Öl 1 Minute goldgelb rösten und heiß in das Grün rühren.
    - Mit dem Zitronensaft abschmecken, über den Reis schöpfen und das Fleisch darauflegen.
- id: kousa-mahshi
  title: Kousa Mahshi
  servings: 4
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 1500 g kleine Zucchini
    - 170 g Rundkornreis
    - 350 g Rinderhackfleisch
    - 1 TL Piment
    - 1/2 TL Zimt
    - 3/4 TL Salz
    - 4 Knoblauchzehen
    - 3 EL Olivenöl
    - 6 Tomaten
    - 3 EL Tomatenmark
    - 700 ml Wasser
    - 2 TL getrocknete Minze
    - 2 EL Zitronensaft
  steps:
    - Die Stielenden von etwa 12 kleinen Zucchini abschneiden und die Früchte mit einem Kernausstecher bis auf eine 4 mm dünne Wand aushöhlen. Das untere Ende bleibt geschlossen.
    - Den Reis waschen und roh mit Hackfleisch, gemahlenem Piment, Zimt und 1/2 TL Salz mischen. Die Zucchini damit locker zu drei Vierteln füllen, denn der Reis quillt noch.
    - Den Knoblauch und die Hälfte vom Inneren der Zucchini hacken und im Olivenöl 4 Minuten dünsten. Die Tomaten dazureiben und mit Tomatenmark, Wasser und dem übrigen Salz aufkochen.
    - Die Zucchini einlegen, mit einem Teller beschweren und zugedeckt 50 Minuten leise köcheln, bis der Reis auch in der Mitte weich ist.
    - Die Sauce mit Minze und Zitronensaft würzen und mit den Zucchini in tiefe Teller geben.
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
- id: tahchin-persischer-reiskuchen
  title: Tahchin – persischer Reiskuchen
  servings: 4
  durationMinutes: 105
  mealSlots: [lunch, dinner]
  tags: [middleEastern, casserole]
  ingredients:
    - 340 g Basmatireis
    - 2 Prisen Safran
    - 3 EL Wasser
    - 2 Zwiebeln
    - 7 EL Rapsöl
    - 400 g Spinat
    - 280 g Joghurt
    - 3 Eigelb
    - 2/3 TL Salz
    - 25 g Berberitzen
    - 1 TL Zucker
  steps:
    - Den Reis waschen, 6 Minuten sprudelnd vorkochen und abgießen. Den Safran zerreiben und im heißen Wasser 10 Minuten ziehen lassen. Den Ofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Die Zwiebeln würfeln und in 1 EL Rapsöl 8 Minuten bräunen. Den Spinat zugeben und dünsten, bis alle Flüssigkeit verdampft ist.
    - Joghurt, Eigelb, Safranwasser, Salz und 3 EL Öl verrühren und den Reis unterheben. Eine Glasform von 22 cm mit 2 EL Öl ausstreichen, die Hälfte vom Reis hineindrücken und mit dem Spinat und dem übrigen Reis bedecken.
    - Abgedeckt auf der untersten Schiene 65 Minuten backen, bis der Boden goldbraun durchscheint. Nach 10 Minuten Ruhe stürzen.
    - Die abgespülten Berberitzen mit dem Zucker im restlichen Öl 1 Minute schwenken und auf die Kruste streuen.
- id: shiro-mit-hirsefladen
  title: Shiro mit Hirsefladen
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [african, spicy]
  ingredients:
    - 110 g Hirsemehl
    - 30 g Tapiokastärke
    - 1 TL Trockenhefe
    - 720 ml Wasser
    - 2 Zwiebeln
    - 4 EL Rapsöl
    - 3 Knoblauchzehen
    - 2 Tomaten
    - 3 TL Berbere
    - 80 g Kichererbsenmehl
    - 1/3 TL Salz
    - 1 EL Zitronensaft
  steps:
    - Das Hirsemehl mit der Tapiokastärke, der Hefe und 220 ml lauwarmem Wasser verquirlen und 30 Minuten warm stellen, bis sich Bläschen zeigen.
    - Die Zwiebeln sehr fein hacken und in 3 EL Rapsöl 10 Minuten weich dünsten. Knoblauch und Tomaten dazureiben und mit dem Berbere 4 Minuten einkochen.
    - Das Kichererbsenmehl mit dem übrigen kalten Wasser glatt rühren und mit dem Salz zugeben. Unter häufigem Rühren 15 Minuten leise köcheln, bis die Creme nicht mehr roh schmeckt.
    - Den Zitronensaft unter die Hirsemasse rühren. In einer mit dem restlichen Öl ausgeriebenen Pfanne 4 dünne Hirsefladen nur von unten backen, erst 2 Minuten offen, bis Löcher entstehen, dann 1 Minute zugedeckt.
    - Das Shiro auf die Hirsefladen geben und mit abgerissenen Stücken aufnehmen.
- id: doro-wat
  title: Doro Wat
  servings: 4
  durationMinutes: 120
  mealSlots: [lunch, dinner]
  tags: [african, spicy]
  ingredients:
    - 800 g Hähnchenunterkeulen
    - 3 EL Zitronensaft
    - 800 g rote Zwiebeln
    - 30 g Ghee
    - 5 Knoblauchzehen
    - 30 g Ingwer
    - 20 g Berbere
    - 1/4 TL Salz
    - 800 ml Wasser
    - 4 Eier
    - 1/2 TL Kardamom
    - 200 g Hirse
  steps:
    - Die Hähnchenunterkeulen häuten, zweimal einschneiden, mit dem Zitronensaft einreiben und kalt stellen.
    - Die Zwiebeln im Blitzhacker sehr fein zerkleinern. In einem schweren Topf trocken bei milder Hitze 30 Minuten unter häufigem Rühren einkochen. Das Ghee, den geriebenen Knoblauch und Ingwer und das Berbere zugeben und 15 Minuten weiterschmoren.
    - Die Keulen, das Salz und 300 ml Wasser zufügen und zugedeckt 40 Minuten köcheln, bis sich das Fleisch vom Knochen löst.
    - Die Eier 10 Minuten kochen, pellen und rundum einritzen. Mit dem gemahlenen Kardamom 15 Minuten offen in der Sauce ziehen lassen.
    - Die gewaschene Hirse im übrigen Wasser 8 Minuten kochen, 10 Minuten zugedeckt quellen lassen und dazu servieren.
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
- id: thieboudienne
  title: Thieboudienne
  servings: 4
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 1 Bund Petersilie
    - 4 Knoblauchzehen
    - 1 Chilischote
    - 600 g Seehechtfilet
    - 6 EL Rapsöl
    - 2 Zwiebeln
    - 4 EL Tomatenmark
    - 1100 ml Wasser
    - 1/2 TL Salz
    - 3 Karotten
    - 300 g Süßkartoffeln
    - 350 g Weißkohl
    - 1 Aubergine
    - 280 g Jasminreis
    - 1 EL Tamarindenpaste
    - 1 Limette
  steps:
    - Petersilie, Knoblauch und Chilischote im Mörser zerstoßen. Den Seehecht in 4 dicke Stücke teilen, Taschen hineinschneiden und mit der Hälfte der Mischung füllen. In einem großen Topf im Rapsöl pro Seite 1 Minute anbraten und kalt stellen.
    - Die Zwiebeln würfeln und im selben Öl 6 Minuten braten. Das Tomatenmark 4 Minuten dunkelrot mitrösten, dann Wasser, Salz und die übrige Kräutermischung zugeben.
    - Karotten und Süßkartoffeln schälen und wie Weißkohl und Aubergine in große Stücke schneiden. Zugedeckt 25 Minuten im Sud garen.
    - 560 ml Sud in einen zweiten Topf abmessen und den gewaschenen Reis darin zugedeckt bei kleiner Hitze 20 Minuten garen.
    - Die Tamarindenpaste zum Gemüse rühren, den Fisch darauflegen und zugedeckt 8 Minuten gar ziehen lassen. Alles auf dem roten Reis anrichten und die geviertelte Limette dazulegen.
- id: bunny-chow
  title: Bunny Chow
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [african, curry, spicy]
  ingredients:
    - 2 Zwiebeln
    - 4 EL Rapsöl
    - 10 Curryblätter
    - 3 Knoblauchzehen
    - 25 g Ingwer
    - 2 EL Currypulver
    - 1/2 TL Cayennepfeffer
    - 4 Tomaten
    - 400 g Kartoffeln
    - 450 ml Wasser
    - 1/4 TL Salz
    - 400 g Wachtelbohnen aus der Dose
    - 2 Karotten
    - 2 EL Zitronensaft
    - 500 g veganes Weißbrot
  steps:
    - Die Zwiebeln würfeln und mit den Curryblättern im Rapsöl 7 Minuten goldbraun braten. Knoblauch und Ingwer dazureiben und mit Currypulver und Cayennepfeffer 1 Minute rösten, bis die Curryblätter duften.
    - Die Tomaten und die geschälten Kartoffeln 2 cm groß würfeln und mit Wasser und Salz zugeben. Zugedeckt 18 Minuten köcheln.
    - Die Wachtelbohnen abspülen und offen 10 Minuten mitkochen, bis die Kartoffeln weich sind und die Sauce dick ist. Die Karotten raspeln und mit dem Zitronensaft mischen.
    - Das ungeschnittene Weißbrot quer vierteln und jedes Stück so aushöhlen, dass Boden und Wände stehen bleiben. Die Bohnen einfüllen, die Krume obenauf setzen und die Karotten dazu reichen.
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
- id: kafteji
  title: Kafteji
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [african, spicy]
  ingredients:
    - 400 g Kartoffeln
    - 250 g Hokkaidokürbis
    - 1 Zucchini
    - 2 grüne Spitzpaprika
    - 4 EL Olivenöl
    - 2 Tomaten
    - 1 Chilischote
    - 3 Eier
    - 1/2 TL Kümmel
    - 1 TL gemahlener Koriander
    - 1/3 TL Salz
    - 4 Zweige Petersilie
  steps:
    - Den Ofen auf 230 °C Ober-/Unterhitze vorheizen. Die Kartoffeln schälen und in fingerdicke Stifte schneiden, Kürbis, Zucchini und Spitzpaprika in grobe Stücke. Mit 3 EL Olivenöl auf einem Blech 20 Minuten rösten.
    - Die Tomaten und die Chilischote halbieren, dazulegen und alles weitere 15 Minuten backen, bis das Gemüse weich und gut gebräunt ist.
    - Die Eier im übrigen Öl 4 Minuten braten, bis das Eiweiß ganz fest ist.
    - Gemüse und Eier in eine Schüssel geben und mit zwei Messern über Kreuz klein schneiden. Mit dem zerstoßenen Kümmel, Koriander und Salz würzen und mit der gehackten Petersilie bestreuen.
- id: seffa-fadennudeln-mit-mandeln-und-zimt
  title: Seffa – Fadennudeln mit Mandeln und Zimt
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [african, pasta, sweet]
  ingredients:
    - 170 g Fadennudeln
    - 1 EL Rapsöl
    - 220 ml Wasser
    - 2 Prisen Salz
    - 40 g Rosinen
    - 40 g Mandeln
    - 15 g Butter
    - 2 TL Orangenblütenwasser
    - 15 g Puderzucker
    - 1 TL Zimt
    - 1 Orange
  steps:
    - Die Fadennudeln mit dem Rapsöl vermengen und in einem Dämpfeinsatz zugedeckt 15 Minuten dämpfen.
    - In eine Schüssel geben, mit der Hälfte des Wassers und dem Salz besprengen, auflockern und nochmals 15 Minuten dämpfen. Dann das übrige Wasser und die Rosinen untermischen und weitere 10 Minuten dämpfen, bis die Nudeln zart sind.
    - Die Mandeln in einer trockenen Pfanne 5 Minuten rösten und grob mahlen.
    - Die heißen Nudeln mit der Butter und dem Orangenblütenwasser mischen und zu einem Kegel häufen. Mandeln, Puderzucker und Zimt in Streifen darüberstreuen und die geschälte Orange in Scheiben rundherum legen.
