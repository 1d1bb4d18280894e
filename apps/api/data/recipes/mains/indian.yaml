- id: chana-masala
  title: Chana Masala
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 15 g Ingwer
    - 2 EL Rapsöl
    - 1 TL Kreuzkümmelsamen
    - 2 TL gemahlener Koriander
    - 1/2 TL Kurkuma
    - 1/4 TL Cayennepfeffer
    - 3 Tomaten
    - 280 g gekochte Kichererbsen
    - 400 ml Wasser
    - 3 Prisen Salz
    - 110 g Basmatireis
    - 1 TL Garam Masala
    - 1 TL Amchur
  steps:
    - Die Zwiebel fein würfeln, den Knoblauch und den Ingwer reiben. Den Kreuzkümmel im heißen Öl knistern lassen und die Zwiebel darin in 8 Minuten goldbraun braten.
    - Knoblauch, Ingwer, Koriander, Kurkuma und Cayennepfeffer 1 Minute mitrösten. Die Tomaten würfeln, zugeben und 6 Minuten einkochen, bis sich am Rand Öl absetzt.
    - Die Kichererbsen abspülen, mit 180 ml Wasser und dem Salz einrühren und halb zugedeckt 15 Minuten köcheln lassen.
    - Währenddessen den Reis waschen und im übrigen Wasser zugedeckt bei kleiner Hitze 12 Minuten garen.
    - Einige Kichererbsen am Topfrand zerdrücken, damit die Sauce bindet. Mit Garam Masala und Amchur würzen und zum Reis servieren.
- id: rotes-linsen-dal
  title: Rotes Linsen-Dal
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 150 g rote Linsen
    - 750 ml Wasser
    - 1/2 TL Kurkuma
    - 100 g Basmatireis
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 15 g Ingwer
    - 2 Tomaten
    - 2 EL Rapsöl
    - 1 TL Kreuzkümmelsamen
    - 1/2 TL Chiliflocken
    - 1/3 TL Salz
    - 1 EL Zitronensaft
    - 1/2 Bund Koriander
  steps:
    - Die Linsen abspülen, mit 550 ml Wasser aufkochen und abschäumen. Die Kurkuma zugeben und die Linsen bei kleiner Hitze 18 Minuten köcheln lassen, bis sie zerfallen.
    - Den gewaschenen Reis mit 200 ml Wasser aufsetzen und zugedeckt 12 Minuten quellen lassen.
    - Zwiebel, Knoblauch, Ingwer und Tomaten klein würfeln. Den Kreuzkümmel im Öl anrösten, die Zwiebel darin 6 Minuten bräunen, dann Knoblauch, Ingwer, Chiliflocken und Tomaten 4 Minuten mitschmoren.
    - Die Linsen mit dem Schneebesen cremig schlagen und die Würzmischung unterziehen. Mit Salz und Zitronensaft abschmecken, mit gehacktem Koriander bestreuen und über den Reis schöpfen.
- id: dal-makhani
  title: Dal Makhani
  servings: 4
  durationMinutes: 150
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 200 g Urdbohnen
    - 60 g getrocknete Kidneybohnen
    - 1700 ml Wasser
    - 1 Zwiebel
    - 4 Knoblauchzehen
    - 25 g Ingwer
    - 30 g Butter
    - 2 TL Paprikapulver
    - 300 g passierte Tomaten
    - 1/2 TL Salz
    - 200 g Basmatireis
    - 60 ml Sahne
    - 2 TL Garam Masala
    - 2 g getrocknete Bockshornkleeblätter
  steps:
    - Die Urdbohnen und die Kidneybohnen über Nacht einweichen, dann abgießen und abspülen.
    - Die Bohnen mit 1300 ml Wasser 10 Minuten sprudelnd kochen, danach zugedeckt etwa 80 Minuten köcheln lassen, bis sie sich mühelos zerdrücken lassen.
    - Zwiebel, Knoblauch und Ingwer sehr fein hacken und in der Butter 8 Minuten goldgelb dünsten. Das Paprikapulver und die Tomaten zugeben und 8 Minuten einkochen.
    - Die Tomatenmasse und das Salz zu den Bohnen geben, ein Viertel davon zerstampfen und alles offen 45 Minuten sanft köcheln lassen. Öfter über den Topfboden rühren.
    - Gegen Ende den Reis in 400 ml Wasser zugedeckt 12 Minuten garen. Sahne, Garam Masala und die zerriebenen Bockshornkleeblätter ins Dal rühren, 5 Minuten ziehen lassen und mit dem Reis auftragen.
- id: palak-paneer
  title: Palak Paneer
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 110 g Basmatireis
    - 320 ml Wasser
    - 400 g Blattspinat
    - 1 grüne Chilischote
    - 160 g Paneer
    - 1 EL Rapsöl
    - 1 Zwiebel
    - 3 Knoblauchzehen
    - 15 g Ingwer
    - 1 Tomate
    - 1 TL Kreuzkümmel
    - 1 TL Garam Masala
    - 1/4 TL Salz
    - 2 EL Sahne
  steps:
    - Den Reis waschen, mit 220 ml Wasser aufkochen und bei kleinster Hitze zugedeckt 12 Minuten garen.
    - Den Spinat 1 Minute blanchieren und eiskalt abschrecken, damit er grün bleibt. Mit der Chilischote und 100 ml Wasser pürieren.
    - Den Paneer würfeln, in einer beschichteten Pfanne im Öl 3 Minuten hell anbraten und herausheben.
    - Zwiebel, Knoblauch und Ingwer fein hacken und im Bratfett 6 Minuten dünsten. Die gewürfelte Tomate und den Kreuzkümmel zugeben und in 4 Minuten musig schmoren.
    - Das Spinatpüree, den Paneer, Garam Masala und Salz einrühren und nur 3 Minuten köcheln lassen. Die Sahne darüberziehen und den Reis dazu reichen.
- id: aloo-gobi
  title: Aloo Gobi
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 550 g festkochende Kartoffeln
    - 500 g Blumenkohl
    - 3 EL Rapsöl
    - 1 Zwiebel
    - 20 g Ingwer
    - 2 Tomaten
    - 1 TL Kreuzkümmelsamen
    - 1 TL Kurkuma
    - 2 TL gemahlener Koriander
    - 1/3 TL Salz
    - 80 ml Wasser
    - 1 TL Garam Masala
    - 1 EL Zitronensaft
  steps:
    - Die Kartoffeln schälen und 2 cm groß würfeln, den Blumenkohl in Röschen teilen. Beides in einer weiten Pfanne in 2 EL Öl 8 Minuten braten, bis braune Stellen entstehen, und herausnehmen.
    - Die Zwiebel, den Ingwer und die Tomaten klein schneiden. Den Kreuzkümmel im restlichen Öl anrösten und Zwiebel und Ingwer 4 Minuten mitbraten.
    - Tomaten, Kurkuma, Koriander und Salz zufügen und 3 Minuten schmoren. Das Gemüse darin wenden und das Wasser angießen.
    - Zugedeckt bei kleiner Hitze 15 Minuten garen, bis die Kartoffeln weich sind. Die letzte Flüssigkeit offen verdampfen lassen und mit Garam Masala und Zitronensaft würzen.
- id: baingan-bharta
  title: Baingan Bharta
  servings: 2
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 2 Auberginen
    - 130 g Basmatireis
    - 260 ml Wasser
    - 1 Zwiebel
    - 3 Knoblauchzehen
    - 1 grüne Chilischote
    - 2 Tomaten
    - 2 EL Rapsöl
    - 1 TL Kreuzkümmel
    - 1/2 TL geräuchertes Paprikapulver
    - 100 g Erbsen
    - 1/3 TL Salz
    - 1/2 Bund Koriander
  steps:
    - Die Auberginen mehrmals einstechen und im vorgeheizten Ofen bei 240 °C Ober-/Unterhitze 35 bis 40 Minuten rösten, bis die Haut dunkel ist und die Früchte zusammenfallen. Einmal wenden.
    - In der Zwischenzeit den Reis im Wasser zugedeckt 12 Minuten garen und im geschlossenen Topf warm halten.
    - Zwiebel, Knoblauch, Chili und Tomaten fein würfeln. Die Zwiebel im Öl 5 Minuten anbraten, den Rest mit Kreuzkümmel und Paprikapulver zugeben und 6 Minuten einkochen.
    - Das Innere der Auberginen aus der Haut löffeln und grob hacken. Mit den Erbsen und dem Salz in die Pfanne geben und unter Rühren 8 Minuten braten, bis ein dickes Mus entsteht.
    - Den Koriander hacken, unterheben und das Mus neben dem Reis anrichten.
