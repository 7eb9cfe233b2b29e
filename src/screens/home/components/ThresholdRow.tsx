import {STEP_THRESHOLDS} from '@michikusa/core/rules/steps';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppIcon} from '../../../components/AppIcon';
import {AppText} from '../../../components/AppText';
import {PopIn} from '../../../components/feedback/PopIn';

export function ThresholdRow({
  thresholdsAwarded,
}: {
  thresholdsAwarded: number[];
}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {STEP_THRESHOLDS.map(({steps, points}) => {
        const isReached = thresholdsAwarded.includes(steps);
        const tone = isReached ? 'onFill' : 'secondary';
        return (
          <View
            key={steps}
            accessible
            role="img"
            aria-label={t(
              isReached ? 'home.thresholdReached' : 'home.thresholdPending',
              {steps, points},
            )}
            className={`shrink grow basis-[4.75rem] items-center rounded-2xl py-2 ${isReached ? 'bg-lime-500' : 'bg-subtle dark:bg-subtle-dark'}`}
          >
            <AppText variant="caption" tone={tone} className="text-center">
              {t('common.stepCount', {count: steps})}
            </AppText>
            <View className="flex-row items-center gap-0.5">
              {isReached && (
                <PopIn>
                  <AppIcon icon={TickCircle} tone={tone} size={18} isFilled />
                </PopIn>
              )}
              <AppText variant="strong" tone={tone}>
                {t('common.shortPoints', {points})}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}
