- id: cevapcici-mit-ajvar
  title: Ćevapčići mit Ajvar
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 3 Knoblauchzehen
    - 550 g Rinderhackfleisch
    - 3 TL Paprikapulver
    - 1/2 TL Pfeffer
    - 2/3 TL Salz
    - 1/4 TL Natron
    - 50 ml Mineralwasser
    - 220 g Reis
    - 440 ml Wasser
    - 1 EL Rapsöl
    - 1 Zwiebel
    - 4 Tomaten
    - 160 g Ajvar
  steps:
    - Den Knoblauch pressen und mit Hackfleisch, Paprikapulver, Pfeffer, Salz, Natron und dem kalten Mineralwasser 8 Minuten kneten, bis die Masse Fäden zieht.
    - Mit nassen Händen 20 fingerlange, 2 cm dicke Röllchen formen und 20 Minuten kühlen. Inzwischen den Reis im Wasser zugedeckt 15 Minuten garen.
    - Eine Grillpfanne mit dem Rapsöl ausstreichen. Die Röllchen darin bei mittlerer bis starker Hitze 10 Minuten unter häufigem Wenden braten, bis sie durchgegart sind.
    - Die Zwiebel fein würfeln und die Tomaten in Spalten schneiden. Beides mit dem Ajvar und dem Reis zum Fleisch servieren.
- id: duvec-reis
  title: Đuveč-Reis
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 2 rote Paprika
    - 1 Karotte
    - 3 EL Sonnenblumenöl
    - 150 g Langkornreis
    - 2 TL Paprikapulver
    - 3 Tomaten
    - 40 g Ajvar
    - 280 ml Wasser
    - 1/4 TL Salz
    - 120 g Erbsen
  steps:
    - Zwiebel, Knoblauch, Paprika und Karotte klein würfeln und im Sonnenblumenöl 7 Minuten anbraten.
    - Den Reis und das Paprikapulver 1 Minute mitrühren. Die Tomaten grob reiben und mit Ajvar, Wasser und Salz zugeben.
    - Zugedeckt bei kleiner Hitze 15 Minuten köcheln lassen und zwischendurch einmal umrühren.
    - Die Erbsen unterheben und 5 Minuten mitgaren. Der Reis soll weich und noch deutlich saftig sein.
- id: pljeskavica-mit-kajmak
  title: Pljeskavica mit Kajmak
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 400 g Kartoffeln
    - 2 Spitzpaprika
    - 2 EL Sonnenblumenöl
    - 1 Zwiebel
    - 280 g mageres Rinderhackfleisch
    - 2 TL Paprikapulver
    - 1/4 TL Chiliflocken
    - 1/2 TL Salz
    - 2 EL Mineralwasser
    - 40 g Kajmak
  steps:
    - Den Ofen auf 220 °C Ober-/Unterhitze vorheizen. Die Kartoffeln in Spalten schneiden und mit 1 EL Sonnenblumenöl 35 Minuten backen. Die Spitzpaprika halbieren, entkernen und nach 15 Minuten dazulegen.
    - Die Zwiebel sehr fein würfeln. Die Hälfte mit Hackfleisch, Paprikapulver, Chiliflocken, Salz und Mineralwasser kräftig verkneten und 15 Minuten kalt stellen.
    - Die Masse zwischen Backpapier zu 2 handgroßen, 1 cm dünnen Scheiben drücken. Im übrigen Öl pro Seite 4 Minuten braten, bis sie innen nicht mehr rosa sind.
    - Den Kajmak auf dem heißen Fleisch anschmelzen lassen. Mit der restlichen Zwiebel, den Kartoffeln und der Paprika anrichten.
- id: gefuellte-paprika-mit-hackfleisch
  title: Gefüllte Paprika mit Hackfleisch
  servings: 4
  durationMinutes: 85
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 100 g Reis
    - 2 Zwiebeln
    - 2 Knoblauchzehen
    - 2 EL Sonnenblumenöl
    - 450 g Rinderhackfleisch
    - 3 TL Paprikapulver
    - 1 TL Majoran
    - 1/2 TL Salz
    - 900 g gelbe Paprika
    - 500 g passierte Tomaten
    - 300 ml Wasser
    - 1 TL Zucker
    - 500 g Kartoffeln
  steps:
    - Den Reis 8 Minuten vorkochen und abgießen. Zwiebeln und Knoblauch würfeln und in einem weiten Topf im Sonnenblumenöl 6 Minuten dünsten.
    - Die Hälfte der Zwiebeln mit Reis, Hackfleisch, Paprikapulver, Majoran und Salz vermengen. Von 8 kleinen Paprika den Stielansatz herausschneiden, die Kerne entfernen und die Schoten locker füllen.
    - Tomaten, Wasser und Zucker zu den Zwiebeln im Topf geben und aufkochen. Die Schoten aufrecht hineinstellen und zugedeckt 50 Minuten leise schmoren, bis die Füllung durchgegart ist.
    - Die Kartoffeln schälen und 20 Minuten kochen. Die Schoten herausheben, die Sauce 5 Minuten offen einkochen und alles zusammen anrichten.
- id: prebranac-gebackene-zwiebelbohnen
  title: Prebranac – gebackene Zwiebelbohnen
  servings: 4
  durationMinutes: 130
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, casserole]
  ingredients:
    - 420 g getrocknete weiße Bohnen
    - 1500 ml Wasser
    - 3 Lorbeerblätter
    - 750 g Zwiebeln
    - 7 EL Sonnenblumenöl
    - 3 Knoblauchzehen
    - 2 EL Paprikapulver
    - 3/4 TL Salz
    - 1/2 TL Pfeffer
  steps:
    - Die Bohnen über Nacht einweichen und abgießen. Mit dem Wasser und den Lorbeerblättern 10 Minuten sprudelnd kochen, dann zugedeckt etwa 60 Minuten weich köcheln. Abgießen, den Sud auffangen und den Lorbeer entfernen.
    - Die Zwiebeln in dünne Halbringe schneiden und im Sonnenblumenöl bei milder Hitze 30 Minuten goldgelb schmoren. Den gehackten Knoblauch, Paprikapulver, Salz und Pfeffer neben dem Herd einrühren.
    - Den Ofen auf 190 °C Ober-/Unterhitze vorheizen. Bohnen und Zwiebeln abwechselnd in eine Form schichten und knapp bis zur Oberfläche mit Sud aufgießen.
    - Offen 45 Minuten backen, bis die Flüssigkeit cremig eingekocht ist und sich eine braune Haut gebildet hat.
