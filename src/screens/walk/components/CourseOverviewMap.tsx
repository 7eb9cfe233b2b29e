import type {CourseSummary} from '@michikusa/core/contract/courses';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {MapMarker} from '../../../ports/mapView';
import {MapCard} from './MapCard';

/** Where each course starts, numbered as in the list. */
export function CourseOverviewMap({courses}: {courses: CourseSummary[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const markers = courses.flatMap<MapMarker>(({id, title, start}, index) =>
    start
      ? {...start, id, title, label: String(index + 1), state: 'pending'}
      : [],
  );
  return (
    <MapCard
      polylines={[]}
      markers={markers}
      accessibilityLabel={t('walk.courses.overviewMap')}
      onMarkerPress={id => navigation.navigate('Course', {id})}
    />
  );
}
