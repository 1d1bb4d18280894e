- id: toad-in-the-hole
  title: Toad in the Hole
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [casserole]
  ingredients:
    - 140 g Weizenmehl
    - 3 Eier
    - 220 ml fettarme Milch
    - 360 g Bratwurst
    - 3 EL Rapsöl
    - 3 Zwiebeln
    - 300 ml Rinderbrühe
    - 2 TL Maisstärke
    - 2 EL Wasser
    - 1 TL Senf
    - 1 Prise Pfeffer
    - 400 g Erbsen
  steps:
    - Das Mehl, die Eier und die Milch glatt schlagen und 30 Minuten ruhen lassen. Den Backofen auf 220 °C Ober-/Unterhitze vorheizen.
    - Die Bratwurst mit 2 EL Rapsöl in einer Metallform von etwa 20 × 30 cm 12 Minuten im Ofen anbräunen.
    - Den Teig zügig in das heiße Fett um die Würste gießen und bei geschlossener Tür 25 bis 30 Minuten backen, bis er hoch aufgegangen und tiefbraun ist.
    - Inzwischen die Zwiebeln in Ringen im übrigen Öl 15 Minuten bräunen. Die Brühe angießen, die mit dem Wasser angerührte Stärke zugeben und 5 Minuten köcheln lassen. Mit Senf und Pfeffer würzen.
    - Die Erbsen 4 Minuten kochen. Den Auflauf in Stücke schneiden und mit der Sauce und den Erbsen servieren.

- id: cornish-pasty
  title: Cornish Pasty
  servings: 4
  durationMinutes: 150
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 320 g Weizenmehl Type 550
    - 110 g Butter
    - 1 TL Salz
    - 120 ml Wasser
    - 320 g Rinderhüfte
    - 280 g festkochende Kartoffeln
    - 160 g Steckrübe
    - 1 Zwiebel
    - 1 TL Pfeffer
    - 1 Ei
  steps:
    - Das Mehl mit der Hälfte des Salzes und der kalten Butter zu Krümeln reiben. Das kalte Wasser zugeben, 4 Minuten elastisch kneten und den Teig eingewickelt 1 Stunde kühlen.
    - Die Rinderhüfte 1 cm groß würfeln. Kartoffeln, Steckrübe und Zwiebel schälen, in kleine dünne Blättchen schneiden und roh mit dem Fleisch, dem Pfeffer und dem übrigen Salz mischen.
    - Den Backofen auf 185 °C Ober-/Unterhitze vorheizen. Den Teig zu 4 Kreisen von 22 cm ausrollen und die Füllung jeweils auf eine Hälfte häufen.
    - Die Ränder mit verquirltem Ei bestreichen, den Teig überklappen und die Naht zu einer Kordel umschlagen. Mit dem übrigen Ei bepinseln und oben einmal einstechen.
    - Auf einem Blech 50 bis 55 Minuten goldbraun backen, bis sich das Gemüse beim Einstechen weich anfühlt. Vor dem Essen 10 Minuten ruhen lassen.

- id: bubble-and-squeak
  title: Bubble and Squeak
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 600 g mehligkochende Kartoffeln
    - 1 Karotte
    - 300 g Wirsing
    - 150 g Erbsen
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 1/3 TL Salz
    - 1/4 TL Pfeffer
    - 1 Prise Muskatnuss
  steps:
    - Die Kartoffeln und die Karotte schälen, würfeln und 18 Minuten weich kochen. Abgießen, gut ausdampfen lassen und grob stampfen.
    - Den Wirsing in Streifen schneiden, mit den Erbsen 4 Minuten kochen und gründlich abtropfen lassen.
    - Die Zwiebel würfeln und in einer beschichteten Pfanne in 1 EL Rapsöl goldgelb braten. Mit Wirsing, Erbsen, Salz, Pfeffer und Muskatnuss unter die Kartoffeln mengen.
    - Wieder 1 EL Öl erhitzen, die Masse fest in die Pfanne drücken und bei mittlerer Hitze 10 Minuten ungestört braten, bis sich eine dunkelgoldene Kruste bildet.
    - Auf einen Teller stürzen, mit dem restlichen Öl zurückgleiten lassen und die zweite Seite 8 Minuten bräunen. In Vierteln servieren.

- id: schottische-eier-mit-brunnenkresse
  title: Schottische Eier mit Brunnenkresse
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 5 Eier
    - 240 g Schweinehackfleisch
    - 1 TL getrockneter Thymian
    - 1 Prise Muskatblüte
    - 1/3 TL Salz
    - 1/4 TL Pfeffer
    - 2 TL Senf
    - 15 g Weizenmehl
    - 50 g Semmelbrösel
    - 4 TL Rapsöl
    - 100 g Brunnenkresse
    - 1 Apfel
    - 1 EL Zitronensaft
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. 4 Eier 7 Minuten kochen, eiskalt abschrecken und pellen. Die Semmelbrösel in 2 TL Rapsöl goldgelb rösten.
    - Das Hackfleisch mit Thymian, Muskatblüte, Salz, Pfeffer und 1 TL Senf kneten, bis es klebt, und zu 4 dünnen Fladen drücken.
    - Die gekochten Eier in etwas Mehl wenden und lückenlos mit dem Fleisch umhüllen. Im übrigen Mehl, im verquirlten fünften Ei und in den Bröseln wälzen.
    - Auf einem Blech 25 Minuten backen, bis die Hülle knusprig und das Fleisch vollständig durchgegart ist.
    - Zitronensaft, restliches Öl und übrigen Senf verrühren und die gewaschene Brunnenkresse und den gehobelten Apfel darin wenden. Die Eier halbiert daraufsetzen.