- id: serbisches-reisfleisch
  title: Serbisches Reisfleisch
  servings: 4
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 550 g Schweineschulter
    - 3 EL Sonnenblumenöl
    - 3 Zwiebeln
    - 2 Knoblauchzehen
    - 2 EL Tomatenmark
    - 2 EL Paprikapulver
    - 1 Prise Cayennepfeffer
    - 700 ml Wasser
    - 2/3 TL Salz
    - 3 Paprika
    - 3 Tomaten
    - 250 g Langkornreis
  steps:
    - Die Schweineschulter 1,5 cm groß würfeln und im Sonnenblumenöl 5 Minuten scharf anbraten. Zwiebeln und Knoblauch hacken und 4 Minuten mitbraten.
    - Tomatenmark, Paprikapulver und Cayennepfeffer einrühren und sofort mit dem Wasser ablöschen. Das Salz zugeben und zugedeckt 20 Minuten schmoren.
    - Die Paprika in Streifen schneiden und die Tomaten würfeln. Beides mit dem Reis zum Fleisch geben.
    - Bei kleiner Hitze zugedeckt weitere 22 Minuten garen und ab und zu vom Topfboden lösen, bis das Fleisch zart ist und der Reis den Saft fast ganz aufgenommen hat.
- id: krumpirusa-kartoffelschnecke
  title: Krumpiruša – Kartoffelschnecke
  servings: 4
  durationMinutes: 115
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 320 g Weizenmehl Type 550
    - 175 ml Wasser
    - 8 EL Sonnenblumenöl
    - 1 TL Salz
    - 750 g Kartoffeln
    - 2 Zwiebeln
    - 1 TL Pfeffer
    - 4 Tomaten
  steps:
    - 300 g Mehl mit dem lauwarmen Wasser, 1 EL Sonnenblumenöl und der Hälfte des Salzes 10 Minuten elastisch kneten. Zwei Kugeln formen, mit 1 EL Öl bestreichen und zugedeckt 40 Minuten ruhen lassen.
    - Kartoffeln und Zwiebeln schälen und in 5 mm kleine Würfel schneiden. Mit 2 EL Öl, dem Pfeffer und dem übrigen Salz mischen. Den Ofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Ein großes Tuch mit dem restlichen Mehl bestäuben. Jede Kugel darauf ausrollen, über die Handrücken hauchdünn ausziehen und mit 1 EL Öl beträufeln.
    - Jeweils die halbe Füllung an einer Längskante verteilen und den Teig mit dem Tuch aufrollen. Beide Stränge auf einem Blech mit Backpapier zu einer Schnecke legen und mit dem übrigen Öl bepinseln.
    - Die Schnecke 45 Minuten goldbraun backen, bis die Kartoffeln beim Einstechen weich sind. Mit den aufgeschnittenen Tomaten servieren.
- id: blitva-mangold-mit-kartoffeln
  title: Blitva – Mangold mit Kartoffeln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 700 g Kartoffeln
    - 400 g Mangold
    - 3 EL Olivenöl
    - 2 EL Knoblauchöl
    - 2 Prisen Salz
    - 1/4 TL Pfeffer
    - 1 EL Zitronensaft
  steps:
    - Die Kartoffeln schälen, 2 cm groß würfeln und in einem großen Topf 10 Minuten kochen.
    - Den Mangold waschen. Die Stiele in schmale Stücke schneiden und 3 Minuten mitkochen, dann die in breite Streifen geschnittenen Blätter weitere 3 Minuten. Alles abgießen und eine halbe Tasse Kochwasser aufheben.
    - Olivenöl und Knoblauchöl im Topf erwärmen. Das Gemüse mit dem Kochwasser darin 3 Minuten wenden und dabei einige Kartoffeln zerdrücken, bis es cremig gebunden ist.
    - Mit Salz, Pfeffer und Zitronensaft abschmecken.
- id: banitsa
  title: Banitsa
  servings: 4
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 4 Eier
    - 300 g Joghurt
    - 200 g Schafskäse
    - 320 g Filoteig
    - 5 EL Sonnenblumenöl
    - 100 ml Mineralwasser
    - 4 Tomaten
    - 1 Salatgurke
  steps:
    - Den Ofen auf 180 °C Ober-/Unterhitze vorheizen und eine runde Form von 28 cm mit Backpapier auslegen. 3 Eier mit dem Joghurt verquirlen und den Schafskäse hineinkrümeln.
    - Je zwei Blätter Filoteig mit Sonnenblumenöl bepinseln und aufeinanderlegen. Einige Löffel Füllung darauf verteilen und locker aufrollen. Die Rollen von innen nach außen spiralförmig in die Form legen.
    - Das letzte Ei mit dem Mineralwasser verschlagen, darübergießen und 5 Minuten einziehen lassen.
    - Die Banitsa 40 Minuten backen, bis sie aufgegangen und goldbraun ist, und 10 Minuten unter einem Tuch ruhen lassen. Tomaten und Gurke in Stücke schneiden und dazu reichen.
- id: mamaliga-mit-schafskaese
  title: Mămăligă mit Schafskäse
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 700 ml Wasser
    - 2 Prisen Salz
    - 160 g Maisgrieß
    - 3 Spitzpaprika
    - 1 EL Sonnenblumenöl
    - 110 g Schafskäse
    - 100 g saure Sahne
    - 4 Zweige Dill
  steps:
    - Das Wasser mit dem Salz aufkochen und den Maisgrieß mit dem Schneebesen einrühren. Bei kleiner Hitze 30 Minuten unter häufigem Rühren garen, bis sich die Masse von der Topfwand löst.
    - Die Spitzpaprika längs vierteln, entkernen und im Sonnenblumenöl zugedeckt 12 Minuten braten, bis sie weich und stellenweise braun ist.
    - Die Mămăligă auf ein Holzbrett stürzen, 5 Minuten fest werden lassen und mit einem Faden in dicke Scheiben teilen.
    - Den Schafskäse darüberbröckeln, die saure Sahne daraufgeben und mit der Paprika und dem gezupften Dill servieren.
- id: ungarisches-letscho
  title: Ungarisches Letscho
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 400 g Tomaten
    - 650 g gelbe Spitzpaprika
    - 2 Zwiebeln
    - 3 EL Sonnenblumenöl
    - 1 EL edelsüßes Paprikapulver
    - 1/2 TL geräuchertes Paprikapulver
    - 1/3 TL Salz
    - 130 g Reis
    - 260 ml Wasser
  steps:
    - Die Tomaten einritzen, überbrühen, häuten und achteln. Die Spitzpaprika entkernen und in breite Ringe schneiden, die Zwiebeln in Halbringe.
    - Die Zwiebeln im Sonnenblumenöl 7 Minuten glasig dünsten. Den Topf vom Herd ziehen und beide Sorten Paprikapulver einrühren.
    - Die Spitzpaprika und das Salz zugeben und zugedeckt bei milder Hitze 8 Minuten Saft ziehen lassen. Die Tomaten zufügen und offen 18 Minuten schmoren, bis sie zerfallen sind.
    - Den Reis währenddessen im Wasser zugedeckt 15 Minuten garen und das Letscho darübergeben.
