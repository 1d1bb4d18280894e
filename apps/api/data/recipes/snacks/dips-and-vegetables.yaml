- id: hummus-mit-gemuesesticks
  title: Hummus mit Gemüsesticks
  servings: 4
  durationMinutes: 15
  mealSlots: [snack]
  tags: [middleEastern]
  ingredients:
    - 240 g gekochte Kichererbsen
    - 1 Knoblauchzehe
    - 50 g Tahin
    - 3 EL Zitronensaft
    - 60 ml Wasser
    - 1/2 TL Kreuzkümmel
    - 1/4 TL Salz
    - 2 Karotten
    - 1/2 Gurke
    - 1 rote Paprika
    - 1 EL Olivenöl
  steps:
    - Die Kichererbsen abspülen und abtropfen lassen. Den Knoblauch schälen und mit dem Tahin, dem Zitronensaft und dem eiskalten Wasser 1 Minute hell und cremig mixen.
    - Die Kichererbsen, den Kreuzkümmel und das Salz zugeben und 3 Minuten weitermixen, bis keine Stückchen mehr zu spüren sind.
    - Die Karotten schälen, die Paprika entkernen und beides wie die Gurke in fingerlange Stifte schneiden.
    - Den Hummus in eine Schale streichen, das Olivenöl in eine Mulde gießen und das Gemüse zum Dippen dazustellen.
- id: baba-ghanoush
  title: Baba Ghanoush
  servings: 4
  durationMinutes: 60
  mealSlots: [snack]
  tags: [middleEastern]
  ingredients:
    - 700 g Auberginen
    - 1 Knoblauchzehe
    - 1/3 TL Salz
    - 45 g Tahin
    - 2 EL Zitronensaft
    - 1 EL Olivenöl
    - 4 Zweige Petersilie
    - 30 g Granatapfelkerne
  steps:
    - Den Backofen auf 240 °C Ober-/Unterhitze vorheizen. Die Auberginen rundum einstechen und auf einem Blech 35 bis 40 Minuten rösten, dabei einmal wenden, bis die Haut schwarz ist und sie zusammenfallen.
    - Die Auberginen aufschneiden, das Innere herauslöffeln und 10 Minuten in einem Sieb abtropfen lassen.
    - Den Knoblauch schälen und mit dem Salz zerreiben. Die Auberginen mit einer Gabel zerdrücken und mit dem Knoblauch, dem Tahin und dem Zitronensaft cremig schlagen.
    - Auf einem Teller verstreichen, mit dem Olivenöl beträufeln und mit der gehackten Petersilie und den Granatapfelkernen bestreuen.
- id: muhammara
  title: Muhammara
  servings: 4
  durationMinutes: 50
  mealSlots: [snack]
  tags: [middleEastern, spicy]
  ingredients:
    - 3 rote Paprika
    - 80 g Walnüsse
    - 1 Knoblauchzehe
    - 30 g Semmelbrösel
    - 1 EL Granatapfelsirup
    - 1 EL Zitronensaft
    - 1 TL Chiliflocken
    - 1/2 TL Kreuzkümmel
    - 1/3 TL Salz
    - 2 EL Olivenöl
  steps:
    - Den Backofen auf 230 °C Ober-/Unterhitze vorheizen. Die Paprika halbieren, entkernen und mit der Haut nach oben 25 Minuten rösten, bis sie dunkle Blasen werfen. Zugedeckt 10 Minuten ruhen lassen, häuten und trocken tupfen.
    - Inzwischen die Walnüsse in einer trockenen Pfanne 4 Minuten rösten und einige zum Garnieren beiseitelegen. Den Knoblauch schälen.
    - Die Paprika mit Walnüssen, Knoblauch, Semmelbröseln, Granatapfelsirup, Zitronensaft, Chiliflocken, Kreuzkümmel und Salz in kurzen Stößen zu einer noch körnigen Paste mixen.
    - Die Hälfte des Olivenöls unterrühren. Die Muhammara mit dem restlichen Öl und den übrigen Walnüssen zimmerwarm servieren.
- id: pico-de-gallo-mit-maischips
  title: Pico de Gallo mit Maischips
  servings: 4
  durationMinutes: 45
  mealSlots: [snack]
  tags: [latinAmerican, spicy]
  ingredients:
    - 130 g Maismehl
    - 1/2 TL Salz
    - 130 ml Wasser
    - 2 EL Rapsöl
    - 400 g Tomaten
    - 1/2 Zwiebel
    - 1 Jalapeño
    - 1/2 Bund Koriander
    - 2 EL Limettensaft
  steps:
    - Das Maismehl mit der Hälfte des Salzes mischen, mit dem kochenden Wasser übergießen und mit dem Rapsöl verrühren. Nach 10 Minuten glatt kneten. Den Backofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Die Masse zwischen zwei Bögen Backpapier blechgroß und gut 1 mm dünn ausrollen. Den oberen Bogen abziehen, Dreiecke einschneiden und 15 bis 18 Minuten backen, bis sie trocken und am Rand gebräunt sind.
    - Währenddessen die Tomaten entkernen und klein würfeln. Die geschälte Zwiebel, die entkernte Jalapeño und den Koriander fein hacken.
    - Alles mit dem Limettensaft und dem übrigen Salz mischen und 10 Minuten ziehen lassen. Die abgekühlten Dreiecke auseinanderbrechen und dazu reichen.
