import OpenAI from 'openai';
import type { Config } from '../../config.ts';
import { ResponseError } from '../response-error.ts';
import {
  type CompletionClient,
  type CompletionRequest,
  LONG_REPLY_TIMEOUT_MS,
  ModelError,
  type StreamRequest,
} from './completion-client.ts';

export type ModelConfig = Pick<Config, Extract<keyof Config, `VISION_MODEL_${string}`>>;

const BUSY_STATUSES = [429, 503];

function createMessages({
  systemPrompt,
  userText,
  jpegImages,
}: CompletionRequest): OpenAI.ChatCompletionMessageParam[] {
  const imageParts = jpegImages.map((image) => ({
    type: 'image_url' as const,
    image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` },
  }));
  return [
    { role: 'system', content: systemPrompt },
    { role: 'user', content: [...imageParts, { type: 'text', text: userText }] },
  ];
}

// The library's own errors are never the cause, because they quote the response body.
function toModelError(error: unknown, timeoutSignal: AbortSignal): ModelError {
  if (error instanceof ModelError) return error;
  if (timeoutSignal.aborted) return new ModelError('modelTimeout', 'The model call timed out');
  if (error instanceof OpenAI.APIConnectionError) {
    return new ModelError('modelUnavailable', 'The model server is unreachable', {
      cause: error.cause,
    });
  }
  if (error instanceof OpenAI.APIError && typeof error.status === 'number') {
    const code = BUSY_STATUSES.includes(error.status) ? 'modelBusy' : 'modelUnavailable';
    return new ModelError(code, `The model server answered with status ${error.status}`, {
      cause: new ResponseError(error.status),
    });
  }
  return new ModelError('modelUnavailable', 'The response is malformed or reports an error');
}

/** Talks to the operator's own OpenAI-compatible server: vLLM, llama-server or Ollama. */
export function createOpenAiCompletionClient(
  config: ModelConfig,
  defaultTimeoutMs: number,
): CompletionClient {
  const openAi = new OpenAI({
    baseURL: config.VISION_MODEL_URL,
    apiKey: config.VISION_MODEL_API_KEY,
    // The library would otherwise take these three from OPENAI_* environment variables.
    organization: null,
    project: null,
    defaultHeaders: { authorization: `Bearer ${config.VISION_MODEL_API_KEY}` },
    // A followed redirect would send photos and health data to another server.
    fetchOptions: { redirect: 'manual' },
    maxRetries: 0,
    logLevel: 'off',
  });
  let activeCallCount = 0;

  async function sendRequest(request: CompletionRequest, signal: AbortSignal): Promise<string> {
    const { choices } = await openAi.chat.completions.create(
      {
        ...config.VISION_MODEL_EXTRA_BODY,
        model: config.VISION_MODEL_NAME,
        messages: createMessages(request),
        response_format: { type: 'json_schema', json_schema: request.replySchema },
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- All three servers read this one.
        max_tokens: request.maxTokens,
        temperature: 0,
      },
      { signal },
    );

    // A truncated reply is never repaired: the lost item may be the allergen.
    const [choice] = choices;
    if (choice?.finish_reason !== 'stop' || !choice.message.content) {
      throw new ModelError('invalidModelReply', 'The reply is truncated or empty');
    }
    return choice.message.content;
  }

  function acquireSlot(): void {
    if (activeCallCount >= config.VISION_MODEL_CONCURRENCY) {
      throw new ModelError('modelBusy', `${activeCallCount} model calls are already running`);
    }
    activeCallCount += 1;
  }

  async function requestCompletion(request: CompletionRequest): Promise<string> {
    acquireSlot();
    // Unlike the client's timeout option, a signal also covers reading the response body.
    const timeoutSignal = AbortSignal.timeout(request.timeoutMs ?? defaultTimeoutMs);
    try {
      return await sendRequest(request, timeoutSignal);
    } catch (error) {
      throw toModelError(error, timeoutSignal);
    } finally {
      activeCallCount -= 1;
    }
  }

  async function* sendStreamRequest(
    request: StreamRequest,
    signal: AbortSignal,
  ): AsyncIterable<string> {
    const chunks = await openAi.chat.completions.create(
      {
        ...config.VISION_MODEL_EXTRA_BODY,
        model: config.VISION_MODEL_NAME,
        messages: [{ role: 'system', content: request.systemPrompt }, ...request.turns],
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- All three servers read this one.
        max_tokens: request.maxTokens,
        temperature: request.temperature,
        stream: true,
      },
      { signal },
    );

    for await (const {
      choices: [choice],
    } of chunks) {
      if (choice?.delta.content) yield choice.delta.content;
      if (choice?.finish_reason === 'stop') return;
    }
    // The library also ends an aborted stream without an error.
    signal.throwIfAborted();
    throw new ModelError('invalidModelReply', 'The reply is truncated');
  }

  /** Here `defaultTimeoutMs` limits the wait for each chunk of text, not the whole reply. */
  async function* streamCompletion(request: StreamRequest): AsyncIterable<string> {
    acquireSlot();
    const timeoutController = new AbortController();
    const stallTimer = setTimeout(() => timeoutController.abort(), defaultTimeoutMs);
    // Node 20 garbage-collects an AbortSignal.timeout() that only AbortSignal.any() refers to.
    const replyTimer = setTimeout(() => timeoutController.abort(), LONG_REPLY_TIMEOUT_MS);
    const signal = AbortSignal.any([request.signal, timeoutController.signal]);
    try {
      for await (const text of sendStreamRequest(request, signal)) {
        stallTimer.refresh();
        yield text;
      }
    } catch (error) {
      throw toModelError(error, timeoutController.signal);
    } finally {
      clearTimeout(stallTimer);
      clearTimeout(replyTimer);
      activeCallCount -= 1;
    }
  }

  return { requestCompletion, streamCompletion };
}
