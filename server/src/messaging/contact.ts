import {ApiError} from '@michikusa/core/contract/errors';
import {compactText, normalizeCode} from '@michikusa/core/rules/typedText';
import parsePhoneNumber from 'libphonenumber-js/mobile';
import {z} from 'zod';

// The HTML5 pattern admits the consecutive dots found in older Japanese carrier addresses.
const mailAddressSchema = z
  .email({pattern: z.regexes.html5Email})
  .regex(/@.+\./);

export function isMailAddress(contact: string): boolean {
  return contact.includes('@');
}

/** A lower-case mail address or an E.164 Japanese mobile number; null if `typedContact` is neither. */
export function parseContact(typedContact: string): string | null {
  const compactContact = compactText(typedContact).toLowerCase();
  if (isMailAddress(compactContact)) {
    return mailAddressSchema.safeParse(compactContact).data ?? null;
  }
  const phoneNumber = parsePhoneNumber(normalizeCode(compactContact), {
    defaultCountry: 'JP',
    extract: false,
  });
  return phoneNumber?.country === 'JP' && phoneNumber.getType() === 'MOBILE'
    ? phoneNumber.number
    : null;
}

export function normalizeContact(typedContact: string): string {
  const contact = parseContact(typedContact);
  if (contact === null) {
    throw new ApiError(
      'invalid_contact',
      'contact is neither a mail address nor a Japanese mobile number',
    );
  }
  return contact;
}
