import { crewOnFarm, giveTask } from '../support/crew.js';
import { lapse } from '../support/lapse.js';
import { ports } from '../support/stack.js';
import { logOn } from '../support/work.js';
import { expect, signIn, test } from './support/fixtures.js';
import { openPalm } from './support/palms.js';
import { givePhoto } from './support/photos.js';
import { atFarmHome, signedInUser } from './support/user.js';

test('after a lapse records stay readable, writes stop before any form, and a purchase reopens them', async ({
  openPhone,
}) => {
  const crew = await crewOnFarm();
  await logOn(crew.owner, crew.farmId, '1-5');
  await giveTask(crew.owner, crew.farmId, crew.worker.memberId);
  await crew.owner.sync();
  await lapse(crew.owner, crew.worker);

  const worker = await signedInUser(openPhone, { address: crew.worker.account.address });
  await worker.tap('tasks.finish');
  await expect(worker.page.getByRole('status')).toContainText(worker.t('problems.askOwnerToRenew'));

  const owner = await atFarmHome(openPhone, crew.owner);
  await openPalm(owner, 2);
  await owner.text('work.types.pruning').tap();
  await owner.tap('work.delete.thisPalm', { number: 2 });
  await owner.sees('problems.renewFirst');
  await owner.tap('common.close');
  await owner.tap('work.log');
  await owner.sees('subscription.endedTitle');
  await owner.tap('subscription.seePlans');
  await owner.tap('subscription.buy', { tier: 'Standard' });
  await owner.sees('subscription.active');
  await owner.back();
  await expect(owner.picker('work.type')).toBeVisible();

  await worker.syncNow();
  await worker.tap('tasks.finish');
  await worker.sees('tasks.finished');
});

test('a purchase that the server missed is restored, and editing storage buys nothing more', async ({
  openPhone,
}) => {
  const user = await signedInUser(openPhone);
  const { page } = user;
  await user.tap('account.title');
  await expect(page.getByText('30 days left')).toBeVisible();
  await user.text('subscription.tiers.trial').tap();
  await user.tap('subscription.restore');
  await user.sees('problems.nothingToRestore');

  await page.route('**/redeemPurchase', (route) => route.abort(), { times: 1 });
  await user.tap('subscription.buy', { tier: 'Standard' });
  await user.sees('problems.purchaseUnconfirmed');
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      localStorage[key] = localStorage[key].replace(/"(standard|trial)"/, '"premium"');
  });
  await page.reload();
  await user.tap('account.title');
  await user.text('subscription.tiers.trial').tap();
  await user.tap('subscription.restore');
  await expect(user.button('subscription.current')).toBeDisabled();
  await user.back();
  await user.sees('subscription.tiers.standard');
});

test('an owner names themselves, and deleting the account clears both of their phones', async ({
  openPhone,
}) => {
  const { owner: desk, worker, farmId } = await crewOnFarm();
  await giveTask(desk, farmId, worker.memberId);
  await desk.sync();
  const other = await atFarmHome(openPhone, desk);
  const user = await atFarmHome(openPhone, desk);
  await user.text('tasks.title').tap();
  await user.shows('Cut the dry fronds').tap();
  const uploading = user.page.waitForResponse(new RegExp(`:${ports.media}/`));
  await givePhoto(user, 'photo.gallery');
  const photoUrl = (await uploading).url();
  await user.page.reload();
  await user.tap('account.title');
  await user.tap('account.editName');
  await user.field('team.name').fill(' Grower ');
  await user.tap('common.save');
  await expect(user.shows('Grower')).toBeVisible();

  await user.tap('account.delete');
  await expect(user.button('account.deleteConfirm')).toBeDisabled();
  await user.text('account.understood').tap();
  await user.tap('account.deleteConfirm');
  for (const { page, text } of [user, other]) {
    await expect(text('signIn.welcome')).toBeVisible({ timeout: 30_000 });
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain(desk.account.uid);
  }
  expect((await fetch(photoUrl)).status).toBe(404);
  await signIn(user.page);
  await user.sees('farms.emptyTitle');
});
