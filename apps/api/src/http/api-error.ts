import type { ErrorCode } from '@photo-calorie/api-contract';

/** An expected failure. Its code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
