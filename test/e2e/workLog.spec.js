import { workChanges } from '../../domain/changes/workChanges.js';
import { deleteFrom, logOn, workLogOf } from '../support/work.js';
import { saveForm } from './support/books.js';
import { expect, setAirplaneMode, test } from './support/fixtures.js';
import { doubleTap, openPalm } from './support/palms.js';
import { atFarmHome, deskWithFarm } from './support/user.js';

const NEXT_PULL = { timeout: 30_000 };

async function openEntry(user, number) {
  await openPalm(user, number);
  await user.text('work.types.pruning').tap();
}

async function atEntryOnFivePalms(openPhone, number) {
  const { desk, farmId } = await deskWithFarm();
  const id = await logOn(desk, farmId, '1-5');
  await desk.sync();
  const user = await atFarmHome(openPhone, desk);
  await openEntry(user, number);
  return { desk, farmId, id, user };
}

test('check 5: "this palm only" leaves the entry on the other four', async ({ openPhone }) => {
  const user = await atFarmHome(openPhone, (await deskWithFarm()).desk);
  await openPalm(user, 2);
  await user.tap('work.log');
  await user.picker('work.type').selectOption('pruning');
  await user.field('selector.numbers').fill('1-5');
  await doubleTap(user.button('common.save'));
  await expect(user.page.getByRole('status')).toContainText(/Logged.+Pruning.+Palms.+1–\W5/);

  await user.text('work.types.pruning').tap();
  await user.sees('work.scope.othersKeep', { count: 4 });
  await user.text('work.scope.thisPalm').tap();
  await doubleTap(user.button('work.delete.thisPalm', { number: 2 }));
  await user.sees('work.noneOnPalm');

  await user.tap('palms.previous');
  for (const number of [1, 2, 3, 4, 5, 6]) {
    await expect(user.heading('palms.numbered', { number })).toBeVisible();
    const rows = user.page.getByRole('button', { name: /Pruning.*4 palms.*You/ });
    await expect(rows).toHaveCount([2, 6].includes(number) ? 0 : 1);
    await user.tap('palms.next');
  }
});

test('check 5: two phones each remove a palm offline, and both removals hold', async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  await logOn(desk, farmId, '1-5');
  await desk.sync();
  const users = [await atFarmHome(openPhone, desk), await atFarmHome(openPhone, desk)];

  for (const [user, number] of [
    [users[0], 2],
    [users[1], 3],
  ]) {
    await setAirplaneMode(user.page, true);
    await openEntry(user, number);
    await user.tap('work.delete.thisPalm', { number });
    await user.sees('work.noneOnPalm');
    await user.page.reload();
    await expect(user.badge('sync.pendingCount', { count: 1 })).toBeVisible();
  }
  for (const user of users) {
    await setAirplaneMode(user.page, false);
    await user.untilSynced();
  }
  for (const user of users) {
    await user.syncNow();
    await user.shows('North Grove').tap();
    await openEntry(user, 1);
    await expect(user.page.getByText(/1, 4–\W5/)).toBeVisible();
  }
});

test('Undo brings back a deletion from all palms, which otherwise uploads after 10 s', async ({
  openPhone,
}) => {
  const { desk, farmId, user } = await atEntryOnFivePalms(openPhone, 1);
  await user.text('work.scope.allPalms', { count: 5 }).tap();
  await user.tap('work.delete.allPalms', { count: 5 });
  await user.back();
  await user.tap('common.undo');

  await user.tap('common.clear');
  await user.text('home.entries', { count: 1 }).tap();
  await user.page.getByRole('button', { name: 'Pruning' }).tap();
  await user.tap('work.delete.allPalms', { count: 5 });
  await user.sees('work.emptyTitle');
  await user.untilSynced();
  await expect(user.button('common.undo')).toBeHidden();
  await desk.sync();
  expect(workLogOf(desk, farmId)).toEqual({});
});

