- id: gegrillte-gemuesespiesse-mit-kraeuterreis
  title: Gegrillte Gemüsespieße mit Kräuterreis
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 150 g Zucchini
    - 150 g Aubergine
    - 1 rote Paprika
    - 8 Kirschtomaten
    - 3 EL Olivenöl
    - 1 TL Oregano
    - 1/3 TL Salz
    - 150 g Basmatireis
    - 280 ml Wasser
    - 1/2 Bund Petersilie
    - 1/2 Bund Schnittlauch
    - 2 EL Zitronensaft
    - 25 g Kürbiskerne
  steps:
    - Zucchini, Aubergine und Paprika in gut 2 cm große Stücke schneiden. Mit den Kirschtomaten in 2 EL Olivenöl, dem Oregano und der Hälfte des Salzes wenden und abwechselnd auf 6 Metallspieße stecken.
    - Den Reis waschen, mit dem Wasser und dem übrigen Salz aufkochen und zugedeckt bei kleinster Hitze 12 Minuten garen. Ohne Hitze nachquellen lassen.
    - Die Spieße bei mittlerer direkter Hitze 12 bis 15 Minuten grillen und mehrmals drehen, bis auch die Aubergine ganz weich ist.
    - Petersilie und Schnittlauch fein schneiden und mit den Kürbiskernen, dem restlichen Öl und 1 EL Zitronensaft unter den Reis heben.
    - Die Spieße darauf anrichten und mit dem übrigen Saft beträufeln.

- id: wassermelonensteak-mit-pistazienhirse
  title: Wassermelonensteak mit Pistazienhirse
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 140 g Hirse
    - 320 ml Wasser
    - 1/3 TL Salz
    - 600 g Wassermelone
    - 2 EL Olivenöl
    - 1 TL geräuchertes Paprikapulver
    - 1 Prise Pfeffer
    - 50 g Pistazien
    - 2 Frühlingszwiebeln
    - 4 Zweige Minze
    - 2 EL Limettensaft
    - 40 g Rucola
  steps:
    - Die Hirse heiß abspülen und mit dem Wasser und der Hälfte des Salzes zugedeckt 10 Minuten köcheln, dann 10 Minuten neben dem Herd quellen lassen.
    - Das Fruchtfleisch der Wassermelone in 4 Stücke von 3 cm Dicke schneiden und gründlich trocken tupfen. Mit einer Mischung aus 1 EL Olivenöl, Paprikapulver und Pfeffer bestreichen.
    - Die Melone auf dem sehr heißen Grill pro Seite 3 bis 4 Minuten rösten, bis sie dunkle Streifen zeigt. Erst dann mit dem übrigen Salz würzen.
    - Die ungesalzenen Pistazien, die Frühlingszwiebeln und die Minze hacken und mit dem Limettensaft und dem restlichen Öl unter die Hirse mischen.
    - Die Hirse mit dem Rucola auf Teller verteilen und die Melone darauflegen.

- id: steckerlfisch-mit-kraeuterfuellung
  title: Steckerlfisch mit Kräuterfüllung
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 2 Makrelen
    - 1/2 Bund Petersilie
    - 4 Zweige Thymian
    - 4 Zweige Dill
    - 1 Bio-Zitrone
    - 1 EL Rapsöl
    - 1 TL Paprikapulver
    - 1 TL Majoran
    - 3 Prisen Salz
    - 450 g festkochende Kartoffeln
    - 8 Radieschen
  steps:
    - Zwei lange Holzstäbe 15 Minuten wässern. Die ausgenommenen Makrelen trocken tupfen und auf jeder Seite dreimal schräg einschneiden.
    - Das Rapsöl mit Paprikapulver, Majoran und Salz verrühren und die Fische innen und außen damit einreiben. Die Stäbe durch das Maul an der Mittelgräte entlang bis zum Schwanz schieben.
    - Eine Hälfte der Zitrone in Scheiben schneiden, mit Petersilie, Thymian und Dill in die Bauchhöhlen füllen und diese zustecken.
    - Die Kartoffeln in der Schale 20 bis 25 Minuten kochen. Währenddessen die Fische mit etwa 15 cm Abstand über den durchgeglühten Kohlen 18 bis 20 Minuten grillen und öfter drehen, bis die Haut kross ist und sich die Rückenflosse leicht herausziehen lässt.
    - Mit den Kartoffeln, den Radieschen und der übrigen Zitrone in Spalten servieren.

- id: lammburger-mit-minzjoghurt
  title: Lammburger mit Minzjoghurt
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean, sandwich]
  ingredients:
    - 250 g Lammhackfleisch
    - 1 Knoblauchzehe
    - 1 TL Kreuzkümmel
    - 1 Prise Zimt
    - 1/3 TL Salz
    - 100 g Joghurt
    - 4 Zweige Minze
    - 1/2 Gurke
    - 2 Tomaten
    - 1/2 rote Zwiebel
    - 1 EL Zitronensaft
    - 2 TL Olivenöl
    - 2 Burgerbrötchen
  steps:
    - Das Hackfleisch mit dem gepressten Knoblauch, Kreuzkümmel, Zimt und zwei Dritteln des Salzes kurz vermengen. Zwei 2 cm dicke Scheiben formen und in der Mitte leicht eindellen.
    - Die Minze fein schneiden und mit dem übrigen Salz in den Joghurt rühren. Gurke, Tomaten und Zwiebel in Scheiben schneiden und mit dem Zitronensaft und dem Olivenöl anmachen.
    - Das Fleisch auf dem Grill bei mittlerer bis starker Hitze pro Seite 5 Minuten durchgaren, bis es im Kern 72 °C hat. Die halbierten Brötchen in der letzten Minute mitrösten.
    - Die Brötchen mit dem Joghurt bestreichen und mit dem Fleisch und einigen Gemüsescheiben füllen. Das übrige Gemüse als Salat dazu essen.

