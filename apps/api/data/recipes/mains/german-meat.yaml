- id: wiener-schnitzel-mit-petersilienkartoffeln
  title: Wiener Schnitzel mit Petersilienkartoffeln
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 2 Kalbsschnitzel
    - 1/2 TL Salz
    - 2 EL Weizenmehl
    - 1 Ei
    - 60 g Semmelbrösel
    - 200 ml Rapsöl zum Frittieren
    - 10 g Butter
    - 1/2 Bund Petersilie
    - 1/2 Zitrone
  steps:
    - Die Kartoffeln schälen, halbieren und in etwa 20 Minuten gar kochen.
    - Die Schnitzel zwischen Folie 4 mm dünn klopfen und mit der Hälfte des Salzes würzen. Erst im Mehl, dann im verquirlten Ei und zuletzt in den Semmelbröseln wenden, ohne die Brösel anzudrücken.
    - Das Öl in einer hohen Pfanne auf 170 °C erhitzen. Die Schnitzel nacheinander pro Seite 2 Minuten goldgelb ausbacken und dabei mit heißem Öl übergießen, damit die Hülle Wellen schlägt. Auf Küchenpapier abtropfen lassen.
    - Die Petersilie hacken. Die Kartoffeln abgießen, mit Butter, Petersilie und dem übrigen Salz schwenken und mit den Schnitzeln anrichten. Die Zitrone in Spalten dazulegen.
- id: rinderrouladen-mit-rotkohl
  title: Rinderrouladen mit Rotkohl
  servings: 4
  durationMinutes: 150
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 4 Scheiben Rinderoberschale
    - 4 TL Senf
    - 4 Scheiben Schinkenspeck
    - 2 Gewürzgurken
    - 3 Zwiebeln
    - 3 EL Rapsöl
    - 1 EL Tomatenmark
    - 150 ml Rotwein
    - 550 ml Wasser
    - 700 g Rotkohl
    - 1 Apfel
    - 2 EL Apfelessig
    - 2 Gewürznelken
    - 3/4 TL Salz
    - 700 g Kartoffeln
    - 2 TL Maisstärke
    - 2 Prisen Pfeffer
  steps:
    - Die Zwiebeln schälen und wie die Gurken in Streifen schneiden. Die Oberschale flach klopfen, mit Senf bestreichen und mit Speck, Gurken und einem Drittel der Zwiebeln belegen. Die Seiten einschlagen, aufrollen und feststecken.
    - Die Rouladen in 2 EL Öl rundum 8 Minuten kräftig anbraten. Die Hälfte der restlichen Zwiebeln und das Tomatenmark mitrösten, mit dem Rotwein ablöschen und 400 ml Wasser angießen. Zugedeckt bei kleiner Hitze 110 Minuten schmoren, bis eine Gabel leicht hineingleitet.
    - Inzwischen den Rotkohl hobeln und den Apfel würfeln. Mit den letzten Zwiebeln im übrigen Öl andünsten, Essig, Nelken, 1/2 TL Salz und 150 ml Wasser zugeben und zugedeckt 50 Minuten garen.
    - Die Kartoffeln schälen und 20 Minuten kochen.
    - Die Rouladen herausheben, die Sauce durch ein Sieb streichen und mit der kalt angerührten Stärke aufkochen. Mit Pfeffer und dem restlichen Salz würzen und zu Fleisch, Rotkohl und Kartoffeln reichen.
- id: rheinischer-sauerbraten
  title: Rheinischer Sauerbraten
  servings: 4
  durationMinutes: 190
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 800 g Rinderschulter
    - 2 Zwiebeln
    - 2 Karotten
    - 250 ml Rotwein
    - 150 ml Rotweinessig
    - 400 ml Wasser
    - 2 Lorbeerblätter
    - 6 Wacholderbeeren
    - 3 Gewürznelken
    - 1 TL Salz
    - 2 EL Rapsöl
    - 800 g Kartoffeln
    - 40 g Soßenlebkuchen
    - 50 g Rosinen
    - 1 EL Zuckerrübensirup
  steps:
    - Zwiebeln und Karotten schälen, würfeln und mit Wein, Essig, Wasser, Lorbeer, Wacholder und Nelken aufkochen. Die völlig erkaltete Beize über die Rinderschulter gießen und das Fleisch 3 bis 4 Tage im Kühlschrank einlegen, dabei täglich wenden.
    - Das Fleisch gut abtrocknen, mit dem Salz einreiben und im Öl 10 Minuten von allen Seiten bräunen. Die Beize durch ein Sieb gießen und das abgetropfte Gemüse 5 Minuten mitrösten.
    - 500 ml Beize angießen und den Braten zugedeckt bei kleiner Hitze 150 Minuten schmoren, bis er mürbe ist. Gegen Ende die Kartoffeln schälen und 20 Minuten kochen.
    - Den Braten warm stellen und die Sauce passieren. Den Lebkuchen hineinbröseln, Rosinen und Sirup zugeben und 8 Minuten sämig einkochen.
    - Das Fleisch quer zur Faser aufschneiden, in der Sauce erwärmen und mit den Kartoffeln auftragen.
- id: koenigsberger-klopse
  title: Königsberger Klopse
  servings: 4
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Weizenbrötchen
    - 1 Zwiebel
    - 3 Sardellenfilets
    - 500 g Kalbshackfleisch
    - 1 Ei
    - 3/4 TL Salz
    - 2 Prisen Pfeffer
    - 900 ml Wasser
    - 1 Lorbeerblatt
    - 4 Pimentkörner
    - 800 g Kartoffeln
    - 30 g Butter
    - 35 g Weizenmehl
    - 100 ml Sahne
    - 30 g Kapern
    - 2 EL Zitronensaft
  steps:
    - Das Brötchen 10 Minuten einweichen und fest ausdrücken. Die geschälte Zwiebel und die Sardellen sehr fein hacken. Alles mit Hackfleisch, Ei, Pfeffer und 1/4 TL Salz verkneten und mit nassen Händen 12 Klopse formen.
    - Die Kartoffeln schälen und 20 Minuten kochen.
    - Währenddessen das Wasser mit Lorbeer, Piment und dem übrigen Salz aufkochen. Die Klopse darin knapp unter dem Siedepunkt 15 Minuten durchgaren und herausheben.
    - Die Butter zerlassen und das Mehl darin hell anschwitzen. Nach und nach 550 ml gesiebten Sud einrühren und 8 Minuten köcheln lassen.
    - Sahne, Kapern und Zitronensaft zugeben, die Klopse 5 Minuten in der Sauce ziehen lassen und zu den Kartoffeln servieren.
- id: frikadellen-mit-rahmkohlrabi
  title: Frikadellen mit Rahmkohlrabi
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Weizenbrötchen
    - 700 g Kartoffeln
    - 3 Kohlrabi
    - 1 Zwiebel
    - 450 g gemischtes Hackfleisch
    - 1 Ei
    - 2 TL Senf
    - 1 TL getrockneter Majoran
    - 1 TL Salz
    - 2 EL Rapsöl
    - 200 ml Wasser
    - 100 ml Sahne
    - 2 TL Maisstärke
    - 1 Prise Muskat
  steps:
    - Das Brötchen einweichen. Kartoffeln, Kohlrabi und Zwiebel schälen, die Kartoffeln aufsetzen und 20 Minuten kochen. Den Kohlrabi in Stifte, die Zwiebel in feine Würfel schneiden.
    - Das Hackfleisch mit dem ausgedrückten Brötchen, Zwiebel, Ei, Senf, Majoran und 2/3 TL Salz kneten, bis die Masse bindet. Daraus 8 flache Frikadellen formen.
    - Die Frikadellen im Öl bei mittlerer Hitze pro Seite 6 bis 7 Minuten braten, bis sie innen nicht mehr rosa sind.
    - Zugleich den Kohlrabi im Wasser mit dem restlichen Salz zugedeckt 10 Minuten dünsten. Die Sahne mit der Stärke verquirlen, einrühren, aufkochen und mit Muskat würzen. Mit Frikadellen und Kartoffeln anrichten.
