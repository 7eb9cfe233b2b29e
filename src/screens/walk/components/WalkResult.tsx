import {MAX_RUN_HOURS} from '@michikusa/core/rules/courseRuns';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {StateMessage} from '../../../components/feedback/StateMessage';
import type {VisibleWalk} from '../../../utils/hooks/courses/useActiveWalk';
import {useWalkResend} from '../../../utils/hooks/courses/useWalkResend';
import {WalkCompletion} from './WalkCompletion';

export function WalkResult({walk}: {walk: VisibleWalk}) {
  const {t} = useTranslation();
  const resend = useWalkResend();

  if (walk.phase === 'timedOut') {
    return (
      <StateMessage
        icon={Timer1}
        hue="orange"
        title={t('walk.result.timedOut.title')}
        message={t('walk.result.timedOut.message', {hours: MAX_RUN_HOURS})}
      />
    );
  }
  if (walk.phase === 'unconfirmed') {
    return (
      <>
        <StateMessage
          icon={Flag}
          hue="green"
          title={t('walk.result.unconfirmed.title')}
          message={t('walk.result.unconfirmed.message')}
        >
          <PillButton
            variant="outline"
            label={t('walk.result.unconfirmed.send')}
            isBusy={resend.isPending}
            onPress={resend.mutate}
          />
        </StateMessage>
        <ErrorBanner error={resend.error} />
      </>
    );
  }
  return <WalkCompletion walk={walk} />;
}
