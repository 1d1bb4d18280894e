import type { FoodCatalog } from '../foods/food-catalog.ts';
import { addImpliedPickling } from '../ingredients/add-implied-pickling.ts';
import { listUnexplainedMarks } from '../ingredients/footnote-marks.ts';
import { matchFoods, type TextMatch } from '../matching/match-foods.ts';
import type { Meal, MealItem } from '../meals/meal.ts';
import { addLookalikeTriggers, applyKitchenAdditions } from './photo-matches.ts';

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

function createMention(fields: Omit<Mention, 'textMatch'>, catalog: FoodCatalog): Mention {
  const textMatch = matchFoods(fields.text, catalog);
  if (!fields.isFromModel) return { ...fields, textMatch };

  const matches = textMatch.matches.map((match) => addLookalikeTriggers(match, catalog));
  return { ...fields, textMatch: { ...textMatch, matches } };
}

function addUnexplainedMarks(mentions: readonly Mention[]): Mention[] {
  const mealTexts = mentions.map(({ text }) => text);
  return mentions.map((mention) => {
    const marks = listUnexplainedMarks(mention.text, mealTexts);
    if (marks.length === 0) return mention;

    const unrecognizedWords = [...mention.textMatch.unrecognizedWords, ...marks];
    return { ...mention, textMatch: { ...mention.textMatch, unrecognizedWords } };
  });
}

function listItemMentions(item: MealItem, meal: Meal, catalog: FoodCatalog): Mention[] {
  const subject = item.name;
  const isFromModel = item.nameSource === 'model';
  const mention = createMention(
    { origin: 'item', subject, text: addImpliedPickling(item.name, catalog), isFromModel, item },
    catalog,
  );
  return [
    meal.source === 'photo'
      ? { ...mention, textMatch: applyKitchenAdditions(mention.textMatch, catalog) }
      : mention,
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
  // In a recipe, an asterisk marks a tip or an advertising link.
  return { meal, mentions: meal.source === 'text' ? addUnexplainedMarks(mentions) : mentions };
}
