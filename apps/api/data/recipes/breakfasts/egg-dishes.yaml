- id: ruehrei-mit-schnittlauch
  title: Rührei mit Schnittlauch
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 5 Eier (weich serviert)
    - 3 EL laktosefreie Milch
    - 2 Prisen Salz
    - 1 Prise Pfeffer
    - 1/2 Bund Schnittlauch
    - 2 Tomaten
    - 12 g Butter
    - 6 Maiswaffeln
  steps:
    - Die Eier mit Milch, Salz und Pfeffer nur so lange verquirlen, bis sie sich verbunden haben. Den Schnittlauch in Röllchen, die Tomaten in Spalten schneiden.
    - Die Butter in einer beschichteten Pfanne bei knapp mittlerer Hitze zerlassen. Die Eier hineingießen und 20 Sekunden in Ruhe lassen.
    - Die Masse etwa 3 Minuten mit einem Spatel langsam vom Rand zur Mitte schieben, bis sie überall gestockt ist, aber noch glänzt.
    - Sofort auf Teller geben, mit dem Schnittlauch bestreuen und mit den Tomaten und den Maiswaffeln servieren.
- id: franzoesisches-kraeuteromelett
  title: Französisches Kräuteromelett
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [french]
  ingredients:
    - 4 Zweige Kerbel
    - 3 Zweige Petersilie
    - 1 Zweig Estragon
    - 1/4 Bund Schnittlauch
    - 6 Eier
    - 2 Prisen Salz
    - 1 Prise weißer Pfeffer
    - 20 g Butter
  steps:
    - Die Blättchen von Kerbel, Petersilie und Estragon fein hacken, den Schnittlauch fein schneiden. Die Eier mit Salz und Pfeffer schlagen, bis keine Schlieren mehr zu sehen sind, und die Kräuter einrühren.
    - Die Hälfte der Butter in einer kleinen beschichteten Pfanne bei mittlerer Hitze aufschäumen, aber nicht bräunen lassen.
    - Die Hälfte der Eier hineingießen und 1 Minute rasch rühren, dabei an der Pfanne rütteln. Glatt streichen und noch 1 Minute stocken lassen, bis nichts mehr fließt.
    - Die Pfanne schräg halten, das blassgelbe Omelett vom Griff her aufrollen und mit der Naht nach unten auf einen warmen Teller kippen. Das zweite ebenso zubereiten.
- id: shakshuka
  title: Shakshuka
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [middleEastern]
  ingredients:
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 1 rote Paprika
    - 2 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 2 TL Paprikapulver
    - 1 Prise Cayennepfeffer
    - 400 g Dosentomaten
    - 2 Prisen Salz
    - 4 Eier (weich serviert)
    - 4 Zweige Petersilie
  steps:
    - Zwiebel und Knoblauch schälen und würfeln, die Paprika entkernen und in kurze Streifen schneiden.
    - Zwiebel und Paprika in einer Pfanne im Olivenöl bei mittlerer Hitze 7 Minuten weich braten. Knoblauch, Kreuzkümmel, Paprikapulver und Cayennepfeffer 30 Sekunden mitrösten.
    - Die Tomaten und das Salz zugeben, große Stücke zerdrücken und alles offen 10 Minuten dicklich einkochen.
    - Mit einem Löffel vier Mulden formen und die Eier hineinschlagen. Zugedeckt bei kleiner Hitze 7 Minuten garen, bis das Eiweiß vollständig fest ist.
    - Die Petersilie hacken, darüberstreuen und die Pfanne direkt auf den Tisch stellen.
- id: menemen
  title: Menemen
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [middleEastern]
  ingredients:
    - 400 g Tomaten
    - 150 g grüne Spitzpaprika
    - 2 EL Olivenöl
    - 2 Prisen Salz
    - 5 Eier (weich serviert)
    - 1/2 TL Chiliflocken
    - 1/2 TL getrockneter Oregano
  steps:
    - Die Tomaten halbieren und auf der groben Reibe bis zur Haut abreiben. Die Spitzpaprika entkernen und in schmale Ringe schneiden.
    - Die Paprika im Olivenöl bei mittlerer Hitze 5 Minuten dünsten. Tomaten und Salz zugeben und 8 Minuten köcheln lassen, bis der meiste Saft verdampft ist.
    - Die Eier nur grob verrühren, darübergießen und bei kleiner Hitze 3 Minuten sacht durch das Gemüse ziehen, bis sie in weichen Flocken gestockt sind.
    - Vom Herd nehmen, solange alles saftig ist, und mit Chiliflocken und Oregano bestreuen.
- id: cilbir-pochierte-eier-auf-joghurt
  title: Çılbır – pochierte Eier auf Joghurt
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [middleEastern]
  ingredients:
    - 1 kleine Knoblauchzehe
    - 300 g fettarmer griechischer Joghurt
    - 2 Prisen Salz
    - 10 g Butter
    - 1 EL Olivenöl
    - 1 TL Pul Biber
    - 1 EL Apfelessig
    - 4 Eier (weich serviert)
    - 3 Zweige Dill
  steps:
    - Den Knoblauch schälen, fein reiben und mit dem Joghurt und dem Salz verrühren. Auf zwei tiefe Teller streichen, damit er die Kühlschrankkälte verliert.
    - Die Butter mit dem Olivenöl 2 Minuten aufschäumen lassen, vom Herd ziehen und das Pul Biber einrühren.
    - In einem weiten Topf reichlich Wasser mit dem Apfelessig bis knapp unter den Siedepunkt erhitzen. Die sehr frischen Eier einzeln aus einer Tasse hineingleiten und 4 Minuten ziehen lassen, bis das Eiweiß fest ist.
    - Die Eier mit der Schaumkelle herausheben, abtupfen und auf den Joghurt setzen. Mit der roten Butter übergießen und den Dill darüberzupfen.
