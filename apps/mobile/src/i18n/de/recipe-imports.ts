import type { recipeImports as english } from '../en/recipe-imports.ts';

export const recipeImports: typeof english = {
  title: 'Rezept importieren',
  source: {
    label: 'Importieren aus',
    kinds: { link: 'Link', text: 'Text', screenshot: 'Screenshot' },
    submit: 'Rezept auslesen',
    privacy: 'Importierte Rezepte sind privat. Vor dem Speichern kannst du alles prüfen.',
    offline: 'Zum Importieren brauchst du eine Verbindung. Deine Eingabe bleibt erhalten.',
  },
  link: {
    label: 'Link zum Video oder zur Rezeptseite',
    placeholder: 'Link hier einfügen',
    hint: 'Tippe in TikTok, Instagram, YouTube oder Pinterest auf „Teilen“ und kopiere den Link. Oder kopiere die Adresse einer Rezeptseite.',
    empty: 'Füge zuerst einen Link ein.',
    progress: 'Wir öffnen den Link und suchen das Rezept …',
    unreadable:
      'Vielleicht ist der Beitrag privat oder hat keine Zutatenliste. So klappt der Import trotzdem:',
    pasteText: 'Text einfügen',
  },
  text: {
    label: 'Rezepttext',
    placeholder: 'Beschreibung oder Rezept hier einfügen',
    hint: 'Der Text braucht eine Zutatenliste mit Mengen.',
    empty: 'Füge zuerst ein Rezept ein.',
    progress: 'Wir lesen die Zutaten …',
  },
  screenshot: {
    title: 'Screenshot verwenden',
    hint: 'Wähle einen, der die ganze Zutatenliste zeigt. Eine KI liest ihn, gespeichert wird er nicht.',
    pick: 'Screenshot auswählen',
    progress: 'Wir lesen den Screenshot …',
  },
  review: {
    title: 'Rezept prüfen',
    untitled: 'Importiertes Rezept',
    recipeTitle: 'Titel',
    titleMissing: 'Gib einen Titel ein.',
    servings: 'Portionen',
    servingsHint: 'Für so viele reichen die Zutaten.',
    servingsNotStated: 'In der Quelle haben wir keine Portionsangabe gefunden. Wie viele sind es?',
    servingsOutOfRange: 'Gib eine Zahl von {{min}} bis {{max}} ein.',
    perServing: 'Pro Portion',
    nutrientsNote: 'Nährwerte und Checks gelten für eine Portion.',
    origins: {
      structuredData: 'So stehen sie auf der Rezeptseite. Tippe auf eine Zeile, um sie zu ändern.',
      text: 'Eine KI hat sie aus dem Text übernommen. Die Checks prüfen auch den Text selbst. Tippe auf eine Zeile, um sie zu ändern.',
      screenshot:
        'Eine KI hat sie aus deinem Screenshot gelesen. Sie kann Zeilen übersehen oder falsch lesen.',
    },
    unconfirmedTitle: 'Noch keine Entwarnung',
    unconfirmed: 'Vergleiche die Zutaten mit deinem Screenshot und bestätige sie unten.',
    confirm: 'Die Liste stimmt mit meinem Screenshot überein',
    mealSlots: 'Geeignet für',
    save: 'Rezept speichern',
    problems: {
      title: 'Gib zum Speichern einen Titel ein.',
      servings: 'Gib zum Speichern die Zahl der Portionen ein.',
      noIngredients: 'Füge mindestens eine Zutat hinzu.',
      tooManyIngredients: 'Ein Rezept kann höchstens {{maxCount}} Zutaten haben. Entferne einige.',
      unconfirmed: 'Bestätige, dass die Zutaten mit deinem Screenshot übereinstimmen.',
      mealSlots: 'Wähle unter „Geeignet für“ mindestens eine Mahlzeit.',
    },
  },
  sourceDoubt: {
    title: 'Keine Entwarnung für den übrigen Text',
    message:
      'Im Titel oder in der Beschreibung kann eine Zutat stehen, die wir nicht bewerten können. Lies vor dem Kochen das Original.',
  },
  ingredients: {
    title: 'Zutaten',
    add: 'Zutat hinzufügen',
    edit: 'Zutat ändern',
    remove: 'Zutat entfernen',
    label: 'Menge und Lebensmittel',
    placeholder: '200 g rote Linsen',
    unresolved: 'Fehlt in den Nährwerten: Lebensmittel oder Menge unbekannt',
  },
};
