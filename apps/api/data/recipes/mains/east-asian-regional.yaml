- id: drei-tassen-huhn-mit-basilikum
  title: Drei-Tassen-Huhn mit Basilikum
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 40 g Ingwer
    - 2 EL Sesamöl
    - 8 Knoblauchzehen
    - 1 rote Chilischote
    - 350 g ausgelöste Hähnchenoberkeulen
    - 100 ml Reiswein
    - 2 EL Sojasauce
    - 1 EL brauner Zucker
    - 120 g Jasminreis
    - 200 ml Wasser
    - 200 g Brokkoli
    - 1 Bund Thai-Basilikum
  steps:
    - Den Ingwer in dünne Scheiben schneiden und im Sesamöl bei mäßiger Hitze 4 Minuten braten, bis sich die Ränder kräuseln. Die ganzen Knoblauchzehen und die halbierte Chili 1 Minute mitbraten.
    - Das Hähnchen in 4 cm große Stücke schneiden, zugeben und bei stärkerer Hitze 5 Minuten bräunen.
    - Reiswein, Sojasauce und Zucker zufügen und zugedeckt 12 Minuten schmoren, bis das Fleisch durchgegart ist.
    - Derweil den Reis im Wasser zugedeckt 12 Minuten garen und den Brokkoli in Röschen 5 Minuten dämpfen.
    - Die Sauce offen 3 Minuten zu einer Glasur einkochen, das abgezupfte Basilikum unterheben und mit Reis und Brokkoli servieren.
- id: ameisen-auf-dem-baum
  title: Ameisen auf dem Baum
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, pasta, spicy]
  ingredients:
    - 140 g Glasnudeln
    - 1 Gurke
    - 1 EL schwarzer Reisessig
    - 3 Knoblauchzehen
    - 15 g Ingwer
    - 1 EL Rapsöl
    - 170 g Schweinehackfleisch
    - 25 g Doubanjiang
    - 1 EL Sojasauce
    - 320 ml Wasser
    - 3 Frühlingszwiebeln
  steps:
    - Die Glasnudeln 10 Minuten lauwarm einweichen. Die Gurke mit der flachen Messerklinge aufschlagen, in Stücke schneiden und mit dem Essig mischen. Knoblauch und Ingwer hacken.
    - Das Hackfleisch im Öl 5 Minuten durchbraten und dabei so fein wie möglich zerteilen, damit es später an den Nudeln haftet.
    - Doubanjiang, Knoblauch und Ingwer 1 Minute mitrösten und mit Sojasauce und Wasser ablöschen.
    - Die abgetropften Nudeln darin 4 Minuten köcheln lassen und wenden, bis sie den Sud aufgesogen haben. Mit Frühlingszwiebelringen bestreuen und die Gurke dazu essen.
- id: bang-bang-haehnchensalat
  title: Bang-Bang-Hähnchensalat
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian, salad, spicy]
  ingredients:
    - 300 g Hähnchenbrust
    - 15 g Ingwer
    - 3 Frühlingszwiebeln
    - 80 g Glasnudeln
    - 1 Gurke
    - 35 g Tahin
    - 2 EL Sojasauce
    - 1 EL schwarzer Reisessig
    - 2 TL Zucker
    - 1 EL Chiliöl
    - 1/2 TL Sichuanpfeffer
    - 2 TL Sesam
  steps:
    - Das Hähnchen mit dem Ingwer und 1 Frühlingszwiebel gerade bedeckt 18 Minuten sanft sieden lassen, bis es durchgegart ist. 10 Minuten abkühlen lassen und 5 EL Sud aufheben.
    - Die Glasnudeln 6 Minuten heiß einweichen und abschrecken. Die Gurke und die übrigen Frühlingszwiebeln in feine Stifte schneiden.
    - Das Tahin mit dem Sud, Sojasauce, Essig, Zucker, Chiliöl und dem gemörserten Sichuanpfeffer verrühren.
    - Das Fleisch mit einem Rollholz locker klopfen und entlang der Fasern in Streifen reißen.
    - Nudeln, Gurke und Hähnchen aufeinanderschichten, mit der Sauce übergießen und mit Frühlingszwiebeln und Sesam bestreuen.
