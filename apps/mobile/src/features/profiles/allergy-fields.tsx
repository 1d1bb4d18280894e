import { type Allergen, EU_ALLERGENS, INTOLERANCES, isAllergen } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/chip.tsx';
import { Row } from '../../components/layout.tsx';
import { Notice } from '../../components/notice.tsx';
import { Section } from '../../components/section.tsx';
import { FreeTextAllergens } from './free-text-allergens.tsx';
import { type ProfileFieldsProps, toggleValue } from './profile-form.ts';

export function AllergyFields({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation(['profiles', 'checks']);
  const { field } = useController({ control, name: 'allergens' });

  const renderChips = (allergens: readonly Allergen[]): ReactNode => (
    <Row wraps>
      {allergens.map((allergen) => (
        <Chip
          key={allergen}
          label={t(`checks:allergens.${allergen}`)}
          isSelected={field.value.includes(allergen)}
          onPress={() => field.onChange(toggleValue(field.value, allergen))}
        />
      ))}
    </Row>
  );

  return (
    <>
      {renderChips([...EU_ALLERGENS, 'wheat'])}
      <Section title={t('intolerances')}>
        {renderChips(INTOLERANCES)}
        {field.value.includes('fructose') && <Notice message={t('fructoseNotice')} />}
      </Section>
      <FreeTextAllergens
        allergens={field.value.filter((text) => !isAllergen(text))}
        onChange={(texts) => field.onChange([...field.value.filter(isAllergen), ...texts])}
      />
    </>
  );
}
