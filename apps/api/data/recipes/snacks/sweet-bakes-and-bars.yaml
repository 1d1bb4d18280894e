- id: dattel-kakao-kugeln
  title: Dattel-Kakao-Kugeln
  servings: 6
  durationMinutes: 40
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 180 g Datteln
    - 2 EL Wasser
    - 80 g Sonnenblumenkerne
    - 25 g Kakaopulver
    - 1 Prise Salz
  steps:
    - Die Datteln entsteinen, klein schneiden und mit dem heißen Wasser beträufelt 10 Minuten weich werden lassen.
    - Die Sonnenblumenkerne ohne Fett 4 Minuten goldgelb rösten, kurz abkühlen lassen und im Blitzhacker mahlen.
    - Die Datteln, 20 g Kakaopulver und das Salz zugeben und mixen, bis sich die Masse zusammenballt.
    - Daraus 18 Kugeln rollen, im übrigen Kakaopulver schwenken und 15 Minuten im Kühlschrank fest werden lassen.
- id: muesliriegel-mit-honig
  title: Müsliriegel mit Honig
  servings: 12
  durationMinutes: 90
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 60 g Haselnüsse
    - 60 g getrocknete Aprikosen
    - 200 g zarte Haferflocken
    - 50 g Sonnenblumenkerne
    - 1 Prise Salz
    - 130 g Honig
    - 50 g Butter
  steps:
    - Den Backofen auf 160 °C Ober-/Unterhitze vorheizen und eine Form von 20 × 20 cm mit Backpapier auslegen.
    - Die Haselnüsse und die Aprikosen fein hacken und mit den Haferflocken, den Sonnenblumenkernen und dem Salz mischen.
    - Den Honig mit der Butter 2 Minuten schäumend kochen und sofort unterrühren, bis alle Flocken glänzen.
    - Die Masse mit einem Glasboden sehr fest in die Form pressen und etwa 25 Minuten backen, bis die Ränder goldbraun sind.
    - Noch heiß ein zweites Mal andrücken. Nach 15 Minuten in 12 Riegel schneiden und diese weitere 35 Minuten in der Form aushärten lassen.
- id: sesamkrokant
  title: Sesamkrokant
  servings: 10
  durationMinutes: 40
  mealSlots: [snack]
  tags: [middleEastern, sweet]
  ingredients:
    - 150 g Sesam
    - 120 g Zucker
    - 2 EL Wasser
    - 1 TL Zitronensaft
    - 1 Prise Salz
  steps:
    - Den Sesam in einer Pfanne unter Rühren 5 Minuten hell rösten. Zwei Bögen Backpapier und eine Teigrolle auf einem Holzbrett bereitlegen.
    - Den Zucker mit dem Wasser, dem Zitronensaft und dem Salz bei mittlerer Hitze 7 bis 9 Minuten kochen, bis er goldbraun ist. Den Topf dabei nur schwenken.
    - Den warmen Sesam zügig einrühren. Die sehr heiße Masse, ohne sie zu berühren, zwischen die Papierbögen geben und 4 mm dünn ausrollen.
    - Die Platte nach 1 Minute mit einem großen Messer in 20 Streifen schneiden und 20 Minuten hart werden lassen. Luftdicht aufbewahren.
- id: puffreis-schoko-happen
  title: Puffreis-Schoko-Happen
  servings: 8
  durationMinutes: 45
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 150 g vegane Zartbitterschokolade
    - 30 g Mandelmus
    - 1 Prise Salz
    - 50 g Puffreis
  steps:
    - Die Schokolade in Stücke brechen und über einem warmen Wasserbad in etwa 5 Minuten schmelzen. Das Mandelmus und das Salz einrühren.
    - Den Puffreis behutsam unterheben, bis kein helles Korn mehr zu sehen ist.
    - Mit zwei Teelöffeln 24 Häufchen auf ein Brett mit Backpapier setzen und 30 Minuten kühlen, bis sie sich sauber ablösen lassen.
- id: amarantriegel-mit-ahornsirup
  title: Amarantriegel mit Ahornsirup
  servings: 8
  durationMinutes: 50
  mealSlots: [snack]
  tags: [latinAmerican, sweet]
  ingredients:
    - 60 g Kürbiskerne
    - 80 g gepuffter Amaranth
    - 130 g Ahornsirup
    - 30 g Zucker
    - 1 TL Zitronensaft
    - 1 EL Rapsöl
    - 1 Prise Salz
  steps:
    - Die Kürbiskerne ohne Fett 4 Minuten rösten, grob hacken und mit dem Amaranth mischen. Eine Form von etwa 15 × 20 cm mit Backpapier auslegen.
    - Den Ahornsirup mit Zucker, Zitronensaft, Rapsöl und Salz in einem großen Topf 5 bis 6 Minuten kochen, bis er 120 °C erreicht und ein Tropfen auf einem kalten Teller zäh erstarrt.
    - Den Topf vom Herd nehmen, die Mischung rasch einrühren und sofort mit einem feuchten Löffel fest in die Form pressen.
    - Die Platte noch warm in 8 Riegel schneiden und 30 Minuten bei Raumtemperatur fest werden lassen.
- id: aprikosen-kokos-konfekt
  title: Aprikosen-Kokos-Konfekt
  servings: 8
  durationMinutes: 55
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 200 g getrocknete Aprikosen
    - 3 EL Orangensaft
    - 70 g Kokosraspeln
    - 40 g gemahlene Mandeln
    - 1 Prise gemahlener Kardamom
  steps:
    - Die Aprikosen würfeln und 15 Minuten im Orangensaft ziehen lassen.
    - Die Früchte samt Saft mit 50 g Kokosraspeln, den Mandeln und dem Kardamom zu einer klebrigen Paste mixen.
    - Die Paste zwischen Backpapier zu einem 2 cm dicken Block drücken und 30 Minuten kalt stellen.
    - Den Block mit einem feuchten Messer in 24 Würfel schneiden und diese mit allen Seiten in die übrigen Kokosraspeln drücken.
- id: feigen-walnuss-schnitten
  title: Feigen-Walnuss-Schnitten
  servings: 8
  durationMinutes: 55
  mealSlots: [snack]
  tags: [mediterranean, sweet]
  ingredients:
    - 100 g Walnüsse
    - 250 g getrocknete Feigen
    - 1/2 TL Anis
    - 1/2 TL Zimt
    - 1 TL Orangenschale
    - 1 EL Orangensaft
    - 15 g Sesam
  steps:
    - Die Walnüsse in einer trockenen Pfanne 4 Minuten rösten und grob hacken. Von den Feigen die harten Stiele abschneiden und den Anis mörsern.
    - Die Feigen mit der Hälfte der Walnüsse, Anis, Zimt, Orangenschale und Orangensaft im Blitzhacker zerkleinern, bis die Masse zusammenhält. Die übrigen Walnüsse von Hand einkneten.
    - Eine Kastenform mit Backpapier auslegen und die Hälfte des Sesams hineinstreuen. Die Masse fest daraufpressen und mit dem Rest bestreuen.
    - Beschwert 40 Minuten kühlen, dann herausheben und quer in 16 schmale Schnitten teilen.
