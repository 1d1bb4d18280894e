import { useNavigation } from '@react-navigation/native';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { usePremium, useSubscriptionStatusText } from './use-premium.ts';

export function SubscriptionRow(): ReactNode {
  const { t } = useTranslation('subscriptions');
  const navigation = useNavigation();
  const premium = usePremium();
  const statusText = useSubscriptionStatusText();
  return (
    <ListCard>
      <ListRow
        icon={InfinityIcon}
        title={t('subscription')}
        subtitle={statusText}
        value={t(premium ? 'levels.premium' : 'levels.free')}
        onPress={() => navigation.navigate('Paywall', { origin: 'settings' })}
      />
    </ListCard>
  );
}
