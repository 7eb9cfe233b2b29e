import type {CityEvent, JoinResult} from '@michikusa/core/contract/events';
import Key from 'iconsax-react-nativejs/dist/esm/Key';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {CelebrationBadge} from '../../../components/art/CelebrationBadge';
import {PillButton} from '../../../components/buttons/PillButton';
import {InnerHeader} from '../../../components/layout/InnerHeader';
import {Screen} from '../../../components/layout/Screen';
import type {RefreshProps} from '../../../components/layout/useScrollProps';
import {Sheet} from '../../../components/sheets/Sheet';
import {buildMarker} from '../../../utils/helpers/mapMarkers';
import {useEventCheckIn} from '../../../utils/hooks/events/useEventCheckIn';
import {CheckInButton} from './CheckInButton';
import {EarnedPoints} from './EarnedPoints';
import {EventCodeSheet} from './EventCodeSheet';
import {EventIntro} from './EventIntro';
import {EventJoinNotice} from './EventJoinNotice';
import {FailureSheet} from './FailureSheet';
import {LocationAccessBanner} from './LocationAccessBanner';
import {MapCard} from './MapCard';

export interface EventViewProps extends RefreshProps {
  event: CityEvent;
  /** Shown above the event. */
  children: ReactNode;
}

export function EventView({event, onRefresh, children}: EventViewProps) {
  const {t} = useTranslation();
  const checkIn = useEventCheckIn(event.id);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const [joinResult, setJoinResult] = useState<JoinResult | null>(null);
  const {place, hasCode} = event;
  const isJoinable = event.status === 'running' && !event.participation;

  function showResult(result: JoinResult) {
    setIsEnteringCode(false);
    setJoinResult(result);
  }

  const startCheckIn = () =>
    place && checkIn.mutate(place, {onSuccess: showResult});

  const joinButtons = (
    <>
      {place && (
        <CheckInButton
          label={t('walk.events.checkIn')}
          icon={Location}
          isBusy={checkIn.isPending}
          onPress={startCheckIn}
        />
      )}
      {hasCode && (
        <PillButton
          variant={place ? 'tonal' : 'filled'}
          label={t('walk.events.code.action')}
          icon={Key}
          isDisabled={checkIn.isPending}
          onPress={() => setIsEnteringCode(true)}
        />
      )}
    </>
  );

  return (
    <Screen
      hue="green"
      header={<InnerHeader title={t('walk.events.title')} />}
      footer={isJoinable && joinButtons}
      onRefresh={onRefresh}
    >
      {children}
      {isJoinable && place && <LocationAccessBanner />}
      <EventIntro event={event}>
        <EventJoinNotice event={event} />
      </EventIntro>
      {place && (
        <MapCard
          polylines={[]}
          markers={[
            buildMarker({...place, name: event.venueName ?? event.title}, 0),
          ]}
          accessibilityLabel={t('walk.events.map')}
        />
      )}
      <FailureSheet
        title={t('walk.events.checkInFailed')}
        mutation={checkIn}
        onRetry={startCheckIn}
      />
      <EventCodeSheet
        eventId={event.id}
        isOpen={isEnteringCode}
        onJoined={showResult}
        onClose={() => setIsEnteringCode(false)}
      />
      <Sheet
        isOpen={joinResult !== null}
        title={t('walk.events.joined')}
        onClose={() => setJoinResult(null)}
      >
        <CelebrationBadge icon={MedalStar} hue="orange" />
        <EarnedPoints points={joinResult?.pointsAwarded ?? 0} />
        <AppText tone="secondary" className="text-center">
          {t('walk.events.thanks')}
        </AppText>
        <PillButton
          label={t('walk.events.backToEvent')}
          onPress={() => setJoinResult(null)}
        />
      </Sheet>
    </Screen>
  );
}
