- id: rosmarinhaehnchen-mit-cremiger-polenta
  title: Rosmarinhähnchen mit cremiger Polenta
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 600 ml Wasser
    - 1/3 TL Salz
    - 120 g Maisgrieß
    - 300 g Hähnchenbrustfilet
    - 2 Zweige Rosmarin
    - 2 Prisen Pfeffer
    - 3 EL Olivenöl
    - 200 g Kirschtomaten
    - 1 EL Zitronensaft
  steps:
    - Das Wasser mit der Hälfte des Salzes aufkochen, den Maisgrieß mit dem Schneebesen einrühren und bei kleiner Hitze 20 Minuten garen. Immer wieder umrühren.
    - Die Hähnchenbrust waagerecht halbieren und mit gehacktem Rosmarin, Pfeffer und dem übrigen Salz einreiben. In 1 EL Öl pro Seite 4 Minuten braten.
    - Tomaten und Zitronensaft zugeben und zugedeckt 4 Minuten schmoren, bis die Früchte platzen und das Fleisch durchgegart ist.
    - Das restliche Öl kräftig unter die Polenta schlagen und Hähnchen, Tomaten und Bratensaft daraufgeben.
- id: putenroellchen-mit-spinatfuellung
  title: Putenröllchen mit Spinatfüllung
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 180 g Blattspinat
    - 1/2 TL Zitronenschale
    - 1 Prise Muskat
    - 300 g Putenbrustfilet
    - 1/4 TL Salz
    - 2 EL Olivenöl
    - 200 g gehackte Tomaten
    - 80 ml Wasser
    - 1/2 TL getrockneter Oregano
    - 130 g Langkornreis
  steps:
    - Den Spinat mit kochendem Wasser übergießen, ausdrücken, hacken und mit Zitronenschale und Muskat würzen.
    - Die Putenbrust in 4 Scheiben schneiden, dünn klopfen und mit dem Salz bestreuen. Den Spinat darauf verteilen, fest aufrollen und zustecken.
    - Die Röllchen im Öl 5 Minuten rundum anbraten. Tomaten, Wasser und Oregano zugeben und zugedeckt 15 Minuten schmoren, bis das Fleisch auch innen weiß ist.
    - Währenddessen den Reis 18 Minuten kochen. Die Röllchen schräg aufschneiden und mit der Sauce darauf anrichten.
- id: lammlachse-mit-minzkartoffeln
  title: Lammlachse mit Minzkartoffeln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 500 g kleine Kartoffeln
    - 3 Karotten
    - 2 Lammlachse
    - 1/4 TL Salz
    - 3 EL Olivenöl
    - 5 Zweige Minze
    - 1 EL Zitronensaft
    - 2 Prisen Pfeffer
  steps:
    - Die Kartoffeln abbürsten und 18 Minuten kochen. Die Karotten schälen, längs vierteln und die letzten 8 Minuten mitgaren.
    - Die Lammlachse mit der Hälfte des Salzes würzen und in 1 EL Öl pro Seite 3 Minuten kräftig braten. Zugedeckt 5 Minuten ruhen lassen und die Karotten im Bratfett schwenken.
    - Die Minze hacken und mit Zitronensaft und dem übrigen Öl und Salz verrühren. Die heißen Kartoffeln leicht andrücken und darin wenden.
    - Das Fleisch schräg aufschneiden, mit Pfeffer bestreuen und zu Kartoffeln und Karotten legen.
- id: hackpfanne-mit-zucchini-und-reis
  title: Hackpfanne mit Zucchini und Reis
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 1 Zucchini
    - 2 EL Olivenöl
    - 250 g mageres Rinderhackfleisch
    - 120 g Langkornreis
    - 2 TL Paprikapulver
    - 1 TL getrockneter Oregano
    - 200 g gehackte Tomaten
    - 280 ml Wasser
    - 1/3 TL Salz
    - 4 Zweige Basilikum
  steps:
    - Die Zucchini würfeln, in einer tiefen Pfanne in 1 EL Öl 4 Minuten bräunen und herausnehmen.
    - Das Hackfleisch im übrigen Öl 5 Minuten krümelig braten. Reis, Paprikapulver und Oregano kurz mitrösten.
    - Tomaten, Wasser und Salz einrühren und zugedeckt bei kleiner Hitze 20 Minuten garen, bis der Reis weich ist. Zwischendurch einmal umrühren.
    - Die Zucchini unterheben, heiß werden lassen und das Basilikum darüberzupfen.
