import {getFiscalYearAt} from '@michikusa/core/rules/calendar';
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

const PARTICIPANT_COUNT = 24;

// Visits lie an hour apart, so that the staff's review finds no impossible travel.
const COURSE_START_HOUR = 9;
const FAIR_HOUR = 11;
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

export async function loadWalks(context: DemoContext): Promise<void> {
  const imageIds = await insertScenes(context);
  const [townCourseId, riverCourseId] = await insertCourses(
    context,
    buildRealCourses(context, imageIds),
  );
  const [, highwayCourseId, moonCourseId] = await insertCourses(
    context,
    buildVirtualCourses(context, imageIds),
  );
  const {fairId, spots} = await insertEvents(context, imageIds);
  const yesterday = fixClockToYesterday(context, FAIR_HOUR);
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
      pickItem([townCourseId, riverCourseId], 'course', index),
    );
    await joinVirtualCourse(yesterday, walkerId, moonCourseId);
    await joinByCode(yesterday, walkerId, fairId, DEMO_EVENT_CODE);
    await stampSpots(
      walkerId,
      spots.filter(spot => getStableRandom(spot.name, index) < 0.25),
    );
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

  await Promise.all(
    context.walkerIds
      .slice(WALKER_LOGINS.length)
      .slice(0, PARTICIPANT_COUNT)
      .map(loadParticipant),
  );
}
