import { HttpsError } from 'firebase-functions/https';
import { parseAddress } from '../../domain/address.js';

const STATUS = {
  addressInvalid: 'invalid-argument',
  mailUnavailable: 'failed-precondition',
  smsUnavailable: 'failed-precondition',
  sendFailed: 'unavailable',
  tooManyRequests: 'resource-exhausted',
  codeWrong: 'permission-denied',
  codeExpired: 'failed-precondition',
  tooManyTries: 'resource-exhausted',
};

/** The phone puts `details.reason` into the user's language. */
export const refusal = (reason, details) =>
  new HttpsError(STATUS[reason], reason, { reason, ...details });

export function requireAddress(text) {
  const address = parseAddress(text);
  if (address.problem) throw refusal('addressInvalid');
  return address;
}
