- id: koefte-mit-bulgurpilaw
  title: Köfte mit Bulgurpilaw
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 2 Zwiebeln
    - 1 Bund Petersilie
    - 500 g mageres Rinderhackfleisch
    - 1 Ei
    - 30 g Semmelbrösel
    - 2 TL Kreuzkümmel
    - 1 TL Pul Biber
    - 1 TL Salz
    - 2 Spitzpaprika
    - 4 EL Olivenöl
    - 2 EL Tomatenmark
    - 250 g Bulgur
    - 520 ml Wasser
  steps:
    - Eine Zwiebel reiben und ausdrücken, die Petersilie hacken. Beides mit Hackfleisch, Ei, Semmelbröseln, Kreuzkümmel, Pul Biber und der Hälfte des Salzes 5 Minuten kneten. Aus der Masse 16 flache, längliche Köfte formen und kalt stellen.
    - Die zweite Zwiebel und die Spitzpaprika fein würfeln und in 2 EL Olivenöl 5 Minuten dünsten. Das Tomatenmark und den Bulgur 1 Minute mitrösten.
    - Das Wasser und das übrige Salz zugeben und den Pilaw zugedeckt bei kleiner Hitze 12 Minuten garen. Neben dem Herd 10 Minuten nachquellen lassen.
    - Inzwischen die Köfte im restlichen Öl bei mittlerer Hitze pro Seite 4 bis 5 Minuten braten, bis sie braun und innen nicht mehr rosa sind. Den Pilaw auflockern und dazu servieren.
- id: lahmacun
  title: Lahmacun
  servings: 4
  durationMinutes: 115
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 350 g Weizenmehl
    - 1 TL Trockenhefe
    - 1 TL Salz
    - 210 ml Wasser
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 1 Spitzpaprika
    - 4 Tomaten
    - 2 Bund Petersilie
    - 300 g Rinderhackfleisch
    - 1 EL Paprikamark
    - 1 TL Pul Biber
    - 2 TL Sumach
    - 1 Zitrone
  steps:
    - Das Mehl mit der Hefe, der Hälfte des Salzes und dem lauwarmen Wasser 8 Minuten kneten. Den Teig zugedeckt 60 Minuten gehen lassen.
    - Zwiebel, Knoblauch, Spitzpaprika, 2 Tomaten und die Hälfte der Petersilie sehr fein hacken und in einem Sieb abtropfen lassen. Mit Hackfleisch, Paprikamark, Pul Biber und dem übrigen Salz zu einer streichfähigen Masse vermengen.
    - Den Ofen samt Blech auf 250 °C Ober-/Unterhitze vorheizen. Den Teig in 8 Stücke teilen, auf Backpapier zu 2 mm dünnen Ovalen ausrollen und die Masse dünn bis an den Rand aufstreichen.
    - Je 2 Fladen auf dem heißen Blech 6 bis 7 Minuten backen, bis der Belag durchgegart ist und der Rand bräunt. Unter einem Tuch stapeln, damit sie biegsam bleiben.
    - Die übrigen Tomaten in Spalten schneiden und mit den restlichen Petersilienblättern und dem Sumach auf die Fladen geben. Die Zitrone darüber ausdrücken und die Fladen aufrollen.
- id: pide-mit-spinat-und-kaese
  title: Pide mit Spinat und Käse
  servings: 4
  durationMinutes: 105
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 380 g Weizenmehl
    - 5 g Trockenhefe
    - 1/2 TL Salz
    - 230 ml Wasser
    - 3 EL Olivenöl
    - 1 Zwiebel
    - 500 g Spinat
    - 150 g Feta
    - 1 TL Pul Biber
    - 1 Ei
    - 2 TL Schwarzkümmel
  steps:
    - Aus Mehl, Hefe, Salz, dem lauwarmen Wasser und 1 EL Olivenöl einen weichen Teig kneten. Zugedeckt 60 Minuten gehen lassen, bis er sich verdoppelt hat.
    - Die Zwiebel würfeln und im übrigen Öl 5 Minuten dünsten. Den Spinat waschen, grob hacken und mitgaren, bis keine Flüssigkeit mehr in der Pfanne steht. Abkühlen lassen und mit dem zerbröckelten Feta und dem Pul Biber mischen.
    - Den Ofen auf 240 °C Ober-/Unterhitze vorheizen. Den Teig zu 4 etwa 30 cm langen Ovalen ausrollen und die Füllung darauf verteilen. Die Längsseiten 2 cm einschlagen und die Enden zu Spitzen zusammendrücken.
    - Die Schiffchen auf ein Blech mit Backpapier setzen. Das Ei verquirlen, die Ränder damit bestreichen und den Rest über die Füllung träufeln. Mit Schwarzkümmel bestreuen und 12 bis 15 Minuten goldbraun backen.
- id: imam-bayildi
  title: İmam Bayıldı
  servings: 4
  durationMinutes: 100
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 4 Auberginen
    - 8 EL Olivenöl
    - 4 Zwiebeln
    - 5 Knoblauchzehen
    - 5 Tomaten
    - 1 TL Zucker
    - 3/4 TL Salz
    - 550 ml Wasser
    - 200 g Reis
    - 1/2 Bund Petersilie
    - 2 EL Zitronensaft
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Die Auberginen längs in Streifen schälen, mit 3 EL Olivenöl einreiben und in einer Form 35 Minuten backen, bis sie auf Druck nachgeben.
    - Die Zwiebeln in feine Halbringe und den Knoblauch in Scheiben schneiden. Im übrigen Öl bei milder Hitze 15 Minuten weich dünsten. Die Tomaten würfeln und mit dem Zucker und 1/2 TL Salz 8 Minuten mitköcheln.
    - Die Auberginen längs einschneiden, zu Taschen aufdrücken und füllen. 150 ml Wasser angießen, die Form abdecken und alles weitere 30 Minuten im Ofen schmoren. Dann 20 Minuten abkühlen lassen.
    - Währenddessen den Reis mit dem übrigen Wasser und Salz zugedeckt 15 Minuten garen. Die lauwarmen Auberginen mit gehackter Petersilie und Zitronensaft vollenden und mit dem Reis servieren.
