import {parseDigits, parsePhoneNumberFromString, type CountryCode} from 'libphonenumber-js';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_MS = 30_000;

/** Returns the E.164 form of a national or international number in any digit script, or undefined. */
export function parsePhone(text: string, defaultCountry: CountryCode): string | undefined {
  const phone = parsePhoneNumberFromString(text, defaultCountry);
  // Only the length is checked: number ranges change faster than installed apps, and the server knows its couriers.
  return phone?.isPossible() ? phone.number : undefined;
}

/** Returns the ASCII digits of a typed or pasted code. */
export function parseCode(text: string): string {
  return parseDigits(text).slice(0, CODE_LENGTH);
}