- id: rote-bete-burger-mit-meerrettich
  title: Rote-Bete-Burger mit Meerrettich
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german, sandwich]
  ingredients:
    - 160 g Rote Bete
    - 150 g gekochte Kidneybohnen
    - 1 Schalotte
    - 50 g zarte Haferflocken
    - 1 EL geschrotete Leinsamen
    - 1 TL Senf
    - 1/3 TL Salz
    - 15 g Meerrettich
    - 80 g Sojajoghurt
    - 2 EL Rapsöl
    - 2 vegane Burgerbrötchen
    - 1/2 Apfel
    - 30 g Feldsalat
  steps:
    - Die Rote Bete schälen, fein raspeln und leicht ausdrücken. Die Bohnen abspülen, abtropfen lassen und zerdrücken, die Schalotte fein würfeln.
    - Alles mit Haferflocken, Leinsamen, Senf und Salz kräftig verkneten und 15 Minuten quellen lassen. Inzwischen den geschälten Meerrettich in den Sojajoghurt reiben.
    - Aus der Masse zwei flache Taler pressen und im Rapsöl bei mittlerer Hitze pro Seite 6 bis 7 Minuten braten, bis sie fest und krustig sind.
    - Die Brötchen aufschneiden und anrösten, den Apfel in dünne Scheiben schneiden.
    - Feldsalat, Taler und Apfel auf die Unterseiten stapeln, den scharfen Sojajoghurt daraufgeben und zuklappen.

- id: reisburger-mit-sesamspinat
  title: Reisburger mit Sesamspinat
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [asian, sandwich]
  ingredients:
    - 180 g Sushireis
    - 240 ml Wasser
    - 1 EL Kartoffelstärke
    - 150 g Spinat
    - 15 g Sesam
    - 2 TL Sesamöl
    - 160 g fester Tofu
    - 2 EL Rapsöl
    - 1 EL Tamari
    - 2 TL Ahornsirup
    - 10 g Ingwer
    - 2 TL Reisessig
  steps:
    - Den Reis klar waschen, mit dem Wasser aufkochen, zugedeckt 13 Minuten bei kleinster Hitze garen und 10 Minuten ruhen lassen.
    - Die Stärke unter den warmen Reis mengen und ihn dabei leicht zerdrücken. Mit einem nassen Ring zu 4 festen Scheiben von 9 cm Durchmesser pressen und 10 Minuten abkühlen lassen.
    - Den Spinat 30 Sekunden blanchieren, abschrecken und gut ausdrücken. Den Sesam rösten, grob mörsern und mit dem Sesamöl und dem Reisessig untermischen.
    - Die Reisscheiben in 1 EL Rapsöl pro Seite 4 Minuten knusprig braten. Daneben in einer zweiten Pfanne den Tofu in zwei Scheiben im übrigen Öl 6 Minuten bräunen und mit Tamari, Ahornsirup und geriebenem Ingwer glasieren.
    - Tofu und Spinat zwischen je zwei Reisscheiben legen und zum Essen halb in Backpapier einschlagen.

- id: steaksandwich-mit-balsamicozwiebeln
  title: Steaksandwich mit Balsamicozwiebeln
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 2 rote Zwiebeln
    - 2 EL Olivenöl
    - 2 EL Balsamico
    - 1 TL brauner Zucker
    - 260 g Rumpsteak
    - 1/4 TL Salz
    - 1/4 TL Pfeffer
    - 180 g Ciabatta
    - 2 TL Dijonsenf
    - 1 Tomate
    - 40 g Rucola
  steps:
    - Die Zwiebeln in Ringe schneiden und in 1 EL Olivenöl bei kleiner bis mittlerer Hitze 15 Minuten weich schmoren. Balsamico und Zucker zugeben und 3 Minuten einkochen, bis sie glänzen.
    - Das Steak trocken tupfen, mit dem Salz würzen und im restlichen Öl bei starker Hitze pro Seite 3 Minuten rosa braten. Auf einem Teller 5 Minuten ruhen lassen.
    - Das Ciabatta halbieren, aufschneiden, mit der Krume im Bratfett anrösten und mit dem Senf bestreichen.
    - Das Fleisch dünn aufschneiden und mit dem Pfeffer bestreuen. Mit dem Rucola, der Tomate in Scheiben und den Zwiebeln in die Brote schichten und den ausgetretenen Saft darüberträufeln.

- id: pan-bagnat
  title: Pan Bagnat
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [french, sandwich]
  ingredients:
    - 2 Eier
    - 2 Baguettebrötchen
    - 1 Knoblauchzehe
    - 3 EL Olivenöl
    - 2 TL Rotweinessig
    - 2 Tomaten
    - 1/2 grüne Paprika
    - 4 Radieschen
    - 1 Frühlingszwiebel
    - 120 g Thunfisch aus der Dose
    - 2 Sardellenfilets
    - 20 g schwarze Oliven
    - 2 Zweige Basilikum
    - 1 Prise Pfeffer
  steps:
    - Die Eier 10 Minuten kochen, abschrecken, pellen und in Scheiben schneiden.
    - Die Brötchen aufschneiden und die Krume eindrücken. Mit dem angeschnittenen Knoblauch ausreiben und mit dem Olivenöl und dem Essig tränken.
    - Tomaten, Paprika, Radieschen und Frühlingszwiebel dünn schneiden, den Thunfisch abtropfen lassen und die entsteinten Oliven halbieren.
    - Zuerst die Tomaten, dann das übrige Gemüse, Thunfisch, Eier, Sardellenfilets, Oliven und Basilikum einschichten und mit dem Pfeffer würzen.
    - Die Brötchen fest einwickeln und mit einem Brett beschwert 30 Minuten im Kühlschrank durchziehen lassen.

