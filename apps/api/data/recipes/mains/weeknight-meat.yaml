- id: putengeschnetzeltes-in-lauch-frischkaese-sauce
  title: Putengeschnetzeltes in Lauch-Frischkäse-Sauce
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 130 g Langkornreis
    - 300 g Putenbrustfilet
    - 300 g Lauch
    - 1 EL Rapsöl
    - 1/4 TL Salz
    - 150 ml Wasser
    - 60 g Frischkäse
    - 1 Prise Muskat
    - 2 Prisen Pfeffer
    - 1 TL Zitronensaft
  steps:
    - Den Reis 18 Minuten kochen. Inzwischen die Putenbrust in fingerdicke Streifen schneiden, den Lauch längs aufschlitzen, gründlich waschen und in Ringe schneiden.
    - Das Fleisch im Öl bei starker Hitze 3 Minuten anbraten, mit dem Salz würzen und auf einen Teller geben.
    - Den Lauch im Bratfett 3 Minuten andünsten, das Wasser angießen und den Frischkäse darin glatt rühren.
    - Die Streifen zurück in die Pfanne geben und 5 Minuten leise köcheln lassen, bis sie durchgegart sind. Mit Muskat, Pfeffer und Zitronensaft abschmecken und zum Reis servieren.
- id: zwiebelfleisch-aus-der-pfanne
  title: Zwiebelfleisch aus der Pfanne
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g Kartoffeln
    - 3 Zwiebeln
    - 300 g Schweinerücken
    - 2 EL Rapsöl
    - 1/3 TL Salz
    - 1 TL Tomatenmark
    - 1 TL getrockneter Majoran
    - 200 ml Wasser
    - 1 TL Kartoffelstärke
    - 2 Prisen Pfeffer
  steps:
    - Die Kartoffeln schälen, vierteln und 20 Minuten kochen. Die Zwiebeln in halbe Ringe und den Schweinerücken in dünne Scheibchen schneiden.
    - Das Fleisch in 1 EL Öl bei starker Hitze 3 Minuten bräunen und herausnehmen. Die Zwiebeln mit dem übrigen Öl und dem Salz bei mittlerer Hitze 12 Minuten braten, bis sie weich und goldbraun sind.
    - Tomatenmark und Majoran kurz mitrösten. Die Stärke im kalten Wasser auflösen, angießen und unter Rühren aufkochen.
    - Das Fleisch samt Saft 3 Minuten in den Zwiebeln gar ziehen lassen, kräftig mit Pfeffer würzen und mit den Kartoffeln anrichten.
- id: paprikaschnitzel-mit-reis
  title: Paprikaschnitzel mit Reis
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 130 g Langkornreis
    - 2 rote Paprika
    - 1 Zwiebel
    - 300 g Schweinerücken
    - 1/4 TL Salz
    - 2 EL Rapsöl
    - 2 TL Paprikapulver
    - 200 g passierte Tomaten
    - 80 ml Wasser
    - 1 Prise Zucker
  steps:
    - Den Reis 18 Minuten kochen. Paprika und Zwiebel in schmale Streifen schneiden.
    - Den Schweinerücken in 4 Scheiben schneiden und flach klopfen, mit der Hälfte des Salzes würzen und im heißen Öl pro Seite 2 Minuten braten. Aus der Pfanne nehmen.
    - Das Gemüse im Bratfett 4 Minuten anbraten und mit dem Paprikapulver bestäuben. Sofort Tomaten, Wasser, Zucker und das übrige Salz zugeben und 8 Minuten köcheln lassen.
    - Das Fleisch in die Sauce legen und 3 Minuten darin fertig garen. Mit dem Reis auf den Tisch bringen.
- id: muenchner-schnitzel-in-meerrettichpanade
  title: Münchner Schnitzel in Meerrettichpanade
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 300 g Schweineschnitzel
    - 1/4 TL Salz
    - 1 EL süßer Senf
    - 20 g Meerrettich
    - 25 g Weizenmehl
    - 1 Ei
    - 70 g Semmelbrösel
    - 4 EL Rapsöl
    - 100 g Feldsalat
    - 8 Radieschen
    - 1 EL Apfelessig
  steps:
    - Die Schnitzel 5 mm dünn klopfen und mit dem Salz bestreuen. Den Meerrettich fein reiben, mit dem Senf mischen und beide Seiten damit bestreichen.
    - Das Fleisch vorsichtig im Mehl wenden, durch das verquirlte Ei ziehen und mit den Semmelbröseln panieren.
    - In einer großen Pfanne 3 EL Öl erhitzen und die Schnitzel bei mittlerer Hitze pro Seite 3 bis 4 Minuten goldbraun braten. Auf Küchenpapier abtropfen lassen.
    - Den Feldsalat waschen, die Radieschen hobeln und beides mit dem Essig und dem restlichen Öl anmachen. Zu den Schnitzeln reichen.
- id: panierte-jagdwurst-mit-tomatennudeln
  title: Panierte Jagdwurst mit Tomatennudeln
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 1 EL Tomatenmark
    - 300 g passierte Tomaten
    - 1/2 TL Zucker
    - 1 TL Paprikapulver
    - 150 g Hartweizennudeln
    - 140 g Jagdwurst
    - 1 EL Weizenmehl
    - 1 Ei
    - 30 g Semmelbrösel
  steps:
    - Die Zwiebel fein würfeln und in 1 TL Öl glasig dünsten. Tomatenmark, Tomaten, Zucker und Paprikapulver einrühren und 12 Minuten köcheln lassen.
    - Währenddessen die Nudeln in etwa 10 Minuten bissfest kochen.
    - Die Jagdwurst häuten und in 2 dicke Scheiben schneiden. Nacheinander in Mehl, verschlagenem Ei und Semmelbröseln wenden.
    - Die Scheiben im übrigen Öl pro Seite 3 Minuten knusprig braten. Die Nudeln mit der Sauce mischen und die Wurst obenauf legen, damit die Kruste trocken bleibt.
- id: harzer-gehacktesstippe
  title: Harzer Gehacktesstippe
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g mehligkochende Kartoffeln
    - 2 Zwiebeln
    - 1 TL Rapsöl
    - 220 g gemischtes Hackfleisch
    - 1 EL Weizenmehl
    - 300 ml Wasser
    - 1 TL Senf
    - 1/4 TL Salz
    - 2 Prisen Pfeffer
    - 100 ml Milch
    - 2 Gewürzgurken
  steps:
    - Die Kartoffeln schälen, klein schneiden und in 18 Minuten weich kochen. Die Zwiebeln würfeln.
    - Das Hackfleisch im Öl 6 Minuten krümelig und dunkel braten, denn der Bratsatz gibt der Stippe ihre Farbe. Die Zwiebeln 3 Minuten mitbraten.
    - Das Mehl darüberstäuben, kurz anrösten und das Wasser nach und nach einrühren. Mit Senf, Pfeffer und der Hälfte des Salzes 8 Minuten sämig kochen.
    - Die Kartoffeln abgießen und mit der Milch und dem übrigen Salz stampfen. Eine Mulde hineindrücken, die Stippe einfüllen und die Gewürzgurken dazulegen.
- id: kohlrabieintopf-mit-rinderhack
  title: Kohlrabieintopf mit Rinderhack
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 500 g Kohlrabi
    - 400 g Kartoffeln
    - 1 Zwiebel
    - 1 EL Rapsöl
    - 220 g Rinderhackfleisch
    - 600 ml Wasser
    - 1/3 TL Salz
    - 1 Lorbeerblatt
    - 1 Prise Muskat
    - 1/2 Bund Petersilie
  steps:
    - Kohlrabi und Kartoffeln schälen und 1,5 cm groß würfeln, die zarten Kohlrabiblätter aufheben. Die Zwiebel hacken.
    - Das Hackfleisch mit der Zwiebel im Öl 5 Minuten kräftig anbraten.
    - Die Gemüsewürfel, Wasser, Salz und Lorbeerblatt zugeben und zugedeckt 15 Minuten köcheln lassen.
    - Das Lorbeerblatt entfernen und einen Teil der Kartoffeln am Topfrand zerdrücken, sodass der Eintopf leicht bindet. Mit Muskat würzen und die gehackten Blätter mit der Petersilie unterrühren.
- id: deutsches-beefsteak-mit-bohnensalat
  title: Deutsches Beefsteak mit Bohnensalat
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g kleine Kartoffeln
    - 350 g grüne Bohnen
    - 1 Zwiebel
    - 2 EL Zitronensaft
    - 3 EL Rapsöl
    - 1/2 TL getrocknetes Bohnenkraut
    - 1/3 TL Salz
    - 280 g mageres Rinderhackfleisch
    - 1 TL Kartoffelstärke
    - 2 EL Wasser
    - 2 Prisen Pfeffer
  steps:
    - Die Kartoffeln in der Schale 20 Minuten kochen. Die Bohnen putzen, halbieren und in einem zweiten Topf 12 Minuten garen.
    - Die Zwiebel sehr fein würfeln. Die Hälfte mit Zitronensaft, 2 EL Öl, Bohnenkraut und der Hälfte des Salzes verrühren und die abgegossenen Bohnen noch heiß darin wenden.
    - Das Hackfleisch mit Stärke, Wasser, Pfeffer sowie dem Rest von Zwiebel und Salz kneten, bis es bindet. Daraus 2 flache Ovale formen und mit dem Messerrücken ein Gitter eindrücken.
    - Im übrigen Öl bei mittlerer Hitze pro Seite 5 Minuten durchbraten. Mit dem lauwarmen Salat und den Kartoffeln servieren.
