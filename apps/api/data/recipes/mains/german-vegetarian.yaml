- id: allgaeuer-kaesespaetzle
  title: Allgäuer Käsespätzle
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 360 g Weizenmehl
    - 4 Eier
    - 110 ml Wasser
    - 3/4 TL Salz
    - 4 Zwiebeln
    - 3 EL Rapsöl
    - 120 g Bergkäse
    - 60 g Emmentaler
    - 2 Prisen Pfeffer
    - 1 Kopfsalat
    - 2 EL Apfelessig
  steps:
    - Mehl, Eier, Wasser und Salz mit dem Kochlöffel schlagen, bis der Teig zäh reißend vom Löffel fällt. 20 Minuten ruhen lassen.
    - Die Zwiebeln schälen, in Ringe schneiden und in 2 EL Öl bei mäßiger Hitze 20 Minuten tiefbraun braten. Bergkäse und Emmentaler reiben und eine Form im Ofen bei 140 °C Ober-/Unterhitze anwärmen.
    - Den Teig in drei Portionen in kochendes Wasser hobeln. Die Spätzle jeweils nach 2 Minuten abschöpfen, tropfnass in die Form geben und mit Käse und Pfeffer bestreuen.
    - 5 Minuten im Ofen durchziehen lassen, bis der Käse Fäden zieht. Den Salat mit Essig und dem übrigen Öl anmachen und die Zwiebeln auf den Spätzle verteilen.
- id: pellkartoffeln-mit-kraeuterquark
  title: Pellkartoffeln mit Kräuterquark
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 600 g festkochende Kartoffeln
    - 400 g Magerquark
    - 70 ml Milch
    - 1 Bund Schnittlauch
    - 1/2 Bund Dill
    - 1/3 TL Salz
    - 2 Prisen Pfeffer
    - 10 Radieschen
    - 2 EL Leinöl
  steps:
    - Die Kartoffeln abbürsten und in der Schale 20 bis 25 Minuten kochen, bis sie vom Messer rutschen.
    - Den Quark mit der Milch 1 Minute kräftig aufschlagen, damit er geschmeidig wird. Schnittlauch und Dill fein schneiden und mit Salz und Pfeffer unterziehen.
    - Die Kartoffeln abgießen, ausdampfen lassen und pellen. In den Quark eine Mulde drücken, das Leinöl hineingießen und die geputzten Radieschen dazulegen.
- id: frankfurter-gruene-sosse-mit-eiern
  title: Frankfurter Grüne Soße mit Eiern
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g festkochende Kartoffeln
    - 4 Eier
    - 25 g Petersilie
    - 25 g Schnittlauch
    - 25 g Sauerampfer
    - 15 g Kerbel
    - 15 g Kresse
    - 10 g Pimpinelle
    - 5 g Borretsch
    - 150 g Naturjoghurt
    - 150 g saure Sahne
    - 1 TL Senf
    - 1 TL Zitronensaft
    - 4 Prisen Salz
  steps:
    - Die Kartoffeln schälen und 20 Minuten kochen. Die Eier in 9 Minuten hart kochen und kalt abschrecken.
    - Petersilie, Schnittlauch, Sauerampfer, Kerbel, Kresse, Pimpinelle und Borretsch waschen, gut trocknen und ohne grobe Stiele klein schneiden. Mit dem Joghurt kurz pürieren.
    - Die saure Sahne von Hand unterrühren, damit die Soße dick bleibt. Mit Senf, Zitronensaft und Salz würzen und 15 Minuten kalt stellen.
    - Die Eier pellen, halbieren und mit den heißen Kartoffeln in die kalte Soße setzen.
- id: senfeier
  title: Senfeier
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g Kartoffeln
    - 4 Eier
    - 15 g Butter
    - 20 g Weizenmehl
    - 200 ml Milch
    - 150 ml Wasser
    - 2 EL mittelscharfer Senf
    - 1/2 TL Zucker
    - 1 TL Zitronensaft
    - 3 Prisen Salz
    - 3 Zweige Dill
  steps:
    - Die Kartoffeln schälen, halbieren und 20 Minuten kochen. Die Eier 8 Minuten kochen, abschrecken und pellen.
    - Das Mehl in der geschmolzenen Butter 1 Minute farblos anschwitzen. Milch und Wasser mit dem Schneebesen einrühren und 6 Minuten köcheln lassen.
    - Den Topf vom Herd ziehen und erst dann Senf, Zucker, Zitronensaft und Salz zugeben, so bleibt die Schärfe erhalten.
    - Die Eier 2 Minuten in der Sauce wärmen, mit den Kartoffeln anrichten und den Dill darüberzupfen.
- id: rahmspinat-mit-spiegelei-und-salzkartoffeln
  title: Rahmspinat mit Spiegelei und Salzkartoffeln
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g Kartoffeln
    - 4 Prisen Salz
    - 500 g Blattspinat
    - 1 Schalotte
    - 1 EL Rapsöl
    - 100 ml Kochsahne
    - 1 TL Kartoffelstärke
    - 2 Prisen Muskat
    - 4 Eier (weich serviert)
  steps:
    - Die Kartoffeln schälen und knapp bedeckt mit der Hälfte des Salzes 20 Minuten kochen.
    - Den Spinat gründlich waschen. Die Schalotte schälen, würfeln und in der Hälfte des Öls glasig dünsten. Den Spinat zugeben und zugedeckt in 3 Minuten zusammenfallen lassen.
    - Die Kochsahne mit der Stärke verrühren, zugießen und 2 Minuten kochen. Grob pürieren und mit Muskat und dem übrigen Salz würzen.
    - Die Eier im restlichen Öl bei mittlerer Hitze 4 Minuten braten, bis das Weiße gestockt ist, und zu Spinat und Kartoffeln auf die Teller gleiten lassen.
- id: reibekuchen-mit-apfelkompott
  title: Reibekuchen mit Apfelkompott
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 2 Äpfel
    - 60 ml Wasser
    - 1 TL Zucker
    - 1 Prise Zimt
    - 600 g Kartoffeln
    - 1 kleine Zwiebel
    - 1 Ei
    - 2 EL Weizenmehl
    - 1/3 TL Salz
    - 4 EL Rapsöl
  steps:
    - Die Äpfel schälen, entkernen und würfeln. Mit Wasser, Zucker und Zimt zugedeckt 8 Minuten dünsten und abkühlen lassen.
    - Kartoffeln und Zwiebel schälen, reiben und in einem Tuch ausdrücken. Sofort mit Ei, Mehl und Salz verrühren.
    - Die Hälfte des Öls in einer großen Pfanne erhitzen. 4 Häufchen hineinsetzen, flach streichen und pro Seite 4 Minuten braten, bis die Ränder braun und kross sind. Mit dem übrigen Öl und Teig wiederholen.
    - Kurz auf Küchenpapier legen und heiß mit den Äpfeln essen.
- id: semmelknoedel-mit-rahmschwammerln
  title: Semmelknödel mit Rahmschwammerln
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 150 g Knödelbrot
    - 160 ml Milch
    - 1 Zwiebel
    - 1/2 Bund Petersilie
    - 2 EL Rapsöl
    - 1 Ei
    - 400 g braune Champignons
    - 1 EL Weizenmehl
    - 150 ml Wasser
    - 80 ml Sahne
    - 1/4 TL Salz
    - 1 TL Zitronensaft
  steps:
    - Das Knödelbrot mit der heißen Milch übergießen und 10 Minuten zudecken. Die geschälte Zwiebel und die Petersilie hacken und in 1 EL Öl 3 Minuten dünsten.
    - Die Hälfte davon mit dem Ei unter das Brot kneten. Nach 10 Minuten Ruhe mit nassen Händen 4 feste Knödel drehen und in siedendem Wasser 18 Minuten ziehen lassen.
    - Die Champignons blättrig schneiden und im übrigen Öl 6 Minuten braten, bis ihr Saft verdampft ist. Mit dem Mehl bestäuben, Wasser, Sahne und die restliche Zwiebelmischung einrühren und 5 Minuten köcheln lassen.
    - Mit Salz und Zitronensaft abschmecken, in tiefe Teller füllen und die Knödel hineinsetzen.