- id: tapenade-auf-gurkenscheiben
  title: Tapenade auf Gurkenscheiben
  servings: 4
  durationMinutes: 15
  mealSlots: [snack]
  tags: [french]
  ingredients:
    - 120 g schwarze Oliven
    - 2 TL Kapern
    - 3 Zweige Thymian
    - 3 EL Olivenöl
    - 2 TL Zitronensaft
    - 1 Prise Pfeffer
    - 1 Gurke
  steps:
    - Die entsteinten Oliven und die Kapern gründlich abspülen und trocken tupfen. Die Blättchen vom Thymian streifen.
    - Oliven, Kapern und die Hälfte des Thymians mit dem Olivenöl im Blitzhacker zu einer groben Paste zerkleinern. Mit dem Zitronensaft und dem Pfeffer würzen.
    - Die Gurke in 24 dicke Scheiben schneiden und abtupfen. Auf jede ein Häufchen Tapenade setzen und den übrigen Thymian darüberstreuen.
- id: weisse-bohnen-dip-mit-rosmarin
  title: Weiße-Bohnen-Dip mit Rosmarin
  servings: 3
  durationMinutes: 15
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 1 Zweig Rosmarin
    - 1 Knoblauchzehe
    - 2 EL Olivenöl
    - 250 g gekochte weiße Bohnen
    - 3 EL Wasser
    - 1 EL Zitronensaft
    - 1 Prise Salz
    - 1 Prise Pfeffer
    - 1 Fenchelknolle
  steps:
    - Die Nadeln vom Rosmarin und den geschälten Knoblauch fein hacken. Beides im Olivenöl bei kleiner Hitze 3 Minuten ziehen lassen, ohne dass es bräunt, und 1 TL davon abnehmen.
    - Die Bohnen abspülen, abtropfen lassen und mit dem Wasser 2 Minuten in der Pfanne erwärmen.
    - Alles mit Zitronensaft, Salz und Pfeffer cremig pürieren und mit dem zurückbehaltenen Öl beträufeln.
    - Die Fenchelknolle vierteln, vom Strunk befreien und in einzelne Schichten teilen, mit denen sich der Dip löffeln lässt.
- id: roestmoehrendip-mit-kreuzkuemmel
  title: Röstmöhrendip mit Kreuzkümmel
  servings: 4
  durationMinutes: 45
  mealSlots: [snack]
  tags: [middleEastern]
  ingredients:
    - 500 g Möhren
    - 3 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 1/3 TL Salz
    - 30 g Sonnenblumenkerne
    - 2 EL Zitronensaft
    - 80 ml Wasser
    - 1 Prise Cayennepfeffer
    - 1/2 Gurke
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Möhren schälen, in 2 cm große Stücke schneiden und auf einem Blech mit 2 EL Olivenöl, dem Kreuzkümmel und dem Salz mischen.
    - Die Möhren 30 Minuten rösten, bis sie weich und an den Kanten braun sind. Die Sonnenblumenkerne für die letzten 5 Minuten dazustreuen.
    - Alles mit dem Zitronensaft, dem Wasser und dem Cayennepfeffer fein pürieren.
    - Den Dip mit dem restlichen Olivenöl beträufeln und lauwarm mit der in Stifte geschnittenen Gurke servieren.
- id: spundekaes-mit-brezeln
  title: Spundekäs mit Brezeln
  servings: 4
  durationMinutes: 40
  mealSlots: [snack]
  tags: [german]
  ingredients:
    - 150 g Frischkäse
    - 200 g Magerquark
    - 1/2 Zwiebel
    - 1/2 Knoblauchzehe
    - 2 TL Paprikapulver
    - 1 Prise Pfeffer
    - 80 g Salzbrezeln
  steps:
    - Den Frischkäse und den Quark mit dem Handrührgerät 2 Minuten luftig aufschlagen.
    - Die Zwiebel und den Knoblauch schälen. Einige dünne Ringe von der Zwiebel abschneiden, den Rest mit dem Knoblauch sehr fein hacken.
    - Beides mit 1 1/2 TL Paprikapulver und dem Pfeffer unterrühren und die Creme 30 Minuten im Kühlschrank durchziehen lassen.
    - Den Spundekäs kegelförmig anrichten, mit den Ringen und dem übrigen Paprikapulver garnieren und mit den Salzbrezeln dippen.
