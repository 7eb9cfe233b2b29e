import {useTranslation} from 'react-i18next';
import {Shelf} from '../../../components/layout/Shelf';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCourses} from '../../../utils/hooks/courses/useCourses';
import {useVirtualCourses} from '../../../utils/hooks/courses/useVirtualCourses';
import {useEvents} from '../../../utils/hooks/events/useEvents';
import type {WalkSection} from '../useWalkSection';
import {CourseCard} from './CourseCard';
import {EventCard} from './EventCard';
import {VirtualCourseCard} from './VirtualCourseCard';

const SHELF_SIZE = 6;

export function HomeWalkShelves() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const courses = useCourses().data?.courses ?? [];
  const virtualCourses = useVirtualCourses().data?.courses ?? [];
  const events = useEvents().data?.events ?? [];

  const recommendedCourses = courses.filter(course => course.isRecommended);
  const joinedCourses = virtualCourses.filter(
    ({run}) => run?.state === 'active',
  );
  const currentEvents = events.filter(event => event.status !== 'ended');

  function openSection(section: WalkSection) {
    navigation.navigate('Tabs', {screen: 'Walk', params: {section}});
  }

  return (
    <>
      {recommendedCourses.length > 0 && (
        <Shelf
          title={t('walk.home.courses')}
          onShowAll={() => openSection('courses')}
        >
          {recommendedCourses.slice(0, SHELF_SIZE).map(course => (
            <CourseCard key={course.id} course={course} isOnShelf />
          ))}
        </Shelf>
      )}
      {currentEvents.length > 0 && (
        <Shelf
          title={t('walk.home.events')}
          onShowAll={() => openSection('events')}
        >
          {currentEvents.slice(0, SHELF_SIZE).map(event => (
            <EventCard key={event.id} event={event} isOnShelf />
          ))}
        </Shelf>
      )}
      {joinedCourses.length > 0 && (
        <Shelf
          title={t('walk.home.virtual')}
          onShowAll={() => openSection('virtual')}
        >
          {joinedCourses.slice(0, SHELF_SIZE).map(course => (
            <VirtualCourseCard key={course.id} course={course} isOnShelf />
          ))}
        </Shelf>
      )}
    </>
  );
}
