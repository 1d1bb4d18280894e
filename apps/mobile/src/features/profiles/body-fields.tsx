import { HEIGHT_CM_RANGE, SEXES, WEIGHT_KG_RANGE } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/field.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { NumberField } from '../../components/number-field.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { BirthDateField } from './birth-date-field.tsx';
import type { ProfileFieldsProps } from './profile-form.ts';

export function BodyFields({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation('profiles');
  const { field, fieldState } = useController({
    control,
    name: 'sex',
    rules: { required: t('sexRequired') },
  });

  return (
    <>
      <Field label={t('sex')} hint={t('sexHint')} errorMessage={fieldState.error?.message}>
        <SegmentedControl
          label={t('sex')}
          values={SEXES}
          selectedValue={field.value}
          getLabel={(sex) => t(`sexes.${sex}`)}
          onSelect={field.onChange}
        />
      </Field>
      <BirthDateField control={control} />
      <Row gap="md" align="flex-start">
        <Column fills>
          <NumberField
            control={control}
            name="heightCm"
            label={t('height')}
            unit="cm"
            range={HEIGHT_CM_RANGE}
          />
        </Column>
        <Column fills>
          <NumberField
            control={control}
            name="weightKg"
            label={t('weight')}
            unit="kg"
            range={WEIGHT_KG_RANGE}
          />
        </Column>
      </Row>
    </>
  );
}
