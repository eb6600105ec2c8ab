import { createFarm } from '../../domain/changes/farmChanges.js';
import { writeCoordinates } from '../../domain/coordinates.js';
import { centroidOf } from '../../domain/geometry/measure.js';
import { emulatorPhone } from '../support/emulatorPhone.js';
import { newId } from '../support/headlessPhone.js';
import { plot } from '../support/plots.js';
import { expect, test } from './support/fixtures.js';
import { MAPPING_PHONE, standInForOtherApps } from './support/otherApps.js';
import { signedInUser } from './support/user.js';

const NAME = 'نخيل & Sons #2';
const TRACED = { boundary: plot(20).boundary };

async function atRequest(openPhone, kind, { farm = TRACED, apps, phone }) {
  const desk = await emulatorPhone();
  await desk.write(createFarm(newId(), { name: NAME, ...farm }));
  await desk.sync();
  const user = await signedInUser(openPhone, { address: desk.account.address, ...phone });
  const handedOver = await standInForOtherApps(user.page, apps);
  await user.shows(NAME).tap();
  await user.text('tools.title').tap();
  await user.text(`tools.${kind}.title`).tap();
  return { ...user, handedOver, message: () => user.page.getByText(/^Hello/).textContent() };
}

test('the messaging app opens at the service’s number, with the message that was shown', async ({
  openPhone,
}) => {
  const user = await atRequest(openPhone, 'correction', { apps: { mappingPhone: MAPPING_PHONE } });
  await user.field('common.note').fill('Palms 3 & 4');
  await user.back();
  await user.tap('common.keepEditing');
  await user.tap('tools.chat');

  const [{ link }] = await user.handedOver();
  const sent = Object.fromEntries(new URL(link).searchParams);
  expect(sent).toEqual({ phone: '12025550100', text: await user.message() });
  for (const part of [NAME, writeCoordinates(centroidOf(TRACED.boundary)), 'Palms 3 & 4']) {
    expect(sent.text).toContain(part);
  }
  await user.back();
  await user.sees('tools.mappingService');
});

test('with no messaging app or share sheet, the message can still be copied', async ({
  openPhone,
}) => {
  const user = await atRequest(openPhone, 'mapping', {
    apps: { mappingPhone: MAPPING_PHONE, missing: true },
    phone: { permissions: ['clipboard-read', 'clipboard-write'] },
  });
  await user.tap('tools.chat');
  await expect(user.page.getByRole('alert')).toContainText(user.t('problems.noApp'));
  await user.tap('tools.share');
  await expect(user.page.getByRole('alert')).toContainText(user.t('problems.cannotShare'));
  await user.tap('tools.copy');
  await user.sees('tools.copied');
  expect(await user.page.evaluate(() => navigator.clipboard.readText())).toBe(await user.message());
});

test('with no number, an untraced farm’s request is shared once it has a location', async ({
  openPhone,
}) => {
  const user = await atRequest(openPhone, 'mapping', {
    farm: {},
    phone: { permissions: ['geolocation'], geolocation: { latitude: 31.43, longitude: -4.23 } },
  });
  await user.sees('tools.noNumber');
  await expect(user.button('tools.chat')).toBeHidden();
  await user.field('map.place.coordinates').fill('by the well');
  await user.sees('map.place.unreadable');
  await expect(user.button('tools.share')).toBeDisabled();

  await user.tap('tools.here');
  await user.tap('tools.share');
  expect(await user.handedOver()).toEqual([
    { shared: expect.stringContaining('31.43000, -4.23000') },
  ]);
});