- id: rosenkohl-bratwurst-pfanne
  title: Rosenkohl-Bratwurst-Pfanne
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g Rosenkohl
    - 350 g festkochende Kartoffeln
    - 180 g Bratwurst
    - 1 TL Rapsöl
    - 1 rote Zwiebel
    - 80 ml Apfelsaft
    - 1 TL Senf
    - 2 Prisen Pfeffer
  steps:
    - Den Rosenkohl putzen und halbieren, die Kartoffeln schälen und 2 cm groß würfeln. Zusammen 8 Minuten vorkochen und gut ausdampfen lassen.
    - Inzwischen die Bratwurst in kleinen Klößchen aus der Haut drücken und im Öl 5 Minuten rundum bräunen.
    - Die Zwiebel in Spalten schneiden, mit Kohl und Kartoffeln in die Pfanne geben und 8 Minuten braten, bis alles Farbe hat und die Klößchen durchgegart sind.
    - Den Apfelsaft mit dem Senf verrühren, darübergießen und fast ganz einkochen lassen. Mit Pfeffer würzen.
- id: schinkenroellchen-mit-gemuesequark-und-bauernbrot
  title: Schinkenröllchen mit Gemüsequark und Bauernbrot
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Karotte
    - 100 g Salatgurke
    - 1/2 Bund Schnittlauch
    - 200 g Magerquark
    - 1 EL Leinöl
    - 2 Prisen Pfeffer
    - 120 g Kochschinken
    - 2 Tomaten
    - 4 Scheiben Bauernbrot
  steps:
    - Die Karotte fein raspeln. Die Gurke entkernen und winzig würfeln, den Schnittlauch in Röllchen schneiden.
    - Den Quark mit Leinöl und Pfeffer glatt rühren und das Gemüse mit dem Schnittlauch untermischen.
    - Die Schinkenscheiben auslegen, je einen gehäuften Löffel Füllung auf das untere Drittel setzen und den Schinken aufrollen.
    - Das Brot mit dem übrigen Quark bestreichen, halbieren und mit den Röllchen und den geachtelten Tomaten auf Brettchen anrichten.
- id: roastbeefstulle-mit-selleriesalat
  title: Roastbeefstulle mit Selleriesalat
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german, sandwich]
  ingredients:
    - 250 g Knollensellerie
    - 1 Apfel
    - 1 EL Zitronensaft
    - 120 g Naturjoghurt
    - 2 TL Senf
    - 1 EL Rapsöl
    - 4 Scheiben Roggenbrot
    - 120 g Roastbeef-Aufschnitt
    - 2 Prisen Pfeffer
    - 2 EL Kresse
  steps:
    - Den Sellerie schälen, mit dem Apfel fein raspeln und mit dem Zitronensaft 1 Minute kräftig durchkneten, damit er mürbe wird.
    - Joghurt, Senf und Öl verrühren. Die Brote dünn damit bestreichen, den Rest unter die Raspel mischen und 5 Minuten ziehen lassen.
    - Etwas Salat auf jede Scheibe häufen und das Roastbeef in lockeren Wellen darauflegen.
    - Mit Pfeffer und Kresse bestreuen und den übrigen Salat dazu essen.
- id: leichter-fleischsalat-mit-roggenbroetchen
  title: Leichter Fleischsalat mit Roggenbrötchen
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 120 g Geflügellyoner
    - 60 g Gewürzgurken
    - 150 g Kohlrabi
    - 1 Schalotte
    - 120 g Naturjoghurt
    - 1 EL Mayonnaise
    - 1 TL Apfelessig
    - 2 Prisen Pfeffer
    - 3 Zweige Dill
    - 2 Roggenbrötchen
  steps:
    - Die Lyoner, die Gewürzgurken und den geschälten Kohlrabi in streichholzdünne Streifen schneiden. Die Schalotte fein würfeln.
    - Den Joghurt mit Mayonnaise, Essig, Pfeffer und gehacktem Dill verrühren.
    - Alles mischen und 10 Minuten im Kühlschrank durchziehen lassen. Die Brötchen aufschneiden und den Salat erst am Tisch daraufgeben.
- id: leberwurstbrote-mit-moehrenrohkost
  title: Leberwurstbrote mit Möhrenrohkost
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [german, sandwich]
  ingredients:
    - 4 Karotten
    - 1 Orange
    - 1 TL Rapsöl
    - 1 EL Sonnenblumenkerne
    - 4 Scheiben Vollkornbrot
    - 80 g Leberwurst
    - 1/2 rote Zwiebel
    - 1 Prise getrockneter Majoran
  steps:
    - Die Karotten schälen und grob raspeln. Eine Hälfte der Orange auspressen, die andere schälen und würfeln. Beides mit dem Öl unter die Karotten mischen.
    - Die Sonnenblumenkerne in einer trockenen Pfanne 2 Minuten rösten und über die Rohkost streuen.
    - Die Brote mit der Leberwurst bestreichen, mit der hauchdünn gehobelten Zwiebel belegen und den Majoran zwischen den Fingern darüberreiben.
- id: ueberbackene-hackbroetchen
  title: Überbackene Hackbrötchen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, sandwich]
  ingredients:
    - 2 Weizenbrötchen
    - 2 EL Milch
    - 1 Frühlingszwiebel
    - 1 rote Paprika
    - 200 g mageres Rinderhackfleisch
    - 1 EL Tomatenmark
    - 1 TL Senf
    - 2 Prisen Pfeffer
    - 40 g Gouda
    - 1/2 Salatgurke
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Brötchen halbieren, etwas aushöhlen und die zerzupfte Krume mit der Milch tränken.
    - Die Frühlingszwiebel und ein Viertel der Paprika fein hacken und mit Hackfleisch, Krume, Tomatenmark, Senf und Pfeffer verkneten.
    - Die Masse flach bis an den Rand auf die Hälften streichen und 14 Minuten backen. Den Gouda darüberreiben und weitere 6 Minuten backen, bis das Fleisch auch in der Mitte durchgegart ist.
    - Die Gurke und die übrige Paprika in Stifte schneiden und dazu knabbern.
- id: buendnerfleisch-teller-mit-birne-und-nuessen
  title: Bündnerfleisch-Teller mit Birne und Nüssen
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 30 g Walnüsse
    - 1 Fenchelknolle
    - 1 Birne
    - 1 EL Zitronensaft
    - 1 EL Rapsöl
    - 70 g Bündnerfleisch
    - 20 g Sbrinz
    - 2 Prisen Pfeffer
    - 2 Scheiben Roggenbrot
  steps:
    - Die Walnüsse grob zerbrechen und ohne Fett 3 Minuten rösten, bis sie duften.
    - Den Fenchel hauchdünn hobeln, die Birne in schmale Spalten schneiden und beides in Zitronensaft und Öl wenden.
    - Das Bündnerfleisch auf 2 Tellern ausbreiten und die Rohkost in die Mitte setzen. Den Sbrinz darüberhobeln, mit Nüssen und Pfeffer bestreuen und das Brot dazulegen.
- id: pariser-schnitzel-mit-erbsenreis
  title: Pariser Schnitzel mit Erbsenreis
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 120 g Langkornreis
    - 150 g TK-Erbsen
    - 260 g Kalbsschnitzel
    - 1/4 TL Salz
    - 2 EL Weizenmehl
    - 2 Eier
    - 2 EL Rapsöl
    - 1/2 Zitrone
  steps:
    - Den Reis 18 Minuten kochen und die Erbsen für die letzten 5 Minuten dazugeben. Abgießen und zugedeckt warm halten.
    - Die Schnitzel zwischen Folie 4 mm dünn klopfen, mit dem Salz würzen und im Mehl wenden. Die Eier in einem tiefen Teller verschlagen.
    - Das Öl in einer großen Pfanne erhitzen. Das Fleisch durch die Eier ziehen, sofort hineinlegen und bei mittlerer Hitze pro Seite 3 Minuten backen, bis die Hülle goldgelb und fest ist.
    - Mit dem Erbsenreis anrichten und die Zitrone in Spalten dazulegen.
- id: rehgeschnetzeltes-mit-pfifferlingen
  title: Rehgeschnetzeltes mit Pfifferlingen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 200 g Pfifferlinge
    - 2 Schalotten
    - 280 g Rehkeule
    - 3 Wacholderbeeren
    - 150 g Bandnudeln
    - 2 EL Rapsöl
    - 1/4 TL Salz
    - 120 ml Wasser
    - 60 ml Sahne
    - 2 TL Johannisbeergelee
    - 2 Prisen Pfeffer
  steps:
    - Die Pfifferlinge putzen, die Schalotten würfeln und die Wacholderbeeren andrücken. Die Rehkeule von Sehnen befreien und quer zur Faser in dünne Streifen schneiden.
    - Die Nudeln in etwa 8 Minuten bissfest kochen. Währenddessen das Fleisch in 1 EL Öl bei starker Hitze 2 Minuten anbraten, mit dem Salz würzen und herausnehmen.
    - Pilze und Schalotten im übrigen Öl 5 Minuten braten. Wasser, Sahne, Gelee und Wacholder zugeben und 4 Minuten einkochen.
    - Das Fleisch in der Sauce 3 Minuten gar ziehen lassen, ohne dass sie sprudelt. Den Wacholder herausfischen, mit Pfeffer abschmecken und über die Nudeln geben.
- id: putensteak-mit-pfirsich-ueberbacken
  title: Putensteak mit Pfirsich überbacken
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 120 g Langkornreis
    - 1/2 TL Kurkuma
    - 300 g Putensteak
    - 1/4 TL Salz
    - 1/2 TL Paprikapulver
    - 1 EL Rapsöl
    - 2 Pfirsiche
    - 50 g Emmentaler
    - 2 Frühlingszwiebeln
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen und den Reis mit der Kurkuma 18 Minuten kochen.
    - Die Putensteaks mit Salz und Paprikapulver einreiben, im Öl pro Seite 2 Minuten anbraten und in eine Auflaufform legen.
    - Die Pfirsiche in Spalten schneiden, kurz durch das Bratfett schwenken und dachziegelartig auf das Fleisch schichten. Den Emmentaler darüberreiben.
    - Etwa 10 Minuten überbacken, bis das Fleisch durchgegart ist. Die Frühlingszwiebeln in feinen Ringen unter den Reis mischen und den Saft aus der Form darüberlöffeln.
