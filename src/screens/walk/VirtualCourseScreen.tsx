import Global from 'iconsax-react-nativejs/dist/esm/Global';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/feedback/Banner';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {ListScreen} from '../../components/layout/ListScreen';
import {Section} from '../../components/layout/Section';
import type {ScreenProps} from '../../navigation/rootParamList';
import {hideWithdrawnData} from '../../utils/helpers/hideWithdrawnData';
import {useVirtualCourse} from '../../utils/hooks/courses/useVirtualCourse';
import {useWalkFormat} from '../../utils/hooks/courses/useWalkFormat';
import {CourseTags} from './components/CourseTags';
import {DetailIntro} from './components/DetailIntro';
import {MilestoneRow} from './components/MilestoneRow';
import {VirtualJoinButton} from './components/VirtualJoinButton';
import {VirtualLeaveButton} from './components/VirtualLeaveButton';
import {VirtualRunCard} from './components/VirtualRunCard';

export function VirtualCourseScreen({route}: ScreenProps<'VirtualCourse'>) {
  const {t} = useTranslation();
  const {formatDistance} = useWalkFormat();
  const courseQuery = hideWithdrawnData(useVirtualCourse(route.params.id));
  const course = courseQuery.data;
  const milestones = course?.milestones ?? [];
  const activeRun = course?.run?.state === 'active' ? course.run : null;

  return (
    <ListScreen
      hue="green"
      header={<InnerHeader title={t('walk.virtual.title')} />}
      footer={
        course?.isJoinable &&
        !activeRun && <VirtualJoinButton course={course} />
      }
      items={milestones}
      getItemKey={(_milestone, index) => String(index)}
      renderItem={(milestone, index) => (
        <MilestoneRow
          milestone={milestone}
          progressM={course?.run?.progressM}
          isLast={index === milestones.length - 1}
        />
      )}
      listFooter={activeRun && <VirtualLeaveButton runId={activeRun.id} />}
      onRefresh={courseQuery.refetch}
    >
      <QueryView query={courseQuery} />
      {course && (
        <>
          <DetailIntro content={course} icon={Global} hue="sky">
            {!course.run && (
              <AppText variant="heading" tone="secondary">
                {t('walk.virtual.length', {
                  distance: formatDistance(course.lengthM),
                })}
              </AppText>
            )}
            <CourseTags course={course} />
          </DetailIntro>
          <VirtualRunCard course={course} />
          {activeRun && course.hasEarned && (
            <Banner message={t('walk.courses.earnedNotice')} />
          )}
          {course.description !== '' && <AppText>{course.description}</AppText>}
          {milestones.length > 0 && (
            <Section title={t('walk.virtual.milestones')} />
          )}
        </>
      )}
    </ListScreen>
  );
}
