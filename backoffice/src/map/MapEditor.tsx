import {coordinateSchema} from '@michikusa/core/contract/fields';
import {
  staffMapRoutes,
  type MapSettings,
} from '@michikusa/core/contract/staff/map';
import type {Coordinate} from '@michikusa/core/rules/geo';
import {Stack, Typography} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import type L from 'leaflet';
import {useCallback, useEffect, useId, useState} from 'react';
import {useEvent, useTranslate} from 'react-admin';
import {createApi} from '../api/client';
import {QueryState} from '../components/QueryState';
import {createLeafletMap, fitMapToPositions, toCoordinate} from './leafletMap';
import {MapFrame} from './MapFrame';
import {MapPin} from './MapPin';
import {MapRoute} from './MapRoute';
import {MapToolbar} from './MapToolbar';

const mapApi = createApi(staffMapRoutes);

export interface MapMarker extends Coordinate {
  name: string | null;
  radiusM?: number;
}

interface MapEditorProps {
  label: string;
  /** Numbered from 1. One whose position is still being typed is left off the map. */
  markers: MapMarker[];
  polylines?: Coordinate[][];
  /** Called for a click on the map, and for the button that stands in for it on a keyboard. */
  onAdd?: (position: Coordinate) => void;
  onMarkerMove?: (index: number, position: Coordinate) => void;
  onPolylinesChange?: (polylines: Coordinate[][]) => void;
}

function hasValidPosition(marker: MapMarker): boolean {
  return coordinateSchema.safeParse(marker).success;
}

function LoadedMapEditor({
  settings,
  label,
  markers,
  polylines,
  onAdd,
  onMarkerMove,
  onPolylinesChange,
}: MapEditorProps & {settings: MapSettings}) {
  const translate = useTranslate();
  const hintId = useId();
  const [initialSettings] = useState(settings);
  const [map, setMap] = useState<L.Map | null>(null);

  const mountMap = useCallback(
    (container: HTMLDivElement) => {
      const leafletMap = createLeafletMap(container, initialSettings);
      setMap(leafletMap);
      return () => void leafletMap.remove();
    },
    [initialSettings],
  );

  const fitContent = useEvent(() => {
    if (map) {
      fitMapToPositions(
        map,
        [markers.filter(hasValidPosition), ...(polylines ?? [])].flat(),
      );
    }
  });
  useEffect(() => fitContent(), [map, fitContent]);

  useEffect(() => {
    const handleClick = (event: L.LeafletMouseEvent) =>
      onAdd?.(toCoordinate(event.latlng));
    map?.on('click', handleClick);
    return () => void map?.off('click', handleClick);
  }, [map, onAdd]);

  return (
    <Stack gap={1}>
      <MapFrame data-editable={onAdd !== undefined}>
        <div
          ref={mountMap}
          role="application"
          aria-label={translate(label)}
          aria-describedby={hintId}
        />
      </MapFrame>
      {map && <MapToolbar map={map} onFit={fitContent} onAdd={onAdd} />}
      {map && polylines && (
        <MapRoute
          map={map}
          polylines={polylines}
          onChange={onPolylinesChange}
        />
      )}
      {map &&
        markers.map(
          (marker, index) =>
            hasValidPosition(marker) && (
              <MapPin
                key={index}
                map={map}
                lat={marker.lat}
                lng={marker.lng}
                radiusM={Math.max(0, Number(marker.radiusM))}
                ordinal={index + 1}
                label={translate('map.pin', {
                  number: index + 1,
                  name: marker.name ?? '',
                })}
                onMove={
                  onMarkerMove && (position => onMarkerMove(index, position))
                }
              />
            ),
        )}
      <Typography id={hintId} variant="caption" color="textSecondary">
        {translate(
          onMarkerMove || onPolylinesChange ? 'map.editHint' : 'map.viewHint',
        )}{' '}
        {!settings.tileUrl && translate('map.noTiles')}
      </Typography>
    </Stack>
  );
}

/** A map of numbered pins and routes. Without handlers it only displays them. */
export function MapEditor(props: MapEditorProps) {
  const query = useQuery({
    queryKey: ['mapSettings'],
    queryFn: () => mapApi.getMapSettings(),
  });
  return (
    <QueryState query={query}>
      {settings => <LoadedMapEditor {...props} settings={settings} />}
    </QueryState>
  );
}
