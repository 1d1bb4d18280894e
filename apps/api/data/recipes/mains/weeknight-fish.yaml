- id: brathering-mit-pellkartoffeln-und-apfel-zwiebel-salat
  title: Brathering mit Pellkartoffeln und Apfel-Zwiebel-Salat
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g kleine Kartoffeln
    - 1/2 TL Kümmel
    - 1 rote Zwiebel
    - 1 Apfel
    - 1/2 Salatgurke
    - 1 EL Zitronensaft
    - 1 TL Rapsöl
    - 3 Zweige Dill
    - 240 g Brathering
  steps:
    - Die Kartoffeln mit dem Kümmel in der Schale 20 Minuten kochen. Den Brathering schon jetzt aus dem Kühlschrank nehmen, denn zimmerwarm schmeckt er am besten.
    - Die Zwiebel in feine Ringe hobeln und in einem Sieb heiß überbrühen. Apfel und Gurke in dünne Scheibchen schneiden.
    - Alles mit Zitronensaft, Öl und gehacktem Dill mischen.
    - Die Kartoffeln pellen und mit dem abgetropften Hering und dem Salat anrichten.
- id: rollmopsteller-mit-ei-und-schwarzbrot
  title: Rollmopsteller mit Ei und Schwarzbrot
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 2 Eier
    - 200 g gekochte Rote Bete
    - 60 g saure Sahne
    - 10 g frischer Meerrettich
    - 140 g Rollmops
    - 3 Scheiben Schwarzbrot
    - 10 g Butter
    - 2 EL Kresse
  steps:
    - Die Eier 8 Minuten kochen, abschrecken, pellen und halbieren.
    - Die Rote Bete in Scheiben schneiden und auf 2 Tellern auffächern. Den Meerrettich in die saure Sahne reiben und daraufklecksen.
    - Die Rollmöpse abtropfen lassen und mit den Eiern danebensetzen. Das Brot dünn mit Butter bestreichen, in Dreiecke schneiden und in die Kresse drücken.
- id: matjestatar-auf-kartoffeltalern
  title: Matjestatar auf Kartoffeltalern
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g festkochende Kartoffeln
    - 1 EL Rapsöl
    - 140 g Matjesfilet
    - 100 g Salatgurke
    - 4 Radieschen
    - 1 Schalotte
    - 1 EL Zitronensaft
    - 2 Prisen Pfeffer
    - 1/2 Bund Schnittlauch
    - 50 g saure Sahne
  steps:
    - Die Kartoffeln abbürsten, in 1 cm dicke Scheiben schneiden und 7 Minuten vorkochen. Abgießen und trocken tupfen.
    - Die Scheiben in einer großen Pfanne im Öl pro Seite 5 Minuten goldbraun braten.
    - Den Matjes kalt abspülen und ebenso wie Gurke, Radieschen und Schalotte sehr fein würfeln. Mit Zitronensaft, Pfeffer und dem geschnittenen Schnittlauch mischen.
    - Auf jeden heißen Taler einen Tupfen saure Sahne und einen Löffel der Fischmischung setzen und gleich essen.
- id: kieler-sprotten-mit-schnittlauchbrot
  title: Kieler Sprotten mit Schnittlauchbrot
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 3 Tomaten
    - 1 Frühlingszwiebel
    - 1 TL Apfelessig
    - 2 Prisen Pfeffer
    - 1 Bund Schnittlauch
    - 4 Scheiben Vollkornbrot
    - 80 g Magerquark
    - 150 g Kieler Sprotten
    - 1/2 Zitrone
  steps:
    - Die Tomaten achteln und mit der fein geschnittenen Frühlingszwiebel, Essig und Pfeffer mischen.
    - Den Schnittlauch in Röllchen schneiden und auf einem Teller ausbreiten. Die Brote mit dem Quark bestreichen und mit dieser Seite hineindrücken.
    - Von den Sprotten Kopf und Schwanz abknipsen, bei größeren Fischen auch die Mittelgräte herausziehen. Mit der Zitrone beträufeln und mit Broten und Tomaten auf Brettchen legen.
- id: dorsch-in-petersiliensauce
  title: Dorsch in Petersiliensauce
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 500 g Kartoffeln
    - 2 Karotten
    - 20 g Butter
    - 20 g Weizenmehl
    - 200 ml Milch
    - 120 ml Wasser
    - 2 Prisen Salz
    - 320 g Dorschfilet
    - 1 Bund Petersilie
    - 2 TL Zitronensaft
    - 1 Prise Muskat
  steps:
    - Kartoffeln und Karotten schälen, in grobe Stücke schneiden und zusammen 18 Minuten kochen.
    - Die Butter in einem weiten Topf schmelzen und das Mehl darin hell anschwitzen. Milch und Wasser einrühren und mit dem Salz 5 Minuten köcheln lassen.
    - Den Dorsch in 4 Stücke teilen, in die Sauce legen und zugedeckt bei kleinster Hitze 7 Minuten ziehen lassen, bis er sich blättrig teilt.
    - Den Fisch auf die Teller heben. Die fein gehackte Petersilie, Zitronensaft und Muskat in die Sauce rühren und sie über Fisch und Gemüse gießen.
