import {randomUUID} from 'node:crypto';
import {getFiscalYearAt} from '@michikusa/core/rules/calendar';
import {createDonation} from '../../server/src/modules/donations/createDonation';
import type {DemoContext} from './demoContext';
import {getStableRandom} from './random';
import {WALKER_LOGINS} from './walkerLogins';

const CAMPAIGN_SCHOOL_COUNT = 10;
const SCHOOL_INDEX_STRIDE = 9;
const DONOR_COUNT = 150;

/** Gives some schools enough donors to appear in the reports, which hide small cells. */
export async function loadSchoolCampaigns(context: DemoContext): Promise<void> {
  const {db, clock, walkerIds, schoolIds} = context;
  const donors = await db
    .selectFrom('pointBalances')
    .innerJoin('walkers', 'walkers.id', 'walkerId')
    .select(['walkerId', 'contact', 'balance'])
    .where('walkerId', 'in', walkerIds.slice(WALKER_LOGINS.length))
    .where('fiscalYear', '=', getFiscalYearAt(clock.now()))
    .where('balance', '>', 0)
    .orderBy('contact')
    .limit(DONOR_COUNT)
    .execute();
  await Promise.all(
    donors.map(({walkerId, contact, balance}, index) =>
      createDonation(context, walkerId, {
        id: randomUUID(),
        schoolId:
          schoolIds[(index % CAMPAIGN_SCHOOL_COUNT) * SCHOOL_INDEX_STRIDE],
        points: Math.ceil(
          balance * (0.1 + 0.4 * getStableRandom('campaign', contact)),
        ),
      }),
    ),
  );
}