- id: bauernfruehstueck
  title: Bauernfrühstück
  servings: 2
  durationMinutes: 55
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 1 Zwiebel
    - 50 g Schinkenspeck
    - 2 EL Rapsöl
    - 4 Eier
    - 3 EL Milch
    - 1 Prise Pfeffer
    - 1/2 TL getrockneter Majoran
    - 2 Gewürzgurken
  steps:
    - Die Kartoffeln in der Schale 20 Minuten kochen, abgießen und 10 Minuten ausdampfen lassen. Pellen und in Scheiben schneiden. Die geschälte Zwiebel und den Schinkenspeck würfeln.
    - Die Kartoffeln in einer großen Pfanne im Rapsöl 10 Minuten goldbraun braten und dabei nur selten wenden. Zwiebel und Speck zugeben und 4 Minuten mitbraten.
    - Die Eier mit Milch, Pfeffer und Majoran verquirlen und darübergießen. Zugedeckt bei kleiner Hitze 5 Minuten stocken lassen, bis die Oberfläche fest ist.
    - Zur Hälfte zusammenklappen, teilen und mit den fächerförmig eingeschnittenen Gewürzgurken anrichten.
- id: strammer-max
  title: Strammer Max
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 2 Scheiben Roggenmischbrot
    - 10 g Butter
    - 50 g roher Schinken
    - 2 TL Rapsöl
    - 4 Eier (weich serviert)
    - 1 Prise Pfeffer
    - 1/4 Bund Schnittlauch
    - 1 Gewürzgurke
  steps:
    - Das Brot in einer großen Pfanne von jeder Seite 1 Minute anrösten. Mit der Butter bestreichen und den Schinken locker darauflegen.
    - Das Rapsöl in die Pfanne geben, die Eier hineinschlagen und bei mittlerer Hitze 4 Minuten braten, bis das Eiweiß fest und der Rand knusprig ist.
    - Je zwei Eier auf ein Brot heben, mit dem Pfeffer würzen und den Schnittlauch mit der Schere darüberschneiden. Die Gewürzgurke längs halbieren und dazulegen.
- id: pochierte-eier-mit-schinken-und-hollandaise
  title: Pochierte Eier mit Schinken und Hollandaise
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [american]
  ingredients:
    - 40 g Butter
    - 1 Eigelb (halbgar serviert)
    - 2 EL Wasser
    - 2 TL Zitronensaft
    - 1 Prise Cayennepfeffer
    - 1 EL Weißweinessig
    - 4 Eier (weich serviert)
    - 4 Scheiben Toastbrot
    - 60 g Kochschinken
  steps:
    - Die Butter bei kleiner Hitze schmelzen. Das Eigelb mit dem Wasser und dem Zitronensaft über einem heißen, nicht kochenden Wasserbad 3 Minuten dickschaumig schlagen.
    - Die Butter erst tropfenweise, dann in dünnem Strahl unterschlagen, bis die Sauce cremig ist. Mit dem Cayennepfeffer würzen und neben dem Herd warm halten.
    - Einen Topf Wasser mit dem Weißweinessig zum Sieden bringen. Die möglichst frischen Eier nacheinander aus einer Kelle hineingleiten lassen und 4 Minuten pochieren, bis das Eiweiß den Dotter fest umschließt.
    - Das Toastbrot goldbraun rösten und mit dem Kochschinken belegen. Auf jede Scheibe ein gut abgetropftes Ei setzen, mit der Sauce überziehen und sofort servieren.
- id: florentiner-eier
  title: Florentiner Eier
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [french]
  ingredients:
    - 15 g Butter
    - 10 g Weizenmehl
    - 180 ml fettarme Milch
    - 25 g Gruyère
    - 1 Prise Muskatnuss
    - 1 Schalotte
    - 300 g Blattspinat
    - 1 Prise Salz
    - 1 EL Apfelessig
    - 4 Eier (weich serviert)
    - 2 Scheiben Vollkorntoast
  steps:
    - Zwei Drittel der Butter zerlassen und das Mehl darin 1 Minute anschwitzen. Die Milch einrühren und 5 Minuten köcheln lassen. Den Gruyère hineinreiben, schmelzen lassen und die Sauce mit Muskatnuss würzen.
    - Die Schalotte schälen, fein würfeln und in der restlichen Butter glasig dünsten. Den gewaschenen Spinat zugeben, in 3 Minuten zusammenfallen lassen, mit dem Salz würzen und leicht ausdrücken.
    - Die Eier einzeln in siedendes Wasser mit dem Apfelessig gleiten lassen und 4 Minuten pochieren, bis das Eiweiß nicht mehr glasig ist.
    - Den Toast rösten und den Spinat darauf verteilen. Die abgetropften Eier hineinbetten und die heiße Sauce darüberlöffeln.
- id: huevos-rancheros
  title: Huevos Rancheros
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [latinAmerican, spicy]
  ingredients:
    - 1 kleine Zwiebel
    - 1 Knoblauchzehe
    - 1 Jalapeño
    - 300 g Tomaten
    - 4 TL Rapsöl
    - 2 Prisen Salz
    - 150 g gekochte schwarze Bohnen
    - 3 EL Wasser
    - 1/2 TL Kreuzkümmel
    - 4 glutenfreie Maistortillas
    - 4 Eier (weich serviert)
    - 4 Zweige Koriander
  steps:
    - Zwiebel und Knoblauch schälen und mit der entkernten Jalapeño fein hacken. In der Hälfte vom Rapsöl 3 Minuten andünsten. Die gewürfelten Tomaten und das Salz zugeben und 10 Minuten einkochen lassen.
    - Die Bohnen aus der Dose abspülen, mit Wasser und Kreuzkümmel 4 Minuten erhitzen und grob zerdrücken.
    - Die Tortillas in einer trockenen Pfanne je Seite 30 Sekunden wärmen und in ein Tuch einschlagen. Anschließend die Eier im übrigen Öl 4 Minuten braten, bis das Eiweiß gestockt ist.
    - Jede Tortilla mit Bohnen bestreichen und mit einem Ei belegen. Die heißen Tomaten rund um die Dotter verteilen und den Koriander darüberzupfen.
