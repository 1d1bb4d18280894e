- id: ruehrtofu-mit-kurkuma-und-spinat
  title: Rührtofu mit Kurkuma und Spinat
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 350 g Tofu
    - 2 EL Rapsöl
    - 1/2 TL Kurkuma
    - 1/2 TL Paprikapulver
    - 60 ml Wasser
    - 100 g Babyspinat
    - 100 g Kirschtomaten
    - 1/3 TL Salz
    - 1 Prise Pfeffer
    - 1/2 Bund Schnittlauch
  steps:
    - Den Tofu in Küchenpapier ausdrücken und mit den Fingern in ungleich große Stücke bröseln. Den Spinat waschen, die Kirschtomaten halbieren.
    - Den Tofu im Rapsöl bei mittlerer bis starker Hitze 5 Minuten braten, bis er stellenweise goldgelb ist.
    - Kurkuma und Paprikapulver kurz mitrösten, mit dem Wasser ablöschen und rühren, bis alles gleichmäßig gelb und saftig ist.
    - Spinat und Tomaten 2 Minuten mitgaren, bis die Blätter zusammenfallen. Mit Salz und Pfeffer würzen und den Schnittlauch darüberschneiden.
- id: kichererbsenomelett-mit-tomaten
  title: Kichererbsenomelett mit Tomaten
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 130 g Kichererbsenmehl
    - 1/2 TL Kreuzkümmel
    - 1/4 TL Kurkuma
    - 1/3 TL Salz
    - 220 ml Wasser
    - 2 Tomaten
    - 2 Frühlingszwiebeln
    - 4 Zweige Petersilie
    - 2 EL Olivenöl
  steps:
    - Das Kichererbsenmehl mit Kreuzkümmel, Kurkuma und Salz mischen. Das Wasser nach und nach einrühren und die glatte Masse 10 Minuten quellen lassen.
    - Die Tomaten entkernen und klein würfeln, Frühlingszwiebeln und Petersilie fein schneiden und alles unterheben.
    - Die Hälfte vom Olivenöl in einer beschichteten Pfanne erhitzen und die halbe Masse knapp 1 cm dick darin verstreichen. Zugedeckt bei mittlerer Hitze 5 Minuten backen, bis die Oberfläche trocken ist.
    - Wenden und offen 3 Minuten weiterbacken, bis auch das Innere fest ist, denn rohes Kichererbsenmehl ist unbekömmlich. Die zweite Portion genauso backen.
- id: poha-mit-erbsen-und-limette
  title: Poha mit Erbsen und Limette
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [indian]
  ingredients:
    - 130 g grobe Reisflocken
    - 1/3 TL Salz
    - 1/2 TL Zucker
    - 1 Zwiebel
    - 1/2 grüne Chilischote
    - 2 EL Rapsöl
    - 1 TL Kreuzkümmelsamen
    - 8 Curryblätter
    - 1/2 TL Kurkuma
    - 120 g Erbsen
    - 4 EL Wasser
    - 2 EL Limettensaft
    - 5 Zweige Koriander
  steps:
    - Die Reisflocken in einem Sieb 20 Sekunden kalt abbrausen, mit Salz und Zucker bestreuen und im Sieb weich werden lassen. Die Zwiebel schälen und mit der Chilischote fein würfeln.
    - Kreuzkümmelsamen und Curryblätter im heißen Rapsöl 30 Sekunden knistern lassen. Zwiebel und Chili zugeben und 4 Minuten glasig dünsten.
    - Kurkuma, Erbsen und Wasser einrühren und zugedeckt 4 Minuten garen.
    - Die Flocken mit den Fingern lockern, behutsam unterheben und bei kleiner Hitze mit Deckel 3 Minuten dämpfen, bis sie heiß und gelb sind.
    - Mit dem Limettensaft beträufeln und mit dem gehackten Koriander bestreuen.
- id: upma-mit-gemuese
  title: Upma mit Gemüse
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [indian, porridge]
  ingredients:
    - 120 g Hartweizengrieß
    - 1 kleine Zwiebel
    - 1 Karotte
    - 10 g Ingwer
    - 2 EL Rapsöl
    - 1 TL Senfkörner
    - 20 g Cashewkerne
    - 8 Curryblätter
    - 70 g Erbsen
    - 420 ml Wasser
    - 1/3 TL Salz
    - 1 EL Zitronensaft
  steps:
    - Den Grieß in einem weiten Topf ohne Fett 4 Minuten rösten, bis er duftet, aber noch hell ist, und in eine Schüssel schütten. Zwiebel, Karotte und Ingwer schälen und sehr fein würfeln.
    - Das Rapsöl im Topf erhitzen und die Senfkörner darin springen lassen. Cashewkerne und Curryblätter 1 Minute mitrösten, dann das gewürfelte Gemüse 3 Minuten andünsten.
    - Erbsen, Wasser und Salz zugeben und zugedeckt 5 Minuten kochen.
    - Den Grieß unter ständigem Rühren einrieseln lassen. Mit Deckel bei kleinster Hitze 3 Minuten garen und weitere 5 Minuten neben dem Herd ruhen lassen.
    - Den Zitronensaft darübergeben und das Upma mit einer Gabel auflockern.
- id: congee-mit-ingwer
  title: Congee mit Ingwer
  servings: 2
  durationMinutes: 55
  mealSlots: [breakfast]
  tags: [asian, porridge]
  ingredients:
    - 120 g Jasminreis
    - 30 g Ingwer
    - 1100 ml Wasser
    - 1/3 TL Salz
    - 200 g Pak Choi
    - 2 EL Rapsöl
    - 1 Prise weißer Pfeffer
    - 1/4 Bund Schnittlauch
  steps:
    - Den Reis waschen. Den Ingwer schälen und in haarfeine Streifen schneiden.
    - Den Reis mit dem Wasser, dem Salz und der Hälfte vom Ingwer aufkochen. Bei leicht geöffnetem Deckel 45 Minuten leise köcheln lassen und gelegentlich am Boden rühren, bis die Körner zerfallen.
    - Den übrigen Ingwer im Rapsöl bei mittlerer Hitze 3 Minuten goldbraun braten und mit dem größten Teil des Öls herausnehmen. Den Pak Choi in Streifen schneiden und in derselben Pfanne 3 Minuten braten.
    - Den Reis 1 Minute mit dem Schneebesen sämig schlagen und mit dem Pfeffer würzen. In Schalen mit dem Gemüse, dem Ingwer samt Öl und dem geschnittenen Schnittlauch anrichten.
- id: ful-medames
  title: Ful Medames
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [middleEastern]
  ingredients:
    - 480 g Favabohnen aus der Dose
    - 150 ml Wasser
    - 1 TL Kreuzkümmel
    - 2 Knoblauchzehen
    - 1 Prise Salz
    - 3 EL Zitronensaft
    - 2 Tomaten
    - 1/2 rote Zwiebel
    - 1/2 Bund Petersilie
    - 3 EL Olivenöl
  steps:
    - Die Favabohnen abspülen und mit dem Wasser und dem Kreuzkümmel 10 Minuten köcheln lassen, bis sie sehr weich sind.
    - Den Knoblauch schälen, mit dem Salz im Mörser zerreiben und mit dem Zitronensaft verrühren. Die Tomaten und die geschälte Zwiebel klein würfeln, die Petersilie hacken.
    - Etwa die Hälfte der Bohnen im Topf zerstampfen, sodass die übrigen in einem dicken Mus liegen. Vom Herd nehmen und den Knoblauch einrühren.
    - In flache Schalen füllen, Tomaten, Zwiebel und Petersilie daraufhäufen und mit dem Olivenöl übergießen.