- id: haehnchendoener-im-fladenbrot
  title: Hähnchendöner im Fladenbrot
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern, sandwich]
  ingredients:
    - 500 g Hähnchenoberkeulenfilet
    - 250 g Joghurt
    - 1 EL Tomatenmark
    - 2 TL Paprikapulver
    - 1 TL Kreuzkümmel
    - 1 TL getrockneter Oregano
    - 1/2 TL Salz
    - 200 g Rotkohl
    - 2 EL Zitronensaft
    - 1 Knoblauchzehe
    - 2 Tomaten
    - 1/2 Salatgurke
    - 1 rote Zwiebel
    - 2 EL Rapsöl
    - 400 g Fladenbrot
  steps:
    - Das Hähnchen in sehr dünne Streifen schneiden. Mit 2 EL Joghurt, Tomatenmark, Paprikapulver, Kreuzkümmel, Oregano und der Hälfte des Salzes mischen und 20 Minuten marinieren.
    - Den Rotkohl fein hobeln und mit dem Zitronensaft und dem übrigen Salz weich kneten. Den Knoblauch in den restlichen Joghurt pressen. Tomaten, Gurke und Zwiebel in dünne Scheiben schneiden.
    - Das Fleisch in zwei Portionen im sehr heißen Rapsöl je 6 Minuten braten, bis es durchgegart ist und knusprige Ränder hat.
    - Das Fladenbrot vierteln, in einer trockenen Pfanne pro Seite 1 Minute rösten und zu Taschen aufschneiden. Mit dem Knoblauchjoghurt ausstreichen und mit Fleisch und Gemüse füllen.
- id: iskender-kebap
  title: İskender Kebap
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 280 g Rinderhüfte
    - 1/2 Zwiebel
    - 1 EL Olivenöl
    - 1/2 TL getrockneter Thymian
    - 1/4 TL Pfeffer
    - 200 g passierte Tomaten
    - 1 TL Paprikapulver
    - 1/4 TL Salz
    - 160 g Fladenbrot
    - 2 grüne Peperoni
    - 25 g Butter
    - 200 g Joghurt
  steps:
    - Die Rinderhüfte quer zur Faser in hauchdünne Scheiben schneiden. Die Zwiebel reiben, ihren Saft durch ein Sieb zum Fleisch drücken und Olivenöl, Thymian und Pfeffer untermischen. 20 Minuten ziehen lassen.
    - Die passierten Tomaten mit Paprikapulver und Salz 10 Minuten leise köcheln. Das Fladenbrot würfeln, in einer trockenen Pfanne 4 Minuten rösten und auf zwei warme Teller verteilen.
    - Die Peperoni in der heißen Pfanne 4 Minuten bräunen und herausnehmen. Das Fleisch darin portionsweise je 2 Minuten scharf braten, auf das Brot legen und mit den heißen Tomaten überziehen.
    - Die Butter aufschäumen, bis sie nussig duftet, und zischend darübergießen. Den Joghurt und die Peperoni daneben anrichten.
- id: kisir
  title: Kısır
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [middleEastern, salad]
  ingredients:
    - 170 g feiner Bulgur
    - 200 ml Wasser
    - 1 Zwiebel
    - 4 EL Olivenöl
    - 2 EL Tomatenmark
    - 2 TL Paprikapulver
    - 1 TL Pul Biber
    - 1/2 TL Kreuzkümmel
    - 1/4 TL Salz
    - 3 Frühlingszwiebeln
    - 1 Bund Petersilie
    - 4 Zweige Minze
    - 2 Tomaten
    - 3 EL Zitronensaft
    - 1 EL Granatapfelsirup
    - 120 g Römersalat
  steps:
    - Den Bulgur mit dem kochenden Wasser übergießen und zugedeckt 15 Minuten quellen lassen.
    - Die Zwiebel sehr fein würfeln und im Olivenöl 5 Minuten dünsten. Tomatenmark, Paprikapulver, Pul Biber, Kreuzkümmel und Salz 1 Minute mitrühren. Die Mischung in den Bulgur einarbeiten, bis er gleichmäßig rot ist, und lauwarm abkühlen lassen.
    - Frühlingszwiebeln, Petersilie und Minze fein schneiden, die Tomaten klein würfeln. Alles mit dem Zitronensaft und dem Granatapfelsirup unterheben.
    - Den Römersalat in Blätter teilen, waschen und den Kısır darauf anrichten.
- id: kuru-fasulye-mit-reis
  title: Kuru Fasulye mit Reis
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 2 Zwiebeln
    - 1 grüne Spitzpaprika
    - 6 EL Olivenöl
    - 3 EL Tomatenmark
    - 2 TL Paprikapulver
    - 1 TL Pul Biber
    - 720 g gekochte weiße Bohnen
    - 950 ml Wasser
    - 240 g Reis
    - 2 Prisen Salz
  steps:
    - Die Zwiebeln und die Spitzpaprika fein würfeln und in 4 EL Olivenöl 8 Minuten goldgelb dünsten. Tomatenmark, Paprikapulver und Pul Biber 2 Minuten mitrösten, bis sich das Öl rot färbt.
    - Die Bohnen abspülen und mit 500 ml Wasser zugeben. Halb zugedeckt 25 Minuten leise köcheln lassen.
    - Den Reis waschen, gut abtropfen lassen und im übrigen Öl 2 Minuten glasig rühren. Das restliche Wasser und das Salz zufügen, zugedeckt 15 Minuten garen und 5 Minuten ruhen lassen.
    - Einen Löffel Bohnen zerdrücken und wieder einrühren, damit der Sud sämig wird. Die Bohnen neben dem Reis anrichten.
- id: goezleme-mit-kartoffelfuellung
  title: Gözleme mit Kartoffelfüllung
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 180 g Weizenmehl
    - 100 ml Wasser
    - 3 EL Olivenöl
    - 1/2 TL Salz
    - 300 g mehligkochende Kartoffeln
    - 1 Zwiebel
    - 1 TL Pul Biber
    - 1/2 Bund Petersilie
    - 2 Tomaten
  steps:
    - Vom Mehl 1 EL beiseitestellen. Den Rest mit dem Wasser, 1 EL Olivenöl und der Hälfte des Salzes geschmeidig kneten und zugedeckt 25 Minuten ruhen lassen.
    - Die Kartoffeln schälen, würfeln, 15 Minuten weich kochen und zerdrücken. Die Zwiebel würfeln, in 1 EL Öl 6 Minuten bräunen und mit Pul Biber, der gehackten Petersilie und dem übrigen Salz untermischen.
    - Den Teig vierteln und auf dem restlichen Mehl zu sehr dünnen Kreisen von 25 cm ausrollen. Jeweils eine Hälfte mit Füllung bestreichen, die andere darüberklappen und die Ränder andrücken.
    - Je 2 Taschen in einer großen trockenen Pfanne bei mittlerer Hitze pro Seite 3 Minuten backen, bis sie braune Flecken haben. Mit dem übrigen Öl bepinseln und mit den in Spalten geschnittenen Tomaten servieren.