- id: szegediner-gulasch
  title: Szegediner Gulasch
  servings: 4
  durationMinutes: 105
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 600 g Schweineschulter
    - 2 EL Rapsöl
    - 3 Zwiebeln
    - 2 Knoblauchzehen
    - 2 EL Paprikapulver
    - 1 TL Kümmel
    - 500 ml Wasser
    - 1/4 TL Salz
    - 500 g Sauerkraut
    - 2 Lorbeerblätter
    - 850 g Kartoffeln
    - 150 g saure Sahne
  steps:
    - Die Schweineschulter 3 cm groß würfeln und im Rapsöl 8 Minuten anbraten. Zwiebeln und Knoblauch würfeln und 6 Minuten mitbraten.
    - Paprikapulver und Kümmel einrühren, sofort das Wasser angießen und das Salz zugeben. Zugedeckt 35 Minuten leise schmoren.
    - Das Sauerkraut abtropfen lassen und zerzupfen. Eine Kartoffel schälen und fein reiben. Beides mit dem Lorbeer unterrühren und weitere 40 Minuten schmoren, bis das Fleisch mürbe ist.
    - Die übrigen Kartoffeln schälen und 20 Minuten kochen. Den Lorbeer entfernen, die saure Sahne neben dem Herd unter das Kraut ziehen und mit den Kartoffeln servieren.
- id: langos-mit-sauerrahm
  title: Lángos mit Sauerrahm
  servings: 4
  durationMinutes: 105
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 15 g Hefe
    - 1 TL Zucker
    - 260 ml Wasser
    - 350 g Weizenmehl
    - 3/4 TL Salz
    - 3 Knoblauchzehen
    - 90 ml Rapsöl
    - 200 g saure Sahne
    - 80 g Edamer
    - 2 Spitzpaprika
  steps:
    - Die Hefe mit dem Zucker in 230 ml lauwarmem Wasser auflösen. Mit Mehl und Salz zu einem weichen, leicht klebrigen Teig schlagen und zugedeckt 60 Minuten gehen lassen.
    - Die Hände mit etwas Rapsöl einreiben, 8 Kugeln formen und diese 10 Minuten ruhen lassen. Den Knoblauch in das übrige Wasser pressen.
    - Das restliche Öl in einer kleinen Pfanne erhitzen. Jede Kugel zu einem Fladen von 14 cm mit dünner Mitte ausziehen und pro Seite 1 bis 2 Minuten goldbraun ausbacken.
    - Die Fladen abtropfen lassen, mit dem Knoblauch bepinseln, die saure Sahne daraufstreichen und den Edamer darüberreiben. Die Spitzpaprika in Streifen dazu essen.
- id: erbsen-fozelek
  title: Erbsen-Főzelék
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 1 Zwiebel
    - 3 EL Rapsöl
    - 500 g Erbsen
    - 200 ml Wasser
    - 1/4 TL Salz
    - 1/2 TL Zucker
    - 25 g Weizenmehl
    - 250 ml fettarme Milch
    - 2 Eier (weich serviert)
    - 1/2 Bund Petersilie
    - 1/2 TL Paprikapulver
  steps:
    - Die Zwiebel fein würfeln und in 2 EL Rapsöl 4 Minuten dünsten. Erbsen, Wasser, Salz und Zucker zugeben und zugedeckt 7 Minuten köcheln.
    - Das Mehl mit der kalten Milch klümpchenfrei verrühren, zu den Erbsen gießen und 5 Minuten unter Rühren dick einkochen. Eine Kelle davon pürieren und zurückgeben.
    - Die Eier in das übrige heiße Öl schlagen und 4 Minuten braten, bis das Eiweiß fest ist.
    - Die gehackte Petersilie unter die Erbsen rühren. Je ein Ei daraufsetzen und mit dem Paprikapulver bestäuben.
- id: pierogi-mit-kartoffeln-und-quark
  title: Pierogi mit Kartoffeln und Quark
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, pasta]
  ingredients:
    - 500 g mehligkochende Kartoffeln
    - 370 g Weizenmehl
    - 200 ml Wasser
    - 4 EL Rapsöl
    - 1 TL Salz
    - 3 Zwiebeln
    - 300 g Magerquark
    - 1 TL Pfeffer
    - 120 g saure Sahne
  steps:
    - Die Kartoffeln schälen, 20 Minuten kochen, stampfen und abkühlen lassen. 350 g Mehl mit dem sehr warmen Wasser, 1 EL Rapsöl und der Hälfte des Salzes glatt kneten und zugedeckt 30 Minuten ruhen lassen.
    - Die Zwiebeln würfeln und im übrigen Öl 12 Minuten goldbraun braten. Den Quark in einem Tuch ausdrücken und mit den Kartoffeln, der Hälfte der Zwiebeln, dem Pfeffer und dem restlichen Salz mischen.
    - Den Teig auf dem übrigen Mehl 2 mm dünn ausrollen und etwa 36 Kreise von 8 cm ausstechen. Die Füllung darauf verteilen, zu Halbmonden falten und die Ränder fest zusammenkneifen.
    - Die Pierogi portionsweise sieden und nach dem Aufsteigen noch 3 Minuten ziehen lassen. In den übrigen Zwiebeln schwenken und die saure Sahne dazugeben.
- id: bigos
  title: Bigos
  servings: 4
  durationMinutes: 150
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 15 g getrocknete Pilze
    - 500 ml Wasser
    - 400 g Schweineschulter
    - 150 g glutenfreie Krakauer
    - 2 Zwiebeln
    - 2 EL Rapsöl
    - 400 g Weißkohl
    - 400 g Sauerkraut
    - 2 Lorbeerblätter
    - 4 Pimentkörner
    - 60 g Trockenpflaumen
    - 2 EL Tomatenmark
    - 1 TL Majoran
    - 700 g Kartoffeln
  steps:
    - Die Pilze abspülen und 20 Minuten im heißen Wasser einweichen. Schweineschulter, Krakauer und Zwiebeln würfeln und in einem Schmortopf im Rapsöl 10 Minuten kräftig anbraten.
    - Den Weißkohl hobeln, das Sauerkraut ausdrücken und grob hacken. Beides mit den zerkleinerten Pilzen, ihrem gefilterten Einweichwasser, Lorbeer und Piment zum Fleisch geben. Zugedeckt 75 Minuten schmoren.
    - Die Trockenpflaumen vierteln und mit Tomatenmark und Majoran einrühren. Halb zugedeckt weitere 45 Minuten schmoren und öfter umrühren, bis das Kraut braun und kaum noch Flüssigkeit übrig ist.
    - Die Kartoffeln in der Schale 22 Minuten kochen und pellen. Lorbeer und Piment entfernen und das Kraut mit den Kartoffeln servieren.
- id: zurek-mit-ei
  title: Żurek mit Ei
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, soup]
  ingredients:
    - 50 g Räucherspeck
    - 1 Zwiebel
    - 2 Karotten
    - 700 g Kartoffeln
    - 1400 ml Wasser
    - 2 Lorbeerblätter
    - 4 Pimentkörner
    - 250 g Bratwurst
    - 4 Eier
    - 180 g Roggensauerteig
    - 3 Knoblauchzehen
    - 3 TL Majoran
    - 1/4 TL Salz
    - 100 g saure Sahne
    - 15 g Meerrettich
  steps:
    - Speck und Zwiebel fein würfeln und in einem Suppentopf 5 Minuten anbraten. Karotten und Kartoffeln schälen, würfeln und mit 1200 ml Wasser, Lorbeer und Piment zugeben.
    - Aufkochen, die Bratwurst im Ganzen einlegen und 20 Minuten sanft gar ziehen lassen. Die Eier in einem zweiten Topf 10 Minuten kochen und pellen.
    - Wurst, Lorbeer und Piment herausnehmen. Den Roggensauerteig mit dem übrigen Wasser verquirlen und einrühren, sobald die Kartoffeln weich sind. Mit dem gepressten Knoblauch, Majoran und Salz 6 Minuten köcheln.
    - Die saure Sahne und den frisch geriebenen Meerrettich neben dem Herd einrühren. Die Suppe mit der in Scheiben geschnittenen Wurst und je einem halbierten Ei anrichten.
