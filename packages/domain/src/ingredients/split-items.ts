import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import { matchFoods, type TextMatch } from '../matching/match-foods.ts';
import { extractAmount } from './extract-amount.ts';
import { namesNoFood } from './match-ingredient.ts';
import { hasContent, splitOutsideBrackets } from './punctuation.ts';
import { removeVagueAmounts } from './vague-amounts.ts';

const PHRASE_SEGMENT_COUNTS = [2, 3];

const CONNECTORS = 'mit|und|dazu|sowie|(?<!half |of )an|auf|served with|with|and|on|plus|&|\\+';
const PUNCTUATION = '(?<!\\d),|,(?!\\d)|[;|•·\\n]';
// "an" is also an English article, so it connects only between two words.
const LEADING_CONNECTORS = `(?:(?!an )(?:${CONNECTORS}) )*`;

const LABEL_SEPARATOR = new RegExp(` ?(?:(?:${PUNCTUATION}) ?)+`, 'g');
const MEAL_SEPARATOR = new RegExp(
  `(?:${LABEL_SEPARATOR.source}| (?:${CONNECTORS}) )${LEADING_CONNECTORS}`,
  'gi',
);

const NEGATION = /(?:^| )(?:ohne|without|kein(?:e[mnrs]?)?|no|frei von|free from) /i;
const INFLECTED_ADJECTIVE = /(?:frei|vegan|isch|ig|lich|los|t)e[mnrs]?$/i;
const LEADING_ENGLISH_QUALIFIER = /^(?:\p{L}+[ -]free|vegan|vegetarian|plant-based) /iu;
/** The start of "Weizen- und Roggenmehl" or "one and a half cups". */
const UNFINISHED_TEXT = /\p{L}-(?:,| und| and| &) ?$|^(?:\d+|one|half) (?:and|und|&) $/iu;

interface Segment {
  /** The text between the previous segment and this one. */
  separator: string;
  text: string;
  hasAmount: boolean;
  textMatch: TextMatch;
}

function listSegments(text: string, separatorPattern: RegExp, catalog: FoodCatalog): Segment[] {
  const { parts, separators } = splitOutsideBrackets(text, separatorPattern);
  const segments: Segment[] = [];
  let separator = '';
  for (const [index, part] of parts.entries()) {
    if (hasContent(part)) {
      const { amount, description } = extractAmount(part);
      const textMatch = matchFoods(removeVagueAmounts(description), catalog);
      segments.push({ separator, text: part, hasAmount: amount !== null, textMatch });
      separator = '';
    }
    separator += separators[index] ?? '';
  }
  return segments;
}

function listFoods(segments: readonly Segment[], catalog: FoodCatalog): Food[] {
  const text = segments
    .flatMap((segment) => [segment.separator, segment.text])
    .slice(1)
    .join('');
  return matchFoods(extractAmount(text).description, catalog).matches.map(({ food }) => food);
}

/** A name with a comma ends in a connected noun, "Birnen, Bohnen und Speck", or an adjective, "Bohnen, grün". */
function canEndName({ separator, textMatch }: Segment): boolean {
  const { matches, unrecognizedWords } = textMatch;
  if (separator === ', ') return matches.length === 0 && unrecognizedWords.length > 0;
  return !/[,;|•·\n]/.test(separator);
}

/** True if one food's name spans all of `segments`. */
function isOnePhrase(segments: readonly Segment[], catalog: FoodCatalog): boolean {
  const laterSegments = segments.slice(1);
  if (!segments.slice(-1).every(canEndName) || laterSegments.some(({ hasAmount }) => hasAmount)) {
    return false;
  }

  const partFoods = [
    ...listFoods(segments.slice(0, -1), catalog),
    ...listFoods(laterSegments, catalog),
  ];
  return listFoods(segments, catalog).some((food) => !partFoods.includes(food));
}

