- id: kraeuterseitlinge-auf-erbsenpueree
  title: Kräuterseitlinge auf Erbsenpüree
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 300 g mehligkochende Kartoffeln
    - 400 g Erbsen
    - 400 g Kräuterseitlinge
    - 4 EL Olivenöl
    - 1 Knoblauchzehe
    - 3 Zweige Thymian
    - 1/3 TL Salz
    - 3 Zweige Minze
    - 1 EL Zitronensaft
  steps:
    - Die Kartoffeln schälen, klein würfeln und 12 Minuten weich kochen. Die Erbsen in einem zweiten Topf 5 Minuten garen und beim Abgießen 100 ml Kochwasser auffangen.
    - Die Kräuterseitlinge längs halbieren und die Schnittflächen kreuzweise einritzen. In 2 EL Olivenöl auf dieser Seite 5 Minuten goldbraun braten.
    - Die Pilze wenden, den angedrückten Knoblauch, den Thymian und die Hälfte des Salzes zugeben und 3 Minuten weiterbraten.
    - Die Erbsen mit dem Kochwasser, den Minzeblättern, Zitronensaft und dem übrigen Öl und Salz pürieren. Die Kartoffeln zerstampfen und unterrühren.
    - Die Erbsencreme auf Teller streichen und die Pilze mit der gebräunten Seite nach oben darauflegen.
- id: polentaschnitten-mit-blattspinat
  title: Polentaschnitten mit Blattspinat
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 520 ml Wasser
    - 1/3 TL Salz
    - 150 g Maisgrieß
    - 1 Zweig Rosmarin
    - 20 g Sonnenblumenkerne
    - 3 EL Olivenöl
    - 400 g Blattspinat
    - 150 g Kirschtomaten
    - 1 EL Knoblauchöl
    - 1 Prise Muskatnuss
  steps:
    - Das Wasser mit zwei Dritteln des Salzes aufkochen. Feinen Maisgrieß und die gehackten Nadeln vom Rosmarin einrühren und bei kleiner Hitze 10 Minuten sehr dick kochen.
    - Die Masse auf einer kalt abgespülten Platte 1,5 cm hoch verstreichen und 30 Minuten an einem kühlen Ort fest werden lassen.
    - Die Sonnenblumenkerne in einer beschichteten Pfanne trocken rösten und herausnehmen. Die Maisplatte in Dreiecke schneiden und im Olivenöl pro Seite 5 Minuten knusprig braten.
    - Den gewaschenen Blattspinat mit den halbierten Kirschtomaten im Knoblauchöl 3 Minuten dünsten und mit Muskatnuss und dem übrigen Salz würzen. Die Schnitten darauflegen und mit den Kernen bestreuen.
- id: quinoabratlinge-mit-tomatenragout
  title: Quinoabratlinge mit Tomatenragout
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 130 g Quinoa
    - 320 ml Wasser
    - 1 Karotte
    - 2 EL geschrotete Leinsamen
    - 25 g Kartoffelstärke
    - 1 TL Paprikapulver
    - 1/3 TL Salz
    - 5 Tomaten
    - 1 EL Knoblauchöl
    - 3 EL Olivenöl
    - 1/2 Bund Basilikum
  steps:
    - Die Quinoa heiß abspülen und im Wasser zugedeckt 20 Minuten sehr weich kochen.
    - Die Karotte fein raspeln und mit Leinsamen, Kartoffelstärke, Paprikapulver und zwei Dritteln des Salzes unter die heiße Quinoa rühren. 15 Minuten quellen lassen.
    - Die Tomaten würfeln und mit dem übrigen Salz im Knoblauchöl 12 Minuten offen einkochen.
    - Die Masse durchkneten und mit nassen Händen zu 6 Talern pressen. Im Olivenöl bei mittlerer Hitze pro Seite 5 Minuten braun braten und nur einmal wenden.
    - Das Basilikum in die Tomaten zupfen und die Taler darauf anrichten.
- id: kuerbisroesti-mit-rucola
  title: Kürbisrösti mit Rucola
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 300 g Hokkaidokürbis
    - 25 g Kartoffelstärke
    - 1/3 TL Salz
    - 1 Prise Muskatnuss
    - 20 g Kürbiskerne
    - 3 EL Rapsöl
    - 80 g Rucola
    - 1 EL Zitronensaft
    - 1 EL Kürbiskernöl
  steps:
    - Die Kartoffeln schälen, grob raspeln und in einem Tuch kräftig ausdrücken. Den entkernten Kürbis mit Schale dazuraspeln und Kartoffelstärke, Salz und Muskatnuss untermischen.
    - Die Kürbiskerne in einer großen Pfanne 3 Minuten trocken rösten und beiseitestellen.
    - Die Hälfte vom Rapsöl erhitzen, 4 Häufchen der Masse hineinsetzen und 1 cm flach drücken. Bei mittlerer Hitze pro Seite 5 bis 6 Minuten goldbraun braten und den Rest ebenso verarbeiten.
    - Den Rucola mit Zitronensaft und Kürbiskernöl mischen, auf die Rösti häufen und mit den Kernen bestreuen.
