import {UNAMBIGUOUS_ALPHABET} from '@michikusa/core/rules/typedText';
import {sql} from 'kysely';
import {describe, expect} from 'vitest';
import {donatePoints, enterDraw, grantTickets} from '../support/givingRecords';
import {
  buildSpotInput,
  createContentClient,
} from '../support/publishingRecords';
import {grantPoints, insertRow} from '../support/records';
import {test} from '../support/serverTest';
import {buildFix, getBalance} from '../support/walkRecords';

describe('surveys', () => {
  const OTHER_QUESTIONS = [{type: 'text', prompt: 'ご意見', isRequired: false}];

  function insertAnswer(db, walker, survey) {
    return insertRow(db, 'surveyAnswers', {
      walkerId: walker.id,
      surveyId: survey.id,
      answers: '[0]',
      createdAt: survey.publishAt,
    });
  }

  test('an answer fixes the questions but not the title', async ({
    server,
    walker,
  }) => {
    const surveys = await createContentClient(server, 'surveys');
    const survey = await surveys.create();
    await insertAnswer(server.db, walker, survey);
    await expect(
      surveys.update(survey, {questions: OTHER_QUESTIONS}),
    ).rejects.toMatchObject({code: 'survey_has_answers'});
    expect(await surveys.update(survey, {title: '改題'})).toMatchObject({
      title: '改題',
      usageCount: 1,
    });
  });

  test('an edit waits for an answer that is being stored', async ({
    server,
    walker,
  }) => {
    const surveys = await createContentClient(server, 'surveys');
    const survey = await surveys.create();
    const transaction = await server.db.startTransaction().execute();
    await insertAnswer(transaction, walker, survey);
    const edit = surveys
      .update(survey, {questions: OTHER_QUESTIONS})
      .catch(error => error);
    const blockedQueries = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect
      .poll(async () => (await blockedQueries.execute(server.db)).rows, {
        timeout: 30_000,
      })
      .toHaveLength(1);
    await transaction.commit().execute();
    expect(await edit).toMatchObject({code: 'survey_has_answers'});
  });

  test('an answered survey cannot be deleted', async ({server, walker}) => {
    const surveys = await createContentClient(server, 'surveys');
    const survey = await surveys.create();
    await insertAnswer(server.db, walker, survey);
    await expect(surveys.delete(survey)).rejects.toMatchObject({
      code: 'content_in_use',
    });
  });
});

describe('rewards', () => {
  const getSeed = async db =>
    (await db.selectFrom('rewards').select('seed').executeTakeFirstOrThrow())
      .seed;

  test('the seed is never sent to staff and survives edits', async ({
    server,
  }) => {
    const rewards = await createContentClient(server, 'rewards');
    const reward = await rewards.create();
    const seed = await getSeed(server.db);
    const replies = [
      reward,
      await rewards.update(reward, {seed: 'chosen'}),
      await rewards.list(),
    ];
    expect(JSON.stringify(replies)).not.toContain(seed);
    expect(await getSeed(server.db)).toBe(seed);
  });

  test('an entry fixes the terms of the draw but not the description', async ({
    server,
    walker,
  }) => {
    const rewards = await createContentClient(server, 'rewards');
    const reward = await rewards.create();
    await grantTickets(server, walker, 1);
    await enterDraw(walker, reward, 1);
    for (const changes of [
      {title: '別の賞品'},
      {winnerCount: 1},
      {drawAt: '2026-12-02T00:00:00Z'},
      {status: 'draft'},
    ]) {
      await expect(rewards.update(reward, changes)).rejects.toMatchObject({
        code: 'reward_has_entries',
      });
    }
    await expect(rewards.delete(reward)).rejects.toMatchObject({
      code: 'content_in_use',
    });
    expect(
      (await rewards.update(reward, {description: '追記'})).description,
    ).toBe('追記');
  });

  test('a cancelled reward cannot be edited', async ({server}) => {
    const rewards = await createContentClient(server, 'rewards');
    const reward = await rewards.create();
    await server.db
      .updateTable('rewards')
      .set({cancelledAt: server.clock.now()})
      .execute();
    await expect(rewards.update(reward)).rejects.toMatchObject({
      code: 'reward_finalized',
    });
  });
});

