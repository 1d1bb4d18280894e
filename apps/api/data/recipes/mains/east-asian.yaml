- id: mapo-tofu-mit-shiitake
  title: Mapo Tofu mit Shiitake
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 130 g Jasminreis
    - 450 ml Wasser
    - 400 g Seidentofu
    - 200 g Shiitake
    - 3 Knoblauchzehen
    - 15 g Ingwer
    - 1 TL Sichuanpfeffer
    - 3 EL Rapsöl
    - 2 EL Doubanjiang
    - 1 TL Chiliflocken
    - 2 TL Sojasauce
    - 1 EL Maisstärke
    - 2 Frühlingszwiebeln
  steps:
    - Den Reis in 220 ml Wasser zugedeckt 12 Minuten garen. Den Tofu 2 cm groß würfeln, kochend heiß übergießen und 5 Minuten stehen lassen, damit er später nicht zerfällt.
    - Shiitake, Knoblauch und Ingwer fein hacken. Den Sichuanpfeffer im trockenen Wok 1 Minute rösten und mörsern.
    - Die Pilze im Öl 6 Minuten braun braten. Doubanjiang, Chiliflocken, Knoblauch und Ingwer 1 Minute mitrühren, bis das Öl rot ist.
    - 200 ml Wasser und die Sojasauce angießen, den abgetropften Tofu hineingleiten lassen und 5 Minuten köcheln lassen. Die Stärke mit 30 ml Wasser anrühren und die Sauce damit unter sanftem Schieben binden.
    - Mit Sichuanpfeffer und Frühlingszwiebelringen bestreuen und zum Reis servieren.
- id: kung-pao-haehnchen
  title: Kung-Pao-Hähnchen
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 280 g Hähnchenbrust
    - 2 EL Sojasauce
    - 3 TL Maisstärke
    - 120 g Jasminreis
    - 240 ml Wasser
    - 2 EL schwarzer Reisessig
    - 1 EL Zucker
    - 5 Frühlingszwiebeln
    - 1 rote Paprika
    - 3 Knoblauchzehen
    - 15 g Ingwer
    - 2 EL Rapsöl
    - 8 getrocknete Chilischoten
    - 1 TL Sichuanpfeffer
    - 40 g geröstete Erdnüsse
  steps:
    - Das Hähnchen 1,5 cm groß würfeln und mit 2 TL Sojasauce und 2 TL Stärke 15 Minuten marinieren. Den Reis in 200 ml Wasser zugedeckt 12 Minuten garen.
    - Die übrige Sojasauce und Stärke mit Essig, Zucker und 40 ml Wasser verrühren. Frühlingszwiebeln und Paprika in kleine Stücke, Knoblauch und Ingwer in Scheibchen schneiden.
    - Die halbierten Chilischoten und den Sichuanpfeffer im Öl 20 Sekunden anrösten, ohne sie schwarz werden zu lassen. Das Fleisch zugeben und bei starker Hitze 3 Minuten braten.
    - Das Gemüse mit Knoblauch und Ingwer 2 Minuten mitbraten, bis das Hähnchen durchgegart ist.
    - Die Sauce zugießen und schwenken, bis sie glänzt. Die Erdnüsse untermischen und mit dem Reis anrichten.
- id: schweinefleisch-suesssauer
  title: Schweinefleisch süßsauer
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 250 g Schweinefilet
    - 4 TL Sojasauce
    - 1 Eiweiß
    - 35 g Maisstärke
    - 100 g Jasminreis
    - 250 ml Wasser
    - 3 EL Ketchup
    - 3 EL Reisessig
    - 1 EL Zucker
    - 1 grüne Paprika
    - 1 Zwiebel
    - 150 g Ananas
    - 4 EL Rapsöl
  steps:
    - Das Schweinefilet 2 cm groß würfeln, mit 2 TL Sojasauce und dem Eiweiß mischen und in 30 g Stärke wälzen. Den Reis in 170 ml Wasser zugedeckt 12 Minuten garen.
    - Ketchup, Essig, Zucker, 80 ml Wasser und den Rest von Sojasauce und Stärke verrühren. Paprika, Zwiebel und Ananas in mundgerechte Stücke schneiden.
    - Das Fleisch mit Abstand ins heiße Öl legen, in 7 Minuten rundum knusprig und gar braten und herausheben.
    - Paprika, Zwiebel und Ananas 3 Minuten im Wok anbraten. Die Sauce zugießen und 1 Minute kochen, bis sie klar wird.
    - Das Fleisch nur kurz darin wenden, damit die Kruste hält, und sofort mit dem Reis servieren.
- id: rindfleisch-mit-brokkoli-in-austernsauce
  title: Rindfleisch mit Brokkoli in Austernsauce
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 280 g Rinderhüfte
    - 1 EL Sojasauce
    - 1 EL Shaoxing-Reiswein
    - 3 TL Maisstärke
    - 120 g Jasminreis
    - 300 ml Wasser
    - 400 g Brokkoli
    - 2 EL Austernsauce
    - 1/2 TL Zucker
    - 2 EL Rapsöl
    - 2 Knoblauchzehen
    - 15 g Ingwer
  steps:
    - Die Rinderhüfte quer zur Faser in dünne Scheiben schneiden und mit Sojasauce, Reiswein und 2 TL Stärke verkneten. 15 Minuten ruhen lassen.
    - Den Reis mit 200 ml Wasser zugedeckt 12 Minuten garen. Den Brokkoli in Röschen teilen und 2 Minuten blanchieren. Austernsauce, Zucker, die übrige Stärke und 100 ml Wasser mischen.
    - Das Fleisch im sehr heißen Öl ausbreiten, 1 Minute bräunen, wenden und nach 30 Sekunden herausnehmen.
    - Knoblauch und Ingwer hacken und kurz im Wok anbraten. Den Brokkoli und die Sauce zugeben und aufkochen.
    - Das Fleisch 1 Minute in der gebundenen Sauce fertig garen und alles auf dem Reis verteilen.
- id: gebratener-eierreis
  title: Gebratener Eierreis
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 150 g Jasminreis
    - 230 ml Wasser
    - 1 Karotte
    - 4 Frühlingszwiebeln
    - 4 Eier
    - 2 EL Rapsöl
    - 120 g Erbsen
    - 2 EL Sojasauce
    - 1 Prise weißer Pfeffer
    - 1 TL Sesamöl
  steps:
    - Den Reis am Vortag im Wasser zugedeckt 12 Minuten garen, ausgebreitet rasch abkühlen lassen und über Nacht in den Kühlschrank stellen.
    - Die Karotte fein würfeln, die Frühlingszwiebeln in Ringe schneiden und den kalten Reis mit den Fingern auflockern.
    - Die verquirlten Eier in 1 EL Rapsöl 1 Minute zu großen Flocken rühren und aus dem Wok nehmen.
    - Karotte und Erbsen im restlichen Rapsöl 3 Minuten braten. Den Reis zugeben und bei starker Hitze 4 Minuten wenden, bis er dampfend heiß ist und knistert.
    - Die Sojasauce am Wokrand einlaufen lassen. Eier, Frühlingszwiebeln, Pfeffer und Sesamöl noch 1 Minute mitschwenken.
- id: chow-mein
  title: Chow Mein
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 180 g Weizennudeln ohne Ei
    - 2 TL Sesamöl
    - 200 g Spitzkohl
    - 1 Karotte
    - 100 g Shiitake
    - 4 Frühlingszwiebeln
    - 2 EL Rapsöl
    - 150 g Mungobohnensprossen
    - 2 EL Sojasauce
    - 1 EL vegetarische Austernsauce
    - 1 TL Zucker
  steps:
    - Die Nudeln 3 Minuten kochen, abschrecken, sehr gut abtropfen lassen und mit dem Sesamöl mischen. Kohl, Karotte, Shiitake und Frühlingszwiebeln in feine Streifen schneiden.
    - Die Nudeln in 1 EL Rapsöl flach in der Pfanne ausbreiten und pro Seite 3 Minuten braten, bis sie stellenweise knusprig sind. Herausnehmen.
    - Shiitake, Karotte und Kohl im übrigen Rapsöl 3 Minuten pfannenrühren, dann die Sprossen und die Frühlingszwiebeln zugeben.
    - Die Nudeln mit Sojasauce, vegetarischer Austernsauce und Zucker zurück in die Pfanne geben und 2 Minuten auseinanderziehen und wenden, bis sie gleichmäßig gefärbt sind.
