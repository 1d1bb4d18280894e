import type { DiaryEntry } from '@photo-calorie/api-contract';
import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Sheet } from '../../components/sheet.tsx';
import type { SyncedRecord } from '../../services/outbox/synced-collection.ts';
import { useServices } from '../../services/services.ts';
import { useSaveDiaryEntriesMutation } from './diary-queries.ts';
import { useRecordFactory } from './entry-mutations.ts';

interface EntryFormSheetProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** An edited entry keeps its own id and time instead of those of `newRecord`. */
  createEntry: (values: Values, newRecord: SyncedRecord) => DiaryEntry;
  onClose: () => void;
  onSaved?: () => void;
  children: ReactNode;
}

/** Saves a form as a diary entry. If that fails, it stays open with the cause. */
export function EntryFormSheet<Values extends FieldValues>(
  props: EntryFormSheetProps<Values>,
): ReactNode {
  const { title, form, createEntry, onClose, onSaved, children } = props;
  const { t } = useTranslation(['diary', 'common']);
  const { playHaptic } = useServices();
  const { isDirty } = useFormState({ control: form.control });
  const saveMutation = useSaveDiaryEntriesMutation();
  const createRecord = useRecordFactory();
  // One id for the sheet's lifetime, so that a double tap saves one entry.
  const [newRecord] = useState(createRecord);

  const submitForm = form.handleSubmit((values) =>
    saveMutation.mutate([createEntry(values, newRecord)], {
      onSuccess: () => {
        playHaptic('success');
        toast.success(t('saved'));
        onClose();
        onSaved?.();
      },
    }),
  );

  return (
    <Sheet title={title} onClose={onClose} hasUnsavedChanges={isDirty}>
      {children}
      <ErrorNotice error={saveMutation.error} />
      <Button
        label={t('common:save')}
        onPress={() => void submitForm()}
        isLoading={saveMutation.isPending}
      />
    </Sheet>
  );
}
