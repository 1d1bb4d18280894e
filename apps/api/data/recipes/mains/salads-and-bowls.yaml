- id: schwaebischer-kartoffelsalat-mit-endivie
  title: Schwäbischer Kartoffelsalat mit Endivie
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 700 g festkochende Kartoffeln
    - 1 Zwiebel
    - 180 ml Gemüsebrühe
    - 3 EL Weißweinessig
    - 1 TL Senf
    - 1/4 TL Salz
    - 1 Prise Pfeffer
    - 150 g Endivie
    - 4 EL Sonnenblumenöl
  steps:
    - Die Kartoffeln in der Schale 25 Minuten kochen, heiß pellen und in sehr dünne Rädchen schneiden.
    - Die Zwiebel fein würfeln und 2 Minuten in der Brühe kochen. Essig, Senf, Salz und Pfeffer einrühren, heiß über die Kartoffeln gießen und 20 Minuten einziehen lassen.
    - Die Endivie in schmale Streifen schneiden, kurz lauwarm waschen und trocken schleudern.
    - Erst jetzt das Öl unter die Kartoffeln mengen, bis sie glänzen und beim Rühren schmatzen. Die Endivie unmittelbar vor dem Essen unterheben.
- id: bunter-nudelsalat-mit-erbsen-und-gewuerzgurken
  title: Bunter Nudelsalat mit Erbsen und Gewürzgurken
  servings: 4
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [german, salad, pasta]
  ingredients:
    - 300 g Hörnchennudeln
    - 200 g Erbsen
    - 3 Eier
    - 150 g Gewürzgurken
    - 1 rote Paprika
    - 140 g Mais
    - 250 g Joghurt
    - 50 g Mayonnaise
    - 2 TL Senf
    - 2 EL Apfelessig
    - 1/2 TL Salz
    - 1 Bund Schnittlauch
  steps:
    - Die Nudeln nach Packungsangabe kochen und die Erbsen in den letzten 3 Minuten dazugeben. Kalt abschrecken und abtropfen lassen.
    - Die Eier 10 Minuten kochen, pellen und achteln. Gewürzgurken und Paprika klein würfeln, den Mais abspülen.
    - Joghurt, Mayonnaise, Senf, Essig und Salz in einer großen Schüssel verrühren und Nudeln und Gemüse darin wenden.
    - Mindestens 20 Minuten kühl durchziehen lassen. Noch einmal umrühren und mit den Eiern und Schnittlauchröllchen belegen.
- id: quinoasalat-mit-ofenkuerbis
  title: Quinoasalat mit Ofenkürbis
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 400 g Hokkaido
    - 3 EL Olivenöl
    - 1/2 TL Kreuzkümmel
    - 1/3 TL Salz
    - 120 g Quinoa
    - 260 ml Wasser
    - 25 g Kürbiskerne
    - 2 EL Zitronensaft
    - 1 TL Ahornsirup
    - 60 g Babyspinat
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Den Hokkaido entkernen, würfeln und mit 1 EL Olivenöl, Kreuzkümmel und der Hälfte des Salzes auf ein Blech geben.
    - Den Kürbis 25 Minuten rösten, bis die Kanten bräunen. Die Kürbiskerne für die letzten 4 Minuten dazustreuen.
    - Die Quinoa gründlich waschen, im Wasser zugedeckt 15 Minuten garen und offen ausdampfen lassen.
    - Zitronensaft, Ahornsirup und das übrige Öl und Salz verquirlen. Mit Quinoa und Spinat mischen und den warmen Kürbis samt Kernen darauf verteilen.
- id: spargel-erdbeer-salat
  title: Spargel-Erdbeer-Salat
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 400 g Frühkartoffeln
    - 500 g grüner Spargel
    - 3 EL Olivenöl
    - 25 g Sonnenblumenkerne
    - 250 g Erdbeeren
    - 2 EL Zitronensaft
    - 1/3 TL Salz
    - 1/4 TL Pfeffer
    - 50 g Rucola
    - 4 Zweige Basilikum
  steps:
    - Die Kartoffeln ungeschält vierteln und 15 Minuten kochen. Vom Spargel die Enden abschneiden und die Stangen dritteln.
    - Den Spargel in 1 EL Olivenöl 6 Minuten bissfest braten und die Sonnenblumenkerne in den letzten 2 Minuten mitrösten.
    - Die Erdbeeren putzen. Drei davon mit einer Gabel zerdrücken und mit Zitronensaft, Salz, Pfeffer und dem übrigen Öl verrühren, die anderen vierteln.
    - Kartoffeln und Spargel lauwarm darin wenden. Mit Rucola, Erdbeeren und Basilikumblättern locker auf Teller schichten.
- id: feldsalat-mit-kartoffeldressing-und-speck
  title: Feldsalat mit Kartoffeldressing und Speck
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 500 g Kartoffeln
    - 150 g Feldsalat
    - 70 g durchwachsener Speck
    - 1 Schalotte
    - 120 ml Wasser
    - 2 EL Zitronensaft
    - 2 EL Rapsöl
    - 1 Prise Salz
    - 1 Prise Pfeffer
    - 6 Radieschen
  steps:
    - Die Kartoffeln schälen, 2 cm groß würfeln und 12 Minuten kochen. Den Feldsalat mehrmals waschen, bis kein Sand mehr im Becken bleibt.
    - Den Speck in Streifen knusprig auslassen und herausnehmen. Drei Viertel der Kartoffeln in seinem Fett 8 Minuten goldbraun braten.
    - Die Schalotte fein würfeln und im Wasser aufkochen. Die übrigen Kartoffeln ganz fein zerdrücken und damit sowie mit Zitronensaft, Rapsöl, Salz und Pfeffer sämig rühren.
    - Den Feldsalat mit den gehobelten Radieschen anrichten, die lauwarme Sauce darübergeben und mit Kartoffelwürfeln und Speck bestreuen.
