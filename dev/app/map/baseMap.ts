import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {useEffect, useRef, useState} from 'react';
import {
  CONTOURS,
  FIELDS,
  MAIN_ROADS,
  PARKS,
  PLACE_LABELS,
  RAILWAYS,
  STREETS,
  WATERS,
} from '../../demo/cityLayout';
import {CITY_CENTER, toCityCoordinate, type Offset} from '../../demo/geography';
import './map.css';

// From bottom to top. map.css styles each class.
const LAYERS: [className: string, shapes: Offset[][], isArea: boolean][] = [
  ['map-field', FIELDS, true],
  ['map-street', STREETS, false],
  ['map-park', PARKS, true],
  ['map-contour', CONTOURS, true],
  ['map-water', WATERS, true],
  ['map-road', MAIN_ROADS, false],
  ['map-railway', RAILWAYS, false],
];

/** Leaflet treats a string as HTML, so the text goes in as a node. */
export function createTextIcon(
  className: string,
  text: string,
  size: L.PointTuple,
): L.DivIcon {
  const html = document.createElement('span');
  html.textContent = text;
  return L.divIcon({className, html, iconSize: size});
}

function drawCity(map: L.Map): void {
  for (const [className, shapes, isArea] of LAYERS) {
    const lines = shapes.map(shape => shape.map(toCityCoordinate));
    const options = {className, pane: 'tilePane', interactive: false};
    const layer = isArea
      ? L.polygon(
          lines.map(ring => [ring]),
          {...options, fillRule: 'nonzero'},
        )
      : L.polyline(lines, options);
    layer.addTo(map);
  }
  for (const [name, offset] of PLACE_LABELS) {
    L.marker(toCityCoordinate(offset), {
      icon: createTextIcon('map-label', name, [80, 16]),
      pane: 'shadowPane',
      interactive: false,
      keyboard: false,
    }).addTo(map);
  }
}

const MAP_OPTIONS: L.MapOptions = {
  center: CITY_CENTER,
  zoom: 13,
  maxZoom: 18,
  zoomSnap: 0,
  attributionControl: false,
  scrollWheelZoom: false,
  // Taking the focus would scroll the page between a press and its click.
  keyboard: false,
  // An animation that ends after the map is removed throws.
  zoomAnimation: false,
};

/** A Leaflet map of the demo city, drawn without tiles, in the element given `containerRef`. */
export function useBaseMap() {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();

  // A phone builds its map off the JavaScript thread. Here each step is a task of its own.
  useEffect(() => {
    const container = containerRef.current as HTMLElement;
    let createdMap: L.Map | undefined;
    const timer = setTimeout(() => {
      createdMap = L.map(container, MAP_OPTIONS);
      L.control.scale({imperial: false}).addTo(createdMap);
      setMap(createdMap);
    });
    return () => {
      clearTimeout(timer);
      createdMap?.remove();
    };
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => map && drawCity(map));
    return () => clearTimeout(timer);
  }, [map]);

  return {containerRef, map};
}
