import type { shopping as english } from '../en/shopping.ts';

export const shopping: typeof english = {
  title: 'Einkaufsliste',
  added: 'Auf deine Einkaufsliste gesetzt',
  openList: 'Liste öffnen',
  listFull:
    'Das passt nicht mehr auf deine Einkaufsliste, daher wurde nichts hinzugefügt. Entferne zuerst ein paar Artikel.',
  remaining_one: 'Noch {{count}} Artikel',
  remaining_other: 'Noch {{count}} Artikel',
  allChecked: 'Du hast alles',
  partialList:
    'Deine gespeicherte Liste ist noch nicht geladen. Du siehst nur, was du auf diesem Handy hinzugefügt hast.',
  levelHint:
    'Die Stufen gelten nur für Allergien und für typische Produkte. Lies immer das Etikett.',
  empty: {
    title: 'Deine Liste ist leer',
    message:
      'Tippe unten einen Artikel ein, füge eine ganze Liste ein oder übernimm ein Rezept oder deinen Wochenplan.',
  },
  input: { label: 'Artikel hinzufügen', placeholder: '500 g Tomaten, Milch', submit: 'Hinzufügen' },
  checked: 'Im Korb',
  clearChecked: 'Abgehakte löschen',
  clearAll: {
    label: 'Liste leeren',
    title: 'Die ganze Liste leeren?',
    message: 'Dabei wird auch entfernt, was du noch nicht gekauft hast.',
  },
  removed_one: '{{name}} entfernt',
  removed_other: '{{count}} Artikel entfernt',
  share: 'Liste teilen',
  edit: {
    label: '{{name}} bearbeiten',
    title: 'Artikel bearbeiten',
    name: 'Artikel',
    nameMissing: 'Gib einen Namen ein.',
    amount: 'Menge',
    amountHint: 'Zum Beispiel 3, 500 g oder 2 Dosen',
    amountInvalid: 'Gib eine Menge wie 3, 500 g oder 2 Dosen ein oder lass das Feld leer.',
    recipes: 'Brauchst du für',
  },
  delivery: {
    label: 'Liefern lassen',
    title: 'Bei myTime bestellen',
    explanation:
      'Deine Liste wird nicht an myTime übertragen. Tippe auf einen Artikel, um ihn dort zu suchen, und lege ihn selbst in den Warenkorb. Prüfe die Allergene auf jeder Produktseite.',
    search: '{{name}} bei myTime suchen',
    searched: 'Suche geöffnet',
    openCart: 'myTime-Warenkorb öffnen',
    unavailable: {
      title: 'Die Lieferung ist gerade nicht verfügbar',
      message:
        'Prüfe deine Verbindung und versuche es später noch einmal. Deine Liste bleibt, wie sie ist.',
    },
  },
  aisles: {
    produce: 'Obst und Gemüse',
    bakery: 'Brot und Backwaren',
    dairy: 'Milchprodukte und Eier',
    meat: 'Fleisch und Wurst',
    fish: 'Fisch',
    chilled: 'Kühlregal',
    frozen: 'Tiefkühlkost',
    grains: 'Nudeln, Reis und Getreide',
    canned: 'Konserven',
    condiments: 'Öle, Saucen und Aufstriche',
    spices: 'Gewürze',
    baking: 'Backzutaten',
    snacks: 'Snacks und Süßes',
    drinks: 'Getränke',
    other: 'Sonstiges',
  },
};