- id: tirokafteri-scharfe-fetacreme
  title: Tirokafteri – scharfe Fetacreme
  servings: 4
  durationMinutes: 40
  mealSlots: [snack]
  tags: [mediterranean, spicy]
  ingredients:
    - 3 kleine Spitzpaprika
    - 1 Chilischote
    - 150 g Feta
    - 70 g griechischer Joghurt
    - 1 EL Olivenöl
    - 1 TL Rotweinessig
    - 1/2 TL Oregano
  steps:
    - Den Backofen auf 230 °C Ober-/Unterhitze vorheizen. Eine Spitzpaprika 20 Minuten rösten, bis die Haut schwarze Stellen hat, und die eingestochene Chilischote nach der Hälfte der Zeit dazulegen.
    - Beide Schoten 10 Minuten unter einer Schüssel schwitzen lassen, dann häuten, entkernen und sehr fein hacken.
    - Den Feta mit einer Gabel zerdrücken und mit dem Joghurt, dem Olivenöl und dem Essig cremig rühren. Die gehackten Schoten unterziehen und den Oregano darüberreiben.
    - Die beiden übrigen Spitzpaprika putzen, in breite Streifen schneiden und zur Creme reichen.
- id: skordalia
  title: Skordalia
  servings: 4
  durationMinutes: 50
  mealSlots: [snack]
  tags: [mediterranean]
  ingredients:
    - 400 g mehligkochende Kartoffeln
    - 3 Knoblauchzehen
    - 1/2 TL Salz
    - 60 ml Olivenöl
    - 2 EL Zitronensaft
    - 4 EL Wasser
    - 1 Bund Radieschen
  steps:
    - Die Kartoffeln schälen, vierteln und etwa 20 Minuten kochen, bis sie vom Messer rutschen.
    - Den Knoblauch schälen und mit dem Salz im Mörser zu einer glatten Paste zerstoßen.
    - Die Kartoffeln abgießen und heiß durch die Presse drücken. Den Knoblauch zugeben und abwechselnd das Olivenöl und den Zitronensaft mit einem Holzlöffel einarbeiten. Ein Mixer würde die Masse zäh machen.
    - Die Creme mit dem warmen Wasser geschmeidig rühren, 15 Minuten abkühlen lassen und mit den geputzten Radieschen servieren.
- id: edamame-mit-chili
  title: Edamame mit Chili
  servings: 2
  durationMinutes: 12
  mealSlots: [snack]
  tags: [asian, spicy]
  ingredients:
    - 200 g Edamame
    - 1 Knoblauchzehe
    - 2 TL Sesamöl
    - 1/2 TL Chiliflocken
    - 2 TL Limettensaft
    - 1/4 TL Flockensalz
  steps:
    - Die ausgelösten Edamame 5 Minuten sprudelnd kochen, abgießen und gut abtropfen lassen.
    - Den Knoblauch schälen, fein hacken und mit den Chiliflocken im Sesamöl bei mittlerer Hitze 30 Sekunden anschwitzen, bis er duftet.
    - Die Edamame 2 Minuten darin schwenken, mit dem Limettensaft beträufeln und mit dem Flockensalz bestreut warm essen.
- id: pimientos-de-padron
  title: Pimientos de Padrón
  servings: 2
  durationMinutes: 10
  mealSlots: [snack]
  tags: [mediterranean]
  ingredients:
    - 250 g Bratpaprika
    - 2 EL Olivenöl
    - 1/4 TL Flockensalz
  steps:
    - Die Bratpaprika waschen und sehr sorgfältig abtrocknen, damit es in der Pfanne nicht spritzt. Die Stiele bleiben zum Anfassen dran.
    - Das Olivenöl in einer großen Pfanne stark erhitzen und die Schoten darin 4 bis 5 Minuten unter gelegentlichem Wenden braten, bis die Haut Blasen wirft und braune Flecken bekommt.
    - Die Schoten auf einen Teller häufen, mit dem Flockensalz bestreuen und sofort servieren.
