import { evaluateChecks } from '../src/checks/evaluate-checks.ts';
import { loadFoodCatalog } from '../src/foods/load-food-catalog.ts';
import { mapNutrients } from '../src/nutrients/nutrients.ts';

export const catalog = loadFoodCatalog();

/** Builds 100 g of a food without triggers, named by the user; unspecified nutrients are 0. */
export function buildMealItem({ nutrientsPer100g = {}, ...overrides } = {}) {
  return {
    name: 'Reis',
    nameSource: 'user',
    grams: 100,
    confidence: 1,
    likelyIngredients: [],
    nutrientsPer100g: { ...mapNutrients(() => 0), ...nutrientsPer100g },
    ...overrides,
  };
}

export function buildMeal(itemOverrides = [{}], overrides = {}) {
  return {
    name: 'Reis',
    source: 'text',
    checkScope: 'all',
    isPortionConfirmed: true,
    hasUnansweredQuestion: false,
    notes: [],
    items: itemOverrides.map((item) => buildMealItem(item)),
    ...overrides,
  };
}

export function buildProfile(overrides = {}) {
  return {
    sex: 'female',
    birthDate: '1990-05-20',
    heightCm: 170,
    weightKg: 70,
    activityFactor: 1.375,
    goal: 'maintain',
    rateKgPerWeek: 0,
    allergens: [],
    conditions: [],
    medications: [],
    diets: [],
    dislikes: [],
    ...overrides,
  };
}

export function runCheck(checkKind, meal, profileOverrides) {
  const results = evaluateChecks(meal, buildProfile(profileOverrides), catalog);
  return results.find((result) => result.check === checkKind);
}
