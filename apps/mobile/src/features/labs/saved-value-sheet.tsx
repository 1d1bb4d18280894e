import type { LabValue } from '@photo-calorie/api-contract';
import { listCompleteLabValues } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services.ts';
import { useDeleteLabValueMutation, useSaveLabValuesMutation } from './lab-queries.ts';
import { LabValueSheet } from './lab-value-sheet.tsx';

interface SavedValueSheetProps {
  labValue: LabValue;
  onClose: () => void;
}

export function SavedValueSheet({ labValue, onClose }: SavedValueSheetProps): ReactNode {
  const { t } = useTranslation(['labs', 'common']);
  const { showConfirmation } = useServices();
  const saveMutation = useSaveLabValuesMutation();
  const deleteMutation = useDeleteLabValueMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('common:delete'),
      cancelLabel: t('common:cancel'),
    });
    if (isConfirmed) deleteMutation.mutate(labValue.id, { onSuccess: onClose });
  }

  return (
    <LabValueSheet
      draft={{ ...labValue, issue: null, valueText: '' }}
      submitLabel={t('common:save')}
      onSubmit={(draft) =>
        saveMutation.mutate(listCompleteLabValues([draft]), { onSuccess: onClose })
      }
      onDelete={() => void confirmDeletion()}
      onClose={onClose}
      isPending={saveMutation.isPending || deleteMutation.isPending}
      error={saveMutation.error ?? deleteMutation.error}
    />
  );
}
