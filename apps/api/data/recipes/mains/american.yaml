- id: chili-con-carne
  title: Chili con Carne
  servings: 4
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [american, soup, spicy]
  ingredients:
    - 2 Zwiebeln
    - 3 Knoblauchzehen
    - 2 rote Paprika
    - 2 EL Rapsöl
    - 400 g mageres Rinderhackfleisch
    - 2 EL Tomatenmark
    - 2 TL Kreuzkümmel
    - 2 TL geräuchertes Paprikapulver
    - 1/2 TL Cayennepfeffer
    - 1 TL Oregano
    - 800 g Dosentomaten
    - 600 ml Wasser
    - 1 TL Kakaopulver
    - 400 g gekochte Kidneybohnen
    - 1/4 TL Salz
    - 200 g Reis
  steps:
    - Zwiebeln, Knoblauch und Paprika würfeln. Das Hackfleisch im Rapsöl bei starker Hitze 6 Minuten krümelig und braun braten, dann das Gemüse 4 Minuten mitbraten.
    - Tomatenmark, Kreuzkümmel, Paprikapulver, Cayennepfeffer und Oregano 1 Minute anrösten.
    - Die Tomaten, 200 ml Wasser, das Kakaopulver und das Salz einrühren und halb zugedeckt 25 Minuten köcheln lassen.
    - Die Bohnen abspülen, zugeben und alles offen 15 Minuten weiterköcheln lassen, bis es dick und dunkelrot ist.
    - Währenddessen den Reis mit dem übrigen Wasser zugedeckt 18 Minuten garen und dazu servieren.

- id: suesskartoffel-chili-mit-schwarzen-bohnen
  title: Süßkartoffel-Chili mit schwarzen Bohnen
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [american, soup, spicy]
  ingredients:
    - 800 g Süßkartoffeln
    - 2 Zwiebeln
    - 3 Knoblauchzehen
    - 1 rote Paprika
    - 3 EL Olivenöl
    - 2 TL Kreuzkümmel
    - 1 TL Chipotle
    - 1/4 TL Zimt
    - 600 g Dosentomaten
    - 400 ml Wasser
    - 1/4 TL Salz
    - 480 g gekochte schwarze Bohnen
    - 2 EL Limettensaft
    - 1 Avocado
    - 1/2 Bund Koriander
  steps:
    - Die Süßkartoffeln schälen und 2 cm groß würfeln. Zwiebeln, Knoblauch und Paprika klein schneiden und im Olivenöl 5 Minuten anschwitzen.
    - Kreuzkümmel, gemahlenen Chipotle und Zimt kurz mitrösten. Süßkartoffeln, Tomaten, Wasser und Salz zugeben und zugedeckt 20 Minuten köcheln lassen.
    - Die Bohnen aus der Dose abspülen und 8 Minuten offen mitkochen. Einige weiche Würfel am Topfrand zerdrücken, damit der Eintopf bindet.
    - Mit dem Limettensaft abschmecken und mit der gewürfelten Avocado und dem gehackten Koriander servieren.

- id: tacos-al-pastor
  title: Tacos al Pastor
  servings: 4
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, spicy]
  ingredients:
    - 20 g milde getrocknete Chilischoten
    - 400 g Ananas
    - 3 Knoblauchzehen
    - 4 EL Limettensaft
    - 2 TL Paprikapulver
    - 1 TL Kreuzkümmel
    - 1 TL Oregano
    - 2/3 TL Salz
    - 500 g Schweinenacken
    - 240 g Masa Harina
    - 320 ml Wasser
    - 2 EL Rapsöl
    - 1 Zwiebel
    - 1 Bund Koriander
  steps:
    - Die Chilischoten, am besten Guajillo, entkernen, 5 Minuten weich kochen und abgießen. Mit 80 g Ananas, Knoblauch, 2 EL Limettensaft, Paprikapulver, Kreuzkümmel, Oregano und Salz glatt pürieren.
    - Den Schweinenacken in 5 mm dünne Scheiben schneiden, mit der Paste einreiben und 25 Minuten ziehen lassen.
    - Inzwischen die Masa Harina mit dem warmen Wasser verkneten. 16 Kugeln zwischen Backpapier dünn pressen, in zwei trockenen heißen Pfannen pro Seite 1 Minute backen und in ein Tuch schlagen.
    - Das Fleisch portionsweise im Rapsöl pro Seite 3 Minuten braten, bis es durchgegart und an den Rändern dunkel ist. Die übrige Ananas würfeln und im Bratsatz 3 Minuten bräunen.
    - Das Fleisch in Streifchen hacken und mit der Ananas auf die Fladen häufen. Zwiebel und Koriander fein schneiden, darüberstreuen und den restlichen Limettensaft daraufträufeln.

- id: fischtacos-mit-limettenkraut
  title: Fischtacos mit Limettenkraut
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 200 g Spitzkohl
    - 3 EL Limettensaft
    - 1/4 TL Salz
    - 1/2 Bund Koriander
    - 80 g Joghurt
    - 1/4 TL Chipotle
    - 300 g Kabeljaufilet
    - 1 TL Paprikapulver
    - 1/2 TL Kreuzkümmel
    - 20 g Maismehl
    - 2 EL Rapsöl
    - 6 glutenfreie Maistortillas
    - 1/2 Avocado
  steps:
    - Den Spitzkohl fein hobeln, mit 2 EL Limettensaft und der Hälfte des Salzes kurz kneten und den gehackten Koriander untermischen.
    - Den Joghurt mit dem gemahlenen Chipotle und dem übrigen Saft verrühren.
    - Das Kabeljaufilet in 6 Streifen schneiden. Maismehl, Paprikapulver, Kreuzkümmel und das restliche Salz mischen und den Fisch darin wenden.
    - Im Rapsöl pro Seite 2 bis 3 Minuten braten, bis er außen knusprig und innen weiß ist. Die Tortillas in einer zweiten, trockenen Pfanne je 30 Sekunden erwärmen.
    - Mit Kohl, Fisch und der Avocado in Spalten füllen und den Joghurt darüberlöffeln.

- id: haehnchen-fajitas
  title: Hähnchen-Fajitas
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 280 g Hähnchenbrust
    - 2 EL Limettensaft
    - 1 Knoblauchzehe
    - 1 TL Kreuzkümmel
    - 1 TL geräuchertes Paprikapulver
    - 1 Prise Cayennepfeffer
    - 1/4 TL Salz
    - 2 EL Rapsöl
    - 1 rote Paprika
    - 1 grüne Paprika
    - 1 Zwiebel
    - 4 kleine Weizentortillas
    - 60 g saure Sahne
  steps:
    - Die Hähnchenbrust in fingerbreite Streifen schneiden. Mit 1 EL Limettensaft, gepresstem Knoblauch, Kreuzkümmel, Paprikapulver, Cayennepfeffer und Salz mischen und 15 Minuten marinieren.
    - Beide Paprika und die Zwiebel in Streifen schneiden und in 1 EL Rapsöl bei starker Hitze 5 Minuten braten, bis sie dunkle Stellen, aber noch Biss haben. Herausnehmen.
    - Das Fleisch im übrigen Öl 6 Minuten bräunen, bis es innen ganz weiß ist. Das Gemüse zurückgeben und mit dem restlichen Saft ablöschen.
    - Die Tortillas kurz in einer trockenen Pfanne wärmen, am Tisch mit der Mischung und der sauren Sahne füllen und einrollen.

