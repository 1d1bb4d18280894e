- id: klassisches-schweizer-apfelmueesli
  title: Klassisches Schweizer Apfelmüesli
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 70 g zarte Haferflocken
    - 150 ml Milch
    - 100 g Joghurt
    - 1 EL Zitronensaft
    - 2 TL Honig
    - 3 Äpfel
    - 30 g Haselnüsse
  steps:
    - Die Haferflocken am Abend mit der Milch verrühren und zugedeckt über Nacht im Kühlschrank quellen lassen.
    - Am Morgen Joghurt, Zitronensaft und Honig untermischen.
    - Die Äpfel mit der Schale bis aufs Kerngehäuse direkt in die Schüssel raspeln und zwischendurch umrühren, damit sie hell bleiben.
    - Die Haselnüsse fein hacken, über das Müesli streuen und sofort servieren.
- id: overnight-oats-mit-heidelbeeren
  title: Overnight Oats mit Heidelbeeren
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 200 g Heidelbeeren
    - 1 EL Ahornsirup
    - 300 ml Sojadrink
    - 100 g Haferflocken
    - 1 EL Chiasamen
    - 1 Prise Salz
    - 20 g Mandelmus
  steps:
    - Die Hälfte der Heidelbeeren in einer Schüssel mit dem Ahornsirup zerdrücken. Sojadrink, Haferflocken, Chiasamen und Salz gründlich unterrühren.
    - Die Mischung in zwei Schraubgläser füllen und über Nacht, mindestens aber 6 Stunden, kalt stellen.
    - Morgens einmal vom Boden her durchrühren, die übrigen Beeren daraufgeben und das Mandelmus darüberträufeln.
- id: tiramisu-haferflocken-im-glas
  title: Tiramisu-Haferflocken im Glas
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 80 ml Espresso
    - 150 ml fettarme Milch
    - 2 EL Ahornsirup
    - 100 g zarte Haferflocken
    - 200 g Skyr
    - 30 g Mascarpone
    - 1 Prise gemahlene Vanille
    - 2 TL Kakaopulver
  steps:
    - Den Espresso mit der kalten Milch und der Hälfte des Ahornsirups mischen. Die Haferflocken einrühren und 5 Minuten anquellen lassen.
    - Skyr, Mascarpone, Vanille und den restlichen Sirup mit dem Schneebesen zu einer glatten Creme schlagen.
    - Flocken und Creme in je zwei Lagen abwechselnd in Gläser schichten und die oberste Schicht glatt streichen. Abgedeckt über Nacht im Kühlschrank durchziehen lassen.
    - Das Kakaopulver erst kurz vor dem Essen durch ein Sieb darüberstäuben.
- id: knuspermuesli-mit-haselnuessen
  title: Knuspermüsli mit Haselnüssen
  servings: 6
  durationMinutes: 55
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 100 g Haselnüsse
    - 250 g kernige Haferflocken
    - 30 g geschrotete Leinsamen
    - 1 TL Zimt
    - 2 Prisen Salz
    - 80 g Ahornsirup
    - 3 EL Rapsöl
    - 900 ml Sojadrink
  steps:
    - Den Backofen auf 160 °C Ober-/Unterhitze vorheizen. Die Haselnüsse grob hacken und mit Haferflocken, Leinsamen, Zimt und Salz mischen.
    - Ahornsirup und Rapsöl mit den Händen einarbeiten, bis keine trockene Flocke mehr übrig ist. Die Masse auf einem Blech mit Backpapier ausbreiten und fest andrücken.
    - Etwa 25 Minuten goldbraun backen, nach 15 Minuten einmal in großen Platten wenden.
    - Auf dem Blech 20 Minuten auskühlen lassen, erst dabei wird das Müsli knusprig. In Stücke brechen und je Portion mit 150 ml Sojadrink servieren. Trocken und luftdicht verpackt hält es sich 3 Wochen.
- id: buchweizen-granola-mit-kuerbiskernen
  title: Buchweizen-Granola mit Kürbiskernen
  servings: 6
  durationMinutes: 70
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 250 g Buchweizen
    - 100 g Kürbiskerne
    - 25 g Chiasamen
    - 70 g Ahornsirup
    - 2 EL Rapsöl
    - 1 TL Zimt
    - 1/2 TL Ingwerpulver
    - 1 Prise Salz
    - 300 g Erdbeeren
    - 750 ml Reisdrink
  steps:
    - Den Buchweizen über Nacht kalt einweichen. Am Morgen gründlich abspülen und auf einem Küchentuch trocken reiben.
    - Den Backofen auf 160 °C Ober-/Unterhitze vorheizen. Den Buchweizen mit Kürbiskernen, Chiasamen, Ahornsirup, Rapsöl, Zimt, Ingwerpulver und Salz vermengen und dünn auf ein Blech mit Backpapier streichen.
    - Etwa 40 Minuten backen, bis sich die Körner trocken anfühlen und hellbraun sind. Zweimal wenden und dabei den Dampf aus dem Ofen lassen.
    - Die Mischung 20 Minuten abkühlen lassen und zerbröckeln. Die Erdbeeren putzen, vierteln und mit dem kalten Reisdrink dazu servieren.
