import { describe, expect, it } from 'vitest';
import { catalog } from '../../test/builders.ts';
import { mapNutrients } from '../nutrients/nutrients.ts';
import { createPhotoItem } from './create-photo-item.ts';

function getNutrientsPer100g({ name = 'Reis', grams = 100, ...nutrients }) {
  const estimatedItem = {
    name,
    grams,
    confidence: 0.9,
    likelyIngredients: [],
    nutrients: { ...mapNutrients(() => null), ...nutrients },
  };
  return createPhotoItem(estimatedItem, catalog).nutrientsPer100g;
}

describe('createPhotoItem', () => {
  it("keeps the model's figures", () => {
    expect(getNutrientsPer100g({ name: 'Sojasauce', grams: 20, kcal: 10 }).kcal).toBe(50);
  });

  it('fills a missing figure from the catalog', () => {
    expect(getNutrientsPer100g({ name: 'Sojasauce' }).kcal).toBe(66);
  });

  it.each(['sodiumMg', 'sugar', 'carbs', 'satFat'])(
    'leaves the missing %s of a partly unknown name null',
    (key) => {
      expect(getNutrientsPer100g({ name: 'rice with xylqz' })[key]).toBeNull();
    },
  );

  it('leaves a missing figure of an unknown food null', () => {
    expect(getNutrientsPer100g({ name: 'Xylqz', kcal: 100 }).sodiumMg).toBeNull();
  });

  it.each([
    ['kcal', { kcal: 5000 }],
    ['sodiumMg', { sodiumMg: -5 }],
    ['protein', { protein: 80, carbs: 80, fat: 0 }],
    ['carbs', { carbs: 5, sugar: 30 }],
    ['fat', { fat: 2, satFat: 9 }],
  ])('discards %s from the impossible figures %o', (key, nutrients) => {
    expect(getNutrientsPer100g({ name: 'Xylqz', ...nutrients })[key]).toBeNull();
  });

  it('computes kcal from macronutrients that contradict it', () => {
    expect(getNutrientsPer100g({ protein: 10, carbs: 30, fat: 10, kcal: 1046 }).kcal).toBe(250);
  });

  it('keeps kcal that are close to the macronutrients', () => {
    expect(getNutrientsPer100g({ protein: 10, carbs: 30, fat: 10, kcal: 270 }).kcal).toBe(270);
  });

  it('keeps the kcal that alcohol explains', () => {
    const nutrients = getNutrientsPer100g({
      name: 'Rotwein',
      protein: 0,
      carbs: 2,
      fat: 0,
      kcal: 85,
    });

    expect(nutrients.kcal).toBe(85);
  });
});