- id: wassermelonen-feta-salat
  title: Wassermelonen-Feta-Salat
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [mediterranean, salad]
  ingredients:
    - 1/2 rote Zwiebel
    - 2 EL Limettensaft
    - 700 g Wassermelone
    - 1/2 Gurke
    - 2 EL Olivenöl
    - 120 g Feta
    - 30 g ungesalzene Pistazien
    - 5 Zweige Minze
    - 1 Prise Pfeffer
  steps:
    - Die Zwiebel in feine Halbringe schneiden und 10 Minuten im Limettensaft liegen lassen, bis sie rosa wird.
    - Das gut gekühlte Fruchtfleisch der Wassermelone in große Würfel, die Gurke in Halbmonde schneiden und auf einer Platte verteilen.
    - Die Zwiebel samt Saft und das Olivenöl darübergeben und den Feta grob darüberbröckeln.
    - Mit gehackten Pistazien, Minzblättern und Pfeffer bestreuen und servieren, bevor die Melone Saft zieht.
- id: fenchel-orangen-salat-mit-oliven
  title: Fenchel-Orangen-Salat mit Oliven
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian, salad]
  ingredients:
    - 2 Fenchelknollen
    - 1/2 rote Zwiebel
    - 1 EL Zitronensaft
    - 1 Prise Salz
    - 3 Orangen
    - 3 EL Olivenöl
    - 1 Prise Pfeffer
    - 250 g gekochte weiße Bohnen
    - 50 g schwarze Oliven
  steps:
    - Fenchel und Zwiebel so dünn wie möglich hobeln, mit Zitronensaft und Salz mischen und 10 Minuten mürbe werden lassen. Das Fenchelgrün aufbewahren.
    - Die Orangen samt der weißen Haut schälen und in Scheiben schneiden. Den Saft dabei auffangen und mit Olivenöl und Pfeffer verschlagen.
    - Die Bohnen abspülen, abtropfen lassen und unter den Fenchel heben.
    - Die Orangen auf Tellern auslegen, den Fenchel daraufhäufen und mit dem Orangenöl, den Oliven und dem Fenchelgrün vollenden.
- id: rote-bete-carpaccio-mit-meerrettich-und-linsen
  title: Rote-Bete-Carpaccio mit Meerrettich und Linsen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 140 g Belugalinsen
    - 3 EL Zitronensaft
    - 3 EL Rapsöl
    - 1 TL Ahornsirup
    - 1/3 TL Salz
    - 350 g gekochte Rote Bete
    - 1/2 Apfel
    - 1 Schalotte
    - 40 g Feldsalat
    - 15 g Meerrettich
  steps:
    - Die Linsen in reichlich Wasser 22 bis 25 Minuten kochen, bis sie gar sind und noch ihre Form halten.
    - Zitronensaft, Rapsöl, Ahornsirup und Salz verrühren. Die Rote Bete hauchdünn hobeln, kreisförmig auf zwei große Teller legen und mit einem Drittel davon bepinseln.
    - Apfel und Schalotte sehr klein würfeln und mit dem Rest unter die abgetropften, warmen Linsen mischen.
    - Die Linsen in die Tellermitte setzen, mit dem Feldsalat umkränzen und den geschälten Meerrettich frisch darüberraspeln.
- id: wildreissalat-mit-cranberrys
  title: Wildreissalat mit Cranberrys
  servings: 2
  durationMinutes: 65
  mealSlots: [lunch, dinner]
  tags: [american, salad]
  ingredients:
    - 140 g Wildreis
    - 100 g Cranberrys
    - 80 ml Orangensaft
    - 2 EL Ahornsirup
    - 30 g Kürbiskerne
    - 1 Karotte
    - 3 Frühlingszwiebeln
    - 1/2 Bund Petersilie
    - 2 EL Olivenöl
    - 1/3 TL Salz
  steps:
    - Den Wildreis in viel Wasser 45 bis 50 Minuten kochen, bis etwa die Hälfte der Körner aufgesprungen ist. Abgießen und 10 Minuten ausdampfen lassen.
    - Die frischen Cranberrys mit Orangensaft und Ahornsirup 3 Minuten köcheln lassen, bis die ersten platzen, und im Sud abkühlen lassen.
    - Die Kürbiskerne ohne Fett rösten. Die Karotte raspeln, Frühlingszwiebeln und Petersilie fein schneiden.
    - Den Sud der Beeren mit Olivenöl und Salz verrühren und mit Reis und Gemüse mischen. Cranberrys und Kerne zuletzt unterheben.
- id: hirsesalat-mit-gurke-und-minze
  title: Hirsesalat mit Gurke und Minze
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [middleEastern, salad]
  ingredients:
    - 140 g Hirse
    - 300 ml Wasser
    - 1/3 TL Salz
    - 300 g Gurke
    - 2 Tomaten
    - 1/2 Bund Minze
    - 1 Bund Petersilie
    - 3 EL Zitronensaft
    - 3 EL Olivenöl
    - 20 g Sonnenblumenkerne
  steps:
    - Die Hirse heiß abspülen, mit Wasser und Salz zugedeckt 8 Minuten kochen und neben dem Herd 10 Minuten quellen lassen.
    - Mit einer Gabel auflockern und zum Abkühlen auf einem großen Teller ausbreiten.
    - Gurke und Tomaten entkernen und klein würfeln. Die Blätter von Minze und Petersilie mit einem scharfen Messer fein schneiden.
    - Alles mit Zitronensaft und Olivenöl vermengen und die Sonnenblumenkerne darüberstreuen.
