import type { CheckResult } from '../checks/check-result.ts';
import { evaluateChecks } from '../checks/evaluate-checks.ts';
import type { FoodCatalog } from '../foods/food-catalog.ts';
import { createParsedItems } from '../ingredients/create-items.ts';
import { tidyPunctuation } from '../ingredients/punctuation.ts';
import { removeVagueAmounts } from '../ingredients/vague-amounts.ts';
import type { Meal } from '../meals/meal.ts';
import { mapNutrients } from '../nutrients/nutrients.ts';
import type { HealthProfile } from '../profiles/profile.ts';
import { identifyProduct, type ProductIdentity } from './identify-product.ts';
import type { ShoppingLine } from './shopping-line.ts';

export interface ShoppingProduct extends ProductIdentity {
  /** Null for an unpackaged food with nothing to report. */
  allergyResult: CheckResult | null;
}

export type ProductResolver = (line: ShoppingLine) => ShoppingProduct;

/** The allergy check reads neither the weight nor the nutrients. */
function createProductMeal(text: string): Meal {
  const name = tidyPunctuation(removeVagueAmounts(text)) || text;
  return {
    name,
    source: 'text',
    checkScope: 'allergy',
    isPortionConfirmed: true,
    hasUnansweredQuestion: false,
    notes: [],
    items: createParsedItems(name, { grams: 1, nutrientsPer100g: mapNutrients(() => null) }),
  };
}

function createUnknownResult(name: string): CheckResult {
  return {
    check: 'allergy',
    level: 'notRated',
    reasons: [{ code: 'unrecognizedWords', level: 'notRated', subject: name, words: [name] }],
  };
}

function resolveProduct(
  line: ShoppingLine,
  profile: HealthProfile | null,
  catalog: FoodCatalog,
): ShoppingProduct {
  const identity = identifyProduct(line, catalog);
  const [result = null] = evaluateChecks(createProductMeal(line.name), profile, catalog);
  const isUnremarkable = result?.level === 'unremarkable';

  if (identity.isPackaged === null && isUnremarkable) {
    return { ...identity, allergyResult: createUnknownResult(line.name) };
  }
  const isHidden = identity.isPackaged === false && (isUnremarkable || !profile);
  return { ...identity, allergyResult: isHidden ? null : result };
}

/** Returns a function that matches and rates each combination of name and unit once. */
export function createProductResolver(
  profile: HealthProfile | null,
  catalog: FoodCatalog,
): ProductResolver {
  const productsByText = new Map<string, ShoppingProduct>();
  return (line) => {
    const text = `${line.unit ?? ''}/${line.name}`;
    const product = productsByText.get(text) ?? resolveProduct(line, profile, catalog);
    productsByText.set(text, product);
    return product;
  };
}
