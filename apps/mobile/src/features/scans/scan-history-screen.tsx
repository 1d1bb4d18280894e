import type { MealEntry, ScanHistoryEntry } from '@photo-calorie/api-contract';
import { getCalendarDate } from '@photo-calorie/domain';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from '../../components/state-view.tsx';
import { useAccount } from '../accounts/account-queries.ts';
import { useToday } from '../accounts/use-today.ts';
import { useDiaryDay } from '../diary/diary-queries.ts';
import { ScanButton } from './scan-buttons.tsx';
import { ScanHistoryList } from './scan-history-list.tsx';

export function ScanHistoryScreen(): ReactNode {
  const { t } = useTranslation('scans');
  const { timeZone } = useAccount();
  const { day } = useDiaryDay(useToday());

  /** A scan that was taken and logged today is edited, not logged twice. An older one is a repeat. */
  function findTodaysEntry({ id, createdAt }: ScanHistoryEntry): MealEntry | undefined {
    if (getCalendarDate(new Date(createdAt), timeZone) !== day.date) return undefined;
    return day.entries.filter((entry) => entry.type === 'meal').find(({ scanId }) => scanId === id);
  }

  return (
    <ScanHistoryList
      findEntry={findTodaysEntry}
      emptyView={
        <StateView
          icon={Camera}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        >
          <ScanButton />
        </StateView>
      }
    />
  );
}
