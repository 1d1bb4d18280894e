import {
  createPlannedShoppingLines,
  isMealListed,
  type NumberRange,
  type RatedPlannedMeal,
} from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Card, ListCard } from '../../components/card.tsx';
import { SwitchRow } from '../../components/list-row.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { QuantityStepper } from '../recipes/quantity-stepper.tsx';
import { useAddToShoppingListMutation, useShoppingItems } from '../shopping/shopping-queries.ts';

const PERSON_COUNT_RANGE: NumberRange = { min: 1, max: 12 };

interface ShopWeekSheetProps {
  /** The meals that are still to be cooked. */
  meals: readonly RatedPlannedMeal[];
  onClose: () => void;
}

export function ShopWeekSheet({ meals, onClose }: ShopWeekSheetProps): ReactNode {
  const { t } = useTranslation('mealPlans');
  const navigation = useNavigation();
  const catalog = useFoodCatalog();
  const addMutation = useAddToShoppingListMutation();
  const { items, query } = useShoppingItems();
  const [personCount, setPersonCount] = useState(1);
  const [includesFlagged, setIncludesFlagged] = useState(false);
  const [includesListed, setIncludesListed] = useState(false);
  const flaggedCount = meals.filter(({ exclusion }) => exclusion).length;
  const candidateMeals = meals.filter(({ exclusion }) => includesFlagged || !exclusion);
  const unlistedMeals = candidateMeals.filter((meal) => !isMealListed(meal, items));
  const listedCount = candidateMeals.length - unlistedMeals.length;
  const includedMeals = includesListed ? candidateMeals : unlistedMeals;

  function addMeals(): void {
    if (!catalog) return;
    // The mutation reports its outcome in a toast, which the sheet would cover.
    onClose();
    addMutation.mutate(
      includedMeals.flatMap((meal) => createPlannedShoppingLines(meal, personCount, catalog)),
    );
  }

  function openList(): void {
    onClose();
    navigation.navigate('ShoppingList');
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
      {(flaggedCount > 0 || listedCount > 0) && (
        <ListCard>
          {flaggedCount > 0 && (
            <SwitchRow
              title={t('shop.includeFlagged')}
              subtitle={t('flagged', { count: flaggedCount })}
              isOn={includesFlagged}
              onChange={setIncludesFlagged}
            />
          )}
          {listedCount > 0 && (
            <SwitchRow
              title={t('shop.includeListed')}
              subtitle={t('shop.listed', { count: listedCount })}
              isOn={includesListed}
              onChange={setIncludesListed}
            />
          )}
        </ListCard>
      )}
      {includedMeals.length > 0 ? (
        <Button
          label={t('shop.submit', { count: includedMeals.length })}
          isLoading={query.isLoading}
          onPress={addMeals}
        />
      ) : (
        <Button label={t('shop.openList')} onPress={openList} />
      )}
    </Sheet>
  );
}
