import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/button.tsx';
import { Screen } from '../../components/screen.tsx';
import { StateView } from '../../components/state-view.tsx';
import { TabHeader } from '../../components/tab-header.tsx';

/** Home without the health consent: quick scans and their history only. */
export function QuickScanHomeScreen(): ReactNode {
  const { t } = useTranslation(['home', 'scans']);
  const navigation = useNavigation();
  return (
    <Screen
      isHeaderless
      footer={
        <Button
          icon={Camera}
          label={t('scans:title')}
          onPress={() => navigation.navigate('Camera')}
        />
      }
    >
      <TabHeader title={t('quickScans.title')}>
        <IconButton
          icon={Clock}
          label={t('scans:history.title')}
          onPress={() => navigation.navigate('ScanHistory')}
        />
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