- id: kubanisches-sandwich
  title: Kubanisches Sandwich
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, sandwich]
  ingredients:
    - 180 g Schweineschnitzel
    - 3 EL Orangensaft
    - 1 EL Limettensaft
    - 1 Knoblauchzehe
    - 1/2 TL Kreuzkümmel
    - 1/2 TL Oregano
    - 1 EL Olivenöl
    - 2 Baguettebrötchen
    - 2 TL Senf
    - 50 g Kochschinken
    - 2 Gewürzgurken
    - 50 g Emmentaler
    - 5 g Butter
  steps:
    - Die Schnitzel dünn klopfen und 20 Minuten in Orangensaft, Limettensaft, gepresstem Knoblauch, Kreuzkümmel und Oregano einlegen.
    - Das Fleisch abtupfen und im Olivenöl pro Seite 2 bis 3 Minuten durchbraten. Den Würzsaft zugießen, sprudelnd einkochen und das Fleisch in Streifen schneiden.
    - Die Brötchen aufschneiden und mit dem Senf bestreichen. Mit Schinken, Fleisch, längs geschnittenen Gewürzgurken und dem Emmentaler in Scheiben füllen.
    - Außen mit der Butter bestreichen und in einer sauberen Pfanne bei mittlerer Hitze pro Seite 3 Minuten rösten. Dabei mit einem schweren Topf flach pressen, bis der Käse herausquillt, und zum Servieren schräg halbieren.

- id: kimchi-kaese-toast
  title: Kimchi-Käse-Toast
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [asian, sandwich, spicy]
  ingredients:
    - 120 g veganes Kimchi
    - 1 Frühlingszwiebel
    - 50 g Cheddar
    - 50 g schnittfester Mozzarella
    - 4 Scheiben Sauerteigbrot
    - 1 EL Rapsöl
    - 1 Gurke
    - 1 EL Reisessig
    - 1 TL Sesamöl
    - 2 TL Sesam
  steps:
    - Das Kimchi ausdrücken, hacken und in einer trockenen Pfanne 3 Minuten braten, bis es nicht mehr nass ist. Die Frühlingszwiebel in Ringen untermischen.
    - Cheddar und Mozzarella raspeln. Zwei Scheiben Brot erst mit der Hälfte des Käses, dann mit dem Kimchi und dem übrigen Käse belegen und mit den anderen Scheiben bedecken.
    - Die Pfanne auswischen und die Brote im Rapsöl bei knapp mittlerer Hitze pro Seite 4 Minuten rösten, bis der Käse durchgehend geschmolzen ist.
    - Währenddessen die Gurke hobeln und mit Reisessig, Sesamöl und Sesam anmachen. Zu den halbierten Broten servieren.

- id: kichererbsen-sandwich-mit-nori-und-kapern
  title: Kichererbsen-Sandwich mit Nori und Kapern
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 240 g gekochte Kichererbsen
    - 1 Blatt Nori
    - 1 Stange Staudensellerie
    - 1/2 rote Zwiebel
    - 1 EL Kapern
    - 3 EL vegane Mayonnaise
    - 1 TL Senf
    - 1 EL Zitronensaft
    - 1 Prise Pfeffer
    - 4 Scheiben Vollkornbrot
    - 4 Salatblätter
    - 1 Tomate
  steps:
    - Die Kichererbsen abspülen, abtropfen lassen und mit einer Gabel flockig zerdrücken.
    - Das Nori mit einer Schere in winzige Schnipsel schneiden. Sellerie, Zwiebel und Kapern fein hacken.
    - Alles mit der Mayonnaise, dem Senf, dem Zitronensaft und dem Pfeffer vermengen und 5 Minuten ziehen lassen, bis das Nori weich ist.
    - Zwei Scheiben Vollkornbrot mit den Salatblättern und der aufgeschnittenen Tomate belegen. Die Füllung daraufhäufen und die übrigen Scheiben andrücken.

- id: linsenwraps-mit-rohkost
  title: Linsenwraps mit Rohkost
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [sandwich]
  ingredients:
    - 160 g rote Linsen
    - 300 ml Wasser
    - 1/2 TL Kreuzkümmel
    - 1/3 TL Salz
    - 120 g Rotkohl
    - 2 EL Limettensaft
    - 1 Karotte
    - 1/2 gelbe Paprika
    - 1 Avocado
    - 4 TL Rapsöl
    - 4 Zweige Koriander
  steps:
    - Die Linsen am Vorabend waschen und in den 300 ml Wasser über Nacht im Kühlschrank einweichen.
    - Samt der Flüssigkeit mit dem Kreuzkümmel und zwei Dritteln des Salzes zu einem völlig glatten Teig mixen.
    - Den Rotkohl fein hobeln und mit dem übrigen Salz und 1 EL Limettensaft weich kneten. Karotte und Paprika in dünne Stifte schneiden, die Avocado mit dem restlichen Saft zerdrücken.
    - In einer beschichteten Pfanne mit je 1 TL Rapsöl 4 dünne Fladen ausstreichen. Bei mittlerer Hitze 3 Minuten backen, bis sie sich von selbst lösen, dann wenden und 2 Minuten fertig garen. Unter einem Tuch stapeln.
    - Mit der Avocado bestreichen, mit dem Gemüse und dem Koriander füllen und einrollen.

- id: suesskartoffelwrap-mit-feta-und-spinat
  title: Süßkartoffelwrap mit Feta und Spinat
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [mediterranean, sandwich]
  ingredients:
    - 350 g Süßkartoffeln
    - 1 rote Zwiebel
    - 1 EL Olivenöl
    - 1 TL geräuchertes Paprikapulver
    - 1/2 TL Kreuzkümmel
    - 80 g Joghurt
    - 2 TL Zitronensaft
    - 2 große Weizentortillas
    - 60 g Babyspinat
    - 60 g Feta
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Die Süßkartoffeln schälen und 1,5 cm groß würfeln, die Zwiebel in Spalten schneiden.
    - Beides mit Olivenöl, Paprikapulver und Kreuzkümmel auf einem Blech mischen und 25 Minuten rösten, bis die Kanten bräunen.
    - Den Joghurt mit dem Zitronensaft verrühren. Die Tortillas 1 Minute im Ofen erwärmen und damit bestreichen.
    - Den Spinat und das heiße Gemüse in die Mitte geben und den Feta darüberkrümeln. Die Seiten einschlagen, straff aufrollen und schräg durchschneiden.

