import type { AnimalSource, Food } from './food.ts';
import { IMPLIED_TRIGGERS, PREPARATION_DEPENDENT_TRIGGERS, type Trigger } from './triggers.ts';

/** How something gets into a food. */
export interface Source {
  /** False when only some recipes contain it. */
  isCertain: boolean;
  /** From the food itself to the ingredient that carries it: Schnitzel, breading, wheat flour. */
  foodPath: readonly Food[];
}

/** A food's own and inherited contents. */
export interface FoodContents {
  triggerSources: ReadonlyMap<Trigger, Source>;
  /** By food id, the food itself included. */
  ingredientSources: ReadonlyMap<string, Source>;
  animalSources: ReadonlyMap<AnimalSource, Source>;
  hasVariableRecipe: boolean;
}

/** Keeps the first source of `key`, unless a later one is certain and the first is not. */
export function addSource<Key>(sources: Map<Key, Source>, key: Key, source: Source): void {
  const existingSource = sources.get(key);
  if (!existingSource || (source.isCertain && !existingSource.isCertain)) sources.set(key, source);
}

function addOwnTriggers(sources: Map<Trigger, Source>, food: Food): void {
  for (const trigger of [...food.triggers, ...food.possibleTriggers]) {
    const source = { isCertain: food.triggers.includes(trigger), foodPath: [food] };
    addSource(sources, trigger, source);

    const impliedTrigger = IMPLIED_TRIGGERS[trigger];
    if (impliedTrigger) addSource(sources, impliedTrigger, source);
  }
}

export function resolveFoodContents(
  food: Food,
  getIngredientContents: (foodId: string) => FoodContents,
): FoodContents {
  const ownSource: Source = { isCertain: true, foodPath: [food] };
  const triggerSources = new Map<Trigger, Source>();
  const ingredientSources = new Map([[food.id, ownSource]]);
  const animalSources = new Map(food.animalSources.map((animal) => [animal, ownSource]));
  let { hasVariableRecipe } = food;

  for (const ingredientId of [...food.ingredientIds, ...(food.possibleIngredientIds ?? [])]) {
    const contents = getIngredientContents(ingredientId);
    const isCertainIngredient = food.ingredientIds.includes(ingredientId);
    const inheritSource = (source: Source, staysCertain = true): Source => ({
      isCertain: isCertainIngredient && source.isCertain && staysCertain,
      foodPath: [food, ...source.foodPath],
    });

    for (const [trigger, source] of contents.triggerSources) {
      const staysCertain = !PREPARATION_DEPENDENT_TRIGGERS.has(trigger);
      addSource(triggerSources, trigger, inheritSource(source, staysCertain));
    }
    for (const [foodId, source] of contents.ingredientSources) {
      addSource(ingredientSources, foodId, inheritSource(source));
    }
    for (const [animal, source] of contents.animalSources) {
      addSource(animalSources, animal, inheritSource(source));
    }
    hasVariableRecipe ||= contents.hasVariableRecipe;
  }

  // Own triggers come last, because an inherited source has the path that explains it.
  addOwnTriggers(triggerSources, food);
  for (const trigger of food.absentTriggers ?? []) triggerSources.delete(trigger);

  return { triggerSources, ingredientSources, animalSources, hasVariableRecipe };
}