- id: hirsotto-mit-safran-und-moehren
  title: Hirsotto mit Safran und Möhren
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 1 Prise Safran
    - 650 ml Wasser
    - 450 g Möhren
    - 150 g Hirse
    - 3 EL Olivenöl
    - 1 Lorbeerblatt
    - 1/3 TL Salz
    - 25 g Sonnenblumenkernmus
    - 1 EL Zitronensaft
    - 1/2 Bund Schnittlauch
  steps:
    - Den Safran im heißen Wasser ziehen lassen. Die Möhren schälen, ein Drittel fein raspeln und den Rest schräg in dünne Scheiben schneiden.
    - Die Hirse heiß abspülen und mit den Raspeln in 1 EL Olivenöl 3 Minuten anschwitzen. Lorbeerblatt und Salz zugeben.
    - Das Safranwasser in mehreren Portionen angießen und die Hirse unter häufigem Rühren 22 Minuten cremig köcheln.
    - Nebenher die Möhrenscheiben im übrigen Öl 10 Minuten braten, bis sie gebräunt und bissfest sind.
    - Den Lorbeer entfernen und Sonnenblumenkernmus und Zitronensaft in die Hirse rühren. Mit den Möhren und dem fein geschnittenen Schnittlauch anrichten.
- id: pak-choi-pfanne-mit-ingwerreis
  title: Pak-Choi-Pfanne mit Ingwerreis
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 30 g Ingwer
    - 2 EL Rapsöl
    - 150 g Jasminreis
    - 340 ml Wasser
    - 30 g Kürbiskerne
    - 400 g Pak Choi
    - 2 Karotten
    - 1/2 Chilischote
    - 1 EL Knoblauchöl
    - 2 EL Coconut Aminos
    - 1 TL Maisstärke
    - 1 EL Limettensaft
  steps:
    - Den Ingwer fein hacken und zwei Drittel davon in 1 EL Rapsöl 1 Minute anbraten. Den gewaschenen Reis und 270 ml Wasser zugeben und zugedeckt 12 Minuten sanft garen.
    - Die Kürbiskerne im Wok trocken rösten und herausnehmen. Vom Pak Choi Stiele und Blätter getrennt in Streifen schneiden, die Karotten in dünne Stifte und die Chilischote in Ringe.
    - Karotten und Stiele im übrigen Rapsöl bei starker Hitze 4 Minuten unter Rühren braten. Blätter, Chili, den restlichen Ingwer und das Knoblauchöl 1 Minute mitbraten.
    - Die Coconut Aminos mit der Maisstärke und dem übrigen kalten Wasser verrühren, angießen und aufkochen. Mit dem Limettensaft abschmecken und mit den Kernen auf dem Reis servieren.
- id: drillinge-mit-gruenen-bohnen-und-zitrone
  title: Drillinge mit grünen Bohnen und Zitrone
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 650 g Drillinge
    - 400 g grüne Bohnen
    - 4 EL Olivenöl
    - 2 Schalotten
    - 2 Knoblauchzehen
    - 1 TL Bohnenkraut
    - 1/2 Bio-Zitrone
    - 1/3 TL Salz
    - 1/4 TL Pfeffer
  steps:
    - Die Drillinge in der Schale 15 Minuten kochen. Die Bohnen putzen, halbieren und in einem eigenen Topf 12 Minuten gar kochen. Beides abgießen.
    - Die Drillinge längs halbieren und im Olivenöl auf den Schnittflächen 7 Minuten braten, ohne sie zu bewegen.
    - Schalotten und Knoblauch in feine Scheiben schneiden und mit den Bohnen und dem Bohnenkraut 4 Minuten mitschwenken.
    - Die Schale der Zitrone darüberreiben, den Saft dazupressen und alles mit Salz und Pfeffer würzen.
- id: austernpilz-gyros-mit-kartoffelecken
  title: Austernpilz-Gyros mit Kartoffelecken
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 600 g festkochende Kartoffeln
    - 4 EL Olivenöl
    - 1/3 TL Salz
    - 400 g Austernpilze
    - 1 EL Knoblauchöl
    - 2 TL Paprikapulver
    - 2 TL getrockneter Oregano
    - 1/2 TL Kreuzkümmel
    - 1/2 Salatgurke
    - 2 Tomaten
    - 2 EL Zitronensaft
  steps:
    - Die Kartoffeln waschen, in Spalten schneiden und trocken tupfen. In 2 EL Olivenöl bei mittlerer Hitze 12 Minuten zugedeckt und 12 Minuten offen knusprig braten. Mit der Hälfte des Salzes würzen.
    - Die Austernpilze in Streifen zupfen. In einer zweiten Pfanne im übrigen Olivenöl bei starker Hitze 8 Minuten braten und immer wieder flach drücken, bis die Ränder kross sind.
    - Das Knoblauchöl mit Paprikapulver, Oregano, Kreuzkümmel und dem restlichen Salz verrühren und bei kleinerer Hitze 1 Minute mit den Pilzen schwenken.
    - Gurke und Tomaten würfeln, mit dem Zitronensaft mischen und zu Pilzen und Kartoffeln servieren.