- id: enchiladas-mit-gemuese
  title: Enchiladas mit Gemüse
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, casserole]
  ingredients:
    - 2 Knoblauchzehen
    - 3 EL Rapsöl
    - 2 TL Chilipulver
    - 1 TL Kreuzkümmel
    - 1 TL Oregano
    - 500 g passierte Tomaten
    - 100 ml Wasser
    - 1/2 TL Salz
    - 1 Zwiebel
    - 1 Zucchini
    - 1 rote Paprika
    - 240 g gekochte schwarze Bohnen
    - 140 g Mais
    - 12 Maistortillas
    - 120 g Gouda
    - 1/2 Bund Koriander
  steps:
    - Den gehackten Knoblauch mit Chilipulver, Kreuzkümmel und Oregano in 1 EL Rapsöl anschwitzen. Tomaten, Wasser und die Hälfte des Salzes zugeben und 10 Minuten köcheln lassen.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Zwiebel, Zucchini und Paprika klein würfeln und in 1 EL Öl 7 Minuten braten. Bohnen und Mais abspülen und mit dem übrigen Salz und 4 EL Sauce untermischen.
    - Die Tortillas mit dem restlichen Öl bepinseln und in einer Pfanne je 20 Sekunden erhitzen, damit sie beim Rollen nicht brechen.
    - Etwas Sauce in einer Form verstreichen. Die Tortillas füllen, aufrollen und mit der Naht nach unten hineinlegen, übriges Gemüse daneben verteilen.
    - Mit der restlichen Sauce überziehen, den Gouda darüberreiben und 18 Minuten backen, bis der Käse Blasen wirft. Mit dem Koriander bestreuen.

- id: quesadillas-mit-mais-und-jalapenos
  title: Quesadillas mit Mais und Jalapeños
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, spicy]
  ingredients:
    - 160 g Mais
    - 2 Jalapeños
    - 2 Frühlingszwiebeln
    - 2 TL Rapsöl
    - 1/2 TL Kreuzkümmel
    - 90 g junger Gouda
    - 4 kleine Weizentortillas
    - 3 Tomaten
    - 4 Zweige Koriander
    - 1 EL Limettensaft
  steps:
    - Den Mais gut abtropfen lassen. Die Jalapeños und die Frühlingszwiebeln in feine Ringe schneiden und den Gouda raspeln.
    - Den Mais im Rapsöl 4 Minuten scharf anrösten. Jalapeños, Frühlingszwiebeln und Kreuzkümmel 1 Minute mitbraten.
    - Die Tortillas jeweils zur Hälfte mit Käse und der Mischung belegen, zuklappen und andrücken.
    - Je zwei in der ausgewischten Pfanne bei mittlerer Hitze pro Seite 2 bis 3 Minuten rösten, bis sie knusprig sind und der Käse geschmolzen ist.
    - Die Tomaten würfeln, mit dem gehackten Koriander und dem Limettensaft mischen und zu den in Ecken geschnittenen Fladen reichen.

- id: burrito-bowl-mit-korianderreis
  title: Burrito-Bowl mit Korianderreis
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 120 g Langkornreis
    - 290 ml Wasser
    - 1 rote Paprika
    - 1 rote Zwiebel
    - 1 EL Olivenöl
    - 200 g gekochte schwarze Bohnen
    - 1 TL Kreuzkümmel
    - 1 TL geräuchertes Paprikapulver
    - 2 Prisen Salz
    - 2 Tomaten
    - 80 g Mais
    - 3 EL Limettensaft
    - 1 Bund Koriander
    - 1 Avocado
    - 80 g Römersalat
  steps:
    - Den Reis mit 240 ml Wasser aufkochen und zugedeckt bei kleiner Hitze 16 Minuten garen.
    - Die Paprika und drei Viertel der Zwiebel in Streifen im Olivenöl 5 Minuten kräftig braten und herausnehmen.
    - Die Bohnen aus der Dose abspülen und in derselben Pfanne mit Kreuzkümmel, Paprikapulver, Salz und dem übrigen Wasser 4 Minuten sämig köcheln lassen.
    - Die Tomaten und die restliche Zwiebel würfeln und mit dem abgetropften Mais und 1 EL Limettensaft mischen. Den Koriander hacken und mit dem übrigen Saft unter den Reis heben.
    - Den Reis in zwei Schalen füllen und Bohnen, Paprika, Tomaten, die Avocado in Spalten und den Römersalat in Streifen nebeneinander darauf anrichten.

- id: tortillasuppe
  title: Tortillasuppe
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, soup, spicy]
  ingredients:
    - 500 g Tomaten
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 10 g milde getrocknete Chilischoten
    - 600 ml Wasser
    - 2 EL Rapsöl
    - 1/2 TL Kreuzkümmel
    - 1/2 TL Oregano
    - 1/3 TL Salz
    - 160 g gekochte schwarze Bohnen
    - 5 glutenfreie Maistortillas
    - 1/2 Avocado
    - 4 Zweige Koriander
    - 1 Limette
  steps:
    - Die Tomaten halbieren, die Zwiebel vierteln und beides mit dem geschälten Knoblauch in einer trockenen Pfanne 8 Minuten dunkel anrösten. Die entkernten Chilischoten nur die letzten 20 Sekunden mitrösten.
    - Alles mit einer zerrissenen Tortilla und 200 ml Wasser fein pürieren. In einem Topf in 1 TL Rapsöl 5 Minuten einkochen, bis das Püree nachdunkelt.
    - Das übrige Wasser, Kreuzkümmel, Oregano, Salz und die abgespülten Bohnen aus der Dose zugeben und 15 Minuten köcheln lassen.
    - Die restlichen Tortillas in schmale Streifen schneiden und im übrigen Öl 4 Minuten knusprig braten.
    - Die Suppe mit dem Saft der Limette abschmecken und erst im Teller mit den Streifen, der gewürfelten Avocado und dem Koriander bestreuen.

- id: tinga-tostadas
  title: Tinga-Tostadas
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, spicy]
  ingredients:
    - 260 g Hähnchenbrust
    - 1 Lorbeerblatt
    - 6 glutenfreie Maistortillas
    - 2 EL Rapsöl
    - 1 große Zwiebel
    - 350 g Tomaten
    - 2 Knoblauchzehen
    - 1 TL Chipotle
    - 1/2 TL Oregano
    - 1/4 TL Salz
    - 80 g Eisbergsalat
    - 1/2 Avocado
    - 1 EL Limettensaft
  steps:
    - Die Hähnchenbrust mit dem Lorbeerblatt knapp bedeckt 18 Minuten sieden lassen, bis sie durchgegart ist. Mit zwei Gabeln zerfasern und eine Kelle Sud aufheben.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Tortillas mit 1 EL Rapsöl bepinseln und 10 Minuten hart und knusprig backen, dabei einmal wenden.
    - Die Zwiebel in Streifen im übrigen Öl 8 Minuten goldgelb dünsten. Die Tomaten mit Knoblauch, gemahlenem Chipotle, Oregano und Salz pürieren, zugießen und 8 Minuten einkochen.
    - Das Fleisch und den Sud einrühren und 5 Minuten schmoren, bis kaum noch Flüssigkeit übrig ist.
    - Die Tortillas mit fein geschnittenem Eisbergsalat, dem Fleisch und der Avocado in Scheiben belegen und mit dem Limettensaft beträufeln.