- id: schupfnudeln-mit-sauerkraut
  title: Schupfnudeln mit Sauerkraut
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Zwiebel
    - 1 Apfel
    - 2 EL Rapsöl
    - 280 g Sauerkraut
    - 1/2 TL Kümmel
    - 120 ml Wasser
    - 400 g Schupfnudeln
    - 2 Prisen Pfeffer
    - 60 g saure Sahne
    - 1/2 Bund Schnittlauch
  steps:
    - Die Zwiebel schälen und in Streifen schneiden, den Apfel grob raspeln. Beides in 1 EL Öl 5 Minuten goldgelb dünsten.
    - Das Sauerkraut ausdrücken, mit Kümmel und Wasser zugeben und zugedeckt 15 Minuten schmoren. Zuletzt offen kochen, bis keine Flüssigkeit mehr im Topf steht.
    - Die Schupfnudeln in einer großen Pfanne im übrigen Öl 8 Minuten rundum bräunen. Das Kraut untermengen und 2 Minuten mitbraten.
    - Mit Pfeffer würzen und mit einem Klecks saurer Sahne und Schnittlauchröllchen servieren.
- id: weisser-spargel-mit-sauce-hollandaise
  title: Weißer Spargel mit Sauce hollandaise
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 900 g weißer Spargel
    - 400 g Frühkartoffeln
    - 1/3 TL Salz
    - 1 TL Zucker
    - 80 g Butter
    - 2 Eigelb (halbgar serviert)
    - 3 EL Wasser
    - 2 TL Zitronensaft
    - 1 Prise Cayennepfeffer
  steps:
    - Den Spargel schälen und die trockenen Enden kappen. Die gewaschenen Kartoffeln 20 Minuten kochen.
    - Die Stangen knapp bedeckt mit dem Zucker und der Hälfte des Salzes 12 bis 15 Minuten sieden. Die Butter bei kleiner Hitze schmelzen.
    - Das sehr frische Eigelb mit dem Wasser über einem heißen Wasserbad 4 Minuten schlagen, bis der Schneebesen Spuren zieht und der Schaum etwa 70 °C hat.
    - Die Schüssel herunternehmen und die Butter erst tropfenweise, dann in dünnem Strahl unterschlagen. Mit Zitronensaft, Cayennepfeffer und dem übrigen Salz würzen und sofort zu Spargel und Kartoffeln reichen.
- id: leipziger-allerlei
  title: Leipziger Allerlei
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 8 g getrocknete Morcheln
    - 450 g kleine Kartoffeln
    - 250 g weißer Spargel
    - 2 Karotten
    - 200 g Blumenkohl
    - 250 ml Wasser
    - 1/3 TL Salz
    - 150 g Erbsen
    - 15 g Butter
    - 80 ml Sahne
    - 1 TL Maisstärke
    - 1/2 Bund Kerbel
  steps:
    - Die Morcheln 20 Minuten lauwarm einweichen, halbieren und den Sand sorgfältig ausspülen. Die Kartoffeln schälen und 20 Minuten kochen.
    - Spargel und Karotten schälen und schräg in Stücke schneiden, den Blumenkohl in Röschen teilen. Im Wasser mit dem Salz zugedeckt 8 Minuten garen, die Erbsen weitere 3 Minuten mitkochen. Abgießen und den Sud auffangen.
    - Die Morcheln in der Butter 5 Minuten dünsten, Sud und Sahne zugießen und 10 Minuten köcheln lassen. Mit der kalt angerührten Stärke binden.
    - Das Gemüse in der Sauce heiß schwenken, mit Kerbel bestreuen und mit den Kartoffeln anrichten.
- id: geroestete-gemuesemaultaschen
  title: Geröstete Gemüsemaultaschen
  servings: 2
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 140 g Weizenmehl
    - 3 Eier
    - 2 EL Wasser
    - 1/2 TL Salz
    - 1 Karotte
    - 200 g Blattspinat
    - 2 EL Rapsöl
    - 80 g Magerquark
    - 30 g Semmelbrösel
    - 1 Prise Muskat
    - 2 Zwiebeln
    - 1/2 Bund Schnittlauch
  steps:
    - Das Mehl mit 1 Ei, dem Wasser und einer Prise vom Salz glatt kneten und 20 Minuten unter einer Schüssel ruhen lassen.
    - Die Karotte schälen, fein raspeln und mit dem Spinat in 1/2 EL Öl 4 Minuten dünsten. Ausdrücken, hacken und mit Quark, Semmelbröseln, Muskat und dem übrigen Salz mischen.
    - Den Teig dünn ausrollen und in 8 Rechtecke schneiden. Die Füllung daraufgeben, die Ränder anfeuchten, zusammenklappen und festdrücken. 8 Minuten in siedendem Wasser garen und 10 Minuten ausdampfen lassen.
    - Die Zwiebeln schälen, in Streifen schneiden und im restlichen Öl anbraten. Die Maultaschen in breite Streifen teilen und 6 Minuten goldbraun mitrösten.
    - Die übrigen Eier verquirlen, darübergießen und 2 Minuten stocken lassen. Mit Schnittlauch bestreuen.
- id: gruenkernkuechle-mit-gurkensalat
  title: Grünkernküchle mit Gurkensalat
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 130 g Grünkernschrot
    - 260 ml Wasser
    - 1/2 TL Salz
    - 1 Salatgurke
    - 100 g Naturjoghurt
    - 1 EL Apfelessig
    - 4 Zweige Dill
    - 1 Ei
    - 2 EL Semmelbrösel
    - 1 TL Senf
    - 1 TL getrockneter Majoran
  steps:
    - Die Zwiebel schälen, fein würfeln und mit dem Grünkernschrot in 1 EL Öl 2 Minuten anrösten. Das Wasser und zwei Drittel des Salzes zugeben, aufkochen und zugedeckt auf der ausgeschalteten Platte 15 Minuten quellen lassen.
    - Während der Brei abkühlt, die Gurke hobeln und mit Joghurt, Essig, gehacktem Dill und dem übrigen Salz anmachen.
    - Ei, Semmelbrösel, Senf und Majoran unter den lauwarmen Grünkern kneten und 6 flache Küchle formen.
    - Im restlichen Öl pro Seite 5 Minuten braten und erst wenden, wenn die Unterseite eine feste Kruste hat. Mit dem Salat servieren.
- id: sellerieschnitzel-mit-remoulade
  title: Sellerieschnitzel mit Remoulade
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 300 g kleine Kartoffeln
    - 400 g Knollensellerie
    - 1 Gewürzgurke
    - 4 Zweige Petersilie
    - 120 g Naturjoghurt
    - 1 EL Mayonnaise
    - 1 TL Senf
    - 1/4 TL Salz
    - 2 EL Weizenmehl
    - 1 Ei
    - 60 g Semmelbrösel
    - 4 EL Rapsöl
  steps:
    - Die Kartoffeln in der Schale 20 Minuten kochen. Den Sellerie schälen, in 4 fingerdicke Scheiben schneiden und 7 Minuten vorkochen, bis er fast weich ist.
    - Gurke und Petersilie fein hacken und mit Joghurt, Mayonnaise und Senf zur Remoulade rühren.
    - Den Sellerie trocken tupfen, mit Salz würzen und nacheinander durch Mehl, verquirltes Ei und Semmelbrösel ziehen.
    - Im Öl bei mittlerer Hitze pro Seite 4 Minuten goldbraun braten und mit Remoulade und Kartoffeln anrichten.