- id: geschlagene-gurken-mit-reisessig
  title: Geschlagene Gurken mit Reisessig
  servings: 2
  durationMinutes: 25
  mealSlots: [snack]
  tags: [asian, salad, spicy]
  ingredients:
    - 500 g Gurken
    - 1/3 TL Salz
    - 10 g Ingwer
    - 2 EL Reisessig
    - 2 TL Zucker
    - 4 TL Rapsöl
    - 1/2 TL Chiliflocken
    - 1/4 TL Szechuanpfeffer
  steps:
    - Die Gurken auf ein Brett legen und mit der flachen Seite eines großen Messers schlagen, bis sie der Länge nach aufplatzen. Schräg in mundgerechte Stücke schneiden.
    - Die Stücke mit dem Salz mischen und 15 Minuten in einem Sieb abtropfen lassen.
    - Den Ingwer schälen, fein reiben und mit dem Reisessig und dem Zucker verrühren. Die Gurken darin wenden.
    - Das Rapsöl mit den Chiliflocken und dem zerstoßenen Szechuanpfeffer 1 Minute erhitzen, bis es duftet, und heiß darübergießen.
- id: kohlrabi-apfel-rohkost
  title: Kohlrabi-Apfel-Rohkost
  servings: 2
  durationMinutes: 15
  mealSlots: [snack]
  tags: [german, salad]
  ingredients:
    - 1 EL Sonnenblumenkerne
    - 2 EL Zitronensaft
    - 1 EL Rapsöl
    - 1 Prise Salz
    - 1 Prise Pfeffer
    - 1 Kohlrabi
    - 1 Apfel
  steps:
    - Die Sonnenblumenkerne ohne Fett 3 Minuten hellbraun rösten. In einer Schüssel den Zitronensaft mit Rapsöl, Salz und Pfeffer verquirlen.
    - Den Kohlrabi schälen und seine zarten Herzblätter in Streifen schneiden. Die Knolle und den ungeschälten, entkernten Apfel grob in die Schüssel raspeln und sofort mischen, damit nichts braun wird.
    - Die Rohkost 5 Minuten ziehen lassen und mit den Blättern und den Kernen bestreuen.
- id: marinierte-champignons
  title: Marinierte Champignons
  servings: 3
  durationMinutes: 50
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 400 g kleine Champignons
    - 2 Knoblauchzehen
    - 3 EL Olivenöl
    - 3 Zweige Thymian
    - 3 EL Zitronensaft
    - 1/2 TL Zucker
    - 1/3 TL Salz
    - 1 Prise Pfeffer
    - 4 Zweige Petersilie
  steps:
    - Die Champignons trocken abreiben und die Stiele kürzen. Den Knoblauch schälen und in dünne Scheiben schneiden.
    - Die Pilze in 2 EL Olivenöl bei starker Hitze 6 Minuten rundum braun braten. Den Knoblauch und den Thymian bei mittlerer Hitze 1 Minute mitbraten.
    - Den Zitronensaft mit Zucker, Salz, Pfeffer und dem übrigen Öl verrühren und die heißen Champignons darin wenden.
    - Mindestens 30 Minuten marinieren und erst vor dem Servieren die gehackte Petersilie untermischen.
- id: gefuellte-minipaprika-mit-frischkaese
  title: Gefüllte Minipaprika mit Frischkäse
  servings: 3
  durationMinutes: 15
  mealSlots: [snack]
  tags: []
  ingredients:
    - 250 g Minipaprika
    - 100 g Frischkäse
    - 80 g Magerquark
    - 1/2 TL Zitronenschale
    - 1 Prise Salz
    - 1 Prise Pfeffer
    - 1/2 Bund Schnittlauch
  steps:
    - Die Minipaprika samt Stiel längs halbieren, die Kerne entfernen und die Hälften innen trocken tupfen.
    - Den Frischkäse mit dem Quark, der Zitronenschale, Salz und Pfeffer glatt rühren. Den Schnittlauch in feine Röllchen schneiden und die Hälfte untermischen.
    - Die Creme in die Schoten streichen und diese mit der gefüllten Seite in den restlichen Schnittlauch tupfen.
- id: tomate-mozzarella-spiesse
  title: Tomate-Mozzarella-Spieße
  servings: 3
  durationMinutes: 15
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 125 g laktosefreier Mozzarella
    - 1 EL Olivenöl
    - 1 Prise Salz
    - 1 Prise Pfeffer
    - 18 Kirschtomaten
    - 18 Blätter Basilikum
  steps:
    - Den Mozzarella abtropfen lassen, in 18 Würfel schneiden und 5 Minuten mit Olivenöl, Salz und Pfeffer marinieren.
    - Auf 9 kleine Holzspieße abwechselnd je zwei Kirschtomaten, zwei gefaltete Blätter Basilikum und zwei Würfel Mozzarella stecken.
    - Die Spieße mit dem Öl aus der Schüssel beträufeln und zimmerwarm servieren.
