import {randomUUID} from 'node:crypto';
import {donationRoutes} from '@michikusa/core/contract/donations';
import {stepRoutes} from '@michikusa/core/contract/steps';
import {expect, vi} from 'vitest';

const RETRY_OPTIONS = {timeout: 90_000, interval: 50};
const FIRST_STEP_TOTAL = 8000;
const PROGRESS_REPLY_COUNT = 50;

export const DONATION_POINTS = 100;

/**
 * Each of `walkers` syncs steps and donates in a loop, as a phone behind a load balancer would:
 * a request with no reply, or a 503, is sent again unchanged to the next of `serverUrls`.
 */
export function startWalkerLoad(serverUrls, walkers, date) {
  const replyCounts = Object.fromEntries(serverUrls.map(url => [url, 0]));
  let requestCount = 0;
  let isStopping = false;

  async function attemptRequest(walker, route, body) {
    const url = serverUrls[requestCount++ % serverUrls.length];
    const response = await fetch(url + route.path, {
      method: route.method,
      headers: {...walker.headers, 'content-type': 'application/json'},
      body: JSON.stringify(body),
    });
    const reply = await response.json();
    expect(response.status).not.toBe(503);
    replyCounts[url]++;
    return {status: response.status, reply};
  }

  async function sendRequest(walker, route, body) {
    const {status, reply} = await vi.waitFor(
      () => attemptRequest(walker, route, body),
      RETRY_OPTIONS,
    );
    expect(status, reply.message).toBe(200);
    return reply;
  }

  async function runWalker(walker) {
    const receipts = [];
    let steps = FIRST_STEP_TOTAL;
    do {
      const donation = {
        id: randomUUID(),
        schoolId: null,
        points: DONATION_POINTS,
      };
      receipts.push(
        await sendRequest(walker, donationRoutes.createDonation, donation),
      );
      await sendRequest(walker, stepRoutes.syncSteps, {
        days: [{date, steps: ++steps}],
      });
    } while (!isStopping);
    return {walkerId: walker.id, receipts, steps};
  }

  const results = Promise.all(walkers.map(runWalker));

  return {
    async waitForProgress(url) {
      const expectedCount = replyCounts[url] + PROGRESS_REPLY_COUNT;
      await expect
        .poll(() => replyCounts[url], RETRY_OPTIONS)
        .toBeGreaterThan(expectedCount);
    },
    /** Resolves with everything that the servers acknowledged to each walker. */
    stopLoad() {
      isStopping = true;
      return results;
    },
  };
}