- id: eier-im-glas-mit-kresse
  title: Eier im Glas mit Kresse
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 4 Eier (weich serviert)
    - 3 Scheiben glutenfreies Brot
    - 12 g Butter
    - 1 Prise Salz
    - 1 Prise Pfeffer
    - 10 g Kresse
  steps:
    - Die Eier vorsichtig in kochendes Wasser legen und 6 Minuten garen, sodass das Eiweiß fest und der Dotter weich ist. Zwei Gläser mit heißem Wasser vorwärmen.
    - Das Brot toasten, mit der Hälfte der Butter bestreichen und in fingerbreite Streifen schneiden.
    - Die Eier kurz abschrecken, behutsam pellen und je zwei in ein abgetrocknetes Glas setzen. Einmal anschneiden und die übrige Butter darauf schmelzen lassen.
    - Mit Salz und Pfeffer würzen, die Kresse darüberschneiden und die Brotstreifen zum Tunken reichen.
- id: oeufs-en-cocotte-mit-lauch
  title: Œufs en cocotte mit Lauch
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [french]
  ingredients:
    - 250 g Lauch
    - 1 EL Olivenöl
    - 2 EL Wasser
    - 2 Prisen Salz
    - 1 Prise Muskatnuss
    - 50 g Crème fraîche
    - 4 Eier (weich serviert)
    - 1 Prise Pfeffer
  steps:
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen. Den Lauch längs aufschlitzen, gründlich waschen und in feine Streifen schneiden.
    - Zwei ofenfeste Schälchen mit wenig Olivenöl auspinseln. Den Lauch im restlichen Öl mit dem Wasser zugedeckt 8 Minuten weich dünsten. Salz, Muskatnuss und die Hälfte der Crème fraîche unterrühren.
    - Das Gemüse in die Schälchen füllen, je zwei Eier daraufschlagen und die übrige Crème fraîche um die Dotter tupfen.
    - Die Schälchen in eine Auflaufform stellen und diese halbhoch mit kochendem Wasser füllen. Etwa 16 Minuten garen, bis das Eiweiß gestockt ist, und mit dem Pfeffer bestreuen.
- id: tamagoyaki-mit-reis
  title: Tamagoyaki mit Reis
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [asian]
  ingredients:
    - 120 g Sushireis
    - 200 ml Wasser
    - 4 Eier
    - 2 TL Sojasauce
    - 2 TL Mirin
    - 1 TL Zucker
    - 2 TL Rapsöl
    - 80 g Rettich
  steps:
    - Den Reis waschen und mit 170 ml Wasser aufkochen. Zugedeckt bei kleinster Hitze 12 Minuten garen und anschließend 10 Minuten ruhen lassen.
    - Die Eier mit dem übrigen Wasser, Sojasauce, Mirin und Zucker verrühren, ohne Schaum zu schlagen.
    - Eine kleine, am besten eckige Pfanne bei mittlerer Hitze dünn mit Rapsöl ausreiben. Ein Viertel der Masse hineingießen, 1 Minute stocken lassen und zu einer Seite hin aufrollen.
    - Die Pfanne nachölen, das nächste Viertel eingießen und auch unter die Rolle laufen lassen. Sobald es stockt, die Rolle darüber zurückwickeln. Noch zweimal wiederholen und die fertige Rolle 1 Minute rundum durchgaren.
    - Die Rolle in dicke Scheiben schneiden. Den Rettich schälen, fein reiben, leicht ausdrücken und mit dem Reis dazu anrichten.
- id: chinesisches-tomatenruehrei
  title: Chinesisches Tomatenrührei
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [asian]
  ingredients:
    - 100 g Jasminreis
    - 170 ml Wasser
    - 350 g Tomaten
    - 5 g Ingwer
    - 4 Eier
    - 1/4 TL Salz
    - 1 Prise weißer Pfeffer
    - 4 TL Rapsöl
    - 1 TL Zucker
    - 1 TL Sesamöl
    - 1/4 Bund Schnittlauch
  steps:
    - Den Reis abspülen, mit dem Wasser aufkochen und zugedeckt bei kleinster Hitze 15 Minuten ausquellen lassen.
    - Die Tomaten in Spalten schneiden, den Ingwer schälen und fein hacken. Die Eier mit der Hälfte vom Salz und dem Pfeffer verquirlen.
    - Im Wok 3 TL Rapsöl stark erhitzen. Die Eier darin 1 Minute in großen Flocken stocken lassen und herausnehmen.
    - Ingwer und Tomaten im übrigen Öl mit dem Zucker und dem restlichen Salz 3 Minuten braten, bis reichlich Saft austritt. Die Eier unterheben und 1 Minute fertig garen.
    - Mit dem Sesamöl beträufeln, den Schnittlauch darüberschneiden und auf dem Reis servieren.
- id: masala-omelett
  title: Masala-Omelett
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [indian, spicy]
  ingredients:
    - 1 rote Zwiebel
    - 1 Tomate
    - 1 grüne Chilischote
    - 6 Zweige Koriander
    - 5 Eier
    - 1/4 TL Kurkuma
    - 1/2 TL Kreuzkümmel
    - 1/4 TL Salz
    - 2 EL Rapsöl
  steps:
    - Die Zwiebel schälen, die Tomate und die Chilischote entkernen. Alles sehr fein würfeln, damit es in der kurzen Bratzeit gar wird, und den Koriander samt Stielen hacken.
    - Das Gemüse und den Koriander mit Kurkuma, Kreuzkümmel und Salz vermengen. Die Eier dazuschlagen und alles 1 Minute schaumig verquirlen.
    - Die Hälfte vom Rapsöl in einer Pfanne erhitzen und die halbe Masse darin verteilen. Bei mittlerer Hitze 3 Minuten braten, bis die Unterseite braune Flecken hat, dann wenden und 1 Minute durchbacken.
    - Zusammenklappen, warm halten und aus dem Rest ein zweites Omelett braten.
