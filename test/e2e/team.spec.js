import { newMember } from '../../dev/sample/records.js';
import { addDaysTo, dateOf, dayOf } from '../../domain/days.js';
import { newId } from '../support/headlessPhone.js';
import { expect, newPhoneNumber, setAirplaneMode, test } from './support/fixtures.js';
import { givePhoto } from './support/photos.js';
import { atFarmHome, deskWithFarm, signedInUser } from './support/user.js';

const inDays = (days) => addDaysTo(dayOf(Date.now()), days);

async function atTeam(openPhone) {
  const { desk, farmId } = await deskWithFarm();
  await desk.write(newMember(newId(), { name: 'Climber', farmIds: [farmId] }));
  await desk.sync();
  const owner = await atFarmHome(openPhone, desk);
  await owner.text('team.title').tap();
  return owner;
}

test('check 8: a document 30 days from expiry alerts now, and again a week before', async ({
  openPhone,
}) => {
  const owner = await atTeam(openPhone);
  const notifications = owner.page.getByRole('log');
  await owner.shows('Climber').tap();
  await owner.tap('documents.add');
  await owner.field('documents.expiresOn').fill(inDays(30));
  await givePhoto(owner, 'photo.gallery');
  await expect(owner.button('photo.enlarge')).toBeVisible();
  await owner.tap('common.save');
  await expect(notifications).toContainText(/Residence permit.*Climber/);

  await setAirplaneMode(owner.page, true);
  await owner.page.reload();
  await owner.tap('alerts.unseen', { count: 1 });
  await owner.text('alerts.kinds.expiring').tap();
  await owner.text('common.daysLeft', { count: 30 }).tap();
  await expect(owner.button('photo.enlarge')).toBeVisible();
  await expect(notifications).toBeEmpty();

  await owner.page.clock.setFixedTime(dateOf(inDays(23)).setHours(7, 1));
  await expect(notifications).toContainText('A document needs renewing');
});

test('a supervisor invited by a local number in Arabic digits accepts, and lands on the farm', async ({
  openPhone,
}) => {
  const owner = await atTeam(openPhone);
  const address = newPhoneNumber();
  await owner.tap('team.add');
  await owner.field('team.name').fill('Foreman');
  await owner.radio('account.roles.supervisor').tap();
  await owner.field('team.address').fill(address.replace('+96650', '٠٥٠ '));
  await owner.tap('common.save');
  await owner.tap('invite.send');
  await owner.sees('invite.sent');

  const foreman = await signedInUser(openPhone, { address, language: 'ar' });
  await foreman.tap('invite.accept');
  await foreman.shows('North Grove').tap();
  await expect(foreman.text('farms.details')).toBeHidden();
  await foreman.text('team.title').tap();
  await expect(foreman.shows('Climber')).toBeVisible();

  await owner.tap('team.edit');
  await owner.page.getByRole('checkbox', { name: 'North Grove' }).tap();
  await owner.tap('common.save');
  await expect(foreman.text('farms.gone')).toBeVisible({ timeout: 30_000 });
  await foreman.sees('farms.unassignedMessage');
});

test('salaries are posted, and an advance is carried, corrected and deleted', async ({
  openPhone,
}) => {
  const owner = await atTeam(openPhone);
  const line = (key) => owner.text(`pay.lines.${key}`).locator('..');
  await owner.radio('team.pages.pay').tap();
  await owner.tap('pay.post', { count: 1 });
  await owner.shows('Climber').tap();
  await owner.tap('pay.add');
  await owner.field('common.amount').fill('٢٠٠٠');
  await owner.tap('common.save');
  await expect(line('toPay')).toContainText('SAR 0');
  await expect(line('carried')).toContainText('SAR 500');

  await owner.text('pay.lines.advance').tap();
  await owner.radio('pay.kinds.salary').tap();
  await owner.tap('common.save');
  await owner.sees('problems.salaryPosted');
  await owner.radio('pay.kinds.bonus').tap();
  await owner.tap('common.save');
  await expect(line('toPay')).toContainText('SAR 3,500');
  await owner.text('pay.lines.bonus').tap();
  await owner.tap('common.delete');
  await expect(line('toPay')).toContainText('SAR 1,500');
});

test('overlapping leave is refused, and the task form shows who is away', async ({ openPhone }) => {
  const owner = await atTeam(openPhone);
  await owner.shows('Climber').tap();
  for (const days of [9, 3]) {
    await owner.tap('leave.add');
    await owner.field('leave.to').fill(inDays(days));
    await owner.sees('common.days', { count: days + 1 });
    await owner.tap('common.save');
  }
  await owner.sees('problems.leaveOverlaps');

  await owner.page.reload();
  await owner.shows('North Grove').tap();
  await owner.text('tasks.title').tap();
  await owner.tap('tasks.add');
  await owner.picker('tasks.assignee').selectOption({ label: 'Climber · Away' });
  await expect(owner.page.getByText('On leave that day')).toBeVisible();
});
