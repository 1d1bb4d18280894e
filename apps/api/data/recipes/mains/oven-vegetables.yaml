- id: ofengemuese-mit-rosmarin
  title: Ofengemüse mit Rosmarin
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 550 g Drillinge
    - 3 Karotten
    - 3 EL Olivenöl
    - 1/3 TL Salz
    - 1 rote Paprika
    - 1 Zucchini
    - 3 Zweige Rosmarin
    - 30 g Kürbiskerne
    - 1 EL Zitronensaft
    - 1/4 TL Pfeffer
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Die Drillinge halbieren und die Karotten schräg in dicke Scheiben schneiden. Mit 2 EL Olivenöl und dem Salz auf einem Blech 15 Minuten backen.
    - Paprika und Zucchini in grobe Stücke schneiden. Die Nadeln vom Rosmarin hacken und mit dem übrigen Öl untermischen.
    - Alles mit auf das Blech geben, in einer Lage verteilen und 22 Minuten weiterrösten, bis die Drillinge weich und gebräunt sind. Die Kürbiskerne für die letzten 5 Minuten darüberstreuen.
    - Das Gemüse noch auf dem Blech mit Zitronensaft und Pfeffer würzen.
- id: faecherkartoffeln-mit-petersilienpesto
  title: Fächerkartoffeln mit Petersilienpesto
  servings: 2
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 700 g festkochende Kartoffeln
    - 5 EL Olivenöl
    - 1/3 TL Salz
    - 250 g Kirschtomaten
    - 30 g Sonnenblumenkerne
    - 1 Bund Petersilie
    - 1 TL Zitronenschale
    - 1 EL Zitronensaft
    - 3 EL Wasser
  steps:
    - Den Ofen auf 210 °C Ober-/Unterhitze vorheizen. Die gewaschenen Kartoffeln einzeln zwischen zwei Kochlöffel legen und alle 3 mm tief einschneiden, sodass sie unten zusammenhalten.
    - In eine Form setzen, mit 1 EL Olivenöl bestreichen, mit der Hälfte des Salzes bestreuen und 35 Minuten backen.
    - Einen weiteren EL Öl in die geöffneten Fächer pinseln und 25 Minuten weiterbacken, bis die Ränder knusprig sind. Die Kirschtomaten in den letzten 12 Minuten mitgaren.
    - Die Sonnenblumenkerne 3 Minuten trocken rösten. Mit Petersilie, Zitronenschale, Zitronensaft, Wasser und dem übrigen Öl und Salz grob pürieren und über die heißen Kartoffeln löffeln.
- id: gebackene-suesskartoffel-mit-guacamole
  title: Gebackene Süßkartoffel mit Guacamole
  servings: 2
  durationMinutes: 65
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 600 g Süßkartoffeln
    - 1 EL Olivenöl
    - 120 g gekochte schwarze Bohnen
    - 1/2 TL Kreuzkümmel
    - 180 g Avocado
    - 2 EL Limettensaft
    - 4 Prisen Salz
    - 1 Tomate
    - 1/2 rote Zwiebel
    - 1/2 Chilischote
    - 1/2 Bund Koriander
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Zwei gleich große Süßkartoffeln waschen, einstechen und mit der Hälfte des Olivenöls einreiben. Auf Backpapier 55 Minuten backen, bis sie sich leicht eindrücken lassen.
    - Kurz vor Ende der Backzeit das Fruchtfleisch der Avocado mit Limettensaft und Salz grob zerdrücken. Tomate, Zwiebel, Chilischote und Koriander fein hacken und unterheben.
    - Die Bohnen aus der Dose abspülen und mit dem Kreuzkümmel im übrigen Öl 3 Minuten erwärmen.
    - Die Süßkartoffeln längs aufschneiden, das Innere mit einer Gabel lockern und erst mit den Bohnen, dann mit der Guacamole füllen.
