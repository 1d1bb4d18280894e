- id: pizza-margherita
  title: Pizza Margherita
  servings: 4
  durationMinutes: 210
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 8 g frische Hefe
    - 310 ml Wasser
    - 500 g Weizenmehl
    - 1 TL Salz
    - 400 g Dosentomaten
    - 250 g Mozzarella
    - 2 EL Olivenöl
    - 1/2 Bund Basilikum
  steps:
    - Die Hefe im lauwarmen Wasser auflösen und mit 480 g Mehl und dem Salz 10 Minuten kneten. Den Teig zugedeckt 90 Minuten gehen lassen.
    - Vier straffe Kugeln formen und abgedeckt weitere 60 Minuten ruhen lassen. Den Backofen mit einem Blech auf der untersten Schiene auf 250 °C Ober-/Unterhitze vorheizen.
    - Die Tomaten etwas abtropfen lassen und zerdrücken. Den Mozzarella in Streifen schneiden und trocken tupfen.
    - Jede Kugel auf dem übrigen Mehl von der Mitte her auf 26 cm auseinanderdrücken, sodass ein Rand stehen bleibt. Mit Tomaten und Mozzarella belegen und mit dem Olivenöl beträufeln.
    - Die Fladen nacheinander auf das heiße Blech gleiten lassen und je 8 bis 10 Minuten backen, bis der Rand braune Flecken hat. Das Basilikum frisch auflegen.
- id: pizza-mit-kartoffeln-und-rosmarin
  title: Pizza mit Kartoffeln und Rosmarin
  servings: 4
  durationMinutes: 165
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 400 g Weizenmehl
    - 1 TL Trockenhefe
    - 1 TL Salz
    - 280 ml Wasser
    - 5 EL Olivenöl
    - 550 g festkochende Kartoffeln
    - 3 Zweige Rosmarin
    - 1/4 TL Pfeffer
  steps:
    - Mehl, Hefe und zwei Drittel vom Salz mit dem lauwarmen Wasser und 1 EL Olivenöl zu einem weichen Teig schlagen. Abgedeckt 2 Stunden gehen lassen.
    - Die Kartoffeln schälen, 1 bis 2 mm dünn hobeln und 20 Minuten kalt wässern. Den Backofen auf 240 °C Ober-/Unterhitze vorheizen.
    - Ein Blech mit 1 EL Öl einreiben und den Teig mit den Fingerspitzen bis in die Ecken drücken.
    - Die Kartoffeln gründlich abtrocknen, mit dem übrigen Öl und Salz sowie den Rosmarinnadeln mischen und leicht überlappend auflegen.
    - Im unteren Drittel etwa 22 Minuten backen, bis sich die Scheiben an den Rändern braun aufwölben. Mit dem Pfeffer bestreuen.
- id: calzone-mit-schinken-und-pilzen
  title: Calzone mit Schinken und Pilzen
  servings: 4
  durationMinutes: 135
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 420 g Weizenmehl
    - 1 TL Trockenhefe
    - 3/4 TL Salz
    - 250 ml Wasser
    - 3 EL Olivenöl
    - 350 g Champignons
    - 140 g Kochschinken
    - 200 g Mozzarella
    - 200 g passierte Tomaten
    - 1 TL getrockneter Oregano
  steps:
    - Aus 400 g Mehl, Hefe, Salz, dem lauwarmen Wasser und 1 EL Olivenöl einen glatten Teig kneten und zugedeckt 90 Minuten aufgehen lassen.
    - Die Champignons blättrig schneiden und in 1 EL Öl 8 Minuten braten, bis die Pfanne trocken ist. Den Schinken in Streifen schneiden, den Mozzarella würfeln und abtropfen lassen.
    - Den Backofen auf 230 °C Ober-/Unterhitze vorheizen. Den Teig vierteln und auf dem restlichen Mehl zu Kreisen von 24 cm ausrollen.
    - Die Tomaten mit dem Oregano verrühren und je 2 EL auf eine Kreishälfte streichen. Pilze, Schinken und Mozzarella daraufgeben, zuklappen und den Rand fest einrollen.
    - Die Taschen oben einstechen, mit den übrigen Tomaten und dem letzten Öl bepinseln und 16 bis 18 Minuten backen, bis sie prall und gebräunt sind.
- id: pfannenpizza-mit-scharfer-salami
  title: Pfannenpizza mit scharfer Salami
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian, spicy]
  ingredients:
    - 200 g Weizenmehl
    - 1 TL Backpulver
    - 1 Prise Salz
    - 110 ml Wasser
    - 2 EL Olivenöl
    - 140 g passierte Tomaten
    - 1/2 TL getrockneter Oregano
    - 100 g Mozzarella
    - 50 g scharfe Salami
    - 30 g Rucola
  steps:
    - Mehl, Backpulver und Salz mit dem Wasser und 1 EL Olivenöl verkneten. Den Teig 10 Minuten entspannen lassen und zu zwei pfannengroßen Fladen ausrollen.
    - Die Tomaten mit dem Oregano würzen. Den Mozzarella ausdrücken und klein zupfen.
    - Eine beschichtete Pfanne mit der Hälfte des übrigen Öls auspinseln und den ersten Fladen bei mittlerer Hitze 3 Minuten backen, dann wenden.
    - Mit der Hälfte von Tomaten, Mozzarella und Salami belegen und zugedeckt 5 Minuten weiterbacken, bis der Boden knusprig und der Belag geschmolzen ist.
    - Den zweiten Fladen ebenso zubereiten und beide mit Rucola bestreuen.
- id: risotto-alla-milanese
  title: Risotto alla milanese
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 400 ml Gemüsebrühe
    - 350 ml Wasser
    - 1 Prise Safran
    - 2 Schalotten
    - 30 g Butter
    - 180 g Risottoreis
    - 60 ml Weißwein
    - 40 g Parmesan
  steps:
    - Die Brühe mit dem Wasser erhitzen und den Safran in einer Kelle davon ziehen lassen.
    - Die Schalotten winzig klein würfeln und in der Hälfte der Butter 4 Minuten farblos dünsten. Den Reis 2 Minuten mitrühren und mit dem Weißwein ablöschen.
    - Die heiße Brühe kellenweise angießen und unter häufigem Rühren jeweils einkochen lassen. Nach 10 Minuten den Safran samt Flüssigkeit zugeben und etwa 8 Minuten weitergaren, bis die Körner nur noch zarten Biss haben.
    - Vom Herd nehmen und die übrige kalte Butter mit dem geriebenen Parmesan kräftig unterschlagen. Zugedeckt 2 Minuten ruhen lassen und auf flachen Tellern verlaufen lassen.
