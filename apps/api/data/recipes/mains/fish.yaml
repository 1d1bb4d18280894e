- id: forelle-muellerin
  title: Forelle Müllerin
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 2 Forellen
    - 1/3 TL Salz
    - 1 Prise Pfeffer
    - 3 EL Weizenmehl
    - 1 EL Rapsöl
    - 20 g Butter
    - 1 Zitrone
    - 1/2 Bund Petersilie
  steps:
    - Die Kartoffeln schälen, längs vierteln und 20 Minuten kochen.
    - Die ausgenommenen Forellen kalt abspülen, abtrocknen und innen wie außen mit Salz und Pfeffer würzen. Im Mehl wenden und gut abklopfen.
    - In einer großen Pfanne im Rapsöl bei mittlerer Hitze je Seite 6 Minuten braten, bis die Haut knusprig ist und sich die Rückenflosse leicht herauszupfen lässt. Auf warme Teller legen.
    - Die Pfanne auswischen und die Butter darin hell bräunen. Den Saft einer halben Zitrone und die gehackte Petersilie zugeben.
    - Die schäumende Butter über Fische und Kartoffeln löffeln und die übrige Zitrone in Spalten dazulegen.
- id: matjes-nach-hausfrauenart
  title: Matjes nach Hausfrauenart
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 130 g Matjesfilets
    - 1 Zwiebel
    - 1 Apfel
    - 50 g Gewürzgurken
    - 100 g saure Sahne
    - 100 g Joghurt
    - 2 TL Zitronensaft
    - 1 Prise Pfeffer
    - 4 Zweige Dill
    - 500 g festkochende Kartoffeln
  steps:
    - Den Matjes kalt abspülen, trocken tupfen und in Happen schneiden. Die Zwiebel in feine Ringe hobeln und kurz überbrühen, damit sie milder wird.
    - Den Apfel vierteln, entkernen und wie die Gewürzgurken in dünne Scheibchen schneiden.
    - Saure Sahne, Joghurt, Zitronensaft, Pfeffer und gehackten Dill verrühren. Alles Vorbereitete unterheben und 30 Minuten kalt stellen.
    - Währenddessen die Kartoffeln in der Schale 25 Minuten kochen, pellen und heiß zum kühlen Matjes servieren.
- id: finkenwerder-scholle
  title: Finkenwerder Scholle
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Kartoffeln
    - 60 g durchwachsener Speck
    - 1 Zwiebel
    - 650 g ganze Schollen
    - 1 Prise Salz
    - 3 EL Weizenmehl
    - 2 EL Rapsöl
    - 4 Zweige Petersilie
    - 1/2 Zitrone
  steps:
    - Die Kartoffeln schälen und in 20 bis 25 Minuten gar kochen.
    - Speck und Zwiebel fein würfeln. Den Speck 4 Minuten auslassen, die Zwiebel darin goldgelb braten und beides in einem Schälchen warm halten.
    - Von den zwei ausgenommenen Schollen die Flossensäume abschneiden und die dunkle Haut zweimal einritzen. Mit dem Salz würzen und im Mehl wenden.
    - Das Rapsöl auf die Speckpfanne und eine zweite Pfanne verteilen. Die Fische je Seite 4 bis 5 Minuten braten, bis sich das Fleisch von der Mittelgräte heben lässt.
    - Die Speckmischung darübergeben und mit gehackter Petersilie, der Zitrone in Spalten und den Kartoffeln auftragen.
- id: hamburger-pannfisch
  title: Hamburger Pannfisch
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g festkochende Kartoffeln
    - 3 EL Rapsöl
    - 1 Zwiebel
    - 2 EL Weizenmehl
    - 150 ml Fischfond
    - 50 ml Sahne
    - 1 EL körniger Senf
    - 320 g Seelachsfilet
    - 1/4 TL Salz
    - 1/2 Bund Schnittlauch
  steps:
    - Die Kartoffeln ungeschält 20 Minuten kochen, abschrecken, pellen und ausgedampft in Scheiben schneiden.
    - In der Hälfte des Rapsöls 15 Minuten knusprig braten und nach 10 Minuten die gewürfelte Zwiebel zugeben.
    - In einem kleinen Topf 2 TL Mehl mit dem kalten Fond und der Sahne verquirlen und 5 Minuten köcheln lassen. Den Senf erst neben dem Herd einrühren.
    - Den Seelachs in sechs Stücke teilen, mit dem restlichen Mehl bestäuben und im übrigen Öl je Seite 2 bis 3 Minuten braten.
    - Den Fisch auf die Kartoffeln legen, beides mit dem Salz würzen und mit der Sauce und Schnittlauchröllchen servieren.
- id: backfisch-mit-kartoffelsalat
  title: Backfisch mit Kartoffelsalat
  servings: 4
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 900 g festkochende Kartoffeln
    - 1 Zwiebel
    - 200 ml Gemüsebrühe
    - 3 EL Weißweinessig
    - 2 TL Senf
    - 1/2 Gurke
    - 2 EL Sonnenblumenöl
    - 140 g Weizenmehl
    - 1 Ei
    - 150 ml Mineralwasser
    - 3/4 TL Salz
    - 600 g Seelachsfilet
    - 750 ml Rapsöl zum Frittieren
    - 1 Zitrone
  steps:
    - Die Kartoffeln 25 Minuten in der Schale kochen, pellen und warm in Scheiben schneiden.
    - Die gewürfelte Zwiebel in der Brühe aufkochen, Essig und Senf einrühren und über die Kartoffeln gießen. Nach 15 Minuten die gehobelte Gurke und das Sonnenblumenöl untermischen.
    - Aus 120 g Mehl, dem Ei, dem eiskalten Mineralwasser und der Hälfte des Salzes rasch einen dickflüssigen Teig rühren. Das Rapsöl in einem hohen Topf auf 175 °C erhitzen.
    - Den Seelachs in acht Stücke schneiden, mit dem übrigen Salz würzen, im restlichen Mehl wenden und durch den Teig ziehen.
    - Portionsweise 5 Minuten goldbraun ausbacken, auf einem Gitter abtropfen lassen und mit der geviertelten Zitrone zu den Kartoffeln reichen.
