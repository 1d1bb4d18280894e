import { type Client, MAX_INVITE_TEXT_LENGTH } from '@photo-calorie/api-contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useErrorMessage } from '../../i18n/use-error-message.ts';
import { useRedeemInviteMutation } from './client-queries.ts';

interface RedeemInviteSheetProps {
  onRedeemed: (client: Client) => void;
  onClose: () => void;
}

export function RedeemInviteSheet({ onRedeemed, onClose }: RedeemInviteSheetProps): ReactNode {
  const { t } = useTranslation('coaches');
  const getErrorMessage = useErrorMessage();
  const redeemMutation = useRedeemInviteMutation();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';

  function redeemInvite(): void {
    if (hasText) redeemMutation.mutate(text, { onSuccess: onRedeemed });
  }

  function editText(newText: string): void {
    setText(newText);
    if (redeemMutation.isError) redeemMutation.reset();
  }

  return (
    <Sheet title={t('redeem.title')} onClose={onClose} hasUnsavedChanges={hasText}>
      <TextField
        label={t('invite.title')}
        hint={t('redeem.hint')}
        errorMessage={redeemMutation.error ? getErrorMessage(redeemMutation.error) : undefined}
        value={text}
        onChangeText={editText}
        onSubmitEditing={redeemInvite}
        maxLength={MAX_INVITE_TEXT_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        autoFocus
      />
      <Button
        label={t('redeem.submit')}
        onPress={redeemInvite}
        isDisabled={!hasText}
        isLoading={redeemMutation.isPending}
      />
    </Sheet>
  );
}
