import { CONDITIONS, MEDICATIONS } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { Chip } from '../../components/chip.tsx';
import { Row } from '../../components/layout.tsx';
import { OptionRow } from '../../components/list-row.tsx';
import { Section } from '../../components/section.tsx';
import { type ProfileFieldsProps, toggleValue } from './profile-form.ts';

export function HealthFields({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation('profiles');
  const { field: conditionsField } = useController({ control, name: 'conditions' });
  const { field: medicationsField } = useController({ control, name: 'medications' });

  return (
    <>
      <Row wraps>
        {CONDITIONS.map((condition) => (
          <Chip
            key={condition}
            label={t(`conditions.${condition}`)}
            isSelected={conditionsField.value.includes(condition)}
            onPress={() => conditionsField.onChange(toggleValue(conditionsField.value, condition))}
          />
        ))}
      </Row>
      <Section title={t('medicationsTitle')}>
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
