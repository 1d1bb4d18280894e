import { type DestinationStream, type Logger, pino } from 'pino';

interface LoggedError {
  type: string;
  code: unknown;
}

// Messages and stacks stay out: those of PostgreSQL, SMTP and the model can quote personal data.
function serializeError(error: Error): LoggedError {
  return { type: error.constructor.name, code: 'code' in error ? error.code : undefined };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
