import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { LoadingView } from '../../components/state-view.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useDiscardGuard } from '../../navigation/use-discard-guard.ts';
import { useServices } from '../../services/services.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { NutrientTable } from '../meals/nutrient-table.tsx';
import { PortionFigures } from '../recipes/portion-figures.tsx';
import { StepsSection } from '../recipes/recipe-sections.tsx';
import { DraftChecks } from './draft-checks.tsx';
import { MealSlotsField, TitleAndServingsFields } from './draft-fields.tsx';
import { DraftIngredientsSection } from './draft-ingredients-section.tsx';
import { type DraftValues, reviewDraft } from './draft-review.ts';
import { SaveDraftFooter } from './save-draft-footer.tsx';

/** Edits an imported draft. Each edit recomputes the nutrients and checks of one serving. */
export function RecipeReviewScreen({ route, navigation }: ScreenProps<'RecipeReview'>): ReactNode {
  const { draft } = route.params;
  const { t } = useTranslation('recipeImports');
  const catalog = useFoodCatalog();
  const [recipeId] = useState(useServices().createId);
  const [values, setValues] = useState<DraftValues>({
    title: draft.title || t('review.untitled'),
    servingsText: String(draft.servings ?? ''),
    ingredients: draft.ingredients,
    mealSlots: ['lunch', 'dinner'],
    isConfirmed: draft.origin !== 'screenshot',
  });
  const markSaved = useDiscardGuard(true);
  const review = useMemo(
    () => catalog && reviewDraft(recipeId, draft, values, catalog),
    [recipeId, draft, values, catalog],
  );
  if (!review) return <LoadingView />;

  function openSavedRecipe(): void {
    markSaved();
    navigation.replace('Recipe', { recipeId });
  }

  const { recipe, serving, problems } = review;
  const hasNutrients = serving !== null && !problems.includes('servings');
  const fieldProps = {
    values,
    onChange: (changes: Partial<DraftValues>) => setValues({ ...values, ...changes }),
  };

  return (
    <Screen
      footer={<SaveDraftFooter recipe={recipe} problems={problems} onSaved={openSavedRecipe} />}
    >
      <Column gap="md">
        <TitleAndServingsFields
          {...fieldProps}
          problems={problems}
          hasStatedServings={draft.servings !== null}
        />
        {hasNutrients && (
          <Card>
            <AppText variant="heading" role="heading">
              {t('review.perServing')}
            </AppText>
            <PortionFigures meal={serving.meal} />
          </Card>
        )}
        {serving && <DraftChecks recipe={recipe} meal={serving.meal} problems={problems} />}
      </Column>
      <DraftIngredientsSection
        {...fieldProps}
        origin={draft.origin}
        unresolvedLines={serving?.unresolvedLines}
      />
      <StepsSection steps={draft.steps} />
      <MealSlotsField {...fieldProps} />
      {hasNutrients && (
        <Column gap="sm">
          <NutrientTable portions={serving.meal.items} />
          <AppText variant="caption" color="textMuted" isCentered>
            {t('review.nutrientsNote')}
          </AppText>
        </Column>
      )}
    </Screen>
  );
}