- id: dan-dan-nudeln
  title: Dan-Dan-Nudeln
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, pasta, spicy]
  ingredients:
    - 1 TL Sichuanpfeffer
    - 2 Knoblauchzehen
    - 25 g Tahin
    - 2 EL Sojasauce
    - 1 EL schwarzer Reisessig
    - 2 EL Chiliöl
    - 120 ml Wasser
    - 150 g Schweinehackfleisch
    - 1 EL Shaoxing-Reiswein
    - 1 EL Hoisinsauce
    - 160 g Weizennudeln
    - 200 g Pak Choi
    - 2 Frühlingszwiebeln
  steps:
    - Den Sichuanpfeffer kurz rösten und fein mörsern. Mit gepresstem Knoblauch, Tahin, Sojasauce, Essig, Chiliöl und dem heißen Wasser glatt rühren und auf zwei Schalen verteilen.
    - Das Hackfleisch in einer beschichteten Pfanne im eigenen Fett 7 Minuten braten, bis es durchgegart und kross ist. Mit Reiswein und Hoisinsauce ablöschen und trocken einkochen.
    - Die Nudeln etwa 4 Minuten kochen und den geviertelten Pak Choi in der letzten Minute mitgaren.
    - Beides abgetropft auf die Sauce geben, mit dem Fleisch und Frühlingszwiebelringen bedecken und erst bei Tisch durchmischen.
- id: jiaozi-mit-chinakohl
  title: Jiaozi mit Chinakohl
  servings: 2
  durationMinutes: 85
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 190 g Weizenmehl
    - 100 ml Wasser
    - 300 g Chinakohl
    - 1/4 TL Salz
    - 80 g Shiitake
    - 120 g Tofu
    - 15 g Ingwer
    - 2 Frühlingszwiebeln
    - 1 EL Rapsöl
    - 1 EL Sesamöl
    - 2 EL Sojasauce
    - 2 EL schwarzer Reisessig
  steps:
    - 180 g Mehl mit dem Wasser 10 Minuten zu einem festen Teig kneten und eingewickelt 30 Minuten ruhen lassen.
    - Den Chinakohl fein hacken, mit dem Salz mischen und nach 15 Minuten in einem Tuch kräftig auswringen.
    - Shiitake, Tofu, Ingwer und Frühlingszwiebeln hacken und im Rapsöl 5 Minuten braten. Abgekühlt mit dem Kohl, dem Sesamöl und 1 EL Sojasauce vermengen.
    - Den Teig in 24 Stücke schneiden und auf dem übrigen Mehl zu 8 cm großen Kreisen ausrollen. Je 1 gehäuften TL Füllung daraufgeben, zu Halbmonden falten und die Ränder fest zusammendrücken.
    - Die Taschen in einem großen Topf kochen und nach dem Aufsteigen noch 3 Minuten garen. Den Essig mit der restlichen Sojasauce als Dip dazustellen.
- id: wan-tan-suppe
  title: Wan-Tan-Suppe
  servings: 4
  durationMinutes: 110
  mealSlots: [lunch, dinner]
  tags: [asian, soup]
  ingredients:
    - 500 g Hühnerklein
    - 2 l Wasser
    - 40 g Ingwer
    - 5 Frühlingszwiebeln
    - 150 g Garnelen
    - 280 g Schweinehackfleisch
    - 3 EL Sojasauce
    - 1 EL Shaoxing-Reiswein
    - 1 EL Sesamöl
    - 2 TL Maisstärke
    - 1/4 TL weißer Pfeffer
    - 280 g Wan-Tan-Teig
    - 400 g Pak Choi
  steps:
    - Das Hühnerklein mit dem Wasser, 30 g Ingwer in Scheiben und 2 Frühlingszwiebeln aufkochen, abschäumen und 90 Minuten leise köcheln lassen.
    - Die geschälten Garnelen, den übrigen Ingwer und 1 Frühlingszwiebel hacken. Mit Hackfleisch, 1 EL Sojasauce, Reiswein, Sesamöl, Stärke und Pfeffer in eine Richtung rühren, bis die Masse klebt.
    - Auf jedes Blatt Teig 1 TL Füllung setzen, die Ränder anfeuchten, zum Dreieck falten und die beiden unteren Spitzen zusammendrücken. Bis zum Garen kalt stellen.
    - Die Brühe abseihen, mit der restlichen Sojasauce würzen und den zerteilten Pak Choi darin 2 Minuten garen.
    - Die Täschchen in einem zweiten Topf portionsweise 5 Minuten kochen, bis die Füllung durchgegart ist. In der Brühe anrichten und mit den übrigen Frühlingszwiebeln in Ringen bestreuen.
- id: sauer-scharf-suppe
  title: Sauer-scharf-Suppe
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian, soup, spicy]
  ingredients:
    - 15 g getrocknete Shiitake
    - 5 g getrocknete Mu-Err-Pilze
    - 1050 ml Wasser
    - 90 g Jasminreis
    - 80 g Bambussprossen
    - 1 Karotte
    - 200 g Tofu
    - 15 g Ingwer
    - 2 EL Sojasauce
    - 25 g Maisstärke
    - 2 Eier
    - 4 EL schwarzer Reisessig
    - 1 TL weißer Pfeffer
    - 2 TL Sesamöl
  steps:
    - Shiitake und Mu-Err-Pilze abspülen und 20 Minuten in 850 ml heißem Wasser einweichen. Den Reis in 150 ml Wasser zugedeckt 12 Minuten garen.
    - Pilze, Bambus, Karotte, Tofu und Ingwer in streichholzfeine Streifen schneiden. Im gefilterten Einweichwasser mit der Sojasauce 10 Minuten köcheln lassen.
    - Die Stärke in 50 ml kaltem Wasser lösen, einrühren und 1 Minute kochen, bis die Suppe leicht bindet.
    - Die Eier verquirlen, in dünnem Strahl in die siedende Suppe gießen und 1 Minute stocken lassen.
    - Essig, Pfeffer und Sesamöl erst neben dem Herd zugeben, damit Säure und Schärfe frisch bleiben. Den Reis dazu reichen.
- id: sichuan-bohnen-aus-dem-wok
  title: Sichuan-Bohnen aus dem Wok
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 450 g grüne Bohnen
    - 120 g Jasminreis
    - 200 ml Wasser
    - 3 EL Rapsöl
    - 120 g Räuchertofu
    - 4 Knoblauchzehen
    - 15 g Ingwer
    - 5 getrocknete Chilischoten
    - 1 TL Sichuanpfeffer
    - 4 TL Sojasauce
    - 1/2 TL Zucker
  steps:
    - Die Bohnen putzen, 7 Minuten vorkochen und auf einem Tuch vollständig trocknen lassen. Den Reis im Wasser zugedeckt 12 Minuten garen.
    - Die Bohnen in 2 EL Öl bei starker Hitze 6 Minuten braten, bis sie gar, runzlig und braun gefleckt sind, und herausnehmen.
    - Räuchertofu, Knoblauch und Ingwer fein hacken. Den Tofu im übrigen Öl 3 Minuten kross braten, dann Knoblauch, Ingwer, Chilischoten und den zerstoßenen Sichuanpfeffer 30 Sekunden mitrösten.
    - Die Bohnen mit Sojasauce und Zucker 1 Minute darin schwenken, bis der Wok wieder trocken ist, und zum Reis servieren.
- id: chinesische-kartoffelstreifen-mit-essig
  title: Chinesische Kartoffelstreifen mit Essig
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 450 g festkochende Kartoffeln
    - 100 g Jasminreis
    - 170 ml Wasser
    - 1 grüne Paprika
    - 1 Karotte
    - 3 EL Knoblauchöl
    - 1 TL Sichuanpfeffer
    - 3 getrocknete Chilischoten
    - 3 EL Reisessig
    - 1/3 TL Salz
    - 1/2 TL Zucker
  steps:
    - Die Kartoffeln schälen und in 2 mm feine Streifen schneiden. Mehrmals kalt waschen, bis keine Trübung mehr zu sehen ist, und in einem Tuch trocknen.
    - Den Reis im Wasser zugedeckt 12 Minuten garen. Paprika und Karotte ebenso fein schneiden wie die Kartoffeln.
    - Den Sichuanpfeffer im Knoblauchöl 1 Minute erhitzen und herausfischen, dann die Chilischoten kurz darin anrösten.
    - Kartoffeln und Karotte mit 1 EL Essig bei starker Hitze 4 Minuten rühren. Die Paprika 2 Minuten mitbraten, bis die Kartoffeln glasig, aber noch bissfest sind.
    - Mit Salz, Zucker und dem übrigen Essig würzen und mit dem Reis essen.
