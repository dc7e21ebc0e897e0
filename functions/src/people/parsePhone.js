import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/**
 * A number with its country code, however it is typed: `phone` is E.164, and `spacedPhone` is for showing.
 * Null when no country has such a number. The numbering plans are large, so only the server carries them.
 */
export function parsePhone(typed) {
  const number = parsePhoneNumberFromString(typed.trim().replace(/^00/, '+'));
  return number?.isPossible() ? { phone: number.number, spacedPhone: number.formatInternational() } : null;
}
