- id: hirsebrei-mit-zimtapfel
  title: Hirsebrei mit Zimtapfel
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [german, porridge, sweet]
  ingredients:
    - 100 g Hirse
    - 300 ml Reisdrink
    - 150 ml Wasser
    - 1 Prise Salz
    - 2 Äpfel
    - 1 TL Rapsöl
    - 1/2 TL Zimt
    - 2 TL Ahornsirup
    - 20 g Sonnenblumenkerne
  steps:
    - Die Hirse in einem Sieb heiß abspülen, damit sie nicht bitter schmeckt. Mit Reisdrink, Wasser und Salz aufkochen und zugedeckt bei kleiner Hitze 18 Minuten köcheln lassen, dabei ab und zu umrühren.
    - Inzwischen die Äpfel vierteln, entkernen und in Spalten schneiden. Die Sonnenblumenkerne in einer trockenen Pfanne 2 Minuten rösten und herausnehmen.
    - Das Rapsöl in der Pfanne erhitzen und die Äpfel darin bei mittlerer Hitze 5 Minuten braten, bis sie weich sind, aber noch nicht zerfallen. Zimt und Ahornsirup unterschwenken.
    - Den Brei neben dem Herd 5 Minuten nachquellen lassen, kräftig durchrühren und mit den Äpfeln und den Kernen anrichten.
- id: buchweizengruetze-mit-heidelbeeren
  title: Buchweizengrütze mit Heidelbeeren
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [german, porridge, sweet]
  ingredients:
    - 110 g Buchweizengrütze
    - 300 ml Reisdrink
    - 150 ml Wasser
    - 1 Prise Salz
    - 200 g Heidelbeeren
    - 1 EL Ahornsirup
    - 1 TL Zitronensaft
    - 20 g Hanfsamen
  steps:
    - Die Buchweizengrütze in einem trockenen Topf bei mittlerer Hitze 2 Minuten rösten, bis sie nussig duftet.
    - Reisdrink und Wasser vorsichtig angießen, das Salz zugeben und die Grütze halb zugedeckt bei kleiner Hitze 15 Minuten ausquellen lassen. Gelegentlich umrühren.
    - Die Hälfte der Heidelbeeren mit Ahornsirup und Zitronensaft in einem kleinen Topf 3 Minuten köcheln lassen, bis sie aufplatzen. Vom Herd nehmen und die übrigen Beeren unterheben.
    - Die Grütze auf tiefe Teller verteilen, die Beeren in die Mitte geben und die Hanfsamen darüberstreuen.
- id: quinoa-porridge-mit-himbeeren-und-vanille
  title: Quinoa-Porridge mit Himbeeren und Vanille
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 110 g Quinoa
    - 200 ml Wasser
    - 1/2 Vanilleschote
    - 300 ml Reisdrink
    - 1 EL Chiasamen
    - 1 EL Ahornsirup
    - 120 g Himbeeren
  steps:
    - Die Quinoa in einem feinen Sieb waschen, bis sie nicht mehr schäumt. Mit dem Wasser aufkochen und zugedeckt 10 Minuten leise köcheln lassen.
    - Die Vanilleschote aufschlitzen und auskratzen. Mark und Schote mit dem Reisdrink und den Chiasamen zur Quinoa geben.
    - Offen bei kleiner Hitze weitere 12 Minuten garen und häufig rühren, bis die Körner ganz weich sind und der Brei cremig ist. Die Schote entfernen und den Ahornsirup einrühren.
    - Die Hälfte der Himbeeren mit einer Gabel zerdrücken und in Schlieren unter das Porridge ziehen. Mit den ganzen Beeren belegen.
- id: suesse-polenta-mit-zwetschgen
  title: Süße Polenta mit Zwetschgen
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 300 g Zwetschgen
    - 60 ml Apfelsaft
    - 1 EL Rohrzucker
    - 1/2 TL Zimt
    - 500 ml Reisdrink
    - 1 Prise Salz
    - 90 g Maisgrieß
    - 15 g Kürbiskerne
  steps:
    - Die Zwetschgen halbieren und entsteinen. Mit Apfelsaft, Rohrzucker und Zimt zugedeckt 6 Minuten dünsten, bis sich die Haut zu lösen beginnt.
    - Den Reisdrink mit dem Salz aufkochen und den Maisgrieß unter Rühren mit dem Schneebesen einrieseln lassen.
    - Die Polenta bei kleinster Hitze 12 Minuten quellen lassen und dabei oft umrühren. Sie ist fertig, wenn sie sich auf der Zunge nicht mehr sandig anfühlt.
    - Sofort in Schalen füllen und die Zwetschgen samt Saft darübergeben. Die Kürbiskerne grob hacken und aufstreuen.
