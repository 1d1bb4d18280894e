import { type } from 'arktype';
import type { CompletionClient } from './completion-client.ts';
import { parseReply } from './parse-reply.ts';
import { createRecipeCompletionRequest, type RecipeRequest } from './recipe-prompt.ts';

export type { RecipeRequest };

const replySchema = type({
  title: 'string',
  servings: 'number | null',
  /** Empty if the source has no ingredient list. */
  ingredients: 'string[]',
  steps: 'string[]',
});

export type ParsedRecipe = typeof replySchema.infer;

export async function parseRecipe(
  client: CompletionClient,
  request: RecipeRequest,
): Promise<ParsedRecipe> {
  const replyText = await client.requestCompletion(createRecipeCompletionRequest(request));
  return parseReply(replyText, replySchema);
}