- id: gallo-pinto
  title: Gallo Pinto
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [latinAmerican]
  ingredients:
    - 100 g Langkornreis
    - 260 ml Wasser
    - 1 Zwiebel
    - 1 Knoblauchzehe
    - 1 rote Paprika
    - 2 EL Rapsöl
    - 240 g gekochte schwarze Bohnen
    - 1 TL Kreuzkümmel
    - 2 Prisen Salz
    - 1 EL Limettensaft
    - 1/2 Bund Koriander
  steps:
    - Den Reis mit 200 ml Wasser zugedeckt bei kleiner Hitze 15 Minuten garen. Auf einem großen Teller ausbreiten und ausdampfen lassen.
    - Zwiebel und Knoblauch schälen und wie die entkernte Paprika fein würfeln. Alles im Rapsöl bei mittlerer Hitze 6 Minuten weich braten.
    - Die Bohnen aus der Dose abspülen und mit Kreuzkümmel, Salz und dem übrigen Wasser zugeben. Etwa 4 Minuten köcheln lassen und dabei einige zerdrücken, damit ein dunkler Sud entsteht.
    - Den Reis unterheben und 4 Minuten mitbraten, bis er den Sud aufgenommen hat und wieder körnig ist. Den Limettensaft und den gehackten Koriander untermischen.
- id: arepas-mit-avocado
  title: Arepas mit Avocado
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [latinAmerican, sandwich]
  ingredients:
    - 230 ml Wasser
    - 1/3 TL Salz
    - 140 g vorgekochtes Maismehl
    - 2 TL Rapsöl
    - 1 Avocado
    - 1 EL Limettensaft
    - 1/2 rote Zwiebel
    - 4 Zweige Koriander
    - 1 Tomate
  steps:
    - Das Wasser lauwarm mit zwei Dritteln vom Salz in eine Schüssel geben. Das Maismehl einrieseln lassen, 2 Minuten kneten und 5 Minuten quellen lassen.
    - Mit feuchten Händen vier gut 1 cm dicke Scheiben mit glattem Rand formen. Im Rapsöl bei mittlerer Hitze je Seite 8 Minuten braten, bis sie braune Flecken haben und beim Klopfen hohl klingen.
    - Das Fruchtfleisch der Avocado mit dem Limettensaft und dem übrigen Salz grob zerdrücken. Die geschälte Zwiebel und den Koriander fein hacken und untermischen. Die Tomate in Scheiben schneiden.
    - Die Arepas 3 Minuten ruhen lassen, seitlich zu Taschen aufschneiden und mit Avocado und Tomate füllen.
- id: kascha-mit-champignons-und-dill
  title: Kascha mit Champignons und Dill
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [easternEuropean]
  ingredients:
    - 130 g Buchweizen
    - 270 ml Wasser
    - 1/3 TL Salz
    - 250 g Champignons
    - 1 Zwiebel
    - 2 EL Sonnenblumenöl
    - 1 Prise Pfeffer
    - 1/2 Bund Dill
  steps:
    - Den Buchweizen im trockenen Topf 4 Minuten rösten, bis er hellbraun ist. Das Wasser und das Salz zugeben und die Körner zugedeckt bei kleiner Hitze 14 Minuten garen, ohne zu rühren.
    - Die Champignons putzen und blättrig schneiden, die Zwiebel schälen und würfeln.
    - Die Pilze im Sonnenblumenöl bei starker Hitze 5 Minuten bräunen. Die Hitze verringern und die Zwiebel 5 Minuten mitbraten, bis sie goldgelb ist.
    - Den körnigen Buchweizen in der Pfanne untermischen und mit dem Pfeffer würzen. Den Dill hacken und erst neben dem Herd zugeben.
- id: fruehstueckskartoffeln-mit-paprika
  title: Frühstückskartoffeln mit Paprika
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [american]
  ingredients:
    - 550 g festkochende Kartoffeln
    - 1 rote Paprika
    - 1/2 grüne Paprika
    - 2 EL Olivenöl
    - 1 TL geräuchertes Paprikapulver
    - 1/2 TL getrockneter Oregano
    - 1/3 TL Salz
    - 1/2 Bund Schnittlauch
  steps:
    - Die Kartoffeln abbürsten, in 1,5 cm große Würfel schneiden und 6 Minuten in kochendem Wasser vorgaren. Abgießen und im Topf schütteln, bis sie trocken und an den Kanten rau sind.
    - Die rote und die grüne Paprika entkernen und ebenso groß würfeln.
    - Die Kartoffeln nebeneinander im heißen Olivenöl 10 Minuten braten und erst wenden, wenn sie sich von selbst vom Boden lösen. Die Paprika zugeben und 6 Minuten mitbraten.
    - Paprikapulver, Oregano und Salz in der letzten Minute unterschwenken. Mit dem in Röllchen geschnittenen Schnittlauch servieren.
- id: cremiger-maisgriess-mit-schmortomaten
  title: Cremiger Maisgrieß mit Schmortomaten
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [italian, porridge]
  ingredients:
    - 600 ml Wasser
    - 1/3 TL Salz
    - 110 g Maisgrieß
    - 3 EL Olivenöl
    - 300 g Kirschtomaten
    - 3 Zweige Thymian
    - 1 Prise Pfeffer
    - 2 Zweige Basilikum
  steps:
    - Das Wasser mit dem Salz aufkochen, den Maisgrieß einrühren und halb zugedeckt bei kleinster Hitze 18 Minuten garen. Alle paar Minuten kräftig durchrühren.
    - Unterdessen die Hälfte vom Olivenöl in einer Pfanne erhitzen. Die ganzen Kirschtomaten mit dem Thymian darin zugedeckt 10 Minuten schmoren, bis sie platzen. Leicht andrücken und mit dem Pfeffer würzen.
    - Das restliche Öl mit dem Schneebesen unter den Maisgrieß schlagen, bis er glänzt und weich fließt.
    - In tiefe Teller gießen, die Tomaten mit ihrem Saft ohne die Zweige daraufgeben und das Basilikum darüberzupfen.
- id: herzhafte-morgenhirse-mit-moehren
  title: Herzhafte Morgenhirse mit Möhren
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [porridge]
  ingredients:
    - 250 g Möhren
    - 10 g Ingwer
    - 1 EL Olivenöl
    - 1/2 TL Kreuzkümmel
    - 110 g Hirse
    - 380 ml Wasser
    - 1/3 TL Salz
    - 25 g Kürbiskerne
    - 4 Zweige Petersilie
    - 2 TL Zitronensaft
  steps:
    - Die Möhren schälen und grob raspeln, den Ingwer schälen und fein reiben. Beides mit dem Kreuzkümmel 3 Minuten im Olivenöl andünsten.
    - Die Hirse heiß abbrausen und mit Wasser und Salz dazugeben. Zugedeckt 15 Minuten sanft köcheln und danach 5 Minuten ohne Hitze quellen lassen, bis sie weich und noch feucht ist.
    - Die Kürbiskerne in einer trockenen Pfanne 2 Minuten rösten und die Petersilie hacken.
    - Die Hirse mit Zitronensaft und Petersilie verrühren und mit den Kernen bestreut in Schalen servieren.
- id: quinoa-fruehstuecksschale-mit-gurke-und-radieschen
  title: Quinoa-Frühstücksschale mit Gurke und Radieschen
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [salad]
  ingredients:
    - 120 g Quinoa
    - 250 ml Wasser
    - 200 g Gurke
    - 8 Radieschen
    - 4 Zweige Dill
    - 2 EL Zitronensaft
    - 2 EL Olivenöl
    - 1/3 TL Salz
    - 20 g Sonnenblumenkerne
    - 10 g Kresse
  steps:
    - Die Quinoa gründlich abspülen und im Wasser zugedeckt 15 Minuten köcheln lassen, bis sich die Keimringe lösen. Offen 8 Minuten ausdampfen lassen.
    - Die Gurke würfeln, die Radieschen putzen und in dünne Scheiben hobeln.
    - Den Dill hacken und mit Zitronensaft, Olivenöl und Salz verrühren. Zwei Drittel davon unter die lauwarme Quinoa mischen, den Rest unter das Gemüse.
    - Beides nebeneinander in Schalen füllen, die Sonnenblumenkerne aufstreuen und die Kresse darüberschneiden.
