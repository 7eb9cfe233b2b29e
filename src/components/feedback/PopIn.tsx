import {useEffect, type ReactNode} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

export function PopIn({children}: {children: ReactNode}) {
  const scale = useSharedValue(0.4);
  useEffect(() => {
    scale.set(withSpring(1, {duration: 500, dampingRatio: 0.55}));
  }, [scale]);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