- id: pita-mit-sellerie-schawarma
  title: Pita mit Sellerie-Schawarma
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [middleEastern, sandwich]
  ingredients:
    - 450 g Knollensellerie
    - 1 rote Zwiebel
    - 2 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 1 TL Paprikapulver
    - 1/2 TL Kurkuma
    - 1/4 TL Zimt
    - 1/4 TL Piment
    - 40 g Tahin
    - 2 EL Zitronensaft
    - 3 EL Wasser
    - 1 Knoblauchzehe
    - 2 Tomaten
    - 1/2 Bund Petersilie
    - 2 Pitabrote
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Den Sellerie schälen, vierteln und in 3 mm dünne Scheiben hobeln, die Zwiebel in Streifen schneiden.
    - Das Olivenöl mit Kreuzkümmel, Paprikapulver, Kurkuma, Zimt und Piment verrühren und in das Gemüse einmassieren. Auf einem Blech 30 Minuten rösten und einmal wenden, bis sich die Ränder dunkel kräuseln.
    - Das Tahin mit dem Zitronensaft, dem Wasser und dem geriebenen Knoblauch hell und cremig rühren. Die Tomaten würfeln und mit der gehackten Petersilie mischen.
    - Die Pitabrote 2 Minuten mit in den Ofen legen, zu Taschen öffnen und abwechselnd mit Sellerie, Tomaten und Sauce füllen.

- id: ofenbaguette-mit-spinat-und-artischocken
  title: Ofenbaguette mit Spinat und Artischocken
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 200 g Spinat
    - 1 Knoblauchzehe
    - 1 EL Olivenöl
    - 150 g Artischockenherzen
    - 80 g fettarmer Frischkäse
    - 1/2 TL Zitronenschale
    - 1 Prise Muskatnuss
    - 1 Prise Pfeffer
    - 70 g schnittfester Mozzarella
    - 200 g Baguette
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Den gehackten Knoblauch im Olivenöl anschwitzen und den gewaschenen Spinat darin 2 Minuten zusammenfallen lassen. Ausdrücken und grob hacken.
    - Die Artischockenherzen abtropfen lassen und klein schneiden, den Mozzarella raspeln.
    - Spinat und Artischocken mit Frischkäse, Zitronenschale, Muskatnuss, Pfeffer und der Hälfte des Mozzarellas mischen.
    - Das Baguette längs halbieren, die Krume zu einer Rinne drücken und die Masse einfüllen. Den übrigen Käse darüberstreuen.
    - 12 bis 14 Minuten goldbraun backen und in breite Stücke schneiden.

- id: gefuelltes-bauernbrot-mit-ofenkaese
  title: Gefülltes Bauernbrot mit Ofenkäse
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g Bauernbrot
    - 250 g Ofenkäse
    - 1 Knoblauchzehe
    - 2 Zweige Rosmarin
    - 2 EL Olivenöl
    - 1 Prise Pfeffer
    - 3 Karotten
    - 1 Kohlrabi
    - 200 g Weintrauben
  steps:
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen. Vom runden Bauernbrot einen Deckel abschneiden und eine Mulde in der Größe des Käses ausheben. Deckel und Krume würfeln.
    - Knoblauch und Rosmarin fein hacken und mit dem Olivenöl verrühren. Die Mulde mit einem Drittel davon auspinseln und die Würfel im Rest wenden.
    - Den Ofenkäse in den Laib setzen und 15 Minuten backen. Seine Rinde kreuzweise einschneiden und aufklappen, die Würfel daneben verteilen und alles weitere 12 bis 15 Minuten backen, bis der Käse flüssig ist.
    - Inzwischen die Karotten und den Kohlrabi schälen und in Stifte schneiden.
    - Den Käse mit dem Pfeffer bestreuen. Würfel, Gemüse und Weintrauben hineintunken und zum Schluss den Laib in Stücke brechen.

- id: naan-pizza-mit-mangochutney
  title: Naan-Pizza mit Mangochutney
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [indian]
  ingredients:
    - 100 g Paneer
    - 1 rote Paprika
    - 1/2 rote Zwiebel
    - 2 TL Rapsöl
    - 1 TL Garam Masala
    - 1/4 TL Kurkuma
    - 2 Naan
    - 3 EL Mangochutney
    - 60 g Joghurt
    - 2 TL Limettensaft
    - 4 Zweige Koriander
  steps:
    - Den Backofen samt Blech auf 220 °C Ober-/Unterhitze vorheizen. Den Paneer klein würfeln, die Paprika und die Zwiebel in feine Streifen schneiden.
    - Alles im Rapsöl 4 Minuten anbraten und zuletzt mit Garam Masala und Kurkuma durchschwenken.
    - Die Naan mit dem Mangochutney bestreichen, mit der Mischung belegen und auf dem heißen Blech 7 Minuten backen, bis der Rand knusprig ist.
    - Den Joghurt mit dem Limettensaft glatt rühren, in Streifen darüberziehen und den Koriander daraufzupfen.

- id: choripan
  title: Choripán
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, sandwich]
  ingredients:
    - 1/2 Bund Petersilie
    - 1 Knoblauchzehe
    - 1 TL Oregano
    - 1/2 TL Chiliflocken
    - 1/2 TL Paprikapulver
    - 1 EL Rotweinessig
    - 4 TL Olivenöl
    - 180 g Salsiccia
    - 2 Tomaten
    - 1/2 rote Zwiebel
    - 2 Brötchen
  steps:
    - Die Petersilie und den Knoblauch fein hacken. Mit Oregano, Chiliflocken, Paprikapulver, Essig und Olivenöl verrühren und bis zum Essen ziehen lassen.
    - Die Salsiccia im Ganzen bei mittlerer Hitze 12 Minuten rundum grillen. Längs ein-, aber nicht durchschneiden, aufklappen und auf der Schnittfläche 3 Minuten rösten, bis sie kross und ganz durchgegart ist.
    - Die Tomaten und die Zwiebel würfeln und mit einem Drittel der Kräuter mischen. Die aufgeschnittenen Brötchen kurz auf den Rost legen.
    - Die Wurst in die Brötchen klemmen, die übrigen Kräuter darüberlöffeln und die Tomaten dazu servieren.

