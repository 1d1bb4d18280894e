import { deleteHealthDataRoute } from '@photo-calorie/api-contract';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Notice } from '../../components/notice.tsx';
import { Section } from '../../components/section.tsx';
import { getErrorCode } from '../../services/app-error.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';
import { ACCOUNT_QUERY_KEY } from '../../services/session/stored-account.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { ManageSubscriptionButton } from '../subscriptions/manage-subscription-button.tsx';

interface DeleteButtonProps {
  label: string;
  confirmation: { title: string; message: string };
  isLoading: boolean;
  onConfirm: () => void;
}

function DeleteButton({ label, confirmation, isLoading, onConfirm }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation(['accountData', 'common']);
  const { showConfirmation } = useServices();

  async function confirmDeletion(): Promise<void> {
    const labels = { confirmLabel: t('deleteForGood'), cancelLabel: t('common:cancel') };
    if (await showConfirmation({ ...confirmation, ...labels })) onConfirm();
  }

  return (
    <Button
      variant="destructive"
      icon={Trash}
      label={label}
      isLoading={isLoading}
      onPress={() => void confirmDeletion()}
    />
  );
}

function HealthDataCard(): ReactNode {
  const { t } = useTranslation('accountData');
  const { callApi, queryClient } = useSession();
  const deleteMutation = useMutation({
    mutationFn: () => callApi(deleteHealthDataRoute, {}),
    // Also after an error, because only the response may have been lost.
    onSettled: () =>
      void queryClient.resetQueries({
        predicate: ({ queryKey }) => queryKey[0] !== ACCOUNT_QUERY_KEY[0],
      }),
  });

  if (deleteMutation.isSuccess) return <Notice message={t('healthData.deleted')} />;
  return (
    <Card>
      <AppText variant="label">{t('healthData.title')}</AppText>
      <AppText variant="caption" color="textMuted">
        {t('healthData.text')}
      </AppText>
      <ErrorNotice error={deleteMutation.error} />
      <DeleteButton
        label={t('healthData.delete')}
        confirmation={{ title: t('healthData.confirmTitle'), message: t('healthData.text') }}
        isLoading={deleteMutation.isPending}
        onConfirm={deleteMutation.mutate}
      />
    </Card>
  );
}

function WholeAccountCard(): ReactNode {
  const { t } = useTranslation('accountData');
  const { deleteAccount } = useSession();
  const { role, entitlement } = useAccount();
  // Toasts, because both outcomes end the session and close this screen.
  const deleteMutation = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => void toast.success(t('wholeAccount.deleted')),
    onError: (error) => {
      if (getErrorCode(error) === 'unauthenticated') toast.error(t('wholeAccount.signInAgain'));
    },
  });
  const message =
    role === 'member'
      ? `${t('wholeAccount.text')}\n\n${t('wholeAccount.subscription')}`
      : t('wholeAccount.text');

  return (
    <Card>
      <AppText variant="label">{t('wholeAccount.title')}</AppText>
      <AppText variant="caption" color="textMuted">
        {message}
      </AppText>
      {entitlement.accessLevel === 'premium' && <ManageSubscriptionButton variant="text" />}
      <ErrorNotice error={deleteMutation.error} />
      <DeleteButton
        label={t('wholeAccount.delete')}
        confirmation={{ title: t('wholeAccount.confirmTitle'), message }}
        isLoading={deleteMutation.isPending}
        onConfirm={deleteMutation.mutate}
      />
    </Card>
  );
}

export function DeletionSection(): ReactNode {
  const { t } = useTranslation('accountData');
  const { consents } = useAccount();
  return (
    <Section title={t('delete')}>
      {consents.health === false && <HealthDataCard />}
      <WholeAccountCard />
    </Section>
  );
}
