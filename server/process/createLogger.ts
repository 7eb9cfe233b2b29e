import {destination, pino, stdTimeFunctions, type Logger} from 'pino';

const LOG_BUFFER_BYTES = 2048;
// Two processes share standard output, and a pipe keeps writes whole only up to this size.
const MAX_ATOMIC_WRITE_BYTES = 4096;
const LOG_FLUSH_INTERVAL_MS = 250;

/** Buffered, so that a request's log line costs no system call. pino flushes at exit. */
export function createLogger(level: string): Logger {
  return pino(
    {level, timestamp: stdTimeFunctions.isoTime},
    destination({
      sync: false,
      minLength: LOG_BUFFER_BYTES,
      maxWrite: MAX_ATOMIC_WRITE_BYTES,
      periodicFlush: LOG_FLUSH_INTERVAL_MS,
    }),
  );
}
