import type { AnimalSource, Food } from '../../foods/food.ts';
import type { Trigger } from '../../foods/triggers.ts';
import type { FoodKind } from '../food-kinds.ts';

/** A recipe weighs pasta dry (`bought`); a plate holds it cooked (`served`). */
export type FoodState = 'bought' | 'served';

/** What a word adds to a food. */
export interface Addition {
  /** Without it, the addition applies to every food. */
  foodKind?: FoodKind;
  ingredientIds?: string[];
  possibleIngredientIds?: string[];
  triggers?: Trigger[];
  possibleTriggers?: Trigger[];
  hasVariableRecipe?: boolean;
}

export interface Preparation {
  kind: 'preparation';
  additions: Addition[];
  state?: FoodState;
}

export interface Qualifier {
  kind: 'qualifier';
  clearedTriggers: Trigger[];
  /** Triggers that stay possible. */
  reducedTriggers?: Trigger[];
  /** Triggers that become possible where their carrier is also that of a cleared trigger. */
  relatedTriggers?: Trigger[];
  removedAnimalSources?: AnimalSource[];
}

/** How a group of words relates to the one before it. */
export type Link =
  | 'with'
  | 'in'
  | 'and'
  | 'or'
  | 'of'
  | 'without'
  | 'comma'
  | 'colon'
  | 'openBracket'
  | 'closeBracket'
  | 'sentence';

type PlainKind =
  /** Names no food, wherever it stands. */
  | 'filler'
  /** A filler that leaves a food as it is even at the end of a compound: "Tomatenwürfel". */
  | 'shape'
  /** An adjective that can name a food when it stands alone: "ein Helles". */
  | 'descriptor'
  /** Needs a food beside it: "Pulver". */
  | 'form'
  /** Needs meat or fish beside it: "Filet". */
  | 'cut'
  /** "Nicht" or "auf Wunsch". Its reach is unknown, so no qualifier of the text clears. */
  | 'condition'
  | 'traces'
  | 'unknown';

export type Meaning =
  | { kind: 'food'; food: Food; isCertain: boolean; hasWeight: boolean }
  | { kind: 'link'; link: Link }
  | Preparation
  | Qualifier
  | { kind: PlainKind };

/** `words` are separated by white space; an underscore joins the words of a phrase. */
export type VocabularyEntry = Meaning & { words: string };
