import { randomInt } from 'node:crypto';
import { requestSignInCode } from '../../functions/signIn/requestSignInCode.js';
import { verifySignInCode } from '../../functions/signIn/verifySignInCode.js';
import { admin } from './admin.js';
import { latestCode } from './inbox.js';

/** The first half of an IPv6 address that is kept for documentation. It is only ever a header. */
export const newNetwork = () => `2001:db8:${randomInt(10_000)}:${randomInt(10_000)}`;

/** Matches a refusal, for `assert.rejects`. */
export const refused = (reason, details) => ({ details: { reason, ...details } });

/**
 * The sign-in handlers in this process, on the real emulators and inbox, with a clock that the
 * test moves and a caller of their own. `services` may be changed between calls.
 */
export function signInServer(overrides) {
  let now = Date.now();
  const services = {
    ...admin,

    clock: { now: () => now },
    ...overrides,
  };
  const ownCaller = `${newNetwork()}::1`;

  const request = (address, { language = 'en', forwardedFor = ownCaller } = {}) =>
    requestSignInCode(services, {
      data: { address, language },
      rawRequest: { headers: { 'x-forwarded-for': forwardedFor } },
    });
  const verify = (address, code) => verifySignInCode(services, { data: { address, code } });
  const codeFor = (address, options) => request(address, options).then(() => latestCode(address));
  const signIn = async (address, options) =>
    (await verify(address, await codeFor(address, options))).account;

  return { services, request, verify, codeFor, signIn, advance: (ms) => (now += ms) };
}

/** Counts how calls ended: `{ accepted: 1, codeWrong: 4 }`. */
export async function tally(calls) {
  const counts = {};
  for (const { reason: error } of await Promise.allSettled(calls)) {
    const outcome = error ? (error.details?.reason ?? error.message) : 'accepted';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
