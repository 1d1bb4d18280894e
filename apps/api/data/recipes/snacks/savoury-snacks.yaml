- id: geroestete-kichererbsen
  title: Geröstete Kichererbsen
  servings: 4
  durationMinutes: 55
  mealSlots: [snack]
  tags: [middleEastern]
  ingredients:
    - 480 g gekochte Kichererbsen
    - 2 EL Olivenöl
    - 1 TL Paprikapulver
    - 1 TL gemahlener Kreuzkümmel
    - 1/4 TL Salz
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Kichererbsen abspülen, abtropfen lassen und in einem Küchentuch ganz trocken reiben. Lose Häutchen aussortieren.
    - Die Kichererbsen auf einem Blech im Olivenöl wenden und 30 Minuten rösten, dabei zweimal am Blech rütteln.
    - Erst jetzt das Paprikapulver, den Kreuzkümmel und das Salz untermischen, damit die Gewürze nicht verbrennen. Weitere 5 bis 8 Minuten rösten, bis die Kichererbsen beim Rütteln klappern.
    - Offen auf dem Blech 10 Minuten abkühlen lassen und am selben Tag knabbern.
- id: gruenkohlchips
  title: Grünkohlchips
  servings: 3
  durationMinutes: 45
  mealSlots: [snack]
  tags: []
  ingredients:
    - 200 g Grünkohl
    - 2 EL Olivenöl
    - 1/4 TL Salz
    - 1/2 TL Paprikapulver
  steps:
    - Den Backofen auf 140 °C Ober-/Unterhitze vorheizen. Den Grünkohl waschen, von den Rippen streifen, in handtellergroße Stücke zupfen und restlos trocken schleudern.
    - Das Olivenöl mit dem Salz und dem Paprikapulver verrühren und mit den Händen in die Blätter massieren, bis alle glänzen.
    - Die Blätter locker auf zwei Bleche verteilen und 22 bis 28 Minuten backen. Nach der Hälfte der Zeit die Bleche tauschen und dabei den Dampf entweichen lassen.
    - Den Grünkohl herausnehmen, sobald er raschelt, aber noch grün ist, denn gebräunt schmeckt er bitter.
- id: popcorn-mit-raeucherpaprika
  title: Popcorn mit Räucherpaprika
  servings: 3
  durationMinutes: 10
  mealSlots: [snack]
  tags: [american]
  ingredients:
    - 1/4 TL Salz
    - 1 TL geräuchertes Paprikapulver
    - 2 EL Rapsöl
    - 75 g Popcornmais
  steps:
    - Das Salz mit dem Paprikapulver im Mörser staubfein reiben, so haftet es später besser.
    - Das Rapsöl mit drei Körnern Popcornmais in einem großen Topf zugedeckt bei mittlerer bis starker Hitze heiß werden lassen. Sobald sie platzen, den übrigen Mais zugeben und den Deckel wieder auflegen.
    - Den Topf 3 bis 4 Minuten immer wieder rütteln und vom Herd nehmen, wenn es nur noch alle 2 Sekunden knallt.
    - Das Popcorn sofort in eine große Schüssel schütten und mit dem Würzsalz durchschwenken. Harte Körner aussortieren.
- id: kartoffelchips-aus-dem-ofen
  title: Kartoffelchips aus dem Ofen
  servings: 2
  durationMinutes: 55
  mealSlots: [snack]
  tags: []
  ingredients:
    - 250 g festkochende Kartoffeln
    - 4 TL Rapsöl
    - 1/4 TL Salz
    - 1/2 TL Paprikapulver
  steps:
    - Die Kartoffeln schälen und in gleichmäßige, knapp 2 mm dünne Scheiben hobeln. Diese 10 Minuten kalt wässern und den Backofen auf 190 °C Ober-/Unterhitze vorheizen.
    - Die Scheiben zwischen zwei Tüchern gründlich trocknen, im Rapsöl wenden und ohne Überlappung auf zwei Bleche mit Backpapier legen.
    - Die Bleche nacheinander je 14 bis 18 Minuten backen. In den letzten Minuten dabeibleiben und jede Scheibe herausnehmen, sobald sie goldgelb und starr ist.
    - Das Salz mit dem Paprikapulver mischen, darüberstreuen und die Chips auf einem Gitter knusprig werden lassen.
- id: polentasticks-mit-thymian
  title: Polentasticks mit Thymian
  servings: 4
  durationMinutes: 60
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 500 ml Wasser
    - 1/2 TL Salz
    - 150 g Maisgrieß
    - 6 Zweige Thymian
    - 1 Prise Pfeffer
    - 2 EL Olivenöl
  steps:
    - Das Wasser mit dem Salz aufkochen, 135 g feinen Maisgrieß einrieseln lassen und bei kleiner Hitze 6 Minuten rühren, bis sich die Masse vom Topfboden löst. Die Blättchen vom Thymian und den Pfeffer zugeben.
    - Die Masse auf einem kalten Blech mit Backpapier gut 1 cm dick verstreichen, kurz ausdampfen lassen und 20 Minuten kühlen, bis sie schnittfest ist. Den Backofen auf 230 °C Ober-/Unterhitze vorheizen.
    - Die Platte in fingerbreite Stäbchen schneiden, diese mit dem Olivenöl bepinseln und im übrigen Maisgrieß wenden.
    - Die Sticks mit Abstand auf dem Blech 22 bis 25 Minuten backen und einmal wenden, bis die Kanten goldbraun sind.
- id: leinsamencracker
  title: Leinsamencracker
  servings: 6
  durationMinutes: 120
  mealSlots: [snack]
  tags: []
  ingredients:
    - 90 g Leinsamen
    - 50 g Sonnenblumenkerne
    - 50 g Buchweizenmehl
    - 1 TL getrockneter Rosmarin
    - 1/2 TL Salz
    - 190 ml Wasser
    - 1 EL Olivenöl
  steps:
    - Die Hälfte der Leinsamen im Mixer schroten. Mit den ganzen Samen, den Sonnenblumenkernen, dem Buchweizenmehl, dem Rosmarin und dem Salz mischen.
    - Das kochende Wasser und das Olivenöl einrühren und alles 20 Minuten quellen lassen, bis es zäh zusammenhält. Den Backofen auf 160 °C Ober-/Unterhitze vorheizen.
    - Die Masse auf einem Blech mit Backpapier 2 bis 3 mm dünn ausstreichen und 15 Minuten vorbacken. Mit einem Messer in 30 Rechtecke teilen.
    - Weitere 40 bis 45 Minuten backen, bis auch die Stücke in der Mitte hart und trocken sind. Auf einem Gitter 30 Minuten auskühlen lassen und auseinanderbrechen.
