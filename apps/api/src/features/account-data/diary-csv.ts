import type { DiaryEntry, MealEntry } from '@photo-calorie/api-contract';
import { type Language, mapNutrients, roundToDigits, scaleAmount } from '@photo-calorie/domain';
import { stringify } from 'csv-stringify/sync';
import { CSV_LOCALES, type CsvLocale } from './diary-csv-locales.ts';

// More than the app shows, so that a sum of rows does not add up rounding errors.
const FRACTION_DIGITS = 2;

type CsvRow = Partial<Record<keyof CsvLocale['headers'], string | number | null>>;

function listFoodRows({ meal: { name, items } }: MealEntry): CsvRow[] {
  if (items.length === 0) return [{ name }];
  return items.map((item) => ({
    name,
    food: item.name,
    grams: item.grams,
    ...mapNutrients((key) => scaleAmount(item.nutrientsPer100g[key], item.grams)),
  }));
}

function listEntryRows(entry: DiaryEntry, locale: CsvLocale): CsvRow[] {
  switch (entry.type) {
    case 'meal':
      return listFoodRows(entry);
    case 'quickAdd':
      return [{ name: locale.quickAdd, kcal: entry.kcal }];
    case 'water':
      return [{ ml: entry.ml }];
    case 'exercise':
      return [
        {
          name: locale.activities[entry.activity],
          minutes: entry.minutes,
          kcalBurned: entry.kcalBurned,
        },
      ];
    case 'weight':
      return [{ kg: entry.kg }];
  }
}

/** Writes one row for each food of a meal and for each other entry. An unknown value is empty. */
export function formatDiaryCsv(entries: readonly DiaryEntry[], language: Language): string {
  const locale = CSV_LOCALES[language];
  const rows = entries.flatMap((entry) => {
    const category = locale.categories['slot' in entry ? entry.slot : entry.type];
    return listEntryRows(entry, locale).map((row) => ({ date: entry.date, category, ...row }));
  });

  return stringify(rows, {
    bom: true,
    header: true,
    columns: locale.headers,
    delimiter: locale.delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    // The other language's delimiter and a single line break would otherwise stay unquoted.
    quoted_string: true,
    cast: {
      number: (value) =>
        String(roundToDigits(value, FRACTION_DIGITS)).replace('.', locale.decimalMark),
    },
  });
}