- id: seelachs-in-eihuelle-mit-gurkensalat
  title: Seelachs in Eihülle mit Gurkensalat
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Kartoffeln
    - 1 Salatgurke
    - 80 g Naturjoghurt
    - 1 EL Zitronensaft
    - 4 Zweige Dill
    - 2 Prisen Salz
    - 300 g Seelachsfilet
    - 2 EL Weizenmehl
    - 1 Ei
    - 2 Prisen Pfeffer
    - 2 EL Rapsöl
  steps:
    - Die Kartoffeln schälen, vierteln und 20 Minuten kochen.
    - Die Gurke hobeln, leicht ausdrücken und mit Joghurt, Zitronensaft, gehacktem Dill und 1 Prise Salz anmachen.
    - Den Seelachs trocken tupfen, in 4 Stücke schneiden und mit Pfeffer und dem übrigen Salz würzen. Im Mehl wenden und durch das verquirlte Ei ziehen.
    - Im Öl bei mittlerer Hitze pro Seite 3 bis 4 Minuten braten, die Hülle soll nur goldgelb werden. Mit Kartoffeln und Salat servieren.
- id: fischgulasch-mit-paprika
  title: Fischgulasch mit Paprika
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 130 g Langkornreis
    - 2 Zwiebeln
    - 2 rote Paprika
    - 2 EL Rapsöl
    - 1 EL Tomatenmark
    - 1 EL Paprikapulver
    - 250 ml Wasser
    - 1/4 TL Salz
    - 300 g Rotbarschfilet
    - 1 EL Zitronensaft
    - 40 g saure Sahne
  steps:
    - Den Reis 18 Minuten kochen. Zwiebeln und Paprika würfeln und im Öl 5 Minuten andünsten.
    - Tomatenmark und Paprikapulver unterrühren, Wasser und Salz zugeben und 10 Minuten offen köcheln lassen.
    - Den Rotbarsch in 3 cm große Würfel schneiden, mit dem Zitronensaft beträufeln und auf das Gemüse legen. Zugedeckt 5 Minuten gar ziehen lassen und nicht mehr rühren, sonst zerfällt er.
    - Mit einem Klecks saurer Sahne zum Reis geben.
- id: forellenfilet-mit-krensauce-und-lauchkartoffeln
  title: Forellenfilet mit Krensauce und Lauchkartoffeln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 250 g Lauch
    - 150 ml Milch
    - 1 TL Kartoffelstärke
    - 40 g Schmand
    - 20 g frischer Meerrettich
    - 1/4 TL Salz
    - 300 g frisches Forellenfilet
    - 1 EL Rapsöl
    - 1 TL Zitronensaft
  steps:
    - Die Kartoffeln schälen, in Scheiben schneiden und 12 Minuten kochen. Den Lauch in Ringen die letzten 4 Minuten mitgaren, dann abgießen.
    - Die Stärke mit der kalten Milch verrühren und aufkochen. Vom Herd nehmen und Schmand, den fein geriebenen Meerrettich und die Hälfte des Salzes einrühren.
    - Die Forellenfilets mit dem übrigen Salz würzen und im Öl 4 Minuten auf der Haut braten. Wenden, mit Zitronensaft beträufeln und 1 Minute nachziehen lassen.
    - Die Sauce über die Lauchkartoffeln gießen und den Fisch mit der Haut nach oben darauflegen.
- id: lauwarmer-kartoffelsalat-mit-raeucherforelle
  title: Lauwarmer Kartoffelsalat mit Räucherforelle
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 550 g festkochende Kartoffeln
    - 1 Schalotte
    - 2 EL Rapsöl
    - 100 ml Wasser
    - 2 EL Apfelessig
    - 1 TL Senf
    - 2 Prisen Pfeffer
    - 8 Radieschen
    - 50 g Feldsalat
    - 150 g Räucherforelle
  steps:
    - Die Kartoffeln schälen, in 5 mm dicke Scheiben schneiden und in 10 Minuten knapp weich kochen.
    - Die Schalotte würfeln und im Öl glasig dünsten. Wasser, Essig, Senf und Pfeffer zugeben und einmal aufkochen.
    - Den heißen Sud über die abgegossenen Kartoffeln gießen und 8 Minuten einziehen lassen.
    - Die gehobelten Radieschen und den Feldsalat unterheben und die Forelle in großen Stücken darüberzupfen.
- id: zucchiniroesti-mit-raeucherlachs
  title: Zucchinirösti mit Räucherlachs
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 200 g Zucchini
    - 1 Ei
    - 1 EL Kartoffelstärke
    - 1 Prise Muskat
    - 3 EL Rapsöl
    - 120 g Naturjoghurt
    - 4 Zweige Dill
    - 1/2 TL Zitronenschale
    - 100 g Räucherlachs
  steps:
    - Die Kartoffeln schälen, mit der Zucchini grob raspeln und in einem Küchentuch so trocken wie möglich pressen. Mit Ei, Stärke und Muskat vermengen.
    - Das Öl auf 2 Pfannen verteilen, 6 Häufchen hineinsetzen und flach drücken. Bei mittlerer Hitze pro Seite 6 Minuten knusprig braten.
    - Den Joghurt mit gehacktem Dill und Zitronenschale verrühren.
    - Die Rösti kurz auf Küchenpapier legen und mit dem Räucherlachs und dem Dilljoghurt belegen.
