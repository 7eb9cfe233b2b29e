import {ApiError} from '@michikusa/core/contract/errors';
import {
  createWalkerClient,
  walkerContract,
} from '@michikusa/core/contract/walkerContract';
import {createFakeState} from './fakeState';
import {REPLIES_BY_DOMAIN} from './replies';

export const ALL_ROUTES = '*';

const ROUTE_KEYS = new Map(
  Object.entries(walkerContract).flatMap(([domain, routes]) =>
    Object.entries(routes).map(([method, route]) => [route, {domain, method}]),
  ),
);

function parseRequest(route, request) {
  const parts = ['params', 'query', 'body'].filter(part => route[part]);
  return Object.fromEntries(
    parts.map(part => {
      const result = route[part].safeParse(request[part]);
      if (!result.success) {
        throw new ApiError('invalid_request', result.error.message);
      }
      return [part, result.data];
    }),
  );
}

/**
 * An in-memory `Api` for one walker. `stateOverrides` replaces fields of `createFakeState`.
 * A `routeName` is `<domain>.<method>`, such as `donations.createDonation`, or `ALL_ROUTES`.
 */
export function createFakeApi(stateOverrides = {}) {
  const state = {...createFakeState(), ...stateOverrides};
  const requests = [];
  const conditions = new Map();

  async function sendRequest(route, request) {
    const {domain, method} = ROUTE_KEYS.get(route);
    const routeName = `${domain}.${method}`;
    const {delay, errorCode, isReplyLost} =
      conditions.get(routeName) ?? conditions.get(ALL_ROUTES) ?? {};
    requests.push({routeName, request});
    await delay;
    if (errorCode) {
      throw new ApiError(errorCode, `${routeName} is set to fail`);
    }
    const definition = REPLIES_BY_DOMAIN[domain]?.[method];
    if (!definition) {
      throw new ApiError('unavailable', `${routeName} has no fake reply`);
    }
    const parsedRequest = parseRequest(route, request);
    // Parsing checks the reply against the contract, and copies it.
    const reply = route.response.parse(
      typeof definition === 'function'
        ? definition(state, parsedRequest)
        : definition,
    );
    if (isReplyLost) {
      throw new ApiError('unavailable', `The reply to ${routeName} was lost`);
    }
    return reply;
  }

  return {
    api: createWalkerClient(sendRequest),
    state,

    listRequests: routeName =>
      requests
        .filter(record => record.routeName === routeName)
        .map(record => record.request),

    /** Requests reject with `errorCode` and have no effect. */
    failRequests(routeName, errorCode = 'unavailable') {
      conditions.set(routeName, {errorCode});
    },

    /** Requests take effect, then reject as `unavailable`. */
    dropReplies(routeName) {
      conditions.set(routeName, {isReplyLost: true});
    },

    /** Requests wait until the returned function is called. */
    delayRequests(routeName) {
      let releaseRequests;
      const delay = new Promise(resolve => (releaseRequests = resolve));
      conditions.set(routeName, {delay});
      return releaseRequests;
    },

    clearConditions: () => conditions.clear(),
  };
}