- id: haehnchennuggets-mit-rohkost-und-tomatendip
  title: Hähnchennuggets mit Rohkost und Tomatendip
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 300 g Hähnchenbrustfilet
    - 1/4 TL Salz
    - 1 TL Paprikapulver
    - 1 Ei
    - 1 EL Weizenmehl
    - 70 g Semmelbrösel
    - 3 EL Rapsöl
    - 2 EL Tomatenmark
    - 3 EL Apfelmus
    - 2 Karotten
    - 1/2 Salatgurke
  steps:
    - Die Hähnchenbrust in flache, mundgerechte Stücke schneiden und mit Salz und Paprikapulver würzen.
    - Das Ei mit dem Mehl glatt schlagen, das Fleisch hineinrühren und die Stücke einzeln in den Semmelbröseln wälzen.
    - Im Öl bei mittlerer Hitze pro Seite 4 Minuten braten. Das dickste Stück anschneiden, es muss innen ganz weiß sein.
    - Für den Dip das Tomatenmark mit dem Apfelmus verrühren. Karotten und Gurke in Stifte schneiden und alles zum Tunken auf den Tisch stellen.
- id: gyrossuppe-mit-paprika
  title: Gyrossuppe mit Paprika
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean, soup]
  ingredients:
    - 280 g Schweinerücken
    - 2 Knoblauchzehen
    - 2 EL Olivenöl
    - 2 TL getrockneter Oregano
    - 1/2 TL Kreuzkümmel
    - 2 TL Paprikapulver
    - 1/4 TL Salz
    - 1 Zwiebel
    - 2 rote Paprika
    - 200 g passierte Tomaten
    - 550 ml Wasser
    - 60 g Langkornreis
    - 50 g Schmand
  steps:
    - Den Schweinerücken in kurze, dünne Streifen schneiden und mit gepresstem Knoblauch, Öl, Oregano, Kreuzkümmel, Paprikapulver und Salz mischen. Zwiebel und Paprika würfeln.
    - Das Fleisch in einem heißen Topf 4 Minuten anbraten, das Gemüse zugeben und 2 Minuten mitbraten.
    - Tomaten und Wasser angießen, den Reis einstreuen und zugedeckt 18 Minuten köcheln lassen, bis er weich ist.
    - Den Schmand mit einer Kelle Suppe glatt rühren und abseits der Hitze unterziehen.
- id: porreegemuese-mit-mettbaellchen
  title: Porreegemüse mit Mettbällchen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Kartoffeln
    - 200 g Schweinehackfleisch
    - 2 EL zarte Haferflocken
    - 200 ml Milch
    - 1/4 TL Salz
    - 2 Prisen Pfeffer
    - 1 TL Rapsöl
    - 500 g Porree
    - 1 EL Weizenmehl
    - 100 ml Wasser
    - 1 Prise Muskat
  steps:
    - Die Kartoffeln schälen, halbieren und 20 Minuten kochen. Den Porree waschen und in 1 cm breite Ringe schneiden.
    - Das Hackfleisch mit Haferflocken, 2 EL Milch, Pfeffer und der Hälfte des Salzes verkneten und zu 12 Bällchen rollen. Im Öl 4 Minuten rundum anbraten.
    - Den Porree 2 Minuten mitdünsten, mit dem Mehl bestäuben und das Wasser und die übrige Milch einrühren.
    - Halb zugedeckt 8 Minuten leise köcheln lassen, bis die Bällchen durchgegart sind. Mit Muskat und dem restlichen Salz würzen und zu den Kartoffeln geben.
- id: feldsalat-mit-gefluegelleber-und-himbeeren
  title: Feldsalat mit Geflügelleber und Himbeeren
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 3 EL Rapsöl
    - 120 g Feldsalat
    - 125 g Himbeeren
    - 1 EL Zitronensaft
    - 1 TL Honig
    - 1/4 TL Salz
    - 250 g Hähnchenleber
    - 1 Schalotte
    - 2 Prisen Pfeffer
  steps:
    - Die Kartoffeln schälen, 1 cm groß würfeln, trocken tupfen und in 1 EL Öl 16 Minuten knusprig braten.
    - Den Feldsalat gründlich waschen. Ein Drittel der Himbeeren zerdrücken und mit Zitronensaft, Honig, 1 EL Öl und der Hälfte des Salzes verrühren.
    - Die Leber von Sehnen befreien und halbieren, die Schalotte in Ringe schneiden. Beides in einer zweiten Pfanne im restlichen Öl 7 Minuten braten, bis die Leber durchgegart ist. Erst jetzt mit Pfeffer und dem übrigen Salz würzen.
    - Den Salat mit der Marinade mischen und Leber, Kartoffelwürfel und die ganzen Beeren darauf verteilen.
- id: herrentoast-mit-schweinefilet-und-pilzen
  title: Herrentoast mit Schweinefilet und Pilzen
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, sandwich]
  ingredients:
    - 250 g Schweinefilet
    - 250 g Champignons
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 1 Prise Salz
    - 2 Prisen Pfeffer
    - 3 EL Wasser
    - 40 g Schmand
    - 4 Scheiben Vollkorntoast
    - 40 g Kopfsalat
    - 1 Tomate
  steps:
    - Das Filet in 8 Scheiben teilen und mit dem Handballen flach drücken. Die Champignons blättrig schneiden und die Zwiebel würfeln.
    - Das Fleisch in 1 EL Öl pro Seite 3 Minuten braten, mit Salz und Pfeffer würzen und zwischen 2 Tellern warm halten.
    - Pilze und Zwiebel im übrigen Öl 6 Minuten bräunen. Wasser, Schmand und den ausgetretenen Fleischsaft einrühren und einmal aufkochen.
    - Den Toast rösten, mit Kopfsalat und der in Scheiben geschnittenen Tomate belegen und je 2 Filetstücke daraufsetzen. Die Pilze darüberlöffeln.
- id: siegerlaender-kruestchen
  title: Siegerländer Krüstchen
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 220 g Schweineschnitzel
    - 1 Prise Salz
    - 2 Prisen Pfeffer
    - 1 EL Weizenmehl
    - 3 Eier (weich serviert)
    - 40 g Semmelbrösel
    - 2 EL Rapsöl
    - 2 Scheiben Roggenmischbrot
    - 3 Tomaten
    - 1 TL Apfelessig
    - 1/2 Bund Schnittlauch
  steps:
    - Die Tomaten in Scheiben schneiden und mit dem Essig und dem fein geschnittenen Schnittlauch anmachen.
    - Die Schnitzel auf Brotgröße klopfen und mit Salz und Pfeffer würzen. In Mehl, 1 verquirlten Ei und den Semmelbröseln wenden.
    - Das Öl bis auf 1 TL erhitzen und das Fleisch darin pro Seite 4 Minuten braten. In einer zweiten Pfanne im restlichen Öl aus den übrigen Eiern in 4 Minuten Spiegeleier braten.
    - Das Brot rösten, je ein Schnitzel und ein Ei darauf stapeln und die Tomaten danebenlegen.
- id: salzburger-bosna
  title: Salzburger Bosna
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german, sandwich]
  ingredients:
    - 160 g Bratwürstchen
    - 1 TL Rapsöl
    - 1 Zwiebel
    - 1/2 Bund Petersilie
    - 2 TL Currypulver
    - 2 Baguettebrötchen
    - 2 TL Senf
    - 2 Spitzpaprika
  steps:
    - Die Bratwürstchen im Öl bei mittlerer Hitze 8 bis 10 Minuten rundum braun und gar braten.
    - Zwiebel und Petersilie fein hacken und mit der Hälfte des Currypulvers mischen.
    - Die Brötchen längs einschneiden und in einer Grillpfanne pro Seite 2 Minuten rösten, dabei mit einem Topf flach drücken.
    - Innen mit Senf bestreichen, mit Zwiebelmischung und Würstchen füllen und das übrige Currypulver hineinstäuben. Die Spitzpaprika in Streifen dazu essen.
- id: gebratene-weisswurstradl-auf-linsensalat
  title: Gebratene Weißwurstradl auf Linsensalat
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 120 g Belugalinsen
    - 1 Karotte
    - 2 EL Apfelessig
    - 1 EL süßer Senf
    - 2 EL Rapsöl
    - 6 Radieschen
    - 2 Frühlingszwiebeln
    - 160 g Weißwurst
    - 2 Prisen Pfeffer
  steps:
    - Die Linsen abspülen und 22 Minuten kochen. Die Karotte fein würfeln und die letzten 5 Minuten mitgaren.
    - Essig, Senf, Pfeffer und 1 EL Öl verquirlen. Radieschen und Frühlingszwiebeln in dünne Scheiben schneiden.
    - Die Weißwurst häuten, in fingerdicke Räder schneiden und im übrigen Öl pro Seite 3 Minuten goldbraun braten.
    - Die Linsen abgießen, warm mit der Marinade und dem rohen Gemüse mischen und die Wurst darauf anrichten.
- id: schnelles-putengulasch
  title: Schnelles Putengulasch
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g Kartoffeln
    - 300 g Putenbrustfilet
    - 2 Zwiebeln
    - 2 Karotten
    - 2 EL Rapsöl
    - 1 EL Tomatenmark
    - 1 EL Paprikapulver
    - 300 ml Wasser
    - 1/4 TL Salz
    - 1/2 TL Kümmel
    - 1/2 TL Zitronenschale
  steps:
    - Die Kartoffeln schälen, vierteln und 20 Minuten kochen. Die Putenbrust 3 cm groß würfeln, die Zwiebeln hacken und die Karotten raspeln.
    - Das Fleisch im Öl 3 Minuten scharf anbraten und aus dem Topf heben. Zwiebeln und Karotten darin 4 Minuten rösten.
    - Tomatenmark und Paprikapulver einrühren, mit dem Wasser ablöschen und mit Salz und Kümmel 8 Minuten kochen. Die Sauce fein pürieren, so bindet sie von selbst.
    - Das Fleisch darin 7 Minuten sanft köcheln lassen, bis es durchgegart ist. Die Zitronenschale unterrühren und mit den Kartoffeln servieren.
