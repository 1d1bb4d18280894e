- id: schnelle-quarkbroetchen
  title: Schnelle Quarkbrötchen
  servings: 4
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 250 g Magerquark
    - 1 Ei
    - 2 EL Rapsöl
    - 3 EL Milch
    - 250 g Weizenmehl
    - 3 TL Backpulver
    - 1/2 TL Salz
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen und ein Blech mit Backpapier belegen.
    - Den Quark mit dem Ei, dem Rapsöl und 1 EL Milch glatt rühren. Das Mehl mit Backpulver und Salz mischen und nur so lange unterkneten, bis ein weicher Teig entsteht.
    - Mit feuchten Händen 8 Kugeln formen, auf das Blech setzen, mit der übrigen Milch bestreichen und kreuzweise einschneiden.
    - Die Brötchen 18 bis 20 Minuten backen, bis sie goldbraun sind, und vor dem Aufschneiden 10 Minuten auf einem Gitter ausdampfen lassen.
- id: dinkelbroetchen-ueber-nacht
  title: Dinkelbrötchen über Nacht
  servings: 5
  durationMinutes: 100
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 8 g Hefe
    - 330 ml Wasser
    - 370 g Dinkelmehl
    - 150 g Dinkelvollkornmehl
    - 8 g Salz
    - 1 EL Rapsöl
  steps:
    - Am Abend die Hefe im kalten Wasser auflösen. Mit 350 g Dinkelmehl, dem Vollkornmehl, dem Salz und dem Rapsöl 4 Minuten langsam verkneten, denn Dinkel verträgt kein langes Kneten.
    - Den Teig zugedeckt 30 Minuten anspringen lassen, einmal von allen Seiten zur Mitte falten und für 10 bis 12 Stunden in den Kühlschrank stellen.
    - Am Morgen den Teig auf das restliche Mehl gleiten lassen, ohne Kneten zu einem Rechteck ziehen und 10 Stücke abstechen. Auf einem Blech mit Backpapier zugedeckt 25 Minuten ruhen lassen.
    - Inzwischen den Backofen mit einer Metallschale auf 240 °C Ober-/Unterhitze vorheizen. Die Teiglinge schräg einschneiden, einschieben und für Dampf eine Tasse heißes Wasser in die Schale gießen.
    - Nach 10 Minuten den Dampf ablassen und die Brötchen bei 220 °C weitere 8 bis 10 Minuten backen, bis sie beim Klopfen auf die Unterseite hohl klingen. Lauwarm abkühlen lassen.
- id: schweizer-butterzopf
  title: Schweizer Butterzopf
  servings: 8
  durationMinutes: 200
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 20 g Hefe
    - 1 TL Zucker
    - 300 ml Milch
    - 500 g Weizenmehl Type 550
    - 9 g Salz
    - 70 g Butter
    - 1 Ei
  steps:
    - Die Hefe mit dem Zucker in der lauwarmen Milch auflösen. Das Mehl, das Salz und die weiche Butter zugeben und alles 10 Minuten kneten, bis der Teig glatt und geschmeidig ist.
    - Den Teig zugedeckt bei Raumtemperatur etwa 90 Minuten auf das Doppelte aufgehen lassen.
    - Zwei 70 cm lange Stränge rollen, die zu den Enden hin dünner werden. Die Stränge über Kreuz legen und abwechselnd die gegenüberliegenden Enden übereinanderschlagen, bis ein Zopf entsteht.
    - Den Zopf auf einem Blech mit Backpapier mit verquirltem Ei bestreichen und 25 Minuten gehen lassen. Den Backofen auf 200 °C Ober-/Unterhitze vorheizen.
    - Ein zweites Mal bestreichen und im unteren Drittel 35 Minuten backen, bis der Zopf kräftig glänzt und von unten hohl klingt. Auf einem Gitter 30 Minuten abkühlen lassen.
- id: bananenbrot-mit-walnuessen
  title: Bananenbrot mit Walnüssen
  servings: 8
  durationMinutes: 100
  mealSlots: [breakfast]
  tags: [american, sweet]
  ingredients:
    - 4 Bananen
    - 70 ml Rapsöl
    - 50 g brauner Zucker
    - 60 ml Haferdrink
    - 280 g Dinkelmehl
    - 3 TL Backpulver
    - 1 TL Zimt
    - 1 Prise Salz
    - 80 g Walnüsse
  steps:
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen und eine Kastenform von 25 cm Länge mit Backpapier auslegen.
    - Die sehr reifen Bananen mit einer Gabel zerdrücken und mit dem Rapsöl, dem Zucker und dem Haferdrink verquirlen.
    - Das Mehl mit Backpulver, Zimt und Salz mischen und nur kurz unterrühren. Die Walnüsse grob hacken und zwei Drittel davon unterheben.
    - Den Teig in die Form füllen, mit den übrigen Walnüssen bestreuen und 50 bis 55 Minuten backen, bis an einem Holzstäbchen nichts mehr klebt. Wird die Oberfläche zu dunkel, die Form abdecken.
    - Das Bananenbrot am Papier herausheben und vor dem Anschneiden mindestens 30 Minuten abkühlen lassen.
- id: scones-mit-erdbeerkonfituere
  title: Scones mit Erdbeerkonfitüre
  servings: 4
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 250 g Weizenmehl
    - 3 TL Backpulver
    - 20 g Zucker
    - 1 Prise Salz
    - 50 g Butter
    - 150 ml Milch
    - 80 g Erdbeerkonfitüre
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Vom Mehl 1 EL für die Arbeitsfläche abnehmen und den Rest mit Backpulver, Zucker und Salz mischen.
    - Die kalte Butter in Würfeln zugeben und mit den Fingerspitzen zu feinen Krümeln verreiben. Die Milch bis auf 1 EL mit einem Messer einrühren und den Teig zusammendrücken, ohne ihn zu kneten.
    - Den Teig auf dem Mehl 3 cm dick flach drücken und 8 Kreise von 5 cm ausstechen. Den Ausstecher dabei nicht drehen, sonst gehen die Scones schief auf.
    - Die Scones auf ein Blech mit Backpapier setzen, oben mit der übrigen Milch bepinseln und in 12 bis 14 Minuten goldgelb backen.
    - Lauwarm aufbrechen und mit der Erdbeerkonfitüre servieren.
