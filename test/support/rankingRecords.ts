import {randomUUID} from 'node:crypto';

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
