import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { showConfirmation } = useServices();
  const { outbox, signOut } = useSession();

  async function confirmSignOut(): Promise<void> {
    const unsentCount = outbox.getWrites().length;
    const isConfirmed = await showConfirmation({
      title: t('signOutTitle'),
      message: unsentCount > 0 ? t('signOutUnsent', { count: unsentCount }) : t('signOutMessage'),
      confirmLabel: t('signOut'),
      cancelLabel: t('common:cancel'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Button
      variant="text"
      icon={LogOut}
      label={t('signOut')}
      onPress={() => void confirmSignOut()}
    />
  );
}
