import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type {Tone} from '../../constants/theme';
import {useTheme} from '../../utils/hooks/common/useTheme';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_DURATION_MS = 480;

function PulsingDot({delayMs, color}: {delayMs: number; color: string}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withDelay(
        delayMs,
        withRepeat(withTiming(0.25, {duration: PULSE_DURATION_MS}), -1, true),
      ),
    );
  }, [opacity, delayMs]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View style={pulseStyle}>
      <View
        className="h-2.5 w-2.5 rounded-full"
        style={{backgroundColor: color}}
      />
    </Animated.View>
  );
}

export function BusyDots({tone = 'secondary'}: {tone?: Tone}) {
  const {tones} = useTheme();
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {DOT_DELAYS_MS.map(delayMs => (
        <PulsingDot key={delayMs} delayMs={delayMs} color={tones[tone]} />
      ))}
    </View>
  );
}