- id: steinpilzrisotto
  title: Steinpilzrisotto
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 15 g getrocknete Steinpilze
    - 750 ml Wasser
    - 1/3 TL Salz
    - 1 Zwiebel
    - 2 EL Olivenöl
    - 170 g Risottoreis
    - 60 ml Weißwein
    - 200 g Steinpilze
    - 10 g Butter
    - 30 g Parmesan
    - 3 Zweige Petersilie
  steps:
    - Die getrockneten Pilze mit dem kochenden Wasser übergießen, nach 15 Minuten herausnehmen und hacken. Den Sud filtern und mit dem Salz heiß halten.
    - Die Zwiebel würfeln und in 1 EL Olivenöl glasig dünsten. Reis und eingeweichte Pilze kurz mitschwitzen, dann den Weißwein darin verkochen lassen.
    - Nach und nach den Sud zugießen und den Reis unter Rühren 18 Minuten garen.
    - Nebenher die frischen Steinpilze abreiben, in dicke Scheiben schneiden und im übrigen Öl 8 Minuten goldbraun braten.
    - Butter und geriebenen Parmesan unter den Reis ziehen. Die gebratenen Pilze und die gehackte Petersilie obenauf geben.
- id: risi-e-bisi
  title: Risi e bisi
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 300 g Erbsen
    - 400 ml Gemüsebrühe
    - 400 ml Wasser
    - 3 Frühlingszwiebeln
    - 1 EL Olivenöl
    - 150 g Risottoreis
    - 10 g Butter
    - 30 g Parmesan
    - 4 Zweige Petersilie
    - 1 Prise Pfeffer
  steps:
    - Ein Drittel der Erbsen in Brühe und Wasser 4 Minuten kochen und darin fein pürieren.
    - Die Frühlingszwiebeln klein schneiden und in einem zweiten Topf im Olivenöl andünsten. Den Reis einrühren und zwei Drittel der grünen Brühe auf einmal zugießen.
    - Unter gelegentlichem Rühren 10 Minuten köcheln lassen. Die übrigen Erbsen und die restliche Brühe zugeben und noch 7 Minuten garen.
    - Butter, geriebenen Parmesan, gehackte Petersilie und Pfeffer einrühren. Das Gericht ist richtig, wenn es fast so flüssig ist wie eine dicke Suppe.
- id: rotweinrisotto-mit-radicchio
  title: Rotweinrisotto mit Radicchio
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 1 Radicchio
    - 1 rote Zwiebel
    - 2 EL Olivenöl
    - 160 g Risottoreis
    - 150 ml Rotwein
    - 450 ml Gemüsebrühe
    - 150 ml Wasser
    - 1 EL Mandelmus
    - 1 TL Ahornsirup
    - 1 Prise Pfeffer
    - 25 g Walnüsse
  steps:
    - Den Radicchio ohne Strunk in Streifen schneiden. Die Zwiebel würfeln und mit der Hälfte davon 4 Minuten im Olivenöl dünsten.
    - Den Reis zugeben und rühren, bis er heiß ist. Den Rotwein in zwei Schüben angießen und jeweils ganz aufsaugen lassen.
    - Brühe und Wasser zusammen erhitzen und über 16 Minuten portionsweise einrühren.
    - Den übrigen Radicchio, Mandelmus, Ahornsirup und Pfeffer untermischen und den cremigen Reis 2 Minuten zugedeckt stehen lassen. Mit grob gehackten Walnüssen servieren.
- id: meeresfruechterisotto
  title: Meeresfrüchterisotto
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 500 g Miesmuscheln mit Schale
    - 100 ml Weißwein
    - 550 ml Wasser
    - 1 Schalotte
    - 1 Knoblauchzehe
    - 3 EL Olivenöl
    - 160 g Risottoreis
    - 1 TL Tomatenmark
    - 120 g Tintenfischtuben
    - 120 g geschälte Garnelen
    - 1 EL Zitronensaft
    - 4 Zweige Petersilie
  steps:
    - Die Muscheln putzen und nur unversehrte, geschlossene verwenden. Mit dem Weißwein zugedeckt 6 Minuten kochen, die geöffneten auslösen und die anderen wegwerfen.
    - Den Sud durchseihen, mit dem Wasser auffüllen und am Sieden halten.
    - Schalotte und Knoblauch fein würfeln und in 1 EL Olivenöl anschwitzen. Reis und Tomatenmark einrühren und mit dem Sud, Kelle für Kelle, 17 Minuten garen.
    - Den Tintenfisch in Ringe schneiden und mit den Garnelen in einer Pfanne in 1 EL Öl 3 Minuten scharf braten, bis nichts mehr glasig ist.
    - Den Pfanneninhalt und die Muscheln unter den Reis heben. Mit dem restlichen Öl, Zitronensaft und gehackter Petersilie cremig rühren.
- id: parmigiana-di-melanzane
  title: Parmigiana di melanzane
  servings: 4
  durationMinutes: 105
  mealSlots: [lunch, dinner]
  tags: [italian, casserole]
  ingredients:
    - 1200 g Auberginen
    - 6 EL Olivenöl
    - 1/2 TL Salz
    - 2 Knoblauchzehen
    - 700 g passierte Tomaten
    - 250 g Mozzarella
    - 80 g Parmesan
    - 1 Bund Basilikum
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Auberginen längs in knapp 1 cm dicke Scheiben schneiden, mit 5 EL Olivenöl bepinseln und mit dem Salz bestreuen.
    - Auf zwei Blechen 30 Minuten rösten, bis sie weich und gebräunt sind. Nach der halben Zeit die Scheiben wenden und die Bleche tauschen.
    - Den gehackten Knoblauch im übrigen Öl anschwitzen und mit den Tomaten in 20 Minuten dick einkochen. Den Mozzarella dünn aufschneiden und trocken tupfen, den Parmesan reiben.
    - Sauce, Auberginen, Basilikumblätter, Mozzarella und Parmesan in vier Lagen in eine Form schichten und mit Sauce und Parmesan abschließen.
    - Bei 190 °C 35 Minuten backen. Vor dem Servieren 20 Minuten abkühlen lassen, dann halten die Schichten.