- id: huehnerfrikassee
  title: Hühnerfrikassee
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 700 ml Hühnerbrühe
    - 500 g Hähnchenbrustfilet
    - 2 Karotten
    - 240 g Langkornreis
    - 200 g Champignons
    - 30 g Butter
    - 35 g Weizenmehl
    - 80 ml Sahne
    - 150 g Erbsen
    - 1 EL Zitronensaft
    - 1 Prise Muskat
    - 2 Prisen Pfeffer
  steps:
    - Die Karotten schälen und in Scheiben schneiden. Die Brühe aufkochen und Hähnchenbrust und Karotten darin bei kleiner Hitze 18 Minuten sieden, bis das Fleisch im Kern weiß ist. Abgießen und die Brühe auffangen.
    - Nebenher den Reis etwa 18 Minuten kochen und die Champignons vierteln.
    - Die Pilze in der Butter 3 Minuten dünsten und mit dem Mehl bestäuben. Brühe und Sahne unter Rühren zugießen und 8 Minuten köcheln lassen, bis die Sauce einen Löffel überzieht.
    - Das Fleisch in Stücke zupfen und mit Karotten und Erbsen 4 Minuten in der Sauce erhitzen. Mit Zitronensaft, Muskat und Pfeffer abschmecken und über den Reis schöpfen.
- id: jaegerschnitzel-mit-spaetzle
  title: Jägerschnitzel mit Spätzle
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 140 g Weizenmehl
    - 1 Ei
    - 200 ml Wasser
    - 1/2 TL Salz
    - 2 Schweineschnitzel
    - 250 g braune Champignons
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 1 TL Tomatenmark
    - 60 ml Sahne
    - 2 Zweige Thymian
    - 2 Prisen Pfeffer
  steps:
    - Vom Mehl 1 EL beiseitestellen. Den Rest mit dem Ei, 60 ml Wasser und der Hälfte des Salzes schlagen, bis der Teig Blasen wirft, und 15 Minuten ruhen lassen. Die Champignons in Scheiben schneiden, die Zwiebel schälen und würfeln.
    - Die Schnitzel flach klopfen, mit Pfeffer und dem übrigen Salz würzen und im zurückbehaltenen Mehl wenden. In 1 EL Öl pro Seite 3 Minuten braten und herausnehmen.
    - Pilze und Zwiebel im restlichen Öl 6 Minuten bräunen. Das Tomatenmark einrühren, das übrige Wasser, Sahne und Thymian zugeben und 5 Minuten einkochen.
    - Den Teig in siedendes Wasser hobeln und die Spätzle 1 Minute nach dem Aufsteigen abschöpfen. Die Schnitzel 2 Minuten in der Sauce erhitzen und dazu servieren.
- id: krustenbraten-mit-biersauce
  title: Krustenbraten mit Biersauce
  servings: 4
  durationMinutes: 165
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 900 g Schweineschulter
    - 400 ml Wasser
    - 2 Zwiebeln
    - 4 Karotten
    - 200 g Knollensellerie
    - 2 Knoblauchzehen
    - 1 TL Kümmel
    - 1 TL Salz
    - 330 ml dunkles Bier
    - 800 g Kartoffeln
    - 2 TL Kartoffelstärke
  steps:
    - Den Ofen auf 160 °C Ober-/Unterhitze vorheizen. Die Schweineschulter mit der Schwarte nach unten in einen Bräter legen, das Wasser heiß angießen und 40 Minuten garen, damit die Schwarte weich wird.
    - Zwiebeln, Karotten, Sellerie und Knoblauch schälen und grob zerteilen. Den Braten wenden, die Schwarte rautenförmig einritzen und alles mit Salz und Kümmel einreiben.
    - Das Gemüse ringsum verteilen, das Bier dazugießen und offen weitere 80 Minuten braten. Die Schwarte soll dabei trocken bleiben.
    - Die Kartoffeln schälen und 20 Minuten kochen. Den Braten derweil auf einem Blech bei 240 °C etwa 15 Minuten rösten, bis die Kruste aufplatzt, dann 10 Minuten ruhen lassen.
    - Das Gemüse aus dem Bratensaft heben, den Saft entfetten und mit der kalt angerührten Stärke aufkochen. Den Braten in Scheiben mit Sauce, Gemüse und Kartoffeln anrichten.
- id: kohlrouladen
  title: Kohlrouladen
  servings: 4
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 900 g Weißkohl
    - 2 Zwiebeln
    - 400 g gemischtes Hackfleisch
    - 1 Ei
    - 40 g Semmelbrösel
    - 2 TL Senf
    - 1 TL Salz
    - 2 Prisen Pfeffer
    - 2 EL Rapsöl
    - 1 EL Tomatenmark
    - 1/2 TL Kümmel
    - 450 ml Wasser
    - 800 g Kartoffeln
    - 2 TL Maisstärke
  steps:
    - Den Strunk aus dem Kohl schneiden und den Kopf 8 Minuten in kochendes Wasser legen. 8 große Blätter ablösen und ihre Rippen flach schneiden, den übrigen Kohl hacken. Die Zwiebeln schälen und fein würfeln.
    - Hackfleisch, Ei, Semmelbrösel, Senf, Pfeffer, die Hälfte der Zwiebeln und 1/2 TL Salz verkneten. Auf die Blätter verteilen, einwickeln und mit Küchengarn binden.
    - Die Rouladen im Öl 10 Minuten rundum dunkelbraun anbraten und herausnehmen. Gehackten Kohl und restliche Zwiebeln im Bratfett bräunen, dann Tomatenmark, Kümmel, das übrige Salz und das Wasser zugeben.
    - Die Rouladen darauflegen und zugedeckt 45 Minuten schmoren. In dieser Zeit die Kartoffeln schälen und 20 Minuten kochen.
    - Den Schmorsud mit der kalt angerührten Stärke binden, das Garn entfernen und die Rouladen mit Kohlsauce und Kartoffeln servieren.
- id: kasseler-mit-sauerkraut
  title: Kasseler mit Sauerkraut
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Zwiebel
    - 1 Apfel
    - 2 EL Rapsöl
    - 250 g Kasseler
    - 300 g Sauerkraut
    - 200 ml Wasser
    - 1 Lorbeerblatt
    - 4 Wacholderbeeren
    - 450 g mehligkochende Kartoffeln
  steps:
    - Zwiebel und Apfel schälen und würfeln. Das Kasseler in 2 Scheiben schneiden, im Öl pro Seite 1 Minute anbraten und aus dem Topf nehmen.
    - Zwiebel und Apfel im selben Topf 3 Minuten dünsten. Das Sauerkraut zerpflücken, mit Wasser, Lorbeer und angedrücktem Wacholder zugeben und zugedeckt 15 Minuten köcheln lassen.
    - Die Kartoffeln schälen, vierteln und ungesalzen 20 Minuten kochen, denn Fleisch und Kraut bringen genug Würze mit.
    - Das Kasseler auf das Kraut legen und bei kleiner Hitze 15 Minuten durchziehen lassen. Die Gewürze herausfischen und alles mit den Kartoffeln anrichten.
- id: currywurst-mit-ofenpommes
  title: Currywurst mit Ofenpommes
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g Kartoffeln
    - 2 EL Rapsöl
    - 1 Schalotte
    - 1 EL Tomatenmark
    - 3 TL Currypulver
    - 200 g passierte Tomaten
    - 80 ml Apfelsaft
    - 1 EL Apfelessig
    - 1 TL Zucker
    - 2 Bratwürste
    - 2 Prisen Salz
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Die Kartoffeln schälen, in 1 cm dicke Stäbe schneiden, abspülen und gründlich trocknen. Mit 1 EL Öl mischen und mit Abstand auf einem Blech 30 bis 35 Minuten goldbraun backen, einmal wenden.
    - Die Schalotte schälen, fein würfeln und in 1/2 EL Öl glasig dünsten. Tomatenmark und 2 TL Currypulver kurz mitrösten. Tomaten, Apfelsaft, Essig und Zucker zugeben und 15 Minuten dicklich einkochen.
    - Die Bratwürste im übrigen Öl bei mittlerer Hitze 10 bis 12 Minuten durchbraten und in Scheiben schneiden.
    - Die Sauce darübergeben und mit dem restlichen Currypulver bestäuben. Die Pommes mit dem Salz bestreuen und sofort dazu essen.