- id: haehnchen-spargel-pfanne-mit-neuen-kartoffeln
  title: Hähnchen-Spargel-Pfanne mit neuen Kartoffeln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g kleine Kartoffeln
    - 400 g grüner Spargel
    - 280 g Hähnchenbrustfilet
    - 3 EL Olivenöl
    - 1/3 TL Salz
    - 2 Frühlingszwiebeln
    - 4 EL Wasser
    - 1 EL Zitronensaft
    - 1/2 Bund Kerbel
  steps:
    - Die Kartoffeln abbürsten, halbieren und 13 Minuten kochen. Vom Spargel die holzigen Enden entfernen und die Stangen schräg in Stücke schneiden.
    - Die Hähnchenbrust in Streifen schneiden, in 1 EL Öl 5 Minuten durchbraten und beiseitestellen.
    - Die abgegossenen Kartoffeln und den Spargel im übrigen Öl 7 Minuten braten, bis er gebräunt, aber noch knackig ist.
    - Das Fleisch, die in Ringe geschnittenen Frühlingszwiebeln, Salz, Wasser und Zitronensaft zugeben und 1 Minute durchschwenken. Den Kerbel darüberzupfen.
- id: kuemmelfleisch-mit-geschmortem-weisskraut
  title: Kümmelfleisch mit geschmortem Weißkraut
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g kleine Kartoffeln
    - 500 g Weißkohl
    - 1 Zwiebel
    - 280 g Schweinefilet
    - 2 Knoblauchzehen
    - 2 TL Kümmel
    - 2 EL Rapsöl
    - 1 TL Zucker
    - 150 ml Wasser
    - 1/3 TL Salz
    - 1 EL Zitronensaft
  steps:
    - Die Kartoffeln ungeschält 20 Minuten kochen. Den Weißkohl und die Zwiebel fein hobeln und das Filet in Würfel schneiden.
    - Knoblauch und Kümmel zusammen hacken. Das Fleisch im Öl 3 Minuten anbraten, die Würzmischung 30 Sekunden mitrösten und alles herausnehmen.
    - Kohl und Zwiebel mit dem Zucker im Bratfett 4 Minuten bräunen. Wasser und Salz zugeben und zugedeckt 10 Minuten schmoren.
    - Das Fleisch auf das Kraut legen und unter dem Deckel 4 Minuten fertig garen. Mit Zitronensaft abschmecken und die Kartoffeln dazu reichen.
- id: wiener-majoranfleisch-aus-der-pfanne
  title: Wiener Majoranfleisch aus der Pfanne
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 300 g Rinderhüfte
    - 2 Zwiebeln
    - 2 EL Rapsöl
    - 2 TL Weizenmehl
    - 1 EL Apfelessig
    - 250 ml Wasser
    - 1 EL getrockneter Majoran
    - 1/3 TL Salz
    - 150 g Hartweizennudeln
    - 80 g saure Sahne
    - 2 Prisen Pfeffer
  steps:
    - Die Rinderhüfte quer zur Faser in dünne Blättchen schneiden, im sehr heißen Öl 2 Minuten anbraten und herausnehmen.
    - Die Zwiebeln fein hacken und in derselben Pfanne 6 Minuten goldgelb rösten. Mit dem Mehl stauben, mit Essig und Wasser ablöschen und mit Majoran und Salz 8 Minuten köcheln lassen.
    - Nebenher die Nudeln in etwa 9 Minuten bissfest kochen.
    - Die saure Sahne mit etwas Sauce verrühren und mit dem Fleisch in die Pfanne geben. Ohne Kochen 2 Minuten ziehen lassen, mit Pfeffer würzen und zu den Nudeln anrichten.
- id: lauwarmer-rotkohlsalat-mit-entenbruststreifen
  title: Lauwarmer Rotkohlsalat mit Entenbruststreifen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 300 g Entenbrust
    - 400 g Rotkohl
    - 1/4 TL Salz
    - 1 Birne
    - 150 g gekochte Maronen
    - 80 ml Apfelsaft
    - 1 Prise Zimt
    - 2 EL Zitronensaft
    - 2 Prisen Pfeffer
  steps:
    - Die Haut der Entenbrust rautenförmig einritzen. Mit der Hautseite in eine kalte Pfanne legen und bei mittlerer Hitze 10 Minuten knusprig braten. Wenden und in weiteren 8 bis 10 Minuten durchgaren.
    - Inzwischen den Rotkohl sehr fein hobeln und mit dem Salz 2 Minuten weich kneten. Die Birne in Spalten schneiden und die Maronen halbieren.
    - Das Fleisch auf einem Brett ruhen lassen und das Fett bis auf 2 EL abgießen. Kohl und Maronen in der Pfanne 3 Minuten schwenken, Apfelsaft und Zimt zugeben und 2 Minuten dünsten.
    - Mit Birne, Zitronensaft und Pfeffer mischen. Die Entenbrust in dünne Streifen schneiden und darauflegen.
- id: badisches-rieslinghaehnchen
  title: Badisches Rieslinghähnchen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 300 g Hähnchenbrustfilet
    - 1/4 TL Salz
    - 1 EL Weizenmehl
    - 1 EL Rapsöl
    - 2 Schalotten
    - 2 Karotten
    - 120 ml Riesling
    - 100 ml Wasser
    - 140 g Bandnudeln
    - 60 ml Sahne
    - 4 Zweige Petersilie
  steps:
    - Die Hähnchenbrust in 6 Stücke teilen, mit dem Salz würzen und im Mehl wenden. Die Schalotten würfeln und die Karotten in dünne Stifte schneiden.
    - Das Fleisch im Öl 4 Minuten hell anbraten und das Gemüse 1 Minute mitdünsten. Den Riesling angießen und offen auf die Hälfte einkochen.
    - Das Wasser zugeben und zugedeckt 10 Minuten schmoren, bis das Hähnchen durchgegart ist. In dieser Zeit die Nudeln bissfest kochen.
    - Die Sahne in die Sauce rühren, einmal aufwallen lassen und mit gehackter Petersilie auf den Nudeln servieren.
- id: braetnockerlsuppe-mit-gemuesestreifen
  title: Brätnockerlsuppe mit Gemüsestreifen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 2 Karotten
    - 150 g Lauch
    - 100 g Knollensellerie
    - 1 EL Rapsöl
    - 900 ml Wasser
    - 2 Zweige Liebstöckel
    - 1 Prise Salz
    - 180 g Kalbsbrät
    - 1 Ei
    - 30 g Semmelbrösel
    - 1/2 TL Zitronenschale
    - 1 Prise Muskat
    - 50 g Suppennudeln
    - 1/2 Bund Schnittlauch
  steps:
    - Karotten, Lauch und Sellerie in feine Streifen schneiden und im Öl 3 Minuten anschwitzen. Mit Wasser, Liebstöckel und Salz zum Kochen bringen.
    - Das Brät mit Ei, Semmelbröseln, Zitronenschale und Muskat glatt rühren und 5 Minuten quellen lassen.
    - Mit 2 nassen Teelöffeln Nockerln abstechen und in der nur noch siedenden Suppe 10 Minuten ziehen lassen, bis sie oben schwimmen und innen fest sind. Nach der Hälfte der Zeit die Nudeln einstreuen.
    - Den Liebstöckel herausnehmen und die Suppe mit reichlich Schnittlauch servieren.
- id: kuerbis-hack-pfanne-mit-kernen
  title: Kürbis-Hack-Pfanne mit Kernen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 600 g Hokkaidokürbis
    - 1 rote Zwiebel
    - 1 Apfel
    - 25 g Kürbiskerne
    - 1 EL Rapsöl
    - 250 g Rinderhackfleisch
    - 1/3 TL Salz
    - 4 Zweige Thymian
    - 120 ml Wasser
    - 1 EL Zitronensaft
    - 2 Prisen Pfeffer
  steps:
    - Den Kürbis entkernen und mit der Schale 1,5 cm groß würfeln. Zwiebel und Apfel in Spalten schneiden.
    - Die Kürbiskerne in einer großen Pfanne rösten, bis sie knacken, und herausschütten. Dann das Hackfleisch im Öl 5 Minuten krümelig braten.
    - Kürbis und Zwiebel 3 Minuten mitbraten. Apfel, Salz, abgestreiften Thymian und Wasser zugeben und zugedeckt 8 Minuten garen, bis der Kürbis weich ist, aber nicht zerfällt.
    - Mit Zitronensaft und Pfeffer abschmecken und die Kerne darüberstreuen.
- id: medaillons-im-speckmantel-auf-schmortomaten
  title: Medaillons im Speckmantel auf Schmortomaten
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g kleine Kartoffeln
    - 280 g Schweinefilet
    - 40 g Frühstücksspeck
    - 4 Salbeiblätter
    - 1 EL Olivenöl
    - 350 g Kirschtomaten
    - 1 Knoblauchzehe
    - 1 Prise Salz
    - 2 Prisen Pfeffer
  steps:
    - Die Kartoffeln waschen und 20 Minuten kochen.
    - Das Filet in 4 Medaillons schneiden. An jedes ein Salbeiblatt legen, eine Scheibe Speck herumwickeln und mit einem Holzspießchen feststecken.
    - Im Öl zuerst 3 Minuten auf dem Speckrand rollen, dann pro Schnittfläche 2 Minuten braten.
    - Die halbierten Tomaten und den gehobelten Knoblauch dazwischen verteilen, mit Salz und Pfeffer würzen und zugedeckt 6 Minuten schmoren, bis das Fleisch gar ist. Die Kartoffeln halbieren und im Tomatensud wenden.