- id: kumpir
  title: Kumpir
  servings: 2
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 800 g mehligkochende Kartoffeln
    - 120 g Rotkohl
    - 1 EL Zitronensaft
    - 1/4 TL Salz
    - 60 g Erbsen
    - 80 g Mais
    - 50 g Gewürzgurken
    - 20 g schwarze Oliven
    - 15 g Butter
    - 60 g junger Gouda
    - 100 g Joghurt
    - 1/2 TL Pul Biber
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Zwei Kartoffeln von je etwa 400 g abbürsten, einstechen und auf dem Rost 75 Minuten backen, bis ein Messer ohne Widerstand zur Mitte gleitet.
    - Den Rotkohl fein hobeln und mit dem Zitronensaft und einer Prise vom Salz kneten. Die Erbsen 3 Minuten kochen, den Mais abtropfen lassen, Gewürzgurken und Oliven in Scheiben schneiden.
    - Die heißen Kartoffeln längs aufschneiden. Das Innere in der Schale mit der Butter, dem geriebenen Gouda und dem übrigen Salz zerdrücken, bis es Fäden zieht.
    - Das vorbereitete Gemüse daraufhäufen, den Joghurt darübergeben und mit Pul Biber bestreuen.
- id: tavuk-sis-mit-hirtensalat
  title: Tavuk Şiş mit Hirtensalat
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 320 g Hähnchenbrust
    - 1 Knoblauchzehe
    - 60 g Joghurt
    - 1 TL Tomatenmark
    - 2 TL Paprikapulver
    - 1/2 TL getrockneter Thymian
    - 3 EL Olivenöl
    - 1/3 TL Salz
    - 110 g Reis
    - 220 ml Wasser
    - 3 Tomaten
    - 1/2 Salatgurke
    - 1/2 rote Zwiebel
    - 1/2 Bund Petersilie
    - 2 EL Zitronensaft
  steps:
    - Die Hähnchenbrust 3 cm groß würfeln. Den Knoblauch pressen, mit Joghurt, Tomatenmark, Paprikapulver, Thymian, 1 EL Olivenöl und zwei Dritteln des Salzes verrühren und das Fleisch darin 30 Minuten im Kühlschrank marinieren.
    - Den Reis mit dem Wasser aufkochen und zugedeckt bei kleiner Hitze 15 Minuten quellen lassen.
    - Tomaten, Gurke und Zwiebel klein würfeln und die Petersilie hacken. Mit dem Zitronensaft, dem übrigen Öl und dem restlichen Salz anmachen.
    - Das Fleisch auf 4 Spieße stecken und in einer Grillpfanne bei mittlerer bis starker Hitze rundum 12 Minuten braten, bis es im Kern weiß ist. Mit Reis und Salat servieren.
- id: tuerkische-linsenkoefte-im-salatblatt
  title: Türkische Linsenköfte im Salatblatt
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 240 g rote Linsen
    - 750 ml Wasser
    - 180 g feiner Bulgur
    - 2 Zwiebeln
    - 7 EL Olivenöl
    - 3 EL Tomatenmark
    - 2 TL Kreuzkümmel
    - 2 TL Pul Biber
    - 2/3 TL Salz
    - 4 Frühlingszwiebeln
    - 1 Bund Petersilie
    - 1 Römersalat
    - 1 Zitrone
  steps:
    - Die Linsen abspülen und im Wasser halb zugedeckt 15 Minuten köcheln, bis sie zerfallen und noch suppig sind. Den Bulgur einrühren und zugedeckt neben dem Herd 20 Minuten quellen lassen.
    - Die Zwiebeln fein würfeln und im Olivenöl 8 Minuten weich dünsten. Tomatenmark, Kreuzkümmel und Pul Biber 2 Minuten mitbraten.
    - Die Zwiebeln und das Salz zur Linsenmasse geben und alles durchkneten, sobald es sich anfassen lässt. Die Frühlingszwiebeln und die Petersilie fein schneiden und zuletzt untermengen.
    - Mit feuchten Händen etwa 28 längliche Köfte drücken. Den Römersalat zerteilen, die Köfte in die Blätter legen und bei Tisch mit der geviertelten Zitrone beträufeln.
- id: lauch-in-olivenoel-mit-moehren
  title: Lauch in Olivenöl mit Möhren
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 600 g Lauch
    - 3 Möhren
    - 5 EL Olivenöl
    - 80 g Reis
    - 300 ml Wasser
    - 1 TL Zucker
    - 1/3 TL Salz
    - 3 EL Zitronensaft
    - 1/2 Bund Dill
  steps:
    - Den Lauch gründlich waschen und schräg in 3 cm lange Stücke schneiden. Die Möhren schälen und in schräge Scheiben schneiden.
    - Die Möhren in einem weiten Topf im Olivenöl 3 Minuten dünsten. Den Lauch zugeben und 5 Minuten mitdünsten, ohne dass er Farbe nimmt.
    - Den Reis waschen und mit Wasser, Zucker, Salz und 2 EL Zitronensaft zufügen. Zugedeckt bei kleiner Hitze 20 Minuten garen und dabei nicht rühren, damit die Stücke ganz bleiben.
    - Das Gemüse 15 Minuten im Topf abkühlen lassen. Lauwarm mit dem gehackten Dill und dem übrigen Zitronensaft servieren.
- id: piyaz-mit-tahindressing
  title: Piyaz mit Tahindressing
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [middleEastern, salad]
  ingredients:
    - 2 Eier
    - 360 g gekochte weiße Bohnen
    - 1 Knoblauchzehe
    - 45 g Tahin
    - 4 EL Zitronensaft
    - 70 ml Wasser
    - 1/2 TL Kreuzkümmel
    - 1 rote Zwiebel
    - 1 TL Sumach
    - 2 Tomaten
    - 1/2 Bund Petersilie
    - 1 EL Olivenöl
  steps:
    - Die Eier 10 Minuten hart kochen, abschrecken, pellen und vierteln. Die Bohnen heiß abspülen und abtropfen lassen.
    - 2 EL Bohnen mit dem Knoblauch fein zerdrücken und mit Tahin, Zitronensaft, Wasser und Kreuzkümmel dünnflüssig rühren. Die übrigen Bohnen darin wenden und auf tiefe Teller verteilen.
    - Die Zwiebel in feine Streifen schneiden und mit dem Sumach kneten. Die Tomaten würfeln und die Petersilie hacken.
    - Alles mit den Eiern auf den Bohnen anrichten und mit dem Olivenöl beträufeln.
- id: balik-ekmek
  title: Balık Ekmek
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [middleEastern, sandwich]
  ingredients:
    - 1 rote Zwiebel
    - 1 TL Sumach
    - 2 EL Zitronensaft
    - 80 g Römersalat
    - 1 Tomate
    - 280 g Makrelenfilet
    - 2 Prisen Salz
    - 1/2 TL Pul Biber
    - 1 EL Olivenöl
    - 200 g Baguette
  steps:
    - Die Zwiebel in dünne Ringe hobeln und mit dem Sumach und 1 EL Zitronensaft mischen. Den Römersalat in Streifen und die Tomate in Scheiben schneiden.
    - Das Makrelenfilet entgräten, trocken tupfen und mit Salz und Pul Biber würzen. Im Olivenöl auf der Hautseite 3 bis 4 Minuten knusprig braten, wenden und in 1 bis 2 Minuten fertig garen.
    - Das Baguette halbieren, aufklappen und mit den Schnittflächen 1 Minute in der Pfanne rösten.
    - Mit Salat, Tomate, Fisch und Zwiebel füllen und den übrigen Zitronensaft darüberträufeln.