- id: rajma-mit-basmatireis
  title: Rajma mit Basmatireis
  servings: 4
  durationMinutes: 110
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 280 g getrocknete Kidneybohnen
    - 1650 ml Wasser
    - 2 Zwiebeln
    - 4 Knoblauchzehen
    - 25 g Ingwer
    - 3 EL Rapsöl
    - 2 TL Kreuzkümmel
    - 1 EL gemahlener Koriander
    - 1/2 TL Cayennepfeffer
    - 5 Tomaten
    - 3/4 TL Salz
    - 220 g Basmatireis
    - 2 TL Garam Masala
  steps:
    - Die Kidneybohnen über Nacht einweichen und das Einweichwasser weggießen. In 1200 ml frischem Wasser 10 Minuten sprudelnd kochen, dann zugedeckt in etwa 60 Minuten ganz weich köcheln.
    - Die Zwiebeln fein würfeln und im Öl in 12 Minuten kräftig bräunen. Knoblauch und Ingwer dazureiben und mit Kreuzkümmel, Koriander und Cayennepfeffer 1 Minute rösten.
    - Die Tomaten pürieren, zugießen und 10 Minuten zu einer glänzenden Paste einkochen.
    - Die Bohnen samt Kochsud und das Salz einrühren. Offen 25 Minuten köcheln lassen und dabei eine Kelle Bohnen zerdrücken, bis die Sauce sämig ist.
    - Den Reis in 450 ml Wasser zugedeckt 12 Minuten garen. Das Rajma mit Garam Masala abrunden und auf dem Reis verteilen.
- id: butter-chicken
  title: Butter Chicken
  servings: 4
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 600 g Hähnchenbrust
    - 4 Knoblauchzehen
    - 30 g Ingwer
    - 120 g Naturjoghurt
    - 3 TL Garam Masala
    - 3 TL Paprikapulver
    - 3/4 TL Salz
    - 1 Zwiebel
    - 40 g Butter
    - 500 g passierte Tomaten
    - 40 g Cashewkerne
    - 630 ml Wasser
    - 240 g Basmatireis
    - 1 EL Rapsöl
    - 80 ml Sahne
    - 1 TL Zucker
    - 2 g getrocknete Bockshornkleeblätter
  steps:
    - Das Hähnchen in große Würfel schneiden, Knoblauch und Ingwer reiben. Das Fleisch mit der Hälfte davon, dem Joghurt, 2 TL Garam Masala, 2 TL Paprikapulver und dem Salz mischen und 30 Minuten kalt stellen.
    - Die Zwiebel würfeln und mit dem übrigen Knoblauch und Ingwer in der Hälfte der Butter 5 Minuten dünsten. Tomaten, Cashewkerne, die restlichen Gewürze und 150 ml Wasser zugeben, 15 Minuten köcheln lassen und samtig pürieren.
    - Den Reis mit 480 ml Wasser zum Kochen bringen und zugedeckt 12 Minuten ausquellen lassen.
    - Das Fleisch in zwei Portionen im sehr heißen Öl je 4 Minuten braten, bis es dunkle Ränder hat. In der Sauce 8 Minuten sanft köcheln lassen, bis es durchgegart ist.
    - Die übrige Butter, die Sahne, den Zucker und die zerriebenen Bockshornkleeblätter einrühren und das Curry mit dem Reis servieren.
- id: tandoori-haehnchen
  title: Tandoori-Hähnchen
  servings: 4
  durationMinutes: 65
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 900 g Hähnchenschenkel
    - 3 EL Zitronensaft
    - 1/2 TL Salz
    - 4 Knoblauchzehen
    - 30 g Ingwer
    - 400 g Naturjoghurt
    - 1 EL Paprikapulver
    - 1 EL Garam Masala
    - 1 TL Kurkuma
    - 1/2 TL Cayennepfeffer
    - 1 EL Rapsöl
    - 240 g Basmatireis
    - 480 ml Wasser
    - 1 Gurke
    - 4 Zweige Minze
  steps:
    - Die Hähnchenschenkel häuten, mehrmals bis zum Knochen einschneiden und mit dem Zitronensaft und dem Salz einreiben.
    - Knoblauch und Ingwer reiben und mit 150 g Joghurt, Paprikapulver, Garam Masala, Kurkuma, Cayennepfeffer und Öl verrühren. Das Fleisch darin wenden und über Nacht im Kühlschrank marinieren.
    - Die Schenkel auf einem Rost über einem Blech im vorgeheizten Ofen bei 230 °C Ober-/Unterhitze 35 bis 40 Minuten backen und einmal wenden. Sie sind gar, wenn die Ränder dunkel sind und am Knochen klarer Saft austritt.
    - Unterdessen den Reis im Wasser zugedeckt 12 Minuten kochen. Die Gurke raspeln, ausdrücken und mit der gehackten Minze unter den übrigen Joghurt rühren.
    - Das Hähnchen 5 Minuten ruhen lassen und mit Reis und Gurkenjoghurt anrichten.
- id: rogan-josh
  title: Rogan Josh
  servings: 4
  durationMinutes: 120
  mealSlots: [lunch, dinner]
  tags: [indian, curry, spicy]
  ingredients:
    - 650 g Lammkeule
    - 3 EL Rapsöl
    - 2 Zwiebeln
    - 6 Kardamomkapseln
    - 4 Gewürznelken
    - 1 Zimtstange
    - 2 EL Paprikapulver
    - 1/2 TL Cayennepfeffer
    - 2 TL Fenchelsamen
    - 2 TL Ingwerpulver
    - 250 g Naturjoghurt
    - 780 ml Wasser
    - 2/3 TL Salz
    - 240 g Basmatireis
  steps:
    - Das ausgelöste Fleisch der Lammkeule 4 cm groß würfeln, in einem Schmortopf im Öl portionsweise je 5 Minuten kräftig anbraten und herausnehmen.
    - Die Zwiebeln fein schneiden und mit dem angedrückten Kardamom, den Nelken und dem Zimt im Bratfett 10 Minuten bräunen.
    - Die Fenchelsamen mörsern und mit Paprikapulver, Cayennepfeffer und Ingwerpulver einstreuen. Bei kleiner Hitze den Joghurt löffelweise einrühren, damit er nicht gerinnt.
    - Das Fleisch, 300 ml Wasser und das Salz zugeben. Zugedeckt 80 Minuten schmoren, bis das Lamm mürbe ist und rotes Öl auf der Sauce steht.
    - In der letzten Viertelstunde den Reis im übrigen Wasser zugedeckt 12 Minuten garen. Die ganzen Gewürze aus dem Curry nehmen und beides zusammen servieren.
- id: schweinefleisch-vindaloo
  title: Schweinefleisch-Vindaloo
  servings: 4
  durationMinutes: 110
  mealSlots: [lunch, dinner]
  tags: [indian, curry, spicy]
  ingredients:
    - 6 getrocknete Chilischoten
    - 2 TL Kreuzkümmelsamen
    - 1 TL Pfefferkörner
    - 5 Gewürznelken
    - 8 Knoblauchzehen
    - 30 g Ingwer
    - 1 EL Paprikapulver
    - 1/2 TL Zimt
    - 5 EL Apfelessig
    - 650 g Schweineschulter
    - 3 Zwiebeln
    - 2 EL Rapsöl
    - 780 ml Wasser
    - 2 TL brauner Zucker
    - 2/3 TL Salz
    - 240 g Basmatireis
  steps:
    - Chilischoten, Kreuzkümmel, Pfeffer und Nelken 2 Minuten trocken rösten und fein mahlen. Mit Knoblauch, Ingwer, Paprikapulver, Zimt und Essig zu einer Paste mixen.
    - Die Schweineschulter in 3 cm große Würfel schneiden, mit der Paste verkneten und abgedeckt über Nacht kalt stellen.
    - Die Zwiebeln in Streifen schneiden und im Öl 12 Minuten braun braten. Das Fleisch samt Marinade zugeben und 6 Minuten unter Wenden mitbraten.
    - Mit 300 ml Wasser ablöschen, Zucker und Salz einrühren und zugedeckt 70 Minuten schmoren, bis das Fleisch weich ist.
    - Die Sauce offen 10 Minuten eindicken lassen. Gleichzeitig den Reis als Beilage im restlichen Wasser zugedeckt 12 Minuten garen.
- id: gemuese-biryani
  title: Gemüse-Biryani
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 300 g Basmatireis
    - 1 Prise Safran
    - 60 ml Milch
    - 3 Zwiebeln
    - 4 EL Rapsöl
    - 300 g Blumenkohl
    - 2 Karotten
    - 25 g Ingwer
    - 3 Knoblauchzehen
    - 1 EL Garam Masala
    - 1/2 TL Cayennepfeffer
    - 150 g Erbsen
    - 250 g Naturjoghurt
    - 80 ml Wasser
    - 3/4 TL Salz
    - 5 Kardamomkapseln
    - 1/2 Bund Minze
    - 40 g Cashewkerne
  steps:
    - Den Reis waschen und 30 Minuten einweichen, den Safran in der erwärmten Milch ziehen lassen. Die Zwiebeln in feine Ringe schneiden, in einem schweren Topf im Öl 18 Minuten tiefbraun braten und herausheben.
    - Den Blumenkohl und die Karotten mundgerecht schneiden und im selben Topf 5 Minuten anbraten. Ingwer und Knoblauch dazureiben, Garam Masala und Cayennepfeffer kurz mitrösten.
    - Vom Herd nehmen und die Erbsen, den Joghurt, das Wasser, 1/2 TL Salz und die Hälfte der Zwiebeln untermischen.
    - Den Reis mit dem Kardamom in reichlich Kochwasser 5 Minuten vorgaren, sodass er noch einen festen Kern hat. Abgießen, mit dem übrigen Salz mischen und locker auf das Gemüse schichten.
    - Minzeblätter, Cashewkerne, die restlichen Zwiebeln und die Safranmilch darauf verteilen. Dicht verschlossen 3 Minuten bei mittlerer, dann 20 Minuten bei kleinster Hitze dämpfen.
    - Das Biryani 10 Minuten ruhen lassen und beim Ausschöpfen durch alle Schichten stechen.