- id: kokosmilchreis-mit-mango
  title: Kokosmilchreis mit Mango
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [asian, porridge, sweet]
  ingredients:
    - 160 ml fettreduzierte Kokosmilch
    - 340 ml Wasser
    - 1 EL Rohrzucker
    - 1 Prise Salz
    - 110 g Rundkornreis
    - 1 Mango
    - 1 EL Limettensaft
  steps:
    - Von der Kokosmilch 2 EL beiseitestellen. Den Rest mit Wasser, Rohrzucker und Salz aufkochen und den Reis einrühren.
    - Zugedeckt bei kleinster Hitze 30 Minuten quellen lassen, bis die Körner weich sind. Alle paar Minuten am Topfboden entlangrühren, damit nichts ansetzt.
    - Die Mango schälen, das Fruchtfleisch vom Stein schneiden, würfeln und mit dem Limettensaft mischen.
    - Den Reis in Schalen füllen, mit der zurückbehaltenen Kokosmilch beträufeln und die Mango darauf verteilen.
- id: amarantbrei-mit-gewuerzbirne
  title: Amarantbrei mit Gewürzbirne
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 110 g Amarant
    - 250 ml Reisdrink
    - 150 ml Wasser
    - 2 Birnen
    - 100 ml Apfelsaft
    - 1 Sternanis
    - 2 Gewürznelken
    - 1/2 TL Zimt
  steps:
    - Den Amarant in einem sehr feinen Sieb abspülen. Mit Reisdrink und Wasser aufkochen und zugedeckt bei kleiner Hitze 28 Minuten köcheln lassen, bis die Körnchen glasig sind und der Brei bindet. Gegen Ende öfter umrühren.
    - Währenddessen die Birnen schälen, achteln und entkernen.
    - Den Apfelsaft mit Sternanis, Gewürznelken und Zimt aufkochen und die Birnen darin zugedeckt 6 Minuten weich dünsten. Die Früchte herausheben, den Sud 3 Minuten sirupartig einkochen und die ganzen Gewürze entfernen.
    - Die Birnen auf dem Brei anrichten und mit dem Sud übergießen.
- id: reisflockenbrei-mit-rhabarber
  title: Reisflockenbrei mit Rhabarber
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 250 g Rhabarber
    - 25 g Zucker
    - 2 EL Wasser
    - 450 ml Reisdrink
    - 1 Prise gemahlene Vanille
    - 80 g Reisflocken
    - 20 g Hanfsamen
  steps:
    - Den Rhabarber putzen, grobe Fäden abziehen und die Stangen in 2 cm lange Stücke schneiden. In einem Topf mit dem Zucker mischen und 10 Minuten Saft ziehen lassen.
    - Das Wasser zugeben und den Rhabarber zugedeckt 5 Minuten sanft dünsten, bis er gerade weich ist.
    - In einem zweiten Topf den Reisdrink mit der Vanille aufkochen. Die Reisflocken einstreuen und unter Rühren 5 Minuten zu einem weichen Brei köcheln lassen.
    - Den Brei mit dem lauwarmen Kompott anrichten und mit den Hanfsamen bestreuen.
- id: schwarzer-klebreis-mit-banane
  title: Schwarzer Klebreis mit Banane
  servings: 2
  durationMinutes: 55
  mealSlots: [breakfast]
  tags: [asian, porridge, sweet]
  ingredients:
    - 110 g schwarzer Klebreis
    - 550 ml Wasser
    - 25 g Kokosblütenzucker
    - 80 ml Kokosmilch
    - 1 Prise Salz
    - 1 Banane
  steps:
    - Den Klebreis am Vorabend waschen und über Nacht im Kühlschrank kalt einweichen.
    - Den Reis abgießen, mit dem abgemessenen Wasser aufkochen und halb zugedeckt bei kleiner Hitze 40 Minuten köcheln lassen, bis die Körner aufplatzen. Hin und wieder umrühren.
    - Erst jetzt den Kokosblütenzucker zugeben und den Reis offen 5 Minuten rühren, bis er glänzt und dick vom Löffel fällt.
    - Die Kokosmilch mit dem Salz erwärmen und die Banane in schräge Scheiben schneiden. Den Reis in Schalen füllen, mit der Kokosmilch übergießen und mit der Banane belegen.
- id: schoko-hirsecreme-mit-sauerkirschen
  title: Schoko-Hirsecreme mit Sauerkirschen
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 90 g Hirse
    - 250 ml Wasser
    - 250 g Sauerkirschen
    - 2 EL Ahornsirup
    - 250 ml Reisdrink
    - 20 g Kakaopulver
    - 1 Prise Salz
  steps:
    - Die Hirse heiß waschen, mit dem Wasser aufkochen und zugedeckt bei kleiner Hitze 15 Minuten garen, bis sie die Flüssigkeit aufgenommen hat.
    - Inzwischen die Sauerkirschen entsteinen und mit der Hälfte des Ahornsirups 5 Minuten im eigenen Saft köcheln lassen.
    - Reisdrink, Kakaopulver, Salz und den übrigen Sirup unter die Hirse rühren und alles weitere 8 Minuten sanft kochen, bis sich die Körner zerdrücken lassen.
    - Die Hirse noch heiß 2 Minuten mit dem Stabmixer zu einer glatten Creme pürieren. In Gläser füllen und die Kirschen daraufgeben.
