import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Trigger } from '../foods/triggers.ts';
import { applyAddition } from '../matching/apply-addition.ts';
import type { Component } from '../matching/list-components.ts';
import type { FoodMatch, TextMatch } from '../matching/match-foods.ts';
import type { Addition } from '../matching/vocabulary/meaning.ts';

/** These foods are often served raw or rare, so a name without a cooking method may mean that. */
const RAW_TRIGGERS_BY_FOOD_ID: Partial<Record<string, Trigger>> = {
  salmon: 'rawFish',
  'wild-salmon': 'rawFish',
  beef: 'rawMeat',
  lamb: 'rawMeat',
  egg: 'rawEgg',
  'egg-yolk': 'rawEgg',
};

/** A model that says "oat drink" may have seen milk: treats that name like a qualifier on milk. */
export function addLookalikeTriggers(match: FoodMatch, catalog: FoodCatalog): FoodMatch {
  if (match.food.lookalikeId === undefined) return match;

  const lookalikeSources = [...catalog.getContents(match.food.lookalikeId).triggerSources].filter(
    ([trigger, source]) =>
      !match.triggerSources.has(trigger) &&
      (source.isCertain || match.food.absentTriggers?.includes(trigger)),
  );
  return {
    ...match,
    triggerSources: new Map([...match.triggerSources, ...lookalikeSources]),
    clearedTriggers: [...match.clearedTriggers, ...lookalikeSources.map(([trigger]) => trigger)],
  };
}

function findKitchenAddition({ headFood, state }: Component): Addition | undefined {
  if (headFood.servedWithIds && state !== 'bought') {
    // A drink gets nothing else, whereas a side dish has a whole recipe.
    const hasVariableRecipe = headFood.aisle !== 'drinks';
    return { possibleIngredientIds: headFood.servedWithIds, hasVariableRecipe };
  }
  const rawTrigger = RAW_TRIGGERS_BY_FOOD_ID[headFood.id];
  return rawTrigger && state === undefined ? { possibleTriggers: [rawTrigger] } : undefined;
}

/** A photo's "Rotkohl" is braised, its "Feldsalat" dressed, and its "Lachs" perhaps smoked. */
export function applyKitchenAdditions(textMatch: TextMatch, catalog: FoodCatalog): TextMatch {
  const { components = [] } = textMatch;
  const matches = textMatch.matches.map((match) => {
    const addition = components
      .filter(({ headFood }) => headFood === match.food)
      .map(findKitchenAddition)
      .find(Boolean);
    if (!addition) return match;
    return { ...applyAddition(match, addition, catalog), clearedTriggers: match.clearedTriggers };
  });
  return { ...textMatch, matches };
}
