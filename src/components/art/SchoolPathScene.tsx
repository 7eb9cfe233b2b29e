import {HUE_RAMPS, NEUTRAL_COLORS} from '@michikusa/core/brand/palette';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

const {lime, green, sky, yellow, violet, orange} = HUE_RAMPS;
const WHITE = NEUTRAL_COLORS.surface.DEFAULT;
const INK = NEUTRAL_COLORS.ink.DEFAULT;

const TREES = [
  {x: 36, y: 104, radius: 19, color: green[500]},
  {x: 68, y: 104, radius: 13, color: green[300]},
  {x: 172, y: 92, radius: 11, color: green[500]},
  {x: 312, y: 140, radius: 20, color: orange[300]},
];
const WINDOW_OFFSETS = [205, 220, 266, 281];

/** A walker on a path that winds over the hills to a school. */
export function SchoolPathScene() {
  return (
    <View
      aria-hidden
      className="aspect-[7/4] w-full overflow-hidden rounded-3xl"
    >
      <Svg width="100%" height="100%" viewBox="0 0 350 200">
        <Rect width={350} height={200} fill={sky[100]} />
        <Circle cx={56} cy={42} r={20} fill={yellow[500]} />
        <Path
          d="M118 44h46M132 34h20M292 28h32"
          stroke={WHITE}
          strokeWidth={14}
          strokeLinecap="round"
        />
        <Path
          d="M0 126c70-22 130-4 190-18s110-8 160 4v88H0z"
          fill={lime[300]}
        />

        <Rect x={198} y={70} width={100} height={42} rx={3} fill={WHITE} />
        <Rect x={194} y={65} width={108} height={7} rx={3} fill={violet[500]} />
        <Rect x={235} y={50} width={26} height={62} fill={WHITE} />
        <Path d="M230 52l18-17 18 17z" fill={violet[500]} />
        <Circle cx={248} cy={65} r={7} fill={yellow[500]} />
        <Path
          d="M248 61v4h3"
          stroke={INK}
          strokeWidth={1.5}
          strokeLinecap="round"
          fill="none"
        />
        <Path d="M241 112V99a7 7 0 0 1 14 0v13z" fill={violet[700]} />
        {WINDOW_OFFSETS.map(x => (
          <Path
            key={x}
            d={`M${x} 79h10v9h-10zM${x} 95h10v9h-10z`}
            fill={sky[300]}
          />
        ))}

        <Path d="M0 160c90-26 200 10 350-14v54H0z" fill={lime[500]} />
        <Path
          d="M241 112c-14 10-84 8-84 26 0 14 36 12 22 24-16 13-110 12-140 38h110c20-14 74-18 72-40-1-16-38-16-36-24 3-9 58-8 70-24z"
          fill={yellow[100]}
        />
        {TREES.map(({x, y, radius, color}) => (
          <G key={x}>
            <Circle cx={x} cy={y} r={radius} fill={color} />
            <Path
              d={`M${x} ${y + 2}v${radius + 8}`}
              stroke={lime[700]}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </G>
        ))}

        <G strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path
            d="M107 188l9-12 4-12 9 11 2 13h4"
            stroke={INK}
            strokeWidth={6}
          />
          <Path
            d="M120 146l-10 6-2 8M123 146l6 9 8 1"
            stroke={orange[300]}
            strokeWidth={5}
          />
          <Path d="M122 146l-2 15" stroke={orange[500]} strokeWidth={14} />
        </G>
        <Circle cx={124} cy={130} r={7.5} fill={orange[300]} />
        <Path d="M116 128a8 8 0 0 1 16-1h6v2h-22z" fill={violet[700]} />
      </Svg>
    </View>
  );
}
