import type { ChatEvent, ChatQuestion } from '@photo-calorie/api-contract';
import { ModelError } from '../../adapters/vision-model/completion-client.ts';
import type { ChatRequest } from '../../adapters/vision-model/stream-chat-answer.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeModelCall, consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import type { User } from '../accounts/user-tables.ts';
import { getChatContext } from './chat-context.ts';

const REPORT_LIMIT: RateLimit = { name: 'chatReports', maxCount: 10, windowSeconds: 3600 };

async function* streamAnswerEvents(
  { visionModel, logger }: Dependencies,
  request: ChatRequest,
): AsyncIterable<ChatEvent> {
  try {
    for await (const text of visionModel.streamChatAnswer(request)) yield { type: 'text', text };
    yield { type: 'done' };
  } catch (error) {
    if (request.signal.aborted) return;
    logger.error({ err: error }, 'chat answer failed');
    yield { type: 'error', code: error instanceof ModelError ? error.code : 'internalError' };
  }
}

export async function answerQuestion(
  dependencies: Dependencies,
  user: User,
  question: ChatQuestion,
  signal: AbortSignal,
): Promise<AsyncIterable<ChatEvent>> {
  await consumeModelCall(dependencies, user.id);
  const context = await getChatContext(dependencies, user);
  return streamAnswerEvents(dependencies, { ...question, context, signal });
}

/** The mail names neither the member nor the question. */
export async function reportAnswer(
  dependencies: Dependencies,
  userId: string,
  answer: string,
): Promise<void> {
  await consumeRateLimit(dependencies, REPORT_LIMIT, userId);
  try {
    await dependencies.mailSender.sendMail({
      to: dependencies.settings.reportMailTo,
      subject: 'Reported chat answer',
      text: `A member reported this answer. The text comes from their phone and is not verified.\n\n${answer}`,
    });
  } catch (error) {
    throw new ApiError('mailUnavailable', 'The mail server did not accept the report', {
      cause: error,
    });
  }
}
