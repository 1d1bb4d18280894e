import type { FoodCatalog } from '../foods/food-catalog.ts';
import { matchFoods, type TextMatch } from '../matching/match-foods.ts';
import type { Ingredient, IngredientUnit } from './ingredient.ts';
import { removeVagueAmounts } from './vague-amounts.ts';

const ALTERNATIVE_SEPARATOR = / (?:oder|or|bzw\.?|alternativ|ersatzweise) |(?<!\d) ?\/ ?/i;
const COOKING_INSTRUCTION = /packung|package|packet|directions|instructions|al dente/i;
/** English nouns that two alternatives share: "chicken or vegetable broth". */
const SHARED_NOUN = / (?:broth|stock|vinegar|juice|flour|milk|sauce|powder|tortillas?|noodles)$/i;

/**
 * In these units a name means another food: "2 TL Brühe" is the powder, with all of its salt.
 * `pattern` matches the name, a comma and the note.
 */
const UNIT_DEPENDENT_NAMES: { units: IngredientUnit[]; pattern: RegExp; foodName: string }[] = [
  { units: ['teaspoon'], pattern: /(?:brühe|bouillon),/i, foodName: 'Brühpulver' },
  { units: ['tablespoon', 'gram'], pattern: /brühe, (?:gekörnt|pulver)/i, foodName: 'Brühpulver' },
  { units: ['tablespoon'], pattern: /brühe, instant/i, foodName: 'Brühpulver' },
  { units: ['teaspoon', 'tablespoon', 'pinch'], pattern: /^paprika,/i, foodName: 'Paprikapulver' },
  { units: ['piece'], pattern: /^peppers?,/i, foodName: 'bell pepper' },
  { units: ['stalk'], pattern: /^sellerie,/i, foodName: 'Staudensellerie' },
  { units: ['head', 'leaf'], pattern: /^salat,/i, foodName: 'Kopfsalat' },
];

/** True for a text of nothing but words that describe a food, such as "heiß" or "glutenfrei". */
export function namesNoFood({ matches, unrecognizedWords }: TextMatch): boolean {
  return matches.length === 0 && unrecognizedWords.length === 0;
}

/** Lists the endings that the first alternative may share with the last one, the shortest first. */
function listSharedEndings(firstName: string, lastName: string): string[] {
  if (!firstName.endsWith('-')) return SHARED_NOUN.exec(lastName) ?? [];

  const [compound = ''] = /\p{L}{1,30}$/u.exec(lastName) ?? [];
  return Array.from(compound, (_, index) => compound.slice(-index - 1));
}

function matchFirstAlternative(name: string, state: string, catalog: FoodCatalog): TextMatch {
  const [firstName = name, ...otherNames] = name.split(ALTERNATIVE_SEPARATOR);
  const lastName = otherNames.at(-1) ?? '';
  const firstMatch = matchFoods(firstName + state, catalog);

  const completedMatch = listSharedEndings(firstName, lastName)
    .map((ending) => matchFoods(firstName.replace(/-$/, '') + ending + state, catalog))
    .find(
      ({ matches, unrecognizedWords }) =>
        matches.length === 1 &&
        unrecognizedWords.length === 0 &&
        matches[0]?.food !== firstMatch.matches[0]?.food,
    );
  if (completedMatch) return completedMatch;

  const isIncomplete = firstName.endsWith('-') || namesNoFood(firstMatch);
  return isIncomplete && lastName ? matchFoods(lastName + state, catalog) : firstMatch;
}

/**
 * Matches the food that supplies an ingredient's weight and nutrients: the first alternative, in
 * the state that the note gives ("Reis, gekocht"). The checks read the whole line instead.
 */
export function matchIngredient({ name, note, unit }: Ingredient, catalog: FoodCatalog): TextMatch {
  const noteText = removeVagueAmounts(note ?? '');
  const unitDependentName = UNIT_DEPENDENT_NAMES.find(
    ({ units, pattern }) => unit && units.includes(unit) && pattern.test(`${name}, ${noteText}`),
  );
  if (unitDependentName) return matchFoods(unitDependentName.foodName, catalog);

  const isState =
    noteText !== '' &&
    !COOKING_INSTRUCTION.test(noteText) &&
    namesNoFood(matchFoods(noteText, catalog));

  const textMatch = matchFirstAlternative(name, isState ? `, ${noteText}` : '', catalog);
  return namesNoFood(textMatch) ? matchFoods(`${name} ${noteText}`, catalog) : textMatch;
}
