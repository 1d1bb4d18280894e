import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Aisle, Food } from '../foods/food.ts';
import { isFruit } from '../matching/food-kinds.ts';
import { getMainFood } from '../matching/main-food.ts';
import { matchFoods } from '../matching/match-foods.ts';
import { extractAmount } from './extract-amount.ts';
import type { IngredientUnit } from './ingredient.ts';

const FLAVOUR_AISLES: Aisle[] = ['spices', 'snacks', 'baking'];
const MIN_SEED_FAT_GRAMS_PER_100G = 25;
const MIN_SEED_FIBRE_GRAMS_PER_100G = 3;

// "1 Glas Kirschen" holds cherries, and "1 Glas Kirsche" juice.
const WHOLE_FRUIT_NAME = /(?:[ns]|äpfel|pfirsiche|früchte|obst|melone)$/i;
const SEED_PASTRY_NAME = /^(?:sesam|mohn|kürbiskern)$/i;
const CAKE_NAME = /^(?:kirsch|\p{L}+beer)$/iu;

const DRINK_UNITS: IngredientUnit[] = ['glass', 'jar', 'bottle', 'milliliter'];

interface ImpliedNoun {
  units: IngredientUnit[];
  /** Selects one spelling of the unit. */
  unitPattern?: RegExp;
  appliesTo: (food: Food, name: string) => boolean;
  suffix: string;
}

function isNutOrSeed({ nutrientsPer100g: { fat, fibre }, hasVariableRecipe }: Food): boolean {
  const isOily = (fat ?? 0) >= MIN_SEED_FAT_GRAMS_PER_100G;
  return !hasVariableRecipe && isOily && (fibre ?? 0) >= MIN_SEED_FIBRE_GRAMS_PER_100G;
}

function isFlavour(food: Food): boolean {
  return isFruit(food) || isNutOrSeed(food) || FLAVOUR_AISLES.includes(food.aisle);
}

function isIceCreamFlavour(food: Food): boolean {
  return !('scoop' in food.gramsPerUnit) && (isFlavour(food) || food.id === 'yogurt');
}

function isFruitFlavour(food: Food, name: string): boolean {
  return isFruit(food) && !food.hasVariableRecipe && !WHOLE_FRUIT_NAME.test(name);
}

/** "2 cl Limette" is juice. */
function isSpiritFlavour(food: Food): boolean {
  const isCitrusFruit = food.groupIds?.includes('citrus-fruit');
  return (isFruit(food) && !isCitrusFruit) || isNutOrSeed(food) || food.id === 'herbs';
}

const IMPLIED_NOUNS: ImpliedNoun[] = [
  { units: ['scoop'], unitPattern: /kugel/i, appliesTo: isIceCreamFlavour, suffix: '-Eis' },
  {
    units: ['scoop'],
    unitPattern: /scoop/i,
    appliesTo: (food, name) =>
      isFruitFlavour(food, name) || /^(?:vanilla|chocolate|pistachio|hazelnut)$/i.test(name),
    suffix: ' ice cream',
  },
  {
    units: ['package'],
    unitPattern: /tafel/i,
    appliesTo: (food) => isFlavour(food) && !food.id.includes('chocolate'),
    suffix: '-Schokolade',
  },
  {
    units: ['tub'],
    unitPattern: /becher/i,
    appliesTo: (food, name) => isFruitFlavour(food, name) || food.id === 'vanilla',
    suffix: '-Joghurt',
  },
  { units: ['slice'], unitPattern: /scheibe/i, appliesTo: isNutOrSeed, suffix: '-Brot' },
  { units: ['slice'], appliesTo: (_, name) => /^lachs$/i.test(name), suffix: ', geräuchert' },
  { units: ['slice'], appliesTo: (_, name) => /^salmon$/i.test(name), suffix: ', smoked' },
  { units: ['piece'], appliesTo: (_, name) => SEED_PASTRY_NAME.test(name), suffix: '-Gebäck' },
  {
    units: ['piece'],
    unitPattern: /stück/i,
    appliesTo: (_, name) => CAKE_NAME.test(name),
    suffix: 'kuchen',
  },
  {
    units: ['milliliter'],
    unitPattern: /\d ?cl\b/i,
    appliesTo: isSpiritFlavour,
    suffix: '-Schnaps',
  },
  {
    units: DRINK_UNITS,
    unitPattern: /gl[aä]s(?!s)|flasche/i,
    appliesTo: isFruitFlavour,
    suffix: '-Saft',
  },
  { units: DRINK_UNITS, appliesTo: (_, name) => /\bhefe$/i.test(name), suffix: 'weizen' },
  {
    units: [...DRINK_UNITS, 'piece'],
    appliesTo: (_, name) => /\bweizen$/i.test(name),
    suffix: 'bier',
  },
  {
    units: [...DRINK_UNITS, 'tub', 'cup'],
    appliesTo: (_, name) => /^kakao$/i.test(name),
    suffix: 'getränk',
  },
];

/**
 * Completes an order that names only a flavour: "1 Kugel Vanille" becomes "1 Kugel Vanille-Eis".
 * The noun becomes part of the item's name, where the user can see and correct it.
 */
export function addImpliedNoun(itemText: string, catalog: FoodCatalog): string {
  const { amount, description } = extractAmount(itemText);
  const [name = ''] = description.split(/,| \(| ohne | without /i, 1);
  const food = amount && getMainFood(matchFoods(name, catalog));
  if (!amount || !food) return itemText;

  const impliedNoun = IMPLIED_NOUNS.find(
    ({ units, unitPattern, appliesTo }) =>
      units.includes(amount.unit) && (unitPattern?.test(itemText) ?? true) && appliesTo(food, name),
  );
  return impliedNoun ? itemText.replace(name, () => name + impliedNoun.suffix) : itemText;
}