- id: wuerzige-kuerbiskerne
  title: Würzige Kürbiskerne
  servings: 4
  durationMinutes: 20
  mealSlots: [snack]
  tags: [spicy]
  ingredients:
    - 1 TL Rapsöl
    - 2 TL Ahornsirup
    - 1/2 TL Paprikapulver
    - 1/2 TL gemahlener Kreuzkümmel
    - 1 Prise Cayennepfeffer
    - 1/4 TL Salz
    - 100 g Kürbiskerne
  steps:
    - In einer Tasse das Rapsöl mit Ahornsirup, Paprikapulver, Kreuzkümmel, Cayennepfeffer und Salz verrühren.
    - Die Kürbiskerne in einer trockenen Pfanne bei mittlerer Hitze 4 bis 5 Minuten rösten, bis sie knistern und rund werden.
    - Die Pfanne vom Herd nehmen, die Würzpaste zugeben und 30 Sekunden rühren, bis sie an den Kernen antrocknet. Auf Backpapier ausbreiten und 10 Minuten abkühlen lassen.
- id: rosmarinmandeln
  title: Rosmarinmandeln
  servings: 6
  durationMinutes: 35
  mealSlots: [snack]
  tags: [mediterranean]
  ingredients:
    - 2 Zweige Rosmarin
    - 1/2 TL Salz
    - 1 EL Wasser
    - 200 g Mandeln
    - 2 TL Olivenöl
  steps:
    - Den Backofen auf 170 °C Ober-/Unterhitze vorheizen. Die Nadeln vom Rosmarin streifen und sehr fein hacken.
    - Das Salz im heißen Wasser auflösen und die Mandeln darin wenden. Dann das Olivenöl und den Rosmarin untermischen.
    - Die Mandeln auf einem Blech 14 bis 16 Minuten rösten und einmal wenden, bis eine durchgeschnittene Mandel innen hell goldbraun ist.
    - Auf dem Blech 15 Minuten abkühlen lassen, erst dabei werden sie knackig.
- id: curry-cashews
  title: Curry-Cashews
  servings: 6
  durationMinutes: 25
  mealSlots: [snack]
  tags: [indian]
  ingredients:
    - 1 TL Koriandersamen
    - 1/2 TL Kreuzkümmel
    - 1/4 TL Bockshornklee
    - 1/2 TL Kurkuma
    - 1 Prise Cayennepfeffer
    - 1/3 TL Salz
    - 2 TL Rapsöl
    - 200 g Cashewkerne
    - 2 TL Ahornsirup
  steps:
    - Für die Gewürzmischung die Koriandersamen mit Kreuzkümmel, Bockshornklee, Kurkuma, Cayennepfeffer und Salz zu feinem Pulver mörsern.
    - Das Rapsöl in einer großen Pfanne erwärmen und die Cashewkerne bei knapp mittlerer Hitze 6 bis 7 Minuten unter ständigem Rühren goldgelb rösten.
    - Den Ahornsirup darüberträufeln, die Gewürze einstreuen und 1 Minute weiterrühren, bis alle Kerne gelb überzogen sind.
    - Die Kerne auf einem Teller ausbreiten und 10 Minuten trocknen lassen.
- id: heisse-maroni
  title: Heiße Maroni
  servings: 4
  durationMinutes: 60
  mealSlots: [snack]
  tags: [german]
  ingredients:
    - 500 g ungeschälte Maronen
  steps:
    - Die Schale der Maronen auf der gewölbten Seite kreuzweise einschneiden, damit sie in der Hitze nicht platzen. Früchte mit Wurmlöchern aussortieren und die übrigen 20 Minuten lauwarm wässern.
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Die Maronen tropfnass mit dem Schnitt nach oben auf ein Blech legen.
    - Etwa 20 bis 25 Minuten rösten, bis sich die Schalen weit aufbiegen und das Innere goldgelb und weich ist.
    - Die Maronen 5 Minuten in ein feuchtes Tuch wickeln und noch heiß schälen, dann löst sich auch die pelzige Haut.
- id: tostones
  title: Tostones
  servings: 4
  durationMinutes: 25
  mealSlots: [snack]
  tags: [latinAmerican]
  ingredients:
    - 2 grüne Kochbananen
    - 4 EL Rapsöl
    - 1/4 TL Salz
    - 1/2 Limette
  steps:
    - Von den Kochbananen die Enden abschneiden, die Schale dreimal längs einritzen und abhebeln. Die Früchte in 2 cm dicke Stücke schneiden.
    - Das Rapsöl in einer Pfanne erhitzen und die Stücke bei mittlerer Hitze 4 bis 5 Minuten je Seite braten, bis sie gelb sind und eine Gabel leicht hineingleitet.
    - Jedes Stück noch heiß zwischen Backpapier mit einem Glasboden 5 mm flach drücken.
    - Die Taler bei stärkerer Hitze portionsweise nochmals 2 Minuten je Seite knusprig braten. Mit dem Salz bestreuen und die Limette darüber ausdrücken.
- id: pastinakenpommes
  title: Pastinakenpommes
  servings: 3
  durationMinutes: 40
  mealSlots: [snack]
  tags: []
  ingredients:
    - 500 g Pastinaken
    - 1 EL Kartoffelstärke
    - 2 EL Rapsöl
    - 1/2 TL getrockneter Thymian
    - 1/3 TL Salz
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Die Pastinaken schälen und in 1 cm dicke Stifte schneiden, dabei holzige Kerne entfernen.
    - Die Stifte erst mit der Kartoffelstärke durchschütteln, dann mit dem Rapsöl und dem Thymian mischen.
    - So auf ein Blech mit Backpapier legen, dass sie sich nicht berühren, und 25 bis 28 Minuten backen. Nach 15 Minuten wenden.
    - Herausnehmen, wenn die Spitzen braun und die Stifte innen weich sind, und erst dann mit dem Salz bestreuen.
