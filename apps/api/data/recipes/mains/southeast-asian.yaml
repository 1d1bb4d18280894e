- id: pad-thai-mit-garnelen
  title: Pad Thai mit Garnelen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 140 g Reisbandnudeln
    - 2 EL Tamarindenpaste
    - 1 EL Fischsauce
    - 25 g Palmzucker
    - 80 ml Wasser
    - 2 Schalotten
    - 30 g Schnittknoblauch
    - 200 g Garnelen
    - 2 EL Rapsöl
    - 2 Eier
    - 150 g Mungobohnensprossen
    - 25 g geröstete Erdnüsse
    - 1/2 TL Chiliflocken
    - 1/2 Limette
  steps:
    - Die Nudeln 30 Minuten lauwarm einweichen, bis sie sich um den Finger wickeln lassen. Tamarindenpaste, Fischsauce und Palmzucker im erwärmten Wasser auflösen.
    - Die Schalotten in Scheiben und den Schnittknoblauch in 4 cm lange Stücke schneiden. Die geschälten Garnelen im Wok in 1 EL Öl 2 Minuten rosa braten und herausnehmen.
    - Die Schalotten im übrigen Öl anbraten, die abgetropften Nudeln und die Sauce zugeben und 3 Minuten wenden, bis die Flüssigkeit aufgesogen ist.
    - Die Nudeln zur Seite schieben und die Eier daneben unter Rühren stocken lassen. Garnelen, Sprossen und Schnittknoblauch untermischen und 2 Minuten durcherhitzen.
    - Mit gehackten Erdnüssen und Chiliflocken bestreuen und mit Limettenspalten servieren.
- id: gruenes-thai-curry-mit-haehnchen
  title: Grünes Thai-Curry mit Hähnchen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, curry, spicy]
  ingredients:
    - 120 g Jasminreis
    - 350 ml Wasser
    - 250 g Hähnchenbrust
    - 200 g Aubergine
    - 200 ml Kokosmilch
    - 25 g grüne Currypaste
    - 4 Limettenblätter
    - 100 g Zuckerschoten
    - 2 TL Fischsauce
    - 1 TL Palmzucker
    - 1/2 Bund Thai-Basilikum
  steps:
    - Den Reis waschen und in 200 ml Wasser zugedeckt 12 Minuten garen. Das Hähnchen in dünne Scheiben und die Aubergine in 2 cm große Würfel schneiden.
    - Ein Drittel der Kokosmilch im Wok 3 Minuten einkochen und die Currypaste darin 2 Minuten braten, bis sich grünes Fett absetzt.
    - Die übrige Kokosmilch, 150 ml Wasser, die eingerissenen Limettenblätter und die Aubergine zugeben und 7 Minuten köcheln lassen.
    - Das Hähnchen und die Zuckerschoten einlegen und 5 Minuten sanft kochen, bis das Fleisch durchgegart ist.
    - Mit Fischsauce und Palmzucker würzen, die Basilikumblätter unterziehen und den Reis dazu reichen.
- id: rotes-gemuesecurry-mit-bambus
  title: Rotes Gemüsecurry mit Bambus
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, curry, spicy]
  ingredients:
    - 130 g Jasminreis
    - 320 ml Wasser
    - 140 g Bambussprossen
    - 1 rote Paprika
    - 1 Karotte
    - 200 g Brokkoli
    - 1 EL Rapsöl
    - 25 g vegane rote Currypaste
    - 300 ml fettreduzierte Kokosmilch
    - 3 Limettenblätter
    - 2 TL Tamari
    - 1 TL Palmzucker
    - 1/2 Bund Thai-Basilikum
  steps:
    - Den Reis mit 220 ml Wasser aufkochen und bei kleinster Hitze zugedeckt 12 Minuten quellen lassen.
    - Die Bambussprossen aus dem Glas heiß abspülen. Die Paprika in Streifen, die Karotte in dünne Scheiben und den Brokkoli in Röschen schneiden.
    - Die Currypaste im Öl 1 Minute anrösten und nach und nach mit der Kokosmilch und 100 ml Wasser glatt rühren.
    - Karotte, Bambus und Limettenblätter darin 4 Minuten köcheln lassen, dann Paprika und Brokkoli in weiteren 5 Minuten bissfest garen.
    - Das Curry mit Tamari und Palmzucker abschmecken und mit gezupftem Basilikum zum Reis servieren.
- id: pad-kra-pao
  title: Pad Kra Pao
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 120 g Jasminreis
    - 240 ml Wasser
    - 150 g grüne Bohnen
    - 5 Knoblauchzehen
    - 3 rote Chilischoten
    - 2 EL Rapsöl
    - 2 Eier (weich serviert)
    - 250 g Hähnchenhackfleisch
    - 1 EL Austernsauce
    - 2 TL Sojasauce
    - 1 TL Fischsauce
    - 1 TL Zucker
    - 1 Bund Thai-Basilikum
  steps:
    - Den Reis in 200 ml Wasser zugedeckt 12 Minuten garen. Die Bohnen in kurze Stücke schneiden, 10 Minuten kochen und abgießen. Knoblauch und Chilis im Mörser grob zerquetschen.
    - Das Öl im Wok stark erhitzen, die Eier darin 3 Minuten zu Spiegeleiern mit knusprigem Rand braten und herausheben.
    - Die Chilimischung 20 Sekunden im selben Öl rühren. Das Hackfleisch zugeben und in 5 Minuten krümelig und ganz gar braten.
    - Bohnen, Austernsauce, Sojasauce, Fischsauce, Zucker und 40 ml Wasser 1 Minute mitschwenken. Den Herd ausschalten und die Basilikumblätter unterheben.
    - Auf dem Reis anrichten und je ein Ei darauflegen.
- id: tom-kha-gai
  title: Tom Kha Gai
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, soup]
  ingredients:
    - 2 Stangen Zitronengras
    - 40 g Galgant
    - 5 Limettenblätter
    - 2 rote Chilischoten
    - 570 ml Wasser
    - 100 g Jasminreis
    - 250 g Hähnchenbrust
    - 150 g Austernpilze
    - 250 ml Kokosmilch
    - 4 TL Fischsauce
    - 1 TL Palmzucker
    - 3 EL Limettensaft
    - 1/2 Bund Koriander
  steps:
    - Das Zitronengras flach klopfen und dritteln, den Galgant in Scheiben schneiden. Mit den Limettenblättern und den angedrückten Chilis in 400 ml Wasser zugedeckt 10 Minuten auskochen.
    - Den Reis im restlichen Wasser mit Deckel 12 Minuten garen. Das Hähnchen in Streifen schneiden und die Pilze zerzupfen.
    - Kokosmilch, Hähnchen und Pilze in den Sud geben und 7 Minuten nur leise köcheln lassen, bis das Fleisch durchgegart ist.
    - Den Topf vom Herd ziehen und Fischsauce, Palmzucker und Limettensaft einrühren. Mit Koriander bestreut zum Reis servieren. Zitronengras, Galgant und Limettenblätter werden nicht mitgegessen.
- id: tom-yam-mit-pilzen
  title: Tom Yam mit Pilzen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, soup, spicy]
  ingredients:
    - 2 Schalotten
    - 3 Stangen Zitronengras
    - 30 g Galgant
    - 1 EL Rapsöl
    - 2 TL Chiliflocken
    - 1000 ml Wasser
    - 6 Limettenblätter
    - 120 g Jasminreis
    - 200 g Austernpilze
    - 150 g Champignons
    - 2 Tomaten
    - 200 g Tofu
    - 2 EL Sojasauce
    - 2 TL Palmzucker
    - 4 EL Limettensaft
  steps:
    - Die Schalotten und den Galgant in Scheiben schneiden, das Zitronengras quetschen und in Stücke teilen. Die Schalotten im Öl 4 Minuten bräunen und die Chiliflocken kurz mitrösten.
    - 800 ml Wasser angießen und mit Zitronengras, Galgant und Limettenblättern 10 Minuten köcheln lassen. Den Reis in 200 ml Wasser zugedeckt 12 Minuten garen.
    - Austernpilze, Champignons, Tomaten und Tofu in löffelgerechte Stücke schneiden und 6 Minuten in der Suppe garen.
    - Mit Sojasauce und Palmzucker würzen. Den Limettensaft erst zugeben, wenn die Suppe nicht mehr kocht, die harten Würzzutaten herausnehmen und den Reis dazu essen.