- id: yuxiang-auberginen
  title: Yuxiang-Auberginen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 2 Auberginen
    - 130 g Jasminreis
    - 340 ml Wasser
    - 2 EL schwarzer Reisessig
    - 2 TL Sojasauce
    - 1 EL Zucker
    - 2 TL Maisstärke
    - 3 EL Rapsöl
    - 4 Knoblauchzehen
    - 20 g Ingwer
    - 25 g Doubanjiang
    - 3 Frühlingszwiebeln
  steps:
    - Die Auberginen in fingerdicke Stäbe schneiden und 6 Minuten dämpfen, so saugen sie kaum Fett auf. Den Reis in 220 ml Wasser zugedeckt 12 Minuten garen.
    - Essig, Sojasauce, Zucker und Stärke mit 120 ml Wasser verrühren. Knoblauch und Ingwer fein hacken.
    - Die Auberginen abtupfen, in 2 EL Öl 5 Minuten goldbraun braten und an den Rand schieben. Das Doubanjiang mit Knoblauch und Ingwer im restlichen Öl 1 Minute rösten.
    - Die Sauce angießen und alles 3 Minuten schmoren, bis die Auberginen cremig weich sind. Die Frühlingszwiebeln in Ringen unterheben und auf dem Reis anrichten.
- id: char-siu
  title: Char Siu
  servings: 4
  durationMinutes: 70
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 650 g Schweinenacken
    - 3 Knoblauchzehen
    - 4 EL Hoisinsauce
    - 3 EL Sojasauce
    - 2 EL Shaoxing-Reiswein
    - 1 TL Fünf-Gewürze-Pulver
    - 2 EL Honig
    - 240 g Jasminreis
    - 400 ml Wasser
    - 600 g Pak Choi
    - 2 TL Sesamöl
  steps:
    - Den Schweinenacken längs in 5 cm dicke Stränge schneiden. Mit gepresstem Knoblauch, Hoisinsauce, Sojasauce, Reiswein und Fünf-Gewürze-Pulver über Nacht im Kühlschrank marinieren.
    - Das Fleisch abstreifen und auf einem Rost über einem Blech im vorgeheizten Ofen bei 180 °C Ober-/Unterhitze 35 Minuten braten, nach der Hälfte der Zeit wenden.
    - Die Marinade mit dem Honig 3 Minuten sprudelnd einkochen. Den Ofen auf 230 °C stellen und das Fleisch weitere 12 Minuten rösten, dabei zweimal glasieren, bis die Kanten dunkel sind und der Kern 72 °C hat.
    - Den Reis im Wasser zugedeckt 12 Minuten garen. Den Pak Choi halbieren, 2 Minuten blanchieren und mit dem Sesamöl beträufeln.
    - Das Fleisch 10 Minuten ruhen lassen, dünn aufschneiden und mit Reis und Gemüse servieren.
- id: knusprige-ente-mit-pfannkuechlein
  title: Knusprige Ente mit Pfannküchlein
  servings: 4
  durationMinutes: 135
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 900 g Entenkeulen
    - 2 TL Fünf-Gewürze-Pulver
    - 1/2 TL Salz
    - 220 g Weizenmehl
    - 140 ml Wasser
    - 1 EL Sesamöl
    - 1 Gurke
    - 6 Frühlingszwiebeln
    - 5 EL Hoisinsauce
  steps:
    - Die Haut der Entenkeulen dicht an dicht einstechen und mit Fünf-Gewürze-Pulver und Salz einreiben. Offen über Nacht im Kühlschrank trocknen lassen.
    - Die Keulen auf einem Rost über der Fettpfanne im vorgeheizten Ofen bei 160 °C Ober-/Unterhitze 100 Minuten garen, bis das Fleisch mürbe ist. Dann bei 230 °C in 15 Minuten knusprig braten.
    - Inzwischen das Mehl mit dem kochenden Wasser verrühren, glatt kneten und 30 Minuten ruhen lassen. In 16 Scheiben teilen, mit Sesamöl bestreichen, je zwei aufeinanderlegen und auf 15 cm ausrollen.
    - Die Doppelfladen in einer trockenen Pfanne pro Seite 1 Minute backen, auseinanderziehen und in einem Tuch warm halten.
    - Gurke und Frühlingszwiebeln in feine Stifte schneiden und die Ente samt Haut zerzupfen. Die Fladen dünn mit Hoisinsauce bestreichen, belegen und einrollen.
- id: fastenspeise-mit-morcheln-und-bambus
  title: Fastenspeise mit Morcheln und Bambus
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 10 g getrocknete Mu-Err-Pilze
    - 15 g getrocknete Shiitake
    - 420 ml Wasser
    - 30 g Glasnudeln
    - 100 g Jasminreis
    - 200 g Tofu
    - 2 EL Rapsöl
    - 15 g Ingwer
    - 1 Karotte
    - 250 g Chinakohl
    - 120 g Bambussprossen
    - 2 EL Sojasauce
    - 1 TL Zucker
    - 1 TL Sesamöl
  steps:
    - Die Mu-Err-Pilze, auch chinesische Morcheln genannt, und die Shiitake 20 Minuten in 250 ml heißem Wasser quellen lassen. In Stücke schneiden und den Sud filtern. Die Glasnudeln kalt einweichen.
    - Den Reis in 170 ml Wasser zugedeckt 12 Minuten garen. Den Tofu in Dreiecke schneiden und im Rapsöl 6 Minuten goldgelb braten.
    - Ingwer und Karotte in Scheiben, den Chinakohl in breite Streifen schneiden. Mit den Pilzen und dem abgespülten Bambus zum Tofu geben und 3 Minuten mitbraten.
    - Den Pilzsud, die Sojasauce und den Zucker zufügen und zugedeckt 7 Minuten schmoren.
    - Die Glasnudeln 3 Minuten offen mitgaren, bis sie den Sud fast aufgesogen haben. Mit Sesamöl beträufeln und zum Reis reichen.
- id: kalte-sesamnudeln
  title: Kalte Sesamnudeln
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 170 g Weizennudeln ohne Ei
    - 1 EL Sesamöl
    - 50 g Tahin
    - 2 EL Sojasauce
    - 2 EL schwarzer Reisessig
    - 2 TL Zucker
    - 1 Knoblauchzehe
    - 60 ml Wasser
    - 1/2 Gurke
    - 1 Karotte
    - 2 Frühlingszwiebeln
    - 2 TL Sesam
    - 1 TL Chiliöl
  steps:
    - Die Nudeln etwa 4 Minuten kochen, unter dem Hahn ganz kalt spülen, abtropfen lassen und im Sesamöl wenden.
    - Das Tahin mit Sojasauce, Essig, Zucker und dem geriebenen Knoblauch verrühren. Das Wasser löffelweise einarbeiten, bis die Sauce glatt vom Löffel läuft.
    - Gurke, Karotte und Frühlingszwiebeln in feine Streifen schneiden. Den Sesam ohne Fett 2 Minuten rösten.
    - Die Nudeln mit der Sauce mischen, das Gemüse darauflegen und mit Sesam und Chiliöl vollenden.
- id: kreuzkuemmel-lamm-aus-xinjiang
  title: Kreuzkümmel-Lamm aus Xinjiang
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 300 g Lammkeule
    - 2 TL Kartoffelstärke
    - 1/3 TL Salz
    - 2 EL Knoblauchöl
    - 120 g Jasminreis
    - 200 ml Wasser
    - 4 TL Kreuzkümmelsamen
    - 1/2 TL Sichuanpfeffer
    - 2 TL Chiliflocken
    - 1 grüne Paprika
    - 20 g Ingwer
    - 1 Bund Koriander
  steps:
    - Das ausgelöste Lamm in dünne Scheibchen schneiden und mit Stärke, Salz und 1 TL Knoblauchöl 15 Minuten marinieren. Den Reis im Wasser zugedeckt 12 Minuten garen.
    - Kreuzkümmel und Sichuanpfeffer 2 Minuten trocken rösten, grob zerstoßen und mit den Chiliflocken mischen. Paprika und Ingwer in Streifen schneiden.
    - Das Fleisch im übrigen Öl in zwei Portionen je 2 Minuten sehr scharf braten und herausnehmen. Paprika und Ingwer 2 Minuten im Bratfett rühren.
    - Das Lamm mit den Gewürzen zurückgeben und 1 Minute schwenken, bis es ganz davon überzogen ist. Den grob geschnittenen Koriander unterheben und mit dem Reis servieren.
