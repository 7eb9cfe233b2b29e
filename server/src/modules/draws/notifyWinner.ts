import {idParamsSchema} from '@michikusa/core/contract/fields';
import type {ServerContext} from '../../context';
import type {JobDefinition} from '../../jobs/job';
import {sendMessage} from '../../messaging/sendMessage';
import {getCitySettings} from '../city/queries';
import {selectPrizes} from './prizeQueries';
import {buildWinnerMessage} from './winnerMessage';

async function notifyWinner(
  context: ServerContext,
  prizeId: string,
): Promise<void> {
  const {db, clock} = context;
  const winner = await selectPrizes(db)
    .innerJoin('walkers', 'walkers.id', 'entrant.walkerId')
    .select(['contact', 'language', 'title', 'lastClaimDate'])
    .where('prizes.id', '=', prizeId)
    .where('status', '=', 'unclaimed')
    .where('notifiedAt', 'is', null)
    .executeTakeFirst();
  if (!winner) {
    return;
  }
  const message = buildWinnerMessage(winner, await getCitySettings(db));
  await sendMessage(context, winner.contact, message);
  await db
    .updateTable('prizes')
    .set({notifiedAt: clock.now()})
    .where('id', '=', prizeId)
    .execute();
}

export const notifyWinnerJob: JobDefinition = {
  name: 'notify_winner',
  run: (context, payload) =>
    notifyWinner(context, idParamsSchema.parse(payload).id),
};