- id: zucchinischiffchen-mit-quinoafuellung
  title: Zucchinischiffchen mit Quinoafüllung
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 130 g Quinoa
    - 280 ml Wasser
    - 600 g Zucchini
    - 3 EL Olivenöl
    - 1/3 TL Salz
    - 1 rote Paprika
    - 2 Tomaten
    - 1 EL Tomatenmark
    - 2 TL getrockneter Oregano
    - 30 g Sonnenblumenkerne
    - 4 Zweige Basilikum
  steps:
    - Die Quinoa heiß abspülen und im Wasser zugedeckt 15 Minuten garen. Den Ofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Zwei große Zucchini längs halbieren und bis auf einen 1 cm dicken Rand aushöhlen. Mit 1 EL Olivenöl und etwas vom Salz einreiben und in einer Form 12 Minuten vorbacken.
    - Das Innere der Zucchini, die Paprika und die Tomaten klein würfeln und im übrigen Öl 8 Minuten einkochen. Tomatenmark, Oregano, das restliche Salz und die Quinoa unterrühren.
    - Die Füllung in die Zucchini häufen und den Rest daneben verteilen. Die Sonnenblumenkerne aufstreuen und alles 18 Minuten backen, bis die Zucchini weich sind. Mit dem Basilikum belegen.
- id: brokkoli-nudel-auflauf
  title: Brokkoli-Nudel-Auflauf
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german, pasta, casserole]
  ingredients:
    - 700 g Brokkoli
    - 320 g Penne
    - 1 Zwiebel
    - 1 Knoblauchzehe
    - 3 EL Rapsöl
    - 35 g Weizenmehl
    - 650 ml fettarme Milch
    - 1/2 TL Salz
    - 1/4 TL Pfeffer
    - 1 Prise Muskatnuss
    - 120 g Gouda
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Den Brokkoli in Röschen teilen, den Stiel schälen und würfeln. Die Penne 5 Minuten kochen, den Brokkoli 2 Minuten mitkochen und beides abgießen.
    - Zwiebel und Knoblauch fein würfeln und im Rapsöl 4 Minuten dünsten. Das Mehl darüberstäuben, die Milch nach und nach einrühren und 4 Minuten köcheln.
    - Die Sauce mit Salz, Pfeffer und Muskatnuss würzen. Den Gouda reiben und ein Drittel darin schmelzen.
    - Nudeln, Brokkoli und Sauce in einer Form mischen, mit dem übrigen Käse bestreuen und 20 Minuten goldbraun überbacken.
- id: blumenkohlgratin
  title: Blumenkohlgratin
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [french, casserole]
  ingredients:
    - 900 g festkochende Kartoffeln
    - 900 g Blumenkohl
    - 25 g Maisstärke
    - 550 ml Milch
    - 2 TL Dijonsenf
    - 1/2 TL Salz
    - 1 Prise Muskatnuss
    - 140 g Emmentaler
    - 1 EL Rapsöl
    - 30 g Mandelblättchen
  steps:
    - Die Kartoffeln schälen und in 5 mm dicke Scheiben schneiden, den Blumenkohl in Röschen teilen. Die Kartoffeln 4 Minuten kochen, den Blumenkohl 5 Minuten mitkochen und alles gut ausdampfen lassen.
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Die Maisstärke in die kalte Milch rühren und unter Rühren 2 Minuten aufkochen. Senf, Salz, Muskatnuss und die Hälfte vom geriebenen Emmentaler zugeben.
    - Eine Form mit dem Rapsöl auspinseln, das Gemüse einfüllen und mit der Sauce und dem übrigen Käse bedecken.
    - Das Gratin 15 Minuten backen, die Mandelblättchen aufstreuen und weitere 10 Minuten bräunen.
- id: linsen-pie-mit-puereehaube
  title: Linsen-Pie mit Püreehaube
  servings: 4
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [casserole]
  ingredients:
    - 2 Zwiebeln
    - 3 Karotten
    - 250 g Champignons
    - 7 EL Olivenöl
    - 3 EL Tomatenmark
    - 2 TL getrockneter Thymian
    - 220 g Berglinsen
    - 750 ml Wasser
    - 1000 g mehligkochende Kartoffeln
    - 3/4 TL Salz
    - 1 Prise Muskatnuss
    - 150 g Erbsen
    - 1 EL Zitronensaft
  steps:
    - Zwiebeln, Karotten und Champignons klein würfeln und in 3 EL Olivenöl 10 Minuten kräftig bräunen. Tomatenmark und Thymian 2 Minuten mitrösten.
    - Die Linsen und das Wasser zugeben und zugedeckt 28 Minuten köcheln, bis sie weich und noch saftig sind.
    - Die Kartoffeln schälen und 20 Minuten kochen. Mit etwa 150 ml ihres Kochwassers, 3 EL Öl, der Hälfte des Salzes und Muskatnuss locker stampfen. Den Ofen auf 210 °C Ober-/Unterhitze vorheizen.
    - Erbsen, Zitronensaft und das übrige Salz unter die Linsen rühren und alles in eine Form füllen. Die Kartoffeln darauf verstreichen, mit einer Gabel aufrauen und mit dem restlichen Öl beträufeln.
    - Alles 25 Minuten backen, bis die Spitzen braun sind und es am Rand blubbert.