- id: selleriestangen-mit-erdnusscreme
  title: Selleriestangen mit Erdnusscreme
  servings: 2
  durationMinutes: 10
  mealSlots: [snack]
  tags: [american]
  ingredients:
    - 4 Stangen Staudensellerie
    - 50 g Erdnussmus
    - 2 TL Limettensaft
    - 1 EL Wasser
    - 1 Prise Salz
    - 20 g Rosinen
  steps:
    - Den Staudensellerie waschen, die groben Fäden abziehen und jede Stange in drei Stücke schneiden.
    - Das Erdnussmus mit dem Limettensaft, dem Wasser und dem Salz rühren, bis es dick und streichfähig wird.
    - Die Creme in die Rinnen der Stangen füllen und die Rosinen in einer Reihe hineindrücken.
- id: maiskolben-mit-limette
  title: Maiskolben mit Limette
  servings: 2
  durationMinutes: 25
  mealSlots: [snack]
  tags: [latinAmerican]
  ingredients:
    - 2 Maiskolben
    - 1 EL Rapsöl
    - 1 Bio-Limette
    - 1/2 TL geräuchertes Paprikapulver
    - 1/4 TL Salz
    - 3 Zweige Koriander
  steps:
    - Die Maiskolben von Blättern und Fäden befreien und ungesalzen 10 Minuten kochen, bis sich ein Korn leicht herauslösen lässt.
    - Die Kolben abtrocknen, mit der Hälfte des Rapsöls einreiben und in einer heißen Grillpfanne 6 bis 8 Minuten rundum bräunen.
    - Die Limette heiß waschen, die Hälfte der Schale abreiben und mit dem übrigen Öl, dem Paprikapulver und dem Salz verrühren.
    - Die heißen Kolben damit bestreichen und mit dem gehackten Koriander bestreuen. Die Limette vierteln und bei Tisch darüber ausdrücken.
- id: chicoreeschiffchen-mit-linsentatar
  title: Chicoréeschiffchen mit Linsentatar
  servings: 4
  durationMinutes: 45
  mealSlots: [snack]
  tags: []
  ingredients:
    - 100 g Belugalinsen
    - 1 Schalotte
    - 1 Karotte
    - 1/2 Apfel
    - 2 EL Zitronensaft
    - 2 EL Olivenöl
    - 1/3 TL Salz
    - 1 Prise Pfeffer
    - 2 Chicorée
    - 1/2 Bund Schnittlauch
  steps:
    - Die Linsen abspülen und gut bedeckt 22 bis 25 Minuten köcheln lassen, bis sie weich sind, aber nicht zerfallen.
    - Die Schalotte und die Karotte schälen, linsengroß würfeln und die letzten 2 Minuten mitgaren. Alles abgießen.
    - Den Apfel ebenso fein würfeln und mit Zitronensaft, Olivenöl, Salz und Pfeffer unter die warmen Linsen mischen. Einige Linsen zerdrücken, damit die Füllung bindet, und 10 Minuten ziehen lassen.
    - Vom Chicorée 16 schöne Blätter ablösen, die Linsen hineinlöffeln und mit dem fein geschnittenen Schnittlauch bestreuen.
- id: auberginenroellchen-mit-walnusspaste
  title: Auberginenröllchen mit Walnusspaste
  servings: 4
  durationMinutes: 50
  mealSlots: [snack]
  tags: [easternEuropean]
  ingredients:
    - 2 Auberginen
    - 2 EL Sonnenblumenöl
    - 1/2 TL Salz
    - 100 g Walnüsse
    - 1 Knoblauchzehe
    - 1 TL Koriandersamen
    - 1/4 TL Bockshornklee
    - 2 TL Weißweinessig
    - 60 ml Wasser
    - 30 g Granatapfelkerne
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Auberginen längs in 12 Scheiben schneiden, mit dem Sonnenblumenöl bepinseln und mit der Hälfte des Salzes bestreuen.
    - Die Scheiben auf einem Blech mit Backpapier 20 bis 25 Minuten backen und einmal wenden, bis sie gebräunt und biegsam sind. Aufeinandergelegt abkühlen lassen.
    - Die Walnüsse mit dem geschälten Knoblauch, den gemörserten Koriandersamen, dem Bockshornklee und dem übrigen Salz fein mahlen. Den Essig und das warme Wasser einrühren, bis eine helle Paste entsteht.
    - Die Auberginen damit bestreichen, vom schmalen Ende her aufrollen und mit den Granatapfelkernen belegen.
