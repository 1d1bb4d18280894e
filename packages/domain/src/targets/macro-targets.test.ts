import { expect, it } from 'vitest';
import { calculateMacroTargetGrams } from './macro-targets.ts';

it('splits the target into 20 % protein, 50 % carbohydrates and 30 % fat', () => {
  expect(calculateMacroTargetGrams(1800)).toEqual({ protein: 90, carbs: 225, fat: 60, fibre: 30 });
});
