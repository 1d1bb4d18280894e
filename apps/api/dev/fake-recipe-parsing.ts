import type { CompletionRequest } from '../src/adapters/vision-model/completion-client.ts';

export function createFakeRecipeReply(request: CompletionRequest): object {
  return {};
}
