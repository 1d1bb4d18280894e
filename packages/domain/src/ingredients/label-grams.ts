import { parseDecimal } from '../text/parse-decimal.ts';
import { maskBrackets } from './punctuation.ts';

const LABEL_GRAMS = 100;
const MIN_ESTIMATED_GRAMS = 0.02;
const MAX_SCALE = 1e6;
const BISECTION_STEP_COUNT = 50;

const BRACKETED_PERCENTAGE = /[([] ?([\d.,]{1,6} ?%)\*? ?[)\]]/g;
// "3,5 % Fett" and "Kakao: 30 % mindestens" describe a food and are not its share of the product.
const PERCENTAGE =
  /(?<![\d.,]|mindestens |mind\. )(\d{1,3}(?:[.,]\d{1,3})?) ?%(?! ?(?:fett|fat|vol|mind|mindestens|minimum)\b)/i;

/** Returns the share that a label prints for an ingredient, not for one of its sub-ingredients. */
export function findPrintedPercentage(itemText: string): number | null {
  const topLevelText = maskBrackets(itemText.replace(BRACKETED_PERCENTAGE, ' $1'));
  const percentage = parseDecimal(PERCENTAGE.exec(topLevelText)?.[1] ?? '');
  return percentage && percentage <= LABEL_GRAMS ? percentage : null;
}

function sumValues(values: readonly (number | null)[]): number {
  return values.reduce<number>((sum, value) => sum + (value ?? 0), 0);
}

/**
 * Estimates the shares that are not printed; the others are 0. Shares fall with the square of their
 * rank and stay between the printed neighbours. Bisection finds the scale that fills `targetGrams`.
 */
function estimateShares(percentages: readonly (number | null)[], targetGrams: number): number[] {
  const bounds = percentages.map((percentage, index) => {
    if (percentage !== null) return { min: 0, max: 0 };
    return {
      min: percentages.slice(index).find(Boolean) ?? MIN_ESTIMATED_GRAMS,
      max: percentages.slice(0, index).reverse().find(Boolean) ?? LABEL_GRAMS,
    };
  });
  const getShares = (scale: number): number[] =>
    bounds.map(({ min, max }, index) => Math.max(min, Math.min(max, scale / (index + 1) ** 2)));

  let lowScale = 0;
  let highScale = MAX_SCALE;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const scale = (lowScale + highScale) / 2;
    if (sumValues(getShares(scale)) < targetGrams) lowScale = scale;
    else highScale = scale;
  }
  return getShares(highScale);
}

function scaleToSum(values: readonly number[], targetSum: number): number[] {
  const sum = sumValues(values);
  return values.map((value) => (sum === 0 ? 0 : (value * targetSum) / sum));
}

/** Distributes 100 g over a label's ingredients, which it lists by descending weight. */
export function estimateLabelGrams(itemTexts: readonly string[]): number[] {
  const percentages = itemTexts.map(findPrintedPercentage);
  const remainingGrams = Math.max(LABEL_GRAMS - sumValues(percentages), 0);
  const estimates = scaleToSum(estimateShares(percentages, remainingGrams), remainingGrams);
  const shares = estimates.map((estimate, index) => percentages[index] ?? estimate);
  return scaleToSum(shares, LABEL_GRAMS);
}
