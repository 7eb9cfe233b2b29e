import {View} from 'react-native';
import type {MapViewProps} from '../../../ports/mapView';
import {useRuntime} from '../../../utils/hooks/common/useRuntime';

export function MapCard(mapProps: MapViewProps) {
  const {MapView} = useRuntime();
  return (
    <View className="h-72 overflow-hidden rounded-3xl border border-surface dark:border-subtle-dark">
      <MapView {...mapProps} />
    </View>
  );
}
