- id: kohlrabi-kartoffel-ragout-mit-kerbel
  title: Kohlrabi-Kartoffel-Ragout mit Kerbel
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 2 Kohlrabi
    - 1 Schalotte
    - 1 EL Rapsöl
    - 300 ml Wasser
    - 1/4 TL Salz
    - 150 ml Milch
    - 2 TL Maisstärke
    - 50 g Schmand
    - 1 Prise Muskat
    - 1 TL Zitronensaft
    - 1/2 Bund Kerbel
    - 30 g Kürbiskerne
  steps:
    - Kartoffeln und Kohlrabi schälen und 1,5 cm groß würfeln. Die Schalotte fein hacken und im Öl 2 Minuten andünsten.
    - Die Würfel mit Wasser und Salz dazugeben und zugedeckt 12 bis 14 Minuten köcheln lassen, bis ein Messer leicht hineingleitet. Inzwischen die Kürbiskerne ohne Fett rösten, bis sie knacken.
    - Die Stärke mit der kalten Milch verquirlen, einrühren und 1 Minute aufkochen, bis die Flüssigkeit bindet.
    - Abseits der Hitze den Schmand unterziehen und mit Muskat und Zitronensaft abschmecken. Den Kerbel hacken und mit den Kernen darüberstreuen.
- id: eierfrikassee-mit-reis
  title: Eierfrikassee mit Reis
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 120 g Langkornreis
    - 4 Eier
    - 2 Möhren
    - 150 g Champignons
    - 1 EL Rapsöl
    - 150 ml Wasser
    - 120 g TK-Erbsen
    - 200 ml Milch
    - 1 EL Maisstärke
    - 1/4 TL Salz
    - 1 Prise Muskat
    - 2 TL Zitronensaft
  steps:
    - Den Reis 15 bis 18 Minuten kochen und abgießen. Daneben die Eier 9 Minuten kochen, abschrecken, pellen und vierteln.
    - Die Möhren schälen und in dünne Scheiben schneiden, die Champignons vierteln. Beides im Öl 3 Minuten andünsten, das Wasser angießen und zugedeckt 6 Minuten garen.
    - Die Stärke in der Milch auflösen und mit den Erbsen zum Gemüse geben. Unter Rühren 3 Minuten köcheln lassen, bis die Sauce den Löffel überzieht.
    - Mit Salz, Muskat und Zitronensaft würzen. Die Eier hineinlegen, ohne Umrühren 2 Minuten warm werden lassen und zum Reis anrichten.
- id: spaetzlepfanne-mit-champignons
  title: Spätzlepfanne mit Champignons
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 300 g braune Champignons
    - 3 Frühlingszwiebeln
    - 2 EL Rapsöl
    - 350 g frische Spätzle
    - 1/2 TL getrockneter Thymian
    - 100 ml Milch
    - 80 g saure Sahne
    - 1 Prise Salz
    - 2 Prisen Pfeffer
  steps:
    - Die Champignons putzen und in dicke Scheiben schneiden, die Frühlingszwiebeln in Ringe.
    - Die Spätzle in einer großen Pfanne in 1 EL Öl 5 Minuten braten, bis sie goldene Stellen bekommen, und auf einen Teller geben.
    - Die Champignons im übrigen Öl bei starker Hitze 5 Minuten bräunen. Thymian und die weißen Zwiebelringe 1 Minute mitbraten.
    - Mit der Milch ablöschen und die Spätzle darin schwenken. Vom Herd nehmen, die saure Sahne einrühren, mit Salz und Pfeffer würzen und mit den grünen Ringen bestreuen.
- id: gebratene-nudeln-mit-ei
  title: Gebratene Nudeln mit Ei
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 180 g Fusilli
    - 3 Tomaten
    - 1 Zwiebel
    - 1 EL Apfelessig
    - 2 EL Rapsöl
    - 3 Eier
    - 3 EL Milch
    - 1/4 TL Salz
    - 1/2 TL Paprikapulver
    - 1/2 Bund Schnittlauch
  steps:
    - Die Fusilli 9 Minuten bissfest kochen, abgießen und im Sieb gut ausdampfen lassen, damit sie später knusprig werden.
    - Währenddessen die Zwiebel fein würfeln und die Tomaten in Spalten schneiden. Die Tomaten mit 1 EL Zwiebelwürfeln, dem Essig und 1 TL Öl anmachen.
    - Die Nudeln mit der restlichen Zwiebel im übrigen Öl bei kräftiger Hitze 5 Minuten braten und dabei nur zweimal wenden.
    - Eier, Milch, Salz und Paprikapulver verquirlen, darübergießen und bei kleiner Hitze in 2 Minuten unter Wenden stocken lassen. Den Schnittlauch darüberschneiden und die Tomaten dazu essen.
- id: geroestete-griesssuppe
  title: Geröstete Grießsuppe
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 1 Möhre
    - 1/2 Stange Lauch
    - 15 g Butter
    - 1 EL Rapsöl
    - 70 g Hartweizengrieß
    - 900 ml Wasser
    - 1/3 TL Salz
    - 2 Eier
    - 1 Prise Muskat
    - 2 Zweige Liebstöckel
    - 2 Scheiben Roggenbrot
  steps:
    - Die Möhre schälen und grob raspeln. Den Lauch waschen und in sehr feine Streifen schneiden.
    - Butter und Öl im Topf erhitzen und den Grieß darin bei mittlerer Hitze 4 Minuten unter Rühren rösten, bis er hellbraun ist und nussig duftet.
    - Das Gemüse einrühren und das Wasser nach und nach mit dem Schneebesen unterschlagen, anfangs spritzt es. Mit Salz und Muskat würzen und 8 Minuten leise köcheln lassen.
    - Die Eier verquirlen, in dünnem Strahl hineinlaufen lassen und 1 Minute zu Flocken stocken lassen. Mit gehacktem Liebstöckel bestreuen und das Brot dazu reichen.
- id: rheinische-buttermilch-bohnensuppe
  title: Rheinische Buttermilch-Bohnensuppe
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 450 g mehligkochende Kartoffeln
    - 400 ml Wasser
    - 1/4 TL Salz
    - 300 g grüne Bohnen
    - 3 Zweige Bohnenkraut
    - 2 Eier
    - 400 ml Buttermilch
    - 2 TL Maisstärke
    - 50 g Schmand
    - 2 Prisen Pfeffer
  steps:
    - Die Kartoffeln schälen, klein würfeln und mit Wasser und Salz zugedeckt 15 Minuten weich kochen.
    - Die Bohnen putzen, schräg in dünne Stücke schneiden und in einem zweiten Topf mit dem Bohnenkraut 12 Minuten sprudelnd kochen, dann abgießen. Die Eier 9 Minuten kochen und pellen.
    - Die Kartoffeln in ihrem Kochwasser fein zerstampfen. Buttermilch, Stärke und Schmand glatt rühren, dazugießen und unter ständigem Rühren 3 Minuten erhitzen, bis die ersten Bläschen aufsteigen.
    - Die Bohnen ohne die Kräuterzweige hineingeben und mit Pfeffer würzen. Die Eier halbieren und in die Teller legen.