- id: kutterpfanne-mit-nordseekrabben
  title: Kutterpfanne mit Nordseekrabben
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 550 g festkochende Kartoffeln
    - 2 EL Rapsöl
    - 200 g Champignons
    - 3 Frühlingszwiebeln
    - 150 g Nordseekrabben
    - 2 Prisen Pfeffer
    - 80 g saure Sahne
    - 1 TL Zitronensaft
    - 4 Zweige Dill
  steps:
    - Die Kartoffeln schälen und in 3 mm dünne Scheiben hobeln. Im Öl zugedeckt 10 Minuten braten und zwischendurch einmal wenden.
    - Champignons und Frühlingszwiebeln in Scheiben schneiden, zugeben und offen 9 Minuten weiterbraten, bis die Kartoffeln gar und gebräunt sind.
    - Die Krabben darüberstreuen und nur 1 Minute warm werden lassen, sonst werden sie zäh. Mit Pfeffer würzen.
    - Die saure Sahne mit Zitronensaft und gehacktem Dill verrühren und dazu reichen.
- id: fischstaebchen-burger-mit-spitzkohlsalat
  title: Fischstäbchen-Burger mit Spitzkohlsalat
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german, sandwich]
  ingredients:
    - 250 g Spitzkohl
    - 1 Karotte
    - 1 EL Zitronensaft
    - 100 g Naturjoghurt
    - 1 TL Senf
    - 1 TL Honig
    - 6 Fischstäbchen
    - 1 EL Rapsöl
    - 2 Vollkornbrötchen
    - 60 g Salatgurke
  steps:
    - Den Spitzkohl fein hobeln, die Karotte raspeln und beides mit dem Zitronensaft weich kneten. Joghurt, Senf und Honig untermischen.
    - Die gefrorenen Fischstäbchen im Öl bei mittlerer Hitze 8 Minuten rundum knusprig braten.
    - Die Brötchen aufschneiden und die Schnittflächen kurz anrösten.
    - Mit der in Scheiben geschnittenen Gurke, je 3 Fischstäbchen und einem Löffel Salat füllen. Den restlichen Salat dazu servieren.
- id: zanderknusperli-mit-blattsalat
  title: Zanderknusperli mit Blattsalat
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 90 g Weizenmehl
    - 120 ml Bier
    - 1/4 TL Salz
    - 120 g Magerquark
    - 2 EL Zitronensaft
    - 1/2 Bund Schnittlauch
    - 200 g Kopfsalat
    - 150 g Kirschtomaten
    - 5 EL Rapsöl
    - 280 g Zanderfilet
  steps:
    - Das Mehl bis auf 1 EL mit dem kalten Bier und dem Salz zu einem dickflüssigen Teig rühren.
    - Den Quark mit 1 EL Zitronensaft und dem geschnittenen Schnittlauch mischen. Kopfsalat und halbierte Tomaten mit dem übrigen Saft und 1 EL Öl anmachen.
    - Den Zander in zweifingerbreite Streifen schneiden und mit dem restlichen Mehl bestäuben. Das übrige Öl in einer kleinen Pfanne erhitzen.
    - Die Streifen durch den Teig ziehen und in 2 Durchgängen pro Seite 3 Minuten goldbraun backen. Abtropfen lassen und sofort mit Dip und Salat essen.
- id: saibling-mit-kuerbiskernbroeseln-und-vogerlsalat
  title: Saibling mit Kürbiskernbröseln und Vogerlsalat
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g kleine Kartoffeln
    - 25 g Kürbiskerne
    - 2 EL Semmelbrösel
    - 1 EL Rapsöl
    - 280 g Saiblingsfilet
    - 1/4 TL Salz
    - 100 g Feldsalat
    - 1 EL Kürbiskernöl
    - 1 EL Apfelessig
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Kartoffeln halbieren und 16 Minuten kochen.
    - Die Kürbiskerne fein hacken und mit Semmelbröseln und Rapsöl vermischen.
    - Den Saibling mit der Haut nach unten auf Backpapier legen, mit der Hälfte des Salzes würzen und die Brösel andrücken. Im oberen Drittel 9 Minuten backen.
    - Die warmen Kartoffeln mit Kernöl, Essig und dem übrigen Salz marinieren, den Feldsalat unterheben und zum Fisch reichen.
- id: lachswuerfel-in-kohlrabirahm
  title: Lachswürfel in Kohlrabirahm
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Kohlrabi
    - 350 g festkochende Kartoffeln
    - 1 Schalotte
    - 1 TL Rapsöl
    - 250 ml Wasser
    - 1/4 TL Salz
    - 80 ml Kochsahne
    - 250 g Lachsfilet
    - 2 TL Zitronensaft
    - 2 EL Kresse
  steps:
    - Kohlrabi und Kartoffeln schälen und in 1 cm dicke Stifte schneiden. Die Schalotte würfeln und im Öl glasig dünsten.
    - Das Gemüse mit Wasser und Salz zugeben und zugedeckt 11 Minuten garen. Eine Kelle davon mit der Sahne pürieren und wieder einrühren.
    - Den Lachs ohne Haut würfeln, in die Sauce setzen und bei kleiner Hitze zugedeckt 5 Minuten ziehen lassen.
    - Mit Zitronensaft beträufeln und mit Kresse bestreut in tiefen Tellern servieren.
