import {
  ERROR_STATUSES,
  type ErrorCode,
} from '@michikusa/core/contract/errorCodes';
import {ApiError, errorResponseSchema} from '@michikusa/core/contract/errors';
import {
  buildPath,
  type SendRequest,
} from '@michikusa/core/contract/routeClient';
import axios, {isAxiosError} from 'axios';
import type {TokenStore} from '../ports/tokenStore';

const REQUEST_TIMEOUT_MS = 15_000;

/** Anything but the server's own error reply leaves the outcome unknown, and becomes `unavailable`. */
function toApiError(error: unknown): ApiError {
  const reply = errorResponseSchema.safeParse(
    isAxiosError(error) ? error.response?.data : undefined,
  ).data;
  if (!reply) {
    return new ApiError(
      'unavailable',
      error instanceof Error ? error.message : String(error),
    );
  }
  const code =
    reply.code in ERROR_STATUSES
      ? (reply.code as ErrorCode)
      : 'invalid_request';
  return new ApiError(code, reply.message, reply.details);
}

export function createHttpTransport(
  serverUrl: string,
  tokenStore: TokenStore,
): SendRequest {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });

  return async (route, {params, query, body}) => {
    try {
      const token =
        route.access === 'public' ? null : await tokenStore.readToken();
      const response = await client.request({
        method: route.method,
        url: buildPath(route, params),
        params: query,
        data: route.method === 'GET' ? undefined : (body ?? {}),
        headers: token ? {authorization: `Bearer ${token}`} : {},
      });
      // Public Wi-Fi can answer 200 with a page of its own, so a reply counts only if it fits the contract.
      return route.response?.parse(response.data);
    } catch (error) {
      throw toApiError(error);
    }
  };
}
