import {findCheckInTarget, isWithinRadius} from '@michikusa/core/rules/arrival';
import type {Coordinate} from '@michikusa/core/rules/geo';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import Verify from 'iconsax-react-nativejs/dist/esm/Verify';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {InnerHeader} from '../../../components/layout/InnerHeader';
import {ListScreen} from '../../../components/layout/ListScreen';
import {Section} from '../../../components/layout/Section';
import {getErrorCode} from '../../../services/apiErrors';
import {buildMarker} from '../../../utils/helpers/mapMarkers';
import {useSpotStamp} from '../../../utils/hooks/events/useSpotStamp';
import {useLocationAccess} from '../../../utils/hooks/location/useLocationAccess';
import {usePositionReading} from '../../../utils/hooks/location/usePositionReading';
import {CheckInButton} from './CheckInButton';
import {EventIntro} from './EventIntro';
import type {EventViewProps} from './EventView';
import {FailureSheet} from './FailureSheet';
import {LocationAccessBanner} from './LocationAccessBanner';
import {MapCard} from './MapCard';
import {SpotCard} from './SpotCard';
import {StampBookCard} from './StampBookCard';
import {StampResultSheet} from './StampResultSheet';

export function RallyView({event: rally, onRefresh, children}: EventViewProps) {
  const {t} = useTranslation();
  const {isRestricted} = useLocationAccess();
  const [position, setPosition] = useState<Coordinate>();
  const [selectedMarkerId, setSelectedMarkerId] = useState<string>();
  const positionReading = usePositionReading(setPosition);
  const stamp = useSpotStamp(setPosition);

  const openSpots = rally.spots.filter(spot => !spot.hasEarned);
  const canStamp = rally.status === 'running' && openSpots.length > 0;
  const nearestSpot = position && findCheckInTarget(position, openSpots);
  const rows = rally.spots.map((spot, index) => ({
    spot,
    marker: buildMarker(spot, index, {
      isCompleted: spot.stampedOn !== null,
      isNext: spot === nearestSpot,
    }),
    walkerPosition: position,
  }));
  const selectedRow = rows.find(({marker}) => marker.id === selectedMarkerId);
  const isTooFar = getErrorCode(stamp.error) === 'too_far';
  const isAtStampedSpot =
    isTooFar &&
    position &&
    rally.spots.some(spot => spot.hasEarned && isWithinRadius(position, spot));

  const stampSpot = () => stamp.mutate(openSpots);

  return (
    <>
      <ListScreen
        hue="green"
        header={<InnerHeader title={t('walk.rally.title')} />}
        footer={
          canStamp && (
            <CheckInButton
              label={t('walk.rally.stamp')}
              icon={Verify}
              isBusy={stamp.isPending}
              onPress={stampSpot}
            />
          )
        }
        items={rows}
        getItemKey={row => row.spot.id}
        renderItem={row => <SpotCard {...row} />}
        onRefresh={onRefresh}
      >
        {children}
        {canStamp && <LocationAccessBanner />}
        <EventIntro event={rally}>
          {rally.status !== 'ended' && rally.stampCount === 0 && (
            <Banner
              title={t('walk.events.howToJoin.title')}
              message={t('walk.rally.howTo')}
            />
          )}
          <StampBookCard rally={rally} />
        </EventIntro>
        <Section title={t('walk.rally.spots')}>
          <MapCard
            polylines={[]}
            markers={rows.map(row => row.marker)}
            walkerPosition={position}
            accessibilityLabel={t('walk.rally.map')}
            onMarkerPress={setSelectedMarkerId}
          />
          {selectedRow && <SpotCard {...selectedRow} />}
          {!isRestricted && (
            <PillButton
              variant="outline"
              label={t('walk.rally.measure')}
              icon={Gps}
              isBusy={positionReading.isPending}
              onPress={positionReading.mutate}
            />
          )}
          <ErrorBanner error={positionReading.error} />
        </Section>
      </ListScreen>
      <FailureSheet
        title={t(
          isAtStampedSpot
            ? 'walk.rally.alreadyStamped'
            : 'walk.rally.stampFailed',
        )}
        message={
          isTooFar
            ? t('walk.rally.nearest', {name: nearestSpot?.name})
            : undefined
        }
        mutation={stamp}
        onRetry={stampSpot}
      />
      {stamp.data && (
        <StampResultSheet
          rally={rally}
          stamp={stamp.data}
          onClose={stamp.reset}
        />
      )}
    </>
  );
}
