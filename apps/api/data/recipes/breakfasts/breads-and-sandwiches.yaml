- id: avocadotoast-mit-chiliflocken
  title: Avocadotoast mit Chiliflocken
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [sandwich]
  ingredients:
    - 4 Scheiben Sauerteigbrot
    - 1 große Avocado
    - 1 EL Limettensaft
    - 1 Prise Salz
    - 100 g Kirschtomaten
    - 2 TL Olivenöl
    - 1/2 TL Chiliflocken
  steps:
    - Das Sauerteigbrot im Toaster etwa 3 Minuten kräftig rösten.
    - Die Avocado halbieren, das Fruchtfleisch herauslöffeln und mit dem Limettensaft und dem Salz grob zerdrücken. Die Kirschtomaten vierteln.
    - Die Avocado dick auf die Scheiben streichen und die Tomaten darauflegen. Mit dem Olivenöl beträufeln und mit den Chiliflocken bestreuen.

- id: pan-con-tomate
  title: Pan con Tomate
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [mediterranean, sandwich]
  ingredients:
    - 300 g Tomaten
    - 160 g Ciabatta
    - 1 Knoblauchzehe
    - 2 EL Olivenöl
    - 1 Prise Flockensalz
  steps:
    - Die vollreifen Tomaten halbieren und mit der Schnittfläche über eine grobe Reibe ziehen, bis nur die Haut übrig ist. Das Fruchtfleisch kurz in einem Sieb abtropfen lassen.
    - Das Ciabatta längs aufschneiden, in 4 Stücke teilen und in einer Grillpfanne 3 Minuten rösten, bis die Krume rau und knusprig ist.
    - Die Knoblauchzehe halbieren und leicht über das heiße Brot reiben.
    - Die Tomaten darauflöffeln, mit dem Olivenöl begießen und mit dem Flockensalz bestreuen. Sofort essen, bevor das Brot weich wird.

- id: radieschenbrot-mit-kressebutter
  title: Radieschenbrot mit Kressebutter
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 25 g Butter
    - 20 g Kresse
    - 1/2 TL Zitronenschale
    - 1 Prise Salz
    - 12 Radieschen
    - 4 Scheiben Roggenbrot
    - 1 Prise Pfeffer
  steps:
    - Die zimmerwarme Butter mit einer Gabel cremig schlagen. Die Kresse abschneiden und zwei Drittel davon mit der Zitronenschale untermengen.
    - Die Radieschen putzen und in feine Scheiben hobeln.
    - Das Roggenbrot mit der Butter bestreichen und dicht mit den Radieschen belegen. Erst kurz vor dem Essen mit dem Salz, dem Pfeffer und der übrigen Kresse bestreuen.

- id: lachsbagel-mit-kapern
  title: Lachsbagel mit Kapern
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [american, sandwich]
  ingredients:
    - 2 Bagels
    - 60 g fettarmer Frischkäse
    - 3 Zweige Dill
    - 1 TL Zitronensaft
    - 1/2 rote Zwiebel
    - 80 g Gurke
    - 80 g Räucherlachs
    - 2 TL Kapern
    - 1 Prise Pfeffer
  steps:
    - Die Bagels aufschneiden und die Schnittflächen 2 Minuten goldgelb toasten.
    - Den Dill hacken und mit dem Frischkäse und dem Zitronensaft verrühren. Die Zwiebel und die Gurke hauchdünn schneiden, die Kapern abspülen.
    - Alle Hälften mit dem Frischkäse bestreichen. Die unteren mit Gurke, locker gefaltetem Räucherlachs, Zwiebel und Kapern belegen, mit dem Pfeffer würzen und die Deckel aufsetzen.

- id: pilztoast-mit-thymian
  title: Pilztoast mit Thymian
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [sandwich]
  ingredients:
    - 350 g braune Champignons
    - 1 Schalotte
    - 1 Knoblauchzehe
    - 4 Zweige Thymian
    - 2 EL Olivenöl
    - 50 ml Hafercuisine
    - 1 TL Zitronensaft
    - 1 Prise Salz
    - 1 Prise Pfeffer
    - 4 Scheiben Sauerteigbrot
  steps:
    - Die Champignons abreiben und in dicke Scheiben schneiden. Die Schalotte und den Knoblauch fein würfeln, den Thymian abzupfen.
    - Die Pilze im Olivenöl bei starker Hitze 6 Minuten braten und dabei nur selten wenden, bis ihr Saft verdampft ist und sie braun sind.
    - Schalotte, Knoblauch und Thymian bei mittlerer Hitze 2 Minuten mitbraten. Die Hafercuisine angießen, kurz cremig einkochen und mit Zitronensaft, Salz und Pfeffer abschmecken.
    - Das Sauerteigbrot toasten und die Pilze daraufhäufen.

- id: vollkornbrot-mit-eiersalat
  title: Vollkornbrot mit Eiersalat
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 3 Eier
    - 60 g Joghurt
    - 1 EL Mayonnaise
    - 1 TL Senf
    - 1 Prise Pfeffer
    - 1 Gewürzgurke
    - 1/2 Bund Schnittlauch
    - 4 Salatblätter
    - 4 Scheiben Vollkornbrot
  steps:
    - Die Eier in 10 Minuten hart kochen, gründlich kalt abschrecken, pellen und würfeln.
    - Den Joghurt mit der Mayonnaise, dem Senf und dem Pfeffer verrühren. Die Gewürzgurke fein würfeln und den Schnittlauch in Röllchen schneiden.
    - Eier, Gurke und die Hälfte des Schnittlauchs vorsichtig unter die Creme heben.
    - Das Vollkornbrot mit den Salatblättern belegen, den Eiersalat darauf verteilen und mit dem übrigen Schnittlauch bestreuen.

