import { createSmtpMailer } from '../../functions/services/smtpMailer.js';
import { LOOPBACK } from '../stack/addresses.js';

/** A text reaches the inbox as mail to its number plus this ending. */
export const SMS_GATEWAY = '@sms.invalid';

/** The real Mailer aimed at the inbox, and a stand-in Sms that delivers there too. */
export function createInboxSenders(smtpPort) {
  const mailer = createSmtpMailer({
    from: 'Sinwan <no-reply@sinwan.test>',
    host: LOOPBACK,
    port: smtpPort,
  });
  const sms = { send: ({ to, text }) => mailer.send({ to: to + SMS_GATEWAY, text }) };
  return { mailer, sms };
}
