import {
  addsUncookedFood,
  type CheckResult,
  type Finding,
  type FoodCatalog,
  type Substitution,
} from '@photo-calorie/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button, IconButton } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { RecipeCheckCards } from './recipe-check-cards.tsx';
import { getSubstitutionNames } from './substitution-names.ts';
import type { RecipeVariant } from './use-recipe-variant.ts';

interface SubstitutionProps {
  substitutions: Substitution[];
  catalog: FoodCatalog;
  onChange: (substitutions: Substitution[]) => void;
}

interface RecipeChecksProps extends SubstitutionProps {
  variant: RecipeVariant;
  results: readonly CheckResult[];
}

/** The cards of `results`, with the buttons that apply a substitute. */
export function RecipeChecks({
  variant,
  results,
  substitutions,
  catalog,
  onChange,
}: RecipeChecksProps): ReactNode {
  const { recipe, meal, substitutionsByFinding } = variant;
  const { t } = useTranslation('recipes');
  const { language } = useFormatters();

  function renderApplyButton(finding: Finding): ReactNode {
    const substitution = substitutionsByFinding.get(finding);
    if (!substitution) return null;

    const { food } = getSubstitutionNames(substitution, language, catalog);
    return (
      <Button
        variant="secondary"
        label={t('substitution.apply', { food })}
        onPress={() => onChange([...substitutions, substitution])}
      />
    );
  }

  return (
    <RecipeCheckCards
      results={results}
      recipe={recipe}
      meal={meal}
      renderFindingAction={renderApplyButton}
    />
  );
}

export function AppliedSubstitutions({
  substitutions,
  catalog,
  onChange,
}: SubstitutionProps): ReactNode {
  const { t } = useTranslation(['recipes', 'common']);
  const { language } = useFormatters();
  if (substitutions.length === 0) return null;

  return (
    <ListCard>
      {substitutions.map((substitution, index) => (
        <ListRow
          key={index}
          icon={ArrowRightLeft}
          title={t('substitution.applied', {
            ...getSubstitutionNames(substitution, language, catalog),
          })}
          subtitle={t('substitution.sameWeight')}
          action={
            <IconButton
              icon={Undo2}
              label={t('common:undo')}
              onPress={() => onChange(substitutions.filter((other) => other !== substitution))}
            />
          }
        >
          {addsUncookedFood(substitution, catalog) && (
            <AppText variant="captionStrong">{t('substitution.cookThrough')}</AppText>
          )}
        </ListRow>
      ))}
    </ListCard>
  );
}
