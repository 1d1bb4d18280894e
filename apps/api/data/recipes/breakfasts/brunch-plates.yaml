- id: israelischer-fruehstueckssalat-mit-tahin
  title: Israelischer Frühstückssalat mit Tahin
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [middleEastern, salad]
  ingredients:
    - 300 g Tomaten
    - 250 g Gurke
    - 1/2 rote Zwiebel
    - 1/2 Bund Petersilie
    - 150 g gekochte Kichererbsen
    - 1 EL Olivenöl
    - 3 EL Zitronensaft
    - 2 Prisen Salz
    - 45 g Tahin
    - 3 EL Wasser
  steps:
    - Tomaten und Gurke in gleichmäßige, nur 5 mm große Würfel schneiden. Die Zwiebel schälen und mit der Petersilie fein hacken.
    - Die Kichererbsen abspülen und abtropfen lassen. Mit dem Gemüse, der Petersilie, dem Olivenöl und jeweils der Hälfte von Zitronensaft und Salz mischen.
    - Das Tahin mit dem übrigen Saft und Salz verrühren. Es wird zunächst fest. Das Wasser löffelweise einarbeiten, bis eine helle, fließende Creme entsteht.
    - Die Creme auf zwei Tellern verstreichen und den Salat daraufhäufen.
- id: melone-mit-parmaschinken
  title: Melone mit Parmaschinken
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [italian]
  ingredients:
    - 80 g Parmaschinken
    - 500 g Cantaloupe-Melone
    - 30 g Rucola
    - 4 TL Olivenöl
    - 1 TL Zitronensaft
    - 1 Prise Pfeffer
  steps:
    - Den Parmaschinken zuerst aus dem Kühlschrank nehmen und die Scheiben voneinander lösen, damit sich sein Aroma entfaltet.
    - Die Melone abwaschen, entkernen, in schmale Spalten schneiden und die Schale entfernen.
    - Den Rucola waschen, mit Olivenöl und Zitronensaft mischen und mit der Melone auf einer Platte auslegen.
    - Den Schinken in lockeren Wellen um die Spalten schlingen und den Pfeffer grob darübermahlen.
- id: bayerisches-brotzeitbrett-mit-radi
  title: Bayerisches Brotzeitbrett mit Radi
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 250 g Rettich
    - 1 Prise Salz
    - 70 g Camembert
    - 50 g Magerquark
    - 1/2 TL Paprikapulver
    - 1/4 TL Kümmel
    - 1/2 rote Zwiebel
    - 30 g Schinkenspeck
    - 50 g Bierschinken
    - 1/4 Bund Schnittlauch
    - 150 g Bauernbrot
  steps:
    - Den Rettich schälen und in hauchdünne Scheiben oder eine Spirale schneiden. Mit dem Salz bestreuen und 15 Minuten ziehen lassen, bis er weich und milder wird.
    - Den zimmerwarmen Camembert mit einer Gabel zerdrücken und mit Quark, Paprikapulver und Kümmel vermengen. Die Zwiebel schälen, in feine Ringe schneiden und darauflegen.
    - Den Rettich abtropfen lassen und mit dem angemachten Käse, dem Schinkenspeck und dem Bierschinken auf einem Holzbrett anrichten.
    - Den Schnittlauch darüberschneiden und das Bauernbrot in Scheiben dazulegen.
- id: raeucherforelle-mit-apfelkren
  title: Räucherforelle mit Apfelkren
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 300 g kleine Kartoffeln
    - 1 Apfel
    - 1 EL Zitronensaft
    - 20 g frischer Meerrettich
    - 60 g saure Sahne
    - 1 Prise Zucker
    - 40 g Feldsalat
    - 160 g geräuchertes Forellenfilet
  steps:
    - Die Kartoffeln bürsten und in der Schale 18 Minuten kochen, bis sie vom Messer rutschen.
    - Den Apfel schälen, fein reiben und sofort mit dem Zitronensaft vermischen. Den Meerrettich schälen und dazureiben, dann die saure Sahne und den Zucker unterrühren.
    - Den Feldsalat waschen und trocken schütteln. Das Forellenfilet auf Gräten prüfen und schräg in breite Stücke schneiden.
    - Die Kartoffeln halbieren, mit dem Salat und dem Fisch anrichten und den Apfelkren danebensetzen.
- id: gefluegelsalat-mit-mandarinen
  title: Geflügelsalat mit Mandarinen
  servings: 2
  durationMinutes: 45
  mealSlots: [breakfast]
  tags: [german, salad]
  ingredients:
    - 250 g Hähnchenbrustfilet
    - 1 Lorbeerblatt
    - 3 Mandarinen
    - 1 Stange Staudensellerie
    - 100 g Joghurt
    - 25 g Mayonnaise
    - 2 TL Zitronensaft
    - 1/2 TL Currypulver
    - 1/4 TL Salz
    - 1 Chicorée
    - 15 g Mandelblättchen
  steps:
    - Das Hähnchenbrustfilet mit dem Lorbeerblatt knapp mit Wasser bedecken, aufkochen und bei kleiner Hitze 18 Minuten gar ziehen lassen, bis es an der dicksten Stelle weiß ist. In Stücke teilen und 15 Minuten abkühlen lassen.
    - Die Mandarinen schälen und die Spalten halbieren. Den Staudensellerie entfädeln und in dünne Scheiben schneiden.
    - Joghurt, Mayonnaise, Zitronensaft, Currypulver und Salz verrühren. Das Fleisch klein würfeln und mit Mandarinen und Sellerie unterheben.
    - Die Mandelblättchen ohne Fett 2 Minuten rösten. Den Chicorée in Blätter zerlegen, den Salat hineinfüllen und mit den Mandeln bestreuen.
