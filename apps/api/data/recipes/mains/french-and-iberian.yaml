- id: ratatouille
  title: Ratatouille
  servings: 4
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 2 Auberginen
    - 2 Zucchini
    - 2 rote Paprika
    - 2 Zwiebeln
    - 6 EL Olivenöl
    - 3 Knoblauchzehen
    - 700 g Tomaten
    - 5 Zweige Thymian
    - 1 Lorbeerblatt
    - 3/4 TL Salz
    - 250 g Reis
    - 1/2 Bund Basilikum
  steps:
    - Auberginen, Zucchini, Paprika und Zwiebeln getrennt in 2 bis 3 cm große Stücke schneiden.
    - In einem Schmortopf zuerst die Auberginen in 3 EL Olivenöl 7 Minuten, dann die Zucchini in 1 EL Öl 4 Minuten bräunen und jeweils herausnehmen.
    - Zwiebeln und Paprika im übrigen Öl 6 Minuten dünsten. Knoblauch und Tomaten hacken und mit Thymian, Lorbeer und Salz zugeben.
    - Das gebratene Gemüse unterheben und halb zugedeckt 25 Minuten schmoren, bis es weich ist, aber nicht zerfällt. Währenddessen den Reis kochen.
    - Die Kräuterzweige und den Lorbeer entfernen, das Basilikum hineinzupfen und mit dem Reis servieren.
- id: quiche-lorraine
  title: Quiche Lorraine
  servings: 6
  durationMinutes: 110
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 220 g Weizenmehl
    - 100 g Butter
    - 1/4 TL Salz
    - 60 ml Wasser
    - 170 g durchwachsener Speck
    - 4 Eier
    - 200 g Crème fraîche
    - 200 ml Milch
    - 1 Prise Muskat
    - 1/4 TL Pfeffer
    - 300 g Kopfsalat
    - 1 EL Weißweinessig
    - 2 EL Rapsöl
  steps:
    - Mehl, kalte Butter und Salz zu Krümeln verreiben und mit dem eiskalten Wasser rasch zusammendrücken. Ausrollen, eine Form von 28 cm damit auskleiden, einstechen und 30 Minuten kühlen.
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen. Den Boden mit Backpapier und Backgewichten 15 Minuten, dann ohne beides 5 Minuten vorbacken.
    - Den Speck in Stifte schneiden, 4 Minuten hell anbraten und abgetropft auf dem Boden verteilen.
    - Eier, Crème fraîche, Milch, Muskat und Pfeffer verquirlen und darübergießen. Bei 180 °C 30 bis 35 Minuten backen, bis die Mitte gestockt ist.
    - Die Quiche 10 Minuten abkühlen lassen und dazu den Kopfsalat mit Essig und Rapsöl anmachen.
- id: coq-au-vin
  title: Coq au Vin
  servings: 4
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 60 g durchwachsener Speck
    - 1 kg Hähnchenschenkel
    - 1/2 TL Salz
    - 250 g Schalotten
    - 2 Karotten
    - 2 Knoblauchzehen
    - 1 EL Tomatenmark
    - 2 EL Weizenmehl
    - 450 ml Rotwein
    - 200 ml Wasser
    - 4 Zweige Thymian
    - 2 Lorbeerblätter
    - 600 g Kartoffeln
    - 300 g Champignons
  steps:
    - Den Speck würfeln, in einem Bräter auslassen und herausnehmen. Die Hähnchenschenkel im Gelenk trennen, mit dem Salz würzen und im Speckfett 12 Minuten bräunen.
    - Das Fleisch herausheben und das Fett bis auf einen dünnen Film in eine Pfanne abgießen. Die geschälten ganzen Schalotten, die Karotten in Stücken und den Knoblauch 5 Minuten im Bräter rösten, dann Tomatenmark und Mehl einrühren.
    - Rotwein und Wasser angießen und 5 Minuten kochen. Das Hähnchen mit Thymian und Lorbeer zugedeckt 45 Minuten darin schmoren, bis es sich vom Knochen löst.
    - Die Kartoffeln schälen und 20 Minuten kochen. Die Champignons halbieren und in 1 EL des aufgefangenen Fetts 6 Minuten braten.
    - Pilze und Speck in den Bräter geben und die Sauce offen 10 Minuten einkochen, bis sie einen Löffel überzieht. Mit den Kartoffeln auftragen.
- id: boeuf-bourguignon
  title: Bœuf bourguignon
  servings: 4
  durationMinutes: 195
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 750 g Rinderschulter
    - 2 EL Rapsöl
    - 3 Karotten
    - 2 Knoblauchzehen
    - 1 EL Tomatenmark
    - 2 EL Weizenmehl
    - 500 ml Rotwein
    - 250 ml Rinderbrühe
    - 4 Zweige Thymian
    - 2 Lorbeerblätter
    - 1/2 TL Salz
    - 70 g durchwachsener Speck
    - 200 g Schalotten
    - 250 g Champignons
    - 700 g Kartoffeln
  steps:
    - Den Backofen auf 160 °C Ober-/Unterhitze vorheizen. Die Rinderschulter in 5 cm große Würfel schneiden, abtrocknen und im Rapsöl in drei Portionen dunkelbraun anbraten.
    - Alles Fleisch mit den grob geschnittenen Karotten, dem zerdrückten Knoblauch und dem Tomatenmark in den Bräter geben, mit dem Mehl bestäuben und 2 Minuten rösten.
    - Rotwein, Brühe, Thymian, Lorbeer und Salz zufügen, aufkochen und zugedeckt 2 Stunden im Ofen schmoren.
    - Den Speck in Streifen auslassen und die geschälten Schalotten und ganzen Champignons 10 Minuten darin bräunen. Zum Fleisch geben und weitere 30 Minuten garen, bis es sich mit dem Löffel teilen lässt.
    - In dieser Zeit die Kartoffeln schälen und weich kochen. Die Kräuter aus der Sauce fischen und beides zusammen servieren.
- id: elsaesser-flammkuchen
  title: Elsässer Flammkuchen
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 180 g Weizenmehl
    - 100 ml Wasser
    - 1 EL Rapsöl
    - 1/4 TL Salz
    - 70 g Crème fraîche
    - 70 g Magerquark
    - 1 Prise Muskat
    - 1 Prise Pfeffer
    - 150 g Zwiebeln
    - 70 g durchwachsener Speck
  steps:
    - Mehl, Wasser, Rapsöl und Salz 5 Minuten glatt kneten und unter einer Schüssel 20 Minuten ruhen lassen. Den Backofen samt Blech auf 250 °C Ober-/Unterhitze vorheizen.
    - Crème fraîche und Quark mit Muskat und Pfeffer verrühren. Die Zwiebeln in hauchdünne Ringe, den Speck in feine Streifen schneiden.
    - Den Teig auf Backpapier blechgroß und so dünn wie möglich ausrollen. Bis knapp an den Rand bestreichen und mit Zwiebeln und Speck belegen.
    - Auf das heiße Blech ziehen und ganz unten 10 bis 12 Minuten backen, bis der Rand Blasen wirft und stellenweise dunkel ist.