test('an open sheet follows sync, and closes with the reason when its entry goes', async ({
  openPhone,
}) => {
  const { desk, farmId, id, user } = await atEntryOnFivePalms(openPhone, 2);
  await user.sees('work.scope.allPalms', { count: 5 });

  await deleteFrom(desk, farmId, id, '1, 3-5');
  await desk.sync();
  await expect(user.button('work.delete.onlyPalm')).toBeVisible(NEXT_PULL);
  await desk.write(workChanges.delete(farmId, id));
  await desk.sync();
  await expect(user.text('work.goneElsewhere')).toBeVisible(NEXT_PULL);
  await expect(user.page.getByRole('dialog')).toBeHidden();
});

test('an open sheet says so when its entry leaves only this palm', async ({ openPhone }) => {
  const { desk, farmId, id, user } = await atEntryOnFivePalms(openPhone, 2);
  await deleteFrom(desk, farmId, id, 2);
  await desk.sync();
  await expect(user.text('work.goneFromPalm')).toBeVisible(NEXT_PULL);
});

test('a correction names the palms that lose the entry, and a slip can be put right', async ({
  openPhone,
}) => {
  const { desk, farmId, id, user } = await atEntryOnFivePalms(openPhone, 2);
  async function correctTo(numbers, warning) {
    await user.tap('work.correct');
    await user.field('selector.numbers').fill(numbers);
    await expect(user.page.getByText(warning)).toBeInViewport();
    await expect(user.field('selector.numbers')).toBeInViewport({ ratio: 0.9 });
    await user.tap('common.save');
    await user.heading('palms.numbered', { number: 2 }).waitFor();
  }
  await correctTo('1-2', /3–\W5.+will lose/);
  await user.text('work.types.pruning').tap();
  await correctTo('1-4', /3–\W4.+a separate one/);
  await user.sees('work.corrected');
  await expect(
    user.page.getByRole('button', { name: user.t('common.earlierChanges') }),
  ).toHaveCount(0, { timeout: 3000 });
  await user.untilSynced();
  await desk.sync();
  const { [id]: corrected, ...added } = workLogOf(desk, farmId);
  expect([corrected, ...Object.values(added)].map(({ numbers }) => numbers)).toEqual([
    [1, 2],
    [3, 4],
  ]);

  await user.text('work.types.pruning').tap();
  await user.tap('work.correct');
  await saveForm(user, { 'selector.numbers': '1-4' });
  await user.sees('problems.hasOwnRecord');
});

test('an offline correction of an entry that was deleted elsewhere is explained', async ({
  openPhone,
}) => {
  const { desk, farmId, id, user } = await atEntryOnFivePalms(openPhone, 2);
  await setAirplaneMode(user.page, true);
  await user.tap('work.correct');
  await user.field('common.note').fill('Dry fronds only');
  await user.tap('common.save');
  await desk.write(workChanges.delete(farmId, id));
  await desk.sync();

  await setAirplaneMode(user.page, false);
  const change = user.t('sync.changes.workEntries.update');
  await expect(user.text('sync.overruled', { change })).toBeVisible(NEXT_PULL);
  await user.sees('work.noneOnPalm');
});

test("the farm's log is filtered by type and period, and an entry is corrected", async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  const lastYear = new Date().getFullYear() - 1;
  const id = await logOn(desk, farmId, '1-5', { date: `${lastYear}-12-31` });
  await logOn(desk, farmId, '1-9', { type: 'Whitewashing', date: `${lastYear + 1}-01-01` });
  await desk.sync();
  const user = await atFarmHome(openPhone, desk);
  const rows = user.page.getByRole('button', { name: /palms.*You/ });
  await user.text('work.title').tap();
  await expect(rows).toHaveText([/Whitewashing/, /Pruning/]);
  await user.radio('common.periods.thisYear').tap();
  await expect(rows).toHaveText([/Whitewashing/]);
  await user.radio('work.types.pruning').tap();
  await user.sees('work.noneInFilter');

  await user.radio('common.periods.lastYear').tap();
  await rows.tap();
  await user.tap('work.correct');
  await user.field('common.date').fill(`${lastYear}-03-01`);
  await user.field('common.note').fill('Dry fronds only');
  await user.field('selector.numbers').fill('1-4');
  await user.tap('common.save');
  await expect(rows).toHaveText([/1 Mar.*4 palms.*Pending/]);
  await user.untilSynced();
  await desk.sync();
  expect(workLogOf(desk, farmId)[id]).toEqual({ note: 'Dry fronds only', numbers: [1, 2, 3, 4] });
});