- id: biang-biang-nudeln-mit-chilioel
  title: Biang-Biang-Nudeln mit Chiliöl
  servings: 2
  durationMinutes: 130
  mealSlots: [lunch, dinner]
  tags: [asian, pasta, spicy]
  ingredients:
    - 240 g Weizenmehl Type 550
    - 1/4 TL Salz
    - 125 ml Wasser
    - 4 EL Rapsöl
    - 250 g Pak Choi
    - 2 EL Sojasauce
    - 2 EL schwarzer Reisessig
    - 4 Knoblauchzehen
    - 2 Frühlingszwiebeln
    - 1 EL Chiliflocken
    - 1/2 TL Sichuanpfeffer
  steps:
    - Mehl, Salz und Wasser 12 Minuten zu einem ganz glatten Teig kneten. 6 Rollen formen, mit 1 EL Öl bestreichen und luftdicht abgedeckt 90 Minuten ruhen lassen.
    - Knoblauch und Frühlingszwiebeln fein hacken, den Sichuanpfeffer mörsern. Sojasauce und Essig auf zwei hitzefeste Schalen verteilen.
    - Jede Rolle flach ausrollen und längs mit einem Stäbchen eindrücken. An den Enden fassen, unter Aufschlagen auf die Arbeitsfläche armlang ziehen und an der Rille auseinanderreißen.
    - Die Nudeln sofort mit dem zerteilten Pak Choi 2 bis 3 Minuten kochen und in die Schalen heben.
    - Knoblauch, Frühlingszwiebeln, Chiliflocken und Sichuanpfeffer daraufhäufen. Das übrige Öl erhitzen, bis es flimmert, zischend darübergießen und alles mischen.
- id: feuertopf-mit-gemuese-und-tofu
  title: Feuertopf mit Gemüse und Tofu
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [asian, soup, spicy]
  ingredients:
    - 40 g Ingwer
    - 6 Knoblauchzehen
    - 3 EL Rapsöl
    - 3 EL Doubanjiang
    - 8 getrocknete Chilischoten
    - 1 EL Sichuanpfeffer
    - 2 Sternanis
    - 20 g getrocknete Shiitake
    - 2 l Wasser
    - 500 g Tofu
    - 400 g Kartoffeln
    - 500 g Chinakohl
    - 300 g Kräuterseitlinge
    - 200 g Blattspinat
    - 160 g Glasnudeln
    - 70 g Tahin
    - 3 EL Sojasauce
    - 2 EL schwarzer Reisessig
  steps:
    - Den Ingwer und 4 Knoblauchzehen in Scheiben schneiden und mit Doubanjiang, Chilischoten, Sichuanpfeffer und Sternanis im Öl 4 Minuten bei kleiner Hitze rösten.
    - Die Shiitake und das Wasser zugeben und zugedeckt 45 Minuten köcheln lassen.
    - Den Tofu würfeln, die geschälten Kartoffeln und die Kräuterseitlinge in dünne Scheiben, den Chinakohl in Stücke schneiden. Die Glasnudeln 10 Minuten einweichen und alles mit dem Spinat auf Platten legen.
    - Das Tahin mit Sojasauce, Essig, dem übrigen geriebenen Knoblauch und einer Kelle Sud zu einem Dip rühren.
    - Den Sud auf einem Tischkocher am Sieden halten und die Zutaten nach und nach darin garen. Kartoffeln und Pilze brauchen 6 Minuten, Tofu, Kohl und Nudeln 3 Minuten, der Spinat 30 Sekunden. Jeden Bissen in den Dip tauchen.
- id: fischfilet-in-schwarze-bohnen-sauce
  title: Fischfilet in Schwarze-Bohnen-Sauce
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 120 g Jasminreis
    - 320 ml Wasser
    - 320 g Rotbarschfilet
    - 1 EL Shaoxing-Reiswein
    - 20 g Maisstärke
    - 20 g fermentierte schwarze Bohnen
    - 3 Knoblauchzehen
    - 15 g Ingwer
    - 1 grüne Paprika
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 2 TL Sojasauce
    - 1 TL Zucker
  steps:
    - Den Reis mit 200 ml Wasser zugedeckt 12 Minuten garen. Den Rotbarsch in breite Stücke schneiden, mit dem Reiswein beträufeln und in 15 g Stärke wenden.
    - Die schwarzen Bohnen abspülen und mit Knoblauch und Ingwer hacken. Paprika und Zwiebel in Rauten schneiden.
    - Den Fisch in 2 EL Öl pro Seite 2 Minuten braten und herausheben. Das Gemüse im restlichen Öl 3 Minuten anbraten und die Bohnenmischung 30 Sekunden mitrösten.
    - Sojasauce, Zucker und die übrige Stärke mit 120 ml Wasser verrühren, zugießen und aufkochen.
    - Den Fisch 1 Minute in der Sauce gar ziehen lassen, ohne zu rühren, und mit dem Reis anrichten.