- id: salade-nicoise
  title: Salade niçoise
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [french, salad]
  ingredients:
    - 300 g Drillinge
    - 200 g grüne Bohnen
    - 2 Eier
    - 1/2 Knoblauchzehe
    - 1 EL Rotweinessig
    - 3 EL Olivenöl
    - 1 Prise Pfeffer
    - 3 Tomaten
    - 2 Frühlingszwiebeln
    - 100 g Römersalat
    - 130 g Thunfisch aus der Dose
    - 4 Sardellenfilets
    - 40 g schwarze Oliven
  steps:
    - Die Drillinge halbieren und 16 Minuten kochen, die geputzten Bohnen nach 4 Minuten dazugeben. Die Eier in 9 Minuten fest kochen und abschrecken.
    - Den Knoblauch zerreiben und mit Essig, Olivenöl und Pfeffer verschlagen. Drillinge und Bohnen noch warm mit der Hälfte davon mischen.
    - Die Tomaten achteln, die Frühlingszwiebeln in Ringe schneiden und die gepellten Eier vierteln.
    - Eine Platte mit dem Römersalat auslegen und alles in Gruppen darauf anordnen. Den abgetropften Thunfisch, Sardellen und Oliven auflegen und mit dem übrigen Würzöl beträufeln.
- id: bouillabaisse
  title: Bouillabaisse
  servings: 4
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [french, soup]
  ingredients:
    - 1 Fenchelknolle
    - 1 Stange Lauch
    - 1 Zwiebel
    - 4 Knoblauchzehen
    - 7 EL Olivenöl
    - 400 g Dosentomaten
    - 150 ml Weißwein
    - 600 ml Fischfond
    - 600 ml Wasser
    - 2 Prisen Safran
    - 1 TL Orangenschale
    - 700 g Kartoffeln
    - 1/4 TL Cayennepfeffer
    - 500 g Miesmuscheln mit Schale
    - 350 g Seeteufelfilet
    - 350 g Rotbarbenfilet
  steps:
    - Fenchel, Lauch, Zwiebel und 2 Knoblauchzehen fein schneiden und in 3 EL Olivenöl 10 Minuten dünsten. Tomaten, Weißwein, Fond, Wasser, Safran und Orangenschale zugeben und 15 Minuten lebhaft kochen.
    - Die Kartoffeln schälen, in 1 cm dicke Scheiben schneiden und in der Suppe etwa 25 Minuten garen.
    - Für die scharfe Creme vier Kartoffelscheiben herausfischen und mit dem übrigen Knoblauch und dem Cayennepfeffer im Mörser zerreiben. Das restliche Öl tropfenweise und zuletzt 3 EL Sud einrühren.
    - Die Muscheln putzen und offene oder beschädigte wegwerfen. Mit dem grob gewürfelten Seeteufel in die Suppe geben und zugedeckt 5 Minuten köcheln lassen.
    - Die Rotbarben auflegen und 3 Minuten gar ziehen lassen. Geschlossene Muscheln entfernen und die Suppe mit je einem Löffel Creme servieren.
- id: gratin-dauphinois
  title: Gratin dauphinois
  servings: 4
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [french, casserole]
  ingredients:
    - 1200 g festkochende Kartoffeln
    - 2 Knoblauchzehen
    - 450 ml Milch
    - 200 ml Sahne
    - 3/4 TL Salz
    - 1 Prise Muskat
    - 10 g Butter
    - 200 g Feldsalat
    - 1 EL Weißweinessig
    - 2 EL Walnussöl
  steps:
    - Den Backofen auf 160 °C Ober-/Unterhitze vorheizen. Die Kartoffeln schälen und 3 mm dünn hobeln, danach nicht mehr waschen.
    - Milch und Sahne mit dem gepressten Knoblauch, Salz und Muskat aufkochen. Die Scheiben darin unter vorsichtigem Rühren 8 Minuten köcheln lassen, bis die Flüssigkeit andickt.
    - Eine flache Form mit der Butter ausstreichen, alles einfüllen und glatt drücken.
    - Etwa 60 Minuten backen, bis die Oberfläche goldbraun ist und ein Messer ohne Widerstand hindurchgeht. Dann 10 Minuten setzen lassen.
    - Den Feldsalat mit Essig und Walnussöl mischen und dazu reichen.
- id: tartiflette
  title: Tartiflette
  servings: 4
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [french, casserole]
  ingredients:
    - 1 kg festkochende Kartoffeln
    - 120 g durchwachsener Speck
    - 2 Zwiebeln
    - 100 ml Weißwein
    - 60 g Crème fraîche
    - 1/4 TL Pfeffer
    - 250 g Reblochon
    - 250 g Endivie
    - 1 EL Rotweinessig
    - 1 EL Rapsöl
  steps:
    - Die Kartoffeln in der Schale 20 Minuten knapp gar kochen, pellen und in dicke Scheiben schneiden. Den Backofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Speck und Zwiebeln in Streifen schneiden und zusammen 8 Minuten goldgelb braten. Die Kartoffeln und den Weißwein zugeben und 3 Minuten einkochen.
    - Mit Crème fraîche und Pfeffer mischen und in eine Auflaufform füllen.
    - Den Reblochon waagerecht halbieren, mit der Rinde nach oben darauflegen und 25 Minuten backen, bis er zerlaufen und knusprig ist.
    - Die Endivie klein zupfen, mit Essig und Rapsöl anmachen und als frischen Gegenpart dazustellen.
- id: entenbrust-a-l-orange
  title: Entenbrust à l'orange
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 150 g grüne Bohnen
    - 340 g Entenbrust
    - 1/3 TL Salz
    - 2 Bio-Orangen
    - 2 TL Zucker
    - 1 EL Zitronensaft
    - 60 ml Wasser
    - 1/2 TL Maisstärke
    - 1 Prise Pfeffer
  steps:
    - Die Kartoffeln schälen und würfeln, die Bohnen putzen und beides 12 Minuten kochen. Von einer Orange feine Schalenstreifen abziehen und ihren Saft auspressen, die zweite filetieren.
    - Die Haut der Entenbrust rautenförmig einritzen und mit der Hälfte des Salzes einreiben. In einer kalten Pfanne aufsetzen und bei mittlerer Hitze 12 Minuten auf der Haut, dann 4 Minuten auf der Fleischseite rosa braten. Danach 8 Minuten ruhen lassen.
    - Das Fett bis auf 2 EL abgießen und Kartoffeln und Bohnen darin 7 Minuten braten. Mit Pfeffer und dem übrigen Salz würzen.
    - Den Zucker in einem kleinen Topf bernsteinfarben schmelzen, mit Orangen- und Zitronensaft ablöschen und mit der Schale 3 Minuten kochen. Die Stärke im Wasser anrühren und die Sauce damit binden.
    - Die Orangenfilets und den ausgetretenen Fleischsaft zugeben. Die Ente dünn aufschneiden und mit Sauce und Gemüse anrichten.
