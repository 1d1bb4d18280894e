import type { Amount } from '../ingredients/ingredient.ts';
import { readAmount } from '../ingredients/read-amount.ts';
import { scaleDisplayAmount } from './scale-ingredient-lines.ts';

const MEASURED_AMOUNT =
  /(?:\d \d\/\d|\d+(?:[,/]\d+)?) (?:g|kg|ml|l|Liter|EL|TL|Prisen?)(?=[ ,.]|$)/g;
/** "Je 1 TL Füllung" is the amount for one piece, however many pieces there are. */
const PER_PIECE_CLAUSE =
  /\b(?:je|jeweils|pro|eine Portion)\b[^,.\d]*$|\bjede[mnrs]?\b(?! Seite)[^.]*$/i;

/** Multiplies the weights, volumes and spoons in a German step by `factor`, but no count or time. */
export function scaleStep(
  step: string,
  factor: number,
  formatAmount: (amount: Amount) => string,
): string {
  return step.replace(MEASURED_AMOUNT, (amountText, offset: number) => {
    const amount = readAmount(amountText)?.value;
    if (!amount || PER_PIECE_CLAUSE.test(step.slice(0, offset))) return amountText;
    return formatAmount(scaleDisplayAmount(amount, factor));
  });
}