- id: lancashire-hotpot
  title: Lancashire Hotpot
  servings: 4
  durationMinutes: 160
  mealSlots: [lunch, dinner]
  tags: [casserole]
  ingredients:
    - 600 g Lammschulter
    - 3 EL Rapsöl
    - 3 Zwiebeln
    - 4 Karotten
    - 1 EL Kartoffelstärke
    - 450 ml Wasser
    - 4 Zweige Thymian
    - 2 Lorbeerblätter
    - 2/3 TL Salz
    - 1/2 TL Pfeffer
    - 900 g festkochende Kartoffeln
  steps:
    - Den Backofen auf 160 °C Ober-/Unterhitze vorheizen. Die Lammschulter von grobem Fett befreien, 3 cm groß würfeln und in einem Bräter in 1 EL Rapsöl portionsweise kräftig bräunen.
    - Zwiebeln und Karotten in Scheiben 5 Minuten mitbraten. Die Stärke im kalten Wasser auflösen, angießen und unter Rühren aufkochen. Thymian, Lorbeerblätter, Pfeffer und zwei Drittel des Salzes zugeben.
    - Die Kartoffeln schälen, 4 mm dünn schneiden und schuppenförmig auf das Fleisch schichten. Mit dem restlichen Öl bestreichen und mit dem übrigen Salz bestreuen.
    - Zugedeckt 100 Minuten im Ofen schmoren.
    - Den Deckel abnehmen und bei 210 °C Ober-/Unterhitze 25 Minuten weiterbacken, bis die Kartoffeln braune, knusprige Ränder haben.

- id: walisische-lauch-kaese-wuerstchen
  title: Walisische Lauch-Käse-Würstchen
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 180 g Lauch
    - 2 EL Rapsöl
    - 130 g Weißbrot
    - 80 g Cheddar
    - 1 Ei
    - 1 TL englischer Senf
    - 3 Zweige Thymian
    - 1 Prise Pfeffer
    - 2 EL Milch
    - 100 g Blattsalat
    - 1 Apfel
    - 1 EL Apfelessig
  steps:
    - Den Lauch waschen, sehr fein schneiden und in 1 TL Rapsöl 6 Minuten weich dünsten. Das Weißbrot im Blitzhacker zerkrümeln und den Cheddar reiben.
    - Das Ei trennen. Den lauwarmen Lauch mit 90 g der Krümel, dem Käse, dem Eigelb, Senf, abgezupftem Thymian, Pfeffer und Milch verkneten. 6 Rollen formen und 20 Minuten kühlen.
    - Das Eiweiß leicht anschlagen und die Rollen erst darin, dann in den übrigen Krümeln wenden.
    - In gut 1 EL Öl bei mittlerer Hitze 8 bis 10 Minuten rundum goldbraun braten.
    - Den Blattsalat mit dem Apfel in Spalten, dem Essig und dem restlichen Öl mischen und dazu reichen.

- id: coronation-kichererbsen-in-der-ofenkartoffel
  title: Coronation-Kichererbsen in der Ofenkartoffel
  servings: 2
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 600 g mehligkochende Kartoffeln
    - 1 EL Rapsöl
    - 1 Schalotte
    - 1/2 TL Kurkuma
    - 1/2 TL Kreuzkümmel
    - 1/2 TL Koriandersamen
    - 1/4 TL Ingwerpulver
    - 1 Prise Zimt
    - 1/2 Mango
    - 120 g sojafreie Kokos-Joghurtalternative
    - 1 EL Zitronensaft
    - 2 Prisen Salz
    - 240 g Kichererbsen
    - 4 Zweige Koriander
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Zwei große Kartoffeln bürsten, einstechen, mit 1 TL Rapsöl einreiben und auf dem Rost etwa 60 Minuten backen, bis sie durch und durch weich sind.
    - Die Schalotte fein würfeln und im übrigen Öl glasig dünsten. Kurkuma, Kreuzkümmel, gemörserte Koriandersamen, Ingwerpulver und Zimt 1 Minute mitrösten.
    - Die Mango schälen und würfeln. Die Hälfte davon 4 Minuten in der Pfanne musig kochen, abkühlen lassen und mit der Kokos-Joghurtalternative, dem Zitronensaft und dem Salz verrühren.
    - Die Kichererbsen abspülen, abtropfen lassen, leicht andrücken und mit der übrigen Mango unterheben.
    - Die Kartoffeln kreuzweise aufschneiden, auseinanderdrücken, füllen und mit dem Koriander bestreuen.

- id: hafer-linsen-haggis-mit-ruebenmus
  title: Hafer-Linsen-Haggis mit Rübenmus
  servings: 4
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 2 Zwiebeln
    - 2 Karotten
    - 200 g Champignons
    - 5 EL Rapsöl
    - 1 TL Piment
    - 1 TL Pfeffer
    - 1 TL getrockneter Thymian
    - 150 g braune Linsen
    - 750 ml Wasser
    - 120 g Hafergrütze
    - 2 EL Sojasauce
    - 40 g Sonnenblumenkerne
    - 700 g Steckrüben
    - 500 g mehligkochende Kartoffeln
    - 1/2 TL Salz
    - 1 Prise Muskatnuss
  steps:
    - Zwiebeln, Karotten und Champignons fein hacken und in 2 EL Rapsöl 8 Minuten braun braten. Piment, Pfeffer und Thymian einrühren.
    - Die abgespülten Linsen und das Wasser zugeben und zugedeckt 20 Minuten köcheln lassen. Die Hafergrütze einstreuen und unter häufigem Rühren 15 Minuten weitergaren, bis die Linsen weich sind und die Masse steif ist.
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen. Die Sojasauce und die gehackten Sonnenblumenkerne untermischen, alles in eine mit 1 EL Öl gefettete Kastenform füllen und 30 Minuten backen, bis die Oberfläche kross ist.
    - Inzwischen Steckrüben und Kartoffeln schälen, würfeln und 25 Minuten kochen. Abgießen und mit dem restlichen Öl, Salz und Muskatnuss stampfen.
    - Den Laib mit einem großen Löffel aus der Form stechen und neben dem Mus anrichten.

