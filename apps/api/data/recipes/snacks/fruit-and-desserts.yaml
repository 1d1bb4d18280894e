- id: apfelringe-aus-dem-ofen
  title: Apfelringe aus dem Ofen
  servings: 3
  durationMinutes: 300
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 4 Äpfel
    - 2 EL Zitronensaft
    - 1/2 TL Zimt
  steps:
    - Die Äpfel waschen, die Kerngehäuse ausstechen und die Früchte mit Schale in 3 bis 4 mm dünne Ringe hobeln.
    - Die Ringe im Zitronensaft wenden, abtupfen und nebeneinander auf zwei Roste mit Backpapier legen. Den Zimt darübersieben.
    - Im Backofen bei 80 °C Ober-/Unterhitze etwa 4 Stunden trocknen. Dabei einen Holzlöffel in die Tür klemmen, stündlich die Roste tauschen und die Ringe wenden.
    - Die Ringe sind fertig, wenn sie sich ledrig anfühlen und beim Einreißen innen nicht mehr feucht sind. Vor dem Verpacken 30 Minuten auskühlen lassen.
- id: erdbeeren-in-zartbitterschokolade
  title: Erdbeeren in Zartbitterschokolade
  servings: 4
  durationMinutes: 35
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 400 g Erdbeeren
    - 90 g vegane Zartbitterschokolade
  steps:
    - Die Erdbeeren mit dem Grün waschen und sorgfältig trocknen, denn schon ein Tropfen lässt die Schokolade klumpen.
    - Die Schokolade hacken und zwei Drittel davon über einem heißen Wasserbad schmelzen. Die Schüssel herunternehmen und den Rest einrühren, bis alles glatt ist.
    - Jede Erdbeere am Grün halten, zu zwei Dritteln eintauchen, abtropfen lassen und auf Backpapier legen.
    - Die Früchte 15 Minuten kühlen, bis der Überzug fest ist, und am selben Tag essen.
- id: gegrillte-ananas-mit-zimt
  title: Gegrillte Ananas mit Zimt
  servings: 3
  durationMinutes: 20
  mealSlots: [snack]
  tags: [latinAmerican, sweet]
  ingredients:
    - 420 g Ananas
    - 2 TL Rapsöl
    - 1 EL Ahornsirup
    - 1/2 TL Zimt
    - 2 TL Limettensaft
  steps:
    - Die Ananas schälen, vom Strunk befreien und in fingerdicke Spalten schneiden. Trocken tupfen und mit dem Rapsöl bepinseln.
    - Die Spalten in einer gut vorgeheizten Grillpfanne 3 Minuten je Seite grillen, ohne sie zu verschieben, bis sie braune Streifen tragen.
    - Den Ahornsirup mit dem Zimt verrühren, aufstreichen und 30 Sekunden karamellisieren lassen. Mit dem Limettensaft beträufelt warm servieren.
- id: mango-mit-chili-und-limette
  title: Mango mit Chili und Limette
  servings: 2
  durationMinutes: 10
  mealSlots: [snack]
  tags: [latinAmerican, sweet, spicy]
  ingredients:
    - 400 g Mango
    - 1/2 Bio-Limette
    - 1/4 TL Chiliflocken
    - 1 Prise Salz
  steps:
    - Die Mango schälen, beide Hälften dicht am Stein abschneiden und in lange Spalten teilen.
    - Die Schale der heiß gewaschenen Limette fein abreiben und mit den Chiliflocken und dem Salz im Mörser zerreiben.
    - Die Spalten aufrecht in zwei Gläser stellen, die Limette darüber auspressen und die Würzmischung aufstreuen.
- id: wassermelonen-granita
  title: Wassermelonen-Granita
  servings: 3
  durationMinutes: 25
  mealSlots: [snack]
  tags: [italian, sweet]
  ingredients:
    - 700 g Wassermelone
    - 30 g Zucker
    - 2 EL Limettensaft
    - 2 Zweige Minze
  steps:
    - Die Wassermelone ohne Schale abwiegen, entkernen und mit dem Zucker und dem Limettensaft 1 Minute pürieren, bis sich der Zucker gelöst hat.
    - Das Püree höchstens 2 cm hoch in eine Metallform gießen und zugedeckt über Nacht einfrieren.
    - Die Form 10 Minuten antauen lassen und die Oberfläche mit einer kräftigen Gabel Schicht für Schicht zu lockeren Kristallen schaben.
    - Die Granita in gekühlte Gläser häufen, mit der Minze garnieren und sofort löffeln.
