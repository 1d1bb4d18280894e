import { randomUUID } from 'node:crypto';
import { buildMeal } from '@photo-calorie/domain/test';

export const TEST_TIME = '2027-07-10T10:00:00.000Z';
export const TEST_DATE = '2027-07-10';

function buildModelItem(overrides = {}) {
  return {
    name: 'rice',
    grams: 240,
    kcal: 312,
    protein: 6,
    carbs: 68,
    fat: 1,
    satFat: 0.2,
    fibre: 1,
    sugar: 0.2,
    sodiumMg: 10,
    confidence: 95,
    likelyIngredients: [],
    ...overrides,
  };
}

export function buildDoneReply(itemOverrides = [{}], overrides = {}) {
  return {
    status: 'done',
    dish: 'Boiled rice',
    items: itemOverrides.map((item) => buildModelItem(item)),
    ...overrides,
  };
}

export function buildClarifyReply(overrides = {}) {
  return {
    status: 'clarify',
    question: 'Which sauce is it?',
    options: ['Cream sauce', 'Tomato sauce'],
    ...overrides,
  };
}

function buildEntry(fields) {
  return { id: randomUUID(), date: TEST_DATE, updatedAt: TEST_TIME, ...fields };
}

export function buildMealEntry(overrides = {}) {
  return buildEntry({ type: 'meal', slot: 'lunch', meal: buildMeal(), scanId: null, ...overrides });
}

export function buildQuickAddEntry(overrides = {}) {
  return buildEntry({ type: 'quickAdd', slot: 'snack', kcal: 200, ...overrides });
}

export function buildWaterEntry(overrides = {}) {
  return buildEntry({ type: 'water', ml: 250, ...overrides });
}

export function buildExerciseEntry(overrides = {}) {
  return buildEntry({
    type: 'exercise',
    activity: 'running',
    minutes: 30,
    kcalBurned: 315,
    ...overrides,
  });
}

export function buildWeightEntry(overrides = {}) {
  return buildEntry({ type: 'weight', kg: 68, ...overrides });
}

export function buildFavoriteMeal(overrides = {}) {
  return { id: randomUUID(), updatedAt: TEST_TIME, meal: buildMeal(), scanId: null, ...overrides };
}
