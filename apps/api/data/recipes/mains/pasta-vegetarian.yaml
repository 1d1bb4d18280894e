- id: spaghetti-aglio-e-olio
  title: Spaghetti aglio e olio
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [italian, pasta, spicy]
  ingredients:
    - 200 g Spaghetti ohne Ei
    - 1/3 TL Salz
    - 4 Knoblauchzehen
    - 1 rote Chilischote
    - 1/2 Bund Petersilie
    - 4 EL Olivenöl
  steps:
    - Die Spaghetti in einem weiten Topf in gerade so viel Wasser kochen, dass sie bedeckt sind, und zwar 2 Minuten kürzer als auf der Packung angegeben. So wird das Kochwasser besonders stärkereich.
    - Inzwischen den Knoblauch in dünne Scheiben und die Chilischote in Ringe schneiden. Die Petersilie fein hacken.
    - Knoblauch und Chili mit dem Olivenöl in eine kalte Pfanne geben und bei kleiner Hitze in etwa 5 Minuten blassgolden werden lassen. Dunkler schmeckt der Knoblauch bitter.
    - Die Spaghetti mit einer großen Kelle Kochwasser und dem Salz zufügen. Bei starker Hitze 2 Minuten schwenken, bis eine cremige Sauce an ihnen haftet, und die Petersilie untermischen.
- id: penne-all-arrabbiata
  title: Penne all'arrabbiata
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta, spicy]
  ingredients:
    - 2 Knoblauchzehen
    - 3 EL Olivenöl
    - 1 TL Chiliflocken
    - 400 g Dosentomaten
    - 1/3 TL Salz
    - 200 g Penne ohne Ei
    - 4 Zweige Petersilie
  steps:
    - Den Knoblauch hacken und mit den Chiliflocken bei mittlerer Hitze 1 Minute im Olivenöl anschwitzen.
    - Die Tomaten zugeben, mit einer Gabel zerdrücken und mit dem Salz würzen. Offen 15 Minuten einkochen, bis sich am Rand rotes Öl absetzt.
    - Währenddessen die Penne bissfest kochen und tropfnass in die Sauce heben.
    - Alles noch 1 Minute auf dem Herd durchrühren und mit der gehackten Petersilie servieren.
- id: spaghetti-mit-tomatensauce-und-basilikum
  title: Spaghetti mit Tomatensauce und Basilikum
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 1 Zwiebel
    - 1 Knoblauchzehe
    - 3 EL Olivenöl
    - 1/2 Bund Basilikum
    - 400 g Dosentomaten
    - 1/3 TL Salz
    - 1 Prise Pfeffer
    - 200 g Spaghetti ohne Ei
  steps:
    - Zwiebel und Knoblauch sehr fein würfeln und in 2 EL Olivenöl bei milder Hitze 6 Minuten weich dünsten.
    - Das Basilikum abzupfen. Die Stiele mit Tomaten, Salz und Pfeffer in den Topf geben und halb zugedeckt 20 Minuten köcheln lassen.
    - Die Spaghetti bissfest kochen. Die Basilikumstiele aus der Sauce nehmen und die Tomaten mit dem Kochlöffel zerdrücken.
    - Die abgegossenen Spaghetti in der Sauce wenden, die Basilikumblätter hineinzupfen und das restliche Öl darüberträufeln.
- id: cacio-e-pepe
  title: Cacio e pepe
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 200 g Spaghetti
    - 2 TL schwarze Pfefferkörner
    - 90 g Pecorino
  steps:
    - Die Spaghetti in wenig Wasser 3 Minuten kürzer kochen als auf der Packung angegeben. Inzwischen den Pecorino staubfein reiben.
    - Die Pfefferkörner im Mörser grob zerstoßen, in einer trockenen Pfanne 1 Minute rösten und mit 150 ml Kochwasser ablöschen.
    - Weitere 80 ml Kochwasser abschöpfen, etwas abkühlen lassen und nach und nach mit dem Pecorino zu einer dicken Paste verrühren.
    - Die Spaghetti im Pfeffersud in 3 Minuten fertig garen. Die Pfanne vom Herd ziehen und 1 Minute warten, denn bei zu großer Hitze klumpt der Pecorino.
    - Die Paste zugeben und kräftig rühren, bis die Sauce glänzt. Ist sie zu fest, löffelweise Kochwasser ergänzen. Sofort servieren.
- id: pasta-alla-norma
  title: Pasta alla Norma
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 400 g Auberginen
    - 3 EL Olivenöl
    - 1/4 TL Salz
    - 2 Knoblauchzehen
    - 400 g Dosentomaten
    - 180 g Rigatoni
    - 4 Zweige Basilikum
    - 40 g Ricotta salata
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Auberginen 2 cm groß würfeln und auf einem Blech mit 2 EL Olivenöl und dem Salz mischen.
    - Die Würfel 25 Minuten rösten und einmal wenden, bis sie außen braun und innen ganz weich sind.
    - Den Knoblauch andrücken und im übrigen Öl goldgelb werden lassen. Die Tomaten zufügen, zerteilen und 15 Minuten einköcheln, danach den Knoblauch entfernen.
    - Die Rigatoni bissfest kochen, abgießen und mit der Sauce und zwei Dritteln der Auberginen vermengen.
    - Die restlichen Auberginen und die Basilikumblätter darauf verteilen und den Ricotta salata grob darüberraspeln.
- id: trofie-mit-pesto-genovese
  title: Trofie mit Pesto genovese
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 1/2 Knoblauchzehe
    - 15 g Pinienkerne
    - 1/4 TL Salz
    - 40 g Basilikum
    - 20 g Parmesan
    - 10 g Pecorino
    - 4 EL Olivenöl
    - 1 Kartoffel
    - 150 g grüne Bohnen
    - 170 g Trofie
  steps:
    - Knoblauch, Pinienkerne und Salz im Mörser zerreiben. Die trockenen Basilikumblätter portionsweise zugeben und kreisend zu einer feinen Paste verarbeiten.
    - Parmesan und Pecorino fein reiben und mit dem Olivenöl einrühren.
    - Die Kartoffel schälen und 1,5 cm groß würfeln, die Bohnen putzen und dritteln. Beides insgesamt 14 Minuten in reichlich Wasser kochen und die Trofie so zugeben, dass sie gleichzeitig gar sind.
    - Das Pesto in einer Schüssel mit 4 EL Kochwasser geschmeidig rühren. Den Topfinhalt abgießen und darin wenden, ohne ihn noch einmal zu erhitzen.