- id: gruenkohlsalat-mit-apfel-und-knusperkichererbsen
  title: Grünkohlsalat mit Apfel und Knusperkichererbsen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 260 g gekochte Kichererbsen
    - 3 EL Olivenöl
    - 1 TL geräuchertes Paprikapulver
    - 200 g Grünkohl
    - 2 EL Zitronensaft
    - 2 Prisen Salz
    - 2 TL Ahornsirup
    - 1 Apfel
    - 25 g Sonnenblumenkerne
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Kichererbsen abspülen, in einem Tuch trocken reiben und mit 1 EL Olivenöl 30 Minuten rösten, bis sie auf dem Blech rasseln. Danach im Paprikapulver wälzen.
    - Den Grünkohl ohne die dicken Rippen klein zupfen. Mit Zitronensaft, Salz und dem übrigen Öl 3 Minuten kräftig kneten, bis er dunkel und geschmeidig ist.
    - Den Apfel in dünne Spalten schneiden und mit Ahornsirup und Sonnenblumenkernen untermischen.
    - Die Kichererbsen erst beim Servieren darübergeben.
- id: brokkolisalat-mit-sonnenblumenkernen
  title: Brokkolisalat mit Sonnenblumenkernen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 70 g Quinoa
    - 400 g Brokkoli
    - 45 g Sonnenblumenkerne
    - 1 rote Paprika
    - 1 Apfel
    - 1/2 rote Zwiebel
    - 3 EL Zitronensaft
    - 2 EL Rapsöl
    - 2 TL Ahornsirup
    - 1/3 TL Salz
  steps:
    - Die Quinoa abspülen und in reichlich Wasser 14 Minuten kochen. Den Brokkoli samt geschältem Stiel klein hacken, für die letzte Minute dazugeben und beides in einem feinen Sieb kalt abbrausen.
    - Die Sonnenblumenkerne in einer Pfanne goldbraun rösten. Paprika, Apfel und Zwiebel fein würfeln.
    - Zitronensaft, Rapsöl, Ahornsirup und Salz in einem Schraubglas schütteln und mit allem außer den Kernen vermengen.
    - Nach 10 Minuten Ziehzeit die Kerne untermischen.
- id: burrata-mit-gegrilltem-pfirsich
  title: Burrata mit gegrilltem Pfirsich
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [italian, salad]
  ingredients:
    - 200 g Burrata
    - 3 Pfirsiche
    - 2 EL Olivenöl
    - 1 EL Balsamico
    - 1 TL Honig
    - 1 Prise Salz
    - 200 g Kirschtomaten
    - 60 g Rucola
    - 15 g Pinienkerne
    - 3 Zweige Basilikum
  steps:
    - Die Burrata abtropfen und Zimmertemperatur annehmen lassen. Die Pfirsiche entsteinen, vierteln und mit 1 TL Olivenöl bestreichen.
    - In einer heißen Grillpfanne auf jeder Schnittfläche 2 Minuten braten, bis sie dunkle Streifen haben. Die Pinienkerne am Rand kurz mitrösten.
    - Balsamico, Honig, Salz und das übrige Öl verrühren und die halbierten Kirschtomaten und den Rucola darin wenden.
    - Die warmen Pfirsiche darauf anrichten, die Burrata in der Mitte aufreißen und mit Pinienkernen und Basilikum bestreuen.
- id: chicoreesalat-mit-roquefort-und-birne
  title: Chicoréesalat mit Roquefort und Birne
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [french, salad]
  ingredients:
    - 40 g Walnüsse
    - 80 g Roquefort
    - 80 g Joghurt
    - 1 EL Walnussöl
    - 2 EL Zitronensaft
    - 1 Prise Pfeffer
    - 400 g Chicorée
    - 2 Birnen
    - 1/2 Bund Schnittlauch
  steps:
    - Die Walnüsse 3 Minuten in einer trockenen Pfanne rösten und grob zerbrechen.
    - Ein Drittel vom Roquefort zerdrücken und mit Joghurt, Walnussöl, 1 EL Zitronensaft und Pfeffer cremig rühren.
    - Den Chicorée halbieren, den Strunk keilförmig herausschneiden und die Blätter in breite Streifen schneiden. Die Birnen in dünne Spalten teilen und mit dem übrigen Zitronensaft benetzen.
    - Beides mit der Creme mischen und mit dem restlichen Roquefort, den Nüssen und dem geschnittenen Schnittlauch bestreuen.
- id: sellerie-walnuss-salat-mit-trauben
  title: Sellerie-Walnuss-Salat mit Trauben
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [american, salad]
  ingredients:
    - 250 g Knollensellerie
    - 2 EL Zitronensaft
    - 1 Prise Salz
    - 2 Stangen Staudensellerie
    - 1 Apfel
    - 200 g Weintrauben
    - 150 g Joghurt
    - 1 EL Mayonnaise
    - 1 Prise Pfeffer
    - 60 g Walnüsse
  steps:
    - Den Knollensellerie schälen, in feinste Stifte hobeln und mit Zitronensaft und Salz weich kneten.
    - Den Staudensellerie in dünne Scheiben und den Apfel in Stifte schneiden, die Trauben halbieren.
    - Joghurt, Mayonnaise und Pfeffer verrühren, alles darin wenden und 15 Minuten kalt stellen.
    - Die Walnüsse 3 Minuten anrösten und hacken. Die Hälfte untermischen und den Rest mit den zarten Sellerieblättern obenauf streuen.
