import {
  addMilliseconds,
  DAY_MS,
  getFiscalYearAt,
  HOUR_MS,
  toJapanDate,
  toJapanTime,
} from '@michikusa/core/rules/calendar';
import {useStore} from 'zustand';
import {phoneStore} from '../phoneState';
import {phoneClock, setServerClock} from '../standIns/clock';

function advanceClock(durationMs: number) {
  return setServerClock(addMilliseconds(phoneClock.now(), durationMs));
}

export function ClockSection() {
  const clockOffsetMs = useStore(phoneStore, state => state.clockOffsetMs);
  const now = phoneClock.now();
  const closingYear = getFiscalYearAt(now) + 1;
  return (
    <section>
      <h2>Clock of the server and the phone (Japan time)</h2>
      <form
        className="row"
        action={form => setServerClock(`${form.get('time')}:00+09:00`)}
      >
        <input
          key={clockOffsetMs}
          name="time"
          type="datetime-local"
          aria-label="Clock time"
          defaultValue={`${toJapanDate(now)}T${toJapanTime(now)}`}
          required
        />
        <button>Set clock</button>
      </form>
      <div className="row">
        <button onClick={() => advanceClock(HOUR_MS)}>+1 hour</button>
        <button onClick={() => advanceClock(DAY_MS)}>+1 day</button>
        <button
          onClick={() => setServerClock(`${closingYear}-03-24T09:00:00+09:00`)}
        >
          24 March
        </button>
        <button
          onClick={() => setServerClock(`${closingYear}-04-01T00:00:00+09:00`)}
        >
          1 April
        </button>
      </div>
    </section>
  );
}