- id: kuku-sabzi
  title: Kuku Sabzi
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [middleEastern]
  ingredients:
    - 70 g Petersilie
    - 50 g Koriander
    - 40 g Dill
    - 3 Frühlingszwiebeln
    - 25 g Walnüsse
    - 1 EL Berberitzen
    - 4 Eier
    - 1/2 TL Kurkuma
    - 1/4 TL Salz
    - 2 EL Olivenöl
    - 100 g Joghurt
  steps:
    - Petersilie, Koriander und Dill waschen, sehr gut trocken schleudern und mit den geputzten Frühlingszwiebeln fein schneiden. Die Walnüsse hacken, die Berberitzen abspülen.
    - Die Eier mit Kurkuma und Salz verquirlen und alles Vorbereitete untermischen. Die Masse soll fast nur aus Grün bestehen.
    - Die Hälfte vom Olivenöl in einer Pfanne von 20 cm erhitzen, die Masse einfüllen und flach drücken. Zugedeckt bei kleiner bis mittlerer Hitze 10 Minuten garen, bis die Oberfläche fest ist.
    - Auf einen Teller stürzen, das übrige Öl in die Pfanne geben und die zweite Seite offen 5 Minuten braten. In Stücke schneiden und mit dem Joghurt servieren.
- id: zucchini-frittata-mit-minze
  title: Zucchini-Frittata mit Minze
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [italian]
  ingredients:
    - 250 g Zucchini
    - 4 TL Olivenöl
    - 3 Zweige Minze
    - 20 g Bergkäse
    - 5 Eier
    - 1/2 TL Zitronenschale
    - 2 Prisen Salz
    - 1 Prise Pfeffer
  steps:
    - Die Zucchini in dünne Scheiben hobeln. In einer beschichteten Pfanne von 22 cm im Olivenöl bei kräftiger Hitze 6 Minuten braten, bis sie Farbe nehmen und kein Saft mehr austritt.
    - Die Blätter der Minze in Streifen schneiden und den Bergkäse fein reiben. Die Eier mit beidem sowie der abgeriebenen Zitronenschale, Salz und Pfeffer verschlagen.
    - Die Mischung über die Zucchini gießen und zugedeckt bei kleiner Hitze 8 Minuten stocken lassen.
    - Die Frittata mithilfe eines Tellers wenden und 2 Minuten fertig braten, bis sie auch in der Mitte fest ist. Geviertelt servieren.
- id: krabbenruehrei-auf-schwarzbrot
  title: Krabbenrührei auf Schwarzbrot
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 2 Scheiben Schwarzbrot
    - 15 g Butter
    - 100 g Nordseekrabben
    - 1 TL Zitronensaft
    - 4 Eier
    - 2 EL Milch
    - 1 Prise Pfeffer
    - 3 Zweige Dill
  steps:
    - Das Schwarzbrot mit der Hälfte der Butter bestreichen. Die gekochten, gepulten Nordseekrabben trocken tupfen und mit dem Zitronensaft beträufeln.
    - Die Eier mit Milch und Pfeffer verrühren und in der restlichen Butter bei milder Hitze 3 Minuten stocken lassen, dabei in breiten Bahnen zusammenschieben.
    - Die Krabben nur für die letzten 30 Sekunden daraufgeben, damit sie warm, aber nicht zäh werden.
    - Das Rührei auf die Brote häufen und mit den abgezupften Spitzen vom Dill belegen.
- id: omelettrolle-mit-raeucherlachs
  title: Omelettrolle mit Räucherlachs
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 4 Zweige Dill
    - 4 Eier
    - 2 EL Milch
    - 2 TL Rapsöl
    - 60 g fettarmer Frischkäse
    - 1 TL Zitronensaft
    - 1 Prise Pfeffer
    - 80 g Räucherlachs
    - 25 g Rucola
  steps:
    - Den Dill hacken. Die Eier mit der Milch verquirlen und den Dill einrühren.
    - Eine große beschichtete Pfanne mit der Hälfte vom Rapsöl erhitzen, die halbe Masse darin verlaufen und zugedeckt bei kleiner Hitze 3 Minuten fest werden lassen. Auf ein Brett gleiten lassen und ein zweites Omelett backen. Beide 5 Minuten abkühlen lassen.
    - Den Frischkäse mit Zitronensaft und Pfeffer verrühren und bis zum Rand aufstreichen. Mit dem Räucherlachs und dem gewaschenen Rucola belegen.
    - Straff aufrollen und mit einem scharfen Messer schräg in breite Stücke schneiden.
- id: spiegeleier-mit-sucuk
  title: Spiegeleier mit Sucuk
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [middleEastern]
  ingredients:
    - 80 g glutenfreie Sucuk
    - 1 TL Olivenöl
    - 4 Eier (weich serviert)
    - 2 Tomaten
    - 150 g Gurke
    - 3 Zweige Petersilie
    - 1 Prise Chiliflocken
  steps:
    - Die Sucuk häuten und in 5 mm dünne Scheiben schneiden. Mit dem Olivenöl in eine kalte Pfanne legen und bei mittlerer Hitze je Seite 2 Minuten braten, bis das rote Fett austritt.
    - Die Eier in die Lücken schlagen und bei etwas kleinerer Hitze 4 Minuten braten. Dabei immer wieder Bratfett über das Eiweiß löffeln, bis es fest ist.
    - Tomaten und Gurke in Scheiben schneiden, die Petersilie grob hacken.
    - Die Eier mit Chiliflocken und Petersilie bestreuen und mit dem rohen Gemüse auftragen.
