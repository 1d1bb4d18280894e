- id: buttermilch-pancakes-mit-ahornsirup
  title: Buttermilch-Pancakes mit Ahornsirup
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [american, sweet]
  ingredients:
    - 130 g Weizenmehl
    - 1 TL Backpulver
    - 1/4 TL Natron
    - 2 TL Zucker
    - 1 Prise Salz
    - 15 g Butter
    - 1 Ei
    - 200 ml Buttermilch
    - 2 TL Rapsöl
    - 3 EL Ahornsirup
  steps:
    - Das Mehl in einer Schüssel mit Backpulver, Natron, Zucker und Salz mischen.
    - Die Butter schmelzen und mit dem Ei und der Buttermilch verquirlen. Nur kurz unter das Mehl rühren, kleine Klümpchen dürfen bleiben. Den Teig 5 Minuten stehen lassen.
    - Eine beschichtete Pfanne bei mittlerer Hitze dünn mit Rapsöl auspinseln und nacheinander 8 kleine Kellen Teig hineinsetzen. Etwa 2 Minuten backen, bis oben Bläschen platzen, dann wenden und in 1 bis 2 Minuten fertig backen.
    - Die Pancakes auf zwei Teller stapeln und den Ahornsirup darüberlaufen lassen.

- id: apfelpfannkuchen
  title: Apfelpfannkuchen
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 110 g Weizenmehl
    - 180 ml Milch
    - 2 Eier
    - 1 Prise Salz
    - 2 Äpfel
    - 1 EL Rapsöl
    - 1 EL Zucker
    - 1/2 TL Zimt
  steps:
    - Das Mehl mit der Milch glatt rühren, dann die Eier und das Salz unterschlagen. Den Teig 10 Minuten quellen lassen.
    - Inzwischen die Äpfel schälen, entkernen und in 4 mm dünne Spalten schneiden.
    - Die Hälfte des Rapsöls in einer Pfanne erhitzen und die Hälfte der Äpfel darin 1 Minute anbraten. Die Hälfte des Teigs darübergießen und zugedeckt bei mittlerer Hitze 4 Minuten backen, bis die Oberfläche gestockt ist.
    - Den Pfannkuchen mithilfe eines Tellers wenden und 2 Minuten bräunen. Den zweiten ebenso backen.
    - Den Zucker mit dem Zimt mischen und auf die heißen Pfannkuchen streuen.

- id: crepes-mit-zitrone-und-zucker
  title: Crêpes mit Zitrone und Zucker
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [french, sweet]
  ingredients:
    - 15 g Butter
    - 100 g Weizenmehl
    - 2 Eier
    - 250 ml fettarme Milch
    - 1 Prise Salz
    - 1 TL Rapsöl
    - 2 EL Zucker
    - 1 Zitrone
  steps:
    - Die Butter in einer großen beschichteten Pfanne schmelzen. Das Mehl, die Eier, die Milch und das Salz zu einem dünnen Teig verquirlen, die Butter einrühren und alles 20 Minuten ruhen lassen.
    - Die Pfanne bei mittlerer bis starker Hitze mit wenig Rapsöl ausreiben. Eine kleine Kelle Teig hineingießen und durch Schwenken hauchdünn verteilen.
    - Etwa 1 Minute backen, bis sich der Rand goldbraun abhebt, wenden und noch 30 Sekunden backen. So entstehen 6 Crêpes.
    - Die Zitrone auspressen. Jede Crêpe mit Zucker bestreuen, mit etwas Saft beträufeln und zum Viertel falten.

- id: marillenpalatschinken
  title: Marillenpalatschinken
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 100 g Weizenmehl
    - 200 ml Milch
    - 2 Eier
    - 1 Prise Salz
    - 10 g Butter
    - 80 g Marillenmarmelade
    - 1 TL Zitronensaft
    - 2 TL Puderzucker
  steps:
    - Das Mehl zuerst mit der Hälfte der Milch klümpchenfrei verrühren. Die Eier, das Salz und die übrige Milch einarbeiten und den Teig 15 Minuten rasten lassen.
    - Ein Viertel der Butter in einer Pfanne aufschäumen, ein Viertel des Teigs darin verlaufen lassen und bei mittlerer Hitze pro Seite 1 bis 2 Minuten goldgelb backen. Drei weitere Palatschinken backen und zugedeckt warm halten.
    - Die Marillenmarmelade mit dem Zitronensaft leicht erwärmen, bis sie sich gut streichen lässt.
    - Die Palatschinken dünn damit bestreichen, locker einrollen und mit dem Puderzucker bestäuben.

- id: syrniki-mit-schmand
  title: Syrniki mit Schmand
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [easternEuropean, sweet]
  ingredients:
    - 400 g Magerquark
    - 1 Ei
    - 1 EL Zucker
    - 1 TL Vanillezucker
    - 1 Prise Salz
    - 60 g Weizenmehl
    - 1 EL Rapsöl
    - 60 g Schmand
  steps:
    - Den Quark in ein sauberes Küchentuch geben und kräftig auswringen, bis er trocken und bröckelig ist.
    - Mit dem Ei, Zucker, Vanillezucker, Salz und 45 g Mehl zu einer weichen Masse vermengen.
    - Mit feuchten Händen 8 Kugeln formen, im restlichen Mehl wenden und auf knapp 2 cm flach drücken.
    - Die Syrniki im Rapsöl bei kleiner bis mittlerer Hitze 5 Minuten goldbraun braten. Wenden und zugedeckt weitere 5 Minuten garen, bis sie auf Druck zurückfedern.
    - Warm mit dem kalten Schmand servieren.

