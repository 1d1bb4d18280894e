import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import { getMainFood } from '../matching/main-food.ts';
import { matchFoods } from '../matching/match-foods.ts';

// Most other canned foods are plain: tomatoes, corn, tuna.
const CANNED_PICKLE_IDS = ['cucumber', 'beetroot', 'red-cabbage', 'herring', 'mackerel'];

function isPickledInJar({ aisle, groupIds = [], isPackaged }: Food): boolean {
  return !isPackaged && (aisle === 'fish' || groupIds.includes('vegetables'));
}

function isPickledInCan({ id }: Food): boolean {
  return CANNED_PICKLE_IDS.includes(id);
}

const CONTAINERS = [
  { pattern: /\b(?:glas|gläser|glaeser)\b/i, isPickled: isPickledInJar, suffix: ', eingelegt' },
  { pattern: /\bjar(?:s|red)?\b/i, isPickled: isPickledInJar, suffix: ', pickled' },
  { pattern: /\b(?:dosen?|konserven?)\b/i, isPickled: isPickledInCan, suffix: ', eingelegt' },
  { pattern: /\b(?:can|tin)(?:s|ned)?\b/i, isPickled: isPickledInCan, suffix: ', pickled' },
];

/** "1 Glas Gurken" holds pickles, whose brine has allergens that a fresh cucumber lacks. */
export function addImpliedPickling(itemText: string, catalog: FoodCatalog): string {
  const container = CONTAINERS.find(({ pattern }) => pattern.test(itemText));
  if (!container || /eingelegt|pickled/i.test(itemText)) return itemText;

  const food = getMainFood(matchFoods(itemText, catalog));
  return food && container.isPickled(food) ? itemText + container.suffix : itemText;
}