- id: himbeersorbet
  title: Himbeersorbet
  servings: 4
  durationMinutes: 45
  mealSlots: [snack]
  tags: [french, sweet]
  ingredients:
    - 65 g Zucker
    - 90 ml Wasser
    - 400 g TK-Himbeeren
    - 1 EL Zitronensaft
  steps:
    - Den Zucker mit dem Wasser 1 Minute kochen, bis er sich gelöst hat. Den Sirup im kalten Wasserbad 10 Minuten abkühlen lassen.
    - Die Himbeeren 5 Minuten antauen lassen und mit dem Sirup und dem Zitronensaft im Standmixer cremig pürieren. Zwischendurch ausschalten und die Masse vom Rand nach unten schieben.
    - Das Sorbet in einer vorgekühlten Schale 25 Minuten ins Gefrierfach stellen, bis sich Kugeln abstechen lassen.
- id: kiwi-eis-am-stiel
  title: Kiwi-Eis am Stiel
  servings: 4
  durationMinutes: 375
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 6 Kiwis
    - 3 EL Ahornsirup
    - 1 EL Limettensaft
    - 60 ml Wasser
  steps:
    - Die Kiwis schälen und 8 dünne Scheiben beiseitelegen. Den Rest mit dem Ahornsirup, dem Limettensaft und dem Wasser nur kurz pürieren, da zerschlagene Kerne bitter schmecken.
    - Je eine Scheibe an die Innenwand von 8 kleinen Stielförmchen drücken und das Püree bis knapp unter den Rand einfüllen.
    - Die Förmchen aufklopfen, damit die Luft entweicht, die Stiele einstecken und alles 6 Stunden gefrieren lassen.
    - Zum Herauslösen die Förmchen 10 Sekunden von außen warm abspülen.
- id: rote-gruetze
  title: Rote Grütze
  servings: 4
  durationMinutes: 55
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 200 g Sauerkirschen
    - 150 g rote Johannisbeeren
    - 200 g Himbeeren
    - 25 g Maisstärke
    - 250 ml Kirschsaft
    - 45 g Zucker
    - 1/2 Vanilleschote
  steps:
    - Die Sauerkirschen entsteinen, die Johannisbeeren von den Rispen streifen und die Himbeeren verlesen. Die Maisstärke mit 4 EL Kirschsaft glatt rühren.
    - Den übrigen Saft mit dem Zucker, der aufgeschlitzten Vanilleschote und den Kirschen 3 Minuten köcheln lassen.
    - Die Stärke einrühren, die Johannisbeeren zugeben und 1 bis 2 Minuten kochen, bis die Flüssigkeit klar und dicklich ist. Die Schote entfernen und die Himbeeren unterheben.
    - Die Grütze auf flache Schälchen verteilen, kurz ausdampfen lassen und mindestens 30 Minuten kalt stellen.
- id: aprikosen-fruchtleder
  title: Aprikosen-Fruchtleder
  servings: 3
  durationMinutes: 400
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 600 g Aprikosen
    - 2 EL Wasser
    - 1 EL Zitronensaft
    - 20 g Zucker
  steps:
    - Die Aprikosen entsteinen, vierteln und mit dem Wasser, dem Zitronensaft und dem Zucker zugedeckt 8 Minuten weich dünsten. Fein pürieren und offen unter Rühren 5 Minuten eindicken lassen.
    - Das Mus auf einem Blech mit Backpapier 3 bis 4 mm dünn verstreichen, an den Rändern etwas dicker, weil sie schneller trocknen.
    - Im Backofen bei 75 °C Ober-/Unterhitze und einen Spalt geöffneter Tür etwa 6 Stunden trocknen, bis auch die Mitte nicht mehr am Finger klebt.
    - Die abgekühlte Platte samt Papier in 9 Streifen schneiden und aufrollen. Das Papier erst vor dem Essen abziehen.
- id: gefrorene-bananentaler-mit-erdnuss
  title: Gefrorene Bananentaler mit Erdnuss
  servings: 4
  durationMinutes: 140
  mealSlots: [snack]
  tags: [american, sweet]
  ingredients:
    - 2 Bananen
    - 60 g Erdnussmus
    - 20 g Erdnüsse
    - 1 TL Kakaopulver
  steps:
    - Die Bananen schälen und in 32 Scheiben schneiden. Auf die Hälfte davon das Erdnussmus verteilen und die übrigen Scheiben so andrücken, dass es am Rand etwas hervorquillt.
    - Die Erdnüsse fein hacken und die Taler mit dem Rand hindurchrollen. Auf ein Brett mit Backpapier legen und mit dem Kakaopulver bestäuben.
    - Die Taler 2 Stunden einfrieren und vor dem Essen 5 Minuten antauen lassen, dann sind sie cremig.