- id: linsenbolognese-mit-vollkornnudeln
  title: Linsenbolognese mit Vollkornnudeln
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [pasta]
  ingredients:
    - 1 Zwiebel
    - 2 Karotten
    - 2 Stangen Staudensellerie
    - 2 Knoblauchzehen
    - 3 EL Olivenöl
    - 3 EL Tomatenmark
    - 180 g rote Linsen
    - 500 ml Wasser
    - 500 g passierte Tomaten
    - 2 TL getrockneter Oregano
    - 320 g Vollkornnudeln ohne Ei
    - 1 EL Balsamico
    - 1/2 TL Salz
    - 1/4 TL Pfeffer
  steps:
    - Zwiebel, Karotten, Sellerie und Knoblauch sehr klein würfeln und im Olivenöl 7 Minuten braten, bis sie etwas Farbe annehmen. Das Tomatenmark kurz mitrösten.
    - Die abgespülten Linsen und das Wasser zugeben und zugedeckt 8 Minuten kochen.
    - Erst jetzt die passierten Tomaten und den Oregano einrühren, weil die Säure das Garen bremst. Offen 15 Minuten köcheln lassen und öfter umrühren.
    - In dieser Zeit die Vollkornnudeln bissfest kochen und abgießen.
    - Die dickliche Sauce mit Balsamico, Salz und Pfeffer würzen und auf den Nudeln anrichten.
- id: orecchiette-mit-brokkoli-und-chili
  title: Orecchiette mit Brokkoli und Chili
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta, spicy]
  ingredients:
    - 400 g Brokkoli
    - 180 g Orecchiette ohne Ei
    - 2 EL Semmelbrösel
    - 4 EL Olivenöl
    - 3 Knoblauchzehen
    - 1 rote Chilischote
    - 1/3 TL Salz
  steps:
    - Den Brokkoli in kleine Röschen teilen, den Stiel schälen und würfeln. Die Orecchiette nach Packungsangabe kochen und den Brokkoli die letzten 7 Minuten mitgaren.
    - Die Semmelbrösel in einer großen Pfanne in 1 EL Olivenöl goldbraun rösten und auf einen Teller schütten.
    - Knoblauch und Chilischote fein schneiden und im restlichen Öl 2 Minuten sanft ziehen lassen.
    - Orecchiette und Brokkoli mit der Schaumkelle in die Pfanne heben. Das Salz und eine Kelle Kochwasser zufügen und rühren, bis ein Teil der Röschen zu Sauce zerfällt.
    - Erst auf dem Teller mit den Bröseln bestreuen, damit sie knusprig bleiben.
- id: tagliatelle-al-limone
  title: Tagliatelle al limone
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 1 Bio-Zitrone
    - 15 g Butter
    - 80 ml Sahne
    - 180 g Tagliatelle
    - 25 g Parmesan
    - 1 Prise Pfeffer
    - 3 Zweige Basilikum
  steps:
    - Die Zitrone heiß waschen, die gelbe Schale fein abreiben und eine Hälfte auspressen.
    - Die Butter in einer Pfanne schmelzen und die Schale darin 1 Minute erwärmen. Die Sahne angießen und 2 Minuten leise köcheln lassen.
    - Die Tagliatelle knapp bissfest kochen und mit etwa 100 ml Kochwasser in die Pfanne geben.
    - Neben dem Herd den fein geriebenen Parmesan und 2 EL Zitronensaft unterschwenken, bis die Sauce bindet. Mit Pfeffer und Basilikumblättern bestreuen.
- id: pasta-e-ceci
  title: Pasta e ceci
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian, pasta, soup]
  ingredients:
    - 2 Knoblauchzehen
    - 1 Karotte
    - 3 EL Olivenöl
    - 1 Zweig Rosmarin
    - 1 EL Tomatenmark
    - 240 g gekochte Kichererbsen
    - 750 ml Wasser
    - 2 Prisen Salz
    - 130 g Hörnchennudeln ohne Ei
    - 1/4 TL Pfeffer
  steps:
    - Knoblauch und Karotte fein würfeln und mit dem Rosmarin in 2 EL Olivenöl 4 Minuten andünsten. Das Tomatenmark einrühren.
    - Die Kichererbsen abspülen, mit Wasser und Salz zugeben und zugedeckt 10 Minuten köcheln lassen.
    - Den Rosmarin entfernen. Ein Drittel der Kichererbsen mit etwas Sud pürieren und zurück in den Topf gießen.
    - Die Nudeln einstreuen und unter häufigem Rühren etwa 11 Minuten garen, bis sie bissfest sind und der Eintopf dick vom Löffel fällt.
    - Kurz ruhen lassen und mit dem Pfeffer und dem übrigen Öl servieren.
- id: pasta-e-fagioli
  title: Pasta e fagioli
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian, pasta, soup]
  ingredients:
    - 1 Zwiebel
    - 1 Karotte
    - 1 Stange Staudensellerie
    - 4 Salbeiblätter
    - 3 EL Olivenöl
    - 2 Tomaten
    - 250 g gekochte weiße Bohnen
    - 700 ml Wasser
    - 1 Lorbeerblatt
    - 2 Prisen Salz
    - 130 g Hörnchennudeln ohne Ei
    - 1 Prise Pfeffer
  steps:
    - Zwiebel, Karotte, Sellerie und Salbei fein hacken und in 2 EL Olivenöl 6 Minuten anschwitzen. Die Tomaten würfeln und 2 Minuten mitschmoren.
    - Die Bohnen abspülen und die Hälfte mit einer Gabel zu Mus drücken. Alle Bohnen mit Wasser, Lorbeerblatt und Salz in den Topf geben und 10 Minuten köcheln lassen.
    - Die Hörnchennudeln darin in etwa 10 Minuten gar kochen. Dabei immer wieder über den Topfboden rühren, weil die sämige Suppe leicht ansetzt.
    - Das Lorbeerblatt herausnehmen, in tiefe Teller schöpfen und mit Pfeffer und dem übrigen Öl vollenden.
