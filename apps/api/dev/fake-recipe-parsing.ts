import { type Language, parseIngredientLine } from '@photo-calorie/domain';
import type { CompletionRequest } from '../src/adapters/vision-model/completion-client.ts';
import type { ParsedRecipe } from '../src/adapters/vision-model/parse-recipe.ts';
import { LANGUAGE_NAMES } from '../src/adapters/vision-model/language-names.ts';
import { listStatedServings } from '../src/features/recipe-imports/stated-servings.ts';

const SAMPLE_RECIPES: Record<Language, ParsedRecipe> = {
  de: {
    title: 'Beispiel, nicht dein Screenshot (kein Modell verbunden)',
    servings: 2,
    ingredients: ['100 g Haferflocken', '400 ml Milch', '1 Banane', '2 EL Erdnussbutter'],
    steps: [],
  },
  en: {
    title: 'Sample, not your screenshot (no model is connected)',
    servings: 2,
    ingredients: ['100 g oats', '400 ml milk', '1 banana', '2 tbsp peanut butter'],
    steps: [],
  },
};

const LINK_OR_HASHTAG = /https?:\/\/\S+|#\S+/g;
const BULLET = /^[^\p{L}\p{N}]+/u;
const STEP_NUMBER = /^\d{1,2}[.)] /;
const NON_FOOD_AMOUNT = /\d[ -]?(?:min|sek|sec|std|stunde|hour|grad|degree|°|kcal)/i;
// The space in "1 ½" and "for 2" starts no new line.
const SPACE_BEFORE_AMOUNT = /(?<!\p{N}|für|for|serves) (?=\p{N})/iu;

/** TikTok removes a caption's line breaks, so a single line is split before each amount. */
function splitLines(text: string): string[] {
  return text
    .replace(LINK_OR_HASHTAG, '')
    .split(text.includes('\n') ? '\n' : SPACE_BEFORE_AMOUNT)
    .map((line) => line.replace(BULLET, '').trim())
    .filter((line) => line !== '');
}

function isIngredientLine(line: string): boolean {
  if (STEP_NUMBER.test(line) || NON_FOOD_AMOUNT.test(line)) return false;
  return listStatedServings(line).length === 0 && parseIngredientLine(line).quantity !== null;
}

/** Takes a text's lines with amounts and its numbered steps. It cannot read a screenshot. */
export function createFakeRecipeReply({ userText }: CompletionRequest): ParsedRecipe {
  const { language, text } = JSON.parse(userText) as { language: string; text: string | null };
  if (text === null) return SAMPLE_RECIPES[language === LANGUAGE_NAMES.de ? 'de' : 'en'];

  const lines = splitLines(text);
  const [firstLine = ''] = lines;
  return {
    title: isIngredientLine(firstLine) ? '' : firstLine,
    servings: listStatedServings(text)[0] ?? null,
    ingredients: lines.filter(isIngredientLine),
    steps: lines
      .filter((line) => STEP_NUMBER.test(line))
      .map((line) => line.replace(STEP_NUMBER, '')),
  };
}