- id: suesskartoffeltoast-mit-erbsencreme
  title: Süßkartoffeltoast mit Erbsencreme
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 400 g Süßkartoffeln
    - 2 EL Olivenöl
    - 220 g Erbsen
    - 2 Zweige Minze
    - 1 EL Zitronensaft
    - 2 EL Wasser
    - 1/4 TL Salz
    - 4 Radieschen
    - 1 Prise Pfeffer
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Süßkartoffeln waschen, längs in 8 mm dicke Scheiben schneiden und mit der Hälfte vom Olivenöl bepinseln.
    - Auf einem Blech mit Backpapier 20 Minuten backen und einmal wenden. Die Scheiben sollen gar sein, sich aber noch in die Hand nehmen lassen.
    - Die Erbsen 4 Minuten kochen und kalt abschrecken. Mit den Blättern der Minze, Zitronensaft, Wasser, Salz und dem übrigen Öl nicht zu fein pürieren.
    - Die Creme dick auf die warmen Scheiben streichen, die Radieschen darüberhobeln und mit dem Pfeffer würzen.
- id: rote-linsen-waffeln-mit-kraeutern
  title: Rote-Linsen-Waffeln mit Kräutern
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 150 g rote Linsen
    - 150 ml Wasser
    - 2 EL Rapsöl
    - 1/4 TL Salz
    - 1/2 TL Kreuzkümmel
    - 1/2 Bund Petersilie
    - 1/2 Bund Schnittlauch
    - 2 Prisen Natron
    - 2 TL Zitronensaft
    - 200 g Kirschtomaten
  steps:
    - Die Linsen über Nacht im Kühlschrank einweichen, dann abgießen und abspülen.
    - Mit dem abgemessenen Wasser, drei Vierteln vom Rapsöl, Salz und Kreuzkümmel 2 Minuten ganz glatt mixen. Petersilie und Schnittlauch fein schneiden und einrühren.
    - Das Waffeleisen vorheizen und mit dem restlichen Öl auspinseln. Erst jetzt Natron und Zitronensaft unter die Masse ziehen.
    - Nacheinander vier Portionen je 6 Minuten backen. Das Eisen erst öffnen, wenn kaum noch Dampf austritt, dann sind sie durchgegart und lösen sich leicht.
    - Auf einem Gitter kurz ausdampfen lassen und mit den halbierten Kirschtomaten servieren.
- id: pesarattu-mungbohnencrepes
  title: Pesarattu – Mungbohnencrêpes
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [indian, spicy]
  ingredients:
    - 150 g Mungbohnen
    - 25 g Reis
    - 15 g Ingwer
    - 1 grüne Chilischote
    - 170 ml Wasser
    - 1 TL Kreuzkümmel
    - 1/3 TL Salz
    - 1 rote Zwiebel
    - 5 Zweige Koriander
    - 2 EL Rapsöl
  steps:
    - Die Mungbohnen mit dem Reis waschen und über Nacht kalt einweichen.
    - Am Morgen abgießen und mit dem geschälten Ingwer, der entkernten Chilischote, dem abgemessenen Wasser, Kreuzkümmel und Salz zu einer dickflüssigen Masse mixen. Die Zwiebel schälen und mit dem Koriander sehr fein hacken.
    - Eine beschichtete Pfanne auf mittlere Hitze bringen. Ein Sechstel der Masse mit dem Kellenboden spiralförmig dünn ausstreichen, etwas Zwiebelmischung aufdrücken und wenig Rapsöl um den Rand träufeln.
    - Etwa 3 Minuten backen, bis sich der Rand braun abhebt. Wenden, 1 Minute durchgaren und zusammenfalten. Auf diese Weise sechs Stück backen und möglichst frisch essen.
- id: reis-dosa-mit-kokoschutney
  title: Reis-Dosa mit Kokoschutney
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [indian]
  ingredients:
    - 130 g Reismehl
    - 1/2 TL Kreuzkümmelsamen
    - 1/3 TL Salz
    - 420 ml Wasser
    - 60 g Kokosfruchtfleisch
    - 5 g Ingwer
    - 1/2 grüne Chilischote
    - 6 Zweige Koriander
    - 2 TL Limettensaft
    - 4 TL Rapsöl
    - 6 Curryblätter
  steps:
    - Das Reismehl mit den Kreuzkümmelsamen, zwei Dritteln vom Salz und 350 ml Wasser sehr dünnflüssig anrühren und 15 Minuten ruhen lassen.
    - Das Kokosfruchtfleisch raspeln und mit dem geschälten Ingwer, Chilischote, Koriander, Limettensaft sowie dem übrigen Wasser und Salz fein mixen. Die Curryblätter in 1 TL Rapsöl 20 Sekunden knistern lassen und darübergeben.
    - Eine beschichtete Pfanne kräftig erhitzen und dünn mit Öl ausreiben. Die Reismasse aufrühren und eine Kelle davon vom Rand zur Mitte eingießen, sodass ein löchriges Netz entsteht.
    - Ohne Wenden 3 bis 4 Minuten backen, bis die Oberfläche trocken ist und der Rand sich knusprig löst. So sechs Dosas backen, falten und mit der Kokosmischung servieren.
- id: sabudana-khichdi
  title: Sabudana Khichdi
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [indian]
  ingredients:
    - 130 g Sago
    - 130 ml Wasser
    - 40 g Erdnüsse
    - 1/3 TL Salz
    - 1 TL Zucker
    - 150 g Kartoffeln
    - 1 grüne Chilischote
    - 4 TL Rapsöl
    - 1 TL Kreuzkümmelsamen
    - 1 EL Zitronensaft
    - 5 Zweige Koriander
  steps:
    - Den Sago, am besten mittelgroße Perlen, klar spülen und mit dem abgemessenen Wasser über Nacht im Kühlschrank quellen lassen. Morgens muss sich eine Perle leicht zerdrücken lassen.
    - Die Erdnüsse ohne Fett 4 Minuten rösten und grob mörsern. Mit Salz und Zucker unter den gut abgetropften Sago mischen, damit er später nicht klebt.
    - Die Kartoffeln schälen und 1 cm groß würfeln, die Chilischote hacken. Die Kreuzkümmelsamen im Rapsöl anrösten und Kartoffeln und Chili darin zugedeckt 9 Minuten gar braten.
    - Den Sago zugeben und bei kleiner Hitze 5 Minuten vorsichtig wenden, bis die Perlen glasig sind. Sofort vom Herd nehmen und mit dem Zitronensaft und dem gehackten Koriander mischen.
- id: mangu-mit-roten-zwiebeln
  title: Mangú mit roten Zwiebeln
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [latinAmerican]
  ingredients:
    - 400 g grüne Kochbananen
    - 2 rote Zwiebeln
    - 3 EL Limettensaft
    - 1/3 TL Salz
    - 3 EL Olivenöl
    - 160 ml Wasser
  steps:
    - Die Schale der Kochbananen längs einritzen und ablösen. Die Früchte in Stücke schneiden und gut bedeckt 25 Minuten kochen, bis sie sehr weich sind.
    - Die Zwiebeln schälen, in dünne Ringe schneiden und mit dem Limettensaft und einer Prise vom Salz 15 Minuten ziehen lassen.
    - Die Ringe samt Saft in der Hälfte vom Olivenöl 4 Minuten sanft dünsten, bis sie leuchtend rosa sind.
    - Die Kochbananen abgießen und sofort mit dem übrigen Öl und Salz zerstampfen. Das abgemessene Wasser kalt nach und nach einarbeiten, so bleibt das Mus geschmeidig.
    - Auf Teller häufen und die Zwiebeln mit ihrem Sud darübergeben.
