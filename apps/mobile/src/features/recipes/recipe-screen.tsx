import {
  type CheckResult,
  createRecipeShoppingLines,
  type FoodCatalog,
  isExcludingResult,
  isImportedRecipe,
  PORTION_RANGE,
  PORTION_STEP,
  type Recipe,
  scaleIngredientLines,
} from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { Notice } from '../../components/notice.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Screen } from '../../components/screen.tsx';
import { LoadingView } from '../../components/state-view.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { ChooseRecipeButton } from '../meal-plans/choose-recipe-button.tsx';
import { NutrientTable } from '../meals/nutrient-table.tsx';
import { useAddToShoppingListMutation } from '../shopping/shopping-queries.ts';
import { ImportedRecipeActions } from './imported-recipe-actions.tsx';
import { PortionActions } from './portion-actions.tsx';
import { PortionFigures } from './portion-figures.tsx';
import { QuantityStepper } from './quantity-stepper.tsx';
import { AppliedSubstitutions, RecipeChecks } from './recipe-checks.tsx';
import type { RecipeParams } from './recipe-params.ts';
import { useRecipeQuery } from './recipe-queries.ts';
import { IngredientsSection, RecipeHeader } from './recipe-sections.tsx';
import { RecipeSteps } from './recipe-steps.tsx';
import { useRecipeVariant } from './use-recipe-variant.ts';

/** These results come before the ingredients, and the others after the steps. */
function isHighPriority(result: CheckResult): boolean {
  return isExcludingResult(result) || (result.check === 'allergy' && result.level === 'notRated');
}

interface RecipeDetailProps extends Pick<RecipeParams, 'plannedMeal' | 'position'> {
  recipe: Recipe;
  catalog: FoodCatalog;
  onDeleted: () => void;
}

function RecipeDetail({
  recipe,
  plannedMeal,
  position,
  catalog,
  onDeleted,
}: RecipeDetailProps): ReactNode {
  const { t } = useTranslation('recipes');
  const addMutation = useAddToShoppingListMutation();
  // The week's shopping list holds the planned portion, so the amounts start there.
  const [servings, setServings] = useState(plannedMeal?.portion ?? Math.round(recipe.servings));
  const [portion, setPortion] = useState(plannedMeal?.portion ?? 1);
  const [substitutions, setSubstitutions] = useState(plannedMeal?.substitutions ?? []);
  const choice = { recipe, portion, substitutions };
  const variant = useRecipeVariant(choice, catalog);
  const { checks, exclusion } = variant;
  const lowPriorityResults = checks.filter((result) => !isHighPriority(result));
  const substitutionProps = { substitutions, catalog, onChange: setSubstitutions };

  function addToList(): void {
    addMutation.mutate(createRecipeShoppingLines({ recipe: variant.recipe, servings }, catalog));
  }

  return (
    <Screen
      footer={
        position ? (
          <ChooseRecipeButton choice={choice} position={position} />
        ) : (
          <Button label={t('addToList')} isLoading={addMutation.isPending} onPress={addToList} />
        )
      }
    >
      <RecipeHeader recipe={recipe} checks={checks} />
      <Column gap="md">
        <Card>
          <PortionFigures meal={variant.meal} />
          <QuantityStepper
            label={t('portion')}
            value={portion}
            range={PORTION_RANGE}
            step={PORTION_STEP}
            onChange={setPortion}
          />
          {!position && (
            <PortionActions choice={choice} meal={variant.meal} plannedMeal={plannedMeal} />
          )}
        </Card>
        {exclusion && exclusion !== 'check' && <Notice message={t(`exclusions.${exclusion}`)} />}
        <RecipeChecks
          {...substitutionProps}
          variant={variant}
          results={checks.filter(isHighPriority)}
        />
        <AppliedSubstitutions {...substitutionProps} />
      </Column>
      <IngredientsSection
        lines={scaleIngredientLines(variant.recipe, servings, catalog)}
        servings={servings}
        onChangeServings={setServings}
      />
      <RecipeSteps
        recipe={recipe}
        servings={servings}
        substitutions={substitutions}
        catalog={catalog}
      />
      {lowPriorityResults.length > 0 && (
        <Column gap="md">
          <RecipeChecks {...substitutionProps} variant={variant} results={lowPriorityResults} />
        </Column>
      )}
      <NutrientTable portions={variant.meal.items} />
      <AppText variant="caption" color="textMuted" isCentered>
        {isImportedRecipe(recipe) ? t('importDisclaimer') : t('disclaimer')}
      </AppText>
      {isImportedRecipe(recipe) && <ImportedRecipeActions recipe={recipe} onDeleted={onDeleted} />}
    </Screen>
  );
}

export function RecipeScreen({ route, navigation }: ScreenProps<'Recipe'>): ReactNode {
  const { recipeId, recipe, plannedMeal, position } = route.params;
  const query = useRecipeQuery(recipeId, recipe ?? plannedMeal?.recipe);
  const catalog = useFoodCatalog();

  if (!query.data || !catalog) {
    return <Screen>{query.data ? <LoadingView /> : <QueryFallback query={query} />}</Screen>;
  }
  return (
    <RecipeDetail
      key={recipeId}
      recipe={query.data}
      plannedMeal={plannedMeal}
      position={position}
      catalog={catalog}
      onDeleted={() => navigation.goBack()}
    />
  );
}
