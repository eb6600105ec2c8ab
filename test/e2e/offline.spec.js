import { memberChanges } from '../../domain/changes/teamChanges.js';
import { PATH } from '../../domain/feeds.js';
import { farmRecords } from '../support/assistant.js';
import { crewOnFarm } from '../support/crew.js';
import { appUrl } from '../support/stack.js';
import { createFarm } from './support/farms.js';
import { admin, expect, setAirplaneMode, signIn, test } from './support/fixtures.js';
import { openPalm } from './support/palms.js';
import { atFarmHome, deskWithFarm, signedInUser, userOf } from './support/user.js';

async function rename(user, name) {
  await user.text('farms.details').tap();
  await user.field('farms.name').fill(name);
  await user.tap('common.save');
  await expect(user.page.getByRole('heading', { name })).toBeVisible();
}

async function signOut(user) {
  await user.tap('account.title');
  await user.tap('account.signOut');
  await user.sees('account.signOutTitle');
  await user.tap('account.signOut');
}

test('a farm saved offline survives a restart, uploads and reaches a second phone', async ({
  openPhone,
}) => {
  const first = await signedInUser(openPhone);
  await first.untilSynced();
  await setAirplaneMode(first.page, true);
  await createFarm(first.page, { name: 'Far Field', widthM: 80, heightM: 48, spacing: 8 });
  await first.page.reload();
  await first.sees('common.palmCount', { count: 60 });
  await first.badge('sync.pendingCount', { count: 2 }).tap();
  await first.sees('sync.unreachable');
  await first.sees('sync.changes.palms.create');
  await first.tap('common.close');

  await setAirplaneMode(first.page, false);
  await first.untilSynced();
  const second = await signedInUser(openPhone, { address: first.address });
  await second.sees('common.palmCount', { count: 60 });
  const cardOf = ({ page }) => page.getByRole('button', { name: 'Far Field' }).innerHTML();
  expect(await cardOf(second)).toBe(await cardOf(first));
});

test('farms open at once, with their pending work, while the server never answers', async ({
  openPhone,
}) => {
  const user = await atFarmHome(openPhone, (await deskWithFarm()).desk);
  await user.page.route(
    (url) => url.origin !== appUrl,
    () => {},
  );
  await rename(user, 'First');
  await rename(user, 'Second');
  await user.page.reload();

  await expect(user.shows('Second')).toBeVisible();
  await expect(user.badge('sync.pendingCount', { count: 2 })).toBeVisible();
});

test('signing out keeps unsent work, and the next user sees none of it', async ({ openPhone }) => {
  const { desk, farmId } = await deskWithFarm();
  const user = await atFarmHome(openPhone, desk);
  await setAirplaneMode(user.page, true);
  await rename(user, 'Unsent');
  await user.back();
  await signOut(user);
  await user.sees('signIn.welcome');
  await setAirplaneMode(user.page, false);

  await signIn(user.page);
  await user.untilSynced();
  await user.sees('farms.emptyTitle');
  await signOut(user);
  await signIn(user.page, user.address);
  await user.untilSynced();
  await desk.sync();
  expect(desk.farm(farmId).name).toBe('Unsent');

  await signOut(user);
  await user.sees('signIn.welcome');
  expect(await user.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Unsent');
});

test('a refused change says why, and can be retried or discarded', async ({ openPhone }) => {
  const { desk } = await deskWithFarm();
  const user = await atFarmHome(openPhone, desk);
  const expireAt = (time) =>
    admin.db.doc(PATH.user(desk.account.uid)).update({ 'subscription.expiresAt': time });
  await setAirplaneMode(user.page, true);
  await rename(user, 'Discarded');
  await rename(user, 'Retried');
  await expireAt(0);
  await setAirplaneMode(user.page, false);

  await user.badge('sync.refusedCount', { count: 2 }).tap();
  await user.sees('problems.subscriptionLapsed');
  await user.page.getByRole('button', { name: 'Discard' }).first().tap();
  await user.sees('sync.discardTitle');
  await user.tap('common.discard');
  await user.tap('common.retry');
  await user.sees('problems.subscriptionLapsed');
  await expireAt(Date.now() + 1e9);
  await user.tap('sync.now');
  await user.sees('sync.allSent');
  await user.tap('common.close');
  await expect(user.shows('Retried')).toBeVisible();
});

test('a supervisor taken off a farm while offline is told, and their work is refused', async ({
  openPhone,
}) => {
  const { owner, supervisor, farmId } = await crewOnFarm();
  const user = await atFarmHome(openPhone, supervisor);
  await openPalm(user, 2);
  await setAirplaneMode(user.page, true);
  await user.tap('work.log');
  await user.picker('work.type').selectOption('pruning');
  await user.tap('common.save');
  await expect(user.button('work.log')).toBeVisible();

  const { memberId } = supervisor;
  await owner.write(memberChanges.update(memberId, memberId, { farmIds: [] }));
  await owner.sync();
  await setAirplaneMode(user.page, false);
  await expect(user.text('farms.gone')).toBeVisible({ timeout: 30_000 });
  await expect(user.heading('farms.title')).toBeVisible();
  await user.badge('sync.refusedCount', { count: 1 }).tap();
  await user.sees('problems.noAccess');
  await owner.sync();
  expect(farmRecords(owner, farmId).workEntries).toEqual([]);
});

test('a second tab waits until the first is closed', async ({ openPhone }) => {
  const first = await signedInUser(openPhone);
  const second = userOf(await first.page.context().newPage());
  await second.page.goto(appUrl);
  await second.sees('start.otherTabTitle');
  await first.page.close();
  await second.sees('farms.emptyTitle');
});
