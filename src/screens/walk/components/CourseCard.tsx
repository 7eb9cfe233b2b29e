import type {CourseSummary} from '@michikusa/core/contract/courses';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useAreaName} from '../../../utils/hooks/city/useAreaName';
import {useWalkFormat} from '../../../utils/hooks/courses/useWalkFormat';
import {CourseTags} from './CourseTags';
import {CoverCard} from './CoverCard';

interface CourseCardProps {
  course: CourseSummary;
  /** The course's number on the map. */
  number?: number;
  isOnShelf?: boolean;
}

export const CourseCard = memo(function CourseCard({
  course,
  number,
  isOnShelf,
}: CourseCardProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDistance, formatWalkingTime} = useWalkFormat();
  const areaName = useAreaName(course.areaId);
  const facts = [
    formatDistance(course.lengthM),
    formatWalkingTime(course.lengthM),
    areaName,
  ];
  return (
    <CoverCard
      imageUrl={course.imageUrl}
      icon={Routing}
      hue="green"
      title={number ? `${number}. ${course.title}` : course.title}
      subtitle={facts.filter(Boolean).join(t('walk.factSeparator'))}
      isOnShelf={isOnShelf}
      onPress={() => navigation.navigate('Course', {id: course.id})}
    >
      <CourseTags course={course} />
    </CoverCard>
  );
});