- id: brezensalat-mit-radieschen
  title: Brezensalat mit Radieschen
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 160 g vegane Laugenbrezeln
    - 4 EL Rapsöl
    - 1 Bund Radieschen
    - 1/2 Gurke
    - 1 rote Zwiebel
    - 2 EL Apfelessig
    - 1 EL süßer Senf
    - 3 EL Wasser
    - 1 Prise Pfeffer
    - 100 g Kopfsalat
    - 1 Bund Schnittlauch
  steps:
    - Von den Brezeln die groben Salzkörner abreiben. Die Brezeln in Scheiben schneiden und in 2 EL Rapsöl 5 Minuten rösch braten.
    - Radieschen, Gurke und Zwiebel in dünne Scheiben hobeln.
    - Essig, Senf, Wasser, Pfeffer und das übrige Öl verschlagen und das Gemüse 5 Minuten darin ziehen lassen.
    - Den zerpflückten Kopfsalat und die warmen Brezeln untermengen, dick mit Schnittlauch bestreuen und gleich auftischen.
- id: dinkelsalat-mit-roestpilzen
  title: Dinkelsalat mit Röstpilzen
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 150 g Dinkelkörner
    - 250 g Champignons
    - 150 g Kräuterseitlinge
    - 1 rote Zwiebel
    - 3 EL Olivenöl
    - 4 Zweige Thymian
    - 2 EL Balsamico
    - 1/3 TL Salz
    - 1 Prise Pfeffer
    - 60 g Babyspinat
    - 20 g Haselnüsse
  steps:
    - Den Dinkel über Nacht einweichen. In frischem Wasser 40 Minuten kochen, bis die Körner prall und weich sind.
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Champignons und Kräuterseitlinge grob zerteilen, die Zwiebel in Spalten schneiden.
    - Alles mit 2 EL Olivenöl und dem Thymian weit auseinander auf ein Blech legen und 20 Minuten dunkelbraun rösten.
    - Den abgetropften Dinkel noch heiß mit Balsamico, Salz, Pfeffer und dem übrigen Öl würzen. Pilze und Spinat unterheben und die gehackten Haselnüsse darübergeben.
- id: blattsalat-mit-putenstreifen
  title: Blattsalat mit Putenstreifen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 350 g Drillinge
    - 1 Kopfsalat
    - 1 Karotte
    - 1/2 Gurke
    - 2 EL Zitronensaft
    - 1 TL Ahornsirup
    - 3 EL Rapsöl
    - 1/3 TL Salz
    - 1/2 Bund Schnittlauch
    - 280 g Putenbrustfilet
    - 1 TL Paprikapulver
  steps:
    - Die Drillinge halbieren und 15 Minuten kochen. Den Kopfsalat waschen und zerpflücken, die Karotte raspeln und die Gurke in Scheiben schneiden.
    - Zitronensaft, Ahornsirup, 2 EL Rapsöl und die Hälfte des Salzes mit dem fein geschnittenen Schnittlauch verrühren.
    - Das Putenbrustfilet in Streifen schneiden und im übrigen Öl 6 Minuten braten, bis es gebräunt und innen weiß ist. Die Drillinge, das Paprikapulver und das restliche Salz 1 Minute mitschwenken.
    - Die Rohkost mit der Schnittlauchmischung anmachen und den heißen Pfanneninhalt darauf verteilen.
- id: lauwarmer-rosenkohlsalat-mit-haselnuessen
  title: Lauwarmer Rosenkohlsalat mit Haselnüssen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 80 g Berglinsen
    - 450 g Rosenkohl
    - 40 g Haselnüsse
    - 2 EL Olivenöl
    - 3 EL Wasser
    - 2 EL Apfelessig
    - 1 TL Senf
    - 2 TL Ahornsirup
    - 1/4 TL Salz
    - 1 Birne
  steps:
    - Die Linsen 25 Minuten kochen und abgießen. Den Rosenkohl putzen und vierteln, lose Blättchen aufheben.
    - Die Haselnüsse in einer großen Pfanne rösten, in einem Tuch die Häutchen abreiben und die Kerne grob hacken.
    - Den Rosenkohl in 1 EL Olivenöl 6 Minuten kräftig bräunen. Die Blättchen und das Wasser zugeben und zugedeckt 3 Minuten bissfest dämpfen.
    - Essig, Senf, Ahornsirup, Salz und das übrige Öl verrühren und mit Rosenkohl und Linsen mischen. Die Birne in Scheibchen und die Nüsse unterheben.
- id: drei-bohnen-salat
  title: Drei-Bohnen-Salat
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [american, salad]
  ingredients:
    - 300 g grüne Bohnen
    - 2 Zweige Bohnenkraut
    - 180 g gekochte Kidneybohnen
    - 180 g gekochte weiße Bohnen
    - 1 rote Zwiebel
    - 3 EL Zitronensaft
    - 2 TL Ahornsirup
    - 4 EL Olivenöl
    - 1 Prise Salz
    - 1/4 TL Pfeffer
    - 1/2 Bund Petersilie
  steps:
    - Die grünen Bohnen putzen, in Stücke brechen und mit dem Bohnenkraut 12 Minuten kochen. Sie müssen ganz gar sein.
    - Kidneybohnen und weiße Bohnen in einem Sieb abspülen, bis es nicht mehr schäumt.
    - Die Zwiebel fein würfeln und mit Zitronensaft, Ahornsirup, Olivenöl, Salz und Pfeffer verrühren.
    - Die grünen Bohnen heiß hineingeben, die anderen Sorten unterheben und 15 Minuten marinieren. Mit der gehackten Petersilie servieren.
