import type { DiaryEntry, FavoriteMeal } from '@photo-calorie/api-contract';
import type { CalendarDate } from '@photo-calorie/domain';
import type { GeneratedAlways } from 'kysely';

/** In both tables, the nullable columns are null in the tombstone of a deleted record. */
export interface DiaryTables {
  diaryEntries: {
    userId: string;
    id: string;
    /** The order of creation, which an edit does not change. */
    sequence: GeneratedAlways<number>;
    date: CalendarDate | null;
    updatedAt: Date | null;
    entry: DiaryEntry | null;
    type: GeneratedAlways<DiaryEntry['type'] | null>;
    kg: GeneratedAlways<number | null>;
    /** The eaten energy; null unless the entry is a meal or a quick add. */
    kcal: number | null;
    isKcalComplete: boolean | null;
  };
  favoriteMeals: { userId: string; id: string; favorite: FavoriteMeal | null };
}