- id: thunfisch-hafer-taler-mit-paprikaquark
  title: Thunfisch-Hafer-Taler mit Paprikaquark
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 180 g Thunfisch im eigenen Saft
    - 1 Karotte
    - 2 Frühlingszwiebeln
    - 80 g zarte Haferflocken
    - 2 Eier
    - 200 g Magerquark
    - 2 Prisen Pfeffer
    - 2 rote Paprika
    - 1 TL Paprikapulver
    - 3 EL Wasser
    - 2 EL Rapsöl
  steps:
    - Den Thunfisch abtropfen lassen und zerdrücken. Die Karotte fein reiben, die Frühlingszwiebeln hacken und beides dazugeben. Haferflocken, Eier, 1 EL Quark und Pfeffer untermischen. Die Masse 10 Minuten quellen lassen.
    - Eine halbe Paprika winzig würfeln und mit dem übrigen Quark, Paprikapulver und Wasser cremig rühren. Die restlichen Schoten in Streifen schneiden.
    - Aus der Masse 8 Taler formen und im Öl bei mittlerer Hitze pro Seite 4 Minuten braten, bis sie fest und braun sind.
    - Mit dem Quark und den Paprikastreifen anrichten.
- id: ostsee-fischsoljanka
  title: Ostsee-Fischsoljanka
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 2 Zwiebeln
    - 1 gelbe Paprika
    - 350 g Kartoffeln
    - 2 EL Rapsöl
    - 2 EL Tomatenmark
    - 650 ml Wasser
    - 1 Lorbeerblatt
    - 100 g Gewürzgurken
    - 2 TL Kapern
    - 300 g Seelachsfilet
    - 1/2 Zitrone
    - 2 EL saure Sahne
    - 3 Zweige Dill
  steps:
    - Zwiebeln und Paprika in Streifen schneiden, die Kartoffeln schälen und klein würfeln. Zusammen im Öl 3 Minuten anschwitzen und das Tomatenmark kurz mitrösten.
    - Wasser und Lorbeerblatt zugeben und 12 Minuten köcheln lassen.
    - Die Gewürzgurken in Streifen und den Seelachs in Würfel schneiden. Mit den Kapern in die Suppe geben und 5 Minuten sanft gar ziehen lassen.
    - Das Lorbeerblatt entfernen und mit dem Saft der Zitrone kräftig säuerlich abschmecken. Mit saurer Sahne und Dill auftragen.
- id: warme-gurkensuppe-mit-stremellachs
  title: Warme Gurkensuppe mit Stremellachs
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, soup]
  ingredients:
    - 600 g Salatgurke
    - 350 g mehligkochende Kartoffeln
    - 1 Zwiebel
    - 1 EL Rapsöl
    - 400 ml Wasser
    - 1 Prise Salz
    - 50 g Schmand
    - 1/2 Bund Dill
    - 2 TL Zitronensaft
    - 125 g Stremellachs
  steps:
    - Die Gurken schälen, entkernen und würfeln, eine Handvoll davon zurückbehalten. Kartoffeln und Zwiebel schälen und klein schneiden.
    - Die Zwiebel im Öl glasig dünsten. Gurken, Kartoffeln, Wasser und Salz zugeben und zugedeckt 14 Minuten kochen.
    - Mit Schmand und der Hälfte des Dills schaumig pürieren und mit Zitronensaft abschmecken.
    - Den Stremellachs von der Haut lösen, mit den rohen Gurkenwürfeln in Teller verteilen und die Suppe angießen. Den übrigen Dill darüberzupfen.
- id: ueberbackener-thunfischtoast
  title: Überbackener Thunfischtoast
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [american, sandwich]
  ingredients:
    - 4 Scheiben Vollkorntoast
    - 150 g Thunfisch im eigenen Saft
    - 1 Stange Staudensellerie
    - 1/2 rote Zwiebel
    - 60 g Naturjoghurt
    - 1 EL Mayonnaise
    - 2 Prisen Pfeffer
    - 3 Tomaten
    - 50 g Emmentaler
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen und den Toast hell vorrösten.
    - Den Thunfisch gut ausdrücken. Sellerie und Zwiebel fein würfeln und mit dem Fisch, Joghurt, Mayonnaise und Pfeffer verrühren.
    - Die Masse auf die Scheiben streichen. Die Tomaten in Scheiben schneiden, je 2 darauflegen und den Emmentaler darüberreiben.
    - Etwa 7 Minuten überbacken, bis die Oberfläche goldgelb ist, und mit den übrigen Tomaten essen.
- id: steinbeisser-auf-apfel-wirsing
  title: Steinbeißer auf Apfel-Wirsing
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 400 g kleine Kartoffeln
    - 400 g Wirsing
    - 1 Zwiebel
    - 1 Apfel
    - 2 EL Rapsöl
    - 120 ml Apfelsaft
    - 1/4 TL Salz
    - 300 g Steinbeißerfilet
    - 30 g Schmand
    - 1 Prise Muskat
  steps:
    - Die Kartoffeln in der Schale 20 Minuten kochen. Den Wirsing in Rauten schneiden, Zwiebel und Apfel würfeln.
    - Zwiebel und Wirsing in 1 EL Öl 3 Minuten anbraten. Apfel, Apfelsaft und die Hälfte des Salzes zugeben und zugedeckt 9 Minuten dünsten.
    - Den Steinbeißer trocken tupfen, mit dem übrigen Salz würzen und im restlichen Öl pro Seite 3 bis 4 Minuten braten, bis er innen nicht mehr glasig ist.
    - Schmand und Muskat unter den Kohl ziehen und den Fisch mit den Kartoffeln darauf anrichten.