- id: tapiokafladen-mit-tomate-und-oregano
  title: Tapiokafladen mit Tomate und Oregano
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [latinAmerican]
  ingredients:
    - 140 g Tapiokastärke
    - 1/4 TL Salz
    - 75 ml Wasser
    - 3 Tomaten
    - 1 TL getrockneter Oregano
    - 1 EL Olivenöl
    - 25 g Hanfsamen
  steps:
    - Die Tapiokastärke mit der Hälfte vom Salz mischen. Das Wasser löffelweise mit den Fingern einarbeiten, bis feuchte Krümel entstehen, die in der Faust zusammenhalten. Durch ein Sieb reiben.
    - Die Tomaten entkernen, würfeln und mit Oregano, Olivenöl, Hanfsamen und dem übrigen Salz vermengen.
    - Eine kleine beschichtete Pfanne ohne Fett auf mittlere Hitze bringen. Ein Viertel der Stärke lückenlos einstreuen und 1 bis 2 Minuten backen, bis sie sich zu einer Scheibe verbindet. Wenden und 30 Sekunden weiterbacken.
    - Mit einem Viertel der Tomaten belegen und zusammenklappen. Drei weitere Stücke backen und warm essen, denn kalt werden sie zäh.
- id: lablabi-tunesische-kichererbsenschale
  title: Lablabi – tunesische Kichererbsenschale
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [african, soup, spicy]
  ingredients:
    - 3 Knoblauchzehen
    - 3 EL Olivenöl
    - 2 TL Kreuzkümmel
    - 400 g gekochte Kichererbsen
    - 500 ml Wasser
    - 1 rote Chilischote
    - 1/4 TL Kümmel
    - 1 TL Paprikapulver
    - 2 EL Zitronensaft
    - 4 Zweige Petersilie
  steps:
    - Den Knoblauch schälen. Zwei Zehen hacken und mit dem Kreuzkümmel in 1 EL Olivenöl 1 Minute anschwitzen.
    - Die Kichererbsen abspülen, mit dem Wasser zugeben und 15 Minuten köcheln lassen. Ein Drittel davon im Topf zerdrücken, damit der Sud bindet.
    - Die Chilischote entkernen und mit der letzten Knoblauchzehe, Kümmel und Paprikapulver im Mörser zu einer Paste reiben. Das restliche Öl unterrühren.
    - Die Kichererbsen mit dem Zitronensaft würzen und sehr heiß in Schalen schöpfen. Die Paste und die gehackte Petersilie daraufgeben und am Tisch unterrühren.
- id: pastinakenroesti-mit-feldsalat
  title: Pastinakenrösti mit Feldsalat
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 300 g Pastinaken
    - 200 g mehligkochende Kartoffeln
    - 20 g Kartoffelstärke
    - 1/3 TL Salz
    - 1 Prise Muskatnuss
    - 3 EL Rapsöl
    - 80 g Feldsalat
    - 1 EL Zitronensaft
    - 1 TL Ahornsirup
  steps:
    - Pastinaken und Kartoffeln schälen und grob raspeln. Mit Kartoffelstärke, Salz und Muskatnuss 1 Minute kräftig durchkneten, bis die Raspel feucht aneinanderhaften.
    - In einer großen Pfanne 2 EL Rapsöl erhitzen. Sechs Häufchen hineinsetzen und fest auf 1 cm Dicke drücken.
    - Bei mittlerer Hitze je Seite 7 Minuten goldbraun braten. Nicht heißer werden lassen, denn Pastinaken bräunen schneller, als sie garen.
    - Den Feldsalat gründlich waschen und trocken schleudern. Mit Zitronensaft, Ahornsirup und dem übrigen Öl anmachen und dazu servieren.
- id: baked-beans-auf-toast
  title: Baked Beans auf Toast
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [sandwich]
  ingredients:
    - 1 kleine Zwiebel
    - 1 EL Rapsöl
    - 1 EL Tomatenmark
    - 1/2 TL geräuchertes Paprikapulver
    - 250 g passierte Tomaten
    - 2 TL Zuckerrübensirup
    - 300 g gekochte weiße Bohnen
    - 2 TL Apfelessig
    - 1 Prise Pfeffer
    - 4 Scheiben veganer Vollkorntoast
  steps:
    - Die Zwiebel schälen, sehr fein würfeln und im Rapsöl 4 Minuten weich dünsten. Tomatenmark und Paprikapulver 1 Minute mitrösten.
    - Die passierten Tomaten und den Zuckerrübensirup einrühren. Die Bohnen abspülen, abtropfen lassen und dazugeben.
    - Halb zugedeckt bei kleiner Hitze 15 Minuten köcheln lassen, bis die Sauce dick an den Bohnen haftet. Mit Apfelessig und Pfeffer süßsauer abschmecken.
    - Den Toast kräftig rösten, damit er nicht durchweicht, und die Bohnen darauflöffeln.
- id: misosuppe-mit-tofu-und-reis
  title: Misosuppe mit Tofu und Reis
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [asian, soup]
  ingredients:
    - 120 g Sushireis
    - 720 ml Wasser
    - 80 g Shiitake
    - 180 g Tofu
    - 30 g Misopaste
    - 1 Frühlingszwiebel
    - 1/2 Blatt Nori
  steps:
    - Den Reis klar waschen, mit 170 ml Wasser aufkochen und zugedeckt auf kleinster Stufe 12 Minuten garen. Danach 10 Minuten ziehen lassen, ohne den Deckel zu heben.
    - Die Shiitake entstielen und die Hüte in Scheiben schneiden. Hüte und Stiele im übrigen Wasser zugedeckt 15 Minuten köcheln lassen, dann die Stiele herausfischen.
    - Den Tofu klein würfeln und 2 Minuten im Sud erwärmen. Den Topf vom Herd nehmen, die Misopaste in einer Kelle Sud auflösen und einrühren. Nicht mehr aufkochen.
    - Die Frühlingszwiebel in feine Ringe und das Nori in Streifen schneiden. Beides auf die Suppe streuen und den Reis in eigenen Schalen dazu reichen.
- id: japanisches-fruehstueck-mit-grilllachs
  title: Japanisches Frühstück mit Grilllachs
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [asian]
  ingredients:
    - 200 g Lachsfilet
    - 1/4 TL Salz
    - 120 g Sushireis
    - 170 ml Wasser
    - 200 g Blattspinat
    - 1 EL Sesam
    - 1 TL Tamari
    - 1/2 TL Zucker
    - 80 g Rettich
  steps:
    - Das Lachsfilet in zwei Stücke teilen, mit dem Salz einreiben und 15 Minuten kalt stellen. Den Backofengrill auf 240 °C vorheizen.
    - Den Reis waschen, mit dem Wasser zum Kochen bringen und fest verschlossen bei kleinster Hitze 12 Minuten garen. Neben dem Herd 10 Minuten nachdämpfen lassen.
    - Den Spinat 1 Minute blanchieren, abschrecken, ausdrücken und grob schneiden. Den Sesam kurz rösten, im Mörser mit Zucker und Tamari zerreiben und untermischen.
    - Den Lachs trocken tupfen und im oberen Drittel des Ofens 8 Minuten grillen, bis er gebräunt ist und sich in Lamellen teilen lässt.
    - Den Rettich schälen, fein reiben und neben den Lachs setzen. Reis und Spinat in kleinen Schalen dazustellen.