- id: bao-mit-hoisin-pilzen
  title: Bao mit Hoisin-Pilzen
  servings: 2
  durationMinutes: 120
  mealSlots: [lunch, dinner]
  tags: [asian, sandwich]
  ingredients:
    - 180 g Weizenmehl
    - 1 TL Trockenhefe
    - 2 TL Zucker
    - 1/2 TL Backpulver
    - 105 ml Wasser
    - 2 EL Rapsöl
    - 1/2 Gurke
    - 2 EL Reisessig
    - 350 g Kräuterseitlinge
    - 2 Knoblauchzehen
    - 3 EL Hoisinsauce
    - 2 TL Sojasauce
    - 15 g geröstete Erdnüsse
  steps:
    - Mehl, Hefe, Zucker und Backpulver mit dem lauwarmen Wasser und 1 TL Öl 10 Minuten seidig kneten. Zugedeckt 1 Stunde auf die doppelte Größe gehen lassen.
    - Den Teig zu 6 Ovalen ausrollen, mit 1 TL Öl bepinseln, zusammenklappen und auf Backpapierstücken 25 Minuten gehen lassen. Die Gurke hobeln und im Essig einlegen.
    - Die Teiglinge 10 Minuten dämpfen und 5 Minuten im geschlossenen Korb ruhen lassen, damit sie nicht einfallen.
    - Die Kräuterseitlinge längs zerfasern und im übrigen Öl 8 Minuten kräftig bräunen. Den gehackten Knoblauch, Hoisinsauce und Sojasauce 1 Minute mitkochen.
    - Die Bao aufklappen, mit Gurke und Pilzen füllen und mit gehackten Erdnüssen bestreuen.
- id: salz-und-pfeffer-tofu-mit-pak-choi
  title: Salz-und-Pfeffer-Tofu mit Pak Choi
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 340 g Tofu
    - 110 g Jasminreis
    - 180 ml Wasser
    - 1 TL Sichuanpfeffer
    - 1/2 TL weißer Pfeffer
    - 1/3 TL Salz
    - 30 g Maisstärke
    - 3 EL Rapsöl
    - 1 rote Chilischote
    - 15 g Ingwer
    - 250 g Pak Choi
    - 1 TL Knoblauchöl
    - 1 TL Tamari
  steps:
    - Den Tofu 10 Minuten unter einem beschwerten Brett pressen und würfeln. Den Reis im Wasser zugedeckt 12 Minuten garen.
    - Den Sichuanpfeffer mit dem Salz 2 Minuten trocken rösten und mit dem weißen Pfeffer fein mörsern.
    - Den Pak Choi vierteln, im Knoblauchöl 3 Minuten braten, mit Tamari würzen und warm stellen.
    - Den Tofu in der Stärke wälzen und im Rapsöl 9 Minuten von allen Seiten knusprig braten. Chili und Ingwer hacken und 1 Minute mitbraten.
    - Das Pfeffersalz darüberstreuen, durchschwenken und sofort mit Pak Choi und Reis servieren.
- id: nudeln-mit-fruehlingszwiebeloel
  title: Nudeln mit Frühlingszwiebelöl
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 8 Frühlingszwiebeln
    - 4 EL Rapsöl
    - 2 1/2 EL Sojasauce
    - 2 TL Zucker
    - 190 g Weizennudeln ohne Ei
    - 200 g Pak Choi
  steps:
    - Die Frühlingszwiebeln gut abtrocknen, in 5 cm lange Stücke und diese längs in Streifen schneiden.
    - Im Öl bei kleiner bis mittlerer Hitze 18 Minuten langsam braten, bis sie braun und spröde sind, dann herausheben.
    - Die Pfanne kurz abkühlen lassen, Sojasauce und Zucker ins Öl geben und 1 Minute sanft aufschäumen lassen.
    - Die Nudeln etwa 4 Minuten kochen, zuletzt die Blätter des Pak Choi 1 Minute mitgaren und alles abgießen.
    - Die Nudeln im Würzöl wenden und mit dem Gemüse und den knusprigen Zwiebeln anrichten.
- id: teriyaki-lachs
  title: Teriyaki-Lachs
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 120 g Sushireis
    - 170 ml Wasser
    - 2 EL Sojasauce
    - 2 EL Mirin
    - 2 EL Sake
    - 1 TL Zucker
    - 300 g Brokkoli
    - 280 g Lachsfilet
    - 1 TL Rapsöl
    - 1 TL Sesam
  steps:
    - Den Reis klar waschen, im Wasser zugedeckt 13 Minuten garen und 10 Minuten ruhen lassen. Sojasauce, Mirin, Sake und Zucker verrühren.
    - Den Brokkoli in Röschen teilen und 5 Minuten dämpfen.
    - Den Lachs halbieren, trocken tupfen und im Öl 4 Minuten auf der Hautseite, dann 2 Minuten auf der anderen Seite braten. Das Fett mit Küchenpapier aus der Pfanne wischen.
    - Die Sauce zugießen und 2 Minuten einkochen. Den Fisch dabei ständig begießen, bis er lackiert ist und sich leicht in Lamellen teilt.
    - Mit Sesam bestreuen und mit Reis, Brokkoli und der übrigen Glasur anrichten.
- id: miso-ramen-mit-mais
  title: Miso-Ramen mit Mais
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian, soup]
  ingredients:
    - 15 g getrocknete Shiitake
    - 3 g Kombu
    - 650 ml Wasser
    - 3 Knoblauchzehen
    - 15 g Ingwer
    - 3 Frühlingszwiebeln
    - 1 EL Sesamöl
    - 200 ml Sojadrink
    - 1 EL Tahin
    - 45 g helles Miso
    - 140 g Mais
    - 1 TL Rapsöl
    - 150 g Weizennudeln ohne Ei
    - 120 g Mungobohnensprossen
  steps:
    - Shiitake und Kombu 20 Minuten im heißen Wasser ziehen lassen. Den Kombu entfernen, die Pilze in Streifen schneiden und den Sud aufheben.
    - Knoblauch, Ingwer und das Weiße der Frühlingszwiebeln hacken und mit den Pilzen im Sesamöl 3 Minuten anbraten. Den Sud zugießen und 8 Minuten köcheln lassen.
    - Den Mais abtropfen lassen und im Rapsöl 4 Minuten rösten. Die Nudeln 4 Minuten kochen und die Sprossen in den letzten 2 Minuten zugeben.
    - Miso und Tahin mit dem Sojadrink glatt rühren und in der Suppe erhitzen, ohne sie noch einmal aufzukochen.
    - Nudeln und Sprossen abgießen, in Schalen mit der Suppe auffüllen und mit dem Mais und dem Zwiebelgrün belegen.
- id: katsu-curry
  title: Katsu-Curry
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian, curry]
  ingredients:
    - 1 Zwiebel
    - 2 Karotten
    - 4 EL Rapsöl
    - 25 g Weizenmehl
    - 1 EL Currypulver
    - 500 ml Wasser
    - 1/2 Apfel
    - 2 EL Sojasauce
    - 100 g Sushireis
    - 240 g Hähnchenbrust
    - 1 Prise Salz
    - 1 Ei
    - 40 g Panko
  steps:
    - Zwiebel und Karotten klein schneiden und in 1 EL Öl 7 Minuten anbräunen. 15 g Mehl und das Currypulver 1 Minute mitrösten und nach und nach 350 ml Wasser einrühren.
    - Den Apfel hineinreiben, die Sojasauce zugeben und 18 Minuten köcheln lassen, bis die Karotten weich sind und die Sauce dick ist.
    - Den gewaschenen Reis in 150 ml Wasser zugedeckt 13 Minuten garen und nachquellen lassen.
    - Das Hähnchen zu 2 Schnitzeln von 1 cm Dicke klopfen und mit dem Salz würzen. Im übrigen Mehl, im verquirlten Ei und im Panko wenden und im restlichen Öl pro Seite 4 Minuten goldbraun und gar braten.
    - Das Fleisch in Streifen schneiden, an den Reis lehnen und die Sauce daneben angießen.