- id: gurkenragout-mit-dillreis
  title: Gurkenragout mit Dillreis
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 150 g Langkornreis
    - 380 ml Wasser
    - 2 Salatgurken
    - 1 Karotte
    - 2 EL Rapsöl
    - 2 Tomaten
    - 1/3 TL Salz
    - 150 ml Reiscuisine
    - 1 TL Kartoffelstärke
    - 1 EL Zitronensaft
    - 1/4 TL weißer Pfeffer
    - 1 Bund Dill
  steps:
    - Den Reis in 300 ml Wasser zugedeckt 15 Minuten bei kleiner Hitze garen.
    - Die Gurken schälen, längs halbieren, entkernen und in 2 cm breite Stücke schneiden. Die Karotte fein würfeln und beides im Rapsöl 5 Minuten anbraten.
    - Die Tomaten würfeln und mit dem Salz und dem übrigen Wasser zugeben. Offen 8 Minuten schmoren, bis die Gurken glasig sind.
    - Die Reiscuisine mit der Kartoffelstärke verrühren, angießen und 1 Minute köcheln. Mit Zitronensaft und Pfeffer abschmecken.
    - Den Dill hacken, zwei Drittel unter den Reis heben und den Rest über die Gurken streuen.
- id: kohlrabischnitzel-mit-kraeuterdip
  title: Kohlrabischnitzel mit Kräuterdip
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 250 g Drillinge
    - 500 g Kohlrabi
    - 1/2 Bund Schnittlauch
    - 1/2 Bund Petersilie
    - 120 g Magerquark
    - 80 g Joghurt
    - 1 EL Zitronensaft
    - 1/3 TL Salz
    - 1 Ei
    - 25 g Weizenmehl
    - 70 g Semmelbrösel
    - 4 EL Rapsöl
  steps:
    - Die Drillinge 20 Minuten kochen. Den Kohlrabi schälen, in 1 cm dicke Scheiben schneiden, 7 Minuten bissfest kochen und trocken tupfen.
    - Schnittlauch und Petersilie fein schneiden und mit Quark, Joghurt, Zitronensaft und der Hälfte des Salzes verrühren.
    - Das Ei mit dem übrigen Salz verquirlen. Die Scheiben im Mehl wenden, durch das Ei ziehen und in die Semmelbrösel drücken.
    - Im Rapsöl bei mittlerer Hitze portionsweise pro Seite 3 Minuten goldbraun braten. Mit der Kräutercreme und den Drillingen servieren.
- id: blumenkohlreis-pfanne-mit-ei
  title: Blumenkohlreis-Pfanne mit Ei
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 550 g Blumenkohl
    - 2 Karotten
    - 3 Frühlingszwiebeln
    - 15 g Ingwer
    - 30 g Cashewkerne
    - 4 Eier
    - 2 EL Rapsöl
    - 150 g Erbsen
    - 2 TL Tamari
    - 2 TL Sesamöl
    - 1 EL Limettensaft
  steps:
    - Den Blumenkohl auf der groben Reibe reiskorngroß raspeln. Die Karotten klein würfeln, die Frühlingszwiebeln in Ringe schneiden und den Ingwer hacken.
    - Die Cashewkerne in einer großen Pfanne trocken rösten und herausnehmen. Die Eier verquirlen, in 1 TL Rapsöl 2 Minuten unter Rühren stocken lassen und ebenfalls beiseitestellen.
    - Karotten und Ingwer im übrigen Rapsöl 3 Minuten anbraten. Blumenkohl und Erbsen zugeben und bei starker Hitze 6 Minuten braten, sodass der Kohl bräunt und körnig bleibt.
    - Ei, Frühlingszwiebeln und Cashewkerne untermischen und mit Tamari, Sesamöl und Limettensaft würzen.
