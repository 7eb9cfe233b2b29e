import {
  findHiddenCells,
  isSmallCell,
  MIN_CELL_PEOPLE,
  suppressCount,
} from '@michikusa/core/rules/suppression';
import fc from 'fast-check';
import {expect, test} from 'vitest';

const cellsArbitrary = fc.array(fc.record({personCount: fc.nat(30)}), {
  maxLength: 8,
});

test('counts of 1 to 9 are hidden', () => {
  expect([0, 1, 9, 10].map(suppressCount)).toEqual([0, null, null, 10]);
});

test('every small cell is hidden, and at most one other', () => {
  fc.assert(
    fc.property(cellsArbitrary, cells => {
      const hiddenCells = findHiddenCells(cells, false);
      const smallCells = cells.filter(isSmallCell);
      expect(smallCells.every(cell => hiddenCells.has(cell))).toBe(true);
      expect(hiddenCells.size).toBeLessThanOrEqual(
        smallCells.length === 0 ? 0 : smallCells.length + 1,
      );
    }),
  );
});

test('subtracting from a shown total isolates neither one cell nor a small group', () => {
  fc.assert(
    fc.property(cellsArbitrary, cells => {
      const countPeople = items =>
        items.reduce((sum, cell) => sum + cell.personCount, 0);
      fc.pre(countPeople(cells) >= MIN_CELL_PEOPLE && cells.some(isSmallCell));
      const hiddenCells = [...findHiddenCells(cells, false)];
      expect(hiddenCells.length).toBeGreaterThan(1);
      expect(countPeople(hiddenCells)).toBeGreaterThanOrEqual(MIN_CELL_PEOPLE);
    }),
  );
});
