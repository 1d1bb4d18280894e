import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/button.tsx';

export function ScanButton(): ReactNode {
  const { t } = useTranslation('scans');
  const navigation = useNavigation();
  return <Button icon={Camera} label={t('title')} onPress={() => navigation.navigate('Camera')} />;
}

export function ScanHistoryButton(): ReactNode {
  const { t } = useTranslation('scans');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Clock}
      label={t('history.title')}
      onPress={() => navigation.navigate('ScanHistory')}
    />
  );
}
