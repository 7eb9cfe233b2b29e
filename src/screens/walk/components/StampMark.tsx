import {HUE_RAMPS} from '@michikusa/core/brand/palette';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {useTheme} from '../../../utils/hooks/common/useTheme';
import {getStampDesign} from './stampDesigns';

interface StampMarkProps {
  spotIndex: number;
  /** False draws the empty, numbered space that waits for the stamp. */
  isStamped: boolean;
  size: number;
}

export function StampMark({spotIndex, isStamped, size}: StampMarkProps) {
  const theme = useTheme();
  const {
    hue,
    framePath,
    tiltAngle,
    fillPath,
    strokePath,
    repeatCount = 1,
  } = getStampDesign(spotIndex);
  const ink = theme.tones[hue];
  const motifAngles = Array.from(
    {length: repeatCount},
    (_value, index) => (360 * index) / repeatCount,
  );
  return (
    <View
      aria-hidden
      className="items-center justify-center self-center"
      style={{width: size, height: size}}
    >
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
          {isStamped ? (
            <G
              transform={`rotate(${tiltAngle})`}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Path
                d={framePath}
                fill={HUE_RAMPS[hue][500]}
                fillOpacity={0.18}
                stroke={ink}
                strokeWidth={3}
              />
              <Circle
                r={36}
                fill="none"
                stroke={ink}
                strokeWidth={2}
                strokeDasharray="0.1 6.18"
              />
              {motifAngles.map(angle => (
                <G key={angle} transform={`rotate(${angle})`}>
                  {fillPath !== undefined && <Path d={fillPath} fill={ink} />}
                  {strokePath !== undefined && (
                    <Path
                      d={strokePath}
                      fill="none"
                      stroke={ink}
                      strokeWidth={3}
                    />
                  )}
                </G>
              ))}
            </G>
          ) : (
            <Path
              d={framePath}
              fill="none"
              stroke={theme.stroke}
              strokeWidth={1.2}
              strokeDasharray="4 4"
            />
          )}
        </Svg>
      </View>
      {!isStamped && (
        <AppText variant="header" tone="secondary">
          {spotIndex + 1}
        </AppText>
      )}
    </View>
  );
}
