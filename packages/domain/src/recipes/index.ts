export * from './portion-meal.ts';
export * from './recipe.ts';
