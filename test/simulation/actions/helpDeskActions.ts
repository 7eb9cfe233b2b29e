import {addDays} from '@michikusa/core/rules/calendar';
import {CORRECTION_REASON as reason} from '../../support/helpDeskRecords';

export function correctSteps({simulation, helpDesk, lastKnownId, random}) {
  const daysAgo = random.drawInteger(-1, random.pickItem([7, 60]));
  return helpDesk.correctSteps({
    params: {id: lastKnownId},
    body: {
      id: random.drawUuid(),
      date: addDays(simulation.tick.date, -daysAgo),
      steps: random.pickItem([0, 1999, 3500, 5000, 12_000]),
      reason,
    },
  });
}

export async function correctDayTwice({
  simulation,
  helpDesk,
  lastKnownId,
  random,
}) {
  for (const steps of [0, 8000]) {
    await helpDesk.correctSteps({
      params: {id: lastKnownId},
      body: {id: random.drawUuid(), date: simulation.tick.date, steps, reason},
    });
  }
}

export function adjustPoints({helpDesk, lastKnownId, random}) {
  const amount = random.pickItem([-1, 1]) * random.drawInteger(1, 300);
  return helpDesk.adjustPoints({
    params: {id: lastKnownId},
    body: {id: random.drawUuid(), amount, reason},
  });
}

export function suspendWalker(walker) {
  walker.hasBeenSuspended = true;
  return walker.helpDesk.suspendWalker({
    params: {id: walker.lastKnownId},
    body: {reason},
  });
}

export function reinstateWalker({helpDesk, lastKnownId}) {
  return helpDesk.reinstateWalker({params: {id: lastKnownId}});
}