- id: selbst-gemachte-fischstaebchen-mit-erbspueree
  title: Selbst gemachte Fischstäbchen mit Erbspüree
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 250 g mehligkochende Kartoffeln
    - 250 g Erbsen
    - 280 g Seelachsfilet
    - 1/3 TL Salz
    - 2 EL Weizenmehl
    - 1 Ei
    - 50 g Semmelbrösel
    - 3 EL Rapsöl
    - 80 ml Milch
    - 1 Prise Muskat
    - 1/2 Zitrone
  steps:
    - Die Kartoffeln schälen, würfeln und 10 Minuten kochen, dann die Erbsen zugeben und 5 Minuten mitgaren.
    - Den Seelachs nach Gräten abtasten, in daumenbreite Stäbchen schneiden und mit der Hälfte des Salzes würzen.
    - Die Stäbchen nacheinander in Mehl, verquirltem Ei und Semmelbröseln wenden und die Hülle leicht andrücken.
    - Im Rapsöl bei mittlerer Hitze in 6 bis 7 Minuten von allen Seiten goldbraun braten.
    - Kartoffeln und Erbsen abgießen und mit der warmen Milch, Muskat und dem übrigen Salz zerstampfen. Mit den Stäbchen und je einer Spalte Zitrone anrichten.
- id: zander-auf-rahmsauerkraut
  title: Zander auf Rahmsauerkraut
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Zwiebel
    - 1/2 Apfel
    - 2 EL Rapsöl
    - 300 g Sauerkraut
    - 120 ml Apfelsaft
    - 1 Lorbeerblatt
    - 400 g Kartoffeln
    - 80 ml Sahne
    - 320 g Zanderfilet
    - 1 Prise Salz
    - 1 Prise Pfeffer
  steps:
    - Zwiebel und Apfel fein würfeln und in 1 EL Rapsöl andünsten. Das Sauerkraut kurz abspülen, ausdrücken und mit Apfelsaft und Lorbeerblatt zugedeckt 20 Minuten mitschmoren.
    - Die Kartoffeln schälen, halbieren und 20 Minuten kochen.
    - Die Sahne zum Kraut gießen und offen 5 Minuten cremig einkochen.
    - Die Haut vom Zander fein einritzen. Die Filets im übrigen Öl 4 Minuten auf der Hautseite braten und anfangs flach drücken. Wenden und neben dem Herd 2 Minuten gar ziehen lassen.
    - Mit Salz und Pfeffer würzen und mit der krossen Seite nach oben auf das Kraut setzen, die Kartoffeln daneben.
- id: fischfrikadellen-mit-dillsauce
  title: Fischfrikadellen mit Dillsauce
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 320 g Seelachsfilet
    - 1 Schalotte
    - 1 Ei
    - 40 g Semmelbrösel
    - 2 TL Senf
    - 1/3 TL Salz
    - 400 g Kartoffeln
    - 1 Bund Dill
    - 1/2 Gurke
    - 150 g Joghurt
    - 1 EL Zitronensaft
    - 2 EL Rapsöl
  steps:
    - Den gut gekühlten Seelachs mit dem Messer fein hacken, die Schalotte klein würfeln. Mit Ei, 30 g Semmelbröseln, 1 TL Senf und zwei Dritteln vom Salz verkneten und 15 Minuten kalt stellen.
    - Die Kartoffeln schälen und in 20 Minuten weich kochen.
    - Den Dill hacken, die Gurke raspeln und ausdrücken. Beides mit Joghurt, Zitronensaft und dem übrigen Senf und Salz verrühren.
    - Aus der Fischmasse vier flache Taler formen, in den restlichen Bröseln wenden und im Rapsöl bei mittlerer Hitze je Seite 5 Minuten braten, bis sie fest und durchgegart sind. Mit Sauce und Kartoffeln servieren.
- id: seelachs-a-la-bordelaise
  title: Seelachs à la bordelaise
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 2 Schalotten
    - 1 Knoblauchzehe
    - 15 g Butter
    - 2 EL Olivenöl
    - 45 g Semmelbrösel
    - 1/2 Bund Petersilie
    - 1/2 TL getrockneter Thymian
    - 340 g Seelachsfilet
    - 1 EL Zitronensaft
    - 1/3 TL Salz
    - 100 g Reis
    - 300 g Brokkoli
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Schalotten und Knoblauch fein würfeln und in der Butter und 1 EL Olivenöl 3 Minuten dünsten.
    - Neben dem Herd Semmelbrösel, gehackte Petersilie und Thymian einrühren.
    - Eine Form mit dem übrigen Öl auspinseln. Den Seelachs hineinlegen, mit Zitronensaft und Salz würzen und die Brösel gleichmäßig daraufdrücken.
    - Etwa 18 Minuten backen, bis die Kruste goldbraun ist und der Fisch darunter blättert.
    - In der Zwischenzeit den Reis nach Packungsangabe kochen und den Brokkoli in Röschen 6 Minuten dämpfen. Beides zum Fisch reichen.