- id: pumpernickel-mit-harzer-kaese
  title: Pumpernickel mit Harzer Käse
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 1/2 rote Zwiebel
    - 1 EL Apfelessig
    - 2 EL Rapsöl
    - 1/2 TL Kümmel
    - 1 Prise Pfeffer
    - 100 g Harzer Käse
    - 1 Apfel
    - 150 g Pumpernickel
  steps:
    - Die Zwiebel sehr fein würfeln und mit Apfelessig, Rapsöl, Kümmel und Pfeffer verrühren.
    - Den Harzer Käse in Scheiben schneiden, mit der Zwiebelmischung übergießen und 15 Minuten ziehen lassen.
    - Den Apfel entkernen, dünn aufschneiden und auf den Pumpernickel legen. Den Käse samt Zwiebeln darauf anrichten.

- id: laugenstange-mit-obatzda
  title: Laugenstange mit Obatzda
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 80 g Camembert
    - 50 g Magerquark
    - 5 g Butter
    - 1 TL Paprikapulver
    - 1/4 TL Kümmel
    - 1 Prise Pfeffer
    - 1/2 rote Zwiebel
    - 6 Radieschen
    - 2 vegetarische Laugenstangen
    - 1 EL Schnittlauch
  steps:
    - Den reifen, zimmerwarmen Camembert würfeln und mit dem Quark und der weichen Butter zerdrücken. Mit Paprikapulver, zerstoßenem Kümmel und Pfeffer würzen.
    - Die Zwiebel in feine Ringe und die Radieschen in Scheiben schneiden.
    - Die groben Salzkörner von den Laugenstangen reiben, die Stangen längs aufschneiden und mit der Käsecreme bestreichen.
    - Mit Radieschen, Zwiebel und fein geschnittenem Schnittlauch belegen und zuklappen.

- id: putensandwich-mit-currycreme
  title: Putensandwich mit Currycreme
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [sandwich]
  ingredients:
    - 180 g Putenschnitzel
    - 1 Prise Salz
    - 2 TL Rapsöl
    - 1 TL Currypulver
    - 60 g fettarmer Frischkäse
    - 2 TL Mangochutney
    - 1/2 Apfel
    - 4 Salatblätter
    - 4 Scheiben Vollkorntoast
  steps:
    - Die Putenschnitzel 1 cm dünn klopfen, mit dem Salz würzen und im Rapsöl pro Seite 3 bis 4 Minuten braten, bis sie innen nicht mehr rosa sind. Herausnehmen und kurz ruhen lassen.
    - Das Currypulver in der ausgeschalteten Pfanne 20 Sekunden erwärmen und samt Bratöl mit dem Frischkäse und dem Mangochutney verrühren.
    - Den Vollkorntoast rösten und alle Scheiben mit der Creme bestreichen. Den Apfel und das Fleisch in dünne Scheiben schneiden.
    - Salatblätter, Pute und Apfel auf zwei Scheiben schichten, mit den anderen bedecken und diagonal halbieren.

- id: smoerrebroed-mit-kartoffeln-und-roestzwiebeln
  title: Smørrebrød mit Kartoffeln und Röstzwiebeln
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [sandwich]
  ingredients:
    - 250 g festkochende Kartoffeln
    - 1 Zwiebel
    - 2 TL Weizenmehl
    - 2 EL Rapsöl
    - 1 EL Mayonnaise
    - 40 g Skyr
    - 1 TL Senf
    - 2 Scheiben Roggenvollkornbrot
    - 5 g Butter
    - 4 Radieschen
    - 1 Prise Salz
    - 1 EL Schnittlauch
  steps:
    - Die möglichst kleinen Kartoffeln ungeschält 20 Minuten kochen, abschrecken und lauwarm abkühlen lassen.
    - Die Zwiebel in dünne Ringe hobeln, im Mehl wenden und im Rapsöl bei mittlerer Hitze 8 Minuten goldbraun braten. Auf Küchenpapier knusprig werden lassen.
    - Die Mayonnaise mit dem Skyr und dem Senf verrühren. Die Kartoffeln pellen und ebenso wie die Radieschen in Scheiben schneiden.
    - Das Brot dünn mit der Butter bestreichen, die Kartoffeln dachziegelartig auflegen und mit dem Salz würzen.
    - Die Creme in Tupfen daraufsetzen und mit Radieschen, Zwiebeln und geschnittenem Schnittlauch krönen.

- id: matjesbroetchen
  title: Matjesbrötchen
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 70 g Matjesfilet
    - 1/2 Zwiebel
    - 1/2 Apfel
    - 2 Zweige Dill
    - 60 g saure Sahne
    - 1 Prise Pfeffer
    - 2 Brötchen
    - 2 Salatblätter
  steps:
    - Das Matjesfilet kalt abspülen und längs halbieren. Die Zwiebel in feine Ringe und den entkernten Apfel in dünne Spalten schneiden.
    - Den Dill hacken und mit der sauren Sahne und dem Pfeffer verrühren.
    - Die Brötchen so aufschneiden, dass sie an einer Seite zusammenhängen, und innen mit der Creme bestreichen. Mit Salatblättern, Apfel, Matjes und Zwiebel füllen.

