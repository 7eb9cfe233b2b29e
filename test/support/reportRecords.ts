import {randomUUID} from 'node:crypto';
import {createRouteClient} from '@michikusa/core/contract/routeClient';
import {reportRoutes} from '@michikusa/core/contract/staff/reports';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import Papa from 'papaparse';
import {createDonation} from '../../server/src/modules/donations/createDonation';
import {computeReports} from '../../server/src/modules/reports/figures/computeReports';
import {syncSteps} from '../../server/src/modules/steps/syncSteps';
import {insertWalkers} from './rankingRecords';

export function syncWalkers(
  {context, clock},
  walkerIds,
  steps,
  date = toJapanDate(clock.now()),
) {
  return Promise.all(
    walkerIds.map(id => syncSteps(context, id, [{date, steps}])),
  );
}

/** Signs up `walkerCount` walkers now, each with `steps` today. Returns their ids. */
export async function insertCohort(
  server,
  walkerCount,
  {steps = 8000, ...profile} = {},
) {
  const walkerIds = await insertWalkers(
    server,
    Array(walkerCount).fill(profile),
  );
  await syncWalkers(server, walkerIds, steps);
  return walkerIds;
}

export function donateEach({context}, walkerIds, points, schoolId = null) {
  return Promise.all(
    walkerIds.map(id =>
      createDonation(context, id, {id: randomUUID(), schoolId, points}),
    ),
  );
}

/** One new walker answers for each element of `answerLists`. */
export async function insertSurveyAnswers(server, survey, answerLists) {
  const walkerIds = await insertWalkers(
    server,
    answerLists.map(() => ({})),
  );
  await server.db
    .insertInto('surveyAnswers')
    .values(
      walkerIds.map((walkerId, index) => ({
        walkerId,
        surveyId: survey.id,
        answers: JSON.stringify(answerLists[index]),
        createdAt: server.clock.now(),
      })),
    )
    .execute();
}

/** Runs the report job at `time`, and returns an editor's client. */
export async function computeReportsAt(
  server,
  time = '2026-10-15T05:10:00+09:00',
) {
  server.clock.setTime(time);
  await computeReports(server.context);
  const editor = await server.createStaff('editor');
  return createRouteClient(reportRoutes, editor.sendRequest);
}

export function toRowArrays(table) {
  return table.rows.map(row => [row.label, ...row.values]);
}

export function parseCsvRows(text) {
  return Papa.parse(text, {delimiter: ',', skipEmptyLines: true}).data;
}