- id: navratan-korma
  title: Navratan Korma
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 2 Zwiebeln
    - 20 g Ingwer
    - 70 g Cashewkerne
    - 950 ml Wasser
    - 250 g Kartoffeln
    - 2 Karotten
    - 200 g Blumenkohl
    - 150 g grüne Bohnen
    - 2 EL Rapsöl
    - 20 g Mandelblättchen
    - 30 g Rosinen
    - 2 TL Garam Masala
    - 1/2 TL gemahlener Kardamom
    - 3/4 TL Salz
    - 200 g Basmatireis
    - 100 g Erbsen
    - 100 g Ananas
    - 100 g Naturjoghurt
    - 50 ml Sahne
  steps:
    - Zwiebeln und Ingwer grob schneiden, mit den Cashewkernen in 250 ml Wasser 10 Minuten kochen und ganz glatt pürieren. Kartoffeln, Karotten, Blumenkohl und Bohnen in 2 cm große Stücke schneiden.
    - Die Mandelblättchen und die Rosinen im Öl 1 Minute schwenken, bis sich die Rosinen aufblähen, und herausnehmen.
    - Das Püree mit Garam Masala und Kardamom 3 Minuten im Öl anschwitzen, ohne es zu bräunen. Das geschnittene Gemüse, 300 ml Wasser und das Salz zugeben und zugedeckt 18 Minuten köcheln lassen, dabei öfter umrühren.
    - Nebenher den Reis in 400 ml Wasser bei geschlossenem Deckel 12 Minuten garen.
    - Die Erbsen und die gewürfelte Ananas 3 Minuten im Korma erhitzen. Joghurt und Sahne verquirlen, abseits der Hitze einrühren und alles mit Mandeln und Rosinen bestreut zum Reis reichen.
- id: keema-matar
  title: Keema Matar
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 15 g Ingwer
    - 1 grüne Chilischote
    - 1 EL Rapsöl
    - 220 g Lammhackfleisch
    - 1 TL Kreuzkümmel
    - 2 TL gemahlener Koriander
    - 1/2 TL Kurkuma
    - 2 Tomaten
    - 1/3 TL Salz
    - 340 ml Wasser
    - 110 g Basmatireis
    - 180 g Erbsen
    - 1 TL Garam Masala
  steps:
    - Die Zwiebel würfeln und im Öl 6 Minuten anbräunen. Knoblauch, Ingwer und Chili fein hacken und 1 Minute mitbraten.
    - Das Hackfleisch zugeben und bei starker Hitze in 5 Minuten krümelig braten. Kreuzkümmel, Koriander und Kurkuma darüberstäuben.
    - Die Tomaten würfeln, mit dem Salz und 120 ml Wasser unterrühren und zugedeckt 15 Minuten schmoren. Daneben den Reis im übrigen Wasser 12 Minuten zugedeckt garen.
    - Die Erbsen zum durchgegarten Fleisch geben und offen 5 Minuten mitkochen, bis kaum noch Flüssigkeit übrig ist. Mit Garam Masala würzen und auf dem Reis anrichten.
- id: khichdi
  title: Khichdi
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 120 g Basmatireis
    - 120 g geschälte Mungbohnen
    - 2 Karotten
    - 15 g Ingwer
    - 2 EL Rapsöl
    - 1 TL Kreuzkümmelsamen
    - 1 TL Kurkuma
    - 950 ml Wasser
    - 1/3 TL Salz
    - 100 g Blattspinat
    - 1 Prise Pfeffer
    - 1 EL Zitronensaft
  steps:
    - Den Reis und die Mungbohnen zusammen waschen, bis das Wasser klar abläuft. Die Karotten würfeln und den Ingwer reiben.
    - Den Kreuzkümmel im Öl 30 Sekunden rösten, bis er duftet. Ingwer, Karotten und Kurkuma zugeben und 2 Minuten andünsten.
    - Reis und Bohnen mit dem Wasser und dem Salz zufügen, kräftig aufkochen und halb zugedeckt 30 Minuten köcheln lassen. Ab und zu rühren, bis ein weicher Brei entsteht.
    - Den Spinat grob hacken und 2 Minuten darin zusammenfallen lassen. Mit Pfeffer und Zitronensaft abschmecken.
- id: masala-dosa
  title: Masala Dosa
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 240 g Parboiled-Reis
    - 80 g geschälte Urdbohnen
    - 1/2 TL Bockshornkleesamen
    - 480 ml Wasser
    - 3/4 TL Salz
    - 700 g Kartoffeln
    - 2 Zwiebeln
    - 1 grüne Chilischote
    - 20 g Ingwer
    - 5 EL Rapsöl
    - 2 TL Senfkörner
    - 12 Curryblätter
    - 1 TL Kurkuma
    - 1 EL Zitronensaft
  steps:
    - Am Vortag den Reis, die Urdbohnen und den Bockshornklee 6 Stunden einweichen. Abgießen, mit 350 ml Wasser sehr fein mixen und abgedeckt über Nacht an einem warmen Ort gären lassen, bis der Teig Blasen wirft und säuerlich riecht.
    - Die Kartoffeln schälen, würfeln und 15 Minuten weich kochen. Die Zwiebeln in Streifen schneiden, Chili und Ingwer hacken.
    - Die Senfkörner in 2 EL Öl springen lassen. Curryblätter, Zwiebeln, Chili und Ingwer 6 Minuten darin dünsten. Kartoffeln, Kurkuma, 80 ml Wasser und die Hälfte des Salzes zugeben, grob zerdrücken und mit dem Zitronensaft würzen.
    - Den Teig mit dem übrigen Salz und Wasser dickflüssig rühren. Eine Kelle davon in eine mäßig heiße beschichtete Pfanne geben und spiralförmig dünn ausstreichen. Mit 1 TL Öl beträufeln und bei stärkerer Hitze 3 Minuten backen, bis die Oberseite trocken und die Unterseite knusprig ist.
    - Ein Achtel der Kartoffeln daraufgeben, die Dosa einrollen und sofort servieren. Auf diese Weise 8 Stück backen.
- id: sambar-mit-gemuese
  title: Sambar mit Gemüse
  servings: 4
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 220 g geschälte Straucherbsen
    - 1850 ml Wasser
    - 1 TL Kurkuma
    - 2 EL Koriandersamen
    - 1 TL Kreuzkümmelsamen
    - 1/2 TL Bockshornkleesamen
    - 3 getrocknete Chilischoten
    - 4 Schalotten
    - 2 Karotten
    - 1 Aubergine
    - 2 Tomaten
    - 2 EL Tamarindenpaste
    - 3/4 TL Salz
    - 220 g Basmatireis
    - 3 EL Rapsöl
    - 2 TL Senfkörner
    - 15 Curryblätter
  steps:
    - Die Straucherbsen waschen und mit der Kurkuma in 900 ml Wasser etwa 45 Minuten kochen, bis sie sich zu Mus rühren lassen.
    - Koriander, Kreuzkümmel, Bockshornklee und Chilischoten ohne Fett 3 Minuten rösten, abkühlen lassen und zu Pulver mahlen.
    - Schalotten, Karotten, Aubergine und Tomaten in grobe Stücke schneiden. Mit 500 ml Wasser, der Tamarindenpaste, dem Gewürzpulver und dem Salz 18 Minuten köcheln lassen.
    - Den Reis im verbliebenen Wasser zugedeckt 12 Minuten garen. Die zerkochten Straucherbsen zum Gemüse gießen und alles noch 5 Minuten kochen.
    - Das Öl in einem Pfännchen erhitzen, die Senfkörner und Curryblätter darin 30 Sekunden prasseln lassen und über das Sambar gießen. Mit dem Reis in tiefen Tellern servieren.
- id: bhindi-masala
  title: Bhindi Masala
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 400 g Okraschoten
    - 3 EL Rapsöl
    - 130 g Basmatireis
    - 260 ml Wasser
    - 2 Zwiebeln
    - 2 Knoblauchzehen
    - 2 Tomaten
    - 1 TL Kreuzkümmel
    - 2 TL gemahlener Koriander
    - 1/2 TL Kurkuma
    - 1/4 TL Cayennepfeffer
    - 1 TL Amchur
    - 1/3 TL Salz
  steps:
    - Die Okraschoten waschen und sorgfältig abtrocknen, denn feucht werden sie schleimig. In 3 cm lange Stücke schneiden, in 2 EL Öl offen 10 Minuten braten, bis sie keine Fäden mehr ziehen, und herausnehmen.
    - Den Reis mit dem Wasser aufkochen, den Deckel auflegen und 12 Minuten bei schwacher Hitze garen.
    - Die Zwiebeln in Spalten schneiden und im übrigen Öl 5 Minuten braten. Knoblauch und Tomaten hacken und mit Kreuzkümmel, Koriander, Kurkuma und Cayennepfeffer 6 Minuten mitschmoren.
    - Die Okraschoten unterheben, mit Amchur und Salz würzen und ohne Deckel in 5 Minuten fertig garen. Zum Reis servieren.
