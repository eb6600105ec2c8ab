import { crewOnFarm, giveTask, taskOn } from '../support/crew.js';
import { expect, setAirplaneMode, test } from './support/fixtures.js';
import { doubleTap } from './support/palms.js';
import { givePhoto } from './support/photos.js';
import { atFarmHome, signedInUser } from './support/user.js';

test('check 11: a worker\'s offline "done", in Urdu and with a photo, reaches the owner', async ({
  openPhone,
}) => {
  const crew = await crewOnFarm();
  const owner = await atFarmHome(openPhone, crew.owner);
  await owner.text('tasks.title').tap();
  await owner.tap('tasks.add');
  await owner.field('tasks.description').fill('Cut the dry fronds');
  await owner.field('tasks.due').fill('2099-01-01');
  await owner.picker('tasks.assignee').selectOption({ label: 'The worker' });
  await owner.field('selector.numbers').fill('2-4');
  await owner.tap('common.save');
  await owner.untilSynced();

  const worker = await signedInUser(openPhone, {
    address: crew.worker.account.address,
    language: 'ur',
  });
  await expect(worker.page.getByRole('log')).toContainText(worker.t('alerts.kinds.assigned'));
  await expect(worker.page.getByText(/2–\W4/)).toBeVisible();
  await setAirplaneMode(worker.page, true);
  await givePhoto(worker, 'photo.camera');
  await expect(worker.button('photo.enlarge')).toBeVisible();
  await doubleTap(worker.button('tasks.finish'));
  await worker.sees('tasks.finished');
  await worker.page.reload();
  await expect(worker.badge('sync.pendingCount', { count: 2 })).toBeVisible();
  await setAirplaneMode(worker.page, false);
  await worker.untilSynced();

  await owner.syncNow();
  await expect(owner.page.getByRole('log')).toContainText('A task was finished');
  await owner.page.getByRole('radio', { name: /Done.*1/ }).tap();
  await owner.page.getByRole('button', { name: 'Cut the dry fronds' }).tap();
  await expect(owner.button('photo.enlarge').locator('img')).toHaveJSProperty('naturalWidth', 360);
});

test('an overdue task is reassigned, finished, reopened and deleted', async ({ openPhone }) => {
  const { owner: desk, supervisor, worker, farmId } = await crewOnFarm();
  const id = await giveTask(desk, farmId, worker.memberId, { due: '2026-01-05' });
  await desk.sync();
  const owner = await atFarmHome(openPhone, desk);
  const openEditor = async () => {
    await owner.page.getByRole('button', { name: 'Cut the dry fronds' }).tap();
    await owner.tap('tasks.edit');
  };
  await owner.text('tasks.openAndOverdue', { open: 0, overdue: 1 }).tap();
  await openEditor();
  await owner.picker('tasks.assignee').selectOption({ label: 'The supervisor' });
  await owner.tap('common.save');
  await owner.page.getByRole('checkbox').tap();
  await owner.sees('tasks.none.overdue');
  await owner.tap('common.undo');
  await owner.sees('common.undone');
  await owner.untilSynced();
  await desk.sync();
  expect(taskOn(desk, farmId, id)).toMatchObject({ assigneeId: supervisor.memberId, doneAt: null });

  await openEditor();
  await owner.tap('common.delete');
  await owner.sees('tasks.none.overdue');
});
