import type { MealEntry, ScanHistoryEntry } from '@photo-calorie/api-contract';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/button.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useOutboxWrites } from '../../services/outbox/use-outbox.ts';
import { useServices } from '../../services/services.ts';
import { diaryCollection } from '../diary/diary-collection.ts';
import { MealRow } from '../meals/meal-row.tsx';
import { useDeleteScanMutation } from './scan-queries.ts';

function DeleteScanButton({ scan }: { scan: ScanHistoryEntry }): ReactNode {
  const { t } = useTranslation(['scans', 'common']);
  const { showConfirmation } = useServices();
  const showErrorToast = useErrorToast();
  const deleteMutation = useDeleteScanMutation();

  async function deleteScan(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('common:delete'),
      cancelLabel: t('common:cancel'),
    });
    if (isConfirmed) deleteMutation.mutate(scan.id, { onError: showErrorToast });
  }

  return (
    <IconButton
      icon={Trash}
      label={t('history.delete', { name: scan.meal.name })}
      onPress={() => void deleteScan()}
      isDisabled={deleteMutation.isPending}
    />
  );
}

interface ScanHistoryRowProps {
  scan: ScanHistoryEntry;
  /** The diary entry that saving replaces. */
  entry?: MealEntry;
}

export function ScanHistoryRow({ scan, entry }: ScanHistoryRowProps): ReactNode {
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  // Corrections reach the API's scan together with its diary entry; a repeat has another id.
  const unsentEntry = useOutboxWrites(diaryCollection)
    .flatMap(({ record }) => (record?.type === 'meal' ? record : []))
    .find(({ id, scanId }) => (scan.entryId ? id === scan.entryId : scanId === scan.id));
  const meal = unsentEntry?.meal ?? scan.meal;

  return (
    <MealRow
      meal={meal}
      caption={formatDateTime(scan.createdAt)}
      onPress={() => navigation.navigate('Meal', { meal, scanId: scan.id, entry })}
      action={<DeleteScanButton scan={scan} />}
    />
  );
}