- id: gebeizter-lachs-mit-dill-senf-sauce
  title: Gebeizter Lachs mit Dill-Senf-Sauce
  servings: 6
  durationMinutes: 45
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 500 g rohes Lachsfilet
    - 15 g Salz
    - 20 g Zucker
    - 1 TL weißer Pfeffer
    - 2 Bund Dill
    - 900 g kleine Kartoffeln
    - 40 g Senf
    - 25 g Honig
    - 1 EL Zitronensaft
    - 4 EL Rapsöl
  steps:
    - Für dieses Rezept nur Lachsfilet verwenden, das zum Rohverzehr verkauft wird. Zwei Tage vor dem Essen die Gräten ziehen, den Fisch trocken tupfen und rundum mit Salz, Zucker und Pfeffer einreiben.
    - Drei Viertel vom Dill hacken und auf den Lachs drücken. Fest in Folie wickeln, in einer Form beschweren und bei höchstens 4 °C im Kühlschrank 36 Stunden beizen. Alle 12 Stunden wenden, bis sich das Fleisch fest anfühlt.
    - Vor dem Servieren die Kartoffeln in der Schale 20 Minuten weich kochen.
    - Senf, Honig und Zitronensaft verrühren und das Rapsöl in dünnem Strahl unterschlagen, bis die Sauce bindet. Den übrigen Dill fein schneiden und zugeben.
    - Die Beize abstreifen, den Lachs abtupfen und schräg in dünne Scheiben schneiden. Mit der Sauce und den Kartoffeln servieren und Reste gekühlt bis zum nächsten Tag verbrauchen.
- id: gzik-polnischer-radieschenquark
  title: Gzik – polnischer Radieschenquark
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [easternEuropean]
  ingredients:
    - 400 g kleine Kartoffeln
    - 10 Radieschen
    - 1 Frühlingszwiebel
    - 1/2 Bund Schnittlauch
    - 250 g Magerquark
    - 80 g saure Sahne
    - 1/4 TL Salz
    - 2 Prisen Pfeffer
    - 2 TL Leinöl
  steps:
    - Die Kartoffeln waschen und ungeschält 20 Minuten kochen, bis sie weich sind.
    - Die Radieschen putzen und in kleine Würfel schneiden, die Frühlingszwiebel und den Schnittlauch in feine Ringe.
    - Den Quark mit der sauren Sahne nur mit der Gabel vermengen, sodass er etwas Struktur behält. Das Gemüse und den Schnittlauch unterheben. Salz und Pfeffer erst zuletzt zugeben, damit nichts wässrig wird.
    - Die heißen Kartoffeln aufbrechen, mit dem Leinöl beträufeln und den kalten Quark dazu essen.
- id: avocado-mango-tatar
  title: Avocado-Mango-Tatar
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [salad]
  ingredients:
    - 1/2 rote Zwiebel
    - 1/2 rote Chilischote
    - 2 EL Limettensaft
    - 1/4 TL Salz
    - 250 g Mango
    - 220 g Avocado
    - 5 Zweige Koriander
    - 2 TL Olivenöl
    - 15 g Kürbiskerne
  steps:
    - Die Zwiebel schälen, die Chilischote entkernen und beides winzig würfeln. Mit Limettensaft und Salz 5 Minuten ziehen lassen.
    - Mango und Avocado schälen, vom Stein lösen und in knapp 1 cm große Würfel schneiden. Den Koriander hacken.
    - Alles mit dem Olivenöl so behutsam mischen, dass die Würfel ihre Kanten behalten. Mit einem Servierring auf zwei Teller setzen und leicht andrücken.
    - Die Kürbiskerne 2 Minuten trocken rösten, hacken und obenauf streuen.
- id: ofentomaten-mit-kraeuterhirse-kruste
  title: Ofentomaten mit Kräuterhirse-Kruste
  servings: 2
  durationMinutes: 45
  mealSlots: [breakfast]
  tags: [mediterranean]
  ingredients:
    - 80 g Hirse
    - 190 ml Wasser
    - 1/3 TL Salz
    - 600 g Fleischtomaten
    - 1/2 Bund Petersilie
    - 4 Zweige Thymian
    - 20 g Sonnenblumenkerne
    - 1/2 TL Zitronenschale
    - 2 EL Olivenöl
    - 1 Prise Pfeffer
  steps:
    - Die Hirse heiß abspülen und mit dem Wasser und der Hälfte vom Salz zugedeckt 12 Minuten köcheln lassen. Den Backofen auf 210 °C Ober-/Unterhitze vorheizen.
    - Die Tomaten quer halbieren, die Kerne herausstreichen und die Hälften in eine Form setzen. Mit dem übrigen Salz und dem Pfeffer würzen.
    - Die Petersilie, die Blättchen vom Thymian und die Sonnenblumenkerne hacken. Mit der abgeriebenen Zitronenschale und der Hälfte vom Olivenöl unter die Hirse mengen.
    - Die Mischung auf die Tomaten drücken, mit dem restlichen Öl beträufeln und 22 Minuten backen, bis sie oben knusprig ist und die Tomaten weich sind.
- id: orangensalat-mit-zimt-und-datteln
  title: Orangensalat mit Zimt und Datteln
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [african, salad, sweet]
  ingredients:
    - 4 Orangen
    - 70 g Datteln
    - 1 TL Orangenblütenwasser
    - 30 g Kürbiskerne
    - 1/2 TL Zimt
    - 2 Zweige Minze
  steps:
    - Die Orangen mit dem Messer bis aufs Fruchtfleisch schälen, quer in dünne Scheiben schneiden und überlappend auf eine Platte legen. Den Saft vom Brett auffangen.
    - Die Datteln entsteinen, längs in Streifen schneiden und darauf verteilen. Den Saft mit dem Orangenblütenwasser mischen, darüberträufeln und alles 10 Minuten ziehen lassen.
    - Die Kürbiskerne in einer Pfanne ohne Fett 2 Minuten rösten.
    - Die Früchte kurz vor dem Servieren mit dem Zimt bestäuben und mit den Kernen und den Blättchen der Minze bestreuen.
