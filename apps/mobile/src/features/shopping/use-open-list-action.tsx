import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from '../../components/button.tsx';

/** A toast's action. The library's own button has no role and is below the minimum touch size. */
export function useOpenListAction(): ReactElement {
  const { t } = useTranslation('shopping');
  const navigation = useNavigation();

  function openList(): void {
    toast.dismiss();
    navigation.navigate('ShoppingList');
  }

  return <Button variant="secondary" label={t('openList')} onPress={openList} />;
}