- id: frischkornbrei-mit-trauben
  title: Frischkornbrei mit Trauben
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [german, porridge, sweet]
  ingredients:
    - 100 g Dinkelkörner
    - 140 ml Wasser
    - 1 Apfel
    - 2 TL Zitronensaft
    - 200 g Weintrauben
    - 50 ml Sahne
    - 20 g Walnüsse
  steps:
    - Die Dinkelkörner am Vorabend in der Getreidemühle oder im Mixer grob schroten. Mit dem kalten Wasser verrühren und zugedeckt über Nacht im Kühlschrank einweichen.
    - Morgens den Apfel grob raspeln und mit dem Zitronensaft unter den gequollenen Schrot mischen. Die Weintrauben halbieren und zwei Drittel davon dazugeben.
    - Die Sahne halbsteif schlagen und locker unterziehen.
    - Den Brei mit den restlichen Trauben anrichten und die Walnüsse mit den Fingern darüberbrechen.
- id: chiapudding-mit-erdbeerpueree
  title: Chiapudding mit Erdbeerpüree
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 250 ml Reisdrink
    - 100 ml fettreduzierte Kokosmilch
    - 1 Prise gemahlene Vanille
    - 55 g Chiasamen
    - 250 g Erdbeeren
    - 1 EL Ahornsirup
    - 1 TL Zitronensaft
  steps:
    - Reisdrink, Kokosmilch und Vanille verquirlen und die Chiasamen einrühren. Nach 10 Minuten noch einmal kräftig durchrühren, damit sich keine Klümpchen bilden.
    - Auf zwei Gläser verteilen und abgedeckt über Nacht im Kühlschrank fest werden lassen.
    - Die Erdbeeren putzen und vier schöne Früchte in Scheiben schneiden. Die anderen mit Ahornsirup und Zitronensaft pürieren.
    - Das Püree in die Gläser gießen und mit den Erdbeerscheiben belegen.
- id: gepuffter-amarant-mit-kiwi-und-kokosjoghurt
  title: Gepuffter Amarant mit Kiwi und Kokosjoghurt
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 25 g Kürbiskerne
    - 50 g gepuffter Amaranth
    - 250 g sojafreie Kokos-Joghurtalternative
    - 1 EL Ahornsirup
    - 1/2 TL Limettenschale
    - 3 Kiwis
  steps:
    - Die Kürbiskerne in einer Pfanne ohne Fett 2 Minuten rösten, grob hacken und mit dem Amaranth mischen.
    - Die Kokos-Joghurtalternative mit dem Ahornsirup und der abgeriebenen Limettenschale cremig rühren und auf Schalen verteilen.
    - Die Kiwis schälen, in halbe Scheiben schneiden und darauflegen. Die Amaranthmischung erst am Tisch darübergeben, damit sie knusprig bleibt.
- id: acai-bowl-mit-beeren
  title: Açaí-Bowl mit Beeren
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [latinAmerican, sweet]
  ingredients:
    - 2 Bananen
    - 200 g tiefgekühltes Açaí-Püree
    - 120 ml Reisdrink
    - 100 g Heidelbeeren
    - 100 g Himbeeren
    - 25 g gepuffte Quinoa
    - 20 g Hanfsamen
  steps:
    - Die Bananen schälen, in Scheiben schneiden und über Nacht einfrieren.
    - Das Açaí-Püree 3 Minuten antauen lassen und in Stücke brechen. Mit den Bananen, dem Reisdrink und der Hälfte der Heidelbeeren im Standmixer pürieren, bis die Masse glatt ist und am Löffel stehen bleibt.
    - In gekühlte Schalen streichen. Die Himbeeren, die übrigen Heidelbeeren, die Quinoa und die Hanfsamen in Streifen darauf anordnen und gleich essen.
- id: gruene-smoothie-bowl-mit-ananas
  title: Grüne Smoothie-Bowl mit Ananas
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 30 g Buchweizen
    - 300 g Ananas
    - 60 g Babyspinat
    - 100 ml Reisdrink
    - 1 EL Limettensaft
    - 1 Banane
    - 1/2 Avocado
    - 20 g Hanfsamen
  steps:
    - Den Buchweizen in einer trockenen Pfanne 4 Minuten goldbraun rösten und auf einem Teller abkühlen lassen.
    - Die gut gekühlte Ananas schälen, vom Strunk befreien und würfeln. Ein Drittel zum Belegen zurückbehalten.
    - Den Spinat waschen und zuerst nur mit Reisdrink und Limettensaft fein mixen. Dann die Ananas, die geschälte Banane und das Fruchtfleisch der Avocado zugeben und alles dickcremig pürieren.
    - In Schalen gießen und mit den Ananaswürfeln, dem Buchweizen und den Hanfsamen belegen.