- id: croque-monsieur
  title: Croque Monsieur
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [french, sandwich]
  ingredients:
    - 10 g Butter
    - 10 g Weizenmehl
    - 130 ml Milch
    - 1 Prise Muskatnuss
    - 1 Prise Pfeffer
    - 60 g Gruyère
    - 4 Scheiben Toastbrot
    - 1 TL Dijonsenf
    - 60 g Kochschinken
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Butter schmelzen, das Mehl darin hell anschwitzen und die Milch nach und nach einrühren. 3 Minuten dick einköcheln lassen und mit Muskatnuss und Pfeffer würzen.
    - Den Gruyère reiben und das Toastbrot leicht vortoasten.
    - Zwei Scheiben mit dem Senf und je 1 EL Sauce bestreichen, mit dem Schinken und der Hälfte des Käses belegen und die anderen Scheiben auflegen.
    - Die restliche Sauce bis an die Ränder darauf verstreichen und mit dem übrigen Käse bestreuen. Auf einem Blech 8 bis 10 Minuten backen, bis die Oberfläche braune Blasen wirft.

- id: sandwich-mit-bacon-salat-und-tomate
  title: Sandwich mit Bacon, Salat und Tomate
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [american, sandwich]
  ingredients:
    - 70 g Bacon
    - 1 Fleischtomate
    - 1 Prise Pfeffer
    - 60 g Römersalat
    - 4 Scheiben Vollkorntoast
    - 2 EL Salatmayonnaise
  steps:
    - Den Bacon in eine kalte Pfanne legen und bei mittlerer Hitze in 7 Minuten knusprig auslassen. Auf Küchenpapier abtropfen lassen.
    - Die Tomate in dicke Scheiben schneiden und mit dem Pfeffer würzen. Den Römersalat waschen und gut trocknen.
    - Den Vollkorntoast goldbraun rösten und jeweils auf einer Seite mit der Mayonnaise bestreichen.
    - Salat, Tomate und Bacon zwischen je zwei Scheiben schichten, leicht andrücken und in Dreiecke schneiden.

- id: ziegenkaesebrot-mit-birne
  title: Ziegenkäsebrot mit Birne
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [french, sandwich]
  ingredients:
    - 1 Birne
    - 80 g Ziegenweichkäse
    - 150 g Bauernbrot
    - 15 g Walnüsse
    - 2 Zweige Thymian
    - 2 TL Honig
    - 1 Prise Pfeffer
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Birne entkernen und in dünne Spalten, den Ziegenkäse in Taler schneiden.
    - Das Bauernbrot in 4 Scheiben auf ein Blech legen und erst mit der Birne, dann mit dem Käse belegen. Die Walnüsse darüberbröckeln und den Thymian darüberzupfen.
    - Im oberen Drittel 6 bis 7 Minuten backen, bis der Käse zu verlaufen beginnt.
    - Mit dem Honig beträufeln und mit dem Pfeffer würzen.

- id: erdnussbuttertoast-mit-chiakonfituere
  title: Erdnussbuttertoast mit Chiakonfitüre
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [american, sandwich, sweet]
  ingredients:
    - 150 g Himbeeren
    - 1 EL Chiasamen
    - 2 TL Ahornsirup
    - 1 TL Zitronensaft
    - 4 Scheiben Vollkorntoast
    - 50 g Erdnussbutter
  steps:
    - Die Himbeeren in einem kleinen Topf zerdrücken und 3 Minuten köcheln lassen.
    - Vom Herd nehmen, die Chiasamen, den Ahornsirup und den Zitronensaft einrühren und 15 Minuten quellen lassen, bis die Masse streichfest ist.
    - Den Vollkorntoast rösten, noch warm mit der Erdnussbutter bestreichen und die Konfitüre mit dem Löffelrücken darauf verteilen.

- id: knaeckebrot-mit-huettenkaese-und-sprossen
  title: Knäckebrot mit Hüttenkäse und Sprossen
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [sandwich]
  ingredients:
    - 60 g Mungobohnensprossen
    - 20 g Sonnenblumenkerne
    - 250 g Hüttenkäse
    - 2 TL Leinöl
    - 1 Prise Pfeffer
    - 120 g Gurke
    - 8 Scheiben Knäckebrot
  steps:
    - Die Sprossen 2 Minuten sprudelnd kochen, kalt abschrecken und trocken tupfen. Die Sonnenblumenkerne in einer trockenen Pfanne goldgelb rösten.
    - Den Hüttenkäse mit dem Leinöl und dem Pfeffer verrühren und die Gurke in dünne Scheiben schneiden.
    - Das Knäckebrot erst kurz vor dem Essen mit Hüttenkäse und Gurke belegen. Die Sprossen und die Kerne darüberstreuen.

