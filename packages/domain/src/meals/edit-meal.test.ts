import { describe, expect, it } from 'vitest';
import { buildMeal, catalog } from '../../test/builders.ts';
import { sumNutrients } from '../nutrients/nutrients.ts';
import { addMealItem, removeMealItem, scaleMeal, updateMealItem } from './edit-meal.ts';

const estimatedRice = buildMeal([{ name: 'Reis', grams: 240, nutrientsPer100g: { kcal: 130 } }], {
  isPortionConfirmed: false,
});

describe('scaleMeal', () => {
  it('multiplies the weight of every item', () => {
    const meal = scaleMeal(buildMeal([{ grams: 200 }, { grams: 50 }]), 1.5);

    expect(meal.items.map((item) => item.grams)).toEqual([300, 75]);
  });

  it('confirms the portion', () => {
    expect(scaleMeal(estimatedRice, 1).isPortionConfirmed).toBe(true);
  });
});

describe('updateMealItem', () => {
  it('keeps the figures per 100 g when only the weight changes', () => {
    const meal = updateMealItem(estimatedRice, 0, { name: 'Reis', grams: 360 }, catalog);

    expect(sumNutrients(meal.items).kcal.amount).toBe(468);
  });

  it('restores the kcal when the weight is changed back', () => {
    const largerMeal = updateMealItem(estimatedRice, 0, { name: 'Reis', grams: 360 }, catalog);

    const meal = updateMealItem(largerMeal, 0, { name: 'Reis', grams: 240 }, catalog);

    expect(sumNutrients(meal.items).kcal.amount).toBe(312);
  });

  it('takes the figures of a renamed item from the catalog', () => {
    const meal = updateMealItem(estimatedRice, 0, { name: 'Sojasauce', grams: 240 }, catalog);

    expect(meal.items[0].nutrientsPer100g.kcal).toBe(66);
  });

  it('leaves the portion unconfirmed when only the name changes', () => {
    const meal = updateMealItem(estimatedRice, 0, { name: 'Quinoa', grams: 240 }, catalog);

    expect(meal.isPortionConfirmed).toBe(false);
  });
});

describe('addMealItem', () => {
  it('gives an unknown food unknown nutrients', () => {
    const meal = addMealItem(buildMeal([]), { name: 'Xylqz', grams: 50 }, catalog);

    expect(meal.items[0].nutrientsPer100g.kcal).toBeNull();
  });
});

describe('removeMealItem', () => {
  it('removes the item at the index', () => {
    const meal = removeMealItem(buildMeal([{ name: 'Reis' }, { name: 'Tofu' }]), 0);

    expect(meal.items.map((item) => item.name)).toEqual(['Tofu']);
  });
});
