import type { Trigger } from '../foods/triggers.ts';
import type { Medication } from '../profiles/profile.ts';
import type { Doubt, Finding } from './check-result.ts';
import { findConfidenceDoubts, findRecipeDoubts, findRecognitionDoubts } from './doubts.ts';
import { findTriggers, type TriggerLevels } from './findings.ts';
import type { MatchedMeal, Mention } from './mentions.ts';

/** A check that looks for ingredients. Without a finding, any doubt makes it Not Rated. */
export interface IngredientCheck {
  listFindings: (mentions: readonly Mention[]) => Finding[];
  listDoubts: (matchedMeal: MatchedMeal) => Doubt[];
}

const MIN_GOUT_ITEM_GRAMS = 10;

const GOUT_LEVELS: TriggerLevels = {
  highPurine: 'critical',
  moderatePurine: 'noteworthy',
  alcohol: 'noteworthy',
  sugaryDrink: 'noteworthy',
};

const PREGNANCY_LEVELS: TriggerLevels = {
  rawMeat: 'critical',
  rawFish: 'critical',
  rawEgg: 'critical',
  rawMilk: 'critical',
  softCheese: 'critical',
  rawProduce: 'critical',
  highMercury: 'critical',
  liver: 'critical',
  alcohol: 'critical',
  caffeine: 'noteworthy',
  quinine: 'noteworthy',
  liquorice: 'noteworthy',
};

const MEDICATION_LEVELS: Record<Medication, TriggerLevels> = {
  statin: { grapefruit: 'critical', redYeastRice: 'critical' },
  anticoagulant: {
    highVitaminK: 'critical',
    affectsClotting: 'noteworthy',
    grapefruit: 'noteworthy',
  },
  tetracycline: { highCalcium: 'critical' },
  antihypertensive: {
    liquorice: 'critical',
    potassiumSalt: 'noteworthy',
    grapefruit: 'noteworthy',
  },
};

function isSeasoning({ item }: Mention): boolean {
  return item !== null && item.grams < MIN_GOUT_ITEM_GRAMS;
}

/** Ignores seasoning amounts, unless together they reach the weight at which one item counts. */
function findGoutTriggers(mentions: readonly Mention[]): Finding[] {
  const rule = { triggerLevels: GOUT_LEVELS, requiresConfidence: false };
  const seasoningGrams = mentions
    .filter((mention) => mention.origin === 'item' && isSeasoning(mention))
    .filter((mention) => findTriggers([mention], rule).length > 0)
    .reduce((sum, { item }) => sum + (item?.grams ?? 0), 0);
  const countsSeasonings = seasoningGrams >= MIN_GOUT_ITEM_GRAMS;
  return findTriggers(
    mentions.filter((mention) => countsSeasonings || !isSeasoning(mention)),
    rule,
  );
}

function hasTrigger({ concern }: Finding, trigger: Trigger): boolean {
  return concern.kind === 'trigger' && concern.trigger === trigger;
}

/** Liver is high in purines, so the moderate ones that it inherits from beef need no mention. */
function removeOutrankedPurines(findings: Finding[]): Finding[] {
  const highPurineSubjects = findings
    .filter((finding) => finding.level === 'critical' && hasTrigger(finding, 'highPurine'))
    .map(({ subject }) => subject);
  return findings.filter(
    (finding) =>
      !hasTrigger(finding, 'moderatePurine') || !highPurineSubjects.includes(finding.subject),
  );
}

export const GOUT_CHECK: IngredientCheck = {
  listFindings: (mentions) => removeOutrankedPurines(findGoutTriggers(mentions)),
  listDoubts: findRecognitionDoubts,
};

export const IBS_CHECK: IngredientCheck = {
  listFindings: (mentions) =>
    findTriggers(mentions, {
      triggerLevels: { highFodmap: 'noteworthy' },
      requiresConfidence: false,
    }),
  listDoubts: findRecognitionDoubts,
};

export const GLUTEN_CHECK: IngredientCheck = {
  listFindings: (mentions) =>
    findTriggers(mentions, { triggerLevels: { gluten: 'critical' }, requiresConfidence: true }),
  listDoubts: (matchedMeal) => [
    ...findRecognitionDoubts(matchedMeal),
    ...findConfidenceDoubts(matchedMeal),
    ...findRecipeDoubts(matchedMeal, ['gluten']),
  ],
};

export const PREGNANCY_CHECK: IngredientCheck = {
  listFindings: (mentions) =>
    findTriggers(mentions, { triggerLevels: PREGNANCY_LEVELS, requiresConfidence: true }),
  listDoubts: (matchedMeal) => [
    ...findRecognitionDoubts(matchedMeal),
    ...findConfidenceDoubts(matchedMeal),
  ],
};

export function createMedicationCheck(medications: readonly Medication[]): IngredientCheck {
  return {
    listFindings: (mentions) =>
      medications.flatMap((medication) =>
        findTriggers(mentions, {
          triggerLevels: MEDICATION_LEVELS[medication],
          requiresConfidence: false,
        }),
      ),
    listDoubts: findRecognitionDoubts,
  };
}