- id: tontopfreis-mit-shiitake
  title: Tontopfreis mit Shiitake
  servings: 2
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 170 g Jasminreis
    - 25 g getrocknete Shiitake
    - 320 ml Wasser
    - 120 g Räuchertofu
    - 15 g Ingwer
    - 2 EL Rapsöl
    - 200 g Pak Choi
    - 2 EL Sojasauce
    - 1 TL Zucker
    - 1 TL Sesamöl
    - 2 Frühlingszwiebeln
  steps:
    - Den Reis 1 Stunde kalt einweichen. Die Shiitake ebenso lange im abgemessenen warmen Wasser quellen lassen, ausdrücken und den Sud aufheben.
    - Pilze, Räuchertofu und Ingwer in Streifen schneiden und in 1 EL Rapsöl 4 Minuten anbraten.
    - Den abgetropften Reis mit 210 ml Pilzsud in einem herdfesten Tontopf langsam aufkochen. Sobald sich nach etwa 5 Minuten Löcher an der Oberfläche zeigen, die Pilzmischung auflegen und zugedeckt 10 Minuten bei kleiner Hitze garen.
    - Das übrige Rapsöl am Rand einlaufen lassen und bei mittlerer Hitze 5 Minuten weitergaren, bis der Boden hörbar knistert. 5 Minuten ruhen lassen und den Pak Choi 2 Minuten blanchieren.
    - Sojasauce, Zucker und Sesamöl verrühren und über den Reis gießen. Pak Choi und Frühlingszwiebelringe auflegen und beim Servieren die Kruste mit abschaben.
- id: salatschaelchen-mit-wasserkastanien
  title: Salatschälchen mit Wasserkastanien
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, salad]
  ingredients:
    - 100 g Jasminreis
    - 170 ml Wasser
    - 250 g Eisbergsalat
    - 140 g Wasserkastanien
    - 120 g Shiitake
    - 1 Karotte
    - 2 Knoblauchzehen
    - 15 g Ingwer
    - 250 g Tofu
    - 2 EL Rapsöl
    - 2 EL Hoisinsauce
    - 1 EL Sojasauce
    - 1 EL Reisessig
  steps:
    - Den Reis im Wasser zugedeckt 12 Minuten garen. Vom Eisbergsalat 8 gewölbte Blätter lösen, rund zuschneiden und kalt stellen.
    - Die abgetropften Wasserkastanien, die Shiitake und die Karotte erbsengroß würfeln, Knoblauch und Ingwer hacken.
    - Den Tofu ins heiße Öl krümeln und 5 Minuten bräunen. Pilze, Karotte, Knoblauch und Ingwer 5 Minuten mitbraten.
    - Wasserkastanien, Hoisinsauce, Sojasauce und Essig zugeben und 2 Minuten rühren, bis keine Flüssigkeit mehr in der Pfanne steht.
    - Reis und Füllung erst bei Tisch in die kalten Blätter löffeln und aus der Hand essen.
- id: honig-walnuss-garnelen
  title: Honig-Walnuss-Garnelen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 100 g Jasminreis
    - 170 ml Wasser
    - 250 g Brokkoli
    - 30 g Walnüsse
    - 25 g Honig
    - 20 g Mayonnaise
    - 40 g Naturjoghurt
    - 1 EL Zitronensaft
    - 260 g Garnelen
    - 1/4 TL Salz
    - 1 Eiweiß
    - 30 g Maisstärke
    - 3 EL Rapsöl
  steps:
    - Den Reis im Wasser zugedeckt 12 Minuten garen. Den Brokkoli zerteilen und in 5 Minuten bissfest dämpfen.
    - Die Walnüsse 3 Minuten trocken rösten, mit der Hälfte des Honigs 1 Minute karamellisieren und einzeln auf Backpapier erkalten lassen.
    - Den übrigen Honig in einer Schüssel mit Mayonnaise, Joghurt und Zitronensaft verrühren.
    - Die geschälten Garnelen trocken tupfen, mit dem Salz würzen, durch das schaumig geschlagene Eiweiß ziehen und in der Stärke wälzen. Im heißen Öl pro Seite 2 Minuten knusprig und gar braten.
    - Die Garnelen kurz in der Sauce wenden, mit den Walnüssen bestreuen und sofort mit Reis und Brokkoli servieren.