- id: irisches-sodabrot
  title: Irisches Sodabrot
  servings: 5
  durationMinutes: 60
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 250 g Weizenvollkornmehl
    - 180 g Weizenmehl
    - 1 TL Natron
    - 3/4 TL Salz
    - 370 ml Buttermilch
    - 20 g Haferflocken
  steps:
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Das Vollkornmehl und das helle Weizenmehl gründlich mit dem gesiebten Natron und dem Salz mischen.
    - Die Buttermilch zugießen und alles mit der Hand rasch zu einem weichen, rauen Teig vermengen. Nicht kneten, sonst wird die Krume fest.
    - Den Teig auf einem Blech mit Backpapier zu einem runden, 4 cm hohen Laib formen, mit den Haferflocken bestreuen und ein tiefes Kreuz hineinschneiden.
    - Sofort einschieben und 15 Minuten backen, dann bei 200 °C weitere 20 Minuten, bis das Brot beim Klopfen hohl klingt.
    - Den Laib in ein Küchentuch geschlagen 15 Minuten ruhen lassen und am Kreuz auseinanderbrechen.
- id: franzbroetchen
  title: Franzbrötchen
  servings: 10
  durationMinutes: 190
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 30 g Hefe
    - 270 ml Milch
    - 520 g Weizenmehl Type 550
    - 140 g Zucker
    - 180 g Butter
    - 1/2 TL Salz
    - 3 TL Zimt
  steps:
    - Die Hefe in der kalten Milch auflösen und mit 500 g Mehl, 40 g Zucker, 30 g Butter und dem Salz 8 Minuten kneten. Den Teig zugedeckt 60 Minuten im Kühlschrank ruhen lassen.
    - Die übrige Butter zwischen Backpapier zu einer Platte von 18 × 18 cm ausrollen und kühlen. Den Teig auf dem restlichen Mehl auf 20 × 40 cm ausrollen, die Butter darin einschlagen und die Ränder zudrücken.
    - Das Paket 60 cm lang ausrollen, wie einen Brief dreilagig falten und 30 Minuten kühlen. Danach auf 40 × 50 cm ausrollen, leicht anfeuchten und mit dem übrigen Zucker und dem Zimt bestreuen.
    - Den Teig von der kürzeren Seite her aufrollen und in 10 Stücke schneiden. Jedes mit einem Kochlöffelstiel parallel zu den Schnittflächen tief eindrücken, sodass die Schichten seitlich auffächern.
    - Die Stücke auf zwei Blechen mit Backpapier 30 Minuten gehen lassen. Nacheinander im vorgeheizten Backofen bei 200 °C Ober-/Unterhitze je 16 bis 18 Minuten backen, bis der Zucker am Rand karamellisiert.
- id: rosinenweckchen
  title: Rosinenweckchen
  servings: 6
  durationMinutes: 145
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 100 g Rosinen
    - 21 g Hefe
    - 240 ml Milch
    - 420 g Weizenmehl Type 550
    - 35 g Zucker
    - 1 Ei
    - 1/2 TL Salz
    - 50 g Butter
  steps:
    - Die Rosinen heiß überbrühen, 10 Minuten quellen lassen und trocken tupfen. Das Ei verquirlen und die Hälfte zum Bestreichen kalt stellen.
    - Die Hefe in der lauwarmen Milch auflösen. Mit dem Mehl, dem Zucker, dem halben Ei, dem Salz und der weichen Butter 10 Minuten kneten und erst zum Schluss die Rosinen einarbeiten.
    - Den Teig zugedeckt 60 Minuten gehen lassen. Dann in 12 Stücke teilen, diese unter der hohlen Hand zu straffen Kugeln rollen und auf einem Blech mit Backpapier weitere 30 Minuten gehen lassen.
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen. Die Weckchen mit dem übrigen Ei bestreichen und in 14 bis 16 Minuten goldbraun backen. Unter einem Tuch abkühlen lassen, damit sie weich bleiben.
- id: saatenbrot-mit-flohsamenschalen
  title: Saatenbrot mit Flohsamenschalen
  servings: 8
  durationMinutes: 320
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 140 g Sonnenblumenkerne
    - 80 g Kürbiskerne
    - 90 g geschrotete Leinsamen
    - 160 g Hirseflocken
    - 20 g Chiasamen
    - 25 g Flohsamenschalen
    - 1 TL Salz
    - 420 ml Wasser
    - 2 EL Rapsöl
  steps:
    - Die Sonnenblumenkerne und die Kürbiskerne mit Leinsamen, Hirseflocken, Chiasamen, Flohsamenschalen und Salz in einer Schüssel mischen.
    - Das lauwarme Wasser und das Rapsöl unterrühren. Die Masse fest in eine mit Backpapier ausgelegte Kastenform von 25 cm drücken und 2 Stunden quellen lassen, bis sie ihre Form hält, wenn man am Papier zieht.
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen und den Laib 30 Minuten in der Form backen.
    - Den Laib auf den Rost stürzen, das Papier abziehen und weitere 40 Minuten backen, bis er rundum fest ist und hohl klingt.
    - Etwa 2 Stunden vollständig auskühlen lassen und mit einem Sägemesser in dünne Scheiben schneiden.
- id: buchweizenbrot-aus-ganzem-korn
  title: Buchweizenbrot aus ganzem Korn
  servings: 6
  durationMinutes: 255
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 500 g Buchweizen
    - 240 ml Wasser
    - 10 g Hefe
    - 1 TL Salz
    - 10 g Flohsamenschalen
    - 50 g Kürbiskerne
  steps:
    - Den Buchweizen über Nacht gut bedeckt kalt einweichen. Am Morgen in einem Sieb kurz abbrausen und gründlich abtropfen lassen.
    - Drei Viertel davon mit dem lauwarmen Wasser, der Hefe und dem Salz zu einem dickflüssigen Teig pürieren. Den übrigen Buchweizen, die Flohsamenschalen und die Hälfte der Kürbiskerne einrühren.
    - Den Teig in eine mit Backpapier ausgelegte Kastenform von 25 cm gießen, mit den restlichen Kürbiskernen bestreuen und an einem warmen Ort 60 bis 75 Minuten gehen lassen, bis er um ein Drittel gestiegen ist.
    - Im vorgeheizten Backofen bei 200 °C Ober-/Unterhitze 60 Minuten backen, dann ohne Form noch 10 Minuten, bis auch die Seiten gebräunt sind.
    - Den Laib mindestens 90 Minuten auf einem Gitter auskühlen lassen, denn warm klebt die Krume am Messer.