- id: steak-frites
  title: Steak frites
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 600 g mehligkochende Kartoffeln
    - 3 EL Rapsöl
    - 360 g Rumpsteak
    - 1/3 TL Salz
    - 2 Zweige Thymian
    - 1/4 TL Pfeffer
    - 100 g Kopfsalat
    - 2 TL Zitronensaft
    - 2 TL Olivenöl
  steps:
    - Den Backofen auf 230 °C Ober-/Unterhitze vorheizen. Die Kartoffeln schälen, in 1 cm dicke Stäbe schneiden, 4 Minuten vorkochen und auf einem Tuch trocken dampfen lassen.
    - Mit 2 EL Rapsöl mischen und mit Abstand auf einem Blech 30 bis 35 Minuten knusprig backen, nach 20 Minuten wenden.
    - Das Rumpsteak in zwei Scheiben teilen, den Fettrand einschneiden und mit der Hälfte des Salzes würzen. Im übrigen Rapsöl mit dem Thymian je Seite 2 bis 3 Minuten scharf braten, sodass der Kern rosa bleibt.
    - Das Fleisch mit Pfeffer bestreuen und 5 Minuten ruhen lassen. Den Kopfsalat mit Zitronensaft und Olivenöl anmachen.
    - Die Kartoffeln mit dem restlichen Salz schütteln und sofort mit Steak und Salat servieren.
- id: estragonhaehnchen
  title: Estragonhähnchen
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 320 g Hähnchenbrustfilet
    - 1/4 TL Salz
    - 1 EL Rapsöl
    - 2 Schalotten
    - 3 Karotten
    - 100 ml Weißwein
    - 120 ml Wasser
    - 5 Zweige Estragon
    - 110 g Reis
    - 60 g Crème fraîche
    - 1 TL Dijonsenf
  steps:
    - Das Hähnchen mit dem Salz würzen, im Rapsöl je Seite 3 Minuten goldgelb anbraten und herausnehmen.
    - Die Schalotten würfeln, die Karotten in dünne Scheiben schneiden und 3 Minuten im Bratfett dünsten. Weißwein und Wasser angießen und die abgezupften Stiele vom Estragon einlegen.
    - Das Fleisch daraufsetzen und zugedeckt bei kleiner Hitze 14 Minuten garen, bis es innen nicht mehr rosa ist. Nebenher den Reis kochen.
    - Hähnchen und Stiele herausheben. Die Sauce mit der Crème fraîche 3 Minuten einkochen, dann den Senf und die gehackten Estragonblätter einrühren.
    - Das Fleisch aufschneiden, kurz in der Sauce wenden und mit dem Reis anrichten.
- id: kaesesouffle
  title: Käsesoufflé
  servings: 2
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 30 g Butter
    - 80 g Comté
    - 30 g Weizenmehl
    - 200 ml Milch
    - 1 Prise Muskat
    - 3 Eier
    - 1 Prise Salz
    - 120 g Kopfsalat
    - 2 TL Weißweinessig
    - 2 TL Walnussöl
  steps:
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen. Den Comté fein reiben. Eine hohe Form von 16 cm mit 5 g Butter von unten nach oben einpinseln und mit 1 EL Comté ausstreuen.
    - Das Mehl in der übrigen Butter anschwitzen, die Milch einrühren und 3 Minuten dick kochen. Mit Muskat würzen und 5 Minuten abkühlen lassen.
    - Die Eier trennen und die Dotter mit dem restlichen Comté einrühren. Das Eiweiß mit dem Salz steif schlagen, ein Drittel unterrühren und den Rest behutsam unterheben.
    - In die Form füllen und im unteren Drittel 28 bis 30 Minuten backen, ohne die Tür zu öffnen, bis es hoch aufgegangen ist und kaum noch wackelt.
    - Den Kopfsalat schon vorher mit Essig und Walnussöl anmachen, denn das Soufflé muss sofort auf den Tisch.
- id: soupe-au-pistou
  title: Soupe au pistou
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [french, soup]
  ingredients:
    - 1 Stange Lauch
    - 2 Karotten
    - 300 g Kartoffeln
    - 250 g grüne Bohnen
    - 7 EL Olivenöl
    - 1600 ml Wasser
    - 1 TL Salz
    - 2 Zucchini
    - 400 g gekochte weiße Bohnen
    - 120 g Hörnchennudeln ohne Ei
    - 3 Knoblauchzehen
    - 2 Bund Basilikum
    - 2 Tomaten
  steps:
    - Lauch, Karotten und Kartoffeln putzen und klein würfeln, die grünen Bohnen in kurze Stücke schneiden. In 1 EL Olivenöl andünsten und mit Wasser und Salz 15 Minuten kochen.
    - Die gewürfelten Zucchini, die abgespülten weißen Bohnen und die Nudeln zugeben und 10 Minuten weiterköcheln lassen.
    - Knoblauch und Basilikumblätter im Mörser zu einer Paste stampfen. Die Tomaten halbieren, entkernen, das Fruchtfleisch von der Haut reiben und mit dem übrigen Öl einarbeiten.
    - Den Topf vom Herd nehmen und die Hälfte der Paste einrühren. Den Rest bei Tisch auf die Teller verteilen.
- id: puy-linsen-mit-dijon-vinaigrette
  title: Puy-Linsen mit Dijon-Vinaigrette
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [french, salad]
  ingredients:
    - 170 g Puy-Linsen
    - 1 Lorbeerblatt
    - 2 Karotten
    - 1 Stange Staudensellerie
    - 1 Schalotte
    - 2 EL Rotweinessig
    - 2 TL Dijonsenf
    - 1/4 TL Salz
    - 3 EL Olivenöl
    - 1/2 Bund Petersilie
    - 20 g Walnüsse
  steps:
    - Die Linsen mit dem Lorbeerblatt in der dreifachen Menge Wasser aufsetzen und 25 Minuten sanft kochen. Karotten und Sellerie klein würfeln und die letzten 7 Minuten mitgaren.
    - Die Schalotte fein hacken und mit Essig, Senf und Salz verrühren. Das Olivenöl in dünnem Strahl unterschlagen, bis die Mischung bindet.
    - Die Linsen abgießen, den Lorbeer entfernen und sie heiß damit vermengen. Anschließend 10 Minuten ziehen lassen.
    - Petersilie und Walnüsse hacken und unter die lauwarmen Linsen heben.
- id: tomatentarte-mit-senf
  title: Tomatentarte mit Senf
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 650 g Tomaten
    - 1/4 TL Salz
    - 275 g Blätterteig
    - 2 EL Dijonsenf
    - 100 g Comté
    - 1 TL Kräuter der Provence
    - 2 EL Olivenöl
    - 120 g Rucola
    - 2 TL Zitronensaft
  steps:
    - Die Tomaten in 5 mm dicke Scheiben schneiden, mit dem Salz bestreuen und 10 Minuten auf Küchenpapier entwässern. Den Backofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Den Blätterteig auf ein Blech legen, die Ränder fingerbreit einschlagen und den Boden einstechen. Mit dem Senf bestreichen und den Comté darüberreiben.
    - Die Tomaten abtupfen, schuppenartig auflegen und mit den Kräutern und 1 EL Olivenöl würzen.
    - Auf der untersten Schiene 30 bis 35 Minuten backen, bis auch die Unterseite gebräunt ist.
    - Den Rucola im Zitronensaft und dem übrigen Öl wenden und zur lauwarmen Tarte servieren.