- id: gebackene-zucchini-mit-schnittlauchsauce
  title: Gebackene Zucchini mit Schnittlauchsauce
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 350 g Drillinge
    - 400 g Zucchini
    - 1/4 TL Salz
    - 25 g Weizenmehl
    - 1 Ei
    - 2 EL Milch
    - 70 g Semmelbrösel
    - 4 EL Rapsöl
    - 200 g Naturjoghurt
    - 1 Bund Schnittlauch
    - 2 TL Zitronensaft
  steps:
    - Die Drillinge waschen und in der Schale 18 Minuten garen. Den Schnittlauch in Röllchen schneiden und mit Joghurt, Zitronensaft und der Hälfte vom Salz verrühren.
    - Die Zucchini schräg in 1 cm dicke Scheiben schneiden, mit dem restlichen Salz bestreuen und trocken tupfen.
    - Das Ei mit der Milch verschlagen. Die Scheiben im Mehl wenden, durch das Ei ziehen und in die Semmelbrösel drücken.
    - In zwei Durchgängen in insgesamt 4 EL Öl bei mittlerer Hitze 3 Minuten pro Seite goldbraun backen. Auf Küchenpapier abtropfen lassen und sofort mit den Drillingen und der kalten Sauce servieren.
- id: odenwaelder-kochkaese-mit-roggenbrot
  title: Odenwälder Kochkäse mit Roggenbrot
  servings: 4
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, sandwich]
  ingredients:
    - 200 g Harzer Käse
    - 40 g Butter
    - 150 ml Milch
    - 1/4 TL Natron
    - 250 g Magerquark
    - 1 TL Kümmel
    - 2 Zwiebeln
    - 3 EL Apfelessig
    - 2 EL Rapsöl
    - 8 Scheiben Roggenbrot
    - 2 Äpfel
  steps:
    - Die Zwiebeln sehr fein würfeln, mit Essig und Öl mischen und ziehen lassen.
    - Den Harzer Käse klein schneiden und mit Butter und Milch bei kleiner Hitze in 8 bis 10 Minuten unter Rühren schmelzen. Er darf dabei nicht aufwallen, sonst wird er zäh.
    - Den Topf vom Herd ziehen und das Natron einrühren, bis die Masse leicht schäumt und glatt wird. Quark und Kümmel unterschlagen und 10 Minuten abkühlen lassen.
    - Den lauwarmen Käse auf das Brot löffeln und die Zwiebeln daraufgeben. Die Äpfel in Spalten dazu essen.
- id: walliser-kaeseschnitte
  title: Walliser Käseschnitte
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, sandwich]
  ingredients:
    - 160 g Weizenmischbrot
    - 1 Knoblauchzehe
    - 4 EL Weißwein
    - 2 Tomaten
    - 100 g Raclettekäse
    - 2 Prisen Pfeffer
    - 150 g Endiviensalat
    - 1 EL Weißweinessig
    - 1 EL Rapsöl
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Das Brot in 2 dicke Scheiben schneiden und in einer trockenen Pfanne 2 Minuten pro Seite rösten.
    - Die Scheiben mit der halbierten Knoblauchzehe einreiben, in eine flache Form legen und mit dem Wein beträufeln. Die Tomaten in Scheiben darauflegen und mit dem Raclettekäse zudecken.
    - Im oberen Drittel 10 Minuten backen, bis der Käse Blasen wirft und über die Ränder läuft.
    - Den Endiviensalat in Streifen schneiden, waschen und mit Essig und Öl mischen. Die Schnitten mit Pfeffer bestreuen und in der Form auftragen.
- id: abendbrotplatte-mit-ei-kaese-und-rohkost
  title: Abendbrotplatte mit Ei, Käse und Rohkost
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [german, sandwich]
  ingredients:
    - 2 Eier
    - 100 g Magerquark
    - 1 EL Leinöl
    - 1 EL Wasser
    - 10 g Kresse
    - 1 Prise Pfeffer
    - 1 rote Paprika
    - 1/2 Kohlrabi
    - 1/2 Salatgurke
    - 50 g Gouda
    - 4 Scheiben Vollkornbrot
  steps:
    - Die Eier 8 Minuten kochen, kalt abschrecken, pellen und in Scheiben schneiden.
    - In der Zwischenzeit den Quark mit Leinöl, Wasser und Pfeffer cremig rühren und die Hälfte der Kresse unterheben.
    - Die Paprika entkernen, den Kohlrabi schälen und beides wie die Gurke in fingerlange Stifte schneiden.
    - Alles mit dem Gouda und dem Brot auf einem großen Brett anrichten und die übrige Kresse über die Eier streuen. Belegt wird am Tisch.
- id: huettenkaesetaler-mit-tomatensalat
  title: Hüttenkäsetaler mit Tomatensalat
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 250 g Hüttenkäse
    - 2 Eier
    - 90 g zarte Haferflocken
    - 2 Frühlingszwiebeln
    - 1/2 TL getrockneter Majoran
    - 2 Prisen Pfeffer
    - 400 g Tomaten
    - 1 EL Weißweinessig
    - 2 EL Rapsöl
    - 1 Prise Salz
  steps:
    - Die Frühlingszwiebeln in feine Ringe schneiden. Die Hälfte mit Hüttenkäse, Eiern, Haferflocken, Majoran und Pfeffer vermengen und 10 Minuten quellen lassen.
    - Die Tomaten in Scheiben schneiden und mit den übrigen Ringen, Essig, Salz und 1 TL Öl anmachen.
    - Das restliche Öl in einer großen beschichteten Pfanne erhitzen. Aus der Masse 8 Häufchen hineinsetzen und fingerdick flach drücken.
    - Bei knapp mittlerer Hitze 5 Minuten braten und erst wenden, wenn der Rand fest ist. In weiteren 4 Minuten goldbraun durchgaren und zu den Tomaten servieren.
- id: sauerkrautsuppe-mit-schmand
  title: Sauerkrautsuppe mit Schmand
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 1 Zwiebel
    - 450 g mehligkochende Kartoffeln
    - 1 rote Paprika
    - 2 EL Rapsöl
    - 1 EL Tomatenmark
    - 2 TL Paprikapulver
    - 250 g Sauerkraut
    - 700 ml Wasser
    - 1 Lorbeerblatt
    - 1/2 TL Kümmel
    - 2 TL Honig
    - 60 g Schmand
  steps:
    - Zwiebel und Kartoffeln schälen, die Paprika entkernen und alles 1 cm groß würfeln. Das Sauerkraut mehrmals durchschneiden.
    - Zwiebel und Paprika im Öl 3 Minuten anschwitzen, dann Tomatenmark und Paprikapulver kurz mitrühren. Kartoffeln, Wasser, Lorbeerblatt und Kümmel zugeben und 10 Minuten kochen.
    - Erst wenn die Kartoffeln weich sind, das Sauerkraut einrühren und alles noch 8 Minuten köcheln lassen.
    - Das Lorbeerblatt entfernen und einige Kartoffelwürfel am Topfrand zerdrücken, damit die Suppe sämig wird. Mit dem Honig abrunden und den Schmand obenauf geben.
- id: milchreis-mit-zimt-und-zucker
  title: Milchreis mit Zimt und Zucker
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 650 ml fettarme Milch
    - 1 Prise Salz
    - 1/2 Vanilleschote
    - 140 g Rundkornreis
    - 2 EL Zucker
    - 1 TL Zimt
    - 10 g Butter
    - 1 Birne
  steps:
    - Die Vanilleschote längs aufschlitzen und mit Milch, Salz und Reis in einem Topf mit dickem Boden unter Rühren aufkochen.
    - Zugedeckt bei kleinster Hitze 25 bis 28 Minuten quellen lassen und alle paar Minuten über den Boden rühren, bis die Körner weich sind.
    - Zucker und Zimt mischen und die Birne in dünne Spalten schneiden. Die Butter in einem Pfännchen 2 Minuten aufschäumen lassen, bis sie hellbraun ist.
    - Die Schote herausnehmen und den Reis in tiefe Teller füllen. Mit der Butter beträufeln, mit dem Zimtzucker bestreuen und die Birne dazulegen.
