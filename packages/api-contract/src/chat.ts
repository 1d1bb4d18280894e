import { type } from 'arktype';
import { languageSchema } from './accounts.ts';
import { errorResponseSchema } from './errors.ts';
import type { Route } from './route.ts';

export const MAX_CHAT_QUESTION_LENGTH = 1000;
export const MAX_CHAT_ANSWER_LENGTH = 4000;
export const MAX_CHAT_HISTORY_COUNT = 4;

const questionSchema = type(/\S/).atMostLength(MAX_CHAT_QUESTION_LENGTH);
const answerSchema = type(/\S/).atMostLength(MAX_CHAT_ANSWER_LENGTH);

export const askQuestionRoute = {
  method: 'POST',
  path: '/v1/chat/answers',
  summary: 'Stream the answer to a nutrition question',
  access: 'consentingMember',
  body: type({
    language: languageSchema,
    /** Earlier user and assistant turns, the oldest first. A client cannot name any other role. */
    history: type({ question: questionSchema, answer: answerSchema })
      .array()
      .atMostLength(MAX_CHAT_HISTORY_COUNT),
    question: questionSchema,
  }),
  /** An answer is complete only if `done` follows it. */
  event: type.or(
    { type: "'text'", text: 'string' },
    { type: "'done'" },
    { type: "'error'", code: errorResponseSchema.get('code') },
  ),
} satisfies Route;

export type ChatQuestion = typeof askQuestionRoute.body.infer;
export type ChatEvent = typeof askQuestionRoute.event.infer;

export const reportAnswerRoute = {
  method: 'POST',
  path: '/v1/chat/reports',
  summary: 'Mail one answer to the operator',
  access: 'consentingMember',
  body: type({ answer: answerSchema }),
} satisfies Route;
