import { expect, it } from 'vitest';
import { catalog } from '../../test/builders.ts';
import { resolveAllergen } from './resolve-allergen.ts';

const ALLERGEN_NAMES = [
  ['Gluten Zöliakie Celiac Coeliac', ['gluten']],
  ['Krebstier Krebstiere Krustentiere Crustacean Crustaceans', ['crustaceans']],
  ['Weichtier Weichtiere Molluscs Mollusks', ['molluscs']],
  ['Schalentiere Meeresfrüchte Shellfish', ['crustaceans', 'molluscs']],
  ['Seafood', ['crustaceans', 'fish', 'molluscs']],
  ['Ei Eier Hühnerei Hühnereier Hühnereiweiß Egg Eggs', ['eggs']],
  ['Fisch Fische Fish', ['fish']],
  ['Erdnuss Erdnüsse Peanut Peanuts', ['peanuts']],
  ['Nuss Nüsse Nut Nuts', ['peanuts', 'nuts']],
  ['Schalenfrüchte', ['nuts']],
  ['Soja Sojabohnen Soy Soya Soybean Soybeans', ['soybeans']],
  ['Milch Kuhmilch Milcheiweiß Milchprodukte Milk Dairy', ['milk']],
  ['Sellerie Celery', ['celery']],
  ['Senf Mustard', ['mustard']],
  ['Sesam Sesame', ['sesame']],
  ['Sulfit Sulfite Schwefeldioxid Sulfites Sulphite Sulphites', ['sulphites']],
  ['Lupine Lupinen Lupin', ['lupin']],
  ['Weizen Wheat', ['wheat']],
  ['Laktose Milchzucker Lactose', ['lactose']],
  ['Fruktose Fruchtzucker Fructose', ['fructose']],
  ['Histamin Histamine', ['histamine']],
  ['Sorbit Sorbitol', ['sorbitol']],
].flatMap(([names, allergens]) => names.split(' ').map((name) => [name, allergens]));

it.each([
  ...ALLERGEN_NAMES,
  ['nuts', ['nuts']],
  ['allergisch gegen Sesam', ['sesame']],
  ['Sesamallergie', ['sesame']],
  ['Laktoseintoleranz', ['lactose']],
  ['keine Eier', ['eggs']],
  ['keinen Senf', ['mustard']],
  ['kein Fisch', ['fish']],
])('resolves %j to the selectable allergens %j', (text, allergens) => {
  expect(resolveAllergen(text, catalog)).toEqual({
    text,
    allergens,
    foods: [],
    unmatchedWords: [],
  });
});
