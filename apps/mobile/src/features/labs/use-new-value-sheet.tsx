import type { LabValue } from '@photo-calorie/api-contract';
import {
  type CalendarDate,
  createLabDraft,
  EMPTY_LAB_ROW,
  formatLabRow,
  type LabDraft,
  listCompleteLabValues,
} from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useServices } from '../../services/services.ts';
import { useToday } from '../accounts/use-today.ts';
import { useSaveLabValuesMutation } from './lab-queries.ts';
import { LabValueSheet } from './lab-value-sheet.tsx';

interface NewValueSheet {
  openSheet: () => void;
  /** Null while the sheet is closed. */
  sheet: ReactNode;
}

/**
 * Saves one typed value. Until midnight, the next one starts with the same date, as on one report.
 * `previousValue` gives it its marker and unit, and a suggestion for its range.
 */
export function useNewValueSheet(previousValue?: LabValue): NewValueSheet {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { createId, playHaptic } = useServices();
  const today = useToday();
  const saveMutation = useSaveLabValuesMutation();
  const [draft, setDraft] = useState<LabDraft | null>(null);
  const [lastSave, setLastSave] = useState<{
    savedOn: CalendarDate;
    sampledOn: CalendarDate | null;
  }>();
  const previousRow = previousValue && formatLabRow({ ...previousValue, issue: null }, language);

  function openSheet(): void {
    const { marker, unit } = previousRow ?? EMPTY_LAB_ROW;
    const sampledOn = lastSave?.savedOn === today ? lastSave.sampledOn : today;
    saveMutation.reset();
    setDraft(createLabDraft({ ...EMPTY_LAB_ROW, marker, unit }, { id: createId(), sampledOn }));
  }

  function saveDraft(editedDraft: LabDraft): void {
    saveMutation.mutate(listCompleteLabValues([editedDraft]), {
      onSuccess: () => {
        playHaptic('success');
        setLastSave({ savedOn: today, sampledOn: editedDraft.sampledOn });
        setDraft(null);
      },
    });
  }

  const sheet = draft && (
    <LabValueSheet
      draft={draft}
      previousRow={previousRow}
      submitLabel={t('save')}
      onSubmit={saveDraft}
      onClose={() => setDraft(null)}
      isPending={saveMutation.isPending}
      error={saveMutation.error}
    />
  );
  return { openSheet, sheet };
}
