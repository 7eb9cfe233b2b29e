import type {UntypedRequest} from '@michikusa/core/contract/routeClient';
import type {Api} from '../ports/api';
import type {AppStores} from '../store/appStores';
import {SESSION_END_CODES, type SessionEndCode} from '../store/session';
import {getErrorCode} from './apiErrors';

type ApiMethod = (request?: UntypedRequest) => Promise<unknown>;

function mapValues<Value>(
  record: object,
  transform: (value: Value) => unknown,
): object {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, transform(value)]),
  );
}

/** Wraps `api` so that a reply which ends the current session calls `onSessionEnd`. */
export function guardSession(
  api: Api,
  sessionStore: AppStores['session'],
  onSessionEnd: (code: SessionEndCode) => Promise<void>,
): Api {
  function guardMethod(method: ApiMethod): ApiMethod {
    return async request => {
      const sessionAtRequest = sessionStore.getState();
      try {
        return await method(request);
      } catch (error) {
        const endCode = SESSION_END_CODES.find(
          code => code === getErrorCode(error),
        );
        // A late reply to an earlier session must not end the current one.
        if (
          endCode &&
          sessionAtRequest.walkerId &&
          sessionStore.getState() === sessionAtRequest
        ) {
          await onSessionEnd(endCode);
        }
        throw error;
      }
    };
  }

  return mapValues(api, (service: object) =>
    mapValues(service, guardMethod),
  ) as Api;
}
