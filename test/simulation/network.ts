import {ApiError} from '@michikusa/core/contract/errors';
import {signInRoutes} from '@michikusa/core/contract/signIn';
import {DAY_MS} from '@michikusa/core/rules/calendar';
import {deliverRequest} from './deliverRequest';
import {incrementCount} from './report';

const FAULT_PROBABILITY = 0.16;
const FAULTS = ['requestLost', 'replyLost', 'delayed', 'repeated'];
const MAX_DELAY_DAYS = 5;

/**
 * The unreliable link of one walker's phones, or of the staff. It delivers one request at a time,
 * so the model sees an account's requests in the order in which the server did.
 */
export function createNetwork(simulation, random) {
  const getNowMs = () => simulation.tick.time.getTime();
  let delayedMessages = [];
  let offlineUntilMs = 0;
  let isReliable = false;

  function drawFault(route) {
    if (isReliable) {
      return undefined;
    }
    if (getNowMs() < offlineUntilMs) {
      return 'offline';
    }
    // Repeated code requests would reach the rate limit, which the model leaves out.
    const isExempt = route === signInRoutes.requestCode;
    return !isExempt && random.drawBoolean(FAULT_PROBABILITY)
      ? random.pickItem(FAULTS)
      : undefined;
  }

  async function deliverDelayedMessages(untilMs = getNowMs()) {
    const dueMessages = delayedMessages.filter(
      ({dueAtMs}) => dueAtMs <= untilMs,
    );
    delayedMessages = delayedMessages.filter(({dueAtMs}) => dueAtMs > untilMs);
    for (const message of dueMessages.reverse()) {
      await deliverRequest(simulation, message);
    }
  }

  async function sendMessage(message) {
    const fault = drawFault(message.route);
    if (fault) {
      incrementCount(simulation.report.faultCounts, fault);
    }

    let outcome;
    if (!fault || fault === 'replyLost' || fault === 'repeated') {
      outcome = await deliverRequest(simulation, message);
      // A message with no delay arrives here, behind a later one.
      await deliverDelayedMessages();
    }
    if (fault === 'delayed' || fault === 'repeated') {
      const delayDays = random.pickItem([
        0,
        random.drawInteger(1, MAX_DELAY_DAYS),
      ]);
      delayedMessages.push({
        ...message,
        dueAtMs: getNowMs() + delayDays * DAY_MS,
      });
    }

    if (!outcome || fault === 'replyLost') {
      throw new ApiError('unavailable', `Simulated network fault: ${fault}`);
    }
    if (outcome.error) {
      throw outcome.error;
    }
    return outcome.reply;
  }

  return {
    sendMessage,
    deliverDelayedMessages,
    disconnect(dayCount) {
      offlineUntilMs = getNowMs() + dayCount * DAY_MS;
    },
    disableFaults() {
      isReliable = true;
      return deliverDelayedMessages(Infinity);
    },
  };
}
