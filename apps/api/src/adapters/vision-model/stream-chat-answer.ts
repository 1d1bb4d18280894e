import { type ChatQuestion, MAX_CHAT_ANSWER_LENGTH } from '@photo-calorie/api-contract';
import { type ChatContext, createChatPrompt } from './chat-prompt.ts';
import { type CompletionClient, ModelError, type StreamRequest } from './completion-client.ts';

const MAX_ANSWER_TOKEN_COUNT = 800;
// Greedy decoding tends to repeat itself in prose, and would give a retry the same answer.
const TEMPERATURE = 0.4;

export interface ChatRequest extends ChatQuestion {
  context: ChatContext;
  signal: AbortSignal;
}

function listTurns({ history, question }: ChatQuestion): StreamRequest['turns'] {
  const earlierTurns = history.flatMap((exchange): StreamRequest['turns'] => [
    { role: 'user', content: exchange.question },
    { role: 'assistant', content: exchange.answer },
  ]);
  return [...earlierTurns, { role: 'user', content: question }];
}

export async function* streamChatAnswer(
  client: CompletionClient,
  request: ChatRequest,
): AsyncIterable<string> {
  const chunks = client.streamCompletion({
    systemPrompt: createChatPrompt(request.context, request.language),
    turns: listTurns(request),
    maxTokens: MAX_ANSWER_TOKEN_COUNT,
    temperature: TEMPERATURE,
    signal: request.signal,
  });

  let answer = '';
  for await (const text of chunks) {
    answer += text;
    if (answer.length > MAX_CHAT_ANSWER_LENGTH) {
      throw new ModelError(
        'invalidModelReply',
        `The answer exceeds ${MAX_CHAT_ANSWER_LENGTH} characters`,
      );
    }
    yield text;
  }
  if (answer.trim() === '') throw new ModelError('invalidModelReply', 'The answer is empty');
}