- id: schoko-quinoa-crunch
  title: Schoko-Quinoa-Crunch
  servings: 4
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 60 g Ahornsirup
    - 2 EL Rapsöl
    - 20 g Kakaopulver
    - 1 Prise Salz
    - 80 g gepuffte Quinoa
    - 60 g Sonnenblumenkerne
    - 600 ml Reisdrink
    - 200 g Himbeeren
  steps:
    - Den Backofen auf 150 °C Ober-/Unterhitze vorheizen. Ahornsirup und Rapsöl leicht erwärmen und mit Kakaopulver und Salz zu einer glänzenden Paste rühren.
    - Quinoa und Sonnenblumenkerne unterheben, bis alles gleichmäßig braun ist. Etwa 1 cm dick auf ein Blech mit Backpapier drücken.
    - Die Masse 15 Minuten backen, bis die Oberfläche matt und trocken ist. Nicht länger im Ofen lassen, sonst wird der Kakao bitter.
    - Nach 15 Minuten Abkühlzeit in mundgerechte Stücke brechen und mit dem Reisdrink und den Himbeeren in Schalen geben.
- id: leinsamenpudding-mit-pfirsich
  title: Leinsamenpudding mit Pfirsich
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 350 ml Reisdrink
    - 30 g geschrotete Leinsamen
    - 30 g Hirseflocken
    - 1 Prise gemahlene Vanille
    - 1 Banane
    - 2 Pfirsiche
    - 1 TL Zitronensaft
  steps:
    - Den Reisdrink mit Leinsamen, Hirseflocken und Vanille aufkochen und im offenen Topf 5 Minuten unter Rühren köcheln lassen, bis die Masse deutlich bindet.
    - Die Banane in Stücken zugeben und alles mit dem Stabmixer glatt pürieren. In Gläser füllen, ausdampfen lassen und über Nacht kalt stellen.
    - Am Morgen die Pfirsiche entsteinen, in dünne Spalten schneiden, im Zitronensaft wenden und auf die Gläser verteilen.
- id: obstsalat-mit-minze-und-hanfsamen
  title: Obstsalat mit Minze und Hanfsamen
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [salad, sweet]
  ingredients:
    - 2 Orangen
    - 1 EL Limettensaft
    - 2 TL Ahornsirup
    - 2 Kiwis
    - 1 Banane
    - 150 g Erdbeeren
    - 3 Zweige Minze
    - 40 g Hanfsamen
  steps:
    - Die Orangen samt weißer Haut schälen und die Filets über einer Schüssel herauslösen. Die Trennhäute ausdrücken und den Saft mit Limettensaft und Ahornsirup verrühren.
    - Kiwis und Banane schälen und in Scheiben schneiden, die Erdbeeren putzen und vierteln. Die Blätter der Minze in feine Streifen schneiden.
    - Alle Früchte mit der Minze vorsichtig im Saft wenden und 5 Minuten ziehen lassen.
    - Die Hanfsamen bei mittlerer Hitze ohne Fett 1 Minute rösten und über den Salat streuen.
- id: papayaschiffchen-mit-limette
  title: Papayaschiffchen mit Limette
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 500 g Papaya
    - 1 Bio-Limette
    - 200 g sojafreie Kokos-Joghurtalternative
    - 1 EL Ahornsirup
    - 1 Banane
    - 20 g gepuffte Quinoa
    - 25 g Sonnenblumenkerne
  steps:
    - Die Papaya längs halbieren und die Kerne herauskratzen. An der Unterseite jeweils eine dünne Scheibe abschneiden, damit die Hälften sicher stehen.
    - Die Limette heiß waschen, die Schale abreiben und den ausgepressten Saft über das Fruchtfleisch träufeln.
    - Die Kokos-Joghurtalternative mit dem Abrieb und dem Ahornsirup verrühren und in die Mulden füllen.
    - Die Banane in Scheiben darauflegen, mit Quinoa und Sonnenblumenkernen bestreuen und die Schiffchen aus der Schale löffeln.
- id: bananen-nicecream-mit-kakao
  title: Bananen-Nicecream mit Kakao
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 4 reife Bananen
    - 15 g Kakaopulver
    - 25 g Sonnenblumenkernmus
    - 60 ml Reisdrink
    - 1 Prise Salz
    - 10 g Kakaonibs
  steps:
    - Die Bananen schälen, in fingerdicke Scheiben schneiden und nebeneinander in einem Gefrierbeutel über Nacht einfrieren.
    - Die Scheiben 5 Minuten antauen lassen und im Mixer zunächst krümelig zerkleinern.
    - Kakaopulver, Sonnenblumenkernmus, Reisdrink und Salz zugeben und etwa 2 Minuten weitermixen, bis die Masse geschmeidig ist. Zwischendurch das Gerät ausschalten und alles vom Rand nach unten schieben.
    - Zu Kugeln abstechen, mit den Kakaonibs bestreuen und sofort servieren.
