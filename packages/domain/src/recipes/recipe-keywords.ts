import type { FoodCatalog } from '../foods/food-catalog.ts';
import { type Food, toFoodReference } from '../foods/food.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { matchFoods } from '../matching/match-foods.ts';
import { splitWords } from '../matching/normalize-text.ts';
import { memoize } from '../memoize.ts';
import type { Recipe } from './recipe.ts';

/** Each value holds search words, with a space before and after every word. */
export interface RecipeKeywords {
  title: string;
  /** The German and English names of the foods in the title. */
  titleFoods: string;
  /** The tags, the ingredients, and their German and English names. */
  ingredients: string;
  /** The names of what the ingredients are a kind of or made from: fish for salmon. */
  parentFoods: string;
}

/** "Käse", "Kaese" and "Kase" give the same word, as do "Soße" and "Sauce". */
export function toSearchWord(normalizedWord: string): string {
  return normalizedWord.replace(/([aou])e/g, '$1').replace('sosse', 'sauce');
}

function splitSearchWords(text: string): string[] {
  return splitWords(text).map(toSearchWord);
}

/** In upper case, so that no part of it matches a search word. */
export function toFoodKeyword({ id }: Food): string {
  return `#${id.toUpperCase()}`;
}

function joinKeywords(words: readonly string[]): string {
  return ['', ...new Set(words), ''].join(' ');
}

export function createKeywordReader(catalog: FoodCatalog): (recipe: Recipe) => RecipeKeywords {
  // Synonyms are found through the id. As words they would mislead: an egg is a "chicken egg".
  const listNameWords = memoize((food: Food) => {
    const { name } = toFoodReference(food);
    return [toFoodKeyword(food), ...splitSearchWords(`${name.de} ${name.en}`)];
  });
  const getIngredientName = memoize((line: string) => parseIngredientLine(line).name);
  const listFoods = memoize((text: string) =>
    (matchFoods(text, catalog).components ?? []).flatMap(({ headFood, minorFoods }) => [
      headFood,
      ...minorFoods,
    ]),
  );

  return ({ title, tags, ingredients }) => {
    const names = ingredients.map(getIngredientName);
    const foods = names.flatMap(listFoods);
    const parentFoods = foods.flatMap(({ ingredientIds }) => ingredientIds.map(catalog.getFood));
    return {
      title: joinKeywords(splitSearchWords(title)),
      titleFoods: joinKeywords(listFoods(title).flatMap(listNameWords)),
      ingredients: joinKeywords([
        ...splitSearchWords([...tags, ...names].join(' ')),
        ...foods.flatMap(listNameWords),
      ]),
      parentFoods: joinKeywords(parentFoods.flatMap(listNameWords)),
    };
  };
}
