import type { FoodCatalog } from '../foods/food-catalog.ts';
import { getMainFood } from '../matching/main-food.ts';
import { matchFoods } from '../matching/match-foods.ts';
import type { Nutrients } from '../nutrients/nutrients.ts';
import { extractAmount } from './extract-amount.ts';
import { findPrintedPercentage } from './label-grams.ts';
import { namesNoFood } from './match-ingredient.ts';
import { readStatedNutrients, removeNutritionTable } from './nutrition-table.ts';
import {
  collapseWhitespace,
  hasContent,
  removeInvisibleCharacters,
  splitOutsideBrackets,
  tidyPunctuation,
} from './punctuation.ts';
import { splitLabelItems, splitMealItems } from './split-items.ts';
import { extractTraces } from './traces.ts';

const MIN_UNTITLED_LABEL_ITEM_COUNT = 4;

const HYPHENATED_LINE_END = new RegExp(
  String.raw`(?<=\p{L})-\n(?!(?:und|oder|and|or) )(?=\p{Ll}|\p{Lu}{2})`,
  'gu',
);
// Two asterisks without a partner are a footnote mark.
const BOLD_TEXT = /\*\*([\p{L}\d][^*\n]*)\*\*/gu;
const HEADER_WORD = '(?:zutaten(?:liste)?|inhaltsstoffe|ingr[eé]dients)';
const LABEL_HEADER = new RegExp(`\\b${HEADER_WORD} ?:|^${HEADER_WORD}(?= |$)`, 'gim');
const LABEL_WORDING =
  /emulgator|säuerungsmittel|stabilisator|konservierungsstoff|aroma|spuren|emulsifier|preservative|flavou?ring|may contain/i;
const MEAL_TITLE =
  /^(?:zum )?(frühstück|mittag(?:essen)?|abend(?:essen|brot)|snack|breakfast|lunch|dinner)(?: ?:|\n)/gim;
const FIRST_LINE_TITLE = /^([^\n\d,]+):\n/;

const ABBREVIATIONS = [
  '\\p{L}|\\d{1,2}|ca|approx|bzw|evtl|ggf|inkl|mind|min|max|vol|tr|gem|getr|ger|geh|gestr|pflanzl',
  'kl|gr|st|stk|stck|pck|pkt|bd|msp|pr|el|tl|essl|teel|port|fl|ml|kg|oz|lbs?|tsp|tbsp|pkg|mr|dr',
].join('|');
const SENTENCE_END = new RegExp(`\\.(?<!(?:^|[ .\\d])(?:${ABBREVIATIONS})\\.) |[.!]$`, 'gimu');

export interface MealText {
  title: string | null;
  isLabel: boolean;
  itemTexts: string[];
  /** Text that can name food, but weighs nothing: a title, footnotes and statements on traces. */
  notes: string[];
  /** From a nutrition table, for all items together. */
  statedNutrientsPer100g: Partial<Nutrients>;
}

/** Joins "Voll-" and "milch". The hyphens of "Soja-Lecithin" and "Weizen- und Roggenmehl" stay. */
function joinHyphenatedLines(text: string): string {
  return text
    .replace(HYPHENATED_LINE_END, '')
    .replace(/(?<=\p{L}-)\n(?=\p{Lu})/gu, '')
    .replace(/(?<=\p{L}-)\n(?=\p{Ll})/gu, ' ');
}

/** Removes invisible characters and Markdown emphasis, and unifies spaces, line breaks and ellipses. */
function cleanText(text: string): string {
  return removeInvisibleCharacters(text.replace(/\u00AD\r?\n/g, ''))
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line) => collapseWhitespace(line.replace(/\p{Cc}/gu, ' ').replaceAll('_', '')))
    .join('\n')
    .replace(BOLD_TEXT, '$1')
    .replace(/\.{3,}/g, '…')
    .trim();
}

