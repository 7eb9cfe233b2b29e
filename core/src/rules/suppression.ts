export const MIN_CELL_PEOPLE = 10;

export interface Cell {
  personCount: number;
}

/** An empty cell describes nobody, so it is not small. */
export function isSmallCell({personCount}: Cell): boolean {
  return personCount > 0 && personCount < MIN_CELL_PEOPLE;
}

/** For a count that is part of no shown total. */
export function suppressCount(personCount: number): number | null {
  return isSmallCell({personCount}) ? null : personCount;
}

/**
 * The cells to hide among `cells`, which add up to a total. Beside small cells, the smallest
 * other cell is hidden too, so that subtracting from the total never isolates a small group.
 * A hidden total hides every cell, because their sum would reveal it.
 */
export function findHiddenCells<Item extends Cell>(
  cells: Item[],
  isTotalHidden: boolean,
): Set<Item> {
  if (isTotalHidden) {
    return new Set(cells);
  }
  const hiddenCells = new Set(cells.filter(isSmallCell));
  const [complement] = cells
    .filter(cell => cell.personCount >= MIN_CELL_PEOPLE)
    .sort((first, second) => first.personCount - second.personCount);
  if (hiddenCells.size > 0 && complement) {
    hiddenCells.add(complement);
  }
  return hiddenCells;
}
