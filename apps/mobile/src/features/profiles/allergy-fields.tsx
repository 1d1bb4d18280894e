import { type Allergen, EU_ALLERGENS, INTOLERANCES, isAllergen } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice.tsx';
import { Section } from '../../components/section.tsx';
import { ChipGroup } from './chip-group.tsx';
import { FreeTextAllergens } from './free-text-allergens.tsx';
import type { ProfileFieldsProps } from './profile-form.ts';

// Choosing one of a pair does not cover the other, so the two follow each other.
const CONFUSABLE_PAIRS: Allergen[][] = [
  ['peanuts', 'nuts'],
  ['gluten', 'wheat'],
  ['crustaceans', 'molluscs'],
];
const ORDERED_ALLERGENS = [...new Set([...CONFUSABLE_PAIRS.flat(), ...EU_ALLERGENS])];

export function AllergyFields({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation(['profiles', 'checks']);
  const { field } = useController({ control, name: 'allergens' });
  const getLabel = (allergen: Allergen): string => t(`checks:allergens.${allergen}`);

  return (
    <>
      <ChipGroup values={ORDERED_ALLERGENS} getLabel={getLabel} field={field} />
      <Section title={t('intolerances')}>
        <ChipGroup values={INTOLERANCES} getLabel={getLabel} field={field} />
        {field.value.includes('fructose') && <Notice message={t('fructoseNotice')} />}
      </Section>
      <FreeTextAllergens
        allergens={field.value.filter((text) => !isAllergen(text))}
        onChange={(texts) => field.onChange([...field.value.filter(isAllergen), ...texts])}
      />
    </>
  );
}