- id: schwedische-haferkekse
  title: Schwedische Haferkekse
  servings: 10
  durationMinutes: 45
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 80 g Butter
    - 140 g zarte Haferflocken
    - 1 Ei
    - 90 g Zucker
    - 25 g Weizenmehl
    - 1 TL Backpulver
    - 1 Prise Salz
  steps:
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen. Die Butter schmelzen, die Haferflocken einrühren und 5 Minuten abkühlen lassen.
    - Das Ei mit dem Zucker 3 Minuten hell aufschlagen. Das Mehl mit Backpulver und Salz mischen und zusammen mit den Flocken unterziehen.
    - Auf zwei Bleche mit Backpapier je 15 teelöffelgroße Häufchen setzen und viel Abstand lassen, denn sie laufen breit.
    - Die Bleche nacheinander 8 bis 10 Minuten backen, bis die Kekse einen braunen Rand haben. Erst nach 10 Minuten vom Papier lösen, wenn sie knusprig geworden sind.
- id: kokosmakronen
  title: Kokosmakronen
  servings: 12
  durationMinutes: 55
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 160 g Kokosraspeln
    - 3 Eiweiß
    - 1 Prise Salz
    - 130 g Zucker
    - 1 TL Zitronensaft
  steps:
    - Die Kokosraspeln bei kleiner Hitze 3 Minuten rösten, bis sie duften, und auf einem Teller erkalten lassen. Den Backofen auf 150 °C Ober-/Unterhitze vorheizen.
    - Das Eiweiß mit dem Salz steif schlagen. Den Zucker einrieseln lassen, den Zitronensaft zugeben und 4 Minuten weiterschlagen, bis der Schnee glänzt.
    - Die Raspeln unterheben und mit zwei Teelöffeln 36 Häufchen auf ein Blech mit Backpapier setzen.
    - Etwa 20 Minuten backen, bis die Spitzen hellbraun sind, das Innere aber noch weich ist. Auf dem Papier 15 Minuten abkühlen lassen.
- id: cantuccini
  title: Cantuccini
  servings: 12
  durationMinutes: 90
  mealSlots: [snack]
  tags: [italian, sweet]
  ingredients:
    - 2 Eier
    - 140 g Zucker
    - 25 g Butter
    - 1 TL Orangenschale
    - 1 Prise Salz
    - 260 g Weizenmehl
    - 1 TL Backpulver
    - 150 g Mandeln
  steps:
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen. Die Eier mit dem Zucker, der weichen Butter, der Orangenschale und dem Salz verrühren.
    - Das Mehl mit dem Backpulver unterkneten und zuletzt die ganzen, ungeschälten Mandeln einarbeiten.
    - Mit feuchten Händen drei Rollen von 25 cm Länge formen und mit Abstand auf einem Blech mit Backpapier 22 bis 25 Minuten hellgolden backen.
    - Die Rollen 10 Minuten abkühlen lassen und mit einem Sägemesser schräg in fingerbreite Scheiben schneiden.
    - Die Scheiben flach auf das Blech legen und bei 160 °C weitere 15 Minuten rösten, bis die Schnittflächen trocken sind. Beim Auskühlen werden sie hart.
- id: buchweizenkekse-mit-kakaonibs
  title: Buchweizenkekse mit Kakaonibs
  servings: 8
  durationMinutes: 50
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 1 EL geschrotete Leinsamen
    - 3 EL Wasser
    - 70 g brauner Zucker
    - 60 ml Rapsöl
    - 150 g Buchweizenmehl
    - 1 TL glutenfreies Backpulver
    - 1 Prise Salz
    - 35 g Kakaonibs
  steps:
    - Die Leinsamen mit dem warmen Wasser verrühren und 10 Minuten quellen lassen. Den Backofen auf 175 °C Ober-/Unterhitze vorheizen.
    - Den Zucker und das Rapsöl kräftig unterschlagen, bis sich das Öl nicht mehr absetzt. Das Buchweizenmehl mit Backpulver und Salz einarbeiten, dann die Kakaonibs.
    - Aus der Masse 16 Kugeln pressen und auf einem Blech mit Backpapier 7 mm flach drücken. Risse am Rand mit den Fingern schließen.
    - Die Taler 12 bis 14 Minuten backen, bis sie matt und am Rand fest sind. Auf dem Blech 15 Minuten ruhen lassen, weil sie warm zerbröseln.
- id: zitronen-polenta-plaetzchen
  title: Zitronen-Polenta-Plätzchen
  servings: 8
  durationMinutes: 60
  mealSlots: [snack]
  tags: [italian, sweet]
  ingredients:
    - 80 g Maisgrieß
    - 1 TL Flohsamenschalen
    - 50 ml Wasser
    - 60 ml Olivenöl
    - 90 g Puderzucker
    - 2 TL Zitronenschale
    - 2 EL Zitronensaft
    - 80 g Reismehl
    - 30 g Maisstärke
    - 1 TL glutenfreies Backpulver
  steps:
    - Den feinen Maisgrieß mit den Flohsamenschalen mischen, mit dem kochenden Wasser befeuchten und zugedeckt 10 Minuten quellen lassen. Den Backofen auf 175 °C Ober-/Unterhitze vorheizen.
    - Das Olivenöl, 60 g Puderzucker, die Zitronenschale und den Zitronensaft bis auf 1 TL einrühren. Das Reismehl mit der Maisstärke und dem Backpulver unterkneten.
    - Daraus 24 Kugeln formen, auf ein Blech mit Backpapier setzen und mit einer Gabel flach drücken.
    - Etwa 15 Minuten backen, bis die Ränder Farbe annehmen, und auf dem Blech 15 Minuten abkühlen lassen.
    - Den übrigen Puderzucker mit dem restlichen Saft zu einem dicken Guss rühren und in Fäden darüberziehen.
