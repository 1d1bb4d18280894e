import type { ErrorCode } from '@photo-calorie/api-contract';

export type AppErrorCode = ErrorCode | 'networkError' | 'storageFull' | 'unexpectedError';

/** A failure that the app can explain to the user. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unexpectedError';
}