- id: jeera-aloo-kreuzkuemmelkartoffeln
  title: Jeera Aloo – Kreuzkümmelkartoffeln
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 750 g festkochende Kartoffeln
    - 1/2 Gurke
    - 2 Tomaten
    - 2 EL Zitronensaft
    - 1/2 Bund Koriander
    - 15 g Ingwer
    - 1 grüne Chilischote
    - 3 EL Rapsöl
    - 1 EL Kreuzkümmelsamen
    - 1/2 TL Kurkuma
    - 1/3 TL Salz
  steps:
    - Die Kartoffeln schälen, in 3 cm große Würfel schneiden und in 10 Minuten knapp gar kochen. Abgießen und gut ausdampfen lassen.
    - Für den Salat die Gurke und die Tomaten klein würfeln und mit 1 EL Zitronensaft und der Hälfte des gehackten Korianders mischen.
    - Ingwer und Chili fein hacken. Den Kreuzkümmel im Öl 40 Sekunden rösten, bis er eine Spur dunkler ist, dann Ingwer, Chili und Kurkuma einrühren.
    - Die Kartoffeln zugeben, mit dem Salz bestreuen und bei mittlerer Hitze 10 Minuten braten. Nur selten wenden, damit sich eine Kruste bildet.
    - Den restlichen Zitronensaft und Koriander darübergeben und mit dem Salat essen.
- id: suedindischer-zitronenreis-mit-erdnuessen
  title: Südindischer Zitronenreis mit Erdnüssen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 150 g Basmatireis
    - 280 ml Wasser
    - 2 Karotten
    - 15 g Ingwer
    - 1 grüne Chilischote
    - 2 EL Rapsöl
    - 50 g Erdnüsse
    - 1 TL Senfkörner
    - 12 Curryblätter
    - 1/2 TL Kurkuma
    - 1/3 TL Salz
    - 3 EL Zitronensaft
    - 1/2 Gurke
  steps:
    - Den Reis gründlich waschen und im Wasser zugedeckt 12 Minuten garen. Auf einer Platte ausbreiten und 10 Minuten abdampfen lassen, damit er körnig wird.
    - Die Karotten grob und den Ingwer fein reiben, die Chilischote längs aufschlitzen.
    - Die Erdnüsse im Öl 2 Minuten goldgelb rösten. Die Senfkörner zugeben und, sobald sie springen, Curryblätter, Chili, Ingwer und Karotten 3 Minuten mitbraten.
    - Kurkuma, Salz und den Reis unterheben, bis jedes Korn gelb ist. Den Zitronensaft erst abseits der Hitze einrühren und die Gurke in Scheiben dazu reichen.
- id: pav-bhaji
  title: Pav Bhaji
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 500 g mehligkochende Kartoffeln
    - 300 g Blumenkohl
    - 500 ml Wasser
    - 150 g Erbsen
    - 2 rote Zwiebeln
    - 1 grüne Paprika
    - 4 Tomaten
    - 4 Knoblauchzehen
    - 50 g Butter
    - 1 EL Garam Masala
    - 1 EL Paprikapulver
    - 1 TL Amchur
    - 1/2 TL Cayennepfeffer
    - 1/2 TL Salz
    - 6 weiche Brötchen
    - 1 Limette
  steps:
    - Die geschälten Kartoffeln und den Blumenkohl klein schneiden und im Wasser zugedeckt 15 Minuten kochen. Die Erbsen 5 Minuten mitgaren und alles samt Kochwasser zerstampfen.
    - Zwiebeln, Paprika, Tomaten und Knoblauch fein würfeln. Drei Viertel der Zwiebeln mit Paprika und Knoblauch in 30 g Butter 6 Minuten dünsten.
    - Die Tomaten, Garam Masala, Paprikapulver, Amchur, Cayennepfeffer und Salz zugeben und 7 Minuten einkochen. Das Stampfgemüse einarbeiten und 10 Minuten köcheln lassen, bis es weich vom Löffel fällt.
    - Die Brötchen aufschneiden und in der restlichen Butter auf den Schnittflächen 2 Minuten rösten.
    - Das Bhaji mit den übrigen rohen Zwiebeln bestreuen und mit Limettenspalten und den Brötchen auf den Tisch bringen.
- id: eiercurry
  title: Eiercurry
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 4 Eier
    - 120 g Basmatireis
    - 420 ml Wasser
    - 2 EL Rapsöl
    - 1/2 TL Kurkuma
    - 2 Zwiebeln
    - 3 Tomaten
    - 2 Knoblauchzehen
    - 15 g Ingwer
    - 2 TL gemahlener Koriander
    - 1/4 TL Cayennepfeffer
    - 1/4 TL Salz
    - 1 TL Garam Masala
  steps:
    - Die Eier in 9 Minuten hart kochen, abschrecken, pellen und rundum leicht einritzen. Den Reis in 240 ml Wasser zugedeckt 12 Minuten garen.
    - Das Öl mit der Kurkuma erhitzen, die Eier darin 2 Minuten rollen, bis sie goldene Bläschen bekommen, und herausnehmen.
    - Die Zwiebeln fein würfeln und im gelben Öl 8 Minuten bräunen. Die Tomaten mit Knoblauch und Ingwer pürieren, mit Koriander und Cayennepfeffer zugeben und 7 Minuten einkochen.
    - Das restliche Wasser und das Salz einrühren und die Eier 5 Minuten in der Sauce ziehen lassen. Mit Garam Masala bestäuben und mit dem Reis anrichten.
- id: fischcurry-aus-goa
  title: Fischcurry aus Goa
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [indian, curry, spicy]
  ingredients:
    - 1 EL Koriandersamen
    - 1 TL Kreuzkümmelsamen
    - 3 getrocknete Chilischoten
    - 3 Knoblauchzehen
    - 1 Tomate
    - 2 TL Paprikapulver
    - 1/2 TL Kurkuma
    - 120 g Basmatireis
    - 390 ml Wasser
    - 1 Zwiebel
    - 1 EL Rapsöl
    - 150 ml Kokosmilch
    - 1 EL Tamarindenpaste
    - 1/4 TL Salz
    - 300 g Seelachsfilet
  steps:
    - Koriander, Kreuzkümmel und Chilischoten 2 Minuten trocken rösten und mörsern. Mit Knoblauch, Tomate, Paprikapulver und Kurkuma zu einer roten Paste pürieren.
    - Den Reis mit 240 ml Wasser aufsetzen und zugedeckt 12 Minuten leise kochen lassen.
    - Die Zwiebel fein würfeln und im Öl 5 Minuten dünsten. Die Paste 4 Minuten mitbraten, dann Kokosmilch, das übrige Wasser, Tamarindenpaste und Salz zugeben und 6 Minuten köcheln lassen.
    - Den Seelachs in große Stücke schneiden und in der Sauce 5 Minuten gar ziehen lassen, bis er sich blättrig teilt. Den Topf dabei nur schwenken. Mit dem Reis servieren.
- id: bengalisches-garnelencurry
  title: Bengalisches Garnelencurry
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 120 g Basmatireis
    - 320 ml Wasser
    - 280 g Garnelen
    - 1/2 TL Kurkuma
    - 1/4 TL Salz
    - 2 EL Rapsöl
    - 1 Zwiebel
    - 20 g Ingwer
    - 3 Kardamomkapseln
    - 1 Zimtstange
    - 1 Lorbeerblatt
    - 160 ml Kokosmilch
    - 2 grüne Chilischoten
    - 1/2 TL Zucker
  steps:
    - Den Reis abspülen und in 240 ml Wasser mit Deckel 12 Minuten garen.
    - Die geschälten, entdarmten Garnelen mit Kurkuma und Salz einreiben, im Öl von jeder Seite 30 Sekunden anbraten und auf einen Teller legen.
    - Die Zwiebel mit dem Ingwer pürieren. Kardamom, Zimt und Lorbeer im Bratöl anrösten, das Püree zugeben und 7 Minuten rühren, bis es nicht mehr roh riecht.
    - Die Kokosmilch, 80 ml Wasser, die aufgeschlitzten Chilischoten und den Zucker zufügen und 5 Minuten köcheln lassen.
    - Die Garnelen darin 3 Minuten garen, bis sie durchgehend rosa und fest sind, und mit der Sauce auf den Reis geben.
- id: paneer-tikka-vom-blech
  title: Paneer Tikka vom Blech
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 15 g Kichererbsenmehl
    - 2 Knoblauchzehen
    - 15 g Ingwer
    - 200 g Naturjoghurt
    - 1 EL Rapsöl
    - 2 TL Garam Masala
    - 2 TL Paprikapulver
    - 1/4 TL Salz
    - 180 g Paneer
    - 2 Paprika
    - 1 rote Zwiebel
    - 100 g Basmatireis
    - 200 ml Wasser
    - 1/2 Bund Minze
    - 1 EL Zitronensaft
  steps:
    - Das Kichererbsenmehl in einer trockenen Pfanne 2 Minuten rösten. Knoblauch und Ingwer reiben und mit dem Mehl, der Hälfte des Joghurts, Öl, Garam Masala, Paprikapulver und Salz zu einer dicken Marinade rühren.
    - Paneer, Paprika und Zwiebel in 3 cm große Stücke schneiden, in der Marinade wenden und 15 Minuten ziehen lassen.
    - Alles mit Abstand auf ein Blech mit Backpapier legen und im vorgeheizten Ofen bei 220 °C Ober-/Unterhitze im oberen Drittel 18 bis 20 Minuten backen, bis die Kanten bräunen.
    - Inzwischen den Reis im Wasser zugedeckt 12 Minuten garen und die Minzeblätter mit dem übrigen Joghurt mixen.
    - Das Tikka mit dem Zitronensaft beträufeln und mit Reis und Minzjoghurt servieren.