- id: karpfen-blau
  title: Karpfen blau
  servings: 4
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 3 Karotten
    - 150 g Knollensellerie
    - 2 Lorbeerblätter
    - 1 TL Pfefferkörner
    - 3/4 TL Salz
    - 1 Karpfen
    - 150 ml Weißweinessig
    - 900 g Kartoffeln
    - 50 g Butter
    - 30 g Meerrettich
    - 1 Zitrone
  steps:
    - Karotten und Sellerie schälen und in Stifte schneiden. Mit Lorbeer, Pfefferkörnern und Salz in einem großen Bräter in etwa 3 Litern Wasser 10 Minuten kochen.
    - Den ausgenommenen, ungeschuppten Karpfen nur mit nassen Händen anfassen und innen ausspülen. Seine Schleimschicht muss heil bleiben, denn sie färbt sich blau.
    - Den Essig erhitzen und den Fisch auf einer Platte damit übergießen. Nach 5 Minuten samt Essig in den Sud gleiten und unter dem Siedepunkt 30 bis 35 Minuten ziehen lassen, bis sich die Rückenflosse löst.
    - Inzwischen die Kartoffeln schälen und 20 Minuten kochen. Die Butter zerlassen und den Meerrettich fein reiben.
    - Den Karpfen mit zwei Schaumkellen herausheben und mit dem Gemüse, Kartoffeln, Butter, Meerrettich und der Zitrone in Spalten zu Tisch bringen.
- id: muscheln-rheinische-art
  title: Muscheln rheinische Art
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g Drillinge
    - 2 kg Miesmuscheln mit Schale
    - 2 Zwiebeln
    - 1 Stange Lauch
    - 2 Karotten
    - 100 g Knollensellerie
    - 20 g Butter
    - 250 ml Weißwein
    - 150 ml Wasser
    - 2 Lorbeerblätter
    - 1 TL Pfeffer
  steps:
    - Die Drillinge in der Schale 20 Minuten kochen. Die Muscheln unter kaltem Wasser schrubben und die Bärte abziehen. Kaputte und solche, die nach dem Antippen offen bleiben, aussortieren.
    - Zwiebeln und Lauch in Ringe, Karotten und Sellerie in feine Streifen schneiden und im größten Topf 5 Minuten in der Butter dünsten.
    - Weißwein, Wasser, Lorbeer und den grob gemahlenen Pfeffer zugeben und 5 Minuten kochen.
    - Die Muscheln hineinschütten und zugedeckt bei voller Hitze 8 Minuten garen, dabei den Topf zweimal rütteln. Was danach noch geschlossen ist, wegwerfen.
    - Mit Gemüse und Sud in Schüsseln füllen und die Drillinge zum Zerdrücken im Sud dazu reichen.
- id: gruene-heringe-mit-bratkartoffeln
  title: Grüne Heringe mit Bratkartoffeln
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g festkochende Kartoffeln
    - 3 EL Rapsöl
    - 1/2 TL getrockneter Majoran
    - 1/4 TL Salz
    - 500 g ganze grüne Heringe
    - 1 Zitrone
    - 3 EL Maismehl
    - 1/2 Gurke
    - 3 Zweige Dill
  steps:
    - Die Kartoffeln schälen, in 3 mm dünne Scheiben schneiden, abspülen und abtrocknen. In 2 EL Rapsöl erst 10 Minuten zugedeckt, dann 15 Minuten offen braten und mit Majoran und der Hälfte des Salzes würzen.
    - Die ausgenommenen Heringe schuppen, waschen und trocken tupfen. Innen mit dem Saft einer halben Zitrone und dem übrigen Salz einreiben und im Maismehl wenden.
    - In einer zweiten Pfanne im restlichen Öl je Seite 4 Minuten braten, bis die Haut braun und das Fleisch an der Gräte weiß ist.
    - Die Gurke hobeln, mit dem gehackten Dill und dem übrigen Zitronensaft mischen und zu Fisch und Kartoffeln stellen.
- id: ofenlachs-mit-gruenem-spargel
  title: Ofenlachs mit grünem Spargel
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 400 g Drillinge
    - 2 EL Olivenöl
    - 1/3 TL Salz
    - 500 g grüner Spargel
    - 280 g Lachsfilet
    - 1 Prise Pfeffer
    - 1 Bio-Zitrone
    - 3 Zweige Dill
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Drillinge vierteln, auf einem Blech mit 1 EL Olivenöl und einem Drittel vom Salz mischen und 20 Minuten vorbacken.
    - Den Spargel im unteren Drittel schälen und im übrigen Öl wenden. Den Lachs in zwei Stücke teilen und beides mit dem restlichen Salz und dem Pfeffer würzen.
    - Spargel und Lachs neben die Drillinge legen und den Fisch mit einer halben Zitrone in Scheiben bedecken.
    - Weitere 12 bis 14 Minuten backen, bis der Lachs auf leichten Druck in Lamellen zerfällt. Die andere Zitronenhälfte darüber auspressen und den Dill aufstreuen.