- id: blumenkohl-mit-butterbroeseln
  title: Blumenkohl mit Butterbröseln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g Kartoffeln
    - 2 Eier
    - 700 g Blumenkohl
    - 35 g Butter
    - 35 g Semmelbrösel
    - 1/4 TL Salz
    - 1 Prise Muskat
    - 4 Zweige Petersilie
  steps:
    - Die Kartoffeln schälen und 20 Minuten kochen. Die Eier in 10 Minuten hart kochen, pellen und mit der Petersilie hacken.
    - Den Blumenkohl in große Röschen teilen und 10 bis 12 Minuten dämpfen, bis sich die Stiele leicht einstechen lassen.
    - Die Butter aufschäumen und die Semmelbrösel darin unter ständigem Rühren 3 Minuten goldbraun rösten.
    - Blumenkohl und Kartoffeln anrichten, mit Salz und Muskat würzen und erst die Brösel, dann die gehackten Eier darüberlöffeln.
- id: bechamelkartoffeln-mit-roter-bete
  title: Béchamelkartoffeln mit Roter Bete
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 550 g festkochende Kartoffeln
    - 300 g gekochte Rote Bete
    - 1 EL Apfelessig
    - 1 EL Rapsöl
    - 1 Zwiebel
    - 15 g Butter
    - 20 g Weizenmehl
    - 350 ml Milch
    - 1 Lorbeerblatt
    - 1/4 TL Salz
    - 2 Prisen Muskat
  steps:
    - Die Kartoffeln ungeschält 22 Minuten kochen. Die Rote Bete in Scheiben schneiden und in Essig und Öl marinieren.
    - Die Zwiebel schälen, sehr fein würfeln und in der Butter weich dünsten, ohne dass sie bräunt. Das Mehl einrühren, die Milch nach und nach zugießen und mit dem Lorbeer 8 Minuten unter Rühren köcheln lassen.
    - Den Lorbeer entfernen und die Sauce mit Salz und Muskat würzen. Die Kartoffeln pellen, in dicken Scheiben hineingeben und 4 Minuten ziehen lassen.
    - Die Rote Bete in Schälchen dazu reichen, damit die Sauce weiß bleibt.
- id: gefuellter-kohlrabi-mit-hirse
  title: Gefüllter Kohlrabi mit Hirse
  servings: 2
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 4 Kohlrabi
    - 1 Zwiebel
    - 1 Karotte
    - 2 EL Rapsöl
    - 100 g Hirse
    - 470 ml Wasser
    - 1/3 TL Salz
    - 30 g Sonnenblumenkerne
    - 1/2 Bund Petersilie
    - 1 EL Zitronensaft
    - 1 Prise Muskat
  steps:
    - Die Kohlrabi schälen und im Ganzen 20 Minuten kochen. Etwas abkühlen lassen, bis auf einen 1 cm dicken Rand aushöhlen und das Innere hacken.
    - Zwiebel und Karotte schälen, fein würfeln und in 1 EL Öl andünsten. Die heiß abgespülte Hirse, 250 ml Wasser und die Hälfte des Salzes zugeben und zugedeckt 12 Minuten garen. Sonnenblumenkerne und gehackte Petersilie untermischen.
    - Den Ofen auf 190 °C Ober-/Unterhitze vorheizen. Das Kohlrabiinnere mit dem übrigen Wasser in eine Form geben. Die Knollen hineinsetzen, hoch mit Hirse füllen und abgedeckt 25 Minuten weich backen.
    - Die Knollen herausheben. Den Inhalt der Form mit Zitronensaft, Muskat und dem restlichen Öl und Salz zu einer glatten Sauce pürieren. Mit den Kohlrabi und der übrigen Hirse servieren.
- id: moehren-kartoffel-untereinander
  title: Möhren-Kartoffel-Untereinander
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g Möhren
    - 500 g mehligkochende Kartoffeln
    - 2 EL Rapsöl
    - 250 ml Wasser
    - 1 Lorbeerblatt
    - 1/3 TL Salz
    - 40 g Kürbiskerne
    - 2 TL Zitronensaft
    - 2 Prisen Muskat
    - 1/2 Bund Petersilie
  steps:
    - Möhren und Kartoffeln schälen und würfeln, die Möhren etwas kleiner. Die Möhren in 1 EL Öl 4 Minuten andünsten.
    - Kartoffeln, Wasser, Lorbeer und Salz zugeben und zugedeckt 20 Minuten kochen, bis alles weich und die Flüssigkeit fast aufgesogen ist.
    - Die Kürbiskerne ohne Fett rösten, bis sie knacken, und mit der Petersilie hacken.
    - Den Lorbeer herausnehmen und das Gemüse mit dem übrigen Öl grob stampfen. Mit Zitronensaft und Muskat würzen und mit den Kernen bestreuen.
- id: rheinisches-stielmus
  title: Rheinisches Stielmus
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 550 g mehligkochende Kartoffeln
    - 500 g Stielmus
    - 1 Zwiebel
    - 20 g Butter
    - 150 ml Milch
    - 2 Eier (weich serviert)
    - 1/4 TL Salz
    - 2 Prisen Muskat
  steps:
    - Die Kartoffeln schälen, klein schneiden und 18 Minuten kochen. Das Stielmus waschen, die Stiele in 2 cm lange Stücke und die Blätter in Streifen schneiden.
    - Die Zwiebel schälen, würfeln und in der Butter anschwitzen. Die Stiele und die Milch zugeben und 7 Minuten sanft köcheln lassen, die Blätter noch 2 Minuten mitgaren.
    - Die Eier 7 Minuten kochen und pellen.
    - Die Kartoffeln abgießen, grob zerdrücken und das Gemüse samt Flüssigkeit unterrühren. Mit Salz und Muskat würzen und die halbierten Eier daraufsetzen.
- id: endivienstampf-mit-schmorzwiebeln
  title: Endivienstampf mit Schmorzwiebeln
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 700 g mehligkochende Kartoffeln
    - 3 Zwiebeln
    - 4 EL Rapsöl
    - 1/2 TL geräuchertes Paprikapulver
    - 250 g Endivie
    - 2 EL Zitronensaft
    - 2 Prisen Pfeffer
    - 120 ml Wasser
    - 1/3 TL Salz
  steps:
    - Die Kartoffeln schälen, vierteln und 20 Minuten kochen.
    - Die Zwiebeln schälen, in Streifen schneiden und in 2 EL Öl bei mäßiger Hitze 18 Minuten braun und weich schmoren. Zum Schluss das Paprikapulver unterrühren.
    - Die Endivie lauwarm waschen, sehr fein schneiden und mit Zitronensaft und Pfeffer mischen.
    - Die abgegossenen Kartoffeln mit dem heißen Wasser, Salz und dem übrigen Öl stampfen. Die Endivie nur unterheben, damit sie knackig bleibt, und sofort mit den Zwiebeln servieren.