- id: kopytka-mit-pilzsauce
  title: Kopytka mit Pilzsauce
  servings: 2
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 450 g mehligkochende Kartoffeln
    - 350 g braune Champignons
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 140 g Weizenmehl
    - 150 ml Wasser
    - 1/3 TL Salz
    - 1 Eigelb
    - 80 g saure Sahne
    - 1/4 TL Pfeffer
    - 1/2 Bund Dill
  steps:
    - Die Kartoffeln schälen, vierteln und 18 Minuten kochen. Durch die Presse drücken und ausgebreitet 10 Minuten abkühlen lassen.
    - Die Champignons in Scheiben schneiden, die Zwiebel würfeln und beides im Rapsöl 10 Minuten braun braten. Mit 1 TL Mehl bestäuben, das Wasser und die Hälfte des Salzes einrühren und 5 Minuten köcheln.
    - Die Kartoffeln rasch mit dem Eigelb, 120 g Mehl und dem übrigen Salz verkneten. Auf dem restlichen Mehl daumendicke Rollen formen, leicht abflachen und schräg in Rauten schneiden.
    - Die Kopytka in einem weiten Topf sieden, bis sie aufsteigen, und noch 2 Minuten ziehen lassen.
    - Die saure Sahne, den Pfeffer und den gehackten Dill in die nicht mehr kochenden Pilze rühren und über die abgetropften Kopytka geben.
- id: zapiekanka
  title: Zapiekanka
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, sandwich]
  ingredients:
    - 400 g Champignons
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 1/2 TL Pfeffer
    - 200 g Baguette
    - 80 g Edamer
    - 30 g Ketchup
    - 1/2 Bund Schnittlauch
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Die Champignons grob raspeln und die Zwiebel fein würfeln.
    - Beides im Rapsöl bei starker Hitze 10 Minuten braten, bis die Flüssigkeit vollständig verdampft ist, und mit dem Pfeffer würzen.
    - Das Baguette längs halbieren und die Krume etwas eindrücken. Die Pilze darauf verteilen und den Edamer darüberreiben.
    - Die Hälften 8 bis 10 Minuten überbacken, bis der Käse Blasen wirft. Den Ketchup im Zickzack darüberziehen und den fein geschnittenen Schnittlauch aufstreuen.
- id: chlodnik
  title: Chłodnik
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, soup]
  ingredients:
    - 300 g gekochte Rote Bete
    - 1/2 Salatgurke
    - 6 Radieschen
    - 1 Bund Dill
    - 1/2 Bund Schnittlauch
    - 500 ml Kefir
    - 60 g saure Sahne
    - 2 EL Zitronensaft
    - 3 Prisen Salz
    - 450 g Frühkartoffeln
    - 2 Eier
  steps:
    - Die Rote Bete grob raspeln, Gurke und Radieschen in feine Stifte schneiden. Dill und Schnittlauch hacken.
    - Den kalten Kefir mit der sauren Sahne, dem Zitronensaft und dem Salz verrühren. Gemüse und Kräuter untermischen und die Suppe 30 Minuten im Kühlschrank durchziehen lassen.
    - Die Kartoffeln abbürsten und 20 Minuten kochen. Die Eier 10 Minuten kochen, abschrecken, pellen und vierteln.
    - Die Suppe in Schalen füllen, die Eier hineinlegen und die heißen Kartoffeln auf einem eigenen Teller dazu reichen.
- id: leniwe-polnische-quarkkloesschen
  title: Leniwe – polnische Quarkklößchen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, sweet]
  ingredients:
    - 400 g Magerquark
    - 1 Ei
    - 2 Prisen Salz
    - 130 g Weizenmehl
    - 20 g Butter
    - 25 g Semmelbrösel
    - 1 EL Zucker
    - 1/2 TL Zimt
    - 200 g Heidelbeeren
  steps:
    - Den Quark in einem Tuch auswringen, bis er krümelig ist. Mit dem Ei und dem Salz verrühren und 110 g Mehl nur kurz unterarbeiten.
    - Den weichen Teig auf dem übrigen Mehl zu 3 cm dicken Rollen formen, mit dem Messerrücken flach drücken und schräg in 2 cm breite Stücke schneiden.
    - Die Klößchen in einem weiten Topf leise sieden und 2 Minuten nach dem Aufsteigen herausheben.
    - Die Semmelbrösel in der Butter 3 Minuten goldbraun rösten und darübergeben. Mit Zucker und Zimt bestreuen und mit den Heidelbeeren servieren.
- id: schlesische-kloesse-mit-apfelrotkraut
  title: Schlesische Klöße mit Apfelrotkraut
  servings: 4
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 800 g Rotkohl
    - 2 Äpfel
    - 3 Zwiebeln
    - 6 EL Rapsöl
    - 3 EL Zitronensaft
    - 1 EL Zucker
    - 3 Gewürznelken
    - 250 ml Wasser
    - 3/4 TL Salz
    - 1000 g mehligkochende Kartoffeln
    - 200 g Kartoffelstärke
  steps:
    - Den Rotkohl fein hobeln, die Äpfel und eine Zwiebel würfeln. Alles in 2 EL Rapsöl 5 Minuten andünsten und mit Zitronensaft, Zucker, Gewürznelken, Wasser und 1/4 TL Salz zugedeckt 50 Minuten schmoren.
    - Die Kartoffeln schälen, 22 Minuten kochen und sofort durch die Presse drücken. Noch warm mit der Kartoffelstärke und dem übrigen Salz glatt kneten.
    - Walnussgroße Kugeln rollen, leicht abflachen und mit dem Daumen eine Mulde hineindrücken. In zwei Portionen sieden und nach dem Aufsteigen 3 Minuten ziehen lassen.
    - Die übrigen Zwiebeln würfeln, im restlichen Öl 12 Minuten goldbraun braten und in die Mulden löffeln. Die Nelken aus dem Kraut nehmen und es dazu servieren.
