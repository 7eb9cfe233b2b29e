import {
  countDaysBetween,
  getFiscalYearFirstDate,
  type IsoDate,
} from './calendar';

export const DEFAULT_POINTS_PER_YEN = 10;

interface ConversionTerms {
  pointsPerYen: number;
  /** Null until the city sets it; nothing is capped meanwhile. */
  budgetYen: number | null;
}

interface SchoolPoints {
  id: string;
  isActive: boolean;
  /** Points donated to this school by name. */
  points: number;
}

interface Apportionment<School> {
  /** The value of the payable points before the budget applies. */
  uncappedYen: number;
  totalYen: number;
  /** In the order of the input. */
  schools: (School & {yen: number})[];
}

export function sumBy<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** `floor(value * numerator / denominator)`, exact where the product exceeds 2^53. */
function scaleInteger(
  value: number,
  numerator: number,
  denominator: number,
): number {
  return Number((BigInt(value) * BigInt(numerator)) / BigInt(denominator));
}

export function convertPointsToYen(
  points: number,
  pointsPerYen: number,
): number {
  return scaleInteger(points, 1, pointsPerYen);
}

/** The largest remainder method. Equal remainders go to the lower `id`. */
function divideByWeight<School extends SchoolPoints>(
  totalYen: number,
  schools: School[],
  getWeight: (school: School) => bigint,
) {
  if (totalYen === 0) {
    return schools.map(school => ({...school, yen: 0}));
  }
  const totalWeight = schools.map(getWeight).reduce((sum, next) => sum + next);
  const quotas = schools.map(school => {
    const product = BigInt(totalYen) * getWeight(school);
    return {
      school,
      yen: Number(product / totalWeight),
      remainder: product % totalWeight,
    };
  });
  const remainingYen = totalYen - sumBy(quotas, quota => quota.yen);
  const roundedUpQuotas = new Set(
    [...quotas]
      .sort(
        (first, second) =>
          Number(second.remainder - first.remainder) ||
          (first.school.id < second.school.id ? -1 : 1),
      )
      .slice(0, remainingYen),
  );
  return quotas.map(quota => ({
    ...quota.school,
    yen: roundedUpQuotas.has(quota) ? quota.yen + 1 : quota.yen,
  }));
}

/** Turns a fiscal year's donations into whole yen per school. docs/settlement.md states the method. */
export function apportionYen<School extends SchoolPoints>(
  schools: School[],
  undesignatedPoints: number,
  {pointsPerYen, budgetYen}: ConversionTerms,
): Apportionment<School> {
  const activeCount = schools.filter(school => school.isActive).length;
  const payablePoints =
    sumBy(schools, school => school.points) +
    (activeCount > 0 ? undesignatedPoints : 0);
  const uncappedYen = convertPointsToYen(payablePoints, pointsPerYen);
  const totalYen = Math.min(uncappedYen, budgetYen ?? uncappedYen);

  // Weights are points times activeCount, which keeps the even split an integer.
  const getWeight = ({points, isActive}: School) =>
    BigInt(points) * BigInt(Math.max(activeCount, 1)) +
    BigInt(isActive ? undesignatedPoints : 0);
  return {
    uncappedYen,
    totalYen,
    schools: divideByWeight(totalYen, schools, getWeight),
  };
}

/** The worth of `points` out of a year's `totalPoints`, rounded down. */
export function calculateDonationYen(
  points: number,
  totalPoints: number,
  {pointsPerYen, budgetYen}: ConversionTerms,
): number {
  const uncappedYen = convertPointsToYen(totalPoints, pointsPerYen);
  return budgetYen !== null && uncappedYen > budgetYen
    ? scaleInteger(points, budgetYen, totalPoints)
    : convertPointsToYen(points, pointsPerYen);
}

/** Extends `points`, gathered up to `today`, to the end of `fiscalYear` at the same daily rate. */
export function projectYearEndPoints(
  points: number,
  fiscalYear: number,
  today: IsoDate,
): number {
  const firstDate = getFiscalYearFirstDate(fiscalYear);
  const dayCount = countDaysBetween(
    firstDate,
    getFiscalYearFirstDate(fiscalYear + 1),
  );
  const elapsedDayCount = Math.min(
    Math.max(countDaysBetween(firstDate, today) + 1, 1),
    dayCount,
  );
  return scaleInteger(points, dayCount, elapsedDayCount);
}
