import 'leaflet/dist/leaflet.css';
import type {MapSettings} from '@michikusa/core/contract/staff/map';
import type {Coordinate} from '@michikusa/core/rules/geo';
import L from 'leaflet';

export const STREET_ZOOM = 16;
const COUNTRY_ZOOM = 5;
const JAPAN_CENTER = {lat: 36.2, lng: 138.25};
const COORDINATE_DECIMALS = 6;

/** Rounds to about 10 cm. */
export function toCoordinate(position: L.LatLng): Coordinate {
  const {lat, lng} = position.wrap();
  return {
    lat: L.Util.formatNum(lat, COORDINATE_DECIMALS),
    lng: L.Util.formatNum(lng, COORDINATE_DECIMALS),
  };
}

export function fitMapToPositions(map: L.Map, positions: Coordinate[]): void {
  if (positions.length > 0) {
    map.fitBounds(L.latLngBounds(positions), {
      padding: [40, 40],
      maxZoom: STREET_ZOOM,
      animate: false,
    });
  }
}

export function createLeafletMap(
  container: HTMLElement,
  {tileUrl, tileAttribution, center}: MapSettings,
): L.Map {
  const map = L.map(container, {
    center: center ?? JAPAN_CENTER,
    zoom: center ? STREET_ZOOM : COUNTRY_ZOOM,
    minZoom: 4,
    maxZoom: 18,
    zoomControl: false,
    zoomAnimation: false,
    // The wheel keeps scrolling the form that the map sits in.
    scrollWheelZoom: false,
    doubleClickZoom: false,
  });
  map.attributionControl.setPrefix(false);
  L.control.scale({imperial: false}).addTo(map);
  if (tileUrl) {
    L.tileLayer(tileUrl, {attribution: tileAttribution ?? undefined}).addTo(
      map,
    );
  }
  return map;
}
