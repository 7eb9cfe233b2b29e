import {HUE_RAMPS, type Hue} from '@michikusa/core/brand/palette';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {PopIn} from '../feedback/PopIn';

const CONFETTI_HUES: Hue[] = [
  'lime',
  'violet',
  'yellow',
  'sky',
  'orange',
  'green',
  'violet',
];
const CONFETTI = [...CONFETTI_HUES, ...CONFETTI_HUES].map(
  (hue, index, pieces) => ({
    color: HUE_RAMPS[hue][500],
    angle: (360 * index) / pieces.length,
    length: index % 2 === 0 ? 16 : 7,
  }),
);

interface ConfettiBurstProps {
  size: number;
  /** Decorative, and at most 70% of `size` wide. */
  children: ReactNode;
}

export function ConfettiBurst({size, children}: ConfettiBurstProps) {
  return (
    <PopIn>
      <View
        aria-hidden
        className="items-center justify-center self-center"
        style={{width: size, height: size}}
      >
        <View className="absolute inset-0">
          <Svg width="100%" height="100%" viewBox="-80 -80 160 160">
            {CONFETTI.map(({color, angle, length}) => (
              <Rect
                key={angle}
                x={-3.5}
                y={60}
                width={7}
                height={length}
                rx={3.5}
                fill={color}
                transform={`rotate(${angle})`}
              />
            ))}
          </Svg>
        </View>
        {children}
      </View>
    </PopIn>
  );
}
