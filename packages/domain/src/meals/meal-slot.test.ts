import { expect, it } from 'vitest';
import { getMealSlotForHour } from './meal-slot.ts';

it.each([
  [2, 'snack'],
  [7, 'breakfast'],
  [11, 'lunch'],
  [16, 'snack'],
  [19, 'dinner'],
  [22, 'snack'],
])('preselects at hour %i the slot %s', (hour, expected) => {
  expect(getMealSlotForHour(hour)).toBe(expected);
});
