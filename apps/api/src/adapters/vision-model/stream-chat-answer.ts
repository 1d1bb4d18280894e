import type { CompletionClient } from './completion-client.ts';

export interface ChatRequest {}

export function streamChatAnswer(
  client: CompletionClient,
  request: ChatRequest,
): AsyncIterable<string> {
  throw new Error('Not written yet');
}
