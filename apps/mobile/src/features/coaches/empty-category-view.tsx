import type { Grant } from '@photo-calorie/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from '../../components/state-view.tsx';
import { GRANT_ICONS } from './grant-icons.ts';

export function EmptyCategoryView({
  grant,
  message,
}: {
  grant: Grant;
  message: string;
}): ReactNode {
  const { t } = useTranslation('coaches');
  return (
    <StateView icon={GRANT_ICONS[grant]} title={t(`grants.${grant}.title`)} message={message} />
  );
}