- id: schwarzwurzelragout
  title: Schwarzwurzelragout
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g Schwarzwurzeln
    - 2 EL Zitronensaft
    - 2 Karotten
    - 300 ml Wasser
    - 1/3 TL Salz
    - 400 g Kartoffeln
    - 2 EL Rapsöl
    - 2 EL Weizenmehl
    - 200 ml Milch
    - 1 Prise Muskat
    - 20 g Haselnüsse
  steps:
    - Die Schwarzwurzeln mit Handschuhen schälen, in 4 cm lange Stücke schneiden und sofort in einen Topf mit dem Wasser, dem Salz und 1 EL Zitronensaft geben.
    - Die geschälten Karotten in Scheiben zufügen und zugedeckt 15 Minuten garen. Abgießen und den Sud aufheben. Nebenher die Kartoffeln schälen und 20 Minuten kochen.
    - Das Mehl im Öl hell anschwitzen, erst die Milch, dann 180 ml Sud einrühren und 6 Minuten sämig kochen. Das Gemüse hineingeben und mit Muskat und dem übrigen Zitronensaft abschmecken.
    - Die Haselnüsse hacken, trocken rösten und über das Ragout streuen. Die Kartoffeln dazu reichen.
- id: linsenbraten-mit-rotweinsauce
  title: Linsenbraten mit Rotweinsauce
  servings: 4
  durationMinutes: 115
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 220 g Tellerlinsen
    - 3 EL geschrotete Leinsamen
    - 400 ml Wasser
    - 3 Zwiebeln
    - 2 Karotten
    - 4 EL Rapsöl
    - 80 g Haferflocken
    - 50 g Walnüsse
    - 3 EL Tomatenmark
    - 2 TL getrockneter Thymian
    - 1/2 TL Salz
    - 200 ml veganer Rotwein
    - 2 EL Sojasauce
    - 2 TL Maisstärke
    - 700 g Kartoffeln
  steps:
    - Die Linsen 30 Minuten weich kochen und gut abtropfen lassen. Die Leinsamen in 100 ml Wasser quellen lassen. Zwiebeln und Karotten schälen, fein würfeln und in 3 EL Öl 10 Minuten bräunen.
    - Den Ofen auf 180 °C Ober-/Unterhitze vorheizen. Die Linsen zur Hälfte zerstampfen und mit Leinsamen, Haferflocken, gehackten Walnüssen, 2 EL Tomatenmark, Thymian, Salz und zwei Dritteln des Gemüses verkneten.
    - Fest in eine mit Backpapier ausgelegte Kastenform drücken, mit dem übrigen Öl bestreichen und 45 Minuten backen. Vor dem Stürzen 15 Minuten ruhen lassen, damit er schnittfest wird.
    - Das restliche Gemüse mit 1 EL Tomatenmark anrösten, den Rotwein zugießen und auf die Hälfte einkochen. Mit Sojasauce und 300 ml Wasser 10 Minuten köcheln lassen, passieren und mit der kalt angerührten Stärke binden.
    - Die Kartoffeln schälen, 20 Minuten kochen und mit der Sauce zu den dick geschnittenen Scheiben servieren.
- id: wirsingpaeckchen-mit-maronenfuellung
  title: Wirsingpäckchen mit Maronenfüllung
  servings: 2
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 350 g Wirsing
    - 1 Zwiebel
    - 150 g Champignons
    - 3 EL Rapsöl
    - 200 g gegarte Maronen
    - 1 TL getrockneter Thymian
    - 1/3 TL Salz
    - 2 Prisen Pfeffer
    - 1 EL Tomatenmark
    - 300 ml Wasser
    - 350 g Kartoffeln
  steps:
    - Vom Wirsing 6 große Blätter 3 Minuten blanchieren, abschrecken und die Rippen flach schneiden. Den übrigen Wirsing, die geschälte Zwiebel und die Champignons fein hacken.
    - Das gehackte Gemüse in 1 EL Öl 8 Minuten braten. Drei Viertel der Maronen zerdrücken und mit Thymian, Salz und Pfeffer untermengen.
    - Die Füllung in die Blätter wickeln, die Päckchen verschnüren und im restlichen Öl 5 Minuten anbraten. Das Tomatenmark kurz mitrösten, das Wasser angießen und zugedeckt 25 Minuten schmoren.
    - Inzwischen die Kartoffeln schälen und 20 Minuten kochen.
    - Die Päckchen herausnehmen, den Sud mit den übrigen Maronen cremig pürieren und beides mit den Kartoffeln anrichten.
- id: pilzgulasch
  title: Pilzgulasch
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 350 g braune Champignons
    - 200 g Kräuterseitlinge
    - 2 Zwiebeln
    - 1 rote Paprika
    - 3 EL Rapsöl
    - 2 EL Tomatenmark
    - 1 EL Paprikapulver
    - 1/2 TL Kümmel
    - 1 TL getrockneter Majoran
    - 300 ml Wasser
    - 1/3 TL Salz
    - 500 g mehligkochende Kartoffeln
  steps:
    - Champignons und Kräuterseitlinge in große Stücke schneiden, in 2 EL Öl bei starker Hitze 7 Minuten bräunen und herausnehmen.
    - Die geschälten Zwiebeln und die Paprika würfeln und im übrigen Öl 8 Minuten dünsten. Tomatenmark, Paprikapulver, Kümmel und Majoran einrühren und gleich mit dem Wasser ablöschen.
    - Die Pilze mit dem Salz zurückgeben und halb zugedeckt 20 Minuten schmoren. Ebenso lange die geschälten Kartoffeln kochen.
    - Ein Stück Kartoffel fein zerdrücken und die Sauce damit binden. Das Pilzgulasch über die restlichen Kartoffeln schöpfen.
- id: saure-kartoffelraedle
  title: Saure Kartoffelrädle
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 700 g festkochende Kartoffeln
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 35 g Weizenmehl
    - 500 ml Wasser
    - 2 Lorbeerblätter
    - 2 Gewürznelken
    - 3 Wacholderbeeren
    - 1/2 TL Salz
    - 3 EL Rotweinessig
    - 1/2 TL Zucker
    - 1/2 Bund Petersilie
  steps:
    - Die Kartoffeln in der Schale 22 Minuten kochen, pellen und in 5 mm dicke Scheiben schneiden.
    - Unterdessen das Mehl im Öl unter Rühren etwa 7 Minuten rösten, bis es kräftig braun ist. Die geschälte, fein gewürfelte Zwiebel 2 Minuten mitbraten.
    - Das kalte Wasser schluckweise einrühren. Lorbeer, Nelken, Wacholder und Salz zugeben und 20 Minuten köcheln lassen, dann die Gewürze entfernen.
    - Die Sauce mit Essig und Zucker deutlich säuerlich abschmecken. Die Kartoffeln 5 Minuten darin ziehen lassen und mit gehackter Petersilie bestreuen.
- id: allgaeuer-krautkrapfen
  title: Allgäuer Krautkrapfen
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 300 g Weizenmehl
    - 100 g Hartweizengrieß
    - 550 ml Wasser
    - 6 EL Rapsöl
    - 1/4 TL Salz
    - 2 Zwiebeln
    - 650 g Sauerkraut
    - 1 Apfel
    - 1 TL Kümmel
    - 1 TL geräuchertes Paprikapulver
  steps:
    - Mehl, Grieß, Salz, 1 EL Öl und 200 ml Wasser 8 Minuten zu einem festen Teig kneten. Zugedeckt 30 Minuten entspannen lassen.
    - Die Zwiebeln schälen, würfeln und in 2 EL Öl goldgelb braten. Das ausgedrückte Sauerkraut, den geraspelten Apfel, Kümmel und Paprikapulver 10 Minuten mitbraten und abkühlen lassen.
    - Den Teig zu zwei 2 mm dünnen Rechtecken ausrollen, mit dem Kraut belegen, straff aufrollen und in 5 cm lange Stücke schneiden.
    - Die Stücke aufrecht in einer weiten Pfanne im übrigen Öl 4 Minuten anbraten. Das restliche Wasser angießen und zugedeckt 25 Minuten garen, nach der halben Zeit wenden.
    - Ohne Deckel weiterbraten, bis die Flüssigkeit verdampft und die Unterseite knusprig ist.