- id: schalotten-tarte-tatin
  title: Schalotten-Tarte-Tatin
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 700 g Schalotten
    - 3 EL Olivenöl
    - 1 EL Zucker
    - 4 EL Balsamico
    - 100 ml Wasser
    - 5 Zweige Thymian
    - 1/2 TL Salz
    - 275 g veganer Blätterteig
    - 150 g Feldsalat
    - 40 g Walnüsse
  steps:
    - Die Schalotten kurz überbrühen, schälen und längs halbieren. In einer ofenfesten Pfanne von 26 cm dicht an dicht in 2 EL Olivenöl 7 Minuten auf der Schnittfläche bräunen.
    - Den Zucker dazwischenstreuen und schmelzen lassen. Mit 3 EL Balsamico, Wasser, Thymianblättchen und Salz 12 Minuten schmoren, bis nur noch Sirup übrig ist, und 10 Minuten abkühlen lassen.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Den Blätterteig über die Schalotten legen, die Ecken einschlagen, den Rand nach unten stecken und mehrmals einstechen.
    - Etwa 28 Minuten goldbraun backen. Nach 5 Minuten mit Topfhandschuhen auf eine Platte stürzen.
    - Den Feldsalat mit den Walnüssen und dem übrigen Öl und Balsamico mischen und dazu reichen.
- id: provenzalische-lammkoteletts
  title: Provenzalische Lammkoteletts
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 2 Zweige Rosmarin
    - 5 Zweige Thymian
    - 1 TL Zitronenschale
    - 1 EL Knoblauchöl
    - 4 Lammkoteletts
    - 450 g festkochende Kartoffeln
    - 1 EL Olivenöl
    - 1/3 TL Salz
    - 3 Tomaten
    - 130 g Zucchini
    - 1 Prise Pfeffer
  steps:
    - Rosmarin und Thymian fein hacken und mit Zitronenschale und Knoblauchöl mischen. Die Lammkoteletts mit der Hälfte davon einreiben. Den Backofen auf 210 °C Ober-/Unterhitze vorheizen.
    - Die Kartoffeln in Spalten schneiden und mit dem Olivenöl und der Hälfte des Salzes 15 Minuten backen.
    - Die Tomaten halbieren, die Zucchini in dicke Scheiben schneiden, mit den übrigen Kräutern bestreichen und 20 Minuten mitbacken.
    - Die Koteletts in einer heißen Pfanne erst 2 Minuten auf den Fettrand stellen, dann je Seite 2 bis 3 Minuten rosa braten.
    - Mit Pfeffer und dem restlichen Salz würzen, kurz ruhen lassen und auf das Gemüse legen.
- id: chicoree-im-schinkenmantel
  title: Chicorée im Schinkenmantel
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [french, casserole]
  ingredients:
    - 4 Chicorée
    - 15 g Butter
    - 20 g Weizenmehl
    - 300 ml Milch
    - 1 Prise Muskat
    - 1 Prise Pfeffer
    - 50 g Gruyère
    - 100 g Kochschinken
    - 400 g Kartoffeln
  steps:
    - Aus dem Chicorée den Strunk kegelförmig herausschneiden. Die ganzen Stauden 15 Minuten dämpfen und kopfüber sanft ausdrücken, damit sie die Sauce nicht verwässern.
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Aus Butter und Mehl eine helle Schwitze rühren und mit der Milch 5 Minuten köcheln lassen. Muskat, Pfeffer und die Hälfte des geriebenen Gruyère zugeben.
    - Jede Staude in eine Scheibe Schinken wickeln und mit der Naht nach unten in eine Form legen.
    - Mit der Sauce und dem übrigen Gruyère bedecken und 20 Minuten braun überbacken. Inzwischen die Kartoffeln schälen und als Beilage kochen.
- id: salat-mit-warmem-ziegenkaese
  title: Salat mit warmem Ziegenkäse
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [french, salad]
  ingredients:
    - 2 Äpfel
    - 140 g Ziegenrolle
    - 2 TL Honig
    - 3 Zweige Thymian
    - 30 g Walnüsse
    - 1 EL Rotweinessig
    - 1 TL Dijonsenf
    - 2 EL Olivenöl
    - 1 Prise Pfeffer
    - 150 g Eichblattsalat
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Aus der Mitte der Äpfel sechs dicke Scheiben schneiden, entkernen und auf Backpapier legen. Den Rest in Stifte schneiden.
    - Die Ziegenrolle in sechs Taler teilen, auf die Scheiben setzen und mit Honig und Thymianblättchen versehen.
    - Im oberen Drittel 8 bis 10 Minuten backen, bis die Taler zu zerlaufen beginnen. Die Walnüsse in den letzten 3 Minuten mitrösten.
    - Essig, Senf, Olivenöl und Pfeffer verschlagen und den Eichblattsalat und die Apfelstifte darin wenden. Die heißen Taler und die Nüsse daraufsetzen.
- id: roter-camargue-reis-mit-fenchel
  title: Roter Camargue-Reis mit Fenchel
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 150 g Camargue-Reis
    - 2 Fenchelknollen
    - 2 Schalotten
    - 3 EL Olivenöl
    - 1 Bio-Orange
    - 4 Zweige Thymian
    - 1/4 TL Salz
    - 30 g schwarze Oliven
    - 1 EL Zitronensaft
  steps:
    - Den Reis in reichlich Wasser etwa 35 Minuten kochen, bis die rote Schale aufzuspringen beginnt.
    - Den Fenchel in schmale Spalten schneiden, die Schalotten vierteln und beides in 2 EL Olivenöl 8 Minuten goldbraun braten.
    - Etwas Schale von der Orange abreiben und den Saft auspressen. Mit Thymian und Salz zum Fenchel geben und zugedeckt 8 Minuten schmoren.
    - Den abgetropften Reis und die Oliven untermischen und 2 Minuten den Saft aufnehmen lassen. Mit Zitronensaft, dem übrigen Öl und dem Fenchelgrün abrunden.
- id: artischocken-mit-kraeutervinaigrette
  title: Artischocken mit Kräutervinaigrette
  servings: 2
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 2 große Artischocken
    - 1 Zitrone
    - 450 g Drillinge
    - 1 Schalotte
    - 1 Tomate
    - 1/2 Bund Kerbel
    - 1/2 Bund Schnittlauch
    - 2 Zweige Estragon
    - 1/4 TL Salz
    - 2 EL Wasser
    - 5 EL Olivenöl
  steps:
    - Die Stiele der Artischocken über der Tischkante abbrechen, so ziehen sich die harten Fasern mit heraus. Die Zitrone auspressen und die Bruchstellen mit etwas Saft einreiben.
    - Die Köpfe mit einem Teller beschwert 35 bis 45 Minuten kochen, bis sich ein Blatt leicht herausziehen lässt. Die Drillinge in einem zweiten Topf 20 Minuten garen.
    - Schalotte und entkernte Tomate winzig würfeln, Kerbel, Schnittlauch und Estragon fein schneiden. Mit 2 EL Zitronensaft, Salz, Wasser und Olivenöl verrühren.
    - Die Artischocken kopfüber abtropfen lassen. Bei Tisch Blatt für Blatt eintunken und auszutzeln, dann das Heu entfernen und die Böden mit den Drillingen und dem übrigen Kräuteröl essen.
