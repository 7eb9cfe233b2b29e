import {
  addDays,
  getFiscalYearAt,
  listDates,
  toJapanDate,
} from '@michikusa/core/rules/calendar';
import {
  calculateTickets,
  POINTS_PER_TICKET,
} from '@michikusa/core/rules/tickets';
import {randomUUID} from 'node:crypto';
import {createDonation} from '../../server/src/modules/donations/createDonation';
import {syncSteps} from '../../server/src/modules/steps/syncSteps';
import {YEAR_END_JOBS} from '../../server/src/modules/yearEnd/jobs';
import {fixClock, getRelativeTime, type DemoContext} from './demoContext';
import {getStableRandom, pickItem} from './random';
import {WALKER_LOGINS} from './walkerLogins';
import {HISTORY_DAY_COUNT} from './walkers';

const PERIOD_DAY_COUNT = 30;
const TEST_LOGIN_AVERAGE_STEPS = 7000;

interface DemoWalker {
  id: string;
  contact: string;
  createdAt: Date;
}

function generateSteps(
  {contact}: DemoWalker,
  date: string,
  isToday: boolean,
): number {
  const isTestLogin = WALKER_LOGINS.some(login => login.contact === contact);
  const averageSteps = isTestLogin
    ? TEST_LOGIN_AVERAGE_STEPS
    : 2500 + 8500 * getStableRandom('average', contact);
  const dayShare = isToday ? 0.5 : 1;
  return Math.round(
    dayShare * averageSteps * (0.5 + getStableRandom(contact, date)),
  );
}

/** Syncs the period that ends at the context's time, then sometimes donates. */
async function loadPeriod(
  context: DemoContext,
  walker: DemoWalker,
  periodsAgo: number,
): Promise<void> {
  const lastDate = toJapanDate(context.clock.now());
  const days = listDates(addDays(lastDate, 1 - PERIOD_DAY_COUNT), lastDate)
    .filter(date => date >= toJapanDate(walker.createdAt))
    .map(date => ({
      date,
      steps: generateSteps(walker, date, periodsAgo === 0 && date === lastDate),
      source: 'healthKit' as const,
    }));
  const {balance} = await syncSteps(context, walker.id, days);

  const points = calculateTickets(balance * 0.7) * POINTS_PER_TICKET;
  const isDonating =
    periodsAgo > 0 &&
    getStableRandom('donates', walker.contact, periodsAgo) < 0.5;
  if (isDonating && points > 0) {
    const preferenceIndex = pickItem(
      [0, 0, 0, 1, null],
      'preference',
      walker.contact,
      periodsAgo,
    );
    const schoolId =
      preferenceIndex === null
        ? null
        : pickItem(context.schoolIds, walker.contact, preferenceIndex);
    await createDonation(context, walker.id, {
      id: randomUUID(),
      schoolId,
      points,
    });
  }
}

/** Replays steps, donations and year ends in order, so that every ledger is one the server could have written. */
export async function loadHistory(context: DemoContext): Promise<void> {
  const walkers = await context.db
    .selectFrom('walkers')
    .select(['id', 'contact', 'createdAt'])
    .execute();
  let fiscalYear = getFiscalYearAt(
    getRelativeTime(context, -HISTORY_DAY_COUNT),
  );

  for (
    let periodsAgo = HISTORY_DAY_COUNT / PERIOD_DAY_COUNT;
    periodsAgo >= 0;
    periodsAgo--
  ) {
    const time =
      periodsAgo === 0
        ? context.clock.now()
        : getRelativeTime(context, -periodsAgo * PERIOD_DAY_COUNT, 20);
    const periodContext = fixClock(context, time);
    if (getFiscalYearAt(time) > fiscalYear) {
      fiscalYear = getFiscalYearAt(time);
      for (const job of YEAR_END_JOBS) {
        await job.run(periodContext, {});
      }
    }
    // One walker in seven has stopped using the app at some point.
    const activeWalkers = walkers.filter(
      (walker, index) =>
        walker.createdAt <= time && (index % 7 !== 6 || periodsAgo > index % 9),
    );
    await Promise.all(
      activeWalkers.map(walker =>
        loadPeriod(periodContext, walker, periodsAgo),
      ),
    );
  }
}
