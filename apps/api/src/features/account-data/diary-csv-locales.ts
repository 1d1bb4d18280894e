// These texts are a file format on which members' spreadsheets depend. They are kept apart from
// the app's labels, so that rewording a screen changes no export.

const english = {
  delimiter: ',',
  decimalMark: '.',
  /** In the order of the columns. */
  headers: {
    date: 'Date',
    category: 'Category',
    name: 'Name',
    food: 'Food',
    grams: 'Amount (g)',
    kcal: 'Calories (kcal)',
    protein: 'Protein (g)',
    carbs: 'Carbs (g)',
    fat: 'Fat (g)',
    satFat: 'Saturated fat (g)',
    fibre: 'Fibre (g)',
    sugar: 'Sugar (g)',
    sodiumMg: 'Sodium (mg)',
    ml: 'Water (ml)',
    minutes: 'Duration (min)',
    kcalBurned: 'Burned (kcal)',
    kg: 'Weight (kg)',
  },
  categories: {
    breakfast: 'Breakfast',
    lunch: 'Lunch',
    dinner: 'Dinner',
    snack: 'Snack',
    water: 'Water',
    exercise: 'Exercise',
    weight: 'Weight',
  },
  quickAdd: 'Quick add',
  activities: {
    walking: 'Walking',
    running: 'Running',
    cycling: 'Cycling',
    swimming: 'Swimming',
    strength: 'Strength',
    hiking: 'Hiking',
    yoga: 'Yoga',
    other: 'Other sport',
  },
};

export type CsvLocale = typeof english;

const german: CsvLocale = {
  delimiter: ';',
  decimalMark: ',',
  headers: {
    date: 'Datum',
    category: 'Kategorie',
    name: 'Name',
    food: 'Lebensmittel',
    grams: 'Menge (g)',
    kcal: 'Kalorien (kcal)',
    protein: 'Eiweiß (g)',
    carbs: 'Kohlenhydrate (g)',
    fat: 'Fett (g)',
    satFat: 'Gesättigte Fettsäuren (g)',
    fibre: 'Ballaststoffe (g)',
    sugar: 'Zucker (g)',
    sodiumMg: 'Natrium (mg)',
    ml: 'Wasser (ml)',
    minutes: 'Dauer (min)',
    kcalBurned: 'Verbrauch (kcal)',
    kg: 'Gewicht (kg)',
  },
  categories: {
    breakfast: 'Frühstück',
    lunch: 'Mittagessen',
    dinner: 'Abendessen',
    snack: 'Snack',
    water: 'Wasser',
    exercise: 'Bewegung',
    weight: 'Gewicht',
  },
  quickAdd: 'Nur Kalorien',
  activities: {
    walking: 'Gehen',
    running: 'Laufen',
    cycling: 'Radfahren',
    swimming: 'Schwimmen',
    strength: 'Kraft',
    hiking: 'Wandern',
    yoga: 'Yoga',
    other: 'Anderer Sport',
  },
};

export const CSV_LOCALES = { en: english, de: german };