- id: lammkeule-mit-minzsauce
  title: Lammkeule mit Minzsauce
  servings: 6
  durationMinutes: 130
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 1100 g Lammkeule
    - 3 Zweige Rosmarin
    - 4 EL Olivenöl
    - 1 TL Salz
    - 1/2 TL Pfeffer
    - 1300 g festkochende Kartoffeln
    - 600 g Karotten
    - 2 Bund Minze
    - 1 EL Zucker
    - 60 ml Wasser
    - 4 EL Zitronensaft
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die entbeinte Lammkeule mit gehacktem Rosmarin, 1 EL Olivenöl, dem Pfeffer und der Hälfte des Salzes einreiben und in Form binden.
    - Kartoffeln und Karotten schälen, grob zerteilen und mit dem übrigen Öl und Salz auf einem tiefen Blech mischen. Das Fleisch in die Mitte setzen und 20 Minuten anbraten.
    - Auf 170 °C Ober-/Unterhitze herunterschalten und 50 bis 60 Minuten weitergaren, bis das Thermometer im Kern 63 °C zeigt.
    - Die Blätter der Minze mit dem Zucker sehr fein hacken, mit dem kochenden Wasser übergießen und abkühlen lassen. Dann den Zitronensaft einrühren.
    - Das Fleisch zugedeckt 15 Minuten ruhen lassen und das Gemüse so lange bei 220 °C fertig bräunen. Die Keule dünn aufschneiden und mit der Sauce beträufeln.

- id: dublin-coddle
  title: Dublin Coddle
  servings: 4
  durationMinutes: 140
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 80 g Speck
    - 320 g Bratwurst
    - 3 Zwiebeln
    - 3 Karotten
    - 1 kg festkochende Kartoffeln
    - 40 g Graupen
    - 4 Zweige Thymian
    - 2 Lorbeerblätter
    - 1/2 TL Pfeffer
    - 700 ml Wasser
    - 1 Bund Petersilie
  steps:
    - Den Backofen auf 150 °C Ober-/Unterhitze vorheizen. Den Speck in Streifen in einem Bräter auslassen, die Bratwurst darin 5 Minuten leicht bräunen und dritteln. Beides herausnehmen.
    - Die Zwiebeln in Ringe, die geschälten Karotten und Kartoffeln in dicke Scheiben schneiden.
    - Zwiebeln, Graupen, Karotten, Speck und Wurst in den Bräter schichten und dabei Thymian, Lorbeerblätter, Pfeffer und die Hälfte der gehackten Petersilie einstreuen. Mit den Kartoffeln abschließen.
    - Das Wasser angießen, aufkochen und alles fest zugedeckt 110 Minuten im Ofen garen, ohne umzurühren, bis die Kartoffeln den Sud leicht binden.
    - Mit der restlichen Petersilie in tiefen Tellern servieren.

- id: yorkshire-pudding-mit-roestgemuese
  title: Yorkshire-Pudding mit Röstgemüse
  servings: 4
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 180 g Weizenmehl
    - 4 Eier
    - 260 ml fettarme Milch
    - 1/2 TL Salz
    - 400 g Karotten
    - 400 g Pastinaken
    - 400 g Rosenkohl
    - 2 rote Zwiebeln
    - 6 EL Rapsöl
    - 4 Zweige Thymian
    - 200 g Joghurt
    - 15 g Meerrettich
  steps:
    - Das Mehl, die Eier, die Milch und die Hälfte des Salzes zu einem dünnen Teig schlagen und 30 Minuten stehen lassen. Den Backofen auf 220 °C Ober-/Unterhitze vorheizen.
    - Karotten und Pastinaken schälen und längs vierteln, den Rosenkohl putzen und die Zwiebeln in Spalten schneiden. Mit 3 EL Rapsöl, dem Thymian und dem übrigen Salz auf einem Blech mischen.
    - Das restliche Öl auf die 12 Mulden eines Muffinblechs verteilen. Das Gemüse unten und das Muffinblech darüber einschieben und beides 10 Minuten erhitzen.
    - Den Teig vorsichtig in das zischende Öl gießen und 22 bis 25 Minuten backen, ohne die Tür zu öffnen, bis er hoch aufgegangen, hohl und braun ist.
    - Den Meerrettich fein in den Joghurt reiben. Die Puddings sofort mit dem Gemüse und der Creme auftragen.

- id: hollaendischer-sauerkrautauflauf-mit-ananas
  title: Holländischer Sauerkrautauflauf mit Ananas
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [casserole]
  ingredients:
    - 1100 g mehligkochende Kartoffeln
    - 200 ml Milch
    - 1 Prise Muskatnuss
    - 2 Zwiebeln
    - 3 EL Rapsöl
    - 500 g Sauerkraut
    - 1 TL Paprikapulver
    - 1/4 TL Pfeffer
    - 40 g Rosinen
    - 100 ml Wasser
    - 300 g Ananas
    - 120 g Gouda
  steps:
    - Die Kartoffeln schälen, vierteln und 20 Minuten kochen. Abgießen und mit der warmen Milch, 1 EL Rapsöl und der Muskatnuss stampfen.
    - Währenddessen die Zwiebeln würfeln und im übrigen Öl goldgelb braten. Das Sauerkraut abspülen, ausdrücken und mit Paprikapulver, Pfeffer, Rosinen und Wasser zugedeckt 12 Minuten mitschmoren.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Ananas klein schneiden und in einer trockenen Pfanne 4 Minuten anbraten, bis ihr Saft verdampft ist.
    - Erst das Kraut, dann die Ananas in eine Auflaufform geben und die Kartoffeln darüber verstreichen. Den Gouda daraufreiben.
    - 30 Minuten backen, bis die Kruste goldbraun ist und es am Rand blubbert.