- id: onigiri-mit-gurke-und-ingwer
  title: Onigiri mit Gurke und Ingwer
  servings: 4
  durationMinutes: 50
  mealSlots: [snack]
  tags: [asian]
  ingredients:
    - 220 g Sushireis
    - 290 ml Wasser
    - 120 g Gurke
    - 1/2 TL Salz
    - 10 g Ingwer
    - 1 EL Reisessig
    - 1 TL Zucker
    - 1 Blatt Nori
  steps:
    - Den Reis waschen, bis nichts Trübes mehr abläuft. Mit dem abgemessenen Wasser aufkochen, zugedeckt bei kleinster Hitze 12 Minuten garen und neben dem Herd 10 Minuten nachquellen lassen.
    - Inzwischen die Gurke entkernen, sehr klein würfeln und mit der Hälfte des Salzes 10 Minuten ziehen lassen. Ausdrücken und mit dem geschälten, fein gehackten Ingwer, dem Reisessig und dem Zucker mischen.
    - Den Reis handwarm abkühlen lassen und in 8 Portionen teilen. Die Hände anfeuchten und jedes Mal mit etwas vom übrigen Salz einreiben.
    - In jede Portion eine Mulde drücken, 1 TL abgetropfte Füllung hineingeben, verschließen und zu einem Dreieck pressen.
    - Das Nori in 8 Streifen schneiden und erst kurz vor dem Essen um die Unterkanten legen.
- id: reispapierchips-mit-nori
  title: Reispapierchips mit Nori
  servings: 3
  durationMinutes: 30
  mealSlots: [snack]
  tags: [asian]
  ingredients:
    - 6 Blätter Reispapier
    - 3 Blätter Nori
    - 4 TL Rapsöl
    - 1 Prise Salz
    - 1 Prise Chiliflocken
  steps:
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen und ein Blech mit Backpapier belegen.
    - Das Reispapier mit nassen Händen nur leicht befeuchten. Je ein Blatt Nori zwischen zwei Blätter legen und glatt streichen, bis die Lagen aneinanderhaften.
    - Beide Seiten mit dem Rapsöl bepinseln, die Platten mit einer Schere in Dreiecke schneiden und auf dem Blech mit Salz und Chiliflocken bestreuen.
    - Die Stücke 10 bis 13 Minuten backen, bis sie sich wellen, Bläschen zeigen und nicht mehr biegsam sind. Vor dem Essen 5 Minuten abkühlen lassen.
- id: hirsebaellchen-mit-kraeutern
  title: Hirsebällchen mit Kräutern
  servings: 4
  durationMinutes: 60
  mealSlots: [snack]
  tags: []
  ingredients:
    - 130 g Hirse
    - 1 Karotte
    - 340 ml Wasser
    - 1/2 TL Salz
    - 1/2 Bund Petersilie
    - 1/2 Bund Schnittlauch
    - 2 EL Kartoffelstärke
    - 1/2 TL Zitronenschale
    - 1 Prise Muskatnuss
    - 2 EL Olivenöl
  steps:
    - Die Hirse heiß abspülen, die Karotte schälen und fein raspeln. Beides mit dem Wasser und dem Salz zugedeckt 15 Minuten leise köcheln lassen, bis die Körner weich und klebrig sind.
    - Die Masse ausgebreitet 10 Minuten abkühlen lassen und den Backofen auf 210 °C Ober-/Unterhitze vorheizen.
    - Die Petersilie und den Schnittlauch fein schneiden und mit der Kartoffelstärke, der Zitronenschale und der Muskatnuss kräftig unterkneten.
    - Mit nassen Händen 20 feste Bällchen formen, auf ein Blech mit Backpapier setzen und rundum mit dem Olivenöl bepinseln.
    - Etwa 20 Minuten backen und nach 12 Minuten vorsichtig wenden, bis sich eine goldgelbe Kruste gebildet hat.
- id: zwiebel-bhajis
  title: Zwiebel-Bhajis
  servings: 4
  durationMinutes: 35
  mealSlots: [snack]
  tags: [indian, spicy]
  ingredients:
    - 3 Zwiebeln
    - 1/2 TL Salz
    - 1 grüne Chilischote
    - 4 Zweige Koriander
    - 90 g Kichererbsenmehl
    - 20 g Reismehl
    - 1 TL Kreuzkümmel
    - 1/2 TL Kurkuma
    - 50 ml Wasser
    - 60 ml Rapsöl
  steps:
    - Die Zwiebeln schälen, in feine Halbringe schneiden, mit dem Salz durchkneten und 10 Minuten Saft ziehen lassen.
    - Die Chilischote und den Koriander hacken und mit dem Kichererbsenmehl, dem Reismehl, dem Kreuzkümmel und der Kurkuma untermischen. Das Wasser löffelweise zugeben, bis eine dicke Masse an den Zwiebeln haftet.
    - Die Hälfte des Rapsöls in einer Pfanne erhitzen. Mit zwei Gabeln 6 lockere Häufchen hineinsetzen, 1 cm flach drücken und bei mittlerer Hitze 4 Minuten je Seite braten, bis sie tiefgolden und innen nicht mehr feucht sind.
    - Im übrigen Öl 6 weitere Bhajis braten. Auf einem Gitter abtropfen lassen und heiß servieren.