- id: eiermuffins-mit-brokkoli
  title: Eiermuffins mit Brokkoli
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 2 TL Rapsöl
    - 180 g Brokkoli
    - 1 Frühlingszwiebel
    - 35 g Emmentaler
    - 4 Eier
    - 3 EL Milch
    - 2 Prisen Salz
    - 1 Prise Muskatnuss
  steps:
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen und sechs Mulden einer Muffinform bis zum Rand mit dem Rapsöl fetten.
    - Den Brokkoli in sehr kleine Röschen teilen, 2 Minuten in kochendem Wasser vorgaren und gründlich abtropfen lassen. Die Frühlingszwiebel in Ringe schneiden und den Emmentaler reiben.
    - Das Gemüse in die Mulden geben. Die Eier mit Milch, Salz und Muskatnuss verquirlen, darübergießen und den Käse aufstreuen.
    - Etwa 20 Minuten backen, bis an einem Holzstäbchen nichts Flüssiges mehr haftet. Nach 3 Minuten Ruhezeit mit einem Messer aus der Form lösen.
- id: gebackene-avocado-mit-ei
  title: Gebackene Avocado mit Ei
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 2 Avocados
    - 4 kleine Eier (weich serviert)
    - 2 Prisen Salz
    - 1/4 TL geräuchertes Paprikapulver
    - 120 g Kirschtomaten
    - 2 TL Limettensaft
    - 1/4 Bund Schnittlauch
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Avocados halbieren, entsteinen und die Mulden mit einem Löffel so weit vergrößern, dass ein Ei hineinpasst. Die Hälften kippsicher in eine enge Form setzen.
    - Die Eier einzeln in eine Tasse schlagen und mit dem Dotter voran in die Mulden gleiten lassen. Mit Salz und Paprikapulver bestreuen.
    - Etwa 18 Minuten backen, bis das Eiweiß auch rund um den Dotter weiß und fest ist.
    - Das ausgelöste Fruchtfleisch und die Kirschtomaten würfeln, mit dem Limettensaft und dem fein geschnittenen Schnittlauch mischen und auf die heißen Hälften geben.
- id: wolkeneier-mit-parmesan
  title: Wolkeneier mit Parmesan
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 4 Eier (weich serviert)
    - 30 g Parmesan
    - 1/4 Bund Schnittlauch
    - 4 Scheiben glutenfreies Brot
    - 1 Prise Pfeffer
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Die Eier trennen und jeden Dotter unversehrt in einer eigenen Tasse aufbewahren.
    - Das Eiweiß sehr steif schlagen. Den Parmesan fein reiben, den Schnittlauch in Röllchen schneiden und beides vorsichtig unterheben.
    - Vier Häufchen auf ein Blech mit Backpapier setzen, jeweils eine Vertiefung eindrücken und 5 Minuten vorbacken.
    - Die Dotter hineingleiten lassen und weitere 4 Minuten backen, bis die Spitzen goldbraun sind.
    - Das Brot toasten, auf jede Scheibe eine Wolke setzen und den Pfeffer darübermahlen.
- id: weiche-eier-mit-spargel-zum-tunken
  title: Weiche Eier mit Spargel zum Tunken
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 400 g grüner Spargel
    - 2 EL Olivenöl
    - 1/2 TL Zitronenschale
    - 1/4 TL Salz
    - 1 Prise Pfeffer
    - 4 Eier (weich serviert)
  steps:
    - Vom Spargel die holzigen Enden abbrechen und dicke Stangen längs halbieren. Die abgeriebene Zitronenschale mit Salz und Pfeffer verreiben.
    - Den Spargel im Olivenöl bei mittlerer bis starker Hitze 6 Minuten braten. Er soll gebräunt sein, sich aber noch nicht biegen.
    - Gleichzeitig die Eier in sprudelndem Wasser 5 bis 6 Minuten kochen, kurz abschrecken und in Eierbecher setzen.
    - Die Eier köpfen, alles mit der Würzmischung bestreuen und die Stangen mit der Spitze in den Dotter tauchen.
- id: koreanisches-dampfei
  title: Koreanisches Dampfei
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [asian]
  ingredients:
    - 100 g Rundkornreis
    - 280 ml Wasser
    - 40 g Karotte
    - 1/4 Bund Schnittlauch
    - 4 Eier
    - 1/4 TL Salz
    - 2 TL Sesamöl
    - 1 TL Sesam
  steps:
    - Den Reis mehrmals waschen, mit 160 ml Wasser aufkochen und fest zugedeckt bei kleinster Hitze 15 Minuten garen. Bis zum Servieren im Topf lassen.
    - Die Karotte schälen und winzig würfeln, den Schnittlauch in Röllchen schneiden. Die Eier mit dem restlichen Wasser und dem Salz kräftig verschlagen und die Karotte zugeben.
    - Einen kleinen, dickwandigen Topf mit der Hälfte vom Sesamöl ausstreichen. Die Masse darin bei mittlerer Hitze 4 Minuten rühren, bis sie zu drei Vierteln gestockt ist.
    - Eine hitzefeste Schüssel als Kuppel aufsetzen und das Ei bei kleinster Hitze 4 Minuten dämpfen, bis es hoch aufgegangen und fest ist. Die heiße Schüssel mit einem Tuch abnehmen.
    - Mit dem übrigen Öl, dem Sesam und dem Schnittlauch garnieren und sofort zum Reis essen.
