import {expect, onTestFinished} from 'vitest';
import {connectClient} from '../../server/src/db/connectClient';

const LOCK_WAIT_TIMEOUT_MS = 30_000;

export function startRequests(requestCount, sendRequest) {
  return Array.from({length: requestCount}, (_value, index) =>
    sendRequest(index),
  );
}

/** Counts `requests` by error code, and under `ok` those that succeed. */
export async function countOutcomes(requests) {
  const counts = {};
  for (const result of await Promise.allSettled(requests)) {
    const outcome = result.status === 'fulfilled' ? 'ok' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Locks every row of `table` from another connection, which suspends the requests that need one. */
export async function lockRows(databaseUrl, table) {
  const client = await connectClient(databaseUrl);
  onTestFinished(() => client.end());
  await client.query(`begin; select from ${table} for no key update`);

  async function listBlockedProcessIds() {
    const {rows} = await client.query(
      'select pid from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))',
    );
    return rows.map(row => row.pid);
  }

  return {
    async waitForBlockedQuery() {
      await expect
        .poll(listBlockedProcessIds, {timeout: LOCK_WAIT_TIMEOUT_MS})
        .not.toEqual([]);
    },
    async terminateBlockedConnections() {
      await client.query('select pg_terminate_backend(unnest($1::integer[]))', [
        await listBlockedProcessIds(),
      ]);
    },
    commit: () => client.query('commit'),
    runQuery: statement => client.query(statement),
    release: () => client.query('rollback'),
  };
}
