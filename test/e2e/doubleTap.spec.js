import { addSale } from '../../domain/changes/booksChanges.js';
import { dayOf } from '../../domain/days.js';
import { newId } from '../support/headlessPhone.js';
import { logOn } from '../support/work.js';
import { expect, test } from './support/fixtures.js';
import { doubleTap, openPalm } from './support/palms.js';
import { atFarmHome, deskWithFarm } from './support/user.js';

async function onBusyFarm(openPhone) {
  const { desk, farmId } = await deskWithFarm();
  for (let kg = 1; kg <= 12; kg += 1) {
    await logOn(desk, farmId, '1-5');
    await desk.write(addSale(farmId, { id: newId(), kg, unitPrice: 5, date: dayOf(Date.now()) }));
  }
  await desk.sync();
  return atFarmHome(openPhone, desk);
}

for (const gapMs of [0, 400]) {
  test(`two taps on Delete ${gapMs} ms apart delete one entry, and two on Undo open nothing`, async ({
    openPhone,
  }) => {
    const user = await onBusyFarm(openPhone);
    await user.text('work.title').tap();
    await user.page.getByRole('button', { name: 'Pruning' }).first().tap();
    await doubleTap(user.button('work.delete.allPalms', { count: 5 }), gapMs);
    await expect(user.page.getByRole('dialog')).toBeHidden();
    await expect(user.badge('sync.pendingCount', { count: 1 })).toBeVisible();

    await doubleTap(user.button('common.undo'));
    await user.sees('common.undone');
    await expect(user.page.getByRole('dialog')).toBeHidden();
  });
}

test('a double tap moves one screen, forward or back', async ({ openPhone }) => {
  const user = await onBusyFarm(openPhone);
  await doubleTap(user.text('palms.title'));
  await doubleTap(user.text('palms.numbered', { number: 3 }));
  await expect(user.heading('palms.numbered', { number: 3 })).toBeVisible();
  await expect(user.page.getByRole('dialog')).toBeHidden();
  await doubleTap(user.button('common.back'));
  await user.sees('palms.anyVariety');
});

test("a double tap on a sale does not reach its editor's Delete", async ({ openPhone }) => {
  const user = await onBusyFarm(openPhone);
  await user.text('production.title').tap();
  await user.radio('production.pages.sales').tap();
  await user.page.getByRole('button', { name: 'kg' }).first().tap();
  const { x, y, width, height } = await user.button('common.delete').boundingBox();
  await user.back();
  for (let taps = 0; taps < 2; taps += 1)
    await user.page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(user.heading('finance.editSale')).toBeVisible();
});

test('a quick tap on another button is no double tap: Next works straight after Save', async ({
  openPhone,
}) => {
  const user = await onBusyFarm(openPhone);
  await openPalm(user, 10);
  const { x, y, width, height } = await user.button('palms.next').boundingBox();
  await user.tap('work.log');
  await user.picker('work.type').selectOption('pollination');
  await user.tap('common.save');
  await user.page.getByLabel(user.t('common.save'), { exact: true }).waitFor({ state: 'detached' });
  await user.page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(user.heading('palms.numbered', { number: 11 })).toBeVisible();
});
