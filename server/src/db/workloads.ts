import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import type {Logger} from 'pino';
import {openDatabase} from './database';

interface PoolLimits {
  size: number;
  /** The longest wait for a free connection. */
  connectionTimeoutMs: number;
  statementTimeoutMs: number;
}

const WALKER_POOL_TIMEOUTS = {
  connectionTimeoutMs: 5000,
  statementTimeoutMs: 10_000,
};
const STAFF_POOL_LIMITS: PoolLimits = {
  size: 5,
  connectionTimeoutMs: 30_000,
  statementTimeoutMs: 5 * MINUTE_MS,
};
const JOB_POOL_LIMITS: PoolLimits = {
  size: 6,
  connectionTimeoutMs: MINUTE_MS,
  statementTimeoutMs: 60 * MINUTE_MS,
};

const TCP_KEEP_ALIVE_DELAY_MS = 10_000;
// Makes PostgreSQL release an unreachable server's session locks in a minute instead of two hours.
const DATABASE_KEEP_ALIVE_OPTIONS =
  '-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3';
// Compiling costs a staff list 0.3 s at a million walkers, and speeds up nothing.
const PLANNER_OPTIONS = '-c jit=off';

/** One pool per workload, so that slow staff queries and jobs never take the walkers' connections. */
export function openWorkloadDatabases(
  databaseUrl: string,
  logger: Logger,
  walkerPoolSize: number,
) {
  function openWorkload(name: string, limits: PoolLimits) {
    return openDatabase(databaseUrl, logger, {
      application_name: `michikusa_${name}`,
      max: limits.size,
      connectionTimeoutMillis: limits.connectionTimeoutMs,
      statement_timeout: limits.statementTimeoutMs,
      // Releases the locks of a server that lost its network inside a transaction.
      idle_in_transaction_session_timeout: limits.statementTimeoutMs,
      keepAlive: true,
      keepAliveInitialDelayMillis: TCP_KEEP_ALIVE_DELAY_MS,
      options: `${DATABASE_KEEP_ALIVE_OPTIONS} ${PLANNER_OPTIONS}`,
    });
  }

  return {
    walkers: openWorkload('walkers', {
      ...WALKER_POOL_TIMEOUTS,
      size: walkerPoolSize,
    }),
    staff: openWorkload('staff', STAFF_POOL_LIMITS),
    jobs: openWorkload('jobs', JOB_POOL_LIMITS),
  };
}
