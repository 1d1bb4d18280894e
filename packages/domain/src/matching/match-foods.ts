import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { FoodContents } from '../foods/food-contents.ts';
import type { Food } from '../foods/food.ts';
import type { Trigger } from '../foods/triggers.ts';
import { splitWords } from './normalize-text.ts';

const MAX_PHRASE_WORD_COUNT = 6;

/** One food in a text, with its contents as the surrounding words leave them. */
export interface FoodMatch extends FoodContents {
  food: Food;
  /** Triggers that a qualifier such as "glutenfrei" rules out. They stay in `triggerSources`. */
  clearedTriggers: readonly Trigger[];
}

export interface TextMatch {
  matches: FoodMatch[];
  unrecognizedWords: string[];
}

/** Finds the catalog's foods in `text`, the longest known phrase first. */
export function matchFoods(text: string, catalog: FoodCatalog): TextMatch {
  const words = splitWords(text);
  const textMatch: TextMatch = { matches: [], unrecognizedWords: [] };
  let startIndex = 0;
  while (startIndex < words.length) {
    const phraseWords = words.slice(startIndex, startIndex + MAX_PHRASE_WORD_COUNT);
    while (phraseWords.length > 1 && !catalog.foodsByName.has(phraseWords.join('')))
      phraseWords.pop();
    const food = catalog.foodsByName.get(phraseWords.join(''));
    if (food)
      textMatch.matches.push({ ...catalog.getContents(food.id), food, clearedTriggers: [] });
    else textMatch.unrecognizedWords.push(...phraseWords);
    startIndex += phraseWords.length;
  }
  return textMatch;
}
