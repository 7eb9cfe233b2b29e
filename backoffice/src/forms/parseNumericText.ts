import {
  parseTypedDecimal,
  parseTypedInteger,
} from '@michikusa/core/rules/typedText';

const MINUS_SIGN = /^[-−－ー]/;

/** Returns null for blank text, and unreadable text unchanged so that validation reports it. */
export function parseNumericText(text: string): number | string | null {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  const digits = trimmedText.replace(MINUS_SIGN, '');
  const magnitude = parseTypedInteger(digits) ?? parseTypedDecimal(digits);
  if (magnitude === null) {
    return text;
  }
  return digits === trimmedText ? magnitude : -magnitude;
}
