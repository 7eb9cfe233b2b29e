import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {hideWithdrawnData} from '../../utils/helpers/hideWithdrawnData';
import {useCourse} from '../../utils/hooks/courses/useCourse';
import {CourseDetails} from './components/CourseDetails';
import {CourseStartButton} from './components/CourseStartButton';
import {LocationAccessBanner} from './components/LocationAccessBanner';

export function CourseScreen({route}: ScreenProps<'Course'>) {
  const {t} = useTranslation();
  const courseQuery = hideWithdrawnData(useCourse(route.params.id));
  return (
    <Screen
      hue="green"
      header={<InnerHeader title={t('walk.courses.title')} />}
      footer={
        courseQuery.data && <CourseStartButton course={courseQuery.data} />
      }
      onRefresh={courseQuery.refetch}
    >
      <LocationAccessBanner />
      <QueryView query={courseQuery}>
        {course => <CourseDetails course={course} />}
      </QueryView>
    </Screen>
  );
}
