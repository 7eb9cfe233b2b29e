import {addOffset, toCityCoordinate} from '../../dev/demo/geography';
import {insertRow, PUBLISHED_AT} from './records';

export const CHECKPOINTS = [
  {name: '市役所前', radiusM: 50, ...toCityCoordinate([0, 0])},
  {name: 'さくら橋', radiusM: 50, ...toCityCoordinate([600, 0])},
  {name: '見晴らし公園', radiusM: 50, ...toCityCoordinate([600, 600])},
];

export function insertCourse(db, overrides = {}) {
  const {
    checkpoints = CHECKPOINTS,
    polylines = [CHECKPOINTS.map(({lat, lng}) => ({lat, lng}))],
    ...columns
  } = overrides;
  return insertRow(db, 'courses', {
    type: 'real',
    title: '川沿いコース',
    description: '川沿いの遊歩道を歩きます。',
    lengthM: 1200,
    points: 30,
    polylines: JSON.stringify(polylines),
    checkpoints: JSON.stringify(checkpoints),
    publishAt: PUBLISHED_AT,
    ...columns,
  });
}

export function insertVirtualCourse(db, overrides = {}) {
  const {
    milestones = [
      {
        atM: 3000,
        title: '一里塚',
        description: '榎の木陰です。',
        imageId: null,
      },
      {
        atM: 10_000,
        title: '峠の茶屋',
        description: '到着です。',
        imageId: null,
      },
    ],
    ...columns
  } = overrides;
  return insertRow(db, 'courses', {
    type: 'virtual',
    title: '旧街道の旅',
    description: '宿場から峠までを歩きます。',
    lengthM: 10_000,
    points: 50,
    milestones: JSON.stringify(milestones),
    publishAt: PUBLISHED_AT,
    ...columns,
  });
}

/** An event that runs throughout October 2026, at the first checkpoint. */
export function insertEvent(db, overrides = {}) {
  const {name, ...place} = CHECKPOINTS[0];
  return insertRow(db, 'events', {
    title: '健康まつり',
    body: '血圧測定や歩き方教室があります。',
    startsAt: '2026-10-01T09:00:00+09:00',
    endsAt: '2026-10-31T17:00:00+09:00',
    points: 40,
    venueName: name,
    ...place,
    joinCode: 'ARUKU7',
    publishAt: PUBLISHED_AT,
    ...overrides,
  });
}

/** A rally worth 40 points, with a 5-point spot at each checkpoint. */
export async function insertRally(db, overrides = {}) {
  const rally = await insertEvent(db, {
    title: '名所めぐり',
    body: '3つの名所をめぐります。',
    isRally: true,
    venueName: null,
    lat: null,
    lng: null,
    radiusM: null,
    joinCode: null,
    ...overrides,
  });
  const spots = await db
    .insertInto('rallySpots')
    .values(
      CHECKPOINTS.map((checkpoint, sortOrder) => ({
        ...checkpoint,
        eventId: rally.id,
        points: 5,
        sortOrder,
      })),
    )
    .returningAll()
    .execute();
  return {...rally, spots};
}

/** An accurate fix `distanceM` north of `target`. */
export function buildFix(target, distanceM = 0, overrides = {}) {
  return {
    ...addOffset(target, [0, distanceM]),
    accuracyM: 10,
    isSimulated: false,
    ...overrides,
  };
}

export async function getBalance(walker) {
  return (await walker.api.points.getSummary()).balance;
}

export function listAwards(db, kind) {
  return db
    .selectFrom('ledgerEntries')
    .select(['refId', 'amount', 'label', 'fiscalYear'])
    .where('kind', '=', kind)
    .orderBy('id')
    .execute();
}