- id: kuerbisquiche
  title: Kürbisquiche
  servings: 4
  durationMinutes: 100
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 200 g Dinkelmehl
    - 80 g Butter
    - 1/2 TL Salz
    - 60 ml Wasser
    - 600 g Hokkaidokürbis
    - 2 rote Zwiebeln
    - 1 EL Olivenöl
    - 3 Eier
    - 150 g saure Sahne
    - 100 ml Milch
    - 1 Prise Muskatnuss
    - 4 Zweige Thymian
    - 60 g Bergkäse
  steps:
    - Das Mehl mit der kalten Butter und der Hälfte des Salzes zu Krümeln reiben und mit dem Wasser rasch zusammenkneten. Ausrollen, eine Form von 26 cm samt Rand damit auslegen und 30 Minuten kühlen.
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Den entkernten Kürbis 2 cm groß würfeln und die Zwiebeln in Spalten schneiden. Mit dem Olivenöl auf einem Blech 18 Minuten rösten.
    - Den Boden mehrmals einstechen und 12 Minuten vorbacken. Die Eier mit saurer Sahne, Milch, Muskatnuss, den Blättchen vom Thymian und dem übrigen Salz verquirlen.
    - Das Gemüse auf dem Boden verteilen, den Guss darübergießen und den Bergkäse darüberreiben.
    - Bei 180 °C Ober-/Unterhitze 35 Minuten backen, bis die Mitte fest ist. Vor dem Anschneiden 10 Minuten ruhen lassen.
- id: zwiebelkuchen-mit-raeuchertofu
  title: Zwiebelkuchen mit Räuchertofu
  servings: 4
  durationMinutes: 110
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 270 g Weizenmehl
    - 4 g Trockenhefe
    - 3/4 TL Salz
    - 155 ml Wasser
    - 5 EL Rapsöl
    - 180 g Räuchertofu
    - 850 g Zwiebeln
    - 250 ml Sojacuisine
    - 20 g Maisstärke
    - 1 TL Kümmel
    - 1/2 TL Pfeffer
  steps:
    - Mehl, Hefe und ein Drittel des Salzes mit dem lauwarmen Wasser und 2 EL Rapsöl 8 Minuten kneten. Den Teig zugedeckt 50 Minuten gehen lassen.
    - Den Räuchertofu fein würfeln, in 1 EL Öl 5 Minuten kross braten und herausnehmen. Die Zwiebeln in Halbringe hobeln und im übrigen Öl 20 Minuten weich und hellgelb dünsten.
    - Die Sojacuisine mit Maisstärke, Kümmel, Pfeffer und dem restlichen Salz glatt rühren und mit dem Tofu unter die Zwiebeln mischen. Den Ofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Den Teig ausrollen, in eine Springform von 28 cm mit Backpapier legen und einen 3 cm hohen Rand formen. Die Zwiebelmasse einfüllen.
    - Im unteren Drittel 35 bis 40 Minuten backen, bis der Belag gebräunt ist, und 10 Minuten fest werden lassen.