- id: bananen-ei-kuechlein
  title: Bananen-Ei-Küchlein
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 2 Bananen
    - 4 Eier
    - 1/2 TL Zimt
    - 1 Prise Salz
    - 2 TL Rapsöl
    - 150 g Joghurt
  steps:
    - Die möglichst reifen Bananen schälen und mit einer Gabel fein zerdrücken. Die Eier, den Zimt und das Salz gründlich unterschlagen.
    - Das Rapsöl in einer beschichteten Pfanne verstreichen und portionsweise je 2 EL Masse hineingeben. Die Küchlein müssen klein bleiben, sonst brechen sie.
    - Bei knapp mittlerer Hitze 2 bis 3 Minuten backen, bis der Rand fest ist. Behutsam wenden und noch 1 Minute durchstocken lassen.
    - Mit dem Joghurt anrichten und gleich essen.

- id: arme-ritter
  title: Arme Ritter
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 2 Eier
    - 180 ml fettarme Milch
    - 1 TL Vanillezucker
    - 160 g Weißbrot
    - 10 g Butter
    - 1 TL Rapsöl
    - 1 EL Zucker
    - 1/2 TL Zimt
  steps:
    - Die Eier mit der Milch und dem Vanillezucker in einer flachen Schale verquirlen.
    - Das altbackene Weißbrot in 4 dicke Scheiben schneiden und pro Seite 2 Minuten darin einweichen, bis es vollgesogen ist, aber nicht zerfällt.
    - Die Butter mit dem Rapsöl aufschäumen und die Scheiben bei mittlerer Hitze pro Seite 3 bis 4 Minuten braten, bis sie goldbraun und innen gestockt sind.
    - Den Zucker mit dem Zimt auf einem Teller mischen und die heißen Scheiben kurz darin wenden.

- id: ofenpfannkuchen-mit-blaubeeren
  title: Ofenpfannkuchen mit Blaubeeren
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [american, sweet]
  ingredients:
    - 3 Eier
    - 160 ml fettarme Milch
    - 90 g Weizenmehl
    - 2 TL Vanillezucker
    - 1 Prise Salz
    - 15 g Butter
    - 150 g Blaubeeren
    - 2 TL Puderzucker
  steps:
    - Eine ofenfeste Pfanne von etwa 26 cm Durchmesser in den Backofen stellen und diesen auf 220 °C Ober-/Unterhitze vorheizen.
    - Währenddessen die Eier mit der Milch, dem Mehl, dem Vanillezucker und dem Salz glatt mixen und 10 Minuten ruhen lassen.
    - Die Butter in der heißen Pfanne schwenken, bis sie schäumt. Sofort den Teig eingießen und die Hälfte der Blaubeeren in die Mitte streuen.
    - Bei geschlossener Tür 16 bis 18 Minuten backen, bis der Rand hoch aufgegangen und braun ist.
    - Mit den übrigen Beeren und dem Puderzucker bestreuen und direkt aus der Pfanne servieren.

- id: japanische-souffle-pancakes
  title: Japanische Soufflé-Pancakes
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [asian, sweet]
  ingredients:
    - 3 Eier
    - 35 ml Milch
    - 1 Prise Vanille
    - 50 g Weizenmehl
    - 1/2 TL Backpulver
    - 1/2 TL Zitronensaft
    - 35 g Zucker
    - 1 TL Rapsöl
    - 2 EL Wasser
    - 150 g Erdbeeren
  steps:
    - Die Eier trennen. Die Eigelbe mit der Milch und der Vanille schaumig rühren, dann das Mehl mit dem Backpulver darübersieben und unterrühren.
    - Die Eiweiße mit dem Zitronensaft aufschlagen und den Zucker in drei Portionen einrieseln lassen, bis feste, glänzende Spitzen stehen. Den Schnee behutsam unter die Eigelbmasse heben.
    - Eine große beschichtete Pfanne bei kleiner Hitze mit dem Rapsöl ausreiben. Zwei Drittel der Masse in 4 hohen Häufchen hineinsetzen, 1 EL Wasser daneben träufeln und den Deckel auflegen.
    - Nach 2 Minuten die restliche Masse auf die Häufchen türmen und zugedeckt weitere 6 Minuten backen.
    - Vorsichtig wenden, das übrige Wasser zugeben und zugedeckt 6 Minuten garen, bis die Seiten trocken sind und federn. Sofort mit den halbierten Erdbeeren servieren.

- id: bergische-waffeln-mit-heissen-kirschen
  title: Bergische Waffeln mit heißen Kirschen
  servings: 4
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 60 g Butter
    - 2 EL Honig
    - 3 Eier
    - 200 g Weizenmehl
    - 1 TL Backpulver
    - 1 Prise Salz
    - 250 ml Buttermilch
    - 350 g Sauerkirschen
    - 200 ml Kirschsaft
    - 15 g Maisstärke
    - 1 EL Zucker
    - 2 TL Rapsöl
    - 2 TL Puderzucker
  steps:
    - Die weiche Butter mit dem Honig cremig schlagen und die Eier einzeln unterrühren. Das Mehl mit Backpulver und Salz mischen, abwechselnd mit der Buttermilch einarbeiten und den Teig 10 Minuten ruhen lassen.
    - Die Sauerkirschen entsteinen. Die Maisstärke mit 3 EL Kirschsaft anrühren und den übrigen Saft mit dem Zucker und den Kirschen 4 Minuten köcheln lassen.
    - Die Stärke einrühren und 1 Minute kochen, bis der Saft klar und sämig ist.
    - Ein Herzwaffeleisen vorheizen, mit dem Rapsöl einpinseln und 8 Waffeln in je etwa 3 Minuten knusprig backen.
    - Mit dem Puderzucker bestäuben und die heißen Kirschen darüberlöffeln.