- id: suesse-milchnudeln-mit-heidelbeeren
  title: Süße Milchnudeln mit Heidelbeeren
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german, sweet, pasta]
  ingredients:
    - 600 ml fettarme Milch
    - 1 Prise Salz
    - 150 g Hörnchennudeln
    - 1 TL Maisstärke
    - 2 Päckchen Vanillezucker
    - 1/2 TL Zitronenschale
    - 200 g Heidelbeeren
  steps:
    - Von der Milch 3 EL abnehmen und mit der Stärke verrühren. Den Rest mit Salz, Vanillezucker und Zitronenschale zum Sieden bringen.
    - Die Nudeln einstreuen und offen bei kleiner Hitze 12 Minuten weich köcheln lassen. Oft umrühren, denn sie setzen leicht an.
    - Die angerührte Stärke zugeben und 1 Minute mitkochen, bis die Milch cremig ist.
    - Die Heidelbeeren waschen, ein Drittel mit der Gabel zerdrücken und alle auf den Nudeln verteilen.
- id: nordhessischer-schmandsalat-mit-kartoffeln
  title: Nordhessischer Schmandsalat mit Kartoffeln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 600 g festkochende Kartoffeln
    - 2 Eier (weich serviert)
    - 1 Kopfsalat
    - 70 g Schmand
    - 80 ml Buttermilch
    - 1 EL Zitronensaft
    - 1 TL Zucker
    - 1/4 TL Salz
    - 1 Schalotte
    - 1/2 Bund Dill
  steps:
    - Die Kartoffeln schälen, vierteln und 18 Minuten kochen. Die Eier in 8 Minuten wachsweich bis fest garen und abschrecken.
    - Den Kopfsalat zerpflücken, waschen und gründlich trocken schleudern, damit die Sauce haftet.
    - Schalotte und Dill fein hacken und mit Schmand, Buttermilch, Zitronensaft, Zucker und Salz verrühren. Die Sauce soll deutlich süßsauer schmecken.
    - Die Blätter erst am Tisch darin wenden. Mit den heißen Kartoffeln und den gepellten, geviertelten Eiern anrichten und die Kartoffeln in der Sauce zerdrücken.
- id: rote-bete-puffer-mit-meerrettichquark
  title: Rote-Bete-Puffer mit Meerrettichquark
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 300 g Rote Bete
    - 250 g mehligkochende Kartoffeln
    - 1 Ei
    - 3 EL Kartoffelstärke
    - 1/4 TL Salz
    - 1/2 TL gemahlener Koriander
    - 3 EL Rapsöl
    - 200 g Magerquark
    - 4 EL Milch
    - 15 g frischer Meerrettich
  steps:
    - Rote Bete und Kartoffeln schälen, mittelfein raspeln und in einem Sieb kräftig ausdrücken. Mit Ei, Stärke, Salz und Koriander vermischen.
    - In einer großen Pfanne die Hälfte vom Öl erhitzen, 4 Häufchen hineinsetzen und dünn ausstreichen. Bei mittlerer Hitze 4 Minuten pro Seite braten, bis die Ränder kross sind. Mit dem Rest ebenso verfahren.
    - Nebenbei den Meerrettich schälen, fein reiben und mit Quark und Milch glatt rühren.
    - Die Puffer kurz auf Küchenpapier legen und heiß mit dem Quark essen.
- id: vogelheu-mit-nuesslisalat
  title: Vogelheu mit Nüsslisalat
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 150 g Weißbrot
    - 3 Eier
    - 100 ml Milch
    - 1 Prise Muskat
    - 2 Prisen Pfeffer
    - 10 g Butter
    - 2 EL Rapsöl
    - 100 g Nüsslisalat
    - 1 Apfel
    - 1 EL Apfelessig
  steps:
    - Das Brot, am besten vom Vortag, in dünne, mundgerechte Scheibchen schneiden. In der Butter und 1 EL Öl bei mittlerer Hitze 5 Minuten goldgelb rösten.
    - Derweil den Nüsslisalat waschen, den Apfel in Stifte schneiden und beides mit Essig und dem übrigen Öl mischen.
    - Die Eier mit Milch, Muskat und Pfeffer verklopfen und über das Brot gießen. Unter Wenden 3 bis 4 Minuten braten, bis das Ei ganz gestockt ist, und gleich mit dem Salat auftischen.
- id: rosenkohl-in-kaesesauce
  title: Rosenkohl in Käsesauce
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 500 g Rosenkohl
    - 250 ml fettarme Milch
    - 1 EL Maisstärke
    - 60 g Bergkäse
    - 1 Prise Muskat
    - 2 Prisen Salz
    - 2 Prisen Pfeffer
    - 20 g Walnüsse
  steps:
    - Die Kartoffeln schälen, in walnussgroße Stücke schneiden und in einem großen Topf 8 Minuten vorkochen.
    - Unterdessen den Rosenkohl putzen und halbieren. Zu den Kartoffeln geben und beides 8 bis 10 Minuten weitergaren, bis die Röschen weich, aber noch grün sind.
    - Die Stärke in die kalte Milch rühren und 1 Minute aufkochen. Den Bergkäse reiben, neben dem Herd darin schmelzen und mit Muskat, Salz und Pfeffer würzen.
    - Das Gemüse abgießen, mit der Sauce übergießen und die Walnüsse darüberbröckeln.
- id: stampfkartoffeln-mit-buttermilch
  title: Stampfkartoffeln mit Buttermilch
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 700 g mehligkochende Kartoffeln
    - 3 Zwiebeln
    - 2 EL Rapsöl
    - 1/2 TL geräuchertes Paprikapulver
    - 100 ml Milch
    - 1/4 TL Salz
    - 1 Prise Muskat
    - 400 ml Buttermilch
    - 1/2 Bund Schnittlauch
  steps:
    - Die Kartoffeln schälen, grob würfeln und 16 Minuten sehr weich kochen.
    - Die Zwiebeln würfeln und im Öl bei mittlerer Hitze 12 Minuten kräftig bräunen. Vom Herd nehmen und das Paprikapulver einrühren.
    - Die Kartoffeln abgießen, Milch, Salz und Muskat in den heißen Topf geben und alles zu einem festen Stampf drücken.
    - Den Stampf in tiefe Teller häufen und die kalte Buttermilch rundherum gießen. Die Zwiebeln samt Öl und den klein geschnittenen Schnittlauch daraufgeben.
- id: kuerbisstampf-mit-salbei-spiegelei
  title: Kürbisstampf mit Salbei-Spiegelei
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g Hokkaidokürbis
    - 300 g mehligkochende Kartoffeln
    - 80 ml Milch
    - 1/4 TL Salz
    - 1 Prise Muskat
    - 2 EL Olivenöl
    - 3 Zweige Salbei
    - 4 Eier (weich serviert)
    - 1 Prise Chiliflocken
  steps:
    - Die Kartoffeln schälen, den Kürbis entkernen und beides 2 cm groß würfeln. Knapp mit Wasser bedeckt 15 Minuten kochen.
    - Abgießen, gut ausdampfen lassen und mit Milch, Salz und Muskat grob stampfen. Den Deckel auflegen.
    - Den Salbei abzupfen, im Öl 1 Minute knusprig braten und herausnehmen. Die Eier in das duftende Öl schlagen und 4 Minuten braten, bis das Weiße ganz fest ist.
    - Die Eier auf den Stampf setzen und mit Salbei und Chiliflocken bestreuen.