- id: caponata-mit-polenta
  title: Caponata mit Polenta
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 400 g Auberginen
    - 4 EL Olivenöl
    - 1 Zwiebel
    - 2 Stangen Staudensellerie
    - 250 g Dosentomaten
    - 30 g grüne Oliven
    - 1 EL Kapern
    - 2 EL Rotweinessig
    - 2 TL Zucker
    - 550 ml Wasser
    - 1/4 TL Salz
    - 120 g Maisgrieß
    - 15 g Pinienkerne
  steps:
    - Die Auberginen grob würfeln, in 3 EL Olivenöl 10 Minuten rundum braun braten und aus der Pfanne nehmen.
    - Zwiebel und Sellerie in Scheiben schneiden und im übrigen Öl 5 Minuten dünsten. Tomaten, halbierte Oliven und Kapern zugeben und 10 Minuten köcheln lassen.
    - Die Auberginen mit Essig und Zucker einrühren, weitere 5 Minuten schmoren und neben dem Herd durchziehen lassen.
    - Das Wasser mit dem Salz aufkochen, den Maisgrieß einrieseln lassen und bei kleiner Hitze etwa 10 Minuten rühren, bis er weich und cremig ist.
    - Das süßsaure Gemüse lauwarm daraufgeben und mit den Pinienkernen bestreuen.
- id: saltimbocca
  title: Saltimbocca
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 2 EL Olivenöl
    - 280 g Kalbsoberschale
    - 40 g Parmaschinken
    - 8 Salbeiblätter
    - 80 ml Weißwein
    - 15 g Butter
    - 200 g Blattspinat
    - 1 Prise Salz
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln schälen, 1,5 cm groß würfeln und in 1 EL Olivenöl bei mittlerer Hitze 20 Minuten braten, die erste Hälfte der Zeit mit Deckel.
    - Die Kalbsoberschale in vier Scheiben schneiden und 4 mm dünn klopfen. Mit Pfeffer würzen und Schinken und Salbei mit Holzspießchen darauf feststecken.
    - In einer zweiten Pfanne im restlichen Öl zuerst auf der belegten Seite 1 Minute, dann auf der anderen 2 Minuten braten und warm stellen.
    - Den Bratsatz mit dem Weißwein auf die Hälfte einkochen und mit der kalten Butter binden.
    - Den Spinat unter die Kartoffeln schwenken, bis er zusammenfällt, und mit dem Salz würzen. Das Fleisch daneben anrichten und mit der Sauce überziehen.
- id: ossobuco-mit-gremolata
  title: Ossobuco mit Gremolata
  servings: 4
  durationMinutes: 140
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 4 Kalbsbeinscheiben
    - 1 TL Salz
    - 2 EL Weizenmehl
    - 3 EL Olivenöl
    - 1 Zwiebel
    - 2 Karotten
    - 2 Stangen Staudensellerie
    - 200 ml Weißwein
    - 400 g Dosentomaten
    - 1100 ml Wasser
    - 200 g Maisgrieß
    - 1/2 Bund Petersilie
    - 1 Knoblauchzehe
    - 2 TL Zitronenschale
  steps:
    - Die Haut am Rand der Beinscheiben mehrmals einschneiden, damit sie flach bleiben. Mit der Hälfte des Salzes würzen, im Mehl wenden und im Olivenöl je Seite 4 Minuten bräunen, dann herausnehmen.
    - Zwiebel, Karotten und Sellerie fein würfeln und im Bräter 6 Minuten anschwitzen. Den Weißwein zugießen und kurz einkochen.
    - Tomaten, 200 ml Wasser und das Fleisch hineingeben. Zugedeckt bei kleiner Hitze etwa 110 Minuten schmoren und einmal wenden, bis es sich vom Knochen löst.
    - Das übrige Wasser mit dem restlichen Salz aufkochen und den Maisgrieß darin unter Rühren 15 Minuten ausquellen lassen.
    - Petersilie und Knoblauch sehr fein hacken, mit der Zitronenschale mischen und über das Fleisch streuen. Mit der Sauce auf dem Maisbrei servieren.
- id: piccata-milanese
  title: Piccata milanese
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 1 Schalotte
    - 2 EL Olivenöl
    - 300 g passierte Tomaten
    - 1/3 TL Salz
    - 130 g Spaghetti
    - 240 g Kalbsoberschale
    - 1 Ei
    - 1 EL Milch
    - 35 g Parmesan
    - 2 EL Weizenmehl
    - 3 Zweige Basilikum
  steps:
    - Die Schalotte würfeln, in 1 TL Olivenöl andünsten und mit den Tomaten und der Hälfte des Salzes 15 Minuten köcheln lassen. Die Spaghetti bissfest kochen.
    - Die Kalbsoberschale in sechs kleine Scheiben schneiden, sanft flach klopfen und mit dem übrigen Salz würzen.
    - Das Ei mit der Milch und dem fein geriebenen Parmesan verschlagen. Das Fleisch im Mehl wenden, abklopfen und durch die Masse ziehen.
    - Im restlichen Öl in einer beschichteten Pfanne bei mittlerer Hitze je Seite 2 bis 3 Minuten goldgelb braten.
    - Die Spaghetti mit Sauce und Basilikum mischen, zu Nestern drehen und das Fleisch anlegen.
- id: pollo-alla-cacciatora
  title: Pollo alla cacciatora
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 4 Hähnchenschenkel
    - 1/2 TL Salz
    - 1 EL Olivenöl
    - 2 Zwiebeln
    - 2 Karotten
    - 3 Knoblauchzehen
    - 600 g Dosentomaten
    - 100 ml Wasser
    - 2 Zweige Rosmarin
    - 2 Lorbeerblätter
    - 700 g Kartoffeln
    - 30 g schwarze Oliven
    - 1 EL Zitronensaft
  steps:
    - Die Hähnchenschenkel im Gelenk teilen, mit dem Salz einreiben und im Olivenöl 12 Minuten von allen Seiten bräunen. Herausnehmen und das meiste Fett abgießen.
    - Zwiebeln, Karotten und Knoblauch klein schneiden und 5 Minuten im Schmortopf rösten. Tomaten, Wasser, Rosmarin und Lorbeer zugeben und den Bratsatz lösen.
    - Das Hähnchen einlegen und zugedeckt 35 Minuten schmoren. Inzwischen die Kartoffeln schälen, halbieren und in 20 Minuten weich kochen.
    - Die Oliven zufügen und offen noch 10 Minuten einkochen, bis das Fleisch am Knochen ganz durch ist. Mit dem Zitronensaft abrunden und zu den Kartoffeln reichen.
