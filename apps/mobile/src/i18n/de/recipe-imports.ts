import type { recipeImports as english } from '../en/recipe-imports.ts';

export const recipeImports: typeof english = {};