- id: tomatenquark-mit-kohlrabischeiben
  title: Tomatenquark mit Kohlrabischeiben
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 350 g Magerquark
    - 1 EL Tomatenmark
    - 1 EL Olivenöl
    - 1/2 TL Paprikapulver
    - 1/4 TL Salz
    - 2 Tomaten
    - 3 Zweige Basilikum
    - 400 g Kohlrabi
    - 25 g Sonnenblumenkerne
  steps:
    - Den Quark mit Tomatenmark, Olivenöl, Paprikapulver und Salz cremig rühren.
    - Die Tomaten vierteln, entkernen und fein würfeln, das Basilikum in Streifen schneiden. Beides unter den Quark ziehen.
    - Den Kohlrabi schälen, holzige Stellen wegschneiden und die Knolle in 4 mm dünne Scheiben teilen. Die Sonnenblumenkerne trocken 2 Minuten anrösten.
    - Auf jede Scheibe einen Löffel Quark setzen, mit den Kernen bestreuen und aus der Hand essen.
- id: linsensprossensalat-mit-granatapfel
  title: Linsensprossensalat mit Granatapfel
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [indian, salad]
  ingredients:
    - 250 g Linsensprossen
    - 150 g Gurke
    - 1 Karotte
    - 3 Zweige Minze
    - 1/2 TL Kreuzkümmelsamen
    - 25 g Sonnenblumenkerne
    - 2 EL Zitronensaft
    - 2 EL Olivenöl
    - 1/4 TL Salz
    - 120 g Granatapfelkerne
  steps:
    - Die Linsensprossen abspülen und in sprudelndem Wasser 5 Minuten kochen, denn roh können sie Keime tragen. Kalt abschrecken und gut abtropfen lassen.
    - Die Gurke klein würfeln, die Karotte schälen und raspeln, die Blätter der Minze hacken.
    - Kreuzkümmelsamen und Sonnenblumenkerne in einer trockenen Pfanne 2 Minuten rösten und im Mörser nur grob anstoßen.
    - Zitronensaft, Olivenöl und Salz in einer Schüssel verschlagen. Alles Vorbereitete darin wenden und zuletzt die Granatapfelkerne unterheben.
- id: gebackener-ricotta-mit-thymian
  title: Gebackener Ricotta mit Thymian
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [italian]
  ingredients:
    - 250 g Ricotta
    - 1 EL Olivenöl
    - 1 Ei
    - 5 Zweige Thymian
    - 1/2 TL Zitronenschale
    - 1 Prise Salz
    - 1 Prise Pfeffer
    - 250 g Kirschtomaten
    - 2 TL Honig
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Den Ricotta abtropfen lassen und zwei Förmchen mit etwas Olivenöl ausstreichen.
    - Den Ricotta mit dem Ei, den Blättchen von 3 Zweigen Thymian, abgeriebener Zitronenschale, Salz und Pfeffer glatt rühren und einfüllen.
    - Die Förmchen in eine größere Form stellen. Die Kirschtomaten und den übrigen Thymian ringsum verteilen und mit dem restlichen Öl beträufeln.
    - Etwa 28 Minuten backen, bis der Ricotta aufgegangen, gebräunt und in der Mitte fest ist. Mit dem Honig überziehen und mit den Tomaten servieren.
- id: zucchiniroellchen-mit-putenbrust
  title: Zucchiniröllchen mit Putenbrust
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [mediterranean]
  ingredients:
    - 30 g Kürbiskerne
    - 1 Bund Basilikum
    - 1 EL Zitronensaft
    - 2 EL Wasser
    - 2 EL Olivenöl
    - 1/3 TL Salz
    - 300 g Zucchini
    - 1/2 rote Paprika
    - 220 g Putenbrustfilet
    - 1 Prise Pfeffer
  steps:
    - Die Kürbiskerne mit Basilikum, Zitronensaft, Wasser und je der Hälfte von Olivenöl und Salz zu einer streichfähigen Paste mixen.
    - Die Zucchini längs in 12 dünne Scheiben hobeln, die Paprika in Stifte schneiden. Eine Grillpfanne leicht ölen und die Zucchini darin je Seite 1 Minute braten, bis sie biegsam sind.
    - Das Putenbrustfilet in 12 fingerdicke Streifen schneiden und mit dem übrigen Salz und dem Pfeffer würzen. Im restlichen Öl 7 Minuten rundum braten, bis es vollständig durchgegart ist.
    - Die Zucchini mit der Paste bestreichen, quer mit Fleisch und Paprika belegen, aufrollen und mit Holzspießchen feststecken.
- id: knusprige-reistaler-mit-schnittlauch
  title: Knusprige Reistaler mit Schnittlauch
  servings: 2
  durationMinutes: 50
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 130 g Rundkornreis
    - 280 ml Wasser
    - 1/3 TL Salz
    - 1 kleine Karotte
    - 1 Bund Schnittlauch
    - 1 EL Kartoffelstärke
    - 2 EL Rapsöl
    - 8 Radieschen
    - 2 TL Zitronensaft
  steps:
    - Den Reis ungewaschen mit Wasser und Salz aufkochen und zugedeckt bei kleiner Hitze 18 Minuten garen, bis er weich und klebrig ist. Ausgebreitet 10 Minuten abkühlen lassen.
    - Die Karotte schälen und fein reiben, den Schnittlauch in Röllchen schneiden. Beides mit der Kartoffelstärke unter den Reis kneten und mit nassen Händen acht feste Taler pressen.
    - Im Rapsöl in einer beschichteten Pfanne bei mittlerer Hitze je Seite 6 Minuten braten. Die Taler nicht bewegen, bevor die Unterseite goldgelb und hart ist.
    - Die Radieschen hobeln, mit dem Zitronensaft mischen und dazu reichen.
- id: auberginen-bacon-mit-kartoffelstampf
  title: Auberginen-Bacon mit Kartoffelstampf
  servings: 2
  durationMinutes: 50
  mealSlots: [breakfast]
  tags: [american]
  ingredients:
    - 250 g Aubergine
    - 3 EL Olivenöl
    - 1 EL Ahornsirup
    - 2 TL geräuchertes Paprikapulver
    - 2 TL Zitronensaft
    - 1/3 TL Salz
    - 500 g mehligkochende Kartoffeln
    - 80 ml Wasser
    - 1 Prise Muskatnuss
    - 1/2 Bund Schnittlauch
  steps:
    - Den Backofen auf 160 °C Ober-/Unterhitze vorheizen. Die Aubergine längs vierteln und in 3 mm dünne Streifen hobeln.
    - Die Hälfte von Olivenöl und Salz mit Ahornsirup, Paprikapulver und Zitronensaft verrühren. Die Streifen beidseitig damit bepinseln und nebeneinander auf ein Blech mit Backpapier legen.
    - Etwa 35 Minuten backen und einmal wenden, bis sie rotbraun und trocken sind. Beim Abkühlen werden sie in 5 Minuten knusprig.
    - Inzwischen die Kartoffeln schälen, würfeln, 18 Minuten kochen und abgießen. Mit dem heißen abgemessenen Wasser, der Muskatnuss und dem übrigen Öl und Salz grob stampfen.
    - Den Schnittlauch fein schneiden und unterziehen. Die Kartoffeln auf Teller häufen und die Streifen hineinstecken.