- id: paella-valenciana
  title: Paella valenciana
  servings: 4
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 500 g Hähnchenschenkel
    - 400 g Kaninchen mit Knochen
    - 3/4 TL Salz
    - 3 EL Olivenöl
    - 250 g grüne Bohnen
    - 2 Tomaten
    - 2 TL Paprikapulver
    - 1400 ml Wasser
    - 120 g dicke Bohnen
    - 2 Prisen Safran
    - 320 g Paellareis
    - 1 Zweig Rosmarin
  steps:
    - Hähnchen und Kaninchen in kleine Stücke teilen, mit dem Salz würzen und in einer Pfanne von etwa 40 cm im Olivenöl 12 Minuten kräftig bräunen.
    - Die grünen Bohnen in Stücken 3 Minuten mitbraten. Die Tomaten reiben, in der Mitte einkochen und das Paprikapulver kurz einrühren.
    - Wasser, dicke Bohnen und Safran zugeben und offen 25 Minuten köcheln lassen, bis knapp 1 Liter Flüssigkeit übrig ist.
    - Den Reis gleichmäßig einstreuen und von nun an nicht mehr rühren. Erst 8 Minuten bei starker, dann mit dem Rosmarin 10 Minuten bei kleiner Hitze garen.
    - Sobald der Boden leise knistert, die Pfanne vom Herd nehmen und unter einem Tuch 5 Minuten ruhen lassen.
- id: gemuesepaella
  title: Gemüsepaella
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 1 rote Paprika
    - 150 g grüne Bohnen
    - 3 EL Olivenöl
    - 1 Zwiebel
    - 3 Knoblauchzehen
    - 2 Tomaten
    - 1 TL geräuchertes Paprikapulver
    - 160 g Paellareis
    - 550 ml Wasser
    - 1 Prise Safran
    - 1/3 TL Salz
    - 100 g Erbsen
    - 1/2 Zitrone
  steps:
    - Die Paprika in Streifen schneiden, die Bohnen halbieren und beides in einer weiten Pfanne im Olivenöl 5 Minuten anbraten. Die Paprika herausnehmen.
    - Zwiebel, Knoblauch und Tomaten fein hacken, zu den Bohnen geben und 7 Minuten zu einem dunklen Mus einkochen. Paprikapulver und Reis kurz darin wenden.
    - Das kochende Wasser mit Safran und Salz angießen und ohne Rühren 10 Minuten lebhaft köcheln lassen.
    - Erbsen und Paprika obenauf verteilen und bei kleiner Hitze 8 Minuten weitergaren, bis der Reis trocken ist.
    - Abgedeckt 5 Minuten stehen lassen und mit der Zitrone in Spalten servieren.
- id: tortilla-de-patatas
  title: Tortilla de patatas
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 1 Zwiebel
    - 4 EL Olivenöl
    - 4 Eier
    - 1/3 TL Salz
    - 300 g Tomaten
    - 2 TL Sherryessig
  steps:
    - Die Kartoffeln schälen, vierteln und wie die Zwiebel in dünne Scheibchen schneiden.
    - Beides in einer beschichteten Pfanne von 20 cm im Olivenöl zugedeckt 20 Minuten bei milder Hitze weich schmoren und öfter wenden. In einem Sieb abtropfen lassen und das Öl auffangen.
    - Die Eier mit dem Salz verschlagen, die heißen Kartoffeln untermischen und 5 Minuten stehen lassen.
    - Das Öl wieder erhitzen und die Masse darin bei kleiner Hitze 7 Minuten stocken lassen. Auf einen Teller stürzen, zurückgleiten lassen und 4 bis 5 Minuten braten, bis auch die Mitte fest ist.
    - Die Tomaten in Scheiben mit dem Essig beträufeln und zu den lauwarmen Stücken reichen.
- id: patatas-bravas
  title: Patatas bravas
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [mediterranean, spicy]
  ingredients:
    - 750 g Kartoffeln
    - 4 EL Olivenöl
    - 1/3 TL Salz
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 2 TL geräuchertes Paprikapulver
    - 1/4 TL Cayennepfeffer
    - 200 g passierte Tomaten
    - 80 ml Wasser
    - 2 TL Zitronensaft
    - 3 Zweige Petersilie
  steps:
    - Den Backofen auf 230 °C Ober-/Unterhitze vorheizen. Die Kartoffeln schälen, in unregelmäßige Brocken schneiden und 6 Minuten vorkochen.
    - Abgießen und im Topf schütteln, bis die Kanten rau sind. Mit 3 EL Olivenöl und zwei Dritteln vom Salz auf einem Blech 30 Minuten kross rösten.
    - Zwiebel und Knoblauch hacken und im übrigen Öl weich dünsten. Paprikapulver und Cayennepfeffer neben dem Herd einrühren, damit sie nicht verbrennen.
    - Tomaten, Wasser und das restliche Salz zugeben, 12 Minuten köcheln lassen und mit dem Zitronensaft pürieren.
    - Die Sauce erst im letzten Moment über die Kartoffeln löffeln und mit Petersilie bestreuen.
- id: andalusischer-spinat-mit-kichererbsen
  title: Andalusischer Spinat mit Kichererbsen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 250 g Kartoffeln
    - 4 EL Olivenöl
    - 4 Knoblauchzehen
    - 1 TL Kreuzkümmel
    - 150 ml Wasser
    - 2 TL geräuchertes Paprikapulver
    - 1 Tomate
    - 400 g Blattspinat
    - 280 g gekochte Kichererbsen
    - 1 Prise Salz
    - 1 EL Zitronensaft
  steps:
    - Die Kartoffeln schälen, klein würfeln und im Olivenöl 12 Minuten goldbraun und weich braten. Die ganzen Knoblauchzehen die letzten 4 Minuten mitbraten, dann beides herausheben.
    - Den Knoblauch mit einem Drittel der Kartoffeln und dem Kreuzkümmel im Mörser zerstoßen und mit dem Wasser verrühren.
    - Die Tomate würfeln und mit dem Paprikapulver 2 Minuten im Bratöl schmoren. Den Spinat nach und nach darin zusammenfallen lassen.
    - Die abgespülten Kichererbsen, die Würzmischung und das Salz zugeben und 10 Minuten sämig köcheln lassen.
    - Mit dem Zitronensaft abschmecken und die übrigen Kartoffeln darüberstreuen.
- id: gambas-al-ajillo
  title: Gambas al ajillo
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean, spicy]
  ingredients:
    - 450 g Drillinge
    - 350 g geschälte Garnelen
    - 1 Prise Salz
    - 6 Knoblauchzehen
    - 1 rote Chilischote
    - 5 EL Olivenöl
    - 1 EL Zitronensaft
    - 4 Zweige Petersilie
    - 2 Tomaten
  steps:
    - Die Drillinge 20 Minuten in der Schale kochen. Die Garnelen entdarmen, sehr trocken tupfen und mit dem Salz mischen.
    - Knoblauch und Chilischote in Scheibchen schneiden und in einer kleinen Pfanne im Olivenöl 3 Minuten langsam erhitzen, bis die Ränder Farbe annehmen.
    - Die Hitze erhöhen, die Garnelen nebeneinander einlegen und je Seite 90 Sekunden braten, bis sie rosa und nicht mehr glasig sind.
    - Zitronensaft und gehackte Petersilie zugeben und brutzelnd auftragen. Die Tomaten in Spalten dazu essen und die Drillinge im Öl zerdrücken.