- id: calabacitas
  title: Calabacitas
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 500 g Zucchini
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 1 Jalapeño
    - 2 Tomaten
    - 2 Maiskolben
    - 2 EL Olivenöl
    - 1/2 TL Oregano
    - 1/3 TL Salz
    - 30 g Kürbiskerne
    - 4 Zweige Koriander
    - 6 glutenfreie Maistortillas
  steps:
    - Die Zucchini und die Tomaten würfeln, Zwiebel, Knoblauch und Jalapeño fein hacken. Die Körner von den Maiskolben schneiden.
    - Die Zwiebel mit dem Mais im Olivenöl 5 Minuten anbraten. Zucchini, Knoblauch und Jalapeño zugeben und 4 Minuten weiterbraten.
    - Tomaten, Oregano und Salz untermischen und zugedeckt 7 Minuten schmoren, bis die Zucchini zart sind, aber nicht zerfallen.
    - In einer trockenen Pfanne erst die Kürbiskerne rösten, dann die Tortillas erwärmen.
    - Das Gemüse mit den Kernen und dem gehackten Koriander bestreuen und mit den Tortillas aufnehmen.

- id: picadillo
  title: Picadillo
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 500 g mageres Rinderhackfleisch
    - 2 EL Olivenöl
    - 1 Zwiebel
    - 1 grüne Paprika
    - 3 Knoblauchzehen
    - 300 g festkochende Kartoffeln
    - 2 Karotten
    - 2 TL Kreuzkümmel
    - 1 TL Oregano
    - 1/4 TL Zimt
    - 400 g Dosentomaten
    - 650 ml Wasser
    - 1/2 TL Salz
    - 60 g grüne Oliven
    - 220 g Reis
  steps:
    - Zwiebel, Paprika und Knoblauch hacken. Die Kartoffeln und die Karotten schälen und knapp 1 cm groß würfeln.
    - Das Hackfleisch im Olivenöl 6 Minuten krümelig bräunen. Das gesamte Gemüse mit Kreuzkümmel, Oregano und Zimt 5 Minuten mitbraten.
    - Die Tomaten, 200 ml Wasser und das Salz zugeben und zugedeckt 20 Minuten schmoren, bis die Kartoffeln weich sind.
    - Inzwischen den Reis im übrigen Wasser zugedeckt 18 Minuten ausquellen lassen.
    - Die Oliven in Ringen unter das Fleisch mischen, offen 3 Minuten einkochen und mit dem Reis anrichten.

- id: austernpilz-tacos-mit-ananassalsa
  title: Austernpilz-Tacos mit Ananassalsa
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 140 g Masa Harina
    - 190 ml Wasser
    - 1/3 TL Salz
    - 180 g Ananas
    - 4 Radieschen
    - 1/2 Jalapeño
    - 1/2 Bund Koriander
    - 2 EL Limettensaft
    - 300 g Austernpilze
    - 3 EL Rapsöl
    - 1 TL geräuchertes Paprikapulver
    - 1 TL Kreuzkümmel
    - 20 g Kürbiskerne
  steps:
    - Die Masa Harina mit dem warmen Wasser und der Hälfte des Salzes zu einem weichen Teig kneten und zugedeckt 10 Minuten quellen lassen.
    - Ananas, Radieschen und Jalapeño fein würfeln und mit dem gehackten Koriander und 1 EL Limettensaft vermengen.
    - Den Teig in 8 Kugeln teilen, zwischen Backpapier 2 mm dünn pressen und in einer trockenen heißen Pfanne pro Seite 1 Minute backen. In einem Tuch warm halten.
    - Die Austernpilze in Streifen reißen und im Rapsöl bei starker Hitze 8 Minuten braten, bis die Ränder kross sind. Kürbiskerne, Paprikapulver, Kreuzkümmel und das übrige Salz 1 Minute mitrösten und mit dem restlichen Saft ablöschen.
    - Die Pilze auf die Fladen verteilen und die Ananas daraufgeben.

- id: enfrijoladas
  title: Enfrijoladas
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 1 rote Zwiebel
    - 2 EL Limettensaft
    - 2 Knoblauchzehen
    - 2 EL Rapsöl
    - 1/2 TL Kreuzkümmel
    - 1/2 TL Chipotle
    - 320 g gekochte schwarze Bohnen
    - 280 ml Wasser
    - 1 Prise Salz
    - 8 glutenfreie Maistortillas
    - 1/2 Avocado
    - 4 Radieschen
    - 4 Zweige Koriander
  steps:
    - Ein Drittel der Zwiebel in feine Ringe schneiden und im Limettensaft ziehen lassen. Den Rest mit dem Knoblauch hacken und in 1 EL Rapsöl 5 Minuten bräunen.
    - Kreuzkümmel, gemahlenen Chipotle, die abgespülten Bohnen aus der Dose, Wasser und Salz zugeben und 8 Minuten köcheln lassen. Zu einer glatten, gießfähigen Sauce pürieren.
    - Die Tortillas im übrigen Öl pro Seite 15 Sekunden erhitzen, sodass sie weich bleiben.
    - Einzeln durch die heiße Sauce ziehen, zu Vierteln falten und auf Teller legen. Die restliche Sauce darübergießen.
    - Mit der eingelegten Zwiebel, der Avocado und den Radieschen in Scheiben sowie dem Koriander belegen.

- id: arroz-verde-mit-kuerbiskernen
  title: Arroz Verde mit Kürbiskernen
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 160 g Langkornreis
    - 80 g Spinat
    - 1 Bund Koriander
    - 1/2 Bund Schnittlauch
    - 1 grüne Paprika
    - 1/2 Jalapeño
    - 280 ml Wasser
    - 1/3 TL Salz
    - 2 EL Knoblauchöl
    - 45 g Kürbiskerne
    - 1/2 TL Kreuzkümmel
    - 6 Radieschen
    - 1 Limette
  steps:
    - Den Reis waschen und gut abtropfen lassen. Spinat, Koriander, Schnittlauch, die halbe Paprika und die Jalapeño mit dem Wasser und dem Salz fein pürieren.
    - Die übrige Paprika würfeln und mit dem Reis im Knoblauchöl 4 Minuten rösten, bis die Körner kreideweiß werden.
    - Das grüne Püree zugießen, aufkochen und zugedeckt bei kleinster Hitze 17 Minuten garen. Danach 10 Minuten geschlossen ruhen lassen.
    - Die Kürbiskerne mit dem Kreuzkümmel in einer trockenen Pfanne rösten, bis sie sich aufblähen.
    - Den Reis auflockern, mit den Kernen und den gehobelten Radieschen bestreuen und die Limette darüber auspressen.

- id: nacho-auflauf
  title: Nacho-Auflauf
  servings: 4
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, casserole, spicy]
  ingredients:
    - 1 Zwiebel
    - 2 rote Paprika
    - 1 EL Rapsöl
    - 1 TL Kreuzkümmel
    - 1 TL geräuchertes Paprikapulver
    - 400 g Dosentomaten
    - 400 g gekochte Kidneybohnen
    - 140 g Mais
    - 180 g glutenfreie Tortillachips
    - 110 g Cheddar
    - 2 Jalapeños
    - 100 g saure Sahne
    - 2 Frühlingszwiebeln
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Zwiebel und Paprika würfeln und im Rapsöl 5 Minuten braten, dann Kreuzkümmel und Paprikapulver darüberstreuen.
    - Bohnen und Mais abspülen und mit den Tomaten zugeben. Offen 10 Minuten einkochen, bis die Masse fast trocken ist, sonst weichen die Chips durch.
    - Die Tortillachips in einer weiten Form in zwei Lagen abwechselnd mit den Bohnen und dem geriebenen Cheddar schichten. Die Jalapeños in Ringen obenauf legen.
    - 10 Minuten backen, bis der Käse zerlaufen ist. Mit Klecksen von saurer Sahne und den geschnittenen Frühlingszwiebeln sofort servieren.

