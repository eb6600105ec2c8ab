import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { MAP_COLOR } from '../../src/constants/mapTheme.js';
import { createFarm, nameFarm, uploadedFarm } from './support/farms.js';
import { expect, signIn, words } from './support/fixtures.js';
import { centredBox } from './support/map.js';
import { colourOf, expectAt, FARM, placeOf, test, upTo } from './support/mapFixtures.js';
import { openApp } from './support/phone.js';
import { coloursIn } from './support/touch.js';
import { userOf } from './support/user.js';

const t = words('en');

const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = FARM;

test('check 1: four corners and a spacing of 8 give palms inside, numbered from 1', async ({
  page,
  map,
  farm,
}) => {
  await expect(page.getByText(t('farms.emptyTitle'))).toBeVisible();
  await farm.openBlank();
  await map.tap(...FARM);
  await map.generate(8);

  await colourOf(map, placeOf(1)).toBe(MAP_COLOR.palm);
  await colourOf(map, placeOf(60)).toBe(MAP_COLOR.palm);
  expect(await map.colourAt(placeOf(61))).not.toBe(MAP_COLOR.palm);
  await map.save();
  await expect(page.getByText(t('map.savedPalms', { count: 60 }))).toBeVisible();

  const { palms, ...saved } = await farm.uploaded();
  expect(saved).toMatchObject({ spacingM: 8, currency: 'SAR', region: 'SA' });
  expect(palms.map((palm) => palm.number)).toEqual(upTo(60));
  for (const palm of palms) {
    expect(booleanPointInPolygon([palm.lng, palm.lat], saved.boundary)).toBe(true);
    expectAt(palm, placeOf(palm.number));
  }
});

test('corners are dragged, undone and redone, and a pan or pinch adds none', async ({
  page,
  map,
  farm,
}) => {
  await farm.openBlank();
  await map.tap(...FARM, NORTH_WEST);
  await expect(page.getByText('3.84')).toBeVisible();

  await map.drag(NORTH_EAST, [20, 10]);
  await colourOf(map, [20, 10]).toBe(MAP_COLOR.corner);
  await map.button('map.undo').tap();
  await colourOf(map, NORTH_EAST).toBe(MAP_COLOR.corner);
  await map.button('map.undo').tap();
  await expect(page.getByText('1.92')).toBeVisible();

  await map.drag([-10, 0], [10, 5]);
  await map.pinch(20, 70);
  await map.button('map.redo').tap();
  await expect(page.getByText('3.84')).toBeVisible();
});

test('each refusal has its own message and keeps the drawing', async ({ page, map, farm }) => {
  const alert = page.getByRole('alert');
  await farm.openBlank();
  await map.tap(SOUTH_WEST, [0, -24], SOUTH_EAST);
  await map.generate(8);
  await expect(alert).toContainText(t('map.refusals.no-area'));

  await map.button('map.startOver').tap();
  await map.tap(SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST);
  await map.generate(8);
  await expect(alert).toContainText(t('map.refusals.edges-cross'));
  await colourOf(map, [0, 0]).toBe(MAP_COLOR.crossing);

  await map.button('map.startOver').tap();
  await map.tap(...centredBox(60, 9));
  await map.generate('21');
  await expect(alert).toHaveText('Enter 1 to 20 metres.');
  await map.generate('٢٠');
  await expect(alert).toContainText(t('map.refusals.no-palms'));

  await map.button('map.startOver').tap();
  await map.zoomToFit(200, 200);
  await map.tap(...centredBox(200, 200));
  await map.generate(1);
  await expect(alert).toContainText('20,000 palms. The smallest spacing that fits is 1.5 m.');
  await map.generate('1,5');
  await expect(page.getByRole('button', { name: 'Save 17,689 palms' })).toBeVisible();
});

