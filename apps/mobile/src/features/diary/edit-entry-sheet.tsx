import type { ReactNode } from 'react';
import type { DraftSheetProps, EntryDraft } from './entry-draft.ts';
import { ExerciseSheet } from './exercise-sheet.tsx';
import { QuickAddSheet } from './quick-add-sheet.tsx';
import { WaterSheet } from './water-sheet.tsx';
import { WeightSheet } from './weight-sheet.tsx';

/** Adds or edits an entry of any type but a meal. */
export function EditEntrySheet({ draft, ...callbacks }: DraftSheetProps<EntryDraft>): ReactNode {
  switch (draft.type) {
    case 'quickAdd':
      return <QuickAddSheet draft={draft} {...callbacks} />;
    case 'water':
      return <WaterSheet draft={draft} {...callbacks} />;
    case 'exercise':
      return <ExerciseSheet draft={draft} {...callbacks} />;
    case 'weight':
      return <WeightSheet draft={draft} {...callbacks} />;
  }
}
