import type { recipes as english } from '../en/recipes.ts';

export const recipes: typeof english = {};