- id: haehnchenschenkel-auf-kuerbisspalten
  title: Hähnchenschenkel auf Kürbisspalten
  servings: 2
  durationMinutes: 65
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 2 Hähnchenschenkel
    - 1 TL geräuchertes Paprikapulver
    - 1/3 TL Salz
    - 450 g Hokkaidokürbis
    - 300 g festkochende Kartoffeln
    - 1 EL Olivenöl
    - 5 Zweige Thymian
    - 1 EL Zitronensaft
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Die Hähnchenschenkel abtupfen, mit Paprikapulver und der Hälfte des Salzes einreiben und auf einem Blech 15 Minuten vorbraten.
    - Den Kürbis entkernen und mit Schale in 3 cm dicke Spalten schneiden, die Kartoffeln in dünnere. Mit Öl, Thymian und dem übrigen Salz mischen.
    - Das Gemüse auf dem Blech ausbreiten, die Schenkel darauflegen und 35 Minuten weitergaren, bis die Haut knusprig ist und am Gelenk klarer Saft austritt.
    - Den Kürbis im Bratfett wenden und alles mit Zitronensaft beträufeln.
- id: kalbskotelett-mit-salbeimoehren
  title: Kalbskotelett mit Salbeimöhren
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 400 g Möhren
    - 3 EL Olivenöl
    - 12 Salbeiblätter
    - 80 ml Wasser
    - 1/4 TL Salz
    - 2 Kalbskoteletts
    - 2 Prisen Pfeffer
    - 1 EL Zitronensaft
  steps:
    - Die Kartoffeln schälen und 20 Minuten kochen. Die Möhren schälen und schräg in Scheiben schneiden.
    - Den Salbei in 2 EL Öl 1 Minute kross braten und herausfischen. Die Möhren in diesem Öl anschwitzen und mit dem Wasser und der Hälfte des Salzes zugedeckt 10 Minuten dünsten.
    - Die Koteletts mit Pfeffer und dem übrigen Salz würzen und im restlichen Öl bei mittlerer Hitze pro Seite 4 bis 5 Minuten braten. Mit Zitronensaft ablöschen und neben dem Herd 5 Minuten nachziehen lassen.
    - Mit Kartoffeln und Möhren anrichten, den Bratensaft darüberlöffeln und den Salbei daraufbröseln.
- id: putenspiesse-mit-ananas
  title: Putenspieße mit Ananas
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 300 g Putenbrustfilet
    - 15 g Ingwer
    - 2 EL Rapsöl
    - 1/2 TL Kurkuma
    - 1/4 TL Salz
    - 130 g Basmatireis
    - 220 g Ananas
    - 1 rote Paprika
    - 1 EL Limettensaft
    - 2 TL Ahornsirup
  steps:
    - Die Putenbrust 3 cm groß würfeln und mit geriebenem Ingwer, 1 EL Öl, Kurkuma und Salz 10 Minuten marinieren.
    - Den Reis waschen und 12 Minuten kochen. Ananas und Paprika in passende Stücke schneiden und erst kurz vor dem Braten abwechselnd mit dem Fleisch auf 6 Spieße stecken.
    - Im übrigen Öl 12 Minuten von allen Seiten braten, bis die Würfel im Inneren nicht mehr rosa sind.
    - Limettensaft und Ahornsirup in die Pfanne geben, die Spieße darin drehen, bis sie glänzen, und auf den Reis legen.
- id: rinderstreifen-mit-paprika-und-hirse
  title: Rinderstreifen mit Paprika und Hirse
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 120 g Hirse
    - 380 ml Wasser
    - 1/3 TL Salz
    - 280 g Rinderhüfte
    - 2 rote Paprika
    - 1 Tomate
    - 2 EL Rapsöl
    - 2 TL Paprikapulver
    - 1/2 TL Kreuzkümmel
    - 1/2 Bund Schnittlauch
  steps:
    - Die Hirse heiß abspülen, mit 280 ml Wasser und der Hälfte des Salzes 7 Minuten kochen und zugedeckt 10 Minuten ausquellen lassen.
    - Die Rinderhüfte quer zur Faser in Streifen schneiden, ebenso die Paprika. Die Tomate würfeln.
    - Das Fleisch in 1 EL sehr heißem Öl 2 Minuten anbraten und herausnehmen. Die Paprika im übrigen Öl 4 Minuten braten.
    - Paprikapulver, Kreuzkümmel, Tomate und das restliche Wasser und Salz zugeben und 5 Minuten einkochen. Das Fleisch darin kurz erwärmen und mit Schnittlauch bestreut zur Hirse servieren.