- id: larb-mit-minze-und-roestreis
  title: Larb mit Minze und Röstreis
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, salad, spicy]
  ingredients:
    - 20 g Klebreis
    - 110 g Jasminreis
    - 240 ml Wasser
    - 320 g Hähnchenhackfleisch
    - 3 Schalotten
    - 2 Frühlingszwiebeln
    - 4 TL Fischsauce
    - 4 EL Limettensaft
    - 2 TL Chiliflocken
    - 1 Bund Minze
    - 150 g Römersalat
    - 1/2 Gurke
  steps:
    - Den rohen Klebreis in einer trockenen Pfanne 8 Minuten goldbraun rösten und zu grobem Pulver mörsern. Den Jasminreis in 180 ml Wasser zugedeckt 12 Minuten kochen.
    - Das übrige Wasser in der Pfanne erhitzen und das Hackfleisch darin 6 Minuten zerteilen und garen, bis nichts mehr rosa ist. Es soll saftig bleiben und nicht bräunen.
    - Die Schalotten und die Frühlingszwiebeln hauchdünn schneiden und mit Fischsauce, Limettensaft und Chiliflocken unter das warme Fleisch mischen.
    - Zuletzt den Röstreis und die Minzeblätter unterheben. Mit Römersalat, Gurkenscheiben und dem Jasminreis anrichten.
- id: pad-see-ew-mit-tofu
  title: Pad See Ew mit Tofu
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 150 g Reisbandnudeln
    - 250 g Tofu
    - 300 g Brokkoli
    - 3 Knoblauchzehen
    - 3 EL Rapsöl
    - 1 EL Sojasauce
    - 1 EL Kecap Manis
    - 2 EL vegetarische Austernsauce
    - 2 TL Reisessig
    - 1 Prise weißer Pfeffer
  steps:
    - Die Nudeln etwa 4 Minuten kochen, sodass sie noch deutlich Biss haben, kalt abspülen und abtropfen lassen.
    - Den Tofu trocken tupfen und in Scheibchen schneiden. Den Brokkoli samt Stiel längs in dünne Stücke teilen, den Knoblauch hacken.
    - Den Tofu im Wok in 2 EL Öl 5 Minuten goldgelb braten. Brokkoli und Knoblauch 3 Minuten mitbraten und alles herausnehmen.
    - Das übrige Öl sehr heiß werden lassen und die Nudeln mit Sojasauce, Kecap Manis und der vegetarischen Austernsauce hineingeben. Zweimal je 1 Minute ungerührt anrösten, bis dunkle Stellen entstehen.
    - Tofu und Brokkoli wieder untermischen und mit Essig und Pfeffer würzen.
- id: gebratener-ananasreis
  title: Gebratener Ananasreis
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 150 g Jasminreis
    - 230 ml Wasser
    - 220 g Ananas
    - 1 rote Paprika
    - 1 Karotte
    - 20 g Ingwer
    - 30 g Kürbiskerne
    - 2 EL Knoblauchöl
    - 1 TL Kurkuma
    - 1 TL gemahlener Koriander
    - 1/2 TL Chiliflocken
    - 1/3 TL Salz
    - 1 EL Limettensaft
    - 1/2 Bund Schnittlauch
  steps:
    - Den gewaschenen Reis im Wasser zugedeckt 12 Minuten garen und auf einem Blech 15 Minuten trocknen lassen.
    - Ananas, Paprika und Karotte 1 cm groß würfeln und den Ingwer hacken. Die Kürbiskerne im trockenen Wok rösten und beiseitestellen.
    - Die Ananas in 1 EL Knoblauchöl 3 Minuten scharf anbraten, bis sie karamellisiert. Paprika, Karotte und Ingwer 3 Minuten mitbraten.
    - Das restliche Öl, den Reis, Kurkuma, Koriander, Chiliflocken und Salz zugeben und 4 Minuten unter Wenden braten.
    - Mit dem Limettensaft beträufeln und mit Kürbiskernen und Schnittlauchröllchen bestreuen.
- id: khao-soi
  title: Khao Soi
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian, soup, curry, spicy]
  ingredients:
    - 130 g Mie-Nudeln
    - 2 EL Rapsöl
    - 15 g Ingwer
    - 20 g rote Currypaste
    - 2 TL Currypulver
    - 1/2 TL Kurkuma
    - 250 g Hähnchenbrust
    - 300 ml fettreduzierte Kokosmilch
    - 350 ml Wasser
    - 2 TL Fischsauce
    - 2 TL Palmzucker
    - 150 g Pak Choi
    - 1 Schalotte
    - 1 Limette
  steps:
    - Die Nudeln 4 Minuten kochen und abschrecken. Eine Handvoll gut trocken tupfen, in einem Topf im Öl 4 Minuten knusprig braten und herausheben.
    - Den Ingwer in das Öl reiben und mit Currypaste, Currypulver und Kurkuma 1 Minute rösten. Mit der Kokosmilch und dem Wasser ablöschen.
    - Die Hähnchenbrust im Stück einlegen und 18 Minuten sanft köcheln lassen, bis sie durchgegart ist. Herausnehmen und zerzupfen.
    - Den Pak Choi in Streifen schneiden, 2 Minuten in der Suppe garen und diese mit Fischsauce und Palmzucker würzen.
    - Die weichen Nudeln und das Fleisch in Schalen mit der kochenden Suppe übergießen. Die Knuspernudeln, feine Schalottenringe und Limettenviertel obenauf geben.
- id: papayasalat-mit-klebreis
  title: Papayasalat mit Klebreis
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian, salad, spicy]
  ingredients:
    - 140 g Klebreis
    - 80 g grüne Bohnen
    - 350 g grüne Papaya
    - 1 Karotte
    - 2 Knoblauchzehen
    - 2 rote Chilischoten
    - 20 g Palmzucker
    - 120 g Kirschtomaten
    - 4 EL Limettensaft
    - 5 TL Tamari
    - 40 g geröstete Erdnüsse
  steps:
    - Den Klebreis über Nacht einweichen. Abgetropft in einem mit einem Tuch ausgelegten Dämpfkorb 25 Minuten dämpfen, bis die Körner glasig sind.
    - Die Bohnen dritteln, 10 Minuten kochen und abschrecken. Die Papaya schälen, entkernen und wie die Karotte in lange, feine Streifen hobeln.
    - Knoblauch, Chilis und Palmzucker in einem großen Mörser zerstoßen. Die Bohnen und die halbierten Tomaten leicht mitquetschen, dann Limettensaft und Tamari einrühren.
    - Papaya und Karotte mit der Sauce 1 Minute sanft stampfen und wenden, bis die Streifen biegsam sind. Die Erdnüsse darübergeben und mit dem warmen Klebreis essen.
- id: scharfer-glasnudelsalat
  title: Scharfer Glasnudelsalat
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, salad, spicy]
  ingredients:
    - 120 g Glasnudeln
    - 200 g Tofu
    - 1 EL Rapsöl
    - 2 rote Chilischoten
    - 1 Knoblauchzehe
    - 4 EL Limettensaft
    - 3 EL Sojasauce
    - 2 TL Zucker
    - 1 rote Zwiebel
    - 2 Stangen Staudensellerie
    - 2 Tomaten
    - 1/2 Bund Koriander
    - 30 g geröstete Erdnüsse
  steps:
    - Die Glasnudeln kochend heiß übergießen und 6 Minuten ziehen lassen. Abgießen und mit der Schere zweimal durchschneiden.
    - Den Tofu zerkrümeln und im Öl 6 Minuten braten, bis er goldene Spitzen hat.
    - Chilis und Knoblauch fein hacken und mit Limettensaft, Sojasauce und Zucker verrühren. Die Zwiebel und den Sellerie in dünne Scheiben, die Tomaten in Spalten schneiden.
    - Die noch warmen Nudeln mit Tofu, Gemüse und Dressing mischen und 5 Minuten durchziehen lassen. Koriander und Erdnüsse grob hacken und aufstreuen.
