import {useRef, type RefObject} from 'react';
import {View, type LayoutChangeEvent, type ScrollView} from 'react-native';
import {ErrorBanner} from './ErrorBanner';

// Keeps the field above the banner in view.
const TOP_CLEARANCE = 96;

interface ScreenErrorBannerProps {
  error: Error | null;
  /** The `scrollRef` of the `Screen` whose direct child this banner is. */
  scrollRef: RefObject<ScrollView | null>;
}

/** An `ErrorBanner` for a pinned action. It scrolls into view, because with large text it would not fit in the footer. */
export function ScreenErrorBanner({error, scrollRef}: ScreenErrorBannerProps) {
  const revealedError = useRef<Error>(null);

  function revealError({nativeEvent}: LayoutChangeEvent) {
    if (revealedError.current !== error) {
      revealedError.current = error;
      scrollRef.current?.scrollTo({
        y: Math.max(0, nativeEvent.layout.y - TOP_CLEARANCE),
        animated: false,
      });
    }
  }

  if (!error) {
    return null;
  }
  return (
    <View onLayout={revealError}>
      <ErrorBanner error={error} />
    </View>
  );
}
