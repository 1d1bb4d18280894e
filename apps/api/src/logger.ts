import { type DestinationStream, type Logger, pino } from 'pino';

const FRAME_LOCATION = /^ {4}at .*?\/((?:apps|packages|node_modules)\/[\w@./-]+:\d+:\d+)\)?$/gm;

interface LoggedError {
  type: string;
  code?: unknown;
  /** The file, line and column of each stack frame. */
  locations?: string[];
  cause?: LoggedError;
}

function listLocations({ stack = '', message }: Error): string[] {
  const frames = stack.replace(`: ${message}`, '');
  return [...frames.matchAll(FRAME_LOCATION)].flatMap(([, location]) => location ?? []);
}

// Messages stay out: those of PostgreSQL, SMTP and the model can quote personal data.
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    locations: listLocations(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
