import {ApiError} from '@michikusa/core/contract/errors';
import {buildPath} from '@michikusa/core/contract/routeClient';
import {createWalkerClient} from '@michikusa/core/contract/walkerContract';

/** Calls the server in process. Error replies reject with `ApiError`, as they do in the app. */
export function createInjectClient(app, headers = {}) {
  async function sendRequest(route, {params, query, body} = {}) {
    const response = await app.inject({
      method: route.method,
      url: buildPath(route, params),
      query,
      body,
      headers,
    });
    if (response.statusCode >= 400) {
      const {code, message, details} = response.json();
      throw new ApiError(code, message, details);
    }
    return route.response ? response.json() : response;
  }

  return {api: createWalkerClient(sendRequest), headers, sendRequest};
}
