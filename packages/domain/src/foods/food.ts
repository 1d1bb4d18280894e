import type { LocalizedText } from '../text/language.ts';
import type { Nutrients } from '../nutrients/nutrients.ts';
import type { Trigger } from './triggers.ts';

export const AISLES = [
  'produce',
  'bakery',
  'dairy',
  'meat',
  'fish',
  'chilled',
  'frozen',
  'grains',
  'canned',
  'condiments',
  'spices',
  'baking',
  'snacks',
  'drinks',
  'other',
] as const;

/** `meat` is every land animal except the pig. */
export const ANIMAL_SOURCES = [
  'pork',
  'meat',
  'fish',
  'shellfish',
  'milk',
  'egg',
  'honey',
] as const;

/** Units whose weight depends on the food. `milliliter` holds the density. */
export const FOOD_UNITS = [
  'milliliter',
  'teaspoon',
  'tablespoon',
  'cup',
  'piece',
  'slice',
  'clove',
  'leaf',
  'sprig',
  'stalk',
  'bunch',
  'head',
  'handful',
  'scoop',
  'cube',
  'can',
  'jar',
  'tub',
  'package',
  'bottle',
] as const;

export type Aisle = (typeof AISLES)[number];
export type AnimalSource = (typeof ANIMAL_SOURCES)[number];
export type FoodUnit = (typeof FOOD_UNITS)[number];

export interface Composition {
  nutrientsPer100g: Nutrients;
  /** Vitamin K in µg per 100 g. */
  vitaminKUg: number | null;
}

interface SourcedComposition extends Composition {
  /** `bls:`, `swiss:`, `usda:` or `fndds:` plus the id of the table row, or `estimate`. */
  nutrientSource: string;
}

/** One catalog entry. Its own composition is that of the food as bought. */
export interface Food extends SourcedComposition {
  id: string;
  /** The first name of each language is the display name. */
  names: { de: string[]; en: string[] };
  /** The composition as served, for foods whose weight changes in cooking, such as pasta. */
  cooked?: SourcedComposition;
  triggers: Trigger[];
  possibleTriggers: Trigger[];
  /** Triggers that the food lacks by definition or by processing, whatever its ingredients carry. */
  absentTriggers?: Trigger[];
  /** What the food always contains, is made from, or is a kind of. */
  ingredientIds: string[];
  /** What the food often contains. Their triggers are inherited as possible. */
  possibleIngredientIds?: string[];
  /** What a kitchen usually adds to this food. It counts as possible in a photo. */
  servedWithIds?: string[];
  /** The generic foods that can mean this one: `citrus-fruit` for `orange`. Nothing is inherited. */
  groupIds?: string[];
  hasVariableRecipe: boolean;
  /** The ordinary food that a photo cannot distinguish from this one: `milk` for `oat-drink`. */
  lookalikeId?: string;
  substituteIds: string[];
  gramsPerUnit: Partial<Record<FoodUnit, number>>;
  /** The usual portion as served. */
  defaultPortionGrams: number;
  aisle: Aisle;
  isPackaged: boolean;
  animalSources: AnimalSource[];
}

/** Names a food in a result, so that the reader needs no catalog. */
export interface FoodReference {
  id: string;
  name: LocalizedText;
}

export function toFoodReference({ id, names }: Food): FoodReference {
  return { id, name: { de: names.de[0] ?? id, en: names.en[0] ?? id } };
}
