import type { ScanHistoryEntry } from '@photo-calorie/api-contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useOutboxWrites } from '../../services/outbox/use-outbox.ts';
import { diaryCollection } from '../diary/diary-collection.ts';
import { MealRow } from '../meals/meal-row.tsx';

interface ScanHistoryRowProps {
  scan: ScanHistoryEntry;
  action: ReactNode;
}

export function ScanHistoryRow({ scan, action }: ScanHistoryRowProps): ReactNode {
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  // Corrections reach the API's scan together with its diary entry.
  const unsentEntry = useOutboxWrites(diaryCollection)
    .flatMap(({ record }) => (record?.type === 'meal' ? record : []))
    .find(({ scanId }) => scanId === scan.id);
  const meal = unsentEntry?.meal ?? scan.meal;

  return (
    <MealRow
      meal={meal}
      caption={formatDateTime(scan.createdAt)}
      onPress={() => navigation.navigate('Meal', { meal, scanId: scan.id })}
      action={action}
    />
  );
}