- id: englische-gurkensandwiches
  title: Englische Gurkensandwiches
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [sandwich]
  ingredients:
    - 200 g Gurke
    - 1 Prise Salz
    - 2 Zweige Minze
    - 50 g fettarmer Frischkäse
    - 1 TL Zitronensaft
    - 1 Prise weißer Pfeffer
    - 6 Scheiben Weißbrot
    - 15 g Butter
  steps:
    - Die Gurke schälen, hauchdünn hobeln und mit dem Salz 10 Minuten in einem Sieb ziehen lassen. Danach sorgfältig trocken tupfen.
    - Die Blätter der Minze fein schneiden und mit dem Frischkäse, dem Zitronensaft und dem Pfeffer verrühren.
    - Drei Scheiben Weißbrot mit der weichen Butter, die anderen mit dem Frischkäse bestreichen. Die Gurke überlappend dazwischenlegen.
    - Die Brote sanft zusammendrücken, knapp entrinden und in je 4 Dreiecke schneiden.

- id: molletes-mit-bohnenmus
  title: Molletes mit Bohnenmus
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [latinAmerican, sandwich]
  ingredients:
    - 1 kleine Zwiebel
    - 2 TL Rapsöl
    - 200 g gekochte schwarze Bohnen
    - 1/2 TL Kreuzkümmel
    - 60 ml Wasser
    - 2 Brötchen
    - 50 g Gouda
    - 2 Tomaten
    - 1/2 Jalapeño
    - 4 Zweige Koriander
    - 1 EL Limettensaft
    - 1 Prise Salz
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Zwiebel fein würfeln und zwei Drittel davon im Rapsöl 3 Minuten dünsten.
    - Die Bohnen aus der Dose abspülen, mit dem Kreuzkümmel und dem Wasser zugeben und 4 Minuten köcheln lassen. Dabei zu einem streichfähigen Mus zerstampfen.
    - Die Brötchen halbieren, die Krume etwas eindrücken und das Mus daraufstreichen. Den Gouda darüberreiben und alles 7 Minuten backen, bis er zerlaufen ist.
    - Tomaten, Jalapeño und Koriander klein schneiden, mit der übrigen Zwiebel, dem Limettensaft und dem Salz mischen und auf die heißen Hälften löffeln.

- id: koreanischer-strassentoast-mit-kohl
  title: Koreanischer Straßentoast mit Kohl
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [asian, sandwich]
  ingredients:
    - 120 g Weißkohl
    - 1 kleine Karotte
    - 1 Frühlingszwiebel
    - 1 Prise Salz
    - 3 Eier
    - 2 TL Rapsöl
    - 10 g Butter
    - 4 Scheiben Toastbrot
    - 1 TL Zucker
    - 1 EL Ketchup
  steps:
    - Den Weißkohl sehr fein hobeln, die Karotte raspeln und die Frühlingszwiebel in Ringe schneiden. Alles mit dem Salz kurz kneten und mit den Eiern verrühren.
    - Das Toastbrot in einer großen Pfanne in der Butter von beiden Seiten goldbraun rösten und herausnehmen.
    - Das Rapsöl hineingeben und die Masse darin zu zwei toastgroßen Quadraten zusammenschieben. Bei mittlerer Hitze pro Seite 3 bis 4 Minuten braten, bis das Ei ganz gestockt ist.
    - Die Quadrate auf zwei Brotscheiben legen, mit dem Zucker bestreuen und mit dem Ketchup bestreichen. Zuklappen und heiß aus der Hand essen.

- id: tramezzini-mit-thunfisch
  title: Tramezzini mit Thunfisch
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [italian, sandwich]
  ingredients:
    - 130 g Thunfisch aus der Dose
    - 2 TL Kapern
    - 2 EL Salatmayonnaise
    - 1 EL Joghurt
    - 1 TL Zitronensaft
    - 1 Prise Pfeffer
    - 1 Tomate
    - 6 Scheiben Toastbrot
    - 20 g Rucola
  steps:
    - Den Thunfisch gut abtropfen lassen und die Kapern hacken. Beides mit Mayonnaise, Joghurt, Zitronensaft und Pfeffer zu einer Creme zerdrücken.
    - Die Tomate entkernen und in dünne Streifen schneiden. Das ungeröstete Toastbrot entrinden und mit einer Teigrolle leicht flach rollen.
    - Die Creme auf drei Scheiben verteilen, in der Mitte etwas höher, und mit Tomate und Rucola belegen.
    - Die übrigen Scheiben auflegen, nur an den Rändern andrücken und die Brote diagonal durchschneiden.

- id: caprese-panini
  title: Caprese-Panini
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [italian, sandwich]
  ingredients:
    - 100 g Mozzarella
    - 2 Tomaten
    - 160 g Ciabatta
    - 1 EL Olivenöl
    - 1 TL Balsamico
    - 3 Zweige Basilikum
    - 1 Prise Pfeffer
  steps:
    - Den Mozzarella und die Tomaten in Scheiben schneiden und auf Küchenpapier abtropfen lassen.
    - Das Ciabatta in zwei Stücke teilen, aufschneiden und innen mit dem Olivenöl und dem Balsamico beträufeln.
    - Mit Mozzarella, Tomaten und den Blättern vom Basilikum füllen und mit dem Pfeffer würzen.
    - In einer Grillpfanne bei mittlerer Hitze pro Seite 3 bis 4 Minuten rösten und dabei mit einer zweiten Pfanne beschweren, bis der Käse Fäden zieht.