- id: koreanischer-kuerbisbrei
  title: Koreanischer Kürbisbrei
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [asian, porridge, sweet]
  ingredients:
    - 600 g Hokkaidokürbis
    - 550 ml Wasser
    - 50 g Klebreismehl
    - 20 g Rohrzucker
    - 1 Prise Salz
    - 30 g Kürbiskerne
  steps:
    - Den Kürbis entkernen, schälen und grob würfeln. Mit 450 ml Wasser zugedeckt 15 Minuten kochen, bis er fast zerfällt, und samt Flüssigkeit sehr fein pürieren.
    - Das Klebreismehl mit dem übrigen kalten Wasser glatt rühren und in dünnem Strahl unter das Püree schlagen.
    - Den Brei bei kleiner Hitze 5 Minuten unter Rühren köcheln lassen, bis er seidig glänzt und nicht mehr mehlig schmeckt. Mit Rohrzucker und Salz würzen.
    - Die Kürbiskerne ohne Fett 2 Minuten rösten, bis sie knacken, und auf den heißen Brei streuen.
- id: sagopudding-mit-maracuja
  title: Sagopudding mit Maracuja
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [asian, porridge, sweet]
  ingredients:
    - 400 ml Reisdrink
    - 1 Prise Salz
    - 70 g Sago
    - 120 ml fettreduzierte Kokosmilch
    - 1 EL Ahornsirup
    - 4 Maracujas
  steps:
    - Den Reisdrink mit dem Salz zum Kochen bringen und den Sago unter Rühren einrieseln lassen.
    - Bei kleiner Hitze 20 Minuten köcheln lassen und häufig rühren, bis die Perlen nur noch einen winzigen weißen Kern haben.
    - Kokosmilch und Ahornsirup unterrühren, noch einmal aufwallen lassen und den Sago neben dem Herd zugedeckt 10 Minuten ziehen lassen, bis er ganz durchsichtig ist.
    - In zwei Gläser füllen. Die Maracujas halbieren, das Fruchtmark darüberlöffeln und lauwarm servieren.
- id: erdmandelbrei-mit-feigen
  title: Erdmandelbrei mit Feigen
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 400 ml Reisdrink
    - 40 g Hirseflocken
    - 1/2 TL Zimt
    - 70 g gemahlene Erdmandeln
    - 3 Feigen
    - 1 EL Orangensaft
  steps:
    - Den Reisdrink mit den Hirseflocken und dem Zimt aufkochen und 4 Minuten unter Rühren köcheln lassen.
    - Den Topf vom Herd ziehen, die Erdmandeln einrühren und zugedeckt 5 Minuten quellen lassen. Sie machen den Brei dick und süßen ihn zugleich.
    - Die Feigen entstielen, in Spalten schneiden und mit dem Orangensaft beträufeln. Fächerförmig auf den warmen Brei legen.
- id: champorado-philippinischer-kakaoreis
  title: Champorado – philippinischer Kakaoreis
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [asian, porridge, sweet]
  ingredients:
    - 110 g Klebreis
    - 650 ml Wasser
    - 20 g Kakaopulver
    - 30 g brauner Zucker
    - 1 Prise Salz
    - 60 ml Kokosmilch
  steps:
    - Den Klebreis nur kurz abspülen, mit 550 ml Wasser aufkochen und offen bei kleiner Hitze 15 Minuten köcheln lassen. Regelmäßig umrühren, denn er setzt leicht an.
    - Das übrige Wasser erhitzen und das Kakaopulver darin klümpchenfrei auflösen.
    - Den Kakao mit Zucker und Salz zum Reis geben und 8 Minuten weiterrühren, bis die Körner weich sind und der Brei dunkel und dickflüssig ist.
    - In Schalen schöpfen und die Kokosmilch in einer Spirale darübergießen.
- id: suesskartoffelbrei-mit-ingwer-und-orange
  title: Süßkartoffelbrei mit Ingwer und Orange
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 400 g Süßkartoffeln
    - 10 g Ingwer
    - 200 ml Reisdrink
    - 2 Orangen
    - 1/4 TL Zimt
    - 1 Prise Salz
    - 25 g Hanfsamen
  steps:
    - Die Süßkartoffeln schälen und 1 cm groß würfeln, den Ingwer schälen und fein reiben. Beides im Reisdrink zugedeckt bei kleiner Hitze 14 Minuten weich köcheln lassen.
    - Eine Orange auspressen. Die zweite so dick schälen, dass keine weiße Haut bleibt, und in Stücke schneiden.
    - Den Saft mit Zimt und Salz zu den Süßkartoffeln geben und alles cremig pürieren.
    - Den Brei auf Schalen verteilen und mit den Orangenstücken und den Hanfsamen servieren.
