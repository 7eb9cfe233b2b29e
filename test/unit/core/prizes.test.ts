import {
  getLastClaimDate,
  parseDomesticPhoneNumber,
  parsePostalCode,
} from '@michikusa/core/rules/prizes';
import {expect, test} from 'vitest';

test.for([
  ['2026-12-01T23:59:59+09:00', '2026-12-15'],
  ['2026-12-02T00:00:00+09:00', '2026-12-16'],
])(
  'a prize offered at %s can be claimed through %s',
  ([offeredAt, expected]) => {
    expect(getLastClaimDate(new Date(offeredAt))).toBe(expected);
  },
);

test.for([
  ['0123456', '012-3456'],
  ['〒 ０１２−３４５６', '012-3456'],
  ['012ー3456', '012-3456'],
  ['012-345', null],
  ['012-34567', null],
  ['', null],
])('postal code %j is read as %j', ([text, expected]) => {
  expect(parsePostalCode(text)).toBe(expected);
});

test.for([
  ['090-1234-5678', '09012345678'],
  ['０４４（１２３）４５６７', '0441234567'],
  ['+81 90 1234 5678', '09012345678'],
  ['+81 (0)3-1234-5678', '0312345678'],
  ['050.1234.5678', '05012345678'],
  ['090-1234-567', null],
  ['03-1234-56789', null],
  ['123-4567', null],
  ['+1 202 555 0100', null],
])('phone number %j is read as %j', ([text, expected]) => {
  expect(parseDomesticPhoneNumber(text)).toBe(expected);
});