- id: rumpsteak-mit-chimichurri
  title: Rumpsteak mit Chimichurri
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 4 EL Olivenöl
    - 1/3 TL Salz
    - 1 Bund Petersilie
    - 1 Knoblauchzehe
    - 1 Schalotte
    - 1 TL Oregano
    - 1/2 TL Chiliflocken
    - 2 EL Zitronensaft
    - 340 g Rumpsteak
    - 200 g Kirschtomaten
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Kartoffeln würfeln, mit 1 EL Olivenöl und einem Drittel des Salzes mischen und 30 Minuten rösten. Die Kirschtomaten für die letzten 8 Minuten dazulegen.
    - Petersilie, Knoblauch und Schalotte mit dem Messer fein hacken. Mit Oregano, Chiliflocken, Zitronensaft, gut 2 EL Öl und dem zweiten Drittel des Salzes verrühren.
    - Das Rumpsteak in zwei Scheiben trocken tupfen, den Fettrand einschneiden und das Fleisch mit dem restlichen Öl und Salz einreiben.
    - In einer sehr heißen Pfanne 1 Minute auf dem Fettrand und dann pro Seite 2 bis 3 Minuten braten, bis es im Kern 54 °C hat. 5 Minuten ruhen lassen.
    - Aufschneiden, die Kräuter darüberlöffeln und mit den Kartoffeln und Tomaten servieren.

- id: lomo-saltado
  title: Lomo Saltado
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 300 g festkochende Kartoffeln
    - 3 EL Rapsöl
    - 80 g Reis
    - 160 ml Wasser
    - 260 g Rinderhüfte
    - 1/2 TL Kreuzkümmel
    - 1/4 TL Pfeffer
    - 1 rote Zwiebel
    - 2 Tomaten
    - 1 Chilischote
    - 2 Knoblauchzehen
    - 2 EL Sojasauce
    - 1 EL Rotweinessig
    - 4 Zweige Koriander
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Kartoffeln in Stäbchen schneiden, abtrocknen und mit 1 EL Rapsöl 30 Minuten goldbraun backen. Den Reis im Wasser zugedeckt 18 Minuten garen.
    - Die Rinderhüfte in fingerdicke Streifen schneiden und mit Kreuzkümmel und Pfeffer würzen. Zwiebel und Tomaten in Spalten, die Chilischote in Streifen schneiden und den Knoblauch hacken.
    - Das Fleisch in zwei Portionen im sehr heißen Wok in 1 EL Öl je 2 Minuten scharf anbraten und herausnehmen.
    - Die Zwiebel im übrigen Öl 2 Minuten schwenken, dann Tomaten, Chilischote und Knoblauch 1 Minute mitbraten. Sojasauce und Essig angießen und das Fleisch samt Saft zurückgeben.
    - Die Kartoffeln und den gehackten Koriander nur kurz unterheben und sofort mit dem Reis servieren.

- id: garnelen-ceviche
  title: Garnelen-Ceviche
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, salad]
  ingredients:
    - 300 g Garnelen
    - 1 rote Zwiebel
    - 1 Jalapeño
    - 80 ml Limettensaft
    - 60 ml Orangensaft
    - 1/4 TL Salz
    - 6 glutenfreie Maistortillas
    - 1 EL Olivenöl
    - 2 Tomaten
    - 150 g Gurke
    - 1 Avocado
    - 1/2 Bund Koriander
  steps:
    - Die geschälten, entdarmten Garnelen 2 bis 3 Minuten sieden lassen, bis sie rosa und durchgegart sind. Eiskalt abschrecken und in Stücke schneiden.
    - Die Zwiebel in hauchdünne Streifen und die Jalapeño in Würfelchen schneiden. Mit Garnelen, Limettensaft, Orangensaft und Salz mischen und 20 Minuten im Kühlschrank marinieren.
    - Inzwischen die Tortillas mit dem Olivenöl bestreichen, vierteln und im vorgeheizten Backofen bei 200 °C Ober-/Unterhitze 9 Minuten knusprig backen.
    - Tomaten, Gurke und Avocado würfeln und mit dem gehackten Koriander unter die Garnelen heben. Kalt mit den Tortillas zum Aufschaufeln servieren.

- id: causa-peruanische-kartoffelterrine
  title: Causa – peruanische Kartoffelterrine
  servings: 4
  durationMinutes: 130
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 1100 g mehligkochende Kartoffeln
    - 1 gelbe Paprika
    - 1 Chilischote
    - 1 Knoblauchzehe
    - 5 EL Olivenöl
    - 1/2 TL Kurkuma
    - 6 EL Limettensaft
    - 2/3 TL Salz
    - 2 Karotten
    - 200 g Erbsen
    - 2 Avocados
    - 1/2 rote Zwiebel
    - 2 Tomaten
    - 20 g schwarze Oliven
  steps:
    - Die Kartoffeln in der Schale 25 Minuten kochen, pellen, zweimal durch die Presse drücken und abkühlen lassen.
    - Paprika, Chilischote und Knoblauch klein schneiden und im Olivenöl zugedeckt 12 Minuten weich dünsten. Mit Kurkuma, 4 EL Limettensaft und drei Vierteln des Salzes pürieren und unter die Kartoffeln kneten.
    - Die Karotten fein würfeln, mit den Erbsen 5 Minuten kochen und abschrecken. Eine Avocado mit dem übrigen Saft und Salz zerdrücken und mit dem Gemüse und der gehackten Zwiebel mischen.
    - Eine Kastenform mit Folie auslegen. Die Hälfte der Kartoffeln hineindrücken, die zweite Avocado in Scheiben und das Gemüse darauf verteilen und mit den übrigen Kartoffeln abschließen. 1 Stunde kühlen.
    - Stürzen, mit den gewürfelten Tomaten und den Oliven garnieren und mit einem nassen Messer in dicke Scheiben schneiden.

- id: empanadas-mit-kuerbisfuellung
  title: Empanadas mit Kürbisfüllung
  servings: 4
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 320 g Weizenmehl
    - 3/4 TL Salz
    - 80 ml Olivenöl
    - 140 ml Wasser
    - 500 g Hokkaidokürbis
    - 2 Zwiebeln
    - 1 TL Kreuzkümmel
    - 2 TL Paprikapulver
    - 1/2 TL Chiliflocken
    - 140 g Mais
    - 2 EL Haferdrink
    - 500 g Tomaten
    - 1 EL Rotweinessig
    - 1 TL Oregano
  steps:
    - Das Mehl mit der Hälfte des Salzes, 55 ml Olivenöl und dem lauwarmen Wasser 5 Minuten glatt kneten und zugedeckt 40 Minuten ruhen lassen.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Den entkernten Kürbis und die Zwiebeln 1 cm groß würfeln, mit 15 ml Öl, Kreuzkümmel, Paprikapulver, Chiliflocken und dem übrigen Salz mischen und 22 Minuten weich rösten.
    - Das Gemüse grob zerdrücken, den abgetropften Mais untermengen und die Füllung abkühlen lassen.
    - Den Teig in 12 Stücke teilen und zu Kreisen von 13 cm ausrollen. Füllen, zusammenklappen und die angefeuchteten Ränder mit einer Gabel verschließen.
    - Mit dem Haferdrink bestreichen und auf Backpapier 25 Minuten goldgelb backen.
    - Die Tomaten aufschneiden, mit Essig, Oregano und dem restlichen Öl anmachen und dazu servieren.