- id: puffreismuesli-mit-cranberrys
  title: Puffreismüsli mit Cranberrys
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 20 g Sonnenblumenkerne
    - 20 g Kürbiskerne
    - 50 g Puffreis
    - 1/2 TL Zimt
    - 100 g frische Cranberrys
    - 30 g Ahornsirup
    - 2 EL Wasser
    - 1 Apfel
    - 300 ml Reisdrink
  steps:
    - Sonnenblumenkerne und Kürbiskerne in einer großen Pfanne ohne Fett 3 Minuten rösten. Den Puffreis und den Zimt zugeben und 1 Minute mitschwenken, dann alles auf einem Teller 5 Minuten abkühlen lassen.
    - Währenddessen die Cranberrys mit Ahornsirup und Wasser in der Pfanne 5 Minuten köcheln lassen, bis sie aufplatzen. Den Apfel entkernen, klein würfeln und neben dem Herd untermischen.
    - Die Röstmischung mit den Früchten in Schalen füllen und den kalten Reisdrink erst unmittelbar vor dem Essen angießen.
- id: warmer-beeren-crumble-mit-hirseflocken
  title: Warmer Beeren-Crumble mit Hirseflocken
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [casserole, sweet]
  ingredients:
    - 150 g Heidelbeeren
    - 150 g Himbeeren
    - 1 TL Maisstärke
    - 30 g Sonnenblumenkerne
    - 80 g Hirseflocken
    - 1/2 TL Zimt
    - 1 Prise Salz
    - 2 EL Ahornsirup
    - 20 ml Rapsöl
    - 1 EL Wasser
  steps:
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen. Heidelbeeren und Himbeeren in einer kleinen Auflaufform mit der Maisstärke mischen.
    - Die Sonnenblumenkerne im Blitzhacker fein mahlen. Mit Hirseflocken, Zimt und Salz vermengen und mit Ahornsirup, Rapsöl und Wasser zwischen den Fingern zu feuchten Krümeln reiben.
    - Die Krümel auf den Beeren verteilen und 25 Minuten backen, bis sie goldbraun sind und der Saft am Rand blubbert.
    - Vor dem Servieren 5 Minuten stehen lassen, damit der Beerensaft andickt.
- id: gegrillte-grapefruit-mit-kernekrokant
  title: Gegrillte Grapefruit mit Kernekrokant
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 25 g Kürbiskerne
    - 25 g Sonnenblumenkerne
    - 30 g Rohrzucker
    - 2 Grapefruits
    - 1/4 TL Zimt
    - 150 g sojafreie Kokos-Joghurtalternative
  steps:
    - Den Backofengrill auf 240 °C vorheizen. Kürbiskerne und Sonnenblumenkerne in einer Pfanne 2 Minuten rösten, mit zwei Dritteln vom Rohrzucker bestreuen und rühren, bis er geschmolzen ist. Auf Backpapier hart werden lassen.
    - Die Grapefruits quer halbieren und das Fruchtfleisch mit einem kleinen Messer von der Schale und den Trennhäuten lösen. Die Schnittflächen trocken tupfen und mit dem übrigen Zucker und dem Zimt bestreuen.
    - Die Hälften auf der obersten Schiene 5 Minuten grillen, bis die Oberfläche Blasen wirft und der Rand bräunt.
    - Die karamellisierten Kerne hacken und mit der Kokos-Joghurtalternative auf die warmen Früchte geben.
- id: griechischer-joghurt-mit-honig-und-walnuessen
  title: Griechischer Joghurt mit Honig und Walnüssen
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [mediterranean, sweet]
  ingredients:
    - 50 g Walnüsse
    - 400 g fettarmer griechischer Joghurt
    - 40 g Honig
    - 1 Prise Zimt
  steps:
    - Die Walnüsse in einer Pfanne ohne Fett bei mittlerer Hitze 4 Minuten rösten. In einem Küchentuch die losen, bitteren Häutchen abreiben und die Kerne grob zerbrechen.
    - Den kalten Joghurt glatt rühren, in Schalen füllen und mit dem Löffelrücken Wellen hineinziehen.
    - Die Nüsse darauf verteilen, den Honig in die Vertiefungen laufen lassen und mit dem Zimt bestäuben.
- id: leinoelquark-mit-geriebenem-apfel
  title: Leinölquark mit geriebenem Apfel
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 350 g Magerquark
    - 70 ml Milch
    - 2 EL Leinöl
    - 2 TL Honig
    - 2 Äpfel
    - 2 TL Zitronensaft
    - 1 EL geschrotete Leinsamen
  steps:
    - Den Quark mit Milch, Leinöl und Honig 2 Minuten mit dem Schneebesen schlagen, bis keine Ölspur mehr zu sehen ist.
    - Die Äpfel ungeschält um das Kerngehäuse herum grob reiben und sofort mit dem Zitronensaft mischen.
    - Den größten Teil der Äpfel unter den Quark heben, den Rest als Häufchen daraufsetzen und mit den Leinsamen bestreuen. Gleich essen, denn Leinöl wird beim Stehen bitter.
