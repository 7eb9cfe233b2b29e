import type {
  WeightEdit,
  WeightEditStatus,
} from '@michikusa/core/contract/weight';
import {
  addMilliseconds,
  toJapanDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {lockWalker} from '../../ledger/postings';

const IS_LATEST_EDIT = sql<boolean>`
  case when excluded.counter_id = weight_entries.counter_id
    then excluded.sequence >= weight_entries.sequence
    else excluded.edited_at >= weight_entries.edited_at
  end`;

/** Returns the dates that were written. The others already hold a later edit. */
async function upsertEdits(
  db: Database,
  walkerId: string,
  edits: WeightEdit[],
  now: Date,
): Promise<IsoDate[]> {
  if (edits.length === 0) {
    return [];
  }
  const rows = await db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    return trx
      .insertInto('weightEntries')
      .values(
        edits.map(({ageMs, ...edit}) => ({
          ...edit,
          walkerId,
          editedAt: addMilliseconds(now, -ageMs),
        })),
      )
      .onConflict(conflict =>
        conflict
          .columns(['walkerId', 'date'])
          .doUpdateSet(({ref}) => ({
            weightKg: ref('excluded.weightKg'),
            editedAt: ref('excluded.editedAt'),
            counterId: ref('excluded.counterId'),
            sequence: ref('excluded.sequence'),
          }))
          .where(IS_LATEST_EDIT),
      )
      .returning('date')
      .execute();
  });
  return rows.map(row => row.date);
}

export async function applyWeightEdits(
  {db, clock}: Pick<ServerContext, 'db' | 'clock'>,
  walkerId: string,
  edits: WeightEdit[],
): Promise<WeightEditStatus[]> {
  const now = clock.now();
  const today = toJapanDate(now);
  const writtenDates = await upsertEdits(
    db,
    walkerId,
    edits.filter(edit => edit.date <= today),
    now,
  );
  return edits.map(({date}) => {
    if (date > today) {
      return 'futureDate';
    }
    return writtenDates.includes(date) ? 'accepted' : 'superseded';
  });
}
