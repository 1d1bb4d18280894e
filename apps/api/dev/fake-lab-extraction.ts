import type { CompletionRequest } from '../src/adapters/vision-model/completion-client.ts';

export function createFakeLabReply(request: CompletionRequest): object {
  return {};
}
