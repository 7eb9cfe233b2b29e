import {isDeepStrictEqual} from 'node:util';
import {listFinalDonations} from './donations';
import {refuseUnless, sumValues} from './ledger';

/** Steps 4 and 5 of the method in docs/settlement.md. `weights` is in order of school id. */
function divideYen(totalYen, weights) {
  const weightSum = BigInt(sumValues(weights) || 1);
  const products = weights.map(weight => BigInt(totalYen) * BigInt(weight));
  const shares = products.map(product => Number(product / weightSum));
  const remainders = products.map(product => Number(product % weightSum));
  while (sumValues(shares) < totalYen) {
    const index = remainders.indexOf(Math.max(...remainders));
    shares[index] += 1;
    remainders[index] = -1;
  }
  return shares;
}

function calculateFigures(city, fiscalYear) {
  const {pointsPerYen = 10, budgetYen = null} =
    city.plans.get(fiscalYear) ?? {};
  const donations = listFinalDonations(city, fiscalYear);
  const sumDonations = recipientId =>
    sumValues(
      donations
        .filter(({schoolId}) => schoolId === recipientId)
        .map(({points}) => points),
    );

  const lines = city.schoolIds
    .toSorted()
    .map(schoolId => ({
      schoolId,
      isActive: city.content.get(schoolId).isActive,
      points: sumDonations(schoolId),
    }))
    .filter(line => line.isActive || line.points > 0);
  const activeCount = lines.filter(line => line.isActive).length;
  const undesignatedPoints = sumDonations(null);
  const designatedPoints = sumValues(lines.map(line => line.points));
  const payablePoints =
    designatedPoints + (activeCount ? undesignatedPoints : 0);
  const totalYen = Math.min(
    Math.floor(payablePoints / pointsPerYen),
    budgetYen ?? Infinity,
  );
  const shares = divideYen(
    totalYen,
    lines.map(
      line =>
        line.points * (activeCount || 1) +
        (line.isActive ? undesignatedPoints : 0),
    ),
  );
  return {
    pointsPerYen,
    budgetYen,
    undesignatedPoints,
    totalPoints: designatedPoints + undesignatedPoints,
    totalYen,
    lines: lines.map((line, index) => ({...line, yen: shares[index]})),
  };
}

export function savePlan({city, params: {fiscalYear}, body}) {
  const version = city.plans.get(fiscalYear)?.version ?? 0;
  refuseUnless(!city.settlements.has(fiscalYear), 'the year is approved');
  refuseUnless(body.version === version, 'the version is outdated');
  city.plans.set(fiscalYear, {...body, version: version + 1});
}

export function getSettlement({city, params: {fiscalYear}, generatedIds}) {
  const figures =
    city.settlements.get(fiscalYear) ?? calculateFigures(city, fiscalYear);
  city.previews.set(generatedIds.previewHash, figures);
  return figures;
}

export function approveSettlement({city, params: {fiscalYear}, body}) {
  const figures = calculateFigures(city, fiscalYear);
  refuseUnless(!city.settlements.has(fiscalYear), 'the year is approved');
  refuseUnless(fiscalYear <= city.lastClearedYear, 'expiry has not run');
  refuseUnless(city.plans.has(fiscalYear), 'the budget is not set');
  refuseUnless(
    isDeepStrictEqual(city.previews.get(body.previewHash), figures),
    'the preview is outdated',
  );
  city.settlements.set(fiscalYear, figures);
  return figures;
}
