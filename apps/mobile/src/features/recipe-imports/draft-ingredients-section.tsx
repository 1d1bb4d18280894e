import type { RecipeDraft } from '@photo-calorie/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { OptionRow } from '../../components/list-row.tsx';
import { Section } from '../../components/section.tsx';
import type { DraftFieldProps } from './draft-fields.tsx';
import { IngredientLines } from './ingredient-lines.tsx';

interface DraftIngredientsSectionProps extends DraftFieldProps {
  origin: RecipeDraft['origin'];
  unresolvedLines?: string[];
}

export function DraftIngredientsSection(props: DraftIngredientsSectionProps): ReactNode {
  const { values, onChange, origin, unresolvedLines = [] } = props;
  const { t } = useTranslation('recipeImports');
  return (
    <Section title={t('ingredients.title')} description={t(`review.origins.${origin}`)}>
      <IngredientLines
        lines={values.ingredients}
        unresolvedLines={unresolvedLines}
        onChange={(ingredients) => onChange({ ingredients })}
      />
      {origin === 'screenshot' && (
        <ListCard>
          <OptionRow
            role="checkbox"
            title={t('review.confirm')}
            isSelected={values.isConfirmed}
            onPress={() => onChange({ isConfirmed: !values.isConfirmed })}
          />
        </ListCard>
      )}
    </Section>
  );
}