- id: fladenbrot-mit-labneh-und-oliven
  title: Fladenbrot mit Labneh und Oliven
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [middleEastern, sandwich]
  ingredients:
    - 160 g Fladenbrot
    - 30 g schwarze Oliven
    - 120 g Gurke
    - 2 Zweige Minze
    - 120 g Labneh
    - 1 EL Olivenöl
    - 1 TL Za'atar
  steps:
    - Das Fladenbrot waagerecht aufschneiden und in einer trockenen Pfanne pro Seite 1 bis 2 Minuten anrösten.
    - Die entsteinten Oliven in Ringe und die Gurke in kleine Würfel schneiden. Die Minze abzupfen.
    - Das Labneh auf das Brot streichen und mit dem Löffel Mulden hineinziehen. Das Olivenöl hineinträufeln und alles mit Za'atar, Oliven, Gurke und Minze bestreuen.

- id: roggenstulle-mit-raeuchertofu-und-sauerkraut
  title: Roggenstulle mit Räuchertofu und Sauerkraut
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 140 g Räuchertofu
    - 1 EL Rapsöl
    - 100 g Sauerkraut
    - 1/2 Apfel
    - 1/4 TL Kümmel
    - 4 Scheiben Roggenbrot
    - 2 TL süßer Senf
    - 1 Prise Pfeffer
  steps:
    - Den Räuchertofu in dünne Scheiben schneiden und im Rapsöl pro Seite 2 bis 3 Minuten kross braten. Aus der Pfanne nehmen.
    - Das Sauerkraut ausdrücken und den Apfel grob raspeln. Beides mit dem Kümmel 2 Minuten im Bratöl schwenken und mit dem Pfeffer würzen.
    - Zwei Scheiben Roggenbrot mit dem Senf bestreichen und mit Tofu und Kraut belegen. Die anderen Scheiben daraufdrücken und die Stullen halbieren.

- id: bombay-sandwich-mit-minzchutney
  title: Bombay-Sandwich mit Minzchutney
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [indian, sandwich, spicy]
  ingredients:
    - 200 g festkochende Kartoffeln
    - 1 Bund Minze
    - 1/2 Bund Koriander
    - 1 grüne Chilischote
    - 20 g Erdnüsse
    - 1 EL Limettensaft
    - 3 EL Wasser
    - 1 Tomate
    - 80 g Gurke
    - 1/2 rote Zwiebel
    - 4 Scheiben Toastbrot
    - 1 TL Chaat Masala
    - 1 EL Rapsöl
  steps:
    - Die Kartoffeln schälen, in 5 mm dicke Scheiben schneiden und 10 Minuten kochen, bis sie gar sind, aber nicht zerfallen. Abgießen und ausdampfen lassen.
    - Die Blätter der Minze mit Koriander, Chilischote, Erdnüssen, Limettensaft und Wasser zu einem dicken Chutney pürieren.
    - Tomate, Gurke und Zwiebel dünn aufschneiden. Das Toastbrot mit dem Chutney bestreichen, Kartoffeln und Gemüse auf zwei Scheiben stapeln und jede Lage mit Chaat Masala bestreuen.
    - Die Brote zuklappen, außen mit dem Rapsöl bepinseln und in einer Pfanne unter leichtem Druck pro Seite 3 Minuten knusprig rösten. Zum Servieren vierteln.

- id: croissant-mit-brie-und-trauben
  title: Croissant mit Brie und Trauben
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [french, sandwich]
  ingredients:
    - 2 Croissants
    - 60 g Brie
    - 120 g Weintrauben
    - 10 g Walnüsse
    - 20 g Feldsalat
    - 2 TL Feigensenf
  steps:
    - Die Croissants im vorgeheizten Backofen bei 160 °C Ober-/Unterhitze 4 Minuten aufbacken, bis sie wieder knistern.
    - Den Brie in Scheiben schneiden, die Weintrauben halbieren und die Walnüsse hacken. Den Feldsalat waschen und trocken schleudern.
    - Die Croissants mit einem Sägemesser aufschneiden, mit dem Feigensenf bestreichen und mit Salat, Brie, Nüssen und der Hälfte der Trauben füllen. Die übrigen Trauben dazu essen.

- id: bauernbrot-mit-apfel-zwiebel-schmelz
  title: Bauernbrot mit Apfel-Zwiebel-Schmelz
  servings: 4
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 2 Zwiebeln
    - 1 Apfel
    - 3 EL Rapsöl
    - 1 Lorbeerblatt
    - 1 TL Majoran
    - 30 g Kokosöl
    - 1/4 TL Salz
    - 1 Prise Pfeffer
    - 8 Scheiben Bauernbrot
  steps:
    - Am Vorabend die Zwiebeln und den entkernten Apfel in sehr kleine Würfel schneiden.
    - Die Zwiebeln mit dem Lorbeerblatt im Rapsöl bei mittlerer Hitze 12 Minuten goldbraun braten. Den Apfel und den Majoran 5 Minuten mitbraten, bis kein Saft mehr in der Pfanne steht.
    - Das Lorbeerblatt entfernen, das möglichst geschmacksneutrale Kokosöl in der Mischung schmelzen und mit Salz und Pfeffer würzen.
    - In ein Glas füllen, beim Abkühlen einmal durchrühren und über Nacht im Kühlschrank streichfest werden lassen.
    - Den Schmelz am Morgen kalt auf das Bauernbrot streichen.

