import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {createStore} from 'zustand/vanilla';
import type {MapViewProps} from '../../../src/ports/mapView';
import {CityMap} from './CityMap';

/** What the app's latest map shows. The dev panel repeats it, so that a click can land on a pin. */
export const shownMapStore = createStore<
  Pick<MapViewProps, 'polylines' | 'markers'>
>(() => ({polylines: [], markers: []}));

export function LeafletMapView(props: MapViewProps) {
  const {polylines, markers} = props;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      shownMapStore.setState({polylines, markers});
    }
  }, [isFocused, polylines, markers]);
  return <CityMap {...props} />;
}
