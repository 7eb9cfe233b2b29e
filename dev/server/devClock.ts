import type {Clock} from '@michikusa/core/clock';
import type pg from 'pg';

export interface SettableClock extends Clock {
  setTime(time: Date): void | Promise<void>;
}

/** Runs at real speed, at an offset that is stored in the dev database. */
export async function loadDevClock(pool: pg.Pool): Promise<SettableClock> {
  const {rows} = await pool.query(
    'select clock_offset_ms from michikusa_dev.state',
  );
  let offsetMs: number = rows[0].clock_offset_ms;
  return {
    now: () => new Date(Date.now() + offsetMs),
    async setTime(time) {
      offsetMs = time.getTime() - Date.now();
      await pool.query('update michikusa_dev.state set clock_offset_ms = $1', [
        offsetMs,
      ]);
    },
  };
}
