- id: kaiserschmarrn-mit-zwetschgenroester
  title: Kaiserschmarrn mit Zwetschgenröster
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 300 g Zwetschgen
    - 35 g Zucker
    - 3 EL Wasser
    - 1 Zimtstange
    - 3 Eier
    - 110 g Weizenmehl
    - 170 ml Milch
    - 1 Prise Salz
    - 20 g Butter
    - 20 g Rosinen
    - 2 TL Puderzucker
  steps:
    - Die Zwetschgen halbieren und entsteinen. Mit 15 g Zucker, Wasser und Zimt 12 Minuten köcheln lassen, bis sich die Haut einrollt.
    - Die Eier trennen. Mehl und Milch glatt rühren und das Eigelb zugeben. Das Eiweiß mit Salz und 10 g Zucker steif schlagen und locker unterheben.
    - Die Hälfte der Butter in einer großen Pfanne aufschäumen, den Teig eingießen und mit den Rosinen bestreuen. Zugedeckt bei mäßiger Hitze 6 Minuten backen, vierteln, wenden und 3 Minuten weiterbacken.
    - In Stücke reißen und mit der übrigen Butter und dem restlichen Zucker 2 Minuten karamellisieren. Mit Puderzucker bestäuben und die Zwetschgen dazustellen.
- id: marillenknoedel
  title: Marillenknödel
  servings: 4
  durationMinutes: 100
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 375 g Magerquark
    - 45 g Butter
    - 1 Ei
    - 130 g Weizenmehl
    - 70 g Weizengrieß
    - 1 Prise Salz
    - 12 Marillen
    - 50 g Zucker
    - 2 EL Rapsöl
    - 80 g Semmelbrösel
    - 1/2 TL Zimt
  steps:
    - Den Quark in einem Tuch ausdrücken und mit der weichen Butter, Ei, Mehl, Grieß und Salz verkneten. 1 Stunde kalt stellen.
    - Die Marillen nur so weit einschneiden, dass sich der Stein lösen lässt, und in jede 1/2 TL Zucker füllen.
    - Den Teig in 12 Scheiben teilen, flach drücken und die trockenen Früchte nahtlos darin einrollen. In leise siedendem Wasser 13 bis 15 Minuten garen.
    - Die Semmelbrösel im Öl goldbraun rösten und mit Zimt und dem übrigen Zucker mischen. Die abgetropften Knödel darin wälzen.
- id: dampfnudeln-mit-vanillesauce
  title: Dampfnudeln mit Vanillesauce
  servings: 4
  durationMinutes: 120
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 20 g frische Hefe
    - 850 ml Milch
    - 350 g Weizenmehl
    - 70 g Zucker
    - 1 Ei
    - 50 g Butter
    - 2 Prisen Salz
    - 1 Vanilleschote
    - 15 g Maisstärke
    - 1 Eigelb
  steps:
    - Die Hefe in 160 ml lauwarmer Milch auflösen. Mit Mehl, 25 g Zucker, dem Ei, 30 g Butter und Salz 8 Minuten kneten und zugedeckt 50 Minuten gehen lassen.
    - 8 Kugeln formen und weitere 20 Minuten aufgehen lassen.
    - In einem weiten Topf 190 ml Milch mit der übrigen Butter und 20 g Zucker erwärmen. Die Kugeln einsetzen, fest zudecken, aufkochen und bei kleiner Hitze 25 Minuten garen. Den Deckel erst heben, wenn es am Boden knistert.
    - Die restliche Milch mit dem Mark der Vanilleschote, Stärke, Eigelb und dem übrigen Zucker kalt verquirlen und unter Rühren einmal aufwallen lassen.
    - Die Dampfnudeln mit der Kruste nach oben anrichten und mit der Sauce umgießen.
