import {useIsFocused} from '@react-navigation/native';
import {createContext, useDeferredValue, type PropsWithChildren} from 'react';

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

/** Lets the tab bar respond before a tab's first render. */
function DeferredMount({children}: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}

export function renderScreenLayout({children}: PropsWithChildren) {
  return <DeferredFocusProvider>{children}</DeferredFocusProvider>;
}

export function renderTabLayout({children}: PropsWithChildren) {
  return (
    <DeferredFocusProvider>
      <DeferredMount>{children}</DeferredMount>
    </DeferredFocusProvider>
  );
}