- id: tuerkischer-fruehstuecksteller
  title: Türkischer Frühstücksteller
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [middleEastern]
  ingredients:
    - 2 Eier
    - 2 Tomaten
    - 200 g Gurke
    - 1 Spitzpaprika
    - 2 TL Olivenöl
    - 1/2 TL getrockneter Oregano
    - 60 g Feta
    - 25 g schwarze Oliven
    - 15 g Walnüsse
    - 20 g Honig
    - 120 g Fladenbrot
  steps:
    - Die Eier 9 Minuten kochen, kalt abschrecken, pellen und halbieren.
    - Die Tomaten in Spalten, die Gurke in Stifte und die entkernte Spitzpaprika in Ringe schneiden. Auf zwei große Teller legen, mit dem Olivenöl beträufeln und den Oregano darüberreiben.
    - Den Feta in Scheiben schneiden und mit den Oliven und den Eihälften dazusetzen. Die Walnüsse in einem Schälchen mit dem Honig übergießen.
    - Das Fladenbrot in einer trockenen Pfanne je Seite 2 Minuten aufbacken, in Streifen schneiden und warm dazu reichen.
- id: weisswurstfruehstueck
  title: Weißwurstfrühstück
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 2 Weißwürste
    - 2 kleine Laugenbrezeln
    - 10 Radieschen
    - 30 g süßer Senf
  steps:
    - In einem Topf reichlich Wasser aufkochen, vom Herd nehmen und 3 Minuten abkühlen lassen.
    - Die Weißwürste einlegen und zugedeckt 12 Minuten ziehen lassen, bis sie durch und durch heiß sind. Das Wasser darf nicht mehr kochen, sonst platzen sie.
    - Von den Laugenbrezeln die groben Körner abstreifen und die Brezeln auf dem Toasteraufsatz anwärmen. Die Radieschen putzen.
    - Die Würste im heißen Wasser auftragen, erst auf dem Teller aus der Haut lösen und mit dem Senf, den Brezeln und den Radieschen essen.
- id: herzhaftes-porridge-mit-bergkaese
  title: Herzhaftes Porridge mit Bergkäse
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [porridge]
  ingredients:
    - 2 TL Olivenöl
    - 110 g kernige Haferflocken
    - 450 ml Wasser
    - 2 Prisen Salz
    - 150 g Kirschtomaten
    - 50 g Bergkäse
    - 1 Prise Muskatnuss
    - 1 Prise Pfeffer
    - 1/2 Bund Schnittlauch
  steps:
    - Die Haferflocken in der Hälfte vom Olivenöl 2 Minuten anrösten. Wasser und Salz zugeben und alles bei kleiner Hitze 7 Minuten sämig köcheln lassen.
    - Die Kirschtomaten halbieren und im übrigen Öl auf der Schnittfläche 3 Minuten scharf anbraten.
    - Den Bergkäse reiben und drei Viertel davon neben dem Herd in den Brei rühren, bis er Fäden zieht. Mit Muskatnuss und Pfeffer würzen.
    - Mit den Tomaten, dem restlichen Käse und dem klein geschnittenen Schnittlauch anrichten.
- id: chilaquiles-mit-roter-salsa
  title: Chilaquiles mit roter Salsa
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [latinAmerican, spicy]
  ingredients:
    - 8 glutenfreie Maistortillas
    - 2 EL Rapsöl
    - 400 g Tomaten
    - 1 Zwiebel
    - 1 Knoblauchzehe
    - 1 rote Chilischote
    - 80 ml Wasser
    - 1/2 TL geräuchertes Paprikapulver
    - 1/4 TL Salz
    - 1/2 Avocado
    - 5 Zweige Koriander
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Tortillas mit der Hälfte vom Rapsöl bestreichen, in Sechstel schneiden und auf einem Blech 12 Minuten hart und goldgelb backen.
    - Die Tomaten halbieren, Zwiebel und Knoblauch schälen. Einige dünne Ringe von der Zwiebel beiseitelegen, den Rest vierteln. Alles mit der entkernten Chilischote in einer trockenen Pfanne 8 Minuten dunkel anrösten.
    - Das Gemüse mit Wasser, Paprikapulver und Salz pürieren. Im restlichen Öl 6 Minuten einkochen, bis die Farbe tiefrot wird.
    - Die Tortillas 1 Minute darin wenden, sodass sie außen weich werden und innen Biss behalten. Sofort mit der gewürfelten Avocado, den rohen Ringen und dem Koriander servieren.
- id: rauchige-tempehstreifen-mit-grilltomate
  title: Rauchige Tempehstreifen mit Grilltomate
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [american]
  ingredients:
    - 250 g Tempeh
    - 2 TL Tamari
    - 1 EL Ahornsirup
    - 2 TL Zitronensaft
    - 1 TL geräuchertes Paprikapulver
    - 2 EL Wasser
    - 3 Tomaten
    - 2 EL Rapsöl
    - 1/2 TL getrockneter Thymian
    - 1 Prise Pfeffer
  steps:
    - Den Tempeh in 5 mm dünne Streifen schneiden und in einem Siebeinsatz 8 Minuten dämpfen, das nimmt ihm die Bitterkeit. Trocken tupfen.
    - Tamari, Ahornsirup, Zitronensaft, Paprikapulver und Wasser verrühren.
    - Die Tomaten halbieren, mit wenig Rapsöl bestreichen und in einer Grillpfanne je Seite 3 Minuten grillen. Mit Thymian und Pfeffer bestreuen.
    - Den Tempeh in einer zweiten Pfanne im übrigen Öl je Seite 3 Minuten knusprig braten. Die Würzflüssigkeit angießen und 1 Minute einkochen, bis sie die Streifen glänzend überzieht. Mit den Tomaten anrichten.
- id: tofu-quiches-aus-der-muffinform
  title: Tofu-Quiches aus der Muffinform
  servings: 2
  durationMinutes: 55
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 4 TL Olivenöl
    - 100 g Lauch
    - 1/2 rote Paprika
    - 250 g Tofu
    - 100 ml Wasser
    - 30 g Kichererbsenmehl
    - 2 EL glutenfreie Hefeflocken
    - 1/4 TL Kurkuma
    - 1 Prise Muskatnuss
    - 1/3 TL Salz
  steps:
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen. Sechs Mulden einer Muffinform mit der Hälfte vom Olivenöl ausstreichen.
    - Lauch und Paprika putzen, sehr klein schneiden und im übrigen Öl 5 Minuten dünsten.
    - Den Tofu zerbröckeln und mit Wasser, Kichererbsenmehl, Hefeflocken, Kurkuma, Muskatnuss und Salz zu einer dicken, glatten Masse mixen. Das Gemüse unterheben.
    - In die Mulden füllen, glatt streichen und 30 Minuten backen, bis die Oberfläche goldbraun ist und kleine Risse zeigt.
    - In der Form 10 Minuten fest werden lassen und erst dann herauslösen.
- id: putenpfanne-mit-kuerbis-und-salbei
  title: Putenpfanne mit Kürbis und Salbei
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 400 g Hokkaidokürbis
    - 250 g Putenbrustfilet
    - 2 EL Olivenöl
    - 8 Blätter Salbei
    - 1/4 TL Salz
    - 4 EL Wasser
    - 2 TL Zitronensaft
    - 1 Prise Pfeffer
    - 15 g Kürbiskerne
  steps:
    - Den Kürbis entkernen und mit der Schale 1,5 cm groß würfeln. Danach das Putenbrustfilet in fingerdicke Streifen schneiden.
    - Den Salbei im Olivenöl 1 Minute knusprig braten und herausnehmen. Das Fleisch im selben Öl bei starker Hitze 4 Minuten bräunen und auf einen Teller geben.
    - Den Kürbis in der Pfanne 4 Minuten anbraten. Salz und Wasser zugeben und zugedeckt bei mittlerer Hitze 6 Minuten weich dünsten.
    - Das Fleisch wieder untermischen und 3 Minuten weitergaren, bis es innen nicht mehr rosa ist. Mit Zitronensaft und Pfeffer würzen und mit dem Salbei und den Kürbiskernen bestreuen.
