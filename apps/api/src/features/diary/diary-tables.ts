import type { DiaryEntry } from '@photo-calorie/api-contract';
import type { CalendarDate } from '@photo-calorie/domain';

export interface DiaryTables {
  /** The nullable columns are null in the tombstone of a deleted entry. */
  diaryEntries: {
    userId: string;
    id: string;
    date: CalendarDate | null;
    updatedAt: Date | null;
    entry: DiaryEntry | null;
  };
}
