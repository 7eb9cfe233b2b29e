import {addDays, listDates} from '@michikusa/core/rules/calendar';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {FAKE_REWARD, FAKE_SCHOOLS} from '../fakes/api/fixtures';
import {TEST_TODAY} from '../fakes/manualClock';
import {donatePoints, enterDraw} from '../support/givingRecords';
import {BACKENDS} from './backends';

describe.each(BACKENDS)('$name', ({startBackend}) => {
  async function startWith400Points(profileOverrides = {}) {
    const backend = await startBackend(profileOverrides);
    const days = listDates(addDays(TEST_TODAY, -19), TEST_TODAY).map(date => ({
      date,
      steps: 8000,
    }));
    await backend.api.steps.syncSteps({body: {days}});
    return backend;
  }

  async function startWith4Tickets(profileOverrides = {}) {
    const backend = await startWith400Points(profileOverrides);
    await donatePoints(backend, 400);
    return backend;
  }

  describe('donations', () => {
    test('lists the schools', async () => {
      const {api} = await startBackend();
      expect(await api.schools.listSchools()).toEqual({schools: FAKE_SCHOOLS});
    });

    test('rounds tickets down per donation', async () => {
      const backend = await startWith400Points();
      await donatePoints(backend, 250);
      await donatePoints(backend, 99);
      expect(await backend.api.points.getSummary()).toMatchObject({
        balance: 51,
        tickets: 2,
      });
    });

    test("records the school's name in the ledger", async () => {
      const backend = await startWith400Points();
      await donatePoints(backend, 250, {schoolId: FAKE_SCHOOLS[0].id});
      const {entries} = await backend.api.points.listLedgerEntries({
        query: {filter: 'donated'},
      });
      expect(entries).toMatchObject([
        {kind: 'donation', amount: -250, label: '桜台小学校'},
      ]);
    });

    test.each([
      {code: 'insufficient_points', points: 401, details: {balance: 400}},
      {code: 'invalid_request', points: 0},
      {code: 'school_unavailable', points: 100, schoolId: FAKE_REWARD.id},
    ])(
      'refuses with $code',
      async ({points, schoolId = null, ...expectedError}) => {
        const backend = await startWith400Points();
        await expect(
          donatePoints(backend, points, {schoolId}),
        ).rejects.toMatchObject(expectedError);
      },
    );

    test('repeats the first receipt for a repeated id', async () => {
      const backend = await startWith400Points();
      const {id} = await donatePoints(backend, 250);
      await donatePoints(backend, 100);
      expect(await donatePoints(backend, 250, {id})).toEqual({
        id,
        schoolId: null,
        points: 250,
        ticketsIssued: 2,
        balance: 150,
      });
    });

    test('refuses a repeated id with another body', async () => {
      const backend = await startWith400Points();
      const {id} = await donatePoints(backend, 100);
      await expect(donatePoints(backend, 200, {id})).rejects.toMatchObject({
        code: 'request_id_reused',
      });
    });
  });

  describe('entries', () => {
    test('lists the rewards', async () => {
      const {api} = await startBackend();
      expect(await api.rewards.listRewards()).toEqual({
        rewards: [{...FAKE_REWARD, eligibility: 'eligible', entry: null}],
      });
    });

    test('does not find an unknown reward', async () => {
      const {api} = await startBackend();
      await expect(
        api.rewards.getReward({params: {id: randomUUID()}}),
      ).rejects.toMatchObject({code: 'not_found'});
    });

    test('adds further tickets under one entry number', async () => {
      const backend = await startWith4Tickets();
      await enterDraw(backend, FAKE_REWARD, 1);
      await enterDraw(backend, FAKE_REWARD, 2);
      expect(await backend.api.rewards.listEnteredRewards()).toMatchObject({
        rewards: [{entry: {entryNumber: 1, tickets: 3, result: 'pending'}}],
      });
    });

    test('spends tickets once for a repeated id', async () => {
      const backend = await startWith4Tickets();
      const {id} = await enterDraw(backend, FAKE_REWARD, 1);
      await enterDraw(backend, FAKE_REWARD, 1, {id});
      expect(await backend.api.points.getSummary()).toMatchObject({tickets: 3});
    });

    test.each([
      {code: 'under_age', profile: {birthYear: 2009}},
      {code: 'age_confirmation_required', profile: {birthYear: 2008}},
      {code: 'not_affiliated', profile: {affiliation: 'none'}},
      {code: 'insufficient_tickets', tickets: 5, details: {tickets: 4}},
    ])(
      'refuses with $code',
      async ({profile, tickets = 1, ...expectedError}) => {
        const backend = await startWith4Tickets(profile);
        await expect(
          enterDraw(backend, FAKE_REWARD, tickets),
        ).rejects.toMatchObject(expectedError);
      },
    );

    test('accepts a walker of exactly 18 who confirms the age', async () => {
      const backend = await startWith4Tickets({birthYear: 2008});
      expect(
        await enterDraw(backend, FAKE_REWARD, 1, {isAgeConfirmed: true}),
      ).toMatchObject({entryNumber: 1, ticketsRemaining: 3});
    });

    test('refuses a closed reward', async () => {
      const backend = await startWith4Tickets();
      backend.closeReward();
      await expect(enterDraw(backend, FAKE_REWARD, 1)).rejects.toMatchObject({
        code: 'reward_closed',
      });
    });
  });
});