- id: borschtsch
  title: Borschtsch
  servings: 4
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, soup]
  ingredients:
    - 600 g Rote Bete
    - 2 Karotten
    - 2 Zwiebeln
    - 7 EL Sonnenblumenöl
    - 3 EL Tomatenmark
    - 4 EL Zitronensaft
    - 700 g Kartoffeln
    - 400 g Weißkohl
    - 1600 ml Wasser
    - 2 Lorbeerblätter
    - 1/2 TL Salz
    - 200 g gekochte weiße Bohnen
    - 3 Knoblauchzehen
    - 1 Bund Dill
  steps:
    - Rote Bete und Karotten schälen und grob raspeln, die Zwiebeln würfeln. Alles im Sonnenblumenöl 8 Minuten anbraten. Tomatenmark, 2 EL Zitronensaft und 100 ml Wasser zugeben und zugedeckt 20 Minuten dünsten.
    - Die Kartoffeln schälen und würfeln, den Weißkohl in feine Streifen schneiden. Im übrigen Wasser mit Lorbeer und Salz 15 Minuten kochen.
    - Das rote Gemüse und die abgespülten Bohnen einrühren und 10 Minuten nur leise ziehen lassen, damit die Farbe leuchtend bleibt.
    - Den gepressten Knoblauch und den restlichen Zitronensaft zugeben und den Topf 15 Minuten zugedeckt neben dem Herd stehen lassen. Ohne den Lorbeer und mit dem gehackten Dill servieren.
- id: pelmeni-mit-schmand
  title: Pelmeni mit Schmand
  servings: 4
  durationMinutes: 100
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, pasta]
  ingredients:
    - 350 g Weizenmehl
    - 1 Ei
    - 180 ml Wasser
    - 1 TL Salz
    - 2 Zwiebeln
    - 200 g mageres Rinderhackfleisch
    - 180 g Schweinehackfleisch
    - 1/2 TL Pfeffer
    - 2 Lorbeerblätter
    - 120 g Schmand
    - 1/2 Bund Dill
    - 1 Salatgurke
  steps:
    - 330 g Mehl mit dem Ei, 130 ml Wasser und der Hälfte des Salzes zu einem festen, glatten Teig kneten. Abgedeckt 30 Minuten ruhen lassen.
    - Die Zwiebeln fein reiben und mit beiden Sorten Hackfleisch, Pfeffer, dem übrigen Salz und dem restlichen eiskalten Wasser verrühren.
    - Den Teig auf dem übrigen Mehl gut 1 mm dünn ausrollen und Kreise von 7 cm ausstechen. Je 1 TL Füllung daraufsetzen, zum Halbmond schließen und die beiden Spitzen zusammendrücken.
    - Die Pelmeni in einem großen Topf mit dem Lorbeer portionsweise kochen, nach dem Aufsteigen noch 5 Minuten, bis die Füllung durchgegart ist.
    - Mit dem Schmand und dem gehackten Dill anrichten und die Gurke in Scheiben dazu reichen.
- id: boeuf-stroganoff
  title: Bœuf Stroganoff
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 450 g Kartoffeln
    - 300 g Rinderfilet
    - 2 EL Rapsöl
    - 1 Zwiebel
    - 200 g Champignons
    - 150 ml Rinderbrühe
    - 80 g Schmand
    - 2 TL Dijonsenf
    - 50 g Gewürzgurken
    - 2 Prisen Salz
    - 1/4 TL Pfeffer
  steps:
    - Die Kartoffeln schälen und 20 Minuten kochen. Das Rinderfilet in fingerdicke Streifen, Zwiebel und Champignons in dünne Scheiben schneiden.
    - Das Fleisch in 1 EL sehr heißem Rapsöl in zwei Portionen je 1 Minute anbraten und auf einen Teller geben.
    - Zwiebel und Pilze im übrigen Öl 7 Minuten bräunen. Mit der Brühe ablöschen, 3 Minuten einkochen und Schmand und Senf einrühren.
    - Die Gewürzgurken in Streifen schneiden und mit dem Fleisch samt Saft 2 Minuten in der Sauce ziehen lassen, ohne dass sie kocht. Mit Salz und Pfeffer würzen und zu den Kartoffeln servieren.
- id: usbekischer-plow
  title: Usbekischer Plow
  servings: 4
  durationMinutes: 120
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 500 g Lammkeule
    - 6 EL Sonnenblumenöl
    - 2 Zwiebeln
    - 500 g Karotten
    - 3 TL Kreuzkümmel
    - 2/3 TL Salz
    - 800 ml Wasser
    - 10 Knoblauchzehen
    - 1 Chilischote
    - 320 g Langkornreis
  steps:
    - Die ausgelöste Lammkeule 4 cm groß würfeln und in einem gusseisernen Topf im Sonnenblumenöl 8 Minuten dunkel anbraten. Die Zwiebeln in Halbringe schneiden und 6 Minuten mitbräunen.
    - Die Karotten in lange, 5 mm dicke Stifte schneiden und 8 Minuten mitbraten. Kreuzkümmel, Salz, 400 ml Wasser, den ungeschälten Knoblauch und die ganze Chilischote zugeben. Halb zugedeckt 50 Minuten köcheln.
    - Den Reis klar waschen und gleichmäßig auf dem Fleisch verteilen. Das übrige Wasser kochend darübergießen und ohne Rühren offen etwa 10 Minuten kochen, bis es unter die Oberfläche gesunken ist.
    - Den Reis zu einem Hügel schieben, einige Löcher hineinstechen und dicht verschlossen bei kleinster Hitze 20 Minuten dämpfen.
    - Erst den Reis, dann Karotten, Fleisch und Knoblauch auf eine große Platte häufen.
- id: haehnchenbrust-mit-kraeuterbutterkern
  title: Hähnchenbrust mit Kräuterbutterkern
  servings: 2
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 1/2 Bund Dill
    - 1 Knoblauchzehe
    - 30 g Butter
    - 1/3 TL Salz
    - 320 g Hähnchenbrust
    - 15 g Weizenmehl
    - 1 Ei
    - 45 g Semmelbrösel
    - 2 EL Rapsöl
    - 350 g Kartoffeln
    - 3 Karotten
  steps:
    - Dill und Knoblauch fein hacken und mit der weichen Butter und einer Prise vom Salz verkneten. Zwei kleine Rollen formen und 15 Minuten einfrieren. Den Ofen auf 190 °C Ober-/Unterhitze vorheizen.
    - In die beiden Stücke Hähnchenbrust vom dicken Ende her je eine tiefe, schmale Tasche schneiden. Die Butter hineinschieben, die Öffnung mit einem Holzspießchen verschließen und das Fleisch mit dem übrigen Salz würzen.
    - Das Fleisch im Mehl und im verquirlten Ei wenden und die Semmelbrösel lückenlos andrücken. Im Rapsöl 4 Minuten rundum goldgelb braten.
    - Im Ofen 18 bis 20 Minuten fertig garen, bis das Fleisch an der dicksten Stelle 74 °C hat.
    - Kartoffeln und Karotten schälen, in Stücke schneiden und 18 Minuten kochen. Die Spießchen entfernen und das Fleisch erst auf dem Teller anschneiden, sodass die Butter über das Gemüse läuft.