- id: skyr-schichtglas-mit-johannisbeeren
  title: Skyr-Schichtglas mit Johannisbeeren
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 40 g Buchweizenflocken
    - 25 g Mandelblättchen
    - 200 g Johannisbeeren
    - 30 g Honig
    - 350 g Skyr
    - 3 EL Milch
  steps:
    - Buchweizenflocken und Mandelblättchen in einer trockenen Pfanne 3 Minuten unter Wenden hellbraun rösten und abkühlen lassen.
    - Die Johannisbeeren mit einer Gabel von den Rispen streifen. Die Hälfte mit der Hälfte des Honigs zerdrücken, dann die ganzen Beeren untermengen.
    - Den Skyr mit der Milch und dem übrigen Honig geschmeidig rühren.
    - Skyr, Beeren und Flocken in dieser Reihenfolge zweimal in hohe Gläser schichten.
- id: huettenkaese-mit-melone-und-basilikum
  title: Hüttenkäse mit Melone und Basilikum
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 20 g Pinienkerne
    - 400 g Cantaloupe-Melone
    - 1 EL Limettensaft
    - 2 TL Honig
    - 2 Zweige Basilikum
    - 350 g Hüttenkäse
    - 1 Prise Pfeffer
  steps:
    - Die Pinienkerne ohne Fett 2 Minuten goldgelb rösten und sofort aus der Pfanne nehmen.
    - Die Melone entkernen, schälen und würfeln. Limettensaft und Honig verrühren und die Würfel darin wenden. Die Blätter vom Basilikum zerzupfen und untermischen.
    - Den Hüttenkäse auf zwei Schalen verteilen und die Melone samt Saft darübergeben. Mit den Pinienkernen und dem frisch gemahlenen Pfeffer abschließen.
- id: ricottacreme-mit-ofenaprikosen
  title: Ricottacreme mit Ofenaprikosen
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [italian, sweet]
  ingredients:
    - 8 Aprikosen
    - 30 g Honig
    - 2 Zweige Thymian
    - 25 g Mandelblättchen
    - 160 g Ricotta
    - 120 g fettarmer Joghurt
    - 1/2 TL Zitronenschale
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Aprikosen halbieren, entsteinen und mit der Schnittfläche nach oben dicht in eine Form setzen.
    - Zwei Drittel des Honigs darüberträufeln und den Thymian dazwischenlegen. Die Früchte 15 Minuten backen, bis sie weich sind. Nach 10 Minuten die Mandelblättchen aufstreuen.
    - Den Ricotta mit Joghurt, abgeriebener Zitronenschale und dem restlichen Honig 2 Minuten luftig aufschlagen.
    - Die Creme auf Teller streichen, die warmen Aprikosen daraufsetzen und den Saft aus der Form darüberlöffeln.
- id: dickmilch-mit-pumpernickelbroeseln
  title: Dickmilch mit Pumpernickelbröseln
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 100 g Pumpernickel
    - 20 g brauner Zucker
    - 1/2 TL Zimt
    - 500 g Dickmilch
    - 150 g Himbeeren
  steps:
    - Den Pumpernickel fein zerkrümeln und in einer beschichteten Pfanne bei mittlerer Hitze 5 Minuten rösten, bis die Krümel trocken rascheln.
    - Zucker und Zimt darüberstreuen und 1 Minute unter Rühren karamellisieren lassen. Auf einem Teller 5 Minuten abkühlen lassen.
    - Die gut gekühlte Dickmilch mit einem großen Löffel in tiefe Teller stechen, ohne sie zu verrühren. Dick mit dem Pumpernickel bestreuen und die Himbeeren dazugeben.
- id: sanddornquark-mit-mandarinen
  title: Sanddornquark mit Mandarinen
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 4 Mandarinen
    - 300 g Magerquark
    - 100 g Joghurt
    - 30 g Honig
    - 50 ml Sanddornsaft
    - 25 g Haselnüsse
  steps:
    - Eine Mandarine auspressen. Die übrigen schälen, in Spalten teilen und diese halbieren.
    - Den Quark mit Joghurt, Honig und dem ausgepressten Saft glatt rühren. Den Sanddornsaft nach und nach unterschlagen, bis die Creme gleichmäßig gelb ist.
    - Die Fruchtstücke bis auf einige zum Garnieren unterheben. Die Haselnüsse hacken und mit den restlichen Mandarinen auf dem Quark verteilen.