- id: schottisches-porridge-mit-honig
  title: Schottisches Porridge mit Honig
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 120 g Hafergrütze
    - 550 ml Wasser
    - 2 Prisen Salz
    - 200 ml Milch
    - 30 g Honig
  steps:
    - Die Hafergrütze in einem schweren Topf ohne Fett 3 Minuten rösten, bis sie duftet. Das Wasser zugießen und aufkochen.
    - Die Hitze stark verringern und die Grütze halb zugedeckt 25 Minuten köcheln lassen. Immer wieder mit einem Holzlöffel rühren und nach der Hälfte der Zeit das Salz zugeben.
    - Sobald der Brei sämig ist und die Grütze nur noch leichten Biss hat, die Hälfte der Milch einrühren und alles zugedeckt 2 Minuten ruhen lassen.
    - Das heiße Porridge in Schalen füllen, mit der übrigen kalten Milch umgießen und den Honig darüberlaufen lassen.
- id: rueblikuchen-porridge
  title: Rüblikuchen-Porridge
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 150 g Karotten
    - 500 ml Sojadrink
    - 30 g Rosinen
    - 1 TL Zimt
    - 1/4 TL Ingwerpulver
    - 1 Prise Muskatnuss
    - 90 g Haferflocken
    - 25 g Walnüsse
    - 1 EL Ahornsirup
  steps:
    - Die Karotten schälen und fein raspeln. Mit Sojadrink, Rosinen, Zimt, Ingwerpulver und Muskatnuss aufkochen und 4 Minuten sanft köcheln lassen.
    - Die Haferflocken zugeben und bei kleiner Hitze 5 Minuten rühren, bis die Karotten weich sind und das Porridge andickt.
    - Die Walnüsse grob hacken und in einer trockenen Pfanne 2 Minuten rösten.
    - Den Ahornsirup und die Hälfte der Nüsse unter das Porridge mischen. Anrichten und die restlichen Nüsse obenauf geben.
- id: haferbrei-mit-erdnussmus-und-banane
  title: Haferbrei mit Erdnussmus und Banane
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 2 Bananen
    - 90 g zarte Haferflocken
    - 450 ml Sojadrink
    - 1 Prise Salz
    - 35 g Erdnussmus
    - 1 Prise Zimt
  steps:
    - Eine Banane direkt im Topf mit einer Gabel zerdrücken. Haferflocken, Sojadrink und Salz dazugeben.
    - Unter Rühren aufkochen und bei kleiner Hitze 4 Minuten köcheln lassen, bis der Löffel eine Spur hinterlässt. Die Hälfte vom Erdnussmus im Brei schmelzen lassen.
    - Die zweite Banane in Scheiben schneiden und auf den angerichteten Brei legen. Mit dem übrigen Erdnussmus beträufeln und mit dem Zimt bestäuben.
- id: griessbrei-mit-kirschkompott
  title: Grießbrei mit Kirschkompott
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [german, porridge, sweet]
  ingredients:
    - 250 g Kirschen
    - 100 ml Kirschsaft
    - 2 TL Maisstärke
    - 500 ml Milch
    - 1 EL Zucker
    - 1 Prise gemahlene Vanille
    - 1 Prise Salz
    - 55 g Weichweizengrieß
  steps:
    - Die Kirschen entsteinen. Vom Kirschsaft 2 EL abnehmen und mit der Maisstärke verrühren.
    - Die Kirschen im restlichen Saft 4 Minuten köcheln lassen. Die Stärke einrühren und 1 Minute kochen, bis das Kompott klar wird, dann beiseitestellen.
    - Die Milch mit Zucker, Vanille und Salz aufkochen. Den Grieß mit dem Schneebesen einrühren, 1 Minute köcheln und neben dem Herd zugedeckt 5 Minuten quellen lassen.
    - Den Brei noch einmal luftig aufschlagen und mit dem warmen Kompott in tiefen Tellern servieren.
