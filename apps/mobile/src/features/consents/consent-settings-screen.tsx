import type { ConsentKind } from '@photo-calorie/api-contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Screen } from '../../components/screen.tsx';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';
import { ACCOUNT_QUERY_KEY } from '../../services/session/stored-account.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { useConsentsMutation } from './consent-mutations.ts';
import { ConsentSwitches } from './consent-switches.tsx';

export function ConsentSettingsScreen(): ReactNode {
  const { t } = useTranslation(['consents', 'common']);
  const { showConfirmation } = useServices();
  const { outbox, queryClient } = useSession();
  const { consents } = useAccount();
  const consentsMutation = useConsentsMutation();

  /** Returns false if writes remain that the member does not want to lose. */
  async function flushOutbox(): Promise<boolean> {
    await outbox.syncWrites();
    const unsentCount = outbox.getWrites().length;
    if (unsentCount === 0) return true;

    return showConfirmation({
      title: t('unsentTitle'),
      message: t('unsent', { count: unsentCount }),
      confirmLabel: t('withdrawAnyway'),
      cancelLabel: t('common:cancel'),
    });
  }

  async function confirmWithdrawal(kind: ConsentKind): Promise<boolean> {
    const isConfirmed = await showConfirmation({
      title: t('withdrawTitle'),
      message: t(`${kind}.withdrawal`),
      confirmLabel: t('withdraw'),
      cancelLabel: t('common:cancel'),
    });
    return isConfirmed && kind === 'health' ? flushOutbox() : isConfirmed;
  }

  const changeMutation = useMutation({
    mutationFn: async ({ kind, isGranted }: { kind: ConsentKind; isGranted: boolean }) => {
      if (isGranted || (await confirmWithdrawal(kind))) {
        await consentsMutation.mutateAsync({ [kind]: isGranted });
      }
    },
    // Only the response may have been lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  });

  return (
    <Screen>
      <ErrorNotice error={changeMutation.error} />
      <ConsentSwitches
        consents={consents}
        isDisabled={changeMutation.isPending}
        onChange={(kind, isGranted) => changeMutation.mutate({ kind, isGranted })}
      />
    </Screen>
  );
}