- id: nackensteak-mit-grillmais
  title: Nackensteak mit Grillmais
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 340 g Schweinenacken
    - 1 Knoblauchzehe
    - 1 TL geräuchertes Paprikapulver
    - 2 EL Olivenöl
    - 1/3 TL Salz
    - 3 Maiskolben
    - 3 Tomaten
    - 1/2 rote Zwiebel
    - 2 EL Limettensaft
  steps:
    - Den Nacken in 2 Steaks schneiden und mit zerdrücktem Knoblauch, Paprikapulver, 1/2 EL Öl und der Hälfte des Salzes einreiben.
    - Die Maiskolben halbieren, 10 Minuten vorkochen und mit 1/2 EL Öl bestreichen.
    - Das Fleisch auf dem Grill oder in der Grillpfanne pro Seite 5 bis 6 Minuten durchbraten. Den Mais daneben unter Drehen 10 Minuten rösten, bis er braune Stellen hat.
    - Tomaten und Zwiebel in Scheiben schneiden und mit 1 EL Limettensaft und dem übrigen Öl und Salz anmachen. Den restlichen Saft über den Mais träufeln und alles zusammen servieren.
- id: geschmorte-lammhaxe-mit-tomaten
  title: Geschmorte Lammhaxe mit Tomaten
  servings: 4
  durationMinutes: 165
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 4 Lammhaxen
    - 2/3 TL Salz
    - 3 EL Olivenöl
    - 4 Karotten
    - 400 g gehackte Tomaten
    - 400 ml Wasser
    - 2 Zweige Rosmarin
    - 1 Zimtstange
    - 800 g festkochende Kartoffeln
    - 1 TL Zitronenschale
    - 1/2 Bund Petersilie
  steps:
    - Den Ofen auf 160 °C Ober-/Unterhitze vorheizen. Die Lammhaxen mit Salz einreiben und in einem Bräter im Öl 10 Minuten rundum bräunen.
    - Die Karotten schälen und in dicken Stücken kurz mitbraten. Tomaten, Wasser, Rosmarin und Zimt zugeben, aufkochen und zugedeckt 80 Minuten im Ofen schmoren.
    - Die Haxen wenden. Die Kartoffeln schälen, vierteln, in die Sauce drücken und alles weitere 60 Minuten garen, bis das Fleisch fast vom Knochen fällt.
    - Rosmarin und Zimt entfernen und das Fett abschöpfen. Die Petersilie mit der Zitronenschale hacken und über die Haxen streuen.
- id: roastbeef-mit-kraeuterkruste
  title: Roastbeef mit Kräuterkruste
  servings: 4
  durationMinutes: 100
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 750 g Rinderrücken
    - 1/3 TL Salz
    - 4 EL Olivenöl
    - 1 Bund Petersilie
    - 6 Zweige Thymian
    - 1 Knoblauchzehe
    - 35 g Semmelbrösel
    - 1/2 TL Pfeffer
    - 800 g kleine Kartoffeln
    - 500 g grüne Bohnen
    - 2 TL Senf
  steps:
    - Den Ofen auf 120 °C Ober-/Unterhitze vorheizen. Den Rinderrücken von der Sehne befreien, mit Salz einreiben und in 1 EL Öl 6 Minuten rundum anbraten. Auf dem Rost etwa 55 Minuten garen, bis er im Kern 52 °C hat.
    - Petersilie, Thymian und Knoblauch fein hacken und mit Semmelbröseln, Pfeffer und dem übrigen Öl vermengen.
    - Die Kartoffeln 18 Minuten und die geputzten Bohnen 12 Minuten kochen. Beides in der Pfanne im Bratsatz schwenken.
    - Das Fleisch herausnehmen und den Ofen auf 240 °C stellen. Mit Senf bestreichen, die Kräutermasse andrücken und auf der oberen Schiene 5 Minuten goldbraun überbacken.
    - 10 Minuten ruhen lassen, mit einem scharfen Messer aufschneiden und mit dem Gemüse anrichten.