- id: joghurtbruch-mit-beeren
  title: Joghurtbruch mit Beeren
  servings: 4
  durationMinutes: 195
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 400 g griechischer Joghurt
    - 30 g Honig
    - 100 g Himbeeren
    - 80 g Heidelbeeren
    - 15 g Pistazien
  steps:
    - Den Joghurt mit dem Honig verrühren und auf einem Tablett mit Backpapier knapp 1 cm dick ausstreichen.
    - Die Hälfte der Himbeeren zerdrücken, in Klecksen daraufsetzen und mit einem Holzstäbchen zu Schlieren ziehen.
    - Die übrigen Himbeeren, die Heidelbeeren und die gehackten Pistazien aufstreuen und leicht eindrücken.
    - Die Platte 3 Stunden durchfrieren lassen, in Stücke brechen und direkt aus dem Gefrierfach essen, da sie schnell schmilzt.
- id: schokoladenpudding
  title: Schokoladenpudding
  servings: 4
  durationMinutes: 35
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 35 g Maisstärke
    - 15 g Kakaopulver
    - 30 g Zucker
    - 1 Prise Salz
    - 500 ml Milch
    - 40 g Zartbitterschokolade
  steps:
    - Die Maisstärke mit Kakaopulver, Zucker und Salz mischen und mit 100 ml kalter Milch klümpchenfrei anrühren.
    - Die übrige Milch aufkochen, vom Herd ziehen und die Mischung mit dem Schneebesen einrühren. Dann unter Rühren 1 bis 2 Minuten blubbern lassen, bis der Pudding dick wird.
    - Die Schokolade hacken und neben dem Herd im heißen Pudding schmelzen lassen.
    - In vier Schälchen füllen und 20 Minuten lauwarm abkühlen lassen. Direkt aufgelegte Folie verhindert, dass sich eine Haut bildet.
- id: avocado-kakao-mousse
  title: Avocado-Kakao-Mousse
  servings: 3
  durationMinutes: 40
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 200 g Avocado
    - 1 Banane
    - 30 g Kakaopulver
    - 2 EL Ahornsirup
    - 60 ml Reisdrink
    - 1 Prise Salz
    - 60 g Himbeeren
  steps:
    - Die weiche Avocado entsteinen und aus der Schale löffeln, dabei braune Stellen entfernen. Die Banane schälen und in Stücke brechen.
    - Beides mit Kakaopulver, Ahornsirup, Reisdrink und Salz 2 Minuten pürieren, bis die Masse glänzt und keine grünen Pünktchen mehr zu sehen sind.
    - Auf drei kleine Gläser verteilen, zugedeckt 30 Minuten kühlen und mit den Himbeeren belegen.
- id: kokos-panna-cotta
  title: Kokos-Panna-cotta
  servings: 4
  durationMinutes: 195
  mealSlots: [snack]
  tags: [italian, sweet]
  ingredients:
    - 300 ml Kokosmilch
    - 150 ml Reisdrink
    - 30 g Zucker
    - 2 g Agar-Agar
    - 1/2 Vanilleschote
    - 200 g Mango
    - 2 TL Limettensaft
  steps:
    - Die Kokosmilch kalt mit dem Reisdrink, dem Zucker, dem reinen Agar-Agar und dem ausgekratzten Mark der Vanilleschote verquirlen.
    - Alles aufkochen und unter Rühren 2 Minuten sprudeln lassen, sonst geliert es nicht.
    - Die Mischung 5 Minuten abkühlen lassen, nochmals kräftig durchrühren und in vier kalt ausgespülte Förmchen gießen. Im Kühlschrank 3 Stunden fest werden lassen.
    - Die Mango schälen und mit dem Limettensaft pürieren. Die Creme am Rand lösen, auf Teller stürzen und mit dem Püree umgießen.
- id: zitronenquark
  title: Zitronenquark
  servings: 2
  durationMinutes: 10
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 1 TL Zitronenschale
    - 25 g Zucker
    - 250 g Magerquark
    - 100 g Joghurt
    - 2 EL Zitronensaft
    - 4 Blätter Zitronenmelisse
  steps:
    - Die fein abgeriebene Zitronenschale mit den Fingern in den Zucker reiben, bis er feucht ist und duftet.
    - Den Quark und den Joghurt zugeben und 2 Minuten mit dem Schneebesen cremig schlagen. Zuletzt den Zitronensaft einrühren.
    - Den Quark in zwei Gläser füllen und mit der in Streifen geschnittenen Zitronenmelisse bestreuen.