- id: hirse-moehren-broetchen
  title: Hirse-Möhren-Brötchen
  servings: 4
  durationMinutes: 135
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 15 g Hefe
    - 1 TL Zucker
    - 300 ml Wasser
    - 18 g Flohsamenschalen
    - 150 g Möhren
    - 220 g Hirsemehl
    - 90 g Kartoffelstärke
    - 3/4 TL Salz
    - 1 EL Rapsöl
    - 30 g Sonnenblumenkerne
  steps:
    - Die Hefe und den Zucker im lauwarmen Wasser auflösen, die Flohsamenschalen einrühren und 10 Minuten zu einem Gel quellen lassen. Währenddessen die Möhren schälen und fein raspeln.
    - Das Hirsemehl mit der Kartoffelstärke und dem Salz mischen. Das Gel, die Möhren und das Rapsöl zugeben und 3 Minuten zu einem feuchten, formbaren Teig verkneten.
    - Mit nassen Händen 8 Kugeln formen, mit der Oberseite in die Sonnenblumenkerne drücken und auf einem Blech mit Backpapier zugedeckt 50 Minuten gehen lassen, bis sich feine Risse zeigen.
    - Im vorgeheizten Backofen bei 210 °C Ober-/Unterhitze etwa 35 Minuten backen, bis die Kruste fest und gebräunt ist. Vor dem Aufschneiden 30 Minuten abkühlen lassen.
- id: quinoafladen-mit-schwarzkuemmel
  title: Quinoafladen mit Schwarzkümmel
  servings: 2
  durationMinutes: 40
  mealSlots: [breakfast]
  tags: [middleEastern]
  ingredients:
    - 160 g Quinoa
    - 130 ml Wasser
    - 1/3 TL Salz
    - 4 TL Olivenöl
    - 1 TL Schwarzkümmel
    - 150 g Gurke
  steps:
    - Die Quinoa über Nacht im Kühlschrank einweichen. Am Morgen in einem feinen Sieb spülen, bis nichts mehr schäumt, und abtropfen lassen.
    - Den Backofen auf 210 °C Ober-/Unterhitze vorheizen. Die Quinoa mit dem abgemessenen Wasser, dem Salz und 2 TL Olivenöl 2 Minuten im Mixer fein pürieren.
    - Ein Blech mit Backpapier belegen und mit dem übrigen Olivenöl bepinseln. Die Masse darauf zu 4 etwa 5 mm dünnen Kreisen verstreichen und mit dem Schwarzkümmel bestreuen.
    - Die Fladen 20 bis 22 Minuten backen, bis die Ränder bräunen und sie sich leicht vom Papier lösen. Die Gurke in Scheiben schneiden und zu den warmen Fladen reichen.
- id: maisbrot-aus-der-pfanne
  title: Maisbrot aus der Pfanne
  servings: 4
  durationMinutes: 45
  mealSlots: [breakfast]
  tags: [american]
  ingredients:
    - 150 g Maisgrieß
    - 330 ml Buttermilch
    - 100 g Maismehl
    - 2 TL glutenfreies Backpulver
    - 1/2 TL Salz
    - 2 Eier
    - 1 EL Honig
    - 35 g Butter
  steps:
    - Eine Gusseisenpfanne von 24 cm im Backofen auf 220 °C Ober-/Unterhitze vorheizen. Inzwischen den Maisgrieß 15 Minuten in der Buttermilch quellen lassen.
    - Die Eier und den Honig unterschlagen. Das Maismehl mit Backpulver und Salz mischen und einrühren.
    - Die Butter in der heißen Pfanne schmelzen und schwenken. Etwa zwei Drittel davon in den Teig rühren und diesen sofort in die Pfanne gießen, wo er hörbar zischen soll.
    - Das Maisbrot 18 bis 20 Minuten backen, bis sich der braune Rand löst und die Mitte auf Druck zurückfedert. Nach 5 Minuten wie eine Torte aufschneiden.
- id: simit
  title: Simit
  servings: 6
  durationMinutes: 130
  mealSlots: [breakfast]
  tags: [middleEastern]
  ingredients:
    - 15 g Hefe
    - 280 ml Wasser
    - 400 g Weizenmehl Type 550
    - 1 TL Salz
    - 1 EL Sonnenblumenöl
    - 100 g Sesam
    - 60 g Traubensirup
  steps:
    - Die Hefe in 230 ml lauwarmem Wasser auflösen und mit Mehl, Salz und Sonnenblumenöl 10 Minuten zu einem eher festen Teig kneten. Zugedeckt 60 Minuten gehen lassen.
    - Den Sesam in einer trockenen Pfanne unter Rühren 5 Minuten goldgelb rösten und auf einen Teller schütten. In einem tiefen Teller den Traubensirup mit dem übrigen Wasser verrühren.
    - Den Teig in 12 Stücke teilen und jedes 45 cm lang rollen. Je zwei Stränge zu einer Kordel drehen und die Enden fest zu einem Ring zusammendrücken.
    - Die Ringe in den Sirup tauchen, abtropfen lassen und im Sesam wenden. Auf einem Blech mit Backpapier 20 Minuten ruhen lassen.
    - Im vorgeheizten Backofen bei 230 °C Ober-/Unterhitze 15 bis 18 Minuten backen, bis die Simit rotbraun und knusprig sind.
- id: pogaca-mit-schafskaese
  title: Poğaça mit Schafskäse
  servings: 6
  durationMinutes: 135
  mealSlots: [breakfast]
  tags: [middleEastern]
  ingredients:
    - 15 g Hefe
    - 2 TL Zucker
    - 100 ml Milch
    - 1 Ei
    - 350 g Weizenmehl
    - 80 g Joghurt
    - 60 ml Sonnenblumenöl
    - 1/2 TL Salz
    - 150 g Feta
    - 1/2 Bund Petersilie
    - 1 TL Schwarzkümmel
  steps:
    - Die Hefe mit dem Zucker in der lauwarmen Milch verrühren. Das Ei trennen und das Eigelb kalt stellen.
    - Das Mehl mit der Hefemischung, dem Eiweiß, dem Joghurt, dem Sonnenblumenöl und dem Salz 8 Minuten kneten, bis der Teig sehr weich ist, aber nicht mehr klebt. Zugedeckt 60 Minuten gehen lassen.
    - Den Feta mit einer Gabel zerdrücken und mit der gehackten Petersilie mischen.
    - Den Teig in 12 Stücke teilen, handtellergroß flach drücken, füllen und zu Ovalen verschließen. Mit der Naht nach unten auf einem Blech mit Backpapier 25 Minuten gehen lassen.
    - Die Poğaça mit dem Eigelb bestreichen, mit dem Schwarzkümmel bestreuen und im vorgeheizten Backofen bei 190 °C Ober-/Unterhitze in etwa 20 Minuten goldbraun backen.
- id: pao-de-queijo
  title: Pão de Queijo
  servings: 4
  durationMinutes: 50
  mealSlots: [breakfast]
  tags: [latinAmerican]
  ingredients:
    - 130 ml laktosefreie Milch
    - 40 ml Rapsöl
    - 1/4 TL Salz
    - 220 g Tapiokastärke
    - 1 Ei
    - 90 g Bergkäse
  steps:
    - Die Milch mit dem Rapsöl und dem Salz sprudelnd aufkochen, sofort über die Tapiokastärke gießen und kräftig verrühren. Die krümelige Masse 10 Minuten abkühlen lassen.
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen und den Bergkäse fein reiben.
    - Zuerst das Ei, dann den Käse unterkneten, bis ein glatter, leicht klebriger Teig entsteht. Mit feuchten Händen 16 Kugeln rollen und mit Abstand auf ein Blech mit Backpapier setzen.
    - Die Bällchen 20 bis 22 Minuten backen, bis sie aufgebläht und goldbraun gesprenkelt sind. Warm essen, solange das Innere noch elastisch ist.
