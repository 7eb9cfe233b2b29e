import pg from 'pg';

const TRANSIENT_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, during a failover
  '25P03', // idle-in-transaction timeout
  '40', // serialisation failure or deadlock
  '53', // insufficient resources, such as too many connections
  '55000', // object not in prerequisite state, such as a database closed to connections
  '55P03', // lock timeout
  '57', // statement timeout, shutdown or start-up
];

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

// pg and pg-pool give their own errors no code.
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** True for a lost connection, a timeout or a conflict: the same request may succeed later. */
export function isTransientDatabaseError(
  error: NodeJS.ErrnoException,
): boolean {
  const {code = '', message} = error;
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PREFIXES.some(prefix => code.startsWith(prefix));
  }
  return (
    NETWORK_ERROR_CODES.includes(code) || DRIVER_ERROR_MESSAGE.test(message)
  );
}
