import {useIsFocused} from '@react-navigation/native';
import {createContext, useDeferredValue, type PropsWithChildren} from 'react';
import {Deferred} from '../components/layout/Deferred';

/** `useIsFocused`, deferred. Navigation renders synchronously, whereas React slices a deferred render into short tasks. */
export const DeferredFocusContext = createContext(true);

function DeferredFocusProvider({children}: PropsWithChildren) {
  const isFocused = useDeferredValue(useIsFocused());
  return (
    <DeferredFocusContext.Provider value={isFocused}>
      {children}
    </DeferredFocusContext.Provider>
  );
}

export function renderScreenLayout({children}: PropsWithChildren) {
  return <DeferredFocusProvider>{children}</DeferredFocusProvider>;
}

/** Lets the tab bar respond before a tab's first render. */
export function renderDeferredLayout({children}: PropsWithChildren) {
  return (
    <DeferredFocusProvider>
      <Deferred>{children}</Deferred>
    </DeferredFocusProvider>
  );
}
