import { createTransport } from 'nodemailer';

const IMPLICIT_TLS_PORT = 465;
const STEP_TIMEOUT_MS = 8000;

/** A Mailer. `server` takes Nodemailer's SMTP options. */
export function createSmtpMailer({ from, ...server }) {
  const transport = createTransport({
    // The defaults are minutes long, and someone is waiting at the sign-in screen.
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
    ...server,
  });
  return { send: ({ to, subject, text }) => transport.sendMail({ from, to, subject, text }) };
}

/** The Mailer that the settings name, if they name one. It never sends without TLS. */
export function mailerFromSettings({ SMTP_HOST, SMTP_PORT, SMTP_USER, SMTP_PASSWORD, MAIL_FROM }) {
  if (!SMTP_HOST || !MAIL_FROM) return undefined;
  const port = Number(SMTP_PORT || 587);
  return createSmtpMailer({
    from: MAIL_FROM,
    host: SMTP_HOST,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: true,
    auth: SMTP_USER ? { user: SMTP_USER, pass: SMTP_PASSWORD } : undefined,
  });
}