- id: haehnchen-mit-cashews-aus-dem-wok
  title: Hähnchen mit Cashews aus dem Wok
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 120 g Jasminreis
    - 260 ml Wasser
    - 260 g Hähnchenbrust
    - 1 EL Maisstärke
    - 1 Zwiebel
    - 1 rote Paprika
    - 3 Frühlingszwiebeln
    - 2 EL Rapsöl
    - 50 g Cashewkerne
    - 3 getrocknete Chilischoten
    - 2 EL Austernsauce
    - 1 EL Sojasauce
    - 1 TL Zucker
  steps:
    - Den Reis mit 200 ml Wasser zugedeckt 12 Minuten garen. Das Hähnchen würfeln und in der Stärke wenden. Zwiebel, Paprika und Frühlingszwiebeln in ebenso große Stücke schneiden.
    - Die Cashewkerne und die Chilischoten bei mittlerer Hitze im Öl 2 Minuten goldbraun rösten und mit der Schaumkelle herausheben.
    - Die Hitze erhöhen und das Fleisch 5 Minuten braten, bis es gebräunt und durchgegart ist. Zwiebel und Paprika 2 Minuten mitbraten.
    - Austernsauce, Sojasauce, Zucker und 60 ml Wasser zugeben und 1 Minute einkochen. Cashewkerne, Chilis und Frühlingszwiebeln durchschwenken und sofort mit dem Reis servieren.
- id: gedaempfter-wolfsbarsch-mit-limette-und-chili
  title: Gedämpfter Wolfsbarsch mit Limette und Chili
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 130 g Jasminreis
    - 280 ml Wasser
    - 2 Stangen Zitronengras
    - 320 g Wolfsbarschfilet
    - 150 g Pak Choi
    - 2 rote Chilischoten
    - 1/2 Bund Koriander
    - 2 TL Zucker
    - 4 EL Limettensaft
    - 9 g Fischsauce
    - 1 EL Knoblauchöl
  steps:
    - Den Reis waschen, mit 220 ml Wasser aufkochen und zugedeckt 12 Minuten ausquellen lassen.
    - Das Zitronengras klopfen, halbieren und auf einen tiefen Teller legen. Den Wolfsbarsch darauf und den geviertelten Pak Choi daneben verteilen.
    - Den Teller in einen Dämpftopf stellen und den Fisch 7 bis 8 Minuten dämpfen, bis er an der dicksten Stelle weiß ist.
    - Chilis und Koriander fein hacken. Den Zucker in 60 ml heißem Wasser lösen und mit Limettensaft, Fischsauce, Knoblauchöl, Chilis und Koriander verrühren.
    - Die Sauce über den heißen Fisch gießen und den Reis dazu reichen.
- id: thailaendischer-rindfleischsalat
  title: Thailändischer Rindfleischsalat
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, salad, spicy]
  ingredients:
    - 110 g Jasminreis
    - 180 ml Wasser
    - 280 g Rumpsteak
    - 1 EL Rapsöl
    - 2 rote Chilischoten
    - 1 Knoblauchzehe
    - 2 TL Palmzucker
    - 4 EL Limettensaft
    - 4 TL Fischsauce
    - 1/2 Gurke
    - 150 g Kirschtomaten
    - 2 Schalotten
    - 1/2 Bund Minze
    - 1/2 Bund Koriander
  steps:
    - Den Reis im Wasser bei geschlossenem Deckel 12 Minuten garen.
    - Das Steak trocken tupfen, mit dem Öl einreiben und in einer sehr heißen Grillpfanne pro Seite 3 Minuten rosa braten. Auf einem Teller 8 Minuten ruhen lassen.
    - Chilis, Knoblauch und Palmzucker mörsern und mit Limettensaft, Fischsauce und dem ausgetretenen Fleischsaft verrühren.
    - Die Gurke in Halbmonde und die Schalotten in Ringe schneiden, die Tomaten halbieren und Minze und Koriander abzupfen.
    - Das Steak quer zur Faser dünn aufschneiden, mit Gemüse, Kräutern und Dressing mischen und lauwarm zum Reis servieren.
- id: pho-bo
  title: Pho Bo
  servings: 4
  durationMinutes: 240
  mealSlots: [lunch, dinner]
  tags: [asian, soup]
  ingredients:
    - 1 kg Rinderknochen
    - 350 g Rinderbrust
    - 3 l Wasser
    - 2 Zwiebeln
    - 60 g Ingwer
    - 4 Sternanis
    - 1 Zimtstange
    - 4 Gewürznelken
    - 3 EL Fischsauce
    - 1 EL Zucker
    - 280 g Reisbandnudeln
    - 200 g Mungobohnensprossen
    - 200 g Rinderhüfte
    - 3 Frühlingszwiebeln
    - 1 Bund Thai-Basilikum
    - 1 Limette
  steps:
    - Die Knochen und die Rinderbrust 5 Minuten blanchieren und gründlich abspülen. Mit dem frischen Wasser aufsetzen, langsam erhitzen und abschäumen.
    - Zwiebeln und Ingwer halbieren und in einer trockenen Pfanne 8 Minuten fast schwarz rösten. Sternanis, Zimt und Nelken kurz mitrösten und alles in den Topf geben.
    - Offen 3 Stunden 30 Minuten knapp am Siedepunkt ziehen lassen. Die Rinderbrust nach 2 Stunden herausnehmen, sobald sie weich ist, und abgedeckt kühl stellen.
    - Die Brühe durch ein Tuch gießen, es sollen etwa 1,8 Liter sein, und mit Fischsauce und Zucker würzen. Die Nudeln 5 Minuten kochen, in der letzten Minute die Sprossen zugeben und abgießen.
    - Die Rinderbrust und die rohe Rinderhüfte hauchdünn schneiden und mit den Nudeln in vorgewärmte Schalen legen. Die sprudelnd kochende Brühe darübergießen, sodass das rohe Fleisch hell wird.
    - Mit Frühlingszwiebelringen, Basilikum und Limettenspalten servieren.
- id: bun-cha
  title: Bún Chả
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 2 Schalotten
    - 3 Knoblauchzehen
    - 250 g Schweinehackfleisch
    - 5 TL Fischsauce
    - 25 g brauner Zucker
    - 1/2 TL Pfeffer
    - 1 Karotte
    - 120 g Kohlrabi
    - 3 EL Reisessig
    - 120 g Reisnudeln
    - 1 TL Rapsöl
    - 220 ml Wasser
    - 1 rote Chilischote
    - 100 g Kopfsalat
    - 1 Bund Minze
  steps:
    - Schalotten und Knoblauch sehr fein hacken. Das Hackfleisch mit den Schalotten, der Hälfte des Knoblauchs, 2 TL Fischsauce, 1 TL Zucker und dem Pfeffer verkneten, zu 10 flachen Frikadellen formen und 15 Minuten kühlen.
    - Karotte und Kohlrabi in dünne Blättchen hobeln und im Essig marinieren. Die Nudeln 3 Minuten kochen und kalt abspülen.
    - Eine Grillpfanne mit dem Öl ausstreichen und die Frikadellen pro Seite 4 Minuten braten, bis sie dunkel karamellisiert und durchgegart sind.
    - Das Wasser mit der übrigen Fischsauce und dem restlichen Zucker erwärmen. Das Essiggemüse, den übrigen Knoblauch und die Chili in Ringen zugeben, auf zwei Schalen verteilen und das Fleisch hineinlegen.
    - Nudeln, Salat und Minze dazu reichen und bissenweise in die Sauce tauchen.