- id: garnelenbroetchen-mit-zitronenmayonnaise
  title: Garnelenbrötchen mit Zitronenmayonnaise
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 250 g Garnelen
    - 2 TL Rapsöl
    - 1/2 Bio-Zitrone
    - 2 EL Mayonnaise
    - 2 EL Joghurt
    - 1 Prise Cayennepfeffer
    - 1 Stange Staudensellerie
    - 1/2 Bund Schnittlauch
    - 2 Hotdog-Brötchen
    - 10 g Butter
    - 150 g Römersalat
  steps:
    - Die geschälten Garnelen im Rapsöl 3 bis 4 Minuten braten, bis sie rosa und nicht mehr glasig sind. 10 Minuten abkühlen lassen und halbieren.
    - Die Schale der Zitrone abreiben und mit 1 EL Saft, der Mayonnaise, dem Joghurt und dem Cayennepfeffer verrühren.
    - Den Sellerie sehr fein würfeln und mit den Garnelen unter zwei Drittel der Creme heben. Den Römersalat in Streifen schneiden und mit dem Rest anmachen.
    - Die Brötchen von oben einschneiden und in der Butter rundum 2 Minuten goldbraun rösten.
    - Mit etwas Salat und den Garnelen füllen, den Schnittlauch darüberschneiden und den übrigen Salat daneben anrichten.

- id: katsu-sando-mit-aubergine
  title: Katsu-Sando mit Aubergine
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian, sandwich]
  ingredients:
    - 1 Aubergine
    - 30 g Weizenmehl
    - 60 ml Wasser
    - 1 Prise Salz
    - 50 g Panko
    - 3 EL Rapsöl
    - 150 g Spitzkohl
    - 2 TL Reisessig
    - 2 EL Ketchup
    - 2 TL Sojasauce
    - 1 TL Zuckerrübensirup
    - 1 TL Senf
    - 4 Scheiben Toastbrot
  steps:
    - Die Aubergine schälen und längs in 4 toastgroße, gut 1 cm dicke Scheiben schneiden.
    - Das Mehl mit dem Wasser und dem Salz glatt rühren. Die Scheiben hindurchziehen und fest in das Panko drücken.
    - Im Rapsöl bei knapp mittlerer Hitze pro Seite 6 Minuten braten, bis die Hülle goldbraun ist und ein Spieß ohne Widerstand durch die Mitte gleitet. Auf einem Gitter abtropfen lassen.
    - Den Spitzkohl haarfein hobeln und mit dem Reisessig mischen. Ketchup, Sojasauce, Zuckerrübensirup und Senf verrühren und auf das ungeröstete Toastbrot streichen.
    - Je zwei Scheiben Aubergine mit etwas Kohl zwischen die Brote legen, kurz pressen und halbieren. Den übrigen Kohl dazu essen.

- id: glutkartoffeln-mit-radieschensalsa
  title: Glutkartoffeln mit Radieschensalsa
  servings: 2
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 750 g mehligkochende Kartoffeln
    - 3 EL Olivenöl
    - 1/3 TL Salz
    - 1/2 TL Kümmel
    - 150 g Radieschen
    - 120 g Gurke
    - 1 Bund Schnittlauch
    - 2 EL Zitronensaft
    - 1 Prise Pfeffer
    - 40 g Kürbiskerne
  steps:
    - Die Grillkohle etwa 25 Minuten durchglühen lassen, bis sie von weißer Asche überzogen ist.
    - Die mittelgroßen Kartoffeln bürsten, mehrmals einstechen und mit 1 EL Olivenöl und dem Kümmel einzeln doppelt in Alufolie wickeln.
    - Zwischen die äußeren Kohlen legen und 40 bis 45 Minuten garen, dabei zweimal drehen. Sie sind fertig, wenn sie dem Druck der Zange nachgeben.
    - Radieschen und Gurke klein würfeln und mit dem geschnittenen Schnittlauch, Zitronensaft, Salz, Pfeffer und dem restlichen Öl mischen. Die Kürbiskerne in einer Pfanne rösten, bis sie knacken.
    - Die Kartoffeln auswickeln, aufbrechen und das Innere mit einer Gabel lockern. Die Radieschen samt Saft hineinfüllen und die Kerne darüberstreuen.

- id: gegrillte-zucchini-auf-zitronenlinsen
  title: Gegrillte Zucchini auf Zitronenlinsen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 170 g Berglinsen
    - 1 Lorbeerblatt
    - 1 Bio-Zitrone
    - 1 Schalotte
    - 1 Knoblauchzehe
    - 4 EL Olivenöl
    - 1/3 TL Salz
    - 500 g Zucchini
    - 1/2 Bund Petersilie
    - 3 Zweige Minze
    - 1 Prise Chiliflocken
  steps:
    - Die Linsen abspülen und mit dem Lorbeerblatt gut bedeckt etwa 25 Minuten köcheln lassen, bis sie weich sind, aber ihre Form behalten.
    - Die Hälfte der Zitronenschale abreiben und den Saft auspressen. Mit fein gewürfelter Schalotte, gepresstem Knoblauch, 3 EL Olivenöl und dem Salz verrühren.
    - Die Zucchini längs in 1 cm dicke Scheiben schneiden, mit dem übrigen Öl bestreichen und bei starker Hitze pro Seite 3 Minuten grillen.
    - Die Linsen abgießen, das Lorbeerblatt entfernen und drei Viertel der Zitronenmischung unterrühren, solange sie heiß sind. Petersilie und Minze hacken und unterheben.
    - Die Zucchini darauflegen, mit der übrigen Mischung beträufeln und mit den Chiliflocken bestreuen.

