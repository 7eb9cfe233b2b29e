import {ApiError} from '@michikusa/core/contract/errors';
import type {SendRequest} from '@michikusa/core/contract/routeClient';
import type {NetworkMonitor} from '../../../src/ports/networkMonitor';
import {phoneStore, subscribeToField} from '../phoneState';

const SLOW_NETWORK_DELAY_MS = 4000;

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = () =>
      listener(navigator.onLine && phoneStore.getState().network !== 'offline');
    const unsubscribe = subscribeToField('network', reportState);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      unsubscribe();
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

export function applyNetworkConditions(sendRequest: SendRequest): SendRequest {
  return async (route, request) => {
    const {network} = phoneStore.getState();
    if (network === 'offline') {
      throw new ApiError('unavailable', 'The simulated network is offline');
    }
    if (network === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_NETWORK_DELAY_MS));
    }
    const reply = await sendRequest(route, request);
    if (network === 'lostReplies') {
      throw new ApiError(
        'unavailable',
        'The simulated network dropped the reply',
      );
    }
    return reply;
  };
}
