import type {VirtualCourseSummary} from '@michikusa/core/contract/courses';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useWalkFormat} from '../../../utils/hooks/courses/useWalkFormat';
import {CourseTags} from './CourseTags';
import {CoverCard} from './CoverCard';
import {VirtualProgress} from './VirtualProgress';

interface VirtualCourseCardProps {
  course: VirtualCourseSummary;
  isOnShelf?: boolean;
}

export const VirtualCourseCard = memo(function VirtualCourseCard({
  course,
  isOnShelf,
}: VirtualCourseCardProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDistance} = useWalkFormat();
  return (
    <CoverCard
      imageUrl={course.imageUrl}
      icon={Global}
      hue="sky"
      title={course.title}
      subtitle={t('walk.virtual.length', {
        distance: formatDistance(course.lengthM),
      })}
      isOnShelf={isOnShelf}
      onPress={() => navigation.navigate('VirtualCourse', {id: course.id})}
    >
      <VirtualProgress course={course} />
      <CourseTags course={course} />
    </CoverCard>
  );
});