- id: mais-mit-pinienkernen-aus-dem-wok
  title: Mais mit Pinienkernen aus dem Wok
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 110 g Jasminreis
    - 250 ml Wasser
    - 2 Maiskolben
    - 1 Karotte
    - 100 g Erbsen
    - 40 g Pinienkerne
    - 3 Frühlingszwiebeln
    - 1 EL Rapsöl
    - 1 TL Maisstärke
    - 1/3 TL Salz
    - 1/2 TL Zucker
    - 1 TL Sesamöl
  steps:
    - Den Reis in 190 ml Wasser zugedeckt 12 Minuten garen.
    - Die Körner von den Maiskolben schneiden und die Karotte ebenso klein würfeln. Beides mit den Erbsen 3 Minuten blanchieren und abgießen.
    - Die Pinienkerne im trockenen Wok bei kleiner Hitze 3 Minuten hellgolden rösten und herausnehmen.
    - Die Frühlingszwiebeln in Ringe schneiden, im Rapsöl anschwitzen und das Gemüse 2 Minuten kräftig mitbraten. Stärke, Salz und Zucker mit 60 ml Wasser verrühren, zugießen und aufkochen, bis alles glänzt.
    - Sesamöl und Pinienkerne zuletzt untermischen und mit dem Reis servieren.
- id: handgezupfter-chinakohl-mit-sichuanpfeffer
  title: Handgezupfter Chinakohl mit Sichuanpfeffer
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 150 g Jasminreis
    - 270 ml Wasser
    - 600 g Chinakohl
    - 2 EL Reisessig
    - 2 TL Zucker
    - 1/3 TL Salz
    - 1 TL Kartoffelstärke
    - 3 EL Knoblauchöl
    - 2 TL Sichuanpfeffer
    - 4 getrocknete Chilischoten
    - 20 g Ingwer
  steps:
    - Den Reis mit 240 ml Wasser aufkochen und zugedeckt 12 Minuten ausquellen lassen.
    - Den Chinakohl mit den Händen in Stücke reißen, Rippen und Blätter getrennt halten und sehr trocken schleudern. Essig, Zucker, Salz und Stärke mit 30 ml Wasser verrühren.
    - Den Sichuanpfeffer im Knoblauchöl bei mittlerer Hitze 1 Minute ziehen lassen und herausschöpfen. Die zerbrochenen Chilischoten und den Ingwer in Stiften kurz anrösten.
    - Auf höchster Stufe die Rippen 2 Minuten, dann die Blätter 1 Minute braten, bis die Ränder bräunen.
    - Die Sauce zugießen, 30 Sekunden schwenken und den noch knackigen Kohl auf den Reis geben.
- id: karaage-mit-krautstreifen
  title: Karaage mit Krautstreifen
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 280 g ausgelöste Hähnchenoberkeulen
    - 20 g Ingwer
    - 2 Knoblauchzehen
    - 5 TL Sojasauce
    - 1 EL Sake
    - 100 g Sushireis
    - 150 ml Wasser
    - 250 g Weißkohl
    - 1 EL Reisessig
    - 45 g Kartoffelstärke
    - 5 EL Rapsöl
    - 1/2 Zitrone
  steps:
    - Das Hähnchen mit der Haut in 4 cm große Stücke schneiden und mit geriebenem Ingwer und Knoblauch, Sojasauce und Sake 25 Minuten kalt marinieren.
    - Den gewaschenen Reis im Wasser zugedeckt 13 Minuten garen. Den Kohl in feinste Streifen hobeln und mit dem Essig mischen.
    - Das Fleisch abtropfen lassen und Stück für Stück in der Stärke wälzen. In einer kleinen Pfanne im heißen Öl 6 Minuten rundum ausbacken und 4 Minuten auf einem Gitter ruhen lassen.
    - Die Hitze erhöhen und die Stücke nochmals 2 Minuten braten, bis sie tief goldbraun und innen durchgegart sind.
    - Mit Zitronenspalten, dem Kohl und dem Reis servieren.
- id: sukiyaki
  title: Sukiyaki
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 450 g Entrecôte
    - 240 g Sushireis
    - 580 ml Wasser
    - 6 EL Sojasauce
    - 5 EL Mirin
    - 80 ml Sake
    - 2 EL Zucker
    - 200 g Konjaknudeln
    - 300 g Tofu
    - 500 g Chinakohl
    - 2 Stangen Lauch
    - 200 g Shiitake
    - 1 EL Rapsöl
  steps:
    - Das Entrecôte 25 Minuten ins Gefrierfach legen und anschließend papierdünn aufschneiden. Den Reis waschen und in 330 ml Wasser zugedeckt 13 Minuten garen.
    - Sojasauce, Mirin, Sake und Zucker mit 250 ml Wasser aufkochen. Die Konjaknudeln abspülen und 2 Minuten blanchieren. Tofu, Chinakohl und Lauch in Stücke schneiden, die Shiitake entstielen.
    - Das Öl in einem flachen gusseisernen Topf erhitzen, den Lauch und ein Drittel des Fleischs darin 2 Minuten anbraten und die Sauce angießen.
    - Tofu, Kohl, Pilze und Nudeln in Gruppen einschichten und zugedeckt 8 Minuten köcheln lassen.
    - Das übrige Fleisch nach und nach 1 Minute im Sud garen, bis es die Farbe wechselt. Alles direkt aus dem Topf zum Reis essen.