- id: bratwurst-mit-zwiebelsauce-und-pueree
  title: Bratwurst mit Zwiebelsauce und Püree
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g mehligkochende Kartoffeln
    - 3 Zwiebeln
    - 1 EL Rapsöl
    - 2 Bratwürste
    - 1 TL Tomatenmark
    - 1 EL Weizenmehl
    - 250 ml Wasser
    - 1 TL Senf
    - 1/2 TL getrockneter Majoran
    - 130 ml Milch
    - 1/4 TL Salz
    - 1 Prise Muskat
  steps:
    - Die Kartoffeln schälen, würfeln und in 20 Minuten weich kochen. Die Zwiebeln schälen und in halbe Ringe schneiden.
    - Die Bratwürste im Öl 8 Minuten rundum bräunen und auf einen Teller legen. Die Zwiebeln im Bratfett in 12 Minuten weich und braun schmoren.
    - Tomatenmark und Mehl unterrühren, das Wasser zugießen und mit Senf und Majoran würzen. Die Würste zurücklegen und 6 Minuten in der köchelnden Sauce fertig garen.
    - Die Milch erhitzen, die abgegossenen Kartoffeln damit zerstampfen und mit Salz und Muskat würzen. Würste und Sauce auf dem Püree anrichten.
- id: leber-berliner-art
  title: Leber Berliner Art
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g mehligkochende Kartoffeln
    - 2 Zwiebeln
    - 1 Apfel
    - 2 EL Rapsöl
    - 280 g Kalbsleber
    - 1 EL Weizenmehl
    - 10 g Butter
    - 120 ml Milch
    - 1/3 TL Salz
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln schälen und 20 Minuten kochen. Die Zwiebeln schälen und in Ringe schneiden, den Apfel entkernen und in fingerdicke Scheiben teilen.
    - Die Zwiebeln in 1 EL Öl 8 Minuten goldbraun braten. An den Rand schieben, die Apfelscheiben pro Seite 2 Minuten mitbraten und beides warm halten.
    - Die Leber in 1 cm dicke Scheiben schneiden, trocken tupfen und im Mehl wenden. In der Butter und dem übrigen Öl bei mittlerer Hitze pro Seite 3 Minuten braten, bis kein roter Saft mehr austritt. Erst jetzt mit Pfeffer und etwas Salz würzen.
    - Die Kartoffeln abgießen und mit der heißen Milch und dem restlichen Salz stampfen. Die Leber danebenlegen und mit Apfel und Zwiebeln bedecken.
- id: himmel-un-aeaed-mit-blutwurst
  title: Himmel un Ääd mit Blutwurst
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g mehligkochende Kartoffeln
    - 2 Äpfel
    - 3 EL Wasser
    - 1 TL Zitronensaft
    - 2 Zwiebeln
    - 1 EL Rapsöl
    - 160 g Blutwurst
    - 1 EL Weizenmehl
    - 100 ml Milch
    - 1/4 TL Salz
    - 1 Prise Muskat
  steps:
    - Kartoffeln und Äpfel schälen und in Stücke schneiden. Die Kartoffeln 20 Minuten kochen, die entkernten Äpfel mit Wasser und Zitronensaft zugedeckt 10 Minuten dünsten, bis sie halb zerfallen.
    - Die Zwiebeln schälen, in Ringe hobeln und im Öl 10 Minuten braun braten. Aus der Pfanne nehmen.
    - Die Blutwurst häuten, in 2 cm dicke Scheiben schneiden und im Mehl wenden. In der heißen Pfanne pro Seite 2 Minuten knusprig braten.
    - Die abgegossenen Kartoffeln mit warmer Milch, Salz und Muskat zerdrücken und die Äpfel locker unterziehen. Wurst und Zwiebeln obenauf geben.
- id: falscher-hase
  title: Falscher Hase
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 4 Eier
    - 1 Weizenbrötchen
    - 1 Zwiebel
    - 500 g gemischtes Hackfleisch
    - 1 EL Senf
    - 1 TL Paprikapulver
    - 3/4 TL Salz
    - 500 g Karotten
    - 350 ml Wasser
    - 700 g Kartoffeln
    - 80 g saure Sahne
    - 1 EL Weizenmehl
  steps:
    - 3 Eier 8 Minuten kochen, abschrecken und pellen. Das Brötchen einweichen, die Zwiebel schälen und fein hacken. Den Ofen auf 180 °C Ober-/Unterhitze vorheizen.
    - Das Hackfleisch mit dem ausgedrückten Brötchen, dem rohen Ei, Zwiebel, Senf, Paprikapulver und Salz verkneten. Die gekochten Eier hintereinander darin einhüllen und in einem Bräter einen glatten Laib formen.
    - Die Karotten schälen, in dicke Stücke schneiden und mit dem Wasser dazugeben. 55 Minuten backen und zweimal begießen, bis das Fleisch im Inneren 72 °C erreicht. Unterdessen die Kartoffeln schälen und 20 Minuten kochen.
    - Braten und Karotten herausheben. Die saure Sahne mit dem Mehl glatt rühren, in den Bratensaft quirlen und 4 Minuten köcheln lassen.
    - Den Braten in dicke Scheiben schneiden und mit Sauce, Karotten und Kartoffeln auf den Tisch bringen.
- id: gruenkohl-mit-pinkel
  title: Grünkohl mit Pinkel
  servings: 4
  durationMinutes: 120
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 kg Grünkohl
    - 2 Zwiebeln
    - 20 g Schweineschmalz
    - 500 ml Wasser
    - 4 Pimentkörner
    - 300 g Kasseler
    - 400 g Pinkel
    - 30 g Hafergrütze
    - 800 g Kartoffeln
    - 1 EL Senf
    - 2 Prisen Pfeffer
  steps:
    - Den Grünkohl von den Rippen streifen, gründlich waschen und portionsweise 2 Minuten blanchieren. Abtropfen lassen und grob hacken.
    - Die Zwiebeln schälen, würfeln und im Schmalz glasig dünsten. Kohl, Wasser und Piment zugeben und zugedeckt 45 Minuten schmoren.
    - Die Hafergrütze einrühren. Kasseler und die mehrmals angestochene Pinkel auf den Kohl legen und weitere 40 Minuten bei kleiner Hitze garen, ab und zu am Topfboden rühren.
    - Die Kartoffeln schälen und 20 Minuten kochen.
    - Fleisch und Wurst herausnehmen und aufteilen. Den sämigen Kohl mit Senf und Pfeffer abschmecken und alles zusammen anrichten.
- id: labskaus
  title: Labskaus
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g mehligkochende Kartoffeln
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 150 g Corned Beef
    - 200 g gekochte Rote Bete
    - 80 ml Wasser
    - 1 EL Apfelessig
    - 2 Prisen Pfeffer
    - 2 Eier (weich serviert)
    - 2 Gewürzgurken
    - 60 g Bismarckhering
  steps:
    - Die Kartoffeln schälen, vierteln und 20 Minuten weich kochen. Die Zwiebel schälen und wie die Rote Bete klein würfeln.
    - Die Zwiebel in 1 EL Öl glasig werden lassen. Das zerpflückte Corned Beef, die Rote Bete und das Wasser zugeben und 5 Minuten dünsten.
    - Die abgegossenen Kartoffeln dazugeben und alles zu einem groben, saftigen Brei stampfen. Mit Essig und Pfeffer würzen.
    - Die Eier im restlichen Öl 4 Minuten zu Spiegeleiern braten und auf das Labskaus setzen. Gurken und Hering danebenlegen.
- id: pfefferpotthast
  title: Pfefferpotthast
  servings: 4
  durationMinutes: 140
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 700 g Rinderschulter
    - 600 g Zwiebeln
    - 20 g Schweineschmalz
    - 600 ml Wasser
    - 2 Lorbeerblätter
    - 2 Gewürznelken
    - 3/4 TL Salz
    - 800 g Kartoffeln
    - 30 g Semmelbrösel
    - 2 TL Pfefferkörner
    - 1 EL Kapern
    - 2 EL Zitronensaft
    - 4 Gewürzgurken
  steps:
    - Die Rinderschulter 3 cm groß würfeln, die Zwiebeln schälen und in Scheiben schneiden. Das Fleisch im Schmalz 5 Minuten nur hell anbraten, dann die Zwiebeln 8 Minuten mitdünsten.
    - Wasser, Lorbeer, Nelken und Salz zugeben und zugedeckt 105 Minuten leise köcheln lassen, bis das Fleisch weich ist und die Zwiebeln zerfallen.
    - Kurz vor Ende der Garzeit die Kartoffeln schälen und 20 Minuten kochen.
    - Lorbeer und Nelken entfernen. Den Pfeffer grob mörsern, mit Semmelbröseln und Kapern einrühren und 5 Minuten andicken lassen. Mit Zitronensaft abschmecken und mit Kartoffeln und Gurken servieren.