- id: gefluegelbaellchen-mit-zitronenquinoa
  title: Geflügelbällchen mit Zitronenquinoa
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 120 g Quinoa
    - 250 ml Wasser
    - 1 Karotte
    - 1/2 Bund Petersilie
    - 280 g Hähnchenhackfleisch
    - 1 EL Kartoffelstärke
    - 1/2 TL Kreuzkümmel
    - 1/3 TL Salz
    - 2 EL Olivenöl
    - 1/2 Salatgurke
    - 2 EL Zitronensaft
    - 1 TL Zitronenschale
  steps:
    - Die Quinoa gründlich abspülen und im Wasser zugedeckt 15 Minuten köcheln lassen, bis es aufgesogen ist.
    - Die Karotte fein reiben und die Petersilie hacken. Beides mit Hackfleisch, Stärke, Kreuzkümmel und zwei Dritteln des Salzes verkneten und mit nassen Händen 12 Bällchen rollen.
    - In 1 EL Öl bei mittlerer Hitze 12 Minuten rundum braten. Eines zur Probe aufschneiden, es darf nicht mehr rosa sein.
    - Die Gurke würfeln und mit Zitronensaft, Zitronenschale und dem übrigen Öl und Salz unter die Quinoa mischen. Die Bällchen darauflegen.
- id: pochierte-haehnchenbrust-mit-fruehlingskraeutern
  title: Pochierte Hähnchenbrust mit Frühlingskräutern
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 450 g Frühkartoffeln
    - 3 Karotten
    - 700 ml Wasser
    - 1 Lorbeerblatt
    - 1/3 TL Salz
    - 300 g Hähnchenbrustfilet
    - 1/2 Bund Kerbel
    - 1/2 Bund Schnittlauch
    - 2 Zweige Estragon
    - 3 EL Olivenöl
    - 1 EL Zitronensaft
  steps:
    - Kartoffeln und Karotten schälen, in mundgerechte Stücke schneiden und im Wasser mit Lorbeer und Salz 10 Minuten kochen.
    - Die Hitze so weit senken, dass nur noch einzelne Bläschen aufsteigen. Die Hähnchenbrust einlegen und zugedeckt 16 bis 18 Minuten ziehen lassen, bis sie im Kern 74 °C hat.
    - Kerbel, Schnittlauch und Estragon fein schneiden und mit Öl, Zitronensaft und 3 EL Sud verrühren.
    - Das Fleisch in Scheiben mit dem Gemüse und einer Kelle Sud in tiefe Teller geben und die Kräuter darüberlöffeln.
- id: schweinefilet-mit-rhabarberchutney
  title: Schweinefilet mit Rhabarberchutney
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 450 g festkochende Kartoffeln
    - 2 EL Rapsöl
    - 1/3 TL Salz
    - 250 g Rhabarber
    - 10 g Ingwer
    - 30 g brauner Zucker
    - 3 EL Wasser
    - 1 Prise Chiliflocken
    - 300 g Schweinefilet
    - 50 g Rucola
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Die Kartoffeln würfeln, mit 1 EL Öl und der Hälfte des Salzes mischen und auf einem Blech 35 Minuten backen.
    - Den Rhabarber klein schneiden und den Ingwer reiben. Mit Zucker, Wasser und Chiliflocken offen 12 Minuten dick einkochen und lauwarm werden lassen.
    - Das Filet mit dem übrigen Salz würzen und im restlichen Öl 4 Minuten rundum anbraten. Für etwa 12 Minuten zu den Kartoffeln legen, bis es im Kern 65 °C erreicht.
    - Nach 5 Minuten Ruhe aufschneiden und mit Rhabarber, Kartoffeln und Rucola anrichten.
- id: hirschsteak-mit-heidelbeersauce
  title: Hirschsteak mit Heidelbeersauce
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 350 g mehligkochende Kartoffeln
    - 250 g Pastinaken
    - 4 Wacholderbeeren
    - 1/3 TL Salz
    - 320 g Hirschsteak
    - 3 EL Rapsöl
    - 120 g Heidelbeeren
    - 160 ml Wasser
    - 2 Zweige Thymian
    - 1 TL Ahornsirup
    - 2 TL Zitronensaft
  steps:
    - Kartoffeln und Pastinaken schälen, würfeln und 18 Minuten kochen.
    - Den Wacholder mit der Hälfte des Salzes mörsern und das Hirschsteak damit einreiben. In 1 EL Öl pro Seite 3 bis 4 Minuten braten und abgedeckt ruhen lassen.
    - Heidelbeeren, 100 ml Wasser, Thymian und Ahornsirup in die Pfanne geben und 5 Minuten einkochen, dabei die Hälfte der Beeren zerdrücken. Den Zitronensaft und den ausgetretenen Fleischsaft einrühren.
    - Das abgegossene Gemüse mit dem übrigen heißen Wasser, Öl und Salz stampfen. Das Fleisch aufschneiden und mit der Sauce dazugeben.
