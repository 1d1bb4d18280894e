import type { profiles as english } from '../en/profiles.ts';

export const profiles: typeof english = {
  setupTitle: 'Profil',
  step: 'Schritt {{stepNumber}} von {{stepCount}}',
  next: 'Weiter',
  finish: 'Los geht’s',
  skipProfile: 'Ohne Profil fortfahren',
  skipProfileHint:
    'Widerruft deine Einwilligung. Dir bleiben Schnellscans ohne persönliche Checks.',
  none: 'Keine',
  topics: {
    body: {
      title: 'Über dich',
      heading: 'Ein paar Angaben zu dir',
      introduction: 'Daraus berechnen wir deinen Energiebedarf.',
    },
    activity: {
      title: 'Aktivität',
      heading: 'Wie aktiv bist du?',
      introduction: 'Denk an eine ganz normale Woche.',
    },
    goal: {
      title: 'Ziel',
      heading: 'Was ist dein Ziel?',
      introduction: 'Du kannst es jederzeit ändern.',
    },
    allergies: {
      title: 'Allergien',
      heading: 'Hast du Allergien?',
      introduction: 'Darauf prüfen wir jede Mahlzeit, auch auf versteckte Zutaten.',
    },
    health: {
      title: 'Gesundheit',
      heading: 'Gesundheit und Medikamente',
      introduction: 'Was du hier wählst, prüfen wir in Vollscans und im Wochenplan.',
    },
    preferences: {
      title: 'Vorlieben',
      heading: 'Wie isst du am liebsten?',
      introduction: 'Danach richtet sich dein Wochenplan. Alle Angaben sind freiwillig.',
    },
  },
  sex: 'Geschlecht',
  sexHint: 'Davon hängt die Kalorienformel ab.',
  sexRequired: 'Die Kalorienformel braucht diese Angabe.',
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
      example: 'Spaziergänge oder Sport an 1\u00a0bis\u00a03\u00a0Tagen',
    },
    moderate: {
      title: 'Aktiv',
      example: 'Viel auf den Beinen oder Sport an 3\u00a0bis\u00a05\u00a0Tagen',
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
      'Das Ziel beruht auf der Formel von Mifflin und St Jeor (1990) und 7.700\u00a0kcal pro Kilogramm. Wenn du eine Erkrankung hast, hol dir vor einer Ernährungsumstellung ärztlichen Rat.',
    limited: 'Ziel zur Sicherheit begrenzt',
    limits: {
      floor: 'Tiefer gehen wir nicht. So kannst du etwa {{rate}} pro Woche abnehmen.',
      lowExpenditure: 'Dein Energiebedarf ist niedrig, deshalb gilt unsere Untergrenze.',
      pregnancy: 'In der Schwangerschaft planen wir kein Kaloriendefizit.',
      underage: 'Unter 18 Jahren planen wir kein Kaloriendefizit.',
      underweight: 'Bei einem BMI unter 18,5 planen wir kein Kaloriendefizit.',
    },
  },
  intolerances: 'Unverträglich\u00adkeiten',
  fructoseNotice:
    'Der Fruktose-Check gilt für die Malabsorption. Für die hereditäre Fruktoseintoleranz ist er nicht geeignet.',
  otherAllergens: 'Weitere Lebensmittel',
  otherAllergensPlaceholder: 'z. B. Kiwi, Tomate',
  allergenUnderstood: 'Erkannt als: {{names}}',
  allergenUnmatched:
    '„{{words}}“ kennen wir nicht. Prüfe die Schreibweise. Sonst suchen wir nur nach dem Namen und geben nie Entwarnung.',
  conditions: {
    hypertension: 'Bluthochdruck',
    diabetes2: 'Typ-2-Diabetes',
    cholesterol: 'Erhöhtes Cholesterin',
    gout: 'Gicht',
    ibs: 'Reizdarm',
    celiac: 'Zöliakie',
    pregnancy: 'Schwangerschaft',
  },
  medicationsTitle: 'Medikamente',
  medicationsDescription:
    'Wir prüfen nur diese vier Gruppen. Frag bei anderen in der Apotheke nach.',
  medications: {
    statin: {
      title: 'Cholesterinsenker (Statine)',
      examples: 'Zum Beispiel Simvastatin, Atorvastatin, Sortis',
    },
    anticoagulant: {
      title: 'Blutverdünner',
      examples: 'Vitamin-K-Antagonisten wie Marcumar, Falithrom, Warfarin',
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
  searchDislike: 'Lebensmittel weglassen',
  searchDislikePlaceholder: 'z. B. Oliven',
  dislikeCount_one: '{{count}} Abneigung',
  dislikeCount_other: '{{count}} Abneigungen',
};