- id: makrele-in-miso
  title: Makrele in Miso
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 120 g Sushireis
    - 320 ml Wasser
    - 280 g Makrelenfilet
    - 20 g Ingwer
    - 3 EL Sake
    - 2 EL Mirin
    - 2 TL Zucker
    - 2 EL Miso
    - 250 g Blattspinat
  steps:
    - Den Reis abspülen und in 170 ml Wasser zugedeckt 13 Minuten garen.
    - Die Makrele in 4 Stücke teilen und die Haut kreuzweise einritzen. Kurz überbrühen und kalt abspülen, das mildert den Geschmack.
    - Den Ingwer in Scheiben mit Sake, Mirin, Zucker und 150 ml Wasser in einer kleinen Pfanne aufkochen. Den Fisch mit der Haut nach oben einlegen und unter Backpapier 6 Minuten köcheln lassen.
    - Das Miso mit etwas Sud anrühren und zugeben. Offen 5 Minuten sanft eindicken lassen und den Fisch dabei begießen.
    - Den Spinat 1 Minute blanchieren, ausdrücken und mit dem Reis neben der Makrele und ihrer Sauce anrichten.
- id: ochazuke-reis-in-gruenem-tee
  title: Ochazuke – Reis in grünem Tee
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian, soup]
  ingredients:
    - 170 g Sushireis
    - 730 ml Wasser
    - 3 g Kombu
    - 6 Radieschen
    - 1/3 TL Salz
    - 100 g Blattspinat
    - 35 g Kürbiskerne
    - 1 EL Rapsöl
    - 6 g Sencha
    - 1 Noriblatt
    - 10 g Ingwer
  steps:
    - Den gewaschenen Reis in 230 ml Wasser zugedeckt 13 Minuten garen und 10 Minuten ruhen lassen. Den Kombu derweil in 500 ml Wasser einweichen.
    - Die Radieschen hobeln und mit etwas von dem Salz kneten. Den Spinat 30 Sekunden blanchieren und ausdrücken, die Kürbiskerne rösten und hacken.
    - Den Reis mit nassen Händen zu 4 festen Dreiecken pressen und im Öl pro Seite 4 Minuten knusprig braten.
    - Das Kombuwasser mit dem übrigen Salz auf 80 °C erhitzen, die Alge entfernen und den Sencha 1 Minute darin ziehen lassen.
    - Den Reis mit Spinat, Radieschen, Kernen, dem zerzupften Noriblatt und geriebenem Ingwer in Schalen setzen. Den Tee durch ein Sieb angießen und den Reis darin zerteilen.
- id: inari-taschen
  title: Inari-Taschen
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 150 g Sushireis
    - 400 ml Wasser
    - 100 g Aburaage
    - 2 EL Sojasauce
    - 1 EL Mirin
    - 25 g Zucker
    - 3 EL Reisessig
    - 1 Prise Salz
    - 1 EL Sesam
    - 1 Gurke
  steps:
    - Den Reis klar waschen, in 200 ml Wasser zugedeckt 13 Minuten garen und 10 Minuten ruhen lassen.
    - Die Aburaage, dünne frittierte Tofuscheiben, mit einem Stäbchen überrollen, halbieren und vorsichtig zu Taschen öffnen. 2 Minuten blanchieren und ausdrücken.
    - Die Taschen mit Sojasauce, Mirin, 15 g Zucker und 200 ml Wasser 15 Minuten köcheln lassen, bis der Sud fast aufgesogen ist, und darin abkühlen lassen.
    - 2 EL Essig mit dem übrigen Zucker und dem Salz verrühren und mit dem gerösteten Sesam unter den Reis heben. Die Gurke fein hobeln und mit dem restlichen Essig anmachen.
    - Aus dem lauwarmen Reis längliche Bällchen formen, in die leicht ausgedrückten Taschen schieben und die Ränder einschlagen. Mit der Gurke servieren.
