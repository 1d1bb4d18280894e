import type { profiles as english } from '../en/profiles.ts';

export const profiles: typeof english = {
  setupTitle: 'Dein Profil',
  step: 'Schritt {{stepNumber}} von {{stepCount}}',
  next: 'Weiter',
  finish: 'Los geht’s',
  skipProfile: 'Einwilligung widerrufen und nur Schnellscans nutzen',
  none: 'Keine',
  topics: {
    body: {
      title: 'Über dich',
      introduction: 'Daraus berechnen wir deinen Energiebedarf.',
    },
    activity: {
      title: 'Aktivität',
      introduction: 'Wie sieht eine normale Woche bei dir aus?',
    },
    goal: {
      title: 'Ziel',
      introduction: 'Du kannst es jederzeit ändern.',
    },
    allergies: {
      title: 'Allergien',
      introduction: 'Darauf prüfen wir jede Mahlzeit, auch auf versteckte Quellen.',
    },
    health: {
      title: 'Gesundheit',
      introduction:
        'Wähle, was auf dich zutrifft, und darunter deine Medikamente. Darauf prüfen wir deine Vollscans.',
    },
    preferences: {
      title: 'Vorlieben',
      introduction: 'Danach richtet sich dein Wochenplan.',
    },
  },
  sex: 'Geschlecht',
  sexHint: 'Nur für die Kalorienformel.',
  sexRequired: 'Wähle eines für die Kalorienformel.',
  sexes: {
    female: 'Weiblich',
    male: 'Männlich',
  },
  birthDate: 'Geburtsdatum',
  chooseBirthDate: 'Geburtsdatum wählen',
  birthDateRequired: 'Dein Geburtsdatum fehlt noch.',
  invalidAge: 'Die App ist für Menschen von {{min}} bis {{max}} Jahren.',
  height: 'Größe',
  weight: 'Gewicht',
  activities: {
    sedentary: {
      title: 'Meist sitzend',
      example: 'Schreibtisch, kaum Sport',
    },
    light: {
      title: 'Leicht aktiv',
      example: 'Spaziergänge oder Sport an 1 bis 3 Tagen',
    },
    moderate: {
      title: 'Aktiv',
      example: 'Viel auf den Beinen oder Sport an 3 bis 5 Tagen',
    },
    high: {
      title: 'Sehr aktiv',
      example: 'Fast täglich anstrengender Sport',
    },
    extreme: {
      title: 'Extrem aktiv',
      example: 'Schwere körperliche Arbeit oder Leistungssport',
    },
  },
  goals: {
    lose: 'Abnehmen',
    maintain: 'Gewicht halten',
    gain: 'Zunehmen',
  },
  rate: 'Tempo pro Woche',
  target: {
    title: 'Dein Tagesziel',
    method:
      'Das Ziel beruht auf der Formel von Mifflin und St Jeor (1990) und 7.700 kcal pro Kilogramm. Wenn du eine Erkrankung hast, hol dir vor einer Ernährungsumstellung ärztlichen Rat.',
    limited: 'Ziel zur Sicherheit begrenzt',
    limits: {
      floor: 'Tiefer gehen wir nicht. Mit diesem Ziel kannst du etwa {{rate}} pro Woche abnehmen.',
      pregnancy: 'In der Schwangerschaft planen wir kein Kaloriendefizit.',
      underage: 'Unter 18 Jahren planen wir kein Kaloriendefizit.',
      underweight: 'Bei einem BMI unter 18,5 planen wir kein Kaloriendefizit.',
    },
  },
  intolerances: 'Unverträglichkeiten',
  fructoseNotice:
    'Der Fruktose-Check gilt für die Malabsorption. Für die hereditäre Fruktoseintoleranz ist er nicht geeignet.',
  otherAllergens: 'Noch etwas?',
  otherAllergensHint: 'Trenne Lebensmittel mit Kommas, zum Beispiel: Kiwi, Tomate',
  allergenUnderstood: 'Verstanden als: {{names}}',
  allergenUnmatched:
    '„{{words}}“ kennen wir nicht. Wir können nur nach dem Namen suchen und geben nie Entwarnung.',
  conditions: {
    hypertension: 'Bluthochdruck',
    diabetes2: 'Typ-2-Diabetes',
    cholesterol: 'Erhöhtes Cholesterin',
    gout: 'Gicht',
    ibs: 'Reizdarm',
    celiac: 'Zöliakie',
    pregnancy: 'Schwangerschaft',
  },
  medicationsTitle: 'Regelmäßige Medikamente',
  medications: {
    statin: {
      title: 'Cholesterinsenker (Statine)',
      examples: 'Zum Beispiel Simvastatin, Atorvastatin, Sortis',
    },
    anticoagulant: {
      title: 'Blutverdünner',
      examples: 'Zum Beispiel Marcumar, Falithrom, Warfarin',
    },
    tetracycline: {
      title: 'Antibiotika (Tetrazykline)',
      examples: 'Zum Beispiel Doxycyclin, Minocyclin',
    },
    antihypertensive: {
      title: 'Blutdrucksenker',
      examples: 'Zum Beispiel Ramipril, Candesartan, Amlodipin, HCT',
    },
  },
  diets: {
    vegetarian: 'Vegetarisch',
    vegan: 'Vegan',
    pescatarian: 'Pescetarisch',
    noPork: 'Kein Schweinefleisch',
  },
  dislikes: 'Das magst du nicht',
  searchDislike: 'Lebensmittel suchen',
  dislikeCount_one: '{{count}} Abneigung',
  dislikeCount_other: '{{count}} Abneigungen',
};
