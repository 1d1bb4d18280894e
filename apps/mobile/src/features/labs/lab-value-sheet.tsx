import {
  editLabDraft,
  formatLabRow,
  formatLabValue,
  type LabDraft,
  type LabRow,
} from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Notice } from '../../components/notice.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { LabRowFields } from './lab-row-fields.tsx';
import { SamplingDateField } from './sampling-date-field.tsx';

interface LabValueSheetProps {
  draft: LabDraft;
  previousRow?: LabRow;
  submitLabel: string;
  onSubmit: (draft: LabDraft) => void;
  onClose: () => void;
  /** Absent for a new value. */
  onDelete?: () => void;
  isPending?: boolean;
  error?: Error | null;
}

export function LabValueSheet({
  draft,
  previousRow,
  submitLabel,
  onSubmit,
  onClose,
  onDelete,
  isPending,
  error = null,
}: LabValueSheetProps): ReactNode {
  const { t } = useTranslation(['labs', 'common']);
  const { language } = useFormatters();
  const sex = useAccount().profile?.sex;
  const [initialRow] = useState(() => formatLabRow(draft, language));
  const [row, setRow] = useState(initialRow);
  const [sampledOn, setSampledOn] = useState(draft.sampledOn);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const editedDraft = editLabDraft({ ...draft, sampledOn }, row, { sex, typedLanguage: language });
  const { markerName, value, comparator, issue } = editedDraft;
  const errorMessages = {
    marker: markerName ? undefined : t('form.markerRequired'),
    value: issue === 'noNumber' || issue === 'ambiguousNumber' ? t(`form.${issue}`) : undefined,
  };

  function getValueHint(): string | undefined {
    if (value !== null && issue === 'inferredNumber') {
      return t('form.valueHint', { value: formatLabValue({ value, comparator }, language) });
    }
    const { valueText } = draft;
    return draft.issue && valueText ? t('form.printedHint', { valueText }) : undefined;
  }

  function submitDraft(): void {
    setIsSubmitted(true);
    // The sheet has shown any remaining issue, so the row counts as reviewed.
    if (markerName && value !== null) onSubmit({ ...editedDraft, issue: null });
  }

  return (
    <Sheet
      title={onDelete ? t('form.editTitle') : t('form.addTitle')}
      onClose={onClose}
      hasUnsavedChanges={row !== initialRow || sampledOn !== draft.sampledOn}
    >
      <LabRowFields
        row={row}
        previousRow={previousRow}
        onChange={setRow}
        errorMessages={isSubmitted ? errorMessages : {}}
        valueHint={getValueHint()}
      />
      <SamplingDateField date={sampledOn} onChange={setSampledOn} />
      {(issue === 'implausibleValue' || issue === 'unexpectedUnit') && (
        <Notice message={t(`issues.${issue}`)} />
      )}
      <ErrorNotice error={error} />
      <Button label={submitLabel} onPress={submitDraft} isLoading={isPending} />
      {onDelete && (
        <Button
          variant="destructive"
          label={t('common:delete')}
          onPress={onDelete}
          isDisabled={isPending}
        />
      )}
    </Sheet>
  );
}
