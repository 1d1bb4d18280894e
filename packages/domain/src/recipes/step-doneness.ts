import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import {
  FRESH_EGG_IDS,
  type PerishableFood,
  type PerishableKind,
  toPerishableFood,
} from '../foods/perishable-food.ts';
import { normalizeText, splitWords } from '../matching/normalize-text.ts';
import {
  BAKING,
  COOKED_DISH_TITLE,
  EGG_MENTION,
  FIRM_YOLK,
  HEATING,
  NEGATED_DONENESS,
  RAW_EGG_HANDLING,
  SEPARATELY_HEATED_FOOD,
  SIDE_DISH_SENTENCE,
  UNCOOKED_DISH_TITLE,
  UNDERCOOKING_PATTERNS,
} from './doneness-patterns.ts';
import type { Recipe } from './recipe.ts';
import { splitStepSentences } from './step-sentences.ts';

const CUT_ENDING = /(?:wuerfel|streife|stuecke?|scheibe|filet|masse)[ns]?$/;
const PLURAL_ENDING = /[ens]$/;

/** A step states `undercooked`, whereas `unheated` only means that no step was found to heat it. */
export type Doneness = 'cooked' | 'undercooked' | 'unheated';

interface Sentence {
  /** Normalized, and without negated statements on doneness. */
  text: string;
  /** The recipe's perishable ingredients that the sentence refers to. */
  foods: Food[];
}

/** "Das Hähnchen" refers to the chicken breast. A name that fits no ingredient refers to its kind. */
function resolveReference(
  reference: PerishableFood,
  ingredients: readonly PerishableFood[],
  catalog: FoodCatalog,
): Food[] {
  const foodsOfKind = ingredients
    .filter(({ kind }) => kind === reference.kind)
    .map(({ food }) => food);
  const namedFoods = foodsOfKind.filter(
    (food) =>
      food === reference.food ||
      catalog.getContents(food.id).ingredientSources.has(reference.food.id),
  );
  return namedFoods.length > 0 ? namedFoods : foodsOfKind;
}

function normalizeSentence(text: string): string {
  return normalizeText(text).replaceAll('.', '').replace(NEGATED_DONENESS, '');
}

// `matchFoods` takes a second for the longest steps, and a search reads each of 200 imports.
function findNamedFood(word: string, { foodsByName }: FoodCatalog): PerishableFood | null {
  const stem = word.replace(CUT_ENDING, '');
  const food =
    foodsByName.get(word) ??
    foodsByName.get(stem) ??
    foodsByName.get(stem.replace(PLURAL_ENDING, ''));
  return food ? toPerishableFood(food) : null;
}

function readSentence(
  sentenceText: string,
  ingredients: readonly PerishableFood[],
  catalog: FoodCatalog,
): Sentence {
  const text = normalizeSentence(sentenceText);
  const eggs = EGG_MENTION.test(text) ? ingredients.filter(({ kind }) => kind === 'egg') : [];
  const namedFoods = splitWords(text)
    .flatMap((word) => findNamedFood(word, catalog) ?? [])
    .flatMap((reference) => resolveReference(reference, ingredients, catalog));
  return { text, foods: [...eggs.map(({ food }) => food), ...namedFoods] };
}

function statesUndercooking(sentenceText: string, kind: PerishableKind): boolean {
  const text = normalizeSentence(sentenceText);
  if (kind === 'egg' && FIRM_YOLK.test(text)) return false;
  return UNDERCOOKING_PATTERNS[kind].some((pattern) => pattern.test(text));
}

function heatsFood({ text, foods }: Sentence, { food, kind }: PerishableFood): boolean {
  if (foods.includes(food)) return BAKING.test(text) || HEATING.test(text);
  if (SIDE_DISH_SENTENCE.test(text)) return false;
  if (BAKING.test(text)) return true;

  // An egg is often cooked with the meat that it binds or coats.
  const namesOtherMeatOrFish =
    kind !== 'egg' && foods.some(({ id }) => !FRESH_EGG_IDS.includes(id));
  return HEATING.test(text) && !namesOtherMeatOrFish && !SEPARATELY_HEATED_FOOD.test(text);
}

/** Heat counts from the sentence in which the food is last known to be raw. */
function isHeated({ food, kind }: PerishableFood, sentences: readonly Sentence[]): boolean {
  const mentions = sentences.filter(({ foods }) => foods.includes(food));
  const rawEggMentions = mentions.filter(
    ({ text }) => kind === 'egg' && RAW_EGG_HANDLING.test(text),
  );
  const rawMention = rawEggMentions.at(-1) ?? mentions[0];

  return sentences
    .slice(rawMention ? sentences.indexOf(rawMention) : 0)
    .some((sentence) => heatsFood(sentence, { food, kind }));
}

function namesCookedDish(title: string): boolean {
  const text = normalizeText(title);
  return COOKED_DISH_TITLE.test(text) && !UNCOOKED_DISH_TITLE.test(text);
}

/** Returns how a recipe leaves each perishable food of `ingredientFoods`. */
export function readDoneness(
  { title, steps, sourceText = '' }: Recipe,
  ingredientFoods: readonly Food[],
  catalog: FoodCatalog,
): Map<Food, Doneness> {
  const ingredients = [...new Set(ingredientFoods)].flatMap((food) => toPerishableFood(food) ?? []);
  if (ingredients.length === 0) return new Map();

  const stepSentences = splitStepSentences(steps).map((text) =>
    readSentence(text, ingredients, catalog),
  );
  // The model can drop or reword a step of the caption.
  const sentenceTexts = splitStepSentences([title, ...steps, ...sourceText.split('\n')]);

  function isLeftUndercooked({ food, kind }: PerishableFood): boolean {
    return sentenceTexts
      .filter((text) => statesUndercooking(text, kind))
      .map((text) => readSentence(text, ingredients, catalog))
      .some(({ foods }) => foods.length === 0 || foods.includes(food));
  }

  function getDoneness(ingredient: PerishableFood): Doneness {
    if (isLeftUndercooked(ingredient)) return 'undercooked';

    const isCooked =
      steps.length > 0 ? isHeated(ingredient, stepSentences) : namesCookedDish(title);
    return isCooked ? 'cooked' : 'unheated';
  }

  return new Map(ingredients.map((ingredient) => [ingredient.food, getDoneness(ingredient)]));
}