- id: buttermilchgelee-mit-holunderbluete
  title: Buttermilchgelee mit Holunderblüte
  servings: 4
  durationMinutes: 140
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 4 g Agar-Agar
    - 120 ml Wasser
    - 70 ml Holunderblütensirup
    - 1 EL Zitronensaft
    - 500 ml Buttermilch
    - 200 g Erdbeeren
  steps:
    - Die Buttermilch im warmen Wasserbad lauwarm werden lassen. Das reine Agar-Agar mit dem Wasser und dem Holunderblütensirup verrühren und 2 Minuten sprudelnd kochen.
    - Den heißen Sud zügig mit dem Schneebesen in die Buttermilch rühren und den Zitronensaft zugeben. Nicht mehr erhitzen, sonst flockt sie aus.
    - Sofort in vier Gläser füllen und 2 Stunden kühlen, bis das Gelee beim Antippen nur noch zittert.
    - Die Erdbeeren putzen, klein schneiden und zum Servieren daraufgeben.
- id: gefuellte-datteln-mit-mandelmus
  title: Gefüllte Datteln mit Mandelmus
  servings: 4
  durationMinutes: 10
  mealSlots: [snack]
  tags: [middleEastern, sweet]
  ingredients:
    - 10 g Mandelblättchen
    - 160 g Medjool-Datteln
    - 40 g Mandelmus
    - 1 Prise Zimt
    - 1 Prise Flockensalz
  steps:
    - Die Mandelblättchen ohne Fett 2 Minuten hellbraun rösten. Die Datteln auf einer Seite längs aufschneiden, entsteinen und etwas aufbiegen.
    - Das Mandelmus mit dem Zimt verrühren und mit einem Teelöffel hineinfüllen. Die Blättchen in die Füllung stecken und das Flockensalz darüberkrümeln.
- id: ofenfeigen-mit-honig
  title: Ofenfeigen mit Honig
  servings: 2
  durationMinutes: 25
  mealSlots: [snack]
  tags: [mediterranean, sweet]
  ingredients:
    - 6 frische Feigen
    - 4 TL Honig
    - 4 EL Orangensaft
    - 2 Zweige Thymian
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Feigen entstielen, kreuzweise bis zur Mitte einschneiden und von unten zusammendrücken, sodass sie sich öffnen.
    - Die Früchte dicht in eine kleine Form setzen. Den Honig mit dem Orangensaft verrühren, darübergießen und den Thymian dazwischenlegen.
    - Die Feigen 12 bis 15 Minuten backen, bis sie weich sind, aber noch stehen. Mit dem roten Sud aus der Form beschöpfen und warm essen.
- id: melonenkugeln-mit-minze
  title: Melonenkugeln mit Minze
  servings: 2
  durationMinutes: 25
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 450 g Cantaloupe-Melone
    - 3 Zweige Minze
    - 2 TL Zucker
    - 1 EL Limettensaft
  steps:
    - Die Melone entkernen und mit einem Kugelausstecher über einer Schüssel aushöhlen, damit der Saft aufgefangen wird.
    - Die Blätter der Minze mit dem Zucker im Mörser zu einer grünen Paste zerreiben und den Limettensaft einrühren.
    - Die Kugeln darin wenden, 15 Minuten im Kühlschrank ziehen lassen und samt Saft in Gläser füllen.
- id: gewuerzpflaumen-im-glas
  title: Gewürzpflaumen im Glas
  servings: 4
  durationMinutes: 50
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 600 g Pflaumen
    - 35 g Zucker
    - 200 ml Apfelsaft
    - 1 Zimtstange
    - 3 Gewürznelken
    - 1 Sternanis
    - 1 EL Zitronensaft
  steps:
    - Die Pflaumen waschen, halbieren und entsteinen.
    - Den Zucker in einem weiten Topf bei mittlerer Hitze hellbraun schmelzen und vorsichtig mit dem Apfelsaft ablöschen. Mit der Zimtstange, den Gewürznelken und dem Sternanis 5 Minuten köcheln lassen, bis er sich wieder gelöst hat.
    - Die Pflaumen und den Zitronensaft zugeben und zugedeckt 4 bis 6 Minuten ziehen lassen, bis die Früchte weich sind, ohne zu zerfallen.
    - Mit dem Sud auf vier Gläser verteilen und 30 Minuten abkühlen lassen. Die Gewürze vor dem Essen entfernen. Im Kühlschrank halten sich die Pflaumen 4 Tage.
- id: orangengelee-mit-agar-agar
  title: Orangengelee mit Agar-Agar
  servings: 4
  durationMinutes: 140
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 5 Orangen
    - 150 ml Wasser
    - 35 g Zucker
    - 3 g Agar-Agar
    - 1 EL Zitronensaft
  steps:
    - Eine Orange samt weißer Haut schälen, die Filets herausschneiden und auf vier Gläser verteilen. Die übrigen Orangen auspressen, das ergibt etwa 350 ml Saft.
    - Das Wasser mit dem Zucker und dem reinen Agar-Agar verrühren und 2 Minuten sprudelnd kochen.
    - Den Saft der Orangen und den Zitronensaft langsam einrühren und 1 Minute mit erwärmen, ohne ihn aufwallen zu lassen.
    - Die Flüssigkeit sofort über die Filets gießen, abkühlen lassen und im Kühlschrank in 2 Stunden fest werden lassen.
