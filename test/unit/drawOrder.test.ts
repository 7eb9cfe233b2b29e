import {hash} from 'node:crypto';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  computeDrawOrder,
  sampleBelow,
} from '../../server/src/modules/draws/drawOrder';
import {recomputeOrder} from '../support/referenceDraw';

const seeds = fc.nat().map(value => hash('sha256', String(value)));
const ticketLists = fc.array(fc.nat(20), {maxLength: 70, size: 'max'});

test('the order equals an independent implementation of the documented method', async () => {
  await fc.assert(
    fc.asyncProperty(seeds, ticketLists, async (seed, ticketCounts) => {
      const entries = ticketCounts.map((tickets, index) => [
        index + 1,
        tickets,
      ]);
      expect(await computeDrawOrder(seed, ticketCounts)).toEqual(
        recomputeOrder({seed, entries}),
      );
    }),
  );
});

test('every entry with tickets is drawn exactly once, also past 2^32 tickets in all', async () => {
  const largeTicketLists = fc.array(fc.constantFrom(0, 1, 2 ** 31 - 1));
  await fc.assert(
    fc.asyncProperty(seeds, largeTicketLists, async (seed, ticketCounts) => {
      const order = await computeDrawOrder(seed, ticketCounts);
      expect(order.sort((first, second) => first - second)).toEqual(
        ticketCounts.flatMap((tickets, index) =>
          tickets > 0 ? [index + 1] : [],
        ),
      );
    }),
  );
});

test('values that would bias the remainder are rejected', () => {
  // 2^64 mod 10 is 6, so the top six values are rejected.
  const values = [1n, 6n, 7n].map(distance => 2n ** 64n - distance);
  expect(sampleBelow(10, () => values.shift())).toBe(9);
  expect(values).toEqual([]);
});

describe('over 100,000 seeds', async () => {
  const ticketCounts = [1, 2, 3, 5, 9, 20];
  const totalTickets = 40;
  const orders = await Promise.all(
    Array.from({length: 100_000}, (_value, index) =>
      computeDrawOrder(hash('sha256', String(index)), ticketCounts),
    ),
  );
  // Five degrees of freedom, at p = 0.001.
  const criticalValue = 20.515;

  function calculateChiSquare(orderIndex, probabilities) {
    return probabilities.reduce((sum, probability, index) => {
      const observed = orders.filter(
        order => order[orderIndex] === index + 1,
      ).length;
      const expected = probability * orders.length;
      return sum + (observed - expected) ** 2 / expected;
    }, 0);
  }

  test('win rates match ticket shares', () => {
    const shares = ticketCounts.map(tickets => tickets / totalTickets);
    expect(calculateChiSquare(0, shares)).toBeLessThan(criticalValue);
  });

  test('second picks match shares of the remaining tickets', () => {
    const probabilities = ticketCounts.map((tickets, index) =>
      ticketCounts
        .filter((_tickets, firstIndex) => firstIndex !== index)
        .reduce(
          (sum, firstTickets) =>
            sum +
            (firstTickets / totalTickets) *
              (tickets / (totalTickets - firstTickets)),
          0,
        ),
    );
    expect(calculateChiSquare(1, probabilities)).toBeLessThan(criticalValue);
  });

  test('the statistic detects one misplaced ticket', () => {
    const shares = [1, 2, 3, 5, 10, 19].map(tickets => tickets / totalTickets);
    expect(calculateChiSquare(0, shares)).toBeGreaterThan(criticalValue);
  });
});
