import type { Finding, FoodCatalog, Substitution } from '@photo-calorie/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Notice } from '../../components/notice.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { CheckCard } from '../checks/check-card.tsx';
import { getSubstitutionNames } from './substitution-names.ts';
import type { RecipeVariant } from './use-recipe-variant.ts';

interface RecipeChecksProps {
  variant: RecipeVariant;
  substitutions: Substitution[];
  catalog: FoodCatalog;
  onChange: (substitutions: Substitution[]) => void;
}

/** The check cards of a recipe, with the controls that apply and undo a substitute. */
export function RecipeChecks({
  variant,
  substitutions,
  catalog,
  onChange,
}: RecipeChecksProps): ReactNode {
  const { checks, exclusion, substitutionsByFinding } = variant;
  const { t } = useTranslation(['recipes', 'common']);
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
    <>
      {exclusion && exclusion !== 'check' && <Notice message={t(`exclusions.${exclusion}`)} />}
      {checks.map((result) => (
        <CheckCard key={result.check} result={result} renderFindingAction={renderApplyButton} />
      ))}
      {substitutions.length > 0 && (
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
                <Button
                  variant="text"
                  label={t('common:undo')}
                  onPress={() => onChange(substitutions.filter((other) => other !== substitution))}
                />
              }
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