- id: avial-gemuese-in-kokos
  title: Avial – Gemüse in Kokos
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 2 Karotten
    - 150 g Kochbanane
    - 150 g grüne Bohnen
    - 200 g Zucchini
    - 520 ml Wasser
    - 1/2 TL Kurkuma
    - 1/3 TL Salz
    - 110 g Parboiled-Reis
    - 80 g frische Kokosnuss
    - 1 grüne Chilischote
    - 1 TL Kreuzkümmelsamen
    - 2 TL Tamarindenpaste
    - 12 Curryblätter
    - 1 TL Kokosöl
  steps:
    - Die Karotten und die Kochbanane schälen und wie die Bohnen und die Zucchini in fingerlange Stifte schneiden.
    - Den Reis in 250 ml Wasser zugedeckt 18 Minuten garen.
    - Karotten, Kochbanane und Bohnen mit 200 ml Wasser, Kurkuma und Salz zugedeckt 10 Minuten kochen. Die Zucchini obenauf legen und 5 Minuten mitgaren.
    - Die Kokosnuss raspeln und mit Chili, Kreuzkümmel, Tamarindenpaste und dem übrigen Wasser grob mixen. Behutsam unter das Gemüse heben und 4 Minuten erhitzen, bis die Paste an den Stiften haftet.
    - Die Curryblätter zwischen den Fingern quetschen, mit dem Kokosöl zugeben und zugedeckt 3 Minuten durchziehen lassen. Den Reis dazu reichen.
- id: weisskohl-thoran
  title: Weißkohl-Thoran
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 110 g Basmatireis
    - 50 g rote Linsen
    - 380 ml Wasser
    - 30 g Kokosraspel
    - 1/2 TL Kreuzkümmel
    - 500 g Weißkohl
    - 2 Schalotten
    - 1 grüne Chilischote
    - 1 EL Rapsöl
    - 1 TL Senfkörner
    - 10 Curryblätter
    - 1/2 TL Kurkuma
    - 1/3 TL Salz
  steps:
    - Den Reis und die Linsen waschen und zusammen in 330 ml Wasser zugedeckt 14 Minuten garen. Die Kokosraspel mit dem Kreuzkümmel in 50 ml heißem Wasser quellen lassen.
    - Den Weißkohl sehr fein hobeln und quer noch einmal durchhacken. Die Schalotten und die Chilischote in dünne Ringe schneiden.
    - Die Senfkörner im heißen Öl aufplatzen lassen, dann Curryblätter, Schalotten und Chili 2 Minuten anschwitzen.
    - Den Kohl mit Kurkuma und Salz untermischen, die Kokosraspel in eine Mulde in der Mitte geben und zugedeckt 5 Minuten dämpfen.
    - Offen 3 Minuten rühren, bis der Kohl trocken und noch leicht knackig ist, und zum Linsenreis servieren.
- id: suesssaures-kuerbis-sabzi
  title: Süßsaures Kürbis-Sabzi
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 600 g Hokkaidokürbis
    - 15 g Ingwer
    - 2 EL Rapsöl
    - 1/4 TL Bockshornkleesamen
    - 1 TL Kreuzkümmelsamen
    - 1/2 TL Kurkuma
    - 1/2 TL Chiliflocken
    - 1/3 TL Salz
    - 380 ml Wasser
    - 120 g Basmatireis
    - 1 EL brauner Zucker
    - 1 EL Tamarindenpaste
    - 25 g Kürbiskerne
  steps:
    - Den Kürbis entkernen und mit der Schale 2 cm groß würfeln, den Ingwer hacken.
    - Bockshornklee und Kreuzkümmel nur 20 Sekunden im Öl rösten, sonst werden sie bitter. Ingwer, Kürbis, Kurkuma und Chiliflocken zugeben und 3 Minuten anbraten.
    - Das Salz und 140 ml Wasser zufügen und den Kürbis zugedeckt in 10 Minuten weich dünsten. Im zweiten Topf den Reis mit dem übrigen Wasser 12 Minuten zugedeckt garen.
    - Den Zucker und die Tamarindenpaste unter den Kürbis rühren und offen 3 Minuten einkochen, bis die Würfel an den Kanten zerfallen.
    - Die Kürbiskerne trocken anrösten und über Sabzi und Reis streuen.
- id: rasam-mit-reis
  title: Rasam mit Reis
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [indian, soup, spicy]
  ingredients:
    - 70 g rote Linsen
    - 1000 ml Wasser
    - 1/2 TL Kurkuma
    - 130 g Basmatireis
    - 1 TL Pfefferkörner
    - 2 TL Kreuzkümmelsamen
    - 4 Knoblauchzehen
    - 2 EL Rapsöl
    - 1 TL Senfkörner
    - 1 getrocknete Chilischote
    - 10 Curryblätter
    - 3 Tomaten
    - 1 EL Tamarindenpaste
    - 1/3 TL Salz
    - 1/2 Bund Koriander
  steps:
    - Die Linsen mit der Kurkuma in 740 ml Wasser 18 Minuten zerkochen und mit dem Schneebesen glatt rühren. Den Reis im restlichen Wasser zugedeckt 12 Minuten garen.
    - Pfeffer, Kreuzkümmel und Knoblauch im Mörser grob zerstoßen.
    - Die Senfkörner im Öl knacken lassen, die Chilischote, die Curryblätter und die Mörsermischung 1 Minute mitrösten. Die Tomaten hacken und darin 6 Minuten weich schmoren.
    - Die Linsen samt Sud, die Tamarindenpaste und das Salz zugeben. Etwa 4 Minuten erhitzen und vom Herd ziehen, sobald die Oberfläche schäumt.
    - Den Koriander mit den Stielen hacken, einrühren und das dünnflüssige Rasam über den Reis gießen.
- id: joghurtreis-mit-granatapfel
  title: Joghurtreis mit Granatapfel
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 130 g Rundkornreis
    - 380 ml Wasser
    - 80 ml Milch
    - 1/2 Gurke
    - 350 g Naturjoghurt
    - 1/3 TL Salz
    - 10 g Ingwer
    - 1 grüne Chilischote
    - 1 EL Rapsöl
    - 1 TL Senfkörner
    - 20 g Cashewkerne
    - 8 Curryblätter
    - 80 g Granatapfelkerne
  steps:
    - Den Reis im Wasser zugedeckt in 22 Minuten sehr weich kochen. Mit dem Löffelrücken leicht zerdrücken, die kalte Milch einrühren und in einer flachen Schüssel 15 Minuten abkühlen lassen.
    - Die Gurke fein würfeln und mit dem Joghurt und dem Salz unter den lauwarmen Reis ziehen.
    - Ingwer und Chili hacken. Die Senfkörner im Öl erhitzen, bis sie hüpfen, dann Cashewkerne, Curryblätter, Ingwer und Chili 1 Minute mitrösten.
    - Das Würzöl über den Reis gießen, die Granatapfelkerne aufstreuen und gleich servieren.
- id: pilz-jalfrezi
  title: Pilz-Jalfrezi
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [indian, curry, spicy]
  ingredients:
    - 130 g Basmatireis
    - 260 ml Wasser
    - 400 g Champignons
    - 2 Paprika
    - 1 Zwiebel
    - 20 g Ingwer
    - 2 grüne Chilischoten
    - 3 EL Rapsöl
    - 1 TL Kreuzkümmelsamen
    - 3 Tomaten
    - 1/2 TL Kurkuma
    - 2 TL Garam Masala
    - 1/3 TL Salz
    - 1 EL Zitronensaft
  steps:
    - Den Reis im Wasser einmal aufwallen lassen und zugedeckt auf kleinster Stufe 12 Minuten garen.
    - Die Champignons halbieren, Paprika und Zwiebel in breite, Ingwer und Chilis in feine Streifen schneiden.
    - Die Champignons in 2 EL Öl bei starker Hitze 5 Minuten bräunen. Paprika und Zwiebel 3 Minuten mitbraten und alles aus der Pfanne nehmen.
    - Kreuzkümmel, Ingwer und Chilis im übrigen Öl anrösten. Die gehackten Tomaten, Kurkuma, Garam Masala und Salz zugeben und 6 Minuten dick einkochen.
    - Das Gemüse 2 Minuten in der Sauce schwenken, die Paprika soll Biss behalten. Mit Zitronensaft würzen und zum Reis essen.