- id: salat-aus-quetschkartoffeln-und-kraeutern
  title: Salat aus Quetschkartoffeln und Kräutern
  servings: 2
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 650 g Drillinge
    - 4 EL Olivenöl
    - 1/3 TL Salz
    - 1/2 Bund Dill
    - 1/2 Bund Petersilie
    - 1/2 Bund Schnittlauch
    - 2 EL Zitronensaft
    - 1/2 Gurke
    - 8 Radieschen
    - 20 g Kürbiskerne
  steps:
    - Die Drillinge 20 Minuten weich kochen und ausdampfen lassen. Den Backofen auf 220 °C Ober-/Unterhitze vorheizen.
    - Die Knollen auf einem Blech mit einem Glasboden 1 cm flach quetschen, mit 2 EL Olivenöl bepinseln und mit der Hälfte des Salzes bestreuen. Etwa 35 Minuten rösten, bis die Ränder splittern.
    - Dill, Petersilie und Schnittlauch fein schneiden und mit Zitronensaft und dem übrigen Öl und Salz verrühren.
    - Die Gurke entkernen und würfeln, die Radieschen vierteln und beides in den Kräutern wenden.
    - Die Drillinge 5 Minuten abkühlen lassen und mit den Kürbiskernen erst direkt vor dem Essen untermischen.
- id: tortellinisalat-mit-rucola
  title: Tortellinisalat mit Rucola
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [italian, salad, pasta]
  ingredients:
    - 300 g Käsetortellini
    - 2 EL Olivenöl
    - 15 g Pinienkerne
    - 250 g Kirschtomaten
    - 1/2 Knoblauchzehe
    - 2 EL Balsamico
    - 1 Prise Pfeffer
    - 70 g Rucola
    - 15 g Parmesan
  steps:
    - Die Tortellini je nach Packungsangabe etwa 3 Minuten gar ziehen lassen. Abgießen, mit 1 EL Olivenöl mischen und ausgebreitet abkühlen lassen.
    - Die Pinienkerne hellbraun rösten. Die Kirschtomaten halbieren und mit dem geriebenen Knoblauch, Balsamico, Pfeffer und dem übrigen Öl 5 Minuten Saft ziehen lassen.
    - Erst die Tortellini, dann den Rucola unter die Tomaten heben.
    - Den Parmesan in Spänen darüberhobeln und die Pinienkerne aufstreuen.
- id: kritharaki-salat-mit-paprika
  title: Kritharaki-Salat mit Paprika
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean, salad, pasta]
  ingredients:
    - 170 g Kritharaki ohne Ei
    - 1 rote Paprika
    - 1 gelbe Paprika
    - 3 EL Olivenöl
    - 1 TL Tomatenmark
    - 1 TL getrockneter Oregano
    - 2 EL Rotweinessig
    - 1/4 TL Salz
    - 1/2 Gurke
    - 2 Frühlingszwiebeln
    - 30 g schwarze Oliven
  steps:
    - Die Kritharaki in etwa 11 Minuten bissfest kochen und kalt abspülen.
    - Beide Paprika klein würfeln. Die rote im Olivenöl 5 Minuten weich braten, Tomatenmark und Oregano kurz mitrösten und neben dem Herd Essig und Salz einrühren.
    - Die Gurke würfeln, Frühlingszwiebeln und Oliven in Ringe schneiden.
    - Die Kritharaki mit dem Pfanneninhalt mischen, die gelbe Paprika und die übrigen Zutaten unterheben und 10 Minuten durchziehen lassen.
- id: marokkanischer-moehrensalat-mit-quinoa
  title: Marokkanischer Möhrensalat mit Quinoa
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [african, salad]
  ingredients:
    - 120 g Quinoa
    - 250 ml Wasser
    - 500 g Möhren
    - 3 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 1 TL Paprikapulver
    - 1 Prise Zimt
    - 3 EL Zitronensaft
    - 1/3 TL Salz
    - 1 Orange
    - 1/2 Bund Koriander
  steps:
    - Die gewaschene Quinoa mit dem Wasser aufkochen und zugedeckt 15 Minuten bei kleiner Hitze ausquellen lassen.
    - Die Möhren schälen, schräg in Scheiben schneiden und 7 Minuten dämpfen, sodass sie noch etwas Biss haben.
    - Das Olivenöl mit Kreuzkümmel, Paprikapulver und Zimt 1 Minute erwärmen, bis es duftet. Zitronensaft und Salz zugeben und die heißen Möhren 10 Minuten darin marinieren.
    - Die Orange schälen und würfeln, den Koriander hacken. Beides mit der Quinoa unter die Möhren heben.
- id: suesskartoffel-bowl-mit-tahindressing
  title: Süßkartoffel-Bowl mit Tahindressing
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [middleEastern, salad]
  ingredients:
    - 450 g Süßkartoffeln
    - 180 g gekochte Kichererbsen
    - 1 rote Zwiebel
    - 1 EL Olivenöl
    - 1 TL Kreuzkümmel
    - 2 Prisen Salz
    - 40 g Tahin
    - 2 EL Zitronensaft
    - 1/2 Knoblauchzehe
    - 4 EL Wasser
    - 80 g Babyspinat
    - 50 g Granatapfelkerne
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Die Süßkartoffeln schälen und würfeln, die Zwiebel achteln, die Kichererbsen abspülen und trocknen.
    - Alles mit Olivenöl, Kreuzkümmel und der Hälfte des Salzes mischen und auf einem Blech 25 Minuten rösten, bis die Würfel weich sind.
    - Tahin mit Zitronensaft, geriebenem Knoblauch und dem übrigen Salz verrühren. Das Wasser löffelweise zugeben, bis die zunächst feste Masse hell und flüssig wird.
    - Den Spinat auf zwei Schalen verteilen, das Geröstete daraufgeben und mit der Sauce und den Granatapfelkernen krönen.