- id: kapsalon
  title: Kapsalon
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [casserole]
  ingredients:
    - 500 g festkochende Kartoffeln
    - 2 EL Rapsöl
    - 1/3 TL Salz
    - 250 g Hähnchenbrust
    - 1 TL Kreuzkümmel
    - 1 TL Paprikapulver
    - 1/4 TL Piment
    - 2 Knoblauchzehen
    - 60 g Gouda
    - 100 g Joghurt
    - 120 g Eisbergsalat
    - 1 Tomate
    - 100 g Gurke
    - 1 rote Chilischote
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Kartoffeln in 1 cm dicke Stäbchen schneiden, abspülen, abtrocknen und mit 1 EL Rapsöl und der Hälfte des Salzes 35 Minuten knusprig backen.
    - Die Hähnchenbrust in feine Streifen schneiden und mit Kreuzkümmel, Paprikapulver, Piment, einer gepressten Knoblauchzehe und dem übrigen Salz würzen. Im restlichen Öl 6 bis 7 Minuten braun und vollständig gar braten.
    - Die zweite Knoblauchzehe in den Joghurt reiben. Salat, Tomate, Gurke und Chilischote klein schneiden.
    - Die Kartoffeln in zwei kleine Formen füllen, das Fleisch und den Gouda in Scheiben darauflegen und 5 Minuten überbacken.
    - Das kalte Gemüse auf den geschmolzenen Käse häufen und den Joghurt darübergießen.

- id: luetticher-bohnensalat
  title: Lütticher Bohnensalat
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 600 g festkochende Kartoffeln
    - 400 g grüne Bohnen
    - 2 Zweige Bohnenkraut
    - 60 g Speck
    - 2 EL Rapsöl
    - 2 Schalotten
    - 2 EL Branntweinessig
    - 4 EL Wasser
    - 1/4 TL Pfeffer
    - 1/2 Bund Petersilie
  steps:
    - Die Kartoffeln in der Schale 20 bis 25 Minuten kochen, pellen und in dicke Scheiben schneiden.
    - Gleichzeitig die Bohnen putzen, halbieren und mit dem Bohnenkraut 12 Minuten weich kochen. Abgießen und mit den Kartoffeln in einer Schüssel warm halten.
    - Den Speck in Stifte schneiden und im Rapsöl 5 Minuten knusprig braten. Die fein gewürfelten Schalotten 2 Minuten mitdünsten.
    - Mit dem Essig und dem Wasser ablöschen, den Bratsatz lösen und alles heiß über das Gemüse gießen.
    - Den Pfeffer und die gehackte Petersilie behutsam untermischen und den Salat warm servieren.

- id: belgische-kaesekroketten
  title: Belgische Käsekroketten
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 40 g Butter
    - 85 g Weizenmehl
    - 350 ml fettarme Milch
    - 100 g Emmentaler
    - 60 g alter Gouda
    - 2 Eier
    - 1 Prise Muskatnuss
    - 1/4 TL Pfeffer
    - 100 g Semmelbrösel
    - 750 ml Frittieröl
    - 3 Chicorée
    - 2 Äpfel
    - 100 g Joghurt
    - 1 Zitrone
  steps:
    - Am Vortag die Butter schmelzen und 65 g Mehl darin 2 Minuten anschwitzen. Die Milch nach und nach einrühren und 5 Minuten zu einer sehr dicken Masse kochen.
    - Die Eier trennen und das Eiweiß kalt stellen. Emmentaler und Gouda reiben und neben dem Herd mit Eigelb, Muskatnuss und Pfeffer einrühren. 2 cm hoch in eine mit Backpapier ausgelegte Form streichen und über Nacht kühlen.
    - Die Masse in 8 Rechtecke schneiden und lückenlos im übrigen Mehl, im verquirlten Eiweiß und in den Semmelbröseln wenden. Nochmals 30 Minuten kalt stellen.
    - Chicorée und Äpfel in Streifen schneiden und mit dem Joghurt und dem Saft einer halben Zitrone anmachen.
    - Das Frittieröl in einem hohen Topf auf 180 °C erhitzen und die Kroketten portionsweise 3 Minuten goldbraun ausbacken. Abtropfen lassen und mit dem Salat und der übrigen Zitrone servieren.

- id: flaemischer-spargel-mit-gehacktem-ei
  title: Flämischer Spargel mit gehacktem Ei
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 450 g Frühkartoffeln
    - 800 g weißer Spargel
    - 3 Eier
    - 35 g Butter
    - 1/2 Bund Petersilie
    - 2 TL Zitronensaft
    - 1/4 TL Salz
    - 1 Prise Muskatnuss
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln bürsten und 20 Minuten kochen. Die Eier in 10 Minuten hart kochen, abschrecken und pellen.
    - Den Spargel sorgfältig schälen, die Enden abschneiden und die Stangen je nach Dicke 12 bis 15 Minuten sieden lassen, bis sie sich auf der Gabel leicht biegen.
    - Die Butter sanft schmelzen, ohne sie zu bräunen. Die Eier und die Petersilie hacken, hineinrühren und mit Zitronensaft, Salz, Muskatnuss und Pfeffer würzen.
    - Den Spargel auf einem Tuch abtropfen lassen und auf warme Teller legen. Die Mischung quer darüberlöffeln, sodass die Köpfe frei bleiben, und die Kartoffeln dazugeben.

