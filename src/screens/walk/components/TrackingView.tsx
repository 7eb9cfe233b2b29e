import Location from 'iconsax-react-nativejs/dist/esm/Location';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/art/Glow';
import {PillButton} from '../../../components/buttons/PillButton';
import {Card} from '../../../components/cards/Card';
import {InnerHeader} from '../../../components/layout/InnerHeader';
import {Screen} from '../../../components/layout/Screen';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {listCheckpoints} from '../../../services/walks/walkProgress';
import type {ActiveWalk} from '../../../store/activeWalk';
import {buildMarker} from '../../../utils/helpers/mapMarkers';
import {useArrivalCheck} from '../../../utils/hooks/courses/useArrivalCheck';
import {useWalkGuidance} from '../../../utils/hooks/courses/useWalkGuidance';
import {useWalkTracker} from '../../../utils/hooks/courses/useWalkTracker';
import {CheckInButton} from './CheckInButton';
import {CourseRoute} from './CourseRoute';
import {FailureSheet} from './FailureSheet';
import {TrackingBanners} from './TrackingBanners';
import {WalkGuidance} from './WalkGuidance';

export function TrackingView({walk}: {walk: ActiveWalk}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const tracker = useWalkTracker();
  const arrivalCheck = useArrivalCheck();
  const {position, nextCheckpoint} = useWalkGuidance(walk);
  const [isGivingUp, setIsGivingUp] = useState(false);
  const markers = listCheckpoints(walk).map((checkpoint, index) =>
    buildMarker(checkpoint, index, {
      isCompleted: checkpoint.isPassed,
      isNext: index === nextCheckpoint?.index,
    }),
  );

  function giveUpWalk() {
    navigation.popTo('Tabs');
    return tracker.giveUpWalk();
  }

  return (
    <Screen
      hue="green"
      header={<InnerHeader title={t('walk.courses.title')} />}
      footer={
        <CheckInButton
          label={t('walk.active.arrive')}
          icon={Location}
          isBusy={arrivalCheck.isPending}
          onPress={arrivalCheck.mutate}
        />
      }
    >
      <AppText variant="title" role="heading">
        {walk.title}
      </AppText>
      <TrackingBanners walk={walk} />
      <Card>
        <Glow hue="green" />
        <WalkGuidance walk={walk} />
        <AppText variant="caption" tone="secondary">
          {walk.unsentPasses.length > 0
            ? t('walk.active.unsent', {count: walk.unsentPasses.length})
            : t('walk.active.hint')}
        </AppText>
      </Card>
      <CourseRoute
        polylines={walk.polylines}
        markers={markers}
        walkerPosition={position}
      />
      <PillButton
        variant="outline"
        label={t('walk.giveUp.action')}
        onPress={() => setIsGivingUp(true)}
      />
      <FailureSheet
        title={t('walk.active.arriveFailed')}
        mutation={arrivalCheck}
        onRetry={arrivalCheck.mutate}
      />
      <ConfirmSheet
        isOpen={isGivingUp}
        title={t('walk.giveUp.title')}
        message={t('walk.giveUp.message')}
        confirmLabel={t('walk.giveUp.confirm')}
        cancelLabel={t('walk.giveUp.cancel')}
        isDestructive
        onConfirm={giveUpWalk}
        onClose={() => setIsGivingUp(false)}
      />
    </Screen>
  );
}
