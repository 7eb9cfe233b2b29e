import {HUE_RAMPS, type Hue} from '@michikusa/core/brand/palette';
import {memo, useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../utils/hooks/common/useTheme';

const ORIGINS = {
  topRight: {cx: '100%', cy: '0%'},
  topLeft: {cx: '0%', cy: '0%'},
  bottomRight: {cx: '100%', cy: '100%'},
  bottomLeft: {cx: '0%', cy: '100%'},
} as const;

interface GlowProps {
  hue: Hue;
  origin?: keyof typeof ORIGINS;
}

/** A pastel gradient from one corner of its parent, drawn behind later siblings. */
export const Glow = memo(function Glow({hue, origin = 'topRight'}: GlowProps) {
  const gradientId = useId();
  const {isDark} = useTheme();
  const color = HUE_RAMPS[hue][500];
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} r="100%" {...ORIGINS[origin]}>
            <Stop
              offset={0}
              stopColor={color}
              stopOpacity={isDark ? 0.24 : 0.42}
            />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