- id: banh-mi-mit-tofu
  title: Bánh Mì mit Tofu
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian, sandwich]
  ingredients:
    - 1 Karotte
    - 100 g Rettich
    - 3 EL Reisessig
    - 3 TL Zucker
    - 250 g Tofu
    - 1 Stange Zitronengras
    - 1 Knoblauchzehe
    - 4 TL Sojasauce
    - 1 EL Rapsöl
    - 2 Baguettebrötchen
    - 2 EL vegane Mayonnaise
    - 1/4 Gurke
    - 1 rote Chilischote
    - 1/2 Bund Koriander
  steps:
    - Karotte und Rettich in streichholzdünne Stifte schneiden, mit dem Essig und 2 TL Zucker durchkneten und 20 Minuten ziehen lassen.
    - Das weiche Innere des Zitronengrases und den Knoblauch sehr fein hacken und mit der Sojasauce und dem übrigen Zucker verrühren.
    - Den Tofu in 1 cm dicke Scheiben schneiden, trocken drücken und im Öl pro Seite 4 Minuten braten. Die Würzsauce zugeben und 1 Minute einkochen lassen.
    - Die Brötchen auf dem Toaster knusprig rösten, längs aufschneiden und mit der veganen Mayonnaise bestreichen.
    - Mit Tofu, Gurkenstreifen, dem abgetropften Gemüse, Chili in Ringen und ganzen Korianderzweigen füllen.
- id: sommerrollen-mit-erdnussdip
  title: Sommerrollen mit Erdnussdip
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 60 g Reisnudeln
    - 200 g Tofu
    - 1 EL Rapsöl
    - 1 EL Sojasauce
    - 1 Karotte
    - 1/2 Gurke
    - 60 g Kopfsalat
    - 1/2 Bund Minze
    - 40 g Erdnussmus
    - 2 EL Hoisinsauce
    - 1 EL Limettensaft
    - 60 ml Wasser
    - 8 Blätter Reispapier
  steps:
    - Die Nudeln 3 Minuten kochen, abschrecken und gut abtropfen lassen. Den Tofu in 8 Stäbe schneiden, im Öl 7 Minuten rundum braten und mit der Sojasauce ablöschen.
    - Karotte und Gurke in feine Stifte schneiden, den Salat zerpflücken und die Minze abzupfen.
    - Für den Dip das Erdnussmus mit Hoisinsauce, Limettensaft und dem warmen Wasser cremig rühren.
    - Ein Blatt Reispapier 5 Sekunden lauwarm anfeuchten und auf ein nasses Brett legen. Das untere Drittel mit Salat, Nudeln, Gemüse, Minze und einem Tofustab belegen, die Seiten einschlagen und straff aufrollen.
    - Die übrigen Rollen ebenso wickeln, mit Abstand ablegen, damit sie nicht verkleben, und mit dem Dip servieren.
- id: zitronengrashaehnchen-mit-reisnudeln
  title: Zitronengrashähnchen mit Reisnudeln
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 3 Stangen Zitronengras
    - 300 g Hähnchenbrust
    - 2 EL Knoblauchöl
    - 4 TL brauner Zucker
    - 1/3 TL Salz
    - 1 rote Chilischote
    - 10 g Ingwer
    - 4 EL Limettensaft
    - 50 ml Wasser
    - 130 g Reisnudeln
    - 2 Karotten
    - 1/2 Gurke
    - 1/2 Bund Minze
  steps:
    - Die harten Hüllblätter vom Zitronengras entfernen und das untere Drittel so fein wie möglich hacken. Das Hähnchen in flache Stücke schneiden und mit Zitronengras, Knoblauchöl, 1 TL Zucker und zwei Dritteln des Salzes 20 Minuten marinieren.
    - Chili und Ingwer hacken und mit Limettensaft, Wasser und dem Rest von Zucker und Salz verrühren.
    - Die Nudeln 3 Minuten kochen und kalt abbrausen. Karotten und Gurke in feine Streifen hobeln und mit den Nudeln in Schalen legen.
    - Das Fleisch samt Marinade bei mittlerer bis starker Hitze pro Seite 4 Minuten braten, bis es gebräunt und durchgegart ist.
    - Das Hähnchen auf die Nudeln geben, mit dem Dressing übergießen und die Minze darüberzupfen.
- id: vietnamesischer-karamellfisch
  title: Vietnamesischer Karamellfisch
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 320 g Welsfilet
    - 4 TL Fischsauce
    - 1/2 TL Pfeffer
    - 2 Schalotten
    - 15 g Ingwer
    - 1 rote Chilischote
    - 25 g Zucker
    - 1 EL Rapsöl
    - 180 ml Kokoswasser
    - 120 g Jasminreis
    - 200 ml Wasser
    - 2 Frühlingszwiebeln
    - 1 Gurke
  steps:
    - Den Wels in 4 cm breite Stücke schneiden und mit Fischsauce und Pfeffer 10 Minuten marinieren. Schalotten, Ingwer und Chili in feine Streifen schneiden.
    - Den Zucker mit dem Öl in einem kleinen schweren Topf in etwa 4 Minuten bernsteinbraun schmelzen. Schalotten, Ingwer und Chili einrühren und den Fisch samt Marinade darin wenden.
    - Das Kokoswasser vorsichtig angießen, es spritzt. Zugedeckt 8 Minuten, dann offen 12 Minuten köcheln lassen und den Fisch begießen, bis die Sauce sirupartig ist.
    - Währenddessen den Reis im Wasser zugedeckt 12 Minuten garen.
    - Den Fisch mit Frühlingszwiebelringen bestreuen und mit Reis und Gurkenscheiben essen.
- id: tofu-in-tomatensauce-nach-hanoi-art
  title: Tofu in Tomatensauce nach Hanoi-Art
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 350 g Tofu
    - 2 EL Rapsöl
    - 120 g Jasminreis
    - 280 ml Wasser
    - 2 Schalotten
    - 2 Knoblauchzehen
    - 4 Tomaten
    - 1 EL Tamari
    - 1 TL Zucker
    - 3 Frühlingszwiebeln
    - 1 Prise Pfeffer
  steps:
    - Den Tofu zwischen Küchenpapier ausdrücken, 3 cm groß würfeln und im Öl 10 Minuten von allen Seiten goldgelb braten. Auf einen Teller geben.
    - Den Reis mit 200 ml Wasser aufsetzen und zugedeckt 12 Minuten garen.
    - Schalotten und Knoblauch hacken und in der Tofupfanne 2 Minuten anschwitzen. Die Tomaten achteln, mit Tamari, Zucker und 80 ml Wasser zugeben und in 8 Minuten zu einer Sauce zerkochen.
    - Den Tofu 5 Minuten darin schmoren. Die Frühlingszwiebeln in Stücken unterheben, mit Pfeffer würzen und auf dem Reis anrichten.
- id: cha-ca-kurkumafisch-mit-dill
  title: Chả Cá – Kurkumafisch mit Dill
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 320 g Zanderfilet
    - 20 g Galgant
    - 2 TL Kurkuma
    - 1 EL Reismehl
    - 3 EL Knoblauchöl
    - 120 g Reisnudeln
    - 1 rote Chilischote
    - 3 EL Limettensaft
    - 9 g Fischsauce
    - 2 TL Zucker
    - 40 ml Wasser
    - 2 Bund Dill
    - 1 Bund Schnittlauch
    - 25 g geröstete Erdnüsse
  steps:
    - Den Zander in 4 cm große Stücke schneiden. Den Galgant fein reiben, mit Kurkuma, Reismehl und 1 EL Knoblauchöl an den Fisch geben und 20 Minuten kalt stellen.
    - Die Nudeln 3 Minuten kochen und abspülen. Die Chili in Ringe schneiden und mit Limettensaft, Fischsauce, Zucker und Wasser mischen.
    - Den Fisch im übrigen Öl pro Seite 3 Minuten braten, bis er goldbraun und innen weiß ist.
    - Dill und Schnittlauch in fingerlange Stücke schneiden, in die Pfanne häufen und 1 Minute zusammenfallen lassen.
    - Fisch und Kräuter auf den Nudeln verteilen, mit der Sauce beträufeln und die zerstoßenen Erdnüsse aufstreuen.