- id: tagliata-mit-rucola
  title: Tagliata mit Rucola
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 400 g Drillinge
    - 3 EL Olivenöl
    - 1/3 TL Salz
    - 350 g Rumpsteak
    - 2 Zweige Rosmarin
    - 80 g Rucola
    - 150 g Kirschtomaten
    - 1 EL Zitronensaft
    - 1/4 TL Pfeffer
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Drillinge halbieren, mit 1 EL Olivenöl und der Hälfte des Salzes mischen und 28 Minuten rösten.
    - Das Rumpsteak am Stück trocken tupfen und in einer sehr heißen Pfanne in 1 EL Öl je Seite 3 Minuten braten, nach dem Wenden den Rosmarin dazulegen. Auf einem Brett 6 Minuten ruhen lassen, es bleibt innen rosa.
    - Den Rucola und die halbierten Kirschtomaten mit dem Zitronensaft und dem übrigen Öl auf einer Platte ausbreiten.
    - Das Fleisch schräg gegen die Faser aufschneiden, darauflegen und mit dem restlichen Salz und dem Pfeffer bestreuen. Die Drillinge dazu reichen.
- id: vitello-tonnato
  title: Vitello tonnato
  servings: 4
  durationMinutes: 210
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 1 Zwiebel
    - 1 Karotte
    - 1 Stange Staudensellerie
    - 1 l Wasser
    - 150 ml Weißwein
    - 1/2 TL Salz
    - 600 g Kalbsnuss
    - 2 Eier
    - 150 g Thunfisch aus der Dose
    - 3 Sardellenfilets
    - 2 EL Kapern
    - 2 EL Zitronensaft
    - 6 EL Olivenöl
    - 700 g Drillinge
  steps:
    - Zwiebel, Karotte und Sellerie grob zerteilen und in einem engen Topf mit Wasser, Weißwein und Salz aufkochen. Die Kalbsnuss einlegen und knapp unter dem Siedepunkt 45 Minuten ziehen lassen.
    - Den Topf in kaltes Wasser stellen, bis der Sud abgekühlt ist, und das Fleisch darin 2 Stunden in den Kühlschrank geben.
    - Die Eier in 10 Minuten hart kochen und pellen. Mit dem abgetropften Thunfisch, Sardellen, der Hälfte der Kapern, Zitronensaft, Olivenöl und etwa 100 ml Sud zu einer glatten Creme mixen.
    - Die Drillinge in der Schale 20 Minuten kochen.
    - Das Fleisch hauchdünn aufschneiden, mit der Creme bestreichen und mit den übrigen Kapern bestreuen. Die warmen Drillinge dazu servieren.
- id: scaloppine-al-limone
  title: Scaloppine al limone
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 120 g Reis
    - 150 g grüne Bohnen
    - 300 g Kalbsoberschale
    - 1/3 TL Salz
    - 2 EL Reismehl
    - 3 EL Olivenöl
    - 1 Bio-Zitrone
    - 120 ml Wasser
    - 3 Zweige Petersilie
    - 1 Prise Pfeffer
  steps:
    - Den Reis nach Packungsangabe garen. Die Bohnen putzen und in einem zweiten Topf 12 Minuten kochen.
    - Die Kalbsoberschale in dünne Scheiben schneiden und zwischen Backpapier flach klopfen. Mit dem Salz würzen und hauchdünn im Reismehl wenden.
    - In 2 EL Olivenöl portionsweise je Seite 1 Minute braten und herausnehmen.
    - Die Hälfte der Zitronenschale abreiben und den Saft auspressen. Beides mit dem Wasser und dem übrigen Öl in der Pfanne 2 Minuten sprudelnd einkochen.
    - Das Fleisch 1 Minute darin wenden, bis die Sauce bindet. Mit gehackter Petersilie und Pfeffer zu Reis und Bohnen anrichten.
- id: haehnchen-in-marsala
  title: Hähnchen in Marsala
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 400 g Kartoffeln
    - 300 g Hähnchenbrustfilet
    - 1/3 TL Salz
    - 1 EL Weizenmehl
    - 2 EL Olivenöl
    - 250 g Champignons
    - 1 Schalotte
    - 100 ml Marsala
    - 100 ml Wasser
    - 10 g Butter
    - 3 Zweige Petersilie
  steps:
    - Die Kartoffeln schälen, vierteln und 20 Minuten kochen. Das Hähnchen in 1 cm dicke Scheiben schneiden, mit dem Salz würzen und mit dem Mehl bestäuben.
    - Die Scheiben in 1 EL Olivenöl je Seite 2 Minuten goldbraun braten und beiseitelegen.
    - Champignons und Schalotte in Scheiben schneiden und im übrigen Öl 6 Minuten bräunen. Den Marsala angießen, auf die Hälfte einkochen und das Wasser zufügen.
    - Das Hähnchen in der Sauce 4 Minuten sanft durchgaren. Die Butter einschwenken und alles mit gehackter Petersilie zu den Kartoffeln servieren.
- id: involtini-mit-getrockneten-tomaten
  title: Involtini mit getrockneten Tomaten
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 30 g getrocknete Tomaten
    - 1/2 Bund Basilikum
    - 15 g Pinienkerne
    - 20 g Parmesan
    - 300 g Kalbsoberschale
    - 2 EL Olivenöl
    - 80 ml Weißwein
    - 250 g Kirschtomaten
    - 450 ml Wasser
    - 1/4 TL Salz
    - 100 g Maisgrieß
  steps:
    - Die getrockneten Tomaten 10 Minuten heiß einweichen, ausdrücken und mit Basilikum, Pinienkernen und Parmesan fein hacken.
    - Die Kalbsoberschale in sechs Scheiben teilen und dünn klopfen. Mit der Füllung bestreichen, eng aufrollen und feststecken.
    - Die Röllchen im Olivenöl 4 Minuten rundum anbraten. Den Weißwein und die halbierten Kirschtomaten zugeben und zugedeckt 12 Minuten sanft schmoren.
    - Derweil das Wasser mit dem Salz zum Kochen bringen, den Maisgrieß einrühren und bei kleiner Hitze 10 Minuten quellen lassen.
    - Die Röllchen schräg halbieren und mit dem Schmorsaft auf den Maisbrei setzen.
