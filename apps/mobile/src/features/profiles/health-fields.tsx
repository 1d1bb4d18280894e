import { CONDITIONS, MEDICATIONS } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { OptionRow } from '../../components/list-row.tsx';
import { Section } from '../../components/section.tsx';
import { TargetLimitNotice } from '../../components/target-limit-notice.tsx';
import { ChipGroup } from './chip-group.tsx';
import { type ProfileFieldsProps, toggleValue } from './profile-form.ts';
import { useLiveTarget } from './use-live-target.ts';

export function HealthFields({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation('profiles');
  const { field: conditionsField } = useController({ control, name: 'conditions' });
  const { field: medicationsField } = useController({ control, name: 'medications' });
  const limit = useLiveTarget(control)?.limit;

  return (
    <>
      <ChipGroup
        values={CONDITIONS}
        getLabel={(condition) => t(`conditions.${condition}`)}
        field={conditionsField}
      />
      {limit?.reason === 'pregnancy' && <TargetLimitNotice limit={limit} />}
      <Section title={t('medicationsTitle')} description={t('medicationsDescription')}>
        <ListCard>
          {MEDICATIONS.map((medication) => (
            <OptionRow
              key={medication}
              role="checkbox"
              title={t(`medications.${medication}.title`)}
              subtitle={t(`medications.${medication}.examples`)}
              isSelected={medicationsField.value.includes(medication)}
              onPress={() =>
                medicationsField.onChange(toggleValue(medicationsField.value, medication))
              }
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