- id: pappardelle-mit-waldpilzen
  title: Pappardelle mit Waldpilzen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 10 g getrocknete Steinpilze
    - 150 ml Wasser
    - 400 g Waldpilze
    - 2 Schalotten
    - 1 Knoblauchzehe
    - 3 EL Olivenöl
    - 3 Zweige Thymian
    - 180 g Pappardelle ohne Ei
    - 1/3 TL Salz
    - 1 Prise Pfeffer
    - 4 Zweige Petersilie
  steps:
    - Die Steinpilze 15 Minuten im heißen Wasser einweichen. Die Waldpilze mit einem Pinsel säubern und in grobe Stücke schneiden, Schalotten und Knoblauch würfeln.
    - Die Waldpilze in 2 EL Olivenöl bei starker Hitze 8 Minuten braten, bis ihre Flüssigkeit verdampft ist und sie bräunen. Schalotten, Knoblauch und Thymianblättchen 2 Minuten mitbraten.
    - Die Steinpilze hacken und samt Einweichwasser zugeben, den sandigen Bodensatz zurücklassen. Bei kleiner Hitze 8 Minuten schmoren, denn Waldpilze müssen ganz durchgaren.
    - Die Pappardelle bissfest kochen und tropfnass mit den Pilzen, dem restlichen Öl, Salz und Pfeffer durchschwenken. Die Petersilie hacken und darübergeben.
- id: rigatoni-mit-gorgonzola-und-radicchio
  title: Rigatoni mit Gorgonzola und Radicchio
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 180 g Rigatoni
    - 20 g Walnüsse
    - 1 Radicchio
    - 1 Schalotte
    - 1 EL Olivenöl
    - 100 ml Milch
    - 90 g Gorgonzola
    - 1 Prise Pfeffer
  steps:
    - Die Rigatoni bissfest kochen. Unterdessen die Walnüsse zerbrechen, in einer trockenen Pfanne 3 Minuten rösten und herausnehmen.
    - Den Radicchio vierteln, vom bitteren Strunk befreien und in Streifen schneiden. Die Schalotte würfeln.
    - Die Schalotte im Olivenöl glasig dünsten und den Radicchio bis auf eine Handvoll 3 Minuten mitgaren. Die Milch angießen und den Gorgonzola bei kleiner Hitze darin schmelzen.
    - Die abgegossenen Rigatoni 1 Minute in der Sauce ziehen lassen. Mit dem rohen Radicchio, den Walnüssen und dem Pfeffer anrichten.
- id: ofenfeta-nudeln
  title: Ofenfeta-Nudeln
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [mediterranean, pasta]
  ingredients:
    - 450 g Kirschtomaten
    - 2 Knoblauchzehen
    - 2 EL Olivenöl
    - 1 TL getrockneter Oregano
    - 1 Prise Pfeffer
    - 130 g Feta
    - 170 g Fusilli
    - 4 Zweige Basilikum
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Kirschtomaten und die geschälten Knoblauchzehen in einer kleinen Auflaufform mit Olivenöl, Oregano und Pfeffer mischen.
    - Den Feta am Stück in die Mitte setzen, einmal im Öl wenden und alles 30 Minuten backen, bis die Tomaten aufgeplatzt sind.
    - Gegen Ende der Backzeit die Fusilli bissfest kochen und eine Tasse Kochwasser aufheben.
    - Feta, Tomaten und Knoblauch in der Form mit einer Gabel zerdrücken. Die Fusilli und so viel Kochwasser unterrühren, dass alles cremig wird, und das Basilikum darüberzupfen.
- id: busiate-mit-mandel-tomaten-pesto
  title: Busiate mit Mandel-Tomaten-Pesto
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 50 g blanchierte Mandeln
    - 300 g Tomaten
    - 180 g Busiate ohne Ei
    - 1 Knoblauchzehe
    - 1 Bund Basilikum
    - 1/3 TL Salz
    - 3 EL Olivenöl
  steps:
    - Die Mandeln ohne Fett in 4 Minuten hell anrösten und 1 EL davon zum Bestreuen hacken.
    - Einen großen Topf Wasser aufkochen. Die Tomaten einritzen, 30 Sekunden eintauchen, häuten und entkernen.
    - Im selben Wasser die Busiate bissfest kochen.
    - Die ganzen Mandeln mit Knoblauch, Basilikum und Salz im Blitzhacker zerkleinern. Tomaten und Olivenöl nur kurz untermixen, die Masse soll körnig bleiben.
    - Die Nudeln in einer Schüssel mit der rohen Sauce und 3 EL Kochwasser mischen und die gehackten Mandeln aufstreuen.
- id: spaghetti-alla-nerano
  title: Spaghetti alla Nerano
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 500 g Zucchini
    - 4 EL Olivenöl
    - 1/4 TL Salz
    - 1/2 Bund Basilikum
    - 180 g Spaghetti
    - 1 Knoblauchzehe
    - 60 g Provolone
    - 1 Prise Pfeffer
  steps:
    - Die Zucchini in 2 mm dünne Scheiben hobeln und in drei Portionen im Olivenöl je 6 Minuten goldbraun braten. Mit dem Salz und der Hälfte der Basilikumblätter mischen.
    - Die Spaghetti sehr bissfest kochen. Ein Drittel der Zucchini mit 100 ml Kochwasser pürieren.
    - Den angedrückten Knoblauch 1 Minute in der öligen Pfanne erhitzen und wieder entfernen. Zucchinischeiben, Zucchinicreme und Spaghetti hineingeben und 1 Minute durchschwenken.
    - Die Pfanne vom Herd nehmen und den fein geriebenen Provolone nach und nach mit etwas Kochwasser einrühren, bis er geschmolzen ist. Mit Pfeffer und dem übrigen Basilikum servieren.