- id: schmorgurken-mit-hackfleisch
  title: Schmorgurken mit Hackfleisch
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Kartoffeln
    - 600 g Gurken
    - 2 Tomaten
    - 2 EL Rapsöl
    - 250 g mageres Rinderhackfleisch
    - 1 TL Paprikapulver
    - 1/3 TL Salz
    - 80 ml Wasser
    - 1 TL Kartoffelstärke
    - 1 Bund Dill
    - 1 EL Zitronensaft
    - 2 Prisen Pfeffer
  steps:
    - Die Kartoffeln schälen und 20 Minuten kochen. Die Gurken schälen, längs halbieren, mit einem Löffel entkernen und in daumendicke Stücke schneiden. Die Tomaten würfeln.
    - Das Hackfleisch im Öl bei starker Hitze 5 Minuten krümelig braten. Die Gurken 3 Minuten mitbraten.
    - Tomaten, Paprikapulver und Salz zugeben und zugedeckt 12 Minuten schmoren, bis die Gurken glasig sind.
    - Die Stärke im kalten Wasser auflösen, einrühren und einmal aufkochen. Den gehackten Dill, Zitronensaft und Pfeffer untermischen und die Kartoffeln dazu reichen.
- id: birnen-bohnen-und-speck
  title: Birnen, Bohnen und Speck
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 250 g durchwachsener Speck
    - 1 Zwiebel
    - 700 ml Wasser
    - 750 g grüne Bohnen
    - 800 g festkochende Kartoffeln
    - 4 Zweige Bohnenkraut
    - 4 kleine Birnen
    - 2 TL Kartoffelstärke
    - 2 Prisen Pfeffer
    - 1/2 Bund Petersilie
  steps:
    - Den Speck in 4 Scheiben schneiden und mit der geschälten, gewürfelten Zwiebel im Wasser 15 Minuten köcheln lassen. Derweil die Bohnen putzen und brechen, die Kartoffeln schälen und vierteln.
    - Kartoffeln, Bohnen und Bohnenkraut in den Topf geben. Von den Birnen nur den Blütenansatz entfernen, die Früchte obenauf setzen und alles zugedeckt 25 Minuten garen, bis Bohnen und Birnen weich sind.
    - Birnen und Speck herausheben, das Bohnenkraut wegwerfen. Den Sud mit der kalt angerührten Stärke leicht binden und mit Pfeffer würzen.
    - In tiefe Teller füllen, je eine Birne und eine Scheibe Speck darauflegen und mit gehackter Petersilie bestreuen.
- id: schweinemedaillons-in-pfefferrahm
  title: Schweinemedaillons in Pfefferrahm
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 120 g Langkornreis
    - 300 g Brokkoli
    - 300 g Schweinefilet
    - 1/3 TL Salz
    - 1 EL Rapsöl
    - 2 Schalotten
    - 1 TL Pfefferkörner
    - 60 ml Weißwein
    - 80 ml Wasser
    - 100 ml Sahne
  steps:
    - Den Reis 18 Minuten kochen. Den Brokkoli in Röschen teilen und 6 Minuten dämpfen.
    - Das Filet in 6 Medaillons schneiden, leicht flach drücken und mit der Hälfte des Salzes würzen. Im Öl pro Seite 3 Minuten braten und aus der Pfanne nehmen.
    - Die Schalotten schälen, fein würfeln und mit den zerstoßenen Pfefferkörnern 2 Minuten im Bratfett dünsten. Mit Wein ablöschen, Wasser, Sahne und das übrige Salz zugeben und 5 Minuten cremig einkochen.
    - Das Fleisch samt ausgetretenem Saft 4 Minuten in der Sauce gar ziehen lassen. Mit Reis und Brokkoli anrichten.
- id: entenkeule-mit-kartoffelkloessen
  title: Entenkeule mit Kartoffelklößen
  servings: 4
  durationMinutes: 130
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 4 Entenkeulen
    - 1/2 TL Salz
    - 2 TL getrockneter Majoran
    - 2 Zwiebeln
    - 3 Karotten
    - 1 Apfel
    - 450 ml Wasser
    - 750 g mehligkochende Kartoffeln
    - 110 g Kartoffelstärke
    - 2 Prisen Muskat
  steps:
    - Den Ofen auf 170 °C Ober-/Unterhitze vorheizen. Die Haut der Entenkeulen mehrfach einstechen und mit Majoran und der Hälfte des Salzes einreiben.
    - Zwiebeln, Karotten und Apfel schälen, grob schneiden und mit dem Wasser in einen Bräter geben. Die Keulen mit der Haut nach oben darauflegen und offen 95 Minuten braten.
    - Die Kartoffeln in der Schale 25 Minuten kochen, pellen, durchpressen und ausdampfen lassen. Noch warm mit Stärke, Muskat und dem übrigen Salz verkneten und 8 glatte Kugeln formen.
    - Die Kugeln in siedendem, nicht kochendem Wasser 18 Minuten ziehen lassen. Gleichzeitig die Keulen auf einem Blech bei 230 °C in 10 Minuten knusprig rösten.
    - Die Karotten aus dem Bräter nehmen, das Fett abschöpfen und den Sud mit Zwiebeln und Apfel zur Sauce pürieren. Alles auf vorgewärmten Tellern anrichten.
- id: gaensebrust-mit-maronen-und-beifuss
  title: Gänsebrust mit Maronen und Beifuß
  servings: 4
  durationMinutes: 120
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 600 g Gänsebrust
    - 2/3 TL Salz
    - 2 Zwiebeln
    - 1 Apfel
    - 3 Zweige Beifuß
    - 400 ml Wasser
    - 600 g Rosenkohl
    - 300 g gegarte Maronen
    - 2 TL Honig
    - 1 TL Kartoffelstärke
    - 2 Prisen Pfeffer
  steps:
    - Den Ofen auf 160 °C Ober-/Unterhitze vorheizen. Die Haut der Gänsebrust einritzen, mit der Hälfte des Salzes einreiben und im Bräter auf der Hautseite 8 Minuten auslassen. Das Fett in eine Tasse abgießen.
    - Zwiebeln und Apfel schälen, achteln und mit Beifuß und Wasser in den Bräter geben. Die Brust mit der Haut nach oben 80 Minuten im Ofen garen, dann bei 230 °C noch 8 Minuten bräunen.
    - Den Rosenkohl putzen und 10 Minuten kochen. Die Maronen in 1 EL des aufgefangenen Fetts mit dem Honig 4 Minuten glasieren, den Rosenkohl und das übrige Salz untermischen.
    - Den Bratensaft durchsieben, entfetten, mit der kalt angerührten Stärke aufkochen und mit Pfeffer würzen. Die Brust nach 5 Minuten Ruhe dünn aufschneiden und auf dem Gemüse anrichten.
- id: hirschgulasch-mit-preiselbeeren
  title: Hirschgulasch mit Preiselbeeren
  servings: 4
  durationMinutes: 135
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 750 g Hirschschulter
    - 3 Zwiebeln
    - 2 Karotten
    - 3 EL Rapsöl
    - 1 EL Tomatenmark
    - 150 ml roter Traubensaft
    - 500 ml Wasser
    - 6 Wacholderbeeren
    - 2 Lorbeerblätter
    - 2/3 TL Salz
    - 900 g Kartoffeln
    - 2 TL Kartoffelstärke
    - 100 g Preiselbeerkompott
    - 1 EL Zitronensaft
    - 2 Prisen Pfeffer
  steps:
    - Die Hirschschulter von Sehnen befreien und würfeln. In zwei Portionen im Öl je 5 Minuten scharf anbraten und beiseitestellen.
    - Zwiebeln und Karotten schälen, klein schneiden und im Bratsatz 8 Minuten bräunen. Das Tomatenmark mitrösten, mit dem Traubensaft ablöschen und fast ganz einkochen lassen.
    - Fleisch, Wasser, Wacholder, Lorbeer und Salz zugeben und zugedeckt 100 Minuten sanft schmoren, bis sich die Stücke mit dem Löffel teilen lassen. Zuletzt die Kartoffeln schälen und 20 Minuten kochen.
    - Die Gewürze entfernen und die Sauce mit der kalt angerührten Stärke binden. Mit Zitronensaft, Pfeffer und der Hälfte des Preiselbeerkompotts abschmecken, den Rest zu Fleisch und Kartoffeln reichen.