test('a dragged palm is saved where it was dropped, once, and no other moves', async ({
  page,
  map,
  farm,
}) => {
  await farm.openBlank();
  await map.tap(...FARM);
  await map.generate(8);

  await map.drag(placeOf(5), [-1.5, 17]);
  await expect(map.pin(5)).toBeAttached();
  // A thumb beside the dot picks the palm up by holding, and keeps that distance from it.
  await map.drag([-17, 4], [-14, 1], { holdUntil: () => expect(map.pin(23)).toBeAttached() });
  await map.drag(placeOf(1), [-36, 28]);
  await expect(page.getByRole('alert')).toContainText(t('map.refusals.dropped-outside'));
  await colourOf(map, placeOf(1)).toBe(MAP_COLOR.palm);
  await colourOf(map, [-1.5, 17]).toBe(MAP_COLOR.palm);
  expect(await map.colourAt(placeOf(5))).not.toBe(MAP_COLOR.palm);

  const { x, y } = await map.button('map.savePalms', { count: 60 }).boundingBox();
  await Promise.all([1, 2].map(() => page.touchscreen.tap(x + 40, y + 20)));
  const { palms } = await farm.uploaded();
  const dropped = { 5: [-1.5, 17], 23: [-17, 1] };
  expect(palms).toHaveLength(60);
  for (const palm of palms) expectAt(palm, dropped[palm.number] ?? placeOf(palm.number));
});

test('a changed outline cannot be saved with the old grid', async ({ page, map, farm }) => {
  await farm.openBlank();
  await map.tap(...FARM);
  await map.generate(8);
  await map.step('boundary');
  await map.drag(NORTH_EAST, [-46, 0]);
  await colourOf(map, [-40, -1.7]).toBe(MAP_COLOR.crossing);
  await map.step('palms');
  await expect(page.getByRole('alert')).toContainText(t('map.refusals.edges-cross'));

  await map.drag([-46, 0], [0, 24]);
  await map.drag(SOUTH_EAST, [0, -24]);
  await map.step('palms');
  await map.save();
  expect((await farm.uploaded()).palms).toHaveLength(30);
});

test('a draft survives Back, a reload and a killed app', async ({ page, map, farm }) => {
  await farm.openBlank();
  await map.tap(...FARM);
  await map.generate(8);
  await map.drag(placeOf(5), [-1.5, 17]);
  await map.button('common.back').tap();
  await map.button('home.carryOn').tap();
  await expect(map.button('map.savePalms', { count: 60 })).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: farm.name }).tap();
  await map.button('home.carryOn').tap();
  await expect(map.button('map.savePalms', { count: 60 })).toBeVisible();

  await page.close();
  const user = userOf(await openApp(page.context()));
  await user.shows(farm.name).tap();
  await user.tap('home.carryOn');
  await user.tap('map.savePalms', { count: 60 });
  await user.untilSynced();
  expectAt((await uploadedFarm(farm.name)).palms[4], [-1.5, 17]);
});

test('a saved farm is widened and its palms moved, with every id and number kept', async ({
  page,
  map,
  farm,
}) => {
  await createFarm(page, { name: farm.name });
  const before = await farm.uploaded();

  await map.reopen();
  await expect(map.button('common.save')).toBeDisabled();
  await map.drag(NORTH_EAST, [56, 24]);
  await map.drag(SOUTH_EAST, [56, -24]);
  await map.drag(NORTH_WEST, [-32, 24]);
  await map.drag(SOUTH_WEST, [-32, -24]);
  await map.generate(8);
  await expect(map.button('map.flags.outside.title', { palms: 6 })).toBeVisible();
  await map.zoomBy(1);
  await map.drag(placeOf(25), [-1.5, 1]);
  await map.save();

  const { palms } = await farm.uploaded();
  expect(palms.map((palm) => palm.number)).toEqual(upTo(72));
  expectAt(palms[24], [-1.5, 1]);
  expectAt(palms[60], [44, 20]);
  const { lat, lng } = palms[24];
  expect(palms.slice(0, 60)).toEqual(before.palms.with(24, { ...before.palms[24], lat, lng }));
});

test('20,000 palms show as clusters that open on a tap, down to one palm', async ({
  page,
  map,
  farm,
}) => {
  await createFarm(page, { name: farm.name, widthM: 1600, heightM: 800 });
  await map.button('home.openMap').tap();
  await map.button('map.zoomIn').waitFor();

  const palmPage = page.getByRole('heading', { name: /^Palm \d+$/ });
  await map.tap([0, 0]);
  await expect(palmPage).toHaveCount(0);
  await expect(async () => {
    await map.tap([0, 0]);
    await expect(palmPage).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 40_000 });
});

