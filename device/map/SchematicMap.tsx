import type {Coordinate} from '@michikusa/core/rules/geo';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Svg, {Circle, Polyline} from 'react-native-svg';
import type {MapViewProps} from '../../src/ports/mapView';
import {useTheme} from '../../src/utils/hooks/common/useTheme';
import {getMapBounds, type MapBounds} from './mapBounds';
import {MapLegend} from './MapLegend';
import {
  PinSymbol,
  RADIUS_STYLE,
  ROUTE_WIDTH,
  SYMBOL_SIZE,
  WalkerSymbol,
} from './MapSymbols';
import {createProjection, type MapSize} from './projection';

interface MapDrawingProps extends MapViewProps {
  bounds: MapBounds;
  size: MapSize;
}

function MapDrawing({
  polylines,
  markers,
  walkerPosition,
  onMarkerPress,
  accessibilityLabel,
  bounds,
  size,
}: MapDrawingProps) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const {projectPoint, pixelsPerMeter} = createProjection(bounds, size);

  function getSymbolOffset(point: Coordinate) {
    const {x, y} = projectPoint(point);
    return {left: x - SYMBOL_SIZE / 2, top: y - SYMBOL_SIZE / 2};
  }

  return (
    <>
      <View accessible role="img" aria-label={accessibilityLabel}>
        <Svg {...size}>
          {markers.map(marker =>
            marker.radiusM ? (
              <Circle
                key={marker.id}
                cx={projectPoint(marker).x}
                cy={projectPoint(marker).y}
                r={marker.radiusM * pixelsPerMeter}
                {...RADIUS_STYLE}
              />
            ) : null,
          )}
          {polylines.map((polyline, index) => (
            <Polyline
              key={index}
              points={polyline
                .map(projectPoint)
                .map(({x, y}) => `${x},${y}`)
                .join(' ')}
              fill="none"
              stroke={tones.green}
              strokeWidth={ROUTE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
          <MapLegend {...size} pixelsPerMeter={pixelsPerMeter} />
        </Svg>
      </View>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role={onMarkerPress ? 'button' : 'img'}
          aria-label={marker.title}
          onPress={() => onMarkerPress?.(marker.id)}
          className="absolute active:opacity-60"
          style={getSymbolOffset(marker)}
        >
          <PinSymbol label={marker.label} state={marker.state} />
        </Pressable>
      ))}
      {walkerPosition && (
        <View
          accessible
          role="img"
          aria-label={t('device.map.walker')}
          className="pointer-events-none absolute"
          style={getSymbolOffset(walkerPosition)}
        >
          <WalkerSymbol />
        </View>
      )}
    </>
  );
}

/** A drawing to scale with no map tiles, for Android builds without a Google Maps key. */
export function SchematicMap(props: MapViewProps) {
  const [size, setSize] = useState<MapSize | null>(null);
  const bounds = getMapBounds(props);
  return (
    <View
      className="absolute inset-0 overflow-hidden bg-surface dark:bg-surface-dark"
      onLayout={({nativeEvent: {layout}}) =>
        setSize({width: layout.width, height: layout.height})
      }
    >
      {size && bounds && <MapDrawing {...props} bounds={bounds} size={size} />}
    </View>
  );
}
