import type {Coordinate} from '@michikusa/core/rules/geo';
import L from 'leaflet';
import {useEffect, useMemo} from 'react';
import {toCoordinate} from './leafletMap';

const PIN_SIZE_PX = 30;
const KEY_STEP_PX = 5;
const KEY_OFFSETS: Record<string, L.PointTuple> = {
  ArrowUp: [0, -KEY_STEP_PX],
  ArrowDown: [0, KEY_STEP_PX],
  ArrowLeft: [-KEY_STEP_PX, 0],
  ArrowRight: [KEY_STEP_PX, 0],
};

interface MapPinProps extends Coordinate {
  map: L.Map;
  label: string;
  /** Shown on the pin. A pin without one is drawn as a vertex of a line. */
  ordinal?: number;
  radiusM?: number;
  onMove?: (position: Coordinate) => void;
  onRemove?: () => void;
}

/** A pin that moves by dragging or with the arrow keys. */
export function MapPin({
  map,
  lat,
  lng,
  label,
  ordinal,
  radiusM,
  onMove,
  onRemove,
}: MapPinProps) {
  const isMovable = onMove !== undefined;
  // The marker outlives changes of position, so that it keeps the keyboard focus.
  const marker = useMemo(
    () =>
      L.marker([0, 0], {
        draggable: isMovable,
        interactive: isMovable,
        keyboard: isMovable,
        icon: L.divIcon({
          className: ordinal ? 'map-pin' : 'map-vertex',
          html: String(ordinal ?? ''),
          iconSize: [PIN_SIZE_PX, PIN_SIZE_PX],
        }),
      }),
    [isMovable, ordinal],
  );

  useEffect(() => {
    marker.setLatLng({lat, lng});
  }, [marker, lat, lng]);

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    const element = marker.getElement();
    element?.setAttribute('role', isMovable ? 'button' : 'img');
    element?.setAttribute('aria-label', label);
    element?.setAttribute('title', label);
  }, [map, marker, label, isMovable]);

  useEffect(() => {
    const handlers: L.LeafletEventHandlerFnMap = {
      dragend: () => onMove?.(toCoordinate(marker.getLatLng())),
      dblclick: () => onRemove?.(),
      keydown({originalEvent}) {
        const offset = KEY_OFFSETS[originalEvent.key];
        if (offset) {
          L.DomEvent.stop(originalEvent);
          const point = map.project(marker.getLatLng()).add(offset);
          onMove?.(toCoordinate(map.unproject(point)));
        } else if (['Delete', 'Backspace'].includes(originalEvent.key)) {
          onRemove?.();
        }
      },
    };
    marker.on(handlers);
    return () => void marker.off(handlers);
  }, [map, marker, onMove, onRemove]);

  useEffect(() => {
    if (!radiusM) {
      return undefined;
    }
    const circle = L.circle(
      {lat, lng},
      {radius: radiusM, className: 'map-radius', interactive: false},
    ).addTo(map);
    return () => void circle.remove();
  }, [map, lat, lng, radiusM]);

  return null;
}