- id: poffertjes
  title: Poffertjes
  servings: 2
  durationMinutes: 70
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 180 ml fettarme Milch
    - 1 TL Trockenhefe
    - 1 TL Zucker
    - 70 g Weizenmehl
    - 50 g Buchweizenmehl
    - 1 Ei
    - 1 Prise Salz
    - 2 TL Rapsöl
    - 15 g Butter
    - 2 EL Puderzucker
  steps:
    - Die Milch lauwarm erwärmen und mit der Hefe und dem Zucker verrühren. Weizenmehl, Buchweizenmehl, Ei und Salz unterschlagen.
    - Den Teig zugedeckt 45 Minuten an einem warmen Ort gehen lassen, bis er voller Blasen ist.
    - Eine Poffertjespfanne bei mittlerer Hitze heiß werden lassen, die Mulden mit dem Rapsöl auspinseln und zu drei Vierteln füllen.
    - Nach etwa 2 Minuten, wenn die Oberfläche fast trocken ist, die Poffertjes mit einem Holzspieß umdrehen und noch 1 Minute backen. Den übrigen Teig ebenso verarbeiten.
    - Die Butter in Flöckchen auf den heißen Poffertjes schmelzen lassen und den Puderzucker darübersieben.

- id: baghrir-marokkanische-griesspfannkuchen
  title: Baghrir – marokkanische Grießpfannkuchen
  servings: 2
  durationMinutes: 60
  mealSlots: [breakfast]
  tags: [african, sweet]
  ingredients:
    - 130 g Hartweizengrieß
    - 30 g Weizenmehl
    - 1 TL Trockenhefe
    - 1 TL Zucker
    - 1 Prise Salz
    - 290 ml Wasser
    - 1 TL Backpulver
    - 20 g Mandelblättchen
    - 2 EL Dattelsirup
    - 1 EL Olivenöl
    - 1 TL Orangenblütenwasser
  steps:
    - Den Grieß mit Mehl, Hefe, Zucker, Salz und dem lauwarmen Wasser 2 Minuten im Mixer ganz glatt pürieren. Zuletzt das Backpulver kurz untermixen.
    - Den dünnen Teig zugedeckt 30 Minuten gehen lassen, bis er schäumt. Inzwischen die Mandelblättchen in einer beschichteten Pfanne hell rösten und herausnehmen.
    - Je eine kleine Kelle Teig in die ungefettete Pfanne gießen und bei mittlerer Hitze 2 bis 3 Minuten backen, ohne zu wenden. Die Baghrir sind gar, wenn ihre Oberfläche trocken und von Löchern übersät ist. Nebeneinander auf ein Tuch legen.
    - Den Dattelsirup mit dem Olivenöl und dem Orangenblütenwasser erwärmen, in die Löcher träufeln und die Mandeln darüberstreuen.

- id: buchweizenplinsen-mit-apfelmus
  title: Buchweizenplinsen mit Apfelmus
  servings: 2
  durationMinutes: 60
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 140 g Buchweizenmehl
    - 1 EL geschrotete Leinsamen
    - 1 TL Trockenhefe
    - 1 EL Zucker
    - 1 Prise Salz
    - 290 ml Wasser
    - 350 g Äpfel
    - 2 TL Zitronensaft
    - 1/2 TL Zimt
    - 2 EL Rapsöl
  steps:
    - Das Buchweizenmehl mit Leinsamen, Hefe, Zucker und Salz mischen und mit 240 ml lauwarmem Wasser glatt rühren. Zugedeckt 40 Minuten gehen lassen.
    - In der Zwischenzeit die Äpfel schälen, entkernen und würfeln. Mit dem restlichen Wasser, dem Zitronensaft und dem Zimt zugedeckt 12 Minuten weich dünsten und zu Mus zerstampfen.
    - Das Rapsöl nach und nach in einer beschichteten Pfanne erhitzen und den Teig zu 8 handtellergroßen Plinsen verstreichen.
    - Bei mittlerer Hitze 3 Minuten backen, bis die Oberseite matt ist, dann wenden und 2 Minuten bräunen. Mit dem lauwarmen Apfelmus servieren.

- id: kokos-reismehl-pancakes-mit-ananas
  title: Kokos-Reismehl-Pancakes mit Ananas
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 110 g Reismehl
    - 25 g Tapiokastärke
    - 1 1/2 TL glutenfreies Backpulver
    - 1 EL Zucker
    - 1 Prise Salz
    - 110 ml Kokosmilch
    - 80 ml Wasser
    - 200 g Ananas
    - 2 TL Rapsöl
    - 1 EL Ahornsirup
    - 2 TL Limettensaft
  steps:
    - Reismehl, Tapiokastärke, Backpulver, Zucker und Salz mischen. Die Kokosmilch und das Wasser einrühren und den Teig 10 Minuten quellen lassen, damit er nicht sandig schmeckt.
    - Die geschälte Ananas ohne den Strunk in kleine Stücke schneiden.
    - Eine beschichtete Pfanne mit dem Rapsöl einstreichen und darin bei mittlerer Hitze 8 kleine Pancakes pro Seite 2 bis 3 Minuten backen. Sie bleiben recht hell und sind gar, wenn die Mitte federt.
    - Die Ananas mit dem Ahornsirup in der leeren Pfanne 3 Minuten karamellisieren, mit dem Limettensaft ablöschen und auf den Pancakes verteilen.