- id: haehnchen-mit-trauben-und-thymian
  title: Hähnchen mit Trauben und Thymian
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 350 g Hähnchenoberkeulen
    - 1/3 TL Salz
    - 1 EL Olivenöl
    - 400 g kleine Kartoffeln
    - 4 Schalotten
    - 6 Zweige Thymian
    - 120 ml Wasser
    - 200 g Weintrauben
    - 1 EL Zitronensaft
    - 2 Prisen Pfeffer
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Die Keulen mit Salz würzen und in einer ofenfesten Pfanne im Öl 6 Minuten auf der Haut anbraten, dann umdrehen.
    - Die Kartoffeln vierteln, die Schalotten schälen und halbieren. Mit Thymian und Wasser um das Fleisch verteilen und 22 Minuten im Ofen garen.
    - Die Trauben dazulegen und weitere 12 Minuten braten, bis sie aufspringen und das Fleisch am Knochen durch ist.
    - Ein paar Trauben im Bratensaft zerdrücken und ihn mit Zitronensaft und Pfeffer abschmecken.
- id: haehnchenbrust-mit-tomate-und-mozzarella
  title: Hähnchenbrust mit Tomate und Mozzarella
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 2 Hähnchenbrustfilets
    - 1/3 TL Salz
    - 2 Prisen Pfeffer
    - 1 EL Olivenöl
    - 3 Tomaten
    - 80 g Mozzarella
    - 120 g Langkornreis
    - 4 Zweige Basilikum
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Die Hähnchenbrustfilets je fünfmal quer tief einschneiden und mit Salz, Pfeffer und Öl einreiben.
    - Eine Tomate und den Mozzarella in halbe Scheiben schneiden und in die Schlitze stecken. Die übrigen Tomaten würfeln, in eine Form geben und das Fleisch daraufsetzen.
    - 25 Minuten backen, bis der Käse bräunt und das Fleisch an der dicksten Stelle weiß ist. In der Zwischenzeit den Reis 18 Minuten kochen.
    - Mit Basilikum belegen und die geschmolzenen Tomaten als Sauce über den Reis geben.
- id: cottage-pie
  title: Cottage Pie
  servings: 4
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [casserole]
  ingredients:
    - 2 Zwiebeln
    - 3 Karotten
    - 500 g mageres Rinderhackfleisch
    - 1 EL Rapsöl
    - 2 EL Tomatenmark
    - 350 ml Wasser
    - 2 EL Tamari
    - 1 TL getrockneter Thymian
    - 900 g mehligkochende Kartoffeln
    - 150 ml Milch
    - 1/2 TL Salz
    - 1 EL Maisstärke
    - 150 g Erbsen
    - 50 g Cheddar
  steps:
    - Zwiebeln und Karotten schälen und fein würfeln. Das Hackfleisch im Öl 7 Minuten braun braten, Gemüse und Tomatenmark 4 Minuten mitrösten. Mit Wasser, Tamari und Thymian 20 Minuten köcheln lassen.
    - Die Kartoffeln schälen, 20 Minuten kochen und mit Milch und Salz zu einem festen Püree stampfen. Den Ofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Das Fleisch mit der kalt angerührten Stärke binden, die Erbsen untermischen und alles in eine Form füllen.
    - Das Püree vom Rand zur Mitte daraufstreichen, mit einer Gabel furchen und mit geriebenem Cheddar bestreuen. 25 Minuten backen, bis die Spitzen braun sind.
