import { splitByLength } from '../ingredients/text-length.ts';
import { MAX_ALLERGEN_LENGTH } from './profile.ts';

/** Splits a typed list into entries of `Profile.allergens`. No word is lost. */
export function splitAllergenText(text: string): string[] {
  const entries = text
    .split(/[,;/\n]|\s(?:und|and|oder|or|&)\s/i)
    .flatMap((entry) => splitByLength(entry.trim(), MAX_ALLERGEN_LENGTH))
    .filter((entry) => entry !== '')
    // The capital keeps typed text apart from the ids of the selectable allergens.
    .map((entry) => entry.charAt(0).toUpperCase() + entry.slice(1));
  return [...new Set(entries)];
}
