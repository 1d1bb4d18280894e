import type { FoodCatalog } from '../foods/food-catalog.ts';
import { type PerishableFood, RAW_TRIGGERS, toPerishableFood } from '../foods/perishable-food.ts';
import type { Trigger } from '../foods/triggers.ts';
import { getMainFood } from '../matching/main-food.ts';
import { matchFoods, type TextMatch } from '../matching/match-foods.ts';
import { splitWords } from '../matching/normalize-text.ts';
import type { MealItem } from '../meals/meal.ts';
import type { Language, LocalizedText } from '../text/language.ts';
import type { Recipe } from './recipe.ts';
import { type Doneness, readDoneness } from './step-doneness.ts';

const ENGLISH_WORDS = ['the', 'and', 'with', 'until', 'cup', 'cups', 'tbsp', 'tsp', 'egg', 'eggs'];

// `matchFoods` reads both as preparations that add the raw trigger of the food's kind.
const UNDERCOOKED_SUFFIX: LocalizedText = { de: 'nicht durchgegart', en: 'undercooked' };
const UNHEATED_SUFFIX: LocalizedText = { de: 'evtl. nicht erhitzt', en: 'possibly not cooked' };

interface PerishableItem extends PerishableFood {
  isBoughtCooked: boolean;
}

/** "Pasteurisierte Eier" and "Steak, durchgebraten" outrank the steps, and "Eigelb, roh" needs none. */
function statesDoneness({ matches }: TextMatch, trigger: Trigger): boolean {
  return matches.every(
    ({ clearedTriggers, triggerSources }) =>
      clearedTriggers.includes(trigger) || triggerSources.get(trigger)?.isCertain,
  );
}

/** Returns null for an item whose doneness does not depend on the steps. */
function toPerishableItem({ name }: MealItem, catalog: FoodCatalog): PerishableItem | null {
  const textMatch = matchFoods(name, catalog);
  const mainFood = getMainFood(textMatch);
  const perishableFood = mainFood && toPerishableFood(mainFood);
  if (!perishableFood || statesDoneness(textMatch, RAW_TRIGGERS[perishableFood.kind])) return null;
  return { ...perishableFood, isBoughtCooked: textMatch.components?.[0]?.state === 'served' };
}

function getSuffix({ isBoughtCooked }: PerishableItem, doneness?: Doneness): LocalizedText | null {
  if (doneness === 'undercooked') return UNDERCOOKED_SUFFIX;
  return doneness === 'unheated' && !isBoughtCooked ? UNHEATED_SUFFIX : null;
}

function detectLanguage({ ingredients, steps }: Recipe): Language {
  const words = splitWords([...ingredients, ...steps].join(' '));
  return words.some((word) => ENGLISH_WORDS.includes(word)) ? 'en' : 'de';
}

/**
 * Appends the doneness to each egg, meat or fish that the steps of `recipe` do not cook through.
 * It becomes part of the item's name because a diary entry stores the items and no steps.
 */
export function markUndercookedItems(
  items: readonly MealItem[],
  recipe: Recipe,
  catalog: FoodCatalog,
): MealItem[] {
  const perishableItems = items.map((item) => toPerishableItem(item, catalog));
  const donenessByFood = readDoneness(
    recipe,
    perishableItems.flatMap((item) => item?.food ?? []),
    catalog,
  );
  return items.map((item, index) => {
    const perishableItem = perishableItems[index];
    const suffix =
      perishableItem && getSuffix(perishableItem, donenessByFood.get(perishableItem.food));
    return suffix ? { ...item, name: `${item.name}, ${suffix[detectLanguage(recipe)]}` } : item;
  });
}
