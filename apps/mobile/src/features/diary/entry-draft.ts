import type { DiaryEntry } from '@photo-calorie/api-contract';
import type { EntryOfType } from './diary-collection.ts';

/** A stored entry, or only the position of a new one. */
export type Draft<Type extends DiaryEntry['type']> = Partial<EntryOfType<Type>> &
  Pick<EntryOfType<Type>, Extract<keyof EntryOfType<Type>, 'type' | 'date' | 'slot'>>;

export type EntryDraft = Draft<'quickAdd'> | Draft<'water'> | Draft<'exercise'> | Draft<'weight'>;

export interface DraftSheetProps<Value extends EntryDraft> {
  draft: Value;
  onClose: () => void;
  onSaved?: () => void;
}
