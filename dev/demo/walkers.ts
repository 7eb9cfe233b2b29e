import {getDateParts, toJapanDate} from '@michikusa/core/rules/calendar';
import {randomUUID} from 'node:crypto';
import type {ServerContext} from '../../server/src/context';
import {getRelativeTime} from './demoContext';
import {getStableRandom, pickItem} from './random';
import {WALKER_LOGINS} from './walkerLogins';

export const HISTORY_DAY_COUNT = 420;

const NICKNAME_PREFIXES = [
  'のんびり',
  'てくてく',
  '朝の',
  '夕焼け',
  '川沿いの',
  '海辺の',
  'ごきげん',
  '早起き',
  'より道',
  '坂道',
  '木かげの',
  '週末',
  'ぽかぽか',
  '雨あがりの',
  '公園の',
  'いつもの',
];
const NICKNAME_NOUNS = [
  'ねこ',
  'かもめ',
  'たんぽぽ',
  'どんぐり',
  'こいぬ',
  'すずめ',
  'うさぎ',
  'かめ',
  'ひまわり',
  'たぬき',
  'ふくろう',
  'おにぎり',
  'あじさい',
  'めだか',
  'くるみ',
];
const AFFILIATION_MIX = [
  'resident',
  'resident',
  'resident',
  'resident',
  'resident',
  'worker',
  'worker',
  'none',
] as const;

function buildWalkers() {
  const nicknames = NICKNAME_PREFIXES.flatMap(prefix =>
    NICKNAME_NOUNS.map(noun => prefix + noun),
  );
  const residents = nicknames.map((nickname, index) => ({
    contact: `walker${index}@example.com`,
    nickname,
    // The square root skews ages upwards: about half are over 65.
    age: 18 + Math.floor(68 * Math.sqrt(getStableRandom('age', index))),
    affiliation: pickItem(AFFILIATION_MIX, 'affiliation', index),
    membershipDays:
      1 + Math.floor(HISTORY_DAY_COUNT * getStableRandom('joined', index)),
  }));
  return [
    ...WALKER_LOGINS.map(login => ({
      ...login,
      membershipDays: HISTORY_DAY_COUNT,
    })),
    ...residents,
  ];
}

/** Returns the ids of the walkers. */
export async function loadWalkers(
  context: ServerContext,
  areaIds: string[],
): Promise<string[]> {
  const currentYear = getDateParts(toJapanDate(context.clock.now())).year;
  const walkers = buildWalkers().map(walker => ({
    ...walker,
    id: randomUUID(),
    createdAt: getRelativeTime(context, -walker.membershipDays),
  }));
  await context.db
    .insertInto('walkers')
    .values(
      walkers.map(({id, contact, createdAt}) => ({id, contact, createdAt})),
    )
    .execute();
  await context.db
    .insertInto('profiles')
    .values(
      walkers.map((walker, index) => ({
        walkerId: walker.id,
        nickname: walker.nickname,
        birthYear: currentYear - walker.age,
        gender: pickItem(
          ['female', 'female', 'male', 'male', null] as const,
          'gender',
          index,
        ),
        areaId: pickItem(areaIds, 'area', index),
        heightCm: 150 + Math.floor(28 * getStableRandom('height', index)),
        affiliation: walker.affiliation,
        dailyGoal: pickItem([6000, 8000, 8000, 10_000], 'goal', index),
        termsVersion: 1,
        termsAcceptedAt: walker.createdAt,
      })),
    )
    .execute();
  return walkers.map(walker => walker.id);
}