- id: farfalle-primavera
  title: Farfalle primavera
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 1 Karotte
    - 150 g Zucchini
    - 100 g Zuckerschoten
    - 3 Frühlingszwiebeln
    - 180 g Farfalle ohne Ei
    - 100 g Erbsen
    - 3 EL Olivenöl
    - 1/2 Bio-Zitrone
    - 1/3 TL Salz
    - 1/2 Bund Basilikum
  steps:
    - Karotte und Zucchini in dünne Stifte schneiden, die Zuckerschoten schräg halbieren und die Frühlingszwiebeln in Ringe schneiden.
    - Die Farfalle bissfest kochen, Erbsen und Zuckerschoten für die letzten 4 Minuten mit ins Wasser geben.
    - Die Karotte in 2 EL Olivenöl 3 Minuten dünsten, dann Zucchini und Frühlingszwiebeln weitere 3 Minuten mitgaren. Alles soll knackig bleiben.
    - Den Topfinhalt mit einer kleinen Kelle Kochwasser in die Pfanne geben. Die Schale der Zitrone darüberreiben und 1 EL Saft dazupressen.
    - Mit dem Salz und dem übrigen Öl schwenken, bis die Nudeln glänzen, und das Basilikum unterheben.
- id: ricottaravioli-mit-salbeibutter
  title: Ricottaravioli mit Salbeibutter
  servings: 4
  durationMinutes: 100
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 300 g Weizenmehl
    - 3 Eier
    - 400 g Ricotta
    - 70 g Parmesan
    - 1 Eigelb
    - 1 TL Zitronenschale
    - 1 Prise Muskat
    - 1/2 TL Salz
    - 2 EL Hartweizengrieß
    - 50 g Butter
    - 16 Salbeiblätter
  steps:
    - Mehl und Eier 10 Minuten zu einem glatten, festen Teig kneten. Ist er bröselig, die Hände anfeuchten. Abgedeckt 30 Minuten ruhen lassen.
    - Den Ricotta gut abtropfen lassen und mit 50 g geriebenem Parmesan, Eigelb, Zitronenschale, Muskat und Salz verrühren.
    - Den Teig zu 1 mm dünnen Bahnen ausrollen. Auf die Hälfte davon alle 5 cm einen Teelöffel Füllung setzen, die Zwischenräume befeuchten und die übrigen Bahnen auflegen.
    - Die Luft herausstreichen, die Ränder festdrücken und Quadrate ausradeln. Auf einem mit dem Grieß bestreuten Brett ablegen.
    - Die Butter mit dem Salbei erhitzen, bis sie hellbraun ist und die Blätter knuspern.
    - Die Ravioli in zwei Portionen je 4 Minuten in siedendem Wasser garen, in der Butter wenden und mit dem restlichen Parmesan bestreuen.
- id: cannelloni-mit-spinat
  title: Cannelloni mit Spinat
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [italian, pasta, casserole]
  ingredients:
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 2 EL Olivenöl
    - 700 g passierte Tomaten
    - 200 ml Wasser
    - 3/4 TL Salz
    - 600 g Blattspinat
    - 350 g Ricotta
    - 1 Ei
    - 50 g Parmesan
    - 1 Prise Muskat
    - 220 g Cannelloni-Röhren
    - 125 g Mozzarella
  steps:
    - Zwiebel und Knoblauch würfeln und im Olivenöl glasig dünsten. Tomaten, Wasser und die Hälfte des Salzes zugeben und 10 Minuten köcheln lassen.
    - Den Spinat waschen und tropfnass in einem großen Topf in 3 Minuten zusammenfallen lassen. Abschrecken, kräftig ausdrücken und hacken.
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen. Den Spinat mit Ricotta, Ei, der Hälfte des geriebenen Parmesans, Muskat und dem übrigen Salz vermengen und mit einem Spritzbeutel in die ungekochten Cannelloni füllen.
    - Ein Drittel der Sauce in eine Auflaufform gießen, die Röhren nebeneinander hineinlegen und lückenlos mit dem Rest bedecken. Den Mozzarella darüberzupfen und den übrigen Parmesan aufstreuen.
    - Abgedeckt 20 Minuten, dann offen weitere 20 Minuten backen, bis ein Messer leicht durch die Nudeln gleitet.
- id: gemueselasagne
  title: Gemüselasagne
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [italian, pasta, casserole]
  ingredients:
    - 1 Zwiebel
    - 2 Karotten
    - 1 Aubergine
    - 1 Zucchini
    - 1 rote Paprika
    - 5 EL Olivenöl
    - 700 g passierte Tomaten
    - 2 TL getrockneter Oregano
    - 1 TL Salz
    - 35 g Weizenmehl
    - 550 ml fettarme Milch
    - 1 Prise Muskat
    - 12 Lasagneplatten
    - 70 g Parmesan
  steps:
    - Zwiebel, Karotten, Aubergine, Zucchini und Paprika 1 cm groß würfeln und in 2 EL Olivenöl 10 Minuten kräftig anbraten. Mit Tomaten, Oregano und zwei Dritteln des Salzes 10 Minuten köcheln lassen.
    - Das übrige Öl in einem Topf erwärmen und das Mehl darin 1 Minute anschwitzen. Die Milch nach und nach einrühren, 5 Minuten sanft kochen und mit Muskat und dem restlichen Salz würzen.
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen. Etwas helle Sauce in einer Form verstreichen, dann viermal Lasagneplatten, Gemüse und helle Sauce übereinanderschichten.
    - Den Parmesan darüberreiben und die Lasagne 40 Minuten backen, bis sie am Rand blubbert und goldbraun ist. Vor dem Anschneiden 10 Minuten stehen lassen.