- id: suesskartoffelgnocchi-mit-salbei
  title: Süßkartoffelgnocchi mit Salbei
  servings: 2
  durationMinutes: 85
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 450 g Süßkartoffeln
    - 120 g Weizenmehl
    - 1/4 TL Salz
    - 1 Prise Muskatnuss
    - 3 EL Olivenöl
    - 14 Salbeiblätter
    - 1 Knoblauchzehe
    - 120 g Spinat
    - 1 EL Zitronensaft
  steps:
    - Die Süßkartoffeln längs halbieren und im vorgeheizten Ofen bei 200 °C Ober-/Unterhitze 40 Minuten weich backen. Das Innere herauslösen, zerdrücken und 15 Minuten ausdampfen lassen.
    - Mit 100 g Mehl, Salz und Muskatnuss nur so lange vermengen, bis die Masse zusammenhält. Auf dem übrigen Mehl fingerdicke Rollen formen und in 2 cm lange Stücke schneiden.
    - Die Gnocchi in einem weiten Topf sieden, bis sie aufsteigen, nach 1 weiteren Minute herausheben und abtropfen lassen.
    - Das Olivenöl erhitzen, den Salbei darin 1 Minute knusprig braten und herausnehmen. Die Gnocchi im selben Öl 5 Minuten bräunen.
    - Den gehackten Knoblauch und den Spinat 1 Minute mitschwenken. Mit dem Zitronensaft beträufeln und den Salbei darüberbröseln.
- id: tofufrikadellen-mit-rahmwirsing
  title: Tofufrikadellen mit Rahmwirsing
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 EL geschrotete Leinsamen
    - 140 ml Wasser
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 220 g Tofu
    - 40 g Haferflocken
    - 1 EL Sojasauce
    - 2 TL Senf
    - 1 TL Majoran
    - 250 g Kartoffeln
    - 400 g Wirsing
    - 1/4 TL Salz
    - 120 ml Hafercuisine
    - 1 Prise Muskatnuss
  steps:
    - Die Leinsamen mit 40 ml Wasser anrühren. Die Zwiebel fein würfeln und in einem Topf in 1 EL Rapsöl 5 Minuten dünsten.
    - Den Tofu ausdrücken und sehr fein zerkrümeln. Mit der Hälfte der Zwiebel, Leinsamen, zarten Haferflocken, Sojasauce, Senf und Majoran kräftig verkneten und 15 Minuten ruhen lassen.
    - Die Kartoffeln schälen und 20 Minuten kochen. Den Wirsing in Streifen schneiden, mit dem Salz und dem übrigen Wasser zur Zwiebel im Topf geben und zugedeckt 10 Minuten dünsten.
    - Aus der Tofumasse 4 feste Taler formen und im restlichen Öl pro Seite 5 Minuten braun braten.
    - Die Hafercuisine zum Wirsing gießen, 3 Minuten einkochen und mit Muskatnuss würzen. Mit den Talern und den Kartoffeln anrichten.
- id: brokkoli-kaese-taler
  title: Brokkoli-Käse-Taler
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g Brokkoli
    - 70 g Emmentaler
    - 2 Eier
    - 90 g Haferflocken
    - 1/4 TL Salz
    - 1 Prise Muskatnuss
    - 2 EL Rapsöl
    - 1/2 Bund Schnittlauch
    - 150 g fettarmer Joghurt
    - 200 g Kirschtomaten
  steps:
    - Den Brokkoli zerteilen, 4 Minuten kochen, gut ausdampfen lassen und fein hacken. Den Emmentaler reiben.
    - Die Eier mit zarten Haferflocken, Salz und Muskatnuss verrühren. Brokkoli und Käse unterkneten und die Masse 10 Minuten quellen lassen.
    - Mit feuchten Händen 8 Taler formen und in einer beschichteten Pfanne im Rapsöl bei mittlerer Hitze pro Seite 4 bis 5 Minuten braten, bis sie fest und goldbraun sind.
    - Den Schnittlauch in den Joghurt schneiden und mit den halbierten Kirschtomaten zu den Talern reichen.
- id: reispfanne-mit-aubergine-und-minze
  title: Reispfanne mit Aubergine und Minze
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 450 g Auberginen
    - 4 EL Olivenöl
    - 150 g Basmatireis
    - 1 EL Knoblauchöl
    - 1 TL Kreuzkümmel
    - 1/4 TL Zimt
    - 3 Tomaten
    - 250 ml Wasser
    - 1/3 TL Salz
    - 1 Bund Minze
    - 2 EL Zitronensaft
  steps:
    - Die Auberginen 2 cm groß würfeln, in einer tiefen Pfanne im Olivenöl 10 Minuten rundum braun braten und herausnehmen.
    - Den Reis waschen, abtropfen lassen und im Knoblauchöl mit Kreuzkümmel und Zimt 1 Minute anrösten.
    - Die Tomaten würfeln und mit Wasser und Salz einrühren. Die Auberginen darauflegen und alles zugedeckt bei kleiner Hitze 15 Minuten garen.
    - Die Pfanne 5 Minuten neben dem Herd ruhen lassen. Die Minze in Streifen schneiden und mit dem Zitronensaft locker unterheben.
