import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';

/** Runs `action` now, on each return to the foreground and on each reconnection. `action` must be stable. */
export function useResumeEffect(action: () => unknown): void {
  useEffect(() => {
    const runIfTrue = (hasResumed: boolean) => hasResumed && action();
    const unsubscribeFocus = focusManager.subscribe(runIfTrue);
    const unsubscribeOnline = onlineManager.subscribe(runIfTrue);
    action();
    return () => {
      unsubscribeFocus();
      unsubscribeOnline();
    };
  }, [action]);
}