- id: rehmedaillons-mit-selleriepueree
  title: Rehmedaillons mit Selleriepüree
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 350 g Knollensellerie
    - 250 g mehligkochende Kartoffeln
    - 300 g Rehrückenfilet
    - 1/4 TL Salz
    - 1 EL Rapsöl
    - 4 Wacholderbeeren
    - 1 Schalotte
    - 150 ml Rotwein
    - 1 EL Johannisbeergelee
    - 20 g Butter
    - 80 ml Milch
    - 1 Prise Muskat
  steps:
    - Sellerie und Kartoffeln schälen, würfeln und zusammen in 20 Minuten sehr weich kochen.
    - Das Rehrückenfilet in 3 cm dicke Medaillons schneiden und mit der Hälfte des Salzes würzen. Mit dem angedrückten Wacholder im Öl pro Seite 3 Minuten braten, bis das Fleisch auf Druck federt. Zugedeckt ruhen lassen.
    - Die Schalotte schälen, fein würfeln und im Bratsatz anschwitzen. Wein und Gelee zugeben, 5 Minuten auf ein Drittel einkochen und neben dem Herd die Hälfte der kalten Butter einschwenken.
    - Das Gemüse abgießen und mit heißer Milch, Muskat, der übrigen Butter und dem restlichen Salz fein stampfen. Die Medaillons daraufsetzen und mit der Sauce umgießen.
- id: schwaebische-linsen-mit-saitenwuerstle
  title: Schwäbische Linsen mit Saitenwürstle
  servings: 4
  durationMinutes: 65
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 250 g Tellerlinsen
    - 2 Karotten
    - 1 Lorbeerblatt
    - 1100 ml Wasser
    - 270 g Weizenmehl
    - 2 Eier
    - 3/4 TL Salz
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 1 EL Tomatenmark
    - 3 EL Rotweinessig
    - 4 Saitenwürstle
  steps:
    - Die Karotten schälen und fein würfeln. Mit den abgespülten Linsen und dem Lorbeer in 1 l Wasser zugedeckt 35 Minuten weich köcheln.
    - Für die Spätzle 250 g Mehl, die Eier, 100 ml Wasser und 1/4 TL Salz zu einem zähen Teig schlagen und quellen lassen.
    - Die Zwiebel schälen, hacken und mit dem übrigen Mehl im Öl 6 Minuten mittelbraun rösten. Das Tomatenmark und nach und nach die Linsen samt Sud einrühren. Mit Essig und dem restlichen Salz würzen und 5 Minuten kochen.
    - Die Saitenwürstle auf die Linsen legen und bei kleinster Hitze 8 Minuten heiß werden lassen.
    - Den Teig portionsweise in kochendes Wasser schaben, die Spätzle nach 2 Minuten abschöpfen und mit Linsen und Würstle anrichten.
- id: schinkennudeln
  title: Schinkennudeln
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 170 g Hartweizennudeln
    - 1 Zwiebel
    - 100 g Kochschinken
    - 1 EL Rapsöl
    - 2 Eier
    - 4 EL Milch
    - 2 Prisen Salz
    - 2 Prisen Pfeffer
    - 3 Tomaten
    - 1/2 Bund Schnittlauch
  steps:
    - Die Nudeln in etwa 9 Minuten bissfest kochen und gut abtropfen lassen. Die geschälte Zwiebel und den Schinken würfeln.
    - Zwiebel und Schinken in einer großen Pfanne im Öl 4 Minuten anbraten. Die Nudeln zugeben und 4 Minuten mitbraten, bis sie stellenweise knusprig sind.
    - Die Eier mit Milch, Salz und Pfeffer verquirlen, darübergießen und unter Wenden in 2 Minuten ganz stocken lassen.
    - Die Tomaten in Spalten schneiden und danebenlegen. Den Schnittlauch in Röllchen über beides streuen.
- id: leberkaese-mit-spiegelei
  title: Leberkäse mit Spiegelei
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 1 Schalotte
    - 80 ml Wasser
    - 2 EL Weißweinessig
    - 1 TL Senf
    - 2 Prisen Salz
    - 1/2 Salatgurke
    - 2 EL Rapsöl
    - 200 g glutenfreier Leberkäse
    - 2 Eier (weich serviert)
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln in der Schale 22 Minuten kochen, pellen und warm in dünne Scheiben schneiden.
    - Die Schalotte schälen, fein würfeln und mit Wasser, Essig, Senf und Salz aufkochen. Über die Kartoffeln gießen und 10 Minuten einziehen lassen, dann die gehobelte Gurke und 1 EL Öl unterheben.
    - Den Leberkäse in 2 Scheiben im übrigen Öl pro Seite 2 Minuten bräunen. Die Eier daneben aufschlagen und 4 Minuten braten, bis das Weiße fest ist.
    - Je ein Ei auf den Leberkäse setzen, mit Pfeffer bestreuen und die lauwarmen Kartoffeln dazugeben.
- id: schaschliktopf
  title: Schaschliktopf
  servings: 4
  durationMinutes: 105
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 600 g Schweineschulter
    - 40 g Speck
    - 3 Zwiebeln
    - 3 rote Paprika
    - 1 EL Rapsöl
    - 2 EL Tomatenmark
    - 1 EL Paprikapulver
    - 1/2 TL Kreuzkümmel
    - 1/2 TL Kurkuma
    - 400 g gehackte Tomaten
    - 200 ml Wasser
    - 1/3 TL Salz
    - 240 g Langkornreis
    - 2 TL Zucker
    - 1 EL Zitronensaft
  steps:
    - Die Schweineschulter in mundgerechte Stücke und den Speck in Streifen schneiden. Die Zwiebeln schälen und vierteln, die Paprika entkernen und grob würfeln.
    - Den Speck im Öl auslassen und das Fleisch darin portionsweise je 5 Minuten anbraten. Die Zwiebeln zugeben und Farbe nehmen lassen.
    - Tomatenmark, Paprikapulver, Kreuzkümmel und Kurkuma kurz unterrühren. Tomaten, Wasser und Salz zufügen und zugedeckt 45 Minuten schmoren.
    - Die Paprika zugeben und weitere 30 Minuten garen, bis das Fleisch zart ist. Den Reis währenddessen 18 Minuten kochen.
    - Die Sauce mit Zucker und Zitronensaft süßsauer abschmecken und mit dem Reis servieren.
- id: thueringer-rostbraetel
  title: Thüringer Rostbrätel
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 320 g Schweinenacken
    - 1 EL Senf
    - 1 TL getrockneter Majoran
    - 2 Prisen Pfeffer
    - 3 Zwiebeln
    - 1 Knoblauchzehe
    - 150 ml Bier
    - 1 EL Rapsöl
    - 1/4 TL Salz
    - 3 Scheiben Roggenmischbrot
    - 2 Tomaten
  steps:
    - Am Vortag den Nacken in 2 Scheiben schneiden, leicht klopfen und mit Senf, Majoran und Pfeffer einreiben. Zwiebeln und Knoblauch schälen, in Scheiben schneiden und mit dem Fleisch einschichten. Mit dem Bier begießen und über Nacht kalt stellen.
    - Die Zwiebeln gut abtropfen lassen und im Öl 15 Minuten braten, bis sie weich und braun sind.
    - Das Fleisch abtupfen und auf dem heißen Rost oder in der Grillpfanne pro Seite 5 bis 6 Minuten durchgaren. Mit dem Salz würzen.
    - Die Zwiebeln auf die Brätel häufen und das Brot und die geviertelten Tomaten dazu reichen.