- id: germknoedel-mit-mohn
  title: Germknödel mit Mohn
  servings: 4
  durationMinutes: 110
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 15 g frische Hefe
    - 160 ml Milch
    - 1 EL Zucker
    - 280 g Weizenmehl
    - 1 Eigelb
    - 65 g Butter
    - 2 Prisen Salz
    - 120 g Powidl
    - 50 g gemahlener Mohn
    - 30 g Puderzucker
  steps:
    - Hefe und Zucker in der handwarmen Milch verrühren. Mit Mehl, Eigelb, 25 g Butter und Salz zu einem glatten Teig kneten und 50 Minuten warm gehen lassen.
    - Den Teig vierteln und flach drücken. Den Powidl in die Mitte geben, die Ränder fest darüber zusammenkneifen und die Knödel mit der Naht nach unten auf Stücken von Backpapier 25 Minuten aufgehen lassen.
    - Mit dem Papier und etwas Abstand in einen Dämpfeinsatz setzen und zugedeckt 17 Minuten dämpfen. Sofort zweimal einstechen, damit sie nicht zusammenfallen.
    - Die übrige Butter schmelzen und darübergießen. Mohn und Puderzucker mischen und dick aufstreuen.
- id: ofenschlupfer
  title: Ofenschlupfer
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [german, sweet, casserole]
  ingredients:
    - 5 Weizenbrötchen
    - 4 Äpfel
    - 1 TL Zimt
    - 40 g Rosinen
    - 20 g Butter
    - 3 Eier
    - 500 ml Milch
    - 40 g Zucker
    - 30 g Mandelblättchen
  steps:
    - Die altbackenen Brötchen in dünne Scheiben schneiden. Die Äpfel schälen, entkernen, hobeln und mit Zimt und Rosinen mischen.
    - Eine Form mit etwas von der Butter ausstreichen und Brötchen und Äpfel abwechselnd einschichten, zuoberst Brötchen.
    - Eier, Milch und Zucker verquirlen, gleichmäßig darübergießen und 15 Minuten einziehen lassen. Den Ofen auf 180 °C Ober-/Unterhitze vorheizen.
    - Mit Mandelblättchen und der restlichen Butter in Flöckchen belegen und 40 bis 45 Minuten backen, bis die Mitte gestockt und die Oberfläche knusprig ist.
- id: kirschmichel
  title: Kirschmichel
  servings: 4
  durationMinutes: 75
  mealSlots: [lunch, dinner]
  tags: [german, sweet, casserole]
  ingredients:
    - 4 Weizenbrötchen
    - 375 ml Milch
    - 600 g Kirschen
    - 3 Eier
    - 40 g Butter
    - 55 g Zucker
    - 1/2 TL Zimt
    - 1 TL Zitronenschale
    - 40 g gemahlene Mandeln
    - 1 Prise Salz
  steps:
    - Die Brötchen vom Vortag würfeln und 15 Minuten in der heißen Milch weichen lassen. Die Kirschen entsteinen und den Ofen auf 180 °C Ober-/Unterhitze vorheizen.
    - Die Eier trennen. 35 g Butter mit Zucker, Eigelb, Zimt und Zitronenschale schaumig schlagen, dann Brötchen und Mandeln unterrühren.
    - Das Eiweiß mit dem Salz steif schlagen und zusammen mit den Kirschen unterheben.
    - Eine Form mit der übrigen Butter fetten, die Masse einfüllen und 45 Minuten backen, bis sie goldbraun ist und auf Druck federt. Warm servieren.
- id: topfenknoedel-mit-erdbeeren
  title: Topfenknödel mit Erdbeeren
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 250 g Magerquark
    - 1 Ei
    - 65 g Weizengrieß
    - 20 g Butter
    - 30 g Zucker
    - 1/2 TL Zitronenschale
    - 1 Prise Salz
    - 350 g Erdbeeren
    - 35 g Semmelbrösel
  steps:
    - Den abgetropften Quark mit Ei, Grieß, der Hälfte der weichen Butter, 10 g Zucker, Zitronenschale und Salz verrühren. 30 Minuten im Kühlschrank anziehen lassen.
    - Die Erdbeeren putzen. Ein Drittel mit 10 g Zucker pürieren, die übrigen vierteln und untermischen.
    - Mit nassen Händen 6 Knödel rollen und in kaum siedendem Wasser 12 Minuten ziehen lassen.
    - Die Semmelbrösel mit der restlichen Butter und dem übrigen Zucker goldgelb rösten. Die Knödel darin schwenken und auf die Erdbeeren setzen.