- id: heringsfilets-in-hausgemachter-tomatensauce
  title: Heringsfilets in hausgemachter Tomatensauce
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 1 Zwiebel
    - 1 Karotte
    - 1 TL Rapsöl
    - 300 g passierte Tomaten
    - 1 EL Apfelessig
    - 1 TL Zucker
    - 1 Lorbeerblatt
    - 1 Prise Piment
    - 1 Prise Salz
    - 300 g frische Heringsfilets
    - 3 Scheiben Roggenmischbrot
  steps:
    - Die Zwiebel hacken, die Karotte fein raspeln und beides in einer Pfanne im Öl 3 Minuten dünsten.
    - Tomaten, Essig, Zucker, Lorbeerblatt, Piment und Salz zugeben und 7 Minuten köcheln lassen.
    - Die Heringsfilets abspülen, mit der Haut nach außen aufrollen und dicht nebeneinander in die Sauce setzen. Zugedeckt 8 Minuten bei kleiner Hitze durchgaren.
    - Das Lorbeerblatt herausnehmen und den Fisch warm oder abgekühlt mit dem Brot essen.
- id: garnelencocktail-mit-chicoree-und-toast
  title: Garnelencocktail mit Chicorée und Toast
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 220 g Garnelen
    - 1 TL Rapsöl
    - 120 g Naturjoghurt
    - 1 EL Mayonnaise
    - 1 EL Tomatenmark
    - 1 Prise Cayennepfeffer
    - 1 Orange
    - 2 Chicorée
    - 1/2 Avocado
    - 4 Scheiben Vollkorntoast
  steps:
    - Die geschälten Garnelen im Öl 4 Minuten braten, bis sie rosa und fest sind, und auf einem Teller abkühlen lassen.
    - Die Orange filetieren und den Saft auffangen. Joghurt, Mayonnaise, Tomatenmark und Cayennepfeffer mit 2 EL davon glatt rühren.
    - Mit den äußeren Blättern vom Chicorée 2 Schalen auslegen. Den Rest in Streifen schneiden und mit der gewürfelten Avocado, Orangenfilets, Garnelen und Sauce mischen.
    - In die Schalen füllen und mit dem frisch gerösteten Toast servieren.
- id: welsgeschnetzeltes-mit-pilzen-und-bandnudeln
  title: Welsgeschnetzeltes mit Pilzen und Bandnudeln
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, pasta]
  ingredients:
    - 140 g Bandnudeln
    - 280 g Welsfilet
    - 1 EL Weizenmehl
    - 1/4 TL Salz
    - 2 EL Rapsöl
    - 250 g Austernpilze
    - 2 Schalotten
    - 150 ml Wasser
    - 60 g saure Sahne
    - 1 TL Zitronensaft
    - 4 Zweige Petersilie
  steps:
    - Die Nudeln in etwa 9 Minuten bissfest kochen. Die Austernpilze in Streifen reißen und die Schalotten würfeln.
    - Den Wels in daumendicke Streifen schneiden, mit dem Salz würzen und im Mehl wenden. In 1 EL Öl 4 Minuten braten und herausheben.
    - Pilze und Schalotten im übrigen Öl 6 Minuten bräunen, mit dem Wasser ablöschen und 2 Minuten einkochen.
    - Bei kleinster Hitze saure Sahne und Zitronensaft einrühren und den Fisch 2 Minuten darin erwärmen. Mit gehackter Petersilie auf die Nudeln geben.
- id: fischauflauf-mit-tomaten-und-gouda
  title: Fischauflauf mit Tomaten und Gouda
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, casserole]
  ingredients:
    - 320 g Seelachsfilet
    - 1 EL Olivenöl
    - 1 EL Zitronensaft
    - 1 Prise Salz
    - 4 Tomaten
    - 2 Frühlingszwiebeln
    - 50 g Schmand
    - 1 TL Maisstärke
    - 1 TL getrockneter Thymian
    - 40 g Gouda
    - 120 g Langkornreis
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Eine Form mit dem Öl ausstreichen, den Seelachs hineinlegen und mit Zitronensaft und Salz würzen.
    - Die Tomaten entkernen und würfeln, die Frühlingszwiebeln in Ringe schneiden. Mit Schmand, Stärke und Thymian mischen und auf dem Fisch verteilen.
    - Den Gouda darüberreiben und den Auflauf 20 Minuten backen, bis er am Rand brodelt und der Fisch sich leicht teilen lässt.
    - Währenddessen den Reis 18 Minuten kochen und dazu servieren.
- id: pfeffermakrele-mit-bohnen-birnen-salat
  title: Pfeffermakrele mit Bohnen-Birnen-Salat
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [german, salad]
  ingredients:
    - 400 g grüne Bohnen
    - 1 Schalotte
    - 2 EL Apfelessig
    - 1 TL Honig
    - 1 EL Rapsöl
    - 1/2 TL getrocknetes Bohnenkraut
    - 1 Birne
    - 150 g Pfeffermakrele
    - 2 Scheiben Roggenbrot
  steps:
    - Die Bohnen putzen, in Stücke brechen und 12 Minuten sprudelnd kochen.
    - Die Schalotte fein würfeln und mit Essig, Honig, Öl und Bohnenkraut verrühren. Die abgetropften Bohnen heiß dazugeben und 5 Minuten ziehen lassen.
    - Die Birne in dünne Spalten schneiden und unterheben.
    - Die Makrele häuten, in Stücken auf den Salat legen und das Brot dazu reichen.
