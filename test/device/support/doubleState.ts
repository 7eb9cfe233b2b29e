/** An object that returns to `createState()` before every test. */
export function defineDoubleState(createState) {
  const state = createState();
  beforeEach(() => {
    Object.assign(state, createState());
  });
  return state;
}

export function createNativeError(code, message) {
  return Object.assign(new Error(message), {code});
}

/** What `NativeEventEmitter` requires of a module. */
export const EMITTER_METHODS = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
