import {useTranslation} from 'react-i18next';
import {Path, Text} from 'react-native-svg';
import {FONT_FAMILIES} from '../../src/constants/fonts';
import {useTheme} from '../../src/utils/hooks/common/useTheme';
import {selectScaleDistanceM, type MapSize} from './projection';

const INSET = 20;
const MAX_SCALE_WIDTH = 100;

interface MapLegendProps extends MapSize {
  pixelsPerMeter: number;
}

/** The scale bar and the north arrow, as SVG elements. */
export function MapLegend({width, height, pixelsPerMeter}: MapLegendProps) {
  const {t} = useTranslation();
  const color = useTheme().tones.secondary;
  const textProps = {fill: color, fontSize: 12, fontFamily: FONT_FAMILIES.bold};
  const distanceM = selectScaleDistanceM(MAX_SCALE_WIDTH / pixelsPerMeter);
  const barWidth = distanceM * pixelsPerMeter;

  return (
    <>
      <Path
        d={`M${INSET} ${height - INSET}v6h${barWidth}v-6`}
        fill="none"
        stroke={color}
        strokeWidth={2}
      />
      <Text {...textProps} x={INSET + barWidth + 6} y={height - INSET + 7}>
        {distanceM < 1000
          ? t('device.map.meters', {distance: distanceM})
          : t('device.map.kilometers', {distance: distanceM / 1000})}
      </Text>
      <Path d={`M${width - INSET} 14l6 15l-6 -4l-6 4z`} fill={color} />
      <Text {...textProps} x={width - INSET} y={44} textAnchor="middle">
        {t('device.map.north')}
      </Text>
    </>
  );
}
