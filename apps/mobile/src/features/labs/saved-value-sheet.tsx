import type { LabValue } from '@photo-calorie/api-contract';
import { listCompleteLabValues } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteLabValueMutation, useSaveLabValuesMutation } from './lab-queries.ts';
import { LabValueSheet } from './lab-value-sheet.tsx';

interface SavedValueSheetProps {
  labValue: LabValue;
  onClose: () => void;
}

export function SavedValueSheet({ labValue, onClose }: SavedValueSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveMutation = useSaveLabValuesMutation();
  const deleteMutation = useDeleteLabValueMutation();

  return (
    <LabValueSheet
      draft={{ ...labValue, issue: null, valueText: '' }}
      submitLabel={t('save')}
      onSubmit={(draft) =>
        saveMutation.mutate(listCompleteLabValues([draft]), { onSuccess: onClose })
      }
      onDelete={() => deleteMutation.mutate(labValue.id, { onSuccess: onClose })}
      onClose={onClose}
      isPending={saveMutation.isPending || deleteMutation.isPending}
      error={saveMutation.error ?? deleteMutation.error}
    />
  );
}