- id: pfifferlingsomelett
  title: Pfifferlingsomelett
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 250 g Pfifferlinge
    - 1 Schalotte
    - 4 Zweige Petersilie
    - 1 EL Rapsöl
    - 1/4 TL Salz
    - 1 Prise Pfeffer
    - 5 Eier
    - 3 EL Milch
    - 10 g Butter
  steps:
    - Die Pfifferlinge mit einem Pinsel säubern und große Exemplare teilen. Die Schalotte schälen und fein würfeln, die Petersilie hacken.
    - Die Pilze im Rapsöl bei starker Hitze 5 Minuten braten, bis ihr Saft verdampft ist. Die Schalotte zugeben und bei mittlerer Hitze weitere 5 Minuten garen. Mit der Hälfte vom Salz, dem Pfeffer und der Petersilie würzen und herausnehmen.
    - Die Eier mit der Milch und dem übrigen Salz verquirlen. Die Butter in der Pfanne zerlassen und die Masse darin zugedeckt bei kleiner Hitze 5 Minuten stocken lassen.
    - Die Pfifferlinge auf einer Hälfte verteilen, die andere darüberschlagen und das Omelett in zwei Portionen teilen.
- id: migas-mit-maistortillas
  title: Migas mit Maistortillas
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [latinAmerican, spicy]
  ingredients:
    - 4 glutenfreie Maistortillas
    - 1 kleine Zwiebel
    - 1 Jalapeño
    - 2 Tomaten
    - 2 EL Rapsöl
    - 4 Eier
    - 2 Prisen Salz
    - 30 g Cheddar
    - 4 Zweige Koriander
  steps:
    - Die Tortillas in mundgerechte Stücke reißen. Die Zwiebel schälen, Jalapeño und Tomaten entkernen und alles klein würfeln.
    - Die Tortillas im heißen Rapsöl 4 Minuten knusprig braten und auf einen Teller heben.
    - Zwiebel und Jalapeño in derselben Pfanne 3 Minuten dünsten, dann die Tomaten 1 Minute mitgaren.
    - Die Eier mit dem Salz verquirlen und zusammen mit den Tortillas in die Pfanne geben. Bei mittlerer Hitze 2 bis 3 Minuten wenden, bis sie gestockt sind.
    - Den Cheddar darüberreiben, kurz schmelzen lassen und mit dem gehackten Koriander servieren.
- id: persisches-dattelomelett
  title: Persisches Dattelomelett
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [middleEastern, sweet]
  ingredients:
    - 90 g Datteln
    - 20 g Walnüsse
    - 4 Eier
    - 1 Prise Salz
    - 1 Prise Kurkuma
    - 12 g Butter
    - 1/2 TL Zimt
  steps:
    - Die Datteln längs halbieren und entsteinen, die Walnüsse grob hacken. Die Eier mit Salz und Kurkuma locker verschlagen.
    - Die Butter in einer mittelgroßen Pfanne schmelzen und die Datteln darin bei milder Hitze 2 Minuten wenden, bis sie weich werden. Sie verbrennen schnell, deshalb dabeibleiben.
    - Den Zimt darüberstäuben, die Eier angießen und zugedeckt 5 Minuten garen, bis die Oberfläche nicht mehr feucht ist.
    - Mit den Walnüssen bestreuen und warm aus der Pfanne essen.
- id: englisches-fruehstueck
  title: Englisches Frühstück
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 150 g Champignons
    - 2 Tomaten
    - 2 TL Rapsöl
    - 80 g Nürnberger Rostbratwürste
    - 30 g Frühstücksspeck
    - 160 g Baked Beans
    - 2 Eier (weich serviert)
    - 2 Scheiben Vollkorntoast
    - 1 Prise Pfeffer
  steps:
    - Die Champignons putzen und wie die Tomaten halbieren.
    - Die Rostbratwürste in einer großen Pfanne in der Hälfte vom Rapsöl bei mittlerer Hitze 8 Minuten rundum braun und durchbraten. Den Frühstücksspeck nach 4 Minuten dazulegen. Beides zugedeckt warm halten.
    - Pilze und Tomaten im Bratfett 6 Minuten bräunen. Daneben die Baked Beans in einem kleinen Topf erhitzen.
    - Das Gemüse an den Rand schieben, das restliche Öl zugeben und die Eier darin 4 Minuten braten, bis das Eiweiß fest ist.
    - Den Toast rösten und diagonal teilen. Alles nebeneinander auf warmen Tellern anrichten und mit dem Pfeffer würzen.
- id: suesskartoffel-hash-mit-spiegelei
  title: Süßkartoffel-Hash mit Spiegelei
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [american]
  ingredients:
    - 400 g Süßkartoffeln
    - 1 rote Zwiebel
    - 1 grüne Paprika
    - 2 EL Olivenöl
    - 1 TL geräuchertes Paprikapulver
    - 1/2 TL getrockneter Thymian
    - 1/4 TL Salz
    - 2 Eier (weich serviert)
    - 1 Prise Pfeffer
  steps:
    - Süßkartoffeln und Zwiebel schälen, die Paprika entkernen und alles in 1 cm große Würfel schneiden.
    - Die Süßkartoffeln in einer großen Pfanne im Olivenöl wenden und zugedeckt bei mittlerer Hitze 7 Minuten garen.
    - Zwiebel und Paprika zugeben und offen 8 Minuten braten, bis die Würfel weich sind und braune Kanten haben. Paprikapulver, Thymian und Salz untermischen.
    - Zwei Lücken freischieben, die Eier hineinschlagen und zugedeckt 4 Minuten braten, bis das Eiweiß gestockt ist. Mit dem Pfeffer bestreuen.
