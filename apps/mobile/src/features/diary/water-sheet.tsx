import { WATER_GLASS_ML, WATER_ML_RANGE } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/number-field.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import type { Draft, DraftSheetProps } from './entry-draft.ts';
import { EntryFormSheet } from './entry-form-sheet.tsx';

const WATER_PRESETS_ML = [150, WATER_GLASS_ML, 500, 750];

export function WaterSheet({ draft, ...callbacks }: DraftSheetProps<Draft<'water'>>): ReactNode {
  const { t } = useTranslation('diary');
  const { formatAmount } = useFormatters();
  const form = useForm({ defaultValues: { ml: draft.ml ?? WATER_GLASS_ML } });
  const selectedMl = useWatch({ control: form.control, name: 'ml' });
  return (
    <EntryFormSheet
      title={t('groups.water')}
      form={form}
      createEntry={(values, newRecord) => ({ ...newRecord, ...draft, ...values })}
      {...callbacks}
    >
      <SegmentedControl
        label={t('fields.ml')}
        values={WATER_PRESETS_ML}
        selectedValue={selectedMl}
        getLabel={(ml) => formatAmount(ml, 'ml')}
        onSelect={(ml) => form.setValue('ml', ml, { shouldValidate: true })}
      />
      <NumberField
        control={form.control}
        name="ml"
        label={t('fields.ml')}
        unit="ml"
        range={WATER_ML_RANGE}
        isInteger
      />
    </EntryFormSheet>
  );
}