- id: canh-chua-tamarindensuppe
  title: Canh Chua – Tamarindensuppe
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, soup]
  ingredients:
    - 130 g Jasminreis
    - 920 ml Wasser
    - 4 Knoblauchzehen
    - 2 EL Rapsöl
    - 2 Tomaten
    - 150 g Ananas
    - 200 g Austernpilze
    - 120 g Okraschoten
    - 2 EL Tamarindenpaste
    - 2 TL Zucker
    - 1/3 TL Salz
    - 120 g Mungobohnensprossen
    - 1 rote Chilischote
    - 1/2 Bund Thai-Basilikum
  steps:
    - Den Reis in 220 ml Wasser zugedeckt 12 Minuten garen. Tomaten, Ananas und Pilze mundgerecht, die Okraschoten schräg in Stücke schneiden.
    - Den Knoblauch hacken, im Suppentopf im Öl 2 Minuten goldgelb braten und herauslöffeln. Pilze, Tomaten und Ananas im selben Öl 3 Minuten andünsten.
    - 700 ml Wasser, Tamarindenpaste, Zucker und Salz zugeben und 6 Minuten köcheln lassen.
    - Die Okraschoten 3 Minuten mitgaren, dann die Sprossen einrühren und noch 2 Minuten kochen.
    - Mit Röstknoblauch, Chili in Ringen und Basilikum bestreuen und den Reis in einer eigenen Schale dazustellen.
- id: vietnamesischer-kohlsalat-mit-huhn
  title: Vietnamesischer Kohlsalat mit Huhn
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian, salad]
  ingredients:
    - 300 g Hähnchenbrust
    - 15 g Ingwer
    - 400 g Spitzkohl
    - 2 Karotten
    - 3 Schalotten
    - 2 EL Rapsöl
    - 1 rote Chilischote
    - 4 EL Limettensaft
    - 4 TL Fischsauce
    - 1 EL Zucker
    - 1 Bund Minze
    - 40 g geröstete Erdnüsse
  steps:
    - Das Hähnchen mit dem in Scheiben geschnittenen Ingwer knapp bedeckt 18 Minuten leise köcheln lassen, bis es durchgegart ist. Etwas abkühlen lassen und in Fasern zupfen.
    - Den Kohl sehr fein hobeln und die Karotten raspeln.
    - Die Schalotten in Ringe schneiden, im Öl bei mittlerer Hitze 7 Minuten knusprig braten und herausheben.
    - Die gehackte Chili mit Limettensaft, Fischsauce, Zucker und dem Bratöl verrühren. Kohl, Karotten, Fleisch und Minzeblätter darin wenden und 5 Minuten ziehen lassen.
    - Die Erdnüsse hacken und erst bei Tisch mit den Röstschalotten darüberstreuen.
- id: bo-luc-lac
  title: Bò Lúc Lắc
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 300 g Hüftsteak
    - 3 Knoblauchzehen
    - 1 EL Austernsauce
    - 1 EL Sojasauce
    - 2 TL Zucker
    - 120 g Jasminreis
    - 200 ml Wasser
    - 1 rote Zwiebel
    - 2 EL Reisessig
    - 80 g Brunnenkresse
    - 2 Tomaten
    - 2 EL Rapsöl
    - 2 EL Limettensaft
    - 1/2 TL Pfeffer
  steps:
    - Das Hüftsteak in 2 cm große Würfel schneiden und mit dem gehackten Knoblauch, Austernsauce, Sojasauce und 1 TL Zucker 20 Minuten marinieren.
    - Den Reis im Wasser zugedeckt 12 Minuten garen. Die Zwiebel in feine Ringe hobeln und mit dem Essig und dem übrigen Zucker mischen.
    - Die Brunnenkresse, die Tomaten in Scheiben und die Zwiebel samt Sud auf einer Platte ausbreiten.
    - Das Öl im Wok stark erhitzen. Das Fleisch in einer Lage 1 Minute anbraten, dann 2 Minuten rütteln und schwenken, bis es außen braun und innen rosa ist.
    - Auf den Salat geben und mit dem Reis servieren. Limettensaft und Pfeffer zum Dippen verrühren.
- id: nasi-goreng
  title: Nasi Goreng
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 140 g Jasminreis
    - 210 ml Wasser
    - 3 Schalotten
    - 2 Knoblauchzehen
    - 1 rote Chilischote
    - 1/2 TL Garnelenpaste
    - 180 g Hähnchenbrust
    - 150 g Spitzkohl
    - 3 EL Rapsöl
    - 2 EL Kecap Manis
    - 2 Eier (weich serviert)
    - 1/2 Gurke
    - 1 Tomate
  steps:
    - Den Reis im Wasser zugedeckt 12 Minuten garen, flach ausbreiten und 20 Minuten auskühlen lassen.
    - Schalotten, Knoblauch, Chili und Garnelenpaste im Mörser fein zerreiben. Das Hähnchen klein würfeln und den Kohl in Streifen schneiden.
    - Die Paste im Wok in 2 EL Öl 2 Minuten rösten. Das Fleisch 4 Minuten darin durchbraten und den Kohl 1 Minute mitrühren.
    - Den Reis und das Kecap Manis zugeben und bei starker Hitze 4 Minuten braten, bis die Körner gleichmäßig braun sind. Die Eier in einer Pfanne im restlichen Öl zu Spiegeleiern braten.
    - Den Reis mit je einem Ei belegen und Gurke und Tomate in Scheiben danebenlegen.
- id: mie-goreng-mit-gemuese
  title: Mie Goreng mit Gemüse
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 170 g Mie-Nudeln ohne Ei
    - 3 Schalotten
    - 3 Knoblauchzehen
    - 1 Karotte
    - 150 g Weißkohl
    - 150 g Pak Choi
    - 3 EL Rapsöl
    - 100 g Mungobohnensprossen
    - 2 EL Kecap Manis
    - 1 EL Sojasauce
    - 2 TL Sambal Oelek
    - 1/2 Limette
  steps:
    - Die Nudeln in 3 Minuten knapp gar kochen und kalt abspülen. Schalotten und Knoblauch in Scheibchen, Karotte, Kohl und Pak Choi in Streifen schneiden.
    - Die Schalotten im Öl 5 Minuten knusprig braten und die Hälfte zum Bestreuen herausnehmen.
    - Knoblauch, Karotte und Kohl bei starker Hitze 3 Minuten im Wok rühren, dann Pak Choi und Sprossen zugeben.
    - Die Nudeln mit Kecap Manis, Sojasauce und Sambal Oelek untermischen und 3 Minuten braten, bis sie glänzen und leicht ansetzen.
    - Mit den Röstschalotten und einem Stück Limette anrichten.
- id: gado-gado
  title: Gado-Gado
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian, salad]
  ingredients:
    - 300 g festkochende Kartoffeln
    - 150 g grüne Bohnen
    - 150 g Spitzkohl
    - 100 g Mungobohnensprossen
    - 2 Eier
    - 150 g Tofu
    - 1 EL Rapsöl
    - 70 g geröstete Erdnüsse
    - 1 Knoblauchzehe
    - 1 rote Chilischote
    - 1 EL Tamarindenpaste
    - 2 EL Kecap Manis
    - 160 ml Wasser
    - 1/2 Gurke
  steps:
    - Die Kartoffeln schälen, vierteln und 18 Minuten kochen. Nach 6 Minuten die halbierten Bohnen zugeben, für die letzten 2 Minuten den grob geschnittenen Kohl und die Sprossen. Alles gut abtropfen lassen.
    - Die Eier 9 Minuten kochen, pellen und halbieren. Den Tofu würfeln und im Öl 7 Minuten kross braten.
    - Die Erdnüsse mit Knoblauch, Chili, Tamarindenpaste, Kecap Manis und dem Wasser mixen. Unter Rühren 4 Minuten köcheln lassen, bis die Sauce dick fließt.
    - Das lauwarme Gemüse mit Gurkenscheiben, Tofu und Eiern auf Teller häufen und mit der Erdnusssauce überziehen.
