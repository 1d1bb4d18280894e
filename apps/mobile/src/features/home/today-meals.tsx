import { isFoodEntry, MEAL_SLOTS } from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import Utensils from 'lucide-react-native/icons/utensils';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Section } from '../../components/section.tsx';
import { LoadingView } from '../../components/state-view.tsx';
import { diaryCollection, type EntryOfType } from '../diary/diary-collection.ts';
import type { DiaryDayState } from '../diary/diary-queries.ts';
import { useEntryTexts } from '../diary/entry-row.tsx';
import { QuickAddSheet } from '../diary/quick-add-sheet.tsx';
import { RowSyncStatus } from '../diary/row-sync-status.tsx';
import { MealRow } from '../meals/meal-row.tsx';

function QuickAddRow({ entry }: { entry: EntryOfType<'quickAdd'> }): ReactNode {
  const { t } = useTranslation('meals');
  const { title, subtitle } = useEntryTexts(entry);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={[t(`slots.${entry.slot}`), subtitle].join(' · ')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <QuickAddSheet draft={entry} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function TodayMeals({ day, query }: DiaryDayState): ReactNode {
  const { t } = useTranslation(['home', 'meals']);
  const navigation = useNavigation();
  const foodEntries = day.entries
    .filter(isFoodEntry)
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
              <QuickAddRow entry={entry} />
            )}
            <RowSyncStatus collection={diaryCollection} id={entry.id} />
          </Fragment>
        ))}
        {query.isLoading && <LoadingView />}
        {!query.isLoading && foodEntries.length === 0 && (
          <ListRow icon={Utensils} title={t('emptyTitle')} subtitle={t('emptyMessage')} />
        )}
      </ListCard>
    </Section>
  );
}
