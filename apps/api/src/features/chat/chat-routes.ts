import { askQuestionRoute, reportAnswerRoute } from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute, registerStreamRoute } from '../../http/register-route.ts';
import { answerQuestion, reportAnswer } from './chat-service.ts';

export function registerChatRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerStreamRoute(app, askQuestionRoute, ({ caller, body }, signal) =>
    answerQuestion(dependencies, caller, body, signal),
  );

  registerRoute(app, reportAnswerRoute, ({ caller, body }) =>
    reportAnswer(dependencies, caller.id, body.answer),
  );
}
