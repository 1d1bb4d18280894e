import type { FoodCatalog } from '../foods/food-catalog.ts';
import { addSource, resolveFoodContents, type Source } from '../foods/food-contents.ts';
import { isFoodOfKind, isVarietyOf } from './food-kinds.ts';
import type { FoodMatch } from './food-match.ts';
import type { Addition } from './vocabulary/meaning.ts';

function mergeSources<Key>(
  sources: ReadonlyMap<Key, Source>,
  addedSources: ReadonlyMap<Key, Source>,
): ReadonlyMap<Key, Source> {
  if (addedSources.size === 0) return sources;

  const mergedSources = new Map(sources);
  for (const [key, source] of addedSources) addSource(mergedSources, key, source);
  return mergedSources;
}

export function applyAddition(
  match: FoodMatch,
  addition: Addition,
  catalog: FoodCatalog,
): FoodMatch {
  const { food } = match;
  if (addition.foodKind && !isFoodOfKind(food, match, addition.foodKind)) return match;

  // "Mit veganem Käse überbacken" has named its cheese already.
  const isUnnamed = (foodId: string): boolean =>
    food.lookalikeId !== foodId && !isVarietyOf(food, catalog.getFood(foodId));
  const added = resolveFoodContents(
    {
      ...food,
      ingredientIds: addition.ingredientIds?.filter(isUnnamed) ?? [],
      possibleIngredientIds: addition.possibleIngredientIds ?? [],
      triggers: addition.triggers ?? [],
      possibleTriggers: addition.possibleTriggers ?? [],
      absentTriggers: [],
      animalSources: [],
      hasVariableRecipe: addition.hasVariableRecipe ?? false,
    },
    catalog.getContents,
  );
  return {
    food,
    clearedTriggers: match.clearedTriggers.filter((trigger) => !added.triggerSources.has(trigger)),
    triggerSources: mergeSources(match.triggerSources, added.triggerSources),
    ingredientSources: mergeSources(match.ingredientSources, added.ingredientSources),
    animalSources: mergeSources(match.animalSources, added.animalSources),
    hasVariableRecipe: match.hasVariableRecipe || added.hasVariableRecipe,
  };
}