- id: seitanspiesse-mit-pflaumensauce
  title: Seitanspieße mit Pflaumensauce
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 250 g Pflaumen
    - 15 g Ingwer
    - 1 Knoblauchzehe
    - 1 EL Sojasauce
    - 1 EL Reisessig
    - 1 EL brauner Zucker
    - 1 Sternanis
    - 250 ml Wasser
    - 120 g Jasminreis
    - 220 g Seitan
    - 1 rote Paprika
    - 3 Frühlingszwiebeln
    - 2 EL Rapsöl
  steps:
    - Die Pflaumen entsteinen und würfeln, Ingwer und Knoblauch hacken. Mit Sojasauce, Reisessig, Zucker, Sternanis und 50 ml Wasser 15 Minuten köcheln lassen. Den Sternanis herausnehmen und alles pürieren.
    - Den gewaschenen Reis mit dem übrigen Wasser zugedeckt 12 Minuten bei kleiner Hitze garen.
    - Seitan, Paprika und Frühlingszwiebeln in 3 cm große Stücke schneiden, auf 6 Spieße reihen und mit dem Rapsöl bepinseln.
    - Bei mittlerer Hitze 8 Minuten rundum grillen. Mit einem Drittel der Sauce bestreichen und 2 Minuten weitergrillen, bis sie klebrig glänzen.
    - Mit dem Reis und der restlichen Sauce servieren.

- id: walnuss-tacos-im-salatblatt
  title: Walnuss-Tacos im Salatblatt
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 80 g Walnüsse
    - 200 g gekochte schwarze Bohnen
    - 1 Knoblauchzehe
    - 2 TL Olivenöl
    - 1 EL Tomatenmark
    - 1 TL Kreuzkümmel
    - 1 TL geräuchertes Paprikapulver
    - 4 EL Wasser
    - 1 Prise Salz
    - 120 g Mais
    - 2 Tomaten
    - 1/2 Mango
    - 2 EL Limettensaft
    - 1 Römersalat
  steps:
    - Die Walnüsse krümelig hacken. Die Bohnen aus der Dose abspülen, abtropfen lassen und grob zerdrücken.
    - Die Nüsse im Olivenöl bei mittlerer Hitze 3 Minuten rösten. Den gehackten Knoblauch, Tomatenmark, Kreuzkümmel und Paprikapulver kurz mitbraten.
    - Bohnen, Wasser und Salz zugeben und 4 Minuten rühren, bis eine saftige, bröselige Füllung entsteht.
    - Den Mais abtropfen lassen. Die Tomaten und die geschälte Mango klein würfeln und mit dem Mais und dem Limettensaft mischen.
    - Den Römersalat zerteilen, je zwei Blätter ineinanderlegen und erst mit der warmen Nussmasse, dann mit den Tomaten füllen.

- id: gegrillter-radicchio-mit-maisfladen
  title: Gegrillter Radicchio mit Maisfladen
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 150 g Maisgrieß
    - 520 ml Wasser
    - 1/3 TL Salz
    - 1 Zweig Rosmarin
    - 4 EL Olivenöl
    - 280 g Radicchio
    - 1 Orange
    - 1 EL Zitronensaft
    - 1 EL Ahornsirup
    - 1 Prise Pfeffer
    - 25 g Kürbiskerne
  steps:
    - Das Wasser mit zwei Dritteln des Salzes und dem gehackten Rosmarin aufkochen. Den feinen Maisgrieß einrieseln lassen und bei kleiner Hitze 8 Minuten rühren, bis sich die Masse vom Topf löst.
    - Auf Backpapier zu 6 Fladen von 1,5 cm Dicke verstreichen und 20 Minuten fest werden lassen.
    - Die Orange filetieren. Den aufgefangenen Saft mit Zitronensaft, Ahornsirup, 2 EL Olivenöl, Pfeffer und dem übrigen Salz verquirlen. Den Radicchio samt Strunk in Spalten schneiden.
    - Fladen und Radicchio mit dem restlichen Öl bestreichen. Auf einer heißen Grillplatte die Fladen pro Seite 5 Minuten, den Radicchio pro Seite 2 Minuten grillen, bis seine Spitzen braun werden.
    - Den heißen Radicchio in der Sauce wenden und mit der Orange und den Kürbiskernen auf den Fladen anrichten.

- id: provoleta-mit-grillpaprika
  title: Provoleta mit Grillpaprika
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [latinAmerican]
  ingredients:
    - 130 g Provolone
    - 400 g Frühkartoffeln
    - 2 rote Paprika
    - 1 Knoblauchzehe
    - 4 Zweige Petersilie
    - 1 EL Olivenöl
    - 2 TL Rotweinessig
    - 1 TL Oregano
    - 1/4 TL Chiliflocken
  steps:
    - Den Provolone als eine dicke Scheibe offen antrocknen lassen, während der Grill aufheizt. Die Kartoffeln in der Schale 18 Minuten kochen und halbieren.
    - Die ganzen Paprika 15 Minuten über starker Hitze drehen, bis die Haut schwarze Blasen wirft. Zugedeckt 5 Minuten schwitzen lassen, häuten, entkernen und in Streifen schneiden.
    - Knoblauch und Petersilie hacken und mit dem Essig und der Hälfte des Olivenöls unter die Paprika mischen. Die Kartoffeln im übrigen Öl wenden und 5 Minuten auf dem Rost bräunen.
    - Ein gusseisernes Pfännchen auf dem Grill sehr heiß werden lassen. Den Käse darin 2 bis 3 Minuten braten, bis er eine braune Kruste hat, wenden und 2 Minuten weich werden lassen.
    - Mit Oregano und Chiliflocken bestreuen und sofort mit Paprika und Kartoffeln essen.