- id: schwedischer-haehnchen-bananen-auflauf
  title: Schwedischer Hähnchen-Bananen-Auflauf
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [casserole]
  ingredients:
    - 60 g Bacon
    - 500 g Hähnchenbrust
    - 1 TL Paprikapulver
    - 1 TL Currypulver
    - 1/2 TL Salz
    - 3 Bananen
    - 150 ml Sahne
    - 200 g passierte Tomaten
    - 3 EL Ketchup
    - 1 Prise Cayennepfeffer
    - 220 g Reis
    - 440 ml Wasser
    - 40 g Erdnüsse
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Den Bacon in Streifen knusprig braten und aus der Pfanne nehmen.
    - Die Hähnchenbrust würfeln, mit Paprikapulver, Currypulver und Salz würzen und im ausgelassenen Fett 4 Minuten anbraten. In eine Auflaufform geben und die Bananen in dicken Scheiben darauf verteilen.
    - Die Sahne halbsteif schlagen, Tomaten, Ketchup und Cayennepfeffer unterziehen und die Mischung darüberstreichen. 20 Minuten backen, bis sie braune Flecken hat und das Fleisch durchgegart ist.
    - Inzwischen den Reis mit dem Wasser zugedeckt bei kleiner Hitze 18 Minuten ausquellen lassen.
    - Den Auflauf mit dem Bacon und den Erdnüssen bestreuen und mit dem Reis servieren.

- id: laxpudding
  title: Laxpudding
  servings: 4
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [casserole]
  ingredients:
    - 900 g festkochende Kartoffeln
    - 1 Zwiebel
    - 20 g Butter
    - 250 g Lachsfilet
    - 150 g Graved Lachs
    - 1 Bund Dill
    - 3 Eier
    - 400 ml Milch
    - 1/4 TL Salz
    - 1/4 TL weißer Pfeffer
    - 300 g Erbsen
    - 1 Zitrone
  steps:
    - Die Kartoffeln in der Schale 20 Minuten knapp gar kochen, abschrecken, pellen und in Scheiben schneiden. Die Zwiebel in Streifen in der Hälfte der Butter weich dünsten.
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen und eine Form mit der übrigen Butter ausstreichen. Das Lachsfilet ohne Haut und den Graved Lachs in dünne Stücke schneiden, den Dill hacken.
    - Kartoffeln, Zwiebel, Fisch und Dill abwechselnd einschichten, wobei Kartoffeln die unterste und die oberste Lage bilden.
    - Die Eier mit Milch, Salz und Pfeffer verquirlen, darübergießen und den Auflauf 40 bis 45 Minuten backen, bis er auch in der Mitte gestockt ist.
    - Den Auflauf 10 Minuten ruhen lassen und währenddessen die Erbsen 4 Minuten kochen. Mit der Zitrone in Spalten servieren.

- id: toast-skagen
  title: Toast Skagen
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [sandwich]
  ingredients:
    - 220 g gekochte Garnelen
    - 1/2 Bund Dill
    - 1/2 rote Zwiebel
    - 2 EL Mayonnaise
    - 50 g saure Sahne
    - 1 TL Dijonsenf
    - 1 Prise weißer Pfeffer
    - 1/2 Zitrone
    - 4 Scheiben Weißbrot
    - 10 g Butter
    - 100 g Kopfsalat
    - 20 g Forellenkaviar
  steps:
    - Die geschälten Garnelen sehr gut trocken tupfen und die Hälfte grob hacken. Den Dill bis auf ein paar Spitzen fein schneiden und die Zwiebel winzig würfeln.
    - Die Mayonnaise mit saurer Sahne, Senf, Pfeffer und 2 TL Saft der Zitrone verrühren. Garnelen, Dill und Zwiebel unterheben und kalt stellen.
    - Das Weißbrot in der Butter pro Seite 2 Minuten goldbraun braten.
    - Den Kopfsalat auf Tellern ausbreiten und mit dem übrigen Saft beträufeln. Die Brote danebenlegen, die Garnelen hoch daraufhäufen und mit dem Forellenkaviar und den Dillspitzen garnieren.

- id: kroppkakor-mit-pilzfuellung
  title: Kroppkakor mit Pilzfüllung
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 1100 g mehligkochende Kartoffeln
    - 400 g braune Champignons
    - 2 Zwiebeln
    - 5 EL Rapsöl
    - 1 TL Piment
    - 1/4 TL Pfeffer
    - 2/3 TL Salz
    - 130 g Weizenmehl
    - 60 g Kartoffelstärke
    - 120 g Preiselbeerkompott
  steps:
    - Die Kartoffeln ungeschält 25 Minuten kochen, pellen, durchpressen und ausgebreitet ganz abkühlen lassen.
    - Champignons und Zwiebeln fein würfeln und in 2 EL Rapsöl 12 Minuten braten, bis sie trocken und braun sind. Mit Piment, Pfeffer und einem Drittel des Salzes würzen.
    - Die Kartoffeln mit Mehl, Stärke und dem übrigen Salz rasch verkneten, zu einer Rolle formen und in 12 Scheiben teilen. In jede eine Mulde drücken, einen gehäuften Teelöffel Pilze einfüllen und zu einem leicht abgeflachten Kloß schließen.
    - In einem weiten Topf knapp unter dem Siedepunkt ziehen lassen, bis sie aufsteigen, und danach noch 5 Minuten garen.
    - Die übrigen Pilze im restlichen Öl erhitzen, über die abgetropften Klöße geben und das Preiselbeerkompott dazu reichen.

- id: schwedische-butterbrottorte
  title: Schwedische Butterbrottorte
  servings: 6
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [sandwich]
  ingredients:
    - 6 Eier
    - 3 EL Salatmayonnaise
    - 2 TL Senf
    - 1 Bund Schnittlauch
    - 200 g gekochte Rote Bete
    - 300 g fettarmer Frischkäse
    - 1 EL Tafelmeerrettich
    - 300 g Skyr
    - 1/4 TL Pfeffer
    - 18 Scheiben Vollkorntoast
    - 1 EL Zitronensaft
    - 1 Gurke
    - 10 Radieschen
    - 1/2 Bund Dill
  steps:
    - Am Vortag die Eier 10 Minuten kochen und abschrecken. 4 davon pellen, hacken und mit Mayonnaise, Senf, 100 g Skyr, dem Pfeffer und dem geschnittenen Schnittlauch verrühren.
    - Die Rote Bete raspeln, ausdrücken und mit 100 g Frischkäse, 50 g Skyr und dem Meerrettich mischen.
    - Den Vollkorntoast entrinden. 6 Scheiben auf einer Platte zum Rechteck legen und mit der Roten Bete bestreichen. Eine zweite Lage Brot, die Eiermasse und die letzte Lage daraufschichten. Abgedeckt und leicht beschwert über Nacht kühlen.
    - Den übrigen Frischkäse mit dem restlichen Skyr und dem Zitronensaft glatt rühren und den Block rundum damit einstreichen.
    - Die Gurke längs in dünne Bänder hobeln und um den Rand legen. Die Oberseite mit der restlichen Gurke, den Radieschen und den übrigen Eiern in Scheiben sowie dem Dill verzieren und gut gekühlt anschneiden.