- id: waldviertler-mohnnudeln
  title: Waldviertler Mohnnudeln
  servings: 2
  durationMinutes: 55
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 320 g mehligkochende Kartoffeln
    - 80 g Weizenmehl
    - 20 g Weizengrieß
    - 1 Eigelb
    - 1 Prise Salz
    - 20 g Butter
    - 45 g gemahlener Mohn
    - 25 g Puderzucker
    - 160 g Apfelmus
  steps:
    - Die Kartoffeln in der Schale 25 Minuten kochen, pellen, durchpressen und lauwarm abkühlen lassen.
    - Mit 70 g Mehl, Grieß, Eigelb und Salz kurz zusammenkneten. Auf dem übrigen Mehl kirschgroße Stücke mit der flachen Hand zu fingerlangen Nudeln rollen.
    - Die Nudeln in siedendem Wasser 4 Minuten garen, bis sie aufsteigen, und abtropfen lassen.
    - Den Mohn 1 Minute in der Butter erwärmen und die Nudeln mit der Hälfte des Puderzuckers darin wenden. Mit dem Rest bestäuben und das Apfelmus dazu reichen.
- id: wiener-reisauflauf
  title: Wiener Reisauflauf
  servings: 4
  durationMinutes: 95
  mealSlots: [lunch, dinner]
  tags: [german, sweet, casserole]
  ingredients:
    - 800 ml Milch
    - 1/2 Vanilleschote
    - 1 Prise Salz
    - 180 g Rundkornreis
    - 3 Eier
    - 25 g Butter
    - 1 TL Zitronenschale
    - 60 g Zucker
    - 2 Äpfel
    - 250 g Himbeeren
  steps:
    - Die Milch mit der aufgeschlitzten Vanilleschote und dem Salz aufkochen. Den Reis darin bei kleiner Hitze unter gelegentlichem Rühren 25 Minuten garen und ohne die Schote 15 Minuten abkühlen lassen.
    - Den Ofen auf 175 °C Ober-/Unterhitze vorheizen und eine Form mit 5 g Butter fetten. Die Eier trennen und Eigelb, Zitronenschale und die übrige Butter in den Reis rühren.
    - Das Eiweiß mit 45 g Zucker cremig-steif schlagen und unterheben. Die Hälfte der Masse einfüllen, mit den geschälten, dünn geschnittenen Äpfeln belegen und mit dem Rest bedecken.
    - 40 Minuten goldgelb backen. Die Himbeeren mit dem restlichen Zucker 3 Minuten köcheln lassen und über die Portionen gießen.
- id: griessschnitten-mit-rhabarberkompott
  title: Grießschnitten mit Rhabarberkompott
  servings: 2
  durationMinutes: 60
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 400 ml Milch
    - 50 g Zucker
    - 1 Prise Salz
    - 100 g Weizengrieß
    - 1 Ei
    - 350 g Rhabarber
    - 60 ml Apfelsaft
    - 2 EL Semmelbrösel
    - 2 EL Rapsöl
    - 1/2 TL Zimt
  steps:
    - Die Milch mit 15 g Zucker und dem Salz aufkochen. Den Grieß einrühren und 3 Minuten zu einem steifen Brei kochen. Neben dem Herd zügig das Ei unterschlagen.
    - Auf einer kalt abgespülten Platte 2 cm dick ausstreichen und 40 Minuten kühl fest werden lassen.
    - Den Rhabarber putzen, in Stücke schneiden und mit Apfelsaft und dem übrigen Zucker 6 Minuten dünsten, bis er gerade weich ist.
    - Den Grieß in Rauten schneiden, in den Semmelbröseln wenden und im Öl pro Seite 3 Minuten braten. Mit Zimt bestäuben und mit dem Rhabarber anrichten.
