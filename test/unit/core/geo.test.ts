import {
  calculateDistanceM,
  EARTH_RADIUS_M,
  toRadians,
} from '@michikusa/core/rules/geo';
import fc from 'fast-check';
import {expect, test} from 'vitest';

function buildDegreesArbitrary(maxDegrees) {
  return fc
    .integer({min: -maxDegrees * 1e6, max: maxDegrees * 1e6})
    .map(microdegrees => microdegrees / 1e6);
}

const coordinateArbitrary = fc.record({
  lat: buildDegreesArbitrary(90),
  lng: buildDegreesArbitrary(180),
});

test('a point is 0 m from itself', () => {
  fc.assert(
    fc.property(coordinateArbitrary, point => {
      expect(calculateDistanceM(point, point)).toBe(0);
    }),
  );
});

test('the distance agrees with the spherical law of cosines', () => {
  fc.assert(
    fc.property(coordinateArbitrary, coordinateArbitrary, (origin, target) => {
      const [originLat, targetLat, lngDifference] = [
        origin.lat,
        target.lat,
        target.lng - origin.lng,
      ].map(toRadians);
      const expectedCosine =
        Math.sin(originLat) * Math.sin(targetLat) +
        Math.cos(originLat) * Math.cos(targetLat) * Math.cos(lngDifference);
      expect(
        Math.cos(calculateDistanceM(origin, target) / EARTH_RADIUS_M),
      ).toBeCloseTo(expectedCosine, 12);
    }),
  );
});

test('antipodes are half the circumference apart', () => {
  fc.assert(
    fc.property(coordinateArbitrary, point => {
      const antipode = {lat: -point.lat, lng: point.lng + 180};
      expect(calculateDistanceM(point, antipode)).toBeCloseTo(
        Math.PI * EARTH_RADIUS_M,
        0,
      );
    }),
  );
});

test('0.00045 degrees of latitude are 50 m', () => {
  expect(
    calculateDistanceM({lat: 35, lng: 139}, {lat: 35.00045, lng: 139}),
  ).toBeCloseTo(50, 1);
});