- id: bistecca-alla-pizzaiola
  title: Bistecca alla pizzaiola
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 320 g Rinderhüfte
    - 3 EL Olivenöl
    - 2 Knoblauchzehen
    - 400 g Dosentomaten
    - 2 TL getrockneter Oregano
    - 1/4 TL Salz
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln schälen, in Spalten schneiden und in 15 Minuten gar kochen.
    - Die Rinderhüfte in vier dünne Scheiben schneiden, in 1 EL Olivenöl bei starker Hitze je Seite 45 Sekunden anbraten und herausnehmen.
    - Die Hitze senken, 1 EL Öl nachgießen und den blättrig geschnittenen Knoblauch darin hell werden lassen. Mit Tomaten, Oregano und Salz 12 Minuten einkochen.
    - Das Fleisch mit Sauce bedecken und 2 Minuten ziehen lassen, ohne dass es kocht. Die Kartoffeln im letzten Öl schwenken, mit Pfeffer würzen und dazu reichen.
- id: farinata-mit-tomatensalat
  title: Farinata mit Tomatensalat
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 150 g Kichererbsenmehl
    - 450 ml Wasser
    - 1/3 TL Salz
    - 4 EL Olivenöl
    - 1 Zweig Rosmarin
    - 400 g Tomaten
    - 1/2 rote Zwiebel
    - 2 TL Zitronensaft
    - 4 Zweige Basilikum
    - 1/4 TL Pfeffer
  steps:
    - Am Vorabend das Kichererbsenmehl mit dem Wasser klümpchenfrei verquirlen und abgedeckt über Nacht im Kühlschrank quellen lassen.
    - Den Backofen mit einer ofenfesten Pfanne von 30 cm auf 250 °C Ober-/Unterhitze vorheizen. Den Schaum von der Masse schöpfen und zwei Drittel vom Salz einrühren.
    - In die heiße Pfanne 3 EL Olivenöl geben, die dünnflüssige Masse hineingießen und mit Rosmarinnadeln bestreuen. Etwa 22 Minuten backen, bis sie fest und goldfleckig ist.
    - Tomaten und Zwiebel in dünne Scheiben schneiden und mit Zitronensaft, Basilikum und dem übrigen Öl und Salz anmachen.
    - Die Farinata 5 Minuten abkühlen lassen, mit dem Pfeffer bestreuen und in Stücken zu den Tomaten essen.
- id: panzanella
  title: Panzanella
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian, salad]
  ingredients:
    - 500 g Tomaten
    - 1 Prise Salz
    - 1 rote Zwiebel
    - 2 EL Rotweinessig
    - 180 g Ciabatta
    - 4 EL Olivenöl
    - 1/2 Gurke
    - 1 Prise Pfeffer
    - 1/2 Bund Basilikum
  steps:
    - Die Tomaten in Stücke schneiden und mit dem Salz 10 Minuten Saft ziehen lassen. Die Zwiebel fein hobeln und so lange im Essig marinieren.
    - Das Ciabatta, gern vom Vortag, in Brocken reißen und in einer Pfanne in 1 EL Olivenöl 5 Minuten rösten.
    - Die Gurke längs halbieren und in Scheiben schneiden. Mit Tomaten, Zwiebel samt Essig, dem übrigen Öl, Pfeffer und den Brocken gründlich vermengen.
    - Alles 20 Minuten durchziehen lassen, bis die Krume saftig ist, und zuletzt das Basilikum hineinzupfen.
- id: toskanische-gnudi
  title: Toskanische Gnudi
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 400 g Blattspinat
    - 220 g Ricotta
    - 1 Ei
    - 35 g Parmesan
    - 80 g Weizenmehl
    - 1/4 TL Salz
    - 1 Prise Muskat
    - 20 g Butter
    - 8 Salbeiblätter
  steps:
    - Den Spinat in einem geschlossenen Topf 3 Minuten dämpfen, abkühlen lassen, in einem Tuch so trocken wie möglich wringen und fein hacken. Den Ricotta auf Küchenpapier abtropfen lassen.
    - Beides mit Ei, 25 g geriebenem Parmesan, 50 g Mehl, Salz und Muskat vermengen und 15 Minuten kalt stellen.
    - Etwa 14 Kugeln formen und im übrigen Mehl rollen. In nur leicht siedendem Wasser 5 Minuten ziehen lassen, bis sie oben schwimmen und sich fest anfühlen.
    - Die Butter mit dem Salbei aufschäumen. Die Gnudi hineinheben, mit der Butter beschöpfen und mit dem restlichen Parmesan servieren.
- id: arancini-aus-dem-ofen
  title: Arancini aus dem Ofen
  servings: 4
  durationMinutes: 120
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 1 Zwiebel
    - 4 EL Olivenöl
    - 280 g Risottoreis
    - 720 ml Wasser
    - 1 Prise Safran
    - 3/4 TL Salz
    - 120 g Erbsen
    - 40 g Parmesan
    - 90 g Semmelbrösel
    - 125 g Mozzarella
    - 2 Eier
    - 400 g passierte Tomaten
    - 1 TL getrockneter Oregano
  steps:
    - Die gewürfelte Zwiebel in 1 EL Olivenöl andünsten. Reis, Wasser, Safran und 1/2 TL Salz zugeben und unter gelegentlichem Rühren 18 Minuten kochen, bis alle Flüssigkeit aufgesogen ist. Die Erbsen die letzten 5 Minuten mitgaren.
    - Den geriebenen Parmesan einrühren. Den Reis flach ausstreichen, kurz ausdampfen lassen und 40 Minuten kalt stellen.
    - Die Semmelbrösel in 2 EL Öl goldgelb rösten, den Mozzarella in 12 Würfel schneiden. Den Backofen auf 220 °C Ober-/Unterhitze vorheizen.
    - Ein Ei unter den Reis mischen und mit feuchten Händen 12 feste Kugeln mit je einem Würfel in der Mitte formen. Im zweiten, verquirlten Ei und dann in den Bröseln wälzen.
    - Auf Backpapier 22 Minuten knusprig backen. Inzwischen die Tomaten mit Oregano und dem übrigen Öl und Salz einköcheln und zum Eintunken dazustellen.