- id: samosas-aus-dem-ofen
  title: Samosas aus dem Ofen
  servings: 6
  durationMinutes: 95
  mealSlots: [snack]
  tags: [indian]
  ingredients:
    - 200 g Weizenmehl
    - 3/4 TL Salz
    - 60 ml Rapsöl
    - 85 ml Wasser
    - 400 g Kartoffeln
    - 80 g Erbsen
    - 15 g Ingwer
    - 1 TL Kreuzkümmel
    - 2 TL Garam Masala
    - 1 EL Zitronensaft
  steps:
    - Das Mehl mit 1/4 TL Salz und 35 ml Rapsöl zwischen den Fingern verreiben. Mit dem Wasser zu einem festen Teig kneten und zugedeckt 30 Minuten ruhen lassen.
    - Die Kartoffeln schälen, würfeln und 12 Minuten kochen. Die Erbsen in den letzten 3 Minuten mitgaren, dann abgießen.
    - Den geschälten Ingwer reiben und mit dem Kreuzkümmel in 10 ml Öl 1 Minute anbraten. Das Gemüse, das Garam Masala, den Zitronensaft und das übrige Salz zugeben, grob zerdrücken und abkühlen lassen.
    - Den Teig zu 6 dünnen Kreisen von 18 cm ausrollen und diese halbieren. Die Ränder anfeuchten, jede Hälfte zu einer Tüte drehen, füllen und fest zudrücken.
    - Die Samosas mit dem restlichen Öl bestreichen und im vorgeheizten Backofen bei 200 °C Ober-/Unterhitze 28 bis 30 Minuten backen. Einmal wenden, damit beide Seiten goldbraun werden.
- id: mini-fruehlingsrollen
  title: Mini-Frühlingsrollen
  servings: 4
  durationMinutes: 55
  mealSlots: [snack]
  tags: [asian]
  ingredients:
    - 30 g Glasnudeln
    - 200 g Spitzkohl
    - 1 Karotte
    - 2 Frühlingszwiebeln
    - 10 g Ingwer
    - 3 EL Rapsöl
    - 1 EL Sojasauce
    - 1 TL Sesamöl
    - 125 g Filoteig
  steps:
    - Die Glasnudeln kochend heiß übergießen, nach 5 Minuten abgießen und kurz schneiden. Den Spitzkohl, die geschälte Karotte und die Frühlingszwiebeln in feine Streifen schneiden, den Ingwer reiben.
    - Das Gemüse mit dem Ingwer in 1 EL Rapsöl bei starker Hitze 4 Minuten braten. Die Glasnudeln, die Sojasauce und das Sesamöl untermischen und die Füllung ausgebreitet abkühlen lassen.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Den Filoteig in 16 Quadrate von etwa 15 cm schneiden und unter ein feuchtes Tuch legen.
    - Jedes Quadrat dünn mit Rapsöl bestreichen, 1 EL Füllung auf eine Ecke setzen, die Seiten einschlagen und straff aufrollen.
    - Die Röllchen mit der Naht nach unten auf ein Blech legen, mit dem restlichen Öl bepinseln und in 16 bis 18 Minuten goldbraun und knusprig backen.
- id: bruschetta
  title: Bruschetta
  servings: 4
  durationMinutes: 20
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 400 g Tomaten
    - 1/4 TL Salz
    - 4 Zweige Basilikum
    - 3 EL Olivenöl
    - 1 Prise Pfeffer
    - 200 g Ciabatta
    - 1 Knoblauchzehe
  steps:
    - Die Tomaten klein würfeln, mit dem Salz mischen und 10 Minuten in einem Sieb abtropfen lassen. Dann mit dem zerzupften Basilikum, 2 EL Olivenöl und dem Pfeffer vermengen.
    - Das Ciabatta in 8 Scheiben schneiden und in einer heißen Grillpfanne 2 Minuten je Seite rösten, bis sich dunkle Streifen zeigen.
    - Die heißen Scheiben mit der halbierten Knoblauchzehe abreiben und mit dem übrigen Öl beträufeln. Die Tomaten erst unmittelbar vor dem Essen daraufhäufen.
- id: grissini
  title: Grissini
  servings: 6
  durationMinutes: 60
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 10 g Hefe
    - 115 ml Wasser
    - 200 g Weizenmehl Type 550
    - 2 EL Olivenöl
    - 1/2 TL Salz
    - 20 g Hartweizengrieß
  steps:
    - Die Hefe im lauwarmen Wasser auflösen und mit dem Mehl, dem Olivenöl und dem Salz 6 Minuten glatt kneten.
    - Den Teig auf dem Grieß zu einem Rechteck von 10 × 18 cm drücken, einmal wenden und zugedeckt an einem warmen Ort 25 Minuten gehen lassen. Den Backofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Den Teig in 18 schmale Streifen schneiden. Jeden an den Enden fassen, behutsam auf Blechbreite ziehen und auf ein Blech mit Backpapier legen.
    - Die Grissini 16 bis 18 Minuten backen, bis sie goldgelb sind und glatt durchbrechen. Auf einem Gitter abkühlen lassen.
- id: kaesegebaeck-mit-kuemmel
  title: Käsegebäck mit Kümmel
  servings: 8
  durationMinutes: 60
  mealSlots: [snack]
  tags: [german]
  ingredients:
    - 90 g Bergkäse
    - 1 Ei
    - 150 g Weizenmehl
    - 70 g Butter
    - 1/2 TL Paprikapulver
    - 1 Prise Salz
    - 2 EL Wasser
    - 2 TL Kümmel
  steps:
    - Den Bergkäse fein reiben und das Ei trennen. Das Mehl mit der kalten Butter zerkrümeln und mit 70 g Käse, dem Eigelb, dem Paprikapulver, dem Salz und dem kalten Wasser rasch verkneten.
    - Den Teig zwischen Backpapier 4 mm dick ausrollen und so 20 Minuten kalt stellen. Den Backofen auf 190 °C Ober-/Unterhitze vorheizen.
    - Die Platte mit verquirltem Eiweiß bestreichen, mit dem Kümmel und dem übrigen Käse bestreuen und in etwa 40 Rauten schneiden.
    - Die Rauten mit etwas Abstand auf einem Blech 12 bis 14 Minuten goldgelb backen. Nicht dunkler werden lassen, sonst schmeckt der Käse bitter, und auf dem Blech 10 Minuten abkühlen lassen.
