import type {Coordinate} from '@michikusa/core/rules/geo';
import type {ComponentType} from 'react';

export interface MapMarker extends Coordinate {
  id: string;
  /** Drawn inside the pin: one or two characters, usually a number. */
  label: string;
  title: string;
  radiusM?: number;
  state: 'pending' | 'next' | 'completed';
}

/** The map fills its parent and fits its viewport to the polylines and markers. */
export interface MapViewProps {
  polylines: Coordinate[][];
  markers: MapMarker[];
  walkerPosition?: Coordinate;
  onMarkerPress?: (markerId: string) => void;
  accessibilityLabel: string;
}

export type MapView = ComponentType<MapViewProps>;
