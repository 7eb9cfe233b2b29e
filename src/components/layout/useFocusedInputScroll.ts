import {useEffect, useRef, type RefObject} from 'react';
import {
  Keyboard,
  PixelRatio,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';

// Leaves room for the error line under a field.
const INPUT_CLEARANCE = 32;

/** Scrolls the focused input back into view after the keyboard has shrunk the viewport. iOS does not for a multiline input. */
export function useFocusedInputScroll(
  scrollRef: RefObject<ScrollView | null>,
): ScrollViewProps {
  const viewport = useRef({offset: 0, height: 0});

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollNode = scrollRef.current?.getNativeScrollRef();
      if (!scrollNode) {
        return;
      }
      // The callback runs only for a descendant, and `top` ignores the scroll offset.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollNode,
        (_left, top, _width, height) => {
          const clearance = INPUT_CLEARANCE * PixelRatio.getFontScale();
          const minOffset = top + height + clearance - viewport.current.height;
          if (viewport.current.offset < minOffset) {
            scrollRef.current?.scrollTo({y: minOffset});
          }
        },
      );
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return {
    scrollEventThrottle: 16,
    onScroll({nativeEvent}) {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({nativeEvent}) {
      viewport.current.height = nativeEvent.layout.height;
    },
  };
}