- id: koettbullar-mit-rahmsauce
  title: Köttbullar mit Rahmsauce
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 40 g Semmelbrösel
    - 80 ml Milch
    - 800 g Kartoffeln
    - 1 Zwiebel
    - 450 g gemischtes Hackfleisch
    - 1 Ei
    - 1/2 TL Piment
    - 2/3 TL Salz
    - 1 EL Rapsöl
    - 2 EL Weizenmehl
    - 300 ml Wasser
    - 120 ml Kochsahne
    - 1 EL Sojasauce
    - 80 g Preiselbeerkompott
  steps:
    - Die Semmelbrösel 5 Minuten in der Milch quellen lassen. Die Kartoffeln schälen und 20 Minuten kochen.
    - Die Zwiebel schälen, fein reiben und mit Hackfleisch, Ei, gemahlenem Piment, Salz und den Bröseln verkneten. Etwa 28 kleine Kugeln rollen.
    - Im Öl 10 Minuten braten und die Pfanne öfter rütteln, bis die Kugeln rundum braun und durchgegart sind. Herausnehmen.
    - Das Mehl im Bratfett anrösten, Wasser, Kochsahne und Sojasauce einrühren und 5 Minuten köcheln lassen. Die Kugeln darin erhitzen und mit Kartoffeln und Preiselbeerkompott servieren.
- id: honig-senf-haehnchen
  title: Honig-Senf-Hähnchen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 120 g Langkornreis
    - 2 EL körniger Senf
    - 30 g Honig
    - 1 EL Zitronensaft
    - 100 ml Wasser
    - 2 Hähnchenbrustfilets
    - 1/4 TL Salz
    - 1 EL Rapsöl
    - 300 g Brokkoli
  steps:
    - Den Reis 18 Minuten kochen. Senf, Honig, Zitronensaft und Wasser verquirlen.
    - Die Hähnchenbrustfilets auf 2 cm Dicke klopfen, mit Salz würzen und im Öl pro Seite 3 Minuten anbraten.
    - Die Hitze senken, die Senfmischung zugießen und das Fleisch 7 Minuten darin köcheln lassen. Mehrmals wenden, bis es durchgegart ist und die Sauce daran haftet.
    - Den Brokkoli in Röschen 5 Minuten dämpfen und mit Reis und Hähnchen anrichten.
- id: chicken-wings-mit-selleriesticks
  title: Chicken Wings mit Selleriesticks
  servings: 2
  durationMinutes: 65
  mealSlots: [lunch, dinner]
  tags: [american, spicy]
  ingredients:
    - 8 Hähnchenflügel
    - 1 EL Maisstärke
    - 2 TL Paprikapulver
    - 1/2 TL Salz
    - 350 g Kartoffeln
    - 4 Stangen Staudensellerie
    - 150 g Naturjoghurt
    - 1 Knoblauchzehe
    - 15 g Butter
    - 2 TL Honig
    - 1 EL Apfelessig
    - 1/2 TL Cayennepfeffer
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Die Hähnchenflügel im Gelenk teilen, sehr gut abtrocknen und mit Stärke, Paprikapulver und zwei Dritteln des Salzes schütteln.
    - Die Kartoffeln in Spalten schneiden und mit den Flügeln auf ein Blech mit Backpapier legen. 45 Minuten backen und nach der halben Zeit alles im ausgetretenen Fett wenden, bis die Haut kross und das Fleisch am Knochen gar ist.
    - Den Sellerie entfädeln und in fingerlange Stifte schneiden. Den Joghurt mit dem geriebenen Knoblauch und dem übrigen Salz verrühren.
    - Die Butter mit Honig, Essig und Cayennepfeffer schmelzen und die heißen Flügel darin schwenken. Mit Kartoffeln, Sellerie und Joghurt servieren.
- id: hackbaellchen-toskana
  title: Hackbällchen Toskana
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [italian, casserole]
  ingredients:
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 450 g mageres Rinderhackfleisch
    - 1 Ei
    - 30 g Semmelbrösel
    - 1 TL Salz
    - 1 EL Olivenöl
    - 800 g gehackte Tomaten
    - 2 TL getrockneter Oregano
    - 80 ml Kochsahne
    - 125 g Mozzarella
    - 240 g Penne
    - 1/2 Bund Basilikum
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Zwiebel und Knoblauch schälen und fein hacken.
    - Das Hackfleisch mit Ei, Semmelbröseln und je der Hälfte von Zwiebel und Salz verkneten. 16 Bällchen formen und in eine Form setzen.
    - Den Knoblauch und die übrige Zwiebel im Öl andünsten. Tomaten, Oregano und das restliche Salz 8 Minuten mitkochen, die Kochsahne einrühren und die Sauce über die Bällchen gießen.
    - Mit dem zerzupften Mozzarella belegen und 30 Minuten backen, bis das Fleisch durch und der Käse gebräunt ist.
    - Die Penne etwa 11 Minuten kochen und mit den Bällchen und dem Basilikum anrichten.
