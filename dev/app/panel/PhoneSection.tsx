import {useStore} from 'zustand';
import {phoneStore} from '../phoneState';

const SETTINGS = [
  {
    field: 'network',
    label: 'Network',
    values: ['online', 'slow', 'lostReplies', 'offline'],
  },
  {
    field: 'promptAnswer',
    label: 'Answer to permission prompts',
    values: ['allow', 'deny'],
  },
  {
    field: 'healthAccess',
    label: 'Health permission',
    values: [
      'undetermined',
      'granted',
      'denied',
      'blocked',
      'updateRequired',
      'unavailable',
    ],
  },
  {
    field: 'locationAccess',
    label: 'Location permission',
    values: ['undetermined', 'precise', 'approximate', 'denied'],
  },
  {
    field: 'notificationAccess',
    label: 'Notification permission',
    values: ['undetermined', 'granted', 'denied'],
  },
  {
    field: 'shareOutcome',
    label: 'Share sheet outcome (iOS)',
    values: ['shared', 'cancelled'],
  },
  {field: 'textSize', label: 'Text size', values: ['100%', '150%', '200%']},
  {field: 'platform', label: 'Platform', values: ['ios', 'android']},
  {field: 'deviceClass', label: 'Device class', values: ['phone', 'tablet']},
] as const;

function erasePhone() {
  localStorage.clear();
  location.assign('/');
}

export function PhoneSection() {
  const phone = useStore(phoneStore);
  return (
    <section>
      <h2>Phone</h2>
      {SETTINGS.map(({field, label, values}) => (
        <label key={field}>
          {label}
          <select
            value={phone[field]}
            onChange={({target}) =>
              phoneStore.setState({[field]: target.value})
            }
          >
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={erasePhone}>Switch to a new phone</button>
    </section>
  );
}