- id: gemuesestrudel-mit-kraeutersauce
  title: Gemüsestrudel mit Kräutersauce
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 300 g Kartoffeln
    - 3 Karotten
    - 300 g Brokkoli
    - 1 Stange Lauch
    - 5 EL Rapsöl
    - 200 g Magerquark
    - 2 Eier
    - 80 g Bergkäse
    - 1/2 TL Salz
    - 1 Prise Muskatnuss
    - 200 g Strudelteig
    - 1 Bund Schnittlauch
    - 1/2 Bund Petersilie
    - 300 g Joghurt
    - 1 EL Zitronensaft
  steps:
    - Kartoffeln und Karotten schälen, 1 cm groß würfeln und 5 Minuten kochen. Den Brokkoli in kleinen Röschen 2 Minuten mitkochen und alles gut abtropfen lassen. Den Lauch in Ringe schneiden und in 1 EL Rapsöl 5 Minuten dünsten.
    - Die Eier mit dem Quark, dem geriebenen Bergkäse, zwei Dritteln des Salzes und Muskatnuss verrühren und das abgekühlte Gemüse unterheben. Den Ofen auf 190 °C Ober-/Unterhitze vorheizen.
    - Den Strudelteig Blatt für Blatt mit Öl bepinseln und zu zwei Stapeln legen. Die Füllung jeweils auf das untere Drittel geben, die Seiten einschlagen und aufrollen.
    - Mit der Naht nach unten auf ein Blech mit Backpapier setzen, mit dem übrigen Öl bestreichen und 35 Minuten goldbraun backen.
    - Schnittlauch und Petersilie fein schneiden und mit Joghurt, Zitronensaft und dem restlichen Salz verrühren. Zu den aufgeschnittenen Strudeln reichen.
- id: pilz-nuss-braten-im-teigmantel
  title: Pilz-Nuss-Braten im Teigmantel
  servings: 4
  durationMinutes: 105
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 2 EL geschrotete Leinsamen
    - 5 EL Wasser
    - 80 g Walnüsse
    - 600 g braune Champignons
    - 2 Zwiebeln
    - 2 Knoblauchzehen
    - 3 EL Olivenöl
    - 2 EL Sojasauce
    - 2 TL getrockneter Thymian
    - 120 g gekochte Maronen
    - 50 g Haferflocken
    - 250 g veganer Blätterteig
    - 2 EL Haferdrink
    - 600 g Karotten
  steps:
    - Die Leinsamen im Wasser quellen lassen. Die Walnüsse 4 Minuten trocken rösten und fein hacken.
    - Champignons, Zwiebeln und Knoblauch klein hacken und in 2 EL Olivenöl 15 Minuten braten, bis die Pfanne ganz trocken ist. Mit Sojasauce und Thymian würzen.
    - Die Maronen zerdrücken und mit Pilzen, Leinsamen, Haferflocken und den Walnüssen verkneten. Die Masse 25 Minuten auskühlen lassen und den Ofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Die Füllung als festen Laib auf den Blätterteig setzen, einschlagen und mit der Naht nach unten auf ein Blech mit Backpapier legen. Rautenförmig einritzen und mit dem Haferdrink bestreichen.
    - Die Karotten längs halbieren, im übrigen Öl wenden und danebenlegen. Alles 40 Minuten backen, bis der Teig tief goldbraun ist, und vor dem Aufschneiden 10 Minuten ruhen lassen.
- id: ueberbackener-fenchel-mit-tomaten
  title: Überbackener Fenchel mit Tomaten
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [italian, casserole]
  ingredients:
    - 2 Fenchelknollen
    - 400 g festkochende Kartoffeln
    - 2 Knoblauchzehen
    - 2 EL Olivenöl
    - 400 g stückige Tomaten
    - 1 TL getrockneter Oregano
    - 1/4 TL Salz
    - 100 g Mozzarella
    - 20 g Bergkäse
  steps:
    - Den Fenchel samt Strunk in Spalten schneiden und das Grün aufheben. Die Kartoffeln schälen und in 1 cm dicke Scheiben schneiden. Beides 8 Minuten vorkochen und abtropfen lassen.
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Den Knoblauch hacken, im Olivenöl anschwitzen und mit Tomaten, Oregano und Salz 6 Minuten köcheln.
    - Kartoffeln und Fenchel in eine Form legen und die Tomaten darüber verteilen. Den Mozzarella darüberzupfen und den Bergkäse darüberreiben.
    - Alles 25 Minuten backen, bis der Käse bräunt und der Fenchel zart ist. Mit dem gehackten Grün bestreuen.
