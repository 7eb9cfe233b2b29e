import {calculateDistanceM} from '@michikusa/core/rules/geo';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import MapView, {Circle, Marker} from 'react-native-maps';
import {createDevicePorts} from '../../device/devicePorts';
import {getMapBounds} from '../../device/map/mapBounds';
import {
  createProjection,
  selectScaleDistanceM,
} from '../../device/map/projection';
import {ProviderMap} from '../../device/map/ProviderMap';
import {SchematicMap} from '../../device/map/SchematicMap';
import {listenForPresses} from '../../device/notifications/presses';
import {buildSettings} from './doubles/system';

const SIZE = {width: 350, height: 260};
const GATE = {
  id: 'gate',
  label: '1',
  title: 'Gate',
  state: 'completed',
  lat: 35.53,
  lng: 139.7,
  radiusM: 50,
};
const POND = {
  id: 'pond',
  label: '2',
  title: 'Pond',
  state: 'next',
  lat: 35.54,
  lng: 139.72,
  radiusM: 80,
};
const COURSE = {
  polylines: [[GATE, POND]],
  markers: [GATE, POND],
  accessibilityLabel: 'Course map',
};

test('without a key, only Android falls back to the schematic map', () => {
  expect(createDevicePorts(listenForPresses()).MapView).toBe(
    Platform.select({ios: ProviderMap, android: SchematicMap}),
  );
});

test("with a key, the provider's map is used", () => {
  buildSettings.GOOGLE_MAPS_API_KEY = 'key';
  expect(createDevicePorts(listenForPresses()).MapView).toBe(ProviderMap);
});

describe('the schematic map', () => {
  const {projectPoint, pixelsPerMeter} = createProjection(
    getMapBounds(COURSE),
    SIZE,
  );
  const [gate, pond] = [projectPoint(GATE), projectPoint(POND)];

  function renderSchematicMap(props) {
    render(<SchematicMap {...COURSE} {...props} />);
    fireEvent(screen.root, 'layout', {nativeEvent: {layout: SIZE}});
  }

  test('draws north-east up and to the right, inside the frame', () => {
    expect(0 < gate.x && gate.x < pond.x && pond.x < SIZE.width).toBe(true);
    expect(0 < pond.y && pond.y < gate.y && gate.y < SIZE.height).toBe(true);
  });

  test('is to scale', () => {
    const drawnDistanceM =
      Math.hypot(pond.x - gate.x, pond.y - gate.y) / pixelsPerMeter;
    expect(drawnDistanceM).toBeCloseTo(calculateDistanceM(GATE, POND), 0);
  });

  test('rounds its scale bar down to 1, 2 or 5 times a power of ten', () => {
    expect([99, 100, 499, 1700].map(selectScaleDistanceM)).toEqual([
      50, 100, 200, 1000,
    ]);
  });

  test('centres a single spot', () => {
    const bounds = getMapBounds({
      polylines: [],
      markers: [{...GATE, radiusM: undefined}],
    });
    expect(createProjection(bounds, SIZE).projectPoint(GATE)).toEqual({
      x: 175,
      y: 130,
    });
  });

  test('reports a pressed marker', () => {
    const onMarkerPress = jest.fn();
    renderSchematicMap({onMarkerPress});
    fireEvent.press(screen.getByRole('button', {name: 'Pond'}));
    expect(onMarkerPress).toHaveBeenCalledWith('pond');
  });

  test('shows the walker', () => {
    renderSchematicMap({walkerPosition: GATE});
    expect(screen.getByLabelText('現在地')).toBeOnTheScreen();
  });

  test('is empty without a route or markers', () => {
    renderSchematicMap({polylines: [], markers: []});
    expect(screen.root).toBeEmptyElement();
  });
});

describe("the provider's map", () => {
  test('fits the course wherever the walker is', () => {
    render(
      <ProviderMap {...COURSE} walkerPosition={{lat: 21.3, lng: -157.8}} />,
    );
    const region = screen.UNSAFE_getByType(MapView).props.initialRegion;
    expect(region.latitude).toBeCloseTo(35.535, 5);
    expect(region.longitude).toBeCloseTo(139.71, 5);
    expect(region.longitudeDelta).toBeGreaterThan(POND.lng - GATE.lng);
  });

  function renderReadyMap(props?) {
    render(<ProviderMap {...COURSE} {...props} />);
    fireEvent(screen.root, 'mapReady', {nativeEvent: {}});
  }

  test('draws each radius', () => {
    renderReadyMap();
    expect(
      screen.UNSAFE_getAllByType(Circle).map(circle => circle.props.radius),
    ).toEqual([50, 80]);
  });

  test('reports a pressed marker', () => {
    const onMarkerPress = jest.fn();
    renderReadyMap({onMarkerPress});
    fireEvent.press(screen.UNSAFE_getAllByType(Marker)[1]);
    expect(onMarkerPress).toHaveBeenCalledWith('pond');
  });
});