- id: fruehstuecksfrikadellen-mit-apfel
  title: Frühstücksfrikadellen mit Apfel
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [american]
  ingredients:
    - 2 Äpfel
    - 1 Schalotte
    - 5 Blätter Salbei
    - 1/2 TL Fenchelsamen
    - 250 g Putenhackfleisch
    - 20 g Hirseflocken
    - 1/4 TL Salz
    - 2 Prisen Pfeffer
    - 4 TL Rapsöl
  steps:
    - Einen halben Apfel grob raspeln und ausdrücken, die übrigen Äpfel entkernen und in Spalten schneiden. Die geschälte Schalotte und den Salbei fein hacken, die Fenchelsamen mörsern.
    - Das Putenhackfleisch mit Apfelraspeln, Schalotte, Salbei, Fenchel, Hirseflocken, Salz und Pfeffer verkneten, bis es bindet. Nach 5 Minuten Quellzeit sechs flache Taler formen.
    - Die Taler im Rapsöl bei mittlerer Hitze je Seite 5 Minuten braten, bis sie ganz durchgegart sind und klarer Saft austritt. Zugedeckt warm halten.
    - Die Apfelspalten im Bratfett 3 Minuten goldbraun schwenken und dazu servieren.
- id: thailaendische-reissuppe-mit-hackbaellchen
  title: Thailändische Reissuppe mit Hackbällchen
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [asian, soup]
  ingredients:
    - 1 Stange Zitronengras
    - 20 g Ingwer
    - 90 g Jasminreis
    - 900 ml Wasser
    - 1/3 TL Salz
    - 1/2 Bund Koriander
    - 180 g Schweinehackfleisch
    - 1 TL Tapiokastärke
    - 1/4 TL weißer Pfeffer
    - 1 EL Limettensaft
    - 1/4 Bund Schnittlauch
  steps:
    - Das Zitronengras flach klopfen, den Ingwer schälen und in feine Stifte schneiden. Den Reis mit Wasser, Zitronengras, der Hälfte vom Ingwer und der Hälfte vom Salz aufkochen und halb zugedeckt 18 Minuten köcheln lassen.
    - Die Stiele vom Koriander sehr fein hacken. Mit Schweinehackfleisch, Tapiokastärke, Pfeffer und dem übrigen Salz kneten, bis die Masse klebt, und kirschgroße Kugeln daraus rollen.
    - Die Kugeln zum Reis geben und 7 Minuten sanft kochen, bis sie auch im Kern nicht mehr rosa sind. Aufsteigenden Schaum abschöpfen und das Zitronengras entfernen.
    - Mit dem Limettensaft abschmecken und in Schalen mit dem restlichen Ingwer, den Korianderblättern und dem geschnittenen Schnittlauch bestreuen.
- id: roastbeef-hash
  title: Roastbeef-Hash
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [american]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 1 rote Paprika
    - 200 g Rumpsteak
    - 2 EL Rapsöl
    - 3 Zweige Thymian
    - 1/2 TL Paprikapulver
    - 1/3 TL Salz
    - 2 Prisen Pfeffer
    - 1/2 Bund Schnittlauch
  steps:
    - Die Kartoffeln schälen, 1 cm groß würfeln und 5 Minuten vorkochen. Abgießen und ausdampfen lassen. Die Paprika entkernen und klein schneiden.
    - Das Rumpsteak in einer schweren Pfanne in einem Drittel vom Rapsöl bei starker Hitze je Seite 3 Minuten braten und auf einem Teller ruhen lassen.
    - Das übrige Öl und die Kartoffeln in die Pfanne geben, flach andrücken und bei mittlerer Hitze 10 Minuten knusprig braten. Die Paprika und die Blättchen vom Thymian weitere 5 Minuten mitbraten.
    - Das Fleisch würfeln und samt Saft mit Paprikapulver, Salz und Pfeffer untermischen. Noch 2 Minuten durcherhitzen und den Schnittlauch darüberschneiden.
- id: gefuellte-riesenchampignons-mit-weissen-bohnen
  title: Gefüllte Riesenchampignons mit weißen Bohnen
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [mediterranean]
  ingredients:
    - 400 g Riesenchampignons
    - 2 EL Olivenöl
    - 1 Schalotte
    - 1 Knoblauchzehe
    - 1 Zweig Rosmarin
    - 240 g gekochte weiße Bohnen
    - 1 Tomate
    - 2 TL Zitronensaft
    - 1 Prise Salz
    - 1 Prise Pfeffer
    - 20 g Sonnenblumenkerne
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Stiele aus den Champignons drehen. Die Hüte mit der Hälfte vom Olivenöl einreiben und mit der Öffnung nach unten 10 Minuten vorbacken.
    - Schalotte und Knoblauch schälen und mit den Pilzstielen und den Nadeln vom Rosmarin fein hacken. Im übrigen Öl 4 Minuten anbraten.
    - Die Bohnen abspülen, in die Pfanne geben und zur Hälfte zerdrücken. Die gewürfelte Tomate, Zitronensaft, Salz und Pfeffer untermengen.
    - Die Hüte umdrehen, austupfen und füllen. Mit den Sonnenblumenkernen bestreuen und 15 Minuten backen, bis die Pilze weich und die Kerne gebräunt sind.
- id: aloo-paratha
  title: Aloo Paratha
  servings: 2
  durationMinutes: 55
  mealSlots: [breakfast]
  tags: [indian]
  ingredients:
    - 250 g mehligkochende Kartoffeln
    - 150 g Weizenvollkornmehl
    - 90 ml Wasser
    - 2 EL Rapsöl
    - 1/3 TL Salz
    - 1/2 grüne Chilischote
    - 6 Zweige Koriander
    - 1 TL Kreuzkümmel
    - 1/2 TL Amchur
    - 120 g Sojajoghurt
  steps:
    - Die Kartoffeln schälen, würfeln und 15 Minuten weich kochen. Abgießen, ganz fein zerstampfen und 10 Minuten abkühlen lassen.
    - Währenddessen 135 g Mehl mit dem Wasser, 1 TL Rapsöl und einer Prise vom Salz 5 Minuten weich kneten. Den Teig zugedeckt 20 Minuten ruhen lassen.
    - Chilischote und Koriander sehr fein hacken und mit Kreuzkümmel, Amchur und dem restlichen Salz unter die Kartoffeln mischen. Vier Kugeln formen.
    - Den Teig vierteln und handtellergroß ausrollen. Je eine Kugel darin einschließen und auf dem übrigen Mehl mit wenig Druck auf 16 cm ausrollen.
    - Nacheinander in einer heißen Pfanne je Seite 1 Minute trocken backen. Mit dem restlichen Öl bepinseln und je Seite 1 weitere Minute braten, bis braune Blasen entstehen. Mit dem Sojajoghurt servieren.
- id: manakish-mit-zaatar
  title: Manakish mit Za'atar
  servings: 4
  durationMinutes: 75
  mealSlots: [breakfast]
  tags: [middleEastern]
  ingredients:
    - 280 g Weizenmehl
    - 5 g Trockenhefe
    - 1/2 TL Zucker
    - 1/2 TL Salz
    - 175 ml Wasser
    - 6 EL Olivenöl
    - 30 g Za'atar
    - 3 Tomaten
    - 250 g Gurke
    - 4 Zweige Minze
  steps:
    - Mehl, Trockenhefe, Zucker und Salz mit dem lauwarmen Wasser und 1 EL Olivenöl 8 Minuten geschmeidig kneten. Zugedeckt an einem warmen Ort 45 Minuten auf die doppelte Größe gehen lassen.
    - Den Backofen samt Blech auf 240 °C Ober-/Unterhitze vorheizen. Das Za'atar mit dem restlichen Öl verrühren.
    - Den Teig vierteln und auf Backpapier zu 5 mm dünnen Ovalen ausrollen. Mit den Fingerspitzen Dellen eindrücken und das Würzöl aufstreichen, dabei einen schmalen Rand frei lassen.
    - Auf das heiße Blech ziehen und 8 Minuten backen, bis der Rand hellbraun und die Mitte noch weich ist.
    - Tomaten und Gurke in Scheiben schneiden und mit den Blättern der Minze dazu reichen.