- id: kathi-rolls-mit-haehnchen
  title: Kathi Rolls mit Hähnchen
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [indian, sandwich]
  ingredients:
    - 130 g Weizenmehl
    - 75 ml Wasser
    - 3 EL Rapsöl
    - 1/2 TL Salz
    - 250 g Hähnchenbrust
    - 2 Knoblauchzehen
    - 10 g Ingwer
    - 50 g Naturjoghurt
    - 2 TL Garam Masala
    - 1 rote Zwiebel
    - 1 grüne Chilischote
    - 2 EL Limettensaft
    - 1 grüne Paprika
    - 2 Eier
  steps:
    - Das Mehl mit dem Wasser, 1 EL Öl und der Hälfte des Salzes geschmeidig kneten und zugedeckt 20 Minuten ruhen lassen.
    - Das Hähnchen in Streifen schneiden und mit geriebenem Knoblauch und Ingwer, Joghurt, Garam Masala und dem übrigen Salz marinieren. Zwiebel und Chili in feine Ringe schneiden und im Limettensaft ziehen lassen.
    - Die Paprika in Streifen schneiden und mit dem Fleisch in 1 EL Öl 8 Minuten kräftig braten, bis es durchgegart ist.
    - Den Teig zu 2 dünnen Fladen ausrollen und nacheinander im restlichen Öl pro Seite 90 Sekunden backen. Jeweils 1 verquirltes Ei darauf verstreichen, wenden und 1 Minute braten, bis es fest ist.
    - Das Hähnchen und die Zwiebeln auf die Eiseite geben, straff aufrollen und unten in Papier wickeln.
- id: chettinad-pfefferhuhn
  title: Chettinad-Pfefferhuhn
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [indian, curry, spicy]
  ingredients:
    - 2 TL Pfefferkörner
    - 1 TL Fenchelsamen
    - 1 EL Koriandersamen
    - 2 Gewürznelken
    - 2 Zwiebeln
    - 2 EL Rapsöl
    - 15 Curryblätter
    - 3 Knoblauchzehen
    - 15 g Ingwer
    - 2 Tomaten
    - 320 g Hähnchenbrust
    - 1/2 TL Kurkuma
    - 1/3 TL Salz
    - 320 ml Wasser
    - 120 g Basmatireis
  steps:
    - Pfeffer, Fenchelsamen, Koriander und Nelken bei mittlerer Hitze ohne Fett 3 Minuten rösten und nicht ganz fein mörsern.
    - Die Zwiebeln in dünne Streifen schneiden und mit den Curryblättern im Öl 9 Minuten braun braten. Knoblauch, Ingwer und Tomaten hacken und 5 Minuten mitschmoren.
    - Das Hähnchen grob würfeln und mit Kurkuma, Salz und zwei Dritteln der Gewürze 3 Minuten darin wenden. 80 ml Wasser angießen und zugedeckt 8 Minuten schmoren, bis das Fleisch innen weiß ist.
    - Parallel den Reis im restlichen Wasser mit aufgelegtem Deckel 12 Minuten garen.
    - Die übrigen Gewürze zum Huhn geben und die Sauce offen 3 Minuten einkochen, bis sie dunkel am Fleisch haftet. Mit dem Reis auftragen.
- id: rote-bete-curry-aus-sri-lanka
  title: Rote-Bete-Curry aus Sri Lanka
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 450 g Rote Bete
    - 1 rote Zwiebel
    - 2 Knoblauchzehen
    - 1 grüne Chilischote
    - 1 EL Rapsöl
    - 10 Curryblätter
    - 1 Zimtstange
    - 1/4 TL Bockshornkleesamen
    - 2 TL gemahlener Koriander
    - 1/4 TL Salz
    - 400 ml Wasser
    - 130 g Basmatireis
    - 160 ml fettreduzierte Kokosmilch
    - 1 EL Limettensaft
  steps:
    - Die Rote Bete schälen und in bleistiftdicke Stifte schneiden. Zwiebel, Knoblauch und Chili in Scheibchen schneiden.
    - Die Zwiebel mit Curryblättern, Zimt und Bockshornklee im Öl 4 Minuten dünsten, dann Knoblauch, Chili und Koriander kurz mitrösten.
    - Die Rote Bete, das Salz und 140 ml Wasser zugeben und zugedeckt 15 Minuten köcheln lassen. In dieser Zeit den Reis in 260 ml Wasser zugedeckt 12 Minuten garen.
    - Die Kokosmilch zum Curry gießen und offen 7 Minuten einkochen, bis die Stifte weich sind. Den Zimt entfernen, den Limettensaft einrühren und mit dem Reis servieren.
- id: kottu-roti
  title: Kottu Roti
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [indian, spicy]
  ingredients:
    - 4 Chapati
    - 200 g Weißkohl
    - 1 Karotte
    - 1/2 Stange Lauch
    - 1 rote Zwiebel
    - 15 g Ingwer
    - 2 grüne Chilischoten
    - 2 EL Rapsöl
    - 10 Curryblätter
    - 3 Eier
    - 2 Tomaten
    - 1 EL Currypulver
    - 1 EL Sojasauce
    - 60 ml Wasser
    - 1/2 Limette
  steps:
    - Die Chapati aufrollen und in 1 cm breite Streifen schneiden. Kohl, Karotte und Lauch fein schneiden, Zwiebel, Ingwer und Chilis hacken.
    - Zwiebel, Ingwer, Chilis und Curryblätter in einer großen Pfanne im Öl 3 Minuten anbraten. Das Gemüse bei starker Hitze 4 Minuten mitbraten.
    - Alles an den Rand schieben, die Eier in die Mitte schlagen und unter Rühren in 2 Minuten fest werden lassen.
    - Die Tomaten würfeln, mit Currypulver, Sojasauce und Wasser zugeben und 3 Minuten kochen.
    - Die Brotstreifen untermischen und 3 Minuten mit zwei Pfannenwendern hacken und wenden, bis sie die Sauce aufgesogen haben. Die Limette darüber ausdrücken.
- id: jackfruit-curry
  title: Jackfruit-Curry
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 300 g junge Jackfruit
    - 1/2 TL Kurkuma
    - 2 EL Rapsöl
    - 1 Zwiebel
    - 3 Knoblauchzehen
    - 15 g Ingwer
    - 3 Tomaten
    - 2 TL gemahlener Koriander
    - 2 TL Garam Masala
    - 1/4 TL Cayennepfeffer
    - 120 ml fettreduzierte Kokosmilch
    - 390 ml Wasser
    - 1/3 TL Salz
    - 120 g Basmatireis
  steps:
    - Die Jackfruit aus der Dose gründlich abspülen, ausdrücken und mit der Kurkuma einreiben. In 1 EL Öl 6 Minuten goldbraun braten und beiseitestellen.
    - Zwiebel, Knoblauch und Ingwer fein hacken und im übrigen Öl 7 Minuten anbräunen. Die Tomaten dazureiben und mit Koriander, Garam Masala und Cayennepfeffer 5 Minuten einkochen.
    - Die Jackfruit mit der Kokosmilch, 150 ml Wasser und dem Salz zufügen und zugedeckt 20 Minuten schmoren, bis sie faserig zerfällt.
    - Den Reis derweil in 240 ml Wasser zugedeckt 12 Minuten garen. Die größten Fruchtstücke mit der Gabel zerzupfen und das Curry über den Reis geben.
- id: momos-mit-gemuese
  title: Momos mit Gemüse
  servings: 2
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 180 g Weizenmehl
    - 95 ml Wasser
    - 250 g Weißkohl
    - 1 Karotte
    - 3 Frühlingszwiebeln
    - 15 g Ingwer
    - 2 EL Rapsöl
    - 1 EL Sojasauce
    - 3 Tomaten
    - 2 Knoblauchzehen
    - 2 getrocknete Chilischoten
    - 1 EL Sesam
    - 1/2 TL Sichuanpfeffer
    - 1/4 TL Salz
  steps:
    - Das Mehl mit dem Wasser 8 Minuten zu einem festen, glatten Teig kneten und unter einer Schüssel 30 Minuten ruhen lassen.
    - Kohl, Karotte, Frühlingszwiebeln und Ingwer sehr fein hacken und in 1 EL Öl 4 Minuten scharf anbraten. Mit der Sojasauce würzen und abkühlen lassen.
    - Für den Dip die geviertelten Tomaten mit Knoblauch, Chilischoten und Sesam in 2 TL Öl 10 Minuten schmoren. Mit Sichuanpfeffer und Salz pürieren.
    - Den Teig in 16 Stücke teilen und zu Kreisen von 9 cm ausrollen. Je 1 EL Füllung daraufsetzen, den Rand in Fältchen nach oben legen und zudrehen.
    - Einen Dämpfeinsatz mit dem letzten Öl bestreichen und die Momos darin 12 Minuten dämpfen, bis der Teig glänzt und nicht mehr klebt. Heiß mit dem Dip essen.