- id: verschleiertes-bauernmaedchen
  title: Verschleiertes Bauernmädchen
  servings: 4
  durationMinutes: 50
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 500 g Äpfel
    - 4 EL Wasser
    - 1 EL Zitronensaft
    - 100 g Pumpernickel
    - 10 g Butter
    - 30 g Zucker
    - 1/2 TL Zimt
    - 100 ml Schlagsahne
  steps:
    - Die Äpfel schälen, entkernen und würfeln. Mit dem Wasser und dem Zitronensaft zugedeckt 12 Minuten dünsten, grob zerstampfen und auf einem Teller 20 Minuten abkühlen lassen.
    - Den Pumpernickel fein zerbröseln und mit der Butter und dem Zucker bei mittlerer Hitze 6 Minuten rösten, bis die Krümel karamellisiert duften. Den Zimt untermischen und alles ausgebreitet erkalten lassen.
    - Die Sahne halbsteif schlagen. Das Mus und die Krümel abwechselnd in vier Gläser schichten und die Sahne als Schleier darüberziehen. Gleich servieren, solange die Krümel knusprig sind.
- id: muhallebi-mit-rosenwasser
  title: Muhallebi mit Rosenwasser
  servings: 4
  durationMinutes: 60
  mealSlots: [snack]
  tags: [middleEastern, sweet]
  ingredients:
    - 25 g Reismehl
    - 20 g Maisstärke
    - 45 g Zucker
    - 500 ml Milch
    - 2 TL Rosenwasser
    - 20 g Pistazien
  steps:
    - Das Reismehl, die Maisstärke und den Zucker in einem Topf mit der kalten Milch glatt rühren.
    - Bei mittlerer Hitze unter ständigem Rühren aufkochen und 5 Minuten leise köcheln lassen, bis der Schneebesen Spuren zieht und nichts mehr mehlig schmeckt.
    - Neben dem Herd das Rosenwasser einrühren. Die Creme in vier flache Schälchen gießen, kurz ausdampfen lassen und 40 Minuten kalt stellen.
    - Die Pistazien fein hacken und auf die fest gewordene Oberfläche streuen.
- id: birnenspalten-mit-ricotta-und-pistazien
  title: Birnenspalten mit Ricotta und Pistazien
  servings: 2
  durationMinutes: 10
  mealSlots: [snack]
  tags: [italian, sweet]
  ingredients:
    - 2 Birnen
    - 2 TL Zitronensaft
    - 100 g Ricotta
    - 1 Prise gemahlener Kardamom
    - 15 g Pistazien
    - 2 TL Honig
  steps:
    - Die Birnen in je 6 Spalten schneiden, das Kerngehäuse muldenförmig herauslösen und die Schnittflächen mit dem Zitronensaft bestreichen.
    - Den Ricotta mit dem Kardamom glatt rühren und in die Mulden setzen.
    - Die Pistazien hacken, darüberstreuen und den Honig in dünnen Fäden über die Spalten ziehen.
- id: gebackene-banane-mit-kokosraspeln
  title: Gebackene Banane mit Kokosraspeln
  servings: 2
  durationMinutes: 25
  mealSlots: [snack]
  tags: [asian, sweet]
  ingredients:
    - 2 Bananen
    - 1 EL Ahornsirup
    - 2 TL Limettensaft
    - 35 g frische Kokosnuss
  steps:
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen. Die Kokosnuss fein raspeln und in einer Pfanne bei kleiner Hitze 3 Minuten trocknen, ohne sie zu bräunen.
    - Die noch festen Bananen schälen und längs halbieren. Den Ahornsirup mit dem Limettensaft verrühren, die Hälften rundum damit bestreichen und in die Kokosraspeln drücken.
    - Auf einem Blech mit Backpapier 10 bis 12 Minuten backen, bis die Raspeln goldbraun und die Bananen weich sind. Mit einem Pfannenwender auf Teller heben.
- id: bunte-obstspiesse
  title: Bunte Obstspieße
  servings: 2
  durationMinutes: 15
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 120 g Ananas
    - 1 Kiwi
    - 1 Mandarine
    - 120 g Erdbeeren
    - 50 g Heidelbeeren
    - 2 TL Limettensaft
  steps:
    - Die Ananas und die Kiwi schälen und in je 6 Stücke schneiden. Die Mandarine schälen und in Spalten teilen. Die Erdbeeren und die Heidelbeeren waschen und putzen.
    - Die Früchte in den Farben des Regenbogens von Rot bis Blau auf 6 Holzspieße stecken und mit dem Limettensaft bepinseln.