- id: brathaehnchen-mit-wurzelgemuese
  title: Brathähnchen mit Wurzelgemüse
  servings: 4
  durationMinutes: 105
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 ganzes Hähnchen
    - 2 EL Rapsöl
    - 2 TL Paprikapulver
    - 1/2 TL Salz
    - 1/2 Zitrone
    - 6 Zweige Thymian
    - 600 g festkochende Kartoffeln
    - 4 Karotten
    - 300 g Pastinaken
    - 100 ml Wasser
  steps:
    - Den Ofen auf 190 °C Ober-/Unterhitze vorheizen. Das Hähnchen trocken tupfen und mit 1 EL Öl, Paprikapulver und Salz einreiben. Zitrone und Thymian in die Bauchhöhle stecken und die Keulen zusammenbinden.
    - Mit der Brust nach oben auf einem tiefen Blech 30 Minuten braten.
    - Kartoffeln, Karotten und Pastinaken schälen, in grobe Stücke schneiden und im übrigen Öl wenden. Mit dem Wasser um das Hähnchen verteilen und weitere 50 Minuten garen, dabei zweimal mit Bratensaft beschöpfen.
    - Das Hähnchen ist gar, wenn beim Einstechen in die Keule klarer Saft austritt. 10 Minuten ruhen lassen, zerteilen und auf dem Gemüse servieren.
- id: putenschnitzel-mit-erbsen-und-moehren
  title: Putenschnitzel mit Erbsen und Möhren
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g Kartoffeln
    - 3 Möhren
    - 2 EL Rapsöl
    - 150 ml Wasser
    - 1/3 TL Salz
    - 180 g Erbsen
    - 300 g Putenbrustfilet
    - 1/2 TL Paprikapulver
    - 1 EL Zitronensaft
    - 4 Zweige Petersilie
  steps:
    - Die Kartoffeln schälen, halbieren und 20 Minuten kochen.
    - Die Möhren schälen, würfeln und in 1 EL Öl anschwitzen. Mit 80 ml Wasser und der Hälfte des Salzes zugedeckt 6 Minuten dünsten, dann die Erbsen 4 Minuten mitgaren.
    - Die Putenbrust in 2 dünne Schnitzel schneiden, mit Paprikapulver und dem restlichen Salz würzen und im übrigen Öl pro Seite 3 bis 4 Minuten braten, bis sie durch und durch weiß sind.
    - Den Bratsatz mit dem restlichen Wasser und dem Zitronensaft loskochen und über das Fleisch träufeln. Die gehackte Petersilie unter das Gemüse heben und mit den Kartoffeln dazugeben.
- id: kotelett-mit-gruenen-bohnen
  title: Kotelett mit grünen Bohnen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g kleine Kartoffeln
    - 300 g grüne Bohnen
    - 3 Zweige Bohnenkraut
    - 2 Schweinekoteletts
    - 1/3 TL Salz
    - 2 Prisen Pfeffer
    - 1 EL Rapsöl
    - 1 TL Zitronensaft
  steps:
    - Die Kartoffeln abbürsten und in der Schale 18 Minuten kochen. Die Bohnen putzen und mit dem Bohnenkraut in einem zweiten Topf 12 Minuten sprudelnd garen.
    - Den Fettrand der Koteletts mehrmals einschneiden, damit sie flach liegen bleiben. Mit Pfeffer und der Hälfte des Salzes würzen.
    - Das Fleisch im Öl erst 1 Minute auf dem Rand, dann pro Seite 4 bis 5 Minuten braten, bis es auch am Knochen gar ist. Abgedeckt ruhen lassen.
    - Die Kartoffeln halbieren und im Bratfett 4 Minuten bräunen. Die Bohnen durchschwenken, mit Zitronensaft und dem übrigen Salz würzen und zu den Koteletts geben.
- id: wirsing-hack-pfanne
  title: Wirsing-Hack-Pfanne
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Wirsing
    - 400 g festkochende Kartoffeln
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 250 g mageres Rinderhackfleisch
    - 1 EL Tomatenmark
    - 1/2 TL Kümmel
    - 1/3 TL Salz
    - 250 ml Wasser
    - 1 Prise Muskat
    - 2 Prisen Pfeffer
  steps:
    - Den Wirsing ohne Strunk in Streifen schneiden. Kartoffeln und Zwiebel schälen und gut 1 cm groß würfeln.
    - Das Hackfleisch in einer tiefen Pfanne im Öl 5 Minuten braun braten. Zwiebel, Kartoffeln, Tomatenmark und Kümmel 3 Minuten mitrösten.
    - Den Wirsing nach und nach untermischen und zusammenfallen lassen. Salz und Wasser zugeben und zugedeckt 15 Minuten schmoren, bis die Kartoffeln weich sind.
    - Ohne Deckel noch 2 Minuten einkochen und mit Muskat und Pfeffer würzen.
- id: toast-hawaii
  title: Toast Hawaii
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german, sandwich]
  ingredients:
    - 4 Scheiben Vollkorntoast
    - 4 Scheiben Kochschinken
    - 160 g Ananas aus der Dose
    - 100 g Gouda
    - 4 TL Preiselbeerkompott
    - 100 g Feldsalat
    - 1 EL Rapsöl
    - 1 EL Apfelessig
    - 1 Prise Pfeffer
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Den Toast hell vorrösten und auf ein Blech legen.
    - Jede Scheibe mit Schinken, einem gut abgetropften Ring Ananas und einer Scheibe Gouda belegen. 8 bis 10 Minuten überbacken, bis der Käse zerläuft.
    - Den Feldsalat waschen, trocken schleudern und mit Öl, Essig und Pfeffer anmachen.
    - In jede Mulde einen Teelöffel Preiselbeerkompott setzen und die Toasts heiß mit dem Salat servieren.
- id: wuerzfleisch-mit-kaesehaube
  title: Würzfleisch mit Käsehaube
  servings: 4
  durationMinutes: 115
  mealSlots: [lunch, dinner]
  tags: [german, casserole]
  ingredients:
    - 600 g Schweineschulter
    - 1 Zwiebel
    - 800 ml Wasser
    - 1 Lorbeerblatt
    - 4 Pimentkörner
    - 1/2 TL Salz
    - 250 g Champignons
    - 30 g Butter
    - 35 g Weizenmehl
    - 80 ml Weißwein
    - 1 Zitrone
    - 1 EL Worcestersauce
    - 100 g Gouda
    - 8 Scheiben Toastbrot
  steps:
    - Die Schweineschulter in drei Stücke teilen und mit der halbierten Zwiebel, Lorbeer, Piment und Salz im Wasser zugedeckt 70 Minuten weich sieden. Das Fleisch sehr klein würfeln, den Sud durchsieben.
    - Die Champignons klein schneiden und in der Butter 4 Minuten dünsten. Das Mehl einrühren, mit Wein und 400 ml Sud auffüllen und 8 Minuten dicklich kochen.
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Das Fleisch in die Sauce geben und mit der Worcestersauce und dem Saft einer halben Zitrone würzen.
    - In 4 Förmchen füllen, den Gouda darüberreiben und 12 Minuten goldbraun überbacken. Mit geröstetem Toastbrot und der übrigen Zitrone in Spalten servieren.
- id: hessisches-schmandschnitzel
  title: Hessisches Schmandschnitzel
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g Kartoffeln
    - 2 Schweineschnitzel
    - 1/4 TL Salz
    - 2 Prisen Pfeffer
    - 1 EL Weizenmehl
    - 1 EL Rapsöl
    - 30 g Speck
    - 2 Zwiebeln
    - 120 ml Milch
    - 80 g Schmand
    - 1/2 Bund Schnittlauch
  steps:
    - Die Kartoffeln schälen und 20 Minuten kochen. Den Speck und die geschälten Zwiebeln fein würfeln.
    - Die Schnitzel 1 cm dünn klopfen, mit Salz und Pfeffer würzen und mit dem Mehl bestäuben. Im Öl pro Seite 3 Minuten goldbraun durchbraten und warm stellen.
    - Speck und Zwiebeln in derselben Pfanne 6 Minuten braten. Den Bratsatz mit der Milch lösen, den Schmand einrühren und 2 Minuten sacht köcheln lassen.
    - Die Sauce über die Schnitzel geben, dick mit Schnittlauch bestreuen und die Kartoffeln dazulegen.