- id: balsamicolinsen-mit-roestkuerbis
  title: Balsamicolinsen mit Röstkürbis
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 2 Schalotten
    - 1 Karotte
    - 4 EL Olivenöl
    - 160 g Belugalinsen
    - 450 ml Wasser
    - 500 g Hokkaidokürbis
    - 4 Zweige Thymian
    - 1/3 TL Salz
    - 3 EL Balsamico
    - 2 TL Ahornsirup
    - 40 g Rucola
  steps:
    - Schalotten und Karotte sehr fein würfeln und in 2 EL Olivenöl 4 Minuten dünsten. Die Linsen und das Wasser zugeben und zugedeckt 25 Minuten köcheln.
    - Den Kürbis entkernen und in 1 cm dünne Spalten schneiden. Im übrigen Öl mit dem Thymian bei mittlerer Hitze pro Seite 6 Minuten braten, bis er weich und gebräunt ist. Mit der Hälfte des Salzes würzen.
    - Balsamico, Ahornsirup und das restliche Salz zu den weichen Linsen geben und offen 3 Minuten einkochen, bis sie glänzen.
    - Die Linsen mit dem Kürbis und dem Rucola auf Tellern anrichten.
- id: kichererbsenpfanne-mit-fenchel-und-zitrone
  title: Kichererbsenpfanne mit Fenchel und Zitrone
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 2 Fenchelknollen
    - 1 rote Zwiebel
    - 4 EL Olivenöl
    - 400 g gekochte Kichererbsen
    - 2 Knoblauchzehen
    - 1/2 TL Chiliflocken
    - 1 Prise Salz
    - 100 ml Wasser
    - 1/2 Bio-Zitrone
    - 1/2 Bund Petersilie
  steps:
    - Den Fenchel und die Zwiebel in dünne Spalten schneiden und in 3 EL Olivenöl 8 Minuten braten, bis sie kräftig Farbe haben.
    - Die Kichererbsen abspülen und den Knoblauch in Scheiben schneiden. Mit Chiliflocken und Salz zugeben und 4 Minuten mitbraten.
    - Das Wasser angießen, ein paar Löffel Kichererbsen darin zerdrücken und alles zugedeckt 5 Minuten schmoren, bis der Fenchel zart ist.
    - Die abgeriebene Schale und den Saft der Zitrone untermischen. Mit der gehackten Petersilie und dem übrigen Öl servieren.
- id: mangoldroellchen-mit-polentafuellung
  title: Mangoldröllchen mit Polentafüllung
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 350 g Mangold
    - 480 ml Wasser
    - 3 Prisen Salz
    - 130 g Maisgrieß
    - 30 g Kürbiskerne
    - 1 TL Zitronenschale
    - 1 EL Knoblauchöl
    - 3 EL Olivenöl
    - 4 Tomaten
    - 1 TL getrockneter Thymian
  steps:
    - Vom Mangold die Stiele abtrennen und fein würfeln. 8 große Blätter 1 Minute überbrühen, kalt abschrecken und auf einem Tuch ausbreiten.
    - Das Wasser mit dem Salz aufkochen, feinen Maisgrieß einrühren und 10 Minuten bei kleiner Hitze dick kochen. Die Kürbiskerne hacken, mit Zitronenschale und Knoblauchöl unterrühren und die Masse 5 Minuten abkühlen lassen.
    - Die Füllung auf die Blätter verteilen, die Seiten einschlagen und aufrollen. Im Olivenöl zuerst auf der Naht insgesamt 4 Minuten anbraten und herausheben.
    - Die Stiele im Bratöl 3 Minuten dünsten. Die gewürfelten Tomaten und den Thymian zugeben, die Röllchen daraufsetzen und zugedeckt 12 Minuten schmoren.
- id: buchweizenrisotto-mit-lauch
  title: Buchweizenrisotto mit Lauch
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 10 g getrocknete Pilze
    - 600 ml Wasser
    - 2 Stangen Lauch
    - 3 EL Olivenöl
    - 170 g Buchweizen
    - 1 TL getrockneter Thymian
    - 1/3 TL Salz
    - 30 g Sonnenblumenkernmus
    - 1 EL Zitronensaft
    - 1/4 TL Pfeffer
  steps:
    - Die Pilze abspülen, klein schneiden und im kochend heißen Wasser 10 Minuten ziehen lassen. Den Lauch waschen und in Ringe schneiden.
    - Die Hälfte vom Lauch in 1 EL Olivenöl 3 Minuten dünsten. Den abgespülten Buchweizen, Thymian und Salz zugeben und 2 Minuten mitrühren.
    - Die Pilze samt Sud kellenweise angießen und alles 20 Minuten unter gelegentlichem Rühren köcheln, bis die Körnchen weich sind.
    - Den übrigen Lauch im restlichen Öl 7 Minuten goldbraun braten.
    - Den Buchweizen mit Sonnenblumenkernmus, Zitronensaft und Pfeffer cremig rühren und den gebratenen Lauch daraufgeben.
