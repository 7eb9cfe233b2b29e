import type {Coordinate} from '@michikusa/core/rules/geo';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {MapMarker} from '../../../ports/mapView';
import {useWalkFormat} from '../../../utils/hooks/courses/useWalkFormat';

// The colours of the map's pins.
const BADGES = {
  pending: {className: 'border-ink bg-surface', tone: 'onFill'},
  next: {
    className: 'border-transparent bg-violet-700 dark:bg-violet-300',
    tone: 'inverse',
  },
  completed: {className: 'border-ink bg-lime-500', tone: 'onFill'},
} as const;

interface MarkerRowProps {
  marker: MapMarker;
  /** Adds the direction and distance from there. */
  walkerPosition?: Coordinate;
  children?: ReactNode;
}

/** A map marker as a row of text. */
export function MarkerRow({marker, walkerPosition, children}: MarkerRowProps) {
  const {formatDirection} = useWalkFormat();
  const badge = BADGES[marker.state];
  return (
    <View accessible className="flex-row gap-3">
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border-2 ${badge.className}`}
      >
        <AppText variant="label" maxFontSizeMultiplier={1.2} tone={badge.tone}>
          {marker.label}
        </AppText>
      </View>
      <View className="min-h-9 flex-1 justify-center gap-1">
        <AppText variant="strong">{marker.title}</AppText>
        {walkerPosition && (
          <AppText tone="secondary">
            {formatDirection(walkerPosition, marker)}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}