- id: brownies-aus-schwarzen-bohnen
  title: Brownies aus schwarzen Bohnen
  servings: 9
  durationMinutes: 60
  mealSlots: [snack]
  tags: [american, sweet]
  ingredients:
    - 400 g gekochte schwarze Bohnen
    - 60 g glutenfreie Haferflocken
    - 40 g Kakaopulver
    - 160 g Ahornsirup
    - 60 ml Rapsöl
    - 1 TL glutenfreies Backpulver
    - 1 Prise gemahlene Vanille
    - 50 g Walnüsse
  steps:
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen und eine Form von 20 × 20 cm mit Backpapier auskleiden. Die Bohnen gründlich abspülen und abtropfen lassen.
    - Die Haferflocken im Mixer fein mahlen. Die Bohnen, Kakaopulver, Ahornsirup, Rapsöl, Backpulver und Vanille zugeben und 3 Minuten mixen, bis keine Schalen mehr zu erkennen sind.
    - Die Masse in die Form streichen, die Walnüsse darüberbröckeln und leicht eindrücken.
    - Etwa 22 Minuten backen, bis die Oberfläche trocken ist und feine Risse zeigt. Die Mitte darf noch feucht sein.
    - In der Form mindestens 25 Minuten abkühlen lassen und in 9 Quadrate schneiden.
- id: blaubeermuffins
  title: Blaubeermuffins
  servings: 12
  durationMinutes: 45
  mealSlots: [snack]
  tags: [american, sweet]
  ingredients:
    - 260 g Weizenmehl
    - 3 TL Backpulver
    - 1 Prise Salz
    - 220 g Blaubeeren
    - 2 Eier
    - 100 g Zucker
    - 80 ml Rapsöl
    - 220 g Joghurt
    - 1 TL Zitronenschale
  steps:
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen und ein Muffinblech mit 12 Papierförmchen auslegen. Das Mehl mit Backpulver und Salz mischen und die Blaubeeren in 1 EL davon wenden, damit sie nicht absinken.
    - Die Eier mit dem Zucker, dem Rapsöl, dem Joghurt und der Zitronenschale verquirlen.
    - Die Mehlmischung nur so lange unterrühren, bis nichts Trockenes mehr zu sehen ist. Die Beeren unterheben und den Teig auf die Förmchen verteilen.
    - Die Muffins 22 bis 25 Minuten backen, bis die Kuppen goldgelb sind und auf Druck zurückfedern. Auf einem Gitter abkühlen lassen.
- id: quarkbaellchen-aus-dem-ofen
  title: Quarkbällchen aus dem Ofen
  servings: 8
  durationMinutes: 40
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 200 g Magerquark
    - 1 Ei
    - 3 EL Rapsöl
    - 80 g Zucker
    - 1 Prise Salz
    - 220 g Weizenmehl
    - 3 TL Backpulver
    - 25 g Butter
    - 1 TL Zimt
  steps:
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen. Den Quark mit dem Ei, dem Rapsöl, 45 g Zucker und dem Salz glatt rühren und das Mehl mit dem Backpulver kurz einarbeiten.
    - Mit feuchten Händen 24 walnussgroße Kugeln rollen und auf ein Blech mit Backpapier setzen.
    - Die Bällchen 15 bis 17 Minuten backen, bis sie aufgegangen und eben goldgelb sind. Längeres Backen macht sie trocken.
    - Die Butter schmelzen und den übrigen Zucker mit dem Zimt mischen. Die heißen Bällchen erst mit der Butter bepinseln und dann im Zimtzucker rollen.
- id: nussecken
  title: Nussecken
  servings: 12
  durationMinutes: 135
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 150 g Weizenmehl
    - 1/2 TL Backpulver
    - 120 g Zucker
    - 120 g Butter
    - 1 Eigelb
    - 3 EL Wasser
    - 170 g Haselnüsse
    - 50 g Aprikosenkonfitüre
    - 60 g Zartbitterschokolade
  steps:
    - Das Mehl mit dem Backpulver, 45 g Zucker, 60 g kalter Butter, dem Eigelb und 1 EL Wasser verkneten. Den Teig in eine mit Backpapier ausgelegte Form von 20 × 30 cm drücken und 20 Minuten kühlen.
    - Die Hälfte der Haselnüsse mahlen, den Rest hacken. Die übrige Butter mit dem restlichen Zucker und Wasser aufkochen, die Nüsse einrühren und lauwarm abkühlen lassen.
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen. Den Teig mit der Aprikosenkonfitüre bestreichen, die Nussmasse darauf verteilen und in etwa 25 Minuten goldbraun backen.
    - Die Platte lauwarm in 6 Quadrate schneiden, diese diagonal halbieren und 30 Minuten auskühlen lassen.
    - Die Schokolade über einem Wasserbad schmelzen, die spitzen Ecken hineintauchen und auf Backpapier 20 Minuten fest werden lassen.
- id: apfeltaschen
  title: Apfeltaschen
  servings: 6
  durationMinutes: 55
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 2 Äpfel
    - 25 g Zucker
    - 1 EL Zitronensaft
    - 1/2 TL Zimt
    - 1 TL Maisstärke
    - 275 g veganer Blätterteig
    - 2 EL Haferdrink
  steps:
    - Die Äpfel schälen, entkernen und klein würfeln. Mit 15 g Zucker, dem Zitronensaft, dem Zimt und der Maisstärke mischen, 4 Minuten unter Rühren dünsten und auf einem Teller 10 Minuten abkühlen lassen.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Den Blätterteig in 6 Quadrate schneiden und die Füllung jeweils in die Mitte geben.
    - Die Ränder mit etwas Haferdrink befeuchten, die Quadrate zu Dreiecken falten und mit einer Gabel zudrücken. Oben zweimal einschneiden, damit der Dampf entweicht.
    - Mit dem übrigen Haferdrink bestreichen, mit dem restlichen Zucker bestreuen und auf einem Blech 20 bis 22 Minuten goldbraun backen. Vor dem Anbeißen kurz abkühlen lassen.
- id: schweineoehrchen
  title: Schweineöhrchen
  servings: 8
  durationMinutes: 55
  mealSlots: [snack]
  tags: [french, sweet]
  ingredients:
    - 60 g Zucker
    - 1 Prise gemahlene Vanille
    - 275 g veganer Blätterteig
  steps:
    - Den Zucker mit der Vanille mischen. Den Blätterteig auf beiden Seiten damit bestreuen und die Kristalle mit der Teigrolle leicht eindrücken.
    - Beide Längsseiten eng bis zur Mitte einrollen und die Doppelrolle 15 Minuten ins Gefrierfach legen. Den Backofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Die Rolle in 32 Scheiben schneiden und mit großem Abstand auf zwei Bleche mit Backpapier legen.
    - Jedes Blech 10 Minuten backen, die Öhrchen wenden und in weiteren 3 bis 4 Minuten goldbraun karamellisieren lassen. Auf einem Gitter abkühlen lassen.