- id: jerk-haehnchen-mit-kokosreis
  title: Jerk-Hähnchen mit Kokosreis
  servings: 4
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, spicy]
  ingredients:
    - 4 Frühlingszwiebeln
    - 1 Habanero
    - 3 Knoblauchzehen
    - 20 g Ingwer
    - 6 Zweige Thymian
    - 3 TL Piment
    - 1/2 TL Zimt
    - 1 EL brauner Zucker
    - 4 EL Limettensaft
    - 1/3 TL Salz
    - 8 Hähnchenunterkeulen
    - 240 g Langkornreis
    - 150 ml Kokosmilch
    - 330 ml Wasser
    - 150 g gekochte Kidneybohnen
    - 1 Gurke
  steps:
    - Am Vorabend die Habanero mit Handschuhen entkernen. Mit Frühlingszwiebeln, Knoblauch, Ingwer, den Blättchen von 4 Zweigen Thymian, Piment, Zimt, Zucker, 3 EL Limettensaft und dem Salz pürieren.
    - Die Hähnchenunterkeulen mehrmals tief einschneiden, mit der Paste einreiben und zugedeckt über Nacht kühlen.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Keulen auf einem Blech 40 bis 45 Minuten braten und einmal wenden, bis sie dunkelbraun sind und am Knochen mindestens 75 °C haben.
    - Den gewaschenen Reis mit Kokosmilch, Wasser, den abgespülten Bohnen und dem übrigen Thymian aufkochen. Zugedeckt 18 Minuten bei kleinster Hitze garen und 5 Minuten nachquellen lassen.
    - Die Gurke in Scheiben mit dem restlichen Limettensaft beträufeln und mit den Keulen und dem Reis anrichten.

- id: pupusas-mit-curtido
  title: Pupusas mit Curtido
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 200 g Weißkohl
    - 1 Karotte
    - 1 Zwiebel
    - 3 EL Limettensaft
    - 1 TL Oregano
    - 1/4 TL Chiliflocken
    - 1/2 TL Salz
    - 2 EL Rapsöl
    - 180 g gekochte Kidneybohnen
    - 1/2 TL Kreuzkümmel
    - 170 g Masa Harina
    - 270 ml Wasser
  steps:
    - Den Weißkohl fein hobeln, 1 Minute überbrühen und abtropfen lassen. Mit der geraspelten Karotte, der halben Zwiebel in Streifen, Limettensaft, Oregano, Chiliflocken und der Hälfte des Salzes mischen und bis zum Essen ziehen lassen.
    - Die übrige Zwiebel würfeln und in 1 EL Rapsöl dunkelgolden braten. Die abgespülten Bohnen, den Kreuzkümmel und 30 ml Wasser zugeben, fein zerstampfen und 4 Minuten zu einer festen Paste einkochen.
    - Die Masa Harina mit dem restlichen Salz und dem übrigen warmen Wasser zu einem weichen Teig kneten, der am Rand nicht reißt. 10 Minuten quellen lassen.
    - Mit feuchten Händen 6 Kugeln formen, zu Schälchen drücken und mit den Bohnen füllen. Verschließen und zu 1 cm dicken Fladen klopfen.
    - Im restlichen Öl bei mittlerer Hitze pro Seite 4 bis 5 Minuten backen, bis sie braune Flecken bekommen und sich leicht wölben. Mit dem Kohl belegt essen.

- id: spareribs-aus-dem-ofen
  title: Spareribs aus dem Ofen
  servings: 4
  durationMinutes: 210
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 1100 g Schweinerippchen
    - 1 EL geräuchertes Paprikapulver
    - 1 TL Knoblauchpulver
    - 1/2 TL Pfeffer
    - 3/4 TL Salz
    - 150 ml Apfelsaft
    - 80 g Ketchup
    - 1 EL Honig
    - 2 TL Senf
    - 4 EL Apfelessig
    - 400 g Spitzkohl
    - 100 g Joghurt
    - 4 Maiskolben
  steps:
    - Den Backofen auf 150 °C Ober-/Unterhitze vorheizen. Die Silberhaut von den Schweinerippchen abziehen und das Fleisch mit Paprikapulver, Knoblauchpulver, Pfeffer und 1/2 TL Salz einreiben.
    - Mit dem Apfelsaft in einen Bräter legen und dicht verschlossen etwa 160 Minuten garen, bis sich das Fleisch von den Knochenenden zurückzieht.
    - Den Spitzkohl hobeln, mit dem übrigen Salz kneten und mit dem Joghurt und 2 EL Essig anmachen.
    - Den Bratensaft entfetten und mit Ketchup, Honig, Senf und dem restlichen Essig 8 Minuten sirupartig einkochen.
    - Die Rippchen auf ein Blech legen und bei 220 °C Ober-/Unterhitze 12 bis 15 Minuten glasieren, dabei zweimal mit der Sauce bestreichen.
    - Währenddessen die Maiskolben 10 Minuten kochen. Die Rippchen zwischen den Knochen teilen und mit Mais und Kohl servieren.

- id: jambalaya
  title: Jambalaya
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [american, spicy]
  ingredients:
    - 100 g glutenfreie Chorizo
    - 300 g Hähnchenbrust
    - 2 EL Rapsöl
    - 1 Zwiebel
    - 2 Stangen Staudensellerie
    - 2 grüne Paprika
    - 3 Knoblauchzehen
    - 2 TL Paprikapulver
    - 1 TL getrockneter Thymian
    - 1/2 TL Cayennepfeffer
    - 280 g Langkornreis
    - 400 g Dosentomaten
    - 520 ml Wasser
    - 2 Lorbeerblätter
    - 1/2 TL Salz
    - 200 g Garnelen
  steps:
    - Die Chorizo in Scheiben und die Hähnchenbrust in Würfel schneiden. Beides in einem weiten Topf im Rapsöl 5 Minuten bräunen und herausheben.
    - Zwiebel, Sellerie und Paprika würfeln und im roten Bratfett 6 Minuten dünsten. Den gehackten Knoblauch, Paprikapulver, Thymian, Cayennepfeffer und den Reis 1 Minute mitrösten.
    - Tomaten, Wasser, Lorbeerblätter und Salz einrühren, Fleisch und Wurst zurückgeben und aufkochen. Zugedeckt bei kleiner Hitze 20 Minuten garen.
    - Die geschälten Garnelen in den Reis drücken und zugedeckt 5 Minuten weitergaren, bis sie rosa und fest sind und der Reis weich ist.
    - Neben dem Herd 5 Minuten ruhen lassen, den Lorbeer entfernen und alles mit einer Gabel auflockern.