- id: gebackene-haferflocken-mit-brombeeren
  title: Gebackene Haferflocken mit Brombeeren
  servings: 4
  durationMinutes: 50
  mealSlots: [breakfast]
  tags: [american, porridge, casserole, sweet]
  ingredients:
    - 1 TL Rapsöl
    - 2 Bananen
    - 2 Eier
    - 400 ml Milch
    - 1 EL Ahornsirup
    - 200 g kernige Haferflocken
    - 1 TL Backpulver
    - 1 TL Zimt
    - 1 Prise Salz
    - 250 g Brombeeren
    - 30 g Mandelblättchen
  steps:
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen und eine Form von etwa 20 × 25 cm mit dem Rapsöl auspinseln.
    - Die Bananen zerdrücken, die Eier dazuschlagen und beides mit Milch und Ahornsirup verquirlen. Haferflocken, Backpulver, Zimt und Salz mischen und unterrühren.
    - Die Hälfte der Brombeeren in die Form legen und die Masse darübergießen. Die restlichen Beeren leicht hineindrücken und die Mandelblättchen aufstreuen.
    - Auf der mittleren Schiene 35 Minuten backen, bis die Mitte fest und der Rand goldbraun ist. Vor dem Portionieren 5 Minuten abkühlen lassen.
- id: dinkelbrei-mit-mohn-und-pflaumenmus
  title: Dinkelbrei mit Mohn und Pflaumenmus
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [german, porridge, sweet]
  ingredients:
    - 25 g Mohn
    - 500 ml Haferdrink
    - 100 g Dinkelflocken
    - 1 Prise Salz
    - 1/2 TL Zitronenschale
    - 60 g Pflaumenmus
  steps:
    - Den Mohn im Mörser quetschen, bis er dunkel und leicht feucht wird.
    - Den Haferdrink mit Mohn, Dinkelflocken und Salz aufkochen. Bei kleiner Hitze 10 Minuten köcheln lassen und öfter umrühren, bis die Flocken weich sind.
    - Die fein abgeriebene Zitronenschale unterziehen und den Brei in Schalen füllen. Jeweils eine Mulde eindrücken, das Pflaumenmus hineingeben und mit dem Löffelstiel leicht verstrudeln.
- id: chai-porridge-mit-datteln
  title: Chai-Porridge mit Datteln
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 10 g Ingwer
    - 250 ml Wasser
    - 2 Gewürznelken
    - 2 TL schwarzer Tee
    - 60 g Datteln
    - 300 ml Sojadrink
    - 100 g Haferflocken
    - 1/2 TL Zimt
    - 1/4 TL gemahlener Kardamom
    - 1 Prise Pfeffer
    - 20 g Cashewkerne
  steps:
    - Den Ingwer in Scheiben schneiden und mit dem Wasser und den Gewürznelken zugedeckt 4 Minuten kochen. Vom Herd nehmen, den Tee 3 Minuten darin ziehen lassen und durch ein Sieb in einen zweiten Topf gießen.
    - Die Datteln entsteinen und in feine Ringe schneiden. Zwei Drittel davon mit Sojadrink, Haferflocken, Zimt, Kardamom und Pfeffer zum Tee geben.
    - Alles 5 Minuten unter Rühren köcheln lassen, bis die Datteln zerfallen und das Porridge sämig ist.
    - Die Cashewkerne hacken und mit den übrigen Datteln auf den Portionen verteilen.
- id: finnischer-preiselbeer-schaumbrei
  title: Finnischer Preiselbeer-Schaumbrei
  servings: 2
  durationMinutes: 50
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 180 g frische Preiselbeeren
    - 550 ml Wasser
    - 45 g Zucker
    - 1 Prise Salz
    - 80 g Weichweizengrieß
    - 250 ml Haferdrink
  steps:
    - Die Preiselbeeren verlesen und im Wasser 10 Minuten kochen, bis alle geplatzt sind. Durch ein Sieb streichen und den Saft zurück in den Topf gießen.
    - Zucker und Salz zugeben, erneut aufkochen und den Grieß einrühren. Bei kleiner Hitze 6 Minuten unter Rühren dick werden lassen.
    - Den Topf in ein kaltes Wasserbad stellen und den Brei in etwa 20 Minuten auf Zimmertemperatur abkühlen lassen, dabei gelegentlich umrühren.
    - Mit dem Handrührgerät auf höchster Stufe 6 Minuten aufschlagen, bis der Brei hellrosa und schaumig ist. In Schalen häufen und mit dem kalten Haferdrink umgießen.
- id: schwaebisches-habermus
  title: Schwäbisches Habermus
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [german, porridge, sweet]
  ingredients:
    - 60 g Dinkelschrot
    - 50 g Haferschrot
    - 400 ml Wasser
    - 1 Prise Salz
    - 1 Apfel
    - 150 ml Milch
    - 1/2 TL Zimt
    - 1 EL Honig
    - 10 g Butter
  steps:
    - Dinkelschrot und Haferschrot in einem trockenen Topf bei mittlerer Hitze 5 Minuten unter Rühren rösten, bis sie deutlich gebräunt sind.
    - Den Topf vom Herd ziehen und das Wasser mit dem Schneebesen einrühren. Das Salz zugeben und das Mus zugedeckt bei kleiner Hitze 12 Minuten köcheln lassen.
    - Den Apfel entkernen und klein würfeln. Mit Milch und Zimt unterrühren und weitere 8 Minuten garen, bis der Schrot weich ist.
    - Mit dem Honig süßen, in tiefe Teller füllen und die Butter in Flöckchen darauf zerlaufen lassen.