- id: makkaroni-mit-cheddarsauce
  title: Makkaroni mit Cheddarsauce
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [american, pasta]
  ingredients:
    - 160 g Makkaroni
    - 250 g Brokkoli
    - 15 g Butter
    - 15 g Weizenmehl
    - 280 ml Milch
    - 1 TL Senf
    - 1/2 TL Paprikapulver
    - 1 Prise Salz
    - 90 g Cheddar
  steps:
    - Die Makkaroni nach Packungsangabe kochen. Den Brokkoli in Röschen teilen und in einem Sieb über dem Topf zugedeckt 6 Minuten dämpfen.
    - Die Butter aufschäumen, das Mehl einrühren und die kalte Milch mit dem Schneebesen unterschlagen. Mit Senf, Paprikapulver und Salz 5 Minuten köcheln lassen.
    - Den Cheddar raspeln und abseits der Hitze handvollweise in der Sauce schmelzen. Nicht mehr aufkochen, sonst wird sie grießig.
    - Die abgetropften Makkaroni einrühren, 2 Minuten zugedeckt andicken lassen und mit dem Brokkoli servieren.
- id: linguine-mit-avocadocreme
  title: Linguine mit Avocadocreme
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [pasta]
  ingredients:
    - 180 g Linguine ohne Ei
    - 15 g Pinienkerne
    - 200 g Kirschtomaten
    - 1 Avocado
    - 1 Knoblauchzehe
    - 1/2 Bund Basilikum
    - 2 EL Zitronensaft
    - 1 EL Olivenöl
    - 1/3 TL Salz
    - 1 Prise Pfeffer
  steps:
    - Die Linguine in etwa 10 Minuten bissfest kochen. Derweil die Pinienkerne trocken goldgelb rösten und die Kirschtomaten vierteln.
    - Das Fruchtfleisch der Avocado mit Knoblauch, Basilikum, Zitronensaft, Olivenöl, Salz und 80 ml Kochwasser glatt pürieren.
    - Die Linguine abgießen und in einer Schüssel mit der Creme mischen. Nicht zurück auf den Herd stellen, denn erhitzte Avocado wird bitter.
    - Tomaten und Pinienkerne darauf verteilen, mit Pfeffer übermahlen und gleich essen.
- id: muschelnudeln-in-kuerbissauce
  title: Muschelnudeln in Kürbissauce
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [pasta]
  ingredients:
    - 350 g Hokkaido
    - 1 Zwiebel
    - 2 EL Olivenöl
    - 8 Salbeiblätter
    - 20 g Kürbiskerne
    - 250 ml Wasser
    - 1/3 TL Salz
    - 180 g Muschelnudeln ohne Ei
    - 1 EL Zitronensaft
    - 1 Prise Muskat
  steps:
    - Den Hokkaido entkernen und samt Schale klein würfeln, die Zwiebel hacken.
    - Salbei und Kürbiskerne in einem Topf im Olivenöl 2 Minuten knusprig braten und herausheben.
    - Im würzigen Öl Zwiebel und Kürbis 4 Minuten andünsten. Wasser und Salz zugeben und zugedeckt in 12 Minuten weich kochen. Gleichzeitig die Muschelnudeln bissfest garen.
    - Den Kürbis mit Zitronensaft und Muskat samtig pürieren und mit etwas Kochwasser verdünnen, bis die Sauce vom Löffel fließt.
    - Die Nudeln unterrühren und mit Salbei und Kernen bestreuen.
- id: fusilli-mit-roestpaprikasauce
  title: Fusilli mit Röstpaprikasauce
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [mediterranean, pasta]
  ingredients:
    - 3 rote Paprika
    - 2 Knoblauchzehen
    - 30 g Cashewkerne
    - 180 g Fusilli ohne Ei
    - 2 EL Olivenöl
    - 1/2 TL geräuchertes Paprikapulver
    - 2 TL Zitronensaft
    - 1/3 TL Salz
    - 3 Zweige Petersilie
  steps:
    - Den Backofen auf 240 °C Ober-/Unterhitze vorheizen. Die Paprika vierteln, entkernen und mit der Haut nach oben 20 Minuten rösten, bis sie schwarze Blasen wirft. Den ungeschälten Knoblauch nach der halben Zeit dazulegen.
    - Die Cashewkerne währenddessen in kochend heißem Wasser einweichen.
    - Die Paprika 10 Minuten in einer abgedeckten Schüssel schwitzen lassen und häuten. In dieser Zeit die Fusilli bissfest kochen.
    - Den Knoblauch aus der Schale drücken und mit Paprika, abgetropften Cashewkernen, Olivenöl, Paprikapulver, Zitronensaft und Salz fein mixen.
    - Die Sauce mit den tropfnassen Fusilli im Topf heiß werden lassen und mit gehackter Petersilie anrichten.
- id: ligurische-nudeln-mit-walnusssauce
  title: Ligurische Nudeln mit Walnusssauce
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 20 g Weißbrot
    - 120 ml Milch
    - 70 g Walnüsse
    - 170 g Linguine
    - 1/2 Knoblauchzehe
    - 20 g Parmesan
    - 3 Zweige Majoran
    - 1 EL Olivenöl
    - 1/3 TL Salz
  steps:
    - Das Weißbrot entrinden und in der Milch einweichen. Die Walnüsse 3 Minuten in kochendem Wasser blanchieren und in einem Tuch abrubbeln, das nimmt ihnen die Bitterkeit.
    - Die Linguine in frischem Wasser bissfest kochen.
    - Ein paar Walnüsse beiseitelegen. Die übrigen mit Brot und Milch, Knoblauch, Parmesan, der Hälfte der Majoranblättchen, Olivenöl und Salz cremig mixen.
    - Die Sauce in einer vorgewärmten Schüssel mit 5 EL Kochwasser verrühren und die Linguine darin wenden. Mit den zerbröckelten Walnüssen und dem restlichen Majoran bestreuen.