- id: apfel-hafer-muffins
  title: Apfel-Hafer-Muffins
  servings: 6
  durationMinutes: 50
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 140 g Haferflocken
    - 200 ml Haferdrink
    - 120 g Apfelmark
    - 2 Äpfel
    - 50 ml Rapsöl
    - 50 g brauner Zucker
    - 160 g Dinkelmehl
    - 3 TL Backpulver
    - 1 TL Zimt
  steps:
    - Von den Haferflocken 2 EL beiseitestellen und den Rest mit dem Haferdrink und dem Apfelmark 10 Minuten quellen lassen. Den Backofen auf 190 °C Ober-/Unterhitze vorheizen und 12 Papierförmchen in ein Muffinblech setzen.
    - Die Äpfel entkernen, einen grob raspeln und den anderen klein würfeln. Beide mit dem Rapsöl und dem Zucker unter die Flocken rühren.
    - Das Mehl mit Backpulver und Zimt mischen und mit wenigen Zügen unterheben. Den Teig auf die Förmchen verteilen und mit den übrigen Haferflocken bestreuen.
    - Die Muffins etwa 25 Minuten backen, bis ein Holzstäbchen sauber herauskommt, und 10 Minuten im Blech fest werden lassen.
- id: fruehstueckskekse-mit-aprikosen
  title: Frühstückskekse mit Aprikosen
  servings: 4
  durationMinutes: 45
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 2 Bananen
    - 60 g Mandelmus
    - 90 g getrocknete Aprikosen
    - 160 g Haferflocken
    - 1 EL geschrotete Leinsamen
    - 20 g Sonnenblumenkerne
    - 1/2 TL Zimt
    - 1 Prise Salz
  steps:
    - Die reifen Bananen fein zerdrücken und mit dem Mandelmus verrühren. Die Aprikosen in kleine Würfel schneiden.
    - Die Aprikosen mit Haferflocken, Leinsamen, Sonnenblumenkernen, Zimt und Salz untermengen. Die Masse 10 Minuten quellen lassen und den Backofen auf 180 °C Ober-/Unterhitze vorheizen.
    - Auf ein Blech mit Backpapier 12 Häufchen setzen und gut 1 cm flach drücken, da sie nicht von selbst auseinanderlaufen.
    - Die Kekse 16 bis 18 Minuten backen, bis die Ränder gebräunt sind, und 10 Minuten auf dem Blech abkühlen lassen.
- id: huettenkaese-bagels
  title: Hüttenkäse-Bagels
  servings: 2
  durationMinutes: 55
  mealSlots: [breakfast]
  tags: [american]
  ingredients:
    - 200 g Hüttenkäse
    - 160 g Weizenmehl
    - 2 TL Backpulver
    - 1 Prise Salz
    - 1 Ei
    - 2 TL Sesam
    - 1 TL Mohn
  steps:
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen. Den Hüttenkäse in einem Sieb kurz abtropfen lassen und mit einer Gabel zerdrücken.
    - Vom Mehl 150 g mit Backpulver und Salz mischen und mit dem Hüttenkäse 3 Minuten verkneten. Der Teig wirkt zuerst trocken und wird beim Kneten geschmeidig.
    - Auf dem übrigen Mehl 4 Rollen von 20 cm formen, zu Ringen schließen und auf ein Blech mit Backpapier legen.
    - Die Ringe mit dem verquirlten Ei bestreichen, mit Sesam und Mohn bestreuen und in 25 Minuten goldbraun backen. Erst nach 15 Minuten aufschneiden, damit sich die Krume setzt.
- id: schinken-kaese-hoernchen
  title: Schinken-Käse-Hörnchen
  servings: 4
  durationMinutes: 45
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 125 g Magerquark
    - 60 ml Milch
    - 40 ml Rapsöl
    - 220 g Weizenmehl
    - 2 TL Backpulver
    - 2 TL Senf
    - 100 g Kochschinken
    - 70 g Gouda
    - 1 Eigelb
  steps:
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen. Den Quark mit 45 ml Milch und dem Rapsöl verrühren, dann 200 g Mehl und das Backpulver kurz unterkneten.
    - Den Teig auf dem restlichen Mehl zu einem Kreis von 34 cm ausrollen, dünn mit dem Senf bestreichen und in 8 spitze Dreiecke schneiden.
    - Den Schinken fein würfeln, den Gouda reiben und beides auf die breiten Enden verteilen. Die Dreiecke zur Spitze hin aufrollen und leicht gebogen auf ein Blech mit Backpapier legen.
    - Das Eigelb mit der übrigen Milch verquirlen und die Hörnchen damit bestreichen. Etwa 20 Minuten backen, bis sie goldbraun sind und der Käse an den Seiten brodelt.
- id: schwaebische-seelen
  title: Schwäbische Seelen
  servings: 6
  durationMinutes: 165
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 8 g Hefe
    - 400 ml Wasser
    - 550 g Dinkelmehl
    - 8 g Salz
    - 2 TL Kümmel
    - 1/2 TL Flockensalz
  steps:
    - Am Vorabend die Hefe im kalten Wasser auflösen. Das Mehl und das feine Salz zugeben und 6 Minuten mit einem Kochlöffel schlagen, bis der sehr weiche Teig Blasen wirft.
    - Den Teig 60 Minuten stehen lassen und dabei alle 20 Minuten mit nassen Händen dehnen und falten. Danach zugedeckt über Nacht in den Kühlschrank stellen.
    - Am Morgen den Teig 45 Minuten Raumtemperatur annehmen lassen und den Backofen samt Blech auf 250 °C Ober-/Unterhitze vorheizen.
    - Den Teig auf die nasse Arbeitsfläche kippen. Mit nassen Handkanten 6 lange Streifen abtrennen, ohne die Luft herauszudrücken, auf Backpapier heben und mit Kümmel und Flockensalz bestreuen.
    - Das Papier auf das heiße Blech ziehen und die Seelen 18 bis 20 Minuten backen, bis die Kruste goldbraun glänzt. Auf einem Gitter 15 Minuten abkühlen lassen.