- id: belila-aegyptischer-weizenbrei
  title: Belila – ägyptischer Weizenbrei
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [middleEastern, porridge, sweet]
  ingredients:
    - 110 g Zartweizen
    - 280 ml Wasser
    - 350 ml fettarme Milch
    - 25 g Rosinen
    - 1 EL Zucker
    - 20 g Haselnüsse
    - 10 g Kokosraspeln
    - 1/2 TL Zimt
  steps:
    - Den Zartweizen mit dem Wasser aufkochen und zugedeckt bei kleiner Hitze 12 Minuten garen, bis kaum noch Flüssigkeit im Topf ist.
    - Milch, Rosinen und Zucker zugeben und offen 10 Minuten leise köcheln lassen. Öfter umrühren, bis die Körner prall sind und in leicht sämiger Milch schwimmen.
    - Die Haselnüsse hacken und ohne Fett 2 Minuten rösten. Die Kokosraspeln für die letzten 30 Sekunden mit in die Pfanne geben.
    - Die Belila heiß in Schalen schöpfen und mit der Röstmischung und dem Zimt bestreuen.
- id: gerstenbrei-mit-aprikosen-und-pistazien
  title: Gerstenbrei mit Aprikosen und Pistazien
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 100 g Gerstenflocken
    - 300 ml Milch
    - 200 ml Wasser
    - 1/4 TL gemahlener Kardamom
    - 1 Prise Salz
    - 5 Aprikosen
    - 1 EL Honig
    - 25 g Pistazien
  steps:
    - Die Gerstenflocken mit Milch, Wasser, Kardamom und Salz aufkochen und bei kleiner Hitze 14 Minuten köcheln lassen. Ab und zu rühren, bis die Flocken weich sind und der Brei bindet.
    - Die Aprikosen vierteln und entsteinen. Den Honig in einer Pfanne aufschäumen lassen und die Früchte darin 3 Minuten wenden, bis sie glänzen und Saft abgeben.
    - Die Pistazien hacken. Den Brei mit den Aprikosen und ihrem Saft anrichten und mit den Pistazien bestreuen.
- id: hirseauflauf-mit-quark
  title: Hirseauflauf mit Quark
  servings: 4
  durationMinutes: 80
  mealSlots: [breakfast]
  tags: [german, casserole, sweet]
  ingredients:
    - 150 g Hirse
    - 500 ml fettarme Milch
    - 10 g Butter
    - 3 Eier
    - 250 g Magerquark
    - 50 g Honig
    - 1 TL Zitronenschale
    - 2 Äpfel
    - 1 Prise Salz
    - 20 g Mandelblättchen
  steps:
    - Die Hirse heiß abspülen und in der Milch bei kleiner Hitze zugedeckt 15 Minuten köcheln lassen, dabei gelegentlich rühren. In einer Schüssel 15 Minuten abkühlen lassen.
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen und eine Auflaufform mit der Butter ausstreichen.
    - Die Eier trennen. Die Eigelbe mit Quark, Honig und abgeriebener Zitronenschale glatt rühren. Die Äpfel schälen, entkernen, klein würfeln und mit der Hirse untermischen.
    - Das Eiweiß mit dem Salz steif schlagen und behutsam unterheben. Die Masse in die Form füllen und mit den Mandelblättchen bestreuen.
    - Den Auflauf 40 Minuten backen, bis er goldgelb ist und auf Fingerdruck in der Mitte federt.
- id: suetlac-mit-zimt
  title: Sütlaç mit Zimt
  servings: 2
  durationMinutes: 45
  mealSlots: [breakfast]
  tags: [middleEastern, porridge, sweet]
  ingredients:
    - 60 g Rundkornreis
    - 200 ml Wasser
    - 550 ml Milch
    - 12 g Maisstärke
    - 30 g Zucker
    - 1 Prise gemahlene Vanille
    - 1/2 TL Zimt
  steps:
    - Den Reis waschen und mit dem Wasser zugedeckt bei kleiner Hitze 15 Minuten kochen, bis er es aufgesogen hat.
    - Von der Milch 50 ml mit der Maisstärke verrühren. Den Rest zum Reis gießen und offen 15 Minuten leise köcheln lassen, dabei häufig umrühren.
    - Zucker, Vanille und die angerührte Stärke zugeben und 3 Minuten weiterkochen, bis die Masse den Löffelrücken überzieht. Sie ist jetzt noch recht flüssig und wird erst beim Kühlen fest.
    - In flache Schalen füllen, kurz ausdampfen lassen und über Nacht in den Kühlschrank stellen. Am Morgen mit dem Zimt bestäuben.
