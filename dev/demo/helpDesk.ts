import {randomUUID} from 'node:crypto';
import {
  addDays,
  addMilliseconds,
  listDates,
  toJapanDate,
} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../server/src/context';
import {stampSpot} from '../../server/src/modules/events/stampSpot';
import {adjustPoints} from '../../server/src/modules/helpDesk/adjustPoints';
import {correctSteps} from '../../server/src/modules/helpDesk/correctSteps';
import {approveRecovery} from '../../server/src/modules/helpDesk/recovery/decideRecovery';
import {requestRecovery} from '../../server/src/modules/helpDesk/recovery/requestRecovery';
import {
  setRankingExclusion,
  suspendWalker,
} from '../../server/src/modules/helpDesk/restrictions';
import {reportName} from '../../server/src/modules/rankings/reportName';
import {issueSignInCode} from '../../server/src/modules/signIn/codes';
import {syncSteps} from '../../server/src/modules/steps/syncSteps';
import {fixClock, getRelativeTime, type DemoContext} from './demoContext';
import {getStableRandom} from './random';

const IMPOSSIBLE_TRIP_MS = 20_000;

interface CaseContext extends DemoContext {
  staffId: string;
  approverId: string;
}

function getRelativeDate({clock}: DemoContext, dayOffset: number): string {
  return addDays(toJapanDate(clock.now()), dayOffset);
}

async function getStaffId(
  {db}: DemoContext,
  role: 'helpDesk' | 'administrator',
): Promise<string> {
  const member = await db
    .selectFrom('staffMembers')
    .select('id')
    .where('role', '=', role)
    .executeTakeFirstOrThrow();
  return member.id;
}

/** Walkers with no recent steps, whose days a case can fill freely. */
async function listLapsedWalkerIds(context: DemoContext): Promise<string[]> {
  const walkers = await context.db
    .selectFrom('walkers')
    .innerJoin('dailySteps', 'walkerId', 'id')
    .select('id')
    .groupBy('id')
    .having(eb => eb.fn.max('date'), '<', getRelativeDate(context, -20))
    .orderBy('contact')
    .execute();
  return walkers.map(walker => walker.id);
}

function syncRecentDays(
  context: DemoContext,
  walkerId: string,
  dayCount: number,
  averageSteps: number,
) {
  const days = listDates(
    getRelativeDate(context, -dayCount),
    getRelativeDate(context, -1),
  ).map(date => ({
    date,
    steps: Math.round(averageSteps * (0.9 + 0.2 * getStableRandom(date))),
    source: 'healthConnect' as const,
  }));
  return syncSteps(context, walkerId, days);
}

async function loadStepCases(
  context: CaseContext,
  walkerIds: string[],
): Promise<void> {
  const [excludedId, longDistanceId, correctedId, originalId, duplicateId] =
    walkerIds;
  const {staffId} = context;
  await syncRecentDays(context, excludedId, 9, 100_000);
  await setRankingExclusion(context, {staffId, walkerId: excludedId}, true);

  await syncRecentDays(context, longDistanceId, 1, 46_000);

  await syncRecentDays(context, correctedId, 6, 5200);
  await syncRecentDays(context, correctedId, 1, 49_000);
  const access = {staffId, walkerId: correctedId};
  await correctSteps(context, access, {
    id: randomUUID(),
    date: getRelativeDate(context, -1),
    steps: 3500,
    reason: '農作業の振動が歩数に数えられていたため',
  });
  await adjustPoints(context, access, {
    id: randomUUID(),
    amount: 30,
    reason: 'イベント会場で受付ができなかったため',
  });

  await syncRecentDays(context, originalId, 14, 8600);
  await syncRecentDays(context, duplicateId, 14, 8600);
  await suspendWalker(
    context,
    {staffId, walkerId: duplicateId},
    '同じ方の2つ目のアカウントと電話で確認したため',
  );
}