- id: buendner-maluns
  title: Bündner Maluns
  servings: 2
  durationMinutes: 60
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 350 g mehligkochende Kartoffeln
    - 90 g Weizenmehl
    - 1/4 TL Salz
    - 1 EL Rapsöl
    - 20 g Butter
    - 200 g Apfelmark
    - 30 g Bergkäse
  steps:
    - Die Kartoffeln am Vortag in der Schale 22 Minuten kochen, auskühlen lassen und über Nacht in den Kühlschrank legen.
    - Pellen, grob reiben und mit Mehl und Salz locker zwischen den Händen verreiben, bis alle Raspel bemehlt sind.
    - Das Rapsöl mit der Hälfte der Butter in einer großen Pfanne erhitzen. Die Masse darin bei knapp mittlerer Hitze 25 bis 30 Minuten rösten und dabei fortwährend wenden und zerstoßen.
    - Nach und nach die übrige Butter zugeben. Die Maluns sind fertig, wenn sie zu kleinen goldbraunen Kügelchen zerfallen.
    - Heiß mit dem Apfelmark und dem gehobelten Bergkäse auftischen.
- id: zucchini-buchweizen-taler
  title: Zucchini-Buchweizen-Taler
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 250 g Zucchini
    - 1/3 TL Salz
    - 4 Zweige Dill
    - 1/2 Bund Schnittlauch
    - 70 g Buchweizenflocken
    - 40 g Buchweizenmehl
    - 1 EL geschrotete Leinsamen
    - 50 ml Wasser
    - 1 Prise Pfeffer
    - 2 EL Olivenöl
    - 2 Tomaten
  steps:
    - Die Zucchini grob raspeln und mit dem Salz durchkneten, bis Saft austritt. Nicht ausdrücken, denn der Saft wird zum Binden gebraucht.
    - Dill und Schnittlauch fein schneiden. Mit Buchweizenflocken, Buchweizenmehl, Leinsamen, Wasser und Pfeffer untermischen und 15 Minuten quellen lassen.
    - Mit nassen Händen acht flache Taler formen und in einer großen Pfanne im Olivenöl bei mittlerer Hitze je Seite 5 Minuten braten, bis sie fest und kräftig gebräunt sind.
    - Die Tomaten in Scheiben schneiden und abwechselnd mit den Talern auf die Teller legen.
- id: warmer-seidentofu-mit-sesam
  title: Warmer Seidentofu mit Sesam
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [asian]
  ingredients:
    - 80 g Jasminreis
    - 160 ml Wasser
    - 400 g Seidentofu
    - 15 g Sesam
    - 10 g Ingwer
    - 2 Frühlingszwiebeln
    - 1 EL Tamari
    - 2 TL Reisessig
    - 2 TL Sesamöl
  steps:
    - Den Reis abspülen und mit 140 ml Wasser in einem kleinen Topf zugedeckt bei schwacher Hitze 15 Minuten garen.
    - Den Seidentofu vorsichtig auf einen tiefen Teller stürzen und halbieren. Auf einem Dämpfeinsatz im geschlossenen Topf 8 Minuten dämpfen, bis er innen heiß ist.
    - Den Sesam ohne Fett 2 Minuten rösten. Den Ingwer schälen und reiben, die Frühlingszwiebeln in feine Ringe schneiden. Beides mit Tamari, Reisessig, Sesamöl und dem übrigen Wasser verrühren.
    - Die ausgetretene Flüssigkeit vom Tofu abgießen. Die Stücke auf den Reis heben, mit der Würzsauce übergießen und mit dem Sesam bestreuen.
- id: fatteh-mit-joghurt-und-pinienkernen
  title: Fatteh mit Joghurt und Pinienkernen
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [middleEastern]
  ingredients:
    - 80 g Pitabrot
    - 1 EL Olivenöl
    - 260 g gekochte Kichererbsen
    - 150 ml Wasser
    - 1 TL Kreuzkümmel
    - 1 kleine Knoblauchzehe
    - 250 g Joghurt
    - 20 g Tahin
    - 1 EL Zitronensaft
    - 1 Prise Salz
    - 20 g Pinienkerne
    - 2 Zweige Minze
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Das Pitabrot in kleine Quadrate schneiden, mit der Hälfte vom Olivenöl mischen und 8 Minuten knusprig backen.
    - Die Kichererbsen abspülen und mit Wasser und Kreuzkümmel 8 Minuten köcheln lassen.
    - Den Knoblauch schälen, zerdrücken und mit Joghurt, Tahin, Zitronensaft und Salz glatt rühren. Die Pinienkerne im übrigen Öl 2 Minuten goldbraun braten.
    - Das Brot in Schalen verteilen und die heißen Kichererbsen mit je 2 EL Sud daraufgeben. Mit dem Joghurt bedecken, die Kerne samt Öl darübergießen und mit der gezupften Minze sofort servieren.
- id: mihlama-tuerkischer-kaese-maisbrei
  title: Mıhlama – türkischer Käse-Maisbrei
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [middleEastern, porridge]
  ingredients:
    - 100 g Kaschkawal
    - 25 g Butter
    - 60 g Maismehl
    - 320 ml Wasser
    - 2 Tomaten
    - 150 g Gurke
  steps:
    - Den Kaschkawal grob reiben. Tomaten und Gurke in Stücke schneiden und auf den Tisch stellen, denn der Brei kann nicht warten.
    - Die Butter in einer kleinen Pfanne aufschäumen und das Maismehl darin bei mittlerer Hitze 4 Minuten rösten, bis es eine Spur dunkler wird.
    - Das Wasser heiß nach und nach einrühren und den Brei 6 Minuten leise köcheln lassen.
    - Den Käse einstreuen, einmal unterziehen und bei kleiner Hitze 3 Minuten ohne Rühren schmelzen lassen. Sobald die Butter an die Oberfläche tritt und der Löffel lange Fäden zieht, aus der Pfanne essen.
- id: sinangag-knoblauchreis-mit-tomatensalat
  title: Sinangag – Knoblauchreis mit Tomatensalat
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [asian]
  ingredients:
    - 140 g Jasminreis
    - 220 ml Wasser
    - 3 Tomaten
    - 1/2 rote Zwiebel
    - 1 EL Limettensaft
    - 1/3 TL Salz
    - 6 Knoblauchzehen
    - 2 EL Rapsöl
    - 1 Prise Pfeffer
  steps:
    - Den Reis am Vorabend waschen und mit dem Wasser zugedeckt bei kleiner Hitze 14 Minuten garen. Flach ausbreiten, damit er rasch abkühlt, und innerhalb einer Stunde für die Nacht in den Kühlschrank stellen.
    - Die Tomaten und die geschälte Zwiebel würfeln und mit dem Limettensaft und einer Prise vom Salz mischen.
    - Den Knoblauch schälen, hacken und im Rapsöl bei kleiner Hitze 4 Minuten hellgolden braten. Die Hälfte herausheben.
    - Die Hitze erhöhen, den Reis in die Pfanne krümeln und 5 Minuten unter Wenden braten, bis er überall dampfend heiß ist. Mit dem übrigen Salz und dem Pfeffer würzen.
    - Mit dem zurückbehaltenen Knoblauch bestreuen und die Tomaten dazugeben.