- id: maronenbrei-mit-kakaonibs
  title: Maronenbrei mit Kakaonibs
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 160 g gegarte Maronen
    - 450 ml Reisdrink
    - 1 Prise gemahlene Vanille
    - 1 Prise Salz
    - 35 g Buchweizenflocken
    - 1 Birne
    - 15 g Kakaonibs
  steps:
    - Zwei Maronen beiseitelegen. Die übrigen zerbröckeln und mit Reisdrink, Vanille und Salz 6 Minuten köcheln lassen, dann fein pürieren.
    - Die Buchweizenflocken in das Püree rühren und bei kleiner Hitze 4 Minuten garen, bis ein dicker Brei entsteht.
    - Die Birne entkernen und in feine Stifte schneiden, die zurückgelegten Maronen hacken. Beides mit den Kakaonibs auf dem warmen Brei verteilen.
- id: roggenbrei-mit-brauner-butter
  title: Roggenbrei mit brauner Butter
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 110 g Roggenflocken
    - 350 ml Wasser
    - 200 ml fettarme Milch
    - 2 Prisen Salz
    - 20 g Butter
    - 1 Apfel
    - 1 EL Zuckerrübensirup
  steps:
    - Die Roggenflocken mit Wasser, Milch und Salz zum Kochen bringen. Halb zugedeckt bei kleiner Hitze 15 Minuten weich köcheln lassen und zwischendurch umrühren.
    - Die Butter in einem hellen Pfännchen bei mittlerer Hitze 3 Minuten schäumen lassen, bis sich goldbraune Pünktchen absetzen und sie nussig riecht. Sofort in eine Tasse umfüllen.
    - Den Apfel mit der Schale grob raspeln und unter den fertigen Brei heben.
    - Auf Teller verteilen, die braune Butter in eine Mulde gießen und den Zuckerrübensirup in dünnen Fäden darüberziehen.
- id: suesser-couscous-mit-granatapfel
  title: Süßer Couscous mit Granatapfel
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [african, sweet]
  ingredients:
    - 120 g Couscous
    - 2 TL Olivenöl
    - 1/2 TL Zimt
    - 100 ml Orangensaft
    - 80 ml Wasser
    - 25 g Mandeln
    - 40 g Datteln
    - 1 TL Orangenblütenwasser
    - 120 g Granatapfelkerne
  steps:
    - Den Couscous in einer Schüssel mit Olivenöl und Zimt verreiben, bis alle Körnchen überzogen sind.
    - Orangensaft und Wasser zusammen aufkochen, darübergießen und den Couscous zugedeckt 7 Minuten quellen lassen.
    - In der Zwischenzeit die Mandeln grob hacken und ohne Fett 3 Minuten hellbraun rösten. Die Datteln entsteinen und würfeln.
    - Den Couscous mit einer Gabel lockern und mit Orangenblütenwasser, Datteln und der Hälfte der Granatapfelkerne mischen. Kuppelförmig anrichten und mit den Mandeln und den übrigen Kernen bestreuen.
- id: asure-mit-trockenobst
  title: Aşure mit Trockenobst
  servings: 4
  durationMinutes: 110
  mealSlots: [breakfast]
  tags: [middleEastern, porridge, sweet]
  ingredients:
    - 140 g geschälter Weizen
    - 1300 ml Wasser
    - 100 g gekochte Kichererbsen
    - 100 g gekochte weiße Bohnen
    - 60 g getrocknete Aprikosen
    - 40 g Rosinen
    - 50 g Zucker
    - 1 TL Orangenschale
    - 50 g getrocknete Feigen
    - 40 g Walnüsse
    - 80 g Granatapfelkerne
    - 1 TL Zimt
  steps:
    - Den Weizen waschen und über Nacht kalt einweichen. Am nächsten Tag abgießen, mit dem abgemessenen Wasser aufkochen und halb zugedeckt 60 Minuten leise köcheln lassen, bis die Körner aufspringen und die Flüssigkeit sämig wird.
    - Kichererbsen und Bohnen abspülen und abtropfen lassen, die Aprikosen würfeln. Alles mit den Rosinen zum Weizen geben und 15 Minuten mitkochen, dabei öfter umrühren.
    - Den Zucker und die abgeriebene Orangenschale einrühren und noch 5 Minuten köcheln lassen, bis die Masse dickflüssig von der Kelle läuft.
    - In Schalen füllen und 20 Minuten abkühlen lassen, bis die Oberfläche anzieht.
    - Feigen und Walnüsse klein schneiden und die Aşure damit sowie mit den Granatapfelkernen und dem Zimt verzieren.
