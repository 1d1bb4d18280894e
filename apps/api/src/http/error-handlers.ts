import { ERROR_STATUSES, type ErrorResponse } from '@photo-calorie/api-contract';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ModelError } from '../adapters/vision-model/completion-client.ts';
import { isConnectionError } from '../database/connection-error.ts';
import { ApiError } from './api-error.ts';

// A validation message quotes the invalid values, which can be as large as the body.
const MAX_MESSAGE_LENGTH = 1000;

function toErrorResponse(error: FastifyError, request: FastifyRequest): ErrorResponse {
  if (error instanceof ApiError || error instanceof ModelError) {
    return { code: error.code, message: error.message };
  }

  const statusCode = error.statusCode ?? 500;
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return { code: 'payloadTooLarge', message: `body must be at most ${bodyLimit} bytes` };
  }
  if (statusCode < 500) {
    return { code: 'invalidRequest', message: error.message.slice(0, MAX_MESSAGE_LENGTH) };
  }
  if (isConnectionError(error)) {
    return { code: 'databaseUnavailable', message: 'The database does not answer' };
  }
  return { code: 'internalError', message: `Unexpected error in request ${request.id}` };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const response = toErrorResponse(error, request);
  const statusCode = ERROR_STATUSES[response.code];
  if (statusCode >= 500) {
    const { method, routeOptions } = request;
    request.log.error({ err: error, method, route: routeOptions.url }, 'request failed');
  }
  void reply.status(statusCode).send(response);
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'No route matches the method and path');
  });
}
