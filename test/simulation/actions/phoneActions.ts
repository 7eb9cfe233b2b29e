import {addDays} from '@michikusa/core/rules/calendar';
import {MAX_DAILY_STEPS} from '@michikusa/core/rules/steps';
import {launchApp} from '../phone';

const BOUNDARY_TOTALS = [1999, 2000, 4999, 5000, 7999, 8000];

function getSensedSteps({sensedSteps}, date) {
  return sensedSteps.get(date) ?? 0;
}

function raiseTodaysSteps(walker, steps) {
  const {date} = walker.simulation.tick;
  const total = Math.max(getSensedSteps(walker, date), steps);
  walker.sensedSteps.set(date, total);
  walker.phone.stepSource.setSteps(date, total);
}

export function takeWalk(walker) {
  const {simulation, random, maxWalkSteps} = walker;
  const total = random.drawBoolean(0.1)
    ? random.pickItem(BOUNDARY_TOTALS)
    : getSensedSteps(walker, simulation.tick.date) +
      random.drawInteger(1, maxWalkSteps);
  raiseTodaysSteps(walker, total);
}

export function senseImplausibleTotal(walker) {
  raiseTodaysSteps(walker, walker.random.pickItem([49_000, 200_000, 200_001]));
}

export function receiveLateWatchSteps(walker) {
  const {simulation, random, phone} = walker;
  const date = addDays(simulation.tick.date, -random.drawInteger(1, 6));
  const total = getSensedSteps(walker, date) + random.drawInteger(1, 6000);
  phone.stepSource.setSteps(date, Math.min(total, MAX_DAILY_STEPS));
}

export async function syncSteps({simulation, phone}) {
  await phone.synchronizer.synchronize();
  const walkerId = phone.stores.syncQueue.getState().lastSync?.walkerId;
  if (walkerId && !phone.firstSyncDates.has(walkerId)) {
    phone.firstSyncDates.set(walkerId, simulation.tick.date);
  }
}

export function syncPreviousPhone({previousPhone}) {
  return previousPhone.synchronizer.resendSteps();
}

export function sendFutureDay({simulation, phone}) {
  const days = [{date: addDays(simulation.tick.date, 1), steps: 9000}];
  return phone.api.steps.syncSteps({body: {days}});
}

export function restartApp({phone}) {
  return launchApp(phone);
}

export function goOffline({network, random}) {
  network.disconnect(random.drawInteger(1, 25));
}
