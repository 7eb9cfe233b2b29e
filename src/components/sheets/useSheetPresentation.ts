import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

/** Whether a sheet's modal is mounted. A modal would otherwise stay above a screen that a link opens. */
export function useSheetPresentation(isOpen: boolean): boolean {
  const shouldPresent = useIsFocused() && isOpen;
  const [hasFramePassed, setHasFramePassed] = useState(false);

  useEffect(() => {
    if (!shouldPresent) {
      return undefined;
    }
    Keyboard.dismiss();
    // iOS cannot present a modal in the same frame that dismisses another.
    const frameId = requestAnimationFrame(() => setHasFramePassed(true));
    return () => {
      cancelAnimationFrame(frameId);
      setHasFramePassed(false);
    };
  }, [shouldPresent]);

  return shouldPresent && hasFramePassed;
}