- id: pizzaschnecken
  title: Pizzaschnecken
  servings: 6
  durationMinutes: 45
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 125 g Magerquark
    - 3 EL Olivenöl
    - 75 ml Wasser
    - 1/3 TL Salz
    - 215 g Weizenmehl
    - 2 TL Backpulver
    - 60 g Tomatenmark
    - 2 TL Oregano
    - 1 Knoblauchzehe
    - 1/2 rote Paprika
    - 90 g Gouda
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Den Quark mit dem Olivenöl, 45 ml Wasser und dem Salz verrühren und mit 200 g Mehl und dem Backpulver kurz zu einem glatten Teig kneten.
    - Das Tomatenmark mit dem übrigen Wasser, dem Oregano und dem gepressten Knoblauch verrühren. Die Paprika sehr klein würfeln und den Gouda reiben.
    - Den Teig auf dem restlichen Mehl auf 25 × 36 cm ausrollen, mit der Tomatenmischung bestreichen und mit Paprika und Käse bestreuen.
    - Von der langen Seite her straff aufrollen, mit einem Sägemesser in 18 Scheiben schneiden und diese flach auf ein Blech mit Backpapier legen.
    - Die Schnecken 18 bis 20 Minuten backen, bis der Teig goldbraun ist und der Käse Blasen wirft.
- id: sigara-boeregi
  title: Sigara Böreği
  servings: 4
  durationMinutes: 35
  mealSlots: [snack]
  tags: [middleEastern]
  ingredients:
    - 120 g Feta
    - 60 g Magerquark
    - 1/2 Bund Petersilie
    - 1 Prise Pfeffer
    - 150 g Yufkateig
    - 2 EL Wasser
    - 3 EL Sonnenblumenöl
  steps:
    - Den Feta fein zerdrücken und mit dem Quark, der gehackten Petersilie und dem Pfeffer mischen.
    - Den Yufkateig in 12 lange Dreiecke schneiden. Auf jede breite Seite einen fingerdicken Streifen Füllung legen, die Ecken darüberklappen und zur Spitze hin eng aufrollen.
    - Die Spitzen in das Wasser tauchen und andrücken, damit die Röllchen geschlossen bleiben.
    - Die Röllchen im Sonnenblumenöl bei mittlerer Hitze 6 bis 7 Minuten braten und mehrmals drehen, bis sie rundum goldbraun sind. Kurz auf Küchenpapier legen und warm essen.
- id: laugenkonfekt
  title: Laugenkonfekt
  servings: 6
  durationMinutes: 105
  mealSlots: [snack]
  tags: [german]
  ingredients:
    - 12 g Hefe
    - 230 ml Wasser
    - 300 g Weizenmehl Type 550
    - 1 EL Rapsöl
    - 1 TL Zucker
    - 1/2 TL Salz
    - 1 TL Natron
    - 1 EL Sesam
    - 1/4 TL Flockensalz
  steps:
    - Die Hefe in 170 ml lauwarmem Wasser auflösen. Mit dem Mehl, dem Rapsöl, dem Zucker und dem feinen Salz 8 Minuten zu einem festen Teig kneten und zugedeckt 45 Minuten gehen lassen.
    - Aus dem Teig drei daumendicke Stränge rollen und jeden in 10 Stücke schneiden. Auf einem Blech mit Backpapier offen 20 Minuten ruhen lassen, bis sich eine leichte Haut bildet.
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Das übrige Wasser in einem kleinen Topf aufkochen, das Natron vorsichtig einstreuen und 1 Minute sprudeln lassen.
    - Die Stücke zweimal rundum mit der heißen Lauge bepinseln, oben einschneiden und mit dem Sesam und dem Flockensalz bestreuen.
    - Das Laugenkonfekt in 13 bis 15 Minuten kastanienbraun backen und auf einem Gitter ausdampfen lassen.
- id: gougeres
  title: Gougères
  servings: 6
  durationMinutes: 50
  mealSlots: [snack]
  tags: [french]
  ingredients:
    - 125 ml Wasser
    - 40 g Butter
    - 1 Prise Salz
    - 75 g Weizenmehl
    - 2 Eier
    - 70 g Gruyère
    - 1 Prise Muskatnuss
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Das Wasser mit der Butter und dem Salz aufkochen und das Mehl auf einmal hineinschütten.
    - Bei mittlerer Hitze 2 Minuten kräftig rühren, bis sich der Teig zu einer Kugel ballt und ein weißer Belag den Topfboden überzieht. In einer Schüssel 5 Minuten abkühlen lassen.
    - Die Eier einzeln unterschlagen, bis der Teig glänzt und in Spitzen vom Löffel hängt. Den Gruyère fein reiben und drei Viertel davon mit der Muskatnuss einrühren.
    - Auf ein Blech mit Backpapier 24 walnussgroße Tupfen spritzen und mit dem übrigen Käse bestreuen.
    - Die Gougères 22 bis 25 Minuten backen, bis sie goldbraun und ganz leicht sind. Die Tür in den ersten 20 Minuten geschlossen halten, sonst fallen sie zusammen.
- id: parmesanchips
  title: Parmesanchips
  servings: 3
  durationMinutes: 20
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 90 g Parmesan
    - 2 Zweige Thymian
    - 1 Prise Pfeffer
  steps:
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen. Den Parmesan mittelfein reiben und mit den Blättchen vom Thymian und dem Pfeffer mischen.
    - Mit reichlich Abstand 12 Häufchen auf ein Blech mit Backpapier setzen und zu dünnen Kreisen ausbreiten.
    - Die Kreise 5 bis 7 Minuten backen, bis der Käse löchrig geschmolzen und hellgolden ist. Nach 5 Minuten sind sie fest und lassen sich vom Papier heben.
- id: zucchinisticks-in-knusperpanade
  title: Zucchinisticks in Knusperpanade
  servings: 4
  durationMinutes: 40
  mealSlots: [snack]
  tags: []
  ingredients:
    - 450 g Zucchini
    - 30 g Weizenmehl
    - 2 Eier
    - 1/4 TL Salz
    - 40 g Parmesan
    - 80 g Panko
    - 1 TL Oregano
    - 1 EL Olivenöl
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Zucchini in fingergroße Stifte schneiden, trocken tupfen und im Mehl schwenken.
    - Die Eier mit dem Salz verquirlen. Den Parmesan fein reiben und in einem zweiten Teller mit dem Panko, dem Oregano und dem Olivenöl verreiben.
    - Die Stifte durch das Ei ziehen, in die Brösel drücken und mit Abstand auf ein Blech mit Backpapier legen.
    - Etwa 20 Minuten backen und nach 12 Minuten wenden. Servieren, sobald die Panade goldbraun ist, denn beim Stehen weicht sie auf.