- id: kutja-mit-mohn-und-honig
  title: Kutja mit Mohn und Honig
  servings: 4
  durationMinutes: 100
  mealSlots: [breakfast]
  tags: [easternEuropean, porridge, sweet]
  ingredients:
    - 200 g Weizenkörner
    - 900 ml Wasser
    - 1 Prise Salz
    - 80 g Mohn
    - 50 g Walnüsse
    - 50 g Rosinen
    - 60 g Honig
  steps:
    - Die Weizenkörner über Nacht kalt einweichen. Abgießen und mit 700 ml Wasser und dem Salz zugedeckt 75 Minuten sanft kochen, bis sie weich sind und teilweise aufplatzen.
    - Währenddessen den Mohn im restlichen Wasser 5 Minuten köcheln und danach 30 Minuten quellen lassen. In einem feinen Sieb abtropfen lassen und im Mixer zerkleinern, bis er weißlich wird.
    - Die Walnüsse ohne Fett 3 Minuten rösten und grob hacken.
    - Den Weizen abgießen und dabei eine kleine Tasse Kochwasser auffangen. Den Honig darin auflösen.
    - Weizen, Mohn, Rosinen und Nüsse mit dem Honigwasser mischen. Die Kutja 15 Minuten durchziehen lassen und lauwarm servieren.
- id: gajar-halwa-indischer-moehrenbrei
  title: Gajar Halwa – indischer Möhrenbrei
  servings: 2
  durationMinutes: 50
  mealSlots: [breakfast]
  tags: [indian, porridge, sweet]
  ingredients:
    - 400 g Möhren
    - 12 g Ghee
    - 25 g Cashewkerne
    - 20 g Rosinen
    - 400 ml fettarme Milch
    - 20 g Zucker
    - 1/2 TL gemahlener Kardamom
  steps:
    - Die Möhren schälen und raspeln. Das Ghee in einer weiten, schweren Pfanne erhitzen, Cashewkerne und Rosinen darin 1 Minute rösten und herausheben.
    - Die Möhren im verbliebenen Fett 5 Minuten dünsten, bis sie zusammenfallen.
    - Die Milch angießen und bei mittlerer Hitze offen 25 Minuten einkochen, bis sie fast verschwunden ist. Dabei regelmäßig rühren und den Ansatz vom Pfannenrand lösen.
    - Zucker und Kardamom zugeben und noch 6 Minuten rühren, bis die Masse glänzt und zusammenhält. Warm mit den Cashewkernen und den Rosinen servieren.
- id: suesser-adzukibohnenbrei
  title: Süßer Adzukibohnenbrei
  servings: 2
  durationMinutes: 90
  mealSlots: [breakfast]
  tags: [asian, porridge, sweet]
  ingredients:
    - 120 g getrocknete Adzukibohnen
    - 790 ml Wasser
    - 35 g Rohrzucker
    - 1 Prise Salz
    - 50 g Klebreismehl
    - 1 Prise Zimt
  steps:
    - Die Adzukibohnen über Nacht kalt einweichen, dann abgießen und abspülen.
    - Die Bohnen mit 750 ml Wasser 10 Minuten sprudelnd kochen und den Schaum abschöpfen. Zugedeckt bei kleiner Hitze weitere 55 Minuten garen, bis sie sich mühelos zerdrücken lassen.
    - Eine Kelle Bohnen herausnehmen, den Rest mit dem Kochwasser fein pürieren. Die ganzen Bohnen mit Rohrzucker und Salz wieder einrühren.
    - Die übrigen 40 ml Wasser erhitzen, mit dem Klebreismehl zu einem geschmeidigen Teig verkneten und daraus 12 kleine Kugeln rollen.
    - Die Kugeln im leise köchelnden Brei 7 Minuten garen, bis sie durch und durch weich sind, dabei vorsichtig am Boden rühren. Mit dem Zimt bestäubt servieren.
- id: roemmegroet-norwegischer-sauerrahmbrei
  title: Rømmegrøt – norwegischer Sauerrahmbrei
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [porridge, sweet]
  ingredients:
    - 150 g Schmand
    - 50 g Weizenmehl
    - 350 ml fettarme Milch
    - 2 Prisen Salz
    - 2 TL Zucker
    - 1/2 TL Zimt
    - 125 g Johannisbeeren
  steps:
    - Den Schmand in einem schweren Topf zugedeckt 5 Minuten leise köcheln lassen. Die Milch in einem zweiten Topf erwärmen.
    - Die Hälfte vom Weizenmehl über den Schmand sieben und bei kleiner Hitze 4 Minuten kräftig rühren, bis am Rand etwas Fett austritt. Dieses abschöpfen und warm halten.
    - Das restliche Mehl einarbeiten, dann die Milch nach und nach mit dem Schneebesen unterschlagen. Den Brei 6 Minuten köcheln lassen, bis er samtig glatt ist, und mit dem Salz würzen.
    - Auf Teller verteilen, mit dem abgeschöpften Fett beträufeln und mit Zucker und Zimt bestreuen. Die Johannisbeeren von den Rispen streifen und dazu reichen.
