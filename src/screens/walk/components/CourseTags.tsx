import type {
  CourseSummary,
  VirtualCourseSummary,
} from '@michikusa/core/contract/courses';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import Like1 from 'iconsax-react-nativejs/dist/esm/Like1';
import Star1 from 'iconsax-react-nativejs/dist/esm/Star1';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../../components/Tag';

export function CourseTags({
  course,
}: {
  course: CourseSummary | VirtualCourseSummary;
}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {course.hasEarned ? (
        <Tag hue="green" icon={TickCircle} label={t('walk.courses.earned')} />
      ) : (
        <Tag
          hue="violet"
          icon={Coin}
          label={t('common.pointCount', {count: course.points})}
        />
      )}
      {course.isRecommended && (
        <Tag hue="yellow" icon={Star1} label={t('walk.courses.recommended')} />
      )}
      {'isStepFree' in course && course.isStepFree && (
        <Tag hue="sky" icon={Like1} label={t('walk.courses.stepFree')} />
      )}
    </View>
  );
}
