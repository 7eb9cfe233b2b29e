import {randomUUID} from 'node:crypto';
import {createRouteClient} from '@michikusa/core/contract/routeClient';
import {helpDeskRoutes} from '@michikusa/core/contract/staff/helpDesk';
import {
  reportedNameRoutes,
  reviewRoutes,
} from '@michikusa/core/contract/staff/moderation';
import {recoveryRoutes} from '@michikusa/core/contract/staff/recoveries';
import {findSignInCode} from '../../dev/server/outbox';
import {normalizeContact} from '../../server/src/messaging/contact';
import {TEST_TODAY} from '../fakes/manualClock';

export const CORRECTION_REASON = '歩数計の誤作動のため';
export const NEW_CONTACT = 'new@example.com';

/** A signed-in help-desk member, with a client for each group of routes. */
export async function createHelpDesk(server) {
  const staff = await server.createStaff('helpDesk');
  const walkers = createRouteClient(helpDeskRoutes, staff.sendRequest);
  const recoveries = createRouteClient(recoveryRoutes, staff.sendRequest);

  /** Sends a code to the new contact, and returns a request body that holds it. */
  async function prepareRecovery(
    walker,
    {newContact = NEW_CONTACT, ...overrides} = {},
  ) {
    const target = {walkerId: walker.id, newContact};
    await recoveries.sendCode({body: target});
    return {
      ...target,
      id: randomUUID(),
      code: findSignInCode(
        server.outbox.messages,
        normalizeContact(newContact),
      ),
      identityCheck: '運転免許証',
      ...overrides,
    };
  }

  return {
    ...staff,
    walkers,
    recoveries,
    names: createRouteClient(reportedNameRoutes, staff.sendRequest),
    review: createRouteClient(reviewRoutes, staff.sendRequest),
    correctSteps: (walker, steps, overrides = {}) =>
      walkers.correctSteps({
        params: {id: walker.id},
        body: {
          id: randomUUID(),
          date: TEST_TODAY,
          steps,
          reason: CORRECTION_REASON,
          ...overrides,
        },
      }),
    adjustPoints: (walker, amount, overrides = {}) =>
      walkers.adjustPoints({
        params: {id: walker.id},
        body: {
          id: randomUUID(),
          amount,
          reason: '受付もれのため',
          ...overrides,
        },
      }),
    prepareRecovery,
    /** Returns the request that approves or cancels the recovery. */
    async requestRecovery(walker, overrides = {}) {
      const body = await prepareRecovery(walker, overrides);
      await recoveries.requestRecovery({body});
      return {params: {id: body.id}};
    },
  };
}

export function syncDay(walker, steps, date = TEST_TODAY) {
  return walker.api.steps.syncSteps({
    body: {days: [{date, steps, source: 'healthKit'}]},
  });
}
