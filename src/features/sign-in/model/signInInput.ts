import {getExampleNumber, parseDigits, parsePhoneNumberFromString, type CountryCode} from 'libphonenumber-js';
import mobileExamples from 'libphonenumber-js/mobile/examples';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_MS = 30_000;

/** Returns the E.164 form of a national or international number in any digit script, or undefined. */
export function parsePhone(text: string, defaultCountry: CountryCode): string | undefined {
  const phone = parsePhoneNumberFromString(text, defaultCountry);
  // Only the length is checked: number ranges change faster than installed apps, and the server knows its couriers.
  return phone?.isPossible() ? phone.number : undefined;
}

/** Returns the shape of a national mobile number, such as `07XX XXX XXXX`. */
export function getPhonePattern(country: CountryCode): string {
  const example = getExampleNumber(country, mobileExamples)?.formatNational() ?? '';
  return example.slice(0, 2) + example.slice(2).replace(/\d/g, 'X');
}

/** Returns the ASCII digits of a typed or pasted code. */
export function parseCode(text: string): string {
  return parseDigits(text).slice(0, CODE_LENGTH);
}