- id: schneller-schichtsalat
  title: Schneller Schichtsalat
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 3 Eier
    - 1/2 Stange Lauch
    - 200 g Eisbergsalat
    - 140 g Mais
    - 150 g Ananas
    - 1 Apfel
    - 200 g Naturjoghurt
    - 1 EL Mayonnaise
    - 1 TL Senf
    - 2 Prisen Pfeffer
    - 30 g Gouda
    - 2 Scheiben Pumpernickel
  steps:
    - Die Eier 10 Minuten hart kochen, abschrecken und in Scheiben schneiden. Den Lauch in hauchdünne Ringe schneiden, im Sieb mit kochendem Wasser übergießen und kalt abspülen.
    - Den Eisbergsalat in Streifen schneiden, Ananas und Apfel klein würfeln und den Mais abtropfen lassen.
    - Joghurt, Mayonnaise, Senf und Pfeffer verrühren.
    - Salat, Mais, Apfel, Eier, Ananas und Lauch in dieser Reihenfolge in eine Glasschüssel schichten und die Sauce darüberstreichen. Den Gouda daraufreiben, 5 Minuten ziehen lassen und mit dem Pumpernickel servieren.
- id: herzhafter-gemueseschmarrn
  title: Herzhafter Gemüseschmarrn
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 3 Eier
    - 120 g Dinkelmehl
    - 200 ml fettarme Milch
    - 2 Prisen Salz
    - 1 Möhre
    - 150 g Zucchini
    - 2 Frühlingszwiebeln
    - 2 EL Rapsöl
    - 30 g Emmentaler
    - 100 g Naturjoghurt
    - 1/2 Bund Petersilie
  steps:
    - Die Eier trennen. Die Eigelbe mit Mehl und Milch glatt rühren, das Eiweiß mit dem Salz steif schlagen und unterheben.
    - Möhre und Zucchini grob raspeln, die Frühlingszwiebeln in Ringe schneiden. In einer großen beschichteten Pfanne in 1 EL Öl 3 Minuten anbraten.
    - Den Teig darübergießen und zugedeckt bei mäßiger Hitze 6 Minuten backen, bis die Unterseite gebräunt ist. Vierteln, wenden und 3 Minuten weiterbacken.
    - Mit zwei Pfannenwendern in Stücke reißen, das übrige Öl zugeben, den Emmentaler darüberreiben und 2 Minuten rösten. Die Petersilie hacken, in den Joghurt rühren und dazu reichen.
- id: kalte-tomaten-mit-frischkaesefuellung
  title: Kalte Tomaten mit Frischkäsefüllung
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 4 Fleischtomaten
    - 1/2 Salatgurke
    - 1/2 Bund Dill
    - 200 g Hüttenkäse
    - 50 g Frischkäse
    - 1 TL Zitronensaft
    - 2 Prisen Pfeffer
    - 30 g Sonnenblumenkerne
    - 3 Scheiben Roggenbrot
  steps:
    - Von den Tomaten einen Deckel abschneiden, das Innere mit einem Löffel herauslösen und die Früchte umgedreht abtropfen lassen. Das feste Fruchtfleisch hacken.
    - Eine Scheibe Brot zerkrümeln und mit den Sonnenblumenkernen in einer trockenen Pfanne 4 Minuten knusprig rösten.
    - Die Gurke entkernen und fein würfeln, den Dill hacken. Beides mit Hüttenkäse, Frischkäse, dem Fruchtfleisch, Zitronensaft und Pfeffer verrühren.
    - Die Masse in die Tomaten füllen, die Krümel daraufhäufen und die Deckel schräg aufsetzen. Das übrige Brot dazu essen.
- id: knoblauchrahmsuppe-mit-schwarzbrotwuerfeln
  title: Knoblauchrahmsuppe mit Schwarzbrotwürfeln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 8 Knoblauchzehen
    - 1 Zwiebel
    - 300 g mehligkochende Kartoffeln
    - 2 EL Rapsöl
    - 400 ml Wasser
    - 250 ml Milch
    - 1/4 TL Salz
    - 100 g Schwarzbrot
    - 40 g Schlagsahne
    - 1 Prise Muskat
    - 4 Zweige Petersilie
  steps:
    - Knoblauch, Zwiebel und Kartoffeln schälen und klein schneiden. Zwiebel und Knoblauch in 1 EL Öl bei milder Hitze 4 Minuten dünsten, ohne dass sie Farbe nehmen.
    - Kartoffeln, Wasser und Salz zufügen und zugedeckt 13 Minuten weich kochen.
    - Das Schwarzbrot würfeln und im restlichen Öl 5 Minuten kross braten.
    - Milch und Sahne in den Topf gießen, erhitzen und nur so lange pürieren, bis die Suppe glatt ist. Mit Muskat würzen und mit Brotwürfeln und gehackter Petersilie servieren.
- id: suesssaure-eier-mit-kartoffeln
  title: Süßsaure Eier mit Kartoffeln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g mehligkochende Kartoffeln
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 25 g Weizenmehl
    - 450 ml Wasser
    - 1 Lorbeerblatt
    - 1 Prise Piment
    - 1/4 TL Salz
    - 3 EL Apfelessig
    - 1 EL Zucker
    - 4 Eier (weich serviert)
  steps:
    - Die Kartoffeln schälen, vierteln und 18 Minuten kochen.
    - Die Zwiebel fein würfeln und in einem weiten Topf im Öl 3 Minuten anbraten. Das Mehl darüberstäuben und 4 Minuten rühren, bis es haselnussbraun ist.
    - Das Wasser schluckweise einrühren, Lorbeerblatt, Piment und Salz zugeben und 6 Minuten köcheln lassen. Mit Essig und Zucker kräftig süßsauer abschmecken.
    - Die Eier einzeln in eine Tasse schlagen und in die nur noch siedende Sauce gleiten lassen. Zugedeckt 5 Minuten ziehen lassen, bis das Weiße fest ist, und ohne das Lorbeerblatt über die Kartoffeln schöpfen.
- id: schwemmkloesschensuppe-mit-jungen-erbsen
  title: Schwemmklößchensuppe mit jungen Erbsen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 3 Möhren
    - 1 Zwiebel
    - 1 EL Rapsöl
    - 800 ml Wasser
    - 1/3 TL Salz
    - 125 ml Milch
    - 15 g Butter
    - 1 Prise Muskat
    - 75 g Weizenmehl
    - 1 Ei
    - 300 g TK-Erbsen
    - 1/2 Bund Petersilie
  steps:
    - Die Milch mit Butter, Muskat und einer Prise vom Salz aufkochen. Das Mehl auf einmal hineinschütten und 2 Minuten rühren, bis sich ein Kloß vom Boden löst. In einer Schüssel kurz abkühlen lassen.
    - Möhren und Zwiebel schälen, klein würfeln und im Öl 3 Minuten dünsten. Mit dem Wasser und dem übrigen Salz 5 Minuten kochen, dann die Erbsen zugeben und wieder zum Sieden bringen.
    - Das Ei unter den Teig arbeiten, bis er glänzt. Mit zwei nassen Teelöffeln Klößchen abstechen und in die Suppe setzen.
    - Bei kleiner Hitze 7 Minuten ziehen lassen, bis alle oben schwimmen und aufgegangen sind. Die Petersilie fein hacken und einstreuen.
