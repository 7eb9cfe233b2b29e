import {randomUUID} from 'node:crypto';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import {generateUnusedJoinCode} from '../../server/src/modules/groups/joinCodes';
import {insertRow} from './records';

/** Inserts one walker for each element of `profiles`, without sessions. Returns their ids. */
export async function insertWalkers({db, clock, areas}, profiles) {
  const ids = profiles.map(() => randomUUID());
  const now = clock.now();
  await db
    .insertInto('walkers')
    .values(ids.map(id => ({id, contact: `${id}@example.com`, createdAt: now})))
    .execute();
  await db
    .insertInto('profiles')
    .values(
      profiles.map((profile, index) => ({
        walkerId: ids[index],
        nickname: `さんぽ${index}`,
        birthYear: 1955,
        areaId: areas[0].id,
        heightCm: 170,
        affiliation: 'resident',
        dailyGoal: 8000,
        termsVersion: 1,
        termsAcceptedAt: now,
        ...profile,
      })),
    )
    .execute();
  return ids;
}

/** `rows` are `{walkerId, steps, date}`; the date defaults to today. */
export async function insertDailySteps({db, clock}, rows) {
  const now = clock.now();
  await db
    .insertInto('dailySteps')
    .values(rows.map(row => ({date: toJapanDate(now), syncedAt: now, ...row})))
    .execute();
}

/** `insertWalkers`, where each profile also has today's `steps`. */
export async function insertWalkersWithSteps(server, walkers) {
  const ids = await insertWalkers(
    server,
    walkers.map(walker => ({...walker, steps: undefined})),
  );
  await insertDailySteps(
    server,
    ids.map((walkerId, index) => ({walkerId, steps: walkers[index].steps})),
  );
  return ids;
}

export function syncToday({clock}, walker, steps) {
  return walker.api.steps.syncSteps({
    body: {days: [{date: toJapanDate(clock.now()), steps}]},
  });
}

export function getRanking(walker, scope = 'overall', period = 'week') {
  return walker.api.rankings.getRanking({query: {scope, period}});
}

/** The first of `memberIds` owns a group of kind `group`. */
export async function insertGroup({db, clock}, memberIds, overrides = {}) {
  const {kind = 'group'} = overrides;
  const group = await insertRow(db, 'groups', {
    name: '朝の散歩会',
    kind,
    joinCode: await generateUnusedJoinCode(db),
    ownerId: kind === 'group' ? memberIds[0] : null,
    createdAt: clock.now(),
    ...overrides,
  });
  if (memberIds.length > 0) {
    await db
      .insertInto('memberships')
      .values(
        memberIds.map(walkerId => ({
          walkerId,
          groupId: group.id,
          joinedAt: clock.now(),
        })),
      )
      .execute();
  }
  return group;
}

export function createGroup(walker, overrides = {}) {
  return walker.api.groups.createGroup({
    body: {id: randomUUID(), name: '朝の散歩会', ...overrides},
  });
}

export function joinGroup(walker, group) {
  return walker.api.groups.joinGroup({body: {code: group.joinCode}});
}

export function getGroup(walker, group, period = 'week') {
  return walker.api.groups.getGroup({params: {id: group.id}, query: {period}});
}