- id: schwedische-kardamomknoten
  title: Schwedische Kardamomknoten
  servings: 6
  durationMinutes: 150
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 3 TL Kardamom
    - 20 g Hefe
    - 220 ml Milch
    - 380 g Weizenmehl Type 550
    - 90 g Zucker
    - 1/2 TL Salz
    - 100 g Butter
    - 2 EL Wasser
  steps:
    - Den Kardamom im Mörser zerstoßen. Die Hefe in der lauwarmen Milch auflösen und mit dem Mehl, 30 g Zucker, dem Salz, 1 TL Kardamom und 40 g weicher Butter 10 Minuten kneten. Zugedeckt 60 Minuten gehen lassen.
    - Die übrige Butter mit 45 g Zucker und 1 1/2 TL Kardamom cremig rühren. Den Teig auf 30 × 45 cm ausrollen, damit bestreichen und von den kurzen Seiten her dreilagig falten.
    - Das Paket etwas flacher rollen und in 12 Streifen schneiden. Jeden Streifen lang ziehen, verdrehen, zweimal um zwei Finger wickeln und das Ende durch die Mitte stecken.
    - Die Knoten auf einem Blech mit Backpapier 40 Minuten gehen lassen und im vorgeheizten Backofen bei 220 °C Ober-/Unterhitze in 10 bis 12 Minuten goldbraun backen.
    - Den restlichen Zucker mit dem Wasser und dem übrigen Kardamom kurz aufkochen und die heißen Knoten damit bepinseln.
- id: linsenbroetchen-mit-kuemmel
  title: Linsenbrötchen mit Kümmel
  servings: 4
  durationMinutes: 80
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 300 g rote Linsen
    - 150 ml Wasser
    - 3 EL Olivenöl
    - 1 EL Zitronensaft
    - 1/2 TL Salz
    - 25 g Flohsamenschalen
    - 2 TL glutenfreies Backpulver
    - 2 TL Kümmel
  steps:
    - Die Linsen über Nacht im Kühlschrank einweichen, am Morgen gründlich abspülen und abtropfen lassen.
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen. Die Linsen mit dem abgemessenen Wasser, dem Olivenöl, dem Zitronensaft und dem Salz ganz glatt pürieren.
    - Die Flohsamenschalen mit dem Backpulver und 1 TL Kümmel mischen, zügig einrühren und die Masse 10 Minuten quellen lassen, bis sie formbar ist.
    - Mit nassen Händen 8 leicht abgeflachte Kugeln auf ein Blech mit Backpapier setzen, einritzen und mit dem übrigen Kümmel bestreuen.
    - Etwa 35 Minuten backen, bis die Kruste gebräunt ist und ein Holzstäbchen trocken bleibt. Auf einem Gitter 20 Minuten abkühlen lassen.
- id: kuerbisstuten
  title: Kürbisstuten
  servings: 8
  durationMinutes: 225
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 300 g Hokkaidokürbis
    - 160 ml Haferdrink
    - 21 g Hefe
    - 500 g Weizenmehl Type 550
    - 50 g Zucker
    - 50 ml Rapsöl
    - 3/4 TL Salz
    - 1/2 TL Zimt
    - 20 g Kürbiskerne
  steps:
    - Den entkernten Kürbis würfeln und mit 140 ml Haferdrink zugedeckt bei kleiner Hitze 15 Minuten weich dünsten. Samt Flüssigkeit pürieren und lauwarm abkühlen lassen.
    - Die Hefe in das Püree rühren. Mehl, Zucker, Rapsöl, Salz und Zimt zugeben und 10 Minuten kneten, bis sich der Teig vom Schüsselrand löst. Zugedeckt 60 Minuten gehen lassen.
    - Den Teig flach drücken, straff aufrollen und in einer mit Backpapier ausgelegten Kastenform von 30 cm nochmals 35 Minuten gehen lassen. Den Backofen auf 180 °C Ober-/Unterhitze vorheizen.
    - Die Oberfläche längs einschneiden, mit dem übrigen Haferdrink bestreichen und mit den Kürbiskernen bestreuen.
    - Den Stuten im unteren Drittel 40 bis 45 Minuten backen, bis er goldbraun ist und von unten hohl klingt. Ohne Form mindestens 30 Minuten abkühlen lassen.
- id: msemen-mit-honig
  title: Msemen mit Honig
  servings: 4
  durationMinutes: 60
  mealSlots: [breakfast]
  tags: [african, sweet]
  ingredients:
    - 200 g Weizenmehl
    - 100 g Hartweizengrieß
    - 1/2 TL Salz
    - 180 ml Wasser
    - 25 g Butter
    - 3 EL Sonnenblumenöl
    - 3 EL Honig
  steps:
    - Das Mehl mit 80 g feinem Grieß, dem Salz und dem lauwarmen Wasser 10 Minuten zu einem weichen, elastischen Teig kneten. Daraus 8 Kugeln formen, mit 1 EL Sonnenblumenöl einreiben und zugedeckt 20 Minuten ruhen lassen.
    - Die Butter schmelzen und mit dem übrigen Öl mischen. Die Hände und die Arbeitsfläche damit fetten und jede Kugel so dünn ausstreichen, dass sie fast durchsichtig ist.
    - Den Teig mit der Buttermischung beträufeln, mit etwas vom übrigen Grieß bestreuen und erst längs, dann quer dreilagig zu einem Quadrat falten.
    - Die Päckchen in der Reihenfolge des Faltens auf doppelte Größe flach drücken. In zwei Pfannen bei mittlerer Hitze je 4 Minuten backen und dabei mehrmals wenden, bis sie blättrig und braun gefleckt sind.
    - Den Honig leicht erwärmen und über die heißen Msemen träufeln.
- id: vinschgerl
  title: Vinschgerl
  servings: 5
  durationMinutes: 175
  mealSlots: [breakfast]
  tags: [german]
  ingredients:
    - 2 TL Fenchelsamen
    - 1 TL Kümmel
    - 1 TL Koriandersamen
    - 15 g Hefe
    - 390 ml Wasser
    - 100 g Roggensauerteig
    - 340 g Roggenmehl
    - 150 g Weizenmehl Type 550
    - 1 TL Schabzigerklee
    - 8 g Salz
  steps:
    - Die Fenchelsamen mit dem Kümmel und den Koriandersamen grob mörsern. Die Hefe und den Sauerteig im lauwarmen Wasser verrühren.
    - Die Gewürze, 300 g Roggenmehl, das Weizenmehl, den Schabzigerklee und das Salz zugeben und 5 Minuten zu einem weichen, klebrigen Teig rühren. Zugedeckt an einem warmen Ort 60 Minuten gehen lassen.
    - Mit einer nassen Teigkarte 10 Portionen abstechen, im übrigen Roggenmehl wenden und als 2 cm dicke Fladen paarweise auf ein Blech mit Backpapier legen.
    - Die Fladen etwa 40 Minuten gehen lassen, bis die bemehlte Oberfläche deutlich aufreißt. Den Backofen auf 240 °C Ober-/Unterhitze vorheizen.
    - Die Vinschgerl 10 Minuten anbacken und bei 210 °C in weiteren 15 bis 18 Minuten kräftig braun backen. Vor dem Essen 30 Minuten auskühlen lassen.
