import type { FoodCatalog } from '../foods/food-catalog.ts';
import { EU_ALLERGENS, type EuAllergen } from '../foods/triggers.ts';
import { getMainFood } from '../matching/main-food.ts';
import { type FoodMatch, matchFoods } from '../matching/match-foods.ts';

type AllergenTag = `en:${EuAllergen}`;

/** A record of the packaged-allergen dataset, which is a view of the catalog's packaged foods. */
export interface PackagedProduct {
  product_name: string;
  /** The allergens that all or some products of this name contain, without traces. */
  allergens_tags: AllergenTag[];
}

function toAllergenTag(allergen: EuAllergen): AllergenTag {
  return `en:${allergen}`;
}

function hasAllergen(
  { triggerSources, clearedTriggers }: FoodMatch,
  allergen: EuAllergen,
): boolean {
  return triggerSources.has(allergen) && !clearedTriggers.includes(allergen);
}

/** Returns null if `productName` has an unknown word or names no packaged food. */
export function findPackagedProduct(
  productName: string,
  catalog: FoodCatalog,
): PackagedProduct | null {
  const textMatch = matchFoods(productName, catalog);
  if (!getMainFood(textMatch)?.isPackaged || textMatch.unrecognizedWords.length > 0) return null;

  const allergens = EU_ALLERGENS.filter((allergen) =>
    textMatch.matches.some((match) => hasAllergen(match, allergen)),
  );
  return { product_name: productName, allergens_tags: allergens.map(toAllergenTag) };
}

export function listProductAllergens(product: PackagedProduct): EuAllergen[] {
  return EU_ALLERGENS.filter((allergen) =>
    product.allergens_tags.includes(toAllergenTag(allergen)),
  );
}
