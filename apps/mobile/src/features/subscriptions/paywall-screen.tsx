import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Screen } from '../../components/screen.tsx';
import { StateView } from '../../components/state-view.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation('subscriptions');
  return (
    <Screen
      footer={
        <Button
          label={t('useQuickScan')}
          onPress={() => navigation.popTo('Camera', { mode: 'quick' }, { merge: true })}
        />
      }
    >
      <StateView icon={Hourglass} title={t('quotaUsedTitle')} message={t('quotaUsedMessage')} />
    </Screen>
  );
}
