import {
  assertArrival,
  findFixProblem,
  isWithinRadius,
  MAX_FIX_AGE_MS,
} from '@michikusa/core/rules/arrival';
import {addMilliseconds, DAY_MS} from '@michikusa/core/rules/calendar';
import {
  estimateWalkingMinutes,
  isTimedWithinRun,
  MAX_RUN_DURATION_MS,
} from '@michikusa/core/rules/courseRuns';
import {
  calculateBearing,
  findNearest,
  getCompassPoint,
} from '@michikusa/core/rules/direction';
import {calculateDistanceM, toRadians} from '@michikusa/core/rules/geo';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addOffset, CITY_CENTER} from '../../../dev/demo/geography';

const FIX = {...CITY_CENTER, accuracyM: 10, isSimulated: false};

const coordinateInJapan = fc.record({
  lat: fc.double({min: 24, max: 46, noNaN: true}),
  lng: fc.double({min: 122, max: 146, noNaN: true}),
});

function moveAlongBearing(origin, bearing, distanceM) {
  const angle = toRadians(bearing);
  return addOffset(origin, [
    distanceM * Math.sin(angle),
    distanceM * Math.cos(angle),
  ]);
}

test('49 m is within a 50 m radius and 51 m is not, in every direction', () => {
  fc.assert(
    fc.property(coordinateInJapan, fc.nat(359), (center, bearing) => {
      const target = {...center, radiusM: 50};
      expect(
        isWithinRadius(moveAlongBearing(center, bearing, 49), target),
      ).toBe(true);
      expect(
        isWithinRadius(moveAlongBearing(center, bearing, 51), target),
      ).toBe(false);
    }),
  );
});

test('a refused distance is never reported as equal to the radius', () => {
  const target = {...moveAlongBearing(FIX, 0, 50.2), radiusM: 50};
  expect(() => assertArrival(FIX, target)).toThrow(
    expect.objectContaining({details: {distanceM: 51, radiusM: 50}}),
  );
});

test('a fix becomes stale past the maximum age', () => {
  expect(findFixProblem(FIX, MAX_FIX_AGE_MS)).toBeNull();
  expect(findFixProblem(FIX, MAX_FIX_AGE_MS + 1)).toBe('position_stale');
});

test('a negative accuracy does not count as accurate', () => {
  expect(findFixProblem({...FIX, accuracyM: -1})).toBe('position_inaccurate');
});

test('a time within the run is accepted after any delay', () => {
  const run = {startedAt: new Date('2026-10-14T03:00:00Z'), endedAt: null};
  fc.assert(
    fc.property(
      fc.nat(MAX_RUN_DURATION_MS),
      fc.nat(400),
      (elapsedMs, delayDays) => {
        const passedAt = addMilliseconds(run.startedAt, elapsedMs);
        expect(
          isTimedWithinRun(
            passedAt,
            run,
            addMilliseconds(passedAt, delayDays * DAY_MS),
          ),
        ).toBe(true);
      },
    ),
  );
});

test.each([
  [0, 'north'],
  [22, 'north'],
  [23, 'northEast'],
  [90, 'east'],
  [180, 'south'],
  [225, 'southWest'],
  [270, 'west'],
  [350, 'north'],
])('a target at %i degrees lies %s', (bearing, expectedPoint) => {
  const target = moveAlongBearing(CITY_CENTER, bearing, 500);
  expect(getCompassPoint(calculateBearing(CITY_CENTER, target))).toBe(
    expectedPoint,
  );
});

test('no target is closer than the nearest', () => {
  fc.assert(
    fc.property(
      coordinateInJapan,
      fc.array(coordinateInJapan, {minLength: 1}),
      (origin, targets) => {
        const nearestM = calculateDistanceM(
          origin,
          findNearest(origin, targets),
        );
        expect(
          targets.filter(
            target => calculateDistanceM(origin, target) < nearestM,
          ),
        ).toEqual([]);
      },
    ),
  );
});

test.each([
  [1, 5],
  [1200, 20],
  [1201, 25],
])('%i m take about %i minutes', (lengthM, expectedMinutes) => {
  expect(estimateWalkingMinutes(lengthM)).toBe(expectedMinutes);
});