- id: caesar-salad-mit-haehnchen
  title: Caesar Salad mit Hähnchen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [american, salad]
  ingredients:
    - 100 g Ciabatta
    - 2 EL Olivenöl
    - 280 g Hähnchenbrust
    - 1/4 TL Pfeffer
    - 3 Sardellenfilets
    - 1 Knoblauchzehe
    - 1 EL Mayonnaise
    - 80 g Joghurt
    - 1 TL Dijonsenf
    - 1 TL Worcestersauce
    - 2 EL Zitronensaft
    - 30 g Parmesan
    - 350 g Römersalat
  steps:
    - Das Ciabatta würfeln, in 1 EL Olivenöl 5 Minuten rundum knusprig rösten und aus der Pfanne nehmen.
    - Die Hähnchenbrust waagerecht halbieren, mit dem Pfeffer würzen und im übrigen Öl pro Seite 4 bis 5 Minuten braten, bis sie innen nicht mehr rosa ist.
    - Die Sardellenfilets mit dem Knoblauch zu einer Paste zerdrücken. Mit Mayonnaise, Joghurt, Senf, Worcestersauce und Zitronensaft verrühren und die Hälfte des Parmesans hineinreiben.
    - Den Römersalat in große Stücke zupfen, waschen, trocken schleudern und mit der Sauce und den Brotwürfeln mischen.
    - Das Fleisch in Scheiben darauflegen und den restlichen Parmesan darüberhobeln.

- id: cobb-salat
  title: Cobb-Salat
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [american, salad]
  ingredients:
    - 2 Eier
    - 40 g Bacon
    - 220 g Hähnchenbrust
    - 1/4 TL Pfeffer
    - 2 EL Rotweinessig
    - 1 TL Dijonsenf
    - 1 TL Honig
    - 4 TL Olivenöl
    - 1 Römersalat
    - 2 Tomaten
    - 1 Avocado
    - 40 g Roquefort
    - 1/2 Bund Schnittlauch
  steps:
    - Die Eier 10 Minuten kochen, abschrecken und pellen. Den Bacon ohne Fett knusprig braten und auf Küchenpapier legen.
    - Die Hähnchenbrust flach halbieren, mit dem Pfeffer bestreuen und im ausgelassenen Fett pro Seite 5 Minuten durchbraten. Lauwarm abkühlen lassen.
    - Essig, Senf, Honig und Olivenöl cremig schlagen. Den Römersalat klein schneiden, mit der Hälfte der Sauce mischen und auf einer Platte ausbreiten.
    - Fleisch, Eier, Tomaten und Avocado gleich groß würfeln, Bacon und Roquefort zerbröckeln und alles in Reihen nebeneinander auf den Salat legen.
    - Mit der übrigen Sauce beträufeln und den Schnittlauch darüberschneiden.

- id: succotash
  title: Succotash
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 3 Maiskolben
    - 300 g festkochende Kartoffeln
    - 1 Zwiebel
    - 1 rote Paprika
    - 1 Knoblauchzehe
    - 3 EL Olivenöl
    - 240 g gekochte Limabohnen
    - 150 g Kirschtomaten
    - 80 ml Wasser
    - 1/2 TL geräuchertes Paprikapulver
    - 2 Prisen Salz
    - 1 EL Zitronensaft
    - 4 Zweige Basilikum
  steps:
    - Die Körner von den Maiskolben schneiden und den milchigen Saft mit dem Messerrücken dazuschaben. Die geschälten Kartoffeln, die Zwiebel und die Paprika 1 cm groß würfeln.
    - Die Kartoffeln im Olivenöl 8 Minuten anbraten. Zwiebel, Paprika, Mais und den gehackten Knoblauch 5 Minuten mitbraten.
    - Die Limabohnen aus der Dose abspülen und mit Wasser, Paprikapulver und Salz zugeben. Zugedeckt 6 Minuten dünsten, bis die Kartoffeln weich sind.
    - Die halbierten Kirschtomaten nur kurz darin warm werden lassen. Mit dem Zitronensaft abschmecken und das Basilikum darüberzupfen.

- id: buttermilchhaehnchen-in-cornflakeskruste
  title: Buttermilchhähnchen in Cornflakeskruste
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 300 g Hähnchenbrust
    - 150 ml Buttermilch
    - 1 Knoblauchzehe
    - 1 TL Paprikapulver
    - 1 Prise Cayennepfeffer
    - 1/3 TL Salz
    - 350 g Süßkartoffeln
    - 2 EL Rapsöl
    - 70 g Cornflakes
    - 200 g Spitzkohl
    - 80 g Joghurt
    - 1 EL Apfelessig
  steps:
    - Die Hähnchenbrust in 6 breite Streifen schneiden. Mit Buttermilch, gepresstem Knoblauch, Paprikapulver, Cayennepfeffer und zwei Dritteln des Salzes über Nacht im Kühlschrank marinieren.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Süßkartoffeln in Spalten mit 1 EL Rapsöl auf einer Blechhälfte verteilen und 12 Minuten vorbacken.
    - Die ungesüßten Cornflakes grob zerdrücken und mit dem übrigen Öl mischen. Das Fleisch nur kurz abtropfen lassen und fest hineindrücken.
    - Auf die freie Blechhälfte legen und 18 bis 20 Minuten backen, bis die Kruste goldbraun ist und das Fleisch im Kern 74 °C hat.
    - Den Spitzkohl fein schneiden, mit Joghurt, Essig und dem restlichen Salz mischen und dazu reichen.

- id: poke-bowl-mit-thunfisch
  title: Poke-Bowl mit Thunfisch
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 140 g Sushireis
    - 190 ml Wasser
    - 1 EL Reisessig
    - 100 g Edamame
    - 220 g rohes Thunfischsteak
    - 2 Frühlingszwiebeln
    - 10 g Ingwer
    - 25 ml Sojasauce
    - 2 TL Sesamöl
    - 150 g Gurke
    - 1/2 Avocado
    - 1/2 Blatt Nori
    - 2 TL Sesam
  steps:
    - Den Reis gründlich waschen und mit dem Wasser zugedeckt 13 Minuten bei kleiner Hitze garen. 10 Minuten ruhen lassen, den Reisessig unterheben und lauwarm ausdampfen lassen.
    - Die ausgelösten Edamame 5 Minuten kochen und abschrecken.
    - Den gut gekühlten Thunfisch, der ausdrücklich zum Rohverzehr geeignet sein muss, 1,5 cm groß würfeln. Mit den Frühlingszwiebeln in Ringen, geriebenem Ingwer, Sojasauce und Sesamöl 10 Minuten im Kühlschrank marinieren.
    - Gurke und Avocado in Scheiben schneiden und mit den Edamame und dem Fisch samt Saft auf dem Reis anrichten.
    - Das Nori in Streifchen darüberschneiden, mit dem Sesam bestreuen und sofort essen.

- id: broetchen-mit-rauchigem-linsenragout
  title: Brötchen mit rauchigem Linsenragout
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 110 g braune Linsen
    - 380 ml Wasser
    - 1 Zwiebel
    - 1 grüne Paprika
    - 1 Knoblauchzehe
    - 2 EL Rapsöl
    - 2 TL geräuchertes Paprikapulver
    - 200 g passierte Tomaten
    - 1 EL Ahornsirup
    - 1 EL Sojasauce
    - 1 TL Senf
    - 2 EL Apfelessig
    - 150 g Spitzkohl
    - 2 vegane Burgerbrötchen
  steps:
    - Die Linsen abspülen und im Wasser zugedeckt 25 bis 30 Minuten weich kochen.
    - Währenddessen Zwiebel, Paprika und Knoblauch fein würfeln und im Rapsöl 7 Minuten braten. Das Paprikapulver einrühren, dann Tomaten, Ahornsirup, Sojasauce, Senf und 1 EL Essig zugeben.
    - Die Linsen samt der restlichen Flüssigkeit untermischen und offen 10 Minuten einkochen, bis die Masse auf dem Löffel stehen bleibt.
    - Den Spitzkohl in feine Streifen schneiden und mit dem übrigen Essig durchkneten.
    - Die Brötchen halbieren und toasten. Die Linsen üppig auf die Unterseiten häufen, den Kohl daraufgeben und die Deckel auflegen.