- id: buchteln-mit-powidl
  title: Buchteln mit Powidl
  servings: 4
  durationMinutes: 135
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 330 g Weizenmehl
    - 20 g frische Hefe
    - 150 ml Milch
    - 35 g Zucker
    - 1 Ei
    - 1 TL Zitronenschale
    - 2 Prisen Salz
    - 65 g Butter
    - 160 g Powidl
    - 2 TL Puderzucker
  steps:
    - Die Hefe in die lauwarme Milch bröckeln und mit Mehl, Zucker, Ei, Zitronenschale und Salz verkneten. 35 g weiche Butter einarbeiten, bis der Teig glänzt, und 1 Stunde gehen lassen.
    - Den Teig 1 cm dick ausrollen und in 12 Quadrate teilen. Auf jedes einen Löffel Powidl setzen und die Ecken darüber gut verschließen.
    - Die übrige Butter zerlassen, die Teigstücke darin wenden und mit der Naht nach unten dicht in eine Form setzen. 25 Minuten aufgehen lassen und den Ofen auf 180 °C Ober-/Unterhitze vorheizen.
    - 25 bis 30 Minuten goldbraun backen, mit Puderzucker bestäuben und lauwarm auseinanderbrechen.
- id: apfelkuechle-mit-zimtzucker
  title: Apfelküchle mit Zimtzucker
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 1 Ei
    - 100 g Weizenmehl
    - 120 ml Milch
    - 1 Prise Salz
    - 3 Äpfel
    - 1 EL Zitronensaft
    - 4 EL Rapsöl
    - 20 g Zucker
    - 1 TL Zimt
  steps:
    - Das Ei trennen und das Eigelb mit Mehl und Milch zu einem dickflüssigen Teig rühren. 10 Minuten quellen lassen.
    - Die Äpfel schälen, das Kerngehäuse ausstechen und die Früchte in knapp 1 cm dicke Ringe schneiden. Mit Zitronensaft beträufeln.
    - Das Eiweiß mit dem Salz steif schlagen und unterheben. Die Ringe durch den Teig ziehen und portionsweise im Öl pro Seite 3 Minuten goldbraun backen.
    - Auf Küchenpapier entfetten und noch heiß mit der Mischung aus Zucker und Zimt bestreuen.
- id: fliederbeersuppe-mit-kloesschen
  title: Fliederbeersuppe mit Klößchen
  servings: 2
  durationMinutes: 35
  mealSlots: [lunch, dinner]
  tags: [german, sweet, soup]
  ingredients:
    - 200 ml Milch
    - 15 g Butter
    - 35 g Zucker
    - 1 Prise Salz
    - 80 g Weizengrieß
    - 1 Ei
    - 400 ml Holundersaft
    - 250 ml Wasser
    - 1 Zimtstange
    - 1 Apfel
    - 1 EL Maisstärke
    - 1 EL Zitronensaft
  steps:
    - Milch, Butter, 1 TL Zucker und Salz aufkochen. Den Grieß einstreuen und 2 Minuten rühren, bis sich die Masse vom Topfboden löst. Kurz abkühlen lassen und das Ei einarbeiten.
    - Mit zwei Teelöffeln Klößchen abstechen und 8 Minuten in siedendem Wasser ziehen lassen.
    - Den Holundersaft mit dem Wasser, Zimt und dem übrigen Zucker aufkochen. Den Apfel schälen, in dünne Spalten schneiden und 5 Minuten mitkochen.
    - Die kalt angerührte Stärke einrühren, nochmals aufwallen lassen und mit Zitronensaft abschmecken. Ohne die Zimtstange über die Klößchen schöpfen.