- id: oyakodon
  title: Oyakodon
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 150 g Sushireis
    - 210 ml Wasser
    - 1 Zwiebel
    - 220 g Hähnchenbrust
    - 150 ml Dashi
    - 2 EL Sojasauce
    - 2 EL Mirin
    - 1 TL Zucker
    - 4 Eier (weich serviert)
    - 2 Frühlingszwiebeln
  steps:
    - Den Reis mehrmals waschen, mit dem Wasser zugedeckt 13 Minuten köcheln und ohne Hitze 10 Minuten ziehen lassen.
    - Die Zwiebel in dünne Spalten und das Hähnchen schräg in flache Bissen schneiden.
    - Dashi, Sojasauce, Mirin und Zucker in einer kleinen Pfanne aufkochen. Die Zwiebel darin 4 Minuten, dann das Fleisch 5 Minuten köcheln lassen, bis es durchgegart ist.
    - Die Eier nur grob verschlagen und spiralförmig darübergießen. Zugedeckt bei kleiner Hitze 2 bis 3 Minuten stocken lassen, ohne zu rühren.
    - Alles samt Sud auf den Reis gleiten lassen und mit fein geschnittenen Frühlingszwiebeln bestreuen.
- id: gyudon
  title: Gyudon
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 260 g Entrecôte
    - 150 g Sushireis
    - 260 ml Wasser
    - 2 Zwiebeln
    - 100 ml Dashi
    - 2 EL Sojasauce
    - 2 EL Mirin
    - 2 EL Sake
    - 2 TL Zucker
    - 1 Frühlingszwiebel
    - 15 g eingelegter Ingwer
  steps:
    - Das Entrecôte 25 Minuten anfrieren und dann in hauchdünne Scheiben schneiden.
    - Derweil den gewaschenen Reis in 210 ml Wasser zugedeckt 13 Minuten garen und im Topf ruhen lassen.
    - Die Zwiebeln in Streifen schneiden und mit Dashi, 50 ml Wasser, Sojasauce, Mirin, Sake und Zucker zugedeckt 8 Minuten köcheln lassen, bis sie glasig sind.
    - Das Fleisch Scheibe für Scheibe einlegen, 4 Minuten sanft gar ziehen lassen und den Schaum abnehmen.
    - Mit einigen Löffeln Sud auf den Reis häufen und mit Frühlingszwiebelringen und dem Ingwer garnieren.
- id: okonomiyaki
  title: Okonomiyaki
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 120 g Weizenmehl
    - 1/2 TL Backpulver
    - 120 ml Wasser
    - 4 TL Sojasauce
    - 400 g Spitzkohl
    - 4 Frühlingszwiebeln
    - 20 g eingelegter Ingwer
    - 3 Eier
    - 2 EL Rapsöl
    - 2 EL Ketchup
    - 1 TL Reisessig
    - 1 TL brauner Zucker
    - 20 g Mayonnaise
    - 1/2 Noriblatt
  steps:
    - Mehl und Backpulver mit dem Wasser und 2 TL Sojasauce glatt rühren. Kohl, Frühlingszwiebeln und Ingwer in kurze, feine Streifen schneiden.
    - Das Gemüse und die Eier locker unter den Teig heben, bis gerade alles benetzt ist.
    - Die Hälfte der Masse in 1 EL Öl zu einem 2 cm dicken Fladen formen. Zugedeckt bei mittlerer Hitze 6 Minuten backen, wenden und offen 6 Minuten weiterbacken, bis die Mitte fest ist. Nicht flach drücken. Den zweiten Fladen ebenso backen.
    - Ketchup, Essig, Zucker und die übrige Sojasauce verrühren und auf die Fladen streichen. Die Mayonnaise in Linien darüberziehen und das Noriblatt daraufbröseln.
- id: yaki-udon
  title: Yaki Udon
  servings: 2
  durationMinutes: 25
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 500 g Udon-Nudeln
    - 200 g Tofu
    - 200 g Spitzkohl
    - 1 Karotte
    - 1 Zwiebel
    - 100 g Shiitake
    - 2 EL Rapsöl
    - 2 EL Sojasauce
    - 2 EL Mirin
    - 1 TL Sesamöl
    - 2 Frühlingszwiebeln
  steps:
    - Die vorgegarten Udon-Nudeln heiß übergießen, nach 2 Minuten behutsam voneinander lösen und abtropfen lassen.
    - Den Tofu in Streifen, den Kohl in Quadrate und Karotte, Zwiebel und Shiitake in dünne Scheiben schneiden.
    - Den Tofu im Rapsöl 5 Minuten anbraten. Das Gemüse zugeben und bei starker Hitze 5 Minuten mitbraten, bis der Kohl braune Ränder hat.
    - Die Nudeln mit Sojasauce und Mirin 3 Minuten darin wenden, bis die Flüssigkeit verdampft ist. Mit Sesamöl und Frühlingszwiebelringen servieren.
- id: zaru-soba
  title: Zaru Soba
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 3 g Kombu
    - 5 g getrocknete Shiitake
    - 170 ml Wasser
    - 5 TL Sojasauce
    - 2 EL Mirin
    - 180 g Edamame
    - 170 g Soba-Nudeln
    - 100 g Rettich
    - 10 g Ingwer
    - 2 Frühlingszwiebeln
    - 1 Noriblatt
  steps:
    - Kombu und Shiitake 15 Minuten im warmen Wasser einweichen und langsam erhitzen. Den Kombu vor dem Aufkochen herausnehmen, Sojasauce und Mirin zugeben und 5 Minuten köcheln lassen. Abseihen und 20 Minuten kalt stellen.
    - Die Edamame 5 Minuten kochen und abschrecken. Rettich und Ingwer fein reiben, die Frühlingszwiebeln in dünne Ringe schneiden.
    - Die Soba-Nudeln 4 bis 5 Minuten kochen. Unter dem kalten Hahn zwischen den Händen reiben, bis sie sich nicht mehr glitschig anfühlen.
    - Die Nudeln gut abgetropft anrichten und das Noriblatt in feinen Streifen darüberschneiden.
    - Die Sauce in Schälchen mit Rettich, Ingwer und Frühlingszwiebeln würzen und die Nudeln bissenweise eintauchen. Die Edamame dazu essen.
- id: maki-mit-gurke-und-avocado
  title: Maki mit Gurke und Avocado
  servings: 2
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 200 g Sushireis
    - 260 ml Wasser
    - 3 EL Reisessig
    - 1 EL Zucker
    - 1/3 TL Salz
    - 1/2 Gurke
    - 1 Avocado
    - 3 Noriblätter
    - 10 g Ingwer
    - 2 EL Coconut Aminos
  steps:
    - Den Reis waschen, bis nichts mehr trübt, und 15 Minuten im abgemessenen Wasser einweichen. Zugedeckt 12 Minuten bei kleiner Hitze garen und 10 Minuten ruhen lassen.
    - Zucker und Salz im Essig auflösen, in einer weiten Schüssel unter den heißen Reis heben und ihn 15 Minuten auf Handwärme abkühlen lassen.
    - Die Gurke entkernen und wie die Avocado in lange Streifen schneiden. Die Noriblätter halbieren.
    - Je ein halbes Blatt mit der rauen Seite nach oben auf eine Rollmatte legen und mit nassen Fingern ein Sechstel vom Reis darauf verteilen, oben 1 cm frei lassen. Mit Gurke oder Avocado belegen und fest aufrollen.
    - Jede Rolle mit einem feuchten Messer in 6 Stücke schneiden. Den Ingwer in die Coconut Aminos reiben und als Dip reichen.