- id: polentapizza-mit-paprika-und-oliven
  title: Polentapizza mit Paprika und Oliven
  servings: 2
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 620 ml Wasser
    - 1/4 TL Salz
    - 180 g Maisgrieß
    - 2 EL Olivenöl
    - 120 g passierte Tomaten
    - 1 EL Tomatenmark
    - 1 EL Knoblauchöl
    - 2 TL getrockneter Oregano
    - 2 Paprika
    - 50 g schwarze Oliven
    - 30 g Rucola
  steps:
    - Das Wasser mit dem Salz aufkochen, feinen Maisgrieß einrühren und bei kleiner Hitze 10 Minuten sehr dick kochen. Den Ofen auf 220 °C Ober-/Unterhitze vorheizen.
    - 1 EL Olivenöl unterrühren und die Masse auf Backpapier zu einem 1 cm dicken Kreis verstreichen. 5 Minuten fest werden lassen und 18 Minuten vorbacken.
    - Die passierten Tomaten mit Tomatenmark, Knoblauchöl und Oregano verrühren. Die Paprika in feine Streifen schneiden und im übrigen Olivenöl wenden, die Oliven halbieren.
    - Den Boden mit den Tomaten bestreichen, mit Paprika und Oliven belegen und 18 Minuten weiterbacken, bis der Rand knusprig ist. Kurz ruhen lassen und mit dem Rucola bestreuen.
- id: ahorn-pastinaken-mit-wildreis
  title: Ahorn-Pastinaken mit Wildreis
  servings: 2
  durationMinutes: 65
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 120 g Wildreis
    - 450 ml Wasser
    - 1/3 TL Salz
    - 500 g Pastinaken
    - 3 EL Rapsöl
    - 4 Zweige Thymian
    - 30 g Ahornsirup
    - 25 g Kürbiskerne
    - 60 g Spinat
    - 2 EL Zitronensaft
  steps:
    - Den Wildreis abspülen und mit dem Wasser und der Hälfte des Salzes zugedeckt 50 Minuten köcheln, bis die Körner aufplatzen. Übrige Flüssigkeit abgießen.
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Die Pastinaken schälen, längs vierteln und mit 2 EL Rapsöl, dem Thymian und dem restlichen Salz auf einem Blech 25 Minuten backen.
    - Den Ahornsirup und die Kürbiskerne untermischen und 10 Minuten weiterrösten, bis die Spitzen karamellisieren.
    - Den Spinat in Streifen schneiden und mit dem Zitronensaft und dem übrigen Öl unter den heißen Reis heben. Die Pastinaken darauf anrichten.
- id: spaghettikuerbis-mit-kraeuteroel
  title: Spaghettikürbis mit Kräuteröl
  servings: 2
  durationMinutes: 65
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 1000 g Spaghettikürbis
    - 4 EL Olivenöl
    - 1/4 TL Salz
    - 200 g Kirschtomaten
    - 70 g Quinoa
    - 160 ml Wasser
    - 1 Bund Basilikum
    - 1/2 Bund Petersilie
    - 1 EL Zitronensaft
    - 1/4 TL Chiliflocken
    - 30 g Kürbiskerne
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Den Kürbis längs halbieren, entkernen und innen mit 1 EL Olivenöl und der Hälfte des Salzes einreiben.
    - Mit den Schnittflächen nach unten 45 Minuten backen, bis die Schale nachgibt. Die Kirschtomaten für die letzten 15 Minuten dazulegen.
    - Die Quinoa waschen und im Wasser zugedeckt 15 Minuten garen. Basilikum und Petersilie mit Zitronensaft, Chiliflocken und dem übrigen Öl und Salz pürieren. Die Kürbiskerne 3 Minuten trocken rösten.
    - Das Fruchtfleisch mit einer Gabel in Fäden ziehen und in den Schalen mit Quinoa, Tomaten und dem Kräuteröl mischen. Die Kerne darüberstreuen.
- id: flammkuchen-mit-birne-und-ziegenkaese
  title: Flammkuchen mit Birne und Ziegenkäse
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 170 g Weizenmehl
    - 90 ml Wasser
    - 1 EL Rapsöl
    - 1/4 TL Salz
    - 100 g saure Sahne
    - 1/4 TL Pfeffer
    - 1 Birne
    - 1/2 rote Zwiebel
    - 90 g Ziegenweichkäse
    - 15 g Walnüsse
    - 3 Zweige Thymian
    - 2 TL Honig
  steps:
    - Mehl, Wasser, Rapsöl und Salz 5 Minuten verkneten und den Teig abgedeckt 20 Minuten ruhen lassen. Den Ofen mit einem Blech auf 250 °C Ober-/Unterhitze vorheizen.
    - Den Teig auf Backpapier fast blechgroß und so dünn wie möglich ausrollen. Die saure Sahne mit dem Pfeffer verrühren und darauf verstreichen.
    - Die Birne entkernen und wie die Zwiebel in hauchdünne Scheiben schneiden. Beides auflegen und den Ziegenweichkäse in Stücken darüber verteilen.
    - Auf dem heißen Blech ganz unten 10 bis 12 Minuten backen, bis der Rand dunkle Blasen wirft.
    - Die Walnüsse darüberbrechen, den Thymian darüberzupfen und alles mit dem Honig beträufeln.