- id: fruehstueckstacos-mit-pintobohnen
  title: Frühstückstacos mit Pintobohnen
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [latinAmerican]
  ingredients:
    - 1 rote Zwiebel
    - 2 Tomaten
    - 5 Zweige Koriander
    - 1 EL Limettensaft
    - 1 Prise Salz
    - 1 EL Rapsöl
    - 1 TL Kreuzkümmel
    - 1/2 TL geräuchertes Paprikapulver
    - 250 g gekochte Pintobohnen
    - 70 ml Wasser
    - 6 glutenfreie Maistortillas
    - 1/2 Avocado
  steps:
    - Die Zwiebel schälen und fein würfeln. Ein Drittel davon mit den gewürfelten Tomaten, dem gehackten Koriander, Limettensaft und Salz mischen.
    - Die restliche Zwiebel im Rapsöl 4 Minuten anbraten und mit Kreuzkümmel und Paprikapulver bestäuben.
    - Die Pintobohnen aus der Dose abspülen und mit dem Wasser zugeben. Etwa 5 Minuten köcheln lassen und dabei zu einem stückigen Mus zerdrücken.
    - Die Tortillas in einer heißen, trockenen Pfanne je Seite 30 Sekunden rösten. Mit den Bohnen, der in Spalten geschnittenen Avocado und den Tomaten füllen und zusammenklappen.
- id: austernpilze-auf-polentatoast
  title: Austernpilze auf Polentatoast
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [italian]
  ingredients:
    - 420 ml Wasser
    - 1/3 TL Salz
    - 110 g Maisgrieß
    - 3 EL Olivenöl
    - 250 g Austernpilze
    - 3 Zweige Thymian
    - 2 TL Zitronensaft
    - 1 Prise Pfeffer
    - 30 g Rucola
  steps:
    - Am Vorabend das Wasser mit zwei Dritteln vom Salz aufkochen und den Maisgrieß darin bei kleiner Hitze 15 Minuten rühren, bis er sich vom Topfrand löst. Auf Backpapier 1,5 cm dick zu einem Quadrat streichen und über Nacht kalt stellen.
    - Die Platte in vier Scheiben schneiden und trocken tupfen. In der Hälfte vom Olivenöl je Seite 5 Minuten knusprig braten und warm halten.
    - Die Austernpilze in Streifen reißen und im übrigen Öl bei starker Hitze 7 Minuten braten, bis die Ränder braun sind. Mit den Blättchen vom Thymian, Zitronensaft, Pfeffer und dem restlichen Salz würzen.
    - Die Scheiben erst mit dem gewaschenen Rucola, dann mit den heißen Pilzen belegen.
- id: mangoldwraps-mit-quinoa
  title: Mangoldwraps mit Quinoa
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 100 g Quinoa
    - 220 ml Wasser
    - 200 g Mangold
    - 1 Karotte
    - 1/2 rote Paprika
    - 2 EL Olivenöl
    - 1/2 TL Kreuzkümmel
    - 1/4 TL Salz
    - 1 EL Zitronensaft
    - 20 g Kürbiskerne
    - 2 Zweige Minze
  steps:
    - Die Quinoa heiß waschen und mit dem Wasser bei aufgelegtem Deckel 16 Minuten köcheln lassen, bis der Topf trocken ist.
    - Vom Mangold vier große Blätter entstielen und die Mittelrippen flach schneiden. Die Blätter 1 Minute blanchieren, abschrecken und auf einem Tuch ausbreiten.
    - Die Stiele, die geschälte Karotte und die Paprika fein würfeln. Mit dem Kreuzkümmel im Olivenöl 6 Minuten bissfest dünsten.
    - Quinoa, Salz, Zitronensaft, Kürbiskerne und die gehackte Minze untermischen.
    - Die Mischung auf das untere Drittel der Blätter verteilen, die Seiten einklappen und straff aufrollen. Schräg halbiert servieren.
- id: changua-kolumbianische-milchsuppe
  title: Changua – kolumbianische Milchsuppe
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [latinAmerican, soup]
  ingredients:
    - 200 g Kartoffeln
    - 3 Frühlingszwiebeln
    - 300 ml Wasser
    - 1/4 TL Salz
    - 400 ml fettarme Milch
    - 4 Eier (weich serviert)
    - 6 Zweige Koriander
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln schälen und in dünne Scheiben schneiden. Die Frühlingszwiebeln in Ringe schneiden, Weißes und Grünes getrennt halten.
    - Die Kartoffeln mit den weißen Ringen, Wasser und Salz zugedeckt 10 Minuten kochen. Die Milch zugießen und bis kurz vor den Siedepunkt erhitzen.
    - Die Eier einzeln aus einer Tasse hineingleiten lassen und ohne Rühren bei kleiner Hitze 5 Minuten ziehen lassen, bis das Eiweiß fest ist.
    - Je zwei Eier in eine Schale heben und die Suppe darüberschöpfen. Mit dem Zwiebelgrün, dem gehackten Koriander und dem Pfeffer bestreuen.