- id: badische-kratzete-mit-spargelragout
  title: Badische Kratzete mit Spargelragout
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 2 Eier
    - 130 g Weizenmehl
    - 200 ml Milch
    - 1/3 TL Salz
    - 600 g weißer Spargel
    - 250 ml Wasser
    - 60 ml Sahne
    - 1 EL Maisstärke
    - 1 TL Zitronensaft
    - 2 EL Rapsöl
    - 1/2 Bund Schnittlauch
  steps:
    - Die Eier trennen. Das Eigelb mit Mehl, Milch und der Hälfte des Salzes glatt rühren und 15 Minuten quellen lassen.
    - Den Spargel schälen, in Stücke schneiden und im Wasser mit dem übrigen Salz zugedeckt 10 Minuten garen. Sahne und Stärke verquirlen, einrühren, aufkochen und mit Zitronensaft abschmecken.
    - Das Eiweiß steif schlagen und unter den Teig heben. In zwei Portionen im Öl je 3 Minuten backen, wenden, mit zwei Gabeln zerreißen und noch 2 Minuten bräunen.
    - Die Kratzete neben dem Spargel anrichten und mit Schnittlauchröllchen bestreuen.
- id: bratkartoffeln-mit-pfifferlingen
  title: Bratkartoffeln mit Pfifferlingen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 700 g festkochende Kartoffeln
    - 4 EL Rapsöl
    - 350 g Pfifferlinge
    - 1 Zwiebel
    - 1/3 TL Salz
    - 2 Prisen Pfeffer
    - 1/2 Bund Petersilie
    - 80 g Feldsalat
    - 2 TL Zitronensaft
  steps:
    - Die Kartoffeln schälen, in 3 mm dünne Scheiben schneiden, abspülen und in einem Tuch trocknen. In 3 EL Öl zugedeckt 10 Minuten, dann offen 15 Minuten braten und nur selten wenden.
    - Die Pfifferlinge mit einem Pinsel säubern, große halbieren. Die Zwiebel schälen und würfeln.
    - Die Pilze in einer zweiten Pfanne im übrigen Öl 5 Minuten scharf braten. Die Zwiebel zugeben und bei mittlerer Hitze weitere 6 Minuten garen.
    - Pilze, gehackte Petersilie, Salz und Pfeffer unter die knusprigen Kartoffeln schwenken. Den Feldsalat mit Zitronensaft beträufeln und danebensetzen.
- id: dicke-bohnen-mit-bohnenkraut-und-drillingen
  title: Dicke Bohnen mit Bohnenkraut und Drillingen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 550 g Drillinge
    - 3 EL Rapsöl
    - 1/3 TL Salz
    - 1 Zwiebel
    - 450 g dicke Bohnen
    - 4 Zweige Bohnenkraut
    - 250 ml Wasser
    - 1 TL Kartoffelstärke
    - 2 TL Zitronensaft
    - 2 Prisen Pfeffer
  steps:
    - Den Ofen auf 210 °C Ober-/Unterhitze vorheizen. Die Drillinge waschen, halbieren, mit 1 EL Öl und der Hälfte des Salzes mischen und auf der Schnittfläche 30 Minuten backen.
    - Die Zwiebel schälen, würfeln und im übrigen Öl 6 Minuten goldbraun braten.
    - Die frischen oder tiefgekühlten Bohnen mit Bohnenkraut, Wasser und dem restlichen Salz zugeben und zugedeckt 15 Minuten kochen, bis die Kerne weich sind.
    - Die Zweige entfernen und den Sud mit der kalt angerührten Stärke binden. Mit Zitronensaft und Pfeffer würzen und die Drillinge dazu servieren.
- id: steckruebenpuffer-mit-schnittlauchoel
  title: Steckrübenpuffer mit Schnittlauchöl
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 350 g Steckrübe
    - 400 g mehligkochende Kartoffeln
    - 40 g Kartoffelstärke
    - 1/3 TL Salz
    - 2 Prisen Muskat
    - 1 Bund Schnittlauch
    - 5 EL Rapsöl
    - 1 EL Zitronensaft
    - 80 g Feldsalat
  steps:
    - Steckrübe und Kartoffeln schälen und fein reiben. Leicht ausdrücken und mit Stärke, Salz und Muskat verkneten, bis die Raspel zusammenhalten.
    - Den Schnittlauch klein schneiden, mit 2 EL Öl im Mörser zerreiben und den Zitronensaft unterrühren.
    - Aus der Masse 8 dünne Puffer formen. In einer beschichteten Pfanne in zwei Durchgängen im übrigen Öl bei mittlerer Hitze pro Seite 5 bis 6 Minuten goldbraun braten.
    - Mit dem Feldsalat anrichten und das grüne Öl über beides träufeln.
- id: rosenkohlpfanne-mit-kastanien
  title: Rosenkohlpfanne mit Kastanien
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g Rosenkohl
    - 300 g festkochende Kartoffeln
    - 1 rote Zwiebel
    - 3 EL Rapsöl
    - 120 ml Wasser
    - 1/3 TL Salz
    - 160 g gegarte Esskastanien
    - 60 ml Orangensaft
    - 1 Prise Muskat
  steps:
    - Den Rosenkohl putzen und halbieren. Die Kartoffeln schälen und klein würfeln, die geschälte Zwiebel in Spalten schneiden.
    - Die Kartoffeln im Öl 6 Minuten anbraten. Rosenkohl und Zwiebel zugeben und 5 Minuten braten, bis die Schnittflächen bräunen.
    - Wasser und Salz zufügen und zugedeckt 8 Minuten bissfest dünsten.
    - Die Kastanien halbieren, mit dem Orangensaft untermischen und offen 3 Minuten schwenken, bis alles glänzt. Mit Muskat würzen.
- id: baerlauchknoepfle
  title: Bärlauchknöpfle
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 60 g Bärlauch
    - 2 Eier
    - 80 ml Wasser
    - 200 g Weizenmehl
    - 1/4 TL Salz
    - 15 g Butter
    - 250 g Kirschtomaten
    - 40 g Bergkäse
    - 1 Prise Pfeffer
  steps:
    - Den Bärlauch waschen und grob schneiden. Eier und Wasser zugeben und fein pürieren.
    - Mit Mehl und Salz zu einem weichen Teig schlagen und 15 Minuten stehen lassen.
    - Den Teig portionsweise durch ein Lochblech in kochendes Wasser streichen. Die Knöpfle nach 2 Minuten, wenn alle oben schwimmen, herausschöpfen.
    - Die Tomaten halbieren und in der Butter 2 Minuten anbraten. Die Knöpfle darin schwenken und mit geriebenem Bergkäse und Pfeffer bestreuen.
- id: saarlaendische-geheirade
  title: Saarländische Geheirade
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 130 g Weizenmehl
    - 1 Ei
    - 160 ml Milch
    - 1/3 TL Salz
    - 350 g festkochende Kartoffeln
    - 2 Zwiebeln
    - 2 EL Rapsöl
    - 70 ml Sahne
    - 1 Prise Muskat
    - 150 g Endivie
    - 1 EL Apfelessig
  steps:
    - Das Mehl mit dem Ei, 60 ml Milch und der Hälfte des Salzes zu einem zähen Teig schlagen und 10 Minuten ruhen lassen.
    - Die Kartoffeln schälen, in Spalten schneiden und 15 Minuten kochen. Vom Teig mit einem nassen Teelöffel Klößchen abstechen und in einem zweiten Topf 8 Minuten sieden.
    - Die Zwiebeln schälen, würfeln und in 1 EL Öl 8 Minuten bräunen. Sahne und übrige Milch zugießen, 2 Minuten einkochen und mit Muskat und dem restlichen Salz würzen.
    - Kartoffeln und Klößchen in einer Schüssel mischen und mit der Sauce übergießen. Die Endivie in Streifen mit Essig und dem übrigen Öl anmachen und dazu essen.