- id: ueberbackener-porree-auf-kartoffelscheiben
  title: Überbackener Porree auf Kartoffelscheiben
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, casserole]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 3 Stangen Porree
    - 1 TL Rapsöl
    - 200 ml fettarme Milch
    - 2 TL Maisstärke
    - 40 g Frischkäse
    - 1 TL Senf
    - 2 Prisen Salz
    - 1 Prise Muskat
    - 60 g Emmentaler
  steps:
    - Den Ofen auf 230 °C Ober-/Unterhitze vorheizen und eine flache Form mit dem Öl ausstreichen. Die Kartoffeln schälen und in 5 mm dicke Scheiben schneiden, den Porree waschen und in fingerlange Stücke teilen.
    - Beides zusammen 10 Minuten kochen, bis es fast weich ist, und sehr gut abtropfen lassen.
    - Währenddessen Milch und Stärke kalt verrühren, aufkochen und Frischkäse, Senf, Salz und Muskat einrühren.
    - Die Kartoffeln in der Form ausbreiten, den Porree darauflegen und mit der Sauce überziehen. Den Emmentaler darüberreiben und auf der oberen Schiene 10 Minuten goldbraun backen.
- id: schupfnudelpfanne-mit-rotkohl-und-birne
  title: Schupfnudelpfanne mit Rotkohl und Birne
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 350 g Rotkohl
    - 1 rote Zwiebel
    - 1 Birne
    - 2 EL Rapsöl
    - 400 g Schupfnudeln
    - 100 ml Apfelsaft
    - 1 EL Apfelessig
    - 1 Prise Zimt
    - 2 Prisen Pfeffer
    - 60 g saure Sahne
    - 20 g Haselnüsse
  steps:
    - Den Rotkohl ohne Strunk sehr fein hobeln. Die Zwiebel in Streifen und die entkernte Birne in Spalten schneiden.
    - Die Schupfnudeln in 1 EL Öl 6 Minuten rundum goldbraun braten und aus der Pfanne nehmen.
    - Kohl und Zwiebel im restlichen Öl 3 Minuten anbraten. Apfelsaft, Essig und Zimt zugeben und zugedeckt 8 Minuten bissfest dünsten.
    - Birne und Schupfnudeln untermischen und offen 2 Minuten erhitzen, bis die Flüssigkeit verdampft ist. Mit Pfeffer würzen und mit saurer Sahne und gehackten Haselnüssen anrichten.
- id: fraenkische-krensuppe
  title: Fränkische Krensuppe
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 450 g mehligkochende Kartoffeln
    - 1 Petersilienwurzel
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 550 ml Wasser
    - 1/3 TL Salz
    - 1 Apfel
    - 200 ml Milch
    - 50 g Schmand
    - 40 g frischer Meerrettich
    - 10 g Kresse
  steps:
    - Kartoffeln, Petersilienwurzel und Zwiebel schälen, klein würfeln und in 1 EL Öl 2 Minuten anschwitzen. Mit Wasser und Salz zugedeckt 14 Minuten kochen.
    - Den Apfel ungeschält würfeln und im übrigen Öl 3 Minuten goldgelb braten. Den Meerrettich schälen und fein reiben.
    - Milch und Schmand zur Suppe geben, kurz pürieren und noch einmal heiß werden lassen.
    - Den Meerrettich erst neben dem Herd einrühren, weil er beim Kochen seine Schärfe verliert. Die Apfelwürfel und die Kresse auf die gefüllten Teller verteilen.
- id: moehren-hafer-puffer-mit-apfeljoghurt
  title: Möhren-Hafer-Puffer mit Apfeljoghurt
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 350 g Möhren
    - 2 Eier
    - 80 g zarte Haferflocken
    - 1/4 TL Salz
    - 1 TL Currypulver
    - 3 EL Rapsöl
    - 1 Apfel
    - 200 g Naturjoghurt
    - 1 TL Zitronensaft
  steps:
    - Die Möhren schälen und fein raspeln. Eier, Haferflocken, Salz und Currypulver unterkneten. 5 Minuten stehen lassen, bis die Masse zusammenhält.
    - Den Apfel mit Schale grob reiben und sofort mit Zitronensaft und Joghurt mischen.
    - Mit feuchten Händen 8 flache Puffer formen. Das Öl auf zwei Pfannen verteilen und die Puffer bei mittlerer Hitze 4 bis 5 Minuten je Seite braten, bis sie gebräunt und innen weich sind.
    - Auf Teller stapeln und den kühlen Joghurt danebengeben.
- id: pizzabroetchen-mit-paprika-und-mais
  title: Pizzabrötchen mit Paprika und Mais
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [sandwich]
  ingredients:
    - 3 Brötchen
    - 1 rote Paprika
    - 2 Frühlingszwiebeln
    - 100 g Mais
    - 70 g Emmentaler
    - 120 g Magerquark
    - 2 EL Tomatenmark
    - 1 EL Olivenöl
    - 2 TL getrockneter Oregano
    - 1/2 Salatgurke
  steps:
    - Den Ofen auf 210 °C Ober-/Unterhitze vorheizen. Die Paprika sehr klein würfeln, die Frühlingszwiebeln in Ringe schneiden, den Mais abtropfen lassen und den Emmentaler reiben.
    - Quark, Tomatenmark, Öl und Oregano verrühren und das Gemüse mit zwei Dritteln vom Käse untermengen.
    - Die Brötchen aufschneiden, bis an den Rand mit der Masse bestreichen und mit dem restlichen Käse bestreuen.
    - Auf einem Blech 12 Minuten backen, bis die Oberfläche bräunt. Die Gurke in Scheiben dazulegen.
- id: blitz-flammkuchen-mit-lauch-und-trauben
  title: Blitz-Flammkuchen mit Lauch und Trauben
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 4 Weizentortillas
    - 100 g saure Sahne
    - 80 g Magerquark
    - 1 Prise Muskat
    - 2 Prisen Pfeffer
    - 1 Stange Lauch
    - 2 TL Rapsöl
    - 150 g Weintrauben
    - 40 g Emmentaler
  steps:
    - Den Ofen mit einem Blech auf 230 °C Ober-/Unterhitze vorheizen. Saure Sahne und Quark mit Muskat und Pfeffer glatt rühren.
    - Den Lauch waschen, in hauchdünne Ringe schneiden und mit dem Öl durchkneten, damit er nicht verbrennt. Die Trauben halbieren.
    - Die Tortillas dünn mit der Creme bestreichen, mit Lauch und Trauben belegen und den Emmentaler darüberreiben.
    - Je 2 Stück mit Backpapier auf das heiße Blech ziehen und 5 bis 6 Minuten backen, bis die Ränder braun und knusprig sind.
- id: nudeln-mit-spinat-frischkaese-sauce
  title: Nudeln mit Spinat-Frischkäse-Sauce
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [pasta]
  ingredients:
    - 200 g Penne
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 1 EL Olivenöl
    - 300 g TK-Blattspinat
    - 100 ml Milch
    - 70 g Frischkäse
    - 1/4 TL Salz
    - 1 Prise Muskat
    - 1 TL Zitronensaft
    - 15 g Pinienkerne
  steps:
    - Die Penne 10 Minuten bissfest kochen und vor dem Abgießen eine Tasse Kochwasser abschöpfen.
    - Die Pinienkerne in einer tiefen Pfanne hell rösten und herausnehmen. Zwiebel und Knoblauch hacken und darin im Öl 2 Minuten dünsten.
    - Den gefrorenen Spinat mit der Milch zugeben und zugedeckt in 7 Minuten auftauen und aufkochen lassen. Den Frischkäse darin schmelzen und mit Salz, Muskat und Zitronensaft würzen.
    - Die Nudeln mit so viel Kochwasser unterheben, dass die Sauce geschmeidig an ihnen haftet, und mit den Kernen bestreuen.