- id: madeleines
  title: Madeleines
  servings: 9
  durationMinutes: 60
  mealSlots: [snack]
  tags: [french, sweet]
  ingredients:
    - 95 g Butter
    - 2 Eier
    - 70 g Zucker
    - 1 EL Honig
    - 1 TL Zitronenschale
    - 110 g Weizenmehl
    - 1 TL Backpulver
    - 1 Prise Salz
  steps:
    - Die Butter schmelzen. Mit etwas davon 18 Mulden einer Madeleineform auspinseln, diese mit 1 EL Mehl bestäuben und kalt stellen.
    - Die Eier mit dem Zucker, dem Honig und der Zitronenschale 3 Minuten schaumig schlagen. Das übrige Mehl mit Backpulver und Salz unterheben und die lauwarme Butter einrühren.
    - Den Teig in die Mulden füllen, sodass sie zu drei Vierteln voll sind, und 30 Minuten kühlen. Den Backofen auf 210 °C Ober-/Unterhitze vorheizen.
    - Die kalte Form einschieben und die Madeleines 9 bis 11 Minuten backen, bis sie einen Buckel und goldbraune Ränder haben. Sofort aus der Form klopfen.
- id: rueeblischnitten
  title: Rüeblischnitten
  servings: 12
  durationMinutes: 120
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 300 g Karotten
    - 4 Eier
    - 1 Prise Salz
    - 130 g Zucker
    - 1 TL Zitronenschale
    - 1/2 TL Zimt
    - 230 g gemahlene Mandeln
    - 70 g Weizenmehl
    - 2 TL Backpulver
    - 80 g Puderzucker
    - 1 EL Zitronensaft
  steps:
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen und eine Form von 20 × 30 cm mit Backpapier auslegen. Die Karotten schälen und fein reiben.
    - Die Eier trennen. Das Eiweiß mit dem Salz und 50 g Zucker steif schlagen, das Eigelb mit dem übrigen Zucker, der Zitronenschale und dem Zimt 4 Minuten dickschaumig rühren.
    - Die Karotten, die Mandeln und das mit dem Backpulver gemischte Mehl unter die Eigelbmasse mengen. Mit einem Drittel des Schnees lockern und den Rest unterheben.
    - Den Teig in die Form streichen und 30 bis 35 Minuten backen, bis ein Holzstäbchen sauber herauskommt. Etwa 45 Minuten abkühlen lassen.
    - Den Puderzucker mit dem Zitronensaft verrühren und dünn aufstreichen. Sobald der Guss trocken ist, 12 Schnitten schneiden.
- id: mini-kaesekuchen-ohne-boden
  title: Mini-Käsekuchen ohne Boden
  servings: 6
  durationMinutes: 60
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 100 g Frischkäse
    - 70 g Zucker
    - 2 Eier
    - 400 g Magerquark
    - 25 g Maisstärke
    - 1 TL Zitronenschale
    - 1 Prise gemahlene Vanille
  steps:
    - Den Backofen auf 170 °C Ober-/Unterhitze vorheizen und 12 Silikonförmchen in ein Muffinblech stellen.
    - Den Frischkäse mit dem Zucker glatt rühren. Die Eier, den Quark, die Maisstärke, die Zitronenschale und die Vanille mit dem Schneebesen einrühren, ohne viel Luft einzuschlagen.
    - Die Masse auf die Förmchen verteilen und 22 bis 25 Minuten backen, bis sie gestockt und am Rand zartgelb ist.
    - Die Küchlein 5 Minuten im ausgeschalteten Ofen bei geöffneter Tür und weitere 20 Minuten auf einem Gitter abkühlen lassen. Dabei sinken sie etwas ein und lassen sich dann herauslösen.
- id: elisenlebkuchen
  title: Elisenlebkuchen
  servings: 12
  durationMinutes: 165
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 2 Eier
    - 110 g brauner Zucker
    - 1 EL Honig
    - 50 g Orangeat
    - 50 g Zitronat
    - 125 g gemahlene Haselnüsse
    - 125 g gemahlene Mandeln
    - 3 TL Lebkuchengewürz
    - 1 Prise Salz
    - 90 g Zartbitterschokolade
  steps:
    - Die Eier mit dem Zucker und dem Honig 8 Minuten zu einer dicken Creme schlagen. Das Orangeat und das Zitronat sehr fein hacken.
    - Beides mit den Haselnüssen, den Mandeln, dem Lebkuchengewürz und dem Salz unter die Creme rühren.
    - Die Masse in 12 Portionen auf ein Blech mit Backpapier setzen und mit einem nassen Messer zu flachen Kuppeln von 7 cm streichen. An einem kühlen Ort 60 Minuten antrocknen lassen.
    - Im vorgeheizten Backofen bei 160 °C Ober-/Unterhitze 20 bis 22 Minuten backen, bis die Oberfläche fest und das Innere noch weich ist. Auf dem Papier 30 Minuten auskühlen lassen.
    - Die Schokolade über einem Wasserbad schmelzen, die Kuppeln damit bestreichen und den Überzug 30 Minuten fest werden lassen.
- id: fruechtebrot
  title: Früchtebrot
  servings: 12
  durationMinutes: 220
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 200 g getrocknete Birnen
    - 400 ml Wasser
    - 120 g Trockenpflaumen
    - 120 g getrocknete Feigen
    - 80 g Rosinen
    - 100 g Haselnüsse
    - 20 g Hefe
    - 250 g Weizenmehl Type 1050
    - 2 TL Zimt
    - 1/2 TL gemahlener Anis
    - 1/4 TL Salz
  steps:
    - Die Birnen über Nacht im Wasser einweichen, dann darin zugedeckt 10 Minuten köcheln lassen. Abgießen, den Sud auffangen und lauwarm abkühlen lassen.
    - Die Hefe in 150 ml Sud auflösen und mit Mehl, Zimt, Anis und Salz 6 Minuten kneten. Den Teig zugedeckt 45 Minuten gehen lassen.
    - Die Birnen, die Trockenpflaumen und die entstielten Feigen grob würfeln und mit den Rosinen und den ganzen Haselnüssen in den Teig kneten.
    - Mit nassen Händen zwei kleine Laibe formen und auf einem Blech mit Backpapier an einem warmen Ort 60 Minuten gehen lassen.
    - Im vorgeheizten Backofen bei 175 °C Ober-/Unterhitze 50 bis 55 Minuten dunkelbraun backen und nach 30 Minuten abdecken. Heiß mit dem übrigen Sud bestreichen und vor dem Anschneiden über Nacht ruhen lassen.
- id: gebrannte-mandeln
  title: Gebrannte Mandeln
  servings: 8
  durationMinutes: 35
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 110 g Zucker
    - 80 ml Wasser
    - 1/2 TL Zimt
    - 1 Prise gemahlene Vanille
    - 200 g Mandeln
  steps:
    - Den Zucker mit dem Wasser, dem Zimt und der Vanille in einer großen Pfanne aufkochen und die ungeschälten Mandeln zugeben.
    - Bei starker Hitze 6 bis 8 Minuten rühren, bis die Flüssigkeit verdampft ist und der Zucker trocken und krümelig an den Mandeln haftet.
    - Auf mittlere Hitze schalten und 3 bis 4 Minuten weiterrühren, bis die Kruste stellenweise wieder schmilzt und glänzt.
    - Die sehr heißen Mandeln auf Backpapier schütten, sofort mit zwei Gabeln trennen und 20 Minuten abkühlen lassen.