- id: hefekloesse-mit-heidelbeeren
  title: Hefeklöße mit Heidelbeeren
  servings: 4
  durationMinutes: 100
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 210 ml Haferdrink
    - 20 g frische Hefe
    - 60 g Zucker
    - 350 g Weizenmehl
    - 3 EL Rapsöl
    - 2 Prisen Salz
    - 600 g Heidelbeeren
    - 120 ml Wasser
    - 2 TL Maisstärke
    - 1 EL Zitronensaft
  steps:
    - Den Haferdrink leicht erwärmen und die Hefe mit der Hälfte des Zuckers darin auflösen. Mit Mehl, Öl und Salz 8 Minuten kneten und 45 Minuten gehen lassen.
    - 8 Kugeln rund schleifen und unter einem Tuch noch 20 Minuten ruhen lassen.
    - Auf Backpapier in einem weiten Dämpfeinsatz über kochendem Wasser 15 Minuten garen, ohne den Deckel zu lüften.
    - Die Heidelbeeren mit 100 ml Wasser und dem übrigen Zucker 4 Minuten kochen. Die Stärke mit dem restlichen Wasser und dem Zitronensaft anrühren und die Beeren damit binden.
    - Die Kugeln mit zwei Gabeln aufreißen und mit den heißen Beeren übergießen.
- id: salzburger-nockerl
  title: Salzburger Nockerl
  servings: 2
  durationMinutes: 30
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 10 g Butter
    - 50 ml Milch
    - 80 g Preiselbeerkompott
    - 5 Eiweiß
    - 1 Prise Salz
    - 45 g Zucker
    - 3 Eigelb (halbgar serviert)
    - 1/2 Vanilleschote
    - 1/2 TL Zitronenschale
    - 25 g Weizenmehl
    - 2 TL Puderzucker
  steps:
    - Den Ofen auf 200 °C Ober-/Unterhitze vorheizen. Eine ovale Form mit der Butter ausstreichen und Milch und Preiselbeerkompott auf dem Boden verteilen.
    - Das sehr frische Eiweiß mit dem Salz anschlagen, den Zucker einrieseln lassen und etwa 4 Minuten weiterschlagen, bis feste, glänzende Spitzen stehen.
    - Das Eigelb mit dem Mark der Vanilleschote und der Zitronenschale verrühren und mit dem gesiebten Mehl in wenigen Zügen unterheben.
    - Mit einer Teigkarte drei hohe Gipfel in die Form setzen und 12 bis 14 Minuten goldbraun backen, ohne die Tür zu öffnen. Mit Puderzucker bestäuben und sofort auftragen.
- id: quarkauflauf-mit-pfirsichen
  title: Quarkauflauf mit Pfirsichen
  servings: 4
  durationMinutes: 65
  mealSlots: [lunch, dinner]
  tags: [german, sweet, casserole]
  ingredients:
    - 25 g Butter
    - 5 Pfirsiche
    - 4 Eier
    - 600 g Magerquark
    - 80 g Weizengrieß
    - 1 TL Backpulver
    - 1 TL Zitronenschale
    - 70 g Zucker
    - 1 Prise Salz
    - 30 g Mandelblättchen
  steps:
    - Den Ofen auf 180 °C Ober-/Unterhitze vorheizen. Die Butter schmelzen und eine Form mit einem Teil davon auspinseln. Die Pfirsiche entsteinen und in Spalten schneiden.
    - Die Eier trennen. Das Eigelb mit Quark, Grieß, Backpulver, Zitronenschale und der übrigen Butter glatt rühren.
    - Das Eiweiß mit Salz und Zucker steif schlagen und unterheben. Die Hälfte der Pfirsiche in die Form legen, die Masse daraufstreichen und mit den restlichen Spalten und den Mandelblättchen belegen.
    - 40 Minuten backen, bis die Mitte nicht mehr wackelt, und 5 Minuten bei offener Tür stehen lassen.
- id: polnische-erdbeernudeln
  title: Polnische Erdbeernudeln
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [easternEuropean, sweet, pasta]
  ingredients:
    - 450 g Erdbeeren
    - 25 g Zucker
    - 170 g Fusilli
    - 1 Prise Salz
    - 100 g saure Sahne
    - 120 g Magerquark
  steps:
    - Die Erdbeeren waschen und entstielen. Eine Handvoll in Scheiben schneiden, die übrigen mit dem Zucker zerdrücken und 10 Minuten Saft ziehen lassen.
    - Die Fusilli mit dem Salz etwa 10 Minuten kochen und abgießen.
    - Die saure Sahne unter die zerdrückten Beeren rühren und über die warmen Nudeln gießen. Den Quark in Flöckchen und die Erdbeerscheiben darauf verteilen.