- id: kartoffelnester-mit-ei
  title: Kartoffelnester mit Ei
  servings: 2
  durationMinutes: 55
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 350 g festkochende Kartoffeln
    - 25 g Emmentaler
    - 4 TL Rapsöl
    - 1/4 TL Salz
    - 1 Prise Muskatnuss
    - 4 kleine Eier (weich serviert)
    - 1/4 Bund Schnittlauch
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Vier ofenfeste Förmchen von etwa 9 cm mit der Hälfte vom Rapsöl gründlich einfetten.
    - Die Kartoffeln schälen, grob raspeln und in einem Tuch kräftig auswringen. Den Emmentaler dazureiben und alles mit dem übrigen Öl, Salz und Muskatnuss mischen.
    - Die Raspel in die Förmchen drücken und am Rand hochziehen. Auf der unteren Schiene 25 Minuten backen, bis die Spitzen braun sind.
    - Die Eier einzeln in die Nester schlagen und 12 Minuten weiterbacken, bis das Eiweiß nicht mehr wackelt.
    - Die Nester mit einem Messer lösen, herausheben und mit dem in Röllchen geschnittenen Schnittlauch bestreuen.
- id: eier-im-paprikaring
  title: Eier im Paprikaring
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 1 große rote Paprika
    - 1 EL Olivenöl
    - 4 Eier (weich serviert)
    - 2 Prisen Salz
    - 1 Prise Pfeffer
    - 2 Scheiben glutenfreies Brot
    - 2 Zweige Basilikum
  steps:
    - Aus der Mitte der Paprika vier gerade, 1,5 cm breite Ringe schneiden und von Kernen befreien. Den Rest der Schote fein würfeln.
    - Ringe und Würfel in einer großen Pfanne im Olivenöl bei mittlerer Hitze 3 Minuten braten, dann die Ringe umdrehen.
    - Die Eier einzeln hineinschlagen und jeden Ring dabei einige Sekunden auf den Boden drücken, damit nichts ausläuft. Mit Salz und Pfeffer würzen und zugedeckt bei kleiner Hitze 6 Minuten garen, bis das Eiweiß fest ist.
    - Das Brot rösten und mit den Paprikawürfeln belegen. Die Ringe dazusetzen und das Basilikum darüberzupfen.
- id: fruehstuecksburrito
  title: Frühstücksburrito
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [latinAmerican, sandwich]
  ingredients:
    - 1 Tomate
    - 1 Frühlingszwiebel
    - 1/2 Avocado
    - 2 TL Limettensaft
    - 120 g gekochte Kidneybohnen
    - 2 TL Rapsöl
    - 1/2 TL Kreuzkümmel
    - 3 Eier
    - 1 Prise Salz
    - 2 große Weizentortillas
    - 25 g Cheddar
  steps:
    - Die Tomate entkernen und würfeln, die Frühlingszwiebel in Ringe schneiden. Das Fruchtfleisch der Avocado mit dem Limettensaft zerdrücken und beides untermischen.
    - Die Kidneybohnen abspülen, abtropfen lassen und mit dem Kreuzkümmel 2 Minuten im Rapsöl anbraten. Die Eier mit dem Salz verquirlen, zugießen und unter Rühren 3 Minuten stocken lassen.
    - Die Tortillas in einer zweiten Pfanne kurz erwärmen, bis sie biegsam sind. Die Avocado und die Eier in die Mitte geben und den Cheddar darüberreiben.
    - Die Seiten einschlagen, fest aufrollen und die Rollen mit der Naht nach unten 2 Minuten ohne Fett anrösten.
- id: thailaendisches-knusperomelett
  title: Thailändisches Knusperomelett
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [asian]
  ingredients:
    - 100 g Jasminreis
    - 190 ml Wasser
    - 2 TL Reismehl
    - 2 TL Fischsauce
    - 1 TL Limettensaft
    - 4 Eier
    - 4 EL Rapsöl
    - 150 g Gurke
    - 4 Zweige Koriander
  steps:
    - Den gewaschenen Reis mit 170 ml Wasser aufkochen und mit Deckel auf kleinster Stufe 15 Minuten garen.
    - Das Reismehl mit dem übrigen Wasser, der Fischsauce und dem Limettensaft glatt rühren. Die Eier zugeben und 1 Minute schlagen, bis viel Schaum entsteht.
    - Die Hälfte vom Rapsöl im Wok stark erhitzen, bis ein Tropfen der Masse sofort aufbläht. Die halbe Masse auf einmal hineingießen und Abstand halten, denn es spritzt.
    - Etwa 1 Minute backen, bis der Rand kraus und braun ist, wenden und 1 Minute durchgaren. Auf Küchenpapier abtropfen lassen und mit dem Rest genauso verfahren.
    - Die Omeletts auf den Reis legen und mit der in Scheiben geschnittenen Gurke und dem Koriander servieren.
- id: georgische-gruene-bohnen-mit-ei
  title: Georgische grüne Bohnen mit Ei
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [easternEuropean]
  ingredients:
    - 400 g grüne Bohnen
    - 1 Zwiebel
    - 1 Knoblauchzehe
    - 2 EL Sonnenblumenöl
    - 1/2 Bund Koriander
    - 3 Zweige Basilikum
    - 3 Zweige Dill
    - 1/4 TL Salz
    - 1 Prise Pfeffer
    - 4 Eier
  steps:
    - Die Bohnen putzen, in 3 cm lange Stücke brechen und in reichlich Wasser 14 Minuten richtig weich kochen. Gut abtropfen lassen.
    - Inzwischen die Zwiebel schälen, würfeln und im Sonnenblumenöl bei mittlerer Hitze 8 Minuten goldgelb schmoren. Den geschälten Knoblauch mit Koriander, Basilikum und Dill hacken.
    - Die Bohnen zur Zwiebel geben und 4 Minuten mitbraten. Die Kräutermischung, Salz und Pfeffer unterrühren.
    - Die Eier leicht verschlagen, darübergießen und mit dem Löffel einige Löcher stechen, damit sie bis zum Boden laufen. Zugedeckt bei kleiner Hitze 5 Minuten fest werden lassen.