- id: wuerstchen-im-schlafrock
  title: Würstchen im Schlafrock
  servings: 8
  durationMinutes: 35
  mealSlots: [snack]
  tags: [german]
  ingredients:
    - 275 g Blätterteig
    - 1 EL Senf
    - 4 Wiener Würstchen
    - 1 Ei
    - 2 TL Sesam
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Den Blätterteig entrollen, quer in 4 Streifen schneiden und dünn mit dem Senf bestreichen, dabei je einen langen Rand frei lassen.
    - Die freien Ränder mit verquirltem Ei bepinseln. Die Würstchen abtrocknen, einzeln einrollen und die Nähte gut andrücken.
    - Jede Rolle in 4 Stücke schneiden und mit der Naht nach unten auf ein Blech mit Backpapier setzen. Mit dem übrigen Ei bestreichen und mit dem Sesam bestreuen.
    - Die Happen 18 bis 20 Minuten backen, bis der Teig blättrig aufgegangen und goldbraun ist.
- id: schinkenkroketten
  title: Schinkenkroketten
  servings: 6
  durationMinutes: 230
  mealSlots: [snack]
  tags: [mediterranean]
  ingredients:
    - 1 Schalotte
    - 80 g Serranoschinken
    - 75 ml Olivenöl
    - 60 g Weizenmehl
    - 400 ml fettarme Milch
    - 1 Prise Muskatnuss
    - 1 Ei
    - 70 g Semmelbrösel
  steps:
    - Die Schalotte schälen und wie den Schinken sehr fein würfeln. Die Schalotte in 35 ml Olivenöl 3 Minuten glasig dünsten, dann den Schinken und das Mehl 2 Minuten mit anschwitzen.
    - Die Milch nach und nach einrühren und bei kleiner Hitze 10 Minuten unter Rühren kochen, bis sich die Masse vom Topf löst. Mit der Muskatnuss würzen.
    - Die Masse in eine flache Schale streichen, Folie direkt auflegen und 3 Stunden im Kühlschrank fest werden lassen.
    - Daraus 18 kleine Rollen formen. Diese zuerst dünn in Semmelbröseln, dann im verquirlten Ei und nochmals in den Bröseln wenden, bis keine Lücke bleibt.
    - Die Kroketten in einer kleinen Pfanne im übrigen, gut heißen Olivenöl in zwei Portionen je 3 bis 4 Minuten rundum goldbraun braten und auf Küchenpapier abtropfen lassen.
- id: thailaendische-fischkuechlein
  title: Thailändische Fischküchlein
  servings: 4
  durationMinutes: 35
  mealSlots: [snack]
  tags: [asian, spicy]
  ingredients:
    - 60 g grüne Bohnen
    - 3 Kaffirlimettenblätter
    - 350 g Seelachsfilet
    - 20 g rote Currypaste
    - 1 Eiweiß
    - 2 EL Tapiokastärke
    - 1 TL Fischsauce
    - 1 TL Zucker
    - 3 EL Rapsöl
    - 1 Limette
  steps:
    - Die Bohnen putzen, 10 Minuten kochen, abschrecken und in dünne Scheibchen schneiden. Die Kaffirlimettenblätter ohne Mittelrippe in haarfeine Streifen schneiden.
    - Das gut gekühlte Seelachsfilet trocken tupfen, würfeln und mit Currypaste, Eiweiß, Tapiokastärke, Fischsauce und Zucker 1 Minute mixen, bis eine klebrige Masse entsteht.
    - Die Bohnen und die Blattstreifen untermengen und mit nassen Händen 12 Taler von 1 cm Dicke formen.
    - Die Taler im Rapsöl bei mittlerer Hitze 3 Minuten je Seite braten, bis sie gebräunt, federnd fest und innen nicht mehr glasig sind. Mit der in Spalten geschnittenen Limette servieren.
- id: mini-buletten-am-spiess
  title: Mini-Buletten am Spieß
  servings: 4
  durationMinutes: 30
  mealSlots: [snack]
  tags: [german]
  ingredients:
    - 25 g Hirseflocken
    - 3 EL Wasser
    - 1/2 Bund Schnittlauch
    - 300 g Rinderhackfleisch
    - 1 TL Majoran
    - 1/2 TL Paprikapulver
    - 1/2 TL Salz
    - 1 Prise Pfeffer
    - 1 EL Rapsöl
    - 150 g Gurke
    - 8 Kirschtomaten
  steps:
    - Die Hirseflocken 5 Minuten im Wasser einweichen und den Schnittlauch in feine Röllchen schneiden.
    - Beides mit dem Hackfleisch, Majoran, Paprikapulver, Salz und Pfeffer 2 Minuten kneten, bis die Masse bindet. Daraus 16 kleine, leicht abgeflachte Kugeln formen.
    - Die Kugeln im Rapsöl bei mittlerer Hitze 4 bis 5 Minuten je Seite braten, bis sie kräftig gebräunt und bis in die Mitte durchgegart sind.
    - Die Gurke in 8 dicke Stücke schneiden. Auf jeden von 8 Spießen zwei Buletten mit einem Stück Gurke und einer Kirschtomate stecken.
- id: taralli-mit-fenchelsamen
  title: Taralli mit Fenchelsamen
  servings: 8
  durationMinutes: 120
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 2 TL Fenchelsamen
    - 250 g Weizenmehl
    - 3/4 TL Salz
    - 60 ml Olivenöl
    - 95 ml Weißwein
  steps:
    - Die Fenchelsamen im Mörser leicht andrücken. Mit dem Mehl, dem Salz, dem Olivenöl und dem Weißwein 10 Minuten zu einem festen, glatten Teig kneten und zugedeckt 20 Minuten ruhen lassen.
    - Den Teig in 40 Stückchen teilen, jedes bleistiftdick und 10 cm lang rollen und die Enden überkreuzt zu einem Ring zusammendrücken.
    - Die Ringe portionsweise in einem weiten Topf 1 bis 2 Minuten in siedendem Wasser brühen. Sobald sie aufsteigen, herausheben und auf einem Tuch 15 Minuten trocknen lassen.
    - Die Taralli auf einem Blech im vorgeheizten Backofen bei 190 °C Ober-/Unterhitze 30 bis 35 Minuten hellbraun backen. Ganz auskühlen lassen, damit sie mürbe brechen.