- id: sac-kavurma
  title: Sac Kavurma
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 300 g Lammkeule
    - 1 Zwiebel
    - 2 grüne Spitzpaprika
    - 2 Knoblauchzehen
    - 3 Tomaten
    - 2 EL Olivenöl
    - 120 g Reis
    - 240 ml Wasser
    - 1 TL Pul Biber
    - 1 TL getrockneter Thymian
    - 1/3 TL Salz
  steps:
    - Die ausgelöste Lammkeule in 1 cm kleine Würfel schneiden. Zwiebel, Spitzpaprika, Knoblauch und Tomaten getrennt klein würfeln.
    - Das Olivenöl in einem Wok stark erhitzen und das Fleisch etwa 10 Minuten braten, bis sein Saft verdampft ist und es bräunt. Nebenher den Reis im Wasser zugedeckt 15 Minuten garen.
    - Zwiebel, Paprika und Knoblauch zum Fleisch geben und 5 Minuten unter Rühren mitbraten.
    - Tomaten, Pul Biber, Thymian und Salz zufügen und bei mittlerer Hitze 12 Minuten einkochen, bis das Fleisch zart ist. Den Reis am Rand des Woks anrichten und alles sofort auftragen.
- id: nohutlu-pilav-kichererbsenreis
  title: Nohutlu Pilav – Kichererbsenreis
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 150 g Reis
    - 3 EL Olivenöl
    - 240 g gekochte Kichererbsen
    - 270 ml Wasser
    - 1/4 TL Salz
    - 3 Tomaten
    - 1/2 Bund Petersilie
    - 1 EL Zitronensaft
    - 1/2 TL Pfeffer
  steps:
    - Den Reis 15 Minuten warm einweichen, dann klar spülen und gut abtropfen lassen.
    - In einem Topf 2 EL Olivenöl erhitzen und den Reis darin 3 Minuten rühren, bis die Körner glasig sind. Die Kichererbsen abspülen und mit dem heißen Wasser und dem Salz zugeben.
    - Zugedeckt bei kleinster Hitze 12 Minuten garen. Ein Küchentuch unter den Deckel klemmen und den Pilav neben dem Herd 10 Minuten ruhen lassen.
    - Die Tomaten in Spalten schneiden und mit der gehackten Petersilie, dem Zitronensaft und dem übrigen Öl mischen. Den Pilav auflockern, kräftig mit dem Pfeffer bestreuen und mit den Tomaten servieren.
- id: bamya-okraschoten-in-tomatensauce
  title: Bamya – Okraschoten in Tomatensauce
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 400 g Okraschoten
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 4 EL Olivenöl
    - 4 Tomaten
    - 1 EL Tomatenmark
    - 3 EL Zitronensaft
    - 1/3 TL Salz
    - 400 ml Wasser
    - 125 g Reis
  steps:
    - Die Okraschoten waschen, trocknen und die Stielansätze kegelförmig abschälen. Die Schoten dabei nicht anschneiden, sonst wird der Sud schleimig.
    - Zwiebel und Knoblauch würfeln und im Olivenöl 5 Minuten dünsten. Die Tomaten grob reiben und mit dem Tomatenmark 3 Minuten mitköcheln.
    - Okraschoten, Zitronensaft, Salz und 150 ml Wasser zugeben. Zugedeckt 25 Minuten sanft schmoren, bis die Schoten weich sind, und den Topf nur ab und zu rütteln.
    - Inzwischen den Reis im übrigen Wasser zugedeckt 15 Minuten garen und zum Gemüse servieren.
- id: gyros-mit-zaziki
  title: Gyros mit Zaziki
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 300 g Schweinerücken
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 3 EL Olivenöl
    - 2 TL getrockneter Oregano
    - 2 TL Paprikapulver
    - 1/2 TL Kreuzkümmel
    - 1/3 TL Salz
    - 450 g Kartoffeln
    - 1/2 Salatgurke
    - 200 g fettarmer griechischer Joghurt
    - 1 EL Zitronensaft
  steps:
    - Den Schweinerücken und die Zwiebel in dünne Streifen schneiden. Mit 1 gepressten Knoblauchzehe, 2 EL Olivenöl, Oregano, Paprikapulver, Kreuzkümmel und der Hälfte des Salzes mischen und 30 Minuten marinieren.
    - Die Kartoffeln in Spalten schneiden, im übrigen Öl wenden und im vorgeheizten Ofen bei 220 °C Ober-/Unterhitze 30 bis 35 Minuten goldbraun backen.
    - Die Gurke raspeln und fest ausdrücken. Mit dem Joghurt, der zweiten gepressten Knoblauchzehe, dem Zitronensaft und dem restlichen Salz verrühren.
    - Das Fleisch in einer sehr heißen Pfanne in zwei Portionen je 4 bis 5 Minuten braten, bis es gar und kräftig gebräunt ist. Mit dem Zaziki und den Kartoffeln anrichten.
- id: moussaka
  title: Moussaka
  servings: 4
  durationMinutes: 120
  mealSlots: [lunch, dinner]
  tags: [mediterranean, casserole]
  ingredients:
    - 2 Auberginen
    - 500 g Kartoffeln
    - 4 EL Olivenöl
    - 3/4 TL Salz
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 400 g mageres Rinderhackfleisch
    - 400 g Dosentomaten
    - 1/2 TL Zimt
    - 1 TL getrockneter Oregano
    - 30 g Butter
    - 40 g Weizenmehl
    - 500 ml fettarme Milch
    - 1 Prise Muskatnuss
    - 1 Ei
    - 50 g Pecorino
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Die Auberginen in 1 cm dicke, die geschälten Kartoffeln in halb so dicke Scheiben schneiden. Mit 3 EL Olivenöl bepinseln, mit 1/4 TL Salz würzen und auf zwei Blechen 25 Minuten backen, zur Halbzeit die Bleche tauschen.
    - Zwiebel und Knoblauch hacken und mit dem Hackfleisch im übrigen Öl 8 Minuten braten. Tomaten, Zimt, Oregano und das restliche Salz zugeben und 15 Minuten dick einkochen.
    - Die Butter zerlassen, das Mehl darin anschwitzen und die Milch nach und nach einrühren. 5 Minuten köcheln, mit Muskatnuss würzen und etwas abkühlen lassen. Das Ei und die Hälfte des geriebenen Pecorinos unterschlagen.
    - Die Kartoffeln, die Hälfte der Auberginen, das Hackfleisch und die übrigen Auberginen in eine Form schichten. Die helle Sauce darauf verstreichen und mit dem restlichen Pecorino bestreuen.
    - Bei 180 °C Ober-/Unterhitze 40 Minuten goldbraun backen und vor dem Anschneiden 20 Minuten ruhen lassen.
