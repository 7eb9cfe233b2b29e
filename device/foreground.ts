import {AppState} from 'react-native';
import type {Unsubscribe} from '../src/ports/subscription';

export function isInForeground(): boolean {
  return AppState.currentState === 'active';
}

/** Calls `listener` each time the app enters the foreground. */
export function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