- id: schaumomelett-mit-erdbeeren
  title: Schaumomelett mit Erdbeeren
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [french, sweet]
  ingredients:
    - 250 g Erdbeeren
    - 1 TL Zitronensaft
    - 4 Eier
    - 20 g Zucker
    - 15 g Maisstärke
    - 1 Prise gemahlene Vanille
    - 10 g Butter
    - 1 TL Puderzucker
  steps:
    - Die Erdbeeren putzen, in Scheiben schneiden und mit dem Zitronensaft ziehen lassen.
    - Die Eier trennen. Das Eiweiß steif schlagen und den Zucker dabei einrieseln lassen. Die Dotter mit Maisstärke und Vanille glatt rühren und den Schnee in zwei Portionen unterheben.
    - Die Butter in einer beschichteten Pfanne von 28 cm zerlassen und die Masse locker hineinstreichen. Zugedeckt bei kleiner Hitze 9 Minuten backen, bis die Unterseite goldgelb ist und die Oberfläche nicht mehr am Finger klebt.
    - Die Hälfte der Beeren daraufgeben, das Omelett zusammenklappen und teilen. Mit dem Puderzucker bestäuben und gleich mit den übrigen Beeren servieren.
- id: gruenkohlpfanne-mit-ei-und-feta
  title: Grünkohlpfanne mit Ei und Feta
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [mediterranean]
  ingredients:
    - 250 g Grünkohl
    - 1 rote Zwiebel
    - 1 Knoblauchzehe
    - 1 EL Olivenöl
    - 80 ml Wasser
    - 2 TL Zitronensaft
    - 4 Eier (weich serviert)
    - 50 g Feta
    - 1 Prise Chiliflocken
  steps:
    - Den Grünkohl gründlich waschen, von den Rippen streifen und klein zupfen. Zwiebel und Knoblauch schälen und in dünne Scheiben schneiden.
    - Zwiebel und Knoblauch in einer großen Pfanne 3 Minuten im Olivenöl anschwitzen. Den Kohl nach und nach zugeben, das Wasser angießen und zugedeckt 7 Minuten dünsten, bis die Blätter zart sind.
    - Den Zitronensaft untermischen und vier Nester formen. Die Eier hineinsetzen und den Feta ringsum zerbröckeln.
    - Den Deckel wieder auflegen und alles 5 Minuten garen, bis das Eiweiß gestockt ist. Mit den Chiliflocken würzen.
- id: steirische-kernoel-eierspeis
  title: Steirische Kernöl-Eierspeis
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 20 g Kürbiskerne
    - 5 Eier
    - 1/4 TL Salz
    - 1 Prise Pfeffer
    - 5 g Butter
    - 2 EL Kürbiskernöl
    - 1/4 Bund Schnittlauch
  steps:
    - Die Kürbiskerne in einer Pfanne 3 Minuten trocken rösten, bis sie sich aufblähen. Herausnehmen und grob hacken.
    - Die Eier mit Salz und Pfeffer nur drei-, viermal mit der Gabel durchziehen, sodass Weiß und Gelb erkennbar bleiben.
    - Die Butter in der etwas abgekühlten Pfanne schmelzen und die Eier hineingeben. Sobald sie anziehen, die Hälfte vom Kürbiskernöl unterziehen und alles bei kleiner Hitze 3 Minuten stocken lassen. Zu viel Hitze macht das Öl bitter.
    - Auf Tellern mit dem restlichen Öl beträufeln und mit den Kernen und dem fein geschnittenen Schnittlauch bestreuen.
- id: kedgeree-mit-raeucherfisch
  title: Kedgeree mit Räucherfisch
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 1 Zwiebel
    - 15 g Butter
    - 2 TL Currypulver
    - 110 g Basmatireis
    - 240 ml Wasser
    - 1 Lorbeerblatt
    - 80 g Erbsen
    - 2 Eier
    - 125 g geräuchertes Forellenfilet
    - 4 Zweige Petersilie
    - 1 EL Zitronensaft
  steps:
    - Die Zwiebel schälen, würfeln und in der Butter 4 Minuten glasig dünsten. Das Currypulver und den abgespülten Reis 1 Minute mitrühren.
    - Das Wasser und das Lorbeerblatt zugeben und den Reis zugedeckt bei kleiner Hitze 12 Minuten garen. Nach 7 Minuten die Erbsen obenauf streuen.
    - Daneben die Eier 8 Minuten kochen, abschrecken, pellen und vierteln.
    - Das Forellenfilet in große Stücke zupfen und dabei auf Gräten achten. Auf den Reis legen und neben dem Herd zugedeckt 5 Minuten durchwärmen lassen.
    - Das Lorbeerblatt entfernen, die gehackte Petersilie und den Zitronensaft mit einer Gabel unterheben und die Eier darauf anrichten.
- id: knuspriges-reispapier-mit-ei-und-fruehlingszwiebel
  title: Knuspriges Reispapier mit Ei und Frühlingszwiebel
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [asian, spicy]
  ingredients:
    - 4 Frühlingszwiebeln
    - 1/2 rote Chilischote
    - 1 EL Rapsöl
    - 4 Blatt Reispapier
    - 4 Eier
    - 2 TL Sesam
    - 1 TL Tamari
    - 2 TL Limettensaft
  steps:
    - Frühlingszwiebeln und Chilischote putzen und in feine Ringe schneiden. In einer großen beschichteten Pfanne 1 Minute im Rapsöl schwenken und in ein Schälchen füllen.
    - Die Pfanne auswischen und ein trockenes Blatt Reispapier bei mittlerer Hitze hineinlegen. Sofort ein Viertel der Zwiebeln und eines der Eier daraufgeben und beides mit dem Löffelrücken bis zum Rand verrühren.
    - Mit etwas Sesam bestreuen und 3 bis 4 Minuten backen, bis das Ei fest und der Boden knusprig ist. Zur Hälfte falten und die übrigen drei Blätter ebenso zubereiten.
    - Tamari und Limettensaft mischen und erst beim Essen darüberträufeln.