- id: kabeljau-im-pergament-mit-gemuesestreifen
  title: Kabeljau im Pergament mit Gemüsestreifen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 2 Karotten
    - 130 g Zucchini
    - 1/2 rote Paprika
    - 3 EL Olivenöl
    - 1/3 TL Salz
    - 340 g Kabeljaufilet
    - 1/2 Bio-Zitrone
    - 4 Zweige Thymian
    - 4 EL Wasser
    - 120 g Basmatireis
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Karotten, Zucchini und Paprika in streichholzfeine Streifen schneiden und mit 1 EL Olivenöl und der Hälfte des Salzes auf zwei Bögen Backpapier häufen.
    - Je ein Stück Kabeljau daraufsetzen, mit dem übrigen Salz würzen und mit Scheiben der Zitrone und dem Thymian belegen. Das restliche Öl und das Wasser darüberträufeln.
    - Das Papier über dem Fisch mehrfach falzen und die Enden zudrehen. Die Päckchen 16 bis 18 Minuten backen, bis sie sich aufblähen.
    - Unterdessen den Reis nach Packungsangabe garen. Die Päckchen erst am Tisch öffnen und den Saft über den Reis löffeln.
- id: thunfischsteak-mit-mangosalsa
  title: Thunfischsteak mit Mangosalsa
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 120 g Jasminreis
    - 1 Mango
    - 1/2 rote Paprika
    - 1/2 rote Zwiebel
    - 1/2 rote Chilischote
    - 1/2 Bund Koriander
    - 2 EL Limettensaft
    - 1/3 TL Salz
    - 300 g Thunfischsteak
    - 1 EL Rapsöl
  steps:
    - Den Reis waschen und nach Packungsangabe garen.
    - Die Mango schälen und wie Paprika und Zwiebel in kleine Würfel schneiden. Chilischote und Koriander hacken, alles mit dem Limettensaft und der Hälfte des Salzes mischen und 10 Minuten ziehen lassen.
    - Den Thunfisch abtupfen und mit dem Rapsöl einreiben. In einer sehr heißen Pfanne je Seite 90 Sekunden braten, wenn der Kern rosa bleiben soll, oder je 3 Minuten, um ihn durchzugaren.
    - Mit dem übrigen Salz bestreuen, in Tranchen schneiden und mit der Mango auf dem Reis anrichten.
- id: gegrillte-makrele-mit-stachelbeeren
  title: Gegrillte Makrele mit Stachelbeeren
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 400 g Frühkartoffeln
    - 250 g Stachelbeeren
    - 1 Schalotte
    - 1 EL Rapsöl
    - 1 EL Zucker
    - 3 EL Wasser
    - 2 Makrelen
    - 2 Prisen Salz
    - 1 Prise Pfeffer
    - 4 Zweige Dill
  steps:
    - Die Kartoffeln abbürsten und 20 Minuten kochen. Die Stachelbeeren von Stielen und Blütenansätzen befreien.
    - Die Schalotte würfeln und in 1 TL Rapsöl glasig dünsten. Stachelbeeren, Zucker und Wasser zugeben und 8 Minuten köcheln lassen, bis die Beeren aufplatzen.
    - Die ausgenommenen Makrelen auf jeder Seite dreimal schräg einschneiden, mit dem übrigen Öl, Salz und Pfeffer einreiben und den Dill in die Bäuche stecken.
    - Auf dem heißen Grill oder in der Grillpfanne je Seite 5 bis 6 Minuten garen, bis das Fleisch in den Einschnitten nicht mehr glasig ist. Mit den lauwarmen Beeren und den Kartoffeln servieren.
- id: heilbutt-auf-moehrenpueree
  title: Heilbutt auf Möhrenpüree
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 450 g Möhren
    - 300 g mehligkochende Kartoffeln
    - 10 g Ingwer
    - 250 ml Wasser
    - 1/4 TL Salz
    - 15 g Butter
    - 320 g Heilbuttfilet
    - 1 EL Rapsöl
    - 1 EL Zitronensaft
    - 1/2 Bund Schnittlauch
  steps:
    - Möhren, Kartoffeln und Ingwer schälen. Die Möhren in dünne Scheiben schneiden, die Kartoffeln würfeln und den Ingwer reiben.
    - Alles mit dem Wasser und der Hälfte des Salzes zugedeckt 20 Minuten sehr weich dünsten. Mit der Butter und so viel Garflüssigkeit wie nötig fein zerstampfen.
    - Den Heilbutt mit dem übrigen Salz würzen und im Rapsöl bei mittlerer Hitze 3 Minuten braten. Vorsichtig wenden und in 2 bis 3 Minuten fertig garen, bis er durchgehend weiß ist.
    - Den Fisch auf die Möhren setzen, mit dem Zitronensaft beträufeln und mit fein geschnittenem Schnittlauch bestreuen.
- id: skrei-auf-belugalinsen
  title: Skrei auf Belugalinsen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 130 g Belugalinsen
    - 400 ml Wasser
    - 1 Lorbeerblatt
    - 1 Karotte
    - 1/2 Stange Lauch
    - 2 EL Olivenöl
    - 1 EL Balsamico
    - 1/3 TL Salz
    - 320 g Skreifilet
    - 10 g Butter
    - 2 Zweige Thymian
  steps:
    - Die Linsen abspülen und mit Wasser und Lorbeerblatt zugedeckt 25 Minuten köcheln lassen, bis sie weich sind, aber nicht platzen.
    - Karotte und Lauch winzig würfeln und in 1 EL Olivenöl 5 Minuten dünsten. Die Linsen mit einem Rest ihres Suds, dem Balsamico und der Hälfte des Salzes untermischen.
    - Den Skrei halbieren, mit dem übrigen Salz würzen und im restlichen Öl 4 Minuten auf der Haut braten.
    - Butter und Thymian zugeben, den Fisch wenden und bei kleinster Hitze 3 Minuten immer wieder beschöpfen, bis sich die Lamellen trennen. Auf den Linsen anrichten.