- id: mandelbroetchen-mit-leinsamen
  title: Mandelbrötchen mit Leinsamen
  servings: 4
  durationMinutes: 60
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 150 g gemahlene Mandeln
    - 50 g geschrotete Leinsamen
    - 20 g Flohsamenschalen
    - 2 TL glutenfreies Backpulver
    - 1/3 TL Salz
    - 2 Eier
    - 100 g Magerquark
    - 100 ml Wasser
  steps:
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen. Die Mandeln mit 40 g Leinsamen, den Flohsamenschalen, dem Backpulver und dem Salz vermischen.
    - Die Eier mit dem Quark verquirlen und einrühren, dann das heiße Wasser zügig unterarbeiten. Die Masse 5 Minuten andicken lassen.
    - Mit feuchten Händen 8 kleine Kugeln formen, auf ein Blech mit Backpapier setzen und die übrigen Leinsamen darauf andrücken.
    - Etwa 35 Minuten backen, bis die Kruste braun ist und auf Druck nicht mehr nachgibt. Auf einem Gitter 10 Minuten ausdampfen lassen.
- id: polenta-muffins-mit-blaubeeren
  title: Polenta-Muffins mit Blaubeeren
  servings: 6
  durationMinutes: 60
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 320 ml Reisdrink
    - 140 g Maisgrieß
    - 8 g Flohsamenschalen
    - 60 ml Rapsöl
    - 70 g Zucker
    - 2 EL Zitronensaft
    - 1 TL Zitronenschale
    - 100 g Reismehl
    - 40 g Kartoffelstärke
    - 3 TL glutenfreies Backpulver
    - 150 g Blaubeeren
  steps:
    - Den Reisdrink erhitzen, bis er dampft, und über den feinen Maisgrieß und die Flohsamenschalen gießen. Verrühren und 10 Minuten quellen lassen.
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen und ein Muffinblech mit 12 Papierförmchen bestücken.
    - Das Rapsöl, den Zucker, den Zitronensaft und die Zitronenschale unter den Maisgrieß schlagen. Das Reismehl mit der Kartoffelstärke und dem Backpulver mischen und einrühren.
    - Zwei Drittel der Blaubeeren unterheben, den Teig einfüllen und die übrigen Beeren obenauf drücken.
    - Etwa 25 Minuten backen, bis die Ränder goldgelb sind und die Mitte zurückfedert. Erst nach 15 Minuten aus dem Blech nehmen, weil die Muffins heiß leicht zerbrechen.
- id: mchadi-georgische-maisfladen
  title: Mchadi – georgische Maisfladen
  servings: 2
  durationMinutes: 35
  mealSlots: [breakfast]
  tags: [easternEuropean]
  ingredients:
    - 170 g Maismehl
    - 1/4 TL Salz
    - 170 ml Wasser
    - 2 EL Sonnenblumenöl
    - 1 Tomate
    - 150 g Gurke
    - 4 Zweige Koriander
  steps:
    - Das Maismehl mit dem Salz mischen und das heiße Wasser nach und nach einrühren. Die Masse 10 Minuten quellen lassen und dann kneten, bis sie sich ohne Risse formen lässt.
    - Mit nassen Händen 4 ovale, gut 1 cm dicke Fladen formen.
    - Das Sonnenblumenöl in einer schweren Pfanne erhitzen. Die Fladen zugedeckt bei mittlerer Hitze 7 Minuten braten, wenden und offen weitere 7 Minuten braten, bis beide Seiten eine goldene Kruste haben.
    - Die Tomate und die Gurke in Stücke schneiden, mit dem gezupften Koriander mischen und zu den heißen Mchadi essen.
- id: karelische-piroggen
  title: Karelische Piroggen
  servings: 5
  durationMinutes: 110
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 120 g Rundkornreis
    - 270 ml Wasser
    - 500 ml fettarme Milch
    - 3/4 TL Salz
    - 170 g Roggenmehl
    - 50 g Weizenmehl
    - 3 Eier
    - 45 g Butter
  steps:
    - Den Reis mit 150 ml Wasser köcheln lassen, bis es aufgesogen ist. Die Milch zugießen und bei kleiner Hitze unter häufigem Rühren in 30 Minuten dick einkochen. Mit 1/4 TL Salz würzen und abkühlen lassen.
    - Aus 150 g Roggenmehl, dem Weizenmehl, dem übrigen Salz und 120 ml kaltem Wasser einen festen Teig kneten. In 15 Stücke teilen und auf dem restlichen Roggenmehl zu hauchdünnen Ovalen von 15 cm Länge ausrollen.
    - Den Backofen auf 250 °C Ober-/Unterhitze vorheizen. Den Reis auf die Ovale streichen, dabei 2 cm Rand lassen. Die Ränder einschlagen und mit den Fingern in kleine Falten kneifen, sodass die Mitte offen bleibt.
    - Die Piroggen auf einem Blech etwa 15 Minuten backen, bis die Füllung braune Flecken bekommt. Inzwischen die Eier in 10 Minuten hart kochen.
    - Von der Butter 15 g schmelzen, die heißen Piroggen damit bepinseln und unter einem Tuch 10 Minuten weich werden lassen. Die Eier pellen, mit der übrigen Butter zerdrücken und daraufgeben.
- id: spinat-feta-muffins
  title: Spinat-Feta-Muffins
  servings: 6
  durationMinutes: 50
  mealSlots: [breakfast]
  tags: [mediterranean]
  ingredients:
    - 2 Frühlingszwiebeln
    - 50 ml Olivenöl
    - 200 g Blattspinat
    - 2 Eier
    - 200 ml Buttermilch
    - 1 Prise Muskatnuss
    - 1/4 TL Pfeffer
    - 260 g Dinkelmehl
    - 3 TL Backpulver
    - 150 g Feta
  steps:
    - Den Backofen auf 190 °C Ober-/Unterhitze vorheizen und die 12 Mulden eines Muffinblechs mit etwas Olivenöl auspinseln.
    - Die Frühlingszwiebeln in Ringe schneiden und in 1 TL Olivenöl andünsten. Den gewaschenen Spinat darin 2 Minuten zusammenfallen lassen, dann alles im Sieb gut ausdrücken und hacken.
    - Die Eier mit der Buttermilch, dem restlichen Öl, Muskatnuss und Pfeffer verquirlen. Das Mehl mit dem Backpulver kurz einrühren, dann den Spinat und zwei Drittel des zerbröckelten Fetas unterheben.
    - Den Teig in die Mulden füllen, mit dem übrigen Feta bestreuen und 22 bis 25 Minuten backen, bis die Spitzen bräunen und ein Holzstäbchen sauber bleibt. Nach 5 Minuten herauslösen.