- id: quittenbrot
  title: Quittenbrot
  servings: 12
  durationMinutes: 340
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 1 kg Quitten
    - 300 ml Wasser
    - 3 EL Zitronensaft
    - 480 g Zucker
  steps:
    - Den Flaum von den Quitten reiben, die Früchte entkernen und würfeln. Mit dem Wasser und dem Zitronensaft zugedeckt 30 Minuten weich kochen und durch ein Sieb streichen.
    - Das Mus mit 450 g Zucker in einem hohen Topf bei kleiner Hitze etwa 45 Minuten einkochen. Mit einem langen Löffel ständig rühren, denn es spritzt, bis eine am Topfboden gezogene Spur stehen bleibt.
    - Die Masse gut 1 cm dick auf ein Blech mit Backpapier streichen und im Backofen bei 80 °C Ober-/Unterhitze und leicht geöffneter Tür 4 Stunden trocknen.
    - Die Platte auf frisches Papier stürzen und über Nacht offen nachtrocknen lassen. In kleine Rauten schneiden und im übrigen Zucker wenden.
- id: ayran-mit-minze
  title: Ayran mit Minze
  servings: 2
  durationMinutes: 5
  mealSlots: [snack]
  tags: [middleEastern, drink]
  ingredients:
    - 350 g Joghurt
    - 250 ml Wasser
    - 1/4 TL Salz
    - 2 Zweige Minze
  steps:
    - Den Joghurt mit dem eiskalten Wasser und dem Salz 1 Minute mixen, bis sich eine dichte Schaumkrone bildet.
    - Die Blätter der Minze fein schneiden, nur kurz untermixen und den Ayran sofort in zwei gekühlte Gläser gießen.
- id: heidelbeer-buttermilch
  title: Heidelbeer-Buttermilch
  servings: 2
  durationMinutes: 5
  mealSlots: [snack]
  tags: [german, drink, sweet]
  ingredients:
    - 200 g Heidelbeeren
    - 3 TL Honig
    - 1/2 TL Zitronenschale
    - 400 ml Buttermilch
  steps:
    - Die Heidelbeeren waschen und mit dem Honig, der Zitronenschale und einem Viertel der Buttermilch pürieren, bis keine Schalenstücke mehr zu sehen sind.
    - Die übrige kalte Buttermilch 20 Sekunden schaumig untermixen. Gleich trinken, weil die Beeren das Getränk beim Stehen andicken.
- id: goldene-milch
  title: Goldene Milch
  servings: 2
  durationMinutes: 15
  mealSlots: [snack]
  tags: [indian, drink, sweet]
  ingredients:
    - 15 g Ingwer
    - 450 ml Reisdrink
    - 50 ml Kokosmilch
    - 1 TL Kurkuma
    - 1/4 TL Zimt
    - 1 Prise Pfeffer
    - 1 TL Ahornsirup
  steps:
    - Den Ingwer reiben und mit dem Reisdrink, der Kokosmilch, Kurkuma, Zimt und Pfeffer in einem kleinen Topf verquirlen.
    - Einmal aufwallen und bei kleinster Hitze 8 Minuten ziehen lassen, bis das Getränk tiefgelb ist.
    - Durch ein feines Sieb gießen, mit dem Ahornsirup süßen, kurz aufschäumen und auf zwei Tassen verteilen.
- id: horchata-aus-reis
  title: Horchata aus Reis
  servings: 4
  durationMinutes: 255
  mealSlots: [snack]
  tags: [latinAmerican, drink, sweet]
  ingredients:
    - 120 g Langkornreis
    - 1 Zimtstange
    - 900 ml Wasser
    - 45 g Zucker
    - 1 Prise gemahlene Vanille
    - 8 Eiswürfel
  steps:
    - Den Reis abspülen und mit der zerbrochenen Zimtstange und 500 ml Wasser im Mixer grob schroten. Zugedeckt 4 Stunden im Kühlschrank einweichen.
    - Den Ansatz auf höchster Stufe 3 Minuten mixen, bis er milchig weiß ist. Durch ein feines Tuch gießen und den Rückstand gut auspressen.
    - Das übrige Wasser, den Zucker und die Vanille einrühren, bis sich der Zucker gelöst hat.
    - Die Eiswürfel auf vier Gläser verteilen und das frisch aufgerührte Getränk darübergießen. Gekühlt aufbewahren und am selben Tag trinken.