- id: smash-tacos-mit-gewuerzgurken
  title: Smash-Tacos mit Gewürzgurken
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 2 Gewürzgurken
    - 60 g Joghurt
    - 1 EL Ketchup
    - 1 TL Senf
    - 150 g Eisbergsalat
    - 1 Tomate
    - 1/2 Zwiebel
    - 220 g mageres Rinderhackfleisch
    - 4 kleine Weizentortillas
    - 1 Prise Salz
    - 1/4 TL Pfeffer
    - 2 TL Rapsöl
    - 40 g Cheddar
  steps:
    - Eine Gewürzgurke fein hacken und mit Joghurt, Ketchup und Senf verrühren. Die zweite in Scheiben und den Salat in Streifen schneiden, die Tomate und die Zwiebel würfeln.
    - Das Hackfleisch auf die Tortillas verteilen, bis zum Rand dünn festdrücken und mit Salz und Pfeffer würzen.
    - Nacheinander mit der Fleischseite nach unten in etwas heißes Rapsöl legen, kräftig anpressen und 3 Minuten braten, bis das Fleisch braun und durchgegart ist.
    - Wenden, den Cheddar darüberreiben und zugedeckt 1 Minute schmelzen lassen.
    - Mit Salat, Tomate, Zwiebel, Gurke und Sauce belegen und zusammenklappen.

- id: cheeseburger
  title: Cheeseburger
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 250 g Rinderhackfleisch
    - 1/4 TL Salz
    - 1/4 TL Pfeffer
    - 2 Tomaten
    - 1/2 Zwiebel
    - 1 Gewürzgurke
    - 150 g Eisbergsalat
    - 1 EL Rapsöl
    - 2 TL Apfelessig
    - 2 Burgerbrötchen
    - 40 g Cheddar
    - 2 EL Ketchup
    - 2 TL Senf
  steps:
    - Das Hackfleisch, ohne es zu kneten, zu zwei Scheiben drücken, die etwas breiter als die Brötchen sind. Tomaten, Zwiebel und Gewürzgurke in Scheiben schneiden.
    - Zwei Blätter vom Eisbergsalat und einige Tomatenscheiben zurücklegen. Den Rest klein schneiden und mit dem Essig und der Hälfte des Rapsöls als Beilage anmachen.
    - Die Brötchen halbieren und in einer schweren Pfanne anrösten. Dann das Fleisch mit Salz und Pfeffer würzen und im übrigen Öl bei starker Hitze 3 bis 4 Minuten braten.
    - Wenden, den Cheddar in Scheiben auflegen und zugedeckt bei mittlerer Hitze 4 Minuten garen, bis das Fleisch innen nicht mehr rosa ist.
    - Die Brötchen mit Ketchup und Senf bestreichen und mit Salatblatt, Fleisch, Gurke, Zwiebel und Tomate belegen.

- id: schwarze-bohnen-burger
  title: Schwarze-Bohnen-Burger
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 240 g gekochte schwarze Bohnen
    - 1 rote Zwiebel
    - 1 Knoblauchzehe
    - 2 EL Rapsöl
    - 1 TL Kreuzkümmel
    - 1 TL geräuchertes Paprikapulver
    - 35 g zarte Haferflocken
    - 1 EL Tomatenmark
    - 1/4 TL Salz
    - 1/2 Avocado
    - 2 TL Limettensaft
    - 2 vegane Burgerbrötchen
    - 1 Tomate
    - 4 Salatblätter
  steps:
    - Die Bohnen aus der Dose abspülen und abtropfen lassen. Von der Zwiebel einige Ringe abschneiden, den Rest mit dem Knoblauch würfeln und in 1 TL Rapsöl glasig dünsten.
    - Bohnen, Kreuzkümmel und Paprikapulver zugeben und 4 Minuten braten, bis die Bohnen trocken sind und aufplatzen.
    - Mit Haferflocken, Tomatenmark und Salz grob zerstampfen, 10 Minuten quellen lassen und zu zwei festen Talern formen.
    - Die Taler im restlichen Öl bei mittlerer Hitze pro Seite 5 Minuten knusprig braten. Die Avocado mit dem Limettensaft zerdrücken.
    - Die Brötchen toasten, mit der Avocado bestreichen und mit Salatblättern, Talern, aufgeschnittener Tomate und der rohen Zwiebel füllen.

- id: pulled-pork-mit-coleslaw
  title: Pulled Pork mit Coleslaw
  servings: 6
  durationMinutes: 300
  mealSlots: [lunch, dinner]
  tags: [american]
  ingredients:
    - 1200 g Schweineschulter
    - 1 EL geräuchertes Paprikapulver
    - 1 TL Kreuzkümmel
    - 1 TL Pfeffer
    - 40 g brauner Zucker
    - 1 1/2 TL Salz
    - 2 Zwiebeln
    - 3 Knoblauchzehen
    - 250 ml Apfelsaft
    - 60 g Tomatenmark
    - 5 EL Apfelessig
    - 600 g Weißkohl
    - 2 Karotten
    - 150 g Joghurt
    - 2 EL Mayonnaise
    - 1200 g Kartoffeln
  steps:
    - Den Backofen auf 150 °C Ober-/Unterhitze vorheizen. Paprikapulver, Kreuzkümmel, Pfeffer, die Hälfte des Zuckers und 1 TL Salz mischen und die Schweineschulter ohne Schwarte damit einreiben.
    - Zwiebeln und Knoblauch grob schneiden, mit dem Apfelsaft in einen Bräter geben und das Fleisch daraufsetzen. Zugedeckt etwa 4 Stunden und 15 Minuten schmoren, bis es unter der Gabel zerfällt.
    - Den Weißkohl fein hobeln und mit dem übrigen Salz weich kneten. Die Karotten dazuraspeln, Joghurt, Mayonnaise und 2 EL Essig untermischen und kalt stellen.
    - Die Kartoffeln waschen, einstechen und in den letzten 90 Minuten neben dem Bräter weich backen.
    - Das Fleisch herausheben. Den Sud entfetten, mit dem Tomatenmark und dem restlichen Zucker und Essig pürieren und 10 Minuten einkochen.
    - Das Fleisch mit zwei Gabeln zerrupfen, in der Sauce wenden und mit dem Kohl und den Kartoffeln servieren.

