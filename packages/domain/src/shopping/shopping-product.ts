import type { CheckResult, Doubt } from '../checks/check-result.ts';
import { evaluateChecks } from '../checks/evaluate-checks.ts';
import type { FoodCatalog } from '../foods/food-catalog.ts';
import { createParsedItems } from '../ingredients/create-items.ts';
import { tidyPunctuation } from '../ingredients/punctuation.ts';
import { removeVagueAmounts } from '../ingredients/vague-amounts.ts';
import type { Meal } from '../meals/meal.ts';
import { mapNutrients } from '../nutrients/nutrients.ts';
import { hasAllergies, type HealthProfile } from '../profiles/profile.ts';
import { identifyProduct, type ProductIdentity } from './identify-product.ts';
import { findPackagedProduct, type PackagedProduct } from './packaged-product.ts';
import type { ShoppingLine } from './shopping-line.ts';

interface UnratedProduct extends ProductIdentity {
  packagedProduct: PackagedProduct | null;
}

export interface ShoppingProduct extends UnratedProduct {
  /** Null with nothing to report on an unpackaged food, or to a member without allergies. */
  allergyResult: CheckResult | null;
}

export type ProductResolver = (line: ShoppingLine) => ShoppingProduct;

/** The allergy check reads neither the weight nor the nutrients. */
function createProductMeal(name: string): Meal {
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

function createNotRatedResult(doubt: Doubt): CheckResult {
  return { check: 'allergy', level: 'notRated', reasons: [doubt] };
}

/** Only a product of the packaged-allergen dataset is shown as Unremarkable. */
function rateProduct(
  name: string,
  { isPackaged, packagedProduct }: UnratedProduct,
  profile: HealthProfile | null,
  catalog: FoodCatalog,
): CheckResult | null {
  const [result = null] = evaluateChecks(createProductMeal(name), profile, catalog);
  const isUnremarkable = result?.level === 'unremarkable';
  if (isPackaged === false) return isUnremarkable || !profile ? null : result;
  // Without allergies, a green level could only be mistaken for that of another check.
  if (isPackaged && isUnremarkable && profile && !hasAllergies(profile)) return null;
  if (!isUnremarkable || packagedProduct) return result;

  // The catalog's fresh carrot says nothing about the other ingredients of a can.
  if (isPackaged) {
    return createNotRatedResult({ code: 'variableRecipe', level: 'notRated', subject: name });
  }
  return createNotRatedResult({
    code: 'unrecognizedWords',
    level: 'notRated',
    subject: name,
    words: [name],
  });
}

function resolveProduct(
  line: ShoppingLine,
  profile: HealthProfile | null,
  catalog: FoodCatalog,
): ShoppingProduct {
  const name = tidyPunctuation(removeVagueAmounts(line.name)) || line.name;
  const product = {
    ...identifyProduct(line, catalog),
    packagedProduct: findPackagedProduct(name, catalog),
  };
  return { ...product, allergyResult: rateProduct(name, product, profile, catalog) };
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
