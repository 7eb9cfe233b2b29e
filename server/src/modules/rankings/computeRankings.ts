import {randomUUID} from 'node:crypto';
import {WALKER_SCOPES} from '@michikusa/core/contract/rankings';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import {
  getPeriodDates,
  RANKING_PERIODS,
  type RankingPeriod,
} from '@michikusa/core/rules/rankings';
import type pg from 'pg';
import type {ServerContext} from '../../context';
import {stageRanks} from './stageRanks';
import {writeGroupRanks, writeLeaders, writeWalkerRanks} from './writeRanks';

// One run at a time, on one core, which leaves the other cores to walkers' requests.
const PREPARE_SESSION_SQL = `
  select pg_advisory_lock(hashtext('rankings'));
  set max_parallel_workers_per_gather = 0;
  set jit = off;
  set work_mem = '128MB'`;

/** Parameters: $1 snapshot id, $2 period, $3 first date, $4 now. Takes the slot that is not published. */
const CREATE_SNAPSHOT_SQL = `
  insert into ranking_snapshots (id, period, slot, first_date, computed_at)
  values ($1, $2, coalesce((select 1 - slot from ranking_snapshots where period = $2), 0), $3, $4)`;

/** Every statement commits by itself. Readers see none of them until the last one publishes the snapshot. */
async function computePeriod(
  client: pg.ClientBase,
  period: RankingPeriod,
  now: Date,
): Promise<void> {
  const snapshotId = randomUUID();
  const {firstDate} = getPeriodDates(period, toJapanDate(now));
  await client.query(
    'delete from ranking_snapshots where period = $1 and not is_published',
    [period],
  );
  await client.query(CREATE_SNAPSHOT_SQL, [snapshotId, period, firstDate, now]);

  const batchCount = await stageRanks(client, firstDate, now);
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
    await writeWalkerRanks(client, snapshotId, batchIndex);
  }
  for (const scope of WALKER_SCOPES) {
    await writeLeaders(client, snapshotId, scope);
  }
  await writeGroupRanks(client, snapshotId);
  await client.query('drop table staged_ranks');

  await client.query(
    'update ranking_snapshots set is_published = (id = $1) where period = $2',
    [snapshotId, period],
  );
}

export async function computeRankings({
  pool,
  clock,
}: Pick<ServerContext, 'pool' | 'clock'>): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(PREPARE_SESSION_SQL);
    for (const period of RANKING_PERIODS) {
      await computePeriod(client, period, clock.now());
    }
  } finally {
    // Destroying the connection discards its lock, settings and temporary table.
    client.release(true);
  }
}