- id: erdnussbutter-cookies
  title: Erdnussbutter-Cookies
  servings: 8
  durationMinutes: 45
  mealSlots: [snack]
  tags: [american, sweet]
  ingredients:
    - 70 g glutenfreie Haferflocken
    - 1/2 TL glutenfreies Backpulver
    - 1 Prise Salz
    - 180 g Erdnussbutter
    - 100 g Ahornsirup
    - 20 g Erdnüsse
  steps:
    - Den Backofen auf 175 °C Ober-/Unterhitze vorheizen. Die Haferflocken fein mahlen und mit dem Backpulver und dem Salz mischen.
    - Die Erdnussbutter mit dem Ahornsirup rühren, bis sie andickt. Die Hafermischung einarbeiten und 5 Minuten quellen lassen.
    - Aus der Masse 16 Kugeln rollen und auf einem Blech mit Backpapier mit einer Gabel über Kreuz 1 cm flach drücken. Die gehackten Erdnüsse darauf andrücken.
    - Die Cookies 10 bis 12 Minuten backen, bis die Ränder bräunen. Sie sind dann noch weich und brauchen 15 Minuten auf dem Blech, um fest zu werden.
- id: mohnschnecken
  title: Mohnschnecken
  servings: 12
  durationMinutes: 150
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 15 g Hefe
    - 380 ml Milch
    - 330 g Weizenmehl
    - 90 g Zucker
    - 40 g Butter
    - 1 Ei
    - 1/4 TL Salz
    - 140 g gemahlener Mohn
    - 20 g Weichweizengrieß
    - 50 g Puderzucker
    - 2 TL Zitronensaft
  steps:
    - Die Hefe in 140 ml lauwarmer Milch auflösen. Mit dem Mehl, 35 g Zucker, der weichen Butter, dem Ei und dem Salz 8 Minuten kneten und zugedeckt 60 Minuten gehen lassen.
    - Die übrige Milch mit dem restlichen Zucker aufkochen. Den Mohn und den Grieß einrühren, 2 Minuten köcheln und neben dem Herd zu einer streichfähigen Masse abkühlen lassen.
    - Den Teig auf 30 × 40 cm ausrollen, mit der Füllung bestreichen, von der kurzen Seite her aufrollen und in 12 Scheiben schneiden.
    - Die Scheiben auf einem Blech mit Backpapier etwas flach drücken und 25 Minuten gehen lassen. Im vorgeheizten Backofen bei 180 °C Ober-/Unterhitze in 18 bis 20 Minuten goldgelb backen.
    - Den Puderzucker mit dem Zitronensaft verrühren und auf die warmen Schnecken pinseln.
- id: dinkelzwieback
  title: Dinkelzwieback
  servings: 10
  durationMinutes: 200
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 15 g Hefe
    - 210 ml Haferdrink
    - 350 g Dinkelmehl
    - 40 g Zucker
    - 3 EL Rapsöl
    - 1/3 TL Salz
  steps:
    - Die Hefe im lauwarmen Haferdrink auflösen und mit Mehl, Zucker, Rapsöl und Salz 5 Minuten sanft kneten. Den Teig zugedeckt 50 Minuten gehen lassen.
    - Den Teig zu einer Rolle formen, in eine mit Backpapier ausgelegte Kastenform von 25 cm legen und weitere 30 Minuten gehen lassen.
    - Im vorgeheizten Backofen bei 180 °C Ober-/Unterhitze 30 Minuten hellbraun backen. Stürzen und in ein Tuch gewickelt über Nacht liegen lassen.
    - Den Laib in 20 Scheiben schneiden und auf dem Rost bei 140 °C etwa 45 Minuten rösten. Einmal wenden und herausnehmen, wenn die Scheiben goldgelb und bis in die Mitte trocken sind.
    - Den Zwieback 20 Minuten auskühlen lassen und in einer Blechdose aufbewahren.
- id: basler-laeckerli
  title: Basler Läckerli
  servings: 12
  durationMinutes: 135
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 180 g Honig
    - 80 g Zucker
    - 2 TL Zimt
    - 1/4 TL gemahlene Nelken
    - 1 Prise Muskatnuss
    - 100 g Mandeln
    - 40 g Orangeat
    - 40 g Zitronat
    - 2 EL Kirschwasser
    - 260 g Weizenmehl
    - 1 TL Backpulver
    - 60 g Puderzucker
    - 1 EL Zitronensaft
  steps:
    - Den Honig mit Zucker, Zimt, Nelken und Muskatnuss langsam erwärmen, bis sich der Zucker weitgehend gelöst hat. Neben dem Herd 10 Minuten abkühlen lassen.
    - Die Mandeln, das Orangeat und das Zitronat hacken und mit dem Kirschwasser einrühren. Das Mehl mit dem Backpulver unterkneten.
    - Den noch warmen Teig zwischen Backpapier 6 mm dick ausrollen, auf ein Blech ziehen und ohne den oberen Bogen 60 Minuten antrocknen lassen.
    - Im vorgeheizten Backofen bei 200 °C Ober-/Unterhitze in 14 bis 16 Minuten goldbraun backen.
    - Den Puderzucker mit dem Zitronensaft verrühren und auf die heiße Platte pinseln. Sofort in 36 Rechtecke schneiden, bevor sie hart wird, und auskühlen lassen.
- id: zwetschgendatschi
  title: Zwetschgendatschi
  servings: 12
  durationMinutes: 140
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 21 g Hefe
    - 170 ml Milch
    - 375 g Weizenmehl
    - 90 g Zucker
    - 60 g Butter
    - 1 Ei
    - 1/4 TL Salz
    - 1500 g Zwetschgen
    - 30 g Semmelbrösel
    - 1 TL Zimt
  steps:
    - Die Hefe in der lauwarmen Milch auflösen und mit dem Mehl, 45 g Zucker, der weichen Butter, dem Ei und dem Salz 8 Minuten kneten. Zugedeckt 50 Minuten gehen lassen.
    - Inzwischen die Zwetschgen auf einer Seite aufschneiden, entsteinen, aufklappen und beide Spitzen etwas einschneiden.
    - Den Teig dünn auf einem tiefen Blech mit Backpapier ausrollen und mit den Semmelbröseln bestreuen. Die Früchte fast aufrecht in dichten Reihen hineindrücken und alles 15 Minuten ruhen lassen.
    - Im vorgeheizten Backofen bei 190 °C Ober-/Unterhitze im unteren Drittel 30 bis 35 Minuten backen, bis der Boden auch in der Mitte gebräunt ist.
    - Den übrigen Zucker mit dem Zimt mischen und auf den heißen Datschi streuen. Nach 20 Minuten in 12 Stücke schneiden.
