import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Source } from '../foods/food-contents.ts';
import type { Food } from '../foods/food.ts';
import { EU_ALLERGENS, type Trigger } from '../foods/triggers.ts';
import type { FoodMatch } from '../matching/match-foods.ts';

/** "Alkohol" and "Koffein" resolve to these foods, which other foods list only as a trigger. */
const TRIGGERS_BY_FOOD_ID: Partial<Record<string, Trigger>> = {
  spirits: 'alcohol',
  caffeine: 'caffeine',
};

/** Lists the groups to which a food belongs: citrus fruit and fruit for the orange. */
function listGroupIds(foodId: string, catalog: FoodCatalog): string[] {
  const { groupIds = [] } = catalog.getFood(foodId);
  return groupIds.flatMap((groupId) => [groupId, ...listGroupIds(groupId, catalog)]);
}

function isInGroup(foodId: string, group: Food, catalog: FoodCatalog): boolean {
  if (foodId === group.id) return true;
  return !!catalog.getFood(foodId).groupIds?.some((groupId) => isInGroup(groupId, group, catalog));
}

/** Finds `allergenFood` itself or, if it is a group, one of its members. A certain source wins. */
function findMemberSource(
  { ingredientSources }: FoodMatch,
  allergenFood: Food,
  catalog: FoodCatalog,
): Source | undefined {
  let uncertainSource: Source | undefined;
  for (const [foodId, source] of ingredientSources) {
    if (!isInGroup(foodId, allergenFood, catalog)) continue;
    if (source.isCertain) return source;
    uncertainSource ??= source;
  }
  return uncertainSource;
}

/** Unspecified fruit may be kiwi, and a food that is only known to contain nuts may have hazelnuts. */
function findGroupSource(
  match: FoodMatch,
  allergenFood: Food,
  catalog: FoodCatalog,
): Source | undefined {
  const { triggerSources } = catalog.getContents(allergenFood.id);
  const allergens = EU_ALLERGENS.filter((allergen) => triggerSources.get(allergen)?.isCertain);
  return [
    ...allergens.map((allergen) => match.triggerSources.get(allergen)),
    ...listGroupIds(allergenFood.id, catalog).map((groupId) =>
      match.ingredientSources.get(groupId),
    ),
  ].find((source) => source !== undefined);
}

/** An allergy to tomato paste also concerns the tomato, which is its only ingredient. */
function findBaseFoodSource(
  match: FoodMatch,
  allergenFood: Food,
  catalog: FoodCatalog,
): Source | undefined {
  const [baseFoodId, ...otherFoodIds] = allergenFood.ingredientIds;
  if (baseFoodId === undefined || otherFoodIds.length > 0) return undefined;
  return findFoodSource(match, catalog.getFood(baseFoodId), catalog);
}

/** Finds how `match` concerns a member who has entered `allergenFood` as an allergy. */
export function findFoodSource(
  match: FoodMatch,
  allergenFood: Food,
  catalog: FoodCatalog,
): Source | undefined {
  const trigger = TRIGGERS_BY_FOOD_ID[allergenFood.id];
  const triggerSource = trigger && match.triggerSources.get(trigger);
  if (triggerSource) return triggerSource;

  const memberSource = findMemberSource(match, allergenFood, catalog);
  if (memberSource) return memberSource;

  const relatedSource =
    findGroupSource(match, allergenFood, catalog) ??
    findBaseFoodSource(match, allergenFood, catalog);
  return relatedSource && { ...relatedSource, isCertain: false };
}
