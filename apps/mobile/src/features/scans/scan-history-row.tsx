import type { ScanHistoryEntry } from '@photo-calorie/api-contract';
import { getCalendarDate, type Meal } from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/list-row.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { useDiaryDay, useRecentMeals } from '../diary/diary-queries.ts';
import { MealRow } from '../meals/meal-row.tsx';

interface ScanHistoryRowProps {
  scan: ScanHistoryEntry;
  action: ReactNode;
}

function RatedScanRow({
  scan,
  action,
  loggedMeal,
}: ScanHistoryRowProps & { loggedMeal?: Meal }): ReactNode {
  const { t } = useTranslation('scans');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const meal = loggedMeal ?? scan.meal;
  const versionText = loggedMeal ? t('history.asLogged') : t('history.asScanned');
  return (
    <MealRow
      meal={meal}
      caption={`${formatDateTime(scan.createdAt)}\n${versionText}`}
      onPress={() =>
        navigation.navigate('Meal', { meal, scanId: scan.id, isOriginalScan: !loggedMeal })
      }
      action={action}
    />
  );
}

/** Corrections are stored in the diary entry, not in the scan, so the entry's meal is rated. */
function CorrectedScanRow({ scan, action }: ScanHistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const scanDay = useDiaryDay(getCalendarDate(new Date(scan.createdAt), timeZone));
  const recentMeals = useRecentMeals();
  const entry = [...scanDay.day.entries, ...recentMeals.records]
    .filter((candidate) => candidate.type === 'meal')
    .find(({ scanId }) => scanId === scan.id);

  if (!entry && (scanDay.query.isLoading || recentMeals.query.isLoading)) {
    return <ListRow title={scan.meal.name} subtitle={t('loading')} />;
  }
  return <RatedScanRow scan={scan} action={action} loggedMeal={entry?.meal} />;
}

/** Without the health consent there is no diary to read. */
export function ScanHistoryRow(props: ScanHistoryRowProps): ReactNode {
  const { consents } = useAccount();
  return consents.health ? <CorrectedScanRow {...props} /> : <RatedScanRow {...props} />;
}
