import type { ConsentKind } from '@photo-calorie/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Screen } from '../../components/screen.tsx';
import { useServices } from '../../services/services.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { useConsentsMutation } from './consent-mutations.ts';
import { ConsentSwitches } from './consent-switches.tsx';

export function ConsentSettingsScreen(): ReactNode {
  const { t } = useTranslation(['consents', 'common']);
  const { showConfirmation } = useServices();
  const { consents } = useAccount();
  const consentsMutation = useConsentsMutation();

  function confirmWithdrawal(kind: ConsentKind): Promise<boolean> {
    return showConfirmation({
      title: t('withdrawTitle'),
      message: t(`${kind}.withdrawal`),
      confirmLabel: t('withdraw'),
      cancelLabel: t('common:cancel'),
    });
  }

  async function changeConsent(kind: ConsentKind, isGranted: boolean): Promise<void> {
    if (isGranted || (await confirmWithdrawal(kind)))
      consentsMutation.mutate({ [kind]: isGranted });
  }

  return (
    <Screen>
      <ErrorNotice error={consentsMutation.error} />
      <ConsentSwitches
        consents={consents}
        isDisabled={consentsMutation.isPending}
        onChange={(kind, isGranted) => void changeConsent(kind, isGranted)}
      />
    </Screen>
  );
}