describe('events', () => {
  async function createRally(server) {
    const events = await createContentClient(server, 'events');
    const rally = await events.create({
      isRally: true,
      spots: [buildSpotInput('神社'), buildSpotInput('図書館')],
    });
    return {events, rally};
  }

  function insertStamp(server, walker, spot) {
    return insertRow(server.db, 'stamps', {
      walkerId: walker.id,
      spotId: spot.id,
      fiscalYear: 2026,
      createdAt: server.clock.now(),
    });
  }

  test('the code is stored normalised', async ({server}) => {
    const events = await createContentClient(server, 'events');
    expect((await events.create({joinCode: 'ａｋｉ－２６'})).joinCode).toBe(
      'AKI26',
    );
  });

  test('a rally keeps no place or code that would bypass its stamps', async ({
    server,
  }) => {
    expect((await createRally(server)).rally).toMatchObject({
      place: null,
      joinCode: null,
    });
  });

  test('spots can be removed before the first stamp', async ({server}) => {
    const {events, rally} = await createRally(server);
    expect(
      (await events.update(rally, {spots: [rally.spots[1]]})).spots,
    ).toEqual([rally.spots[1]]);
  });

  test('stamped spots keep their ids when moved, reordered and added to', async ({
    server,
    walker,
  }) => {
    const {events, rally} = await createRally(server);
    await insertStamp(server, walker, rally.spots[0]);
    const keptSpots = [rally.spots[1], {...rally.spots[0], lat: 35.1}];
    const edited = await events.update(rally, {
      spots: [...keptSpots, buildSpotInput('駅')],
    });
    expect(edited).toMatchObject({
      usageCount: 1,
      spots: [...keptSpots, {name: '駅'}],
    });
  });

  test('a stamp prevents removing spots, changing the type and deleting', async ({
    server,
    walker,
  }) => {
    const {events, rally} = await createRally(server);
    await insertStamp(server, walker, rally.spots[0]);
    await expect(
      events.update(rally, {spots: [rally.spots[0]]}),
    ).rejects.toMatchObject({code: 'rally_has_stamps'});
    await expect(
      events.update(rally, {isRally: false, points: 0}),
    ).rejects.toMatchObject({code: 'event_has_participants'});
    await expect(events.delete(rally)).rejects.toMatchObject({
      code: 'content_in_use',
    });
  });

  test("another rally's spot cannot be overwritten", async ({server}) => {
    const {events, rally} = await createRally(server);
    await expect(
      events.create({isRally: true, spots: rally.spots}),
    ).rejects.toMatchObject({code: 'unknown_reference'});
  });
});

describe('courses', () => {
  test('a run finishes on the terms it started with, even after withdrawal', async ({
    server,
    walker,
  }) => {
    const courses = await createContentClient(server, 'courses');
    const course = await courses.create();
    const {run} = await walker.api.courses.startRun({params: {id: course.id}});
    const [checkpoint] = course.checkpoints;
    await courses.update(course, {
      status: 'draft',
      points: 99,
      checkpoints: [{...checkpoint, lat: 36}, checkpoint],
    });
    await walker.api.courses.reportPasses({
      params: {id: run.id},
      body: {
        passes: [
          {
            ...buildFix(checkpoint),
            checkpointIndex: 0,
            passedAt: server.clock.now().toISOString(),
          },
        ],
      },
    });
    expect(await getBalance(walker)).toBe(course.points);
  });

  test('milestones are stored in order of distance', async ({server}) => {
    const courses = await createContentClient(server, 'virtualCourses');
    const milestones = [2000, 500].map(atM => ({
      atM,
      title: '峠',
      description: '',
      imageId: null,
    }));
    expect((await courses.create({milestones})).milestones).toEqual(
      milestones.toReversed(),
    );
  });

  test('a real course cannot be edited as a virtual one', async ({server}) => {
    const course = await (
      await createContentClient(server, 'courses')
    ).create();
    const virtualCourses = await createContentClient(server, 'virtualCourses');
    await expect(
      virtualCourses.update(course, {milestones: []}),
    ).rejects.toMatchObject({code: 'not_found'});
  });
});

describe('schools', () => {
  test('a school with donations is deactivated, never deleted', async ({
    server,
    walker,
  }) => {
    const schools = await createContentClient(server, 'schools');
    const school = await schools.create();
    await grantPoints(server, walker.id, 10);
    await donatePoints(walker, 10, {schoolId: school.id});
    await expect(schools.delete(school)).rejects.toMatchObject({
      code: 'content_in_use',
    });
    expect(await schools.update(school, {isActive: false})).toMatchObject({
      usageCount: 1,
    });
    expect((await walker.api.schools.listSchools()).schools).toEqual([]);
  });

  test('a school code is unique however it is typed', async ({server}) => {
    const schools = await createContentClient(server, 'schools');
    await schools.create();
    await expect(
      schools.create({code: 'ｂ114210000011'}),
    ).rejects.toMatchObject({code: 'school_code_taken'});
  });
});

describe('companies', () => {
  test('renewing replaces the join code with another unambiguous one', async ({
    server,
  }) => {
    const companies = await createContentClient(server, 'companies');
    const {id, version, joinCode} = await companies.create();
    const renewed = await companies.api.renewJoinCode({
      params: {id},
      body: {version},
    });
    expect(renewed.joinCode).toMatch(
      new RegExp(`^[${UNAMBIGUOUS_ALPHABET}]{6}$`),
    );
    expect(renewed.joinCode).not.toBe(joinCode);
  });

  test("walkers' own groups are out of reach", async ({server}) => {
    const companies = await createContentClient(server, 'companies');
    const group = await insertRow(server.db, 'groups', {
      name: '朝の会',
      kind: 'group',
      joinCode: 'AAAAAA',
      createdAt: server.clock.now(),
    });
    expect((await companies.list()).total).toBe(0);
    await expect(companies.delete(group)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