- id: gefuellte-eier
  title: Gefüllte Eier
  servings: 4
  durationMinutes: 30
  mealSlots: [snack]
  tags: [german]
  ingredients:
    - 6 Eier
    - 50 g laktosefreier Schmand
    - 2 TL Dijonsenf
    - 1 TL Zitronensaft
    - 1 Prise Salz
    - 1/4 TL Paprikapulver
    - 1 EL Schnittlauch
  steps:
    - Die Eier in 10 Minuten hart kochen, kalt abschrecken und 10 Minuten abkühlen lassen. Dann pellen und längs halbieren.
    - Die Eigelbe herauslösen, durch ein Sieb streichen und mit dem Schmand, dem Senf, dem Zitronensaft und dem Salz glatt rühren.
    - Die Creme mit einem Spritzbeutel in die Hälften füllen, mit dem Paprikapulver bestäuben und mit dem fein geschnittenen Schnittlauch garnieren.
- id: datteln-im-speckmantel
  title: Datteln im Speckmantel
  servings: 4
  durationMinutes: 20
  mealSlots: [snack]
  tags: [mediterranean]
  ingredients:
    - 12 Datteln
    - 6 Scheiben Frühstücksspeck
    - 1 Zweig Rosmarin
    - 1 Prise Pfeffer
  steps:
    - Die Datteln längs einritzen, entsteinen und wieder zusammendrücken. Den Speck quer halbieren, jede Dattel straff in ein Stück wickeln und mit einem Zahnstocher feststecken.
    - Die Röllchen mit dem Rosmarin in eine kalte Pfanne legen und bei mittlerer Hitze 7 bis 8 Minuten unter Wenden braten, bis der Speck rundum knusprig ist.
    - Auf Küchenpapier abtropfen lassen, mit dem Pfeffer würzen und 3 Minuten warten, denn die Datteln sind innen sehr heiß.
- id: gurkenhappen-mit-raeucherlachs
  title: Gurkenhappen mit Räucherlachs
  servings: 3
  durationMinutes: 15
  mealSlots: [snack]
  tags: []
  ingredients:
    - 300 g Gurke
    - 80 g laktosefreier Frischkäse
    - 10 g Meerrettich
    - 1 TL Zitronensaft
    - 100 g Räucherlachs
    - 3 Zweige Dill
    - 1 Prise Pfeffer
  steps:
    - Die Gurke streifig schälen, in 15 dicke Scheiben schneiden und jede mit einem Teelöffel leicht aushöhlen, ohne den Boden zu durchstoßen.
    - Den Meerrettich fein reiben, mit dem Frischkäse und dem Zitronensaft verrühren und in die Mulden füllen.
    - Den Räucherlachs in 15 Streifen schneiden, locker zu Röschen drehen und in die Creme setzen. Mit gezupftem Dill und dem Pfeffer bestreuen.
- id: makrelenrillettes
  title: Makrelenrillettes
  servings: 4
  durationMinutes: 35
  mealSlots: [snack]
  tags: [french]
  ingredients:
    - 200 g geräucherte Makrele
    - 1 Schalotte
    - 1/2 Bund Schnittlauch
    - 50 g Crème fraîche
    - 60 g Magerquark
    - 1 EL Zitronensaft
    - 1 Prise Pfeffer
    - 1 Kohlrabi
  steps:
    - Die Makrele häuten, zerpflücken und dabei sorgfältig alle Gräten entfernen. Die Schalotte schälen und wie den Schnittlauch sehr fein schneiden.
    - Die Hälfte des Fischs mit der Crème fraîche, dem Quark, dem Zitronensaft und dem Pfeffer mit einer Gabel zerdrücken.
    - Den übrigen Fisch, die Schalotte und den Schnittlauch locker unterheben, sodass Fasern sichtbar bleiben. Die Masse 20 Minuten kalt stellen.
    - Den Kohlrabi schälen, in dünne Scheiben schneiden und die Rillettes darauf anrichten.
- id: bresaola-roellchen-mit-rucola
  title: Bresaola-Röllchen mit Rucola
  servings: 2
  durationMinutes: 12
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 15 g Kürbiskerne
    - 40 g Rucola
    - 1 EL Olivenöl
    - 2 TL Zitronensaft
    - 1 Prise Pfeffer
    - 8 Scheiben Bresaola
  steps:
    - Die Kürbiskerne in einer trockenen Pfanne 3 Minuten rösten, bis sie knacken, und grob hacken.
    - Den Rucola waschen, trocken schleudern und mit dem Olivenöl, dem Zitronensaft und dem Pfeffer mischen.
    - Die Bresaola ausbreiten, jede Scheibe mit einem Büschel Rucola und einigen Kernen belegen und so aufrollen, dass die Blattspitzen herausschauen. Gleich servieren, solange die Blätter knackig sind.
