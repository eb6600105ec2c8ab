import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { string } from 'yup';
import { toPlainText } from './text.js';

const INVALID = { problem: 'addressInvalid' };

// Yup alone accepts "name@gmail", which is a slip and never an address.
const emailSchema = string()
  .max(254)
  .email()
  .matches(/\.[a-z][a-z0-9-]+$/);

function parseEmail(text) {
  const value = text.toLowerCase().replace(/\s*([@.])\s*/g, '$1');
  return emailSchema.isValidSync(value) ? { kind: 'email', value } : INVALID;
}

function parsePhone(text, country) {
  const dialled = text.replace(/[\s().\p{Pd}]/gu, '').replace(/^00/, '+');
  if (!/^\+?\d{6,}$/.test(dialled)) return INVALID;

  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const number = parsePhoneNumberFromString(dialled, { defaultCountry });
  if (number?.isValid()) return { kind: 'phone', value: number.number };
  // Many workers keep a number from home, so one that is wrong here may be right there.
  return dialled.startsWith('+') ? INVALID : { problem: 'countryCodeNeeded' };
}

/**
 * Reads an e-mail address or a phone number as people type it. `country` (ISO 3166) is where a
 * number without a country code is taken to be from.
 * Gives `{ kind: 'email' | 'phone', value }`, lower-cased or in E.164, or else `{ problem }`.
 */
export function parseAddress(text, country) {
  if (typeof text !== 'string' || text.length > 320) return INVALID;
  const plain = toPlainText(text);
  return plain.includes('@') ? parseEmail(plain) : parsePhone(plain, country);
}