- id: souvlaki-mit-zitronenreis
  title: Souvlaki mit Zitronenreis
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 1 Bio-Zitrone
    - 320 g Schweinefilet
    - 1 EL Knoblauchöl
    - 2 TL getrockneter Oregano
    - 1/4 TL Pfeffer
    - 1/3 TL Salz
    - 130 g Reis
    - 2 EL Olivenöl
    - 260 ml Wasser
    - 2 Tomaten
    - 1/2 Salatgurke
  steps:
    - Die Schale der Zitrone abreiben und den Saft auspressen. Das Schweinefilet 2,5 cm groß würfeln und mit der Hälfte des Safts, Knoblauchöl, Oregano, Pfeffer und der Hälfte des Salzes 25 Minuten marinieren.
    - Den Reis in 1 EL Olivenöl glasig dünsten. Das Wasser und das übrige Salz zugeben und zugedeckt 15 Minuten garen. Die Zitronenschale und den restlichen Saft unterheben.
    - Das Fleisch auf 4 Spieße stecken und in einer heißen Grillpfanne rundum 8 bis 10 Minuten braten, bis es gebräunt und gerade durchgegart ist.
    - Tomaten und Gurke in Scheiben schneiden, mit dem übrigen Olivenöl beträufeln und mit den Spießen und dem Reis anrichten.
- id: bifteki-mit-fetafuellung
  title: Bifteki mit Fetafüllung
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 40 g Semmelbrösel
    - 540 ml Wasser
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 500 g mageres Rinderhackfleisch
    - 1 Ei
    - 3 TL getrockneter Oregano
    - 1/2 TL Kreuzkümmel
    - 1/2 TL Salz
    - 120 g Feta
    - 4 EL Olivenöl
    - 3 EL Tomatenmark
    - 220 g Reis
    - 2 Paprika
  steps:
    - Die Semmelbrösel mit 60 ml Wasser anfeuchten. Zwiebel und Knoblauch dazureiben und alles mit Hackfleisch, Ei, Oregano, Kreuzkümmel und der Hälfte des Salzes gründlich verkneten.
    - Die Masse zu 8 dünnen Ovalen drücken. Den Feta auf 4 davon verteilen, die anderen darauflegen und die Ränder lückenlos schließen.
    - Das Tomatenmark und den Reis in 1 EL Olivenöl 1 Minute anschwitzen. Mit dem übrigen Wasser und Salz zugedeckt 18 Minuten garen.
    - Die Bifteki in 2 EL Öl bei mittlerer Hitze pro Seite 7 Minuten braten, bis das Fleisch ganz durchgegart ist.
    - Die Paprika in Streifen schneiden, in einer zweiten Pfanne im restlichen Öl 8 Minuten braten und mit dem Tomatenreis zu den Bifteki servieren.
- id: spanakopita
  title: Spanakopita
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 800 g Spinat
    - 1 Stange Lauch
    - 4 Frühlingszwiebeln
    - 7 EL Olivenöl
    - 1 Bund Dill
    - 200 g Feta
    - 3 Eier
    - 1/2 TL Pfeffer
    - 1 Prise Muskatnuss
    - 250 g Filoteig
  steps:
    - Den Spinat waschen und tropfnass in einem großen Topf 3 Minuten zusammenfallen lassen. Abkühlen lassen, sehr fest ausdrücken und hacken.
    - Lauch und Frühlingszwiebeln in feine Ringe schneiden und in 1 EL Olivenöl 6 Minuten dünsten. Vom Herd nehmen und den Spinat, den gehackten Dill, den zerbröckelten Feta, die Eier, Pfeffer und Muskatnuss untermengen.
    - Den Ofen auf 180 °C Ober-/Unterhitze vorheizen. Eine Form mit der Hälfte vom Filoteig überlappend auslegen und dabei die Form und jedes Blatt mit Öl bepinseln.
    - Die Füllung einstreichen, die Ränder einschlagen und die übrigen Blätter geölt darauflegen. Die oberen Lagen in Portionsstücke ritzen.
    - Im unteren Ofendrittel 45 Minuten backen, bis der Teig tief goldbraun ist. Nach 10 Minuten Ruhe ganz durchschneiden.
- id: spanakorizo-griechischer-spinatreis
  title: Spanakorizo – griechischer Spinatreis
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 500 g Spinat
    - 1 EL Knoblauchöl
    - 3 EL Olivenöl
    - 150 g Rundkornreis
    - 450 ml Wasser
    - 1/4 TL Salz
    - 1 Bund Dill
    - 1 Bund Schnittlauch
    - 3 EL Zitronensaft
    - 1/4 TL Pfeffer
  steps:
    - Den Spinat waschen und grob schneiden. Das Knoblauchöl mit 1 EL Olivenöl in einem weiten Topf erhitzen und den Spinat darin 3 Minuten zusammenfallen lassen.
    - Den Reis, das Wasser und das Salz einrühren. Zugedeckt bei kleiner Hitze 18 Minuten köcheln und gelegentlich umrühren, bis der Reis weich und noch saftig ist.
    - Dill und Schnittlauch fein schneiden und mit Zitronensaft und Pfeffer unterziehen.
    - Den Spinatreis 5 Minuten ruhen lassen und auf den Tellern mit dem übrigen Olivenöl beträufeln.
- id: gemista-tomaten-mit-kraeuterreis
  title: Gemista – Tomaten mit Kräuterreis
  servings: 4
  durationMinutes: 115
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 1600 g Fleischtomaten
    - 2 Zwiebeln
    - 3 Knoblauchzehen
    - 1 Zucchini
    - 8 EL Olivenöl
    - 200 g Rundkornreis
    - 3/4 TL Salz
    - 1 Bund Petersilie
    - 1/2 Bund Minze
    - 500 g Kartoffeln
    - 2 TL getrockneter Oregano
    - 150 ml Wasser
  steps:
    - Von 8 großen Fleischtomaten je einen Deckel abschneiden. Die Früchte aushöhlen, in eine Form setzen und das Innere pürieren. Den Ofen auf 190 °C Ober-/Unterhitze vorheizen.
    - Zwiebeln und Knoblauch hacken, die Zucchini raspeln und alles in 4 EL Olivenöl 6 Minuten dünsten. Den Reis, zwei Drittel der pürierten Tomaten und 1/2 TL Salz zugeben und 6 Minuten köcheln. Petersilie und Minze hacken und unterrühren.
    - Die Tomaten zu drei Vierteln füllen und die Deckel auflegen. Die Kartoffeln schälen, in schmale Spalten schneiden und dazwischenstecken. Oregano, Wasser und die Reste von Tomaten, Öl und Salz darübergeben.
    - Abgedeckt 45 Minuten und offen weitere 25 Minuten backen, bis Reis und Kartoffeln weich sind und die Deckel bräunen. Vor dem Essen 15 Minuten abkühlen lassen.