- id: sizilianische-blumenkohlpasta-mit-rosinen
  title: Sizilianische Blumenkohlpasta mit Rosinen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 400 g Blumenkohl
    - 30 g Rosinen
    - 1 Prise Safran
    - 2 EL Semmelbrösel
    - 1 Zwiebel
    - 3 EL Olivenöl
    - 20 g Pinienkerne
    - 1/3 TL Salz
    - 170 g Bucatini ohne Ei
  steps:
    - Den Blumenkohl in Röschen teilen, 6 Minuten kochen und herausheben. Vom Kochwasser 200 ml abnehmen und Rosinen und Safran darin einweichen, den Rest für die Nudeln aufbewahren.
    - Die Semmelbrösel in einer trockenen Pfanne bernsteinfarben rösten und beiseitestellen.
    - Die Zwiebel würfeln und mit den Pinienkernen im Olivenöl goldgelb dünsten. Blumenkohl, Salz und die Rosinen samt Sud zufügen und 12 Minuten schmoren, dabei die Röschen grob zerdrücken.
    - Die Bucatini im Blumenkohlwasser bissfest kochen und unter die Sauce ziehen. Zugedeckt 2 Minuten ruhen lassen und mit den Bröseln auftragen.
- id: casarecce-mit-artischocken
  title: Casarecce mit Artischocken
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 240 g Artischockenherzen
    - 200 g Casarecce ohne Ei
    - 3 EL Olivenöl
    - 2 Knoblauchzehen
    - 60 ml Weißwein
    - 1 TL Zitronenschale
    - 1/4 TL Salz
    - 1 Prise Pfeffer
    - 4 Zweige Petersilie
    - 2 Zweige Minze
  steps:
    - Die Artischockenherzen abtropfen lassen, vierteln und gründlich trocken tupfen. Die Casarecce bissfest kochen.
    - Die Artischocken in 2 EL Olivenöl auf den Schnittflächen 5 Minuten braun braten. Den gehackten Knoblauch kurz mitbraten, mit dem Weißwein ablöschen und fast ganz einkochen.
    - Ein Drittel der Artischocken mit dem übrigen Öl und 100 ml Kochwasser pürieren.
    - Casarecce und Artischockencreme in die Pfanne geben und mit Zitronenschale, Salz und Pfeffer durchschwenken. Petersilie und Minze fein schneiden und zuletzt unterheben.
- id: pinke-pasta-mit-ziegenkaese
  title: Pinke Pasta mit Ziegenkäse
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [pasta]
  ingredients:
    - 180 g Linguine
    - 1 Schalotte
    - 250 g gekochte Rote Bete
    - 1 EL Olivenöl
    - 3 Zweige Thymian
    - 80 g Ziegenfrischkäse
    - 1 EL Zitronensaft
    - 1/4 TL Salz
    - 1 Prise Pfeffer
    - 20 g Haselnüsse
  steps:
    - Die Linguine bissfest kochen. Inzwischen Schalotte und Rote Bete würfeln und mit den Thymianblättchen 5 Minuten im Olivenöl dünsten.
    - Das Gemüse mit der Hälfte des Ziegenfrischkäses, Zitronensaft, Salz und 100 ml Kochwasser sehr fein pürieren.
    - Die Linguine abgießen und bei kleiner Hitze 1 Minute in der Sauce rühren, bis sie gleichmäßig pink sind.
    - Den übrigen Ziegenfrischkäse in Flocken daraufsetzen und mit den gehackten Haselnüssen und dem Pfeffer bestreuen.
- id: zucchininudeln-mit-kuerbiskernpesto
  title: Zucchininudeln mit Kürbiskernpesto
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [pasta]
  ingredients:
    - 60 g Kürbiskerne
    - 1 Bund Basilikum
    - 1 EL Kürbiskernöl
    - 2 EL Olivenöl
    - 1 EL Zitronensaft
    - 4 EL Wasser
    - 1/3 TL Salz
    - 80 g Reisnudeln
    - 500 g Zucchini
    - 150 g Kirschtomaten
  steps:
    - Die Kürbiskerne in einer Pfanne rösten, bis sie knacken. Drei Viertel davon mit Basilikum, Kürbiskernöl, 1 EL Olivenöl, Zitronensaft, Wasser und Salz zu einer groben Paste mixen.
    - Die Reisnudeln nach Packungsangabe garen und abtropfen lassen. Die Zucchini durch den Spiralschneider drehen und die Kirschtomaten halbieren.
    - Die Zucchini im übrigen Olivenöl bei starker Hitze nur 2 Minuten schwenken, sonst ziehen sie Wasser. Reisnudeln und Tomaten kurz miterwärmen.
    - Die Pfanne vom Herd nehmen, die Paste untermischen und die restlichen Kerne darüberstreuen.
- id: maisnudeln-mit-kirschtomaten-und-rucola
  title: Maisnudeln mit Kirschtomaten und Rucola
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 25 g Sonnenblumenkerne
    - 350 g Kirschtomaten
    - 2 EL Olivenöl
    - 1/3 TL Salz
    - 180 g Maisnudeln
    - 60 g Rucola
    - 1 EL Knoblauchöl
    - 1 Prise Pfeffer
  steps:
    - Die Sonnenblumenkerne in einer großen Pfanne goldbraun rösten und herausnehmen.
    - Die Kirschtomaten ganz ins heiße Olivenöl geben und zugedeckt 8 Minuten schmoren, bis sie platzen. Leicht andrücken und mit dem Salz würzen.
    - Die Maisnudeln in reichlich Wasser 1 Minute kürzer kochen als angegeben und anfangs öfter umrühren, da sie leicht kleben.
    - Die Nudeln mit 4 EL Kochwasser behutsam unter die Tomaten heben. Rucola, Knoblauchöl und Pfeffer erst neben dem Herd zugeben und mit den Kernen servieren.
