import {parsePhoneNumberFromString, type CountryCode} from 'libphonenumber-js';
import {ApiError} from './errors.js';

/** Converts national or international format to E.164. It checks only the length, so new number ranges work. */
export function normalizePhone(text: string, defaultCountry: CountryCode, fieldName: string): string {
  const phone = parsePhoneNumberFromString(text, {defaultCountry, extract: false});
  if (!phone?.isPossible()) {
    throw new ApiError('validation_failed', `body.${fieldName}: is not a phone number`);
  }
  return phone.number;
}