- id: gigantes-aus-dem-ofen
  title: Gigantes aus dem Ofen
  servings: 2
  durationMinutes: 125
  mealSlots: [lunch, dinner]
  tags: [mediterranean, casserole]
  ingredients:
    - 200 g getrocknete Riesenbohnen
    - 1 Zwiebel
    - 1 Karotte
    - 1 Stange Staudensellerie
    - 2 Knoblauchzehen
    - 4 EL Olivenöl
    - 5 Tomaten
    - 1 EL Tomatenmark
    - 1 TL getrockneter Oregano
    - 1/3 TL Salz
    - 150 ml Wasser
    - 1/2 Bund Petersilie
  steps:
    - Die Bohnen über Nacht einweichen und abgießen. Frisch bedeckt 10 Minuten sprudelnd kochen, dann etwa 70 Minuten leise köcheln, bis sie weich sind.
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Zwiebel, Karotte, Sellerie und Knoblauch klein würfeln und in 3 EL Olivenöl 6 Minuten dünsten.
    - Die Tomaten grob reiben und mit Tomatenmark, Oregano, Salz und Wasser zugeben. 8 Minuten offen köcheln lassen.
    - Die Bohnen abgießen, behutsam unterheben und alles in eine flache Form füllen. Mit dem übrigen Öl beträufeln.
    - Die Bohnen 35 Minuten backen, bis die Sauce dick ist und die obersten leicht krustig werden. Mit der gehackten Petersilie bestreuen.
- id: garnelen-saganaki
  title: Garnelen-Saganaki
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 120 g Reis
    - 240 ml Wasser
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 2 EL Olivenöl
    - 1/2 TL Fenchelsamen
    - 1/2 TL Chiliflocken
    - 400 g stückige Tomaten
    - 1 TL getrockneter Oregano
    - 280 g Garnelen
    - 70 g Feta
    - 4 Zweige Petersilie
  steps:
    - Den Reis mit dem Wasser aufsetzen und zugedeckt bei kleiner Hitze 15 Minuten garen.
    - Zwiebel und Knoblauch fein hacken und in einer Pfanne im Olivenöl 4 Minuten dünsten. Die Fenchelsamen zerstoßen und mit den Chiliflocken kurz mitrösten. Tomaten und Oregano zugeben und 10 Minuten einkochen.
    - Die geschälten, entdarmten Garnelen in die Sauce legen und den Feta darüberbröckeln. Zugedeckt 4 bis 5 Minuten köcheln, bis die Garnelen rosa und nicht mehr glasig sind.
    - Mit der gehackten Petersilie bestreuen und in der Pfanne zum Reis auf den Tisch stellen.
- id: griechischer-bauernsalat
  title: Griechischer Bauernsalat
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [mediterranean, salad]
  ingredients:
    - 5 Tomaten
    - 1 Salatgurke
    - 1 grüne Paprika
    - 1 rote Zwiebel
    - 50 g schwarze Oliven
    - 1 EL Rotweinessig
    - 4 EL Olivenöl
    - 150 g Feta
    - 1 TL getrockneter Oregano
  steps:
    - Die Tomaten über einer Schüssel in grobe Stücke schneiden, damit ihr Saft aufgefangen wird. Die Gurke streifig schälen und in dicke Halbmonde schneiden, Paprika und Zwiebel in dünne Ringe.
    - Das Gemüse mit den Oliven, dem Rotweinessig und 3 EL Olivenöl locker mischen und 5 Minuten ziehen lassen.
    - Den Feta in zwei Scheiben obenauf legen, mit dem übrigen Öl beträufeln und den Oregano zwischen den Fingern darüberreiben.
- id: zucchinipuffer-mit-dilljoghurt
  title: Zucchinipuffer mit Dilljoghurt
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 600 g Zucchini
    - 1/4 TL Salz
    - 1 Bund Dill
    - 1 Knoblauchzehe
    - 200 g fettarmer Joghurt
    - 3 Frühlingszwiebeln
    - 50 g Feta
    - 2 Eier
    - 90 g Weizenmehl
    - 1/4 TL Pfeffer
    - 3 EL Rapsöl
  steps:
    - Die Zucchini grob raspeln, mit dem Salz mischen und 10 Minuten Saft ziehen lassen. Anschließend in einem Tuch so trocken wie möglich auswringen.
    - Den Dill hacken. Die Hälfte mit dem gepressten Knoblauch unter den Joghurt rühren.
    - Die Eier verquirlen, die Frühlingszwiebeln fein schneiden und den Feta zerkrümeln. Alles mit Zucchini, Mehl, Pfeffer und dem übrigen Dill vermengen.
    - Im Rapsöl in zwei Durchgängen 10 flache Puffer bei mittlerer Hitze pro Seite 4 Minuten braten, bis sie goldbraun und innen fest sind. Mit dem Dilljoghurt servieren.
- id: zitronenhaehnchen-mit-oreganokartoffeln
  title: Zitronenhähnchen mit Oreganokartoffeln
  servings: 4
  durationMinutes: 85
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 2 Bio-Zitronen
    - 2 EL Knoblauchöl
    - 2 EL Olivenöl
    - 4 TL getrockneter Oregano
    - 2/3 TL Salz
    - 1/2 TL Pfeffer
    - 1000 g festkochende Kartoffeln
    - 3 Karotten
    - 900 g Hähnchenschenkel
    - 250 ml Wasser
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Die Schale einer Zitrone abreiben und beide auspressen. Schale und Saft mit Knoblauchöl, Olivenöl, Oregano, Salz und Pfeffer verquirlen.
    - Kartoffeln und Karotten schälen, längs vierteln und in einer großen Form mit der Hälfte der Mischung vermengen. Die Hähnchenschenkel mit dem Rest einreiben und mit der Haut nach unten darauflegen.
    - Das Wasser seitlich angießen und alles 30 Minuten backen.
    - Die Schenkel wenden, die Kartoffeln mit dem Bratensaft beschöpfen und weitere 35 Minuten backen. Das Hähnchen ist gar, wenn die Haut knusprig ist und am Knochen klarer Saft austritt.