/** Finds the segments that continue "Macaroni and cheese" or "spaghetti with garlic and oil". */
function findPhraseSegments(segments: readonly Segment[], catalog: FoodCatalog): Set<Segment> {
  const phrases = PHRASE_SEGMENT_COUNTS.flatMap((count) =>
    segments
      .map((_, index) => segments.slice(index, index + count))
      .filter((phrase) => phrase.length === count && isOnePhrase(phrase, catalog)),
  );
  return new Set(phrases.flatMap((phrase) => phrase.slice(1)));
}

/**
 * "Burger ohne Käse und Zwiebeln" leaves out both, but "Cola ohne Zucker und Erdnüsse" has peanuts.
 * Only a usual ingredient of the food before it can continue a negation.
 */
function continuesNegation(left: Segment, right: Segment): boolean {
  const isBareName = !right.text.includes(' ') && right.textMatch.matches.length > 0;
  if (!NEGATION.test(left.text) || !/^ (?:und|and) $/i.test(right.separator) || !isBareName) {
    return false;
  }
  return right.textMatch.matches.every(({ food }) =>
    left.textMatch.matches.some((match) => match.ingredientSources.has(food.id)),
  );
}

/** True for the first word of "glutenfreie, vegane Nudeln" or "gluten-free and vegan pasta". */
function describesNextSegment(segment: Segment, next: Segment | undefined): boolean {
  if (!next || next.hasAmount || next.separator.includes('\n')) return false;
  if (!namesNoFood(segment.textMatch) || NEGATION.test(segment.text)) return false;

  const isBeforeAdjective = INFLECTED_ADJECTIVE.test(next.text.split(' ', 1).join(''));
  if (INFLECTED_ADJECTIVE.test(segment.text) && isBeforeAdjective) return true;
  const isBareAmount = extractAmount(segment.text).description === '';
  return !isBareAmount && /^ (?:and|&) $/i.test(next.separator) && !namesNoFood(next.textMatch);
}

/** True for what follows the comma in "Reis, 150 g", "Brot, glutenfrei" and "Salat, ohne Ei". */
function describesPreviousSegment(segment: Segment, next: Segment | undefined): boolean {
  if (segment.text.search(NEGATION) === 0) return true;
  if (!namesNoFood(segment.textMatch)) return false;
  if (segment.hasAmount) return !describesNextSegment(segment, next);

  // In "milk, vegan, gluten-free cookies", "vegan" could describe either food, so it clears neither.
  const isAmbiguous = next?.separator.trim() === ',' && LEADING_ENGLISH_QUALIFIER.test(next.text);
  return !isAmbiguous && !describesNextSegment(segment, next);
}

function joinSegments(segments: readonly Segment[], catalog: FoodCatalog): string[] {
  const phraseSegments = findPhraseSegments(segments, catalog);
  const itemTexts: string[] = [];
  for (const [index, segment] of segments.entries()) {
    const previous = segments[index - 1];
    const continuesItem =
      previous !== undefined &&
      !segment.separator.includes('\n') &&
      (UNFINISHED_TEXT.test(previous.text + segment.separator) ||
        describesNextSegment(previous, segment) ||
        describesPreviousSegment(segment, segments[index + 1]) ||
        continuesNegation(previous, segment) ||
        phraseSegments.has(segment));

    const itemStart = continuesItem ? `${itemTexts.pop() ?? ''}${segment.separator}` : '';
    itemTexts.push(itemStart + segment.text);
  }
  return itemTexts;
}

/** Splits a meal at top-level punctuation, line breaks and words such as "mit" and "dazu". */
export function splitMealItems(text: string, catalog: FoodCatalog): string[] {
  return joinSegments(listSegments(text, MEAL_SEPARATOR, catalog), catalog);
}

/** Splits an ingredient label at top-level punctuation and line breaks only. */
export function splitLabelItems(text: string, catalog: FoodCatalog): string[] {
  return joinSegments(listSegments(text, LABEL_SEPARATOR, catalog), catalog);
}
