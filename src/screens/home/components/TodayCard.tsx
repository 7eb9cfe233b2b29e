import {getNextThreshold} from '@michikusa/core/rules/steps';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {Tag} from '../../../components/Tag';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import type {CurrentActivity} from '../../../utils/hooks/home/useCurrentActivity';
import {GoalRing} from './GoalRing';
import {ThresholdRow} from './ThresholdRow';

export function TodayCard({
  activity,
  dailyGoal,
}: {
  activity: CurrentActivity;
  dailyGoal: number;
}) {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const {steps} = activity.today;
  const nextThreshold = getNextThreshold(
    Math.max(steps, ...activity.thresholdsAwarded),
  );

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="heading" role="heading">
          {formatDay(activity.date)}
        </AppText>
        {steps >= dailyGoal ? (
          <Tag hue="green" icon={Flag} label={t('home.goalReached')} />
        ) : (
          <Tag label={t('home.goal', {goal: dailyGoal})} />
        )}
      </View>
      <GoalRing steps={steps} dailyGoal={dailyGoal} />
      {activity.hasUnsentSteps && (
        <View className="self-center">
          <Tag hue="yellow" icon={Clock} label={t('common.notSent')} />
        </View>
      )}
      <AppText variant="strong" className="text-center">
        {nextThreshold
          ? t('home.nextPoints', {
              count: nextThreshold.steps - steps,
              points: nextThreshold.points,
            })
          : t('home.allPointsEarned')}
      </AppText>
      <ThresholdRow thresholdsAwarded={activity.thresholdsAwarded} />
    </Card>
  );
}