- id: klare-rindfleischsuppe-mit-wurzelgemuese
  title: Klare Rindfleischsuppe mit Wurzelgemüse
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 1 Zwiebel
    - 2 Karotten
    - 150 g Petersilienwurzel
    - 400 g festkochende Kartoffeln
    - 250 g Rinderhüfte
    - 2 EL Rapsöl
    - 850 ml Wasser
    - 1 Lorbeerblatt
    - 3 Pimentkörner
    - 1/3 TL Salz
    - 2 Zweige Liebstöckel
  steps:
    - Die Zwiebel halbieren. Karotten, Petersilienwurzel und Kartoffeln schälen und 1 cm groß würfeln.
    - Die Rinderhüfte als Scheibe im Suppentopf im Öl pro Seite 2 Minuten dunkel anbraten und die Zwiebel auf den Schnittflächen mitbräunen. Das Fleisch herausnehmen.
    - Das Wasser angießen und den Bratsatz losschaben. Gemüsewürfel, Lorbeerblatt, Piment und Salz zugeben und 15 Minuten köcheln lassen.
    - Zwiebel und Gewürze entfernen. Das Fleisch hauchdünn aufschneiden und mit seinem Saft und dem gehackten Liebstöckel 2 Minuten in der heißen Suppe ziehen lassen.
- id: lammfilet-mit-bohnen-tomaten-gemuese
  title: Lammfilet mit Bohnen-Tomaten-Gemüse
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 350 g grüne Bohnen
    - 300 g festkochende Kartoffeln
    - 280 g Lammfilet
    - 3 EL Olivenöl
    - 1/3 TL Salz
    - 2 Knoblauchzehen
    - 3 Tomaten
    - 1 TL getrocknetes Bohnenkraut
    - 2 Prisen Pfeffer
  steps:
    - Die Bohnen putzen, die Kartoffeln schälen und in schmale Spalten schneiden. Beides zusammen 12 Minuten kochen.
    - Die Lammfilets mit der Hälfte des Salzes würzen, in 1 EL Öl 5 Minuten rundum braten und abgedeckt ruhen lassen.
    - Knoblauch und Tomaten würfeln und mit dem übrigen Öl in der Fleischpfanne 4 Minuten einkochen. Bohnen, Kartoffeln, Bohnenkraut und das restliche Salz 3 Minuten darin schmoren.
    - Die Filets schräg dritteln, auf das Gemüse setzen und mit Pfeffer übermahlen.
- id: gruenkohlpfanne-mit-haehnchen-und-birne
  title: Grünkohlpfanne mit Hähnchen und Birne
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 300 g Grünkohl
    - 280 g Hähnchenbrustfilet
    - 1 Zwiebel
    - 1 Birne
    - 3 EL Rapsöl
    - 1 TL geräuchertes Paprikapulver
    - 1/4 TL Salz
    - 1 Prise Piment
    - 1 EL Zitronensaft
  steps:
    - Die Kartoffeln schälen, würfeln und 10 Minuten kochen. Den Grünkohl von den Rippen streifen, klein zupfen und die letzten 3 Minuten mitkochen. Gut abtropfen lassen.
    - Die Hähnchenbrust würfeln, mit dem Paprikapulver und der Hälfte des Salzes mischen und in 1 EL Öl 6 Minuten durchbraten. Herausnehmen.
    - Zwiebel und Birne in Spalten schneiden und im restlichen Öl 2 Minuten anbraten. Kartoffeln und Kohl zugeben und 6 Minuten rösten.
    - Das Fleisch untermischen und mit Piment, Zitronensaft und dem übrigen Salz abschmecken.
- id: kalbsnaturschnitzel-mit-glasiertem-kohlrabi
  title: Kalbsnaturschnitzel mit glasiertem Kohlrabi
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 130 g Langkornreis
    - 450 g Kohlrabi
    - 3 EL Rapsöl
    - 1 TL Zucker
    - 220 ml Wasser
    - 1/4 TL Salz
    - 280 g Kalbsoberschale
    - 2 TL Kartoffelstärke
    - 1 TL Zitronensaft
    - 4 Zweige Petersilie
  steps:
    - Den Reis 18 Minuten kochen. Den Kohlrabi schälen und in Stifte schneiden.
    - Die Stifte mit 1 EL Öl, dem Zucker, 70 ml Wasser und der Hälfte des Salzes zugedeckt 7 Minuten dünsten. Dann offen schwenken, bis die Flüssigkeit verdampft ist und sie glänzen.
    - Die Kalbsoberschale in 4 Scheiben schneiden, dünn klopfen, mit dem übrigen Salz würzen und auf einer Seite mit der Stärke bestäuben. Mit dieser Seite zuerst im restlichen Öl pro Seite 2 Minuten braten.
    - Das übrige Wasser und den Zitronensaft angießen und 3 Minuten zu einem hellen Saft einkochen. Mit Reis und Kohlrabi anrichten und mit gehackter Petersilie bestreuen.
- id: moehren-haehnchen-topf-mit-hirse
  title: Möhren-Hähnchen-Topf mit Hirse
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 3 Karotten
    - 150 g Lauch
    - 2 EL Rapsöl
    - 90 g Hirse
    - 850 ml Wasser
    - 1/3 TL Salz
    - 1 Lorbeerblatt
    - 260 g Hähnchenbrustfilet
    - 100 g TK-Erbsen
    - 1 Prise Muskat
    - 1/2 Bund Petersilie
  steps:
    - Karotten und Lauch in Scheiben schneiden und im Öl 4 Minuten andünsten, bis sie leicht Farbe nehmen. Die Hirse in einem Sieb heiß abspülen.
    - Hirse, Wasser, Salz und Lorbeerblatt zugeben und aufkochen. Die Hähnchenbrust längs halbieren, hineinlegen und zugedeckt 14 Minuten sanft köcheln lassen.
    - Das durchgegarte Fleisch herausheben und mit 2 Gabeln zerpflücken. Inzwischen die Erbsen 4 Minuten im Topf garen.
    - Das Fleisch zurückgeben, das Lorbeerblatt entfernen und mit Muskat und gehackter Petersilie vollenden.
- id: blumenkohl-mit-schinkensauce
  title: Blumenkohl mit Schinkensauce
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g Kartoffeln
    - 600 g Blumenkohl
    - 100 g Kochschinken
    - 15 g Butter
    - 20 g Weizenmehl
    - 250 ml Milch
    - 100 ml Wasser
    - 1 Prise Salz
    - 1 Prise Muskat
    - 1 TL Zitronensaft
    - 1/2 Bund Schnittlauch
  steps:
    - Die Kartoffeln schälen, vierteln und in einem großen Topf 10 Minuten kochen. Den Blumenkohl in große Röschen teilen, darauflegen und zugedeckt 9 Minuten mitgaren.
    - Den Schinken fein würfeln und in der Butter 2 Minuten anschwitzen. Das Mehl einrühren, dann Milch und Wasser in kleinen Schlucken unterschlagen.
    - Die Sauce 6 Minuten leise köcheln lassen und mit Salz, Muskat und Zitronensaft abschmecken.
    - Kohl und Kartoffeln abgießen, mit der Sauce überziehen und mit Schnittlauch bestreuen.
- id: pastinaken-puten-pfanne-mit-preiselbeeren
  title: Pastinaken-Puten-Pfanne mit Preiselbeeren
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g Pastinaken
    - 250 g festkochende Kartoffeln
    - 3 EL Rapsöl
    - 1 rote Zwiebel
    - 280 g Putenbrustfilet
    - 1/3 TL Salz
    - 1 Zweig Rosmarin
    - 80 ml Orangensaft
    - 50 g Preiselbeeren
    - 2 TL Honig
  steps:
    - Pastinaken und Kartoffeln schälen und in 4 mm dünne Scheiben schneiden. In 2 EL Öl zugedeckt 8 Minuten, dann offen weitere 8 Minuten braten und mit der Hälfte des Salzes würzen.
    - Die Putenbrust in breite Streifen und die Zwiebel in Ringe schneiden. In einer zweiten Pfanne mit dem Rosmarin im übrigen Öl 5 Minuten braten.
    - Orangensaft, Preiselbeeren, Honig und das restliche Salz zum Fleisch geben und 3 Minuten kochen, bis die Beeren platzen und die Streifen durchgegart sind.
    - Den Rosmarin entfernen und das glasierte Fleisch über die Gemüsescheiben geben.
- id: lasagnesuppe
  title: Lasagnesuppe
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [italian, soup, pasta]
  ingredients:
    - 1 Zwiebel
    - 1 Karotte
    - 1 Knoblauchzehe
    - 1 EL Olivenöl
    - 200 g mageres Rinderhackfleisch
    - 400 g gehackte Tomaten
    - 600 ml Wasser
    - 2 TL getrockneter Oregano
    - 1/4 TL Salz
    - 120 g Lasagneplatten
    - 60 g Ricotta
    - 4 Zweige Basilikum
  steps:
    - Zwiebel, Karotte und Knoblauch fein hacken und mit dem Hackfleisch im Öl 6 Minuten anbraten.
    - Tomaten, Wasser, Oregano und Salz zugeben und aufkochen.
    - Die Lasagneplatten in Stücke brechen und einzeln hineingleiten lassen. Etwa 14 Minuten köcheln lassen und oft umrühren, damit sie nicht zusammenkleben.
    - Die Suppe mit je einer Nocke Ricotta und dem abgezupften Basilikum servieren.
- id: kritharaki-hackpfanne-mit-feta
  title: Kritharaki-Hackpfanne mit Feta
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean, pasta]
  ingredients:
    - 1 Zwiebel
    - 1 Zucchini
    - 1 EL Olivenöl
    - 200 g mageres Rinderhackfleisch
    - 2 EL Tomatenmark
    - 1 Prise Zimt
    - 1 TL getrockneter Oregano
    - 150 g Kritharaki
    - 450 ml Wasser
    - 1 Prise Salz
    - 150 g Kirschtomaten
    - 60 g Feta
  steps:
    - Zwiebel und Zucchini würfeln. Das Hackfleisch mit der Zwiebel in einer tiefen Pfanne im Öl 5 Minuten bräunen.
    - Tomatenmark, Zimt, Oregano und die ungekochten Kritharaki 1 Minute mitrösten. Wasser und Salz zugeben.
    - Zugedeckt 6 Minuten köcheln lassen, dann Zucchini und halbierte Tomaten einrühren und weitere 7 Minuten garen. Zwischendurch über den Pfannenboden schaben, weil die Nudeln leicht ansetzen.
    - Den Feta darüberbröckeln und unter dem Deckel 2 Minuten weich werden lassen.
