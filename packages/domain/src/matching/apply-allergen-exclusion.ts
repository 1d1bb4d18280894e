import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Aisle, Food } from '../foods/food.ts';
import type { Trigger } from '../foods/triggers.ts';
import { applyQualifier } from './apply-qualifier.ts';
import type { FoodMatch } from './food-match.ts';
import type { Term } from './read-terms.ts';
import { ABSENCE_QUALIFIERS_BY_WORD } from './vocabulary/qualifier-words.ts';

/** Allergens whose name also means a topping or a side. "Gluten" and "Laktose" never do. */
const TOPPING_ALLERGENS: Trigger[] = [
  'eggs',
  'milk',
  'nuts',
  'peanuts',
  'soybeans',
  'fish',
  'crustaceans',
  'molluscs',
  'celery',
  'mustard',
  'sesame',
];

const PRODUCT_AISLES: Aisle[] = ['bakery', 'grains', 'baking', 'snacks'];

/** A product or a dough has its ingredients mixed in, but milk is poured over: "Müsli ohne Milch". */
function isMixedIn(allergen: Trigger, { food, triggerSources }: FoodMatch): boolean {
  const isProduct =
    PRODUCT_AISLES.includes(food.aisle) || food.ingredientIds.includes('wheat-flour');
  return isProduct && triggerSources.has(allergen) && allergen !== 'milk';
}

/** Whether an ingredient, such as a breading or a sauce, keeps `allergen` without `excludedFood`. */
function hasOtherCarrier(
  food: Food,
  allergen: Trigger,
  excludedFood: Food,
  catalog: FoodCatalog,
): boolean {
  // "Nüsse" covers the hazelnuts that a recipe may have, but not the almonds that define marzipan.
  const optionalIds = (food.possibleIngredientIds ?? []).filter(
    (foodId) => !catalog.getContents(excludedFood.id).ingredientSources.has(foodId),
  );
  return [...food.ingredientIds, ...optionalIds].some((foodId) => {
    const { triggerSources, ingredientSources, hasVariableRecipe } = catalog.getContents(foodId);
    const source = triggerSources.get(allergen);
    if (!source) return false;
    return hasVariableRecipe || (source.isCertain && !ingredientSources.has(excludedFood.id));
  });
}

function losesAllergen(
  match: FoodMatch,
  allergen: Trigger,
  excludedFood: Food,
  catalog: FoodCatalog,
): boolean {
  const { food, triggerSources } = match;
  // Only egg has replacers. Any other certain allergen defines its food, as sesame does halva.
  const isReplaceable = allergen === 'eggs' && food.hasVariableRecipe;
  if (triggerSources.get(allergen)?.isCertain && !isReplaceable) return false;
  if (food.servedWithIds?.includes(excludedFood.id)) return false;
  if (match.hasVariableRecipe && !isMixedIn(allergen, match)) return false;
  return !hasOtherCarrier(food, allergen, excludedFood, catalog);
}

/**
 * Applies an exclusion that names an allergen itself. It clears the egg of "Spätzle ohne Ei". The
 * egg of "Schnitzel ohne Ei" stays possible, because the words may mean only a fried egg on top.
 */
export function applyAllergenExclusion(
  match: FoodMatch,
  { meaning, key }: Term,
  catalog: FoodCatalog,
): FoodMatch {
  const qualifier = ABSENCE_QUALIFIERS_BY_WORD.get(key);
  if (!qualifier) return match;

  const allergen = qualifier.clearedTriggers.find((trigger) => TOPPING_ALLERGENS.includes(trigger));
  if (
    !allergen ||
    meaning.kind !== 'food' ||
    losesAllergen(match, allergen, meaning.food, catalog)
  ) {
    return applyQualifier(match, qualifier, catalog);
  }
  return applyQualifier(
    match,
    { kind: 'qualifier', clearedTriggers: [], reducedTriggers: qualifier.clearedTriggers },
    catalog,
  );
}
