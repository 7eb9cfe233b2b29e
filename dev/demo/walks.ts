import {getFiscalYearAt, toJapanDate} from '@michikusa/core/rules/calendar';
import type {Coordinate} from '@michikusa/core/rules/geo';
import type {Insertable} from 'kysely';
import type {DB} from '../../server/src/db/schema';
import {
  recordPasses,
  startRun,
} from '../../server/src/modules/courses/realRuns';
import {joinVirtualCourse} from '../../server/src/modules/courses/virtualRuns';
import {joinByCode} from '../../server/src/modules/events/joinEvent';
import {stampSpot} from '../../server/src/modules/events/stampSpot';
import {fixClock, getRelativeTime, type DemoContext} from './demoContext';
import {getStableRandom, pickItem} from './random';
import {DEMO_EVENT_CODE} from './walkContent/eventCode';
import {insertEvents} from './walkContent/events';
import {buildRealCourses} from './walkContent/realCourses';
import {insertScenes} from './walkContent/scenes';
import {buildVirtualCourses} from './walkContent/virtualCourses';
import {WALKER_LOGINS} from './walkerLogins';

// Enough for the reports, which hide figures about fewer than ten people.
const PARTICIPANT_COUNT = 130;
const RALLY_PARTICIPANT_COUNT = 46;
const RALLY_FINISHER_COUNT = 12;

// Visits lie an hour apart, so that the staff's review finds no impossible travel.
const COURSE_START_HOUR = 9;
const EVENT_HOUR = 11;
const FIRST_STAMP_HOUR = 12;

function fixClockToYesterday(context: DemoContext, hour: number): DemoContext {
  return fixClock(context, getRelativeTime(context, -1, hour));
}

/** Returns the ids in the order of `courses`. */
async function insertCourses(
  {db}: DemoContext,
  courses: Insertable<DB['courses']>[],
): Promise<string[]> {
  const rows = await db
    .insertInto('courses')
    .values(courses)
    .returning('id')
    .execute();
  return rows.map(row => row.id);
}

function buildFix({lat, lng}: Coordinate) {
  return {lat, lng, accuracyM: 10, isSimulated: false};
}

async function walkCourse(
  context: DemoContext,
  walkerId: string,
  courseId: string,
): Promise<void> {
  const {run} = await startRun(
    fixClockToYesterday(context, COURSE_START_HOUR),
    walkerId,
    courseId,
  );
  const passes = run.checkpoints.map((checkpoint, checkpointIndex) => ({
    ...buildFix(checkpoint),
    checkpointIndex,
    passedAt: run.startedAt,
  }));
  await recordPasses(
    fixClockToYesterday(context, COURSE_START_HOUR + 1),
    walkerId,
    run.id,
    passes,
  );
}

/** Walkers other than the test logins who have steps on the context's date. */
async function listParticipantIds({
  db,
  clock,
  walkerIds,
}: DemoContext): Promise<string[]> {
  const walkers = await db
    .selectFrom('walkers')
    .innerJoin('dailySteps', 'walkerId', 'id')
    .select('id')
    .where('id', 'in', walkerIds.slice(WALKER_LOGINS.length))
    .where('date', '=', toJapanDate(clock.now()))
    .orderBy('contact')
    .limit(PARTICIPANT_COUNT)
    .execute();
  return walkers.map(walker => walker.id);
}

export async function loadWalks(context: DemoContext): Promise<void> {
  const imageIds = await insertScenes(context);
  const realCourseIds = await insertCourses(
    context,
    buildRealCourses(context, imageIds),
  );
  const [townCourseId, riverCourseId] = realCourseIds;
  const [islandCourseId, highwayCourseId, moonCourseId] = await insertCourses(
    context,
    buildVirtualCourses(context, imageIds),
  );
  const {fairId, lessonId, spots} = await insertEvents(context, imageIds);
  const yesterday = fixClockToYesterday(context, EVENT_HOUR);
  // On 1 April, yesterday's fiscal year is closed to awards.
  if (
    getFiscalYearAt(yesterday.clock.now()) <
    getFiscalYearAt(context.clock.now())
  ) {
    return;
  }

  async function stampSpots(walkerId: string, visitedSpots: typeof spots) {
    for (const spot of visitedSpots) {
      await stampSpot(
        fixClockToYesterday(context, FIRST_STAMP_HOUR + spot.sortOrder),
        walkerId,
        spot.id,
        buildFix(spot),
      );
    }
  }

  async function loadParticipant(walkerId: string, index: number) {
    await walkCourse(
      context,
      walkerId,
      pickItem([townCourseId, ...realCourseIds], 'course', index),
    );
    await joinVirtualCourse(
      yesterday,
      walkerId,
      pickItem(
        [islandCourseId, islandCourseId, highwayCourseId, moonCourseId],
        'virtualCourse',
        index,
      ),
    );
    await joinByCode(
      yesterday,
      walkerId,
      pickItem([fairId, fairId, lessonId], 'event', index),
      DEMO_EVENT_CODE,
    );
    if (index < RALLY_PARTICIPANT_COUNT) {
      const visitRate = index < RALLY_FINISHER_COUNT ? 1 : 0.25;
      await stampSpots(
        walkerId,
        spots.filter(spot => getStableRandom(spot.name, index) < visitRate),
      );
    }
  }

  // The first course, the fair and the first spot are left to do, all where the simulated phone starts.
  const [mainWalkerId] = context.walkerIds;
  await joinVirtualCourse(
    fixClock(context, getRelativeTime(context, -8)),
    mainWalkerId,
    highwayCourseId,
  );
  await walkCourse(context, mainWalkerId, riverCourseId);
  await stampSpots(mainWalkerId, [spots[1], spots[2], spots[4], spots[7]]);

  const participantIds = await listParticipantIds(yesterday);
  await Promise.all(participantIds.map(loadParticipant));
}