- id: mildes-putencurry-mit-suesskartoffel
  title: Mildes Putencurry mit Süßkartoffel
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 500 g Süßkartoffeln
    - 280 g Putenbrustfilet
    - 1 Zwiebel
    - 15 g Ingwer
    - 1 EL Rapsöl
    - 1 TL Kurkuma
    - 1 TL gemahlener Koriander
    - 1/2 TL Kreuzkümmel
    - 150 ml Kokosmilch
    - 200 ml Wasser
    - 1/4 TL Salz
    - 100 g Zuckerschoten
    - 1 EL Limettensaft
  steps:
    - Die Süßkartoffeln schälen und ebenso wie die Putenbrust 2 cm groß würfeln. Zwiebel und Ingwer hacken.
    - Zwiebel und Ingwer im Öl 3 Minuten dünsten und Kurkuma, Koriander und Kreuzkümmel einrühren, bis es duftet.
    - Süßkartoffeln, Kokosmilch, Wasser und Salz zugeben und zugedeckt 5 Minuten kochen. Das Fleisch einlegen und bei kleiner Hitze 8 Minuten durchgaren.
    - Die halbierten Zuckerschoten noch 2 Minuten mitziehen lassen und das Curry mit Limettensaft abrunden.
- id: erdnusshaehnchen-mit-paprika
  title: Erdnusshähnchen mit Paprika
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 120 g Basmatireis
    - 260 g Hähnchenbrustfilet
    - 2 rote Paprika
    - 1 Knoblauchzehe
    - 40 g Erdnussmus
    - 1 EL Tamari
    - 1 EL Limettensaft
    - 1 TL Honig
    - 150 ml Wasser
    - 1 EL Rapsöl
    - 1 Prise Chiliflocken
  steps:
    - Den Reis 12 Minuten kochen. Hähnchenbrust und Paprika in Streifen schneiden.
    - Das Erdnussmus mit Tamari, Limettensaft, Honig, dem gepressten Knoblauch und dem warmen Wasser glatt rühren.
    - Das Fleisch im Öl 3 Minuten scharf anbraten, die Paprika zugeben und 3 Minuten unter Rühren weiterbraten.
    - Die Sauce angießen und 3 Minuten köcheln lassen, bis sie andickt und das Hähnchen gar ist. Auf dem Reis mit Chiliflocken bestreuen.
- id: haehnchenwraps-mit-eisbergsalat-und-joghurtsauce
  title: Hähnchenwraps mit Eisbergsalat und Joghurtsauce
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [sandwich]
  ingredients:
    - 250 g Hähnchenbrustfilet
    - 1 TL Paprikapulver
    - 1 Prise Salz
    - 1 EL Rapsöl
    - 120 g Naturjoghurt
    - 1 Knoblauchzehe
    - 1 TL Zitronensaft
    - 120 g Eisbergsalat
    - 2 Tomaten
    - 1 Karotte
    - 4 Weizentortillas
  steps:
    - Die Hähnchenbrust in dünne Streifen schneiden, mit Paprikapulver und Salz würzen und im Öl 6 Minuten durchbraten.
    - Den Joghurt mit geriebenem Knoblauch und Zitronensaft verrühren. Den Salat fein schneiden, die Tomaten entkernen und würfeln, die Karotte raspeln.
    - Die Tortillas in einer trockenen Pfanne je 20 Sekunden erwärmen, damit sie beim Rollen nicht reißen.
    - Mit der Sauce bestreichen und Gemüse und Fleisch in die Mitte legen. Den unteren Rand hochklappen und von der Seite her straff aufrollen.
- id: toskanische-haehnchenpfanne-mit-spinat-und-gnocchi
  title: Toskanische Hähnchenpfanne mit Spinat und Gnocchi
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 260 g Hähnchenbrustfilet
    - 2 Prisen Pfeffer
    - 2 EL Olivenöl
    - 300 g Gnocchi
    - 2 Knoblauchzehen
    - 20 g getrocknete Tomaten
    - 100 ml Kochsahne
    - 150 ml Wasser
    - 150 g Babyspinat
    - 15 g Parmesan
  steps:
    - Die Hähnchenbrust waagerecht in dünne Schnitzel teilen, mit Pfeffer würzen und in 1 EL Öl pro Seite 3 Minuten braten. Herausnehmen.
    - Die Gnocchi im übrigen Öl 4 Minuten anbraten. Knoblauch und getrocknete Tomaten fein schneiden und 1 Minute mitdünsten.
    - Sahne und Wasser angießen, aufkochen und den Spinat portionsweise darin zusammenfallen lassen.
    - Den Parmesan hineinreiben, das Fleisch in die Sauce drücken und 3 Minuten köcheln lassen, bis es durchgegart ist.
- id: pestohaehnchen-aus-dem-ofen-mit-ciabatta
  title: Pestohähnchen aus dem Ofen mit Ciabatta
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 2 Zucchini
    - 200 g Kirschtomaten
    - 1 EL Olivenöl
    - 2 Prisen Pfeffer
    - 300 g Hähnchenbrustfilet
    - 40 g Basilikumpesto
    - 1 EL Semmelbrösel
    - 120 g Ciabatta
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Die Zucchini in dünne Halbmonde schneiden und mit Tomaten, Öl und Pfeffer auf einem Blech mischen.
    - Die Hähnchenbrust in 2 cm dicke Stücke teilen und zwischen das Gemüse legen. Das Pesto mit den Semmelbröseln verrühren und daraufstreichen.
    - Etwa 20 Minuten backen, bis beim Einstechen klarer Saft austritt und das Fleisch innen weiß ist.
    - Das Ciabatta die letzten 4 Minuten mit in den Ofen legen, aufschneiden und damit den Sud vom Blech tunken.
- id: orangenhaehnchen-mit-fenchel
  title: Orangenhähnchen mit Fenchel
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 120 g Quinoa
    - 400 g Fenchel
    - 2 Orangen
    - 280 g Hähnchenbrustfilet
    - 2 EL Olivenöl
    - 1/4 TL Salz
    - 1 TL Honig
    - 1 Prise Chiliflocken
  steps:
    - Die Quinoa heiß abspülen und 15 Minuten kochen. Den Fenchel in dünne Spalten schneiden und sein Grün aufheben. Eine Orange auspressen, die andere schälen und in Stücke teilen.
    - Die Hähnchenbrust in große Würfel schneiden, in 1 EL Öl 4 Minuten bräunen und herausnehmen. Den Fenchel im restlichen Öl 5 Minuten braten.
    - Den Saft, Honig, Salz, Chiliflocken und das Fleisch zugeben und zugedeckt 6 Minuten schmoren, bis es durchgegart ist.
    - Die Orangenstücke kurz darin erwärmen und alles mit dem Fenchelgrün auf der Quinoa anrichten.
- id: couscouspfanne-mit-lammhack-und-aprikosen
  title: Couscouspfanne mit Lammhack und Aprikosen
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [african]
  ingredients:
    - 1 Zwiebel
    - 2 Karotten
    - 50 g getrocknete Aprikosen
    - 1 TL Olivenöl
    - 200 g Lammhackfleisch
    - 1 TL Kreuzkümmel
    - 1/4 TL Zimt
    - 250 ml Wasser
    - 1/4 TL Salz
    - 130 g Couscous
    - 1 EL Zitronensaft
    - 4 Zweige Minze
  steps:
    - Zwiebel und Aprikosen würfeln und die Karotten grob raspeln.
    - Das Hackfleisch im Öl 6 Minuten durchbraten. Zwiebel, Karotten, Kreuzkümmel und Zimt 4 Minuten mitbraten.
    - Wasser, Salz und Aprikosen zugeben und aufkochen. Den Couscous einstreuen, den Herd ausschalten und zugedeckt 6 Minuten quellen lassen.
    - Mit einer Gabel auflockern und den Zitronensaft und die gehackte Minze untermengen.
- id: spanische-kichererbsen-mit-chorizo-und-spiegelei
  title: Spanische Kichererbsen mit Chorizo und Spiegelei
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 60 g Chorizo
    - 1 rote Zwiebel
    - 2 Spitzpaprika
    - 1 EL Olivenöl
    - 300 g gekochte Kichererbsen
    - 2 Tomaten
    - 1/2 TL geräuchertes Paprikapulver
    - 2 Eier (weich serviert)
    - 4 Zweige Petersilie
  steps:
    - Die Chorizo würfeln, Zwiebel und Spitzpaprika in Streifen schneiden. Alles im Öl 5 Minuten braten, bis sich das Fett rot färbt.
    - Die Kichererbsen abspülen und abtropfen lassen. Mit den gehackten Tomaten und dem Paprikapulver zugeben und 4 Minuten schmoren.
    - In der Pfanne 2 Stellen freischieben, die Eier hineinschlagen und zugedeckt 4 Minuten stocken lassen.
    - Mit gehackter Petersilie bestreuen und in der Pfanne auftragen.
- id: hueftsteak-auf-weissem-bohnenpueree
  title: Hüftsteak auf weißem Bohnenpüree
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 300 g Hüftsteak
    - 2 Knoblauchzehen
    - 1 Zweig Rosmarin
    - 3 EL Olivenöl
    - 400 g gekochte weiße Bohnen
    - 100 ml Wasser
    - 1 EL Zitronensaft
    - 1 Prise Salz
    - 200 g Kirschtomaten
    - 2 Prisen Pfeffer
  steps:
    - Knoblauch und Rosmarin fein hacken und in 2 EL Öl bei kleiner Hitze 2 Minuten ziehen lassen. Die Bohnen abspülen, mit dem Wasser zugeben und 5 Minuten köcheln lassen.
    - Mit dem Zitronensaft cremig pürieren und zugedeckt warm halten.
    - Das Steak trocken tupfen, mit dem Salz würzen und im restlichen Öl bei starker Hitze pro Seite 3 Minuten braten. Während es 5 Minuten ruht, die Tomaten in der heißen Pfanne aufplatzen lassen.
    - Das Fleisch quer zur Faser aufschneiden, mit den Tomaten auf das Püree legen und mit Pfeffer bestreuen.