- id: stegt-flaesk-mit-petersiliensauce
  title: Stegt Flæsk mit Petersiliensauce
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 500 g Schweinebauch
    - 3/4 TL Salz
    - 1 kg Frühkartoffeln
    - 20 g Butter
    - 30 g Weizenmehl
    - 500 ml fettarme Milch
    - 2 Bund Petersilie
    - 1 Prise Muskatnuss
    - 1 Prise weißer Pfeffer
    - 1 TL Zitronensaft
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Den Schweinebauch in 6 mm dünne Scheiben schneiden, trocken tupfen und mit 1/2 TL Salz bestreuen.
    - Auf einem Rost über einem tiefen Blech 30 bis 35 Minuten braten und einmal wenden, bis die Scheiben goldbraun und kross sind. Auf Küchenpapier legen.
    - Währenddessen die Kartoffeln schrubben und 20 Minuten kochen.
    - Die Butter schmelzen, das Mehl darin farblos anschwitzen und die Milch unter Schlagen zugießen. 6 Minuten köcheln lassen und mit Muskatnuss, Pfeffer, Zitronensaft und dem übrigen Salz würzen.
    - Die Petersilie fein hacken und erst kurz vor dem Servieren einrühren, damit sie grün bleibt. Die Sauce über die Kartoffeln geben und das Fleisch danebenlegen.

- id: daenische-kloesschen-in-curry
  title: Dänische Klößchen in Curry
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [curry]
  ingredients:
    - 450 g Schweinehackfleisch
    - 2 Zwiebeln
    - 1 Ei
    - 55 g Weizenmehl
    - 200 ml fettarme Milch
    - 1 TL Salz
    - 1250 ml Wasser
    - 1 Lorbeerblatt
    - 240 g Reis
    - 2 EL Rapsöl
    - 1 EL Currypulver
    - 1 Apfel
  steps:
    - Eine Zwiebel fein reiben. Mit dem Hackfleisch, dem Ei, 30 g Mehl, 60 ml Milch und der Hälfte des Salzes zu einer zähen Masse rühren und 15 Minuten kühlen.
    - 800 ml Wasser mit dem Lorbeerblatt und dem übrigen Salz zum Sieden bringen. Mit einem Löffel walnussgroße Klößchen abstechen und darin 10 Minuten ziehen lassen, bis sie durchgegart sind. Herausheben und den Sud aufbewahren.
    - Den Reis mit dem restlichen Wasser zugedeckt 18 Minuten bei kleiner Hitze garen.
    - Die zweite Zwiebel und den geschälten Apfel fein würfeln und mit dem Currypulver 4 Minuten im Rapsöl dünsten. Das übrige Mehl darüberstäuben, 450 ml Sud und die restliche Milch einrühren und 8 Minuten sämig köcheln lassen.
    - Die Klößchen in der Sauce wieder heiß werden lassen und auf dem Reis anrichten.

- id: tarteletter-mit-spargel-und-erbsen
  title: Tarteletter mit Spargel und Erbsen
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 275 g Blätterteig
    - 700 g weißer Spargel
    - 2 Karotten
    - 400 ml Wasser
    - 1/2 TL Salz
    - 300 g Erbsen
    - 2 EL Rapsöl
    - 40 g Weizenmehl
    - 300 ml Milch
    - 2 TL Zitronensaft
    - 1 Prise Muskatnuss
    - 1/2 Bund Petersilie
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Den Blätterteig in 12 Quadrate schneiden, in die Mulden eines Muffinblechs drücken und die Böden dicht einstechen.
    - 18 Minuten goldbraun backen und die aufgegangene Mitte sofort mit einem kleinen Glas wieder eindrücken.
    - Spargel und Karotten schälen, klein schneiden und im Wasser mit dem Salz 6 Minuten kochen. Die Erbsen 3 Minuten mitgaren, abgießen und dabei den Sud auffangen.
    - Das Mehl im Rapsöl hell anschwitzen, die Milch und 250 ml Sud einrühren und 6 Minuten dicklich köcheln lassen. Das Gemüse unterheben und mit Zitronensaft und Muskatnuss abschmecken.
    - Die warmen Förmchen erst am Tisch üppig füllen, den Rest daneben anrichten und mit der gehackten Petersilie bestreuen.

- id: farikal-lamm-mit-kohl
  title: Fårikål – Lamm mit Kohl
  servings: 4
  durationMinutes: 160
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 700 g Lammschulter
    - 1200 g Weißkohl
    - 3 TL Pfefferkörner
    - 2/3 TL Salz
    - 400 ml Wasser
    - 900 g festkochende Kartoffeln
    - 4 Zweige Petersilie
  steps:
    - Die Lammschulter in 5 cm große Stücke schneiden. Den Weißkohl so in breite Spalten teilen, dass der Strunk die Blätter zusammenhält.
    - Die fettesten Stücke auf den Boden eines schweren Topfs legen. Kohl und übriges Fleisch abwechselnd daraufschichten und die Pfefferkörner und das Salz zwischen die Lagen streuen.
    - Das Wasser angießen, aufkochen und alles zugedeckt bei kleiner Hitze etwa 2 Stunden und 15 Minuten schmoren, ohne zu rühren, bis sich das Fleisch mit dem Löffel teilen lässt.
    - Gegen Ende die Kartoffeln schälen und 20 Minuten kochen.
    - Fleisch und Kohl mit reichlich Sud in heiße tiefe Teller schöpfen und die Kartoffeln mit der gehackten Petersilie dazugeben.

