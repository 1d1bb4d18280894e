import { ModelError } from '../src/adapters/vision-model/completion-client.ts';

/**
 * Answers from `replies`, then from `fallbackClient`. A reply is raw text, an object that is sent
 * as JSON, `{ errorCode }` for a failing call, or a function of the request that returns one.
 */
export function createScriptedCompletionClient(fallbackClient) {
  const replies = [];
  const requests = [];

  async function requestCompletion(request) {
    requests.push(request);
    if (replies.length === 0) return fallbackClient.requestCompletion(request);

    const nextReply = replies.shift();
    const reply = typeof nextReply === 'function' ? await nextReply(request) : nextReply;
    if (reply.errorCode) throw new ModelError(reply.errorCode, 'Scripted failure');
    return typeof reply === 'string' ? reply : JSON.stringify(reply);
  }

  return { replies, requests, requestCompletion };
}
