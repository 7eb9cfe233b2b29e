import {MAX_DAILY_STEPS} from '@michikusa/core/rules/steps';
import {listPendingRecords} from '../../src/services/sync/queue';
import {reinstateWalker} from './actions/helpDeskActions';
import {restartApp} from './actions/phoneActions';
import {findOwnPendingRequest} from './actions/spendingActions';
import {getSession} from './phone';
import {recordMismatch, runOperation} from './report';
import {openApp} from './walker';

async function restoreService(walker) {
  await walker.network.disableFaults();
  if (walker.hasBeenSuspended) {
    await runOperation(walker, reinstateWalker);
  }
  await runOperation(walker, restartApp);
  await openApp(walker);
  // The phone may only now have learnt that its session had ended.
  if (!getSession(walker.phone).walkerId) {
    await openApp(walker);
  }
}

async function listLostDates({simulation, phone, sensedSteps}, walkerId) {
  const storedDays = await simulation.server.db
    .selectFrom('dailySteps')
    .select(['date', 'steps', 'correctionReason'])
    .where('walkerId', '=', walkerId)
    .execute();
  const storedByDate = new Map(storedDays.map(day => [day.date, day]));
  const isStored = (day, steps) =>
    day && (day.correctionReason || day.steps >= steps);
  return [...sensedSteps]
    .filter(
      ([date, steps]) =>
        date > phone.firstSyncDates.get(walkerId) && steps <= MAX_DAILY_STEPS,
    )
    .filter(([date, steps]) => !isStored(storedByDate.get(date), steps))
    .map(([date]) => date);
}

/** The model sees only what reached the server. This checks that, once the network is reliable, everything does. */
export async function checkPhone(walker) {
  await restoreService(walker);
  const {simulation, phone, contact} = walker;
  const {walkerId} = getSession(phone);
  const unsentItems = [
    ...listPendingRecords(phone.stores.syncQueue.getState().records, walkerId),
    findOwnPendingRequest(phone),
    ...(await listLostDates(walker, walkerId)),
  ];
  for (const item of unsentItems.filter(Boolean)) {
    recordMismatch(
      simulation,
      'phone',
      `${contact} never delivered ${JSON.stringify(item)}`,
    );
  }
}
