import type {VirtualCourse} from '@michikusa/core/contract/courses';
import {calculateStrideM} from '@michikusa/core/rules/body';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CelebrationBadge} from '../../../components/art/CelebrationBadge';
import {Glow} from '../../../components/art/Glow';
import {Card} from '../../../components/cards/Card';
import {Figure} from '../../../components/Figure';
import {formatKilometers} from '../../../utils/helpers/numbers';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {useHome} from '../../../utils/hooks/home/useHome';
import {EarnedPoints} from './EarnedPoints';
import {VirtualProgress} from './VirtualProgress';

const DISPLAY_PRECISION_M = 100;
const STEP_ESTIMATE_PRECISION = 100;

function estimateSteps(distanceM: number, heightCm: number): number {
  const steps = distanceM / calculateStrideM(heightCm);
  return Math.ceil(steps / STEP_ESTIMATE_PRECISION) * STEP_ESTIMATE_PRECISION;
}

export function VirtualRunCard({course}: {course: VirtualCourse}) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const heightCm = useHome().data?.heightCm;
  const {run, lengthM} = course;
  if (!run) {
    return null;
  }
  const remainingM = lengthM - run.progressM;
  // Rounding up would show the full length before the goal is reached.
  const shownProgressM =
    remainingM > 0 && remainingM < DISPLAY_PRECISION_M
      ? Math.max(0, lengthM - DISPLAY_PRECISION_M)
      : run.progressM;
  return (
    <Card>
      <Glow hue="sky" />
      {run.state === 'completed' && (
        <>
          <CelebrationBadge icon={Flag} hue="sky" />
          <AppText variant="heading" role="heading" className="text-center">
            {t('walk.result.completed.title')}
          </AppText>
        </>
      )}
      <EarnedPoints points={run.pointsAwarded} />
      <View>
        <AppText variant="caption" tone="secondary">
          {t('walk.virtual.since', {date: formatDate(run.joinedOn)})}
        </AppText>
        <Figure
          testID="virtual-progress"
          variant={run.state === 'completed' ? 'title' : 'display'}
          value={formatKilometers(shownProgressM)}
          unit={t('walk.virtual.ofLength', {length: formatKilometers(lengthM)})}
        />
      </View>
      <VirtualProgress course={course} />
      {remainingM > 0 && heightCm !== undefined && (
        <AppText variant="caption" tone="secondary">
          {t('walk.virtual.remainingSteps', {
            steps: estimateSteps(remainingM, heightCm),
          })}
        </AppText>
      )}
    </Card>
  );
}
