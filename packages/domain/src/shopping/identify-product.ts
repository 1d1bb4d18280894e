import type { FoodCatalog } from '../foods/food-catalog.ts';
import { type Aisle, type Food, toFoodReference } from '../foods/food.ts';
import { matchIngredient } from '../ingredients/match-ingredient.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { removeVagueAmounts } from '../ingredients/vague-amounts.ts';
import { getMainFood } from '../matching/main-food.ts';
import { splitWords } from '../matching/normalize-text.ts';
import type { ShoppingLine } from './shopping-line.ts';

/** A note of only these words describes work in the kitchen, not what to buy. */
const KITCHEN_WORDS = new Set(
  splitWords(`fein grob klein dünn frisch in und gehackt gewürfelt geschnitten gerieben geraspelt
    gepresst zerdrückt halbiert geviertelt gewaschen geputzt abgetropft geschmolzen weich kalt
    lauwarm zimmerwarm halbgar serviert Würfel Würfeln Scheiben Streifen Ringe Ringen finely
    roughly thinly freshly and chopped diced sliced minced grated halved quartered washed rinsed
    drained melted softened beaten divided`),
);

/** Synonyms of a food's display name. Any other name of the food may stand for a variety. */
const SYNONYMS = `Möhre Mohrrübe Rüebli Erdapfel Speisezwiebel Paprikaschote Gurke Salatgurke Blaubeere
  Heidelbeere Weintraube Fenchelknolle Hokkaido Mehl Sahne Schlagsahne Joghurt Naturjoghurt Hühnerei
  Semmel Muskat Muskatnuss Maisstärke Hähnchenbrust Hähnchenbrustfilet Porree Vogerlsalat
  Nüsslisalat Endiviensalat Marille Backpflaume Okraschote Mungbohnensprossen Szechuanpfeffer flour`;

const FROZEN_FORM = /\b(?:tk|tiefkühl\w*|tiefgekühlt\w*|(?:tief)?gefroren\w*|frozen)\b/i;
const CANNED_FORM = /\b(?:dosen?|konserve|cans?|tins?|canned|tinned)\b/i;
const JARRED_FORM = /\b(?:glas|gläser|jars?|jarred)\b/i;
const DRIED_FORM = /\b(?:getrocknet\w*|dried)\b/i;

export interface ProductIdentity {
  /** Equal for lines that one purchase covers. */
  key: string;
  name: string;
  /** For a German shop's search: without amount, and translated where the catalog can. */
  searchTerm: string;
  aisle: Aisle;
  /** Null for a product that the catalog lacks. */
  isPackaged: boolean | null;
}

/** Removes umlauts and endings, so that "roter Apfel" equals "rote Äpfel". */
function stemName(name: string): string {
  return splitWords(name)
    .map((word) => word.replace(/([aou])e/g, '$1').replace(/(?<=..)[einrsy]+$/, ''))
    .join(' ');
}

const SYNONYM_STEMS = new Set(splitWords(SYNONYMS).map(stemName));

/** Returns an empty text for the food's ordinary kind. */
function getVariety(name: string, food: Food): string {
  const stem = stemName(name);
  const displayStems = Object.values(toFoodReference(food).name).map(stemName);
  return SYNONYM_STEMS.has(stem) || displayStems.includes(stem) ? '' : stem;
}

function getSearchTerm(name: string, food: Food): string {
  const stem = stemName(name);
  const hasStem = (foodName: string): boolean => stemName(foodName) === stem;
  const isEnglishName = food.names.en.some(hasStem) && !food.names.de.some(hasStem);
  return isEnglishName ? toFoodReference(food).name.de : name;
}

/** "Kidneybohnen" are cooked and canned without saying so, whereas "Linsen" are not. */
function removeImpliedForm(name: string, food: Food): string {
  const shortName = name.replace(/^gekochte | aus der Dose$/, '');
  return food.names.de.includes(shortName) && food.aisle === 'canned' ? shortName : name;
}

function getAisle(name: string, unit: ShoppingLine['unit'], food: Food | undefined): Aisle {
  if (FROZEN_FORM.test(name)) return 'frozen';
  if (!food) return 'other';
  if (food.aisle !== 'drinks' && (unit === 'can' || CANNED_FORM.test(name))) return 'canned';
  if (food.aisle === 'produce' && (unit === 'jar' || JARRED_FORM.test(name))) return 'canned';
  if (food.aisle === 'produce' && DRIED_FORM.test(name)) return 'spices';
  return food.aisle;
}

export function identifyProduct(
  { name: text, unit }: ShoppingLine,
  catalog: FoodCatalog,
): ProductIdentity {
  const ingredient = parseIngredientLine(text);
  const noteWords = splitWords(removeVagueAmounts(ingredient.note ?? ''));
  const isNameComplete =
    ingredient.quantity === null && noteWords.every((word) => KITCHEN_WORDS.has(word));
  const name = isNameComplete ? ingredient.name : text;

  const textMatch = matchIngredient({ ...ingredient, unit }, catalog);
  const food = getMainFood(textMatch);
  const aisle = getAisle(name, unit, food);
  if (!food) return { key: name.toLowerCase(), name, searchTerm: name, aisle, isPackaged: null };

  const foodIds = textMatch.matches.map((match) => match.food.id);
  const shortName = removeImpliedForm(name, food);
  return {
    key: [aisle, ...foodIds, getVariety(shortName, food)].join('/'),
    name,
    searchTerm: getSearchTerm(shortName, food),
    aisle,
    isPackaged: food.isPackaged || aisle !== food.aisle,
  };
}
