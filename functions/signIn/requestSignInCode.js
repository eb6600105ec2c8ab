import { error as logError } from 'firebase-functions/logger';
import { callerOf } from './caller.js';
import { CODE_MESSAGES, knownLanguage } from './codeMessages.js';
import { randomCode, storeCode } from './codes.js';
import { releaseSend, reserveSend } from './rateLimits.js';
import { refusal, requireAddress } from './refusal.js';

// A new code cancels the last, so the phone gives that one time to arrive.
const RESEND_AFTER_MS = 30_000;

function deliver({ mailer, sms }, { kind, value: to }, { code, language }) {
  const { subject, text, advice } = CODE_MESSAGES[language];
  return kind === 'email'
    ? mailer.send({ to, subject, text: `${text(code)}\n\n${advice}` })
    : sms.send({ to, text: text(code) });
}

export async function requestSignInCode(services, request) {
  const { db, clock, mailer, sms } = services;
  const address = requireAddress(request.data?.address);
  if (address.kind === 'email' && !mailer) throw refusal('mailUnavailable');
  if (address.kind === 'phone' && !sms) throw refusal('smsUnavailable');

  const send = { address: address.value, caller: callerOf(request), now: clock.now() };
  const waitMs = await reserveSend(db, send);
  const issued = { code: randomCode(), language: knownLanguage(request.data.language) };
  try {
    await deliver(services, address, issued);
  } catch (error) {
    // The error's own text may quote the address.
    logError('A sign-in code was not sent', {
      kind: address.kind,
      cause: error.code ?? error.name,
    });
    await releaseSend(db, send);
    throw refusal('sendFailed');
  }
  // Stored only once sent: a failed send is not counted, so it must not buy five more guesses.
  await storeCode(services, address.value, issued);
  return { resendAfterMs: Math.max(waitMs, RESEND_AFTER_MS) };
}
