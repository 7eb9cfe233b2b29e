import type {Coordinate} from '@michikusa/core/rules/geo';
import {Alert} from '@mui/material';
import L from 'leaflet';
import {useEffect, useState} from 'react';
import {useTranslate} from 'react-admin';
import {MapPin} from './MapPin';

// An imported track has thousands of vertices, which as DOM nodes would freeze the page.
const MAX_EDITABLE_VERTICES = 150;

interface MapRouteProps {
  map: L.Map;
  polylines: Coordinate[][];
  onChange?: (polylines: Coordinate[][]) => void;
}

export function MapRoute({map, polylines, onChange}: MapRouteProps) {
  const translate = useTranslate();
  const [bounds, setBounds] = useState(() => map.getBounds());

  useEffect(() => {
    const updateBounds = () => setBounds(map.getBounds());
    map.on('moveend', updateBounds);
    return () => void map.off('moveend', updateBounds);
  }, [map]);

  useEffect(() => {
    const line = L.polyline(polylines, {
      className: 'map-route',
      interactive: false,
    }).addTo(map);
    return () => void line.remove();
  }, [map, polylines]);

  if (!onChange) {
    return null;
  }
  const vertices = polylines
    .flatMap((line, lineIndex) =>
      line.map((position, index) => ({line, lineIndex, position, index})),
    )
    .filter(({position}) => bounds.contains(position));
  if (vertices.length > MAX_EDITABLE_VERTICES) {
    return <Alert severity="info">{translate('map.zoomInToEdit')}</Alert>;
  }
  return vertices.map(({line, lineIndex, position, index}) => (
    <MapPin
      key={`${lineIndex}:${index}`}
      {...position}
      map={map}
      label={translate('map.vertex', {number: index + 1})}
      onMove={target =>
        onChange(polylines.with(lineIndex, line.with(index, target)))
      }
      onRemove={() =>
        onChange(
          polylines
            .with(lineIndex, line.toSpliced(index, 1))
            .filter(({length}) => length > 0),
        )
      }
    />
  ));
}