- id: streuseltaler-mit-johannisbeeren
  title: Streuseltaler mit Johannisbeeren
  servings: 10
  durationMinutes: 55
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 320 g Weizenmehl
    - 110 g Zucker
    - 70 g Butter
    - 125 g Magerquark
    - 3 EL Milch
    - 3 EL Rapsöl
    - 1 Prise Salz
    - 2 TL Backpulver
    - 250 g rote Johannisbeeren
    - 2 TL Maisstärke
  steps:
    - Für die Streusel 120 g Mehl mit 55 g Zucker und der Butter zwischen den Fingern zerkrümeln und kalt stellen. Den Backofen auf 190 °C Ober-/Unterhitze vorheizen.
    - Den Quark mit der Milch, dem Rapsöl, 40 g Zucker und dem Salz verrühren. Das übrige Mehl mit dem Backpulver kurz unterkneten.
    - Den Teig in 10 Stücke teilen und auf einem Blech mit Backpapier zu Talern von 9 cm mit einem kleinen Rand drücken.
    - Die Johannisbeeren abstreifen, mit der Maisstärke und dem restlichen Zucker mischen und auf die Taler verteilen. Die Streusel darübergeben.
    - Etwa 20 Minuten backen, bis die Streusel goldgelb sind und der Saft brodelt, und 10 Minuten auf dem Blech abkühlen lassen.
- id: besan-ladoo
  title: Besan Ladoo
  servings: 8
  durationMinutes: 60
  mealSlots: [snack]
  tags: [indian, sweet]
  ingredients:
    - 75 g Ghee
    - 160 g Kichererbsenmehl
    - 85 g Puderzucker
    - 1/2 TL gemahlener Kardamom
    - 15 g Pistazien
  steps:
    - Das Ghee in einer schweren Pfanne schmelzen und das gesiebte Kichererbsenmehl einrühren.
    - Bei kleiner Hitze 20 bis 25 Minuten unter ständigem Rühren rösten. Die anfangs krümelige Masse ist fertig, wenn sie weich fließt, goldbraun ist und nussig duftet.
    - Die Masse in einer Schüssel 20 Minuten handwarm abkühlen lassen. Erst dann den Puderzucker und den Kardamom unterkneten, sonst zerlaufen die Kugeln.
    - In der Handfläche 16 feste Kugeln pressen, rund rollen und die gehackten Pistazien obenauf drücken.
- id: griess-halva-mit-pinienkernen
  title: Grieß-Halva mit Pinienkernen
  servings: 6
  durationMinutes: 45
  mealSlots: [snack]
  tags: [mediterranean, sweet]
  ingredients:
    - 400 ml Wasser
    - 110 g Zucker
    - 1 TL Orangenschale
    - 55 ml Olivenöl
    - 140 g Hartweizengrieß
    - 30 g Pinienkerne
    - 1/2 TL Zimt
  steps:
    - Das Wasser mit dem Zucker und der Orangenschale 2 Minuten kochen und beiseitestellen.
    - Das Olivenöl in einem hohen Topf erwärmen. Den Grieß und die Pinienkerne darin bei knapp mittlerer Hitze 10 bis 12 Minuten unter Rühren rösten, bis beides goldbraun ist.
    - Den Topf vom Herd nehmen und den Sirup vorsichtig nach und nach zugießen, denn es spritzt stark. Bei kleiner Hitze 3 Minuten rühren, bis sich die Masse vom Rand löst.
    - Zugedeckt 20 Minuten ruhen lassen. Die Masse auflockern, portionsweise in eine kleine Tasse drücken, auf Teller stürzen und mit dem Zimt bestäuben.
- id: baklava-roellchen
  title: Baklava-Röllchen
  servings: 9
  durationMinutes: 55
  mealSlots: [snack]
  tags: [middleEastern, sweet]
  ingredients:
    - 120 g Zucker
    - 100 ml Wasser
    - 2 TL Zitronensaft
    - 100 g Walnüsse
    - 40 g Pistazien
    - 1/2 TL Zimt
    - 60 g Butter
    - 6 Blätter Filoteig
  steps:
    - Den Zucker mit dem Wasser und dem Zitronensaft 7 Minuten zu einem dünnen Sirup kochen und erkalten lassen. Den Backofen auf 180 °C Ober-/Unterhitze vorheizen.
    - Die Walnüsse und die Pistazien fein hacken. Von den Pistazien 1 EL zurückbehalten und den Rest mit den Walnüssen und dem Zimt mischen. Die Butter schmelzen.
    - Jedes Blatt Filoteig dünn mit Butter bestreichen, mit einem Sechstel der Füllung bestreuen und von der kurzen Seite her um einen dünnen Holzstab rollen. Die Rolle etwas zusammenschieben und den Stab herausziehen.
    - Die Rollen dritteln, dicht in eine kleine Form legen, mit der übrigen Butter bepinseln und in 25 bis 28 Minuten goldbraun backen.
    - Den kalten Sirup über die heißen Röllchen gießen, die restlichen Pistazien aufstreuen und alles offen über Nacht durchziehen lassen.
- id: pasteis-de-nata
  title: Pastéis de Nata
  servings: 12
  durationMinutes: 60
  mealSlots: [snack]
  tags: [mediterranean, sweet]
  ingredients:
    - 130 g Zucker
    - 70 ml Wasser
    - 1 Zimtstange
    - 1 TL Zitronenschale
    - 30 g Weizenmehl
    - 300 ml Milch
    - 4 Eigelb
    - 275 g Butterblätterteig
  steps:
    - Den Zucker mit dem Wasser, der Zimtstange und der Zitronenschale 3 Minuten kochen. Den Backofen auf 250 °C Ober-/Unterhitze vorheizen.
    - Das Mehl mit der kalten Milch glatt rühren und unter Rühren 2 Minuten dicklich kochen. Den Sirup durch ein Sieb einrühren, 10 Minuten abkühlen lassen und dann das Eigelb unterschlagen.
    - Den Blätterteig von der kurzen Seite her fest aufrollen und in 12 Scheiben schneiden. Jede mit der Schnittfläche in die Mulde eines beschichteten Muffinblechs legen und mit nassem Daumen dünn bis zum Rand hochdrücken.
    - Die Creme bis 1 cm unter den Rand einfüllen. Die Törtchen 14 bis 17 Minuten backen, bis der Teig knusprig ist und die Füllung dunkle Flecken hat.
    - Nach 5 Minuten aus dem Blech heben und lauwarm essen.