- id: bandnudeln-mit-gruenem-spargel
  title: Bandnudeln mit grünem Spargel
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [pasta]
  ingredients:
    - 500 g grüner Spargel
    - 1 Schalotte
    - 2 EL Olivenöl
    - 180 g Linguine ohne Ei
    - 35 g Mandelmus
    - 1/2 Bio-Zitrone
    - 1/3 TL Salz
    - 1 Prise Pfeffer
    - 1/2 Bund Schnittlauch
  steps:
    - Vom Spargel die holzigen Enden abbrechen und die Stangen schräg in 3 cm lange Stücke schneiden. Die Schalotte fein würfeln.
    - Den Spargel im Olivenöl 5 Minuten braten, bis er braune Stellen bekommt, und die Schalotte 2 Minuten mitdünsten. Nebenher die Linguine bissfest kochen.
    - Das Mandelmus mit 150 ml Kochwasser, der abgeriebenen Schale und 1 EL Saft der Zitrone, Salz und Pfeffer glatt rühren.
    - Die Mischung zum Spargel gießen und einmal aufwallen lassen, dabei dickt sie an. Die Nudeln darin wenden und mit Schnittlauchröllchen bestreuen.
- id: spaghetti-all-assassina
  title: Spaghetti all'assassina
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian, pasta, spicy]
  ingredients:
    - 750 ml Wasser
    - 50 g Tomatenmark
    - 1/4 TL Salz
    - 250 g passierte Tomaten
    - 2 Knoblauchzehen
    - 1 TL Chiliflocken
    - 4 EL Olivenöl
    - 200 g Spaghetti ohne Ei
  steps:
    - Das Wasser mit Tomatenmark, Salz und 100 g passierten Tomaten aufkochen und als Sud heiß halten.
    - In einer schweren Pfanne, in die die Spaghetti der Länge nach passen, den gehackten Knoblauch und die Chiliflocken im Olivenöl anbraten. Die übrigen Tomaten zugießen, Vorsicht, es spritzt.
    - Die ungekochten Spaghetti flach hineinlegen und bei mittlerer bis starker Hitze etwa 4 Minuten ansetzen lassen, bis die Unterseite dunkelbraun ist. Mit einem Pfannenwender lösen und umdrehen.
    - Eine Kelle Sud am Rand angießen und ohne Rühren einkochen, bis es wieder brutzelt, dann wenden. So etwa 18 Minuten fortfahren, bis der Sud verbraucht ist und die Spaghetti gar und stellenweise knusprig sind.
- id: ditalini-mit-erbsen
  title: Ditalini mit Erbsen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 1 Zwiebel
    - 3 EL Olivenöl
    - 300 g Erbsen
    - 600 ml Wasser
    - 1/3 TL Salz
    - 170 g Ditalini ohne Ei
    - 1 EL Hefeflocken
    - 1/4 TL Pfeffer
    - 3 Zweige Basilikum
  steps:
    - Die Zwiebel fein schneiden und in 2 EL Olivenöl 5 Minuten farblos dünsten. Erbsen, Wasser und Salz zugeben und 5 Minuten kochen.
    - Zwei Kellen Erbsen mit etwas Flüssigkeit herausschöpfen, pürieren und beiseitestellen.
    - Die Ditalini in den Topf schütten und offen unter Rühren etwa 11 Minuten garen, bis sie das Wasser fast aufgesogen haben.
    - Die pürierten Erbsen, die Hefeflocken und das restliche Öl kräftig einrühren. Mit Pfeffer und Basilikum bestreuen und mit dem Löffel essen.
- id: neapolitanische-pasta-e-patate
  title: Neapolitanische Pasta e patate
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 350 g mehligkochende Kartoffeln
    - 1/2 Zwiebel
    - 1 Karotte
    - 1 Stange Staudensellerie
    - 2 EL Olivenöl
    - 1 EL Tomatenmark
    - 750 ml Wasser
    - 1/3 TL Salz
    - 130 g Hörnchennudeln
    - 60 g Scamorza
    - 15 g Parmesan
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln schälen und 1,5 cm groß würfeln. Zwiebel, Karotte und Sellerie fein hacken und im Olivenöl 5 Minuten dünsten.
    - Kartoffeln und Tomatenmark kurz mitbraten. Mit 450 ml Wasser und dem Salz zugedeckt 15 Minuten kochen, dann etwa ein Drittel der Würfel am Topfrand zerdrücken.
    - Das übrige Wasser zugießen, aufkochen und die Nudeln darin unter ständigem Rühren in 10 bis 12 Minuten gar ziehen lassen.
    - Den gewürfelten Scamorza, den geriebenen Parmesan und den Pfeffer unterheben. Zugedeckt 3 Minuten neben dem Herd stehen lassen, bis der Scamorza Fäden zieht.
- id: dinkelnudeln-mit-gruenkohlpesto
  title: Dinkelnudeln mit Grünkohlpesto
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [pasta]
  ingredients:
    - 150 g Grünkohl
    - 1 Knoblauchzehe
    - 180 g Dinkelnudeln ohne Ei
    - 40 g Walnüsse
    - 3 EL Olivenöl
    - 2 EL Hefeflocken
    - 1 EL Zitronensaft
    - 1/3 TL Salz
  steps:
    - Den Grünkohl von den Rippen streifen, waschen und mit dem geschälten Knoblauch 3 Minuten in sprudelndem Wasser blanchieren. Herausheben, kalt abschrecken und leicht ausdrücken.
    - Die Dinkelnudeln im selben Topf bissfest kochen. Die Walnüsse in einer Pfanne rösten, bis sie duften.
    - Grünkohl, Knoblauch und zwei Drittel der Walnüsse mit Olivenöl, Hefeflocken, Zitronensaft, Salz und 80 ml Kochwasser pürieren.
    - Die Nudeln abgießen, mit der leuchtend grünen Paste vermengen und die übrigen Walnüsse darüberbröseln.