- id: chirashi-schale-mit-raeucherlachs
  title: Chirashi-Schale mit Räucherlachs
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 140 g Sushireis
    - 190 ml Wasser
    - 3 EL Reisessig
    - 2 TL Zucker
    - 2 Eier
    - 1 TL Rapsöl
    - 80 g Zuckerschoten
    - 1/2 Gurke
    - 1/2 Avocado
    - 120 g Räucherlachs
    - 2 TL Sesam
    - 1 Noriblatt
    - 2 TL Sojasauce
  steps:
    - Den gewaschenen Reis im Wasser zugedeckt 13 Minuten garen und 10 Minuten nachquellen lassen. Essig und Zucker verrühren, mit dem Sesam unterheben und den Reis lauwarm werden lassen.
    - Die Eier verquirlen und im Öl in je 2 Minuten zu 2 dünnen Omeletts backen. Aufrollen und in feine Fäden schneiden.
    - Die Zuckerschoten 2 Minuten blanchieren und schräg halbieren. Gurke und Avocado würfeln, den Lachs in Streifen teilen.
    - Den Reis in Schalen füllen, das Noriblatt darüberzupfen und mit dem Ei bedecken. Lachs und Gemüse bunt darauf verstreuen und mit der Sojasauce beträufeln.
- id: yakitori-mit-lauch
  title: Yakitori mit Lauch
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 120 g Sushireis
    - 170 ml Wasser
    - 2 EL Sojasauce
    - 2 EL Mirin
    - 2 EL Sake
    - 2 TL brauner Zucker
    - 320 g ausgelöste Hähnchenoberkeulen
    - 250 g Lauch
    - 2 TL Rapsöl
    - 1/2 Gurke
    - 1 EL Reisessig
  steps:
    - Den Reis abspülen, im Wasser zugedeckt 13 Minuten garen und warm halten. Die Gurke hobeln und mit dem Essig anmachen.
    - Sojasauce, Mirin, Sake und Zucker in einem Töpfchen 4 Minuten zu einer dünnen Glasur einkochen.
    - Das Hähnchen und die hellen Teile von dünnem Lauch in 3 cm lange Stücke schneiden und abwechselnd auf 8 Spieße stecken.
    - Die Spieße im Öl in einer Grillpfanne pro Seite 5 Minuten braten. Dann mit der Glasur bepinseln und unter Wenden und erneutem Bestreichen 3 Minuten weiterbraten, bis das Fleisch glänzt und durchgegart ist.
    - Auf dem Reis anrichten und die Gurke dazu reichen.
- id: nasu-dengaku
  title: Nasu Dengaku
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 120 g Sushireis
    - 170 ml Wasser
    - 120 g Edamame
    - 2 Auberginen
    - 2 EL Rapsöl
    - 40 g helles Miso
    - 2 EL Mirin
    - 1 EL Sake
    - 2 TL Zucker
    - 2 TL Sesam
  steps:
    - Den gewaschenen Reis im Wasser zugedeckt 13 Minuten garen. Die Edamame 5 Minuten kochen und untermischen.
    - Die Auberginen längs halbieren und das Innere tief rautenförmig einschneiden. Im Öl auf der Schnittfläche 5 Minuten bräunen, wenden und zugedeckt bei kleiner Hitze in 10 Minuten ganz weich garen.
    - Miso, Mirin, Sake und Zucker bei kleiner Hitze 2 Minuten zu einer streichfähigen Paste rühren.
    - Die Schnittflächen damit bestreichen und unter dem Backofengrill bei 240 °C etwa 4 Minuten gratinieren, bis die Glasur Blasen wirft.
    - Mit Sesam bestreuen und zum Reis aus der Schale löffeln.
- id: gemuesetempura
  title: Gemüsetempura
  servings: 4
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 180 g Sushireis
    - 600 ml Wasser
    - 3 g Kombu
    - 4 EL Sojasauce
    - 3 EL Mirin
    - 150 g Rettich
    - 250 g Süßkartoffel
    - 1/2 Aubergine
    - 1 Paprika
    - 150 g Brokkoli
    - 130 g Weizenmehl
    - 30 g Maisstärke
    - 130 ml Rapsöl
  steps:
    - Den Reis waschen und in 250 ml Wasser zugedeckt 13 Minuten garen. Für den Dip 130 ml Wasser mit Kombu, Sojasauce und Mirin einmal aufkochen, den Kombu entfernen und den Rettich hineinreiben.
    - Süßkartoffel und Aubergine in 5 mm dünne Scheiben, die Paprika in Streifen und den Brokkoli in flache Röschen schneiden. Trocken tupfen und mit 20 g Mehl bestäuben.
    - Das Öl in einer kleinen, hohen Pfanne auf 175 °C erhitzen. Erst jetzt das übrige Mehl und die Stärke mit 220 ml eiskaltem Wasser nur kurz verrühren, Klümpchen dürfen bleiben.
    - Das Gemüse portionsweise durch den Teig ziehen und pro Seite 1 bis 2 Minuten hell und knusprig ausbacken, die Süßkartoffel 1 Minute länger.
    - Auf einem Gitter abtropfen lassen und frisch aus der Pfanne mit Dip und Reis essen.
- id: agedashi-tofu
  title: Agedashi-Tofu
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 400 g Seidentofu
    - 3 g Kombu
    - 340 ml Wasser
    - 110 g Sushireis
    - 2 EL Sojasauce
    - 2 EL Mirin
    - 40 g Kartoffelstärke
    - 4 EL Rapsöl
    - 150 g Rettich
    - 10 g Ingwer
    - 2 Frühlingszwiebeln
  steps:
    - Schnittfesten Seidentofu in Küchenpapier wickeln und unter einem Teller 20 Minuten entwässern. Den Kombu so lange in 180 ml Wasser einweichen.
    - Den gewaschenen Reis in 160 ml Wasser zugedeckt 13 Minuten garen. Rettich und Ingwer fein reiben, die Frühlingszwiebeln in Ringe schneiden.
    - Den Kombusud bis kurz vor den Siedepunkt erhitzen, die Alge entfernen und den Sud mit Sojasauce und Mirin 1 Minute kochen.
    - Den Tofu in 8 Blöcke teilen, in der Stärke wenden und sofort im heißen Öl 8 Minuten rundum braten, bis die Hülle hell und kross ist.
    - In Schälchen setzen, den heißen Sud seitlich angießen und mit Rettich, Ingwer und Frühlingszwiebeln krönen. Den Reis dazu servieren.
- id: omurice
  title: Omurice
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 130 g Sushireis
    - 175 ml Wasser
    - 1 Zwiebel
    - 1 Karotte
    - 120 g Champignons
    - 2 EL Rapsöl
    - 80 g Erbsen
    - 4 EL Ketchup
    - 2 TL Tamari
    - 4 Eier (weich serviert)
    - 2 EL Milch
    - 1 Prise Salz
  steps:
    - Den Reis waschen, im Wasser zugedeckt 13 Minuten garen und offen ausdampfen lassen.
    - Zwiebel, Karotte und Champignons fein würfeln und in 1 EL Öl 6 Minuten braten. Die Erbsen, 3 EL Ketchup und den Tamari 2 Minuten mitbraten, dann den Reis untermischen, bis er gleichmäßig rot ist.
    - Die Eier mit Milch und Salz verquirlen. Die Hälfte in einer beschichteten Pfanne in etwas Öl verlaufen lassen und 2 Minuten backen, bis die Oberfläche gerade gestockt ist.
    - Die Hälfte vom Reis als Streifen in die Mitte geben, beide Seiten darüberschlagen und mit der Naht nach unten auf einen Teller stürzen.
    - Das zweite Omelett genauso füllen und beide mit dem übrigen Ketchup verzieren.
- id: nikujaga
  title: Nikujaga
  servings: 4
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 800 g festkochende Kartoffeln
    - 3 Karotten
    - 2 Zwiebeln
    - 400 g Rinderhüfte
    - 2 EL Rapsöl
    - 250 ml Dashi
    - 480 ml Wasser
    - 5 EL Sojasauce
    - 4 EL Mirin
    - 1 EL Zucker
    - 160 g Sushireis
    - 120 g Zuckerschoten
  steps:
    - Kartoffeln und Karotten schälen und in große Stücke, die Zwiebeln in Spalten schneiden. Die Rinderhüfte so dünn wie möglich aufschneiden.
    - Das Fleisch im Öl 2 Minuten anbraten und herausnehmen. Das vorbereitete Gemüse 3 Minuten im Topf wenden.
    - Dashi, 250 ml Wasser, Sojasauce, Mirin und Zucker zugeben. Ein rundes Stück Backpapier direkt auflegen und 20 Minuten köcheln lassen, bis die Kartoffeln weich sind.
    - Den gewaschenen Reis in 230 ml Wasser zugedeckt 13 Minuten garen.
    - Das Fleisch und die Zuckerschoten 2 Minuten mitkochen. Den Eintopf ohne Hitze 10 Minuten durchziehen lassen und mit dem Reis servieren.