- id: albondigas-in-mandelsauce
  title: Albóndigas in Mandelsauce
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 70 g Weißbrot
    - 450 g gemischtes Hackfleisch
    - 1 Ei
    - 1/2 Bund Petersilie
    - 3/4 TL Salz
    - 2 EL Olivenöl
    - 60 g blanchierte Mandeln
    - 3 Knoblauchzehen
    - 400 ml Wasser
    - 1 Prise Safran
    - 1 Zwiebel
    - 120 ml Weißwein
    - 180 g Reis
    - 150 g Erbsen
  steps:
    - Zwei Drittel vom Weißbrot einweichen und ausdrücken. Mit Hackfleisch, Ei, gehackter Petersilie und 1/2 TL Salz verkneten und 24 kleine Kugeln formen.
    - Das übrige Brot, die Mandeln und den Knoblauch in 1 EL Olivenöl 4 Minuten goldbraun rösten. Mit Wasser, Safran und dem restlichen Salz fein mixen.
    - Die Kugeln im übrigen Öl 6 Minuten anbraten und herausnehmen. Die gewürfelte Zwiebel im Bratfett weich dünsten und mit dem Weißwein ablöschen.
    - Die Mandelmischung und die Kugeln zugeben und 15 Minuten sanft köcheln lassen, bis sie durchgegart sind und die Sauce andickt.
    - Unterdessen den Reis kochen, die Erbsen für die letzten 4 Minuten zufügen und dazu servieren.
- id: fideua
  title: Fideuà
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [mediterranean, pasta]
  ingredients:
    - 170 g Spaghettini
    - 3 EL Olivenöl
    - 180 g Tintenfischtuben
    - 160 g geschälte Garnelen
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 2 Tomaten
    - 1 TL Paprikapulver
    - 250 ml Fischfond
    - 250 ml Wasser
    - 1 Prise Safran
    - 1/2 Zitrone
  steps:
    - Die Spaghettini in 3 cm kurze Stücke brechen, in einer weiten Pfanne in 1 EL Olivenöl unter Rühren 4 Minuten goldbraun rösten und herausnehmen.
    - Den Tintenfisch klein schneiden, mit den Garnelen im übrigen Öl 1 Minute scharf anbraten und ebenfalls beiseitestellen.
    - Zwiebel und Knoblauch fein hacken und 4 Minuten dünsten. Die Tomaten hineinreiben und mit dem Paprikapulver 5 Minuten einkochen.
    - Fond, Wasser und Safran darin aufkochen, die Nudeln einstreuen und ohne Rühren 6 Minuten köcheln lassen.
    - Tintenfisch und Garnelen hineindrücken und 3 Minuten weitergaren, bis die Flüssigkeit verschwunden ist. Abgedeckt 3 Minuten ruhen lassen und die Zitrone dazu reichen.
- id: papas-arrugadas-mit-mojo-verde
  title: Papas arrugadas mit Mojo verde
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 700 g Drillinge
    - 450 ml Wasser
    - 3/4 TL Salz
    - 1/2 grüne Paprika
    - 2 Knoblauchzehen
    - 1 Bund Koriander
    - 1/2 TL Kreuzkümmel
    - 2 EL Zitronensaft
    - 5 EL Olivenöl
    - 300 g Tomaten
  steps:
    - Die Drillinge bürsten und in einem weiten Topf mit Wasser und Salz halb zugedeckt 15 Minuten kochen. Offen etwa 10 Minuten weiterkochen, bis sie weich sind und das Wasser verdampft ist.
    - Bei kleinster Hitze noch 8 Minuten trocknen und dabei den Topf oft rütteln, bis die Schalen runzlig und weiß überhaucht sind.
    - Paprika, Knoblauch und Koriander samt Stielen grob schneiden und mit Kreuzkümmel und Zitronensaft mixen. Das Olivenöl von Hand einrühren.
    - Die Tomaten aufschneiden und dazustellen. Die Knollen aufbrechen und mit Schale in die grüne Sauce tunken.
- id: escalivada-mit-roestkartoffeln
  title: Escalivada mit Röstkartoffeln
  servings: 2
  durationMinutes: 80
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 1 Aubergine
    - 2 rote Paprika
    - 2 Tomaten
    - 3 EL Olivenöl
    - 600 g festkochende Kartoffeln
    - 1/3 TL Salz
    - 1 EL Knoblauchöl
    - 1 EL Zitronensaft
    - 4 Zweige Petersilie
  steps:
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Die Aubergine einstechen, mit den ganzen Paprika und Tomaten mit 1 TL Olivenöl einreiben und auf eine Blechhälfte legen.
    - Insgesamt 45 Minuten rösten, bis die Häute dunkel und eingefallen sind. Nach 20 Minuten wenden und die grob gewürfelten Kartoffeln mit 2 EL Olivenöl und der Hälfte des Salzes danebenlegen.
    - Das weiche Gemüse in einer abgedeckten Schüssel 15 Minuten abkühlen lassen, während die Kartoffeln fertig bräunen.
    - Das Gemüse häuten, entkernen und mit den Fingern in lange Streifen ziehen. Seinen Saft mit Knoblauchöl, Zitronensaft und dem übrigen Olivenöl und Salz verrühren und darübergießen.
    - Mit gehackter Petersilie bestreuen und lauwarm zu den Kartoffeln essen.
- id: seehecht-in-salsa-verde
  title: Seehecht in Salsa verde
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 400 g festkochende Kartoffeln
    - 3 Knoblauchzehen
    - 3 EL Olivenöl
    - 1 EL Weizenmehl
    - 80 ml Weißwein
    - 200 ml Wasser
    - 120 g Erbsen
    - 340 g Seehechtfilet
    - 1/4 TL Salz
    - 1 Bund Petersilie
  steps:
    - Die Kartoffeln schälen, in Scheiben schneiden und 12 Minuten kochen. Knoblauch und Petersilie getrennt sehr fein hacken.
    - Den Knoblauch in einem flachen Topf im Olivenöl erwärmen, bis er zu tanzen beginnt. Das Mehl einrühren, mit Weißwein und Wasser ablöschen und mit den Erbsen 4 Minuten köcheln lassen.
    - Den Seehecht in vier Stücke teilen, mit dem Salz würzen und je Seite 3 Minuten in der Sauce garen. Den Topf dabei kreisend bewegen, so wird sie sämig.
    - Petersilie und Kartoffeln hineingeben und noch 1 Minute schwenken, bis alles grün überzogen ist.