- id: karelischer-fleischtopf
  title: Karelischer Fleischtopf
  servings: 4
  durationMinutes: 220
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 400 g Rinderschulter
    - 350 g Schweineschulter
    - 300 g Karotten
    - 200 g Steckrübe
    - 10 Pimentkörner
    - 1 TL Pfefferkörner
    - 2 Lorbeerblätter
    - 2/3 TL Salz
    - 700 ml Wasser
    - 1 kg mehligkochende Kartoffeln
    - 2 EL Rapsöl
    - 1 Bund Schnittlauch
  steps:
    - Den Backofen auf 230 °C Ober-/Unterhitze vorheizen. Rinderschulter und Schweineschulter 4 cm groß würfeln, in einem Bräter mit 1 EL Rapsöl mischen und offen 25 Minuten im Ofen bräunen.
    - Karotten und Steckrübe schälen und in grobe Stücke schneiden. Zum Fleisch geben, Pimentkörner, Pfefferkörner, Lorbeerblätter und Salz darüberstreuen und das heiße Wasser angießen.
    - Zugedeckt bei 150 °C Ober-/Unterhitze knapp 3 Stunden schmoren, bis das Fleisch mürbe und der klare Sud dunkel ist.
    - Die Kartoffeln schälen, 20 Minuten kochen, abgießen und mit dem übrigen Öl und einer Kelle Sud stampfen.
    - Das Fleisch samt Gemüse und Sud darüberschöpfen und dick mit dem geschnittenen Schnittlauch bestreuen.

- id: finnischer-moehren-reis-auflauf
  title: Finnischer Möhren-Reis-Auflauf
  servings: 4
  durationMinutes: 115
  mealSlots: [lunch, dinner]
  tags: [casserole]
  ingredients:
    - 200 g Rundkornreis
    - 300 ml Wasser
    - 700 ml fettarme Milch
    - 700 g Möhren
    - 3 Eier
    - 2 EL Zuckerrübensirup
    - 1/2 TL Salz
    - 1/4 TL Muskatnuss
    - 1 Prise weißer Pfeffer
    - 20 g Butter
    - 30 g gemahlene Mandeln
  steps:
    - Den Reis im Wasser 5 Minuten kochen, bis es fast aufgesogen ist. 500 ml Milch zugießen und bei kleiner Hitze unter gelegentlichem Rühren 25 Minuten zu einem Brei garen.
    - Inzwischen die Möhren schälen und fein raspeln. Den Backofen auf 175 °C Ober-/Unterhitze vorheizen und eine große Form mit etwas Butter fetten.
    - Die Möhren und die übrige kalte Milch in den Reis rühren. Dann die Eier, den Zuckerrübensirup, Salz, Muskatnuss und Pfeffer untermischen.
    - Die Masse einfüllen, mit den Mandeln bestreuen und die restliche Butter in Flöckchen daraufsetzen.
    - Etwa 65 Minuten backen, bis die Mitte fest und die Oberfläche goldbraun ist. Vor dem Servieren 10 Minuten stehen lassen.

- id: lanttulaatikko-steckruebenauflauf
  title: Lanttulaatikko – Steckrübenauflauf
  servings: 4
  durationMinutes: 130
  mealSlots: [lunch, dinner]
  tags: [casserole]
  ingredients:
    - 1300 g Steckrüben
    - 80 g Semmelbrösel
    - 150 ml Kochsahne
    - 3 EL Zuckerrübensirup
    - 1 TL Ingwerpulver
    - 1/4 TL Muskatnuss
    - 1/4 TL Zimt
    - 1/3 TL Salz
    - 3 Eier
    - 20 g Butter
    - 700 g festkochende Kartoffeln
  steps:
    - Die Steckrüben dick schälen, würfeln und knapp bedeckt 35 Minuten sehr weich kochen. Abgießen und mit 150 ml des Kochsuds fein stampfen.
    - Währenddessen 60 g Semmelbrösel in der Kochsahne quellen lassen. Den Backofen auf 170 °C Ober-/Unterhitze vorheizen.
    - Die eingeweichten Brösel mit Zuckerrübensirup, Ingwerpulver, Muskatnuss, Zimt und Salz unter das Mus rühren und zuletzt die Eier einarbeiten.
    - In eine mit etwas Butter gefettete Form streichen und mit einem Löffel ein Wellenmuster eindrücken. Die übrigen Brösel und die restliche Butter darauf verteilen und 70 Minuten backen, bis der Auflauf fest und karamellbraun ist.
    - Die Kartoffeln in der Schale 25 Minuten kochen und dazu reichen.

- id: islaendischer-plokkfiskur
  title: Isländischer Plokkfiskur
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 400 g festkochende Kartoffeln
    - 300 g Kabeljaufilet
    - 300 ml fettarme Milch
    - 1 Lorbeerblatt
    - 1 Zwiebel
    - 15 g Butter
    - 20 g Weizenmehl
    - 1/4 TL weißer Pfeffer
    - 1 Prise Salz
    - 1/2 Bund Schnittlauch
    - 70 g Roggenvollkornbrot
  steps:
    - Die Kartoffeln schälen, würfeln und 15 Minuten weich kochen.
    - Die Milch mit dem Lorbeerblatt bis kurz vor den Siedepunkt erhitzen. Das Kabeljaufilet darin zugedeckt 7 Minuten ziehen lassen, bis es blättrig zerfällt. Herausheben, auf Gräten prüfen und die Milch aufbewahren.
    - Die Zwiebel fein würfeln und in der Butter 5 Minuten glasig dünsten. Das Mehl einrühren, die Milch durch ein Sieb nach und nach zugießen und 5 Minuten dick einköcheln lassen.
    - Kartoffeln und Fisch zugeben, mit dem Stampfer nur grob zerdrücken und mit Pfeffer und Salz würzen.
    - Den Schnittlauch darüberschneiden und mit dem Roggenvollkornbrot essen.