- id: dorade-all-acqua-pazza
  title: Dorade all'acqua pazza
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 2 Doraden
    - 1/4 TL Salz
    - 1/2 Bund Petersilie
    - 2 Knoblauchzehen
    - 3 EL Olivenöl
    - 1 Prise Chiliflocken
    - 300 g Kirschtomaten
    - 80 ml Weißwein
    - 200 ml Wasser
  steps:
    - Die Kartoffeln schälen, in dicke Scheiben schneiden und 15 Minuten kochen. Die geschuppten und ausgenommenen Doraden abspülen, innen mit dem Salz würzen und mit den Stielen der Petersilie füllen.
    - Den Knoblauch in Scheiben mit den Chiliflocken in einer großen Pfanne im Olivenöl erwärmen. Die halbierten Kirschtomaten, Weißwein und Wasser zugeben und 5 Minuten kochen.
    - Die Fische einlegen und zugedeckt 15 bis 18 Minuten leise garen, dabei mehrmals mit Sud begießen. Sie sind fertig, wenn sich die Rückenflosse leicht herausziehen lässt.
    - Die Doraden auf Teller heben. Den Sud mit den Kartoffeln 3 Minuten einkochen, die gehackten Petersilienblätter einrühren und rundherum verteilen.
- id: kabeljau-alla-livornese
  title: Kabeljau alla livornese
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 450 g Drillinge
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 3 EL Olivenöl
    - 400 g Dosentomaten
    - 40 g schwarze Oliven
    - 1 EL Kapern
    - 1 Prise Chiliflocken
    - 350 g Kabeljaufilet
    - 1 Prise Salz
    - 4 Zweige Petersilie
  steps:
    - Die Drillinge waschen und ungeschält in 20 Minuten gar kochen.
    - Zwiebel und Knoblauch in feine Streifen schneiden und in 2 EL Olivenöl goldgelb dünsten. Tomaten, Oliven, Kapern und Chiliflocken zufügen und offen 12 Minuten köcheln lassen.
    - Den Kabeljau in breite Stücke schneiden, mit dem Salz würzen und in die Sauce betten. Zugedeckt bei kleiner Hitze 8 Minuten garen, ohne ihn zu wenden, bis er innen weiß ist.
    - Mit dem restlichen Öl und der gehackten Petersilie vollenden und mit den Drillingen in der Pfanne auftragen.
- id: piadina-mit-grillgemuese
  title: Piadina mit Grillgemüse
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [italian, sandwich]
  ingredients:
    - 180 g Weizenmehl
    - 1/2 TL Backpulver
    - 1/2 TL Salz
    - 4 EL Olivenöl
    - 90 ml Wasser
    - 1 Zucchini
    - 1/2 Aubergine
    - 1 rote Paprika
    - 1 Knoblauchzehe
    - 1 EL Balsamico
    - 40 g Rucola
  steps:
    - Mehl, Backpulver und die Hälfte des Salzes mit 2 EL Olivenöl und dem Wasser geschmeidig kneten. Zwei Kugeln formen und zugedeckt 25 Minuten ruhen lassen.
    - Zucchini und Aubergine in dünne Scheiben, die Paprika in breite Streifen schneiden. Mit 1 EL Öl bepinseln und in der Grillpfanne portionsweise je Seite 4 Minuten braten.
    - Den Knoblauch pressen, mit Balsamico und dem übrigen Öl und Salz verrühren und das heiße Gemüse darin wenden.
    - Die Kugeln 2 bis 3 mm dünn ausrollen und in einer trockenen, heißen Pfanne je Seite 2 Minuten backen, bis sie braune Tupfen haben.
    - Die Fladen noch warm mit Gemüse und Rucola belegen und zusammenklappen.
- id: roemische-artischocken-mit-kartoffeln
  title: Römische Artischocken mit Kartoffeln
  servings: 2
  durationMinutes: 65
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 4 Artischocken
    - 1/2 Zitrone
    - 2 Knoblauchzehen
    - 4 Zweige Minze
    - 1/2 Bund Petersilie
    - 1/3 TL Salz
    - 1 Prise Pfeffer
    - 500 g festkochende Kartoffeln
    - 4 EL Olivenöl
    - 300 ml Wasser
  steps:
    - Von den Artischocken die harten Blätter abbrechen, bis die hellen erscheinen, und das obere Drittel abschneiden. Die Stiele kürzen und schälen, das Heu herauskratzen und alle Schnittstellen mit der Zitrone einreiben.
    - Knoblauch, Minze und Petersilie hacken, mit der Hälfte des Salzes und dem Pfeffer mischen und zwischen die Blätter drücken.
    - Die Artischocken kopfüber in einen engen Topf stellen. Die Kartoffeln schälen, vierteln, in die Lücken stecken und mit dem übrigen Salz bestreuen.
    - Olivenöl und Wasser angießen und fest zugedeckt 30 bis 35 Minuten schmoren, bis ein Messer mühelos in die Böden dringt.
    - Den Sud offen 5 Minuten einkochen und beim Anrichten darüberlöffeln.
- id: friaulischer-frico
  title: Friaulischer Frico
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 450 g Kartoffeln
    - 1 Zwiebel
    - 2 EL Olivenöl
    - 140 g Montasio
    - 1 Prise Pfeffer
    - 150 g Radicchio
    - 1 EL Rotweinessig
    - 1 Prise Salz
  steps:
    - Die Kartoffeln schälen und grob raspeln. Die Zwiebel in feine Streifen schneiden und in einer kleinen beschichteten Pfanne in 1 EL Olivenöl glasig dünsten.
    - Die Kartoffeln zugeben und bei mittlerer Hitze unter Wenden 15 Minuten garen, bis sie weich sind.
    - Den Montasio raspeln und mit dem Pfeffer unterrühren, bis er geschmolzen ist. Die Masse flach drücken und 7 Minuten braten, bis sich eine braune Kruste gebildet hat.
    - Mithilfe eines Tellers wenden und die zweite Seite 6 Minuten bräunen.
    - Den Radicchio fein schneiden, mit Essig, Salz und dem übrigen Öl anmachen und zum heißen Frico essen.