- id: japanisches-ingwerschwein
  title: Japanisches Ingwerschwein
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 130 g Sushireis
    - 180 ml Wasser
    - 250 g Spitzkohl
    - 30 g Ingwer
    - 1/2 Zwiebel
    - 2 EL Sojasauce
    - 2 EL Mirin
    - 2 EL Sake
    - 280 g Schweinerücken
    - 2 TL Kartoffelstärke
    - 1 EL Rapsöl
    - 1 Tomate
  steps:
    - Den Reis gründlich spülen und mit dem Wasser zugedeckt 13 Minuten garen. Den Kohl haarfein hobeln, 5 Minuten eiskalt wässern und trocken schleudern.
    - Ingwer und Zwiebel fein reiben und mit Sojasauce, Mirin und Sake mischen.
    - Den Schweinerücken in 3 mm dünne Scheiben schneiden, mit der Stärke bestäuben und im Öl portionsweise pro Seite 1 Minute braten.
    - Alles Fleisch in die Pfanne geben, die Sauce zugießen und 2 Minuten einkochen, bis die Scheiben gar und glasiert sind.
    - An den Kohl lehnen, mit der Pfannensauce beträufeln und mit Tomatenspalten und Reis servieren.
- id: geschmorter-hokkaido-mit-sushireis
  title: Geschmorter Hokkaido mit Sushireis
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 150 g Sushireis
    - 510 ml Wasser
    - 600 g Hokkaidokürbis
    - 20 g Ingwer
    - 3 g Kombu
    - 1 EL brauner Zucker
    - 1/3 TL Salz
    - 35 g Kürbiskerne
    - 1 EL Reisessig
    - 1/2 Bund Schnittlauch
  steps:
    - Den Reis klar waschen, in 210 ml Wasser zugedeckt 13 Minuten garen und im geschlossenen Topf stehen lassen.
    - Den Kürbis entkernen, in 4 cm große Stücke schneiden und mit der Schale nach unten dicht in einen Topf setzen. Den Ingwer in feinen Stiften, den Kombu und 300 ml Wasser zugeben.
    - Langsam aufkochen, den Kombu herausnehmen und Zucker und Salz einstreuen. Mit Backpapier bedeckt 12 Minuten leise schmoren, bis ein Holzspieß leicht hineingleitet, dann 10 Minuten im Sud ziehen lassen.
    - Die Kürbiskerne rösten und grob mörsern. Den Reis mit dem Essig lockern, den Kürbis mit etwas Sud darauf anrichten und mit Kernen und Schnittlauchröllchen bestreuen.
- id: bibimbap
  title: Bibimbap
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 140 g Sushireis
    - 220 ml Wasser
    - 200 g Blattspinat
    - 150 g Mungobohnensprossen
    - 1 Knoblauchzehe
    - 1 EL Sesamöl
    - 1 EL Sojasauce
    - 1 Karotte
    - 150 g Zucchini
    - 120 g Shiitake
    - 2 EL Rapsöl
    - 2 Eier (weich serviert)
    - 2 EL Gochujang
    - 2 TL Reisessig
    - 2 TL Sesam
  steps:
    - Den gewaschenen Reis in 200 ml Wasser zugedeckt 13 Minuten garen und warm halten.
    - Die Sprossen 2 Minuten, den Spinat 30 Sekunden blanchieren. Ausdrücken und getrennt mit dem geriebenen Knoblauch, dem Sesamöl und der Hälfte der Sojasauce würzen.
    - Karotte, Zucchini und Shiitake in Streifen schneiden. Nacheinander in wenig Rapsöl braten, das Gemüse je 2 Minuten, die Pilze 5 Minuten, und diese mit der übrigen Sojasauce ablöschen.
    - Die Eier im restlichen Rapsöl 3 Minuten zu Spiegeleiern braten. Das Gochujang mit dem Essig und 20 ml Wasser glatt rühren.
    - Das Gemüse in Häufchen auf dem Reis anordnen, das Ei in die Mitte setzen und mit Sesam bestreuen. Bei Tisch alles mit der Sauce vermengen.
- id: bulgogi
  title: Bulgogi
  servings: 2
  durationMinutes: 50
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 300 g Rinderhüfte
    - 1/2 Birne
    - 3 Knoblauchzehen
    - 2 1/2 EL Sojasauce
    - 2 TL brauner Zucker
    - 1 EL Sesamöl
    - 1 Prise Pfeffer
    - 120 g Sushireis
    - 170 ml Wasser
    - 1 Zwiebel
    - 1 Karotte
    - 1 EL Rapsöl
    - 2 TL Sesam
    - 120 g Kopfsalat
  steps:
    - Die Rinderhüfte quer zur Faser in 2 mm dünne Scheiben schneiden. Birne und Knoblauch reiben, mit Sojasauce, Zucker, Sesamöl und Pfeffer ins Fleisch massieren und 30 Minuten kalt stellen.
    - Den Reis waschen und im Wasser zugedeckt 13 Minuten garen. Zwiebel und Karotte in dünne Streifen schneiden.
    - Das Gemüse im Rapsöl 3 Minuten anbraten und herausnehmen. Das Fleisch in zwei Portionen bei stärkster Hitze je 3 Minuten braten, bis die Marinade karamellisiert.
    - Beides mischen und mit Sesam bestreuen. Jeweils etwas Reis und Fleisch in ein Blatt Salat wickeln und in einem Bissen essen.
- id: japchae
  title: Japchae
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian, pasta]
  ingredients:
    - 150 g Blattspinat
    - 160 g Glasnudeln
    - 3 EL Sojasauce
    - 1 EL brauner Zucker
    - 2 EL Sesamöl
    - 2 Knoblauchzehen
    - 1 Zwiebel
    - 1 Karotte
    - 1 rote Paprika
    - 150 g Shiitake
    - 1 EL Rapsöl
    - 1 EL Sesam
  steps:
    - Den Spinat 30 Sekunden blanchieren, herausheben und ausdrücken. Im selben Topf dicke koreanische Glasnudeln 7 Minuten kochen, abspülen und zweimal durchschneiden.
    - Sojasauce, Zucker, Sesamöl und den geriebenen Knoblauch in einer großen Schüssel verrühren und Nudeln und Spinat darin wenden.
    - Zwiebel, Karotte, Paprika und Shiitake in feine Streifen schneiden. Die Pilze und die Zwiebel im Rapsöl 4 Minuten braten, dann Karotte und Paprika 2 Minuten mitbraten.
    - Die Nudeln samt Sauce zugeben und 2 Minuten schwenken, bis sie glänzen. Mit Sesam bestreuen und warm oder lauwarm servieren.
- id: kimchi-bratreis
  title: Kimchi-Bratreis
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 150 g Sushireis
    - 200 ml Wasser
    - 220 g veganes Kimchi
    - 200 g Tofu
    - 3 Frühlingszwiebeln
    - 2 EL Rapsöl
    - 1 EL Gochujang
    - 2 TL Sesamöl
    - 1 Noriblatt
  steps:
    - Den Reis waschen, im Wasser zugedeckt 13 Minuten garen und auf einem großen Teller 15 Minuten abdampfen lassen.
    - Das Kimchi über einer Schale ausdrücken und hacken, den Saft mit dem Gochujang verrühren. Den Tofu klein würfeln und die Frühlingszwiebeln in Ringe schneiden.
    - Den Tofu im Rapsöl 5 Minuten bräunen. Das Kimchi 3 Minuten mitbraten, bis es glasig wird.
    - Den Reis und den Würzsaft untermischen, flach drücken und 3 Minuten ungerührt braten, damit sich am Boden eine Kruste bildet.
    - Sesamöl und Frühlingszwiebeln unterheben und das Noriblatt in Streifen darüberschneiden.
