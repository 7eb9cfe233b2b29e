import type {VirtualCourse} from '@michikusa/core/contract/courses';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {announceSuccess} from '../../../components/feedback/toast';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useVirtualCourseJoin} from '../../../utils/hooks/courses/useVirtualCourseJoin';

export function VirtualJoinButton({course}: {course: VirtualCourse}) {
  const {t} = useTranslation();
  const join = useVirtualCourseJoin(course.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    setIsConfirming(false);
    join.reset();
  }

  function joinCourse() {
    join.mutate(undefined, {
      onSuccess() {
        closeSheet();
        announceSuccess(t('walk.virtual.join.done'));
      },
    });
  }

  return (
    <>
      <PillButton
        variant={course.run ? 'tonal' : 'filled'}
        label={t(
          course.run ? 'walk.virtual.join.again' : 'walk.virtual.join.action',
        )}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('walk.virtual.join.title')}
        message={t(
          course.run
            ? 'walk.virtual.join.againMessage'
            : 'walk.virtual.join.message',
        )}
        confirmLabel={t('walk.virtual.join.confirm')}
        isBusy={join.isPending}
        error={join.error}
        onConfirm={joinCourse}
        onClose={closeSheet}
      >
        {course.hasEarned && (
          <Banner message={t('walk.courses.earnedNotice')} />
        )}
      </ConfirmSheet>
    </>
  );
}
