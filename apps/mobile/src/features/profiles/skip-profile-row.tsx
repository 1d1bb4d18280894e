import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { useConsentsMutation } from '../consents/consent-mutations.ts';

export function SkipProfileRow(): ReactNode {
  const { t } = useTranslation('profiles');
  const consentsMutation = useConsentsMutation();
  return (
    <>
      <ListCard>
        <ListRow
          title={t('skipProfile')}
          subtitle={t('skipProfileHint')}
          onPress={() => consentsMutation.mutate({ health: false })}
        />
      </ListCard>
      <ErrorNotice error={consentsMutation.error} />
    </>
  );
}