- id: hirsewaffeln-mit-erdbeersauce
  title: Hirsewaffeln mit Erdbeersauce
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 120 g Hirsemehl
    - 30 g Kartoffelstärke
    - 2 TL Flohsamenschalen
    - 1 1/2 TL glutenfreies Backpulver
    - 1 EL Zucker
    - 1 Prise Salz
    - 220 ml Mineralwasser
    - 25 ml Rapsöl
    - 130 g Erdbeeren
    - 1 EL Ahornsirup
    - 1 TL Zitronensaft
  steps:
    - Das Hirsemehl mit Kartoffelstärke, Flohsamenschalen, Backpulver, Zucker und Salz vermengen. Das Mineralwasser und 20 ml Rapsöl unterrühren und den Teig 10 Minuten andicken lassen.
    - Die Erdbeeren putzen und mit dem Ahornsirup und dem Zitronensaft pürieren.
    - Das Waffeleisen gut vorheizen und mit dem restlichen Öl fetten. Nacheinander 4 Waffeln je 5 bis 6 Minuten backen und das Eisen erst öffnen, wenn kaum noch Dampf austritt.
    - Die Waffeln 1 Minute auf einem Gitter fest werden lassen und mit den pürierten Erdbeeren anrichten.

- id: kuerbis-pancakes-mit-pekannuessen
  title: Kürbis-Pancakes mit Pekannüssen
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [american, sweet]
  ingredients:
    - 150 g Hokkaidokürbis
    - 30 g Pekannüsse
    - 140 ml Milch
    - 1 Ei
    - 110 g Dinkelmehl
    - 1 1/2 TL Backpulver
    - 1 TL Zimt
    - 1/4 TL Ingwerpulver
    - 1 Prise Muskatnuss
    - 2 TL Rapsöl
    - 2 EL Ahornsirup
  steps:
    - Den entkernten Kürbis würfeln und in einem Dämpfeinsatz 12 Minuten weich garen. Inzwischen die Pekannüsse ohne Fett rösten, bis sie duften, und grob hacken.
    - Den Kürbis mit der kalten Milch pürieren, dann das Ei unterrühren.
    - Das Mehl mit Backpulver, Zimt, Ingwerpulver und Muskatnuss mischen und kurz unter das Püree ziehen.
    - Im Rapsöl bei knapp mittlerer Hitze 8 kleine Pancakes pro Seite 3 Minuten backen, bis sie aufgegangen und in der Mitte fest sind.
    - Mit den Nüssen bestreuen und mit dem Ahornsirup beträufeln.

- id: kartoffelwaffeln-mit-rosmarin
  title: Kartoffelwaffeln mit Rosmarin
  servings: 2
  durationMinutes: 45
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 600 g mehligkochende Kartoffeln
    - 2 Zweige Rosmarin
    - 30 g Kartoffelstärke
    - 3 EL Olivenöl
    - 1/3 TL Salz
    - 1 Prise Muskatnuss
    - 1/2 Gurke
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln schälen, zur Hälfte fein und zur Hälfte grob reiben und in einem Tuch gut ausdrücken.
    - Die Nadeln vom Rosmarin sehr fein hacken. Mit den Kartoffeln, der Stärke, 2 EL Olivenöl, dem Salz und der Muskatnuss vermengen.
    - Das Waffeleisen auf hoher Stufe vorheizen und vor jeder Waffel mit etwas vom restlichen Öl einpinseln. Je ein Viertel der Masse darin verteilen und 7 bis 8 Minuten backen, bis die Waffel tief goldbraun ist und sich leicht löst.
    - Die Gurke in Scheiben schneiden, mit dem Pfeffer bestreuen und zu den heißen Waffeln reichen.

- id: kaesewaffeln-mit-radieschendip
  title: Käsewaffeln mit Radieschendip
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 110 g Dinkelmehl
    - 1 TL Backpulver
    - 1/2 TL Paprikapulver
    - 1 Ei
    - 150 ml Buttermilch
    - 4 TL Rapsöl
    - 50 g Bergkäse
    - 8 Radieschen
    - 1/2 Bund Schnittlauch
    - 150 g Magerquark
    - 1 Prise Salz
    - 1 Prise Pfeffer
  steps:
    - Das Mehl mit Backpulver und Paprikapulver mischen und mit dem Ei, 130 ml Buttermilch und 3 TL Rapsöl verrühren. Den Bergkäse fein reiben und unterheben.
    - Die Radieschen grob raspeln und leicht ausdrücken, den Schnittlauch in Röllchen schneiden.
    - Den Quark mit der restlichen Buttermilch cremig rühren, Radieschen und Schnittlauch untermischen und mit Salz und Pfeffer würzen.
    - Das heiße Waffeleisen mit dem übrigen Öl fetten und 4 kleine Waffeln je 4 Minuten backen, bis der Käse an den Rändern bräunt. Warm mit dem Dip servieren.

