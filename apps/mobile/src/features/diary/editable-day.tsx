import type { DiaryDay, DiaryEntry } from '@photo-calorie/api-contract';
import { addCalendarDays } from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useOutboxWrites } from '../../services/outbox/use-outbox.ts';
import { useToday } from '../accounts/use-today.ts';
import { DayList } from './day-list.tsx';
import { diaryCollection } from './diary-collection.ts';
import { useDiaryDay } from './diary-queries.ts';
import { EditEntrySheet } from './edit-entry-sheet.tsx';
import { EditableEntryRow } from './editable-entry-row.tsx';
import { EntryActionsSheet } from './entry-actions-sheet.tsx';
import type { EntryDraft } from './entry-draft.ts';
import type { EntryGroup } from './entry-groups.ts';
import { RepeatSlotSuggestion } from './repeat-slot-suggestion.tsx';

interface EditableDayProps {
  day: DiaryDay;
  /** While the day loads, a slot that looks empty gets no suggestion. */
  isLoading: boolean;
}

/** The member's own day, with the sheets that change it. */
export function EditableDay({ day: { date, entries }, isLoading }: EditableDayProps): ReactNode {
  const { t } = useTranslation('diary');
  const navigation = useNavigation();
  const today = useToday();
  const previousDay = useDiaryDay(addCalendarDays(date, -1)).day;
  const unsyncedIds = useOutboxWrites(diaryCollection).map(({ id }) => id);
  const [draft, setDraft] = useState<EntryDraft | null>(null);
  const [menuEntry, setMenuEntry] = useState<DiaryEntry | null>(null);

  function addEntry(group: EntryGroup): void {
    if (group === 'weight' && date > today) {
      toast.info(t('futureWeight'));
    } else if (group === 'water' || group === 'exercise' || group === 'weight') {
      setDraft({ type: group, date });
    } else {
      navigation.navigate('AddMeal', { date, slot: group });
    }
  }

  function renderSuggestion(group: EntryGroup): ReactNode {
    const meals = previousDay.entries
      .filter((entry) => entry.type === 'meal')
      .filter(({ slot }) => slot === group);
    return meals.length > 0 && <RepeatSlotSuggestion entries={meals} date={date} />;
  }

  return (
    <>
      <DayList
        entries={entries}
        unsyncedIds={unsyncedIds}
        onAdd={addEntry}
        renderEmptyGroup={isLoading ? undefined : renderSuggestion}
        renderEntry={(entry) => (
          <EditableEntryRow
            entry={entry}
            onEdit={setDraft}
            onOpenActions={() => setMenuEntry(entry)}
          />
        )}
      />
      {draft && <EditEntrySheet draft={draft} onClose={() => setDraft(null)} />}
      {menuEntry && <EntryActionsSheet entry={menuEntry} onClose={() => setMenuEntry(null)} />}
    </>
  );
}
