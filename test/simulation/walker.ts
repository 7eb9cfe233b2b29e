import {helpDeskRoutes} from '@michikusa/core/contract/staff/helpDesk';
import {buildProfileInput} from '../support/records';
import * as accountActions from './actions/accountActions';
import * as earningActions from './actions/earningActions';
import * as helpDeskActions from './actions/helpDeskActions';
import * as phoneActions from './actions/phoneActions';
import * as spendingActions from './actions/spendingActions';
import {createNetwork} from './network';
import {createPhone, getSession} from './phone';
import {createRandom} from './random';
import {runOperation} from './report';
import {createStaffClient} from './staffClient';

/** Repeats each action by its weight, for a uniform pick. */
function expandWeights(weightedActions) {
  return weightedActions.flatMap(([action, weight]) =>
    Array(weight).fill(action),
  );
}

const APP_ACTIONS = expandWeights([
  [spendingActions.donatePoints, 24],
  [spendingActions.enterDraw, 16],
  [spendingActions.changeStandingDonation, 8],
  [spendingActions.reuseDonationId, 1],
  [earningActions.walkCourse, 6],
  [earningActions.joinVirtualCourse, 4],
  [earningActions.joinEvent, 7],
  [earningActions.collectStamps, 6],
  [earningActions.answerSurvey, 6],
  [earningActions.shareApp, 3],
  [phoneActions.sendFutureDay, 1],
  [accountActions.saveProfile, 2],
  [accountActions.transferAccount, 2],
  [accountActions.replacePhone, 1],
  [accountActions.deleteAccount, 1],
]);
const PHONE_ACTIONS = expandWeights([
  [phoneActions.restartApp, 6],
  [phoneActions.receiveLateWatchSteps, 8],
  [phoneActions.goOffline, 1],
  [phoneActions.senseImplausibleTotal, 1],
]);
const HELP_DESK_ACTIONS = expandWeights([
  [helpDeskActions.correctSteps, 10],
  [helpDeskActions.correctDayTwice, 3],
  [helpDeskActions.adjustPoints, 6],
  [helpDeskActions.suspendWalker, 1],
]);

/** `activity` multiplies how often the walker opens the app. */
export async function createWalker(simulation, index, activity) {
  const random = createRandom(simulation.seed, `walker ${index}`);
  const network = createNetwork(simulation, random);
  const walker = {
    simulation,
    random,
    network,
    // Staff requests about this walker share the link, which orders them among the walker's own.
    helpDesk: createStaffClient(simulation, network, helpDeskRoutes),
    contact: `walker${index}@example.com`,
    profile: buildProfileInput(simulation.server.areas[0].id, {
      birthYear: random.drawBoolean(0.2)
        ? random.drawInteger(2008, 2011)
        : random.drawInteger(1935, 2000),
      heightCm: random.drawInteger(1400, 1900) / 10,
    }),
    firstDayIndex: random.drawBoolean(0.8) ? 0 : random.drawInteger(1, 300),
    openProbability: activity * random.pickItem([0.005, 0.01, 0.02, 0.05]),
    maxWalkSteps: random.drawInteger(2000, 10_000),
    sensedSteps: new Map(),
  };
  walker.phone = await createPhone(walker);
  return walker;
}

/** Signs in and onboards as needed, then sends whatever is queued or pending. */
export async function openApp(walker) {
  const {phone} = walker;
  if (!getSession(phone).walkerId) {
    await runOperation(walker, accountActions.signIn);
  }
  if (getSession(phone).walkerId && !getSession(phone).hasProfile) {
    await runOperation(walker, accountActions.saveProfile);
  }
  await runOperation(walker, phoneActions.syncSteps);
  if (spendingActions.findOwnPendingRequest(phone)) {
    await runOperation(walker, spendingActions.resolvePendingRequest);
  }
}

async function runAppSession(walker) {
  const {random} = walker;
  await openApp(walker);
  const actionCount = random.drawInteger(0, 2);
  for (
    let index = 0;
    index < actionCount && getSession(walker.phone).hasProfile;
    index++
  ) {
    await runOperation(walker, random.pickItem(APP_ACTIONS));
  }
  if (walker.previousPhone && getSession(walker.previousPhone).walkerId) {
    await runOperation(walker, phoneActions.syncPreviousPhone);
  }
  // A delayed copy of a suspension can arrive after the reinstatement, so this recurs.
  if (walker.hasBeenSuspended && random.drawBoolean(0.3)) {
    await runOperation(walker, helpDeskActions.reinstateWalker);
  }
  if (walker.lastKnownId && random.drawBoolean(0.12)) {
    await runOperation(walker, random.pickItem(HELP_DESK_ACTIONS));
  }
}

export async function runWalkerTurn(walker) {
  const {simulation, network, random} = walker;
  const {dayIndex, isYearBoundary} = simulation.tick;
  await network.deliverDelayedMessages();

  const walkCount = random.drawInteger(0, 3);
  for (let index = 0; index < walkCount; index++) {
    await runOperation(walker, phoneActions.takeWalk);
  }
  if (random.drawBoolean(0.08)) {
    await runOperation(walker, random.pickItem(PHONE_ACTIONS));
  }
  const openProbability = isYearBoundary ? 0.7 : walker.openProbability;
  if (
    dayIndex === walker.firstDayIndex ||
    (dayIndex > walker.firstDayIndex && random.drawBoolean(openProbability))
  ) {
    await runAppSession(walker);
  }
}
