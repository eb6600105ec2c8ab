import { Refusal } from '../../domain/refusal.js';

/** Sends a message by mail or by text, whichever the address takes. */
export async function notify({ mailer, sms }, to, { subject, text }) {
  const isMail = to.includes('@');
  const sender = isMail ? mailer : sms;
  if (!sender) throw new Refusal(isMail ? 'mailUnavailable' : 'smsUnavailable');
  try {
    await sender.send({ to, subject, text });
  } catch {
    throw new Refusal('sendFailed');
  }
}
