import {HUE_RAMPS, NEUTRAL_COLORS} from '@michikusa/core/brand/palette';
import type {ReactNode} from 'react';
import Svg, {Circle, Path, Text} from 'react-native-svg';
import {FONT_FAMILIES} from '../../src/constants/fonts';
import type {MapMarker} from '../../src/ports/mapView';

/** The side of a symbol's square, which is also its touch target. */
export const SYMBOL_SIZE = 48;

export const ROUTE_WIDTH = 4;
export const RADIUS_STYLE = {
  stroke: HUE_RAMPS.violet[500],
  fill: `${HUE_RAMPS.violet[500]}26`,
};

const WHITE = NEUTRAL_COLORS.surface.DEFAULT;
const INK = NEUTRAL_COLORS.ink.DEFAULT;

const PIN_STYLES = {
  pending: {fill: WHITE, stroke: INK, text: INK, radius: 14},
  next: {fill: HUE_RAMPS.violet[700], stroke: WHITE, text: WHITE, radius: 17},
  completed: {fill: HUE_RAMPS.lime[500], stroke: INK, text: INK, radius: 14},
};

function SymbolFrame({children}: {children: ReactNode}) {
  const corner = -SYMBOL_SIZE / 2;
  return (
    <Svg
      width={SYMBOL_SIZE}
      height={SYMBOL_SIZE}
      viewBox={`${corner} ${corner} ${SYMBOL_SIZE} ${SYMBOL_SIZE}`}
    >
      {children}
    </Svg>
  );
}

export function PinSymbol({label, state}: Pick<MapMarker, 'label' | 'state'>) {
  const {fill, stroke, text, radius} = PIN_STYLES[state];
  return (
    <SymbolFrame>
      <Circle r={radius} fill={fill} stroke={stroke} strokeWidth={2} />
      <Text
        y={5.5}
        fill={text}
        fontSize={15}
        fontFamily={FONT_FAMILIES.bold}
        textAnchor="middle"
      >
        {label}
      </Text>
      {state === 'completed' && (
        <>
          <Circle cx={12} cy={-12} r={8} fill={INK} stroke={WHITE} />
          <Path
            d="M8.5 -12l2.5 2.5l4.5 -5"
            fill="none"
            stroke={WHITE}
            strokeWidth={2}
          />
        </>
      )}
    </SymbolFrame>
  );
}

export function WalkerSymbol() {
  return (
    <SymbolFrame>
      <Circle r={17} fill={HUE_RAMPS.sky[500]} opacity={0.4} />
      <Circle r={8} fill={HUE_RAMPS.sky[700]} stroke={WHITE} strokeWidth={3} />
    </SymbolFrame>
  );
}
