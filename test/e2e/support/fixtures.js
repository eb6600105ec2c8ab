import { test as base, expect } from '@playwright/test';
import { newPhoneProfile } from '../../support/chromium.js';
import { openApp } from './phone.js';

export { expect };
export { admin } from '../../support/admin.js';

export { latestCode, newAddress, newPhoneNumber } from '../../support/inbox.js';
export { words } from '../../support/words.js';
export { fillStorage, setAirplaneMode, signIn } from './phone.js';

// The browser itself logs each request that fails, as they must when a test cuts the network.
const isOurError = (message) =>
  message.type() === 'error' && !message.text().startsWith('Failed to load resource');

export const test = base.extend({
  /** `openPhone({ language })` opens the app in a new, isolated profile and gives its page. */
  async openPhone({ browser }, provide) {
    const profiles = [];
    const uncaught = [];

    await provide(async (options) => {
      const profile = await newPhoneProfile(browser, options);
      profiles.push(profile);
      profile.on('weberror', (event) => uncaught.push(event.error()));
      profile.on('console', (message) => isOurError(message) && uncaught.push(message.text()));
      return openApp(profile);
    });

    for (const profile of profiles) {
      await profile.unrouteAll({ behavior: 'ignoreErrors' });
      await profile.close();
    }
    expect(uncaught, 'errors that the app threw or logged').toEqual([]);
  },
});
