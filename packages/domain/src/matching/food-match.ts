import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { FoodContents, Source } from '../foods/food-contents.ts';
import type { Food } from '../foods/food.ts';
import type { Trigger } from '../foods/triggers.ts';

/** One food in a text, with its contents as the surrounding words leave them. */
export interface FoodMatch extends FoodContents {
  food: Food;
  /** Triggers that a qualifier such as "glutenfrei" rules out. They stay in `triggerSources`. */
  clearedTriggers: readonly Trigger[];
}

export function createMatch(food: Food, catalog: FoodCatalog): FoodMatch {
  return { food, clearedTriggers: [], ...catalog.getContents(food.id) };
}

/** Returns `sources` with the selected ones made uncertain. */
export function reduceSources<Key>(
  sources: ReadonlyMap<Key, Source>,
  isSelected: (key: Key, source: Source) => boolean = () => true,
): Map<Key, Source> {
  return new Map(
    [...sources].map(([key, source]) => [
      key,
      isSelected(key, source) ? { ...source, isCertain: false } : source,
    ]),
  );
}

export function toUncertainMatch(match: FoodMatch): FoodMatch {
  return {
    ...match,
    triggerSources: reduceSources(match.triggerSources),
    ingredientSources: reduceSources(match.ingredientSources),
    animalSources: reduceSources(match.animalSources),
  };
}