- id: moehren-ingwer-smoothie
  title: Möhren-Ingwer-Smoothie
  servings: 2
  durationMinutes: 10
  mealSlots: [snack]
  tags: [drink, sweet]
  ingredients:
    - 200 g Möhren
    - 10 g Ingwer
    - 2 Orangen
    - 200 ml Wasser
    - 1 EL Zitronensaft
    - 1 TL Rapsöl
  steps:
    - Die Möhren und den Ingwer schälen und grob raspeln. Die Orangen samt weißer Haut schälen, zerteilen und entkernen.
    - Zuerst die Raspel mit dem kalten Wasser 1 Minute auf höchster Stufe mixen. Dann die Orangen, den Zitronensaft und das Rapsöl zugeben und weitermixen, bis der Smoothie samtig ist.
- id: geeiste-trauben-mit-limette
  title: Geeiste Trauben mit Limette
  servings: 3
  durationMinutes: 195
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 400 g kernlose Weintrauben
    - 1 Bio-Limette
    - 15 g Zucker
  steps:
    - Die Weintrauben waschen, abzupfen, trocknen und längs halbieren.
    - Die Limette heiß abwaschen, die Schale fein abreiben und mit dem Zucker mischen. Den Saft auspressen und die Trauben darin schwenken.
    - Die Trauben abgetropft auf ein Tablett mit Backpapier legen, mit dem grünen Zucker bestreuen und 3 Stunden einfrieren.
    - Vor dem Naschen 5 Minuten antauen lassen, bis sie sich leicht durchbeißen lassen.
- id: pfirsiche-mit-amarettini-fuellung
  title: Pfirsiche mit Amarettini-Füllung
  servings: 4
  durationMinutes: 50
  mealSlots: [snack]
  tags: [italian, sweet]
  ingredients:
    - 15 g Butter
    - 4 Pfirsiche
    - 60 g Amarettini
    - 1 Eigelb
    - 2 TL Kakaopulver
    - 4 EL Wasser
  steps:
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen und eine Form mit etwas Butter ausstreichen.
    - Die Pfirsiche halbieren und entsteinen. Die Mulden mit einem Löffel etwas vergrößern und das Herausgelöste fein hacken.
    - Die Amarettini zerbröseln und mit dem gehackten Pfirsich, dem Eigelb und dem Kakaopulver vermengen. In die Hälften füllen, diese in die Form setzen und die übrige Butter in Flöckchen daraufgeben.
    - Das Wasser angießen und die Pfirsiche 25 bis 30 Minuten backen, bis sie weich sind und die Füllung eine Kruste hat. Lauwarm servieren.
- id: vermicelles
  title: Vermicelles
  servings: 4
  durationMinutes: 60
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 250 g gekochte Maronen
    - 180 ml Milch
    - 30 g Zucker
    - 1/2 Vanilleschote
    - 100 ml Schlagsahne
  steps:
    - Die Maronen mit der Milch, dem Zucker und dem ausgekratzten Mark der Vanilleschote bei kleiner Hitze 15 Minuten köcheln lassen, bis sie zerfallen und die Flüssigkeit fast aufgesogen ist.
    - Alles zu einem sehr glatten, festen Püree mixen, flach auf einen Teller streichen und 30 Minuten kühlen.
    - Die Sahne steif schlagen und die Hälfte auf vier Schälchen verteilen.
    - Das Püree durch eine Kartoffelpresse in lockeren Fäden direkt darüberdrücken und mit der übrigen Sahne krönen.
- id: schwarzwaelder-kirschbecher
  title: Schwarzwälder Kirschbecher
  servings: 4
  durationMinutes: 45
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 10 g Maisstärke
    - 120 ml Kirschsaft
    - 250 g Sauerkirschen
    - 30 g Zucker
    - 200 g Magerquark
    - 80 ml Schlagsahne
    - 40 g Löffelbiskuits
    - 2 TL Kakaopulver
    - 1 EL Kirschwasser
    - 15 g Zartbitterschokolade
  steps:
    - Die Maisstärke in einem Topf mit 90 ml Kirschsaft anrühren. Die entsteinten Sauerkirschen und die Hälfte des Zuckers zugeben, unter Rühren 2 Minuten kochen und im kalten Wasserbad 15 Minuten abkühlen lassen.
    - Den Quark mit dem übrigen Zucker glatt rühren. Die Sahne steif schlagen und unterheben.
    - Die Löffelbiskuits zerbröseln, mit dem Kakaopulver mischen und auf vier Gläser verteilen. Mit dem restlichen Saft und dem Kirschwasser tränken.
    - Die Kirschen und die Creme abwechselnd daraufschichten, die Schokolade darüberraspeln und die Becher 15 Minuten im Kühlschrank durchziehen lassen.
