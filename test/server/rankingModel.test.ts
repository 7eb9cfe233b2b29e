import {listDates} from '@michikusa/core/rules/calendar';
import fc from 'fast-check';
import {expect} from 'vitest';
import {computeRankings} from '../../server/src/modules/rankings/computeRankings';
import {getRanking} from '../../server/src/modules/rankings/getRanking';
import {createLeaderListCache} from '../../server/src/modules/rankings/leaderListCache';
import {RANK_BATCH_SIZE} from '../../server/src/modules/rankings/stageRanks';
import {TEST_TODAY} from '../fakes/manualClock';
import {
  insertDailySteps,
  insertGroup,
  insertWalkers,
} from '../support/rankingRecords';
import {test} from '../support/serverTest';

const FIRST_DATES = {week: '2026-10-12', month: '2026-10-01'};
const SCOPES = ['overall', 'ageBand', 'area', 'group', 'company'];
const VIEWER_COUNT = 40;

// Few distinct step counts give many ties.
const walkerArbitrary = fc.record({
  birthYear: fc.integer({min: 1930, max: 2015}),
  areaIndex: fc.nat(1),
  groupIndex: fc.nat(129),
  isExcluded: fc.nat(19).map(value => value === 7),
  days: fc.uniqueArray(
    fc.record({
      date: fc.constantFrom(
        '2026-09-30',
        '2026-10-01',
        ...listDates('2026-10-11', TEST_TODAY),
      ),
      steps: fc.nat(12).map(value => value * 500),
    }),
    {selector: day => day.date, minLength: 2, maxLength: 4},
  ),
});

async function insertRandomCity(server, seed, walkerCount) {
  const samples = fc.sample(walkerArbitrary, {
    seed,
    numRuns: walkerCount,
    unbiased: true,
  });
  const ids = await insertWalkers(
    server,
    samples.map(({birthYear, areaIndex, isExcluded}) => ({
      birthYear,
      areaId: server.areas[areaIndex].id,
      isExcludedFromRankings: isExcluded,
    })),
  );
  const walkers = samples.map((sample, index) => ({...sample, id: ids[index]}));
  await insertDailySteps(
    server,
    walkers.flatMap(({id, days}) => days.map(day => ({...day, walkerId: id}))),
  );

  const groups = [];
  for (const groupIndex of new Set(walkers.map(walker => walker.groupIndex))) {
    const members = walkers.filter(walker => walker.groupIndex === groupIndex);
    const kind = groupIndex % 10 === 0 ? 'company' : 'group';
    const {id} = await insertGroup(
      server,
      members.map(member => member.id),
      {kind},
    );
    groups.push({id, kind, members});
  }
  return {walkers, groups};
}

function listTotals(walkers, period) {
  return walkers
    .filter(walker => !walker.isExcluded)
    .map(({id, days}) => ({
      id,
      steps: sumSteps(days.filter(day => day.date >= FIRST_DATES[period])),
    }))
    .filter(total => total.steps > 0);
}

function sumSteps(rows) {
  return rows.reduce((sum, row) => sum + row.steps, 0);
}

function getBandIndex({birthYear}) {
  return [20, 30, 40, 50, 60, 70, 80].filter(age => 2026 - birthYear >= age)
    .length;
}

function listCompetitors({walkers, groups}, viewer, scope, period) {
  if (scope === 'group' || scope === 'company') {
    return groups
      .filter(group => group.kind === scope)
      .map(({id, members}) => ({
        id,
        isOwn: members.includes(viewer),
        totals: listTotals(members, period),
      }))
      .filter(({totals}) => totals.length > 0)
      .map(({id, isOwn, totals}) => ({
        id,
        isOwn,
        steps: Math.round(sumSteps(totals) / totals.length),
        groupTotals: {steps: sumSteps(totals), walkerCount: totals.length},
      }));
  }
  const peers = walkers
    .filter(walker => scope !== 'area' || walker.areaIndex === viewer.areaIndex)
    .filter(
      walker =>
        scope !== 'ageBand' || getBandIndex(walker) === getBandIndex(viewer),
    );
  return listTotals(peers, period).map(total => ({
    ...total,
    isOwn: total.id === viewer.id,
  }));
}

function computeNaiveRanking(competitors) {
  const sorted = competitors.toSorted(
    (first, second) =>
      second.steps - first.steps || (first.id < second.id ? -1 : 1),
  );
  const listHigher = entry => sorted.filter(other => other.steps > entry.steps);
  const addRank = entry => ({...entry, rank: listHigher(entry).length + 1});
  return {
    rankedCount: sorted.length,
    entries: sorted.slice(0, 100).map(addRank),
    ownEntries: sorted
      .filter(entry => entry.isOwn)
      .map(entry => {
        const nextHigher = listHigher(entry).at(-1);
        return {
          ...addRank(entry),
          stepsToNextRank: nextHigher ? nextHigher.steps - entry.steps : null,
        };
      }),
  };
}

test.for([
  {seed: 1, walkerCount: 300},
  {seed: 2, walkerCount: RANK_BATCH_SIZE * 1.5},
])(
  'every ranking of $walkerCount random walkers equals a naive recomputation',
  async ({seed, walkerCount}, {server}) => {
    const city = await insertRandomCity(server, seed, walkerCount);
    await computeRankings(server.context);
    const cache = createLeaderListCache(server.db);
    const queries = SCOPES.flatMap(scope =>
      Object.keys(FIRST_DATES).map(period => ({scope, period})),
    );

    for (const viewer of city.walkers.slice(0, VIEWER_COUNT)) {
      for (const query of queries) {
        expect(
          await getRanking(server.context, cache, viewer.id, query),
        ).toMatchObject(
          computeNaiveRanking(
            listCompetitors(city, viewer, query.scope, query.period),
          ),
        );
      }
    }
  },
);