- id: buchweizen-nach-kaufmannsart
  title: Buchweizen nach Kaufmannsart
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 150 g Buchweizen
    - 260 g Hähnchenoberkeulenfilet
    - 2 EL Sonnenblumenöl
    - 1 Zwiebel
    - 2 Karotten
    - 2 Knoblauchzehen
    - 1 EL Tomatenmark
    - 330 ml Wasser
    - 1 Lorbeerblatt
    - 1/3 TL Salz
    - 1/2 Bund Dill
  steps:
    - Den Buchweizen in einer trockenen Schmorpfanne 4 Minuten rösten, bis er nussig riecht, und herausnehmen.
    - Das Hähnchen mundgerecht würfeln und im Sonnenblumenöl 5 Minuten anbraten. Zwiebel und Knoblauch hacken, die Karotten grob raspeln und alles 5 Minuten mitbraten.
    - Das Tomatenmark einrühren. Buchweizen, Wasser, Lorbeerblatt und Salz zugeben und zugedeckt bei kleiner Hitze 18 Minuten garen, bis die Flüssigkeit aufgesogen und das Fleisch durch ist.
    - Die Pfanne 5 Minuten ruhen lassen, den Lorbeer entfernen und den gehackten Dill unterheben.
- id: schtschi-russische-kohlsuppe
  title: Schtschi – russische Kohlsuppe
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, soup]
  ingredients:
    - 15 g getrocknete Pilze
    - 800 g Weißkohl
    - 2000 ml Wasser
    - 2 Lorbeerblätter
    - 3/4 TL Salz
    - 1000 g Kartoffeln
    - 2 Zwiebeln
    - 3 Karotten
    - 150 g Petersilienwurzeln
    - 7 EL Sonnenblumenöl
    - 3 Tomaten
    - 2 EL Zitronensaft
    - 1 Bund Dill
  steps:
    - Die Pilze abspülen und zerbröseln, den Weißkohl in feine Streifen schneiden. Beides mit Wasser, Lorbeer und Salz aufkochen und 10 Minuten köcheln.
    - Die Kartoffeln schälen, würfeln und 15 Minuten mitkochen.
    - Die Zwiebeln hacken, Karotten und Petersilienwurzeln raspeln und alles im Sonnenblumenöl 8 Minuten goldgelb braten. Die gewürfelten Tomaten 4 Minuten mitschmoren.
    - Den Pfanneninhalt in den Topf geben und weitere 8 Minuten köcheln. Einige Kartoffeln zerdrücken, den Lorbeer entfernen und mit dem Zitronensaft und dem gehackten Dill abschmecken.
- id: chatschapuri
  title: Chatschapuri
  servings: 4
  durationMinutes: 105
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 340 g Weizenmehl
    - 5 g Trockenhefe
    - 1/4 TL Salz
    - 260 ml fettarme Milch
    - 1 EL Sonnenblumenöl
    - 200 g Mozzarella
    - 140 g Feta
    - 4 Eier (weich serviert)
    - 15 g Butter
    - 4 Tomaten
    - 1/2 Bund Koriander
  steps:
    - Mehl, Hefe und Salz mit 220 ml lauwarmer Milch und dem Sonnenblumenöl 8 Minuten kneten. Den Teig zugedeckt 60 Minuten aufgehen lassen.
    - Den Ofen auf 240 °C Ober-/Unterhitze vorheizen. Den Mozzarella raspeln, den Feta zerdrücken und beides mit der übrigen Milch mischen.
    - Den Teig zu 4 Ovalen ausrollen, die Längsseiten einrollen und die Enden zu Booten verzwirbeln. Auf ein Blech mit Backpapier setzen, mit dem Käse füllen und 11 Minuten backen.
    - In jede Füllung eine Mulde drücken und die Eier hineinschlagen. Weitere 5 Minuten backen, bis das Eiweiß gestockt ist, dann die Butter in Flöckchen daraufsetzen.
    - Die Tomaten in Spalten schneiden, mit dem gezupften Koriander mischen und dazu servieren.
- id: lobio-mit-walnuessen
  title: Lobio mit Walnüssen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 2 Zwiebeln
    - 2 EL Sonnenblumenöl
    - 400 g gekochte Kidneybohnen
    - 220 ml Wasser
    - 55 g Walnüsse
    - 2 Knoblauchzehen
    - 1 TL Koriandersamen
    - 1/4 TL Bockshornklee
    - 1/2 TL Chiliflocken
    - 1 EL Rotweinessig
    - 1 Bund Koriander
    - 60 g Granatapfelkerne
  steps:
    - Die Zwiebeln würfeln und im Sonnenblumenöl 8 Minuten goldgelb braten. Die Kidneybohnen abspülen, mit dem Wasser zugeben und 10 Minuten köcheln.
    - Die Walnüsse mit Knoblauch, Koriandersamen, Bockshornklee und Chiliflocken im Mörser zerreiben, bis die Masse ölig wird.
    - Etwa die Hälfte der Bohnen im Topf zerstampfen. Die Walnüsse einrühren und alles 4 Minuten dick einkochen.
    - Mit dem Rotweinessig abschmecken, den gehackten Koriander unterziehen und die Granatapfelkerne darüberstreuen.
- id: brimsennocken
  title: Brimsennocken
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 45 g Räucherspeck
    - 125 g Brimsen
    - 30 g saure Sahne
    - 400 g mehligkochende Kartoffeln
    - 150 g Weizenmehl
    - 1 Prise Salz
    - 1/2 Bund Schnittlauch
  steps:
    - Den Speck klein würfeln und bei mittlerer Hitze 6 Minuten knusprig auslassen. Den Brimsen mit der sauren Sahne glatt rühren.
    - Die Kartoffeln schälen, fein reiben und sofort mit Mehl und Salz zu einem zähen Teig verrühren.
    - In einem großen Topf Wasser zum Kochen bringen und den Teig portionsweise durch ein grobes Spätzlesieb hineinstreichen. Die Nocken nach dem Aufsteigen noch 3 Minuten garen.
    - Die Nocken tropfnass mit der Käsecreme mischen. Den Speck und den in Röllchen geschnittenen Schnittlauch darübergeben.
- id: ghapama-armenischer-gefuellter-kuerbis
  title: Ghapama – armenischer gefüllter Kürbis
  servings: 4
  durationMinutes: 110
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, sweet]
  ingredients:
    - 1400 g Hokkaidokürbis
    - 4 EL Sonnenblumenöl
    - 2 EL Ahornsirup
    - 1/2 TL Salz
    - 160 g Langkornreis
    - 60 g Walnüsse
    - 60 g getrocknete Aprikosen
    - 40 g Trockenpflaumen
    - 30 g Rosinen
    - 1 TL Zimt
    - 60 ml Wasser
  steps:
    - Den Ofen auf 180 °C Ober-/Unterhitze vorheizen. Von einem großen, bauchigen Kürbis einen Deckel abschneiden und Kerne und Fasern gründlich herausschaben. Innen mit 1 EL Sonnenblumenöl, 1 EL Ahornsirup und der Hälfte des Salzes ausstreichen.
    - Den Reis 9 Minuten vorkochen und abgießen. Walnüsse, Aprikosen und Trockenpflaumen hacken und mit den Rosinen im übrigen Öl 3 Minuten anrösten.
    - Den Reis, den Zimt und den Rest von Sirup und Salz untermischen. Locker in den Kürbis füllen, das Wasser darüberträufeln und den Deckel aufsetzen. Was nicht hineinpasst, in einem abgedeckten Förmchen die letzten 20 Minuten mitgaren.
    - Den Kürbis in einer Form etwa 75 Minuten backen, bis ein Spieß leicht durch die Wand gleitet. Bei Tisch von oben in Spalten schneiden und wie eine Blüte aufklappen.