/** Stamps the westernmost and easternmost spots of running rallies within seconds. */
async function loadTravelCase(
  context: DemoContext,
  candidateIds: string[],
): Promise<void> {
  const {db, clock} = context;
  const spots = await db
    .selectFrom('rallySpots')
    .innerJoin('events', 'events.id', 'eventId')
    .select(['rallySpots.id', 'rallySpots.lat', 'rallySpots.lng'])
    .where('publishAt', '<=', clock.now())
    .where('startsAt', '<=', clock.now())
    .where('endsAt', '>', getRelativeTime(context, 1))
    .orderBy('rallySpots.lng')
    .execute();
  const walker = await db
    .selectFrom('walkers')
    .select('id')
    .where('id', 'in', candidateIds)
    .where('id', 'not in', db.selectFrom('stamps').select('walkerId'))
    .orderBy('contact')
    .executeTakeFirstOrThrow();
  const endpoints = spots.filter(
    (_spot, index) => index === 0 || index === spots.length - 1,
  );
  for (const [index, {id, ...position}] of endpoints.entries()) {
    const stampedAt = addMilliseconds(clock.now(), index * IMPOSSIBLE_TRIP_MS);
    await stampSpot(fixClock(context, stampedAt), walker.id, id, {
      ...position,
      accuracyM: 5,
      isSimulated: false,
    });
  }
}

async function loadNameCases(
  context: DemoContext,
  [advertiserId, impostorId, ...reporterIds]: string[],
): Promise<void> {
  const {db} = context;
  const nicknamesById = {
    [advertiserId]: '副業しませんか★連絡ください',
    [impostorId]: '凪原市役所【公式】',
  };
  for (const [walkerId, nickname] of Object.entries(nicknamesById)) {
    await db
      .updateTable('profiles')
      .set({nickname})
      .where('walkerId', '=', walkerId)
      .execute();
  }
  const group = await db
    .selectFrom('groups')
    .select('id')
    .where('kind', '=', 'group')
    .orderBy('joinCode')
    .executeTakeFirstOrThrow();
  const reports = [
    {subject: 'walker', id: advertiserId},
    {subject: 'walker', id: impostorId},
    {subject: 'group', id: group.id},
  ] as const;
  for (const [index, report] of reports.entries()) {
    const reportContext = fixClock(
      context,
      getRelativeTime(context, -1 - index, 19),
    );
    for (const reporterId of reporterIds.slice(index)) {
      await reportName(reportContext, reporterId, report);
    }
  }
}

/** One approved recovery, and one pending for each of the two staff logins to approve. */
async function loadRecoveryCases(
  context: CaseContext,
  walkerIds: string[],
): Promise<void> {
  const {staffId, approverId} = context;

  async function createRequest(
    requestContext: ServerContext,
    requesterId: string,
    index: number,
  ): Promise<string> {
    const id = randomUUID();
    const newContact = `recovered${index}@example.com`;
    await requestRecovery(requestContext, requesterId, {
      id,
      walkerId: walkerIds[index],
      newContact,
      code: await issueSignInCode(requestContext, newContact, 'recovery'),
      identityCheck: '運転免許証で、生まれた年と地区を確認',
    });
    return id;
  }

  const earlierContext = fixClock(context, getRelativeTime(context, -6, 14));
  const earlierId = await createRequest(earlierContext, staffId, 0);
  await approveRecovery(earlierContext, approverId, earlierId);
  await createRequest(context, staffId, 1);
  await createRequest(context, approverId, 2);
}

export async function loadHelpDeskCases(
  demoContext: DemoContext,
): Promise<void> {
  const context = {
    ...demoContext,
    staffId: await getStaffId(demoContext, 'helpDesk'),
    approverId: await getStaffId(demoContext, 'administrator'),
  };
  const walkerIds = await listLapsedWalkerIds(context);
  await loadStepCases(context, walkerIds.splice(0, 5));
  await loadNameCases(context, walkerIds.splice(0, 5));
  await loadRecoveryCases(context, walkerIds.splice(0, 3));
  await loadTravelCase(context, walkerIds);
}
