export const recipeImports = {};