- id: sopa-seca-de-fideo
  title: Sopa seca de fideo
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, pasta]
  ingredients:
    - 450 g Tomaten
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 1/2 TL Chipotle
    - 1/2 TL Oregano
    - 1/3 TL Salz
    - 180 g Spaghetti ohne Ei
    - 2 EL Rapsöl
    - 280 ml Wasser
    - 1/2 Avocado
    - 20 g Kürbiskerne
    - 4 Zweige Koriander
    - 1/2 Limette
  steps:
    - Die Tomaten mit Zwiebel, Knoblauch, gemahlenem Chipotle, Oregano und Salz glatt pürieren.
    - Die möglichst dünnen Spaghetti in 3 cm lange Stücke brechen und im Rapsöl bei mittlerer Hitze 4 Minuten unter ständigem Rühren nussbraun rösten.
    - Das Püree zugießen und 3 Minuten einkochen. Das Wasser einrühren und zugedeckt bei kleiner Hitze 12 Minuten garen, bis die Spaghetti weich sind und die Flüssigkeit aufgesogen haben. Zwischendurch umrühren.
    - 5 Minuten ruhen lassen. Mit der Avocado in Spalten, den Kürbiskernen und dem Koriander belegen und die Limette darüber ausdrücken.

- id: camarones-a-la-diabla
  title: Camarones a la diabla
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, spicy]
  ingredients:
    - 15 g milde getrocknete Chilischoten
    - 3 Tomaten
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 430 ml Wasser
    - 1 TL Chiliflocken
    - 1/2 TL Chipotle
    - 3 EL Orangensaft
    - 1/3 TL Salz
    - 140 g Reis
    - 320 g Garnelen
    - 2 EL Olivenöl
    - 1/2 Gurke
  steps:
    - Die Chilischoten, am besten Guajillo, entkernen. Mit den geviertelten Tomaten, der halben Zwiebel und dem Knoblauch in 150 ml Wasser zugedeckt 12 Minuten weich kochen.
    - Alles mit Chiliflocken, gemahlenem Chipotle, Orangensaft und Salz pürieren und durch ein Sieb streichen. Den Reis im übrigen Wasser zugedeckt 18 Minuten garen.
    - Die geschälten Garnelen trocken tupfen, im Olivenöl pro Seite 1 Minute scharf anbraten und herausnehmen.
    - Die restliche Zwiebel in Streifen 3 Minuten in der Pfanne braten, die Sauce zugießen und 7 Minuten dick einkochen. Die Garnelen darin 2 Minuten gar ziehen lassen, bis sie nicht mehr glasig sind.
    - Mit dem Reis und der in Scheiben geschnittenen Gurke servieren, die die Schärfe mildert.

- id: papa-a-la-huancaina
  title: Papa a la Huancaína
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, spicy]
  ingredients:
    - 550 g festkochende Kartoffeln
    - 2 Eier
    - 1/2 gelbe Paprika
    - 1 Chilischote
    - 1/2 Zwiebel
    - 1 Knoblauchzehe
    - 1 EL Rapsöl
    - 1 Prise Kurkuma
    - 80 g Queso fresco
    - 80 ml Kondensmilch
    - 15 g Cracker
    - 2 TL Limettensaft
    - 6 Salatblätter
    - 20 g schwarze Oliven
  steps:
    - Die Kartoffeln in der Schale etwa 22 Minuten und die Eier 10 Minuten kochen. Beides pellen und lauwarm abkühlen lassen.
    - Die Paprika, die entkernte Chilischote, die Zwiebel und den Knoblauch klein schneiden und mit der Kurkuma im Rapsöl 8 Minuten weich dünsten, ohne sie zu bräunen.
    - Mit dem Queso fresco, der ungesüßten Kondensmilch und dem Limettensaft mixen. Die Cracker nach und nach mitpürieren, bis die Sauce dick vom Löffel fließt.
    - Die Salatblätter auf Teller legen, die Kartoffeln in dicken Scheiben daraufsetzen und mit der Sauce überziehen. Die Eier vierteln und mit den Oliven darauf verteilen.

- id: solterito-andensalat-mit-dicken-bohnen
  title: Solterito – Andensalat mit dicken Bohnen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, salad]
  ingredients:
    - 350 g festkochende Kartoffeln
    - 2 Maiskolben
    - 300 g dicke Bohnen
    - 1 rote Zwiebel
    - 1/2 rote Chilischote
    - 3 EL Limettensaft
    - 3 EL Olivenöl
    - 1/4 TL Salz
    - 2 Tomaten
    - 20 g schwarze Oliven
    - 1/2 Bund Petersilie
  steps:
    - Die Kartoffeln schälen, 1,5 cm groß würfeln und 10 bis 12 Minuten kochen. Die Körner von den Maiskolben schneiden und die letzten 4 Minuten mitgaren. Abgießen und abkühlen lassen.
    - Die frischen oder tiefgekühlten Bohnen 8 Minuten kochen, abschrecken und aus den Häutchen drücken.
    - Die Zwiebel und die Chilischote fein würfeln und mit Limettensaft, Olivenöl und Salz verrühren.
    - Die Tomaten entkernen und würfeln, die Oliven in Ringe schneiden und die Petersilie hacken.
    - Alles in einer Schüssel mischen und vor dem Servieren 10 Minuten durchziehen lassen.

- id: palmherzen-ceviche-mit-suesskartoffel
  title: Palmherzen-Ceviche mit Süßkartoffel
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, salad]
  ingredients:
    - 450 g Süßkartoffeln
    - 1 Maiskolben
    - 1 rote Zwiebel
    - 220 g Palmherzen
    - 70 ml Limettensaft
    - 10 g Ingwer
    - 1/2 Knoblauchzehe
    - 1 EL Olivenöl
    - 3 EL Wasser
    - 1 rote Chilischote
    - 1 Avocado
    - 1/2 Bund Koriander
  steps:
    - Die Süßkartoffeln schälen, in 2 cm dicke Scheiben schneiden und mit dem Maiskolben 12 bis 15 Minuten weich kochen. Abkühlen lassen und die Körner vom Kolben schneiden.
    - Die Zwiebel in feinste Streifen schneiden und kalt abspülen, damit sie milder wird. Die Palmherzen ebenfalls abspülen und in Ringe schneiden.
    - Eine kleine Handvoll Palmherzen mit Limettensaft, Ingwer, Knoblauch, Olivenöl und Wasser milchig pürieren.
    - Die übrigen Palmherzen mit der Zwiebel und der fein gehackten Chilischote darin 15 Minuten kalt marinieren.
    - Die gewürfelte Avocado und den gehackten Koriander unterheben und mit den Süßkartoffeln und dem Mais anrichten.