- id: wels-im-wurzelsud
  title: Wels im Wurzelsud
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Kartoffeln
    - 1/2 TL Kümmel
    - 2 Karotten
    - 1 Petersilienwurzel
    - 80 g Knollensellerie
    - 1 Zwiebel
    - 500 ml Wasser
    - 3 EL Apfelessig
    - 1 Lorbeerblatt
    - 1/3 TL Salz
    - 340 g Welsfilet
    - 15 g Meerrettich
    - 1/2 Bund Schnittlauch
  steps:
    - Die Kartoffeln schälen, vierteln und mit dem Kümmel 20 Minuten kochen.
    - Karotten, Petersilienwurzel, Sellerie und Zwiebel in feine Streifen schneiden. In einem flachen Topf mit Wasser, Essig, Lorbeerblatt und Salz 7 Minuten köcheln lassen.
    - Den Wels in vier Stücke teilen, auf das Gemüse legen und zugedeckt bei kleinster Hitze 8 bis 10 Minuten ziehen lassen, bis er innen weiß ist.
    - Fisch, Gemüse und Kartoffeln mit einer Kelle Sud in tiefe Teller geben. Den Meerrettich frisch darüberreiben und mit Schnittlauch bestreuen.
- id: schollenroellchen-mit-blattspinat
  title: Schollenröllchen mit Blattspinat
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 130 g Reis
    - 400 g Blattspinat
    - 1 EL Knoblauchöl
    - 1 Prise Muskat
    - 320 g Schollenfilet
    - 1 TL Zitronenschale
    - 2 Prisen Salz
    - 120 ml Wasser
    - 2 EL Zitronensaft
    - 20 g Butter
  steps:
    - Den Reis nach Packungsangabe kochen. Den Spinat im Knoblauchöl in 3 Minuten zusammenfallen lassen und mit Muskat würzen.
    - Die gehäuteten Schollenfilets längs halbieren und mit Zitronenschale und Salz bestreuen. Ein Drittel des Spinats ausdrücken, darauf verteilen, die Filets aufrollen und feststecken.
    - Wasser und Zitronensaft in einem kleinen Topf aufkochen. Die Röllchen hineinstellen und zugedeckt bei kleiner Hitze 7 Minuten dämpfen, dann herausheben.
    - Den Sud auf die Hälfte einkochen und die kalte Butter stückchenweise einschlagen.
    - Die Röllchen auf den übrigen Spinat setzen, mit der Sauce begießen und den Reis dazugeben.
- id: lachs-im-blaetterteig
  title: Lachs im Blätterteig
  servings: 4
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 1 Schalotte
    - 400 g Blattspinat
    - 2 EL Olivenöl
    - 80 g Frischkäse
    - 1 Bio-Zitrone
    - 1/2 TL Salz
    - 275 g Blätterteig
    - 1 EL Semmelbrösel
    - 500 g Lachsfilet
    - 1 Ei
    - 1 Kopfsalat
  steps:
    - Die Schalotte würfeln und mit dem Spinat in 1 TL Olivenöl 4 Minuten dünsten. Abkühlen lassen, sehr gut ausdrücken, hacken und mit dem Frischkäse und der abgeriebenen Schale der Zitrone mischen.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Den Blätterteig entrollen und die Mitte mit den Semmelbröseln bestreuen.
    - Den gehäuteten Lachs darauflegen, mit dem Salz würzen und mit dem Spinat bedecken. Den Teig darüberschlagen und die Nähte mit verquirltem Ei verkleben.
    - Die Oberfläche mehrmals einschneiden, mit dem übrigen Ei bestreichen und im unteren Drittel 30 Minuten tief goldbraun backen. Danach 5 Minuten ruhen lassen.
    - Den Kopfsalat mit 2 EL Zitronensaft und dem restlichen Öl anmachen und zu den dick geschnittenen Scheiben reichen.
- id: englischer-fish-pie
  title: Englischer Fish Pie
  servings: 4
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [casserole]
  ingredients:
    - 900 g mehligkochende Kartoffeln
    - 550 ml Milch
    - 45 g Butter
    - 3/4 TL Salz
    - 1 Stange Lauch
    - 35 g Weizenmehl
    - 2 TL Senf
    - 1/2 Bund Petersilie
    - 350 g Schellfischfilet
    - 200 g Lachsfilet
    - 150 g Erbsen
    - 40 g Cheddar
  steps:
    - Die Kartoffeln schälen, in Stücken 20 Minuten kochen und mit 120 ml Milch, 15 g Butter und der Hälfte des Salzes stampfen.
    - Den Lauch in Ringe schneiden und in der übrigen Butter 5 Minuten dünsten. Das Mehl einrühren, die restliche Milch zugießen und 5 Minuten dick einkochen. Mit Senf, gehackter Petersilie und dem übrigen Salz würzen.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Schellfisch und Lachs grob würfeln und roh mit den Erbsen und der Sauce in eine Auflaufform geben.
    - Die Kartoffeln vom Rand zur Mitte daraufstreichen, mit einer Gabel aufrauen und den Cheddar darüberreiben.
    - Etwa 30 Minuten backen, bis die Spitzen braun sind und die Sauce am Rand hochblubbert.