- id: tortellinisuppe-mit-tomaten-und-zucchini
  title: Tortellinisuppe mit Tomaten und Zucchini
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, soup]
  ingredients:
    - 1 Zwiebel
    - 1 Stange Staudensellerie
    - 1 Zucchini
    - 1 Knoblauchzehe
    - 2 EL Olivenöl
    - 400 g gehackte Tomaten
    - 500 ml Wasser
    - 1 TL getrockneter Oregano
    - 2 Prisen Salz
    - 250 g Käsetortellini
    - 4 Zweige Basilikum
  steps:
    - Zwiebel, Sellerie und Zucchini klein würfeln, den Knoblauch hacken. Alles im Öl 5 Minuten anbraten, bis es leicht Farbe annimmt.
    - Tomaten, Wasser, Oregano und Salz zugeben und mit halb aufgelegtem Deckel 10 Minuten köcheln lassen.
    - Die frischen Tortellini in die Suppe geben und 3 Minuten sieden lassen, bis sie prall sind.
    - Das Basilikum hineinzupfen und gleich austeilen, bevor die Tortellini die Flüssigkeit aufsaugen.
- id: gnocchi-mit-erbsenpesto
  title: Gnocchi mit Erbsenpesto
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 250 g TK-Erbsen
    - 25 g Mandeln
    - 1/2 Bund Basilikum
    - 1 Knoblauchzehe
    - 2 EL Olivenöl
    - 1 EL Zitronensaft
    - 80 ml Wasser
    - 400 g Gnocchi
    - 60 g Ricotta
    - 2 Prisen Pfeffer
  steps:
    - Die Erbsen mit der geschälten Knoblauchzehe 3 Minuten kochen, mit der Schaumkelle herausheben und kalt abspülen.
    - Zwei Drittel davon mit Knoblauch, Mandeln, Basilikum, Öl, Zitronensaft und dem abgemessenen Wasser nicht zu fein pürieren.
    - Die Gnocchi im selben Topf 2 bis 3 Minuten ziehen lassen, bis sie aufsteigen. Abgießen und mit der grünen Creme und den ganzen Erbsen im warmen Topf schwenken.
    - Den Ricotta in Tupfen daraufsetzen und den Pfeffer darübermahlen.
- id: tomatenrisotto-mit-mozzarella
  title: Tomatenrisotto mit Mozzarella
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 1 Zwiebel
    - 1 Knoblauchzehe
    - 1 EL Olivenöl
    - 160 g Risottoreis
    - 1 EL Tomatenmark
    - 400 g gehackte Tomaten
    - 450 ml Wasser
    - 1/4 TL Salz
    - 125 g Mozzarella
    - 1/2 Bund Basilikum
    - 2 Prisen Pfeffer
  steps:
    - Die Tomaten mit Wasser und Salz in einem kleinen Topf erhitzen und heiß halten.
    - Zwiebel und Knoblauch fein würfeln und im Öl 3 Minuten glasig dünsten. Reis und Tomatenmark 1 Minute mitrühren.
    - Die heiße Flüssigkeit kellenweise zugeben und den Reis unter häufigem Rühren 20 bis 22 Minuten garen, bis er cremig ist und noch einen zarten Kern hat.
    - Den Mozzarella würfeln und mit gezupftem Basilikum und Pfeffer nur kurz unterheben. Zugedeckt 1 Minute anschmelzen lassen.
- id: couscouspfanne-mit-zucchini-und-feta
  title: Couscouspfanne mit Zucchini und Feta
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 2 Zucchini
    - 1 rote Zwiebel
    - 2 EL Olivenöl
    - 200 g Kirschtomaten
    - 1 TL Kreuzkümmel
    - 1 TL Paprikapulver
    - 220 ml Wasser
    - 1 Prise Salz
    - 140 g Couscous
    - 80 g Feta
    - 1 EL Zitronensaft
    - 3 Zweige Minze
  steps:
    - Die Zucchini in Halbmonde und die Zwiebel in Spalten schneiden. In einer Pfanne mit Deckel im Öl bei starker Hitze 6 Minuten offen bräunen.
    - Die Tomaten halbieren und mit Kreuzkümmel und Paprikapulver 1 Minute mitschwenken.
    - Wasser und Salz zugeben, aufkochen und den Couscous einstreuen. Den Deckel auflegen und neben dem Herd 5 Minuten quellen lassen.
    - Mit einer Gabel auflockern, den Zitronensaft darüberträufeln und mit zerbröseltem Feta und Minze bestreuen.
- id: halloumi-burger-mit-honigzwiebeln
  title: Halloumi-Burger mit Honigzwiebeln
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [mediterranean, sandwich]
  ingredients:
    - 2 rote Zwiebeln
    - 1 EL Olivenöl
    - 2 TL Honig
    - 1 EL Balsamico
    - 1 rote Paprika
    - 140 g Halloumi
    - 2 Burgerbrötchen
    - 60 g Naturjoghurt
    - 1/2 TL geräuchertes Paprikapulver
    - 30 g Rucola
  steps:
    - Die Zwiebeln in Ringe schneiden und in der Hälfte vom Öl 10 Minuten weich schmoren. Honig und Balsamico zugeben und 2 Minuten sirupartig einkochen.
    - Nebenher die Paprika vierteln, entkernen und in einer zweiten Pfanne im übrigen Öl 7 Minuten braten. Den Halloumi in 4 Scheiben schneiden, dazulegen und 2 Minuten je Seite bräunen.
    - Die Brötchen halbieren und auf den Schnittflächen anrösten. Den Joghurt mit dem Paprikapulver verrühren und daraufstreichen.
    - Rucola, Paprika, Halloumi und Zwiebeln aufschichten, zuklappen und essen, solange der Käse weich ist.
- id: zartweizenpfanne-mit-currygemuese
  title: Zartweizenpfanne mit Currygemüse
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 2 Möhren
    - 1 Stange Lauch
    - 1 EL Rapsöl
    - 2 TL Currypulver
    - 150 g Zartweizen
    - 400 ml Wasser
    - 1/3 TL Salz
    - 25 g Rosinen
    - 30 g Cashewkerne
    - 150 g Naturjoghurt
  steps:
    - Die Cashewkerne in einer tiefen Pfanne ohne Fett goldgelb rösten und beiseitestellen. Die Möhren schälen und klein würfeln, den Lauch waschen und in Ringe schneiden.
    - Das Gemüse im Öl 3 Minuten andünsten. Currypulver und Zartweizen einrühren, bis alle Körner gelb sind.
    - Wasser, Salz und Rosinen zufügen und zugedeckt 12 Minuten köcheln lassen. Restliche Flüssigkeit offen verdampfen lassen.
    - Neben dem Herd 2 EL Joghurt unterziehen. Den übrigen Joghurt und die Kerne auf die Portionen geben.
