import type {Course} from '@michikusa/core/contract/courses';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useActiveWalk} from '../../../utils/hooks/courses/useActiveWalk';
import {useWalkStart} from '../../../utils/hooks/courses/useWalkStart';
import {useLocationAccess} from '../../../utils/hooks/location/useLocationAccess';
import {FailureSheet} from './FailureSheet';

export function CourseStartButton({course}: {course: Course}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const walk = useActiveWalk();
  const walkStart = useWalkStart();
  const {isRestricted} = useLocationAccess();
  const [isSwitching, setIsSwitching] = useState(false);
  const trackedWalk = walk?.phase === 'tracking' ? walk : null;

  const openWalk = () => navigation.replace('ActiveWalk');

  function startWalk() {
    setIsSwitching(false);
    walkStart.mutate(course, {onSuccess: openWalk});
  }

  if (trackedWalk?.run.courseId === course.id) {
    return <PillButton label={t('walk.courses.resume')} onPress={openWalk} />;
  }
  return (
    <>
      <PillButton
        label={t(
          course.hasEarned ? 'walk.courses.startAgain' : 'walk.courses.start',
        )}
        icon={Play}
        isBusy={walkStart.isPending}
        isDisabled={isRestricted}
        onPress={trackedWalk ? () => setIsSwitching(true) : startWalk}
      />
      <FailureSheet
        title={t('walk.courses.startFailed')}
        mutation={walkStart}
        onRetry={startWalk}
      />
      <ConfirmSheet
        isOpen={isSwitching}
        title={t('walk.courses.switch.title')}
        message={t('walk.courses.switch.message', {title: trackedWalk?.title})}
        confirmLabel={t('walk.courses.switch.confirm')}
        onConfirm={startWalk}
        onClose={() => setIsSwitching(false)}
      />
    </>
  );
}
