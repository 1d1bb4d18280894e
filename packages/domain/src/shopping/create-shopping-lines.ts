import type { FoodCatalog } from '../foods/food-catalog.ts';
import { extractAmount } from '../ingredients/extract-amount.ts';
import { scaleIngredient } from '../ingredients/ingredient.ts';
import { namesNoFood } from '../ingredients/match-ingredient.ts';
import { parseItem } from '../ingredients/parse-item.ts';
import {
  collapseWhitespace,
  hasContent,
  removeInvisibleCharacters,
  splitOutsideBrackets,
} from '../ingredients/punctuation.ts';
import { removeHeading } from '../ingredients/recipe-headings.ts';
import { splitCombinedLine } from '../ingredients/split-combined-line.ts';
import { splitByLength } from '../ingredients/text-length.ts';
import { removeVagueAmounts } from '../ingredients/vague-amounts.ts';
import { matchFoods } from '../matching/match-foods.ts';
import type { Recipe } from '../recipes/recipe.ts';
import { NO_AMOUNT, toShoppingAmount } from './shopping-amounts.ts';
import { MAX_SHOPPING_NAME_LENGTH, type ShoppingLine } from './shopping-line.ts';

const BOTTLED_WATER = /still|sprudel|kohlensäure|quell|tafel|bottled|spring|sparkling/i;
const COOKING_WATER = /^(?:(?:nudel|koch|nudelkoch)wasser|(?:pasta|cooking) water)$/i;
const GARLIC_CLOVES = /^Knoblauchzehen?\b/i;
const CONTAINER = /\b(?:dosen?|glas|gläser|cans?|tins?|jars?)\b/i;
const ITEM_SEPARATOR = /;|(?<!\d),|,(?!\d)/g;

interface RecipeServings {
  recipe: Recipe;
  servings: number;
}

function isTapWater(name: string, catalog: FoodCatalog): boolean {
  if (!/wasser|water/i.test(name) || BOTTLED_WATER.test(name)) return false;
  if (COOKING_WATER.test(name)) return true;

  const { matches, unrecognizedWords } = matchFoods(removeVagueAmounts(name), catalog);
  return matches.length === 1 && matches[0]?.food.id === 'water' && unrecognizedWords.length === 0;
}

/** Returns one text for each ingredient of `line`, and none for a heading. */
function listIngredientTexts(line: string, catalog: FoodCatalog): string[] {
  const wholeText = collapseWhitespace(line);
  const text = removeHeading(wholeText);
  const { amount, description } = extractAmount(text);
  if (!hasContent(text) || (!amount && text.endsWith(':'))) return [];
  return splitCombinedLine(description === '' ? wholeText : text, catalog);
}

function createLine(text: string, factor: number, catalog: FoodCatalog): ShoppingLine {
  const { ingredient, itemName } = parseItem(text, catalog);
  const amount = toShoppingAmount(scaleIngredient(ingredient, factor));
  const line = { name: itemName, ...(amount ?? NO_AMOUNT), isChecked: false, recipe: null };

  // A number that is no usable quantity, as in "00 Mehl", stays part of the name.
  if (!amount && ingredient.quantity !== null) return { ...line, name: text };
  if (line.unit === 'piece' && GARLIC_CLOVES.test(itemName)) {
    return { ...line, unit: 'clove', name: itemName.replace(GARLIC_CLOVES, 'Knoblauch') };
  }
  // The parser reads "1 Dose Tomaten (400 g)" as 400 g, which must not become fresh tomatoes.
  const [container] = CONTAINER.exec(text) ?? [];
  if (container && line.unit !== 'can' && line.unit !== 'jar' && !CONTAINER.test(itemName)) {
    return { ...line, name: `${itemName} (${container})` };
  }
  return line;
}

/** Returns the recipe's ingredients for `servings`, without tap water. */
export function createRecipeShoppingLines(
  { recipe, servings }: RecipeServings,
  catalog: FoodCatalog,
): ShoppingLine[] {
  return recipe.ingredients
    .flatMap((line) => listIngredientTexts(line, catalog))
    .map((text) => createLine(text, servings / recipe.servings, catalog))
    .filter(({ name }) => !isTapWater(name, catalog))
    .map((line) => ({ ...line, recipe: { id: recipe.id, title: recipe.title } }));
}

/** "Milch, Eier" are two items; "Nudeln, glutenfrei" is one. */
function splitTypedLine(line: string, catalog: FoodCatalog): string[] {
  const texts: string[] = [];
  for (const part of splitOutsideBrackets(line, ITEM_SEPARATOR).parts.filter(hasContent)) {
    const isNote = namesNoFood(matchFoods(removeVagueAmounts(part), catalog));
    const previousText = isNote ? texts.pop() : undefined;
    texts.push(previousText === undefined ? part : `${previousText},${part}`);
  }
  return texts;
}

/** Parses typed or pasted text, with items on separate lines or between commas. */
export function parseShoppingText(text: string, catalog: FoodCatalog): ShoppingLine[] {
  return removeInvisibleCharacters(text)
    .split(/[\r\n]+/)
    .flatMap((line) => splitTypedLine(line, catalog))
    .flatMap((line) => splitByLength(line, MAX_SHOPPING_NAME_LENGTH))
    .flatMap((line) => listIngredientTexts(line, catalog))
    .map((itemText) => createLine(itemText, 1, catalog));
}
