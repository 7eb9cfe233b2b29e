import type {StepSource} from '../../../src/ports/stepSource';
import {
  isPromptAllowed,
  phoneStore,
  recordSystemRequest,
  subscribeToField,
} from '../phoneState';

export const stepSource: StepSource = {
  getAccess: async () => phoneStore.getState().healthAccess,

  async requestAccess() {
    const healthAccess = isPromptAllowed() ? 'granted' : 'denied';
    phoneStore.setState({healthAccess});
    return healthAccess;
  },

  openSettings: async () => recordSystemRequest('Open health settings'),

  subscribe: listener => subscribeToField('stepsByDate', listener),

  async readDailyTotals(firstDate, lastDate) {
    const {stepsByDate, platform} = phoneStore.getState();
    const source = platform === 'ios' ? 'healthKit' : 'healthConnect';
    return Object.entries(stepsByDate)
      .filter(([date]) => date >= firstDate && date <= lastDate)
      .map(([date, steps]) => ({date, steps, source}));
  },
};
