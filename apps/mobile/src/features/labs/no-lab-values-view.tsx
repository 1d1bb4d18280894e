import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from '../../components/state-view.tsx';

export function NoLabValuesView(): ReactNode {
  const { t } = useTranslation('labs');
  return <StateView icon={FlaskConical} title={t('empty.title')} message={t('empty.message')} />;
}
