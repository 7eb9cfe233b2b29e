import {localStorageStore, type Store} from 'react-admin';

/** Holds the language and the colour scheme. react-admin resets its store on sign-out, which would forget both. */
export const preferenceStore: Store = {
  ...localStorageStore(undefined, 'Michikusa'),
  reset: () => undefined,
};