- id: buchweizenbratlinge-mit-moehrengemuese
  title: Buchweizenbratlinge mit Möhrengemüse
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 140 g Buchweizengrütze
    - 400 ml Wasser
    - 1/3 TL Salz
    - 500 g Möhren
    - 1 EL geschrotete Leinsamen
    - 2 EL Kartoffelstärke
    - 1 TL getrockneter Majoran
    - 1 TL Paprikapulver
    - 3 EL Rapsöl
    - 1 TL Zitronensaft
    - 1/2 Bund Schnittlauch
  steps:
    - Die Buchweizengrütze mit 300 ml Wasser und zwei Dritteln des Salzes aufkochen und zugedeckt bei kleinster Hitze 12 Minuten ausquellen lassen.
    - Die Möhren schälen, eine halbe fein reiben und den Rest in Scheiben schneiden. Die Raspel mit Leinsamen, Stärke, Majoran und Paprikapulver unter den Buchweizen rühren und 10 Minuten abkühlen lassen.
    - Die Masse kräftig durchkneten, 6 Taler pressen und in 2 EL Öl pro Seite 5 Minuten knusprig braten.
    - Zugleich die Möhren mit dem übrigen Öl, Wasser und Salz zugedeckt 10 Minuten dünsten. Zitronensaft und Schnittlauchröllchen untermischen und zu den Talern geben.
- id: geschmorter-spitzkohl-mit-kuemmelkartoffeln
  title: Geschmorter Spitzkohl mit Kümmelkartoffeln
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 600 g kleine Kartoffeln
    - 3 EL Rapsöl
    - 2 TL Kümmel
    - 1/3 TL Salz
    - 650 g Spitzkohl
    - 1 Zwiebel
    - 100 ml Apfelsaft
    - 80 ml Wasser
    - 2 TL Zitronensaft
    - 25 g Sonnenblumenkerne
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Ein Blech mit 1 EL Öl bestreichen und mit Kümmel und der Hälfte des Salzes bestreuen. Die Kartoffeln halbieren, mit der Schnittfläche daraufsetzen und 35 Minuten backen.
    - Den Spitzkohl samt Strunk in Spalten schneiden und im übrigen Öl pro Seite 4 Minuten dunkel anbraten. Die Zwiebel schälen und in Streifen dazwischen verteilen.
    - Apfelsaft, Wasser und das restliche Salz zugeben und zugedeckt 15 Minuten schmoren, bis der Strunk weich ist. Den Sud offen sirupartig einkochen und mit Zitronensaft abschmecken.
    - Die Sonnenblumenkerne die letzten 4 Minuten auf dem Blech mitrösten und über Kohl und Kartoffeln streuen.
- id: sojageschnetzeltes-in-senfrahm
  title: Sojageschnetzeltes in Senfrahm
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 80 g Sojaschnetzel
    - 120 g Langkornreis
    - 2 EL Rapsöl
    - 1 EL Sojasauce
    - 1 Zwiebel
    - 200 g Champignons
    - 150 ml Wasser
    - 150 ml Sojasahne
    - 1 EL körniger Senf
    - 1 TL getrockneter Estragon
    - 2 Prisen Pfeffer
  steps:
    - Die Sojaschnetzel 8 Minuten kochen, kalt abspülen und sehr fest ausdrücken. Den Reis aufsetzen und 18 Minuten garen.
    - Die Sojaschnetzel im Öl 7 Minuten braten, bis sie braune Kanten haben, und mit der Sojasauce ablöschen.
    - Die geschälte Zwiebel würfeln, die Champignons in Scheiben schneiden und beides 5 Minuten mitbraten.
    - Wasser, Sojasahne und Estragon zugeben und 4 Minuten einkochen. Neben dem Herd Senf und Pfeffer einrühren und zum Reis servieren.
- id: glasierte-mairuebchen-mit-kerbelreis
  title: Glasierte Mairübchen mit Kerbelreis
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 140 g Langkornreis
    - 400 ml Wasser
    - 1/4 TL Salz
    - 400 g Mairübchen
    - 2 Karotten
    - 2 EL Rapsöl
    - 1 EL Ahornsirup
    - 1 EL Zitronensaft
    - 1 Bund Kerbel
    - 30 g Kürbiskerne
  steps:
    - Den Reis mit 280 ml Wasser und der Hälfte des Salzes aufkochen und zugedeckt bei kleiner Hitze 16 Minuten quellen lassen.
    - Mairübchen und Karotten schälen, in schmale Spalten schneiden und im Öl 3 Minuten anschwitzen. Den Ahornsirup darüberträufeln und leicht karamellisieren lassen.
    - Das übrige Wasser und Salz zugeben und zugedeckt 7 Minuten dünsten. Offen 4 Minuten schwenken, bis der Sud das Gemüse glänzend überzieht, und den Zitronensaft zufügen.
    - Den Kerbel hacken und mit einer Gabel unter den Reis ziehen. Die Rübchen darauf anrichten und mit trocken gerösteten Kürbiskernen bestreuen.
- id: kartoffelplaetzchen-mit-lauchgemuese
  title: Kartoffelplätzchen mit Lauchgemüse
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 600 g mehligkochende Kartoffeln
    - 40 g Kartoffelstärke
    - 1/3 TL Salz
    - 2 Prisen Muskat
    - 1/2 Bund Petersilie
    - 3 Stangen Lauch
    - 3 EL Rapsöl
    - 180 ml Wasser
    - 2 TL Zitronensaft
  steps:
    - Die Kartoffeln schälen, 20 Minuten kochen, durchpressen und 10 Minuten ausdampfen lassen. 2 EL davon beiseitestellen.
    - Den Rest mit Stärke, Muskat, gehackter Petersilie und der Hälfte des Salzes verkneten, zur Rolle formen und in 8 Scheiben schneiden.
    - Den Lauch in Ringe schneiden, gründlich waschen und in 1 EL Öl andünsten. Mit dem Wasser und dem übrigen Salz zugedeckt 8 Minuten garen. Die zurückbehaltenen Kartoffeln und den Zitronensaft einrühren, sodass der Sud cremig wird.
    - Die Scheiben im restlichen Öl pro Seite 4 Minuten goldbraun braten und auf das Gemüse legen.
- id: rotkohlsteaks-mit-walnuessen
  title: Rotkohlsteaks mit Walnüssen
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 600 g Rotkohl
    - 3 EL Olivenöl
    - 2 EL Balsamico
    - 1 EL Ahornsirup
    - 1 Prise Zimt
    - 1/3 TL Salz
    - 1 Apfel
    - 40 g Walnüsse
    - 450 g mehligkochende Kartoffeln
    - 80 ml Wasser
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Den Rotkohl durch den Strunk in 2 cm dicke Scheiben schneiden und auf ein Blech legen.
    - 2 EL Öl mit Balsamico, Ahornsirup, Zimt und der Hälfte des Salzes verrühren und den Kohl damit einpinseln. Abgedeckt 20 Minuten, dann gewendet und offen weitere 20 Minuten backen.
    - Den Apfel in Spalten schneiden und mit den grob zerbrochenen Walnüssen für die letzten 8 Minuten auf das Blech geben.
    - Währenddessen die Kartoffeln schälen, 20 Minuten kochen und mit dem heißen Wasser und dem übrigen Öl und Salz stampfen. Kohl, Apfel und Walnüsse darauf anrichten.