- id: akara-bohnenbaellchen-mit-tomatendip
  title: Akara – Bohnenbällchen mit Tomatendip
  servings: 2
  durationMinutes: 60
  mealSlots: [breakfast]
  tags: [african, spicy]
  ingredients:
    - 150 g getrocknete Schwarzaugenbohnen
    - 1 Zwiebel
    - 1 rote Chilischote
    - 250 g Tomaten
    - 5 g Ingwer
    - 4 EL Rapsöl
    - 1/3 TL Salz
    - 30 ml Wasser
  steps:
    - Die Schwarzaugenbohnen über Nacht im Kühlschrank einweichen. Am Morgen kräftig zwischen den Händen reiben, die gelösten Häute abschwemmen und die Bohnen sehr gut abtropfen lassen, damit die Masse später nicht zerläuft.
    - Zwiebel und Ingwer schälen und wie Chilischote und Tomaten würfeln. Je die Hälfte von Zwiebel, Chili und Salz mit Ingwer und Tomaten in 1 TL Rapsöl 12 Minuten dick einkochen.
    - Die Bohnen mit dem abgemessenen Wasser und dem Rest von Zwiebel, Chili und Salz ganz fein pürieren. Die Masse 4 Minuten mit dem Handrührgerät luftig aufschlagen.
    - Das übrige Öl in einer kleinen Pfanne erhitzen. Esslöffelgroße Portionen in zwei Durchgängen bei mittlerer Hitze je Seite 5 Minuten ausbacken, bis sie tief goldbraun und innen locker und ganz durchgegart sind.
    - Auf Küchenpapier abtropfen lassen und heiß in die Tomaten tunken.
- id: warmer-buchweizensalat-mit-trauben
  title: Warmer Buchweizensalat mit Trauben
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [salad]
  ingredients:
    - 110 g Buchweizen
    - 230 ml Wasser
    - 1/4 TL Salz
    - 1 Schalotte
    - 200 g Weintrauben
    - 60 g Radicchio
    - 2 EL Olivenöl
    - 20 g Sonnenblumenkerne
    - 2 Zweige Thymian
    - 1 EL Zitronensaft
    - 1 Prise Pfeffer
  steps:
    - Den Buchweizen heiß abspülen und mit Wasser und Salz zugedeckt 12 Minuten leise kochen. Offen ausdampfen lassen, damit er körnig bleibt.
    - Die Schalotte schälen und in Ringe schneiden, die Weintrauben halbieren, den Radicchio in Streifen schneiden.
    - Schalotte und Sonnenblumenkerne im Olivenöl 3 Minuten anbraten. Die Trauben und die Blättchen vom Thymian 3 Minuten mitschwenken, bis die Früchte Saft abgeben.
    - Die Pfanne vom Herd nehmen, Buchweizen und Radicchio unterheben und mit Zitronensaft und Pfeffer abschmecken.
- id: kuerbisspalten-mit-ahornsirup-und-kernen
  title: Kürbisspalten mit Ahornsirup und Kernen
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [american, sweet]
  ingredients:
    - 600 g Hokkaidokürbis
    - 1 EL Rapsöl
    - 1/2 TL Zimt
    - 1/4 TL Ingwerpulver
    - 2 Prisen Salz
    - 25 g Kürbiskerne
    - 20 g Sonnenblumenkerne
    - 2 EL Ahornsirup
    - 2 TL Limettensaft
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Den Kürbis waschen, entkernen und ungeschält in 2 cm breite Spalten schneiden.
    - Die Spalten mit Rapsöl, Zimt, Ingwerpulver und Salz einreiben und mit Abstand auf einem Blech mit Backpapier 18 Minuten rösten.
    - Kürbiskerne und Sonnenblumenkerne mit dem Ahornsirup mischen. Den Kürbis wenden, die Kerne darauflöffeln und alles 7 Minuten weiterbacken, bis das Fruchtfleisch weich ist und der Sirup karamellisiert.
    - Mit dem Limettensaft beträufeln und warm servieren.
- id: heringshaeckerle
  title: Heringshäckerle
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 350 g kleine Kartoffeln
    - 1 Ei
    - 95 g Matjesfilet
    - 1 kleiner Apfel
    - 1 kleine Zwiebel
    - 30 g Gewürzgurke
    - 40 g saure Sahne
    - 1 Prise Pfeffer
    - 1/4 Bund Schnittlauch
  steps:
    - Die Kartoffeln in der Schale 20 Minuten garen. Das Ei in einem zweiten Topf 10 Minuten hart kochen, kalt abschrecken und pellen.
    - Das Matjesfilet abspülen und trocken tupfen. Apfel und Zwiebel schälen, den Apfel entkernen.
    - Fisch, Ei, Apfel, Zwiebel und Gewürzgurke mit dem Messer sehr fein würfeln. Mit der sauren Sahne und dem Pfeffer binden und 15 Minuten im Kühlschrank durchziehen lassen.
    - Die Kartoffeln pellen und halbieren, das Häckerle daraufsetzen und den Schnittlauch darüberschneiden.
- id: wachsweiche-eier-auf-linsen
  title: Wachsweiche Eier auf Linsen
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [french]
  ingredients:
    - 1 Schalotte
    - 1 Karotte
    - 4 TL Olivenöl
    - 110 g Belugalinsen
    - 330 ml Wasser
    - 1 Lorbeerblatt
    - 4 Eier (weich serviert)
    - 1 EL Rotweinessig
    - 1 TL Dijonsenf
    - 2 Prisen Salz
    - 4 Zweige Petersilie
  steps:
    - Schalotte und Karotte schälen, in winzige Würfel schneiden und in der Hälfte vom Olivenöl 3 Minuten anschwitzen.
    - Die abgespülten Linsen mit Wasser und Lorbeerblatt zugeben und zugedeckt 25 Minuten köcheln lassen, bis sie weich sind, aber ihre Form behalten.
    - Gegen Ende der Garzeit die Eier in kochendes Wasser legen, nach 7 Minuten abschrecken und pellen.
    - Das Lorbeerblatt entfernen. Rotweinessig, Dijonsenf, Salz und das übrige Öl verquirlen und mit der gehackten Petersilie unter die warmen Linsen rühren.
    - Die Linsen anrichten und die Eier erst auf dem Teller halbieren.
