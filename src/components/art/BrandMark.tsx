import {HUE_RAMPS, NEUTRAL_COLORS} from '@michikusa/core/brand/palette';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

const {ink, surface} = NEUTRAL_COLORS;

/** A winding path that ends in a sprout. assets/logo.svg holds the same shapes for icons and the web. */
export function BrandMark({size}: {size: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={HUE_RAMPS.lime[500]} />
        <Path
          d="M32 30C22 31 16 25 16 16c10-1 16 5 16 14z"
          fill={surface.DEFAULT}
        />
        <Path
          d="M15 51h22a6 6 0 0 0 0-12h-1a4 4 0 0 1-4-4v-7"
          fill="none"
          stroke={ink.DEFAULT}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path d="M30 30c-1-12 6-19 18-19 1 12-6 19-18 19z" fill={ink.DEFAULT} />
      </Svg>
    </View>
  );
}