- id: gebackener-camembert-mit-preiselbeeren
  title: Gebackener Camembert mit Preiselbeeren
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 160 g Camembert
    - 1 EL Weizenmehl
    - 1 Ei
    - 50 g Semmelbrösel
    - 100 g Feldsalat
    - 1 Birne
    - 1 EL Apfelessig
    - 3 EL Rapsöl
    - 60 g Preiselbeerkompott
    - 2 Scheiben Vollkorntoast
  steps:
    - Den gut gekühlten Camembert in 4 Ecken teilen und im Mehl wenden. Zweimal nacheinander durch das verquirlte Ei und die Semmelbrösel ziehen, damit keine Lücke bleibt.
    - Den Feldsalat putzen, die Birne in dünne Spalten schneiden und beides mit Essig und 1/2 EL Öl mischen.
    - Den Käse im übrigen Öl bei mittlerer Hitze pro Seite 2 bis 3 Minuten backen, bis er goldbraun ist und auf Druck nachgibt.
    - Sofort mit Preiselbeerkompott, dem Salat und dem gerösteten Toast servieren.
- id: kraeuterpfannkuchen-mit-mangoldfuellung
  title: Kräuterpfannkuchen mit Mangoldfüllung
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 120 g Dinkelmehl
    - 2 Eier
    - 230 ml Milch
    - 2 Prisen Salz
    - 1/2 Bund Petersilie
    - 1/2 Bund Schnittlauch
    - 300 g Mangold
    - 1 Knoblauchzehe
    - 2 EL Rapsöl
    - 80 g saure Sahne
    - 1/2 TL Zitronenschale
    - 1 Prise Muskat
  steps:
    - Mehl, Eier, Milch und Salz verquirlen. Petersilie und Schnittlauch fein schneiden, einrühren und den Teig 10 Minuten quellen lassen.
    - Die Stiele vom Mangold würfeln und mit dem gehackten Knoblauch in 1 EL Öl 5 Minuten dünsten. Die Blätter in Streifen zugeben und 4 Minuten garen, bis die Flüssigkeit verdampft ist.
    - Vom Herd nehmen, saure Sahne, Zitronenschale und Muskat unterrühren und zudecken.
    - Im übrigen Öl 4 dünne Pfannkuchen pro Seite etwa 2 Minuten backen. Mit dem Mangold füllen, aufrollen und schräg halbieren.
- id: thueringer-kloesse-mit-dunkler-gemuesesauce
  title: Thüringer Klöße mit dunkler Gemüsesauce
  servings: 4
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 2 Zwiebeln
    - 3 Karotten
    - 200 g Knollensellerie
    - 300 g braune Champignons
    - 4 EL Rapsöl
    - 2 EL Tomatenmark
    - 1 l Wasser
    - 2 EL Tamari
    - 2 Lorbeerblätter
    - 1800 g mehligkochende Kartoffeln
    - 50 g Kartoffelstärke
    - 1/2 TL Salz
  steps:
    - Zwiebeln, Karotten und Sellerie schälen und wie die Champignons würfeln. Im Öl 15 Minuten dunkel rösten, das Tomatenmark 2 Minuten mitbraten. Mit 700 ml Wasser, Tamari und Lorbeer 30 Minuten köcheln lassen.
    - Die Kartoffeln schälen. Ein Drittel klein schneiden, im übrigen Wasser 20 Minuten kochen und samt Wasser zu einem dünnen Brei stampfen.
    - Die restlichen Kartoffeln fein reiben und in einem Tuch so trocken wie möglich auspressen. Auflockern und mit 40 g Stärke und dem Salz mischen. Den kochend heißen Brei darübergießen und kräftig schlagen, bis sich der Teig von der Schüssel löst.
    - Mit kalt abgespülten Händen 8 Kugeln formen und in reichlich siedendem Wasser 20 Minuten ziehen lassen.
    - Den Lorbeer entfernen, die Sauce mit der übrigen, kalt angerührten Stärke aufkochen und mit dem Gemüse zu den Klößen geben.
- id: pfaelzer-grumbeerpfanne-mit-trauben
  title: Pfälzer Grumbeerpfanne mit Trauben
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 650 g festkochende Kartoffeln
    - 3 EL Rapsöl
    - 1 rote Zwiebel
    - 1 Stange Lauch
    - 180 g Weintrauben
    - 25 g Sonnenblumenkerne
    - 2 TL getrockneter Majoran
    - 1/3 TL Salz
    - 2 Prisen Pfeffer
  steps:
    - Die Kartoffeln schälen, 2 cm groß würfeln, 6 Minuten vorkochen und gut ausdampfen lassen.
    - In einer großen Pfanne im Öl 10 Minuten braten, bis die Würfel eine Kruste haben.
    - Die geschälte Zwiebel und den gewaschenen Lauch in Ringe schneiden und mit den Sonnenblumenkernen 6 Minuten mitbraten.
    - Die Trauben halbieren und mit Majoran, Salz und Pfeffer nur 2 Minuten durchschwenken, damit sie warm werden, aber prall bleiben.
- id: schwaebische-dinnete
  title: Schwäbische Dinnete
  servings: 4
  durationMinutes: 125
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 380 g Dinkelmehl
    - 15 g frische Hefe
    - 230 ml Wasser
    - 1 TL Salz
    - 300 g festkochende Kartoffeln
    - 2 Zwiebeln
    - 200 g saure Sahne
    - 1 Ei
    - 1 TL Kümmel
    - 80 g Bergkäse
    - 1 Bund Schnittlauch
  steps:
    - Die Hefe im lauwarmen Wasser auflösen und mit dem Mehl und 2/3 TL Salz 5 Minuten kneten. Zugedeckt 75 Minuten auf die doppelte Größe gehen lassen.
    - Die Kartoffeln 20 Minuten in der Schale kochen, pellen und in dünne Scheiben schneiden. Die Zwiebeln schälen und fein hobeln. Die saure Sahne mit dem Ei und dem übrigen Salz verrühren.
    - Den Ofen samt Blech auf 250 °C Ober-/Unterhitze vorheizen. Den Teig auf Backpapier zu 4 länglichen Fladen ziehen, mit dem Guss bestreichen und mit Kartoffeln, Zwiebeln, Kümmel und geriebenem Bergkäse belegen.
    - Je 2 Fladen auf dem heißen Blech 12 Minuten backen, bis der Rand braune Blasen hat. Mit Schnittlauch bestreuen.
- id: bayrisch-kraut-mit-serviettenknoedeln
  title: Bayrisch Kraut mit Serviettenknödeln
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 300 g Knödelbrot
    - 300 ml Milch
    - 3 Eier
    - 2 Prisen Muskat
    - 1 kg Weißkohl
    - 2 Zwiebeln
    - 4 EL Rapsöl
    - 1 EL Zucker
    - 1 TL Kümmel
    - 1/2 TL Salz
    - 250 ml Wasser
    - 3 EL Apfelessig
  steps:
    - Die Eier mit der lauwarmen Milch und dem Muskat verquirlen, unter das Knödelbrot mischen und 15 Minuten einziehen lassen.
    - Die Masse zu einer 6 cm dicken Rolle formen, in ein nasses Küchentuch wickeln und die Enden zubinden. In siedendem Wasser 35 Minuten garen.
    - Den Kohl in Rauten schneiden, die Zwiebeln schälen und würfeln. Den Zucker in 3 EL Öl hellbraun schmelzen und beides darin 8 Minuten anbraten. Mit Kümmel, Salz und Wasser zugedeckt 30 Minuten schmoren und mit dem Essig abschmecken.
    - Die Rolle auswickeln, in Scheiben schneiden und im übrigen Öl pro Seite 2 Minuten bräunen. Auf dem Kraut anrichten.
