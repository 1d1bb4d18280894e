import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Screen } from '../../components/screen.tsx';
import { StateView } from '../../components/state-view.tsx';
import { TabHeader } from '../../components/tab-header.tsx';
import { ScanButton, ScanHistoryButton } from '../scans/scan-buttons.tsx';

/** Home without the health consent: quick scans and their history only. */
export function QuickScanHomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Screen isHeaderless footer={<ScanButton />}>
      <TabHeader title={t('quickScans.title')}>
        <ScanHistoryButton />
      </TabHeader>
      <StateView
        icon={HeartPulse}
        title={t('quickScans.checksOffTitle')}
        message={t('quickScans.checksOffMessage')}
      >
        <Button
          variant="secondary"
          label={t('quickScans.reviewConsent')}
          onPress={() => navigation.navigate('Consents')}
        />
      </StateView>
    </Screen>
  );
}
