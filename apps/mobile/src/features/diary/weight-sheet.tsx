import { WEIGHT_KG_RANGE } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/number-field.tsx';
import { useAccount } from '../accounts/account-queries.ts';
import type { Draft, DraftSheetProps } from './entry-draft.ts';
import { EntryFormSheet } from './entry-form-sheet.tsx';

export function WeightSheet({ draft, ...callbacks }: DraftSheetProps<Draft<'weight'>>): ReactNode {
  const { t } = useTranslation('diary');
  const { profile } = useAccount();
  const form = useForm<{ kg: number }>({ defaultValues: { kg: draft.kg ?? profile?.weightKg } });
  return (
    <EntryFormSheet
      title={t('groups.weight')}
      form={form}
      createEntry={(values, newRecord) => ({ ...newRecord, ...draft, ...values })}
      {...callbacks}
    >
      <NumberField
        control={form.control}
        name="kg"
        label={t('fields.kg')}
        unit="kg"
        range={WEIGHT_KG_RANGE}
        hint={t('weightHint')}
        autoFocus
      />
    </EntryFormSheet>
  );
}