- id: spargeltarte-mit-ricotta
  title: Spargeltarte mit Ricotta
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 275 g Blätterteig
    - 2 Eier
    - 250 g Ricotta
    - 40 g Bergkäse
    - 1 Bio-Zitrone
    - 1/4 TL Salz
    - 1/4 TL Pfeffer
    - 600 g grüner Spargel
    - 2 EL Olivenöl
    - 100 g Rucola
    - 8 Radieschen
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Den Blätterteig auf einem Blech entrollen, rundum einen 2 cm breiten Rand anritzen und die Innenfläche einstechen.
    - Die Eier verquirlen und den Rand dünn damit bestreichen. Den Rest mit Ricotta, dem geriebenen Bergkäse, der abgeriebenen Schale der Zitrone, Salz und Pfeffer verrühren und auf die Innenfläche streichen.
    - Vom Spargel die holzigen Enden abschneiden und dicke Stangen längs halbieren. In 1 EL Olivenöl wenden und dicht nebeneinander auflegen.
    - Die Tarte im unteren Drittel 25 bis 28 Minuten backen, bis der Boden knusprig und die Creme gestockt ist.
    - Den Rucola mit den gehobelten Radieschen, dem übrigen Öl und 2 EL Saft der Zitrone anmachen und dazu servieren.
- id: rote-bete-aus-dem-ofen-mit-dillkartoffeln
  title: Rote Bete aus dem Ofen mit Dillkartoffeln
  servings: 2
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 550 g Rote Bete
    - 2 rote Zwiebeln
    - 3 EL Rapsöl
    - 1/2 TL Kümmel
    - 1/4 TL Salz
    - 1 Apfel
    - 25 g Sonnenblumenkerne
    - 500 g Drillinge
    - 1 Bund Dill
    - 1 EL Zitronensaft
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Rote Bete und Zwiebeln schälen, in Spalten schneiden und in einer Form mit 2 EL Rapsöl, dem Kümmel und der Hälfte des Salzes mischen. Abgedeckt 35 Minuten backen.
    - Den Apfel entkernen, achteln und dazugeben. Die Sonnenblumenkerne aufstreuen und alles offen 20 Minuten rösten, bis die Bete weich ist.
    - Die Drillinge 20 Minuten kochen und abgießen. Im Topf mit dem gehackten Dill und dem übrigen Öl und Salz schütteln, bis die Schale aufspringt.
    - Die Rote Bete mit dem Zitronensaft beträufeln und neben den Drillingen anrichten.
- id: auberginensteaks-mit-granatapfel
  title: Auberginensteaks mit Granatapfel
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 2 Auberginen
    - 4 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 1 TL geräuchertes Paprikapulver
    - 1/3 TL Salz
    - 130 g Quinoa
    - 280 ml Wasser
    - 1 EL Ahornsirup
    - 2 EL Zitronensaft
    - 1/2 Bund Minze
    - 80 g Granatapfelkerne
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Die Auberginen längs in 2,5 cm dicke Scheiben schneiden und rautenförmig einritzen.
    - Das Olivenöl mit Kreuzkümmel, Paprikapulver und zwei Dritteln des Salzes verrühren und beide Seiten damit bestreichen. Auf einem Blech 28 Minuten backen und einmal wenden.
    - Die Quinoa abspülen und mit dem Wasser und dem übrigen Salz zugedeckt 15 Minuten köcheln.
    - Den Ahornsirup mit 1 EL Zitronensaft mischen, auf die Auberginen pinseln und 5 Minuten im Ofen glasieren.
    - Die gehackte Minze und den restlichen Zitronensaft unter die Quinoa mischen. Die Auberginen darauflegen und die Granatapfelkerne darüberstreuen.