- id: spinatcrepes-mit-frischkaese
  title: Spinatcrêpes mit Frischkäse
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [french]
  ingredients:
    - 80 g Babyspinat
    - 200 ml fettarme Milch
    - 2 Eier
    - 90 g Weizenmehl
    - 1/4 TL Salz
    - 1 Prise Muskatnuss
    - 100 g fettarmer Frischkäse
    - 1 TL Zitronensaft
    - 1 Prise Pfeffer
    - 120 g Kirschtomaten
    - 2 TL Rapsöl
  steps:
    - Den Spinat waschen. 60 g davon mit der Milch fein pürieren, dann Eier, Mehl, Salz und Muskatnuss kurz untermixen. Den Teig 15 Minuten ruhen lassen.
    - Den Frischkäse mit dem Zitronensaft und dem Pfeffer verrühren und die Kirschtomaten vierteln.
    - In einer großen, dünn mit Rapsöl bestrichenen Pfanne 4 Crêpes bei mittlerer Hitze je 2 Minuten backen, bis sie oben trocken sind. Wenden und nur noch 30 Sekunden garen, damit sie grün bleiben.
    - Die Crêpes mit dem Frischkäse bestreichen, mit den Tomaten und dem übrigen Spinat belegen und aufrollen.

- id: bretonische-galette-mit-ei-und-schinken
  title: Bretonische Galette mit Ei und Schinken
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [french]
  ingredients:
    - 90 g Buchweizenmehl
    - 200 ml Wasser
    - 1 Prise Salz
    - 40 g Emmentaler
    - 2 TL Rapsöl
    - 2 Eier (weich serviert)
    - 60 g Kochschinken
    - 1 Prise Pfeffer
  steps:
    - Am Vorabend das Buchweizenmehl mit dem Wasser und dem Salz 3 Minuten kräftig schlagen. Den Teig zugedeckt über Nacht in den Kühlschrank stellen.
    - Am Morgen den Teig aufrühren und den Emmentaler reiben. Eine große Pfanne mit 1 TL Rapsöl stark erhitzen, die Hälfte des Teigs dünn darin verteilen und 2 Minuten backen, bis sich der Rand löst.
    - Auf mittlere Hitze schalten, ein Ei in die Mitte schlagen und das Eiweiß breit verstreichen. Je die Hälfte von Schinken und Käse um das Eigelb legen und zugedeckt 3 Minuten garen, bis das Eiweiß fest ist.
    - Die vier Seiten zum Quadrat einschlagen und mit Pfeffer bestreuen. Die zweite Portion ebenso backen.

- id: blini-mit-forellencreme
  title: Blini mit Forellencreme
  servings: 2
  durationMinutes: 70
  mealSlots: [breakfast]
  tags: [easternEuropean]
  ingredients:
    - 150 ml Milch
    - 1/2 TL Trockenhefe
    - 60 g Buchweizenmehl
    - 40 g Weizenmehl
    - 1 Ei
    - 1 Prise Salz
    - 100 g Räucherforelle
    - 80 g saure Sahne
    - 1 TL Tafelmeerrettich
    - 2 TL Zitronensaft
    - 4 Zweige Dill
    - 1 EL Rapsöl
  steps:
    - Das Ei trennen und das Eiweiß kalt stellen. Die Hefe in der lauwarmen Milch auflösen, mit Buchweizenmehl, Weizenmehl und dem Eigelb verrühren und zugedeckt 45 Minuten gehen lassen.
    - Die Forelle auf Gräten prüfen und mit einer Gabel zerdrücken. Die saure Sahne, den Meerrettich, den Zitronensaft und die Hälfte des gehackten Dills unterrühren und die Creme kühlen.
    - Das Eiweiß mit dem Salz steif schlagen und unter den Teig heben.
    - Den Teig esslöffelweise in das heiße Rapsöl setzen und bei mittlerer Hitze pro Seite knapp 2 Minuten goldbraun backen.
    - Auf jeden lauwarmen Blin einen Klecks Creme geben und mit dem übrigen Dill garnieren.

- id: speckpfannkuchen
  title: Speckpfannkuchen
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 120 g Weizenmehl
    - 200 ml fettarme Milch
    - 2 Eier
    - 1 Prise Pfeffer
    - 70 g Speck
    - 1 kleine Zwiebel
    - 1 TL Rapsöl
    - 1/2 Bund Schnittlauch
  steps:
    - Das Mehl, die Milch, die Eier und den Pfeffer zu einem glatten Teig rühren und 10 Minuten beiseitestellen.
    - Den Speck in schmale Streifen und die Zwiebel in feine Ringe schneiden. Beides im Rapsöl 4 Minuten braten, bis der Speck knusprig wird, dann die Hälfte samt etwas Bratfett herausnehmen.
    - Die Hälfte des Teigs in die Pfanne gießen und bei mittlerer Hitze 3 Minuten stocken lassen. Wenden und weitere 2 Minuten goldbraun backen.
    - Aus dem übrigen Speck und Teig einen zweiten Pfannkuchen backen. Den Schnittlauch in Röllchen darüberschneiden.

- id: saechsische-quarkkeulchen
  title: Sächsische Quarkkeulchen
  servings: 4
  durationMinutes: 70
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 500 g mehligkochende Kartoffeln
    - 300 g Magerquark
    - 1 Ei
    - 100 g Weizenmehl
    - 45 g Zucker
    - 1 TL Zitronenschale
    - 1 Prise Salz
    - 40 g Rosinen
    - 3 EL Rapsöl
    - 1/2 TL Zimt
    - 300 g Apfelmus
  steps:
    - Die Kartoffeln in der Schale etwa 25 Minuten weich kochen, pellen, durch eine Presse drücken und ausgebreitet 15 Minuten abkühlen lassen.
    - Den gut abgetropften Quark mit den Kartoffeln, dem Ei, 80 g Mehl, 30 g Zucker, der Zitronenschale, dem Salz und den Rosinen rasch vermengen.
    - Die Hände mit dem restlichen Mehl bestäuben und 12 fingerdicke, ovale Keulchen formen.
    - In zwei Durchgängen im Rapsöl bei mittlerer Hitze pro Seite 4 bis 5 Minuten goldbraun braten.
    - Den übrigen Zucker mit dem Zimt mischen und darüberstreuen. Das Apfelmus dazu reichen.