- id: knoblauch-steakwuerfel-mit-roestkartoffeln
  title: Knoblauch-Steakwürfel mit Röstkartoffeln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 500 g festkochende Kartoffeln
    - 3 EL Olivenöl
    - 200 g Champignons
    - 280 g Rumpsteak
    - 4 Knoblauchzehen
    - 1/3 TL Salz
    - 1 Prise Chiliflocken
    - 1 EL Zitronensaft
    - 1/2 Bund Petersilie
  steps:
    - Die Kartoffeln mit Schale 2 cm groß würfeln, 7 Minuten vorkochen und ausdampfen lassen. Die Champignons halbieren, das Rumpsteak grob würfeln und den Knoblauch hacken.
    - Kartoffeln und Pilze in 2 EL Öl 9 Minuten goldbraun braten und in eine Schüssel geben.
    - Die Pfanne stark erhitzen und das Fleisch im übrigen Öl 3 Minuten rundum bräunen. Die Hitze zurücknehmen und Knoblauch und Chiliflocken 1 Minute mitschwenken.
    - Kartoffeln und Pilze zurückgeben und alles mit Salz, Zitronensaft und gehackter Petersilie mischen.
- id: auberginen-hack-pfanne-mit-granatapfel
  title: Auberginen-Hack-Pfanne mit Granatapfel
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 120 g Basmatireis
    - 400 g Aubergine
    - 1 Zwiebel
    - 3 EL Olivenöl
    - 220 g mageres Rinderhackfleisch
    - 1 TL Kreuzkümmel
    - 1/4 TL Piment
    - 1 EL Tomatenmark
    - 150 ml Wasser
    - 1/3 TL Salz
    - 60 g Granatapfelkerne
    - 1/2 Bund Petersilie
  steps:
    - Die Aubergine 1,5 cm groß würfeln und in 2 EL Öl 7 Minuten braun braten. Herausnehmen. Nebenher den Reis 12 Minuten kochen.
    - Die Zwiebel hacken und mit dem Hackfleisch im übrigen Öl 5 Minuten anbraten. Kreuzkümmel, Piment und Tomatenmark unterrühren.
    - Aubergine, Wasser und Salz zugeben und zugedeckt 8 Minuten schmoren, bis die Würfel ganz weich sind.
    - Auf den Reis häufen und mit Granatapfelkernen und grob gehackter Petersilie bestreuen.
- id: weisses-chili-mit-haehnchen
  title: Weißes Chili mit Hähnchen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [american, soup, spicy]
  ingredients:
    - 1 Zwiebel
    - 1 grüne Paprika
    - 1 grüne Chilischote
    - 2 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 1 TL getrockneter Oregano
    - 450 ml Wasser
    - 1 Prise Salz
    - 250 g Hähnchenbrustfilet
    - 250 g gekochte weiße Bohnen
    - 120 g Mais
    - 1 EL Limettensaft
    - 1/2 Avocado
  steps:
    - Zwiebel, Paprika und Chilischote klein schneiden und mit Kreuzkümmel und Oregano im Öl 4 Minuten dünsten.
    - Wasser und Salz zugeben. Die Hähnchenbrust in 4 Stücke teilen und darin zugedeckt 12 Minuten köcheln lassen, bis sie durchgegart ist. Herausnehmen und zerzupfen.
    - Bohnen und Mais abspülen. Die Hälfte der Bohnen zu Mus drücken, mit den ganzen Bohnen, dem Mais und dem Fleisch in den Topf geben und 5 Minuten einkochen.
    - Mit Limettensaft abschmecken und mit der gewürfelten Avocado servieren.
- id: zucchini-puten-taler-mit-tomatenhirse
  title: Zucchini-Puten-Taler mit Tomatenhirse
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 120 g Hirse
    - 1 EL Tomatenmark
    - 300 ml Wasser
    - 1/4 TL Salz
    - 200 g Zucchini
    - 2 Frühlingszwiebeln
    - 280 g Putenhackfleisch
    - 1 EL Kartoffelstärke
    - 1/2 TL Kreuzkümmel
    - 2 EL Olivenöl
    - 2 Tomaten
    - 4 Zweige Basilikum
  steps:
    - Die Hirse heiß abspülen und mit Tomatenmark, Wasser und der Hälfte des Salzes zugedeckt 10 Minuten köcheln, dann 10 Minuten ausquellen lassen.
    - Die Zucchini raspeln und in einem Tuch fest auswringen. Mit den fein geschnittenen Frühlingszwiebeln, Hackfleisch, Stärke, Kreuzkümmel und dem übrigen Salz verkneten.
    - Mit nassen Händen 8 flache Taler formen und im Öl bei mittlerer Hitze pro Seite 5 Minuten braten, bis sie innen nicht mehr rosa sind.
    - Die Tomaten würfeln, mit dem Basilikum unter die Hirse heben und die Taler daraufsetzen.
- id: klebriges-sesamhaehnchen-mit-gurke
  title: Klebriges Sesamhähnchen mit Gurke
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 120 g Jasminreis
    - 1 Salatgurke
    - 2 EL Reisessig
    - 280 g Hähnchenbrustfilet
    - 2 EL Maisstärke
    - 2 EL Rapsöl
    - 1 Knoblauchzehe
    - 4 TL Tamari
    - 1 EL Honig
    - 4 EL Wasser
    - 1 EL Sesam
  steps:
    - Den Reis 12 Minuten kochen. Die Gurke mit dem Sparschäler in Bänder ziehen und mit 1 EL Essig marinieren.
    - Die Hähnchenbrust würfeln, in der Stärke wälzen und im Öl 7 Minuten braten, bis sie außen kross und innen gar ist.
    - Den geriebenen Knoblauch mit Tamari, Honig, Wasser und dem übrigen Essig verrühren. Zum Fleisch gießen und 1 Minute schwenken, bis die Glasur haftet.
    - Mit dem Sesam bestreuen und mit Reis und Gurkenbändern anrichten.
- id: bulgurpfanne-mit-sucuk-und-spitzpaprika
  title: Bulgurpfanne mit Sucuk und Spitzpaprika
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 80 g Sucuk
    - 1 Zwiebel
    - 3 Spitzpaprika
    - 2 Tomaten
    - 1 TL Olivenöl
    - 1 EL Tomatenmark
    - 140 g Bulgur
    - 280 ml Wasser
    - 150 g Naturjoghurt
    - 1 TL getrocknete Minze
  steps:
    - Die Sucuk häuten und in dünne Halbmonde schneiden. Zwiebel, Spitzpaprika und Tomaten würfeln.
    - Die Wurst im Öl 2 Minuten anbraten und herausnehmen. Zwiebel und Paprika im würzigen Fett 4 Minuten dünsten.
    - Tomatenmark, Bulgur, Tomaten und Wasser einrühren und zugedeckt bei kleiner Hitze 12 Minuten garen. Die Wurst darauflegen und 3 Minuten ruhen lassen.
    - Den Joghurt mit der Minze verrühren und kalt dazu reichen.
- id: haehnchenpfanne-mit-artischocken-und-zitrone
  title: Hähnchenpfanne mit Artischocken und Zitrone
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 450 g kleine Kartoffeln
    - 300 g Hähnchenbrustfilet
    - 200 g Artischockenherzen
    - 2 Knoblauchzehen
    - 1/2 Zitrone
    - 3 EL Olivenöl
    - 1/4 TL Salz
    - 4 Zweige Thymian
    - 100 ml Wasser
    - 40 g Rucola
  steps:
    - Die Kartoffeln vierteln und 12 Minuten kochen. Die Hähnchenbrust in große Stücke schneiden, die Artischockenherzen trocken tupfen und halbieren, den Knoblauch hobeln.
    - Das Fleisch mit dem Salz würzen und im Öl 4 Minuten anbraten. Kartoffeln, Artischocken, Knoblauch und Thymian 5 Minuten mitbraten.
    - Die Zitrone darüber auspressen, das Wasser angießen und zugedeckt 5 Minuten schmoren, bis das Hähnchen durchgegart ist.
    - Den Rucola erst unterheben, wenn die Pfanne vom Herd ist.
- id: rote-linsen-pfanne-mit-putenstreifen-und-mangold
  title: Rote-Linsen-Pfanne mit Putenstreifen und Mangold
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 250 g Putenbrustfilet
    - 200 g Mangold
    - 1 Zwiebel
    - 2 EL Olivenöl
    - 1 TL gemahlener Koriander
    - 2 Prisen Salz
    - 140 g rote Linsen
    - 330 ml Wasser
    - 2 Tomaten
    - 1 EL Zitronensaft
  steps:
    - Die Putenbrust in Streifen schneiden. Vom Mangold die Stiele würfeln und die Blätter grob zerteilen, die Zwiebel hacken.
    - Das Fleisch mit Koriander und 1 Prise Salz in 1 EL Öl 5 Minuten durchbraten und herausnehmen.
    - Zwiebel und Stiele im übrigen Öl 3 Minuten dünsten. Die abgespülten Linsen und das Wasser zugeben und zugedeckt 7 Minuten köcheln lassen, sie sollen ihre Form behalten.
    - Die Blätter, die gewürfelten Tomaten und das Fleisch obenauf 3 Minuten dämpfen. Behutsam mischen und mit Zitronensaft und dem restlichen Salz würzen.