- id: italienischer-reissalat
  title: Italienischer Reissalat
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian, salad]
  ingredients:
    - 130 g Parboiled-Reis
    - 80 g Erbsen
    - 2 Eier
    - 1 gelbe Paprika
    - 150 g Kirschtomaten
    - 30 g grüne Oliven
    - 2 EL Olivenöl
    - 2 EL Zitronensaft
    - 1 Prise Salz
    - 130 g Thunfisch aus der Dose
    - 2 TL Kapern
    - 4 Zweige Basilikum
  steps:
    - Den Reis in reichlich Wasser nach Packungsangabe kochen, die Erbsen 4 Minuten vor Schluss zugeben. Im Sieb kalt abbrausen und gut abtropfen lassen.
    - Die Eier in 9 Minuten hart kochen, abschrecken und vierteln. Die Paprika klein würfeln, Kirschtomaten und Oliven in Scheiben schneiden.
    - Olivenöl, Zitronensaft und Salz in einer Schüssel verschlagen. Reis, Gemüse, den abgetropften Thunfisch und die Kapern darin locker mischen.
    - Im Kühlschrank 15 Minuten durchziehen lassen, dann mit den Eiern und dem Basilikum belegen.
- id: umbrische-linsen-mit-roestbrot
  title: Umbrische Linsen mit Röstbrot
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 1 Zwiebel
    - 1 Karotte
    - 1 Stange Staudensellerie
    - 3 EL Olivenöl
    - 160 g Berglinsen
    - 600 ml Wasser
    - 4 Salbeiblätter
    - 150 g passierte Tomaten
    - 1/3 TL Salz
    - 100 g Ciabatta
    - 1 Knoblauchzehe
  steps:
    - Zwiebel, Karotte und Sellerie linsenklein würfeln und in 1 EL Olivenöl 5 Minuten anschwitzen.
    - Die Linsen verlesen, abspülen und mit Wasser und Salbei zugeben. Halb zugedeckt 25 Minuten köcheln lassen.
    - Tomaten und Salz einrühren und offen 10 Minuten weitergaren, bis die Linsen weich sind und nur noch wenig Sud übrig ist.
    - Das Ciabatta in Scheiben rösten und mit der halbierten Knoblauchzehe abreiben. Die Linsen darüberschöpfen und mit dem restlichen Öl beträufeln.
- id: graupenrisotto-mit-roter-bete
  title: Graupenrisotto mit Roter Bete
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 300 g Rote Bete
    - 2 Schalotten
    - 2 EL Olivenöl
    - 160 g Perlgraupen
    - 3 Zweige Thymian
    - 400 ml Gemüsebrühe
    - 300 ml Wasser
    - 25 g Haselnüsse
    - 1 EL Cashewmus
    - 1 EL Balsamico
    - 1 Prise Pfeffer
  steps:
    - Die Rote Bete schälen, zur Hälfte raspeln und zur Hälfte klein würfeln. Die Schalotten hacken und im Olivenöl glasig werden lassen.
    - Graupen, Rote Bete und Thymianblättchen 2 Minuten mitdünsten und mit der Brühe aufgießen.
    - Bei kleiner Hitze etwa 30 Minuten köcheln lassen, ab und zu rühren und das Wasser nach und nach ergänzen, bis die Graupen weich, aber noch kernig sind.
    - Die Haselnüsse trocken rösten und hacken. Cashewmus, Balsamico und Pfeffer unter die Graupen schlagen und die Nüsse darüberstreuen.
- id: fritto-misto
  title: Fritto misto
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 200 g Tintenfischtuben
    - 150 g geschälte Garnelen
    - 100 g frische Sardinenfilets
    - 1 Zucchini
    - 600 ml Rapsöl zum Frittieren
    - 80 g Hartweizenmehl
    - 1 Prise Salz
    - 50 g Rucola
    - 1 Zitrone
  steps:
    - Den Tintenfisch in Ringe und die Zucchini in dünne Stäbchen schneiden. Zusammen mit Garnelen und Sardinen auf Küchenpapier trocknen.
    - Das Rapsöl in einem hohen Topf auf 180 °C erhitzen. An einem Holzstiel sollen sofort Bläschen aufsteigen.
    - Immer nur eine Handvoll im Mehl wälzen, in einem Sieb abschütteln und hellgolden frittieren. Die Zucchini braucht 3 Minuten, alles andere etwa 2 Minuten.
    - Auf Küchenpapier entfetten, mit dem Salz bestreuen und sofort mit dem Rucola und der geviertelten Zitrone servieren.
- id: sfincione
  title: Sfincione
  servings: 4
  durationMinutes: 180
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 250 g Weizenmehl
    - 150 g Hartweizenmehl
    - 1 TL Trockenhefe
    - 1 TL Salz
    - 300 ml Wasser
    - 400 g Zwiebeln
    - 6 EL Olivenöl
    - 500 g passierte Tomaten
    - 1 EL Kapern
    - 50 g Semmelbrösel
    - 2 TL getrockneter Oregano
  steps:
    - Weizenmehl, Hartweizenmehl, Hefe und 3/4 TL Salz mit dem lauwarmen Wasser 8 Minuten zu einem klebrigen Teig verarbeiten. Zugedeckt 90 Minuten gehen lassen.
    - Die Zwiebeln in Streifen schneiden und in 2 EL Olivenöl 15 Minuten weich schmoren. Mit Tomaten, gehackten Kapern und dem übrigen Salz 20 Minuten einkochen und abkühlen lassen.
    - Eine Form von 25 mal 35 cm mit 2 EL Öl ausstreichen, den Teig hineindrücken und nochmals 45 Minuten aufgehen lassen. Den Backofen auf 230 °C Ober-/Unterhitze vorheizen.
    - Die Sauce behutsam aufstreichen. Die Semmelbrösel mit Oregano und dem restlichen Öl verreiben und darüberstreuen.
    - Auf der unteren Schiene 25 Minuten backen, bis der Boden goldbraun und die Krume locker ist.