- id: gruene-bowl-mit-edamame
  title: Grüne Bowl mit Edamame
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian, salad]
  ingredients:
    - 110 g Naturreis
    - 250 g Brokkoli
    - 160 g Edamame
    - 10 g Ingwer
    - 2 TL Tamari
    - 2 EL Limettensaft
    - 1 EL Sesamöl
    - 1 TL Ahornsirup
    - 1/2 Gurke
    - 1 Avocado
    - 2 TL Sesam
  steps:
    - Den Naturreis nach Packungsangabe in etwa 30 Minuten garen.
    - Den Brokkoli in Röschen teilen. Die ausgelösten Edamame 5 Minuten kochen, nach 2 Minuten den Brokkoli zugeben und beides eiskalt abschrecken.
    - Den Ingwer fein reiben und mit Tamari, Limettensaft, Sesamöl und Ahornsirup verrühren. Gurke und Avocado in Scheiben schneiden.
    - Den Reis in Schalen füllen, das Gemüse in Feldern darauflegen, mit der Würzmischung beträufeln und mit Sesam bestreuen.
- id: buchweizen-bowl-mit-ofenradieschen
  title: Buchweizen-Bowl mit Ofenradieschen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 300 g Radieschen
    - 2 Karotten
    - 3 EL Olivenöl
    - 1 TL Ahornsirup
    - 1/3 TL Salz
    - 140 g Buchweizen
    - 280 ml Wasser
    - 1/2 Bund Dill
    - 25 g Kürbiskerne
    - 2 EL Zitronensaft
    - 40 g Rucola
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Die Radieschen halbieren, die Karotten in Stifte schneiden und mit 1 EL Olivenöl, Ahornsirup und der Hälfte des Salzes 20 Minuten rösten.
    - Den Buchweizen im trockenen Topf 3 Minuten anrösten. Das Wasser zugießen und ihn zugedeckt 12 Minuten bei kleiner Hitze körnig garen.
    - Dill und Kürbiskerne zusammen fein hacken und mit Zitronensaft und dem restlichen Öl und Salz verrühren.
    - Buchweizen, Rucola und das geröstete Gemüse nebeneinander in Schalen anrichten und das Dillöl darüberlöffeln.
- id: winter-bowl-mit-rotkohl-und-mandarinen
  title: Winter-Bowl mit Rotkohl und Mandarinen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 120 g Berglinsen
    - 250 g Rotkohl
    - 1/3 TL Salz
    - 2 EL Zitronensaft
    - 4 Mandarinen
    - 3 EL Rapsöl
    - 1 Prise Zimt
    - 250 g Pastinaken
    - 40 g Feldsalat
    - 20 g Kürbiskerne
  steps:
    - Die Linsen in ungesalzenem Wasser 25 Minuten weich kochen und abtropfen lassen.
    - Den Rotkohl fein hobeln und mit der Hälfte des Salzes und 1 EL Zitronensaft kneten, bis er glänzt und leuchtend rot wird.
    - Eine Mandarine auspressen und den Saft mit 2 EL Rapsöl, Zimt und dem übrigen Zitronensaft und Salz unter die warmen Linsen rühren. Die anderen schälen und quer in Scheiben schneiden.
    - Die Pastinaken schälen, in Stifte schneiden und im restlichen Öl 10 Minuten goldbraun braten.
    - Alles mit dem Feldsalat auf zwei Schalen verteilen und die Kürbiskerne darüberstreuen.
- id: reisnudelsalat-mit-kraeutern-und-limette
  title: Reisnudelsalat mit Kräutern und Limette
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, salad]
  ingredients:
    - 140 g Reisnudeln
    - 2 Karotten
    - 1/2 Gurke
    - 10 g Ingwer
    - 1/2 rote Chilischote
    - 4 EL Limettensaft
    - 1 EL Zucker
    - 1/3 TL Salz
    - 2 EL Rapsöl
    - 30 g Sonnenblumenkerne
    - 1/2 Bund Koriander
    - 1/2 Bund Minze
  steps:
    - Die Reisnudeln mit kochendem Wasser übergießen, je nach Dicke 4 bis 8 Minuten ziehen lassen, kalt abspülen und mit der Schere kürzen.
    - Ingwer und Chilischote sehr fein hacken und mit Limettensaft, Zucker und Salz rühren, bis sich die Kristalle gelöst haben. Das Rapsöl zugeben.
    - Karotten und Gurke in lange, dünne Streifen schneiden und mit den Reisnudeln darin wenden.
    - Die Sonnenblumenkerne dunkelgolden rösten und grob zerstoßen. Mit den ganzen Blättern von Koriander und Minze untermischen.
- id: eiersalat-mit-spargel-und-kerbel
  title: Eiersalat mit Spargel und Kerbel
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 400 g Frühkartoffeln
    - 4 Eier
    - 400 g weißer Spargel
    - 120 g Joghurt
    - 1 EL Rapsöl
    - 1 TL Senf
    - 1 EL Zitronensaft
    - 2 Prisen Salz
    - 1 Prise Pfeffer
    - 1 Bund Kerbel
  steps:
    - Die Kartoffeln mit Schale 20 Minuten garen. Die Eier 9 Minuten kochen, kalt abschrecken und pellen.
    - Den Spargel sorgfältig schälen, in 3 cm lange Stücke schneiden und in wenig Wasser 7 Minuten bissfest dünsten. Auf einem Tuch abkühlen lassen.
    - Joghurt, Rapsöl, Senf, Zitronensaft, Salz und Pfeffer mit einem der gekochten Dotter glatt rühren. Den Kerbel hacken und dazugeben.
    - Die Eier grob würfeln, mit dem Spargel vorsichtig unterziehen und zu den warmen Kartoffeln essen.
