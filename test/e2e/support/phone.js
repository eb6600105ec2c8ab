import { parseAddress } from '../../../domain/address.js';
import { forgetCaller } from '../../support/admin.js';
import { latestCode, newAddress } from '../../support/inbox.js';
import { appUrl } from '../../support/stack.js';
import { words } from '../../support/words.js';

export async function openApp(profile) {
  await forgetCaller();
  const page = await profile.newPage();
  await page.goto(appUrl);
  return page;
}

/** Signs in through the screens, in the language that they are in. Gives the address. */
export async function signIn(page, address = newAddress()) {
  await page.getByRole('textbox').first().waitFor();
  const t = words(await page.locator('html').getAttribute('lang'));

  await page.getByRole('textbox', { name: t('signIn.address') }).fill(address);
  await page.getByRole('button', { name: t('signIn.send') }).tap();
  const codeField = page.getByRole('textbox', { name: t('signIn.code') });
  await codeField.waitFor();
  await codeField.fill(await latestCode(parseAddress(address).value));
  await page.getByRole('button', { name: t('account.title'), exact: true }).waitFor();
  return address;
}

const serveAsInstalled = async (route) => route.fulfill({ response: await route.fetch() });

/** Cuts or restores the network. The app's own files stay at hand, so a reload is a restart. */
export async function setAirplaneMode(page, on) {
  const profile = page.context();
  if (on) await profile.route(`${appUrl}/**`, serveAsInstalled);
  await profile.setOffline(on);
  if (!on) await profile.unroute(`${appUrl}/**`, serveAsInstalled);
}

/** Makes every save fail for lack of room, and gives the function that makes room again. */
export async function fillStorage(page) {
  const makeRoom = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new DOMException('No room.', 'QuotaExceededError');
    };
    return () => void Object.assign(Storage.prototype, { setItem });
  });
  return () => makeRoom.evaluate((run) => run());
}