- id: hiyashi-chuka-kalte-ramen
  title: Hiyashi Chuka – kalte Ramen
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, pasta, salad]
  ingredients:
    - 2 1/2 EL Sojasauce
    - 3 EL Reisessig
    - 1 EL Zucker
    - 1 EL Sesamöl
    - 50 ml Wasser
    - 10 g Ingwer
    - 3 Eier
    - 1 TL Rapsöl
    - 170 g Weizennudeln
    - 100 g Mungobohnensprossen
    - 1/2 Gurke
    - 2 Tomaten
    - 2 TL Sesam
  steps:
    - Sojasauce, Essig, Zucker, Sesamöl und Wasser verrühren, den Ingwer hineinreiben und das Dressing kalt stellen.
    - Die Eier verquirlen und im Rapsöl zu 3 dünnen Omeletts backen, jedes etwa 90 Sekunden. Abgekühlt in schmale Streifen schneiden.
    - Die Nudeln 4 Minuten kochen, die Sprossen in den letzten 2 Minuten zugeben. Eiskalt abschrecken und gründlich abtropfen lassen.
    - Die Gurke in Stifte und die Tomaten in Spalten schneiden und mit dem Ei strahlenförmig auf die Nudeln legen. Mit dem Dressing übergießen und mit Sesam bestreuen.
- id: korokke-mit-spitzkohl
  title: Korokke mit Spitzkohl
  servings: 2
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 500 g mehligkochende Kartoffeln
    - 1 Zwiebel
    - 100 g Champignons
    - 4 EL Rapsöl
    - 2 TL Sojasauce
    - 1/4 TL Pfeffer
    - 30 g Weizenmehl
    - 55 ml Wasser
    - 50 g Panko
    - 250 g Spitzkohl
    - 2 EL Zitronensaft
    - 1 TL Sesamöl
  steps:
    - Die Kartoffeln schälen, würfeln und 15 Minuten weich kochen. Abgießen, im Topf trocken dämpfen und zerstampfen.
    - Zwiebel und Champignons fein hacken, in 2 TL Rapsöl 7 Minuten bräunen und mit Sojasauce und Pfeffer unter die Kartoffeln mischen. 6 flache Ovale formen und 15 Minuten kühlen, damit sie beim Braten nicht aufplatzen.
    - Den Spitzkohl hauchfein hobeln und mit Zitronensaft und Sesamöl anmachen.
    - Das Mehl mit dem Wasser glatt rühren, die Ovale hindurchziehen und im Panko wenden.
    - Im übrigen Rapsöl pro Seite 3 bis 4 Minuten goldbraun braten und heiß auf dem Kohl anrichten.
- id: kenchinjiru-wurzelsuppe-mit-tofu
  title: Kenchinjiru – Wurzelsuppe mit Tofu
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [asian, soup]
  ingredients:
    - 3 g Kombu
    - 10 g getrocknete Shiitake
    - 950 ml Wasser
    - 150 g Rettich
    - 2 Karotten
    - 100 g Schwarzwurzeln
    - 150 g Kartoffeln
    - 2 EL Sesamöl
    - 220 g Tofu
    - 100 g Sushireis
    - 2 1/2 EL Sojasauce
    - 2 Frühlingszwiebeln
  steps:
    - Kombu und Shiitake 20 Minuten in 800 ml heißem Wasser ziehen lassen. Die Alge entfernen und die Pilze vierteln.
    - Rettich, Karotten, Schwarzwurzeln und Kartoffeln schälen und in 5 mm dicke Stücke schneiden. Im Sesamöl 4 Minuten andünsten.
    - Den Tofu mit den Händen hineinbrechen und 2 Minuten mitbraten. Die Pilze samt Sud zugeben, abschäumen und 15 Minuten köcheln lassen, bis die Wurzeln weich sind.
    - Gleichzeitig den gewaschenen Reis in 150 ml Wasser zugedeckt 13 Minuten garen.
    - Die Suppe mit der Sojasauce würzen, mit Frühlingszwiebelringen bestreuen und mit einer Schale Reis servieren.
- id: kuri-gohan-kastanienreis
  title: Kuri Gohan – Kastanienreis
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 150 g Sushireis
    - 220 ml Wasser
    - 3 g Kombu
    - 1/3 TL Salz
    - 160 g gegarte Maronen
    - 2 Karotten
    - 10 g Ingwer
    - 1 EL Rapsöl
    - 150 g Blattspinat
    - 2 TL Reisessig
  steps:
    - Den Reis gründlich waschen und mit dem Wasser und dem Kombu im Topf 25 Minuten einweichen.
    - Zwei Drittel des Salzes einrühren, die halbierten Maronen obenauf legen und nicht mehr umrühren. Aufkochen, zugedeckt 12 Minuten bei kleinster Hitze garen und 10 Minuten ruhen lassen.
    - Karotten und Ingwer in feine Stifte schneiden und im Öl 4 Minuten braten. Den Spinat darin zusammenfallen lassen und mit dem Essig und dem übrigen Salz würzen.
    - Den Kombu entfernen, die Maronen behutsam unter den Reis heben und das Gemüse dazu reichen.
