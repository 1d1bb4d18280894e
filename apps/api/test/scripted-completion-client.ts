import { once } from 'node:events';
import { ModelError } from '../src/adapters/vision-model/completion-client.ts';

/**
 * Answers from `replies`, then from `fallbackClient`. A reply is raw text, an object that is sent
 * as JSON, `{ errorCode }` for a failing call, or a function of the request that returns one.
 * A streamed reply can also be a list of chunks: text, `{ errorCode }`, or `{ stalls: true }`, which
 * waits until the call is aborted.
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

  async function* streamCompletion(request) {
    requests.push(request);
    if (replies.length === 0) return yield* fallbackClient.streamCompletion(request);

    for (const chunk of [replies.shift()].flat()) {
      if (chunk.stalls && !request.signal.aborted) await once(request.signal, 'abort');
      request.signal.throwIfAborted();
      if (chunk.errorCode) throw new ModelError(chunk.errorCode, 'Scripted failure');
      yield chunk;
    }
  }

  return { replies, requests, requestCompletion, streamCompletion };
}
