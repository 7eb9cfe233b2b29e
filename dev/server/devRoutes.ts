import {timestampSchema} from '@michikusa/core/contract/fields';
import {defineRoutes} from '@michikusa/core/contract/route';
import {getFiscalYearAt} from '@michikusa/core/rules/calendar';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {ServerContext} from '../../server/src/context';
import {addRoute} from '../../server/src/http/router';
import type {SettableClock} from './devClock';
import {runDueJobs} from './dueJobs';
import type {Outbox} from './outbox';

export interface DevContext extends ServerContext {
  clock: SettableClock;
  mailer: Outbox;
}

const devRoutes = defineRoutes({
  listMessages: {
    method: 'GET',
    path: '/dev/outbox',
    summary: 'Sent mail and SMS, newest first',
    access: 'public',
  },
  getClock: {
    method: 'GET',
    path: '/dev/clock',
    summary: "The server's time",
    access: 'public',
  },
  setClock: {
    method: 'PUT',
    path: '/dev/clock',
    summary: 'Set the time and run the jobs that fall due',
    access: 'public',
    body: z.object({now: timestampSchema}),
  },
});

/** After a move back into a closed year, points can be earned and donated again. What expired stays expired. */
async function reopenUnfinishedYears({db, clock}: DevContext): Promise<void> {
  await db
    .deleteFrom('closedFiscalYears')
    .where('fiscalYear', '>=', getFiscalYearAt(clock.now()))
    .execute();
}

export function registerDevRoutes(
  app: FastifyInstance,
  context: DevContext,
): void {
  const {clock, mailer} = context;

  addRoute(app, devRoutes.listMessages, async () => mailer.messages);
  addRoute(app, devRoutes.getClock, async () => ({now: clock.now()}));
  addRoute(app, devRoutes.setClock, async ({body}) => {
    const previousTime = clock.now();
    await clock.setTime(new Date(body.now));
    await reopenUnfinishedYears(context);
    await runDueJobs(context, previousTime);
    return {now: clock.now()};
  });
}