- id: kohlrabi-carpaccio-mit-hirsetalern
  title: Kohlrabi-Carpaccio mit Hirsetalern
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 120 g Hirse
    - 1 Karotte
    - 1 Schalotte
    - 330 ml Wasser
    - 1/3 TL Salz
    - 2 EL Kartoffelstärke
    - 1 Prise Muskat
    - 400 g Kohlrabi
    - 2 EL Zitronensaft
    - 4 EL Rapsöl
    - 1/2 Bund Schnittlauch
    - 15 g Sonnenblumenkerne
  steps:
    - Die Hirse heiß waschen, die Karotte fein raspeln und die Schalotte würfeln. Mit dem Wasser und zwei Dritteln vom Salz zugedeckt 15 Minuten zu einem festen Brei kochen und 10 Minuten abkühlen lassen.
    - Den Kohlrabi schälen, durchscheinend dünn hobeln und auf Tellern auffächern. Mit Zitronensaft, 2 EL Rapsöl und dem übrigen Salz marinieren.
    - Stärke und Muskat unter die Hirse kneten und mit nassen Händen acht Taler pressen.
    - Im restlichen Öl je Seite 4 bis 5 Minuten braten und erst wenden, wenn die Unterseite fest und golden ist.
    - Die Taler auf den Kohlrabi setzen und mit Schnittlauch und Sonnenblumenkernen bestreuen.
- id: haehnchen-avocado-salat-mit-grapefruit
  title: Hähnchen-Avocado-Salat mit Grapefruit
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [american, salad]
  ingredients:
    - 300 g Hähnchenbrustfilet
    - 1/3 TL Salz
    - 1/2 TL gemahlener Koriander
    - 3 EL Olivenöl
    - 1 Grapefruit
    - 1 TL Ahornsirup
    - 1 Prise Pfeffer
    - 1 Römersalat
    - 2 Frühlingszwiebeln
    - 1 Avocado
  steps:
    - Das Hähnchen mit der Hälfte des Salzes und dem Koriander einreiben. In 1 EL Olivenöl bei mittlerer Hitze je Seite 6 bis 7 Minuten braten, bis es im Kern weiß ist, und 5 Minuten ruhen lassen.
    - Die Grapefruit bis aufs Fruchtfleisch schälen und die Filets herausschneiden. Den Rest ausdrücken und 4 EL Saft mit Ahornsirup, Pfeffer und dem übrigen Öl und Salz verquirlen.
    - Den Römersalat in Streifen und die Frühlingszwiebeln in Ringe schneiden und damit anmachen.
    - Avocado und Hähnchen in Scheiben schneiden und im Wechsel mit der Grapefruit darauflegen.
- id: tempeh-bowl-mit-ingwermoehren
  title: Tempeh-Bowl mit Ingwermöhren
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, salad]
  ingredients:
    - 110 g Jasminreis
    - 300 g Möhren
    - 20 g Ingwer
    - 2 EL Rapsöl
    - 5 EL Wasser
    - 200 g Tempeh
    - 1 EL Tamari
    - 1 EL Ahornsirup
    - 2 EL Limettensaft
    - 60 g Babyspinat
    - 2 TL Sesam
  steps:
    - Den Reis nach Packungsangabe kochen. Die Möhren in schräge Scheiben und den Ingwer in feine Fäden schneiden.
    - Beides in 1 TL Rapsöl anschwitzen, 3 EL Wasser zugeben und zugedeckt 6 Minuten dünsten.
    - Den Tempeh in dünne Dreiecke schneiden und im übrigen Öl je Seite 4 Minuten braun braten.
    - Tamari, Ahornsirup, 1 EL Limettensaft und das restliche Wasser dazugießen und 1 Minute einkochen, bis die Stücke glänzen.
    - Reis, Spinat, Möhren und Tempeh in Schalen anrichten und mit dem übrigen Limettensaft und dem Sesam abschließen.
- id: loewenzahnsalat-mit-pochiertem-ei
  title: Löwenzahnsalat mit pochiertem Ei
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [french, salad]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 3 EL Rapsöl
    - 150 g Löwenzahn
    - 1 Schalotte
    - 4 EL Weißweinessig
    - 1 TL Senf
    - 1 TL Honig
    - 2 Prisen Salz
    - 4 Eier (weich serviert)
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln schälen, 1 cm klein würfeln und in 1 EL Rapsöl 18 Minuten rundum knusprig braten.
    - Den jungen Löwenzahn 10 Minuten in lauwarmes Wasser legen, das mildert die Bitterkeit. Trocken schleudern und zerzupfen.
    - Die Schalotte fein würfeln und mit 1 EL Essig, Senf, Honig, Salz und dem übrigen Öl verrühren.
    - Einen Topf Wasser mit dem restlichen Essig zum Sieden bringen. Die sehr frischen Eier einzeln aus einer Tasse hineingleiten und 4 Minuten ziehen lassen, bis das Weiße fest ist.
    - Löwenzahn und heiße Kartoffeln mit der Schalottenmischung vermengen, die abgetropften Eier daraufsetzen und mit Pfeffer bestreuen.