- id: aloo-tikki-mit-tamarindenchutney
  title: Aloo Tikki mit Tamarindenchutney
  servings: 2
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 650 g mehligkochende Kartoffeln
    - 2 EL Tamarindenpaste
    - 25 g brauner Zucker
    - 100 ml Wasser
    - 2 TL Kreuzkümmel
    - 15 g Ingwer
    - 1 grüne Chilischote
    - 1/2 Bund Koriander
    - 30 g Reismehl
    - 1/3 TL Salz
    - 3 EL Rapsöl
    - 1/2 Gurke
    - 6 Radieschen
    - 1 EL Limettensaft
  steps:
    - Die Kartoffeln ungeschält 25 Minuten kochen, pellen, durch die Presse drücken und 10 Minuten abkühlen lassen.
    - Die Tamarindenpaste mit Zucker, Wasser und 1/2 TL Kreuzkümmel 6 Minuten köcheln lassen, bis das Chutney einen Löffel überzieht.
    - Ingwer, Chili und Koriander fein hacken und mit dem Reismehl, dem Salz und dem übrigen Kreuzkümmel unter die Kartoffeln kneten. Zu 8 Talern formen.
    - Die Taler im Öl bei mittlerer Hitze pro Seite 5 Minuten braten und erst wenden, wenn sich die Kruste von selbst löst.
    - Die Gurke und die Radieschen hobeln, mit dem Limettensaft anmachen und mit den Tikki und dem Chutney anrichten.
- id: mangocurry-aus-kerala
  title: Mangocurry aus Kerala
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 130 g Parboiled-Reis
    - 450 ml Wasser
    - 400 g Mango
    - 1 grüne Chilischote
    - 10 g Ingwer
    - 1/2 TL Kurkuma
    - 1/3 TL Salz
    - 200 ml fettreduzierte Kokosmilch
    - 1 TL Kreuzkümmel
    - 2 EL Limettensaft
    - 2 Schalotten
    - 1 EL Rapsöl
    - 1/4 TL Bockshornkleesamen
    - 12 Curryblätter
  steps:
    - Den Reis in 300 ml Wasser zugedeckt 18 Minuten köcheln lassen.
    - Die noch feste Mango schälen und in dicke Spalten schneiden. Mit der halbierten Chilischote, dem geriebenen Ingwer, Kurkuma, Salz und 150 ml Wasser 7 Minuten kochen.
    - Ein Drittel der Spalten im Topf zerdrücken. Die Kokosmilch und den Kreuzkümmel einrühren, 4 Minuten sanft erhitzen und mit dem Limettensaft süßsauer abschmecken.
    - Die Schalotten in Ringe schneiden und im Öl 5 Minuten braun braten. Bockshornklee und Curryblätter 20 Sekunden mitrösten, alles auf das Curry geben und mit dem Reis servieren.
- id: hirse-pulao-mit-kardamom
  title: Hirse-Pulao mit Kardamom
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 160 g Hirse
    - 2 Karotten
    - 140 g grüne Bohnen
    - 15 g Ingwer
    - 2 EL Rapsöl
    - 6 Kardamomkapseln
    - 1 Zimtstange
    - 1 TL Kreuzkümmelsamen
    - 380 ml Wasser
    - 1/3 TL Salz
    - 30 g Kürbiskerne
    - 4 Zweige Minze
    - 1 EL Zitronensaft
  steps:
    - Die Hirse in einem Sieb heiß abspülen, damit sie nicht bitter schmeckt. Die Karotten würfeln, die Bohnen in 1 cm kurze Stücke schneiden und den Ingwer hacken.
    - Den Kardamom andrücken und mit Zimt und Kreuzkümmel 1 Minute im Öl rösten. Das Gemüse und den Ingwer 3 Minuten, die Hirse 1 weitere Minute mitbraten.
    - Das Wasser und das Salz zugeben und zugedeckt 15 Minuten köcheln lassen, bis die Bohnen weich sind. Ohne Hitze 10 Minuten nachquellen lassen.
    - Die Kürbiskerne rösten, bis sie knacken. Zimt und Kardamom herausnehmen, das Pulao mit einer Gabel lockern und Kerne, gehackte Minze und Zitronensaft unterheben.
- id: singhalesisches-cashewcurry
  title: Singhalesisches Cashewcurry
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 200 g Cashewkerne
    - 1 Zwiebel
    - 3 Knoblauchzehen
    - 2 grüne Chilischoten
    - 1 EL Rapsöl
    - 15 Curryblätter
    - 1 Zimtstange
    - 1 EL gemahlener Koriander
    - 1 TL Kreuzkümmel
    - 1/2 TL Kurkuma
    - 750 ml Wasser
    - 3/4 TL Salz
    - 220 g Basmatireis
    - 300 ml fettreduzierte Kokosmilch
    - 250 g Erbsen
    - 1 EL Limettensaft
  steps:
    - Die Cashewkerne über Nacht im Kühlschrank einweichen und am nächsten Tag abgießen.
    - Zwiebel, Knoblauch und Chilis fein schneiden und mit den Curryblättern und dem Zimt im Öl 5 Minuten hell dünsten. Koriander, Kreuzkümmel und Kurkuma einrühren.
    - Die Cashewkerne mit 310 ml Wasser und dem Salz zugeben und zugedeckt 25 Minuten köcheln lassen, bis sie sich zwischen zwei Fingern zerdrücken lassen.
    - Inzwischen den Reis mit 440 ml Wasser im geschlossenen Topf 12 Minuten garen.
    - Die Kokosmilch und die Erbsen ins Curry geben und offen in 7 Minuten cremig kochen. Den Zimt herausfischen, mit Limettensaft abschmecken und zum Reis reichen.
- id: chapli-kebab
  title: Chapli Kebab
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [indian, spicy]
  ingredients:
    - 1 EL Koriandersamen
    - 1 TL Kreuzkümmelsamen
    - 1 Zwiebel
    - 2 grüne Chilischoten
    - 3 Tomaten
    - 250 g Rinderhackfleisch
    - 25 g Kichererbsenmehl
    - 1 TL Amchur
    - 1/3 TL Salz
    - 100 g Basmatireis
    - 200 ml Wasser
    - 2 EL Rapsöl
    - 1/2 Gurke
    - 4 Zweige Minze
    - 1 EL Zitronensaft
  steps:
    - Koriander und Kreuzkümmel kurz rösten und grob zerstoßen. Die Zwiebel, die Chilis und 1 entkernte Tomate sehr fein würfeln und in einem Tuch ausdrücken.
    - Alles mit dem Hackfleisch, dem Kichererbsenmehl, Amchur und Salz 3 Minuten kneten, bis die Masse klebt, und 15 Minuten kalt stellen. Den Reis währenddessen im Wasser zugedeckt 12 Minuten garen.
    - Aus der Masse 4 handgroße, nur 1 cm dicke Fladen drücken. Im heißen Öl von jeder Seite 4 Minuten braten, bis sie dunkel gekrustet und ganz durchgegart sind.
    - Die übrigen Tomaten und die Gurke würfeln, mit Minzeblättern und Zitronensaft mischen und mit dem Reis zu den Kebabs servieren.
- id: moehren-poriyal-mit-reis
  title: Möhren-Poriyal mit Reis
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 140 g Basmatireis
    - 360 ml Wasser
    - 500 g Möhren
    - 10 g Ingwer
    - 2 EL Rapsöl
    - 1 TL Kreuzkümmelsamen
    - 2 getrocknete Chilischoten
    - 12 Curryblätter
    - 1/4 TL Kurkuma
    - 1/3 TL Salz
    - 40 g frische Kokosnuss
    - 1 EL Limettensaft
  steps:
    - Den Reis waschen und mit 280 ml Wasser bei schwacher Hitze zugedeckt 12 Minuten garen. Die Möhren schälen und erbsengroß würfeln, den Ingwer reiben.
    - Den Kreuzkümmel, die zerbrochenen Chilischoten und die Curryblätter im Öl 30 Sekunden rösten, bis die Blätter knusprig sind.
    - Möhren, Ingwer, Kurkuma und Salz einrühren, das übrige Wasser zugeben und zugedeckt 7 Minuten dünsten. Dann offen weitergaren, bis der Pfannenboden trocken ist.
    - Die Kokosnuss fein raspeln, mit dem Limettensaft untermischen und das Poriyal auf dem Reis anrichten.
- id: vada-pav
  title: Vada Pav
  servings: 3
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [indian, sandwich, spicy]
  ingredients:
    - 450 g mehligkochende Kartoffeln
    - 4 Knoblauchzehen
    - 2 grüne Chilischoten
    - 5 EL Rapsöl
    - 1 TL Senfkörner
    - 8 Curryblätter
    - 1/2 TL Kurkuma
    - 1/3 TL Salz
    - 1 Bund Koriander
    - 20 g Erdnüsse
    - 2 EL Limettensaft
    - 120 ml Wasser
    - 70 g Kichererbsenmehl
    - 1 Prise Natron
    - 300 g vegane Burgerbrötchen
  steps:
    - Die Kartoffeln schälen, vierteln, 18 Minuten kochen und grob stampfen. 3 Knoblauchzehen und 1 Chilischote hacken.
    - Die Senfkörner in 1 EL Öl platzen lassen, den gehackten Knoblauch und die gehackte Chili mit Curryblättern und Kurkuma 1 Minute mitbraten. Mit dem Salz unter die Kartoffeln mischen und 6 leicht abgeflachte Kugeln formen.
    - Den Koriander mit den Erdnüssen, dem Limettensaft, 40 ml Wasser und dem Rest von Knoblauch und Chili zu einem Chutney mixen.
    - Das Kichererbsenmehl mit dem Natron und 80 ml Wasser dickflüssig anrühren. Die Kugeln hindurchziehen und in einer kleinen Pfanne im übrigen Öl 8 Minuten von allen Seiten goldbraun ausbacken.
    - 6 kleine Brötchen aufschneiden, innen mit dem Chutney bestreichen und je eine heiße Kugel hineindrücken.
