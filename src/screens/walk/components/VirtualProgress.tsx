import type {VirtualCourseSummary} from '@michikusa/core/contract/courses';
import {useTranslation} from 'react-i18next';
import {useWalkFormat} from '../../../utils/hooks/courses/useWalkFormat';
import {LabeledProgress} from './LabeledProgress';

export function VirtualProgress({
  course: {run, lengthM},
}: {
  course: VirtualCourseSummary;
}) {
  const {t} = useTranslation();
  const {formatDistance} = useWalkFormat();
  if (!run) {
    return null;
  }
  const distance = formatDistance(Math.max(0, lengthM - run.progressM));
  return (
    <LabeledProgress
      hue="sky"
      ratio={run.progressM / lengthM}
      label={
        run.state === 'completed'
          ? t('walk.virtual.completed')
          : t('walk.virtual.remaining', {distance})
      }
    />
  );
}
