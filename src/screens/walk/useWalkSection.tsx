import {EVENT_STATUSES} from '@michikusa/core/contract/events';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '../../components/layout/Section';
import {useCourses} from '../../utils/hooks/courses/useCourses';
import {useVirtualCourses} from '../../utils/hooks/courses/useVirtualCourses';
import {useEvents} from '../../utils/hooks/events/useEvents';
import {CourseCard} from './components/CourseCard';
import {CourseOverviewMap} from './components/CourseOverviewMap';
import {EventCard} from './components/EventCard';
import {VirtualCourseCard} from './components/VirtualCourseCard';

export const WALK_SECTIONS = ['courses', 'virtual', 'events'] as const;
export type WalkSection = (typeof WALK_SECTIONS)[number];

/** The query behind a section of the Walk tab, and its list rows, each with a key. */
export function useWalkSection(section: WalkSection) {
  const {t} = useTranslation();
  const coursesQuery = useCourses();
  const virtualCoursesQuery = useVirtualCourses();
  const eventsQuery = useEvents();

  function buildCourseRows(): ReactElement[] {
    const courses = coursesQuery.data?.courses ?? [];
    const cards = courses.map((course, index) => (
      <CourseCard key={course.id} course={course} number={index + 1} />
    ));
    return cards.length > 0
      ? [<CourseOverviewMap key="map" courses={courses} />, ...cards]
      : [];
  }

  function buildVirtualCourseRows(): ReactElement[] {
    const courses = virtualCoursesQuery.data?.courses ?? [];
    return courses.map(course => (
      <VirtualCourseCard key={course.id} course={course} />
    ));
  }

  function buildEventRows(): ReactElement[] {
    const events = eventsQuery.data?.events ?? [];
    return EVENT_STATUSES.flatMap(status => {
      const cards = events
        .filter(event => event.status === status)
        .map(event => <EventCard key={event.id} event={event} />);
      const heading = (
        <Section key={status} title={t(`walk.events.headings.${status}`)} />
      );
      return cards.length > 0 ? [heading, ...cards] : [];
    });
  }

  switch (section) {
    case 'courses':
      return {icon: Routing, query: coursesQuery, rows: buildCourseRows()};
    case 'virtual':
      return {
        icon: Global,
        query: virtualCoursesQuery,
        rows: buildVirtualCourseRows(),
      };
    case 'events':
      return {icon: Calendar, query: eventsQuery, rows: buildEventRows()};
  }
}
