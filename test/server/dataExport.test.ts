import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import {expect} from 'vitest';
import {TEST_TODAY} from '../fakes/manualClock';
import {listReferringColumns} from '../support/catalog';
import {
  DISPLAYED_TEXTS,
  PRIVATE_TEXTS,
} from '../support/populatedCity/personalData';
import {test} from '../support/populatedCity/populatedTest';

const SECTIONS_BY_COLUMN = {
  'account_recoveries.walker_id': 'recoveries',
  'course_runs.walker_id': 'courseRuns',
  'daily_steps.walker_id': 'dailySteps',
  'donations.walker_id': 'donations',
  'event_participations.walker_id': 'events',
  'groups.owner_id': 'groups',
  'ledger_entries.walker_id': 'ledger',
  'memberships.walker_id': 'groups',
  'name_reports.reporter_id': 'submittedNameReports',
  'notice_reads.walker_id': 'readNotices',
  'point_adjustments.walker_id': 'ledger',
  'prize_addresses.walker_id': 'prizes',
  'profiles.walker_id': 'account',
  'reward_entrants.walker_id': 'drawEntries',
  'reward_entries.walker_id': 'ticketUses',
  'stamps.walker_id': 'stamps',
  'standing_donations.walker_id': 'standingDonations',
  'step_corrections.walker_id': 'stepCorrections',
  'survey_answers.walker_id': 'surveyAnswers',
  'weight_entries.walker_id': 'weightEntries',
};

const OMISSION_REASONS_BY_COLUMN = {
  'audit_events.walker_id': 'records what staff did',
  'export_links.walker_id': 'a credential',
  'name_reports.walker_id': "other walkers' reports",
  'point_balances.walker_id': 'the sum of the ledger',
  'ranking_leaders.walker_id': 'derived from the steps',
  'reconciliation_differences.walker_id': 'derived from the ledger',
  'review_flags.related_walker_id': 'about another walker',
  'review_flags.walker_id': 'would show how to evade the review',
  'sessions.walker_id': 'a credential',
  'transfer_codes.walker_id': 'a credential',
  'walker_ranks.walker_id': 'derived from the steps',
};

test('every column that refers to a walker is exported or deliberately omitted', async ({
  pool,
}) => {
  const columns = await listReferringColumns(pool, 'walkers');
  expect(columns.map(({name}) => name).sort()).toEqual(
    Object.keys({...SECTIONS_BY_COLUMN, ...OMISSION_REASONS_BY_COLUMN}).sort(),
  );
});

test('every section has content for a walker who used every feature', async ({
  server,
  city,
}) => {
  const data = (await server.app.inject(city.exportLink)).json();
  const filledSections = Object.keys(data).filter(
    section => Object.keys(data[section]).length > 0,
  );
  expect(new Set(filledSections)).toEqual(
    new Set(Object.values(SECTIONS_BY_COLUMN)),
  );
});

test("the export holds every personal text but a pending recovery's contact", async ({
  server,
  city,
}) => {
  const {body} = await server.app.inject(city.exportLink);
  const texts = Object.values({...PRIVATE_TEXTS, ...DISPLAYED_TEXTS});
  expect(texts.filter(text => !body.includes(text))).toEqual([
    PRIVATE_TEXTS.requestedContact,
  ]);
});

test("the export holds the walker's own records and nobody else's", async ({
  server,
  walker,
}) => {
  const otherWalker = await server.createWalker();
  await otherWalker.api.steps.syncSteps({
    body: {days: [{date: TEST_TODAY, steps: 9000}]},
  });
  await walker.api.steps.syncSteps({
    body: {days: [{date: TEST_TODAY, steps: 2500}]},
  });

  const response = await server.app.inject(
    await walker.api.account.createExportLink(),
  );
  expect(response.json()).toMatchObject({
    account: {contact: walker.contact},
    dailySteps: [{date: TEST_TODAY, steps: 2500}],
    ledger: [{kind: 'steps', amount: 5}],
  });
});

test('an export link expires after five minutes', async ({server, walker}) => {
  const link = await walker.api.account.createExportLink();
  server.clock.advanceTime(5 * MINUTE_MS);
  expect((await server.app.inject(link)).statusCode).toBe(404);
});

test('a sign-in on another phone revokes the export link', async ({
  server,
  walker,
}) => {
  const link = await walker.api.account.createExportLink();
  await server.signIn(walker.contact);
  expect((await server.app.inject(link)).statusCode).toBe(404);
});