- id: tomatenpuffer-aus-santorin
  title: Tomatenpuffer aus Santorin
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 450 g Kirschtomaten
    - 1 rote Zwiebel
    - 1/4 TL Salz
    - 1/2 Bund Minze
    - 1 TL getrockneter Oregano
    - 140 g Weizenmehl
    - 3 g Backpulver
    - 5 EL Olivenöl
    - 1 Salatgurke
    - 1 EL Zitronensaft
  steps:
    - Die Kirschtomaten und die Zwiebel fein würfeln, mit dem Salz von Hand durchdrücken und 15 Minuten in einem Sieb abtropfen lassen. Den Saft auffangen.
    - Die Minze hacken und mit Oregano, Mehl und Backpulver unter die Tomaten mischen. Löffelweise so viel Saft zugeben, dass die Masse schwer vom Löffel fällt.
    - Das Olivenöl in einer beschichteten Pfanne erhitzen. Portionsweise 12 Häufchen hineinsetzen, 1 cm flach drücken und bei mittlerer Hitze pro Seite 3 bis 4 Minuten knusprig braten.
    - Die Gurke hobeln, mit dem Zitronensaft und dem übrigen Tomatensaft anmachen und zu den heißen Puffern essen.
- id: schwarzaugenbohnen-mit-wildkraeutern
  title: Schwarzaugenbohnen mit Wildkräutern
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 150 g Löwenzahn
    - 100 g Brennnesseln
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 4 EL Olivenöl
    - 2 Tomaten
    - 380 g Schwarzaugenbohnen aus der Dose
    - 150 ml Wasser
    - 1/4 TL Pfeffer
    - 15 g Fenchelgrün
    - 2 EL Zitronensaft
  steps:
    - Den Löwenzahn und die Brennnesseln mit Handschuhen verlesen und gründlich waschen. Die Blätter 2 Minuten sprudelnd kochen, damit sie milder werden, dann abgießen und grob hacken.
    - Zwiebel und Knoblauch würfeln und in 3 EL Olivenöl 5 Minuten dünsten. Die Tomaten dazureiben und 3 Minuten einkochen.
    - Die Schwarzaugenbohnen abspülen und mit den Blättern, dem Wasser und dem Pfeffer zugeben. Halb zugedeckt 12 Minuten schmoren, bis nur noch wenig Sud übrig ist.
    - Das gehackte Fenchelgrün, den Zitronensaft und das restliche Öl unterziehen und die Bohnen warm oder lauwarm servieren.
- id: halloumispiesse-mit-paprika
  title: Halloumispieße mit Paprika
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 110 g Hirse
    - 260 ml Wasser
    - 160 g Halloumi
    - 2 Paprika
    - 1 rote Zwiebel
    - 2 EL Olivenöl
    - 1 TL getrockneter Oregano
    - 4 Zweige Minze
    - 2 EL Zitronensaft
  steps:
    - Die Hirse heiß abspülen, im Wasser zugedeckt 8 Minuten köcheln und neben dem Herd 10 Minuten ausquellen lassen.
    - Den Halloumi in 12 Würfel schneiden, Paprika und Zwiebel in ebenso große Stücke. Mit 1 EL Olivenöl und dem Oregano mischen und abwechselnd auf 6 Spieße stecken.
    - Die Spieße in einer Grillpfanne bei mittlerer Hitze 10 bis 12 Minuten braten und dabei drehen, bis der Käse rundum goldbraun ist.
    - Die Minze hacken und mit dem Zitronensaft und dem übrigen Öl unter die Hirse heben. Die Spieße sofort darauf servieren.
- id: gefuellte-weinblaetter
  title: Gefüllte Weinblätter
  servings: 4
  durationMinutes: 140
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 200 g Weinblätter
    - 3 Zwiebeln
    - 9 EL Olivenöl
    - 260 g Rundkornreis
    - 750 ml Wasser
    - 1 Bund Dill
    - 1/2 Bund Minze
    - 1/2 TL Pfeffer
    - 6 EL Zitronensaft
    - 4 Tomaten
  steps:
    - Die eingelegten Weinblätter voneinander lösen, 20 Minuten heiß wässern, abspülen und entstielen.
    - Die Zwiebeln fein würfeln und in 4 EL Olivenöl 8 Minuten dünsten. Den Reis und 250 ml Wasser zugeben und 6 Minuten köcheln, bis es aufgesogen ist. Dill und Minze hacken und mit dem Pfeffer untermischen.
    - Einen Topf mit eingerissenen Blättern auslegen. Auf die Rippenseite der übrigen je 1 gehäuften TL Füllung setzen, die Seiten einschlagen und nicht zu stramm aufrollen. Mit der Naht nach unten dicht in den Topf schichten.
    - Den Zitronensaft, das übrige Öl und das restliche Wasser angießen. Mit einem Teller beschweren und zugedeckt 40 Minuten leise köcheln, bis der Reis weich ist.
    - Die Röllchen 30 Minuten im Topf abkühlen lassen und mit den aufgeschnittenen Tomaten anrichten.
- id: kapuska-scharfer-schmorkohl
  title: Kapuska – scharfer Schmorkohl
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [middleEastern, spicy]
  ingredients:
    - 700 g Weißkohl
    - 1 Zwiebel
    - 1 Spitzpaprika
    - 4 EL Olivenöl
    - 2 EL Tomatenmark
    - 2 TL Pul Biber
    - 2 TL Paprikapulver
    - 1/3 TL Salz
    - 450 ml Wasser
    - 100 g Reis
    - 1 EL Zitronensaft
  steps:
    - Den Weißkohl ohne Strunk in 3 cm große Stücke schneiden. Die Zwiebel und die Spitzpaprika würfeln und in einem großen Topf im Olivenöl 5 Minuten dünsten.
    - Tomatenmark, Pul Biber und Paprikapulver 1 Minute mitrösten. Den Kohl und das Salz zugeben und 5 Minuten wenden, bis er zusammensinkt.
    - Das Wasser angießen und zugedeckt 15 Minuten schmoren. Den gewaschenen Reis in den Sud rühren und weitere 20 Minuten bei kleiner Hitze garen, bis alles ganz weich ist.
    - Den Schmorkohl mit dem Zitronensaft abschmecken und in tiefen Tellern servieren.
- id: cig-koefte-dueruem
  title: Çiğ-Köfte-Dürüm
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [middleEastern, sandwich, spicy]
  ingredients:
    - 110 g feiner Bulgur
    - 120 ml Wasser
    - 1/2 Zwiebel
    - 1 Knoblauchzehe
    - 2 Tomaten
    - 2 EL Tomatenmark
    - 1 EL Paprikamark
    - 3 TL Pul Biber
    - 1 TL Kreuzkümmel
    - 2 EL Olivenöl
    - 2 EL Granatapfelsirup
    - 2 Lavash
    - 80 g Eisbergsalat
    - 4 Zweige Minze
    - 1 EL Zitronensaft
  steps:
    - Den Bulgur mit dem heißen Wasser befeuchten und zugedeckt 15 Minuten quellen lassen. Die Zwiebel, den Knoblauch und eine Tomate fein reiben.
    - Das Geriebene mit Tomatenmark, Paprikamark, Pul Biber und Kreuzkümmel zum Bulgur geben. Mit Handschuhen 15 Minuten kräftig kneten, bis die Masse weich ist und zusammenhält. Zuletzt das Olivenöl und 1 EL Granatapfelsirup einarbeiten.
    - Die Masse in einem breiten Streifen auf die Lavash drücken. Die zweite Tomate in dünne Scheiben schneiden und mit dem zerzupften Eisbergsalat und den Minzeblättern darauflegen.
    - Mit dem Zitronensaft und dem übrigen Sirup beträufeln, straff aufrollen und schräg halbieren.
