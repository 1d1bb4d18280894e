// SQLSTATE: connection exception, too many connections, and a server that stops or starts.
const CONNECTION_SQL_STATE = /^(?:08...|53300|57P0.)$/;

// The other adapters wrap their network errors, so a bare one comes from the database driver.
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

// pg gives these errors neither a class nor a code.
const DRIVER_MESSAGES = [
  'Client has encountered a connection error and is not queryable',
  'Connection terminated due to connection timeout',
  'Connection terminated unexpectedly',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

/** Returns whether `error` means that PostgreSQL is unreachable, not that it refused a query. */
export function isConnectionError({ code = '', message }: NodeJS.ErrnoException): boolean {
  return (
    CONNECTION_SQL_STATE.test(code) ||
    NETWORK_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGES.includes(message)
  );
}