- id: blumenkohl-nuggets
  title: Blumenkohl-Nuggets
  servings: 4
  durationMinutes: 45
  mealSlots: [snack]
  tags: [american]
  ingredients:
    - 500 g Blumenkohl
    - 70 g Weizenmehl
    - 130 ml Haferdrink
    - 1 TL geräuchertes Paprikapulver
    - 1/2 TL Knoblauchpulver
    - 1/3 TL Salz
    - 80 g Panko
    - 2 EL Rapsöl
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Den Blumenkohl in mundgerechte Röschen teilen, waschen und gut abtrocknen.
    - Das Mehl mit Haferdrink, Paprikapulver, Knoblauchpulver und Salz zu einem dickflüssigen Teig rühren und alle Röschen darin wenden.
    - Das Panko mit dem Rapsöl mischen. Die Röschen einzeln mit einer Gabel aus dem Teig heben, in den Bröseln wälzen und auf ein Blech mit Backpapier setzen.
    - Etwa 25 Minuten backen und zwischendurch einmal wenden, bis die Hülle knusprig ist und sich die Stiele leicht einstechen lassen.
- id: crostini-mit-gefluegelleber
  title: Crostini mit Geflügelleber
  servings: 4
  durationMinutes: 35
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 200 g Hähnchenleber
    - 1 kleine Zwiebel
    - 2 EL Olivenöl
    - 4 Blätter Salbei
    - 50 ml Marsala
    - 60 ml Wasser
    - 2 TL Kapern
    - 1 Sardellenfilet
    - 1 Prise Pfeffer
    - 160 g Baguette
  steps:
    - Die Leber von Sehnen befreien, trocken tupfen und grob zerteilen. Die Zwiebel schälen, fein würfeln und im Olivenöl 5 Minuten weich dünsten.
    - Die Leber und den Salbei zugeben und bei stärkerer Hitze 3 Minuten anbraten. Mit dem Marsala ablöschen und ihn fast ganz verkochen lassen.
    - Das Wasser angießen und alles bei kleiner Hitze 10 Minuten schmoren, bis die Leber innen nicht mehr rosa ist.
    - Den Pfanneninhalt mit den abgespülten Kapern, dem Sardellenfilet und dem Pfeffer zu einer groben, streichfähigen Paste hacken.
    - Das Baguette in 12 Scheiben schneiden, in einer trockenen Pfanne 2 Minuten je Seite rösten und mit der warmen Paste bestreichen.
- id: focaccia-wuerfel-mit-oliven
  title: Focaccia-Würfel mit Oliven
  servings: 8
  durationMinutes: 170
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 8 g Hefe
    - 270 ml Wasser
    - 350 g Weizenmehl Type 550
    - 3/4 TL Salz
    - 4 EL Olivenöl
    - 70 g schwarze Oliven
    - 2 Zweige Rosmarin
  steps:
    - Die Hefe im lauwarmen Wasser auflösen und mit dem Mehl, dem Salz und 1 EL Olivenöl zu einem klebrigen Teig verrühren. Zugedeckt 80 Minuten gehen lassen und zwischendurch zweimal mit nassen Händen dehnen und falten.
    - Eine Form von 20 × 30 cm mit 1 EL Olivenöl ausstreichen. Den Teig darin bis in die Ecken ziehen und weitere 40 Minuten gehen lassen.
    - Den Backofen auf 230 °C Ober-/Unterhitze vorheizen. Das übrige Öl auf den Teig gießen, mit den Fingern tiefe Mulden eindrücken und die entsteinten Oliven sowie die Nadeln vom Rosmarin hineinstecken.
    - Die Focaccia im unteren Drittel in 20 bis 22 Minuten goldbraun backen. Auf einem Gitter 15 Minuten abkühlen lassen und in 24 Würfel schneiden.
- id: wasabi-erbsen
  title: Wasabi-Erbsen
  servings: 4
  durationMinutes: 150
  mealSlots: [snack]
  tags: [asian, spicy]
  ingredients:
    - 500 g TK-Erbsen
    - 1 EL Rapsöl
    - 1/4 TL Salz
    - 4 TL Wasabipaste
    - 1 EL Tahin
    - 1 EL Reisessig
    - 1 EL Reismehl
  steps:
    - Den Backofen auf 140 °C Ober-/Unterhitze vorheizen. Die Erbsen in einem Sieb heiß abbrausen, bis sie aufgetaut sind, gründlich trocken tupfen und mit dem Rapsöl und dem Salz mischen.
    - Die Erbsen auf einem Blech 80 bis 100 Minuten trocknen, bis sie durch und durch knusprig sind. Alle 20 Minuten wenden und dabei den Dampf abziehen lassen.
    - Die Wasabipaste mit dem Tahin und dem Reisessig verrühren. Die Erbsen darin wenden, mit dem Reismehl bestäuben und schütteln, bis sie sich voneinander lösen.
    - Nochmals bei 110 °C etwa 20 Minuten backen, bis der Überzug trocken ist, und auf dem Blech auskühlen lassen.
- id: panelle-sizilianische-kichererbsenecken
  title: Panelle – sizilianische Kichererbsenecken
  servings: 4
  durationMinutes: 60
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 150 g Kichererbsenmehl
    - 450 ml Wasser
    - 1/2 TL Salz
    - 4 Zweige Petersilie
    - 4 EL Olivenöl
    - 1 Prise Pfeffer
    - 1/2 Zitrone
  steps:
    - Das Kichererbsenmehl mit dem kalten Wasser und dem Salz klümpchenfrei verquirlen. Unter ständigem Rühren aufkochen und bei kleiner Hitze 10 Minuten weiterrühren, bis sich die Masse von der Topfwand löst.
    - Die gehackte Petersilie untermischen. Die heiße Masse sofort zwischen zwei Bögen Backpapier 4 mm dünn ausrollen und 25 Minuten erstarren lassen.
    - Die Platte in Dreiecke schneiden und diese portionsweise im heißen Olivenöl 2 bis 3 Minuten je Seite braten, bis sie goldgelb sind und kleine Blasen werfen.
    - Mit dem Pfeffer bestreuen, die Zitrone darüber ausdrücken und heiß essen.