- id: kefir-bowl-mit-backpflaumen
  title: Kefir-Bowl mit Backpflaumen
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 80 g Backpflaumen
    - 60 ml Orangensaft
    - 1/4 TL Zimt
    - 400 ml Kefir
    - 60 g Buchweizenflocken
    - 20 g geschrotete Leinsamen
    - 20 g Walnüsse
  steps:
    - Die Backpflaumen vierteln und in einem Schälchen mit dem Orangensaft und dem Zimt mischen.
    - In einer zweiten Schüssel den Kefir mit Buchweizenflocken und Leinsamen verrühren. Beides zugedeckt über Nacht in den Kühlschrank stellen.
    - Den angedickten Kefir am Morgen aufrühren und in Schalen füllen. Die prallen Pflaumen mit ihrem Saft daraufgeben und die grob gehackten Walnüsse darüberstreuen.
- id: daenische-buttermilchkaltschale
  title: Dänische Buttermilchkaltschale
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [soup, sweet]
  ingredients:
    - 1/2 Vanilleschote
    - 30 g Zucker
    - 200 g Joghurt
    - 1/2 TL Zitronenschale
    - 2 TL Zitronensaft
    - 400 ml Buttermilch
    - 10 g Butter
    - 50 g kernige Haferflocken
    - 200 g Erdbeeren
  steps:
    - Das Mark aus der Vanilleschote kratzen und mit 20 g Zucker verreiben. Mit Joghurt, abgeriebener Zitronenschale und Zitronensaft glatt rühren.
    - Die Buttermilch nach und nach unterschlagen, bis sich Bläschen bilden, und die Kaltschale 15 Minuten in den Kühlschrank stellen.
    - Inzwischen die Butter mit dem übrigen Zucker in einer Pfanne schmelzen und die Haferflocken darin 4 Minuten knusprig rösten. Auf einem Teller abkühlen lassen.
    - Die Erdbeeren putzen und halbieren. Die Kaltschale in tiefe Teller gießen und mit Beeren und Flocken servieren.
- id: seidentofucreme-mit-matcha
  title: Seidentofucreme mit Matcha
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [asian, sweet]
  ingredients:
    - 400 g Seidentofu
    - 1 TL Matchapulver
    - 2 EL Wasser
    - 1 Banane
    - 30 g Cashewmus
    - 30 g Ahornsirup
    - 2 TL Sesam
    - 125 g Himbeeren
  steps:
    - Den gekühlten Seidentofu in einem Sieb 10 Minuten abtropfen lassen.
    - Das Wasser erhitzen, aber nicht kochen, und das gesiebte Matchapulver damit zu einer glatten Paste rühren.
    - Tofu, Matcha, Banane, Cashewmus und Ahornsirup 1 Minute mixen, bis die Creme seidig und gleichmäßig grün ist.
    - Den Sesam in einer kleinen Pfanne 1 Minute rösten. Die Creme in Schälchen füllen und mit den Himbeeren und dem Sesam garnieren.
- id: nussgranola-aus-der-pfanne
  title: Nussgranola aus der Pfanne
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 25 g Mandeln
    - 20 g Pekannüsse
    - 20 g Haselnüsse
    - 40 g Buchweizenflocken
    - 30 g Ahornsirup
    - 1/2 TL Zimt
    - 1 Prise Salz
    - 1 Birne
    - 250 g Sojajoghurt
  steps:
    - Mandeln, Pekannüsse und Haselnüsse grob hacken. Mit den Buchweizenflocken in einer beschichteten Pfanne bei mittlerer Hitze 5 Minuten rösten und dabei ständig wenden.
    - Ahornsirup, Zimt und Salz zugeben und 1 bis 2 Minuten weiterrühren, bis der Sirup eingekocht ist und sich Klümpchen bilden.
    - Die Mischung auf Backpapier schütten und in 10 Minuten knusprig auskühlen lassen.
    - Die Birne entkernen und würfeln, mit dem Sojajoghurt in Schalen geben und die Nüsse darüberbröckeln.
- id: bratapfel-mit-mueslifuellung
  title: Bratapfel mit Müslifüllung
  servings: 2
  durationMinutes: 45
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 2 große Äpfel
    - 45 g Haferflocken
    - 20 g Rosinen
    - 30 g Mandelmus
    - 1/2 TL Zimt
    - 120 ml Apfelsaft
    - 200 g Sojajoghurt
    - 1 Prise gemahlene Vanille
  steps:
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen. Von den Äpfeln einen Deckel abschneiden und das Kerngehäuse großzügig aushöhlen, ohne den Boden zu durchstechen. Die Schale rundherum einmal einritzen.
    - Haferflocken, Rosinen, Mandelmus und Zimt mit 3 EL Apfelsaft verkneten und bergartig in die Äpfel drücken.
    - Die Äpfel in eine kleine Form setzen, die Deckel auflegen und den übrigen Saft angießen. Etwa 35 Minuten backen, bis ein Messer leicht hineingleitet. Für die letzten 10 Minuten die Deckel danebenlegen, damit die Füllung bräunt.
    - Den Sojajoghurt mit der Vanille und dem Saft aus der Form verrühren und zu den heißen Äpfeln reichen.
