import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Source } from '../foods/food-contents.ts';
import type { AnimalSource } from '../foods/food.ts';
import { EU_ALLERGENS, type Trigger } from '../foods/triggers.ts';
import { applyAddition } from './apply-addition.ts';
import { type FoodMatch, reduceSources } from './food-match.ts';
import type { Qualifier } from './vocabulary/meaning.ts';

const MEAT_SUBSTITUTE_TRIGGERS: Trigger[] = ['soybeans', 'wheat', 'gluten', 'eggs', 'milk'];

/** What usually takes the place of an animal product. */
const SUBSTITUTE_TRIGGERS: Record<AnimalSource, Trigger[]> = {
  pork: MEAT_SUBSTITUTE_TRIGGERS,
  meat: MEAT_SUBSTITUTE_TRIGGERS,
  fish: MEAT_SUBSTITUTE_TRIGGERS,
  shellfish: MEAT_SUBSTITUTE_TRIGGERS,
  milk: ['soybeans', 'nuts'],
  egg: ['soybeans', 'lupin'],
  honey: [],
};

const PURINE_TRIGGERS: Trigger[] = ['highPurine', 'moderatePurine'];

function listReplacedAnimals(
  match: FoodMatch,
  { removedAnimalSources = [] }: Qualifier,
): AnimalSource[] {
  return removedAnimalSources.filter((animal) => match.animalSources.get(animal)?.isCertain);
}

function listReplacedTriggers(
  match: FoodMatch,
  { clearedTriggers, reducedTriggers = [] }: Qualifier,
): Trigger[] {
  return [...clearedTriggers, ...reducedTriggers].filter(
    (trigger) => match.triggerSources.get(trigger)?.isCertain,
  );
}

/** Whether the food certainly has something that `qualifier` rules out. */
export function isChangedByQualifier(match: FoodMatch, qualifier: Qualifier): boolean {
  return (
    listReplacedAnimals(match, qualifier).length + listReplacedTriggers(match, qualifier).length > 0
  );
}

/** Wheat-free rye bread keeps the gluten of its rye, and lactose-free soup the FODMAPs of its onions. */
function isReduced(trigger: Trigger, { foodPath }: Source, qualifier: Qualifier): boolean {
  const { clearedTriggers, reducedTriggers = [], relatedTriggers = [] } = qualifier;
  if (!relatedTriggers.includes(trigger)) return reducedTriggers.includes(trigger);

  const { triggers = [], possibleTriggers = [] } = foodPath.at(-1) ?? {};
  return [...triggers, ...possibleTriggers].some((carried) => clearedTriggers.includes(carried));
}

export function applyQualifier(
  match: FoodMatch,
  qualifier: Qualifier,
  catalog: FoodCatalog,
): FoodMatch {
  const { removedAnimalSources = [] } = qualifier;
  const isRemovedFood = (foodId: string): boolean =>
    removedAnimalSources.some(
      (animal) => catalog.getContents(foodId).animalSources.get(animal)?.isCertain,
    );
  // The purines of meat go with the meat; those of a vegan beer stay.
  const animalPurines = PURINE_TRIGGERS.filter((trigger) => {
    const carrier = match.triggerSources.get(trigger)?.foodPath.at(-1);
    return carrier && isRemovedFood(carrier.id);
  });
  const clearedTriggers = [
    ...new Set([...match.clearedTriggers, ...qualifier.clearedTriggers, ...animalPurines]),
  ];
  const qualifiedMatch: FoodMatch = {
    ...match,
    clearedTriggers,
    triggerSources: reduceSources(match.triggerSources, (trigger, source) =>
      isReduced(trigger, source, qualifier),
    ),
    ingredientSources: reduceSources(match.ingredientSources, isRemovedFood),
    animalSources: new Map(
      [...match.animalSources].filter(([animal]) => !removedAnimalSources.includes(animal)),
    ),
  };

  // Something unnamed replaces a defining ingredient, so the catalog's recipe no longer holds.
  const replacedAnimals = listReplacedAnimals(match, qualifier);
  const replacedTriggers = listReplacedTriggers(match, qualifier);
  const hasVariableRecipe =
    replacedAnimals.length > 0 ||
    EU_ALLERGENS.some((allergen) => replacedTriggers.includes(allergen));
  const possibleTriggers = replacedAnimals
    .flatMap((animal) => SUBSTITUTE_TRIGGERS[animal])
    .filter((trigger) => !clearedTriggers.includes(trigger));
  return applyAddition(qualifiedMatch, { possibleTriggers, hasVariableRecipe }, catalog);
}