- id: rhabarber-trifle
  title: Rhabarber-Trifle
  servings: 6
  durationMinutes: 60
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 500 g Rhabarber
    - 80 g Zucker
    - 80 ml Orangensaft
    - 2 Eigelb
    - 20 g Maisstärke
    - 350 ml Milch
    - 1/2 Vanilleschote
    - 90 g Löffelbiskuits
    - 100 ml Schlagsahne
  steps:
    - Den Rhabarber putzen, in 2 cm lange Stücke schneiden und mit 60 g Zucker und dem Orangensaft zugedeckt 6 Minuten dünsten, bis er gerade weich ist. In einer flachen Schale abkühlen lassen.
    - Das Eigelb mit der Maisstärke, dem übrigen Zucker und 50 ml Milch verrühren. Die restliche Milch mit dem Mark der Vanilleschote aufkochen und unter Rühren dazugießen.
    - Alles im Topf 1 Minute unter Rühren kochen, bis eine dicke Creme entsteht, und diese im kalten Wasserbad 10 Minuten kalt rühren.
    - Die Löffelbiskuits in sechs Gläser brechen, den Rhabarber samt Saft und dann die Creme daraufgeben. Mindestens 25 Minuten kühlen.
    - Die Sahne locker aufschlagen und vor dem Servieren auf die Gläser verteilen.
- id: erdbeer-mochi
  title: Erdbeer-Mochi
  servings: 4
  durationMinutes: 55
  mealSlots: [snack]
  tags: [asian, sweet]
  ingredients:
    - 150 g gekochte Adzukibohnen
    - 70 g Zucker
    - 170 ml Wasser
    - 8 kleine Erdbeeren
    - 100 g Klebreismehl
    - 20 g Kartoffelstärke
  steps:
    - Die Adzukibohnen abspülen und mit 45 g Zucker und 30 ml Wasser pürieren. In einer Pfanne bei mittlerer Hitze 5 Minuten rühren, bis eine formbare Paste entsteht, und abkühlen lassen.
    - Das Klebreismehl mit dem übrigen Zucker und Wasser in einer hitzefesten Schale glatt rühren. Zugedeckt im Dämpfeinsatz 15 Minuten garen und einmal umrühren, bis die Masse glasig und zäh ist.
    - Inzwischen die Erdbeeren putzen, gut trocknen und jede mit einem Achtel der Paste umhüllen.
    - Die heiße Masse auf die Kartoffelstärke stürzen, handwarm abkühlen lassen und in 8 Stücke teilen. Jedes zu einem Kreis von 8 cm ziehen.
    - Je eine Erdbeere mit der Spitze nach unten darauflegen, die Ränder hochziehen und zusammenkneifen. Am selben Tag in kleinen Bissen essen und gut kauen, denn die Hülle ist sehr zäh.
- id: apfelschnee
  title: Apfelschnee
  servings: 4
  durationMinutes: 45
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 600 g säuerliche Äpfel
    - 3 EL Wasser
    - 1 EL Zitronensaft
    - 2 Eiweiß
    - 55 g Zucker
    - 1 Prise Zimt
  steps:
    - Die Äpfel schälen, entkernen und klein schneiden. Mit dem Wasser und dem Zitronensaft zugedeckt 12 Minuten dünsten, zu einem dicken Mus pürieren und im kalten Wasserbad auskühlen lassen.
    - Das Eiweiß mit dem Zucker in einer Metallschüssel über einem siedenden Wasserbad etwa 6 Minuten schlagen, bis die Masse 72 °C erreicht.
    - Die Schüssel herunternehmen und 5 Minuten weiterschlagen, bis der Schnee kalt ist und feste Spitzen bildet.
    - Den Schnee in zwei Portionen unter das Mus heben, in Gläser füllen, mit dem Zimt bestäuben und bald servieren.
- id: karamellflan
  title: Karamellflan
  servings: 6
  durationMinutes: 330
  mealSlots: [snack]
  tags: [mediterranean, sweet]
  ingredients:
    - 130 g Zucker
    - 2 EL Wasser
    - 500 ml Milch
    - 1/2 Vanilleschote
    - 4 Eier
  steps:
    - In einem kleinen Topf 80 g Zucker mit dem Wasser ohne Rühren 6 bis 8 Minuten bernsteinfarben kochen. Den sehr heißen Karamell sofort auf sechs ofenfeste Förmchen verteilen.
    - Den Backofen auf 160 °C Ober-/Unterhitze vorheizen. Die Milch mit der aufgeschlitzten Vanilleschote erhitzen, bis sie dampft.
    - Die Eier mit dem übrigen Zucker verrühren, ohne Schaum zu schlagen. Die Milch langsam einrühren und alles durch ein Sieb in die Förmchen gießen.
    - Die Förmchen bis zur halben Höhe in ein heißes Wasserbad stellen und im Ofen 35 bis 40 Minuten garen, bis die Masse gestockt ist und in der Mitte nur leicht zittert.
    - Abkühlen lassen und 4 Stunden kalt stellen. Den Rand mit einem Messer lösen und die Flans auf Teller stürzen.
