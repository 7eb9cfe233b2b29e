import {useStore} from 'zustand';
import {phoneStore} from '../phoneState';

const FIELD_LABELS = {
  lat: 'Latitude',
  lng: 'Longitude',
  accuracyM: 'Accuracy (m)',
};

export function PositionSection() {
  const position = useStore(phoneStore, state => state.position);
  return (
    <section>
      <h2>Position</h2>
      {Object.entries(FIELD_LABELS).map(([field, label]) => (
        <label key={field}>
          {label}
          <input
            type="number"
            step="any"
            value={position[field as keyof typeof FIELD_LABELS]}
            onChange={({target}) =>
              phoneStore.setState({
                position: {...position, [field]: Number(target.value)},
              })
            }
          />
        </label>
      ))}
    </section>
  );
}