- id: butternut-mit-salbei-und-buchweizen
  title: Butternut mit Salbei und Buchweizen
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 650 g Butternutkürbis
    - 2 rote Zwiebeln
    - 4 EL Olivenöl
    - 1/3 TL Salz
    - 130 g Buchweizen
    - 270 ml Wasser
    - 16 Salbeiblätter
    - 20 g Kürbiskerne
    - 1 EL Zitronensaft
    - 1/4 TL Pfeffer
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Den Kürbis schälen, entkernen und in 1,5 cm dicke Halbmonde schneiden, die Zwiebeln in Spalten.
    - Beides mit 2 EL Olivenöl und der Hälfte des Salzes auf einem Blech 28 Minuten rösten, bis die Kanten braun sind.
    - Den Buchweizen in einem Topf 3 Minuten trocken rösten. Mit dem Wasser und dem übrigen Salz zugedeckt 15 Minuten bei kleiner Hitze garen.
    - Den Salbei und die Kürbiskerne im restlichen Öl 2 Minuten braten, bis die Blätter knusprig sind.
    - Den Buchweizen mit Zitronensaft und Pfeffer würzen, das Gemüse darauf verteilen und den Pfanneninhalt darüberlöffeln.
- id: gnocchi-vom-blech-mit-rosenkohl
  title: Gnocchi vom Blech mit Rosenkohl
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 400 g Rosenkohl
    - 1 rote Zwiebel
    - 400 g vegane Gnocchi
    - 3 EL Olivenöl
    - 20 g Haselnüsse
    - 2 TL körniger Senf
    - 2 TL Ahornsirup
    - 2 EL Zitronensaft
    - 1/4 TL Pfeffer
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Den Rosenkohl putzen und halbieren, die Zwiebel in Spalten schneiden.
    - Beides mit den ungekochten Gnocchi und dem Olivenöl auf einem Blech mischen und den Rosenkohl auf die Schnittflächen drehen. 18 Minuten backen.
    - Alles wenden, die grob gehackten Haselnüsse zugeben und 6 Minuten weiterrösten, bis die Gnocchi außen kross sind und der Kohl gar ist.
    - Senf, Ahornsirup, Zitronensaft und Pfeffer verrühren und auf dem heißen Blech untermischen.
- id: steckruebenspalten-mit-paprikadip
  title: Steckrübenspalten mit Paprikadip
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 650 g Steckrübe
    - 350 g Kartoffeln
    - 3 EL Rapsöl
    - 20 g Maisgrieß
    - 1 TL getrockneter Thymian
    - 1/3 TL Salz
    - 2 rote Paprika
    - 45 g Sonnenblumenkerne
    - 1 TL geräuchertes Paprikapulver
    - 1 EL Zitronensaft
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Steckrübe und Kartoffeln schälen und in 1,5 cm dicke Spalten schneiden. Mit 2 EL Rapsöl, Maisgrieß, Thymian und zwei Dritteln des Salzes mischen.
    - Die Paprika halbieren, entkernen und mit der Haut nach oben neben die Spalten auf ein Blech legen. Alles 25 Minuten backen.
    - Die Paprika herausnehmen und abdecken. Die Spalten wenden und weitere 15 Minuten backen, bis sie weich und gebräunt sind.
    - Die Sonnenblumenkerne 3 Minuten trocken rösten. Die Paprika häuten und mit den Kernen, Paprikapulver, Zitronensaft und dem übrigen Öl und Salz cremig pürieren. Zu den Spalten reichen.
- id: topinambur-vom-blech-mit-feldsalat
  title: Topinambur vom Blech mit Feldsalat
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 400 g Topinambur
    - 350 g Drillinge
    - 2 EL Rapsöl
    - 4 Zweige Thymian
    - 1/3 TL Salz
    - 1 Birne
    - 25 g Kürbiskerne
    - 120 g Feldsalat
    - 1 Schalotte
    - 2 EL Zitronensaft
    - 2 EL Kürbiskernöl
  steps:
    - Den Ofen auf 210 °C Ober-/Unterhitze vorheizen. Topinambur und Drillinge gründlich bürsten und in 2 cm dicke Stücke schneiden. Mit Rapsöl, Thymian und zwei Dritteln des Salzes auf einem Blech 25 Minuten backen.
    - Die Birne entkernen und in Spalten schneiden. Mit auf das Blech legen, die Kürbiskerne darüberstreuen und 10 Minuten weiterrösten, bis die Knollen innen cremig sind.
    - Den Feldsalat waschen und trocken schleudern. Die Schalotte sehr fein würfeln und mit Zitronensaft, Kürbiskernöl und dem übrigen Salz verrühren.
    - Den Feldsalat darin wenden, auf Teller verteilen und das warme Gemüse erst unmittelbar vor dem Essen daraufgeben.
