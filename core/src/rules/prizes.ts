import {addDays, toJapanDate, type IsoDate} from './calendar';
import {normalizeCode} from './typedText';

export const CLAIM_PERIOD_DAYS = 14;
export const ADDRESS_RETENTION_DAYS = 90;

// Mobile and IP numbers have 11 digits, and landline numbers 10.
const PHONE_NUMBER = /^0([5-9]0\d{8}|[1-9]{2}\d{7})$/;

/** The day of the offer is not counted, so every winner has 14 whole days. */
export function getLastClaimDate(offeredAt: Date): IsoDate {
  return addDays(toJapanDate(offeredAt), CLAIM_PERIOD_DAYS);
}

/** Reads `1234567` and `〒１２３－４５６７` as `123-4567`. Returns null for anything else. */
export function parsePostalCode(text: string): string | null {
  const match = /^〒?(\d{3})(\d{4})$/.exec(normalizeCode(text));
  return match && `${match[1]}-${match[2]}`;
}

/** Reads `03(1234)5678` and `+81 3-1234-5678` as `0312345678`. Returns null for anything else. */
export function parseDomesticPhoneNumber(text: string): string | null {
  const digits = normalizeCode(text)
    .replace(/[().]/g, '')
    .replace(/^\+810?/, '0');
  return PHONE_NUMBER.test(digits) ? digits : null;
}
