import type { DiaryDay, DiaryEntry } from '@photo-calorie/api-contract';
import { addCalendarDays } from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useToday } from '../accounts/use-today.ts';
import { DayList, type EntryGroup } from './day-list.tsx';
import { useDiaryDay } from './diary-queries.ts';
import { EditEntrySheet, type EntryDraft } from './edit-entry-sheet.tsx';
import { EditableEntryRow } from './editable-entry-row.tsx';
import { EntryActionsSheet } from './entry-actions-sheet.tsx';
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
