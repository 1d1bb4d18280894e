import { describe, expect, it } from 'vitest';
import { buildMeal, catalog, runCheck } from '../../test/builders.ts';
import { renameMeal } from './rename-meal.ts';

const photographedSatay = buildMeal([{}], { name: 'Hähnchen Satay', source: 'photo' });

function getPeanutLevel(meal) {
  return runCheck('allergy', meal, { allergens: ['peanuts'] }).level;
}

describe('renameMeal', () => {
  it.each(['Mittagessen', 'Lunch', 'Kantine', '1'])(
    'keeps the warning from a dish name when the new name %j names no food',
    (name) => {
      expect(getPeanutLevel(renameMeal(photographedSatay, name, catalog))).toBe('noteworthy');
    },
  );

  it('keeps the doubt about an unrecognized dish name', () => {
    const meal = renameMeal({ ...photographedSatay, name: 'Xylqz' }, 'Lunch', catalog);

    expect(getPeanutLevel(meal)).toBe('notRated');
  });

  it('removes the warning when the user names another dish', () => {
    expect(getPeanutLevel(renameMeal(photographedSatay, 'Reis', catalog))).toBe('unremarkable');
  });

  it('adds no note for an old name without food', () => {
    const lunch = renameMeal(photographedSatay, 'Lunch', catalog);

    expect(renameMeal(lunch, 'Abendessen', catalog).notes).toEqual(['Hähnchen Satay']);
  });

  it('changes only the name of a typed meal', () => {
    const typedMeal = buildMeal();

    expect(renameMeal(typedMeal, 'Lunch', catalog)).toEqual({ ...typedMeal, name: 'Lunch' });
  });
});
