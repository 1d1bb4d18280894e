/**
 * An outside service's HTTP status or error code. As an error's `cause` it reaches the log, which
 * has codes but no messages.
 */
export class ResponseError extends Error {
  readonly code: number | string;

  constructor(code: number | string) {
    super(`The service answered with ${code}`);
    this.code = code;
  }
}
