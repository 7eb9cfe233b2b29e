import type {Coordinate} from '@michikusa/core/rules/geo';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import MapView, {Circle, Marker, Polyline} from 'react-native-maps';
import type {MapViewProps} from '../../src/ports/mapView';
import {useTheme} from '../../src/utils/hooks/common/useTheme';
import {getMapBounds, type MapBounds} from './mapBounds';
import {PinSymbol, RADIUS_STYLE, ROUTE_WIDTH, WalkerSymbol} from './MapSymbols';

const VIEWPORT_SCALE = 1.35;
const CENTER_ANCHOR = {x: 0.5, y: 0.5};

function toLatLng({lat, lng}: Coordinate) {
  return {latitude: lat, longitude: lng};
}

function toRegion({center, widthM, heightM, metersPerDegree}: MapBounds) {
  return {
    ...toLatLng(center),
    latitudeDelta: (VIEWPORT_SCALE * heightM) / metersPerDegree.lat,
    longitudeDelta: (VIEWPORT_SCALE * widthM) / metersPerDegree.lng,
  };
}

/** Apple Maps on iOS and Google Maps on Android. */
export function ProviderMap({
  polylines,
  markers,
  walkerPosition,
  onMarkerPress,
  accessibilityLabel,
}: MapViewProps) {
  const {t} = useTranslation();
  const {isDark, tones} = useTheme();
  const colorScheme = isDark ? 'dark' : 'light';
  const bounds = getMapBounds({polylines, markers});
  const region = bounds ? toRegion(bounds) : undefined;

  return (
    <MapView
      // Google Maps reads the initial region and the colour scheme only when it mounts.
      key={JSON.stringify([region, colorScheme])}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialRegion={region}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {polylines.map((polyline, index) => (
        <Polyline
          key={index}
          coordinates={polyline.map(toLatLng)}
          strokeColor={tones.green}
          strokeWidth={ROUTE_WIDTH}
        />
      ))}
      {markers.map(marker =>
        marker.radiusM ? (
          <Circle
            key={marker.id}
            center={toLatLng(marker)}
            radius={marker.radiusM}
            strokeColor={RADIUS_STYLE.stroke}
            fillColor={RADIUS_STYLE.fill}
          />
        ) : null,
      )}
      {markers.map(marker => (
        <Marker
          // Android draws a marker's view into a bitmap, so a new state needs a new marker.
          key={`${marker.id}:${marker.state}`}
          coordinate={toLatLng(marker)}
          anchor={CENTER_ANCHOR}
          title={marker.title}
          accessibilityLabel={marker.title}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          <PinSymbol label={marker.label} state={marker.state} />
        </Marker>
      ))}
      {/* `showsUserLocation` would start a second location watch. */}
      {walkerPosition && (
        <Marker
          coordinate={toLatLng(walkerPosition)}
          anchor={CENTER_ANCHOR}
          title={t('device.map.walker')}
          zIndex={1}
        >
          <WalkerSymbol />
        </Marker>
      )}
    </MapView>
  );
}