- id: melonen-gurken-salat-mit-limettenhaehnchen
  title: Melonen-Gurken-Salat mit Limettenhähnchen
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 100 g Quinoa
    - 280 g Hähnchenbrustfilet
    - 3 EL Limettensaft
    - 3 EL Olivenöl
    - 1/3 TL Salz
    - 1 Prise Chiliflocken
    - 350 g Honigmelone
    - 1/2 Salatgurke
    - 1/2 rote Zwiebel
    - 4 Zweige Minze
  steps:
    - Die Quinoa waschen, 15 Minuten kochen, kalt abbrausen und abtropfen lassen.
    - Die Hähnchenbrust flach halbieren und mit 1 EL Limettensaft, 1 EL Öl, den Chiliflocken und der Hälfte des Salzes einreiben. In einer Grillpfanne pro Seite 4 bis 5 Minuten durchbraten.
    - Melone und Gurke würfeln, die Zwiebel fein hobeln. Mit der Quinoa, der abgezupften Minze und dem Rest von Saft, Öl und Salz mischen.
    - Das Fleisch in Scheiben schneiden und warm auf den kühlen Salat legen.
- id: burger-bowl-mit-kartoffelwuerfeln
  title: Burger-Bowl mit Kartoffelwürfeln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [american, salad]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 2 EL Rapsöl
    - 1 TL Paprikapulver
    - 220 g mageres Rinderhackfleisch
    - 1 Prise Salz
    - 30 g Cheddar
    - 100 g Naturjoghurt
    - 1 EL Ketchup
    - 1 TL Senf
    - 1 Gewürzgurke
    - 150 g Eisbergsalat
    - 2 Tomaten
  steps:
    - Die Kartoffeln mit Schale 1 cm groß würfeln und in 1 1/2 EL Öl 18 Minuten knusprig braten. Zum Schluss mit Paprikapulver bestäuben.
    - Das Hackfleisch in einer zweiten Pfanne im übrigen Öl in groben Brocken 8 Minuten durchbraten. Mit dem Salz würzen, den Cheddar darüberreiben und schmelzen lassen.
    - Die Gewürzgurke fein hacken und mit Joghurt, Ketchup und Senf verrühren.
    - Salat und Tomaten klein schneiden, mit Kartoffeln und Fleisch nebeneinander in Schalen füllen und die Sauce darüberziehen.
- id: balsamico-haehnchen-mit-roten-zwiebeln
  title: Balsamico-Hähnchen mit roten Zwiebeln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 500 g mehligkochende Kartoffeln
    - 3 rote Zwiebeln
    - 300 g Hähnchenbrustfilet
    - 1/3 TL Salz
    - 3 EL Olivenöl
    - 3 EL Balsamico
    - 2 TL Honig
    - 160 ml Wasser
    - 30 g Rucola
  steps:
    - Die Kartoffeln schälen, würfeln und 15 Minuten kochen. Die Zwiebeln in schmale Spalten schneiden.
    - Die Hähnchenbrust längs dritteln, mit der Hälfte des Salzes würzen und mit den Zwiebeln in 1 EL Öl 7 Minuten braten.
    - Balsamico, Honig und 80 ml Wasser zugeben und 7 Minuten offen schmoren. Das Fleisch öfter wenden, bis es dunkel glänzt und durchgegart ist.
    - Die Kartoffeln abgießen, mit 80 ml heißem Wasser und dem übrigen Öl und Salz stampfen und den gehackten Rucola unterziehen. Hähnchen und Zwiebeln darauf anrichten.
- id: schweinefilet-in-gorgonzolasauce-mit-penne
  title: Schweinefilet in Gorgonzolasauce mit Penne
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 150 g Penne
    - 250 g Brokkoli
    - 250 g Schweinefilet
    - 1 EL Olivenöl
    - 1 Schalotte
    - 150 ml Milch
    - 1 TL Maisstärke
    - 50 g Gorgonzola
    - 2 Prisen Pfeffer
  steps:
    - Die Penne 11 Minuten kochen und den in Röschen geteilten Brokkoli die letzten 4 Minuten mitgaren.
    - Das Filet in 1,5 cm dicke Scheiben schneiden, im Öl pro Seite 2 Minuten braten und herausnehmen. Die gewürfelte Schalotte im Bratfett glasig dünsten.
    - Die Stärke in die kalte Milch rühren, angießen und aufkochen. Den Gorgonzola bei kleiner Hitze darin schmelzen.
    - Das Fleisch 3 Minuten in der Sauce gar ziehen lassen, mit Pfeffer würzen und mit Nudeln und Brokkoli servieren.
- id: gebratener-blumenkohl-mit-kurkumahack
  title: Gebratener Blumenkohl mit Kurkumahack
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 110 g Basmatireis
    - 500 g Blumenkohl
    - 2 EL Rapsöl
    - 1 Zwiebel
    - 15 g Ingwer
    - 250 g Hähnchenhackfleisch
    - 1 TL Kurkuma
    - 1 TL Kreuzkümmel
    - 1/4 TL Salz
    - 80 ml Wasser
    - 1 EL Zitronensaft
    - 4 Zweige Koriander
  steps:
    - Den Reis 12 Minuten kochen. Den Blumenkohl in sehr kleine Röschen schneiden, Zwiebel und Ingwer hacken.
    - Die Röschen in einer weiten Pfanne im Öl 7 Minuten braten und nur selten wenden, damit sie dunkle Stellen bekommen. An den Rand schieben.
    - In der Mitte das Hackfleisch mit Zwiebel, Ingwer, Kurkuma und Kreuzkümmel 5 Minuten krümelig braten.
    - Alles mischen, Salz und Wasser zugeben und zugedeckt 4 Minuten fertig garen. Mit Zitronensaft beträufeln und mit dem abgezupften Koriander zum Reis essen.
- id: scharfe-schweinepfanne-mit-zwetschgen
  title: Scharfe Schweinepfanne mit Zwetschgen
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 130 g Jasminreis
    - 280 g Schweinerücken
    - 250 g Zwetschgen
    - 200 g Lauch
    - 1 rote Chilischote
    - 15 g Ingwer
    - 2 EL Rapsöl
    - 1 Sternanis
    - 2 TL Honig
    - 80 ml Wasser
    - 1/3 TL Salz
    - 1 EL Limettensaft
  steps:
    - Den Reis 12 Minuten kochen. Den Schweinerücken in feine Streifen schneiden, die Zwetschgen entsteinen und vierteln. Lauch, Chilischote und Ingwer dünn aufschneiden.
    - Das Fleisch im Öl bei starker Hitze 3 Minuten braten und aus der Pfanne heben. Lauch, Chili, Ingwer und Sternanis 2 Minuten darin rühren.
    - Zwetschgen, Honig, Wasser und Salz zugeben und 4 Minuten kochen, bis die Früchte zu zerfallen beginnen.
    - Das Fleisch 2 Minuten in der Sauce fertig garen, den Sternanis entfernen und mit Limettensaft abschmecken. Zum Reis servieren.
- id: haehnchenspiesse-vom-blech-mit-suesskartoffelsticks
  title: Hähnchenspieße vom Blech mit Süßkartoffelsticks
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 500 g Süßkartoffeln
    - 2 EL Olivenöl
    - 1/4 TL Salz
    - 280 g Hähnchenbrustfilet
    - 1 Zucchini
    - 1 TL geräuchertes Paprikapulver
    - 1/2 Avocado
    - 1 EL Limettensaft
    - 2 EL Wasser
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Süßkartoffeln waschen, in bleistiftdicke Stifte schneiden, mit 1 EL Öl auf einem Blech mischen und 8 Minuten vorbacken.
    - Inzwischen Hähnchenbrust und Zucchini in 2 cm große Stücke schneiden, mit Paprikapulver, Salz und dem übrigen Öl mischen und abwechselnd auf 4 Spieße stecken.
    - Die Spieße neben die Stifte legen und 16 Minuten backen, bis das Fleisch durchgegart ist. Einmal wenden.
    - Die Avocado mit Limettensaft und Wasser zu einem Dip zerdrücken und dazustellen.
- id: putenbaellchen-in-kokos-spinat-sauce
  title: Putenbällchen in Kokos-Spinat-Sauce
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 120 g Jasminreis
    - 20 g Ingwer
    - 2 Knoblauchzehen
    - 280 g Putenhackfleisch
    - 1 EL Kartoffelstärke
    - 1/4 TL Salz
    - 1 EL Rapsöl
    - 150 ml Kokosmilch
    - 80 ml Wasser
    - 150 g Babyspinat
    - 1 EL Limettensaft
  steps:
    - Den Reis 12 Minuten kochen und zugedeckt beiseitestellen. Ingwer und Knoblauch fein reiben.
    - Die Hälfte davon mit Hackfleisch, Stärke und Salz verkneten und zu 12 Bällchen formen. Im Öl 5 Minuten rundum anbraten.
    - Den übrigen Ingwer und Knoblauch kurz mitdünsten, Kokosmilch und Wasser angießen und 7 Minuten köcheln lassen, bis die Bällchen durchgegart sind.
    - Den Spinat in der Sauce zusammenfallen lassen, den Limettensaft einrühren und über den Reis schöpfen.
- id: pilzragout-mit-kalbsstreifen-auf-buchweizen
  title: Pilzragout mit Kalbsstreifen auf Buchweizen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 5 g getrocknete Steinpilze
    - 200 ml Wasser
    - 130 g Buchweizen
    - 260 g Kalbsrücken
    - 300 g Champignons
    - 2 Schalotten
    - 2 EL Rapsöl
    - 1 TL Tomatenmark
    - 1 TL Kartoffelstärke
    - 1/4 TL Salz
    - 4 Zweige Thymian
  steps:
    - Die Steinpilze zerbröseln und im heißen Wasser 10 Minuten einweichen. Den Buchweizen abspülen und 14 Minuten kochen.
    - Den Kalbsrücken in Streifen schneiden und in der Stärke wenden. Die Champignons vierteln und die Schalotten würfeln.
    - Das Fleisch in 1 EL Öl 2 Minuten scharf anbraten und herausnehmen. Champignons und Schalotten im restlichen Öl 6 Minuten bräunen.
    - Tomatenmark, Thymian, Salz und die Steinpilze samt Einweichwasser zugeben und 6 Minuten köcheln lassen. Das Fleisch 2 Minuten darin ziehen lassen, bis die Sauce bindet, und auf dem Buchweizen anrichten.
