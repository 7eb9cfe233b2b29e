import {randomUUID} from 'node:crypto';
import {postLedgerEntry} from '../../server/src/ledger/postings';
import {generateDrawSeed} from '../../server/src/modules/rewards/seed';

export const PUBLISHED_AT = '2026-04-01T00:00:00+09:00';

export function insertRow(db, table, values) {
  return db
    .insertInto(table)
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns the city's two areas. */
export async function insertCity(db) {
  await insertRow(db, 'citySettings', {
    name: 'テスト市',
    nameEn: 'Test City',
    contactDepartment: '健康推進課',
  });
  await insertRow(db, 'legalTexts', {
    termsVersion: 1,
    terms: '利用規約の本文',
    privacy: 'プライバシーポリシーの本文',
    createdAt: PUBLISHED_AT,
  });
  return [
    await insertRow(db, 'areas', {name: '北区', nameEn: 'Kita', sortOrder: 0}),
    await insertRow(db, 'areas', {
      name: '南区',
      nameEn: 'Minami',
      sortOrder: 1,
    }),
  ];
}

export function insertSchool(db, overrides = {}) {
  return insertRow(db, 'schools', {
    name: '桜台小学校',
    nameKana: 'さくらだいしょうがっこう',
    type: 'elementary',
    ward: '北区',
    ...overrides,
  });
}

export function insertReward(db, overrides = {}) {
  return insertRow(db, 'rewards', {
    title: '新米5kg',
    description: '市内で収穫したお米です。',
    drawAt: '2026-12-01T12:00:00+09:00',
    winnerCount: 1,
    seed: generateDrawSeed(),
    publishAt: PUBLISHED_AT,
    ...overrides,
  });
}

export function buildProfileInput(areaId, overrides = {}) {
  return {
    nickname: 'さんぽ',
    birthYear: 1955,
    area: areaId,
    heightCm: 170,
    affiliation: 'resident',
    termsVersion: 1,
    ...overrides,
  };
}

export function grantPoints({db, clock}, walkerId, amount) {
  return postLedgerEntry(
    db,
    {
      walkerId,
      kind: 'adjustment',
      refId: randomUUID(),
      amount,
      label: 'テスト用の付与',
    },
    clock.now(),
  );
}
