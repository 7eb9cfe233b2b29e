import {useEffect} from 'react';
import {useStore} from 'zustand';
import {DEMO_EVENT_CODE} from '../../demo/walkContent/eventCode';
import {CityMap} from '../map/CityMap';
import {shownMapStore} from '../map/LeafletMapView';
import {phoneStore} from '../phoneState';
import {
  connectWalkSimulation,
  simulationStore,
  updatePosition,
} from './simulatedWalk';

const POSITION_FIELDS = [
  ['lat', 'Latitude'],
  ['lng', 'Longitude'],
  ['accuracyM', 'Accuracy (m)'],
] as const;

const SIMULATION_FIELDS = [
  ['speedKmh', 'Speed (km/h)', [4, 20, 60, 150, 400]],
  ['noiseM', 'GPS noise (m)', [0, 10, 30, 80]],
] as const;

export function PositionSection() {
  const position = useStore(phoneStore, state => state.position);
  const shownMap = useStore(shownMapStore);
  const simulation = useStore(simulationStore);
  useEffect(() => connectWalkSimulation(), []);

  function moveToMarker(markerId: string) {
    const marker = shownMap.markers.find(({id}) => id === markerId);
    if (marker) {
      updatePosition({lat: marker.lat, lng: marker.lng});
    }
  }

  return (
    <section>
      <h2>Position</h2>
      <p>
        Click the map or a pin to move the phone there. The pins are those of
        the last map that the app showed.
      </p>
      <div style={{height: 240}}>
        <CityMap
          {...shownMap}
          walkerPosition={position}
          accessibilityLabel="Position of the phone"
          onMapPress={updatePosition}
          onMarkerPress={moveToMarker}
        />
      </div>
      {POSITION_FIELDS.map(([field, label]) => (
        <label key={field}>
          {label}
          <input
            type="number"
            step="any"
            value={position[field]}
            onChange={({target}) =>
              updatePosition({[field]: Number(target.value)})
            }
          />
        </label>
      ))}
      <label>
        Supplied by another app
        <input
          type="checkbox"
          checked={position.isSimulated}
          onChange={({target}) => updatePosition({isSimulated: target.checked})}
        />
      </label>
      {SIMULATION_FIELDS.map(([field, label, values]) => (
        <label key={field}>
          {label}
          <select
            value={simulation[field]}
            onChange={({target}) =>
              simulationStore.setState({[field]: Number(target.value)})
            }
          >
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      {simulation.walk ? (
        <button
          onClick={() =>
            simulationStore.setState({isMoving: !simulation.isMoving})
          }
        >
          {simulation.isMoving ? 'Pause' : 'Walk the active course'}
        </button>
      ) : (
        <p>Start a course in the app to walk it from here.</p>
      )}
      <p>
        The code of the demo events is <b>{DEMO_EVENT_CODE}</b>.
      </p>
    </section>
  );
}