- id: haferpfannkuchen-mit-mandelmus
  title: Haferpfannkuchen mit Mandelmus
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 120 g Haferflocken
    - 1 EL geschrotete Leinsamen
    - 1 TL Backpulver
    - 1/2 TL Zimt
    - 1 Prise Salz
    - 2 Bananen
    - 220 ml Haferdrink
    - 2 TL Rapsöl
    - 30 g Mandelmus
  steps:
    - Die Haferflocken im Mixer fein mahlen. Leinsamen, Backpulver, Zimt, Salz, eine geschälte Banane und 200 ml Haferdrink zugeben, glatt mixen und 10 Minuten quellen lassen.
    - Eine beschichtete Pfanne mit dem Rapsöl fetten und den Teig darin nach und nach zu 6 kleinen Pfannkuchen verstreichen. Bei mittlerer Hitze 3 Minuten backen, bis der Rand trocken aussieht, wenden und 2 Minuten weiterbacken.
    - Das Mandelmus mit dem restlichen Haferdrink dickflüssig rühren.
    - Die zweite Banane in Scheiben auf den Pfannkuchen verteilen und das Mandelmus darüberträufeln.

- id: hotteok-mit-zimtfuellung
  title: Hotteok mit Zimtfüllung
  servings: 4
  durationMinutes: 110
  mealSlots: [breakfast]
  tags: [asian, sweet]
  ingredients:
    - 250 g Weizenmehl
    - 1 TL Trockenhefe
    - 70 g brauner Zucker
    - 1/4 TL Salz
    - 175 ml Wasser
    - 4 EL Rapsöl
    - 30 g Walnüsse
    - 1 TL Zimt
  steps:
    - Das Mehl mit der Hefe, 10 g Zucker, dem Salz, dem lauwarmen Wasser und 1 EL Rapsöl 5 Minuten zu einem weichen, klebrigen Teig kneten. Zugedeckt 70 Minuten gehen lassen, bis er sich verdoppelt hat.
    - Die Walnüsse fein hacken und mit dem übrigen Zucker und dem Zimt mischen.
    - Den Teig mit geölten Händen in 8 Stücke teilen. Jedes flach ziehen, einen knappen Esslöffel Füllung hineingeben und die Ränder darüber fest zusammendrücken.
    - Je 4 Kugeln mit der Naht nach unten im restlichen Öl bei mittlerer Hitze 30 Sekunden anbraten, wenden und mit dem Pfannenwender 1 cm flach drücken. Pro Seite 2 bis 3 Minuten goldbraun backen, die letzte Minute zugedeckt.
    - Vor dem Anbeißen 3 Minuten abkühlen lassen, denn der geschmolzene Zucker ist sehr heiß.

- id: kochbananenpuffer-mit-zimt
  title: Kochbananenpuffer mit Zimt
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [latinAmerican, sweet]
  ingredients:
    - 2 reife Kochbananen
    - 40 g Reismehl
    - 1/2 TL glutenfreies Backpulver
    - 1 TL Zimt
    - 1 Prise Salz
    - 3 EL Wasser
    - 2 EL Rapsöl
    - 1/2 Limette
  steps:
    - Die Kochbananen, deren Schale schon fast schwarz sein sollte, schälen und mit einem Stampfer fein zerdrücken.
    - Das Reismehl, das Backpulver, drei Viertel des Zimts, das Salz und das Wasser unterrühren, sodass die Masse schwer vom Löffel fällt.
    - Das Rapsöl in einer beschichteten Pfanne erhitzen, in zwei Runden 8 Häufchen hineinsetzen und 1 cm dick verstreichen. Bei knapp mittlerer Hitze pro Seite 3 bis 4 Minuten braten, bis die Ränder karamellbraun sind.
    - Mit dem restlichen Zimt bestäuben und die Limette darüber ausdrücken.

- id: milchreistaler-mit-himbeeren
  title: Milchreistaler mit Himbeeren
  servings: 2
  durationMinutes: 70
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 400 ml fettarme Milch
    - 100 g Rundkornreis
    - 1 Prise Salz
    - 1 Prise Vanille
    - 2 EL Zucker
    - 1 Ei
    - 20 g Maisstärke
    - 1 EL Rapsöl
    - 150 g Himbeeren
  steps:
    - Die Milch mit dem Reis, dem Salz und der Vanille aufkochen. Bei kleinster Hitze 30 Minuten quellen lassen und öfter umrühren, bis ein sehr dicker Brei entstanden ist.
    - Drei Viertel des Zuckers einrühren, den Reis auf einem großen Teller ausstreichen und 20 Minuten abkühlen lassen. Dann das Ei und die Maisstärke untermengen.
    - Das Rapsöl in einer großen beschichteten Pfanne erhitzen. Mit einem nassen Löffel 8 Taler hineinsetzen und bei mittlerer Hitze pro Seite 4 Minuten braten. Erst wenden, wenn sich eine feste Kruste gebildet hat.
    - Die Hälfte der Himbeeren mit dem restlichen Zucker zerdrücken, die übrigen unterheben und zu den Talern geben.

