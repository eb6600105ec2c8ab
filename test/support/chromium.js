import which from 'which';
import { LOOPBACK } from '../../dev/stack/addresses.js';

const executablePath = which.sync(process.env.CHROMIUM_PATH ?? 'chromium', { nothrow: true });
if (!executablePath) {
  throw new Error('Chromium is missing. Put `chromium` on PATH, or set CHROMIUM_PATH to a Chrome.');
}

export const launchOptions = {
  executablePath,
  args: [
    // Routes catch what pages ask for. This also stops what Chromium looks up for itself.
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
    '--disable-quic',
    // A page reloaded in airplane mode counts as public, and could never reach loopback again.
    `--ip-address-space-overrides=${LOOPBACK}:0=public`,
  ],
};

const LOCALES = { en: 'en-US', ar: 'ar-SA', ur: 'ur-PK' };
const SMALL_PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true, isMobile: true };

const leavesThisMachine = ({ protocol, hostname }) =>
  protocol.startsWith('http') && hostname !== LOOPBACK;

/** An empty browser profile shaped like a phone. Other `options` are Playwright's, for a context. */
export async function newPhoneProfile(browser, { language = 'en', ...options } = {}) {
  const context = await browser.newContext({
    ...SMALL_PHONE,
    locale: LOCALES[language],
    ...options,
  });
  await context.route(leavesThisMachine, (route) => route.abort());
  return context;
}
