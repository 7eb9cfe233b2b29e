import {getLastClaimDate} from '@michikusa/core/rules/prizes';
import {sql} from 'kysely';
import type {DatabaseTransaction} from '../../db/database';
import {notifyWinnerJob} from './notifyWinner';

/** Each winner gets a job of their own, so that one unreachable contact delays nobody else. */
export async function offerPrizes(
  trx: DatabaseTransaction,
  rewardId: string,
  entryNumbers: number[],
  now: Date,
): Promise<void> {
  await sql`
    with offered as (
      insert into prizes (reward_id, entry_number, offered_at, last_claim_date)
      select ${rewardId}, unnest(${entryNumbers}::integer[]), ${now}, ${getLastClaimDate(now)}
      returning id
    )
    select graphile_worker.add_job(${notifyWinnerJob.name}, json_build_object('id', id))
    from offered
  `.execute(trx);
}
