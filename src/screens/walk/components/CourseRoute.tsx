import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {Section} from '../../../components/layout/Section';
import {Tag} from '../../../components/Tag';
import type {MapViewProps} from '../../../ports/mapView';
import {MapCard} from './MapCard';
import {MarkerRow} from './MarkerRow';

type CourseRouteProps = Pick<
  MapViewProps,
  'polylines' | 'markers' | 'walkerPosition'
>;

/** A course's map, and its checkpoints as a list that says the same. */
export function CourseRoute(mapProps: CourseRouteProps) {
  const {t} = useTranslation();
  return (
    <>
      <MapCard {...mapProps} accessibilityLabel={t('walk.courses.routeMap')} />
      <Section title={t('walk.courses.checkpoints')}>
        <AppText tone="secondary">{t('walk.courses.rules')}</AppText>
        <Card className="gap-4">
          {mapProps.markers.map(marker =>
            marker.state === 'completed' ? (
              <MarkerRow key={marker.id} marker={marker}>
                <Tag
                  hue="green"
                  icon={TickCircle}
                  label={t('walk.active.passedTag')}
                />
              </MarkerRow>
            ) : (
              <MarkerRow
                key={marker.id}
                marker={marker}
                walkerPosition={mapProps.walkerPosition}
              />
            ),
          )}
        </Card>
      </Section>
    </>
  );
}