- id: fruehstueckspizza-mit-ei-und-rucola
  title: Frühstückspizza mit Ei und Rucola
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [italian]
  ingredients:
    - 130 g Dinkelmehl
    - 1 TL Backpulver
    - 2 Prisen Salz
    - 80 g Magerquark
    - 2 EL Wasser
    - 1 EL Olivenöl
    - 80 g passierte Tomaten
    - 1/2 TL getrockneter Oregano
    - 60 g Mozzarella
    - 2 Eier (weich serviert)
    - 30 g Rucola
  steps:
    - Den Backofen samt Blech auf 230 °C Ober-/Unterhitze vorheizen. Dinkelmehl, Backpulver und Salz mit Quark, Wasser und Olivenöl kurz zu einem glatten Teig kneten.
    - Den Teig halbieren, auf Backpapier zu zwei Kreisen von 18 cm ausrollen und einen kleinen Rand formen.
    - Mit den passierten Tomaten bestreichen und mit dem Oregano bestreuen. Den abgetropften Mozzarella ringförmig darauf zerzupfen, sodass die Mitte frei bleibt.
    - Auf dem heißen Blech 6 Minuten vorbacken. Die Eier in die Mitte schlagen und 7 bis 8 Minuten weiterbacken, bis das Eiweiß fest und der Rand gebräunt ist.
    - Den Rucola waschen, trocken schleudern und auf die heißen Pizzen häufen.
- id: welsh-rarebit
  title: Welsh Rarebit
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [sandwich]
  ingredients:
    - 80 g Cheddar
    - 10 g Butter
    - 10 g Weizenmehl
    - 90 ml Milch
    - 1 TL scharfer Senf
    - 1 TL Malzessig
    - 1 Prise Cayennepfeffer
    - 140 g Sauerteigbrot
    - 2 Tomaten
  steps:
    - Den Backofengrill auf 240 °C vorheizen und den Cheddar reiben.
    - Die Butter zerlassen, das Mehl darin 1 Minute anschwitzen und die Milch einrühren. Etwa 2 Minuten köcheln lassen, bis eine sehr dicke Sauce entsteht.
    - Neben dem Herd den Käse darin schmelzen und mit Senf, Malzessig und Cayennepfeffer würzen. In 5 Minuten streichfest abkühlen lassen.
    - Das Sauerteigbrot in zwei dicke Scheiben schneiden, toasten und bis über die Kanten mit der Masse bestreichen.
    - Auf der oberen Schiene 3 Minuten grillen, bis der Belag Blasen wirft und dunkle Flecken bekommt. Die Tomaten aufschneiden und dazu essen.
- id: jianbing-chinesischer-fruehstueckscrepe
  title: Jianbing – chinesischer Frühstückscrêpe
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [asian]
  ingredients:
    - 60 g Weizenmehl
    - 25 g Hirsemehl
    - 150 ml Wasser
    - 2 Frühlingszwiebeln
    - 5 Zweige Koriander
    - 2 EL Rapsöl
    - 30 g Wan-Tan-Blätter
    - 2 Eier
    - 2 TL Sesam
    - 25 g Hoisinsauce
    - 1/4 TL Chiliflocken
    - 40 g Römersalat
  steps:
    - Weizenmehl und Hirsemehl mit dem Wasser zu einem dünnen Teig verrühren und 10 Minuten ruhen lassen. Frühlingszwiebeln und Koriander fein schneiden.
    - Die Wan-Tan-Blätter in einer großen beschichteten Pfanne im Rapsöl je Seite 40 Sekunden blasig und knusprig braten. Herausnehmen und die Pfanne bis auf einen Ölfilm auswischen.
    - Die Hälfte des Teigs bei mittlerer Hitze dünn darin verteilen. Eines der Eier daraufschlagen, verstreichen und mit der Hälfte von Zwiebeln, Koriander und Sesam bestreuen. Nach 2 Minuten wenden und 1 Minute backen, bis das Ei fest ist.
    - Mit der Hälfte von Hoisinsauce und Chiliflocken würzen und mit der Hälfte der knusprigen Blätter und vom Römersalat belegen. Zu einem Päckchen falten und die zweite Portion genauso zubereiten.
- id: handkaes-mit-musik
  title: Handkäs mit Musik
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 1 Zwiebel
    - 3 EL Apfelessig
    - 3 EL Apfelsaft
    - 2 EL Rapsöl
    - 1 TL Kümmel
    - 1 Prise Pfeffer
    - 150 g Handkäse
    - 350 g kleine Kartoffeln
  steps:
    - Die Zwiebel schälen und sehr fein würfeln. Mit Apfelessig, Apfelsaft, Rapsöl, Kümmel und Pfeffer zur „Musik“ verrühren.
    - Den Handkäse in eine flache Schale legen, damit übergießen und zugedeckt 30 Minuten bei Zimmertemperatur ziehen lassen. Zwischendurch einmal wenden.
    - In dieser Zeit die Kartoffeln 20 Minuten in der Schale kochen und pellen.
    - Den Käse mit reichlich Zwiebeln und Sud auf Teller setzen und die warmen Kartoffeln darin zerdrücken.
- id: bissara-mit-kreuzkuemmel
  title: Bissara mit Kreuzkümmel
  servings: 2
  durationMinutes: 60
  mealSlots: [breakfast]
  tags: [african, soup]
  ingredients:
    - 160 g geschälte getrocknete Ackerbohnen
    - 3 Knoblauchzehen
    - 700 ml Wasser
    - 2 TL Kreuzkümmel
    - 1/3 TL Salz
    - 1 EL Zitronensaft
    - 3 EL Olivenöl
    - 1 TL Paprikapulver
    - 1 Prise Cayennepfeffer
  steps:
    - Die Ackerbohnen über Nacht kalt einweichen, abgießen und abspülen.
    - Mit dem geschälten Knoblauch und dem abgemessenen Wasser 10 Minuten sprudelnd kochen und abschäumen. Halb zugedeckt 35 Minuten köcheln lassen, bis die Bohnen von selbst zerfallen.
    - Die Hälfte vom Kreuzkümmel, das Salz, den Zitronensaft und 1 EL Olivenöl zugeben und alles samtig pürieren. Noch 3 Minuten unter Rühren erhitzen, bis es dick vom Löffel fließt.
    - In Schalen füllen, das übrige Öl daraufgießen und mit Paprikapulver, Cayennepfeffer und dem restlichen Kreuzkümmel bestreuen.