- id: sundubu-jjigae
  title: Sundubu Jjigae
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian, soup, spicy]
  ingredients:
    - 3 g Kombu
    - 580 ml Wasser
    - 130 g Sushireis
    - 1 Zwiebel
    - 3 Knoblauchzehen
    - 120 g Shiitake
    - 150 g Zucchini
    - 120 g veganes Kimchi
    - 2 EL Sesamöl
    - 1 EL Gochugaru
    - 5 TL Sojasauce
    - 400 g Seidentofu
    - 2 Frühlingszwiebeln
  steps:
    - Den Kombu 15 Minuten in 400 ml heißem Wasser ziehen lassen und herausnehmen. Den gewaschenen Reis in 180 ml Wasser zugedeckt 13 Minuten garen.
    - Zwiebel, Knoblauch und Kimchi hacken, Shiitake und Zucchini in Scheiben schneiden.
    - Zwiebel und Pilze im Sesamöl 4 Minuten anbraten. Knoblauch, Kimchi und Gochugaru bei kleinerer Hitze 2 Minuten mitrühren, bis sich das Öl rot färbt.
    - Den Kombusud, die Sojasauce und die Zucchini zugeben und 7 Minuten kochen.
    - Den Seidentofu in großen Nocken hineinlöffeln und 4 Minuten mitköcheln lassen. Mit Frühlingszwiebelringen bestreuen und noch brodelnd zum Reis servieren.
- id: tteokbokki
  title: Tteokbokki
  servings: 2
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 170 g Reismehl
    - 30 g Tapiokastärke
    - 620 ml Wasser
    - 2 TL Sesamöl
    - 3 g Kombu
    - 3 EL Gochujang
    - 2 TL Gochugaru
    - 1 EL Sojasauce
    - 2 TL Zucker
    - 2 Knoblauchzehen
    - 200 g Weißkohl
    - 3 Frühlingszwiebeln
  steps:
    - Reismehl und Tapiokastärke mit 170 ml kochendem Wasser zu feuchten Klumpen verrühren und auf Backpapier 20 Minuten dämpfen.
    - Die Masse etwas abkühlen lassen und mit dem Sesamöl 8 Minuten kneten, bis sie glatt und elastisch ist. Zu fingerdicken Rollen formen, in 5 cm lange Stücke schneiden und 10 Minuten antrocknen lassen.
    - Inzwischen den Kombu in 450 ml Wasser langsam zum Sieden bringen und entfernen. Gochujang, Gochugaru, Sojasauce, Zucker und den gepressten Knoblauch einrühren.
    - Den Kohl in Stücke schneiden und 3 Minuten darin kochen. Die Reisröllchen zugeben und 6 Minuten unter Rühren köcheln lassen, bis die Sauce dick an ihnen haftet.
    - Die Frühlingszwiebeln schräg schneiden, unterheben und sofort servieren.
- id: dakgalbi
  title: Dakgalbi
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 300 g ausgelöste Hähnchenoberkeulen
    - 3 Knoblauchzehen
    - 10 g Ingwer
    - 2 EL Gochujang
    - 1 EL Gochugaru
    - 1 EL Sojasauce
    - 1 EL Mirin
    - 1/2 TL Currypulver
    - 90 g Sushireis
    - 220 ml Wasser
    - 200 g Süßkartoffel
    - 250 g Weißkohl
    - 1 Zwiebel
    - 1 EL Rapsöl
  steps:
    - Das Hähnchen mundgerecht schneiden. Knoblauch und Ingwer reiben, mit Gochujang, Gochugaru, Sojasauce, Mirin und Currypulver verrühren und das Fleisch 20 Minuten darin marinieren.
    - Den gewaschenen Reis in 130 ml Wasser zugedeckt 13 Minuten garen. Die Süßkartoffel in 1 cm dicke Stifte, Kohl und Zwiebel in grobe Stücke schneiden.
    - Das Öl in einer weiten Pfanne erhitzen, das Gemüse hineinschichten und das Fleisch darauf verteilen. 3 Minuten anbraten, 90 ml Wasser angießen und zugedeckt 8 Minuten garen.
    - Offen 7 Minuten unter Wenden braten, bis das Hähnchen durchgegart, die Süßkartoffel weich und die Sauce klebrig ist. Mit dem Reis direkt aus der Pfanne essen.
- id: pajeon-mit-meeresfruechten
  title: Pajeon mit Meeresfrüchten
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 110 g Weizenmehl
    - 30 g Kartoffelstärke
    - 190 ml Wasser
    - 10 Frühlingszwiebeln
    - 120 g Garnelen
    - 100 g Tintenfisch
    - 1 rote Chilischote
    - 4 EL Rapsöl
    - 2 Eier
    - 2 EL Sojasauce
    - 2 EL Reisessig
    - 1 TL Sesam
  steps:
    - Mehl und Stärke mit dem eiskalten Wasser kurz verquirlen. Die Frühlingszwiebeln längs halbieren und auf Pfannenbreite kürzen. Die geschälten Garnelen und den Tintenfisch klein schneiden und trocken tupfen.
    - 1 EL Öl erhitzen, die Hälfte der Frühlingszwiebeln nebeneinander hineinlegen und mit der Hälfte des Teigs begießen. Die Hälfte der Meeresfrüchte und einige Ringe der Chili eindrücken und 1 verquirltes Ei darüberträufeln.
    - Bei mittlerer bis starker Hitze 4 Minuten backen. Wenden, 1 EL Öl am Rand zugeben und 4 Minuten weiterbraten, bis der Fladen knusprig ist und die Garnelen gar sind. Den zweiten Fladen ebenso zubereiten.
    - Sojasauce, Essig und Sesam zum Dip verrühren und die Fladen in Quadrate geschnitten dazu servieren.
- id: gochujang-blumenkohl
  title: Gochujang-Blumenkohl
  servings: 2
  durationMinutes: 45
  mealSlots: [lunch, dinner]
  tags: [asian, spicy]
  ingredients:
    - 600 g Blumenkohl
    - 2 EL Rapsöl
    - 30 g Maisstärke
    - 120 g Sushireis
    - 210 ml Wasser
    - 2 Knoblauchzehen
    - 2 EL Gochujang
    - 1 EL Sojasauce
    - 1 EL Ahornsirup
    - 1 EL Reisessig
    - 1 EL Sesam
    - 2 Frühlingszwiebeln
  steps:
    - Den Blumenkohl in Röschen teilen und erst im Öl, dann in der Stärke wenden.
    - Mit Abstand auf einem Blech im vorgeheizten Ofen bei 230 °C Ober-/Unterhitze 28 Minuten backen und einmal wenden, bis die Ränder braun und knusprig sind.
    - Den Reis waschen und in 170 ml Wasser zugedeckt 13 Minuten garen.
    - Den Knoblauch reiben und mit Gochujang, Sojasauce, Ahornsirup, Essig und 40 ml Wasser in einer großen Pfanne 2 Minuten einkochen.
    - Die heißen Röschen in der Glasur schwenken, mit Sesam und Frühlingszwiebelringen bestreuen und gleich auf dem Reis servieren.
- id: kimbap-mit-ei-und-rettich
  title: Kimbap mit Ei und Rettich
  servings: 2
  durationMinutes: 65
  mealSlots: [lunch, dinner]
  tags: [asian]
  ingredients:
    - 180 g Sushireis
    - 240 ml Wasser
    - 4 TL Sesamöl
    - 1/3 TL Salz
    - 3 Eier
    - 2 TL Rapsöl
    - 2 Karotten
    - 200 g Blattspinat
    - 1 Knoblauchzehe
    - 60 g eingelegter Rettich
    - 3 Noriblätter
    - 1 TL Sesam
  steps:
    - Den gewaschenen Reis im Wasser zugedeckt 13 Minuten garen und 10 Minuten ruhen lassen. Mit 2 TL Sesamöl und der Hälfte des Salzes mischen und lauwarm abkühlen lassen.
    - Die Eier verquirlen, in 1 TL Rapsöl 4 Minuten zu einem festen Omelett backen und wie den Rettich in lange Streifen schneiden. Die Karotten fein stifteln und im übrigen Rapsöl 2 Minuten braten.
    - Den Spinat 30 Sekunden blanchieren, fest ausdrücken und mit dem geriebenen Knoblauch, 1 TL Sesamöl und dem restlichen Salz würzen.
    - Die Noriblätter zu drei Vierteln dünn mit Reis bedecken. Ei, Rettich, Karotten und Spinat quer darauflegen und mit einer Matte straff aufrollen.
    - Die Rollen mit dem letzten Sesamöl bestreichen, mit Sesam bestreuen und in 1,5 cm dicke Scheiben schneiden.
