import type {Course} from '@michikusa/core/contract/courses';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {Banner} from '../../../components/feedback/Banner';
import {buildMarker} from '../../../utils/helpers/mapMarkers';
import {useAreaName} from '../../../utils/hooks/city/useAreaName';
import {useWalkFormat} from '../../../utils/hooks/courses/useWalkFormat';
import {CourseRoute} from './CourseRoute';
import {CourseTags} from './CourseTags';
import {DetailIntro} from './DetailIntro';

export function CourseDetails({course}: {course: Course}) {
  const {t} = useTranslation();
  const {formatDistance, formatWalkingTime} = useWalkFormat();
  const areaName = useAreaName(course.areaId);
  const facts = [
    {
      icon: Routing,
      title: t('walk.courses.distance'),
      value: formatDistance(course.lengthM),
    },
    {
      icon: Clock,
      title: t('walk.courses.time'),
      value: formatWalkingTime(course.lengthM),
    },
    {icon: Location, title: t('walk.courses.area'), value: areaName},
  ].filter(fact => fact.value !== undefined);
  return (
    <>
      <DetailIntro content={course} icon={Routing} hue="green">
        <CourseTags course={course} />
      </DetailIntro>
      {course.hasEarned && <Banner message={t('walk.courses.earnedNotice')} />}
      {course.description !== '' && <AppText>{course.description}</AppText>}
      <Card>
        {facts.map(({value, ...fact}) => (
          <ListRow
            key={fact.title}
            {...fact}
            hue="green"
            trailing={<AppText variant="heading">{value}</AppText>}
          />
        ))}
      </Card>
      <CourseRoute
        polylines={course.polylines}
        markers={course.checkpoints.map((checkpoint, index) =>
          buildMarker(checkpoint, index),
        )}
      />
    </>
  );
}
