import type { ScanHistoryEntry } from '@photo-calorie/api-contract';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { ListScreen } from '../../components/screen.tsx';
import { StateView } from '../../components/state-view.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { useServices } from '../../services/services.ts';
import { ScanButton } from './scan-buttons.tsx';
import { ScanHistoryRow } from './scan-history-row.tsx';
import { useDeleteScanMutation, useScanHistoryQuery } from './scan-queries.ts';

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

export function ScanHistoryScreen(): ReactNode {
  const { t } = useTranslation('scans');
  const historyQuery = useScanHistoryQuery();

  const emptyState = (
    <StateView icon={Camera} title={t('history.emptyTitle')} message={t('history.emptyMessage')}>
      <ScanButton />
    </StateView>
  );

  return (
    <ListScreen
      data={historyQuery.data}
      renderItem={({ item: scan }) => (
        <ListCard>
          <ScanHistoryRow scan={scan} action={<DeleteScanButton scan={scan} />} />
        </ListCard>
      )}
      onEndReached={() => {
        if (historyQuery.hasNextPage && !historyQuery.isFetching) void historyQuery.fetchNextPage();
      }}
      ListEmptyComponent={historyQuery.data ? emptyState : <QueryFallback query={historyQuery} />}
      ListFooterComponent={historyQuery.hasNextPage ? <QueryFallback query={historyQuery} /> : null}
    />
  );
}
