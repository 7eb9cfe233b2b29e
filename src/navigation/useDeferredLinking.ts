import {useMemo, useRef} from 'react';
import {Linking} from 'react-native';
import {LINKING} from './linking';

/** Linking options that hold the last link received during sign-in or onboarding, and open it once `isReady`. */
export function useDeferredLinking(isReady: boolean): typeof LINKING {
  const deferredUrl = useRef<string | null>(null);

  return useMemo(
    () => ({
      ...LINKING,
      // The default gives up after 150 ms, which a slow phone's launch can exceed.
      getInitialURL: () => Linking.getInitialURL(),
      filter(url) {
        deferredUrl.current = isReady ? null : url;
        return isReady;
      },
      subscribe(openUrl) {
        if (isReady && deferredUrl.current !== null) {
          openUrl(deferredUrl.current);
        }
        const subscription = Linking.addEventListener('url', ({url}) =>
          openUrl(url),
        );
        return () => subscription.remove();
      },
    }),
    [isReady],
  );
}
