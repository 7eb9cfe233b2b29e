import {HUE_RAMPS} from '@michikusa/core/brand/palette';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

const {lime, sky, violet, yellow, orange} = HUE_RAMPS;

export function PodiumArt() {
  return (
    <View aria-hidden>
      <Svg width={84} height={84} viewBox="0 0 96 96">
        <Rect x={1} y={66} width={30} height={28} rx={7} fill={sky[300]} />
        <Rect x={33} y={52} width={30} height={42} rx={7} fill={lime[500]} />
        <Rect x={65} y={74} width={30} height={20} rx={7} fill={violet[300]} />
        <Path
          d="M35 15h-7c0 9 3 13 10 14M61 15h7c0 9-3 13-10 14"
          fill="none"
          stroke={orange[300]}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Rect x={45} y={34} width={6} height={12} fill={orange[300]} />
        <Path d="M34 9h28v15a14 14 0 0 1-28 0Z" fill={yellow[500]} />
        <Rect x={38} y={44} width={20} height={7} rx={3} fill={yellow[500]} />
        <Path
          d="m48 15 2.2 4.6 5 .7-3.6 3.5.9 5-4.5-2.4-4.5 2.4.9-5-3.6-3.5 5-.7Z"
          fill={orange[500]}
        />
        <Circle cx={13} cy={44} r={3.5} fill={violet[500]} />
        <Circle cx={17} cy={20} r={2.5} fill={lime[500]} />
        <Circle cx={82} cy={26} r={3} fill={sky[500]} />
        <Circle cx={78} cy={53} r={3.5} fill={orange[500]} />
      </Svg>
    </View>
  );
}