- id: mulgipuder-kartoffel-graupen-stampf
  title: Mulgipuder – Kartoffel-Graupen-Stampf
  servings: 4
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 180 g Graupen
    - 1 kg mehligkochende Kartoffeln
    - 850 ml Wasser
    - 2/3 TL Salz
    - 3 Zwiebeln
    - 300 g Kräuterseitlinge
    - 5 EL Rapsöl
    - 1 TL geräuchertes Paprikapulver
    - 1/4 TL Pfeffer
    - 150 ml Haferdrink
    - 1/2 Bund Dill
  steps:
    - Die Graupen über Nacht einweichen und am nächsten Tag abspülen.
    - Die Kartoffeln schälen, vierteln und in einen schweren Topf legen. Die Graupen daraufstreuen, das Wasser und zwei Drittel des Salzes zugeben. Zugedeckt 60 Minuten leise köcheln lassen und nicht umrühren, damit die Graupen nicht ansetzen.
    - Zwiebeln und Kräuterseitlinge klein würfeln und im Rapsöl 15 Minuten kräftig braun braten. Mit Paprikapulver, Pfeffer und dem übrigen Salz würzen.
    - Den Haferdrink erhitzen, zu den weichen Kartoffeln und Graupen gießen und alles cremig stampfen.
    - In Schalen füllen, die Pilze samt Bratöl in eine Mulde in der Mitte geben und den gehackten Dill darüberstreuen.

- id: lettische-graue-erbsen-mit-zwiebeln
  title: Lettische graue Erbsen mit Zwiebeln
  servings: 4
  durationMinutes: 110
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 450 g graue Erbsen
    - 2 Lorbeerblätter
    - 4 Zwiebeln
    - 6 EL Rapsöl
    - 2 TL geräuchertes Paprikapulver
    - 2/3 TL Salz
    - 1/2 TL Pfeffer
    - 1 Gurke
    - 1/2 Bund Dill
    - 1 EL Zitronensaft
  steps:
    - Die getrockneten Erbsen über Nacht mindestens 12 Stunden einweichen.
    - Abgießen, frisch aufsetzen, sodass sie gut bedeckt sind, und 10 Minuten sprudelnd kochen. Die Lorbeerblätter zugeben und zugedeckt 80 bis 90 Minuten köcheln lassen, bis die Erbsen innen mehlig weich sind.
    - Die Zwiebeln würfeln und im Rapsöl bei mittlerer Hitze 20 Minuten tief goldbraun braten. Neben dem Herd das Paprikapulver und den Pfeffer einrühren.
    - Die Erbsen abgießen und mit einer Kelle Kochsud und dem Salz 3 Minuten in den Zwiebeln schwenken.
    - Die Gurke in Scheiben schneiden, mit dem gehackten Dill und dem Zitronensaft mischen und zu den heißen Erbsen reichen.

- id: nordischer-roggensalat-mit-aepfeln
  title: Nordischer Roggensalat mit Äpfeln
  servings: 2
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 140 g Roggenkörner
    - 120 g Grünkohl
    - 2 EL Rapsöl
    - 2 EL Apfelessig
    - 1 TL körniger Senf
    - 2 TL Ahornsirup
    - 1/4 TL Salz
    - 30 g Haselnüsse
    - 2 kleine Äpfel
    - 1/2 rote Zwiebel
    - 20 g getrocknete Cranberrys
    - 1/2 Bund Dill
  steps:
    - Die Roggenkörner über Nacht einweichen. Abgießen und gut bedeckt 50 Minuten köcheln lassen, bis die ersten Körner aufplatzen.
    - Rapsöl, Essig, Senf, Ahornsirup und Salz verquirlen. Den abgetropften Roggen noch warm mit der Hälfte davon mischen und 15 Minuten abkühlen lassen.
    - Den Grünkohl von den Rippen streifen, fein schneiden und mit der übrigen Sauce 2 Minuten kneten, bis er dunkel und geschmeidig ist.
    - Die Haselnüsse trocken rösten und hacken. Die Äpfel in dünne Spalten und die Zwiebel in feine Streifen schneiden.
    - Alles mit den Cranberrys und dem gezupften Dill vermengen.

- id: hering-in-haferkruste
  title: Hering in Haferkruste
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 450 g Frühkartoffeln
    - 260 g frische Heringsfilets
    - 2 TL Senf
    - 1 EL Milch
    - 50 g Haferflocken
    - 2 Prisen Salz
    - 1 Prise Pfeffer
    - 2 EL Rapsöl
    - 80 g Brunnenkresse
    - 1/2 Zitrone
  steps:
    - Die Kartoffeln waschen und mit der Schale 20 Minuten kochen.
    - Die Heringsfilets trocken tupfen, größere Gräten ziehen und den Fisch mit Salz und Pfeffer würzen. Den Senf mit der Milch verrühren und beide Seiten damit bestreichen.
    - Die Haferflocken grob hacken und die Filets fest hineindrücken.
    - Im Rapsöl bei mittlerer Hitze zuerst auf der Fleischseite 3 Minuten, dann auf der Haut 2 bis 3 Minuten braten, bis die Kruste goldbraun und der Fisch nicht mehr glasig ist.
    - Die Brunnenkresse mit etwas Saft der Zitrone beträufeln und mit dem Fisch, den Kartoffeln und der übrigen Zitrone anrichten.