- id: thunfischcreme-in-kirschtomaten
  title: Thunfischcreme in Kirschtomaten
  servings: 3
  durationMinutes: 25
  mealSlots: [snack]
  tags: [italian]
  ingredients:
    - 400 g Kirschtomaten
    - 130 g Thunfisch im eigenen Saft
    - 60 g Frischkäse
    - 2 TL Kapern
    - 2 TL Zitronensaft
    - 1 Prise Pfeffer
    - 2 Zweige Basilikum
  steps:
    - Von möglichst großen Kirschtomaten einen Deckel abschneiden, die Kerne mit einem kleinen Löffel herausholen und die Tomaten kopfüber auf Küchenpapier abtropfen lassen.
    - Den Thunfisch gut ausdrücken und mit dem Frischkäse, den Kapern, dem Zitronensaft und dem Pfeffer fein pürieren.
    - Die Creme mit einem Spritzbeutel in die Tomaten füllen, je ein Blättchen Basilikum auflegen und die Deckel schräg daraufsetzen.
- id: rote-bete-tatar
  title: Rote-Bete-Tatar
  servings: 2
  durationMinutes: 25
  mealSlots: [snack]
  tags: []
  ingredients:
    - 300 g gekochte Rote Bete
    - 1/2 Apfel
    - 1 Schalotte
    - 2 TL Kapern
    - 4 Zweige Dill
    - 1 EL Zitronensaft
    - 1 EL Olivenöl
    - 1 Prise Salz
    - 1 Prise Pfeffer
  steps:
    - Die Rote Bete trocken tupfen und wie den entkernten Apfel in 3 mm kleine Würfel schneiden. Die geschälte Schalotte, die abgespülten Kapern und die Hälfte des Dills fein hacken.
    - Von der Roten Bete 3 EL mit Zitronensaft, Olivenöl, Salz und Pfeffer pürieren. Alles Geschnittene damit vermengen und 10 Minuten ziehen lassen.
    - Die Masse mit einem Servierring auf zwei Teller drücken, den Ring abheben und den übrigen Dill daraufzupfen.
- id: sikil-pak-kuerbiskerndip
  title: Sikil Pak – Kürbiskerndip
  servings: 4
  durationMinutes: 30
  mealSlots: [snack]
  tags: [latinAmerican, spicy]
  ingredients:
    - 90 g Kürbiskerne
    - 250 g Tomaten
    - 1 Chilischote
    - 2 EL Limettensaft
    - 1/3 TL Salz
    - 1/2 Bund Koriander
    - 1/2 Bund Schnittlauch
    - 3 Karotten
  steps:
    - Die Kürbiskerne in einer trockenen Eisenpfanne bei mittlerer Hitze 4 Minuten rösten, bis sie sich aufblähen. Kurz abkühlen lassen und im Mixer fein mahlen.
    - Die ganzen Tomaten und die Chilischote in derselben Pfanne bei starker Hitze unter Wenden rösten, bis sie weich und schwarz gefleckt sind. Die Schote braucht etwa 5 Minuten, die Tomaten brauchen 12 Minuten.
    - Die Tomaten vom Stielansatz befreien und die Chilischote entkernen. Beides mit dem Limettensaft und dem Salz kurz unter die Kürbiskerne mixen, bis ein dicker Dip entsteht.
    - Den Koriander und den Schnittlauch fein schneiden und einrühren. Die Karotten schälen, schräg in lange Scheiben schneiden und dazu servieren.
- id: chinesische-tee-eier
  title: Chinesische Tee-Eier
  servings: 4
  durationMinutes: 40
  mealSlots: [snack]
  tags: [asian]
  ingredients:
    - 6 Eier
    - 450 ml schwarzer Tee
    - 2 EL Sojasauce
    - 2 Sternanis
    - 1 Zimtstange
    - 1/2 TL Szechuanpfeffer
    - 2 TL brauner Zucker
  steps:
    - Die Eier 8 Minuten kochen und abschrecken. Die Schalen mit einem Löffelrücken rundum anklopfen, sodass ein Netz feiner Risse entsteht, aber nicht ablösen.
    - Den sehr kräftig aufgebrühten Tee in einem kleinen Topf mit der Sojasauce, dem Sternanis, der Zimtstange, dem Szechuanpfeffer und dem Zucker aufkochen.
    - Die Eier so hineinlegen, dass sie bedeckt sind, und 15 Minuten leise sieden lassen. Den Topf im kalten Wasserbad abkühlen und die Eier im Sud über Nacht in den Kühlschrank stellen.
    - Die Eier erst vor dem Essen pellen. Unter der Schale zeigt sich dann eine braune Marmorierung.
