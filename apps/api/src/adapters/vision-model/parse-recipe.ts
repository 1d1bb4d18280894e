import type { CompletionClient } from './completion-client.ts';

export interface RecipeRequest {}
export interface ParsedRecipe {}

export function parseRecipe(
  client: CompletionClient,
  request: RecipeRequest,
): Promise<ParsedRecipe> {
  throw new Error('Not written yet');
}
