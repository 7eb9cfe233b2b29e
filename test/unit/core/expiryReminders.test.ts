import {listExpiryReminderTimes} from '@michikusa/core/rules/expiryReminders';
import {expect, test} from 'vitest';

test('reminders fall at 10:00 in Japan on 1, 24 and 30 March', () => {
  expect(
    listExpiryReminderTimes(
      '2028-03-31',
      new Date('2027-04-01T00:00:00+09:00'),
    ),
  ).toEqual([
    new Date('2028-03-01T10:00:00+09:00'),
    new Date('2028-03-24T10:00:00+09:00'),
    new Date('2028-03-30T10:00:00+09:00'),
  ]);
});

test('a reminder that is not in the future is left out', () => {
  expect(
    listExpiryReminderTimes(
      '2028-03-31',
      new Date('2028-03-24T10:00:00+09:00'),
    ),
  ).toEqual([new Date('2028-03-30T10:00:00+09:00')]);
});