- id: sardinen-vom-blech-mit-zitrone
  title: Sardinen vom Blech mit Zitrone
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 2 EL Olivenöl
    - 1/4 TL Salz
    - 8 frische Sardinen
    - 1 TL getrockneter Oregano
    - 1 Bio-Zitrone
    - 200 g Kirschtomaten
    - 4 Zweige Petersilie
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Kartoffeln in 5 mm dicke Scheiben schneiden, mit 1 EL Olivenöl und der Hälfte des Salzes auf einem Blech ausbreiten und 20 Minuten backen.
    - Die Sardinen unter fließendem Wasser schuppen, ausnehmen und abtrocknen. Mit Oregano und dem übrigen Öl und Salz einreiben.
    - Eine halbe Zitrone in dünne Scheiben schneiden und mit den Fischen und den Kirschtomaten auf den Kartoffeln verteilen.
    - Noch 10 bis 12 Minuten backen, bis die Haut Blasen wirft. Mit dem Saft der anderen Hälfte und grob gehackter Petersilie servieren.
- id: jakobsmuscheln-auf-pastinakencreme
  title: Jakobsmuscheln auf Pastinakencreme
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 500 g Pastinaken
    - 200 ml laktosefreie Milch
    - 100 ml Wasser
    - 1/4 TL Salz
    - 20 g Butter
    - 10 Jakobsmuscheln
    - 1 EL Rapsöl
    - 1 EL Zitronensaft
    - 40 g Feldsalat
    - 15 g Kürbiskerne
  steps:
    - Die Pastinaken schälen, würfeln und in Milch und Wasser mit der Hälfte des Salzes 15 Minuten leise kochen. Mit der Hälfte der Butter seidig pürieren und warm halten.
    - Von den ausgelösten Jakobsmuscheln den kleinen Seitenmuskel abzupfen und sie gründlich trocken tupfen.
    - Das Rapsöl stark erhitzen und die Muscheln 2 Minuten braten, ohne sie zu bewegen. Wenden, die übrige Butter zugeben und noch 1 bis 2 Minuten garen, bis sie auf Druck federn.
    - Die Muscheln auf die Pastinaken setzen und mit dem restlichen Salz würzen. Die Bratbutter mit dem Zitronensaft darüberträufeln und mit Feldsalat und Kürbiskernen umlegen.
- id: garnelenspiesse-mit-quinoa
  title: Garnelenspieße mit Quinoa
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 130 g Quinoa
    - 280 ml Wasser
    - 1/4 TL Salz
    - 300 g geschälte Garnelen
    - 1 rote Paprika
    - 1 EL Knoblauchöl
    - 1 TL Paprikapulver
    - 1/2 Gurke
    - 1/2 Bund Petersilie
    - 2 EL Olivenöl
    - 2 EL Limettensaft
  steps:
    - Die Quinoa heiß abspülen und mit Wasser und Salz zugedeckt 15 Minuten köcheln, dann 5 Minuten nachquellen lassen.
    - Die Paprika in kleine Quadrate schneiden, mit den Garnelen in Knoblauchöl und Paprikapulver wenden und abwechselnd auf vier Spieße stecken.
    - Die Gurke würfeln, die Petersilie hacken und beides mit dem Olivenöl und 1 EL Limettensaft unter die Quinoa heben.
    - Die Spieße in der Grillpfanne je Seite 3 Minuten braten, bis die Garnelen rosa und fest sind. Mit dem übrigen Limettensaft beträufeln und auf die Quinoa legen.
- id: seeteufel-mit-safranreis
  title: Seeteufel mit Safranreis
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 140 g Basmatireis
    - 3 EL Olivenöl
    - 260 ml Wasser
    - 1 Prise Safran
    - 1/4 TL Salz
    - 340 g Seeteufelfilet
    - 3 Zweige Thymian
    - 250 g Kirschtomaten
    - 1 EL Zitronensaft
    - 1 Prise Pfeffer
  steps:
    - Den Reis waschen und in 1 EL Olivenöl kurz anschwitzen. Wasser, Safran und die Hälfte des Salzes zugeben, zugedeckt 12 Minuten bei kleinster Hitze garen und 5 Minuten ruhen lassen.
    - Den Seeteufel sorgfältig von der grauen Haut befreien, in 3 cm dicke Medaillons schneiden und mit dem übrigen Salz und dem Pfeffer würzen.
    - Mit dem Thymian im restlichen Öl je Seite 3 bis 4 Minuten braten, bis er prall und innen weiß ist, und herausnehmen.
    - Die halbierten Kirschtomaten 3 Minuten im Bratsatz schmelzen und mit dem Zitronensaft ablöschen. Mit dem Fisch auf dem aufgelockerten Reis anrichten.
- id: rotbarsch-mit-kartoffelkruste
  title: Rotbarsch mit Kartoffelkruste
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 350 g Karotten
    - 80 ml Wasser
    - 3 EL Rapsöl
    - 350 g festkochende Kartoffeln
    - 1 Eigelb
    - 2 EL Kartoffelstärke
    - 1/4 TL Salz
    - 1 Prise Muskat
    - 300 g Rotbarschfilet
    - 1 EL Zitronensaft
    - 3 Zweige Dill
  steps:
    - Die Karotten in Scheiben schneiden und mit dem Wasser und 1 TL Rapsöl zugedeckt 10 Minuten dünsten.
    - Die Kartoffeln schälen, grob raspeln und in einem Tuch kräftig auswringen. Mit Eigelb, 1 EL Stärke, Muskat und der Hälfte des Salzes mischen.
    - Den Rotbarsch in vier Stücke teilen, mit dem übrigen Salz würzen und in der restlichen Stärke wenden.
    - Das übrige Öl in einer großen beschichteten Pfanne erhitzen, die Raspel in vier flachen Häufchen hineinsetzen und je ein Fischstück daraufdrücken. Bei mittlerer Hitze 8 Minuten goldbraun braten, wenden und 2 Minuten fertig garen.
    - Die Karotten mit Zitronensaft und gehacktem Dill mischen und den Fisch mit der knusprigen Seite nach oben darauflegen.
