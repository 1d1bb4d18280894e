import { extractAmount } from './extract-amount.ts';
import type { Ingredient } from './ingredient.ts';
import { BRACKET_MASK, splitOutsideBrackets, tidyPunctuation } from './punctuation.ts';
import { listVagueAmounts, removeVagueAmounts } from './vague-amounts.ts';

/** Adjectives that a comma separates from the next adjective: "boneless, skinless chicken". */
const LEADING_ADJECTIVES = [
  '(?:reif|frisch|weich|fest|rot|grün|gelb|mild|scharf|fein|grob|kalt|mager|geröstet|gehackt)e[nrs]?',
  'boneless|skinless|bone-in|skin-on|ripe|fresh|firm|cold|raw|cooked|peeled|roasted|unsalted',
].join('|');

/** A masked bracket, or everything from the first comma that is not part of a number. */
const NOTE = new RegExp(
  `${BRACKET_MASK}+|(?:;|,(?!\\d)(?<!(?:^|, )(?:${LEADING_ADJECTIVES}),)).*`,
  'gi',
);

function splitNotes(description: string): { name: string; notes: string[] } {
  const { parts, separators } = splitOutsideBrackets(description, NOTE);
  const notes = separators.map((note) => (/^[,;]/.test(note) ? note.slice(1) : note.slice(1, -1)));
  return { name: parts.join(' '), notes };
}

/** Parses a German or English ingredient line. Text that is not understood stays in `name`. */
export function parseIngredientLine(line: string): Ingredient {
  const { amount, description } = extractAmount(line);
  const { name, notes } = splitNotes(description);
  const foodName = tidyPunctuation(removeVagueAmounts(name));
  const note = tidyPunctuation([...listVagueAmounts(name), ...notes].join(', '));
  return {
    ...(amount ?? { quantity: null, unit: null, size: null }),
    name: foodName || description,
    note: foodName && note ? note : null,
  };
}
