import type { FoodReference } from '../foods/food.ts';
import type { EuAllergen, Trigger } from '../foods/triggers.ts';
import type { Medication } from '../profiles/profile.ts';
import type { CheckLevel, WarningLevel } from './check-level.ts';

export type CheckKind =
  | 'allergy'
  | 'bloodPressure'
  | 'diabetes'
  | 'cholesterol'
  | 'gout'
  | 'gluten'
  | 'ibs'
  | 'pregnancy'
  | 'medication';

export type LimitedNutrient = 'sodiumMg' | 'sugar' | 'carbs' | 'satFat' | 'vitaminKUg';

/** Why a finding is believed. Only `contains` can be Critical. */
export type Evidence =
  | 'contains'
  | 'mayContain'
  | 'crossReaction'
  | 'uncertainItem'
  | 'unverifiedQualifier'
  | 'likelyIngredient'
  | 'dishName'
  | 'note';

/** What a check looked for: a catalog trigger, or an allergen that the member typed. */
export type Concern = { kind: 'trigger'; trigger: Trigger } | { kind: 'freeText'; text: string };

export type Substitute =
  | {
      kind: 'replace';
      replacedFood: FoodReference;
      food: FoodReference;
      /** True if `food` replaces a raw food and is itself bought raw. */
      needsCooking: boolean;
    }
  | { kind: 'omit' }
  | { kind: 'cookThrough' };

export interface Finding {
  code: 'finding';
  level: WarningLevel;
  concern: Concern;
  evidence: Evidence;
  /** The item's name, or the dish name or note in which it was found. */
  subject: string;
  /** From the named food to the ingredient that carries the concern. */
  foodPath: FoodReference[];
  substitute: Substitute | null;
}

/** Why a check without a finding gives no all-clear. */
export type Doubt = { level: 'notRated' } & (
  | { code: 'noItems' | 'unansweredQuestion' }
  | { code: 'lowConfidence' | 'variableRecipe'; subject: string }
  | { code: 'unrecognizedWords'; subject: string; words: string[] }
  | { code: 'unmatchedAllergen'; text: string }
  | { code: 'unknownAmount'; nutrient: LimitedNutrient; subject: string }
  | { code: 'noProfile'; seenAllergens: EuAllergen[]; containedAllergens: EuAllergen[] }
);

export interface Thresholds {
  noteworthy: number;
  critical: number;
}

/** One item's part of a meal's amount, unrounded; null where it is unknown. */
export interface ItemAmount {
  subject: string;
  amount: number | null;
}

interface AmountReason {
  code: 'amount';
  level: CheckLevel;
  nutrient: LimitedNutrient;
  amount: number;
  isComplete: boolean;
  thresholds: Thresholds;
  /** True when the error of an estimated portion could reach the next threshold. */
  shouldCheckPortion: boolean;
  itemAmounts: ItemAmount[];
}

interface CheckedMedicationsReason {
  code: 'checkedMedications';
  level: 'unremarkable';
  medications: Medication[];
}

/** A code with parameters, which the app translates. */
export type CheckReason = Finding | Doubt | AmountReason | CheckedMedicationsReason;

export interface CheckResult {
  check: CheckKind;
  /** The highest level among the reasons. */
  level: CheckLevel;
  /** The most severe first. */
  reasons: CheckReason[];
}