- id: nudeln-mit-karamellisierten-zwiebeln
  title: Nudeln mit karamellisierten Zwiebeln
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [pasta]
  ingredients:
    - 500 g Zwiebeln
    - 3 EL Olivenöl
    - 1/3 TL Salz
    - 4 Zweige Thymian
    - 60 ml Wasser
    - 180 g Rigatoni ohne Ei
    - 1 EL Balsamico
    - 2 EL Hefeflocken
    - 1/4 TL Pfeffer
  steps:
    - Die Zwiebeln halbieren und in feine Streifen hobeln. Mit Olivenöl und Salz in einer weiten Pfanne zugedeckt 10 Minuten weich dünsten.
    - Den Deckel abnehmen, die Thymianblättchen zugeben und die Zwiebeln bei mittlerer Hitze in 25 Minuten tiefbraun schmoren. Sobald sie ansetzen, den Bodensatz mit einem Löffel vom Wasser lösen.
    - Die Rigatoni bissfest kochen. Die Zwiebeln mit dem Balsamico und einer großen Kelle Kochwasser ablöschen.
    - Rigatoni, Hefeflocken und Pfeffer zufügen und 1 Minute rühren, bis die Sauce die Nudeln dunkel überzieht.
- id: miso-butter-spaghetti
  title: Miso-Butter-Spaghetti
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 200 g Spaghetti
    - 25 g Butter
    - 30 g helles Miso
    - 200 g Shiitake
    - 3 Frühlingszwiebeln
    - 1 EL Rapsöl
    - 2 TL Sesam
    - 1 Prise Pfeffer
  steps:
    - Die Spaghetti in ungesalzenem Wasser bissfest kochen. Die weiche Butter mit dem Miso verkneten.
    - Die Shiitake entstielen und in Scheiben, die Frühlingszwiebeln in Ringe schneiden. Die Pilze im Rapsöl 8 Minuten braten, bis sie durchgegart und gebräunt sind, und das Weiße der Zwiebeln kurz mitbraten.
    - Die Hitze klein stellen. Spaghetti, die Buttermischung und 120 ml Kochwasser zugeben und schwenken, bis eine seidige Sauce entsteht.
    - Mit dem Zwiebelgrün, Sesam und Pfeffer bestreuen.
- id: gnocchi-alla-sorrentina
  title: Gnocchi alla sorrentina
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian, pasta, casserole]
  ingredients:
    - 1 Knoblauchzehe
    - 1 EL Olivenöl
    - 400 g passierte Tomaten
    - 1/2 Bund Basilikum
    - 1 Prise Pfeffer
    - 125 g Mozzarella
    - 400 g Gnocchi
    - 20 g Parmesan
  steps:
    - Den Knoblauch halbieren und im Olivenöl anbraten. Die Tomaten, die Hälfte des Basilikums und den Pfeffer zugeben, 15 Minuten köcheln lassen und den Knoblauch herausnehmen.
    - Den Backofen auf 240 °C Ober-/Unterhitze vorheizen. Den Mozzarella würfeln und auf Küchenpapier abtropfen lassen.
    - Die Gnocchi in siedendes Wasser geben. Sobald sie nach etwa 2 Minuten aufsteigen, in die Sauce heben.
    - Abwechselnd mit dem Mozzarella in eine kleine Form schichten, den Parmesan darüberreiben und 8 Minuten überbacken. Mit dem übrigen Basilikum belegen.
- id: buchweizennudeln-mit-mangold-und-zitrone
  title: Buchweizennudeln mit Mangold und Zitrone
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [pasta]
  ingredients:
    - 150 g Buchweizenmehl
    - 40 g Tapiokastärke
    - 6 g gemahlene Flohsamenschalen
    - 140 ml Wasser
    - 400 g Mangold
    - 30 g Kürbiskerne
    - 2 EL Olivenöl
    - 1/2 Bio-Zitrone
    - 1 EL Knoblauchöl
    - 2 Prisen Salz
    - 1 Prise Pfeffer
  steps:
    - Buchweizenmehl, Stärke und Flohsamenschalen mit dem heißen Wasser verrühren, geschmeidig kneten und zugedeckt 15 Minuten quellen lassen. Zwischen Backpapier 2 mm dünn ausrollen und in fingerlange, 1 cm breite Bänder schneiden.
    - Die Stiele vom Mangold in schmale, die Blätter in breite Streifen schneiden. Die Kürbiskerne in einer großen Pfanne anrösten und herausnehmen.
    - Die Stiele im Olivenöl 5 Minuten dünsten, dann die Blätter zugeben und in 3 Minuten zusammenfallen lassen.
    - Die Bänder 3 bis 4 Minuten nur leise kochen, damit sie nicht brechen. Eine halbe Tasse Kochwasser abnehmen und den Rest abgießen.
    - Die Schale der Zitrone abreiben und den Saft auspressen. Beides mit den Bändern, Kochwasser, Knoblauchöl, Salz und Pfeffer unter den Mangold heben und die Kerne aufstreuen.
- id: fregola-mit-geschmortem-fenchel
  title: Fregola mit geschmortem Fenchel
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [italian, pasta]
  ingredients:
    - 2 Fenchelknollen
    - 3 EL Olivenöl
    - 2 Knoblauchzehen
    - 1 TL Fenchelsamen
    - 200 g Dosentomaten
    - 550 ml Wasser
    - 1/3 TL Salz
    - 170 g Fregola
    - 1 TL Orangenschale
  steps:
    - Den Fenchel so in Spalten schneiden, dass der Strunk sie zusammenhält, und das Grün aufheben. In einer tiefen Pfanne in 2 EL Olivenöl je Seite 4 Minuten bräunen.
    - Den gehackten Knoblauch und die zerstoßenen Fenchelsamen kurz mitrösten. Tomaten, Wasser und Salz zugeben und zugedeckt 8 Minuten schmoren.
    - Die Fregola zwischen die Spalten streuen und offen etwa 14 Minuten köcheln lassen, bis sie gar und noch saftig ist. Ab und zu vorsichtig rühren.
    - Mit der Orangenschale würzen, das übrige Öl darüberträufeln und mit dem Fenchelgrün bestreuen.
