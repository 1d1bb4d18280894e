import { useNavigation } from '@react-navigation/native';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/list-row.tsx';
import { usePremium, useSubscriptionStatusText } from './use-premium.ts';

export function SubscriptionRow(): ReactNode {
  const { t } = useTranslation('subscriptions');
  const navigation = useNavigation();
  const premium = usePremium();
  const statusText = useSubscriptionStatusText();
  return (
    <ListRow
      icon={InfinityIcon}
      title={t(premium ? 'active' : 'productName')}
      subtitle={statusText}
      onPress={() => navigation.navigate('Paywall', { origin: 'settings' })}
    />
  );
}