- id: thepla-mit-bockshornklee
  title: Thepla mit Bockshornklee
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 160 g Weizenvollkornmehl
    - 30 g Kichererbsenmehl
    - 8 g getrocknete Bockshornkleeblätter
    - 1/2 TL Kurkuma
    - 1/2 TL Ajowan
    - 1/4 TL Cayennepfeffer
    - 1/3 TL Salz
    - 10 g Ingwer
    - 300 g Sojajoghurt
    - 70 ml Wasser
    - 3 EL Rapsöl
    - 1/2 Gurke
    - 1 Tomate
    - 1/2 TL Kreuzkümmel
  steps:
    - 145 g Weizenvollkornmehl mit Kichererbsenmehl, den zerriebenen Bockshornkleeblättern, Kurkuma, Ajowan, Cayennepfeffer und Salz mischen und den Ingwer dazureiben.
    - Mit 50 g Sojajoghurt, dem Wasser und 1 EL Öl zu einem weichen Teig verkneten und 15 Minuten abgedeckt ruhen lassen.
    - Die Gurke und die Tomate fein würfeln und mit dem Kreuzkümmel in den übrigen Sojajoghurt rühren.
    - Den Teig achteln und auf dem restlichen Mehl zu dünnen Fladen von 15 cm ausrollen. In einer heißen Pfanne pro Seite 1 Minute backen und dabei mit dem übrigen Öl bepinseln, bis braune Tupfen erscheinen.
    - Die Fladen in einem Tuch stapeln, damit sie weich bleiben, und mit dem Dip servieren.
- id: paneer-bhurji
  title: Paneer Bhurji
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 100 g Basmatireis
    - 200 ml Wasser
    - 1 Zwiebel
    - 1 grüne Paprika
    - 2 Tomaten
    - 1 grüne Chilischote
    - 10 g Ingwer
    - 1 EL Rapsöl
    - 1 TL Kreuzkümmelsamen
    - 1/2 TL Kurkuma
    - 1 TL Garam Masala
    - 1/4 TL Salz
    - 200 g Paneer
    - 1/2 Bund Koriander
    - 2 TL Zitronensaft
  steps:
    - Den Reis mit dem Wasser aufstellen und zugedeckt 12 Minuten garen. Zwiebel, Paprika, Tomaten, Chili und Ingwer in kleine Würfel schneiden.
    - Den Kreuzkümmel im Öl anrösten und Zwiebel, Paprika, Chili und Ingwer darin 5 Minuten braten.
    - Die Tomaten mit Kurkuma, Garam Masala und Salz zugeben und 4 Minuten schmoren, bis sie zerfallen.
    - Den Paneer mit den Fingern hineinbröseln und nur 2 Minuten erhitzen, sonst wird er zäh. Gehackten Koriander und Zitronensaft unterrühren und mit dem Reis essen.
- id: amritsari-fisch-in-kichererbsenteig
  title: Amritsari-Fisch in Kichererbsenteig
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 320 g Kabeljaufilet
    - 2 Knoblauchzehen
    - 15 g Ingwer
    - 3 EL Zitronensaft
    - 1/4 TL Salz
    - 90 g Basmatireis
    - 250 ml Wasser
    - 200 g Rettich
    - 1 rote Zwiebel
    - 60 g Kichererbsenmehl
    - 15 g Reismehl
    - 1 TL Ajowan
    - 2 TL Paprikapulver
    - 4 EL Rapsöl
    - 1/2 TL Amchur
  steps:
    - Den Kabeljau in zweifingerbreite Stücke schneiden. Mit geriebenem Knoblauch und Ingwer, 1 EL Zitronensaft und dem Salz einreiben und 15 Minuten kalt stellen.
    - Den Reis in 180 ml Wasser zugedeckt 12 Minuten garen. Den Rettich und die Zwiebel dünn hobeln und mit dem übrigen Zitronensaft anmachen.
    - Kichererbsenmehl, Reismehl, Ajowan und Paprikapulver mit 70 ml Wasser zu einem dicken Teig rühren und den abgetupften Fisch darin wenden.
    - Die Stücke im heißen Öl pro Seite 3 bis 4 Minuten ausbacken, bis die Hülle knusprig und der Fisch innen nicht mehr glasig ist.
    - Mit Amchur bestäuben und sofort mit dem Reis und dem Rettichsalat servieren.
- id: kerala-ishtu-mit-reispfannkuchen
  title: Kerala-Ishtu mit Reispfannkuchen
  servings: 2
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 130 g Reismehl
    - 500 ml Wasser
    - 140 ml Kokosmilch
    - 1/2 TL Trockenhefe
    - 1 TL Zucker
    - 1/3 TL Salz
    - 300 g Kartoffeln
    - 2 Karotten
    - 100 g grüne Bohnen
    - 20 g Ingwer
    - 1 grüne Chilischote
    - 1 EL Rapsöl
    - 3 Kardamomkapseln
    - 1 Zimtstange
    - 10 Curryblätter
    - 1/4 TL Pfeffer
  steps:
    - 15 g Reismehl mit 100 ml Wasser unter Rühren 2 Minuten zu einem Brei kochen. 100 ml kaltes Wasser und 40 ml Kokosmilch, dann das übrige Mehl, die Hefe, den Zucker und etwas von dem Salz einrühren. Warm 60 Minuten gehen lassen, bis der Teig schäumt.
    - Kartoffeln, Karotten und Bohnen in 2 cm große Stücke, den Ingwer in Stifte schneiden und die Chilischote aufschlitzen.
    - Kardamom, Zimt, Curryblätter, Ingwer und Chili in 2 TL Öl 1 Minute anschwitzen. Das Gemüse mit 300 ml Wasser und dem restlichen Salz zugeben und zugedeckt 18 Minuten weich kochen.
    - Ein paar Kartoffelwürfel zerdrücken, die übrige Kokosmilch und den Pfeffer einrühren und nicht mehr kochen lassen.
    - Eine kleine beschichtete Pfanne mit dem letzten Öl ausreiben. Je eine Kelle Teig darin ausschwenken und zugedeckt ohne Wenden 3 Minuten backen, bis die Mitte fest und löchrig ist. So 6 Fladen backen und zum Ishtu reichen.
- id: thukpa-tibetische-nudelsuppe
  title: Thukpa – tibetische Nudelsuppe
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian, soup]
  ingredients:
    - 1 Zwiebel
    - 3 Knoblauchzehen
    - 20 g Ingwer
    - 2 Tomaten
    - 2 EL Rapsöl
    - 1 TL Garam Masala
    - 1/2 TL Sichuanpfeffer
    - 1 Karotte
    - 120 g Rettich
    - 150 g Weißkohl
    - 900 ml Wasser
    - 3 EL Sojasauce
    - 160 g Weizennudeln ohne Ei
    - 80 g Blattspinat
    - 1 EL Limettensaft
  steps:
    - Zwiebel, Knoblauch und Ingwer hacken und im Öl 4 Minuten anbraten. Die gewürfelten Tomaten, Garam Masala und den zerstoßenen Sichuanpfeffer 4 Minuten mitschmoren.
    - Karotte, Rettich und Kohl in schmale Streifen schneiden und kurz im Topf wenden. Mit dem Wasser und der Sojasauce aufgießen und 10 Minuten köcheln lassen.
    - Die Nudeln in einem zweiten Topf in etwa 4 Minuten bissfest kochen, abgießen und auf zwei Schalen verteilen.
    - Den Spinat in der Suppe zusammenfallen lassen, den Limettensaft zugeben und alles kochend heiß über die Nudeln schöpfen.
- id: gefuellte-mini-auberginen-mit-erdnuss-masala
  title: Gefüllte Mini-Auberginen mit Erdnuss-Masala
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [indian, curry]
  ingredients:
    - 50 g Erdnüsse
    - 1 EL Sesam
    - 10 g Kokosraspel
    - 1 EL Koriandersamen
    - 1 TL Kreuzkümmelsamen
    - 15 g Ingwer
    - 1/2 TL Kurkuma
    - 1/2 TL Chiliflocken
    - 1 EL Tamarindenpaste
    - 1 TL brauner Zucker
    - 1/3 TL Salz
    - 530 ml Wasser
    - 400 g Mini-Auberginen
    - 2 EL Rapsöl
    - 120 g Basmatireis
  steps:
    - Die Erdnüsse ohne Fett 3 Minuten rösten, dann Sesam, Kokosraspel, Koriander und Kreuzkümmel 1 Minute mitrösten.
    - Die Mischung mit Ingwer, Kurkuma, Chiliflocken, Tamarindenpaste, Zucker, Salz und 40 ml Wasser zu einer festen Paste mixen.
    - Die Auberginen von unten kreuzweise bis kurz vor den Stiel einschneiden und zwei Drittel der Paste hineinstreichen. Im Öl 5 Minuten vorsichtig rundum anbraten.
    - Die übrige Paste mit 250 ml Wasser verrühren, angießen und zugedeckt 22 Minuten schmoren. Zweimal wenden, bis die Auberginen auch am Stielansatz weich sind.
    - Den Reis in 240 ml Wasser zugedeckt 12 Minuten garen und die Auberginen mit ihrer Sauce daraufsetzen.