- id: pastinakenstampf-mit-gebratenem-gruenkohl
  title: Pastinakenstampf mit gebratenem Grünkohl
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Pastinaken
    - 350 g mehligkochende Kartoffeln
    - 30 g Sonnenblumenkerne
    - 250 g Grünkohl
    - 4 EL Rapsöl
    - 1 TL geräuchertes Paprikapulver
    - 1/3 TL Salz
    - 1 EL Zitronensaft
    - 1 Prise Muskatnuss
  steps:
    - Pastinaken und Kartoffeln schälen, würfeln und 18 Minuten weich kochen.
    - Die Sonnenblumenkerne in einer großen Pfanne goldgelb rösten und herausnehmen. Den Grünkohl von den Rippen zupfen und waschen.
    - Den tropfnassen Kohl mit 2 EL Rapsöl zugedeckt 4 Minuten dünsten, dann offen 5 Minuten braten, bis die Ränder knusprig werden. Mit Paprikapulver, der Hälfte des Salzes und dem Zitronensaft würzen.
    - Pastinaken und Kartoffeln abgießen und mit etwa 100 ml Kochwasser, Muskatnuss und dem übrigen Öl und Salz grob stampfen. Den Kohl und die Kerne darauf verteilen.
- id: spargelgroestl-mit-baerlauch
  title: Spargelgröstl mit Bärlauch
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 700 g festkochende Kartoffeln
    - 300 g weißer Spargel
    - 250 g grüner Spargel
    - 4 EL Rapsöl
    - 1 Zwiebel
    - 1/3 TL Salz
    - 1/4 TL Pfeffer
    - 30 g Bärlauch
    - 1 EL Zitronensaft
  steps:
    - Die Kartoffeln in der Schale 20 Minuten kochen, abschrecken, pellen und in dicke Scheiben schneiden.
    - Den weißen Spargel ganz und den grünen im unteren Drittel schälen. Die Enden entfernen und die Stangen schräg in 1 cm dicke Stücke schneiden.
    - Die Kartoffeln in 3 EL Rapsöl 12 Minuten goldbraun braten. Die Zwiebel würfeln und nach der Hälfte der Zeit zugeben.
    - In einer zweiten Pfanne den weißen Spargel im übrigen Öl 4 Minuten braten, dann den grünen 5 Minuten mitbraten, bis beide bissfest sind.
    - Alles mischen und mit Salz und Pfeffer würzen. Den Bärlauch in Streifen schneiden und neben dem Herd mit dem Zitronensaft unterheben.
- id: butterbohnen-in-tomatenrahm
  title: Butterbohnen in Tomatenrahm
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 2 EL Olivenöl
    - 2 EL Tomatenmark
    - 300 g Kirschtomaten
    - 480 g Butterbohnen aus der Dose
    - 100 ml Wasser
    - 100 ml Kochsahne
    - 100 g Spinat
    - 20 g Bergkäse
    - 1/4 TL Pfeffer
    - 4 Zweige Basilikum
  steps:
    - Zwiebel und Knoblauch fein würfeln und im Olivenöl 4 Minuten dünsten. Das Tomatenmark und die halbierten Kirschtomaten zugeben und 6 Minuten schmoren, bis die Tomaten zusammenfallen.
    - Die Butterbohnen abspülen und mit dem Wasser und der Sahne einrühren. 6 Minuten leise köcheln, bis die Sauce am Löffel haftet.
    - Den Spinat darin zusammenfallen lassen und den geriebenen Bergkäse unterziehen.
    - Mit dem Pfeffer würzen und das Basilikum darüberzupfen.
- id: geroestete-knoedel-mit-ei
  title: Geröstete Knödel mit Ei
  servings: 2
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 130 g Knödelbrot
    - 140 ml fettarme Milch
    - 4 Eier
    - 1/2 Bund Petersilie
    - 1 Prise Muskatnuss
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 2 Prisen Salz
    - 120 g Kopfsalat
    - 1 EL Apfelessig
    - 1/2 Bund Schnittlauch
  steps:
    - Das Knödelbrot mit der warmen Milch übergießen und 10 Minuten ziehen lassen. Mit 1 Ei, der gehackten Petersilie und Muskatnuss verkneten und 4 kleine, feste Knödel formen.
    - Die Knödel 15 Minuten knapp unter dem Siedepunkt garen. Herausheben, 15 Minuten abkühlen lassen und in fingerdicke Scheiben schneiden.
    - Die Zwiebel in Streifen schneiden und mit den Scheiben in 2 EL Rapsöl 8 Minuten goldbraun rösten.
    - Die übrigen Eier mit dem Salz verquirlen, darübergießen und unter behutsamem Wenden 2 bis 3 Minuten stocken lassen.
    - Den Kopfsalat mit dem Apfelessig und dem restlichen Öl anmachen. Den Schnittlauch über die Knödel schneiden und beides zusammen servieren.