- id: haferflockenbuletten-mit-zwiebelringen
  title: Haferflockenbuletten mit Zwiebelringen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 150 g Haferflocken
    - 1 EL geschrotete Leinsamen
    - 1 TL Paprikapulver
    - 1 TL getrockneter Majoran
    - 1/3 TL Salz
    - 170 ml Wasser
    - 1 Karotte
    - 1 TL Senf
    - 3 Zwiebeln
    - 4 EL Rapsöl
    - 3 Tomaten
    - 1 EL Apfelessig
  steps:
    - Haferflocken, Leinsamen, Paprikapulver, Majoran und Salz mischen und mit dem kochenden Wasser übergießen. Die Karotte fein hineinreiben, den Senf unterrühren und 15 Minuten quellen lassen.
    - Die Zwiebeln schälen, in Ringe schneiden und in 2 EL Öl 12 Minuten braun braten. Ein Viertel davon hacken und unter die Masse kneten.
    - Mit feuchten Händen 6 flache Taler formen und im übrigen Öl bei mittlerer Hitze pro Seite 5 Minuten braten, bis sie fest und knusprig sind.
    - Die Tomaten in Scheiben auf Teller legen und mit Essig beträufeln. Die Taler danebensetzen und mit den Zwiebeln bedecken.
- id: saure-bohnen-mit-stampfkartoffeln
  title: Saure Bohnen mit Stampfkartoffeln
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g Stangenbohnen
    - 2 Zwiebeln
    - 4 EL Rapsöl
    - 400 ml Wasser
    - 1 Lorbeerblatt
    - 3 Zweige Bohnenkraut
    - 1/2 TL Salz
    - 600 g mehligkochende Kartoffeln
    - 2 TL Kartoffelstärke
    - 2 EL Branntweinessig
    - 1 TL Zucker
  steps:
    - Die Bohnen abfädeln und schräg in feine Streifen schneiden. Die Zwiebeln schälen, würfeln und in 2 EL Öl 8 Minuten kräftig bräunen.
    - Bohnen, 300 ml Wasser, Lorbeer, Bohnenkraut und die Hälfte des Salzes zugeben und zugedeckt 18 Minuten ganz weich kochen.
    - Die Kartoffeln schälen, 20 Minuten kochen und abgießen. Mit dem übrigen heißen Wasser, Öl und Salz zerstampfen.
    - Die Kräuter aus den Bohnen nehmen und den Sud mit der kalt angerührten Stärke binden. Erst jetzt Essig und Zucker einrühren, 3 Minuten ziehen lassen und über die Kartoffeln geben.
- id: eier-in-tomatensauce-mit-kartoffelschnee
  title: Eier in Tomatensauce mit Kartoffelschnee
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 550 g mehligkochende Kartoffeln
    - 1 Karotte
    - 2 EL Rapsöl
    - 300 g gehackte Tomaten
    - 80 ml Wasser
    - 1 Lorbeerblatt
    - 1/2 TL Zucker
    - 1/4 TL Salz
    - 4 Eier
    - 1 Prise Muskat
    - 1/2 Bund Schnittlauch
  steps:
    - Die Kartoffeln schälen und in 22 Minuten sehr weich kochen.
    - Die Karotte fein reiben und im Öl 3 Minuten dünsten. Tomaten, Wasser, Lorbeer, Zucker und Salz zugeben und 15 Minuten köcheln lassen. Ohne den Lorbeer glatt pürieren.
    - Die Eier 8 Minuten kochen, pellen und in die heiße Sauce legen.
    - Die Kartoffeln trocken dämpfen, durch die Presse direkt auf die Teller drücken und mit Muskat bestäuben. Eier und Sauce danebengeben und mit Schnittlauch bestreuen.
- id: gefuellte-schmorgurken-mit-graupen
  title: Gefüllte Schmorgurken mit Graupen
  servings: 2
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Zwiebel
    - 150 g Champignons
    - 3 EL Rapsöl
    - 120 g Perlgraupen
    - 330 ml Wasser
    - 1/3 TL Salz
    - 800 g Gurken
    - 1 Bund Dill
    - 400 g gehackte Tomaten
    - 1 TL Paprikapulver
    - 20 g Sonnenblumenkerne
  steps:
    - Die geschälte Zwiebel und die Champignons hacken und in 2 EL Öl 5 Minuten braten. Graupen, Wasser und die Hälfte des Salzes zugeben und zugedeckt 25 Minuten garen.
    - Den Ofen auf 190 °C Ober-/Unterhitze vorheizen. Die möglichst dicken Gurken schälen, längs halbieren und die Kerne herausschaben.
    - Die Tomaten mit Paprikapulver und dem übrigen Salz in einer Form verrühren und die Gurken hineinlegen. Den Dill hacken, unter die Graupen mischen und diese in die Gurken häufen.
    - Abgedeckt 25 Minuten schmoren. Mit Sonnenblumenkernen bestreuen, mit dem restlichen Öl beträufeln und offen 15 Minuten backen, bis die Gurken glasig und weich sind.
- id: laubfroesche-schwaebische-spinatwickel
  title: Laubfrösche – schwäbische Spinatwickel
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 90 g Knödelbrot
    - 100 ml Milch
    - 300 g Blattspinat
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 1 Ei
    - 2 Prisen Muskat
    - 1/3 TL Salz
    - 300 g Kartoffeln
    - 180 ml Wasser
    - 60 ml Kochsahne
    - 1 TL Maisstärke
  steps:
    - Das Knödelbrot in der warmen Milch einweichen. Vom Spinat die 24 größten Blätter 10 Sekunden überbrühen und je 3 überlappend auf einem Tuch ausbreiten.
    - Den übrigen Spinat und die geschälte Zwiebel hacken und in 1 EL Öl 5 Minuten trocken dünsten. Mit Ei, Muskat und der Hälfte des Salzes unter das Brot kneten.
    - Die Füllung auf die Blätter setzen und zu 8 Päckchen einschlagen. Die Kartoffeln schälen und 20 Minuten kochen.
    - Die Wickel mit der Naht nach unten im restlichen Öl kurz anbraten, das Wasser angießen und zugedeckt 15 Minuten dünsten, bis sie sich fest anfühlen.
    - Die Wickel herausheben. Kochsahne, Stärke und das übrige Salz verquirlen, im Sud aufkochen und über Wickel und Kartoffeln gießen.
- id: kuerbisschnitzel-in-kernpanade
  title: Kürbisschnitzel in Kernpanade
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Butternutkürbis
    - 50 g Weizenmehl
    - 90 ml Wasser
    - 1/4 TL Salz
    - 1/2 TL Paprikapulver
    - 50 g Kürbiskerne
    - 45 g Semmelbrösel
    - 3 EL Rapsöl
    - 100 g Feldsalat
    - 1 Apfel
    - 1 EL Kürbiskernöl
    - 1 EL Apfelessig
  steps:
    - Den Kürbis schälen, in 1 cm dicke Scheiben schneiden und 5 Minuten dämpfen. Auf einem Tuch abkühlen lassen.
    - Mehl, Wasser, Salz und Paprikapulver zu einem dünnen Teig rühren. Die Kürbiskerne fein hacken und auf einem Teller mit den Semmelbröseln mischen.
    - Die Scheiben durch den Teig ziehen und in die Brösel drücken. Im Rapsöl bei nur mittlerer Hitze pro Seite 4 Minuten braten, damit die Kerne nicht bitter werden.
    - Den Apfel in Stifte schneiden, mit Feldsalat, Kürbiskernöl und Essig mischen und zum knusprigen Kürbis reichen.
