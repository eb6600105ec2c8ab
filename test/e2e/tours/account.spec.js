import { lapse } from '../../support/lapse.js';
import { inspect } from '../support/inspect.js';
import { freshSample } from '../support/sample.js';
import { tour } from '../support/tour.js';
import { signedInUser } from '../support/user.js';

tour('the account and a lapse', async ({ openPhone, language }) => {
  const { owner } = await freshSample();
  const user = await signedInUser(openPhone, { address: owner.account.address, language });
  const { page } = user;
  await user.untilSynced();
  await user.tap('account.title');
  await inspect(page, 'account');
  await user.tap('account.delete');
  await inspect(page, 'account-delete');
  await user.tap('common.cancel');
  await user.text('subscription.tiers.trial').tap();
  await inspect(page, 'subscription');

  await lapse(owner);
  await page.reload();
  await user.sees('problems.renewFirst');
  await inspect(page, 'farms-lapsed');
  await user.tap('farms.create');
  await inspect(page, 'lapsed');
  await user.back();
  await user.shows('North Grove').tap();
  await user.text('team.title').tap();
  await user.radio('team.pages.documents').tap();
  await user.text('common.daysLeft', { count: 21 }).tap();
  await user.sees('problems.renewFirst');
  await inspect(page, 'lapsed-record');
});