- id: satespiesse-mit-erdnusssauce
  title: Satéspieße mit Erdnusssauce
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 300 g Hähnchenbrust
    - 2 Knoblauchzehen
    - 2 TL gemahlener Koriander
    - 1/2 TL Kurkuma
    - 2 EL Kecap Manis
    - 1 EL Rapsöl
    - 110 g Jasminreis
    - 240 ml Wasser
    - 45 g Erdnussmus
    - 80 ml fettreduzierte Kokosmilch
    - 2 TL Sambal Oelek
    - 2 EL Limettensaft
    - 1/2 Gurke
    - 1 Schalotte
  steps:
    - Das Hähnchen längs in Streifen schneiden und mit gepresstem Knoblauch, Koriander, Kurkuma, 1 EL Kecap Manis und dem Öl 30 Minuten im Kühlschrank marinieren.
    - Den Reis in 180 ml Wasser zugedeckt 12 Minuten garen. Gurke und Schalotte dünn schneiden und mit 1 EL Limettensaft anmachen.
    - Erdnussmus, Kokosmilch, Sambal Oelek, das übrige Kecap Manis und 60 ml Wasser 3 Minuten unter Rühren köcheln lassen. Mit dem restlichen Limettensaft abschmecken.
    - Das Fleisch wellenförmig auf 8 Spieße stecken und in der Grillpfanne pro Seite 3 bis 4 Minuten braten, bis es durchgegart ist.
    - Die Spieße mit der warmen Sauce, dem Reis und dem Gurkensalat servieren.
- id: tempeh-in-suesser-sojasauce
  title: Tempeh in süßer Sojasauce
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 110 g Jasminreis
    - 250 ml Wasser
    - 200 g grüne Bohnen
    - 220 g Tempeh
    - 3 EL Rapsöl
    - 3 Schalotten
    - 2 Knoblauchzehen
    - 1 rote Chilischote
    - 15 g Galgant
    - 3 EL Kecap Manis
    - 2 TL Tamarindenpaste
  steps:
    - Den Reis mit 180 ml Wasser zugedeckt 12 Minuten garen. Die Bohnen schräg in Stücke schneiden, 10 Minuten kochen und abgießen.
    - Den Tempeh in kurze Stifte schneiden, in 2 EL Öl 7 Minuten goldbraun braten und aus der Pfanne nehmen.
    - Schalotten, Knoblauch, Chili und Galgant in Scheiben schneiden und im übrigen Öl 3 Minuten anbraten.
    - Kecap Manis, Tamarindenpaste und 70 ml Wasser einrühren. Tempeh und Bohnen darin 3 Minuten schwenken, bis alles klebrig glasiert ist. Den Galgant entfernen und mit dem Reis servieren.
- id: laksa
  title: Laksa
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian, soup, spicy]
  ingredients:
    - 250 g Riesengarnelen
    - 2 EL Rapsöl
    - 650 ml Wasser
    - 3 Schalotten
    - 3 rote Chilischoten
    - 2 Stangen Zitronengras
    - 20 g Galgant
    - 1 TL Kurkuma
    - 2 TL gemahlener Koriander
    - 1/2 TL Garnelenpaste
    - 250 ml fettreduzierte Kokosmilch
    - 60 g frittierter Tofu
    - 2 TL Fischsauce
    - 120 g Reisnudeln
    - 120 g Mungobohnensprossen
    - 1 Limette
  steps:
    - Die Garnelen schälen und entdarmen. Die Schalen in 1 TL Öl rot rösten, mit dem Wasser 15 Minuten auskochen und den Sud abseihen.
    - Schalotten, Chilis, das Innere des Zitronengrases und den Galgant klein schneiden und mit Kurkuma, Koriander und Garnelenpaste fein mixen. Im übrigen Öl 7 Minuten braten, bis die Paste nachdunkelt.
    - Den Sud und die Kokosmilch angießen, den halbierten Tofu zugeben und 5 Minuten köcheln lassen. Die Garnelen darin in 3 Minuten rosa und fest garen und mit der Fischsauce würzen.
    - Die Nudeln 4 Minuten kochen, die Sprossen in der letzten Minute mitgaren. Abgießen, in Schalen mit der Suppe übergießen und mit Limettenhälften servieren.
- id: sayur-lodeh
  title: Sayur Lodeh
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian, curry]
  ingredients:
    - 3 Schalotten
    - 2 Knoblauchzehen
    - 1 rote Chilischote
    - 1 TL gemahlener Koriander
    - 1/2 TL Kurkuma
    - 1 EL Rapsöl
    - 20 g Galgant
    - 530 ml Wasser
    - 1/3 TL Salz
    - 120 g grüne Bohnen
    - 1/2 Aubergine
    - 1 Karotte
    - 150 g Weißkohl
    - 120 g Tempeh
    - 110 g Jasminreis
    - 200 ml fettreduzierte Kokosmilch
  steps:
    - Schalotten, Knoblauch und Chili mit Koriander und Kurkuma zu einer Paste mörsern. Bohnen, Aubergine, Karotte, Kohl und Tempeh in mundgerechte Stücke schneiden.
    - Die Paste mit dem angedrückten Galgant im Öl 4 Minuten dünsten. 350 ml Wasser und das Salz zugeben und Bohnen, Karotte und Tempeh darin 7 Minuten kochen.
    - Den Reis im restlichen Wasser zugedeckt 12 Minuten garen.
    - Aubergine, Kohl und Kokosmilch zum Gemüse geben und offen 10 Minuten sanft köcheln lassen, bis alles weich ist.
    - Den Galgant herausnehmen und das Gemüse mit reichlich Sud über den Reis schöpfen.
- id: nasi-kuning-mit-gurken-acar
  title: Nasi Kuning mit Gurken-Acar
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 1 Gurke
    - 2 Karotten
    - 1 rote Chilischote
    - 3 EL Limettensaft
    - 1 EL Zucker
    - 1/3 TL Salz
    - 170 g Jasminreis
    - 1 Stange Zitronengras
    - 3 Limettenblätter
    - 1 TL Kurkuma
    - 120 ml fettreduzierte Kokosmilch
    - 190 ml Wasser
    - 25 g Kürbiskerne
  steps:
    - Die Gurke entkernen und wie die Karotten in kleine Stifte schneiden. Mit der Chili in Ringen, Limettensaft, Zucker und einem Drittel des Salzes mischen und 30 Minuten ziehen lassen.
    - Den Reis klar waschen. Das Zitronengras weich klopfen, verknoten und mit Reis, Limettenblättern, Kurkuma, Kokosmilch, Wasser und dem übrigen Salz unter Rühren aufkochen.
    - Zugedeckt bei kleinster Hitze 14 Minuten garen und neben dem Herd 10 Minuten ruhen lassen. Die Kürbiskerne ohne Fett rösten.
    - Zitronengras und Blätter entfernen, den Reis in eine Tasse drücken und auf die Teller stürzen. Mit den Kürbiskernen bestreuen und das Acar ringsum verteilen.
