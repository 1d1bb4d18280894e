import type { DiaryEntry, MealEntry } from '@photo-calorie/api-contract';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/button.tsx';
import { useRowCheckResults } from '../checks/use-check-results.ts';
import { diaryCollection } from './diary-collection.ts';
import { EntryRow, useEntryTexts } from './entry-row.tsx';
import { RowSyncStatus } from './row-sync-status.tsx';

function MealEntryRow({ entry, action }: { entry: MealEntry; action: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { meal, scanId } = entry;
  const checkResults = useRowCheckResults(meal);
  return (
    <EntryRow
      entry={entry}
      checkResults={checkResults}
      onPress={() => navigation.navigate('Meal', { meal, scanId, entry })}
      action={action}
    />
  );
}

interface EditableEntryRowProps {
  entry: DiaryEntry;
  /** A meal opens on its own screen instead. */
  onEdit: (entry: Exclude<DiaryEntry, MealEntry>) => void;
  onOpenActions: () => void;
}

export function EditableEntryRow({
  entry,
  onEdit,
  onOpenActions,
}: EditableEntryRowProps): ReactNode {
  const { t } = useTranslation('diary');
  const label = t('actions.open', { name: useEntryTexts(entry).title });
  const action = <IconButton icon={Ellipsis} label={label} onPress={onOpenActions} />;
  return (
    <>
      {entry.type === 'meal' ? (
        <MealEntryRow entry={entry} action={action} />
      ) : (
        <EntryRow entry={entry} onPress={() => onEdit(entry)} action={action} />
      )}
      <RowSyncStatus collection={diaryCollection} id={entry.id} />
    </>
  );
}