- id: dinkelbrot-mit-moehren-cashew-aufstrich
  title: Dinkelbrot mit Möhren-Cashew-Aufstrich
  servings: 2
  durationMinutes: 30
  mealSlots: [breakfast]
  tags: [sandwich]
  ingredients:
    - 180 g Möhren
    - 2 TL Olivenöl
    - 1/4 TL Kreuzkümmel
    - 45 g Cashewkerne
    - 100 ml Wasser
    - 2 TL Zitronensaft
    - 1 Prise Salz
    - 4 Scheiben Dinkelbrot
    - 10 g Kresse
  steps:
    - Die Möhren schälen, in dünne Scheiben schneiden und mit dem Kreuzkümmel 2 Minuten im Olivenöl andünsten.
    - Die Cashewkerne und das Wasser zugeben und zugedeckt 12 Minuten köcheln lassen, bis die Möhren ganz weich sind.
    - Alles samt der verbliebenen Flüssigkeit mit dem Zitronensaft und dem Salz fein pürieren und auf einem Teller 10 Minuten abkühlen lassen.
    - Das Dinkelbrot großzügig bestreichen und die Kresse darüberschneiden.

- id: reiswaffelmett-auf-broetchen
  title: Reiswaffelmett auf Brötchen
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 50 g Reiswaffeln
    - 140 ml Wasser
    - 25 g Tomatenmark
    - 1 EL Rapsöl
    - 1 TL Senf
    - 1/2 TL geräuchertes Paprikapulver
    - 1 Prise Salz
    - 1/4 TL Pfeffer
    - 1 Zwiebel
    - 2 Brötchen
  steps:
    - Am Vorabend die Reiswaffeln mit den Händen fein in eine Schüssel bröseln.
    - Das lauwarme Wasser mit Tomatenmark, Rapsöl, Senf, Paprikapulver, Salz und der Hälfte des Pfeffers verquirlen und gründlich unter die Reiswaffeln kneten.
    - Die Zwiebel fein würfeln, untermischen und die Masse zugedeckt über Nacht im Kühlschrank durchziehen lassen.
    - Die Brötchen halbieren, die Masse mit einer Gabel dick daraufdrücken und mit dem restlichen Pfeffer bestreuen.

- id: graubrot-mit-kidneybohnen-majoran-streich
  title: Graubrot mit Kidneybohnen-Majoran-Streich
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 1 kleine Zwiebel
    - 2 EL Rapsöl
    - 2 TL Majoran
    - 1 Prise Piment
    - 1/4 TL geräuchertes Paprikapulver
    - 160 g gekochte Kidneybohnen
    - 2 EL Wasser
    - 1 Prise Pfeffer
    - 4 Scheiben Graubrot
    - 1 Gewürzgurke
  steps:
    - Die Zwiebel würfeln und im Rapsöl 6 Minuten goldbraun braten. Majoran, Piment und Paprikapulver für die letzten 30 Sekunden zugeben.
    - Die Kidneybohnen aus der Dose abspülen und abtropfen lassen. Mit der Zwiebel samt Öl, dem Wasser und dem Pfeffer nicht ganz glatt pürieren.
    - Den Streich auf dem Graubrot verteilen. Die Gewürzgurke längs in dünne Scheiben schneiden und obenauf legen.

- id: maiswaffeln-mit-sonnenblumenkerncreme
  title: Maiswaffeln mit Sonnenblumenkerncreme
  servings: 2
  durationMinutes: 25
  mealSlots: [breakfast]
  tags: [sandwich]
  ingredients:
    - 70 g Sonnenblumenkerne
    - 60 ml Wasser
    - 1 EL Zitronensaft
    - 1 TL Olivenöl
    - 1/2 TL Paprikapulver
    - 1 Prise Salz
    - 1/2 Bund Schnittlauch
    - 120 g Gurke
    - 8 Maiswaffeln
  steps:
    - Von den Sonnenblumenkernen 1 EL beiseitelegen. Den Rest 15 Minuten weich kochen, abgießen und kalt abspülen.
    - Die gekochten Kerne mit den 60 ml Wasser, Zitronensaft, Olivenöl, Paprikapulver und Salz etwa 2 Minuten cremig mixen. Den Schnittlauch fein schneiden und unterrühren.
    - Die Gurke in Scheiben schneiden. Die Maiswaffeln erst am Tisch bestreichen, damit sie knusprig bleiben, und mit der Gurke und den übrigen Kernen belegen.

- id: schwarzbrot-mit-rote-bete-meerrettich-creme
  title: Schwarzbrot mit Rote-Bete-Meerrettich-Creme
  servings: 2
  durationMinutes: 20
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 45 g Sonnenblumenkerne
    - 160 g gekochte Rote Bete
    - 15 g Meerrettich
    - 2 TL Zitronensaft
    - 1 TL Rapsöl
    - 1 Prise Salz
    - 4 Scheiben Schwarzbrot
    - 1/2 Apfel
    - 2 Zweige Dill
  steps:
    - Die Sonnenblumenkerne kochend heiß überbrühen, 10 Minuten einweichen und abgießen.
    - Die Rote Bete würfeln und mit den Kernen, dem Zitronensaft, dem Rapsöl und dem Salz glatt pürieren.
    - Den Meerrettich schälen, fein reiben und nach und nach unterrühren, bis die Creme angenehm in die Nase steigt.
    - Das Schwarzbrot damit bestreichen. Den Apfel in feine Stifte schneiden und mit dem gezupften Dill darauf verteilen.

