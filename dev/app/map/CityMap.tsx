import type {Coordinate} from '@michikusa/core/rules/geo';
import L from 'leaflet';
import {useEffect, useRef} from 'react';
import type {MapViewProps} from '../../../src/ports/mapView';
import {createTextIcon, useBaseMap} from './baseMap';

const MAX_FITTED_WALKER_DISTANCE_M = 3000;

const FIT_OPTIONS: L.FitBoundsOptions = {
  paddingTopLeft: [64, 36],
  paddingBottomRight: [36, 44],
  maxZoom: 16,
  animate: false,
};

interface CityMapProps extends MapViewProps {
  onMapPress?: (position: Coordinate) => void;
}

function fitContent(
  map: L.Map,
  {polylines, markers, walkerPosition}: MapViewProps,
): void {
  const bounds = L.latLngBounds([...polylines.flat(), ...markers]);
  // A screen lower in the stack has no size.
  if (map.invalidateSize().getSize().x === 0 || !bounds.isValid()) {
    return;
  }
  if (
    walkerPosition &&
    bounds.getCenter().distanceTo(walkerPosition) < MAX_FITTED_WALKER_DISTANCE_M
  ) {
    bounds.extend(walkerPosition);
  }
  map.fitBounds(bounds, FIT_OPTIONS);
}

function buildContent({
  polylines,
  markers,
  onMarkerPress,
}: MapViewProps): L.LayerGroup {
  const group = L.layerGroup(
    ['map-route-casing', 'map-route'].map(className =>
      L.polyline(polylines, {className, interactive: false}),
    ),
  );
  for (const {id, label, title, state, radiusM, ...position} of markers) {
    if (radiusM !== undefined) {
      L.circle(position, {
        radius: radiusM,
        className: `map-radius ${state}`,
        interactive: false,
      }).addTo(group);
    }
    L.marker(position, {
      icon: createTextIcon(`map-pin ${state}`, label, [28, 28]),
      title,
      keyboard: false,
    })
      .on('click', () => onMarkerPress?.(id))
      .addTo(group);
  }
  return group;
}

export function CityMap(props: CityMapProps) {
  const {polylines, markers, walkerPosition, accessibilityLabel} = props;
  const {containerRef, map} = useBaseMap();
  // The props are new arrays on every render, so the effects depend on their content.
  const latestProps = useRef(props);
  const boundsKey = JSON.stringify([polylines, markers], ['lat', 'lng']);
  const markersKey = JSON.stringify(markers);
  const hasWalker = walkerPosition !== undefined;
  const {lat: walkerLat, lng: walkerLng} = walkerPosition ?? {};

  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    map?.on('click', ({latlng: {lat, lng}}) =>
      latestProps.current.onMapPress?.({lat, lng}),
    );
  }, [map]);

  useEffect(() => {
    if (!map) {
      return undefined;
    }
    const observer = new ResizeObserver(() =>
      fitContent(map, latestProps.current),
    );
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, boundsKey, hasWalker]);

  useEffect(() => {
    const content = map && buildContent(latestProps.current).addTo(map);
    return () => void content?.remove();
  }, [map, boundsKey, markersKey]);

  useEffect(() => {
    if (!map || walkerLat === undefined || walkerLng === undefined) {
      return undefined;
    }
    const walker = L.marker([walkerLat, walkerLng], {
      icon: createTextIcon('map-walker', '', [18, 18]),
      zIndexOffset: 1000,
      interactive: false,
      keyboard: false,
    }).addTo(map);
    return () => void walker.remove();
  }, [map, walkerLat, walkerLng]);

  return (
    <div
      ref={containerRef}
      role="group"
      aria-label={accessibilityLabel}
      className="city-map"
    />
  );
}
