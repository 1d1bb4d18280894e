import type { FoodCatalog } from '../foods/food-catalog.ts';
import { type Allergen, EU_ALLERGENS, type EuAllergen } from '../foods/triggers.ts';
import { normalizeText } from '../matching/normalize-text.ts';
import type { HealthProfile } from '../profiles/profile.ts';
import type { Doubt, Finding } from './check-result.ts';
import { findConfidenceDoubts, findRecipeDoubts, findRecognitionDoubts } from './doubts.ts';
import { findFoodSource } from './find-food-source.ts';
import { createFinding, findTriggers, getEvidence, type TriggerRule } from './findings.ts';
import type { IngredientCheck } from './ingredient-checks.ts';
import type { MatchedMeal, Mention } from './mentions.ts';
import { resolveAllergen, type ResolvedAllergen } from './resolve-allergen.ts';

const CROSS_REACTIONS: Partial<Record<Allergen, Allergen>> = {
  peanuts: 'lupin',
  lupin: 'peanuts',
  crustaceans: 'molluscs',
  molluscs: 'crustaceans',
};

function createAllergenRule(allergens: readonly Allergen[]): TriggerRule {
  const triggerLevels = Object.fromEntries(allergens.map((allergen) => [allergen, 'critical']));
  return { triggerLevels, requiresConfidence: true };
}

function listCrossReactingAllergens(allergens: readonly Allergen[]): Allergen[] {
  return allergens
    .flatMap((allergen) => CROSS_REACTIONS[allergen] ?? [])
    .filter((allergen) => !allergens.includes(allergen));
}

function findCrossReactions(mentions: readonly Mention[], rule: TriggerRule): Finding[] {
  return findTriggers(mentions, rule)
    .filter(({ evidence }) => evidence === 'contains' || evidence === 'uncertainItem')
    .map((finding) => ({ ...finding, level: 'noteworthy', evidence: 'crossReaction' }));
}

function findFreeTextAllergen(
  mention: Mention,
  allergen: ResolvedAllergen,
  catalog: FoodCatalog,
): Finding[] {
  const sources = mention.textMatch.matches.flatMap((match) =>
    allergen.foods.flatMap((food) => findFoodSource(match, food, catalog) ?? []),
  );
  const isNamed = allergen.unmatchedWords.some((word) =>
    normalizeText(mention.text).includes(normalizeText(word)),
  );
  if (isNamed) sources.push({ isCertain: true, foodPath: [] });

  return sources.map((source) =>
    createFinding({
      mention,
      source,
      concern: { kind: 'freeText', text: allergen.text },
      evidence: getEvidence(mention, source, true),
      certainLevel: 'critical',
    }),
  );
}

export function createAllergyCheck(profile: HealthProfile, catalog: FoodCatalog): IngredientCheck {
  const resolvedAllergens = profile.allergens.map((text) => resolveAllergen(text, catalog));
  const allergens = resolvedAllergens.flatMap((resolved) => resolved.allergens);
  // Quick scans, chat and the shopping list run no gluten check, so the allergy check covers it.
  if (profile.conditions.includes('celiac')) allergens.push('gluten');
  const allergenRule = createAllergenRule(allergens);
  const crossReactionRule = createAllergenRule(listCrossReactingAllergens(allergens));
  const freeTextAllergens = resolvedAllergens.filter(
    ({ foods, unmatchedWords }) => foods.length > 0 || unmatchedWords.length > 0,
  );

  function listFindings(mentions: readonly Mention[]): Finding[] {
    return [
      ...findTriggers(mentions, allergenRule),
      ...mentions.flatMap((mention) =>
        freeTextAllergens.flatMap((allergen) => findFreeTextAllergen(mention, allergen, catalog)),
      ),
      ...findCrossReactions(mentions, crossReactionRule),
    ];
  }

  function listDoubts(matchedMeal: MatchedMeal): Doubt[] {
    const doubts = findConfidenceDoubts(matchedMeal);
    if (allergens.length === 0 && freeTextAllergens.length === 0) return doubts;

    return [
      ...doubts,
      ...findRecognitionDoubts(matchedMeal),
      ...findRecipeDoubts(matchedMeal, freeTextAllergens.length > 0 ? null : allergens),
      ...freeTextAllergens
        .filter(({ unmatchedWords }) => unmatchedWords.length > 0)
        .map(({ text }): Doubt => ({ code: 'unmatchedAllergen', level: 'notRated', text })),
    ];
  }

  return { listFindings, listDoubts };
}

/** Without health consent there is no profile to check against; lists the allergens seen instead. */
export function describeSeenAllergens({ mentions }: MatchedMeal): Doubt {
  const listFindings = (allergen: EuAllergen): Finding[] =>
    findTriggers(mentions, createAllergenRule([allergen]));
  const seenAllergens = EU_ALLERGENS.filter((allergen) => listFindings(allergen).length > 0);
  const containedAllergens = seenAllergens.filter((allergen) =>
    listFindings(allergen).some(({ evidence }) => evidence === 'contains'),
  );
  return { code: 'noProfile', level: 'notRated', seenAllergens, containedAllergens };
}