- id: toastbroetchen-aus-der-pfanne
  title: Toastbrötchen aus der Pfanne
  servings: 4
  durationMinutes: 135
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 12 g Hefe
    - 2 TL Zucker
    - 220 ml Sojadrink
    - 320 g Weizenmehl Type 550
    - 2 EL Rapsöl
    - 3/4 TL Salz
    - 25 g Maisgrieß
  steps:
    - Die Hefe und den Zucker im lauwarmen Sojadrink auflösen. Mit Mehl, Rapsöl und Salz 8 Minuten zu einem weichen Teig kneten und zugedeckt 60 Minuten gehen lassen.
    - Den Teig zu 8 Kugeln formen, diese 2 cm flach drücken und beidseitig in den Maisgrieß legen. Unter einem Tuch weitere 30 Minuten ruhen lassen.
    - Zwei schwere Pfannen ohne Fett auf kleiner bis mittlerer Stufe erhitzen. Die Teiglinge darin zugedeckt 7 bis 8 Minuten je Seite backen, bis sie gebräunt sind und sich der helle Rand nicht mehr teigig anfühlt.
    - Die Brötchen 10 Minuten abkühlen lassen, rundum mit einer Gabel einstechen, auseinanderziehen und die Hälften knusprig toasten.
- id: brioche-aus-der-kastenform
  title: Brioche aus der Kastenform
  servings: 8
  durationMinutes: 270
  mealSlots: [breakfast]
  tags: [french, sweet]
  ingredients:
    - 15 g Hefe
    - 80 ml Milch
    - 375 g Weizenmehl Type 550
    - 40 g Zucker
    - 1 TL Salz
    - 3 Eier
    - 135 g Butter
    - 1 Eigelb
  steps:
    - Am Vortag die Hefe in 70 ml kalter Milch auflösen. Das Mehl, den Zucker, das Salz und die Eier zugeben und in der Küchenmaschine 8 Minuten kneten.
    - Stück für Stück 125 g weiche Butter einarbeiten und etwa 10 Minuten weiterkneten, bis der Teig glänzt und sich dünn ausziehen lässt. Zugedeckt 60 Minuten gehen lassen, zusammendrücken und über Nacht kühlen.
    - Eine Kastenform von 25 cm mit der restlichen Butter fetten. Den kalten Teig zu 8 Kugeln formen, versetzt hineinlegen und etwa 2 Stunden gehen lassen, bis er fast den Rand erreicht.
    - Den Backofen auf 180 °C Ober-/Unterhitze vorheizen. Das Eigelb mit der übrigen Milch verrühren und den Teig behutsam damit bestreichen.
    - Die Brioche in 30 bis 35 Minuten tief goldbraun backen und nach 20 Minuten locker abdecken. Aus der Form lösen und 30 Minuten abkühlen lassen.
- id: mallorquinische-ensaimada
  title: Mallorquinische Ensaïmada
  servings: 6
  durationMinutes: 300
  mealSlots: [breakfast]
  tags: [mediterranean, sweet]
  ingredients:
    - 15 g Hefe
    - 120 ml Wasser
    - 320 g Weizenmehl Type 550
    - 60 g Zucker
    - 1 Ei
    - 1/4 TL Salz
    - 1 EL Olivenöl
    - 70 g Butterschmalz
    - 15 g Puderzucker
  steps:
    - Die Hefe im lauwarmen Wasser auflösen und mit Mehl, Zucker, Ei und Salz 15 Minuten kneten, bis der Teig sehr dehnbar ist. Zu 6 Kugeln formen, mit etwas Olivenöl einreiben und zugedeckt 45 Minuten entspannen lassen.
    - Die Arbeitsfläche mit dem übrigen Olivenöl fetten. Jede Kugel länglich ausrollen, mit weichem Butterschmalz bestreichen und mit den Händen papierdünn ausziehen.
    - Die Teigblätter von der langen Seite her aufrollen, 10 Minuten ruhen lassen und auf 50 cm dehnen. Auf einem Blech mit Backpapier zu Spiralen legen und zwischen den Windungen einen Fingerbreit Platz lassen.
    - Die Spiralen zugedeckt bei Raumtemperatur etwa 3 Stunden gehen lassen, bis sich die Windungen berühren.
    - Im vorgeheizten Backofen bei 190 °C Ober-/Unterhitze in 13 bis 15 Minuten goldbraun backen. Lauwarm mit dem Puderzucker besieben.
- id: topfengolatschen
  title: Topfengolatschen
  servings: 4
  durationMinutes: 50
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 1 Ei
    - 250 g Magerquark
    - 35 g Puderzucker
    - 1 Päckchen Vanillezucker
    - 15 g Maisstärke
    - 1 TL Zitronenschale
    - 30 g Rosinen
    - 275 g Blätterteig
  steps:
    - Den Backofen auf 200 °C Ober-/Unterhitze vorheizen und das Ei trennen. Den abgetropften Quark mit dem Eigelb, 30 g Puderzucker, dem Vanillezucker, der Stärke und der Zitronenschale glatt rühren, dann die Rosinen zugeben.
    - Den kalten Blätterteig entrollen und in 8 Quadrate von etwa 10 cm schneiden. Aus dem übrigen Randstreifen 8 kleine Vierecke schneiden.
    - Die Füllung in die Mitte der Quadrate setzen und die Ränder mit verquirltem Eiweiß bestreichen. Alle vier Ecken über der Füllung zusammenlegen und mit je einem kleinen Viereck festdrücken.
    - Die Golatschen auf einem Blech mit Backpapier mit dem übrigen Eiweiß bepinseln und 20 bis 22 Minuten backen, bis auch der Boden gebräunt ist.
    - Nach 10 Minuten Abkühlzeit mit dem restlichen Puderzucker bestäuben.