- id: ofen-churros
  title: Ofen-Churros
  servings: 5
  durationMinutes: 50
  mealSlots: [snack]
  tags: [mediterranean, sweet]
  ingredients:
    - 180 ml Wasser
    - 55 g Butter
    - 45 g Zucker
    - 1 Prise Salz
    - 110 g Weizenmehl
    - 2 Eier
    - 1 TL Zimt
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Das Wasser mit 40 g Butter, 1 TL Zucker und dem Salz aufkochen, das Mehl zugeben und 2 Minuten rühren, bis sich der Teig vom Topf löst.
    - Den Teig 5 Minuten abkühlen lassen und die Eier nacheinander einarbeiten, bis er glatt und spritzfähig ist.
    - Mit einer Sterntülle 20 Streifen von 10 cm Länge auf ein Blech mit Backpapier spritzen und jeweils mit einer Schere abschneiden.
    - Die Churros 20 bis 22 Minuten goldbraun backen und im ausgeschalteten Ofen bei leicht geöffneter Tür 5 Minuten nachtrocknen lassen.
    - Mit der übrigen, geschmolzenen Butter bepinseln. Den restlichen Zucker mit dem Zimt mischen und die warmen Churros darin wälzen.
- id: heidesand
  title: Heidesand
  servings: 12
  durationMinutes: 170
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 150 g Butter
    - 115 g Zucker
    - 1 Prise gemahlene Vanille
    - 1 Prise Salz
    - 2 EL Milch
    - 210 g Weizenmehl
    - 1/2 TL Backpulver
  steps:
    - Die Butter bei mittlerer Hitze 6 bis 8 Minuten köcheln lassen, bis sie hellbraun ist und nussig riecht. In eine Rührschüssel gießen und in etwa 40 Minuten im Kühlschrank wieder streichfest werden lassen.
    - Die Butter mit 95 g Zucker, der Vanille und dem Salz hell aufschlagen. Die Milch einrühren und das Mehl mit dem Backpulver unterkneten.
    - Den Teig zu zwei 3 cm dicken Rollen pressen, im übrigen Zucker wälzen und eingewickelt 60 Minuten kühlen.
    - Den Backofen auf 175 °C Ober-/Unterhitze vorheizen. Die Rollen in 48 Scheiben schneiden und auf zwei Blechen mit Backpapier nacheinander 12 bis 14 Minuten backen. Die Plätzchen sollen hell bleiben.
    - Auf dem Blech erkalten lassen, da sie warm sehr zerbrechlich sind.
- id: ingwerkekse
  title: Ingwerkekse
  servings: 10
  durationMinutes: 50
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 15 g Ingwer
    - 70 ml Rapsöl
    - 60 g Zuckerrübensirup
    - 85 g brauner Zucker
    - 2 EL Wasser
    - 210 g Weizenmehl
    - 2 TL Ingwerpulver
    - 1 TL Zimt
    - 1/2 TL Natron
    - 1 Prise Salz
  steps:
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen. Den Ingwer schälen, fein reiben und mit dem Rapsöl, dem Zuckerrübensirup, 65 g Zucker und dem Wasser verquirlen.
    - Das Mehl mit Ingwerpulver, Zimt, Natron und Salz mischen und einrühren, bis ein weicher, glänzender Teig entsteht. Diesen 10 Minuten kalt stellen.
    - Daraus 20 Kugeln formen, im übrigen Zucker rollen und mit Abstand auf einem Blech mit Backpapier auf halbe Höhe drücken.
    - Die Kekse 11 bis 13 Minuten backen, bis die Oberfläche aufreißt, und 10 Minuten auf dem Blech fest werden lassen.
- id: anisplaetzchen
  title: Anisplätzchen
  servings: 10
  durationMinutes: 75
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 2 TL Anis
    - 2 Eier
    - 140 g Puderzucker
    - 1 Prise Salz
    - 150 g Weizenmehl
    - 5 g Butter
  steps:
    - Den Anis ohne Fett 1 Minute rösten und im Mörser zerstoßen. Zwei Bleche hauchdünn mit der Butter fetten und mit 1 EL Mehl bestäuben.
    - Die zimmerwarmen Eier mit dem Puderzucker und dem Salz 12 Minuten schlagen, bis die Masse fast weiß ist und als dickes Band vom Rührbesen fällt.
    - Das übrige Mehl darübersieben und mit dem Anis unterheben. Mit einer Lochtülle etwa 60 kleine Tupfen auf die Bleche spritzen.
    - Die Tupfen offen über Nacht trocknen lassen, bis sie eine feste Haut haben und sich auf dem Blech verschieben lassen.
    - Die Bleche nacheinander im vorgeheizten Backofen bei 150 °C Ober-/Unterhitze 13 bis 15 Minuten backen, bis sich unter den weißen Hauben Füßchen gebildet haben. Abgekühlt vom Blech lösen.
- id: marzipankartoffeln
  title: Marzipankartoffeln
  servings: 8
  durationMinutes: 45
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 150 g blanchierte gemahlene Mandeln
    - 100 g Puderzucker
    - 2 TL Rosenwasser
    - 1 EL Wasser
    - 2 Tropfen Bittermandelaroma
    - 2 TL Kakaopulver
    - 1/4 TL Zimt
  steps:
    - Die Mandeln mit dem Puderzucker im Blitzhacker 1 Minute staubfein mahlen.
    - Das Rosenwasser, das Wasser und das Bittermandelaroma zugeben und kneten, bis die Masse geschmeidig zusammenhält. Eingewickelt 20 Minuten kühlen.
    - Die Masse zu einer Rolle formen, in 24 Stücke schneiden und zu Kugeln drehen.
    - Das Kakaopulver mit dem Zimt in einer Schale mischen und die Kugeln darin schwenken. Den Überschuss in einem Sieb abschütteln und jede Kugel wie eine geplatzte Knolle einkerben.
- id: sonnenblumenkern-taler
  title: Sonnenblumenkern-Taler
  servings: 8
  durationMinutes: 50
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 160 g Sonnenblumenkerne
    - 80 g Ahornsirup
    - 1 EL Rapsöl
    - 25 g Reismehl
    - 1/4 TL Zimt
    - 1 Prise Salz
  steps:
    - Den Backofen auf 165 °C Ober-/Unterhitze vorheizen. Von den Sonnenblumenkernen 40 g fein mahlen.
    - Den Ahornsirup mit dem Rapsöl 1 Minute sprudelnd kochen. Neben dem Herd die ganzen und die gemahlenen Kerne, das Reismehl, den Zimt und das Salz einrühren.
    - Auf ein Blech mit Backpapier 16 Häufchen setzen und mit einem nassen Löffel zu dünnen, lückenlosen Talern drücken.
    - Die Taler in 13 bis 15 Minuten goldbraun backen und 20 Minuten unberührt abkühlen lassen, bis sie knusprig sind.
