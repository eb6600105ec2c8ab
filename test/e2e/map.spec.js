import { randomUUID } from 'node:crypto';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { MAP_COLOR } from '../../src/constants/mapTheme.js';
import { metresBetween, positionAt } from '../support/land.js';
import { createFarm, nameFarm, uploadedFarm } from './support/farms.js';
import { expect, signIn, test as base, words } from './support/fixtures.js';
import { centredBox, mapOn } from './support/map.js';
import { stroke } from './support/touch.js';

const t = words('en');

const FARM = centredBox(80, 48);
const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = FARM;
const placeOf = (number) => [-36 + 8 * ((number - 1) % 10), 20 - 8 * Math.floor((number - 1) / 10)];
const upTo = (count) => Array.from({ length: count }, (_, at) => at + 1);

const test = base.extend({
  async page({ openPhone }, provide) {
    const page = await openPhone();
    await signIn(page);
    await provide(page);
  },
  map: ({ page }, provide) => provide(mapOn(page)),
  async farm({ page, map }, provide) {
    const name = `Grove ${randomUUID().slice(0, 8)}`;
    await provide({
      name,
      async openBlank() {
        await nameFarm(page, { name });
        await map.pasteCentre();
        await map.zoomBy(1);
      },
      async lookAtCentre() {
        await step(page, 'map.boundary').tap();
        await map.button('map.find').tap();
        await map.pasteCentre();
      },
      async uploaded() {
        await expect(map.button('sync.badge', { status: t('sync.synced') })).toBeVisible();
        return uploadedFarm(name);
      },
    });
  },
});

const step = (page, key) => page.getByRole('radio', { name: t(key) });
const cornerCount = (page) => page.getByText(t('map.corners'), { exact: true }).locator('..');
const expectCorners = (page, count) => expect(cornerCount(page)).toHaveText(`${count}Corners`);
const expectColour = (map, place, colour) => expect.poll(() => map.colourAt(place)).toBe(colour);
const expectAt = (palm, place) => expect(metresBetween(palm, positionAt(place))).toBeLessThan(0.05);

test('check 1: four corners and a spacing of 8 give palms inside, numbered from 1', async ({
  page,
  map,
  farm,
}) => {
  await expect(page.getByText(t('farms.emptyTitle'))).toBeVisible();
  await farm.openBlank();
  await map.tap(...FARM);
  await map.generate(8);

  await expectColour(map, placeOf(1), MAP_COLOR.palm);
  await expectColour(map, placeOf(60), MAP_COLOR.palm);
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
  await expectCorners(page, 4);

  await map.drag(NORTH_EAST, [20, 10]);
  await expectColour(map, [20, 10], MAP_COLOR.corner);
  await map.button('map.undo').tap();
  await expectColour(map, NORTH_EAST, MAP_COLOR.corner);
  await map.button('map.undo').tap();
  await expectCorners(page, 3);

  await map.drag([-10, 0], [10, 5]);
  const [x, y] = await map.pointAt([0, 0]);
  await stroke(
    page,
    [-1, 1].map((side) => [20, 70].map((apart) => [x + side * apart, y])),
  );
  await map.button('map.redo').tap();
  await expectCorners(page, 4);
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
  await expectColour(map, [0, 0], MAP_COLOR.crossing);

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
  await expectColour(map, placeOf(1), MAP_COLOR.palm);
  await expectColour(map, [-1.5, 17], MAP_COLOR.palm);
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
  await step(page, 'map.boundary').tap();
  await map.drag(NORTH_EAST, [0, 24]);
  await map.drag(SOUTH_EAST, [0, -24]);
  await expect(step(page, 'map.palms')).toBeDisabled();

  await map.generate(8);
  await map.save();
  expect((await farm.uploaded()).palms).toHaveLength(30);
});

test('a draft survives Back and a reload', async ({ page, map, farm }) => {
  await farm.openBlank();
  await map.tap(...FARM);
  await map.generate(8);
  await map.drag(placeOf(5), [-1.5, 17]);
  await map.button('common.back').tap();
  await map.button('home.trace').tap();
  await expect(map.button('map.savePalms', { count: 60 })).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: farm.name }).tap();
  await map.button('home.trace').tap();
  await map.save();
  expectAt((await farm.uploaded()).palms[4], [-1.5, 17]);
});

test('a saved farm is widened and its palms moved, with every id and number kept', async ({
  page,
  map,
  farm,
}) => {
  await createFarm(page, { name: farm.name });
  const before = await farm.uploaded();

  await map.button('home.openMap').tap();
  await map.button('map.edit').tap();
  await expect(map.button('map.saveChanges')).toBeDisabled();
  await farm.lookAtCentre();
  await map.drag(NORTH_EAST, [56, 24]);
  await map.drag(SOUTH_EAST, [56, -24]);
  await map.drag(NORTH_WEST, [-32, 24]);
  await map.drag(SOUTH_WEST, [-32, -24]);
  await map.generate(8);
  await expect(page.getByText(t('map.leftOutside', { palms: 6 }))).toBeVisible();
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

test('20,000 palms show as clusters that open on a tap, and cannot be dragged on the farm map', async ({
  page,
  map,
  farm,
}) => {
  await createFarm(page, { name: farm.name, widthM: 1600, heightM: 800 });
  await map.button('home.openMap').tap();
  await map.button('map.zoomIn').waitFor();

  const pin = page.getByLabel(/^\d+$/);
  await map.tap([0, 0]);
  await expect(pin).toHaveCount(0);
  await expect(async () => {
    await map.tap([0, 0]);
    await expect(pin).toBeAttached({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });

  await map.drag([0, 0], [10, 10]);
  await map.button('map.edit').tap();
  await expect(map.button('map.saveChanges')).toBeDisabled();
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

  const pin = await map.pin(1).evaluate((element) => element.getBoundingClientRect().toJSON());
  const [x, y] = await map.pointAt([-33, 17]);
  expect(Math.hypot(pin.x - x, pin.y - y)).toBeLessThan(1.5);
  const sideOf = async (key) => (await map.button(key).boundingBox()).x;
  expect(await sideOf('map.zoomIn')).toBeLessThan(await sideOf('map.locate'));
});

test('with no imagery the map says so, and the farm still draws', async ({ page, map, farm }) => {
  await page.evaluate(() => delete OffscreenCanvas.prototype.transferToImageBitmap);
  await farm.openBlank();
  await expect(page.getByText(t('map.noImagery'))).toBeVisible();
  await map.tap(...FARM);
  await map.generate(8);
  await expectColour(map, placeOf(25), MAP_COLOR.palm);
  await expectColour(map, [45, 0], MAP_COLOR.ground);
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
