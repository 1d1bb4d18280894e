import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { useColors } from '../../theme/theme.ts';

/** The button precedes the explanation, which large text or the keyboard pushes out of view. */
export function EmergencyNotice(): ReactNode {
  const { t } = useTranslation('chat');
  const colors = useColors();

  function dialEmergencyNumber(): void {
    Linking.openURL('tel:112').catch(() => toast.error(t('emergency.callFailed')));
  }

  return (
    <Card style={{ backgroundColor: colors.criticalSoft }}>
      <AppText variant="heading" color="critical" role="alert" aria-live="assertive">
        {t('emergency.title')}
      </AppText>
      <Button icon={Phone} label={t('emergency.call')} onPress={dialEmergencyNumber} />
      <AppText variant="caption">{t('emergency.message')}</AppText>
    </Card>
  );
}