- id: mallorquinische-gemuese-coca
  title: Mallorquinische Gemüse-Coca
  servings: 4
  durationMinutes: 100
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 340 g Weizenmehl
    - 1/2 TL Trockenhefe
    - 1 TL Salz
    - 150 ml Wasser
    - 90 ml Olivenöl
    - 2 grüne Paprika
    - 1 rote Paprika
    - 400 g Tomaten
    - 2 Zwiebeln
    - 2 TL Paprikapulver
  steps:
    - Mehl, Hefe und die Hälfte des Salzes mit dem lauwarmen Wasser und 60 ml Olivenöl zu einem glatten Teig verkneten. Zugedeckt 50 Minuten ruhen lassen.
    - Alle Paprika, die Tomaten und die Zwiebeln klein würfeln, mit dem übrigen Salz mischen und in einem Sieb 30 Minuten abtropfen lassen.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Den Teig mit den Händen dünn auf ein mit Backpapier belegtes Blech drücken.
    - Das Gemüse mit dem Paprikapulver und dem restlichen Öl anmachen und bis an die Kanten verteilen.
    - Etwa 35 Minuten backen, bis der Boden mürbe und gebräunt ist. In Quadrate schneiden und lauwarm aus der Hand essen.
- id: pinchos-morunos
  title: Pinchos morunos
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 2 Knoblauchzehen
    - 2 TL geräuchertes Paprikapulver
    - 1 TL Kreuzkümmel
    - 1/2 TL Kurkuma
    - 1 TL getrockneter Oregano
    - 3 EL Olivenöl
    - 2 EL Zitronensaft
    - 1/3 TL Salz
    - 340 g Schweinefilet
    - 110 g Reis
    - 3 Tomaten
    - 1 grüne Paprika
    - 1/2 Zwiebel
  steps:
    - Den Knoblauch pressen und mit Paprikapulver, Kreuzkümmel, Kurkuma, Oregano, 2 EL Olivenöl, 1 EL Zitronensaft und zwei Dritteln vom Salz verrühren.
    - Das Schweinefilet 2 cm groß würfeln, die Mischung einmassieren und 30 Minuten kühl durchziehen lassen.
    - Den Reis kochen. Tomaten, Paprika und Zwiebel klein würfeln und mit dem übrigen Öl, Zitronensaft und Salz anmachen.
    - Das Fleisch auf sechs Spieße stecken und in der heißen Grillpfanne 8 Minuten unter Wenden braten, bis es dunkle Ränder hat und durchgegart ist. Mit Reis und Gemüse servieren.
- id: bacalhau-a-bras
  title: Bacalhau à Brás
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 260 g Kabeljaufilet
    - 1/2 TL Salz
    - 450 g festkochende Kartoffeln
    - 4 EL Olivenöl
    - 2 Zwiebeln
    - 2 Knoblauchzehen
    - 1 Lorbeerblatt
    - 3 Eier (weich serviert)
    - 30 g schwarze Oliven
    - 4 Zweige Petersilie
  steps:
    - Den Kabeljau am Vorabend mit dem Salz einreiben und über Nacht abgedeckt im Kühlschrank beizen. So wird er fest und würzig und muss nicht gewässert werden.
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Die Kartoffeln in streichholzdünne Stifte schneiden, abspülen, abtrocknen und mit 2 EL Olivenöl 25 Minuten goldgelb backen, dabei einmal wenden.
    - Zwiebeln und Knoblauch in feine Streifen schneiden und mit dem Lorbeerblatt im übrigen Öl 10 Minuten dünsten. Den abgetupften Fisch 5 Minuten mitgaren, zerpflücken und den Lorbeer entfernen.
    - Die Kartoffeln untermischen, die verquirlten Eier zugießen und bei kleiner Hitze 2 Minuten rühren, bis sie gestockt, aber noch saftig sind.
    - Mit den Oliven und der gehackten Petersilie bestreuen.
- id: piri-piri-haehnchen
  title: Piri-Piri-Hähnchen
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [mediterranean, spicy]
  ingredients:
    - 4 rote Chilischoten
    - 1 rote Paprika
    - 5 Knoblauchzehen
    - 1 EL Paprikapulver
    - 1 TL getrockneter Oregano
    - 4 EL Zitronensaft
    - 3 EL Olivenöl
    - 2/3 TL Salz
    - 4 Hähnchenschenkel
    - 800 g Kartoffeln
    - 400 g Tomaten
  steps:
    - Chilischoten, Paprika und Knoblauch putzen und mit Paprikapulver, Oregano, Zitronensaft, 2 EL Olivenöl und dem Salz pürieren. Ein Drittel davon getrennt kalt stellen.
    - Die Hähnchenschenkel mehrmals tief einschneiden, mit dem Rest einreiben und über Nacht im Kühlschrank marinieren.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen. Die Kartoffeln in Spalten mit dem übrigen Öl auf ein Blech geben und das Hähnchen mit der Haut nach oben dazwischenlegen.
    - Etwa 50 Minuten braten, bis die Haut dunkle Stellen hat und am Knochen klarer Saft austritt.
    - Die zurückbehaltene Sauce 5 Minuten einkochen und auf das Fleisch pinseln. Die Tomaten in Scheiben zum Kühlen des Gaumens dazu reichen.
- id: portugiesischer-tomatenreis
  title: Portugiesischer Tomatenreis
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 500 g Tomaten
    - 1 Zwiebel
    - 2 Knoblauchzehen
    - 1/2 grüne Paprika
    - 3 EL Olivenöl
    - 1 Lorbeerblatt
    - 1 EL Tomatenmark
    - 550 ml Wasser
    - 1/3 TL Salz
    - 170 g Rundkornreis
    - 1/2 Bund Koriander
  steps:
    - Die reifen Tomaten überbrühen, häuten und würfeln. Zwiebel, Knoblauch und Paprika fein schneiden und mit dem Lorbeerblatt 6 Minuten im Olivenöl dünsten.
    - Tomaten und Tomatenmark zugeben und 10 Minuten schmoren, bis sie zerfallen sind.
    - Wasser und Salz zufügen, aufkochen und den Reis einrühren. Halb zugedeckt 15 bis 17 Minuten garen und ab und zu umrühren.
    - Den gehackten Koriander untermischen und sofort auftragen, solange der Reis noch suppig über den Teller läuft.
- id: huevos-rotos-mit-serrano
  title: Huevos rotos mit Serrano
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 550 g festkochende Kartoffeln
    - 1 grüne Paprika
    - 3 EL Olivenöl
    - 1 Prise Salz
    - 4 Eier (weich serviert)
    - 50 g Serranoschinken
    - 1 Prise geräuchertes Paprikapulver
  steps:
    - Die Kartoffeln schälen und in 5 mm dicke Scheiben, die Paprika in Streifen schneiden.
    - Beides in 2 EL Olivenöl zugedeckt bei mittlerer Hitze 15 Minuten weich garen, dann offen bei starker Hitze 6 Minuten bräunen. Mit dem Salz auf eine warme Platte geben.
    - Die Eier im übrigen Öl 3 Minuten braten, bis das Weiße fest und am Rand knusprig, der Dotter aber noch flüssig ist.
    - Eier und Schinken auf die Kartoffeln legen und mit Paprikapulver bestäuben. Am Tisch mit zwei Löffeln zerteilen, sodass der Dotter alles überzieht.
