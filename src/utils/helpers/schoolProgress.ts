import type {School, SchoolProgress} from '@michikusa/core/contract/schools';

export type SchoolWithProgress = School & SchoolProgress;

function getSortKey({estimatedYen, targetYen}: SchoolProgress): number {
  return targetYen === null ? Number.MAX_VALUE : estimatedYen / targetYen;
}

/** The smallest fraction of the target comes first, and schools with no target last. */
export function sortFurthestFirst<Item extends SchoolProgress>(
  schools: Item[],
): Item[] {
  return [...schools].sort(
    (first, second) => getSortKey(first) - getSortKey(second),
  );
}