test('the map opens where the phone is', async ({ page, farm }) => {
  const siwa = { lat: 29.21, lng: 25.55 };
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: siwa.lat, longitude: siwa.lng });
  const map = await nameFarm(page, { name: farm.name, centre: siwa });
  await expect(page.getByText(t('map.hints.firstCorner'))).toBeVisible();
  await map.zoomBy(1);
  await map.tap(...FARM);
  await expect(page.getByText(t('map.units.feddan'))).toBeVisible();
  await map.generate(8);
  await map.save();
  expect(await farm.uploaded()).toMatchObject({ currency: 'EGP', region: 'EG' });
});

test('with location denied, the farm is placed under its name from the list of regions', async ({
  page,
  map,
  farm,
}) => {
  await nameFarm(page, { name: farm.name });
  await expect(page.getByRole('dialog').getByRole('heading').first()).toContainText(farm.name);
  await page.getByRole('textbox', { name: t('map.place.coordinates') }).fill('near the well');
  await map.button('map.place.go').tap();
  await expect(page.getByRole('alert')).toHaveText(t('map.place.unreadable'));

  await page.getByRole('button', { name: t('map.regions.basra') }).tap();
  await map.button('map.zoomIn').waitFor();
  await map.tap(...FARM);
  await map.generate(8);
  await map.save();
  expect(await farm.uploaded()).toMatchObject({ currency: 'IQD', region: 'IQ' });
});

test('Arabic mirrors the controls and not the map', async ({ openPhone }) => {
  const page = await openPhone({ language: 'ar' });
  await signIn(page);
  const map = await nameFarm(page, { name: 'المزرعة الشمالية', language: 'ar' });
  await map.pasteCentre('٢٥٫٣٨٣، ٤٩٫٥٨٦');
  await map.zoomBy(1);
  await map.tap(...FARM);
  await map.generate('٨');
  await map.drag(placeOf(1), [-33, 17]);
  await colourOf(map, placeOf(1)).not.toBe(MAP_COLOR.palm);

  const pin = await map.pin(1).evaluate((element) => element.getBoundingClientRect().toJSON());
  const [x, y] = await map.pointAt([-33, 17]);
  expect(Math.hypot(pin.x - x, pin.y - y)).toBeLessThan(1.5);
  const sideOf = async (key) => (await map.button(key).boundingBox()).x;
  expect(await sideOf('map.zoomIn')).toBeLessThan(await sideOf('map.nudge.west'));
  expect(await sideOf('map.nudge.west')).toBeLessThan(await sideOf('map.nudge.east'));
});

test('with no imagery the map says so, and palms still draw, move and show their numbers', async ({
  page,
  map,
  farm,
}) => {
  await page.evaluate(() => delete OffscreenCanvas.prototype.transferToImageBitmap);
  await farm.openBlank();
  await expect(page.getByText(t('map.noImagery'))).toBeVisible();
  await map.tap(...FARM);
  await map.generate(8);
  await colourOf(map, placeOf(25)).toBe(MAP_COLOR.palm);
  await colourOf(map, [45, 0]).toBe(MAP_COLOR.ground);
  await map.drag(placeOf(5), [-1.5, 17]);
  await colourOf(map, [-1.5, 17]).toBe(MAP_COLOR.palm);

  const aroundPalm = async () => {
    const [x, y] = await map.pointAt(placeOf(25));
    return coloursIn(page, { x: x - 12, y, width: 24, height: 28 });
  };
  expect(await aroundPalm()).not.toContain(MAP_COLOR.number);
  await map.zoomBy(1);
  await expect.poll(aroundPalm).toContain(MAP_COLOR.number);
});

test('a map that fails to open can be opened again', async ({ page, map, farm }) => {
  await createFarm(page, { name: farm.name });
  const restoreGraphics = await page.evaluateHandle(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = () => null;
    return () => Object.assign(HTMLCanvasElement.prototype, { getContext });
  });
  await map.button('home.openMap').tap();
  await expect(page.getByText(t('map.failed.title'))).toBeVisible();

  await restoreGraphics.evaluate((restore) => void restore());
  await map.button('map.failed.retry').tap();
  await expect(map.button('map.zoomIn')).toBeVisible();
});
