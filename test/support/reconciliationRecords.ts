import {runReconciliation} from '../../server/src/modules/reconciliation/runReconciliation';
import {donatePoints, enterDraw} from './givingRecords';
import {createHelpDesk, syncDay} from './helpDeskRecords';
import {insertReward, insertSchool} from './records';
import {insertSurvey, VALID_ANSWERS} from './surveyRecords';
import {
  buildFix,
  insertCourse,
  insertRally,
  insertVirtualCourse,
} from './walkRecords';

export async function listDifferences(server) {
  const differences = [];
  await runReconciliation(server.context, difference =>
    differences.push(difference),
  );
  return differences;
}

const GUARDED_TABLES = [
  'ledger_entries',
  'draws',
  'settlements',
  'settlement_lines',
];

/** Runs `statement` after disabling the triggers that would refuse it. */
export function corruptData(server, statement) {
  const preparations = GUARDED_TABLES.map(
    table => `alter table ${table} disable trigger user;`,
  );
  return server.context.pool.query(preparations.join('') + statement);
}

async function completeCourses({db, clock}, {api}) {
  const course = await insertCourse(db);
  const {run} = await api.courses.startRun({params: {id: course.id}});
  const passes = course.checkpoints.map((checkpoint, checkpointIndex) => ({
    ...buildFix(checkpoint),
    checkpointIndex,
    passedAt: clock.now().toISOString(),
  }));
  await api.courses.reportPasses({params: {id: run.id}, body: {passes}});
  const {id} = await insertVirtualCourse(db, {lengthM: 5000});
  await api.courses.joinVirtualCourse({params: {id}});
}

/**
 * A walker with every kind of award: welcome 100, steps 40, a correction of -15, real course 30,
 * virtual course 50, stamps 15, rally 40, survey 20, share 20 and an adjustment of 7. Of those 307 points,
 * 250 are donated to `school`, and 1 of the 2 tickets is entered for `reward`.
 */
export async function createActiveWalker(server) {
  const {db} = server;
  await db.updateTable('citySettings').set({welcomePoints: 100}).execute();
  const walker = await server.createWalker();
  const desk = await createHelpDesk(server);
  await syncDay(walker, 9000);
  await syncDay(walker, 49_000, '2026-10-13');
  await desk.correctSteps(walker, 3500, {date: '2026-10-13'});
  await desk.adjustPoints(walker, 7);
  await completeCourses(server, walker);
  for (const spot of (await insertRally(db)).spots) {
    await walker.api.events.stampSpot({
      params: {id: spot.id},
      body: buildFix(spot),
    });
  }
  const params = {id: (await insertSurvey(db)).id};
  const {questionsHash} = await walker.api.surveys.getSurvey({params});
  await walker.api.surveys.answerSurvey({
    params,
    body: {questionsHash, answers: VALID_ANSWERS},
  });
  await walker.api.account.claimShareAward();

  const school = await insertSchool(db);
  const reward = await insertReward(db);
  await donatePoints(walker, 250, {schoolId: school.id});
  await enterDraw(walker, reward, 1);
  return {walker, school, reward};
}