- id: gedaempfte-idli-mit-tomatenchutney
  title: Gedämpfte Idli mit Tomatenchutney
  servings: 4
  durationMinutes: 55
  mealSlots: [breakfast]
  tags: [indian]
  ingredients:
    - 240 g Parboiled-Reis
    - 80 g geschälte Urdbohnen
    - 1/2 TL Bockshornkleesamen
    - 280 ml Wasser
    - 2/3 TL Salz
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 400 g Tomaten
    - 3 EL Rapsöl
    - 1 TL Kreuzkümmelsamen
    - 1 getrocknete Chilischote
  steps:
    - Am Vortag den Reis in einer Schüssel, die Urdbohnen mit den Bockshornkleesamen in einer zweiten 4 Stunden kalt einweichen und abgießen.
    - Die Bohnen mit der Hälfte vom abgemessenen Wasser schaumig glatt mixen, den Reis mit der anderen Hälfte feinkörnig mahlen. Beides mit zwei Dritteln vom Salz verrühren und zugedeckt an einem warmen Ort über Nacht etwa 12 Stunden gären lassen, bis die Masse aufgegangen ist und mild säuerlich riecht.
    - Zwiebel und Knoblauch schälen und wie die Tomaten würfeln. Kreuzkümmelsamen und Chilischote in 2 EL Rapsöl anrösten, Zwiebel und Knoblauch 4 Minuten mitbraten. Die Tomaten und das übrige Salz zugeben, 12 Minuten einkochen und pürieren.
    - Etwa 16 Dämpfmulden oder kleine Förmchen mit dem restlichen Öl fetten. Die Masse nur einmal sacht durchheben und einfüllen.
    - Zugedeckt 12 Minuten dämpfen, bis ein Holzstäbchen sauber herauskommt. Nach 3 Minuten mit einem nassen Löffel lösen und mit den pürierten Tomaten servieren.
- id: irische-kartoffelfladen
  title: Irische Kartoffelfladen
  servings: 2
  durationMinutes: 45
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 400 g mehligkochende Kartoffeln
    - 2 EL Rapsöl
    - 1/3 TL Salz
    - 90 g Weizenmehl
    - 2 Tomaten
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln schälen, vierteln und 18 Minuten weich kochen. Abgießen, 5 Minuten ausdampfen lassen und durch die Presse drücken.
    - Die Hälfte vom Rapsöl, das Salz und 75 g Mehl rasch unter die warmen Kartoffeln arbeiten. Nicht lange kneten, sonst wird die Masse klebrig.
    - Auf dem übrigen Mehl zu zwei knapp 1 cm dicken Kreisen ausrollen und diese vierteln.
    - Eine große Pfanne mit dem restlichen Öl auspinseln und die Ecken in zwei Durchgängen bei mittlerer Hitze je Seite 3 bis 4 Minuten backen, bis sie braun gefleckt sind.
    - Die Tomaten halbieren, beim zweiten Durchgang mitbraten und mit dem Pfeffer bestreut dazu servieren.
- id: makrele-mit-kartoffelscheiben-und-gurke
  title: Makrele mit Kartoffelscheiben und Gurke
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 250 g Gurke
    - 4 Zweige Dill
    - 1 EL Zitronensaft
    - 1 Prise Salz
    - 80 g laktosefreier Joghurt
    - 10 g frischer Meerrettich
    - 150 g geräucherte Makrele
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln schälen, in 1 cm dicke Scheiben schneiden und 12 Minuten sanft kochen, bis sie gar sind, aber nicht brechen.
    - Die Gurke dünn hobeln und mit dem gehackten Dill, dem Zitronensaft und dem Salz mischen. Den Meerrettich schälen und fein in den Joghurt reiben.
    - Die Makrele von Haut und Gräten befreien und in große Stücke teilen.
    - Die abgetropften Kartoffeln warm auf Tellern auslegen und mit Gurke und Fisch belegen. Den Joghurt daraufklecksen und den Pfeffer darübermahlen.
- id: dhokla-mit-koriander
  title: Dhokla mit Koriander
  servings: 2
  durationMinutes: 45
  mealSlots: [breakfast]
  tags: [indian]
  ingredients:
    - 10 g Ingwer
    - 140 g Kichererbsenmehl
    - 1 Prise Kurkuma
    - 2 Prisen Salz
    - 220 ml Wasser
    - 2 EL Zitronensaft
    - 2 EL Rapsöl
    - 2 g Natron
    - 1 TL Senfkörner
    - 1 grüne Chilischote
    - 2 TL Zucker
    - 1/2 Bund Koriander
  steps:
    - Den Ingwer schälen und fein reiben. Mit Kichererbsenmehl, Kurkuma, Salz, 160 ml Wasser, dem Zitronensaft und 2 TL Rapsöl glatt schlagen und 10 Minuten ruhen lassen.
    - Eine Form von 16 cm dünn ölen und einen großen Topf mit Dämpfeinsatz zum Kochen bringen. Das Natron zügig unter die Masse rühren und sie einfüllen, sobald sie aufschäumt.
    - Zugedeckt 18 Minuten dämpfen, bis die Oberfläche zurückfedert und ein Stäbchen trocken bleibt. Nach 5 Minuten stürzen und in Rauten schneiden.
    - Die Senfkörner im restlichen Öl springen lassen und die längs geviertelte Chilischote kurz mitbraten. Neben dem Herd vorsichtig das übrige Wasser und den Zucker zugeben, 1 Minute kochen und über die Stücke löffeln.
    - Kurz einziehen lassen und dick mit dem gehackten Koriander bestreuen.
- id: haehnchen-reis-schale-mit-babyspinat
  title: Hähnchen-Reis-Schale mit Babyspinat
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [asian]
  ingredients:
    - 110 g Basmatireis
    - 220 ml Wasser
    - 1 Karotte
    - 15 g Ingwer
    - 220 g Hähnchenbrustfilet
    - 4 TL Rapsöl
    - 1/4 TL Salz
    - 120 g Babyspinat
    - 1 EL Limettensaft
    - 1 TL Ahornsirup
  steps:
    - Den Reis waschen, mit dem Wasser aufkochen und bei geschlossenem Deckel und kleiner Hitze 12 Minuten quellen lassen.
    - Karotte und Ingwer schälen und in feine Stifte schneiden. Anschließend das Hähnchenbrustfilet 2 cm groß würfeln und mit dem Salz würzen.
    - Das Fleisch im Rapsöl bei kräftiger Hitze 4 Minuten anbraten. Karotte und Ingwer zugeben und bei mittlerer Hitze 4 Minuten weiterbraten, bis die Würfel innen durchgehend weiß sind.
    - Den gewaschenen Spinat tropfnass unterheben und 1 Minute zusammenfallen lassen. Mit Limettensaft und Ahornsirup den Bratsatz lösen und alles auf dem Reis anrichten.
- id: gebratener-halloumi-mit-feigen
  title: Gebratener Halloumi mit Feigen
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [mediterranean]
  ingredients:
    - 140 g Halloumi
    - 4 Feigen
    - 50 g Rucola
    - 2 TL Olivenöl
    - 2 TL Honig
    - 1 EL Zitronensaft
    - 15 g Walnüsse
    - 1 Prise Pfeffer
  steps:
    - Den Halloumi in 1 cm dicke Scheiben schneiden, kalt abspülen und trocken tupfen. Die Feigen halbieren, den Rucola waschen und auf Teller verteilen.
    - Den Käse im Olivenöl bei mittlerer Hitze je Seite 2 Minuten goldbraun braten und auf den Rucola legen.
    - Die Feigen mit der Schnittfläche nach unten 2 Minuten in die Pfanne setzen. Honig und Zitronensaft zugeben und einmal aufschäumen lassen.
    - Die Früchte mit dem Sud zum Käse geben, die Walnüsse darüberbrechen und mit dem Pfeffer würzen. Gleich essen, solange der Halloumi weich ist.