- id: lachspfannkuchen-mit-kraeutercreme
  title: Lachspfannkuchen mit Kräutercreme
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 110 g Weizenmehl
    - 220 ml Milch
    - 2 Eier
    - 1 EL Rapsöl
    - 120 g Magerquark
    - 40 g saure Sahne
    - 1/2 Bund Schnittlauch
    - 1 TL Zitronensaft
    - 2 Prisen Pfeffer
    - 50 g Rucola
    - 100 g Graved Lachs
  steps:
    - Mehl, Milch und Eier zu einem glatten Teig schlagen und 5 Minuten ruhen lassen.
    - Den Quark mit saurer Sahne, geschnittenem Schnittlauch, Zitronensaft und Pfeffer verrühren.
    - In einer mit dem Öl ausgepinselten Pfanne nacheinander 4 dünne Pfannkuchen pro Seite knapp 2 Minuten backen.
    - Mit der Creme bestreichen, mit Rucola und Lachs belegen, aufrollen und schräg halbieren.
- id: zanderfilet-auf-kuerbisstampf
  title: Zanderfilet auf Kürbisstampf
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 450 g Hokkaidokürbis
    - 300 g mehligkochende Kartoffeln
    - 300 g Zanderfilet
    - 1/3 TL Salz
    - 2 EL Rapsöl
    - 10 g Butter
    - 8 Salbeiblätter
    - 60 ml Orangensaft
    - 1 Prise Muskat
  steps:
    - Den entkernten Kürbis und die geschälten Kartoffeln würfeln und zusammen 15 Minuten kochen.
    - Die Haut vom Zander mehrmals einritzen und die Filets mit der Hälfte des Salzes würzen. In 1 EL Öl 4 Minuten auf der Haut braten und anfangs andrücken, damit sie flach bleiben.
    - Butter und Salbei zugeben, den Fisch wenden und neben dem Herd 2 Minuten gar ziehen lassen.
    - Das Gemüse abgießen und mit Orangensaft, Muskat und dem übrigen Öl und Salz grob stampfen. Den Zander daraufsetzen und mit der Salbeibutter beträufeln.
- id: geduenstete-scholle-mit-spargelragout
  title: Gedünstete Scholle mit Spargelragout
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german]
  ingredients:
    - 130 g Langkornreis
    - 500 g weißer Spargel
    - 200 ml Wasser
    - 1/4 TL Salz
    - 1 Prise Zucker
    - 280 g Schollenfilet
    - 2 TL Maisstärke
    - 80 ml Kochsahne
    - 2 TL Zitronensaft
    - 1/2 Bund Kerbel
  steps:
    - Den Reis 18 Minuten kochen. Den Spargel sorgfältig schälen und in 3 cm lange Stücke schneiden.
    - Das Wasser mit Salz und Zucker in einer tiefen Pfanne aufkochen und den Spargel darin zugedeckt 6 Minuten garen.
    - Die Schollenfilets einmal zusammenklappen, auf den Spargel legen und unter dem Deckel 5 Minuten dünsten. Vorsichtig auf warme Teller heben.
    - Die Stärke in der Sahne auflösen, in den Sud rühren und 1 Minute kochen. Mit Zitronensaft und gehacktem Kerbel verfeinern und mit dem Reis zum Fisch geben.
- id: thunfischpizza-aus-quark-oel-teig
  title: Thunfischpizza aus Quark-Öl-Teig
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 160 g Weizenmehl
    - 1 TL Backpulver
    - 90 g Magerquark
    - 2 EL Olivenöl
    - 3 EL Milch
    - 150 g passierte Tomaten
    - 1 TL getrockneter Oregano
    - 130 g Thunfisch im eigenen Saft
    - 1 rote Zwiebel
    - 80 g Mozzarella
  steps:
    - Den Backofen samt Blech auf 230 °C Ober-/Unterhitze vorheizen. Mehl, Backpulver, Quark, Öl und Milch nur so lange kneten, bis ein glatter Teig entsteht.
    - Den Teig auf Backpapier 4 mm dünn ausrollen, mit den Tomaten bestreichen und mit Oregano bestreuen.
    - Den abgetropften Thunfisch, die in Ringe geschnittene Zwiebel und den zerzupften Mozzarella darauf verteilen.
    - Mit dem Papier auf das heiße Blech ziehen und auf der unteren Schiene 14 Minuten backen, bis der Rand gebräunt ist.
- id: lachs-brokkoli-frittata
  title: Lachs-Brokkoli-Frittata
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 300 g festkochende Kartoffeln
    - 250 g Brokkoli
    - 4 Eier
    - 4 EL Milch
    - 2 Prisen Salz
    - 2 Prisen Pfeffer
    - 1/2 TL Zitronenschale
    - 1 EL Olivenöl
    - 160 g Lachsfilet
  steps:
    - Die Kartoffeln schälen, 1 cm groß würfeln und 8 Minuten kochen. Den Brokkoli in kleinen Röschen nach 5 Minuten dazugeben und beides abgießen.
    - Die Eier mit Milch, Salz, Pfeffer und Zitronenschale verquirlen. Den Lachs ohne Haut würfeln.
    - Das Gemüse in einer beschichteten Pfanne im Öl 2 Minuten anbraten, den Fisch dazwischenstecken und die Eier darübergießen.
    - Zugedeckt bei kleiner Hitze 12 Minuten stocken lassen, bis auch die Mitte fest ist. In Viertel schneiden.
