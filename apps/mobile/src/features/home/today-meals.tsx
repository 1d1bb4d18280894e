import { MEAL_SLOTS } from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import Utensils from 'lucide-react-native/icons/utensils';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Section } from '../../components/section.tsx';
import { LoadingView } from '../../components/state-view.tsx';
import { diaryCollection } from '../diary/diary-collection.ts';
import type { DiaryDayState } from '../diary/diary-queries.ts';
import { EditEntrySheet, type EntryDraft } from '../diary/edit-entry-sheet.tsx';
import { EntryRow } from '../diary/entry-row.tsx';
import { RowSyncStatus } from '../diary/row-sync-status.tsx';
import { MealRow } from '../meals/meal-row.tsx';

export function TodayMeals({ day, query }: DiaryDayState): ReactNode {
  const { t } = useTranslation(['home', 'meals']);
  const navigation = useNavigation();
  const [draft, setDraft] = useState<EntryDraft | null>(null);
  const foodEntries = day.entries
    .filter((entry) => 'slot' in entry)
    .sort((left, right) => MEAL_SLOTS.indexOf(left.slot) - MEAL_SLOTS.indexOf(right.slot));

  return (
    <Section title={t('meals')}>
      <ListCard>
        {foodEntries.map((entry) => (
          <Fragment key={entry.id}>
            {entry.type === 'meal' ? (
              <MealRow
                meal={entry.meal}
                caption={t(`meals:slots.${entry.slot}`)}
                onPress={() =>
                  navigation.navigate('Meal', { meal: entry.meal, scanId: entry.scanId, entry })
                }
              />
            ) : (
              <EntryRow entry={entry} onPress={() => setDraft(entry)} />
            )}
            <RowSyncStatus collection={diaryCollection} id={entry.id} />
          </Fragment>
        ))}
        {query.isLoading && <LoadingView />}
        {!query.isLoading && foodEntries.length === 0 && (
          <ListRow icon={Utensils} title={t('emptyTitle')} subtitle={t('emptyMessage')} />
        )}
      </ListCard>
      {draft && <EditEntrySheet draft={draft} onClose={() => setDraft(null)} />}
    </Section>
  );
}