- id: sesam-tofu-wuerfel
  title: Sesam-Tofu-Würfel
  servings: 4
  durationMinutes: 30
  mealSlots: [snack]
  tags: [asian]
  ingredients:
    - 300 g Tofu
    - 10 g Ingwer
    - 4 TL Tamari
    - 2 TL Ahornsirup
    - 25 g Maisstärke
    - 2 EL Wasser
    - 40 g Sesam
    - 2 EL Rapsöl
  steps:
    - Den Tofu in einem Küchentuch kräftig ausdrücken und in 2 cm große Würfel schneiden. Den Ingwer schälen, fein reiben und mit dem Tamari und dem Ahornsirup verrühren. Die Würfel darin 10 Minuten marinieren.
    - Die Maisstärke mit dem Wasser glatt rühren und unter den Tofu mischen, bis er klebrig überzogen ist. Die Würfel im Sesam wälzen.
    - Das Rapsöl in einer beschichteten Pfanne erhitzen und den Tofu bei mittlerer Hitze 8 bis 10 Minuten braten. Immer erst wenden, wenn die Unterseite goldgelb und fest ist.
- id: pumpernickeltuermchen
  title: Pumpernickeltürmchen
  servings: 4
  durationMinutes: 50
  mealSlots: [snack]
  tags: [german, sandwich]
  ingredients:
    - 120 g Frischkäse
    - 60 g Magerquark
    - 1 Prise Pfeffer
    - 2 TL Tomatenmark
    - 1/2 TL Paprikapulver
    - 1/2 Bund Schnittlauch
    - 6 Scheiben Pumpernickel
    - 3 Radieschen
  steps:
    - Den Frischkäse mit dem Quark und dem Pfeffer verrühren und auf zwei Schälchen verteilen. Eine Hälfte mit dem Tomatenmark und dem Paprikapulver färben, die andere mit dem fein geschnittenen Schnittlauch mischen.
    - Zwei Scheiben Pumpernickel mit der roten und zwei mit der grünen Creme bestreichen. Je eine rote und eine grüne aufeinandersetzen und mit den unbestrichenen Scheiben abdecken.
    - Die beiden Stapel sanft andrücken, einwickeln und 30 Minuten kühlen, damit die Schichten beim Schneiden halten.
    - Jeden Stapel mit einem heiß abgespülten Messer in 6 Würfel teilen. Die Radieschen in Scheiben schneiden und mit Spießchen obenauf feststecken.
- id: wrap-roellchen-mit-pute
  title: Wrap-Röllchen mit Pute
  servings: 4
  durationMinutes: 30
  mealSlots: [snack]
  tags: [sandwich]
  ingredients:
    - 80 g Frischkäse
    - 1 TL Senf
    - 1 Prise Pfeffer
    - 2 Weizentortillas
    - 1 Karotte
    - 50 g Römersalat
    - 100 g Putenbrustaufschnitt
  steps:
    - Den Frischkäse mit dem Senf und dem Pfeffer verrühren und die Tortillas bis zum Rand damit bestreichen.
    - Die Karotte schälen und raspeln. Den Römersalat waschen, trocknen und die dicken Rippen herausschneiden.
    - Den Putenbrustaufschnitt, den Salat und die Karotte flach auflegen und am oberen Rand 3 cm frei lassen. Von unten her fest aufrollen und eingewickelt 15 Minuten kühlen.
    - Jede Rolle in 8 Scheiben schneiden und mit der Schnittfläche nach oben anrichten.
- id: suesskartoffelkroketten
  title: Süßkartoffelkroketten
  servings: 4
  durationMinutes: 60
  mealSlots: [snack]
  tags: []
  ingredients:
    - 450 g Süßkartoffeln
    - 35 g Kartoffelstärke
    - 60 g Hirseflocken
    - 1/2 TL geräuchertes Paprikapulver
    - 1 Prise Muskatnuss
    - 1/2 TL Salz
    - 2 EL Rapsöl
  steps:
    - Die Süßkartoffeln schälen, klein würfeln und in einem Dämpfeinsatz 12 Minuten weich garen. Gut ausdampfen lassen und fein stampfen.
    - Die Kartoffelstärke, 25 g Hirseflocken, Paprikapulver, Muskatnuss und Salz einarbeiten. Die Masse 10 Minuten quellen lassen und den Backofen auf 220 °C Ober-/Unterhitze vorheizen.
    - Mit feuchten Händen 16 daumengroße Rollen formen und in den übrigen, etwas zerriebenen Hirseflocken wälzen.
    - Die Rollen auf einem Blech mit Backpapier mit dem Rapsöl betupfen und etwa 22 Minuten backen, bis sie außen knusprig sind. Nach 15 Minuten vorsichtig wenden.
- id: gildas-baskische-sardellenspiesse
  title: Gildas – baskische Sardellenspieße
  servings: 4
  durationMinutes: 10
  mealSlots: [snack]
  tags: [mediterranean, spicy]
  ingredients:
    - 16 grüne Oliven
    - 50 g eingelegte Peperoni
    - 8 Sardellenfilets
    - 2 EL Olivenöl
  steps:
    - Die entsteinten Oliven und die Peperoni abspülen und trocken tupfen. Die Peperoni entstielen und in 16 Stücke schneiden, die Sardellenfilets abtropfen lassen.
    - Auf 8 Spießchen je eine Olive und das eine Ende eines Filets stecken. Zwei Stücke Peperoni aufspießen, das Filet darum herumlegen, nochmals durchstechen und mit einer zweiten Olive abschließen.
    - Die Gildas auf einen Teller legen, mit dem Olivenöl beträufeln und jeweils mit einem Bissen essen.
