import {createListenerSet} from '../listenerSet';

export function createFakeStepSource() {
  const listeners = createListenerSet();
  const stepsByDate = new Map();
  const stepSource = {
    access: 'granted',
    promptAnswer: 'granted',
    setSteps(date, steps) {
      stepsByDate.set(date, steps);
      listeners.notifyListeners();
    },

    getAccess: async () => stepSource.access,
    async requestAccess() {
      stepSource.access = stepSource.promptAnswer;
      return stepSource.access;
    },
    openSettings: async () => {},
    subscribe: listeners.subscribe,
    readDailyTotals: async (firstDate, lastDate) =>
      [...stepsByDate]
        .filter(([date]) => date >= firstDate && date <= lastDate)
        .map(([date, steps]) => ({date, steps, source: 'healthKit'})),
  };
  return stepSource;
}

export function createFakeLocationSource() {
  const fixListeners = createListenerSet();
  const failureListeners = createListenerSet();
  const locationSource = {
    access: 'precise',
    promptAnswer: 'precise',
    isTrackingInBackground: false,
    emitFix: fixListeners.notifyListeners,
    emitFailure: failureListeners.notifyListeners,

    getAccess: async () => locationSource.access,
    async requestAccess() {
      locationSource.access = locationSource.promptAnswer;
      return locationSource.access;
    },
    watchPosition(onFix, onFailure) {
      const unsubscribeFix = fixListeners.subscribe(onFix);
      const unsubscribeFailure = failureListeners.subscribe(onFailure);
      return () => {
        unsubscribeFix();
        unsubscribeFailure();
      };
    },
    async startBackgroundTracking() {
      locationSource.isTrackingInBackground = true;
    },
    async stopBackgroundTracking() {
      locationSource.isTrackingInBackground = false;
    },
  };
  return locationSource;
}