- id: terong-balado-chili-auberginen
  title: Terong Balado – Chili-Auberginen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 2 Auberginen
    - 4 EL Rapsöl
    - 130 g Jasminreis
    - 220 ml Wasser
    - 5 rote Chilischoten
    - 4 Schalotten
    - 2 Knoblauchzehen
    - 2 Tomaten
    - 3 Limettenblätter
    - 2 TL Palmzucker
    - 1/3 TL Salz
    - 1 EL Limettensaft
  steps:
    - Die Auberginen in daumendicke Stäbe schneiden. In zwei Portionen in insgesamt 3 EL Öl je 7 Minuten braten, bis sie braun und weich sind.
    - Den Reis mit dem Wasser aufkochen und zugedeckt 12 Minuten quellen lassen. Chilis, Schalotten, Knoblauch und Tomaten im Blitzhacker stückig zerkleinern.
    - Die Chilimasse mit den Limettenblättern im übrigen Öl 10 Minuten einkochen, bis sie tiefrot ist und glänzt. Palmzucker und Salz einrühren.
    - Die Auberginen 2 Minuten darin wenden, mit dem Limettensaft beträufeln und zum Reis servieren.
- id: pancit-mit-gemuese
  title: Pancit mit Gemüse
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 170 g Reisnudeln
    - 1 Zwiebel
    - 3 Knoblauchzehen
    - 2 Karotten
    - 200 g Weißkohl
    - 1 Stange Staudensellerie
    - 100 g Zuckerschoten
    - 2 EL Rapsöl
    - 250 ml Gemüsebrühe
    - 2 EL Sojasauce
    - 1/4 TL Pfeffer
    - 1 Limette
  steps:
    - Die dünnen Reisnudeln 10 Minuten lauwarm einweichen. Zwiebel und Knoblauch hacken, Karotten, Kohl, Sellerie und Zuckerschoten in schmale Streifen schneiden.
    - Zwiebel und Knoblauch im Öl 2 Minuten anbraten. Das Gemüse bei starker Hitze 4 Minuten mitrühren und noch knackig herausnehmen.
    - Die Brühe mit Sojasauce und Pfeffer im Wok aufkochen. Die abgetropften Nudeln darin 3 bis 4 Minuten wenden, bis sie weich sind und alles aufgenommen haben.
    - Das Gemüse unterheben und die Limette bei Tisch großzügig darüber ausdrücken.
- id: singapur-nudeln
  title: Singapur-Nudeln
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 140 g Reisnudeln
    - 1 Zwiebel
    - 1 rote Paprika
    - 1 Karotte
    - 150 g Chinakohl
    - 3 Eier
    - 3 EL Rapsöl
    - 4 TL Currypulver
    - 2 EL Sojasauce
    - 1/2 TL Zucker
    - 50 ml Wasser
    - 100 g Mungobohnensprossen
    - 1 TL Sesamöl
  steps:
    - Die feinen Reisnudeln überbrühen, 3 Minuten ziehen lassen und im Sieb ausdampfen lassen. Zwiebel, Paprika, Karotte und Chinakohl in dünne Streifen schneiden.
    - Die Eier verquirlen, im Wok in 1 EL Rapsöl fest werden lassen, zerteilen und herausnehmen.
    - Das Gemüse im übrigen Rapsöl 3 Minuten scharf braten und das Currypulver 30 Sekunden mitrösten.
    - Nudeln, Sprossen, Sojasauce, Zucker und Wasser zugeben und 3 Minuten lockern und wenden, bis die Nudeln gelb und trocken sind. Die Eier und das Sesamöl untermischen.
- id: panaeng-mit-schweinefilet
  title: Panaeng mit Schweinefilet
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, curry, spicy]
  ingredients:
    - 120 g Jasminreis
    - 250 ml Wasser
    - 20 g geröstete Erdnüsse
    - 25 g rote Currypaste
    - 1/2 TL Kreuzkümmel
    - 1 TL gemahlener Koriander
    - 280 g Schweinefilet
    - 1 rote Paprika
    - 180 ml Kokosmilch
    - 2 TL Palmzucker
    - 1 TL Fischsauce
    - 5 Limettenblätter
  steps:
    - Den Reis in 200 ml Wasser bei kleiner Hitze zugedeckt 12 Minuten garen.
    - Die Erdnüsse fein mörsern und mit Currypaste, Kreuzkümmel und Koriander verreiben. Das Schweinefilet in dünne Scheiben und die Paprika in Streifen schneiden.
    - Die Hälfte der Kokosmilch in einer Pfanne dick einkochen und die Paste darin 3 Minuten braten. Palmzucker und Fischsauce einrühren.
    - Fleisch und Paprika darin wenden, die übrige Kokosmilch und 50 ml Wasser zugeben und 5 Minuten köcheln lassen, bis das Filet gar ist und die Sauce daran haftet.
    - Die Limettenblätter entrippen, in feinste Streifen schneiden und aufstreuen. Mit dem Reis servieren.
- id: wasserspinat-aus-dem-wok
  title: Wasserspinat aus dem Wok
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 130 g Jasminreis
    - 260 ml Wasser
    - 400 g Wasserspinat
    - 5 Knoblauchzehen
    - 2 rote Chilischoten
    - 1 EL Sojabohnenpaste
    - 1 EL vegetarische Austernsauce
    - 1 TL Zucker
    - 200 g Tofu
    - 2 EL Rapsöl
  steps:
    - Den Reis mit 220 ml Wasser zugedeckt 12 Minuten garen. Den Wasserspinat waschen, in 6 cm lange Stücke schneiden und Stiele und Blätter trennen.
    - Knoblauch und Chilis grob zerdrücken. Die Sojabohnenpaste mit der vegetarischen Austernsauce, dem Zucker und 40 ml Wasser verrühren.
    - Den Tofu würfeln, in 1 EL Öl 6 Minuten knusprig braten und beiseitestellen.
    - Das übrige Öl im Wok sehr heiß werden lassen. Knoblauch, Chilis und die Stiele 1 Minute braten, dann die Blätter und die Sauce 1 weitere Minute schwenken, bis das Grün gerade zusammenfällt.
    - Sofort mit dem Tofu auf dem Reis anrichten.
- id: hor-mok-gedaempftes-fischcurry
  title: Hor Mok – gedämpftes Fischcurry
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian, curry, spicy]
  ingredients:
    - 300 g Kabeljaufilet
    - 25 g rote Currypaste
    - 160 ml Kokosmilch
    - 1 Ei
    - 1 TL Fischsauce
    - 1 TL Palmzucker
    - 4 Limettenblätter
    - 200 g Chinakohl
    - 1/2 Bund Thai-Basilikum
    - 120 g Jasminreis
    - 200 ml Wasser
    - 1/2 TL Reismehl
    - 1 rote Chilischote
  steps:
    - Vom gut gekühlten Kabeljau ein Drittel mit Currypaste, 120 ml Kokosmilch, Ei, Fischsauce und Palmzucker cremig mixen. Den übrigen Fisch würfeln, die Limettenblätter haarfein schneiden und beides unterheben.
    - Den Chinakohl in Streifen 1 Minute blanchieren, fest ausdrücken und mit den Basilikumblättern auf 4 Förmchen verteilen. Die Fischmasse einfüllen.
    - Bei mittlerer Hitze 18 bis 20 Minuten dämpfen, bis die Masse auch in der Mitte fest ist. Daneben den Reis im Wasser zugedeckt 12 Minuten garen.
    - Die restliche Kokosmilch mit dem Reismehl kurz aufkochen und auf die Förmchen löffeln. Mit Streifen der Chilischote garnieren und zum Reis servieren.