- id: puttu-gedaempfter-reiskuchen-mit-kokos
  title: Puttu – gedämpfter Reiskuchen mit Kokos
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [indian]
  ingredients:
    - 140 g grobes Reismehl
    - 2 Prisen Salz
    - 100 ml Wasser
    - 45 g Kokosfruchtfleisch
    - 2 kleine Bananen
    - 2 TL Kokosblütenzucker
  steps:
    - Das Reismehl in einer Pfanne bei kleiner Hitze 5 Minuten rösten, ohne dass es Farbe nimmt, und etwas abkühlen lassen.
    - Das Salz im Wasser auflösen und dieses nach und nach mit den Fingerspitzen einreiben. Die Krümel sollen in der Faust zusammenhalten und auf Druck wieder zerfallen. Zugedeckt 15 Minuten ruhen lassen und Klümpchen zerreiben.
    - Das Kokosfruchtfleisch fein raspeln. Abwechselnd mit den Krümeln locker in einen Puttu-Zylinder oder ein kleines, mit einem Tuch ausgelegtes Sieb schichten und nicht festdrücken.
    - Zugedeckt 10 Minuten dämpfen, bis der Dampf kräftig durch die Oberfläche steigt und die Masse zusammenhält. Vorsichtig auf einen Teller schieben oder stürzen.
    - Mit dem Kokosblütenzucker bestreuen und beim Essen mit den geschälten Bananen zerdrücken.
- id: suesse-reisnudelnester-mit-kokos-und-kardamom
  title: Süße Reisnudelnester mit Kokos und Kardamom
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [indian, sweet]
  ingredients:
    - 120 g dünne Reisnudeln
    - 20 g Kokosfruchtfleisch
    - 150 ml fettreduzierte Kokosmilch
    - 20 g Rohrzucker
    - 1/2 TL gemahlener Kardamom
    - 1 Prise Salz
    - 150 g Ananas
  steps:
    - Die Reisnudeln mit heißem Wasser übergießen, 4 Minuten biegsam werden lassen und abgießen. Das Kokosfruchtfleisch fein reiben.
    - Die Reisnudeln mit einer Gabel zu sechs Nestern drehen und auf gelochtem Backpapier in einen Dämpfeinsatz setzen. Mit dem Kokos bestreuen und zugedeckt 6 Minuten dämpfen, bis sie weich sind.
    - Die Kokosmilch mit Rohrzucker, Kardamom und Salz 3 Minuten sanft erhitzen. Die Ananas schälen und klein würfeln.
    - Die Nester in tiefe Teller heben, mit der warmen Kokosmilch umgießen und die Ananas dazugeben.
- id: maniok-mit-limetten-kraeuter-oel
  title: Maniok mit Limetten-Kräuter-Öl
  servings: 2
  durationMinutes: 45
  mealSlots: [breakfast]
  tags: [latinAmerican]
  ingredients:
    - 400 g Maniok
    - 2 Knoblauchzehen
    - 1/2 rote Zwiebel
    - 3 EL Olivenöl
    - 3 EL Limettensaft
    - 1/3 TL Salz
    - 1/2 Bund Koriander
    - 4 Zweige Petersilie
  steps:
    - Den Maniok dick schälen, sodass auch die rosa Schicht unter der Rinde entfernt ist. In 5 cm lange Stücke schneiden, längs vierteln und den holzigen Mittelstrang herauslösen.
    - In reichlich Wasser ohne Deckel 30 Minuten kochen, bis die Stücke glasig und durch und durch weich sind. Das Kochwasser weggießen. Maniok nie roh probieren, denn ungegart ist er giftig.
    - Knoblauch und Zwiebel schälen, in dünne Scheiben schneiden und im Olivenöl bei kleiner Hitze 3 Minuten ziehen lassen. Etwas abkühlen lassen, dann Limettensaft und Salz einrühren.
    - Koriander und Petersilie hacken, in das Öl geben und den heißen Maniok darin wenden.
- id: stosuppe-mit-kuemmel
  title: Stosuppe mit Kümmel
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [german, soup]
  ingredients:
    - 250 g Kartoffeln
    - 400 ml Wasser
    - 1 TL Kümmel
    - 1/4 TL Salz
    - 250 g Dickmilch
    - 20 g Weizenmehl
    - 80 g saure Sahne
    - 1 TL Apfelessig
    - 50 g Roggenbrot
  steps:
    - Die Kartoffeln schälen, klein würfeln und mit Wasser, Kümmel und Salz zugedeckt 12 Minuten weich kochen.
    - Die Dickmilch mit dem Mehl klümpchenfrei verquirlen und zügig in den Topf rühren. Unter ständigem Rühren aufwallen und 4 Minuten leise köcheln lassen.
    - Das Roggenbrot würfeln und in einer trockenen Pfanne 4 Minuten knusprig rösten.
    - Den Topf vom Herd ziehen, die saure Sahne einrühren und die Suppe mit dem Apfelessig abschmecken. Das Brot erst im Teller daraufstreuen.
- id: vorarlberger-riebel
  title: Vorarlberger Riebel
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 280 ml fettarme Milch
    - 2 Prisen Salz
    - 80 g Maisgrieß
    - 50 g Hartweizengrieß
    - 20 g Butter
    - 2 TL Zucker
    - 200 g Apfelmark
  steps:
    - Am Vorabend die Milch mit dem Salz aufkochen. Maisgrieß und Hartweizengrieß einrühren und 2 Minuten kochen, bis ein sehr fester Brei entsteht. Zugedeckt neben dem Herd 15 Minuten quellen lassen und abgekühlt über Nacht in den Kühlschrank stellen.
    - Die Hälfte der Butter in einer schweren Pfanne erhitzen und die Masse grob hineinbröckeln.
    - Bei mittlerer Hitze 18 Minuten rösten, dabei mit dem Pfannenwender immer kleiner stoßen und die übrige Butter flöckchenweise zugeben, bis erbsengroße goldgelbe Krümel entstanden sind.
    - Mit dem Zucker bestreuen und mit dem Apfelmark servieren.