- id: zwetschgenpavesen
  title: Zwetschgenpavesen
  servings: 2
  durationMinutes: 20
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 180 g Weißbrot
    - 90 g Pflaumenmus
    - 140 ml Milch
    - 2 Eier
    - 20 g Butterschmalz
    - 2 TL Zucker
    - 1/2 TL Zimt
    - 200 g Zwetschgen
  steps:
    - Das altbackene Weißbrot in 8 dünne Scheiben schneiden. Die Hälfte mit Pflaumenmus bestreichen und mit den anderen bedecken.
    - Die Eier in einem tiefen Teller verschlagen. Die Brote kurz in die Milch tauchen und dann im Ei wenden.
    - Im Butterschmalz bei mittlerer Hitze pro Seite 3 Minuten goldbraun backen.
    - Schräg halbieren, mit Zucker und Zimt bestreuen und die entsteinten, geviertelten Zwetschgen dazulegen.
- id: apfelstrudel
  title: Apfelstrudel
  servings: 4
  durationMinutes: 115
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 170 g Weizenmehl
    - 85 ml Wasser
    - 6 EL Rapsöl
    - 1 Prise Salz
    - 50 g Semmelbrösel
    - 850 g Äpfel
    - 2 EL Zitronensaft
    - 40 g Zucker
    - 1 TL Zimt
    - 40 g Rosinen
    - 30 g Walnüsse
  steps:
    - 160 g Mehl mit dem lauwarmen Wasser, 2 EL Öl und Salz 10 Minuten kneten, bis der Teig elastisch ist. Unter einer angewärmten Schüssel 40 Minuten ruhen lassen.
    - Die Semmelbrösel in 2 EL Öl goldbraun rösten. Die Äpfel schälen, feinblättrig schneiden und mit Zitronensaft, Zucker, Zimt, Rosinen und gehackten Walnüssen mischen.
    - Den Ofen auf 190 °C Ober-/Unterhitze vorheizen. Ein Tuch mit dem übrigen Mehl bestäuben, den Teig darauf ausrollen und über die Handrücken durchscheinend dünn ziehen. Dicke Ränder abschneiden.
    - Mit 1 EL Öl bepinseln und auf einem Drittel erst die Brösel, dann die Äpfel verteilen. Die Seiten einschlagen und mit dem Tuch auf ein Blech mit Backpapier rollen.
    - Mit dem restlichen Öl bestreichen, 40 Minuten goldbraun backen und warm aufschneiden.
- id: schwarzplentenschmarrn-mit-preiselbeeren
  title: Schwarzplentenschmarrn mit Preiselbeeren
  servings: 2
  durationMinutes: 40
  mealSlots: [lunch, dinner]
  tags: [german, sweet]
  ingredients:
    - 110 g Buchweizenmehl
    - 200 ml Milch
    - 3 Eier
    - 1 Apfel
    - 1 Prise Salz
    - 25 g Zucker
    - 20 g Butter
    - 80 g Preiselbeerkompott
  steps:
    - Das Buchweizenmehl mit der Milch verrühren und 20 Minuten quellen lassen, damit es später nicht sandig schmeckt.
    - Die Eier trennen. Den Apfel grob raspeln und mit dem Eigelb einrühren. Das Eiweiß mit Salz und der Hälfte des Zuckers steif schlagen und unterziehen.
    - Den Teig in zwei Dritteln der Butter zugedeckt bei mäßiger Hitze 6 Minuten anbacken, in Vierteln wenden und 4 Minuten durchbacken.
    - Grob zerteilen, die übrige Butter und den restlichen Zucker zugeben und knusprig schwenken. Mit dem Preiselbeerkompott servieren.
