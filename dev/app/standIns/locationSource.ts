import type {LocationSource} from '../../../src/ports/locationSource';
import {
  isPromptAllowed,
  phoneStore,
  recordSystemRequest,
  subscribeToField,
} from '../phoneState';
import {phoneClock} from './clock';

const FIX_INTERVAL_MS = 1000;

export const locationSource: LocationSource = {
  getAccess: async () => phoneStore.getState().locationAccess,

  async requestAccess() {
    if (phoneStore.getState().locationAccess === 'undetermined') {
      phoneStore.setState({
        locationAccess: isPromptAllowed() ? 'precise' : 'denied',
      });
    }
    return phoneStore.getState().locationAccess;
  },

  watchPosition(onFix, onFailure) {
    function reportFix() {
      const {position, locationAccess} = phoneStore.getState();
      if (locationAccess === 'precise') {
        onFix({...position, capturedAt: phoneClock.now()});
      } else {
        onFailure('denied');
      }
    }

    recordSystemRequest('Start watching position');
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    const unsubscribe = subscribeToField('position', reportFix);
    return () => {
      clearInterval(timer);
      unsubscribe();
      recordSystemRequest('Stop watching position');
    };
  },

  startBackgroundTracking: async () =>
    recordSystemRequest('Start background tracking'),
  stopBackgroundTracking: async () =>
    recordSystemRequest('Stop background tracking'),
};