- id: bulgarische-spitzpaprika-mit-kaesefuellung
  title: Bulgarische Spitzpaprika mit Käsefüllung
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 400 g Kartoffeln
    - 2 EL Sonnenblumenöl
    - 450 g rote Spitzpaprika
    - 1 Tomate
    - 1 Knoblauchzehe
    - 1/2 Bund Petersilie
    - 110 g Schafskäse
    - 100 g Magerquark
    - 2 Eier
    - 1 TL Bohnenkraut
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Die Kartoffeln in 5 mm dicke Scheiben schneiden, in einer großen Form mit 1 EL Sonnenblumenöl mischen und 10 Minuten vorbacken.
    - Von 4 Spitzpaprika längs einen schmalen Streifen herausschneiden und die Kerne entfernen. Die Streifen, die entkernte Tomate, den Knoblauch und die Petersilie fein hacken.
    - Den Schafskäse zerdrücken und den Quark, die Eier, das Bohnenkraut und das gehackte Gemüse unterrühren.
    - Die Schoten auf die Kartoffeln setzen, füllen und mit dem übrigen Öl bepinseln. 30 bis 35 Minuten backen, bis die Füllung fest und goldgelb ist.
- id: sarma-aus-sauerkrautblaettern
  title: Sarma aus Sauerkrautblättern
  servings: 4
  durationMinutes: 165
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 700 g Sauerkrautblätter
    - 2 Zwiebeln
    - 3 Knoblauchzehen
    - 3 EL Sonnenblumenöl
    - 250 g mageres Rinderhackfleisch
    - 250 g Schweinehackfleisch
    - 90 g Rundkornreis
    - 1/2 TL Pfeffer
    - 4 TL geräuchertes Paprikapulver
    - 2 Lorbeerblätter
    - 800 ml Wasser
    - 600 g Kartoffeln
  steps:
    - Die Sauerkrautblätter gründlich abspülen und die dicken Rippen flach schneiden. 12 schöne Blätter beiseitelegen und den Rest in Streifen schneiden.
    - Zwiebeln und Knoblauch würfeln, in 1 EL Sonnenblumenöl 6 Minuten dünsten und mit beiden Sorten Hackfleisch, dem rohen Reis, Pfeffer und 2 TL Paprikapulver vermengen.
    - Die Füllung auf die Blätter verteilen, die Seiten einschlagen und aufrollen. Die Streifen in einem Topf ausbreiten und die Rollen dicht darauflegen. Lorbeer und Wasser zugeben, mit einem Teller beschweren und zugedeckt 120 Minuten leise köcheln.
    - Das übrige Paprikapulver im restlichen Öl 30 Sekunden erwärmen, über die Rollen gießen und 10 Minuten mitziehen lassen.
    - Die Kartoffeln schälen, 20 Minuten kochen, mit einer Kelle Sud grob stampfen und zu den Rollen servieren.
- id: rakott-krumpli
  title: Rakott Krumpli
  servings: 4
  durationMinutes: 90
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, casserole]
  ingredients:
    - 1100 g festkochende Kartoffeln
    - 6 Eier
    - 160 g glutenfreie Debreziner
    - 350 g saure Sahne
    - 1/2 TL Salz
    - 1 EL Sonnenblumenöl
    - 2 TL Paprikapulver
    - 1 Salatgurke
    - 1 EL Weißweinessig
  steps:
    - Die Kartoffeln in der Schale 22 Minuten und 5 Eier 10 Minuten kochen. Beides etwas abkühlen lassen, pellen und wie die Debreziner in Scheiben schneiden.
    - Den Ofen auf 180 °C Ober-/Unterhitze vorheizen. Die saure Sahne mit dem letzten Ei und dem Salz verquirlen und eine Form mit dem Sonnenblumenöl ausstreichen.
    - Kartoffeln, Eier und Wurst abwechselnd einschichten und jede Lage mit etwas Guss und Paprikapulver versehen. Mit Kartoffeln enden und den übrigen Guss darauf verstreichen.
    - Den Auflauf 40 Minuten backen, bis er goldbraun ist. Die Gurke dünn hobeln, mit dem Weißweinessig mischen und dazu servieren.
- id: ryba-po-grecku-fisch-unter-moehrengemuese
  title: Ryba po grecku – Fisch unter Möhrengemüse
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 300 g Möhren
    - 100 g Petersilienwurzeln
    - 1 Zwiebel
    - 4 EL Rapsöl
    - 200 ml Wasser
    - 1 Lorbeerblatt
    - 3 Pimentkörner
    - 3 EL Tomatenmark
    - 1/4 TL Salz
    - 400 g Kartoffeln
    - 320 g Seelachsfilet
    - 1 EL Zitronensaft
    - 20 g Reismehl
  steps:
    - Möhren und Petersilienwurzeln schälen und grob raspeln, die Zwiebel in Streifen schneiden. In 2 EL Rapsöl 5 Minuten andünsten und mit Wasser, Lorbeerblatt und Piment zugedeckt 15 Minuten schmoren.
    - Das Tomatenmark und die Hälfte des Salzes einrühren, 5 Minuten offen köcheln und Lorbeer und Piment entfernen. Nebenher die Kartoffeln schälen und 20 Minuten kochen.
    - Den Seelachs in 4 Stücke teilen, mit Zitronensaft und dem übrigen Salz würzen und im Reismehl wenden. Im restlichen Öl pro Seite 3 Minuten goldgelb braten.
    - Das Gemüse auf dem Fisch verteilen und zugedeckt neben dem Herd 5 Minuten durchziehen lassen. Mit den Kartoffeln servieren.
- id: polnische-eierkoteletts
  title: Polnische Eierkoteletts
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 5 Eier
    - 400 g Kartoffeln
    - 1 Bund Schnittlauch
    - 50 g Semmelbrösel
    - 2 Prisen Salz
    - 1/4 TL Pfeffer
    - 2 EL Rapsöl
    - 1 Salatgurke
    - 100 g Joghurt
    - 1/2 Bund Dill
  steps:
    - 4 Eier 10 Minuten hart kochen, kalt abschrecken, pellen und sehr fein hacken. Die Kartoffeln schälen und 20 Minuten kochen.
    - Den Schnittlauch fein schneiden und mit dem rohen Ei, der Hälfte der Semmelbrösel, Salz und Pfeffer unter die gehackten Eier mischen. 10 Minuten quellen lassen.
    - Mit feuchten Händen 4 ovale Taler formen und in den übrigen Bröseln wenden. Im Rapsöl bei mittlerer Hitze pro Seite 4 Minuten goldbraun braten.
    - Die Gurke hobeln, leicht ausdrücken und mit dem Joghurt und dem gehackten Dill mischen. Mit den Kartoffeln zu den Talern servieren.
