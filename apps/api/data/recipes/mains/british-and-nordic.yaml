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
    - 240 g gekochte Kichererbsen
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
