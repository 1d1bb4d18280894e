import { type FoodCatalog, type Meal, renameMeal, scaleMeal } from '@photo-calorie/domain';
import { useMemo, useState } from 'react';

interface MealEditor {
  meal: Meal;
  /** Relative to the meal as last edited, so that ½ and then 2 gives twice the estimate. */
  portionFactor: number | null;
  setPortionFactor: (factor: number) => void;
  replaceMeal: (meal: Meal) => void;
  setName: (name: string, catalog: FoodCatalog) => void;
  enableAllChecks: () => void;
}

export function useMealEditor(initialMeal: Meal): MealEditor {
  const [baseMeal, setBaseMeal] = useState(initialMeal);
  const [portionFactor, setPortionFactor] = useState<number | null>(null);
  const meal = useMemo(
    () => (portionFactor === null ? baseMeal : scaleMeal(baseMeal, portionFactor)),
    [baseMeal, portionFactor],
  );

  return {
    meal,
    portionFactor,
    setPortionFactor,
    replaceMeal: (newMeal) => {
      setBaseMeal(newMeal);
      setPortionFactor(null);
    },
    setName: (name, catalog) => setBaseMeal(renameMeal(baseMeal, name, catalog)),
    enableAllChecks: () => setBaseMeal((currentMeal) => ({ ...currentMeal, checkScope: 'all' })),
  };
}
