import {addDays, listDates, toJapanDate} from '@michikusa/core/rules/calendar';
import {useStore} from 'zustand';
import {phoneStore} from '../phoneState';
import {phoneClock} from '../standIns/clock';

export function StepsSection() {
  const {stepsByDate} = useStore(phoneStore);
  const today = toJapanDate(phoneClock.now());
  const todaySteps = stepsByDate[today] ?? 0;

  function setSteps(dates: string[], steps: number) {
    phoneStore.setState({
      stepsByDate: {
        ...stepsByDate,
        ...Object.fromEntries(dates.map(date => [date, steps])),
      },
    });
  }

  return (
    <section>
      <h2>Health store</h2>
      <form
        className="row"
        action={form =>
          setSteps([String(form.get('date'))], Number(form.get('steps')))
        }
      >
        <input
          key={today}
          name="date"
          type="date"
          aria-label="Step date"
          defaultValue={today}
          required
        />
        <input
          key={todaySteps}
          name="steps"
          type="number"
          aria-label="Step total"
          min={0}
          max={999999}
          defaultValue={todaySteps}
          required
        />
        <button>Set steps</button>
      </form>
      <div className="row">
        <button onClick={() => setSteps([today], todaySteps + 1000)}>
          +1,000 today
        </button>
        <button
          onClick={() => setSteps(listDates(addDays(today, -6), today), 8000)}
        >
          8,000 on each of 7 days
        </button>
      </div>
    </section>
  );
}
