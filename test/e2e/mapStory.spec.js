import { emulatorPhone } from '../support/emulatorPhone.js';
import { bearingBetween, box, metresBetween, positionAt } from '../support/land.js';
import { workLogOf } from '../support/work.js';
import { expect, setAirplaneMode } from './support/fixtures.js';
import { expectAt, test, upTo } from './support/mapFixtures.js';
import { openPalm } from './support/palms.js';

const L_SHAPE = [
  [-40, -24],
  [40, -24],
  [40, 8],
  [-8, 8],
  [-8, 32],
  [-40, 32],
];
const POND = box(16, 8, [-32, -16]);
const EAST_BLOCK = box(36, 34, [8, -25]);
const AT_8_M = 34;

test('an L-shaped farm with a pond and two blocks is saved offline, worked and redrawn, all intact', async ({
  user,
  page,
  map,
  farm,
}) => {
  test.slow();
  await setAirplaneMode(page, true);
  await farm.openBlank();
  await map.tap(...L_SHAPE);
  await map.cutOut(POND);
  await map.generate(8);
  await map.addBlock(EAST_BLOCK, 6);
  await map.tap([11, -6]);
  await map.turn([11, -6], 0, 15);
  await map.save();

  await page.reload();
  await user.shows(farm.name).tap();
  await openPalm(user, 1);
  await user.tap('work.log');
  await user.picker('work.type').selectOption('pruning');
  await user.field('selector.numbers').fill('1-6, 40');
  await user.tap('common.save');
  await expect(page.getByRole('status')).toContainText(/Logged.+1–\W6, 40/);
  await user.back();
  await user.tap('common.clear');
  await setAirplaneMode(page, false);

  const before = await farm.uploaded();
  const count = before.palms.length;
  const pivot = before.palms.findIndex((palm) => metresBetween(palm, positionAt([11, -6])) < 0.05);
  expect(before.boundary.coordinates.map((ring) => ring.length)).toEqual([7, 5]);
  expect(before.palms.map((palm) => palm.number)).toEqual(upTo(count));
  expectAt(before.palms[0], [-36, 28]);
  expectAt(before.palms[AT_8_M - 1], [4, -20]);
  expect(pivot).toBeGreaterThanOrEqual(AT_8_M);
  expect(metresBetween(before.palms[pivot], before.palms[pivot + 1])).toBeCloseTo(6, 2);
  expect(bearingBetween(before.palms[pivot], before.palms[pivot + 1])).toBeCloseTo(75, 0);

  await expect(user.button('common.undo')).toBeHidden();
  await map.reopen();
  await map.zoomBy(1);
  await map.drag([-8, 32], [-8, 24]);
  await map.drag([-40, 32], [-40, 24]);
  await user.tap('map.flags.outside.title', { palms: 4 });
  await user.text('palms.numbered', { number: 4 }).tap();
  await user.tap('map.palm.remove');
  await map.save();

  const after = await farm.uploaded();
  expect(after.boundary).not.toEqual(before.boundary);
  expect(after.palms).toEqual(before.palms.toSpliced(3, 1));
  const desk = await emulatorPhone(user.address);
  await desk.sync();
  expect(Object.values(workLogOf(desk, after.id))).toEqual([
    { note: '', numbers: [...upTo(6), 40] },
  ]);
  await openPalm(user, 2);
  await user.sees('work.types.pruning');
});

test('a saved farm gets a block whose numbers continue, and two numbers are swapped from the map', async ({
  user,
  map,
  farm,
}) => {
  await farm.openGenerated();
  await map.save();
  const before = await farm.uploaded();

  await map.reopen();
  await map.zoomBy(1);
  await map.step('palms');
  await user.tap('map.palm.clearArea');
  await map.tap(...box(24, 18, [8, -9]));
  await user.tap('map.palm.removeMany', { count: 6 });
  await map.addBlock(box(24, 12, [8, -6]), 6);
  await map.step('palms');
  await map.tap([-36, 20]);
  await user.tap('map.palm.number');
  await user.field('palms.number').fill('2');
  await user.tap('palms.swap');
  await expect(map.pin(2)).toBeAttached();
  await user.tap('map.savePalms', { count: 8 });

  const { palms, spacingM } = await farm.uploaded();
  expect(spacingM).toBe(8);
  expect(palms.slice(0, 2).map(({ id }) => id)).toEqual([before.palms[1].id, before.palms[0].id]);
  expect(palms.slice(54).map(({ number }) => number)).toEqual(upTo(68).slice(60));
  expectAt(palms[54], [11, 3]);
});
