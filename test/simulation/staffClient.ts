import {ApiError} from '@michikusa/core/contract/errors';
import {
  buildPath,
  createRouteClient,
} from '@michikusa/core/contract/routeClient';

const MAX_ATTEMPTS = 10;

/** After a network fault, staff send the same request again. */
export function createStaffClient(simulation, network, routes) {
  async function sendOverHttp(route, {params, body = {}}) {
    const response = await fetch(
      simulation.serverUrl + buildPath(route, params),
      {
        method: route.method,
        headers: {
          ...simulation.staffHeaders,
          'content-type': 'application/json',
        },
        body: route.method === 'GET' ? undefined : JSON.stringify(body),
      },
    );
    const reply = await response.json();
    if (!response.ok) {
      throw new ApiError(reply.code, reply.message);
    }
    return reply;
  }

  return createRouteClient(routes, async (route, request) => {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await network.sendMessage({sendOverHttp, route, request});
      } catch (error) {
        if (error.code !== 'unavailable' || attemptCount === MAX_ATTEMPTS) {
          throw error;
        }
      }
    }
  });
}
