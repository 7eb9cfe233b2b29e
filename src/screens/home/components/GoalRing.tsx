import {HUE_RAMPS} from '@michikusa/core/brand/palette';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Circle} from 'react-native-progress';
import {useReducedMotion} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {formatInteger} from '../../../utils/helpers/numbers';
import {useTheme} from '../../../utils/hooks/common/useTheme';

const RING_SIZE = 224;
const RING_THICKNESS = 16;

export function GoalRing({
  steps,
  dailyGoal,
}: {
  steps: number;
  dailyGoal: number;
}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const ringHue = steps >= dailyGoal ? 'green' : 'lime';
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.ringLabel', {steps, goal: dailyGoal})}
      className="self-center"
    >
      <Circle
        progress={Math.min(1, steps / dailyGoal)}
        size={RING_SIZE}
        thickness={RING_THICKNESS}
        borderWidth={0}
        strokeCap={steps > 0 ? 'round' : 'butt'}
        fill="none"
        color={HUE_RAMPS[ringHue][500]}
        unfilledColor={theme.subtle}
        animated={!isMotionReduced}
      />
      <View className="absolute inset-0 items-center justify-center">
        <AppText variant="display">{formatInteger(steps)}</AppText>
        <AppText variant="header" tone="secondary">
          {t('common.units.steps')}
        </AppText>
      </View>
    </View>
  );
}
