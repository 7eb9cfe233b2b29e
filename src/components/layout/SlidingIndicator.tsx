import {StyleSheet, View, type DimensionValue} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

const SLIDE_DURATION_MS = 200;

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    pointerEvents: 'none',
  },
});

interface SlidingIndicatorProps {
  x: number;
  y?: number;
  width: number;
  height?: DimensionValue;
  className: string;
}

export function SlidingIndicator({
  x,
  y = 0,
  width,
  height = '100%',
  className,
}: SlidingIndicatorProps) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(x, {duration: SLIDE_DURATION_MS})}],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.frame, {top: y, width, height}, slideStyle]}
    >
      <View className={className} />
    </Animated.View>
  );
}
