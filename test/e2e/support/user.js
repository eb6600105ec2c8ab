import { expect } from '@playwright/test';
import { emulatorPhone } from '../../support/emulatorPhone.js';
import { words } from '../../support/words.js';
import { signIn } from './phone.js';

const RECONNECT_LIMIT_MS = 30_000;

/** Finds things on a page by the keys of their texts, so that one test serves every language. */
export function userOf(page, language = 'en') {
  const t = words(language);
  const named = (role) => (key, values) =>
    page.getByRole(role, { name: t(key, values), exact: true }).last();
  const button = named('button');
  const shows = (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last();
  const text = (key, values) => shows(t(key, values));
  const badge = (key, values) => button('sync.badge', { status: t(key, values) });

  const user = {
    page,
    t,
    button,
    shows,
    text,
    badge,
    heading: named('heading'),
    field: named('textbox'),
    picker: named('combobox'),
    radio: named('radio'),
    tap: (key, values) => button(key, values).tap(),
    sees: (key, values) => expect(text(key, values)).toBeVisible(),
    back: () => user.tap('common.back'),
    untilSynced: () => expect(badge('sync.synced')).toBeVisible({ timeout: RECONNECT_LIMIT_MS }),
    async syncNow() {
      await page.getByRole('button', { name: t('sync.badge', { status: '' }) }).tap();
      await user.tap('sync.now');
      await expect(button('sync.now')).toBeEnabled();
      await user.tap('common.close');
    },
  };
  return user;
}

export async function signedInUser(openPhone, { address, language, ...options } = {}) {
  const page = await openPhone({ language, ...options });
  return Object.assign(userOf(page, language), { address: await signIn(page, address) });
}

/** Signs in as the user of a headless phone, and opens the farm that it made. */
export async function atFarmHome(openPhone, desk, options) {
  const user = await signedInUser(openPhone, { address: desk.account.address, ...options });
  await user.shows('North Grove').tap();
  return user;
}

/** An owner's headless phone, the `desk`, with a farm that is already uploaded. */
export async function deskWithFarm(palms = 20, fields) {
  const desk = await emulatorPhone();
  const farmId = await desk.addFarm(palms, fields);
  await desk.sync();
  return { desk, farmId };
}
