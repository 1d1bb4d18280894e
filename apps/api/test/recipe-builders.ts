import { randomUUID } from 'node:crypto';
import { buildRecipe } from '../../../packages/domain/test/build-recipe.ts';

export function buildImportedRecipe(overrides = {}) {
  return buildRecipe({ id: randomUUID(), sourceUrl: null, sourceText: '', ...overrides });
}