- id: couscoussalat-mit-oelsardinen
  title: Couscoussalat mit Ölsardinen
  servings: 2
  durationMinutes: 15
  mealSlots: [lunch, dinner]
  tags: [mediterranean, salad]
  ingredients:
    - 140 g Couscous
    - 180 ml Wasser
    - 1/2 TL Kreuzkümmel
    - 200 g Kirschtomaten
    - 1 gelbe Paprika
    - 2 Frühlingszwiebeln
    - 1 Bund Petersilie
    - 3 EL Zitronensaft
    - 1 EL Olivenöl
    - 160 g Ölsardinen
  steps:
    - Den Couscous mit dem Kreuzkümmel mischen, mit dem kochenden Wasser übergießen und abgedeckt 5 Minuten quellen lassen.
    - Die Tomaten vierteln, die Paprika würfeln, Frühlingszwiebeln und Petersilie fein schneiden.
    - Den Couscous auflockern und mit Gemüse, Petersilie, Zitronensaft und Öl vermengen.
    - Die Sardinen abtropfen lassen, längs teilen und auf den Salat legen.
- id: garnelen-zucchini-pfanne-mit-zitronenpolenta
  title: Garnelen-Zucchini-Pfanne mit Zitronenpolenta
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [italian]
  ingredients:
    - 550 ml Wasser
    - 2 Prisen Salz
    - 120 g Maisgrieß
    - 2 Zucchini
    - 3 EL Olivenöl
    - 220 g Garnelen
    - 2 Knoblauchzehen
    - 1 TL Zitronenschale
    - 1 EL Zitronensaft
    - 4 Zweige Basilikum
  steps:
    - Das Wasser mit 1 Prise Salz aufkochen, den Maisgrieß einrieseln lassen und bei kleinster Hitze 18 Minuten quellen lassen. Ab und zu rühren.
    - Die Zucchini in Halbmonde schneiden und in 2 EL Öl 5 Minuten kräftig braten.
    - Die geschälten Garnelen und den gehackten Knoblauch zugeben und 4 Minuten mitbraten, bis sie durchgehend rosa sind. Mit Zitronensaft und dem übrigen Salz würzen.
    - Zitronenschale und das restliche Öl in die Polenta rühren. Den Pfanneninhalt daraufgeben und mit Basilikum bestreuen.
- id: lachs-mit-honig-walnuss-kruste-und-ofenmoehren
  title: Lachs mit Honig-Walnuss-Kruste und Ofenmöhren
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: []
  ingredients:
    - 400 g Karotten
    - 1 EL Olivenöl
    - 1/4 TL Salz
    - 90 g Hirse
    - 25 g Walnüsse
    - 2 TL Honig
    - 3 Zweige Thymian
    - 250 g Lachsfilet
    - 1/2 Zitrone
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Karotten schräg in dünne Scheiben schneiden, mit dem Öl und der Hälfte des Salzes auf einem Blech mischen und 10 Minuten backen.
    - Die Hirse heiß abspülen, 12 Minuten kochen und abgießen. Die Walnüsse hacken und mit Honig und abgestreiftem Thymian verrühren.
    - Den Lachs mit dem übrigen Salz würzen, zwischen die Karotten setzen und die Nussmasse daraufstreichen. Weitere 13 Minuten backen, bis er sich mit der Gabel teilen lässt.
    - Die Karotten mit der Hirse mischen und die Zitrone über allem ausdrücken.
- id: kabeljau-auf-paprika-bohnen-ragout
  title: Kabeljau auf Paprika-Bohnen-Ragout
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 1 Zwiebel
    - 2 rote Paprika
    - 2 Knoblauchzehen
    - 3 EL Olivenöl
    - 1 TL geräuchertes Paprikapulver
    - 350 g gekochte weiße Bohnen
    - 150 ml Wasser
    - 300 g Kabeljaufilet
    - 1 Prise Salz
    - 1/2 Bund Petersilie
    - 1 TL Zitronenschale
  steps:
    - Zwiebel, Paprika und Knoblauch klein würfeln und in 2 EL Öl 7 Minuten weich dünsten.
    - Die Bohnen abspülen, mit Paprikapulver und Wasser zugeben und aufkochen. Einige Bohnen zerdrücken, damit der Sud cremig wird.
    - Den Kabeljau mit dem Salz würzen, auf das Ragout legen und zugedeckt bei kleiner Hitze 8 Minuten garen, bis er durchgehend weiß ist.
    - Die Petersilie hacken, mit der Zitronenschale und dem restlichen Öl mischen und über den Fisch löffeln.
- id: fisch-suesssauer-mit-ananas
  title: Fisch süßsauer mit Ananas
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 120 g Jasminreis
    - 300 g Rotbarschfilet
    - 1/4 TL Salz
    - 3 EL Maisstärke
    - 1 grüne Paprika
    - 1 Zwiebel
    - 200 g Ananas
    - 1 EL Tomatenmark
    - 2 EL Reisessig
    - 1 EL Zucker
    - 150 ml Wasser
    - 2 EL Rapsöl
  steps:
    - Den Reis 12 Minuten kochen. Paprika, Zwiebel und Ananas in mundgerechte Stücke schneiden. Tomatenmark, Essig, Zucker und Wasser mit 1 TL Stärke verrühren.
    - Den Rotbarsch würfeln, mit dem Salz würzen und in der übrigen Stärke wenden. Im Öl 5 Minuten rundum knusprig braten und herausheben.
    - Paprika und Zwiebel in derselben Pfanne 3 Minuten braten. Ananas und Sauce zugeben und 2 Minuten kochen, bis sie klar und dick wird.
    - Den Fisch nur kurz unterheben und sofort zum Reis servieren.
