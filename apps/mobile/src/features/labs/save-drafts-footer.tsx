import { type LabDraft, listCompleteLabValues } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { useSaveLabValuesMutation } from './lab-queries.ts';

interface SaveDraftsFooterProps {
  drafts: readonly LabDraft[];
  onSaved: () => void;
}

export function SaveDraftsFooter({ drafts, onSaved }: SaveDraftsFooterProps): ReactNode {
  const { t } = useTranslation('labs');
  const saveMutation = useSaveLabValuesMutation();
  const numericDrafts = drafts.filter(({ value }) => value !== null);
  const skippedCount = drafts.length - numericDrafts.length;
  const isDateMissing = numericDrafts.some(({ sampledOn }) => sampledOn === null);

  return (
    <>
      <ErrorNotice error={saveMutation.error} />
      {!saveMutation.isError && (isDateMissing || skippedCount > 0) && (
        <AppText variant="caption" color="textMuted" isCentered>
          {isDateMissing ? t('form.dateRequired') : t('review.skipped', { count: skippedCount })}
        </AppText>
      )}
      <Button
        label={t('review.save', { count: numericDrafts.length })}
        onPress={() => saveMutation.mutate(listCompleteLabValues(drafts), { onSuccess: onSaved })}
        isDisabled={isDateMissing || numericDrafts.length === 0}
        isLoading={saveMutation.isPending}
      />
    </>
  );
}