/** A list with amounts is a recipe, even under the header "Zutaten". */
function isLabelText(text: string, hasHeader: boolean): boolean {
  const entries = splitOutsideBrackets(text, /,(?!\d)|[;\n]/g).parts.filter(hasContent);
  const amountCount = entries.filter((entry) => extractAmount(entry).amount).length;
  if (hasHeader) return amountCount < entries.length / 2;

  const isWordedAsLabel = LABEL_WORDING.test(text) || entries.some(findPrintedPercentage);
  const isList = text.split(',').length >= MIN_UNTITLED_LABEL_ITEM_COUNT;
  return amountCount === 0 && isList && isWordedAsLabel;
}

/** Where commas separate a label's ingredients, a single line break only wraps the text. */
function unwrapLines(text: string): string {
  const openLines = text
    .split('\n')
    .slice(0, -1)
    .filter((line) => /[^.]$/.test(line));
  const listLines = openLines.filter((line) => /,(?!\d)|;/.test(line));
  const isWrapped = listLines.length > openLines.length / 2;
  return isWrapped ? text.replace(/(?<![\n.])\n(?!\n|[-*•] )/g, ' ') : text;
}

function splitTitle(text: string): { title: string; body: string; hasHeader: boolean } {
  const [textBeforeHeader = '', ...lists] = splitOutsideBrackets(text, LABEL_HEADER).parts;
  if (lists.length === 0) {
    const [titleLine = '', title = ''] = FIRST_LINE_TITLE.exec(text) ?? [];
    return { title, body: text.slice(titleLine.length), hasHeader: false };
  }

  // Several foods before the header are items, not a title.
  const title = tidyPunctuation(textBeforeHeader);
  if (/, |\n/.test(textBeforeHeader.trim())) {
    return { title: '', body: [textBeforeHeader, ...lists].join('\n\n'), hasHeader: true };
  }
  return { title, body: lists.join('\n\n').trim(), hasHeader: true };
}

/** True for a line such as "*aus biologischem Anbau", which has neither a food nor an amount. */
function isRemark(text: string, catalog: FoodCatalog): boolean {
  return extractAmount(text).amount === null && namesNoFood(matchFoods(text, catalog));
}

/** Below "Pizza:", a list without amounts may be only the toppings, so the dish is an item too. */
function isDishTitle(title: string, entries: readonly string[], catalog: FoodCatalog): boolean {
  return (
    getMainFood(matchFoods(title, catalog)) !== undefined &&
    entries.every((entry) => extractAmount(entry).amount === null)
  );
}

/** Divides a typed meal or a pasted ingredient label into its title, items and notes. */
export function parseMealText(typedText: string, catalog: FoodCatalog): MealText {
  const fullText = joinHyphenatedLines(cleanText(typedText));
  const text = removeNutritionTable(fullText);
  const [mealTitleMatch] = text.matchAll(MEAL_TITLE);
  const { title, body, hasHeader } = splitTitle(text.replace(MEAL_TITLE, '').trim());
  const isLabel = isLabelText(body, hasHeader);

  const sentences = splitOutsideBrackets(isLabel ? unwrapLines(body) : body, SENTENCE_END).parts;
  const { foodText, statements } = extractTraces(sentences.join('\n'));
  const entries = isLabel ? splitLabelItems(foodText, catalog) : splitMealItems(foodText, catalog);
  // In a typed meal, a remark stays an item, so that the checks ask what food it describes.
  const remarks = new Set(entries.filter((entry) => isLabel && isRemark(entry, catalog)));
  const itemTexts = entries.filter((entry) => !remarks.has(entry));
  const isTitleAnItem = !hasHeader && !isLabel && isDishTitle(title, entries, catalog);
  const notes = [...(isTitleAnItem ? [] : [title]), ...remarks, ...statements];
  return {
    title: hasContent(title) ? title : (mealTitleMatch?.[1] ?? null),
    isLabel,
    itemTexts: isTitleAnItem ? [title, ...itemTexts] : itemTexts,
    notes: notes.filter(hasContent).map(collapseWhitespace),
    statedNutrientsPer100g: readStatedNutrients(fullText, isLabel || itemTexts.length === 1),
  };
}
