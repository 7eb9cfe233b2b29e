import {HUE_RAMPS} from '@michikusa/core/brand/palette';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Line, Path} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {useTheme} from '../../../utils/hooks/common/useTheme';

const TICK_ANGLES = [45, 90, 135, 180, 225, 270, 315];

/** North is up, as on the map. The text beside it says the same. */
export function CompassDial({bearing}: {bearing: number}) {
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <View aria-hidden className="h-24 w-24">
      <Svg width="100%" height="100%" viewBox="-48 -48 96 96">
        <Circle
          r={46}
          fill={theme.surface}
          stroke={theme.subtle}
          strokeWidth={2}
        />
        {TICK_ANGLES.map(angle => (
          <Line
            key={angle}
            y1={-40}
            y2={-35}
            stroke={theme.stroke}
            strokeWidth={2}
            strokeLinecap="round"
            transform={`rotate(${angle})`}
          />
        ))}
        <Path
          d="M0 -24L14 17L0 9L-14 17Z"
          fill={HUE_RAMPS.violet[500]}
          stroke={HUE_RAMPS.violet[500]}
          strokeWidth={4}
          strokeLinejoin="round"
          transform={`rotate(${Math.round(bearing)})`}
        />
      </Svg>
      <AppText
        variant="micro"
        tone="secondary"
        className="absolute inset-x-0 top-1 text-center"
      >
        {t('walk.compass.northMark')}
      </AppText>
    </View>
  );
}
