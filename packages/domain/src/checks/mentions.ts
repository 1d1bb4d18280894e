import type { FoodCatalog } from '../foods/food-catalog.ts';
import { applyAddition } from '../matching/apply-addition.ts';
import { type FoodMatch, matchFoods, type TextMatch } from '../matching/match-foods.ts';
import type { Meal, MealItem } from '../meals/meal.ts';

const MIN_CERTAIN_CONFIDENCE = 0.8;

/** One text of a meal that can name food, with the foods found in it. */
export interface Mention {
  origin: 'item' | 'likelyIngredient' | 'dishName' | 'note';
  /** What a reason shows: the item's name, the dish name or the note. */
  subject: string;
  text: string;
  textMatch: TextMatch;
  isFromModel: boolean;
  /** Null for the dish name and notes, which describe the whole meal. */
  item: MealItem | null;
}

export interface MatchedMeal {
  meal: Meal;
  mentions: Mention[];
}

export function hasLowConfidence({ confidence }: MealItem): boolean {
  return confidence === null || confidence < MIN_CERTAIN_CONFIDENCE;
}

/** A model that says "oat drink" may have seen milk: treats that name like a qualifier on milk. */
function addLookalikeTriggers(match: FoodMatch, catalog: FoodCatalog): FoodMatch {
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

function createMention(fields: Omit<Mention, 'textMatch'>, catalog: FoodCatalog): Mention {
  const textMatch = matchFoods(fields.text, catalog);
  if (!fields.isFromModel) return { ...fields, textMatch };

  const matches = textMatch.matches.map((match) => addLookalikeTriggers(match, catalog));
  return { ...fields, textMatch: { ...textMatch, matches } };
}

/** A photo's "Rotkohl" is braised and its "Feldsalat" dressed, unless the name says "roh". */
function addKitchenIngredients(mention: Mention, catalog: FoodCatalog): Mention {
  const { textMatch } = mention;
  const matches = textMatch.matches.map((match) => {
    const { servedWithIds } = match.food;
    const isPrepared = textMatch.components?.some(
      ({ headFood, state }) => headFood === match.food && state !== 'bought',
    );
    if (!servedWithIds || !isPrepared) return match;

    const addition = { possibleIngredientIds: servedWithIds, hasVariableRecipe: true };
    return { ...applyAddition(match, addition, catalog), clearedTriggers: match.clearedTriggers };
  });
  return { ...mention, textMatch: { ...textMatch, matches } };
}

function listItemMentions(item: MealItem, meal: Meal, catalog: FoodCatalog): Mention[] {
  const subject = item.name;
  const isFromModel = item.nameSource === 'model';
  const mention = createMention(
    { origin: 'item', subject, text: item.name, isFromModel, item },
    catalog,
  );
  return [
    meal.source === 'photo' ? addKitchenIngredients(mention, catalog) : mention,
    ...item.likelyIngredients.map((text) =>
      createMention(
        { origin: 'likelyIngredient', subject, text, isFromModel: true, item },
        catalog,
      ),
    ),
  ];
}

export function matchMeal(meal: Meal, catalog: FoodCatalog): MatchedMeal {
  const createMealMention = (
    origin: Mention['origin'],
    text: string,
    isFromModel: boolean,
  ): Mention => createMention({ origin, subject: text, text, isFromModel, item: null }, catalog);

  const mentions = meal.items.flatMap((item) => listItemMentions(item, meal, catalog));
  // The items of a typed meal or a recipe are complete; a photo's dish name can reveal more.
  if (meal.source === 'photo') mentions.push(createMealMention('dishName', meal.name, true));
  mentions.push(...meal.notes.map((note) => createMealMention('note', note, false)));
  return { meal, mentions };
}