- id: hacksteak-mit-geriebenem-rettich
  title: Hacksteak mit geriebenem Rettich
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 110 g Sushireis
    - 210 ml Wasser
    - 1 Zwiebel
    - 1 EL Rapsöl
    - 20 g Panko
    - 2 EL Milch
    - 250 g mageres Rinderhackfleisch
    - 1 Ei
    - 1 Prise Salz
    - 1 Prise Muskatnuss
    - 250 g Rettich
    - 2 EL Sojasauce
    - 1 EL Mirin
    - 1 EL Zitronensaft
    - 2 Frühlingszwiebeln
  steps:
    - Den Reis waschen und in 160 ml Wasser zugedeckt 13 Minuten garen. Die Zwiebel fein würfeln, in 1 TL Öl 5 Minuten dünsten und abkühlen lassen.
    - Das Panko mit der Milch befeuchten und mit Hackfleisch, Zwiebel, Ei, Salz und Muskatnuss klebrig kneten. Zwei 2 cm dicke Ovale formen und in der Mitte leicht eindrücken.
    - Im übrigen Öl pro Seite 3 Minuten bräunen. 50 ml Wasser angießen und zugedeckt 7 Minuten durchgaren, bis beim Anstechen klarer Saft austritt.
    - Den Rettich fein reiben und leicht ausdrücken. Das Fleisch herausnehmen und den Bratsatz mit Sojasauce, Mirin und Zitronensaft aufkochen.
    - Den Rettich auf die Hacksteaks häufen, mit der Sauce tränken und mit Frühlingszwiebelringen und Reis servieren.
- id: jajangmyeon
  title: Jajangmyeon
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 2 Zwiebeln
    - 150 g Kartoffeln
    - 150 g Zucchini
    - 120 g Weißkohl
    - 120 g Kräuterseitlinge
    - 2 EL Rapsöl
    - 60 g Chunjang
    - 330 ml Wasser
    - 1 EL Maisstärke
    - 170 g Weizennudeln ohne Ei
    - 1/4 Gurke
  steps:
    - Zwiebeln, geschälte Kartoffeln, Zucchini, Kohl und Kräuterseitlinge 1 cm groß würfeln und in 1 EL Öl 6 Minuten kräftig anbraten.
    - In der Mitte Platz schaffen und das Chunjang im übrigen Öl 1 Minute rösten.
    - Alles mischen, 300 ml Wasser zugießen und zugedeckt 10 Minuten köcheln lassen, bis die Kartoffeln weich sind. Die Stärke mit dem restlichen Wasser anrühren und die Sauce damit dick binden.
    - Die Nudeln etwa 5 Minuten kochen und abgießen. Mit der dunklen Sauce bedecken und die Gurke in feinen Stiften daraufsetzen.
- id: bindaetteok
  title: Bindaetteok
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 170 g geschälte Mungbohnen
    - 30 g Klebreis
    - 170 ml Wasser
    - 150 g Mungobohnensprossen
    - 150 g Chinakohl
    - 3 Frühlingszwiebeln
    - 2 Knoblauchzehen
    - 2 TL Gochugaru
    - 1/3 TL Salz
    - 1/2 Zwiebel
    - 3 EL Reisessig
    - 1 TL Zucker
    - 4 EL Rapsöl
  steps:
    - Die Mungbohnen und den Klebreis über Nacht im Kühlschrank einweichen. Abspülen und mit dem Wasser zu einem leicht körnigen Brei mixen.
    - Die Sprossen und den Chinakohl 2 Minuten blanchieren, fest ausdrücken und hacken. Mit klein geschnittenen Frühlingszwiebeln, gepresstem Knoblauch, Gochugaru und Salz in den Teig rühren.
    - Die Zwiebel würfeln und für den Dip in Essig und Zucker ziehen lassen.
    - Im Öl in drei Durchgängen 6 Puffer von 1 cm Dicke bei mittlerer Hitze pro Seite 4 bis 5 Minuten braten, bis sie außen kross und innen durchgebacken sind.
    - Heiß mit den Essigzwiebeln servieren.