- id: karamellisierter-chicoree-mit-orangenhirse
  title: Karamellisierter Chicorée mit Orangenhirse
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 550 g Chicorée
    - 3 EL Olivenöl
    - 30 g Ahornsirup
    - 1/3 TL Salz
    - 4 Zweige Thymian
    - 2 Bio-Orangen
    - 130 g Hirse
    - 250 ml Wasser
    - 25 g Kürbiskerne
  steps:
    - Den Ofen auf 210 °C Ober-/Unterhitze vorheizen. Den Chicorée längs halbieren. In einer Form 2 EL Olivenöl mit dem Ahornsirup, der Hälfte des Salzes und dem Thymian mischen und die Hälften darin wenden.
    - Mit den Schnittflächen nach unten 20 Minuten backen, umdrehen, mit dem Saft aus der Form bestreichen und 8 Minuten goldbraun karamellisieren lassen.
    - Von einer Orange 1 TL Schale abreiben und den Saft auspressen. Die heiß gewaschene Hirse mit Saft, Schale, Wasser und dem übrigen Salz 10 Minuten köcheln und zugedeckt 10 Minuten quellen lassen.
    - Die zweite Orange schälen, würfeln und mit dem restlichen Öl unter die Hirse heben. Die Kürbiskerne trocken rösten und mit dem Chicorée darauf anrichten.
- id: knuspertofu-vom-blech-mit-brokkoli
  title: Knuspertofu vom Blech mit Brokkoli
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 300 g Tofu
    - 1 EL Tamari
    - 20 g Maisstärke
    - 3 EL Rapsöl
    - 400 g Brokkoli
    - 100 g Jasminreis
    - 210 ml Wasser
    - 15 g Ingwer
    - 1 Knoblauchzehe
    - 2 EL Limettensaft
    - 1 EL Ahornsirup
    - 1 EL Sesam
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Den Tofu in einem Tuch ausdrücken und in mundgerechte Stücke brechen. Erst mit einem Drittel vom Tamari, dann mit der Maisstärke und zuletzt mit 2 EL Rapsöl mischen.
    - Auf einem Blech mit Backpapier 15 Minuten backen. Den Brokkoli in Röschen teilen, im übrigen Öl wenden, dazulegen und alles 15 Minuten weiterrösten, bis der Tofu kross ist.
    - Den Reis in 180 ml Wasser zugedeckt 12 Minuten garen.
    - Ingwer und Knoblauch reiben und mit Limettensaft, Ahornsirup und dem übrigen Tamari und Wasser 1 Minute aufkochen.
    - Tofu und Brokkoli damit beträufeln, mit dem Sesam bestreuen und auf dem Reis servieren.
- id: fetapaeckchen-mit-peperoni
  title: Fetapäckchen mit Peperoni
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 500 g Drillinge
    - 3 EL Olivenöl
    - 3 Tomaten
    - 1 rote Zwiebel
    - 1 Knoblauchzehe
    - 4 grüne Peperoni
    - 150 g Feta
    - 1 TL getrockneter Oregano
  steps:
    - Den Ofen auf 210 °C Ober-/Unterhitze vorheizen. Die Drillinge halbieren, mit 1 EL Olivenöl mischen und auf einer Blechhälfte 12 Minuten vorbacken.
    - Tomaten, Zwiebel und Knoblauch in dünne Scheiben schneiden. Die Peperoni längs halbieren und entkernen.
    - Die Tomaten auf zwei Bögen Backpapier verteilen und je die Hälfte vom Feta darauflegen. Mit Zwiebel, Knoblauch, Peperoni, Oregano und dem übrigen Öl bedecken und das Papier dicht zufalten.
    - Die Päckchen neben die Drillinge setzen und 22 Minuten backen, bis der Käse weich ist und die Kartoffeln gar sind. Erst auf dem Teller öffnen.