- id: steirischer-heidensterz
  title: Steirischer Heidensterz
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 600 ml Wasser
    - 1/4 TL Salz
    - 150 g Buchweizenmehl
    - 60 g Schweinebauch
    - 10 g Schweineschmalz
    - 1/4 Bund Schnittlauch
  steps:
    - Das Wasser mit dem Salz in einem schmalen Topf aufkochen. Das Buchweizenmehl auf einmal hineinschütten, sodass ein Klumpen entsteht, und nicht umrühren.
    - Nach 3 Minuten den Klumpen wenden und mit dem Kochlöffelstiel in der Mitte durchstechen. Halb zugedeckt 18 Minuten leise kochen lassen.
    - Den Schweinebauch ohne Schwarte sehr klein würfeln und im Schweineschmalz bei mittlerer Hitze 10 Minuten knusprig auslassen.
    - Das Kochwasser abgießen und auffangen. Den Klumpen mit einer Gabel zerreißen und etwa 100 ml Kochwasser wieder einarbeiten, bis feuchte Bröckchen ohne trockene Stellen entstehen.
    - Die Fleischwürfel samt heißem Fett untermischen und den Sterz zugedeckt bei kleinster Hitze 5 Minuten ausdünsten lassen. Mit dem geschnittenen Schnittlauch bestreuen.
- id: humita-cremiger-mais-mit-basilikum
  title: Humita – cremiger Mais mit Basilikum
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [latinAmerican, porridge]
  ingredients:
    - 1 Zwiebel
    - 1/2 rote Paprika
    - 150 g Hokkaidokürbis
    - 2 EL Olivenöl
    - 1 TL Paprikapulver
    - 420 g Mais
    - 180 ml Wasser
    - 15 g Maisgrieß
    - 1/2 Bund Basilikum
    - 1 Prise Pfeffer
  steps:
    - Die Zwiebel schälen und mit der Paprika fein würfeln, den entkernten Kürbis raspeln. Alles im Olivenöl bei mittlerer Hitze 7 Minuten weich dünsten und mit dem Paprikapulver bestäuben.
    - Den Mais abspülen und abtropfen lassen. Drei Viertel davon mit dem Wasser pürieren.
    - Das Püree, die ganzen Körner und den Maisgrieß zum Gemüse geben. Bei kleiner Hitze 12 Minuten unter häufigem Rühren köcheln lassen, bis der Löffel den Topfboden freilegt.
    - Das Basilikum zerzupfen, mit dem Pfeffer unterziehen und den Brei in tiefen Tellern servieren.
- id: pochierte-birne-mit-knusperquinoa
  title: Pochierte Birne mit Knusperquinoa
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 2 Birnen
    - 10 g Ingwer
    - 200 ml Apfelsaft
    - 100 ml Wasser
    - 1 EL Zitronensaft
    - 1/2 Vanilleschote
    - 20 g Sonnenblumenkerne
    - 30 g gepuffte Quinoa
    - 1 EL Ahornsirup
    - 150 g sojafreie Kokos-Joghurtalternative
  steps:
    - Die Birnen schälen, halbieren und das Kerngehäuse mit einem Teelöffel ausstechen. Den Ingwer in Scheiben schneiden.
    - Apfelsaft, Wasser und Zitronensaft mit dem Ingwer und der aufgeschlitzten Vanilleschote aufkochen. Die Birnen darin zugedeckt knapp unter dem Siedepunkt 15 Minuten ziehen lassen und einmal wenden, bis sie weich sind.
    - Die Sonnenblumenkerne in einer Pfanne 2 Minuten rösten. Quinoa und Ahornsirup zugeben, 2 Minuten unter Rühren karamellisieren und auf Backpapier erkalten lassen.
    - Die Birnen herausheben und den Sud durchsieben. Bei starker Hitze in 8 Minuten auf wenige Esslöffel einkochen.
    - Die Früchte auf die Kokos-Joghurtalternative setzen, mit dem Sud überziehen und die Quinoa darüberbröckeln.
- id: edamame-stampf-auf-reiswaffeln
  title: Edamame-Stampf auf Reiswaffeln
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [asian]
  ingredients:
    - 200 g Edamame
    - 5 g Ingwer
    - 1/2 Avocado
    - 1 EL Limettensaft
    - 2 TL Tamari
    - 1 TL Sesamöl
    - 6 Reiswaffeln
    - 4 Radieschen
    - 2 TL Sesam
  steps:
    - Die ausgelösten Edamame 7 Minuten kochen, bis sie sich zwischen zwei Fingern zerdrücken lassen, und kalt abschrecken.
    - Den Ingwer schälen und fein reiben. Die Edamame grob zerstampfen, dann das Fruchtfleisch der Avocado, Ingwer, Limettensaft, Tamari und Sesamöl einarbeiten.
    - Den Stampf erst direkt vor dem Essen auf die Reiswaffeln häufen, damit sie knusprig bleiben. Die Radieschen in Stifte schneiden und mit dem Sesam darüberstreuen.
- id: fruehstueckssalat-mit-speck-und-croutons
  title: Frühstückssalat mit Speck und Croûtons
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [french, salad]
  ingredients:
    - 2 Eier (weich serviert)
    - 150 g Friséesalat
    - 150 g Kirschtomaten
    - 50 g Frühstücksspeck
    - 80 g Baguette
    - 1 Schalotte
    - 1 EL Rotweinessig
    - 1 TL Dijonsenf
    - 4 TL Olivenöl
    - 1 Prise Pfeffer
  steps:
    - Die Eier 7 Minuten wachsweich kochen, abschrecken und pellen. Den Friséesalat waschen, trocken schleudern und zerpflücken, die Kirschtomaten halbieren.
    - Den Frühstücksspeck in Streifen schneiden, in einer Pfanne 4 Minuten knusprig auslassen und herausheben. Das Baguette würfeln und im Speckfett 3 Minuten goldbraun rösten.
    - Die Schalotte schälen, fein hacken und in einer großen Schüssel mit Rotweinessig, Dijonsenf, Olivenöl und Pfeffer verschlagen.
    - Salat und Tomaten darin wenden und auf Teller verteilen. Speck und Brot noch warm darüberstreuen und die halbierten Eier daraufsetzen.