- id: moehrennudeln-mit-erdnuss-limetten-sauce
  title: Möhrennudeln mit Erdnuss-Limetten-Sauce
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 550 g Möhren
    - 15 g Ingwer
    - 55 g Erdnussmus
    - 3 EL Limettensaft
    - 2 TL Tamari
    - 2 TL Ahornsirup
    - 1/4 TL Chiliflocken
    - 90 ml Wasser
    - 250 g Tofu
    - 2 EL Rapsöl
    - 1/2 Bund Koriander
  steps:
    - Die Möhren schälen und mit dem Spiralschneider oder Sparschäler in lange, dünne Streifen schneiden.
    - Den Ingwer reiben und mit Erdnussmus, Limettensaft, Tamari, Ahornsirup, Chiliflocken und dem warmen Wasser glatt rühren.
    - Den Tofu trocken tupfen, würfeln und im Rapsöl 7 Minuten rundum knusprig braten. Herausnehmen und die Möhren in derselben Pfanne 4 Minuten schwenken, bis sie biegsam sind.
    - Die Sauce und den Tofu untermischen, nur kurz erwärmen und mit dem gezupften Koriander servieren.
- id: quinoapfanne-mit-mangold-und-cranberrys
  title: Quinoapfanne mit Mangold und Cranberrys
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 150 g Quinoa
    - 300 ml Wasser
    - 30 g Kürbiskerne
    - 80 g frische Cranberrys
    - 30 g Ahornsirup
    - 300 g Mangold
    - 1 Karotte
    - 3 EL Olivenöl
    - 1 TL gemahlener Koriander
    - 3 Prisen Salz
  steps:
    - Die Quinoa gründlich abspülen, im Wasser zugedeckt 15 Minuten garen und offen ausdampfen lassen.
    - Die Kürbiskerne in einer großen Pfanne trocken rösten und herausnehmen. Die Cranberrys mit dem Ahornsirup in einem kleinen Topf 3 Minuten erhitzen, bis die ersten platzen.
    - Die Stiele vom Mangold und die Karotte klein würfeln und in der Pfanne im Olivenöl 5 Minuten braten. Die Blätter in Streifen schneiden und mit Koriander und Salz 2 Minuten mitgaren.
    - Die Quinoa zugeben und 3 Minuten anrösten. Die Cranberrys und die Kerne zuletzt locker unterheben.
- id: buchweizenspaetzle-mit-roestrosenkohl
  title: Buchweizenspätzle mit Röstrosenkohl
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 120 g Buchweizenmehl
    - 35 g Kartoffelstärke
    - 2 Eier
    - 70 ml Wasser
    - 1/4 TL Salz
    - 1 Prise Muskatnuss
    - 400 g Rosenkohl
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 30 g Bergkäse
  steps:
    - Buchweizenmehl, Kartoffelstärke, Eier, Wasser, Salz und Muskatnuss 3 Minuten zu einer zäh fließenden Masse schlagen und 15 Minuten quellen lassen.
    - Den Rosenkohl putzen und vierteln, die Zwiebel in Streifen schneiden. Beides in 2 EL Rapsöl bei mittlerer Hitze 6 Minuten zugedeckt und 8 Minuten offen braten, bis der Kohl gar und dunkel gebräunt ist.
    - Einen weiten Topf Wasser zum Sieden bringen und die Masse portionsweise hineinhobeln. Die Buchweizenspätzle 2 Minuten nach dem Aufsteigen herausheben und abtropfen lassen.
    - Mit dem übrigen Öl zum Rosenkohl geben, 3 Minuten mitbraten und den Bergkäse darüberreiben.
- id: reisbaellchen-in-paprikasauce
  title: Reisbällchen in Paprikasauce
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 150 g Risottoreis
    - 480 ml Wasser
    - 1/3 TL Salz
    - 2 rote Paprika
    - 2 Tomaten
    - 1 EL Knoblauchöl
    - 2 TL Paprikapulver
    - 1 Karotte
    - 1/2 Bund Petersilie
    - 15 g Kartoffelstärke
    - 25 g Maisgrieß
    - 3 EL Olivenöl
  steps:
    - Den Reis mit 380 ml Wasser und der Hälfte des Salzes zugedeckt 20 Minuten weich und klebrig garen. Auf einem Teller 10 Minuten abkühlen lassen.
    - Paprika und Tomaten würfeln und im Knoblauchöl 5 Minuten anbraten. Mit dem Paprikapulver und dem übrigen Wasser und Salz zugedeckt 15 Minuten köcheln, dann fein pürieren.
    - Die Karotte fein raspeln, die Petersilie hacken und beides mit der Kartoffelstärke unter den Reis kneten. Mit nassen Händen 12 feste Bällchen formen und im Maisgrieß rollen.
    - Die Bällchen im Olivenöl 10 Minuten rundum goldbraun braten und erst zum Servieren in die heiße Sauce setzen.
