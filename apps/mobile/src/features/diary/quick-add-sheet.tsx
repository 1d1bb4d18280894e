import { QUICK_ADD_KCAL_RANGE } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/number-field.tsx';
import type { Draft, DraftSheetProps } from './entry-draft.ts';
import { EntryFormSheet } from './entry-form-sheet.tsx';

export function QuickAddSheet({
  draft,
  ...callbacks
}: DraftSheetProps<Draft<'quickAdd'>>): ReactNode {
  const { t } = useTranslation('diary');
  const form = useForm<{ kcal: number }>({ defaultValues: { kcal: draft.kcal } });
  return (
    <EntryFormSheet
      title={t('quickAdd')}
      form={form}
      createEntry={(values, newRecord) => ({ ...newRecord, ...draft, ...values })}
      {...callbacks}
    >
      <NumberField
        control={form.control}
        name="kcal"
        label={t('fields.kcal')}
        unit="kcal"
        range={QUICK_ADD_KCAL_RANGE}
        hint={t('quickAddHint')}
        autoFocus
      />
    </EntryFormSheet>
  );
}
