import type {RallySpot} from '@michikusa/core/contract/events';
import type {Coordinate} from '@michikusa/core/rules/geo';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {Tag} from '../../../components/Tag';
import type {MapMarker} from '../../../ports/mapView';
import {MarkerRow} from './MarkerRow';

interface SpotCardProps {
  spot: RallySpot;
  marker: MapMarker;
  walkerPosition: Coordinate | undefined;
}

export function SpotCard({spot, ...rowProps}: SpotCardProps) {
  const {t} = useTranslation();
  return (
    <Card>
      <MarkerRow {...rowProps}>
        {spot.description !== '' && (
          <AppText variant="caption" tone="secondary">
            {spot.description}
          </AppText>
        )}
        <View className="flex-row flex-wrap gap-2 pt-1">
          {spot.stampedOn !== null && (
            <Tag
              hue="green"
              icon={TickCircle}
              label={t('walk.rally.stampedTag')}
            />
          )}
          {!spot.hasEarned && (
            <Tag
              hue="violet"
              icon={Coin}
              label={t('common.pointCount', {count: spot.points})}
            />
          )}
          {rowProps.marker.state === 'next' && (
            <Tag hue="sky" label={t('walk.rally.nearestTag')} />
          )}
        </View>
      </MarkerRow>
    </Card>
  );
}