- id: gebratene-schwarzwurzeln-mit-orangenlinsen
  title: Gebratene Schwarzwurzeln mit Orangenlinsen
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 2 Schalotten
    - 3 EL Olivenöl
    - 140 g Berglinsen
    - 380 ml Wasser
    - 500 g Schwarzwurzeln
    - 2 EL Zitronensaft
    - 1/3 TL Salz
    - 2 Bio-Orangen
    - 1/2 Bund Petersilie
  steps:
    - Die Schalotten würfeln und in 1 EL Olivenöl glasig dünsten. Die Linsen und das Wasser zugeben und zugedeckt 28 Minuten weich köcheln.
    - Die Schwarzwurzeln mit Handschuhen waschen und schälen, schräg in 5 cm lange Stücke schneiden und sofort im Zitronensaft wenden. 10 Minuten vorkochen und abtropfen lassen.
    - Die Stücke im übrigen Öl 7 Minuten goldbraun braten und mit der Hälfte des Salzes würzen.
    - Von einer Orange 1 TL Schale abreiben und den Saft auspressen. Beides mit dem restlichen Salz zu den Linsen geben und 3 Minuten einkochen. Die zweite Orange schälen, würfeln und unterheben.
    - Die Schwarzwurzeln auf den Linsen anrichten und die gehackte Petersilie darüberstreuen.
- id: romanesco-mit-mandelcouscous
  title: Romanesco mit Mandelcouscous
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 130 g Couscous
    - 20 g Rosinen
    - 1/3 TL Salz
    - 240 ml Wasser
    - 40 g Mandelblättchen
    - 550 g Romanesco
    - 3 EL Olivenöl
    - 2 Knoblauchzehen
    - 1/2 TL Chiliflocken
    - 1/2 Bio-Zitrone
  steps:
    - Den Couscous mit den Rosinen und der Hälfte des Salzes mischen, mit 170 ml kochendem Wasser übergießen und zugedeckt 8 Minuten quellen lassen.
    - Die Mandelblättchen in einer großen Pfanne trocken goldgelb rösten und herausnehmen.
    - Den Romanesco in kleine Röschen teilen und in 2 EL Olivenöl 5 Minuten anbraten. Den gehackten Knoblauch, die Chiliflocken und das übrige Salz und Wasser zugeben und zugedeckt 4 Minuten bissfest dünsten.
    - Den Couscous mit dem restlichen Öl, den Mandelblättchen und der abgeriebenen Schale der Zitrone auflockern. Den Romanesco daraufgeben und den Saft darüber auspressen.
- id: zuckerschoten-mit-kokosquinoa
  title: Zuckerschoten mit Kokosquinoa
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 150 g Quinoa
    - 120 ml Kokosmilch
    - 220 ml Wasser
    - 1/3 TL Salz
    - 350 g Zuckerschoten
    - 1 rote Paprika
    - 2 Frühlingszwiebeln
    - 15 g Ingwer
    - 2 EL Rapsöl
    - 2 EL Limettensaft
    - 4 Zweige Thai-Basilikum
  steps:
    - Die Quinoa heiß waschen und mit Kokosmilch, Wasser und der Hälfte des Salzes zugedeckt 18 Minuten leise köcheln. Danach 5 Minuten ruhen lassen.
    - Die Zuckerschoten entfädeln und schräg halbieren. Paprika und Frühlingszwiebeln in Streifen schneiden und den Ingwer hacken.
    - Zuckerschoten und Paprika im heißen Rapsöl 4 Minuten unter Rühren braten. Ingwer, Frühlingszwiebeln und das übrige Salz 1 Minute mitbraten, sodass alles knackig bleibt.
    - Mit dem Limettensaft ablöschen, auf der Quinoa anrichten und das Thai-Basilikum darüberzupfen.
- id: raeuchertofu-mit-apfelringen-und-selleriestampf
  title: Räuchertofu mit Apfelringen und Selleriestampf
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g Knollensellerie
    - 300 g mehligkochende Kartoffeln
    - 2 Zwiebeln
    - 4 EL Rapsöl
    - 250 g glutenfreier Räuchertofu
    - 1 Apfel
    - 1 TL Majoran
    - 80 ml Sojadrink
    - 1/4 TL Salz
    - 1 Prise Muskatnuss
  steps:
    - Sellerie und Kartoffeln schälen, 2 cm groß würfeln und 18 Minuten weich kochen.
    - Die Zwiebeln in Ringe schneiden, in 2 EL Rapsöl 12 Minuten goldbraun braten und aus der Pfanne nehmen.
    - Den Räuchertofu in Scheiben schneiden und in 1 EL Öl pro Seite 3 Minuten braten. Den Apfel ausstechen, in 1 cm dicke Ringe schneiden und mit dem Majoran daneben pro Seite 2 Minuten bräunen.
    - Sellerie und Kartoffeln abgießen und mit dem erwärmten Sojadrink, Salz, Muskatnuss und dem übrigen Öl stampfen. Tofu, Apfel und Zwiebeln darauf anrichten.
