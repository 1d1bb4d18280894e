import type { mealPlans as english } from '../en/meal-plans.ts';

export const mealPlans: typeof english = {};
