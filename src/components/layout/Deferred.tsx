import {useDeferredValue, type PropsWithChildren} from 'react';

/**
 * Mounts and updates its children after its parent, in a render that React slices into short tasks.
 * Not for controlled inputs, whose value would lag behind the keyboard.
 */
export function Deferred({children}: PropsWithChildren) {
  return useDeferredValue(children, null);
}