- id: kaesekuchen-bowl-mit-zitrone
  title: Käsekuchen-Bowl mit Zitrone
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 1/2 Bio-Zitrone
    - 300 g Magerquark
    - 80 g fettarmer Frischkäse
    - 4 EL Milch
    - 30 g Honig
    - 1 Prise gemahlene Vanille
    - 40 g Butterkekse
    - 150 g Heidelbeeren
  steps:
    - Die Zitrone heiß abwaschen, die Schale fein abreiben und den Saft auspressen.
    - Quark, Frischkäse, Milch, Honig und Vanille mit dem Handrührgerät 2 Minuten aufschlagen, bis die Creme locker ist. Den Saft und die Hälfte der Schale unterrühren.
    - Die Butterkekse in einem Beutel grob zerdrücken und zwei Drittel davon als Boden in zwei Schalen streuen.
    - Die Creme daraufgeben und mit den Heidelbeeren, den restlichen Krümeln und der übrigen Zitronenschale bestreuen.
- id: dreikornmuesli-mit-trockenfruechten
  title: Dreikornmüsli mit Trockenfrüchten
  servings: 6
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 140 g Haferflocken
    - 90 g Dinkelflocken
    - 70 g Roggenflocken
    - 60 g Mandeln
    - 60 g getrocknete Aprikosen
    - 50 g getrocknete Feigen
    - 40 g Rosinen
    - 1 l Sojadrink
  steps:
    - Haferflocken, Dinkelflocken und Roggenflocken in einer großen Pfanne bei mittlerer Hitze 7 Minuten trocken rösten, bis sie duften. Auf einem Blech ausbreiten und 10 Minuten auskühlen lassen.
    - Währenddessen die Mandeln hacken. Aprikosen und Feigen mit einer Küchenschere in kleine Stücke schneiden, die harten Stielansätze dabei entfernen.
    - Alles mit den Rosinen unter die Flocken mischen und in ein dicht schließendes Glas füllen. Darin hält sich das Müsli 4 Wochen.
    - Für eine Portion 85 g Müsli mit einem Sechstel vom Sojadrink übergießen und 5 Minuten quellen lassen.
- id: shrikhand-mit-safran
  title: Shrikhand mit Safran
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [indian, sweet]
  ingredients:
    - 600 g Joghurt
    - 1 EL Milch
    - 1 Prise Safran
    - 25 g Puderzucker
    - 1/4 TL gemahlener Kardamom
    - 20 g Pistazien
    - 60 g Granatapfelkerne
  steps:
    - Ein Sieb mit einem sauberen Tuch auslegen, über eine Schüssel hängen und den Joghurt darin über Nacht im Kühlschrank abtropfen lassen, bis er streichfest ist.
    - Die Milch erwärmen, den Safran zwischen den Fingern hineinreiben und 10 Minuten ziehen lassen.
    - Den Joghurt mit Puderzucker, Kardamom und der Safranmilch 2 Minuten schlagen, bis er glänzt und zartgelb ist.
    - In Schälchen füllen. Die Pistazien in feine Stifte schneiden und mit den Granatapfelkernen darüberstreuen.
- id: mango-lassi-mit-kardamom
  title: Mango-Lassi mit Kardamom
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [indian, drink, sweet]
  ingredients:
    - 400 g reife Mango
    - 400 g Joghurt
    - 150 ml fettarme Milch
    - 2 TL Honig
    - 2 TL Limettensaft
    - 1/4 TL gemahlener Kardamom
    - 10 g Pistazien
  steps:
    - Die Mango schälen, das Fruchtfleisch vom Stein lösen und mit Honig, Limettensaft und Kardamom im Mixer pürieren, bis keine Fasern mehr zu sehen sind.
    - Den kalten Joghurt und die Milch zugießen und 30 Sekunden schaumig mixen.
    - In zwei große Gläser füllen und mit den sehr fein gehackten Pistazien bestreuen.
- id: espresso-hafer-shake
  title: Espresso-Hafer-Shake
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [drink, sweet]
  ingredients:
    - 50 g zarte Haferflocken
    - 30 g Datteln
    - 80 ml Espresso
    - 2 Bananen
    - 400 ml Haferdrink
    - 20 g Mandelmus
    - 1 TL Kakaopulver
  steps:
    - Die Datteln entsteinen, klein schneiden und 5 Minuten im heißen Espresso einweichen.
    - Die Haferflocken im trockenen Mixer staubfein mahlen.
    - Die geschälten Bananen, den eiskalten Haferdrink, das Mandelmus und den Espresso mit den Datteln zugeben und 1 Minute auf höchster Stufe mixen.
    - In hohe Gläser gießen, mit dem Kakaopulver bestäuben und trinken, bevor die Flocken nachdicken.
