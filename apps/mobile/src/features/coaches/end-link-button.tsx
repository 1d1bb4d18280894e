import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { type Confirmation, useServices } from '../../services/services.ts';

interface EndLinkButtonProps extends Pick<Confirmation, 'title' | 'message'> {
  label: string;
  endLink: () => Promise<unknown>;
  isLoading: boolean;
}

export function EndLinkButton({
  label,
  endLink,
  isLoading,
  ...texts
}: EndLinkButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showConfirmation } = useServices();
  const showErrorToast = useErrorToast();

  async function confirmAndEndLink(): Promise<void> {
    const isConfirmed = await showConfirmation({
      ...texts,
      confirmLabel: label,
      cancelLabel: t('cancel'),
    });
    if (isConfirmed) await endLink().catch(showErrorToast);
  }

  return (
    <Button
      variant="destructive"
      label={label}
      onPress={() => void confirmAndEndLink()}
      isLoading={isLoading}
    />
  );
}