- id: pomelosalat-mit-roestkokos
  title: Pomelosalat mit Röstkokos
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, salad]
  ingredients:
    - 120 g Jasminreis
    - 230 ml Wasser
    - 40 g frische Kokosnuss
    - 3 Schalotten
    - 2 EL Rapsöl
    - 1 EL Palmzucker
    - 2 TL Tamarindenpaste
    - 1/3 TL Salz
    - 2 EL Limettensaft
    - 1 rote Chilischote
    - 400 g Pomelo
    - 1/2 Gurke
    - 1/2 Bund Minze
  steps:
    - Den Reis in 200 ml Wasser zugedeckt 12 Minuten garen. Die Kokosnuss raspeln, in einer trockenen Pfanne 5 Minuten goldbraun rösten und herausnehmen.
    - Die Schalotten in Ringe schneiden, im Öl 6 Minuten knusprig braten und auf Küchenpapier legen.
    - Palmzucker, Tamarindenpaste und Salz mit 30 ml Wasser in der abgekühlten Pfanne auflösen. Den Limettensaft und die gehackte Chili einrühren.
    - Die Pomelo aus allen Häuten lösen und in Stücke zupfen, die Gurke würfeln. Mit Minzeblättern und Dressing mischen.
    - Die geröstete Kokosnuss und die Schalotten erst zuletzt darübergeben und den warmen Reis dazu reichen.
- id: schwiegersohn-eier-mit-tamarinde
  title: Schwiegersohn-Eier mit Tamarinde
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 4 Eier
    - 110 g Jasminreis
    - 240 ml Wasser
    - 250 g Brokkoli
    - 3 Schalotten
    - 3 EL Rapsöl
    - 2 getrocknete Chilischoten
    - 2 EL Tamarindenpaste
    - 25 g Palmzucker
    - 2 TL Tamari
    - 4 Zweige Koriander
  steps:
    - Die Eier 8 Minuten kochen, abschrecken, pellen und sehr gut abtrocknen. Den Reis in 180 ml Wasser zugedeckt 12 Minuten garen und den Brokkoli in Röschen 5 Minuten dämpfen.
    - Die Schalotten in Ringe schneiden und im Wok im Öl 6 Minuten goldbraun braten. Die Chilischoten kurz mitrösten und beides herausheben.
    - Die Eier im heißen Öl 4 Minuten rollen, bis sie rundum eine blasige, goldene Haut haben.
    - Tamarindenpaste, Palmzucker, Tamari und 60 ml Wasser in einem Töpfchen 3 Minuten sirupartig einkochen.
    - Die Eier halbieren, mit der Sauce begießen und mit Schalotten, Chilis und Koriander bestreuen. Reis und Brokkoli dazu servieren.
- id: indonesische-maispuffer-mit-sambal
  title: Indonesische Maispuffer mit Sambal
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 3 Tomaten
    - 3 rote Chilischoten
    - 4 Schalotten
    - 4 EL Rapsöl
    - 1 TL Palmzucker
    - 1 EL Limettensaft
    - 3 Maiskolben
    - 2 Knoblauchzehen
    - 1 TL gemahlener Koriander
    - 60 ml Wasser
    - 50 g Reismehl
    - 30 g Kichererbsenmehl
    - 1/3 TL Salz
    - 2 Frühlingszwiebeln
    - 1/2 Gurke
  steps:
    - Tomaten, Chilis und 2 Schalotten hacken und in 1 EL Öl 12 Minuten musig schmoren. Mit Palmzucker, Limettensaft und etwas von dem Salz zerstampfen.
    - Die Körner von den Maiskolben schneiden. Ein Drittel davon mit den übrigen Schalotten, Knoblauch, Koriander und Wasser pürieren.
    - Das Püree mit Reismehl, Kichererbsenmehl, dem restlichen Salz, den ganzen Körnern und den fein geschnittenen Frühlingszwiebeln zu einem dicken Teig mischen.
    - Im übrigen Öl in zwei Durchgängen 10 flache Puffer pro Seite 3 bis 4 Minuten goldbraun braten. Einen Spritzschutz auflegen, denn einzelne Körner können platzen.
    - Heiß mit dem Sambal und Gurkenscheiben essen.
- id: urap-gemuesesalat-mit-wuerzkokos
  title: Urap – Gemüsesalat mit Würzkokos
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian, salad]
  ingredients:
    - 130 g Jasminreis
    - 260 ml Wasser
    - 2 Knoblauchzehen
    - 2 rote Chilischoten
    - 10 g Galgant
    - 3 Limettenblätter
    - 2 TL Palmzucker
    - 1/3 TL Salz
    - 90 g frische Kokosnuss
    - 2 TL Tamarindenpaste
    - 200 g grüne Bohnen
    - 1 Karotte
    - 150 g Mungobohnensprossen
    - 150 g Blattspinat
  steps:
    - Den Reis mit 220 ml Wasser im geschlossenen Topf 12 Minuten garen.
    - Knoblauch, Chilis, Galgant und die entrippten Limettenblätter klein schneiden und mit Palmzucker und Salz zu einer Paste stoßen.
    - Die Kokosnuss fein raspeln und mit der Paste, der Tamarindenpaste und 40 ml Wasser in einer Pfanne 6 Minuten rühren, bis sie duftet und nur noch leicht feucht ist.
    - Die Bohnen in Stücke schneiden und 10 Minuten kochen. Für die letzten 2 Minuten die gestiftelte Karotte und die Sprossen, ganz zuletzt den Spinat zugeben. Abschrecken und sanft ausdrücken.
    - Das Gemüse mit der Kokosmischung vermengen und zimmerwarm zum Reis essen.
- id: nasi-lemak
  title: Nasi Lemak
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 6 getrocknete Chilischoten
    - 140 g Jasminreis
    - 120 ml fettreduzierte Kokosmilch
    - 200 ml Wasser
    - 1 Pandanblatt
    - 10 g Ingwer
    - 2 Eier
    - 2 EL Rapsöl
    - 30 g Erdnüsse
    - 30 g getrocknete Sardellen
    - 4 Schalotten
    - 2 Knoblauchzehen
    - 1 EL Tamarindenpaste
    - 1 EL Palmzucker
    - 1/2 Gurke
  steps:
    - Die Chilischoten entkernen und 15 Minuten heiß einweichen. Die Eier 9 Minuten kochen und pellen.
    - Den gewaschenen Reis mit Kokosmilch, 140 ml Wasser, dem verknoteten Pandanblatt und dem Ingwer in Scheiben aufkochen. Zugedeckt 14 Minuten bei kleinster Hitze garen und ruhen lassen.
    - Die Erdnüsse und die abgespülten, gut getrockneten Sardellen im Öl 4 Minuten knusprig braten und herausheben.
    - Chilis, Schalotten und Knoblauch mit 60 ml Wasser pürieren und im Bratöl 12 Minuten dunkelrot einkochen. Tamarindenpaste, Palmzucker und ein Drittel der Sardellen einrühren.
    - Den Reis ohne Blatt und Ingwer in die Tellermitte setzen. Die Chilisauce, Eihälften, Gurkenscheiben, Erdnüsse und die übrigen Sardellen ringsum anrichten.
- id: shan-nudeln-mit-tomatensugo
  title: Shan-Nudeln mit Tomatensugo
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 1 Zwiebel
    - 4 Knoblauchzehen
    - 15 g Ingwer
    - 2 EL Rapsöl
    - 180 g Tofu
    - 2 TL Paprikapulver
    - 1/2 TL Kurkuma
    - 1/2 TL Fünf-Gewürze-Pulver
    - 4 Tomaten
    - 100 ml Wasser
    - 1 EL Tamari
    - 150 g Reisbandnudeln
    - 100 g Zuckerschoten
    - 25 g geröstete Erdnüsse
    - 2 Frühlingszwiebeln
  steps:
    - Zwiebel, Knoblauch und Ingwer fein würfeln und im Öl 5 Minuten goldgelb braten. Den Tofu hineinbröseln und 4 Minuten mitbraten.
    - Paprikapulver, Kurkuma und Fünf-Gewürze-Pulver einrühren. Die gehackten Tomaten, das Wasser und den Tamari zugeben und 15 Minuten köcheln lassen, bis sich rotes Öl zeigt.
    - Die Nudeln 5 Minuten kochen, die halbierten Zuckerschoten in den letzten 2 Minuten mitgaren und beides tropfnass in Schalen geben.
    - Den Sugo darüberlöffeln, mit zerstoßenen Erdnüssen und Frühlingszwiebelringen bestreuen und vor dem Essen gründlich mischen.