- id: roter-heringssalat
  title: Roter Heringssalat
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 2 Eier
    - 110 g Matjesfilets
    - 250 g gekochte Rote Bete
    - 1 Apfel
    - 40 g Gewürzgurken
    - 1/2 rote Zwiebel
    - 120 g saure Sahne
    - 1 EL Apfelessig
    - 1 Prise Pfeffer
    - 15 g Walnüsse
  steps:
    - Die Kartoffeln mit Schale 25 Minuten kochen, die Eier in einem zweiten Topf 10 Minuten.
    - Den Matjes abspülen und wie Rote Bete und Apfel 1 cm groß würfeln. Gewürzgurken und Zwiebel feiner schneiden.
    - Die saure Sahne mit Essig und Pfeffer glatt rühren und alle Würfel unterheben. Im Kühlschrank 25 Minuten ziehen lassen, bis alles kräftig rot ist.
    - Kartoffeln und Eier pellen und halbieren. Den Salat daneben häufen und mit den gehackten Walnüssen bestreuen.
- id: schellfisch-mit-eierbutter
  title: Schellfisch mit Eierbutter
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Kartoffeln
    - 2 Karotten
    - 2 Eier
    - 1/2 Bio-Zitrone
    - 1 Lorbeerblatt
    - 320 g Schellfischfilet
    - 2 Prisen Salz
    - 35 g Butter
    - 1/2 Bund Petersilie
    - 1 Prise Muskat
  steps:
    - Kartoffeln und Karotten schälen, in große Stücke schneiden und zusammen 20 Minuten kochen. Die Eier in 10 Minuten hart kochen, pellen und hacken.
    - In einer tiefen Pfanne zwei Fingerbreit Wasser mit Lorbeerblatt und zwei Scheiben der Zitrone aufkochen.
    - Den Schellfisch einlegen und zugedeckt bei kleinster Hitze 7 Minuten ziehen lassen, bis er blättrig auseinanderfällt.
    - Die Butter schmelzen, ohne sie zu bräunen. Eier, gehackte Petersilie, Salz, Muskat und einen Spritzer Zitronensaft einrühren.
    - Den abgetropften Fisch mit dem Gemüse anrichten und die Butter darüberlöffeln.
- id: lachsforelle-mit-sauerampfersauce
  title: Lachsforelle mit Sauerampfersauce
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 450 g Frühkartoffeln
    - 1 Schalotte
    - 1 EL Rapsöl
    - 80 ml Weißwein
    - 80 ml Wasser
    - 70 g Crème fraîche
    - 300 g Lachsforellenfilet
    - 1/3 TL Salz
    - 60 g Sauerampfer
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln gründlich waschen und mit der zarten Schale 20 Minuten kochen.
    - Die Schalotte sehr fein würfeln und in 1 TL Rapsöl andünsten. Mit Weißwein und Wasser auf die Hälfte einkochen, dann die Crème fraîche einrühren.
    - Die Lachsforelle mit zwei Dritteln vom Salz würzen und im übrigen Öl 4 Minuten auf der Haut braten. Wenden und in der Resthitze 1 bis 2 Minuten durchziehen lassen.
    - Den Sauerampfer entstielen, in Streifen schneiden und nur 30 Sekunden in der Sauce erhitzen. Mit Pfeffer und dem restlichen Salz würzen.
    - Die Sauce auf Teller verteilen und den Fisch und die Kartoffeln daraufsetzen.
- id: lachsburger-mit-wasabicreme
  title: Lachsburger mit Wasabicreme
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian, sandwich]
  ingredients:
    - 260 g Lachsfilet
    - 2 Frühlingszwiebeln
    - 10 g Ingwer
    - 20 g Panko
    - 2 TL Sojasauce
    - 1/2 Gurke
    - 1 EL Reisessig
    - 80 g griechischer Joghurt
    - 1 TL Wasabipaste
    - 2 TL Rapsöl
    - 2 Burgerbrötchen
    - 40 g Kopfsalat
  steps:
    - Ein Drittel vom gehäuteten Lachs musig hacken, den Rest klein würfeln. Mit fein geschnittenen Frühlingszwiebeln, geriebenem Ingwer, Panko und Sojasauce mischen, zu zwei Talern formen und 15 Minuten kühlen.
    - Die Gurke mit dem Sparschäler in Bänder schneiden und im Reisessig wenden. Den Joghurt mit der Wasabipaste verrühren.
    - Die Taler im Rapsöl bei mittlerer Hitze je Seite 4 Minuten braten, bis sie auch in der Mitte gar sind. Die aufgeschnittenen Brötchen kurz mitrösten.
    - Die Schnittflächen mit der Creme bestreichen und Kopfsalat, Lachs und die abgetropfte Gurke dazwischenstapeln.