- id: kichererbsensalat-mit-gurke-und-feta
  title: Kichererbsensalat mit Gurke und Feta
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [mediterranean, salad]
  ingredients:
    - 1 rote Zwiebel
    - 3 EL Zitronensaft
    - 350 g gekochte Kichererbsen
    - 1 Salatgurke
    - 1 gelbe Paprika
    - 1 Bund Petersilie
    - 2 EL Olivenöl
    - 1/2 TL Kreuzkümmel
    - 2 Prisen Pfeffer
    - 70 g Feta
  steps:
    - Die Zwiebel in feine Streifen schneiden, in der Salatschüssel mit dem Zitronensaft verkneten und 5 Minuten stehen lassen, bis sie rosa und mild ist.
    - Die Kichererbsen abspülen und abtropfen lassen. Gurke und Paprika entkernen und etwa ebenso klein würfeln, die Petersilie hacken.
    - Ein Drittel vom Feta mit Öl, Kreuzkümmel und Pfeffer zu einer Creme zerdrücken und zur Zwiebel rühren.
    - Alles darin wenden und den restlichen Feta darüberkrümeln.
- id: polenta-mit-blauschimmelkaese-und-birne
  title: Polenta mit Blauschimmelkäse und Birne
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 350 ml Wasser
    - 250 ml fettarme Milch
    - 1 Prise Salz
    - 120 g feiner Maisgrieß
    - 60 g Blauschimmelkäse
    - 2 Birnen
    - 1 EL Olivenöl
    - 3 Zweige Thymian
    - 20 g Walnüsse
    - 40 g Rucola
  steps:
    - Die Birnen achteln und entkernen. Mit dem Thymian im Öl bei mittlerer Hitze 6 Minuten braten, bis die Kanten bräunen, und die grob zerbrochenen Walnüsse zuletzt kurz mitrösten.
    - Wasser, Milch und Salz aufkochen. Den Maisgrieß einrieseln lassen und bei kleiner Hitze 10 Minuten rühren, bis er dick vom Löffel fließt.
    - Die Hälfte vom Blauschimmelkäse darin schmelzen und die Polenta in tiefe Teller gießen.
    - Rucola, Birnen und Nüsse darauf anrichten und den restlichen Käse darüberzupfen.
- id: brokkoli-reis-topf-mit-cheddar
  title: Brokkoli-Reis-Topf mit Cheddar
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 1 Zwiebel
    - 1 Knoblauchzehe
    - 1 EL Rapsöl
    - 150 g Langkornreis
    - 380 ml Wasser
    - 2 Prisen Salz
    - 400 g Brokkoli
    - 120 ml Milch
    - 60 g Cheddar
    - 1 TL Senf
    - 1 Prise Cayennepfeffer
  steps:
    - Den Brokkoli in kleine Röschen teilen, den Stiel schälen und wie Zwiebel und Knoblauch fein würfeln.
    - Die Würfel im Öl 3 Minuten anschwitzen. Reis, Wasser und Salz zugeben und zugedeckt bei kleiner Hitze 10 Minuten köcheln lassen.
    - Die Röschen obenauf legen und bei geschlossenem Deckel 7 Minuten mitdämpfen, bis der Reis gar ist.
    - Den Cheddar reiben und mit Milch, Senf und Cayennepfeffer unterrühren. Noch 1 Minute erwärmen, bis alles cremig gebunden ist.
- id: blaetterteigtaschen-mit-paprikafuellung
  title: Blätterteigtaschen mit Paprikafüllung
  servings: 3
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 270 g Blätterteig
    - 2 rote Paprika
    - 2 Frühlingszwiebeln
    - 1 EL Olivenöl
    - 150 g Magerquark
    - 60 g Feta
    - 1 Ei
    - 1 TL Paprikapulver
    - 1 Römersalat
    - 1 EL Zitronensaft
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Paprika und Frühlingszwiebeln sehr klein würfeln.
    - Die Hälfte davon mit Quark, zerdrücktem Feta und Paprikapulver mischen. Das Ei verquirlen und bis auf 1 EL unterrühren.
    - Den Blätterteig in 6 Quadrate schneiden, die Füllung darauf verteilen und zu Dreiecken klappen. Die Ränder mit der Gabel festdrücken, die Taschen einstechen und mit dem übrigen Ei bestreichen.
    - Auf Backpapier 18 bis 20 Minuten backen, bis sie hoch aufgegangen und braun sind. Den Salat in Streifen schneiden und mit dem restlichen Gemüse, Öl und Zitronensaft mischen.
- id: taco-salat-mit-kidneybohnen
  title: Taco-Salat mit Kidneybohnen
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, salad]
  ingredients:
    - 240 g gekochte Kidneybohnen
    - 1 EL Rapsöl
    - 1 TL Kreuzkümmel
    - 1 TL geräuchertes Paprikapulver
    - 1 Prise Chiliflocken
    - 1 Römersalat
    - 2 Tomaten
    - 1/2 Avocado
    - 120 g Naturjoghurt
    - 2 EL Limettensaft
    - 30 g Cheddar
    - 50 g Tortillachips
  steps:
    - Die Bohnen abspülen, trocken tupfen und im Öl 5 Minuten braten, bis die Schalen aufplatzen. Kreuzkümmel, Paprikapulver und Chiliflocken 30 Sekunden mitrösten.
    - Den Römersalat in Streifen schneiden, die Tomaten würfeln und beides auf zwei Schalen verteilen.
    - Die Avocado mit einer Gabel fein zerdrücken und mit Joghurt und Limettensaft zu einer dicken Sauce rühren.
    - Die warmen Bohnen und die Sauce auf den Salat geben. Den Cheddar darüberreiben und die Tortillachips erst zuletzt darüber zerbrechen.
- id: tuerkische-joghurtnudeln-mit-paprikabutter
  title: Türkische Joghurtnudeln mit Paprikabutter
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [middleEastern, pasta]
  ingredients:
    - 300 g Naturjoghurt
    - 1 Knoblauchzehe
    - 1/4 TL Salz
    - 200 g Farfalle
    - 10 g Butter
    - 1 EL Olivenöl
    - 1 TL Paprikapulver
    - 1/2 TL Pul Biber
    - 1 TL getrocknete Minze
    - 3 Tomaten
  steps:
    - Den Knoblauch fein reiben und in einer großen Schüssel mit Joghurt und Salz verrühren. Bei Zimmertemperatur stehen lassen.
    - Die Farfalle 11 Minuten kochen, abgießen und 1 Minute abdampfen lassen, damit der Joghurt nicht gerinnt. Die Tomaten in Spalten schneiden.
    - Butter und Öl in einem Pfännchen aufschäumen, vom Herd ziehen und Paprikapulver, Pul Biber und Minze hineinrühren.
    - Die Nudeln im Joghurt wenden, mit der roten Butter beträufeln und mit den Tomaten servieren.
- id: bratauberginen-mit-knoblauchjoghurt-und-bulgur
  title: Bratauberginen mit Knoblauchjoghurt und Bulgur
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 130 g Bulgur
    - 260 ml Wasser
    - 1/3 TL Salz
    - 500 g Auberginen
    - 3 EL Olivenöl
    - 1 TL gemahlener Koriander
    - 1 Prise Zimt
    - 200 g Naturjoghurt
    - 1 Knoblauchzehe
    - 20 g Pistazien
    - 1/2 Bund Dill
    - 1 EL Zitronensaft
  steps:
    - Den Bulgur mit dem Wasser und der Hälfte vom Salz aufkochen und zugedeckt bei kleinster Hitze 12 Minuten ausquellen lassen.
    - Die Auberginen 2 cm groß würfeln und mit Öl und dem übrigen Salz mischen. In einer großen Pfanne zugedeckt 6 Minuten garen, dann offen 8 Minuten braten, bis sie braun und innen ganz weich sind. Mit Koriander und Zimt bestäuben.
    - Den Knoblauch in den Joghurt pressen. Den Dill hacken und mit dem Zitronensaft unter den Bulgur heben.
    - Den Joghurt auf Tellern verstreichen, Bulgur und Auberginen daraufhäufen und mit gehackten Pistazien bestreuen.
