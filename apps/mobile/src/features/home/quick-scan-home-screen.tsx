import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { StateView } from '../../components/state-view.tsx';
import { TabHeader } from '../../components/tab-header.tsx';
import { SPACING } from '../../theme/theme.ts';
import { ScanButton } from '../scans/scan-buttons.tsx';
import { ScanHistoryList } from '../scans/scan-history-list.tsx';
import { useScanHistoryQuery } from '../scans/scan-queries.ts';

/** Home without the health consent: quick scans and their history only. */
export function QuickScanHomeScreen(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'quickScans' });
  const navigation = useNavigation();
  const scans = useScanHistoryQuery().data ?? [];

  function openConsents(): void {
    navigation.navigate('Consents');
  }

  const header = (
    <Column gap="lg" style={{ marginBottom: SPACING.md }}>
      <TabHeader title={t('title')} />
      {scans.length > 0 && (
        <ListCard>
          <ListRow icon={HeartPulse} title={t('checksOffTitle')} onPress={openConsents} />
        </ListCard>
      )}
    </Column>
  );
  const emptyView = (
    <StateView icon={HeartPulse} title={t('checksOffTitle')} message={t('checksOffMessage')}>
      <Button variant="secondary" label={t('reviewConsent')} onPress={openConsents} />
    </StateView>
  );
  return <ScanHistoryList header={header} emptyView={emptyView} footer={<ScanButton />} />;
}
