import {HUE_RAMPS, NEUTRAL_COLORS} from '@michikusa/core/brand/palette';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {formatInteger} from '../../../utils/helpers/numbers';

const MEDAL_COLORS = [
  {rim: HUE_RAMPS.yellow[500], face: HUE_RAMPS.yellow[300]},
  {rim: NEUTRAL_COLORS.muted.dark, face: NEUTRAL_COLORS.subtle.DEFAULT},
  {rim: HUE_RAMPS.orange[500], face: HUE_RAMPS.orange[300]},
];

/** A medal for the first three ranks, and a plain number after them. */
export function RankBadge({rank}: {rank: number | null}) {
  const medal = rank === null ? undefined : MEDAL_COLORS[rank - 1];
  return (
    <View className="min-h-12 min-w-10 items-center justify-center">
      {medal && (
        <View aria-hidden className="absolute h-12 w-10">
          <Svg width={40} height={48} viewBox="0 0 40 48">
            <Path
              d="M10 34 5 46l7-1 4 3 4-11 4 11 4-3 7 1-5-12Z"
              fill={HUE_RAMPS.violet[500]}
            />
            <Circle cx={20} cy={23} r={18} fill={medal.rim} />
            <Circle cx={20} cy={23} r={14} fill={medal.face} />
          </Svg>
        </View>
      )}
      {rank !== null && (
        <AppText variant="header" tone={medal ? 'onFill' : 'secondary'}>
          {formatInteger(rank)}
        </AppText>
      )}
    </View>
  );
}
