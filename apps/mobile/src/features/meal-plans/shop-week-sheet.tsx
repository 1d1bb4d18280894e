import { applySubstitutions, type NumberRange, type RatedPlannedMeal } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Card, ListCard } from '../../components/card.tsx';
import { SwitchRow } from '../../components/list-row.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { QuantityStepper } from '../recipes/quantity-stepper.tsx';
import { useAddToShoppingListMutation, useListedRecipeIds } from '../shopping/shopping-queries.ts';

const PERSON_COUNT_RANGE: NumberRange = { min: 1, max: 12 };

interface ShopWeekSheetProps {
  /** The meals that are still to be cooked. */
  meals: readonly RatedPlannedMeal[];
  onClose: () => void;
}

export function ShopWeekSheet({ meals, onClose }: ShopWeekSheetProps): ReactNode {
  const { t } = useTranslation('mealPlans');
  const catalog = useFoodCatalog();
  const addMutation = useAddToShoppingListMutation();
  const listedRecipeIds = useListedRecipeIds();
  const [personCount, setPersonCount] = useState(1);
  const [includesFlagged, setIncludesFlagged] = useState(false);
  const [listedChoice, setListedChoice] = useState<boolean | null>(null);
  const listedCount = meals.filter(({ recipe }) => listedRecipeIds.has(recipe.id)).length;
  // Items name their recipe but not their week. A few matches are recipes that another week
  // also has, and leaving them out would leave this week without their ingredients.
  const isWeekListed = listedCount > meals.length / 2;
  const includesListed = listedChoice ?? !isWeekListed;
  const flaggedCount = meals.filter(({ exclusion }) => exclusion).length;
  const includedMeals = meals
    .filter(({ exclusion }) => includesFlagged || !exclusion)
    .filter(({ recipe }) => includesListed || !listedRecipeIds.has(recipe.id));

  function addMeals(): void {
    if (!catalog) return;
    const recipes = includedMeals.map(({ recipe, portion, substitutions }) => ({
      recipe: applySubstitutions(recipe, substitutions, catalog),
      servings: portion * personCount,
    }));
    // The mutation reports its outcome in a toast, which the sheet would cover.
    addMutation.mutate(recipes, { onSettled: onClose });
  }

  return (
    <Sheet title={t('shop.title')} onClose={onClose}>
      <Card>
        <QuantityStepper
          label={t('shop.people')}
          value={personCount}
          range={PERSON_COUNT_RANGE}
          onChange={setPersonCount}
        />
        <AppText variant="caption" color="textMuted">
          {t('shop.hint')}
        </AppText>
      </Card>
      {flaggedCount > 0 && (
        <ListCard>
          <SwitchRow
            title={t('shop.includeFlagged')}
            subtitle={t('flagged', { count: flaggedCount })}
            isOn={includesFlagged}
            onChange={setIncludesFlagged}
          />
        </ListCard>
      )}
      {listedCount > 0 && (
        <ListCard>
          <SwitchRow
            title={t('shop.includeListed')}
            subtitle={t('shop.listed', { count: listedCount })}
            isOn={includesListed}
            onChange={setListedChoice}
          />
        </ListCard>
      )}
      <Button
        label={t('shop.submit', { count: includedMeals.length })}
        isDisabled={includedMeals.length === 0}
        isLoading={addMutation.isPending}
        onPress={addMeals}
      />
    </Sheet>
  );
}
