import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';
import { Button } from '../../components/button.tsx';
import { Notice } from '../../components/notice.tsx';

export function EmergencyNotice(): ReactNode {
  const { t } = useTranslation('chat');

  function dialEmergencyNumber(): void {
    Linking.openURL('tel:112').catch(() => toast.error(t('emergency.callFailed')));
  }

  return (
    <Notice isError title={t('emergency.title')} message={t('emergency.message')}>
      <Button icon={Phone} label={t('emergency.call')} onPress={dialEmergencyNumber} />
    </Notice>
  );
}