- id: spinat-mit-sesamdressing
  title: Spinat mit Sesamdressing
  servings: 2
  durationMinutes: 15
  mealSlots: [snack]
  tags: [asian, salad]
  ingredients:
    - 30 g Sesam
    - 1 EL Sojasauce
    - 2 TL Zucker
    - 1 EL Wasser
    - 300 g Blattspinat
  steps:
    - Den Sesam ohne Fett bei mittlerer Hitze 3 Minuten rösten, bis die ersten Samen springen. Im Mörser etwa zur Hälfte zerreiben und mit der Sojasauce, dem Zucker und dem Wasser verrühren.
    - Den Spinat gründlich waschen, 1 Minute blanchieren und eiskalt abschrecken.
    - Die Blätter mit den Händen fest ausdrücken, in 4 cm lange Stücke schneiden und auflockern. Mit dem Dressing mischen und kühl in Schälchen servieren.
- id: kaese-trauben-spiesse
  title: Käse-Trauben-Spieße
  servings: 4
  durationMinutes: 10
  mealSlots: [snack]
  tags: [german]
  ingredients:
    - 70 g Gouda
    - 70 g Emmentaler
    - 250 g Weintrauben
  steps:
    - Den Gouda und den Emmentaler entrinden und in jeweils 12 Würfel schneiden. Die Weintrauben waschen, abzupfen und trocken tupfen.
    - Auf 12 kleine Spieße je einen Würfel von beiden Sorten im Wechsel mit den Trauben stecken. Mit einem Würfel abschließen, damit die Spieße aufrecht stehen.
- id: chana-chaat
  title: Chana Chaat
  servings: 3
  durationMinutes: 25
  mealSlots: [snack]
  tags: [indian, salad, spicy]
  ingredients:
    - 150 g festkochende Kartoffeln
    - 1 TL Kreuzkümmel
    - 240 g gekochte Kichererbsen
    - 1 Tomate
    - 1/2 rote Zwiebel
    - 1 grüne Chilischote
    - 1 TL Amchur
    - 2 EL Limettensaft
    - 1/4 TL Salz
    - 1/2 Bund Koriander
    - 40 g Granatapfelkerne
  steps:
    - Die Kartoffeln schälen, 1 cm groß würfeln und in 8 bis 10 Minuten gar kochen. Abgießen und ausdampfen lassen.
    - Den Kreuzkümmel in einer trockenen Pfanne 1 Minute rösten, bis er dunkler wird, und im Mörser zerstoßen.
    - Die Kichererbsen abspülen und abtropfen lassen. Die Tomate und die geschälte Zwiebel klein würfeln, die Chilischote entkernen und hacken.
    - Alles mit dem Amchur, dem Limettensaft und dem Salz vermengen. Den gehackten Koriander unterheben und die Granatapfelkerne darübergeben.
- id: gurken-raita-mit-papadam
  title: Gurken-Raita mit Papadam
  servings: 2
  durationMinutes: 15
  mealSlots: [snack]
  tags: [indian]
  ingredients:
    - 1/2 Gurke
    - 1/2 TL Kreuzkümmel
    - 250 g Joghurt
    - 3 Zweige Minze
    - 1 Prise Salz
    - 4 glutenfreie Papadams
    - 1 TL Rapsöl
  steps:
    - Die Gurke grob raspeln und mit den Händen ausdrücken. Den Kreuzkümmel ohne Fett 1 Minute rösten und mörsern.
    - Den Joghurt glatt schlagen und die Gurke, die fein geschnittene Minze, das Salz und die Hälfte des Kreuzkümmels einrühren. Den Rest obenauf streuen.
    - Die Papadams hauchdünn mit dem Rapsöl bepinseln und einzeln in der heißen Pfanne etwa 30 Sekunden je Seite rösten. Dabei flach drücken, bis sie überall hell und blasig sind.
    - Kurz abkühlen lassen, in Stücke brechen und in die Raita tunken.
- id: haehnchenhappen-mit-zitronenpfeffer
  title: Hähnchenhappen mit Zitronenpfeffer
  servings: 3
  durationMinutes: 25
  mealSlots: [snack]
  tags: []
  ingredients:
    - 1 TL schwarze Pfefferkörner
    - 2 TL Zitronenschale
    - 1/3 TL Salz
    - 300 g Hähnchenbrustfilet
    - 1 EL Kartoffelstärke
    - 2 EL Olivenöl
    - 1 EL Zitronensaft
  steps:
    - Die Pfefferkörner im Mörser grob zerstoßen und mit der Zitronenschale und dem Salz verreiben.
    - Das Hähnchenbrustfilet trocken tupfen, in 3 cm große Würfel schneiden und mit zwei Dritteln der Mischung 10 Minuten ziehen lassen. Dann in der Kartoffelstärke wenden.
    - Die Würfel im Olivenöl bei mittlerer bis starker Hitze 7 bis 8 Minuten rundum goldbraun braten, bis auch das dickste Stück innen nicht mehr rosa ist.
    - Die Pfanne vom Herd ziehen, die Happen mit dem Zitronensaft und der übrigen Würzmischung schwenken und mit Holzspießchen servieren.