- id: sujebi-koreanische-teigflockensuppe
  title: Sujebi – koreanische Teigflockensuppe
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [asian, soup]
  ingredients:
    - 170 g Weizenmehl
    - 1200 ml Wasser
    - 1 EL Sesamöl
    - 3 g Kombu
    - 15 g getrocknete Shiitake
    - 250 g Kartoffeln
    - 1 Zwiebel
    - 200 g Zucchini
    - 3 Knoblauchzehen
    - 3 EL Sojasauce
    - 2 Frühlingszwiebeln
  steps:
    - Das Mehl mit 100 ml Wasser und 1 TL Sesamöl 6 Minuten weich kneten und in einem Beutel 30 Minuten ruhen lassen.
    - Kombu und Shiitake im übrigen Wasser langsam erhitzen. Die Alge beim ersten Sieden entfernen, die Pilze 15 Minuten köcheln lassen, in Streifen schneiden und zurückgeben.
    - Kartoffeln, Zwiebel und Zucchini in halbe Scheiben schneiden. Kartoffeln und Zwiebel mit dem gehackten Knoblauch und der Sojasauce 6 Minuten im Sud kochen.
    - Den Teig mit nassen Fingern dünn ausziehen und in mundgerechten Fetzen direkt in die kochende Suppe reißen.
    - Die Zucchini zugeben und 5 Minuten garen, bis alle Teigstücke oben schwimmen. Mit Frühlingszwiebelringen und dem restlichen Sesamöl servieren.
- id: kongguksu-nudeln-in-kalter-sojamilch
  title: Kongguksu – Nudeln in kalter Sojamilch
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [asian, soup, pasta]
  ingredients:
    - 130 g getrocknete Sojabohnen
    - 1 EL Sesam
    - 600 ml Wasser
    - 1/3 TL Salz
    - 150 g Weizennudeln ohne Ei
    - 1/2 Gurke
    - 6 Kirschtomaten
  steps:
    - Die Sojabohnen über Nacht im Kühlschrank einweichen. Abgießen, frisch aufsetzen und 10 Minuten sprudelnd, dann 15 Minuten leise kochen, bis sie gar sind und nussig schmecken.
    - Die Bohnen kalt abschrecken, zwischen den Händen reiben und die gelösten Häutchen abspülen. Den Sesam 2 Minuten trocken rösten.
    - Bohnen, Sesam und Salz mit dem eiskalten Wasser 3 Minuten ganz glatt mixen und 15 Minuten kalt stellen.
    - Dünne Nudeln 3 Minuten kochen, kalt abspülen und als Nester in Schalen setzen.
    - Die Sojamilch angießen und mit Gurkenstiften und halbierten Tomaten belegen.
- id: gamjajeon-mit-chilidip
  title: Gamjajeon mit Chilidip
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 800 g mehligkochende Kartoffeln
    - 1/3 TL Salz
    - 1/2 Bund Schnittlauch
    - 1 grüne Chilischote
    - 1 TL Gochugaru
    - 3 EL Reisessig
    - 2 TL Ahornsirup
    - 4 EL Rapsöl
    - 1/2 Gurke
  steps:
    - Die Kartoffeln schälen, musfein reiben und in einem Sieb über einer Schüssel ausdrücken. Den Saft 10 Minuten stehen lassen und vorsichtig abgießen.
    - Den weißen Bodensatz mit der Kartoffelmasse und zwei Dritteln des Salzes verrühren.
    - Schnittlauch und Chilischote fein schneiden und mit Gochugaru, Essig, Ahornsirup und dem übrigen Salz zum Dip mischen.
    - Im Öl portionsweise 8 dünne Puffer bei mittlerer Hitze pro Seite 4 Minuten braten, bis der Rand knusprig und die Mitte glasig ist.
    - Mit dem Dip und der in Stifte geschnittenen Gurke servieren.
- id: tofusteak-mit-enoki
  title: Tofusteak mit Enoki
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 360 g Tofu
    - 110 g Sushireis
    - 240 ml Wasser
    - 20 g Kartoffelstärke
    - 2 EL Rapsöl
    - 200 g Enoki
    - 2 Knoblauchzehen
    - 2 EL Sojasauce
    - 2 EL Mirin
    - 100 g Zuckerschoten
    - 2 Frühlingszwiebeln
  steps:
    - Den Tofu in 4 dicke Scheiben schneiden und 15 Minuten zwischen Küchenpapier beschweren. Den gewaschenen Reis in 160 ml Wasser zugedeckt 13 Minuten garen.
    - Die Scheiben gitterförmig einritzen, in der Stärke wenden und im Öl pro Seite 4 Minuten goldbraun braten. Auf Teller legen.
    - Von den Enoki den Wurzelansatz abschneiden und die Büschel lockern. Mit dem Knoblauch in Scheiben und den Zuckerschoten 3 Minuten in der Pfanne braten.
    - Sojasauce, Mirin und 80 ml Wasser zugeben und 3 Minuten köcheln lassen, bis die Pilze ganz gar sind und die Sauce leicht bindet.
    - Über den Tofu geben, mit Frühlingszwiebelringen bestreuen und mit dem Reis servieren.