- id: cachapas-maispfannkuchen-mit-kaese
  title: Cachapas – Maispfannkuchen mit Käse
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [latinAmerican]
  ingredients:
    - 300 g Mais
    - 1 Ei
    - 40 ml Milch
    - 45 g Maismehl
    - 1 TL Zucker
    - 1 Prise Salz
    - 100 g Mozzarella
    - 2 TL Rapsöl
  steps:
    - Den Mais abspülen und gründlich abtropfen lassen. Mit Ei, Milch, Maismehl, Zucker und Salz so pürieren, dass noch Stückchen zu sehen sind, und 5 Minuten quellen lassen.
    - Den Mozzarella trocken tupfen und in dünne Scheiben schneiden.
    - In einer beschichteten Pfanne 1 TL Rapsöl erhitzen und die Hälfte der Masse zu einem 1 cm dicken Fladen verstreichen. Bei mittlerer Hitze 5 Minuten backen, bis er oben fest und unten braun gefleckt ist.
    - Mithilfe eines Tellers wenden, mit der Hälfte des Käses belegen und zugedeckt 3 Minuten weiterbacken. Zusammenklappen und die zweite Cachapa ebenso zubereiten.

- id: schokowaffeln-mit-birne
  title: Schokowaffeln mit Birne
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 120 g Dinkelmehl
    - 15 g Kakaopulver
    - 1 1/2 TL Backpulver
    - 25 g Zucker
    - 1 Prise Salz
    - 190 ml Sojadrink
    - 25 ml Rapsöl
    - 2 kleine Birnen
    - 2 TL Zitronensaft
    - 3 EL Wasser
  steps:
    - Das Mehl mit dem Kakaopulver und dem Backpulver in eine Schüssel sieben. Zucker, Salz, Sojadrink und 20 ml Rapsöl zugeben und glatt rühren.
    - Die Birnen entkernen, in Spalten schneiden und mit dem Zitronensaft und dem Wasser zugedeckt 5 Minuten dünsten, bis sie gerade weich sind.
    - Das Waffeleisen auf mittlerer Stufe vorheizen und mit dem restlichen Öl bestreichen. 4 Waffeln je etwa 4 Minuten backen, bis sie sich fest anfühlen und vom Eisen lösen.
    - Die warmen Birnen samt Sud auf den Waffeln anrichten.

- id: crumpets-mit-orangenmarmelade
  title: Crumpets mit Orangenmarmelade
  servings: 2
  durationMinutes: 85
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 150 g Weizenmehl
    - 1 TL Trockenhefe
    - 1/2 TL Zucker
    - 1/4 TL Salz
    - 210 ml Wasser
    - 1 TL Backpulver
    - 1 EL Rapsöl
    - 15 g vegane Margarine
    - 50 g Orangenmarmelade
  steps:
    - Das Mehl mit Hefe, Zucker, Salz und 190 ml lauwarmem Wasser 3 Minuten kräftig schlagen. Zugedeckt 60 Minuten gehen lassen, bis der Teig stark schäumt.
    - Das Backpulver im restlichen Wasser auflösen und unterrühren.
    - Eine große Pfanne und 6 Metallringe von 8 cm Durchmesser mit dem Rapsöl fetten und zusammen erhitzen. Den Teig gut 1 cm hoch in die Ringe füllen.
    - Zunächst 2 Minuten bei mittlerer, dann 7 Minuten bei kleiner Hitze backen, bis die Oberfläche löchrig und trocken ist. Die Ringe abziehen, die Crumpets wenden und 1 Minute bräunen.
    - Noch heiß mit der Margarine und der Orangenmarmelade bestreichen.

- id: qatayef-mit-nussfuellung
  title: Qatayef mit Nussfüllung
  servings: 4
  durationMinutes: 75
  mealSlots: [breakfast]
  tags: [middleEastern, sweet]
  ingredients:
    - 130 g Weizenmehl
    - 50 g Hartweizengrieß
    - 70 g Zucker
    - 1/2 TL Trockenhefe
    - 1 TL Backpulver
    - 330 ml Wasser
    - 1 TL Zitronensaft
    - 1 TL Orangenblütenwasser
    - 80 g Walnüsse
    - 1 TL Zimt
    - 20 g Butter
    - 15 g Pistazien
  steps:
    - Mehl, Grieß, 10 g Zucker, Hefe und Backpulver mit 290 ml lauwarmem Wasser glatt mixen und 30 Minuten gehen lassen.
    - Inzwischen 50 g Zucker mit dem restlichen Wasser und dem Zitronensaft 4 Minuten sirupartig kochen und das Orangenblütenwasser einrühren. Die Walnüsse hacken und mit dem Zimt und dem übrigen Zucker mischen. Den Backofen auf 200 °C Ober-/Unterhitze vorheizen.
    - In einer ungefetteten beschichteten Pfanne 12 Fladen von 10 cm Durchmesser nur von einer Seite etwa 2 Minuten backen, bis sie oben löchrig und matt sind. Unter einem Tuch abkühlen lassen.
    - Die Füllung auf die löchrige Seite geben, die Fladen zu Halbmonden falten und die Ränder fest zusammenkneifen.
    - Mit der geschmolzenen Butter bepinseln und auf einem Blech 15 Minuten knusprig backen. Mit dem Sirup beträufeln und mit den gehackten Pistazien bestreuen.