- id: barbecue-jackfruit-im-broetchen
  title: Barbecue-Jackfruit im Brötchen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 280 g junge Jackfruit
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 2 EL Rapsöl
    - 2 TL geräuchertes Paprikapulver
    - 200 g passierte Tomaten
    - 1 EL Zuckerrübensirup
    - 2 EL Apfelessig
    - 1 EL Sojasauce
    - 80 ml Wasser
    - 150 g Rotkohl
    - 1 Prise Salz
    - 60 g Sojajoghurt
    - 2 vegane Burgerbrötchen
  steps:
    - Die Jackfruit aus der Dose abspülen, ausdrücken und mit den Fingern zerfasern. Zwiebel und Knoblauch fein schneiden.
    - Jackfruit und Zwiebel im Rapsöl 7 Minuten kräftig anbraten, dann den Knoblauch und das Paprikapulver einrühren.
    - Tomaten, Zuckerrübensirup, 1 EL Essig, Sojasauce und Wasser zugeben. Zugedeckt 15 Minuten schmoren und danach offen 5 Minuten einkochen, bis die Sauce an den Fasern klebt.
    - Währenddessen den Rotkohl hobeln, mit dem Salz und dem übrigen Essig durchkneten und den Sojajoghurt untermengen.
    - Die Brötchen aufschneiden, anrösten und mit der Jackfruit und dem Kohl füllen.

- id: portobello-burger
  title: Portobello-Burger
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 350 g Süßkartoffeln
    - 2 EL Olivenöl
    - 2 große Portobellos
    - 1 EL Balsamico
    - 1 EL Sojasauce
    - 1 Knoblauchzehe
    - 1/2 TL getrockneter Thymian
    - 1 rote Zwiebel
    - 2 vegane Burgerbrötchen
    - 2 EL vegane Mayonnaise
    - 1 Tomate
    - 20 g Rucola
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Süßkartoffeln in fingerdicke Stifte schneiden, in 1 EL Olivenöl wenden und 25 Minuten backen.
    - Das übrige Öl mit Balsamico, Sojasauce, gepresstem Knoblauch und Thymian verrühren. Die Portobellos entstielen, die Hüte einritzen, damit bestreichen und 10 Minuten ziehen lassen.
    - Die Zwiebel in dicke Scheiben schneiden und mit den Pilzen in einer heißen Grillpfanne pro Seite 5 Minuten grillen, bis die Hüte in der Mitte weich sind. Mit den Lamellen nach unten kurz abtropfen lassen.
    - Die Brötchen anrösten, mit der Mayonnaise bestreichen und mit Rucola, Pilzen, Zwiebel und der Tomate in Scheiben belegen. Die Süßkartoffeln dazu servieren.

- id: moehren-hotdogs
  title: Möhren-Hotdogs
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 4 Möhren
    - 1 EL Sojasauce
    - 1 EL Apfelessig
    - 2 TL Ahornsirup
    - 1 TL geräuchertes Paprikapulver
    - 1 Knoblauchzehe
    - 3 EL Wasser
    - 1 Zwiebel
    - 2 EL Rapsöl
    - 4 vegane Hotdog-Brötchen
    - 1 Gewürzgurke
    - 1 EL Ketchup
    - 2 TL Senf
  steps:
    - Die Möhren schälen, auf die Länge der Brötchen kürzen und 12 Minuten kochen, bis sie gar, aber noch fest sind.
    - Sojasauce, Essig, Ahornsirup, Paprikapulver, geriebenen Knoblauch und das Wasser verrühren. Die heißen Möhren rundum einstechen und darin 25 Minuten ziehen lassen, dabei öfter drehen.
    - Die Zwiebel in dünne Ringe schneiden, im Rapsöl 8 Minuten braun rösten und herausheben.
    - Die Möhren im selben Öl 5 Minuten rundum braten. Den Würzsud zugießen und zu einer Glasur einkochen.
    - Die Brötchen anwärmen und einschneiden. Je eine Möhre hineinlegen und mit der Gewürzgurke in Scheiben, der Zwiebel, Ketchup und Senf garnieren.

- id: pastrami-sandwich-mit-sauerkraut
  title: Pastrami-Sandwich mit Sauerkraut
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 100 g Sauerkraut
    - 1 EL Mayonnaise
    - 1 EL Joghurt
    - 2 TL Ketchup
    - 1 TL Tafelmeerrettich
    - 4 Scheiben Roggenbrot
    - 110 g Pastrami
    - 50 g Emmentaler
    - 2 TL Rapsöl
    - 10 Radieschen
  steps:
    - Das Sauerkraut kurz abspülen, fest ausdrücken und in einer Pfanne 2 Minuten erwärmen.
    - Mayonnaise, Joghurt, Ketchup und Meerrettich verrühren und auf das Roggenbrot streichen.
    - Zwei Scheiben locker mit dem Pastrami, dem Kraut und dem dünn geschnittenen Emmentaler belegen und mit den anderen schließen.
    - Die Brote im Rapsöl bei mittlerer Hitze pro Seite 3 bis 4 Minuten rösten und dabei andrücken, bis der Käse schmilzt. Halbieren und mit den Radieschen servieren.

- id: philly-cheesesteak
  title: Philly Cheesesteak
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 250 g Entrecôte
    - 1 große Zwiebel
    - 1 grüne Paprika
    - 1 EL Rapsöl
    - 1/4 TL Salz
    - 1/4 TL Pfeffer
    - 60 g Provolone
    - 2 Baguettebrötchen
  steps:
    - Das Entrecôte 25 Minuten anfrieren und quer zur Faser so dünn wie möglich aufschneiden.
    - Inzwischen Zwiebel und Paprika in Streifen schneiden und in der Hälfte des Rapsöls 10 Minuten weich und goldbraun braten. Aus der Pfanne nehmen.
    - Das Fleisch im übrigen Öl bei stärkster Hitze 2 bis 3 Minuten braten und dabei mit zwei Pfannenwendern zerzupfen. Das Gemüse untermischen und mit Salz und Pfeffer würzen.
    - Zu zwei länglichen Haufen schieben, mit dem Provolone in Scheiben bedecken und zugedeckt 1 Minute schmelzen lassen.
    - Die Brötchen längs einschneiden, aufgeklappt darüberstülpen und samt Füllung aus der Pfanne heben.