- id: erdaepfelkas-auf-landbrot
  title: Erdäpfelkas auf Landbrot
  servings: 2
  durationMinutes: 45
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 220 g mehligkochende Kartoffeln
    - 1/2 Zwiebel
    - 100 g saure Sahne
    - 1/4 TL Kümmel
    - 2 Prisen Salz
    - 1 Prise Pfeffer
    - 4 Scheiben Landbrot
    - 1/2 Bund Schnittlauch
    - 1 Prise Paprikapulver
  steps:
    - Die Kartoffeln mit Schale in etwa 25 Minuten weich kochen. Pellen, mit einer Gabel fein zerdrücken und 10 Minuten auskühlen lassen.
    - Die Zwiebel so fein wie möglich würfeln und den Kümmel im Mörser zerstoßen.
    - Beides mit der sauren Sahne locker unter die Kartoffeln rühren und mit Salz und Pfeffer abschmecken.
    - Dick auf das Landbrot streichen und mit dem geschnittenen Schnittlauch und dem Paprikapulver bestreuen.

- id: sardinentoast-mit-zitrone
  title: Sardinentoast mit Zitrone
  servings: 2
  durationMinutes: 10
  mealSlots: [breakfast]
  tags: [mediterranean, sandwich]
  ingredients:
    - 1/2 Bio-Zitrone
    - 1 Schalotte
    - 4 Zweige Petersilie
    - 150 g Sauerteigbrot
    - 1 Knoblauchzehe
    - 2 TL Olivenöl
    - 120 g Ölsardinen
    - 1 Prise Chiliflocken
  steps:
    - Die Schale der Zitrone fein abreiben und den Saft auspressen. Die Schalotte in dünne Ringe schneiden und 5 Minuten im Saft ziehen lassen. Die Petersilie grob hacken.
    - Das Sauerteigbrot in Scheiben toasten, mit der angeschnittenen Knoblauchzehe einreiben und mit dem Olivenöl beträufeln.
    - Die Ölsardinen abtropfen lassen, auf das Brot legen und mit der Gabel leicht zerdrücken.
    - Die Schalotte samt Saft darauf verteilen und mit Petersilie, Zitronenschale und Chiliflocken bestreuen.

- id: liptauerbrot
  title: Liptauerbrot
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [easternEuropean, sandwich]
  ingredients:
    - 20 g Butter
    - 160 g Magerquark
    - 2 TL Paprikapulver
    - 1 TL Senf
    - 1/4 TL Kümmel
    - 1 Prise Pfeffer
    - 1 Schalotte
    - 1 Gewürzgurke
    - 1 TL Kapern
    - 4 Scheiben Roggenbrot
    - 1/2 rote Paprika
  steps:
    - Die sehr weiche Butter schaumig rühren und den zimmerwarmen Quark löffelweise einarbeiten.
    - Mit Paprikapulver, Senf, gemahlenem Kümmel und Pfeffer würzen, sodass eine gleichmäßig lachsrote Creme entsteht.
    - Die Schalotte, die Gewürzgurke und die Kapern fein hacken, unterrühren und alles 5 Minuten durchziehen lassen.
    - Die Creme auf das Roggenbrot streichen und mit der in feine Streifen geschnittenen Paprika belegen.

- id: toast-mit-selbst-gemachter-nougatcreme
  title: Toast mit selbst gemachter Nougatcreme
  servings: 4
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [sandwich, sweet]
  ingredients:
    - 120 g Haselnüsse
    - 15 g Kakaopulver
    - 3 EL Ahornsirup
    - 1 Prise Vanille
    - 1 Prise Salz
    - 70 ml Haferdrink
    - 8 Scheiben Vollkorntoast
  steps:
    - Die Haselnüsse im vorgeheizten Backofen bei 180 °C Ober-/Unterhitze 10 Minuten rösten, bis die Häutchen aufplatzen. In einem Tuch abreiben und 5 Minuten abkühlen lassen.
    - Die Nüsse im Blitzhacker 6 bis 8 Minuten mit kleinen Pausen mahlen, bis ein glänzendes, fließendes Mus entsteht.
    - Kakaopulver, Ahornsirup, Vanille und Salz einrühren. Den Haferdrink schluckweise zugeben, bis die zunächst feste Masse wieder cremig wird.
    - Den Vollkorntoast rösten und mit der Creme bestreichen. Reste halten sich im Kühlschrank 4 Tage.

- id: kaya-toast
  title: Kaya-Toast
  servings: 4
  durationMinutes: 50
  mealSlots: [breakfast]
  tags: [asian, sandwich, sweet]
  ingredients:
    - 150 ml Kokosmilch
    - 60 g Kokosblütenzucker
    - 2 Pandanblätter
    - 1 Prise Salz
    - 4 Eigelb
    - 8 Scheiben Toastbrot
    - 25 g Butter
  steps:
    - Die Pandanblätter verknoten und mit der Kokosmilch, dem Kokosblütenzucker und dem Salz erhitzen, bis sich der Zucker gelöst hat.
    - Das Eigelb in einer Metallschüssel verquirlen und die heiße Kokosmilch samt Blättern unter Rühren langsam zugießen.
    - Über einem siedenden Wasserbad 15 bis 20 Minuten rühren, bis die Creme so dick ist, dass der Löffel eine Spur hinterlässt. Die Blätter entfernen und die Creme im kalten Wasserbad 15 Minuten abkühlen lassen.
    - Das Toastbrot sehr knusprig rösten und mit der Creme bestreichen. Die eiskalte Butter in dünnen Scheibchen auf vier Toasts legen, die anderen daraufklappen und halbieren.