- id: kaninchenkeule-mit-backpflaumen
  title: Kaninchenkeule mit Backpflaumen
  servings: 4
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 4 Kaninchenkeulen
    - 2/3 TL Salz
    - 3 EL Rapsöl
    - 6 Schalotten
    - 3 Karotten
    - 1 EL Tomatenmark
    - 100 ml Apfelsaft
    - 350 ml Wasser
    - 4 Zweige Thymian
    - 120 g Backpflaumen
    - 700 g Kartoffeln
    - 1 EL Zitronensaft
    - 2 Prisen Pfeffer
  steps:
    - Die Kaninchenkeulen mit Salz einreiben und in einem Schmortopf im Öl bei mittlerer Hitze 8 Minuten goldbraun anbraten.
    - Schalotten und Karotten schälen, in große Stücke schneiden und mit dem Tomatenmark 4 Minuten mitbraten. Apfelsaft, Wasser und Thymian zugeben und zugedeckt 45 Minuten schmoren.
    - Die Keulen wenden, die Backpflaumen zufügen und weitere 20 Minuten garen, bis sich das Fleisch vom Knochen löst. Ebenso lange die geschälten Kartoffeln kochen.
    - Einige Pflaumen in der Sauce zerdrücken und diese offen 5 Minuten einkochen. Mit Zitronensaft und Pfeffer abrunden und über Keulen und Kartoffeln geben.
- id: bayerischer-wurstsalat
  title: Bayerischer Wurstsalat
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 200 g glutenfreie Regensburger
    - 1 rote Zwiebel
    - 2 Gewürzgurken
    - 8 Radieschen
    - 3 EL Weißweinessig
    - 5 EL Wasser
    - 1/2 TL Zucker
    - 2 Prisen Pfeffer
    - 3 EL Rapsöl
    - 400 g festkochende Kartoffeln
    - 1/2 Bund Schnittlauch
  steps:
    - Die Regensburger häuten und wie Gurken und Radieschen in dünne Scheiben schneiden. Die Zwiebel schälen und in feine Ringe hobeln.
    - Essig, Wasser, Zucker, Pfeffer und 1 EL Öl verrühren, alles darin wenden und 30 Minuten im Kühlschrank durchziehen lassen.
    - Die Kartoffeln schälen, klein würfeln und abtrocknen. Im übrigen Öl 10 Minuten mit Deckel, dann 10 Minuten offen knusprig braten.
    - Den Salat mit Schnittlauchröllchen bestreuen und die heißen Kartoffeln dazu reichen.
- id: doeppekooche
  title: Döppekooche
  servings: 4
  durationMinutes: 130
  mealSlots: [lunch, dinner]
  tags: [german, casserole]
  ingredients:
    - 1400 g Kartoffeln
    - 2 Zwiebeln
    - 2 Eier
    - 1/2 TL Salz
    - 2 Prisen Muskat
    - 2 Prisen Pfeffer
    - 125 g Speck
    - 3 EL Rapsöl
    - 400 g Apfelmus
  steps:
    - Einen gusseisernen Bräter im Ofen auf 200 °C Ober-/Unterhitze vorheizen. Kartoffeln und Zwiebeln schälen, reiben und in einem Sieb 5 Minuten abtropfen lassen.
    - Den Speck würfeln, in einer Pfanne 4 Minuten auslassen und kurz abkühlen lassen. Speck, Eier, Salz, Muskat und Pfeffer unter die Kartoffeln mengen.
    - Den heißen Bräter mit 2 EL Öl ausstreichen, die Masse einfüllen und mit dem restlichen Öl beträufeln.
    - Offen etwa 95 Minuten backen, bis die Kruste tiefbraun und das Innere weich ist. 10 Minuten stehen lassen und mit dem kalten Apfelmus essen.
- id: minutensteaks-mit-steckruebenstampf
  title: Minutensteaks mit Steckrübenstampf
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g Steckrübe
    - 350 g mehligkochende Kartoffeln
    - 1 Karotte
    - 250 ml Wasser
    - 1/3 TL Salz
    - 3 EL Rapsöl
    - 1 Prise Muskat
    - 280 g Minutensteaks
    - 2 Prisen Pfeffer
    - 1/2 Bund Schnittlauch
  steps:
    - Steckrübe, Kartoffeln und Karotte schälen und 2 cm groß würfeln. Im Wasser mit der Hälfte des Salzes zugedeckt 25 Minuten weich kochen.
    - Das Kochwasser in eine Tasse abgießen. Das Gemüse mit 2 EL Öl, Muskat und so viel davon stampfen, dass es locker vom Löffel fällt.
    - Die Minutensteaks im übrigen Öl bei starker Hitze pro Seite 2 Minuten braten und mit Pfeffer und dem restlichen Salz würzen. Den Bratsatz mit einem Schuss Kochwasser lösen.
    - Das Fleisch mit dem Bratensaft auf den Stampf legen und den Schnittlauch darüberschneiden.
- id: schweinefilet-mit-aepfeln-und-majoran
  title: Schweinefilet mit Äpfeln und Majoran
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 300 g Schweinefilet
    - 1/3 TL Salz
    - 2 EL Rapsöl
    - 1 rote Zwiebel
    - 2 Äpfel
    - 80 ml Apfelsaft
    - 80 ml Wasser
    - 4 Zweige Majoran
    - 2 Prisen Pfeffer
  steps:
    - Die Kartoffeln schälen und 20 Minuten kochen. Die geschälte Zwiebel und die entkernten Äpfel in Spalten schneiden.
    - Das Filet mit Salz einreiben und am Stück im Öl 5 Minuten rundherum anbraten. Die Zwiebel 2 Minuten mitbraten.
    - Apfelsaft und Wasser angießen und zugedeckt bei kleiner Hitze 7 Minuten garen. Äpfel und abgezupften Majoran zugeben und weitere 6 Minuten dünsten, bis das Fleisch im Kern 65 °C hat.
    - Das Filet 4 Minuten ruhen lassen und den Sud so lange offen einkochen. In Scheiben auf die Äpfel legen, mit Pfeffer übermahlen und mit den Kartoffeln servieren.
- id: spargel-mit-katenschinken
  title: Spargel mit Katenschinken
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Frühkartoffeln
    - 900 g weißer Spargel
    - 1 TL Zucker
    - 2 Prisen Salz
    - 35 g Butter
    - 1 TL Zitronensaft
    - 100 g Katenschinken
    - 4 Zweige Petersilie
  steps:
    - Den Spargel unterhalb der Köpfe sorgfältig schälen und die Enden abschneiden. Die Kartoffeln abbürsten und 20 Minuten in der Schale kochen.
    - Die Stangen in einem weiten Topf knapp mit Wasser bedecken, Zucker und Salz zugeben und je nach Dicke 12 bis 15 Minuten sieden. Sie sind gar, wenn sie sich auf einer Gabel leicht biegen.
    - Die Butter aufschäumen lassen und den Zitronensaft und die gehackte Petersilie einrühren.
    - Den abgetropften Spargel mit der Butter begießen und mit Kartoffeln und dem hauchdünn geschnittenen Schinken anrichten.
- id: wildschweinragout-mit-wacholder
  title: Wildschweinragout mit Wacholder
  servings: 4
  durationMinutes: 135
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 700 g Wildschweinkeule
    - 10 Wacholderbeeren
    - 1/2 TL Salz
    - 3 EL Rapsöl
    - 2 Zwiebeln
    - 200 g Petersilienwurzel
    - 2 EL Tomatenmark
    - 150 ml Sauerkirschsaft
    - 450 ml Wasser
    - 1 Zweig Rosmarin
    - 800 g Kartoffeln
    - 250 g Champignons
    - 2 Prisen Pfeffer
  steps:
    - Den Wacholder mit dem Salz im Mörser fein zerreiben. Die Wildschweinkeule 3 cm groß würfeln, Zwiebeln und Petersilienwurzel schälen und klein schneiden.
    - Das Fleisch in 2 EL Öl portionsweise je 5 Minuten dunkel anbraten. Gemüse und Tomatenmark 5 Minuten mitrösten, dann den Kirschsaft in zwei Schüben zugießen und jeweils verkochen lassen.
    - Wasser, Rosmarin und die Würzmischung zugeben. Zugedeckt 100 Minuten schmoren, bis das Fleisch ganz durch und mürbe ist.
    - Die Kartoffeln schälen und 20 Minuten kochen. Die Champignons vierteln und im übrigen Öl 5 Minuten braten.
    - Den Rosmarin entfernen und das Gemüse in der Sauce zerdrücken, damit der Saft bindet. Pilze und Pfeffer unterrühren und das Ragout zu den Kartoffeln geben.
