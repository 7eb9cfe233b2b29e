import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

const SLIDE_DURATION_MS = 200;

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});

interface SlidingIndicatorProps {
  offset: number;
  width: number;
  className: string;
}

export function SlidingIndicator({
  offset,
  width,
  className,
}: SlidingIndicatorProps) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(offset, {duration: SLIDE_DURATION_MS})},
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.frame, {width}, slideStyle]}>
      <View className={className} />
    </Animated.View>
  );
}