- id: antipasti-salat-mit-polentacroutons
  title: Antipasti-Salat mit Polentacroûtons
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [italian, salad]
  ingredients:
    - 380 ml Wasser
    - 1/3 TL Salz
    - 120 g Maisgrieß
    - 200 g Auberginen
    - 130 g Zucchini
    - 1 rote Paprika
    - 3 EL Olivenöl
    - 1 TL getrockneter Oregano
    - 1 EL Knoblauchöl
    - 2 EL Zitronensaft
    - 50 g Rucola
    - 20 g schwarze Oliven
  steps:
    - Das Wasser mit der Hälfte des Salzes aufkochen und den Maisgrieß darin 6 Minuten zu einem steifen Brei rühren. Auf einem Brett 1,5 cm dick verstreichen und 30 Minuten kalt werden lassen.
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Auberginen, Zucchini und Paprika in Stücke schneiden und mit 2 EL Olivenöl und dem Oregano 25 Minuten rösten.
    - Das Gemüse noch heiß mit Knoblauchöl, Zitronensaft und dem übrigen Salz mischen.
    - Die Maisplatte würfeln und in einer beschichteten Pfanne im restlichen Olivenöl 10 Minuten knusprig braten.
    - Rucola und Oliven unter das lauwarme Gemüse heben und die Würfel darüberstreuen.
- id: appenzeller-kaesesalat
  title: Appenzeller Käsesalat
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 400 g Drillinge
    - 130 g Appenzeller
    - 1 Apfel
    - 8 Radieschen
    - 1/2 Zwiebel
    - 2 EL Apfelessig
    - 1 TL Senf
    - 1 EL Rapsöl
    - 2 EL Wasser
    - 1 Prise Pfeffer
    - 80 g Kopfsalat
    - 1/2 Bund Schnittlauch
  steps:
    - Die Drillinge in der Schale 20 Minuten kochen.
    - Den Appenzeller entrinden und wie den Apfel in schmale Streifen schneiden. Radieschen und Zwiebel fein hobeln.
    - Essig, Senf, Rapsöl, Wasser und Pfeffer verschlagen, alles Geschnittene darin wenden und 15 Minuten bei Zimmertemperatur ziehen lassen.
    - Auf den Blättern vom Kopfsalat anrichten, mit Schnittlauch bestreuen und die heißen Drillinge dazu reichen.
- id: gegrillter-roemersalat-mit-weisser-bohnencreme
  title: Gegrillter Römersalat mit weißer Bohnencreme
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [mediterranean, salad]
  ingredients:
    - 360 g gekochte weiße Bohnen
    - 1 Knoblauchzehe
    - 1 Bio-Zitrone
    - 4 EL Olivenöl
    - 4 EL Wasser
    - 30 g Sonnenblumenkerne
    - 400 g Römersalat
    - 200 g Kirschtomaten
    - 1 Prise Salz
    - 1 Prise Chiliflocken
  steps:
    - Die Bohnen abspülen. Die Schale der Zitrone abreiben und beiseitestellen, 2 EL Saft mit Bohnen, Knoblauch, 2 EL Olivenöl und dem Wasser glatt pürieren.
    - Die Sonnenblumenkerne in der Grillpfanne anrösten und herausnehmen.
    - Den Römersalat längs durch den Strunk teilen, gut abtrocknen und mit 1 EL Öl bestreichen. Auf der Schnittfläche 2 Minuten scharf grillen, sodass er innen knackig bleibt. Die Kirschtomaten daneben aufplatzen lassen.
    - Die Bohnen auf Teller streichen und das Gegrillte darauflegen. Mit Salz, Chiliflocken, Zitronenschale, Kernen und dem letzten Öl vollenden.
- id: roestmaissalat-mit-limettencreme
  title: Röstmaissalat mit Limettencreme
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [latinAmerican, salad]
  ingredients:
    - 4 Maiskolben
    - 1 EL Rapsöl
    - 100 g saure Sahne
    - 1 Bio-Limette
    - 1/2 TL geräuchertes Paprikapulver
    - 2 Prisen Salz
    - 1 rote Paprika
    - 1 Avocado
    - 3 Frühlingszwiebeln
    - 1/2 grüne Chilischote
    - 40 g Feta
    - 1/2 Bund Koriander
  steps:
    - Die Maiskolben aufrecht in eine Schüssel stellen und die Körner herunterschneiden. Im Rapsöl bei starker Hitze 8 Minuten rösten und nur selten rühren, damit sie dunkle Stellen bekommen.
    - Die saure Sahne mit der abgeriebenen Schale und dem Saft der Limette, Paprikapulver und Salz verrühren.
    - Paprika und Avocado würfeln, Frühlingszwiebeln und Chilischote in feine Ringe schneiden.
    - Alles mit dem lauwarmen Mais und der Creme mischen. Den Feta darüberkrümeln und den Koriander daraufzupfen.
- id: curry-reissalat-mit-banane
  title: Curry-Reissalat mit Banane
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 120 g Langkornreis
    - 100 g Erbsen
    - 30 g Cashewkerne
    - 1 EL Rapsöl
    - 2 TL Currypulver
    - 150 g Sojajoghurt
    - 2 EL Zitronensaft
    - 1/3 TL Salz
    - 1 rote Paprika
    - 2 Frühlingszwiebeln
    - 1 Banane
  steps:
    - Den Reis in reichlich Wasser etwa 15 Minuten körnig kochen, zuletzt 3 Minuten zusammen mit den Erbsen. Kalt abspülen und gut abtropfen lassen.
    - Die Cashewkerne im Rapsöl goldgelb braten und herausnehmen. Das Currypulver 30 Sekunden im warmen Öl anschwitzen und mit Sojajoghurt, 1 EL Zitronensaft und Salz verrühren.
    - Paprika und Frühlingszwiebeln klein schneiden, mit dem Reis untermischen und 10 Minuten ziehen lassen.
    - Die Banane in Scheiben schneiden, im übrigen Zitronensaft wenden und mit den Cashewkernen unterheben.
