/** Fits 5,000 tokens at 45 a second, and ends before the app's request timeout of 135 s. */
export const LONG_REPLY_TIMEOUT_MS = 120_000;

export interface CompletionRequest {
  /** Constant text, which the model server caches. */
  systemPrompt: string;
  userText: string;
  jpegImages: Buffer[];
  replySchema: { name: string; schema: Record<string, unknown> };
  maxTokens: number;
  /** Overrides the client's default timeout. */
  timeoutMs?: number;
}

export interface StreamRequest {
  systemPrompt: string;
  turns: { role: 'user' | 'assistant'; content: string }[];
  maxTokens: number;
  temperature: number;
  /** Aborts the model call. The stream then rejects. */
  signal: AbortSignal;
}

/** The transport to the model server. It rejects with a `ModelError`. */
export interface CompletionClient {
  /** Returns the complete text of the model's reply. */
  requestCompletion: (request: CompletionRequest) => Promise<string>;
  /** Yields the reply in chunks, and rejects after the last one if the reply is truncated. */
  streamCompletion: (request: StreamRequest) => AsyncIterable<string>;
}

type ModelErrorCode = 'modelTimeout' | 'modelBusy' | 'modelUnavailable' | 'invalidModelReply';

/** Its message never quotes the model or its server, because their text can hold personal data. */
export class ModelError extends Error {
  readonly code: ModelErrorCode;

  constructor(code: ModelErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