- id: normannisches-cidre-kotelett
  title: Normannisches Cidre-Kotelett
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 400 g Kartoffeln
    - 2 Schweinekoteletts
    - 1/4 TL Salz
    - 1 Prise Pfeffer
    - 2 TL Rapsöl
    - 1 Apfel
    - 2 Schalotten
    - 180 ml Cidre
    - 3 Zweige Thymian
    - 40 g Crème fraîche
    - 1 TL Dijonsenf
  steps:
    - Die Kartoffeln schälen und 20 Minuten kochen. Den Fettrand der Koteletts einkerben und das Fleisch mit Salz und Pfeffer würzen.
    - Im Rapsöl je Seite 3 Minuten anbraten und herausnehmen. Apfel und Schalotten in Spalten schneiden und 4 Minuten im Bratfett bräunen.
    - Mit dem Cidre ablöschen, den Thymian zugeben und auf die Hälfte einkochen.
    - Crème fraîche und Senf einrühren und die Koteletts darin zugedeckt bei kleiner Hitze 5 Minuten gar ziehen lassen. Mit den Kartoffeln anrichten.
- id: brandade-mit-roestbrot
  title: Brandade mit Röstbrot
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 280 g Kabeljaufilet
    - 1/3 TL Salz
    - 250 g mehligkochende Kartoffeln
    - 180 ml Milch
    - 3 Knoblauchzehen
    - 1 Lorbeerblatt
    - 4 EL Olivenöl
    - 1 EL Zitronensaft
    - 1 Prise Muskat
    - 100 g Baguette
    - 200 g Kirschtomaten
  steps:
    - Den Kabeljau rundum mit dem Salz bestreuen und zugedeckt über Nacht im Kühlschrank fest werden lassen.
    - Die Kartoffeln schälen, würfeln und 15 Minuten kochen. Den Backofen auf 230 °C Ober-/Unterhitze vorheizen.
    - Die Milch mit dem Knoblauch in Scheiben und dem Lorbeerblatt 5 Minuten sieden lassen. Den Fisch darin 7 Minuten pochieren, herausheben und fein zerfasern.
    - Fisch, Knoblauch und Kartoffeln stampfen und abwechselnd das Olivenöl und so viel von der Milch einschlagen, dass eine lockere Creme entsteht. Mit Zitronensaft und Muskat würzen.
    - In einer flachen Form 12 Minuten bräunen und das Baguette in Scheiben die letzten 4 Minuten mitrösten. Die Kirschtomaten dazu reichen.
- id: aligot-mit-blattsalat
  title: Aligot mit Blattsalat
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 500 g mehligkochende Kartoffeln
    - 160 g junger Cantal
    - 1 EL Rotweinessig
    - 1 TL Dijonsenf
    - 1 EL Walnussöl
    - 150 g Bataviasalat
    - 80 ml Milch
    - 40 g Crème fraîche
    - 1 Knoblauchzehe
    - 1/4 TL Salz
  steps:
    - Die Kartoffeln schälen, vierteln und 20 Minuten weich kochen. Den Cantal entrinden und grob reiben.
    - Essig, Senf und Walnussöl in einer Schüssel verrühren und den gewaschenen Bataviasalat darauflegen.
    - Die Kartoffeln durch die Presse zurück in den Topf drücken und mit heißer Milch, Crème fraîche, dem geriebenen Knoblauch und dem Salz glatt rühren.
    - Bei kleiner Hitze den Cantal nach und nach zugeben und 5 Minuten mit dem Holzlöffel schlagen und hochziehen, bis sich lange Bänder bilden.
    - Sofort auf warme Teller geben, den Salat durchmischen und dazu essen.
- id: erbsen-a-la-francaise-mit-neuen-kartoffeln
  title: Erbsen à la française mit neuen Kartoffeln
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [french]
  ingredients:
    - 500 g Frühkartoffeln
    - 1 Bund Frühlingszwiebeln
    - 25 g Butter
    - 400 g Erbsen
    - 120 ml Wasser
    - 1/2 TL Zucker
    - 1/3 TL Salz
    - 150 g Kopfsalat
    - 1/2 Bund Kerbel
  steps:
    - Die Kartoffeln abreiben und in der Schale 20 Minuten kochen.
    - Die Frühlingszwiebeln in 3 cm lange Stücke schneiden und in der Hälfte der Butter 3 Minuten farblos dünsten.
    - Erbsen, Wasser, Zucker und Salz zugeben. Den Kopfsalat in breiten Streifen darauflegen und alles zugedeckt 8 Minuten sanft garen.
    - Die übrige kalte Butter einschwenken, bis der Sud leicht bindet. Die halbierten Kartoffeln darin wenden und den Kerbel darüberzupfen.
- id: grilllauch-mit-romesco
  title: Grilllauch mit Romesco
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 400 g Drillinge
    - 3 EL Olivenöl
    - 1 rote Paprika
    - 2 Tomaten
    - 3 Knoblauchzehen
    - 25 g Mandeln
    - 20 g Haselnüsse
    - 600 g Lauch
    - 1 EL Sherryessig
    - 1 TL geräuchertes Paprikapulver
    - 1/3 TL Salz
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Drillinge, Paprika und Tomaten halbieren und mit dem ungeschälten Knoblauch und 1 EL Olivenöl 30 Minuten rösten. Mandeln und Haselnüsse die letzten 4 Minuten dazulegen.
    - Den Lauch in 15 cm lange Stücke schneiden, 6 Minuten vorkochen, längs halbieren und abtrocknen.
    - Paprika, Tomaten und Knoblauch häuten. Mit den Nüssen, Essig, Paprikapulver, Salz und 1 EL Öl zu einer leicht körnigen Sauce mixen.
    - Den Lauch mit dem übrigen Öl bestreichen und in der Grillpfanne je Seite 3 Minuten braten, bis er kräftige Streifen hat.
    - Auf der Sauce anrichten und die Drillinge dazulegen.
- id: auberginen-mit-honig-aus-cordoba
  title: Auberginen mit Honig aus Córdoba
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [mediterranean]
  ingredients:
    - 450 g Auberginen
    - 200 ml Milch
    - 300 g Tomaten
    - 2 TL Sherryessig
    - 60 g Ziegenfrischkäse
    - 70 g Weizenmehl
    - 400 ml Olivenöl zum Frittieren
    - 1/4 TL Salz
    - 30 g Honig
  steps:
    - Die Auberginen in 4 mm dünne Scheiben schneiden und beschwert 25 Minuten in die Milch legen. So saugen sie später weniger Fett auf.
    - Die Tomaten in Spalten schneiden, mit dem Essig beträufeln und den Ziegenfrischkäse darüberbröckeln.
    - Das Olivenöl in einem hohen Topf auf 175 °C erhitzen. Die Scheiben abtropfen lassen, im Mehl wenden und portionsweise 3 Minuten goldbraun ausbacken.
    - Nebeneinander auf Küchenpapier legen und mit dem Salz bestreuen. Den Honig in dünnen Fäden darüberziehen und sofort mit den Tomaten essen.
