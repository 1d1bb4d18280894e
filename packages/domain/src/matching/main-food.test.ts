import { describe, expect, it } from 'vitest';
import { catalog } from '../../test/builders.ts';
import { getMainFood } from './main-food.ts';
import { matchFoods } from './match-foods.ts';

describe('getMainFood', () => {
  it.each([
    ['Kiwisalat', 'salad'],
    ['kiwi soup', 'soup'],
    ['Vollkornbrot mit Butter', 'wholegrain-bread'],
    ['Yogurt, plain', 'yogurt'],
    ['Milk, almond', 'almond-drink'],
    ['Fish, cod', 'cod'],
    ['Pizza Kiwi', 'pizza'],
    ['Kohlrabi Müllerin Art', 'kohlrabi'],
    ['Kohlrabi, überbacken', 'kohlrabi'],
    ['Kartofel', undefined],
    ['Spuren von Sesam', undefined],
  ])('finds that of %s', (text, foodId) => {
    expect(getMainFood(matchFoods(text, catalog))?.id).toBe(foodId);
  });
});