- id: mofongo-mit-paprikasugo
  title: Mofongo mit Paprikasugo
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 1 rote Paprika
    - 1/2 grüne Paprika
    - 3 EL Olivenöl
    - 1/2 TL Kreuzkümmel
    - 1/2 TL Oregano
    - 1 TL geräuchertes Paprikapulver
    - 180 g Dosentomaten
    - 220 ml Wasser
    - 1/3 TL Salz
    - 450 g grüne Kochbananen
    - 1 EL Knoblauchöl
    - 20 g Kürbiskerne
    - 4 Zweige Koriander
  steps:
    - Beide Paprika in Streifen schneiden und in 1 EL Olivenöl 5 Minuten braten. Kreuzkümmel, Oregano, Paprikapulver, Tomaten, 100 ml Wasser und die Hälfte des Salzes zugeben und zugedeckt 20 Minuten schmoren.
    - Die Schale der Kochbananen längs einritzen und ablösen. Das Fruchtfleisch in 2 cm dicke Scheiben schneiden, 10 Minuten kochen und trocken tupfen.
    - Die Scheiben im übrigen Olivenöl pro Seite 4 Minuten goldgelb braten. Die Kürbiskerne zuletzt kurz mitrösten.
    - Beides noch heiß mit dem Knoblauchöl und dem restlichen Salz grob zerstampfen und dabei das übrige Wasser heiß einarbeiten, bis die Masse saftig zusammenhält.
    - In zwei Schälchen pressen, auf tiefe Teller stürzen, mit der Sauce umgießen und mit dem Koriander bestreuen.

- id: doubles-aus-trinidad
  title: Doubles aus Trinidad
  servings: 4
  durationMinutes: 130
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, spicy]
  ingredients:
    - 260 g Weizenmehl
    - 1 TL Trockenhefe
    - 1 TL Kurkuma
    - 2 EL brauner Zucker
    - 1/2 TL Salz
    - 560 ml Wasser
    - 1 Zwiebel
    - 3 Knoblauchzehen
    - 1/2 Habanero
    - 1 EL Rapsöl
    - 1 EL Currypulver
    - 1 TL Kreuzkümmel
    - 480 g gekochte Kichererbsen
    - 1 EL Tamarindenpaste
    - 1/2 Gurke
    - 1/2 Bund Koriander
    - 500 ml Frittieröl
  steps:
    - Das Mehl mit Hefe, Kurkuma, 1 TL Zucker, der Hälfte des Salzes und 180 ml lauwarmem Wasser zu einem sehr weichen Teig kneten. Zugedeckt 90 Minuten gehen lassen.
    - Zwiebel, Knoblauch und die mit Handschuhen entkernte Habanero hacken und im Rapsöl 4 Minuten dünsten. Currypulver und Kreuzkümmel 1 Minute mitrösten.
    - Die abgespülten Kichererbsen, 340 ml Wasser und das übrige Salz zugeben und halb zugedeckt 25 Minuten köcheln lassen. Ein Drittel zerdrücken, damit alles sämig wird.
    - Die Tamarindenpaste mit dem restlichen Zucker und Wasser 2 Minuten aufkochen. Die Gurke raspeln und mit dem gehackten Koriander mischen.
    - Das Frittieröl in einem hohen Topf auf 185 °C erhitzen. Den Teig mit geölten Händen zu 16 sehr dünnen Fladen ziehen und einzeln pro Seite 15 bis 20 Sekunden ausbacken, bis sie sich blähen. Abtropfen lassen und unter einem Tuch weich halten.
    - Je zwei Fladen überlappend hinlegen und Kichererbsen, Gurke und Sauce daraufgeben.

- id: shrimps-mit-maisgruetze
  title: Shrimps mit Maisgrütze
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 400 ml Wasser
    - 150 ml Milch
    - 120 g Maisgrieß
    - 35 g Cheddar
    - 30 g Bacon
    - 2 TL Rapsöl
    - 280 g Garnelen
    - 1 TL Paprikapulver
    - 1 Prise Cayennepfeffer
    - 2 Knoblauchzehen
    - 200 g Kirschtomaten
    - 2 Frühlingszwiebeln
    - 1 EL Zitronensaft
  steps:
    - Das Wasser mit der Milch aufkochen, den groben Maisgrieß einrühren und zugedeckt bei kleinster Hitze 25 Minuten cremig garen. Häufig umrühren und zum Schluss den Cheddar hineinreiben.
    - Den Bacon würfeln, im Rapsöl knusprig braten und aus der Pfanne heben.
    - Die geschälten Garnelen mit Paprikapulver und Cayennepfeffer würzen, im Bratfett pro Seite 1 Minute anbraten und an den Rand schieben.
    - Den gehackten Knoblauch und die halbierten Kirschtomaten zugeben und alles 3 Minuten schwenken, bis die Tomaten Saft ziehen und die Garnelen durchgegart sind. Den Zitronensaft einrühren.
    - Auf dem Maisgrieß anrichten und mit dem Bacon und den Frühlingszwiebeln in Ringen bestreuen.

- id: gebratene-gruene-tomaten
  title: Gebratene grüne Tomaten
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 400 g Frühkartoffeln
    - 350 g grüne Tomaten
    - 1/4 TL Salz
    - 20 g Maisstärke
    - 1 Ei
    - 70 g Maisgrieß
    - 1/2 TL Paprikapulver
    - 1 Prise Cayennepfeffer
    - 3 EL Rapsöl
    - 150 g laktosefreier Joghurt
    - 1/2 Bund Schnittlauch
    - 2 TL Zitronensaft
  steps:
    - Die Kartoffeln mit Schale 20 Minuten kochen. Den Joghurt mit dem geschnittenen Schnittlauch und dem Zitronensaft verrühren.
    - Feste Tomaten einer grün ausreifenden Sorte wie Green Zebra verwenden, denn unreife Früchte sind in dieser Menge unbekömmlich. In 1 cm dicke Scheiben schneiden, mit dem Salz bestreuen und nach 10 Minuten trocken tupfen.
    - Das Ei verquirlen und den Maisgrieß mit Paprikapulver und Cayennepfeffer mischen. Die Scheiben nacheinander in der Maisstärke, im Ei und im Maisgrieß wenden.
    - In zwei Durchgängen im Rapsöl bei mittlerer bis starker Hitze pro Seite 2 bis 3 Minuten goldbraun braten und auf einem Gitter abtropfen lassen.
    - Sofort mit den Kartoffeln und dem Joghurt servieren.

- id: loco-moco
  title: Loco Moco
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 120 g Jasminreis
    - 200 ml Wasser
    - 220 g mageres Rinderhackfleisch
    - 1 TL Worcestersauce
    - 1/4 TL Pfeffer
    - 4 TL Rapsöl
    - 1 Zwiebel
    - 200 g Champignons
    - 200 ml Rinderbrühe
    - 2 TL Sojasauce
    - 2 TL Maisstärke
    - 2 Eier (weich serviert)
    - 1 Frühlingszwiebel
  steps:
    - Den Reis waschen, im Wasser zugedeckt 12 Minuten garen und warm halten.
    - Das Hackfleisch mit Worcestersauce und Pfeffer mischen und zu zwei flachen Scheiben formen. In 2 TL Rapsöl pro Seite 4 Minuten durchbraten und herausnehmen.
    - Die Zwiebel und die Champignons in Scheiben im Bratfett 7 Minuten bräunen. Die kalte Brühe mit Sojasauce und Stärke verrühren, angießen und 3 Minuten köcheln lassen, bis die Sauce glänzt. Das Fleisch darin warm halten.
    - Die Eier in einer zweiten Pfanne im übrigen Öl 3 bis 4 Minuten braten, bis das Eiweiß fest ist.
    - Das Fleisch auf den Reis setzen, mit der Sauce übergießen und je ein Ei darauflegen. Die Frühlingszwiebel in Ringen darüberstreuen.