- id: dakos-mit-tomate-und-feta
  title: Dakos mit Tomate und Feta
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [mediterranean, sandwich]
  ingredients:
    - 350 g Tomaten
    - 120 g Gerstenzwieback
    - 2 EL Wasser
    - 2 EL Olivenöl
    - 60 g Feta
    - 20 g schwarze Oliven
    - 1 TL Oregano
    - 1 Prise Pfeffer
  steps:
    - Zwei Drittel der Tomaten grob reiben und die Haut wegwerfen. Den Rest klein würfeln und mit dem Pfeffer untermischen.
    - Den Gerstenzwieback auf Teller legen, mit dem Wasser besprenkeln und mit 1 EL Olivenöl beträufeln.
    - Die Tomaten samt Saft daraufhäufen und 5 Minuten einziehen lassen, bis der Zwieback außen mürbe, innen aber noch knusprig ist.
    - Den Feta darüberbröckeln und mit den Oliven, dem Oregano und dem restlichen Öl vollenden.

- id: karottenlachs-auf-sauerteigbrot
  title: Karottenlachs auf Sauerteigbrot
  servings: 2
  durationMinutes: 65
  mealSlots: [breakfast]
  tags: [sandwich]
  ingredients:
    - 250 g Karotten
    - 1/2 Blatt Nori
    - 1 EL Rapsöl
    - 2 TL Sojasauce
    - 1 EL Zitronensaft
    - 1/2 TL geräuchertes Paprikapulver
    - 2 EL Wasser
    - 4 Scheiben Sauerteigbrot
    - 50 g veganer Frischkäse
    - 1/2 rote Zwiebel
    - 3 Zweige Dill
  steps:
    - Am Vortag die Karotten schälen, im Ganzen fest in Backpapier wickeln und im vorgeheizten Backofen bei 190 °C Ober-/Unterhitze 40 Minuten garen, bis ein Messer mit wenig Widerstand hineingleitet.
    - Das Nori fein zerbröseln und mit Rapsöl, Sojasauce, Zitronensaft, Paprikapulver und Wasser verrühren.
    - Die lauwarmen Karotten längs in hauchdünne Scheiben schneiden, in der Würzmischung wenden und zugedeckt über Nacht im Kühlschrank marinieren.
    - Das Sauerteigbrot mit dem Frischkäse bestreichen und die Karotten in lockeren Wellen auflegen. Mit der fein geschnittenen Zwiebel und dem Dill garnieren.

- id: fruehstuecksburger-mit-ei-und-cheddar
  title: Frühstücksburger mit Ei und Cheddar
  servings: 2
  durationMinutes: 15
  mealSlots: [breakfast]
  tags: [american, sandwich]
  ingredients:
    - 2 Burgerbrötchen
    - 2 TL Rapsöl
    - 2 Eier
    - 1 Prise Pfeffer
    - 40 g Cheddar
    - 1 Tomate
    - 1 EL Ketchup
    - 1 TL Senf
    - 20 g Babyspinat
  steps:
    - Die Burgerbrötchen aufschneiden, in einer trockenen Pfanne auf den Schnittflächen 1 Minute anrösten und herausnehmen.
    - Das Rapsöl erhitzen, die Eier hineinschlagen, die Dotter anstechen und mit dem Pfeffer würzen. Bei mittlerer Hitze 2 Minuten braten.
    - Die Eier wenden, mit dem Cheddar in Scheiben belegen und zugedeckt 1 bis 2 Minuten garen, bis er geschmolzen ist. Die Tomate in Scheiben schneiden.
    - Den Ketchup mit dem Senf verrühren und auf die Unterseiten streichen. Spinat, Tomate und Ei daraufstapeln und die Deckel aufsetzen.

- id: pikantes-gruenkernaufstrich-brot
  title: Pikantes Grünkernaufstrich-Brot
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [german, sandwich]
  ingredients:
    - 1 Schalotte
    - 2 EL Olivenöl
    - 50 g Grünkernschrot
    - 1 EL Tomatenmark
    - 140 ml Wasser
    - 1 TL Majoran
    - 1 TL Senf
    - 1 Prise Cayennepfeffer
    - 2 Prisen Salz
    - 4 Scheiben Mischbrot
    - 1 Frühlingszwiebel
  steps:
    - Die Schalotte fein würfeln und in 1 EL Olivenöl glasig dünsten. Das Grünkernschrot und das Tomatenmark 1 Minute mitrösten.
    - Das Wasser und den Majoran zugeben, unter Rühren aufkochen und zugedeckt bei kleinster Hitze 15 Minuten ausquellen lassen, bis das Schrot weich ist.
    - Die Masse 15 Minuten abkühlen lassen. Mit dem restlichen Öl, dem Senf, dem Cayennepfeffer und dem Salz kurz anpürieren, sodass sie bindet und körnig bleibt.
    - Auf das Mischbrot streichen und die Frühlingszwiebel in feinen Ringen darüberstreuen.