- id: rote-bete-himbeer-smoothie
  title: Rote-Bete-Himbeer-Smoothie
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [drink, sweet]
  ingredients:
    - 150 g gekochte Rote Bete
    - 5 g Ingwer
    - 250 ml Orangensaft
    - 30 g Hanfsamen
    - 2 Bananen
    - 200 g Himbeeren
    - 150 ml Wasser
  steps:
    - Die Rote Bete grob würfeln, den Ingwer schälen und in dünne Scheiben schneiden. Beides mit dem Orangensaft und den Hanfsamen 1 Minute fein mixen.
    - Die Bananen schälen, die Himbeeren kurz abbrausen. Mit dem kalten Wasser in den Mixer geben und weiterpürieren, bis der Smoothie samtig und tiefrot ist.
    - Auf zwei große Gläser verteilen und frisch trinken.
- id: vietnamesischer-avocadoshake
  title: Vietnamesischer Avocadoshake
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [asian, drink, sweet]
  ingredients:
    - 100 ml fettreduzierte Kokosmilch
    - 25 g Rohrzucker
    - 1 Prise Salz
    - 220 g reife Avocado
    - 300 ml Reisdrink
    - 1 TL Limettensaft
    - 120 g Eiswürfel
  steps:
    - Die Kokosmilch mit Rohrzucker und Salz verrühren, bis sich die Kristalle gelöst haben. Davon 2 EL zurückbehalten.
    - Die Avocado halbieren, entsteinen und das Fruchtfleisch in den Mixer löffeln. Mit der gesüßten Kokosmilch, dem Reisdrink und dem Limettensaft glatt pürieren.
    - Die Eiswürfel zugeben und 30 Sekunden mixen, bis nichts mehr klappert. In Gläser füllen, die restliche Kokosmilch darüberträufeln und mit einem langen Löffel servieren.
- id: kaki-mit-cashewcreme
  title: Kaki mit Cashewcreme
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 80 g Cashewkerne
    - 80 ml Wasser
    - 1 EL Zitronensaft
    - 2 TL Ahornsirup
    - 1 Prise gemahlene Vanille
    - 2 Kakis
    - 15 g gepuffter Amaranth
    - 1 Prise Zimt
  steps:
    - Die Cashewkerne über Nacht im Kühlschrank einweichen, am Morgen abgießen und abspülen.
    - Die Kerne mit dem abgemessenen Wasser, Zitronensaft, Ahornsirup und Vanille 2 Minuten mixen, bis die Creme zwischen den Fingern nicht mehr körnig ist.
    - Die Kakis vom Blütenkelch befreien, in dünne Spalten schneiden und kreisförmig auf zwei Teller legen.
    - Die Creme in die Mitte setzen und mit dem Amaranth und dem Zimt bestreuen.
- id: stachelbeerkompott-auf-vanillejoghurt
  title: Stachelbeerkompott auf Vanillejoghurt
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 300 g Stachelbeeren
    - 1/2 Vanilleschote
    - 70 ml Apfelsaft
    - 30 g Zucker
    - 1 TL Maisstärke
    - 400 g Joghurt
    - 20 g Mandelblättchen
  steps:
    - Von den Stachelbeeren Stiele und Blütenansätze abknipsen. Die Vanilleschote auskratzen und das Mark beiseitestellen.
    - Die Beeren mit der leeren Schote, 50 ml Apfelsaft und 20 g Zucker 5 Minuten sanft köcheln lassen, bis die ersten aufspringen.
    - Die Maisstärke im übrigen Saft auflösen, einrühren und 1 Minute kochen. Die Schote entfernen und das Kompott in einer flachen Schale 15 Minuten abkühlen lassen.
    - Die Mandelblättchen ohne Fett 2 Minuten rösten. Den Joghurt mit dem Vanillemark und dem restlichen Zucker verrühren und mit dem Kompott und den Mandeln anrichten.
- id: geduenstete-quitte-mit-tahin-und-sojajoghurt
  title: Gedünstete Quitte mit Tahin und Sojajoghurt
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [middleEastern, sweet]
  ingredients:
    - 350 g Quitten
    - 200 ml Apfelsaft
    - 1 EL Zitronensaft
    - 1 EL Ahornsirup
    - 1 Zimtstange
    - 300 g Sojajoghurt
    - 30 g Tahin
    - 10 g Pistazien
  steps:
    - Den Flaum von den Quitten reiben. Die Früchte schälen, vierteln, das harte Kerngehäuse herausschneiden und die Viertel in 1 cm dicke Spalten teilen.
    - Apfelsaft, Zitronensaft, Ahornsirup und Zimtstange aufkochen. Die Spalten darin zugedeckt bei kleiner Hitze 18 Minuten dünsten, bis sie sich leicht einstechen lassen.
    - Den Deckel abnehmen, den Zimt entfernen und den Sud bei starker Hitze 4 Minuten einkochen, bis er die Früchte überzieht.
    - Den Sojajoghurt in Schalen geben und die lauwarmen Quitten darauflegen. Mit dem Tahin beträufeln und mit den gehackten Pistazien bestreuen.
