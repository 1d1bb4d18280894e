import { MAX_DISPLAY_NAME_LENGTH } from '@photo-calorie/api-contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useAccount, useUpdateAccountMutation } from './account-queries.ts';

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { displayName } = useAccount();
  const updateMutation = useUpdateAccountMutation();
  const [typedName, setTypedName] = useState(displayName);

  function saveName(): void {
    updateMutation.mutate({ displayName: typedName.trim() }, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={t('displayNameTitle')}
      onClose={onClose}
      hasUnsavedChanges={typedName !== displayName}
    >
      <TextField
        label={t('displayName')}
        hint={t('displayNameHint')}
        value={typedName}
        onChangeText={setTypedName}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        onSubmitEditing={saveName}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        autoFocus
      />
      <ErrorNotice error={updateMutation.error} />
      <Button label={t('common:save')} onPress={saveName} isLoading={updateMutation.isPending} />
    </Sheet>
  );
}
