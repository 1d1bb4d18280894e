import { createLogger } from '../src/logger.ts';

/** Returns the line that the API's logger writes for `error`. */
export function formatLogLine(error) {
  const lines = [];
  createLogger('error', { write: (line) => lines.push(line) }).error({ err: error }, 'failed');
  return lines.join('');
}