- id: aebleskiver
  title: Æbleskiver
  servings: 4
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 3 Eier
    - 200 g Weizenmehl
    - 1 1/2 TL Backpulver
    - 1/2 TL Kardamom
    - 1 TL Zitronenschale
    - 1 Prise Salz
    - 320 ml Buttermilch
    - 2 EL Zucker
    - 35 g Butter
    - 1 EL Puderzucker
    - 80 g Erdbeerkonfitüre
  steps:
    - Die Eier trennen. Die Eigelbe mit Mehl, Backpulver, gemahlenem Kardamom, Zitronenschale, Salz und Buttermilch zu einem glatten Teig rühren.
    - Die Eiweiße mit dem Zucker steif schlagen. Die Butter schmelzen, die Hälfte in den Teig rühren und den Schnee unterheben.
    - Eine Förtchenpfanne bei mittlerer Hitze vorwärmen, die Mulden mit der übrigen Butter auspinseln und knapp bis zum Rand füllen.
    - Nach 2 Minuten jede Halbkugel mit einem Holzspieß um ein Viertel drehen, sodass flüssiger Teig nachläuft. Weiterdrehen und insgesamt 6 bis 7 Minuten backen, bis die Kugeln rundum braun sind und am Spieß nichts mehr klebt. Den übrigen Teig ebenso backen.
    - Mit dem Puderzucker bestäuben und zum Eintunken die Erdbeerkonfitüre dazustellen.

- id: uttapam-mit-tomate-und-chili
  title: Uttapam mit Tomate und Chili
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [indian, spicy]
  ingredients:
    - 130 g Parboiled-Reis
    - 45 g Urdbohnen
    - 170 ml Wasser
    - 1/3 TL Salz
    - 2 Tomaten
    - 1 kleine rote Zwiebel
    - 1 grüne Chilischote
    - 4 Zweige Koriander
    - 1/2 TL Kreuzkümmel
    - 4 TL Rapsöl
  steps:
    - Am Vortag den Reis und die geschälten Urdbohnen waschen und 6 Stunden einweichen. Abgießen, mit den 170 ml Wasser zu einem dicken, feinen Teig mixen und zugedeckt über Nacht etwa 12 Stunden warm stellen, bis er Blasen wirft und mild säuerlich riecht.
    - Am Morgen das Salz unterrühren. Die Tomaten entkernen und mit der Zwiebel, der Chilischote und dem Koriander fein hacken. Den Kreuzkümmel untermischen.
    - In einer beschichteten Pfanne 1 TL Rapsöl erhitzen und ein Viertel des Teigs 5 mm dick verstreichen. Ein Viertel des Gemüses daraufstreuen und leicht andrücken.
    - Zugedeckt bei mittlerer Hitze 4 Minuten backen, wenden und offen 2 Minuten weiterbacken, bis die Zwiebel bräunt und die Mitte durchgegart ist. Drei weitere Fladen ebenso backen.

- id: pfitzauf-mit-kompott
  title: Pfitzauf mit Kompott
  servings: 3
  durationMinutes: 70
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 20 g Butter
    - 125 g Weizenmehl
    - 250 ml Milch
    - 2 Eier
    - 1 Prise Salz
    - 400 g Zwetschgen
    - 2 EL Zucker
    - 80 ml Wasser
    - 1 Zimtstange
    - 2 TL Puderzucker
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Butter schmelzen und mit der Hälfte die 6 Mulden einer Pfitzaufform gründlich auspinseln.
    - Das Mehl mit der zimmerwarmen Milch glatt rühren, dann die Eier, das Salz und die restliche Butter unterschlagen. Die Mulden nur zur Hälfte füllen.
    - Im unteren Drittel 35 bis 40 Minuten backen, bis der Teig hoch über den Rand gestiegen und kräftig gebräunt ist. Die Tür dabei geschlossen lassen, sonst fällt er zusammen.
    - Währenddessen die Zwetschgen halbieren, entsteinen und mit dem Zucker, dem Wasser und der Zimtstange 8 Minuten sanft köcheln lassen. Die Zimtstange entfernen.
    - Die Pfitzauf aus der Form lösen, mit dem Puderzucker bestäuben und sofort mit dem lauwarmen Kompott auftragen.

- id: thailaendisches-bananen-roti
  title: Thailändisches Bananen-Roti
  servings: 2
  durationMinutes: 70
  mealSlots: [breakfast]
  tags: [asian, sweet]
  ingredients:
    - 110 g Weizenmehl Type 550
    - 65 ml Wasser
    - 1 Prise Salz
    - 4 TL Zucker
    - 2 EL Rapsöl
    - 60 ml Kokosmilch
    - 2 Bananen
  steps:
    - Das Mehl mit dem Wasser, dem Salz, 1 TL Zucker und 1 TL Rapsöl 8 Minuten geschmeidig kneten. Zwei Kugeln formen, dünn einölen und zugedeckt 45 Minuten entspannen lassen.
    - Die Kokosmilch mit dem restlichen Zucker 3 Minuten dicklich einkochen. Die Bananen schälen und in dünne Scheiben schneiden.
    - Jede Kugel auf der geölten Arbeitsfläche flach drücken und von der Mitte aus so dünn ausziehen, dass der Teig durchscheint. Die Bananen in die Mitte legen und alle vier Seiten darüberschlagen.
    - Die Päckchen im übrigen Öl bei mittlerer Hitze pro Seite 3 Minuten braten, bis sie knusprig und goldbraun gefleckt sind.
    - In mundgerechte Quadrate schneiden und mit der süßen Kokosmilch beträufeln.
