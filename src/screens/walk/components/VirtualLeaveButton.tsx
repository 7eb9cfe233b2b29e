import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useVirtualCourseLeave} from '../../../utils/hooks/courses/useVirtualCourseLeave';

export function VirtualLeaveButton({runId}: {runId: string}) {
  const {t} = useTranslation();
  const leave = useVirtualCourseLeave(runId);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    setIsConfirming(false);
    leave.reset();
  }

  return (
    <>
      <PillButton
        variant="outline"
        label={t('walk.virtual.leave.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('walk.virtual.leave.title')}
        message={t('walk.virtual.leave.message')}
        confirmLabel={t('walk.virtual.leave.confirm')}
        cancelLabel={t('walk.giveUp.cancel')}
        isDestructive
        isBusy={leave.isPending}
        error={leave.error}
        onConfirm={() => leave.mutate(undefined, {onSuccess: closeSheet})}
        onClose={closeSheet}
      />
    </>
  );
}