- id: linzer-augen
  title: Linzer Augen
  servings: 12
  durationMinutes: 140
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 210 g Weizenmehl
    - 140 g Butter
    - 70 g gemahlene Mandeln
    - 85 g Puderzucker
    - 1 Eigelb
    - 1 TL Zitronenschale
    - 1 Prise Zimt
    - 120 g Johannisbeergelee
  steps:
    - Das Mehl mit der kalten Butter verbröseln und mit den Mandeln, 70 g Puderzucker, dem Eigelb, der Zitronenschale und dem Zimt rasch verkneten. Den Teig flach gedrückt 60 Minuten kühlen.
    - Den Backofen auf 175 °C Ober-/Unterhitze vorheizen. Den Teig zwischen Backpapier 3 mm dünn ausrollen und 48 Kreise von 5 cm ausstechen. In die Hälfte davon je drei kleine Löcher stechen.
    - Die Kreise auf zwei Blechen nacheinander 9 bis 11 Minuten backen, bis die Ränder gerade Farbe annehmen, und 15 Minuten abkühlen lassen.
    - Das Johannisbeergelee erwärmen, glatt rühren und auf die ganzen Kreise streichen. Die gelochten mit dem übrigen Puderzucker besieben und daraufsetzen.
- id: schoko-tassenkuchen
  title: Schoko-Tassenkuchen
  servings: 2
  durationMinutes: 10
  mealSlots: [snack]
  tags: [sweet]
  ingredients:
    - 55 g Weizenmehl
    - 15 g Kakaopulver
    - 30 g Zucker
    - 3/4 TL Backpulver
    - 1 Prise Salz
    - 90 ml Haferdrink
    - 4 TL Rapsöl
  steps:
    - Das Mehl mit Kakaopulver, Zucker, Backpulver und Salz mischen. Den Haferdrink und das Rapsöl mit einer Gabel einrühren, bis der Teig glatt ist.
    - Den Teig auf zwei mikrowellenfeste Tassen verteilen, die höchstens halb voll sein dürfen.
    - Jede Tasse einzeln in der Mikrowelle bei 800 Watt 60 bis 75 Sekunden garen, bis die Oberfläche gerade trocken ist. Vor dem Löffeln 2 Minuten stehen lassen.
- id: kuerbis-blondies
  title: Kürbis-Blondies
  servings: 9
  durationMinutes: 75
  mealSlots: [snack]
  tags: [american, sweet]
  ingredients:
    - 220 g Hokkaidokürbis
    - 100 g Mandelmus
    - 2 EL Rapsöl
    - 110 g brauner Zucker
    - 3 EL Haferdrink
    - 130 g Dinkelmehl
    - 1 TL Backpulver
    - 1 TL Zimt
    - 1/2 TL Ingwerpulver
    - 1 Prise Salz
    - 40 g Pekannüsse
  steps:
    - Den entkernten Kürbis klein würfeln und in einem Dämpfeinsatz 10 Minuten weich garen. Den Backofen auf 180 °C Ober-/Unterhitze vorheizen.
    - Den Kürbis mit dem Mandelmus, dem Rapsöl, dem Zucker und dem kalten Haferdrink glatt pürieren.
    - Das Mehl mit Backpulver, Zimt, Ingwerpulver und Salz mischen und kurz unterheben. Den dicken Teig in eine mit Backpapier ausgelegte Form von 20 × 20 cm streichen und die grob gehackten Pekannüsse aufstreuen.
    - Etwa 25 Minuten backen, bis der Rand fest ist und an einem Holzstäbchen nur noch feuchte Krümel hängen.
    - Die Platte 25 Minuten in der Form abkühlen lassen und in 9 Stücke schneiden.
- id: butterkuchen-vom-blech
  title: Butterkuchen vom Blech
  servings: 16
  durationMinutes: 130
  mealSlots: [snack]
  tags: [german, sweet]
  ingredients:
    - 30 g Hefe
    - 220 ml Milch
    - 450 g Weizenmehl
    - 150 g Zucker
    - 1 Ei
    - 1/2 TL Salz
    - 180 g Butter
    - 100 g Mandelblättchen
  steps:
    - Die Hefe in der lauwarmen Milch auflösen. Mit dem Mehl, 50 g Zucker, dem Ei, dem Salz und 50 g weicher Butter 10 Minuten kneten und zugedeckt 50 Minuten gehen lassen.
    - Den Teig auf einem tiefen Blech mit Backpapier ausrollen und weitere 25 Minuten gehen lassen. Den Backofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Mit zwei Fingern dicht an dicht Mulden in den Teig drücken und die übrige kalte Butter in Flöckchen hineinsetzen. Die Mandelblättchen und den restlichen Zucker darüberstreuen.
    - Den Kuchen 17 bis 20 Minuten backen, bis er eben goldgelb ist. Am Papier vom Blech ziehen, damit er saftig bleibt, und lauwarm in 16 Stücke schneiden.
- id: maamoul-mit-dattelfuellung
  title: Ma'amoul mit Dattelfüllung
  servings: 10
  durationMinutes: 220
  mealSlots: [snack]
  tags: [middleEastern, sweet]
  ingredients:
    - 110 g Butter
    - 200 g Hartweizengrieß
    - 60 g Weizenmehl
    - 30 g Puderzucker
    - 1/2 TL Backpulver
    - 50 ml Milch
    - 1 EL Orangenblütenwasser
    - 200 g Datteln
    - 1/2 TL Zimt
  steps:
    - Von der Butter 100 g schmelzen und mit den Fingern in den feinen Grieß reiben. Zugedeckt 2 Stunden bei Raumtemperatur quellen lassen.
    - Das Mehl, 15 g Puderzucker, das Backpulver, die lauwarme Milch und das Orangenblütenwasser kurz unterkneten und den Teig 20 Minuten ruhen lassen.
    - Die weichen Datteln entsteinen, mit der übrigen Butter und dem Zimt zu einer Paste mixen und zu 20 Kügelchen rollen.
    - Den Teig in 20 Stücke teilen, jedes flach drücken und um eine Füllung schließen. Auf einem Blech mit Backpapier leicht abflachen und mit einer Gabel ein Muster eindrücken.
    - Im vorgeheizten Backofen bei 190 °C Ober-/Unterhitze 15 bis 18 Minuten backen, bis die Unterseite goldgelb und die Oberseite noch hell ist. Auf dem Blech 30 Minuten auskühlen lassen und mit dem restlichen Puderzucker besieben.
