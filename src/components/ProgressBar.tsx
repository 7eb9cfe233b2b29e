import {HUE_RAMPS, type Hue} from '@michikusa/core/brand/palette';
import {View} from 'react-native';
import {Bar} from 'react-native-progress';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../utils/hooks/common/useTheme';

interface ProgressBarProps {
  /** 0 to 1; larger values show as full. */
  ratio: number;
  accessibilityLabel: string;
  hue?: Hue;
}

export function ProgressBar({
  ratio,
  accessibilityLabel,
  hue = 'lime',
}: ProgressBarProps) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const progress = Math.min(1, ratio);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={12}
        borderRadius={6}
        borderWidth={0}
        color={HUE_RAMPS[hue][500]}
        unfilledColor={theme.subtle}
        animated={!isMotionReduced}
      />
    </View>
  );
}