- id: wareniki-mit-sauerkirschen
  title: Wareniki mit Sauerkirschen
  servings: 4
  durationMinutes: 85
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, sweet]
  ingredients:
    - 700 g Sauerkirschen
    - 70 g Zucker
    - 400 g Weizenmehl
    - 1/4 TL Salz
    - 3 EL Sonnenblumenöl
    - 310 ml Wasser
    - 20 g Kartoffelstärke
  steps:
    - Die Sauerkirschen entsteinen, mit dem Zucker mischen und in einem Sieb über einem Topf 30 Minuten abtropfen lassen.
    - 380 g Mehl mit Salz, Sonnenblumenöl und 210 ml heißem Wasser verrühren, weich kneten und abgedeckt 20 Minuten ruhen lassen.
    - Drei Viertel der Kirschen mit 15 g Kartoffelstärke bestäuben. Den Teig auf dem übrigen Mehl 2 mm dünn ausrollen und Kreise von 8 cm ausstechen. Mit je 3 Kirschen belegen, zuklappen und die trockenen Ränder sorgfältig zusammendrücken.
    - Die restliche Stärke mit dem übrigen kalten Wasser anrühren und mit dem aufgefangenen Saft und den letzten Kirschen 3 Minuten köcheln.
    - Die Wareniki portionsweise sieden, bis sie oben schwimmen, und 3 Minuten weitergaren. Abtropfen lassen und mit den warmen Kirschen übergießen.
- id: tschkmeruli-huhn-in-knoblauchmilch
  title: Tschkmeruli – Huhn in Knoblauchmilch
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 450 g Kartoffeln
    - 340 g Hähnchenoberkeulenfilet
    - 1/4 TL Salz
    - 1 EL Sonnenblumenöl
    - 8 Knoblauchzehen
    - 10 g Butter
    - 1/2 TL gemahlener Koriander
    - 250 ml Milch
    - 1 TL Kartoffelstärke
    - 4 Zweige Petersilie
    - 2 Tomaten
  steps:
    - Die Kartoffeln schälen, halbieren und 20 Minuten kochen.
    - Das Hähnchen mit dem Salz einreiben, in das heiße Sonnenblumenöl legen und mit einem Topf beschweren. Pro Seite 5 Minuten tiefbraun braten, herausnehmen und in große Stücke schneiden.
    - Den Knoblauch zerstoßen und mit der Butter und dem Koriander bei kleiner Hitze 2 Minuten im Bratensatz dünsten. Die kalte Milch mit der Kartoffelstärke verrühren und angießen.
    - Das Fleisch darin 10 Minuten sanft köcheln, bis es durchgegart und die Sauce leicht gebunden ist. Mit der gehackten Petersilie bestreuen und mit den Kartoffeln und den geviertelten Tomaten servieren.
- id: vinegret-russischer-gemuesesalat
  title: Vinegret – russischer Gemüsesalat
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, salad]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 2 Karotten
    - 150 g Erbsen
    - 300 g gekochte Rote Bete
    - 4 EL Sonnenblumenöl
    - 180 g Sauerkraut
    - 1/2 rote Zwiebel
    - 1/2 Bund Dill
    - 1 EL Zitronensaft
    - 2 Prisen Salz
    - 1/4 TL Pfeffer
  steps:
    - Kartoffeln und Karotten schälen, 1 cm groß würfeln und 8 Minuten kochen. Die Erbsen 3 Minuten mitgaren, alles abgießen und ausgebreitet 15 Minuten auskühlen lassen.
    - Die Rote Bete ebenso klein würfeln und getrennt mit 1 EL Sonnenblumenöl mischen, damit sie weniger abfärbt.
    - Das Sauerkraut ausdrücken und wie die Zwiebel und den Dill fein hacken.
    - Alles mit dem übrigen Öl, Zitronensaft, Salz und Pfeffer vermengen und 10 Minuten ziehen lassen.
- id: kulebjaka-mit-pilzen-und-buchweizen
  title: Kulebjaka mit Pilzen und Buchweizen
  servings: 4
  durationMinutes: 140
  mealSlots: [lunch, dinner]
  tags: [easternEuropean]
  ingredients:
    - 330 g Weizenmehl
    - 5 g Trockenhefe
    - 1 TL Zucker
    - 1 TL Salz
    - 380 ml Wasser
    - 8 EL Sonnenblumenöl
    - 100 g Buchweizen
    - 500 g Champignons
    - 2 Zwiebeln
    - 300 g Weißkohl
    - 1 Bund Dill
    - 1/2 TL Pfeffer
  steps:
    - Mehl, Hefe, Zucker und die Hälfte des Salzes mit 180 ml lauwarmem Wasser und 3 EL Sonnenblumenöl geschmeidig kneten. Zugedeckt 60 Minuten gehen lassen.
    - Den Buchweizen kurz trocken rösten und im übrigen Wasser zugedeckt 15 Minuten garen. Den Weißkohl fein hobeln und in 2 EL Öl 15 Minuten weich dünsten.
    - Champignons und Zwiebeln hacken und in 2 EL Öl 12 Minuten trocken braten. Den gehackten Dill, den Pfeffer und das restliche Salz auf die drei Füllungen verteilen und sie abkühlen lassen.
    - Den Teig auf Backpapier 30 × 35 cm groß ausrollen. Längs in der Mitte Buchweizen, Pilze und Kohl übereinanderschichten, den Teig darüber schließen und die Naht nach unten drehen. Drei Dampflöcher einstechen und 15 Minuten ruhen lassen.
    - Mit dem übrigen Öl bestreichen und im vorgeheizten Ofen bei 190 °C Ober-/Unterhitze 35 Minuten goldbraun backen. Nach 10 Minuten in dicke Scheiben schneiden.
- id: grenadiermarsch
  title: Grenadiermarsch
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, pasta]
  ingredients:
    - 2 Zwiebeln
    - 3 EL Sonnenblumenöl
    - 400 g Kartoffeln
    - 1 EL Paprikapulver
    - 1/2 TL Kümmel
    - 1/3 TL Salz
    - 220 ml Wasser
    - 140 g Hartweizennudeln
    - 1/4 TL Pfeffer
    - 1 Salatgurke
    - 1 EL Apfelessig
  steps:
    - Die Zwiebeln würfeln und in einer tiefen Pfanne im Sonnenblumenöl 8 Minuten goldbraun braten. Die Kartoffeln schälen und 1,5 cm groß würfeln.
    - Das Paprikapulver neben dem Herd zu den Zwiebeln rühren. Kartoffeln, Kümmel, Salz und Wasser zugeben und zugedeckt 15 Minuten dünsten, bis die Würfel zu zerfallen beginnen.
    - Kurze, flache Nudeln etwa 9 Minuten kochen und abgießen. Die Kartoffeln leicht zerdrücken, Nudeln und Pfeffer untermischen und alles offen 4 Minuten anrösten.
    - Die Gurke hobeln, mit dem Apfelessig beträufeln und dazu reichen.
