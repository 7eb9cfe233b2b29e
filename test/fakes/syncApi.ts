import {ApiError} from '@michikusa/core/contract/errors';
import {MAX_DAILY_STEPS} from '@michikusa/core/rules/steps';
import {TEST_TODAY} from './manualClock';

function getRecordStatus({date, steps = 0}) {
  if (date > TEST_TODAY) {
    return 'futureDate';
  }
  return steps > MAX_DAILY_STEPS ? 'tooManySteps' : 'accepted';
}

/** The two sync routes. Records successful requests; `onRequest` runs first and may throw. */
export function createSyncApi() {
  const api = {
    stepRequests: [],
    weightRequests: [],
    attemptCount: 0,
    /** While set, every request fails with this code. */
    errorCode: null,
    onRequest: async _records => undefined,

    steps: {
      async syncSteps({body: {days}}) {
        await receiveRequest(api.stepRequests, days);
        return {
          balance: 5,
          pointsAwarded: 5,
          days: days.map(day => ({
            date: day.date,
            status: getRecordStatus(day),
          })),
        };
      },
    },
    weight: {
      async syncWeight({body: {edits}}) {
        await receiveRequest(api.weightRequests, edits);
        return {entries: [], statuses: edits.map(getRecordStatus)};
      },
    },
    listLastSentDates: () => api.stepRequests.at(-1).map(day => day.date),
  };

  async function receiveRequest(requests, records) {
    api.attemptCount += 1;
    await api.onRequest(records);
    if (api.errorCode) {
      throw new ApiError(api.errorCode, 'Configured failure');
    }
    requests.push(records);
  }

  return api;
}
