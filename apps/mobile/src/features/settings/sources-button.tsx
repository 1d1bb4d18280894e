import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';

export function SourcesButton(): ReactNode {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  return (
    <Button variant="text" label={t('sources')} onPress={() => navigation.navigate('Sources')} />
  );
}
