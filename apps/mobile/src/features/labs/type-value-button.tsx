import {
  type CalendarDate,
  createLabDraft,
  EMPTY_LAB_ROW,
  type LabDraft,
  listCompleteLabValues,
} from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { useServices } from '../../services/services.ts';
import { useToday } from '../accounts/use-today.ts';
import { useSaveLabValuesMutation } from './lab-queries.ts';
import { LabValueSheet } from './lab-value-sheet.tsx';

interface TypeValueButtonProps {
  variant: 'primary' | 'text';
  marker?: string;
  unit?: string;
}

/** Saves one typed value. The next one starts with the same date, as on one report. */
export function TypeValueButton({
  variant,
  marker = '',
  unit = '',
}: TypeValueButtonProps): ReactNode {
  const { t } = useTranslation(['labs', 'common']);
  const { createId, playHaptic } = useServices();
  const today = useToday();
  const saveMutation = useSaveLabValuesMutation();
  const [draft, setDraft] = useState<LabDraft | null>(null);
  const [lastDate, setLastDate] = useState<CalendarDate | null>(null);

  function openSheet(): void {
    const row = { ...EMPTY_LAB_ROW, marker, unit };
    saveMutation.reset();
    setDraft(createLabDraft(row, { id: createId(), sampledOn: lastDate ?? today }));
  }

  function saveDraft(editedDraft: LabDraft): void {
    saveMutation.mutate(listCompleteLabValues([editedDraft]), {
      onSuccess: () => {
        playHaptic('success');
        setLastDate(editedDraft.sampledOn);
        setDraft(null);
      },
    });
  }

  return (
    <>
      <Button variant={variant} label={t('typeValue')} onPress={openSheet} />
      {draft && (
        <LabValueSheet
          draft={draft}
          submitLabel={t('common:save')}
          onSubmit={saveDraft}
          onClose={() => setDraft(null)}
          isPending={saveMutation.isPending}
          error={saveMutation.error}
        />
      )}
    </>
  );
}