- id: vignarola-roemisches-fruehlingsgemuese
  title: Vignarola – römisches Frühlingsgemüse
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 2 Artischocken
    - 2 EL Zitronensaft
    - 250 g Frühkartoffeln
    - 4 Frühlingszwiebeln
    - 4 EL Olivenöl
    - 250 ml Wasser
    - 1/3 TL Salz
    - 200 g dicke Bohnen
    - 200 g Erbsen
    - 150 g Römersalat
    - 3 Zweige Minze
  steps:
    - Die Artischocken bis auf die zarten Herzen putzen, das Heu entfernen, in Spalten schneiden und sofort im Zitronensaft wenden. Die Kartoffeln bürsten und klein würfeln.
    - Die Frühlingszwiebeln in Stücke schneiden und in 3 EL Olivenöl andünsten. Artischocken, Kartoffeln, Wasser und Salz zugeben und zugedeckt 8 Minuten schmoren.
    - Die Bohnen zufügen, nach 6 Minuten die Erbsen, und alles weitere 5 Minuten garen.
    - Den Römersalat in breiten Streifen unterheben und 2 Minuten zusammenfallen lassen. Mit Minzblättern und dem übrigen Öl lauwarm servieren.
- id: scarpaccia-duenner-zucchinikuchen
  title: Scarpaccia – dünner Zucchinikuchen
  servings: 2
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 500 g Zucchini
    - 1 rote Zwiebel
    - 1/3 TL Salz
    - 80 ml Wasser
    - 120 g Weizenmehl
    - 40 g Maisgrieß
    - 4 EL Olivenöl
    - 1 Zweig Rosmarin
    - 1/4 TL Pfeffer
  steps:
    - Zucchini und Zwiebel sehr dünn hobeln, mit dem Salz mischen und mit einem Teller beschwert 40 Minuten stehen lassen.
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Das Gemüse über einer Schüssel ausdrücken und den Saft mit dem Wasser auf etwa 180 ml ergänzen.
    - Mehl, 30 g Maisgrieß, 2 EL Olivenöl, gehackten Rosmarin und Pfeffer einrühren und das Gemüse unterheben.
    - Backpapier auf einem Blech mit 1 EL Öl bestreichen und die Masse höchstens 7 mm dick darauf verteilen. Den übrigen Maisgrieß und das letzte Öl darübergeben.
    - Etwa 40 Minuten backen, bis die Ränder dunkel und knusprig sind, und in Rechtecke schneiden.
- id: mozzarella-in-carrozza
  title: Mozzarella in carrozza
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, sandwich]
  ingredients:
    - 125 g Mozzarella
    - 4 Scheiben Toastbrot
    - 2 Eier
    - 2 EL Milch
    - 1 Prise Pfeffer
    - 2 EL Weizenmehl
    - 30 g Semmelbrösel
    - 3 EL Olivenöl
    - 350 g Tomaten
    - 1 EL Balsamico
    - 3 Zweige Basilikum
  steps:
    - Den Mozzarella in Scheiben schneiden und zwischen Küchenpapier trocken pressen. Das Toastbrot entrinden.
    - Den Mozzarella mit etwas Abstand zum Rand zwischen je zwei Brotscheiben legen, fest zusammendrücken und diagonal halbieren.
    - Die Eier mit Milch und Pfeffer verquirlen. Die Dreiecke in Mehl, Ei und Semmelbröseln wenden und dabei besonders die Kanten verschließen.
    - Im Olivenöl bei mittlerer Hitze je Seite 3 Minuten goldbraun braten und kurz auf die Kanten stellen.
    - Die Tomaten aufschneiden, mit Balsamico und Basilikum anrichten und die Dreiecke heiß dazu essen.
- id: salsiccia-mit-weintrauben
  title: Salsiccia mit Weintrauben
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 400 g Kartoffeln
    - 1 TL Fenchelsamen
    - 1 Knoblauchzehe
    - 250 g Schweinehackfleisch
    - 1/2 TL Salz
    - 1/4 TL Pfeffer
    - 1 EL Olivenöl
    - 1 rote Zwiebel
    - 250 g Weintrauben
    - 1 Zweig Rosmarin
    - 60 ml Wasser
    - 2 TL Zitronensaft
  steps:
    - Die Kartoffeln schälen, halbieren und in 20 Minuten weich kochen.
    - Für die Salsiccia Fenchelsamen und Knoblauch mörsern und mit dem gut gekühlten Hackfleisch, Salz und Pfeffer 3 Minuten kneten, bis die Masse klebt. Sechs daumendicke Rollen formen.
    - Die Rollen im Olivenöl 6 Minuten rundum bräunen. Die Zwiebel in Spalten schneiden und 3 Minuten mitbraten.
    - Trauben, Rosmarin und Wasser zugeben und zugedeckt 10 Minuten schmoren, bis die Früchte platzen und das Fleisch durchgegart ist.
    - Einige Trauben im Bratensaft zerdrücken, den Zitronensaft einrühren und alles über die grob zerstampften Kartoffeln geben.
- id: arrosticini-mit-fenchelsalat
  title: Arrosticini mit Fenchelsalat
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 400 g Drillinge
    - 320 g Lammschulter
    - 1 Fenchelknolle
    - 2 EL Zitronensaft
    - 2 EL Olivenöl
    - 1/3 TL Salz
    - 40 g Rucola
    - 1 Zweig Rosmarin
  steps:
    - Zwölf Holzspieße wässern. Die Drillinge 18 Minuten kochen und halbieren.
    - Die Lammschulter in gut 1 cm kleine Würfel schneiden und dicht aufspießen, dabei magere und fette Stücke abwechseln.
    - Den Fenchel papierdünn hobeln, mit Zitronensaft, 1 EL Olivenöl und einem Drittel vom Salz durchkneten und den Rucola untermischen.
    - Die Spieße in einer sehr heißen Grillpfanne 5 bis 6 Minuten unter Drehen bräunen. Den Rosmarin als Pinsel benutzen und sie damit mit dem übrigen Öl bestreichen.
    - Die Drillinge 3 Minuten im Bratfett rösten, mit den Spießen anrichten und mit dem restlichen Salz bestreuen. Den Fenchel dazu reichen.