- id: daenisches-roggenbrot
  title: Dänisches Roggenbrot
  servings: 10
  durationMinutes: 230
  mealSlots: [breakfast]
  tags: []
  ingredients:
    - 300 g Roggenschrot
    - 100 g Sonnenblumenkerne
    - 70 g Leinsamen
    - 150 g Roggensauerteig
    - 650 ml Wasser
    - 10 g Hefe
    - 2 EL Zuckerrübensirup
    - 330 g Roggenvollkornmehl
    - 14 g Salz
    - 2 TL Rapsöl
  steps:
    - Am Vorabend den Roggenschrot mit den Sonnenblumenkernen, den Leinsamen, dem Sauerteig und 500 ml lauwarmem Wasser verrühren. Zugedeckt über Nacht bei Raumtemperatur reifen lassen.
    - Die Hefe und den Zuckerrübensirup im übrigen Wasser auflösen. Mit dem Mehl und dem Salz zum Ansatz geben und 8 Minuten langsam zu einer zähen Masse rühren.
    - Eine Kastenform von 30 cm mit dem Rapsöl fetten, den Teig einfüllen und nass glatt streichen. Etwa 2 Stunden gehen lassen, bis sich oben kleine Löcher zeigen.
    - Den Backofen auf 220 °C Ober-/Unterhitze vorheizen. Den Teig mehrmals tief einstechen, 15 Minuten anbacken und bei 180 °C weitere 70 Minuten backen, bis er im Kern 97 °C erreicht.
    - Das Brot stürzen, in ein Tuch wickeln und noch einmal über Nacht ruhen lassen. Erst dann lässt es sich in dünne Scheiben schneiden.
- id: mueslistangen
  title: Müslistangen
  servings: 6
  durationMinutes: 145
  mealSlots: [breakfast]
  tags: [german, sweet]
  ingredients:
    - 15 g Hefe
    - 1 EL Zuckerrübensirup
    - 260 ml Wasser
    - 200 g Weizenmehl Type 550
    - 120 g Weizenvollkornmehl
    - 70 g Haferflocken
    - 3/4 TL Salz
    - 50 g Haselnüsse
    - 50 g getrocknete Aprikosen
    - 50 g Rosinen
    - 30 g Kürbiskerne
  steps:
    - Die Hefe mit dem Zuckerrübensirup im lauwarmen Wasser auflösen. Das helle Weizenmehl, das Vollkornmehl, 40 g Haferflocken und das Salz zugeben und 8 Minuten kneten.
    - Die Haselnüsse und die Aprikosen grob hacken und mit den Rosinen und den Kürbiskernen einarbeiten. Den Teig zugedeckt 60 Minuten gehen lassen.
    - Den Teig zu einem Rechteck von 20 × 24 cm drücken und in 6 Streifen schneiden. Diese anfeuchten, in den übrigen Haferflocken wenden und zweimal in sich verdrehen.
    - Die Stangen auf einem Blech mit Backpapier 30 Minuten gehen lassen und herausstehende Rosinen in den Teig drücken, damit sie nicht verbrennen.
    - Im vorgeheizten Backofen bei 210 °C Ober-/Unterhitze in 18 bis 20 Minuten knusprig braun backen und auf einem Gitter abkühlen lassen.
- id: zucchinibrot-mit-kraeutern
  title: Zucchinibrot mit Kräutern
  servings: 6
  durationMinutes: 105
  mealSlots: [breakfast]
  tags: [mediterranean]
  ingredients:
    - 350 g Zucchini
    - 3/4 TL Salz
    - 1 Bund Schnittlauch
    - 4 Zweige Thymian
    - 60 g Emmentaler
    - 3 Eier
    - 150 g Joghurt
    - 50 ml Olivenöl
    - 320 g Dinkelmehl
    - 3 TL Backpulver
  steps:
    - Die Zucchini grob raspeln, mit dem Salz mischen und nach 10 Minuten in einem Tuch kräftig ausdrücken. Den Backofen auf 180 °C Ober-/Unterhitze vorheizen.
    - Den Schnittlauch in Röllchen schneiden, den Thymian abzupfen und den Emmentaler reiben.
    - Die Eier mit dem Joghurt und dem Olivenöl verschlagen. Die Zucchini, die Kräuter und den Käse einrühren und zuletzt das mit dem Backpulver gemischte Mehl unterheben.
    - Den Teig in eine mit Backpapier ausgelegte Kastenform von 25 cm streichen und etwa 55 Minuten backen, bis die Stäbchenprobe trocken ausfällt.
    - Das Brot 10 Minuten in der Form und weitere 20 Minuten auf einem Gitter abkühlen lassen, dann in dicke Scheiben schneiden.
- id: castagnaccio-mit-rosmarin
  title: Castagnaccio mit Rosmarin
  servings: 4
  durationMinutes: 70
  mealSlots: [breakfast]
  tags: [italian, sweet]
  ingredients:
    - 50 g Rosinen
    - 380 ml Wasser
    - 250 g Kastanienmehl
    - 1 Prise Salz
    - 3 EL Olivenöl
    - 25 g Pinienkerne
    - 25 g Walnüsse
    - 1 Zweig Rosmarin
  steps:
    - Die Rosinen 10 Minuten im lauwarmen Wasser einweichen und herausheben. Den Backofen auf 190 °C Ober-/Unterhitze vorheizen.
    - Das Kastanienmehl mit dem Salz in eine Schüssel sieben und das Einweichwasser nach und nach einrühren, bis ein glatter, flüssiger Teig entsteht. Die Rosinen und 1 EL Olivenöl zugeben.
    - Eine dichte, flache Form von 26 cm mit 1 EL Olivenöl ausstreichen und den Teig hineingießen. Die Pinienkerne, die zerbrochenen Walnüsse und die Nadeln vom Rosmarin aufstreuen und mit dem übrigen Öl beträufeln.
    - Den Castagnaccio 30 bis 35 Minuten backen, bis die Oberfläche von feinen Rissen durchzogen ist. Innen bleibt er weich und lässt sich nach 20 Minuten Abkühlen schneiden.
- id: norwegische-lefse-mit-zimtbutter
  title: Norwegische Lefse mit Zimtbutter
  servings: 4
  durationMinutes: 130
  mealSlots: [breakfast]
  tags: [sweet]
  ingredients:
    - 500 g mehligkochende Kartoffeln
    - 50 g Butter
    - 2 EL Milch
    - 1/4 TL Salz
    - 160 g Weizenmehl
    - 30 g Zucker
    - 1 TL Zimt
  steps:
    - Die Kartoffeln schälen, in 20 Minuten weich kochen und gut ausdampfen lassen. Zweimal durch die Presse drücken, mit 15 g Butter, der Milch und dem Salz verrühren und offen 60 Minuten kalt stellen.
    - Erst kurz vor dem Backen 120 g Mehl unterkneten. Den Teig in 8 Kugeln teilen und auf dem restlichen Mehl zu sehr dünnen Fladen von 22 cm ausrollen.
    - Die Fladen einzeln in einer trockenen Pfanne bei mittlerer bis starker Hitze 1 bis 2 Minuten je Seite backen, bis sie Blasen und braune Tupfen zeigen. Unter einem Tuch stapeln, damit sie biegsam bleiben.
    - Die übrige weiche Butter mit dem Zucker und dem Zimt verrühren. Die lauwarmen Lefse dünn damit bestreichen, aufrollen und schräg halbieren.