- id: tomate-mozzarella-teller-mit-roestbrot
  title: Tomate-Mozzarella-Teller mit Röstbrot
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [italian, salad]
  ingredients:
    - 500 g Tomaten
    - 1 Prise Salz
    - 125 g Mozzarella
    - 140 g Ciabatta
    - 2 EL Olivenöl
    - 1 Knoblauchzehe
    - 1 EL Balsamico
    - 1/2 Bund Basilikum
    - 2 Prisen Pfeffer
  steps:
    - Die zimmerwarmen Tomaten in Scheiben schneiden, auf zwei Tellern auslegen, mit dem Salz bestreuen und 5 Minuten Saft ziehen lassen.
    - Das Ciabatta in Scheiben schneiden und in 1 EL Öl von jeder Seite 2 Minuten rösten. Noch heiß mit der angeschnittenen Knoblauchzehe abreiben.
    - Den Mozzarella abtropfen lassen, in Stücke reißen und zwischen die Tomaten setzen. Mit Balsamico und dem restlichen Öl beträufeln, Basilikum und Pfeffer darübergeben und das Brot zum Auftunken reichen.
- id: schafskaese-in-sesamkruste-auf-nektarinensalat
  title: Schafskäse in Sesamkruste auf Nektarinensalat
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [mediterranean, salad]
  ingredients:
    - 150 g Schafskäse
    - 2 EL Maisstärke
    - 1 Ei
    - 35 g Sesam
    - 2 EL Olivenöl
    - 150 g Eichblattsalat
    - 3 Nektarinen
    - 1/2 Salatgurke
    - 1 EL Zitronensaft
    - 2 TL Honig
  steps:
    - Den Salat waschen und zerzupfen, die Nektarinen in Spalten und die Gurke in Scheiben schneiden. Zitronensaft, Honig und 2 TL Öl in einer Schüssel verrühren.
    - Den Schafskäse trocken tupfen und in 4 Riegel teilen. Nacheinander in der Stärke, dem verquirlten Ei und dem Sesam wälzen, sodass keine Lücke bleibt.
    - Im restlichen Öl bei mittlerer Hitze rundum 5 Minuten braten, bis der Sesam golden ist und der Käse auf Druck nachgibt.
    - Salat, Nektarinen und Gurke in der Schüssel wenden und die heißen Riegel darauflegen.
- id: lauch-carbonara
  title: Lauch-Carbonara
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 2 Stangen Lauch
    - 1 EL Olivenöl
    - 2 Prisen Salz
    - 1/2 TL geräuchertes Paprikapulver
    - 200 g Spaghetti
    - 2 Eier (halbgar serviert)
    - 40 g Bergkäse
    - 1/2 TL Pfeffer
  steps:
    - Den Lauch längs halbieren, waschen und in feine Streifen schneiden. Mit dem Salz im Öl bei mittlerer Hitze 12 Minuten braten, bis er süß und stellenweise braun ist, dann mit Paprikapulver würzen.
    - Gleichzeitig die Spaghetti 9 Minuten kochen und 150 ml Kochwasser aufheben. Den Bergkäse fein reiben und mit Eiern und Pfeffer verquirlen.
    - Die tropfnassen Nudeln zum Lauch geben und die Hitze ganz klein stellen. Die Hälfte des Kochwassers in die Eier schlagen und die Mischung in die Pfanne gießen.
    - 1 bis 2 Minuten ohne Pause wenden, bis die Sauce heiß und dicklich ist, und mit dem übrigen Kochwasser geschmeidig rühren.
- id: linsenpfanne-mit-aprikosen-und-ziegenkaese
  title: Linsenpfanne mit Aprikosen und Ziegenkäse
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 160 g Belugalinsen
    - 2 Schalotten
    - 250 g Aprikosen
    - 2 EL Olivenöl
    - 1 Zweig Rosmarin
    - 1 TL Honig
    - 150 g Babyspinat
    - 1 EL Apfelessig
    - 1/4 TL Salz
    - 70 g Ziegenfrischkäse
  steps:
    - Die Linsen abspülen, in reichlich Wasser 20 bis 22 Minuten bissfest kochen und abgießen.
    - Die Aprikosen entsteinen und vierteln, den Rosmarin fein hacken. Beides in 1 EL Öl 3 Minuten anbraten, mit dem Honig glasieren und aus der Pfanne nehmen.
    - Die Schalotten in Ringe schneiden und im übrigen Öl 4 Minuten dünsten. Linsen und Spinat zugeben und 2 Minuten wenden, bis die Blätter zusammenfallen.
    - Mit Essig und Salz würzen, die Aprikosen darauflegen und den Ziegenfrischkäse in Flocken darauf anschmelzen lassen.
- id: suesskartoffelpommes-mit-koernigem-paprikadip
  title: Süßkartoffelpommes mit körnigem Paprikadip
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 600 g Süßkartoffeln
    - 1 EL Maisstärke
    - 2 EL Rapsöl
    - 1 TL Paprikapulver
    - 2 Prisen Salz
    - 250 g Hüttenkäse
    - 1 gelbe Paprika
    - 2 Frühlingszwiebeln
    - 1 EL Limettensaft
  steps:
    - Den Ofen auf 230 °C Ober-/Unterhitze vorheizen. Die Süßkartoffeln abbürsten, ungeschält in knapp 1 cm dicke Stifte schneiden und abtrocknen.
    - Erst mit Stärke und Paprikapulver, dann mit dem Öl mischen. Mit Abstand auf einem Blech mit Backpapier verteilen und 22 Minuten backen, bis die Spitzen bräunen. Nach der halben Zeit wenden.
    - Paprika und Frühlingszwiebeln sehr fein schneiden und mit dem Limettensaft unter den Hüttenkäse rühren.
    - Die Stifte erst nach dem Backen mit dem Salz bestreuen und mit dem Dip essen.
- id: maiskolben-mit-kraeuterbutter-und-bohnensalat
  title: Maiskolben mit Kräuterbutter und Bohnensalat
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 4 Maiskolben
    - 20 g Butter
    - 1/2 Bund Petersilie
    - 1 Knoblauchzehe
    - 2 Prisen Salz
    - 240 g gekochte schwarze Bohnen
    - 200 g Kirschtomaten
    - 1 Schalotte
    - 1 EL Olivenöl
    - 1 EL Rotweinessig
  steps:
    - Die Maiskolben von Blättern und Fäden befreien und 12 Minuten kochen, bis sich ein Korn leicht herauslösen lässt.
    - Petersilie und Knoblauch fein hacken. Die weiche Butter mit dem Knoblauch, der halben Petersilie und dem Salz verkneten.
    - Die Bohnen abspülen, die Tomaten vierteln und die Schalotte würfeln. Mit Öl, Essig und der restlichen Petersilie vermengen.
    - Die Kolben abtrocknen und in einer heißen Pfanne ohne Fett 4 Minuten rollen, bis sie braune Flecken haben. Mit der Butter einreiben und zum Salat servieren.