- id: thunfisch-bohnen-salat
  title: Thunfisch-Bohnen-Salat
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [italian, salad]
  ingredients:
    - 1 rote Zwiebel
    - 2 EL Rotweinessig
    - 400 g gekochte weiße Bohnen
    - 2 Stangen Staudensellerie
    - 200 g Kirschtomaten
    - 1/2 Bund Petersilie
    - 3 EL Olivenöl
    - 1/4 TL Pfeffer
    - 150 g Thunfisch aus der Dose
  steps:
    - Die Zwiebel in hauchdünne Ringe schneiden und in einer Schüssel 10 Minuten im Essig ziehen lassen.
    - Die Bohnen abspülen und abtropfen lassen. Den Sellerie in Scheibchen schneiden, die Kirschtomaten halbieren und die Petersilie abzupfen.
    - Alles mit Olivenöl und Pfeffer zur Zwiebel geben und durchmischen.
    - Den abgetropften Thunfisch in großen Stücken darauf verteilen und nur einmal locker unterheben.
- id: spreewaelder-fischragout-mit-gurken
  title: Spreewälder Fischragout mit Gurken
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Kartoffeln
    - 500 g Gurken
    - 1 Zwiebel
    - 1 EL Rapsöl
    - 150 ml Wasser
    - 1/3 TL Salz
    - 80 g Schmand
    - 2 TL Kartoffelstärke
    - 1 TL Senf
    - 320 g Zanderfilet
    - 1 EL Zitronensaft
    - 1 Bund Dill
  steps:
    - Die Kartoffeln schälen und 20 Minuten kochen. Die Gurken schälen, längs halbieren, entkernen und in fingerdicke Stücke schneiden. Bitter schmeckende Exemplare nicht verwenden.
    - Die Zwiebel würfeln und mit den Gurken im Rapsöl 4 Minuten andünsten. Wasser und Salz zugeben und zugedeckt 6 Minuten schmoren, bis die Stücke glasig sind.
    - Den Schmand mit Stärke und Senf glatt rühren, in den Topf geben und einmal aufkochen.
    - Den Zander in große Würfel schneiden, einlegen und bei kleiner Hitze 5 Minuten gar ziehen lassen.
    - Zitronensaft und den gehackten Dill behutsam unterschwenken und das Ganze über die Kartoffeln geben.
- id: tilapia-mit-kokospanade
  title: Tilapia mit Kokospanade
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 100 g Jasminreis
    - 280 g Tilapiafilet
    - 1/4 TL Salz
    - 1 Prise Cayennepfeffer
    - 2 EL Maisstärke
    - 1 Ei
    - 40 g Kokosraspel
    - 2 EL Rapsöl
    - 200 g Zuckerschoten
    - 1 Limette
  steps:
    - Den Reis nach Packungsangabe garen. Den Tilapia entlang der Mittellinie teilen, abtupfen und mit Salz und Cayennepfeffer würzen.
    - Die Stücke erst in der Stärke, dann im verschlagenen Ei und zuletzt in den Kokosraspeln wenden.
    - Die Zuckerschoten in 1 TL Rapsöl 4 Minuten pfannenrühren und warm stellen.
    - Den Fisch im übrigen Öl je Seite 3 Minuten goldgelb braten. Die Hitze nur mittelhoch stellen, denn Kokos verbrennt schnell.
    - Mit Reis und Zuckerschoten anrichten und die Limette darüber ausdrücken.
- id: raeuchermakrele-auf-rote-bete-graupen
  title: Räuchermakrele auf Rote-Bete-Graupen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Zwiebel
    - 1 EL Rapsöl
    - 130 g Perlgraupen
    - 450 ml Wasser
    - 1 Prise Salz
    - 250 g gekochte Rote Bete
    - 1 EL Apfelessig
    - 80 g Joghurt
    - 10 g Meerrettich
    - 150 g Räuchermakrele
    - 1/2 Apfel
    - 3 Zweige Dill
  steps:
    - Die Zwiebel würfeln und im Rapsöl anschwitzen. Die abgespülten Graupen mit Wasser und Salz zugeben und zugedeckt 25 Minuten köcheln lassen.
    - Die Rote Bete grob raspeln, mit dem Essig unterrühren und offen 5 Minuten erhitzen, bis die Flüssigkeit aufgenommen ist.
    - Den Joghurt mit dem geriebenen Meerrettich verrühren. Die Makrele häuten, entgräten und in Stücke zupfen, den Apfel in feine Stifte schneiden.
    - Fisch und Apfel auf die heißen Graupen legen und mit dem Joghurt und den Dillspitzen garnieren.
- id: rotbarbe-mit-oliven-und-orangen
  title: Rotbarbe mit Oliven und Orangen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 450 g Kartoffeln
    - 2 Orangen
    - 320 g Rotbarbenfilet
    - 1/3 TL Salz
    - 3 EL Olivenöl
    - 40 g schwarze Oliven
    - 3 Zweige Thymian
    - 40 g Rucola
  steps:
    - Die Kartoffeln schälen, würfeln und 15 Minuten kochen. Eine Orange dick schälen und filetieren, die andere auspressen.
    - Aus den Rotbarben die feinen Gräten ziehen. Mit der Hälfte des Salzes würzen und in 1 EL Olivenöl 2 Minuten auf der Haut und 1 Minute auf der anderen Seite braten, dann herausnehmen.
    - Den Orangensaft mit den halbierten Oliven und dem Thymian in der Pfanne 3 Minuten sirupartig einkochen. 1 EL Öl und die Orangenfilets einschwenken.
    - Die Kartoffeln mit dem übrigen Öl und Salz grob zerdrücken und den gehackten Rucola unterziehen. Den Fisch darauflegen und mit der Sauce umgießen.