- id: eisbein-mit-erbspueree
  title: Eisbein mit Erbspüree
  servings: 4
  durationMinutes: 170
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 800 g Eisbein
    - 3 Zwiebeln
    - 2 Lorbeerblätter
    - 5 Pimentkörner
    - 280 g gelbe Schälerbsen
    - 200 g mehligkochende Kartoffeln
    - 950 ml Wasser
    - 2 TL getrockneter Majoran
    - 400 g Sauerkraut
    - 1 EL Rapsöl
    - 2 Prisen Pfeffer
  steps:
    - Das gepökelte Eisbein abspülen und mit einer halbierten Zwiebel, Lorbeer und Piment gut bedeckt aufsetzen. 150 Minuten leise sieden, bis sich der Knochen drehen lässt.
    - Die Erbsen waschen und in 800 ml Wasser zugedeckt 45 Minuten köcheln lassen. Die geschälten, gewürfelten Kartoffeln und den Majoran zugeben und unter gelegentlichem Rühren weitere 25 Minuten garen, bis alles zerfällt.
    - Das Sauerkraut mit dem übrigen Wasser 25 Minuten dünsten. Die restlichen Zwiebeln schälen, würfeln und im Öl 10 Minuten bräunen.
    - Die Erbsen glatt stampfen, mit Pfeffer und einer kleinen Kelle Fleischsud würzen und mit den Zwiebeln bedecken. Das Fleisch auslösen und mit dem Kraut dazu anrichten.
- id: saure-zipfel
  title: Saure Zipfel
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 3 Zwiebeln
    - 2 Karotten
    - 600 ml Wasser
    - 100 ml Branntweinessig
    - 2 TL Zucker
    - 2 Lorbeerblätter
    - 5 Wacholderbeeren
    - 2 Gewürznelken
    - 8 Pfefferkörner
    - 2 Prisen Salz
    - 400 g festkochende Kartoffeln
    - 10 glutenfreie Nürnberger Rostbratwürstchen
  steps:
    - Die Kartoffeln waschen und in der Schale 25 Minuten kochen. Zwiebeln und Karotten schälen und in dünne Scheiben schneiden.
    - Das Wasser mit Essig, Zucker, Lorbeer, Wacholder, Nelken, Pfefferkörnern und Salz aufkochen. Das Gemüse darin 15 Minuten köcheln lassen.
    - Die Hitze klein stellen, die Rostbratwürstchen einlegen und 15 Minuten ziehen lassen, bis sie fest und durchgegart sind. Der Sud darf nicht mehr kochen, sonst platzen sie.
    - Die Würstchen mit reichlich Zwiebeln und etwas Sud in tiefe Teller geben und die gepellten Kartoffeln dazu essen.
- id: duesseldorfer-senfrostbraten
  title: Düsseldorfer Senfrostbraten
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 250 g grüne Bohnen
    - 2 Zwiebeln
    - 2 EL Rapsöl
    - 2 EL scharfer Senf
    - 2 EL Semmelbrösel
    - 340 g Rumpsteak
    - 1/4 TL Salz
    - 2 Prisen Pfeffer
  steps:
    - Die Kartoffeln schälen und 20 Minuten kochen, die geputzten Bohnen getrennt davon 12 Minuten. Den Ofen auf 240 °C Ober-/Unterhitze vorheizen.
    - Die Zwiebeln schälen, sehr fein würfeln und in 1 EL Öl 6 Minuten weich dünsten. Mit Senf, Semmelbröseln und Pfeffer verrühren.
    - Das Rumpsteak in 2 Scheiben teilen und im übrigen Öl pro Seite 90 Sekunden scharf anbraten. In eine Form legen und die Zwiebelmasse daraufstreichen.
    - Auf der obersten Schiene 5 Minuten überbacken, bis die Kruste bräunt, dann 3 Minuten ruhen lassen. Kartoffeln und Bohnen mit dem Salz im Bratfett schwenken und dazu servieren.
- id: maultaschen-in-der-bruehe
  title: Maultaschen in der Brühe
  servings: 4
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [german, soup, pasta]
  ingredients:
    - 300 g Weizenmehl
    - 4 Eier
    - 1 Weizenbrötchen
    - 3 Zwiebeln
    - 2 EL Rapsöl
    - 300 g Blattspinat
    - 200 g gemischtes Hackfleisch
    - 100 g Kalbsbrät
    - 1 TL getrockneter Majoran
    - 2 Prisen Muskat
    - 1 l Rinderbrühe
    - 1/2 Bund Schnittlauch
  steps:
    - Das Mehl mit 3 Eiern 10 Minuten zu einem festen, glatten Teig kneten und abgedeckt 30 Minuten ruhen lassen. Das Brötchen einweichen.
    - Die Zwiebeln schälen, würfeln und im Öl 10 Minuten goldbraun braten. Den Spinat 1 Minute blanchieren, fest ausdrücken und hacken.
    - Spinat, ausgedrücktes Brötchen, Hackfleisch, Brät, das letzte Ei, Majoran, Muskat und ein Drittel der Zwiebeln vermengen.
    - Den Teig dünn zu 15 cm breiten Bahnen ausrollen und mit der Füllung bestreichen, dabei einen Längsrand frei lassen und anfeuchten. Zweimal längs umschlagen, mit einem Kochlöffelstiel 16 Taschen abdrücken und durchschneiden.
    - Die Maultaschen in reichlich siedendem Wasser 15 Minuten gar ziehen lassen. In der erhitzten Brühe anrichten und mit den übrigen Zwiebeln und Schnittlauchröllchen bestreuen.
- id: pfaelzer-leberknoedel
  title: Pfälzer Leberknödel
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Weizenbrötchen
    - 3 Zwiebeln
    - 300 g Schweineleber
    - 250 g Schweinehackfleisch
    - 1 Ei
    - 80 g Semmelbrösel
    - 1 EL getrockneter Majoran
    - 1/2 TL Salz
    - 2 Prisen Muskat
    - 500 g Sauerkraut
    - 150 ml Wasser
    - 600 g Kartoffeln
    - 2 EL Rapsöl
  steps:
    - Das Brötchen kurz einweichen und ausdrücken, die Zwiebeln schälen. Die Leber mit dem Brötchen und einer Zwiebel durch den Wolf drehen oder im Mixer zerkleinern.
    - Mit Hackfleisch, Ei, Semmelbröseln, Majoran, Salz und Muskat vermengen und 10 Minuten kalt quellen lassen.
    - Mit zwei nassen Löffeln 8 Knödel abstechen und in siedendem Wasser 20 Minuten ziehen lassen, bis sie innen nicht mehr rosa sind.
    - In derselben Zeit das Sauerkraut mit dem Wasser zugedeckt dünsten und die geschälten Kartoffeln 20 Minuten kochen. Die übrigen Zwiebeln in Ringen im Öl 12 Minuten braun braten.
    - Die Knödel auf das Kraut setzen, mit den Zwiebeln abschmälzen und die Kartoffeln dazugeben.
- id: gruetzwurst-mit-salzkartoffeln
  title: Grützwurst mit Salzkartoffeln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Kartoffeln
    - 2 Prisen Salz
    - 200 g Sauerkraut
    - 1 Karotte
    - 150 ml Wasser
    - 1/2 TL Kümmel
    - 1 Zwiebel
    - 1 EL Rapsöl
    - 260 g Grützwurst
    - 1 TL getrockneter Majoran
  steps:
    - Die Kartoffeln schälen, vierteln und knapp bedeckt mit dem Salz 20 Minuten kochen.
    - Die Karotte schälen, raspeln und mit Sauerkraut, Kümmel und 100 ml Wasser zugedeckt 15 Minuten dünsten.
    - Die Zwiebel schälen, würfeln und im Öl goldgelb braten. Die Grützwurst aus der Pelle drücken, mit dem übrigen Wasser zugeben und unter Rühren 8 Minuten erhitzen, bis sie zerfällt und blubbert.
    - Den Majoran unterrühren und die Wurst neben Kartoffeln und Kraut auf die Teller löffeln.
