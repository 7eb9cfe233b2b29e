import {
  calculatePointsToNextTicket,
  calculateTickets,
} from '@michikusa/core/rules/tickets';
import fc from 'fast-check';
import {expect, test} from 'vitest';

const pointsArbitrary = fc.nat(1_000_000);

test.for([
  [1, 0],
  [99, 0],
  [100, 1],
  [250, 2],
])('%i points give %i tickets', ([points, expectedTickets]) => {
  expect(calculateTickets(points)).toBe(expectedTickets);
});

test('splitting a donation never gives more tickets', () => {
  fc.assert(
    fc.property(
      pointsArbitrary,
      pointsArbitrary,
      (firstPoints, secondPoints) => {
        expect(
          calculateTickets(firstPoints) + calculateTickets(secondPoints),
        ).toBeLessThanOrEqual(calculateTickets(firstPoints + secondPoints));
      },
    ),
  );
});

test('calculatePointsToNextTicket is the least that gives another ticket', () => {
  fc.assert(
    fc.property(pointsArbitrary, points => {
      const nextTicketPoints = points + calculatePointsToNextTicket(points);
      expect(calculateTickets(nextTicketPoints - 1)).toBe(
        calculateTickets(points),
      );
      expect(calculateTickets(nextTicketPoints)).toBe(
        calculateTickets(points) + 1,
      );
    }),
  );
});