- id: hamsi-tava-gebratene-sardellen
  title: Hamsi Tava – gebratene Sardellen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [middleEastern]
  ingredients:
    - 350 g festkochende Kartoffeln
    - 350 g frische Sardellen
    - 1/4 TL Salz
    - 50 g Maismehl
    - 4 EL Olivenöl
    - 60 g Rucola
    - 6 Radieschen
    - 1 Zitrone
  steps:
    - Die Kartoffeln in der Schale 20 Minuten kochen. Inzwischen die Sardellen köpfen, ausnehmen, abspülen und abtropfen lassen.
    - Die Fische mit dem Salz würzen und im Maismehl wenden. Eine beschichtete Pfanne mit 2 EL Olivenöl ausstreichen und sie sternförmig dicht an dicht hineinlegen, die Schwänze zur Mitte.
    - Bei mittlerer Hitze 5 bis 6 Minuten braten, bis sie als goldene Scheibe zusammenhalten. Vorsichtig auf einen Teller stürzen, 1 EL Öl in die Pfanne geben und die zweite Seite 4 Minuten braten.
    - Die Kartoffeln pellen und wie die Radieschen in Scheiben schneiden. Mit dem Rucola, dem übrigen Öl und dem Saft der halben Zitrone mischen. Die andere Hälfte in Spalten zum Fisch legen.
- id: tantuni
  title: Tantuni
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [middleEastern, sandwich]
  ingredients:
    - 300 g Rinderhüfte
    - 200 ml Wasser
    - 1 rote Zwiebel
    - 2 TL Sumach
    - 1/2 Bund Petersilie
    - 2 Tomaten
    - 3 EL Sonnenblumenöl
    - 2 TL Paprikapulver
    - 1/2 TL Pul Biber
    - 1/4 TL Salz
    - 2 Lavash
    - 1/2 Zitrone
  steps:
    - Die Rinderhüfte in 5 mm kleine Würfel schneiden. Mit 150 ml Wasser in einer Pfanne aufkochen, abschäumen und halb zugedeckt 20 Minuten köcheln, bis die Flüssigkeit verdampft ist.
    - Die Zwiebel in feine Streifen schneiden und mit dem Sumach und der gehackten Petersilie vermengen. Die Tomaten klein würfeln.
    - Sonnenblumenöl, Paprikapulver, Pul Biber und Salz zum Fleisch geben. 4 Minuten braten und dabei löffelweise das übrige Wasser zufügen, damit es saftig bleibt.
    - Die Lavash nacheinander kurz auf das Fleisch drücken, bis sie warm sind und rotes Öl aufgenommen haben. Mit Fleisch, Zwiebel und Tomaten belegen, die Zitrone darüber auspressen und eng aufrollen.
- id: eriste-mit-walnuessen-und-schafskaese
  title: Erişte mit Walnüssen und Schafskäse
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [middleEastern, pasta]
  ingredients:
    - 180 g Bandnudeln
    - 40 g Walnüsse
    - 15 g Butter
    - 1/2 TL Pul Biber
    - 80 g Schafskäse
    - 1/2 Bund Petersilie
    - 3 Tomaten
    - 1/2 TL Sumach
  steps:
    - Schmale Bandnudeln in etwa 4 cm lange Stücke brechen und 7 bis 8 Minuten bissfest kochen. Beim Abgießen eine kleine Tasse Kochwasser auffangen.
    - Die Walnüsse grob hacken und in einer großen Pfanne 3 Minuten trocken rösten. Die Butter zugeben, leicht bräunen lassen und den Pul Biber einrühren.
    - Die Nudeln mit einem Schuss Kochwasser und der Hälfte vom zerkrümelten Schafskäse 1 Minute in der Pfanne schwenken.
    - Mit dem übrigen Käse und der gehackten Petersilie bestreuen. Die Tomaten aufschneiden, mit dem Sumach würzen und dazu reichen.
- id: artischocken-a-la-polita
  title: Artischocken à la polita
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 5 Frühlingszwiebeln
    - 2 Karotten
    - 400 g festkochende Kartoffeln
    - 5 EL Olivenöl
    - 400 ml Wasser
    - 2 Prisen Salz
    - 350 g Artischockenböden aus der Dose
    - 100 g Erbsen
    - 1 TL Kartoffelstärke
    - 4 EL Zitronensaft
    - 1 Bund Dill
  steps:
    - Die Frühlingszwiebeln in Ringe, die Karotten in Scheiben und die geschälten Kartoffeln in große Würfel schneiden. Alles in einem weiten Topf im Olivenöl 5 Minuten dünsten.
    - Das Wasser und das Salz zugeben und zugedeckt 15 Minuten köcheln lassen.
    - Die Artischockenböden abspülen, mit den Erbsen darauflegen und 8 Minuten mitgaren, bis sich die Kartoffeln leicht einstechen lassen.
    - Die Kartoffelstärke mit dem Zitronensaft glatt rühren, angießen und den Topf 1 Minute auf dem Herd schwenken, bis der Sud bindet. Den gehackten Dill darüberstreuen.
- id: feta-im-filoteig-mit-honig
  title: Feta im Filoteig mit Honig
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 150 g Feta
    - 80 g Filoteig
    - 3 EL Olivenöl
    - 1/2 TL getrockneter Thymian
    - 1 EL Sesam
    - 80 g Rucola
    - 250 g Kirschtomaten
    - 1 EL Zitronensaft
    - 30 g Honig
  steps:
    - Den Feta in 2 flache Stücke teilen und trocken tupfen. Den Filoteig mit 1 EL Olivenöl bepinseln und zu 2 doppelten Lagen aufeinanderlegen. Den Käse daraufsetzen, mit Thymian bestreuen und wie Briefe einschlagen.
    - Den Sesam in einer trockenen Pfanne 2 Minuten rösten und herausnehmen. Die Päckchen darin in 1 EL Öl bei mittlerer Hitze zuerst auf der Nahtseite, dann auf der anderen je 3 bis 4 Minuten goldbraun braten.
    - Den Rucola und die halbierten Kirschtomaten mit dem Zitronensaft und dem übrigen Öl anmachen.
    - Die heißen Päckchen mit dem Honig beträufeln, mit dem Sesam bestreuen und neben dem Salat anrichten.
