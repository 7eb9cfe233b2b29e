import {
  addDays,
  addMilliseconds,
  countDaysBetween,
  DAY_MS,
  getDateParts,
  getDayStart,
  getFiscalYear,
  getFiscalYearAt,
  getFiscalYearFirstDate,
  getFiscalYearLastDate,
  getMonthFirstDate,
  getMonthLastDate,
  getWeekFirstDate,
  isExpiryWarningPeriod,
  listDates,
  toJapanDate,
  toJapanTime,
} from '@michikusa/core/rules/calendar';
import fc from 'fast-check';
import {expect, test} from 'vitest';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const instantArbitrary = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2200-01-01'),
  noInvalidDate: true,
});
const dateArbitrary = instantArbitrary.map(instant =>
  instant.toISOString().slice(0, 10),
);

test('the date and time agree with Intl for Asia/Tokyo', () => {
  // The Swedish locale formats as YYYY-MM-DD HH:mm.
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Asia/Tokyo',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(instantArbitrary, instant => {
      expect(`${toJapanDate(instant)} ${toJapanTime(instant)}`).toBe(
        formatter.format(instant),
      );
    }),
  );
});

test('a date lasts from its start to one millisecond before the next', () => {
  fc.assert(
    fc.property(dateArbitrary, date => {
      const dates = [-1, 0, DAY_MS - 1, DAY_MS].map(offsetMs =>
        toJapanDate(addMilliseconds(getDayStart(date), offsetMs)),
      );
      expect(dates).toEqual([addDays(date, -1), date, date, addDays(date, 1)]);
    }),
  );
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.integer({min: -800, max: 800}),
      (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      },
    ),
  );
});

test('listDates gives each date of the range once, in order', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.nat(40), (firstDate, dayCount) => {
      const dates = listDates(firstDate, addDays(firstDate, dayCount));
      expect(dates.map(date => countDaysBetween(firstDate, date))).toEqual([
        ...Array(dayCount + 1).keys(),
      ]);
    }),
  );
});

test('listDates is empty for a reversed range', () => {
  expect(listDates('2026-10-14', '2026-10-01')).toEqual([]);
});

test('the weekday agrees with Intl', () => {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: 'Asia/Tokyo',
    weekday: 'short',
  });
  fc.assert(
    fc.property(dateArbitrary, date => {
      expect(WEEKDAY_NAMES[getDateParts(date).weekday]).toBe(
        formatter.format(getDayStart(date)),
      );
    }),
  );
});

test('a week starts on the latest Monday', () => {
  fc.assert(
    fc.property(dateArbitrary, date => {
      const latestMonday = listDates(addDays(date, -6), date).find(
        candidate => getDateParts(candidate).weekday === 0,
      );
      expect(getWeekFirstDate(date)).toBe(latestMonday);
    }),
  );
});

test('getMonthFirstDate moves by whole months', () => {
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.integer({min: -30, max: 30}),
      (date, monthOffset) => {
        const {year, month} = getDateParts(date);
        const monthIndex = year * 12 + month - 1 + monthOffset;
        expect(
          getDateParts(getMonthFirstDate(date, monthOffset)),
        ).toMatchObject({
          year: Math.floor(monthIndex / 12),
          month: (monthIndex % 12) + 1,
          day: 1,
        });
      },
    ),
  );
});

test.for([
  ['2027-02-10', '2027-02-28'],
  ['2028-02-10', '2028-02-29'],
  ['2026-12-31', '2026-12-31'],
])('the month of %s ends on %s', ([date, expectedDate]) => {
  expect(getMonthLastDate(date)).toBe(expectedDate);
});

test('every date lies within its fiscal year', () => {
  fc.assert(
    fc.property(dateArbitrary, date => {
      const fiscalYear = getFiscalYear(date);
      const dates = [
        getFiscalYearFirstDate(fiscalYear),
        date,
        getFiscalYearLastDate(fiscalYear),
      ];
      expect(dates).toEqual(dates.toSorted());
    }),
  );
});

test('the fiscal year turns at 15:00 UTC on 31 March', () => {
  fc.assert(
    fc.property(fc.integer({min: 2001, max: 2200}), year => {
      expect(getFiscalYearAt(new Date(`${year}-03-31T14:59:59.999Z`))).toBe(
        year - 1,
      );
      expect(getFiscalYearAt(new Date(`${year}-03-31T15:00:00Z`))).toBe(year);
    }),
  );
});

test('the expiry warning covers the last 31 days of the fiscal year', () => {
  fc.assert(
    fc.property(dateArbitrary, date => {
      const remainingDayCount = countDaysBetween(
        date,
        getFiscalYearLastDate(getFiscalYear(date)),
      );
      expect(isExpiryWarningPeriod(date)).toBe(remainingDayCount < 31);
    }),
  );
});
