import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';
import { readExchanges } from '../chat/chat-storage.ts';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { showConfirmation } = useServices();
  const { outbox, storage, signOut } = useSession();

  /** Names the data that has no copy on the server. */
  async function listWarnings(): Promise<string[]> {
    const unsentCount = outbox.getWrites().length;
    // An unreadable chat must not prevent signing out.
    const exchanges = await readExchanges(storage).catch(() => []);
    return [
      ...(unsentCount > 0 ? [t('signOutUnsent', { count: unsentCount })] : []),
      ...(exchanges.length > 0 ? [t('signOutChat')] : []),
    ];
  }

  async function confirmSignOut(): Promise<void> {
    const warnings = await listWarnings();
    const isConfirmed = await showConfirmation({
      title: t('signOutTitle'),
      message: warnings.length > 0 ? warnings.join(' ') : t('signOutMessage'),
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
