import {ApiError} from '@michikusa/core/contract/errors';

export function createReport() {
  return {
    operationCounts: {},
    faultCounts: {},
    outcomeCounts: {},
    comparedFigureCount: 0,
    mismatches: [],
  };
}

export function incrementCount(counts, name) {
  counts[name] = (counts[name] ?? 0) + 1;
}

/** `check` names what found it: `reply`, `state`, `phone` or `audit`. */
export function recordMismatch({report, tick}, check, message) {
  report.mismatches.push({date: tick.date, check, message});
}

/**
 * An operation is one simulated action of a walker, a phone or a staff member. It makes any
 * number of requests, and ends at the first one that fails or is refused.
 */
export async function runOperation(actor, action, ...args) {
  incrementCount(actor.simulation.report.operationCounts, action.name);
  try {
    await action(actor, ...args);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
}