- id: garnelen-mango-salat-mit-avocado
  title: Garnelen-Mango-Salat mit Avocado
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [salad]
  ingredients:
    - 80 g Quinoa
    - 1 Mango
    - 1 Avocado
    - 150 g Römersalat
    - 1/2 rote Chilischote
    - 3 EL Limettensaft
    - 1 Prise Salz
    - 1 EL Olivenöl
    - 220 g Garnelen
    - 4 Zweige Koriander
  steps:
    - Die Quinoa abspülen, 15 Minuten kochen und in einem Sieb ausdampfen lassen.
    - Mango und Avocado schälen und würfeln, den Römersalat in Streifen schneiden. Ein Viertel der Mango mit Chilischote, Limettensaft und Salz pürieren.
    - Die geschälten Garnelen trocken tupfen und im Öl pro Seite 2 Minuten braten, bis sie nicht mehr glasig sind.
    - Salat, Quinoa und Fruchtwürfel mit der Mangosauce mischen und die heißen Garnelen mit dem Koriander daraufgeben.
- id: lachs-spinat-pfanne-mit-kichererbsen
  title: Lachs-Spinat-Pfanne mit Kichererbsen
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 250 g Lachsfilet
    - 1 Prise Salz
    - 1 EL Olivenöl
    - 240 g gekochte Kichererbsen
    - 2 Knoblauchzehen
    - 1/2 TL Kreuzkümmel
    - 200 g Babyspinat
    - 100 g Naturjoghurt
    - 1 EL Zitronensaft
    - 1 Prise Chiliflocken
  steps:
    - Den Lachs ohne Haut in große Würfel schneiden, mit dem Salz würzen und im Öl 4 Minuten rundum braten. Auf einen Teller legen.
    - Die Kichererbsen abspülen, trocken tupfen und im Bratfett 4 Minuten rösten. Den gehackten Knoblauch und den Kreuzkümmel kurz mitbraten.
    - Den Spinat unterheben, bis er zusammenfällt. Den Fisch darauflegen und zugedeckt 2 Minuten fertig garen.
    - Den Joghurt mit dem Zitronensaft verrühren, darüberträufeln und mit Chiliflocken bestreuen.
- id: gebratener-tintenfisch-auf-kartoffel-rucola-salat
  title: Gebratener Tintenfisch auf Kartoffel-Rucola-Salat
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean, salad]
  ingredients:
    - 500 g kleine Kartoffeln
    - 300 g Tintenfischtuben
    - 3 EL Olivenöl
    - 2 EL Zitronensaft
    - 2 Prisen Salz
    - 150 g Kirschtomaten
    - 60 g Rucola
    - 2 Knoblauchzehen
    - 1 Prise Chiliflocken
  steps:
    - Die Kartoffeln halbieren und 15 Minuten kochen. Die Tintenfischtuben aufschneiden, innen kreuzweise einritzen, in Stücke teilen und sehr gut abtrocknen.
    - Die abgegossenen Kartoffeln mit 2 EL Öl, Zitronensaft, Salz und den halbierten Tomaten mischen.
    - Das übrige Öl stark erhitzen und den Tintenfisch 2 Minuten braten, bis er weiß ist und sich einrollt. Gehackten Knoblauch und Chiliflocken 30 Sekunden mitschwenken.
    - Den Rucola unter die Kartoffeln heben und den Tintenfisch samt Bratsaft darüber verteilen.
- id: seelachs-im-kokos-linsen-topf
  title: Seelachs im Kokos-Linsen-Topf
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [soup]
  ingredients:
    - 1 Zwiebel
    - 15 g Ingwer
    - 1 EL Rapsöl
    - 1 TL Kurkuma
    - 120 g rote Linsen
    - 120 ml Kokosmilch
    - 450 ml Wasser
    - 2 Tomaten
    - 1/4 TL Salz
    - 260 g Seelachsfilet
    - 1 EL Limettensaft
    - 2 Frühlingszwiebeln
  steps:
    - Zwiebel und Ingwer fein hacken und mit der Kurkuma im Öl 3 Minuten anschwitzen.
    - Die gewaschenen Linsen, Kokosmilch und Wasser zugeben und 10 Minuten köcheln lassen. Die Tomaten würfeln und mit dem Salz einrühren.
    - Den Seelachs in große Stücke schneiden, in die Linsen drücken und zugedeckt bei kleiner Hitze 6 Minuten gar ziehen lassen.
    - Den Limettensaft darüberträufeln und mit den in Ringe geschnittenen Frühlingszwiebeln bestreuen.
- id: doradenfilet-mit-schmorfenchel-und-tomatenreis
  title: Doradenfilet mit Schmorfenchel und Tomatenreis
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 3 EL Olivenöl
    - 130 g Langkornreis
    - 1 EL Tomatenmark
    - 360 ml Wasser
    - 1/4 TL Salz
    - 400 g Fenchel
    - 1/2 TL Fenchelsamen
    - 280 g Doradenfilet
    - 1 EL Zitronensaft
  steps:
    - Den Reis mit dem Tomatenmark in 1 EL Öl anschwitzen. Mit 280 ml Wasser und der Hälfte des Salzes zugedeckt 18 Minuten bei kleiner Hitze garen.
    - Den Fenchel in dünne Spalten schneiden und mit den Fenchelsamen in 1 EL Öl 4 Minuten bräunen. Das übrige Wasser angießen und zugedeckt 8 Minuten schmoren.
    - Die Doradenfilets mit dem restlichen Salz würzen und im übrigen Öl 3 Minuten auf der Haut, dann 1 Minute auf der anderen Seite braten.
    - Den Fenchel mit Zitronensaft abschmecken und mit Fisch und Reis anrichten.
