import { MAP_COLOR } from '../../src/constants/mapTheme.js';
import { bearingBetween, box, metresBetween, positionAt } from '../support/land.js';
import { expect } from './support/fixtures.js';
import { centredBox } from './support/map.js';
import { colourOf, expectAt, FARM, placeOf, test, upTo } from './support/mapFixtures.js';
import { doubleTap } from './support/palms.js';

test('corners are inserted and deleted, with lengths and area shown as they move', async ({
  user,
  map,
  farm,
}) => {
  await farm.openBlank();
  await map.tap(...FARM);
  for (const figure of ['80 m', '48 m', '3.84', 'Dunams', '0.38', 'Hectares'])
    await expect(user.shows(figure)).toBeVisible();

  await map.drag([0, 24], [0, -6], {
    holdUntil: () => expect(user.shows('40 m')).toBeVisible(),
    async beforeLift() {
      await expect(user.shows('50 m')).toBeVisible();
      await expect(user.shows('2.64')).toBeVisible();
    },
  });
  await map.tap([0, -6]);
  await user.tap('map.corner.delete');
  await expect(user.shows('3.84')).toBeVisible();

  await map.tap([0, -24]);
  await map.drag([0, -24], [0, -14]);
  await expect(user.shows('3.44')).toBeVisible();
  await doubleTap(user.page.getByRole('button', { name: /^Generate \d+ palms/ }));
  await map.save();
  expect((await farm.uploaded()).boundary.coordinates[0]).toHaveLength(6);
  await expect(user.shows('3.44')).toBeVisible();
});

test('a cut-out takes out its palms, springs a drop back, and can be deleted', async ({
  user,
  map,
  farm,
}) => {
  await farm.openGenerated();
  await map.cutOut(box(16, 16, [-24, -8]));
  await map.step('palms');
  await user.sees('map.savePalms', { count: 56 });
  await map.drag(placeOf(1), [-16, 0]);
  await user.sees('map.refusals.dropped-outside');
  await colourOf(map, placeOf(1)).toBe(MAP_COLOR.palm);

  await map.step('boundary');
  await map.tap([-24, -8]);
  await user.tap('map.hole.delete');
  await map.step('palms');
  await user.sees('map.savePalms', { count: 60 });
});

test('the count follows the spacing, and a new Generate asks before it discards moves', async ({
  user,
  map,
  farm,
}) => {
  await farm.openGenerated();
  await map.drag(placeOf(5), [-1.5, 17]);
  await map.step('grid');
  await user.tap('map.grid.spacing');
  await user.field('map.spacing').fill('4');
  await user.tap('map.generatePalms', { count: 240 });
  await user.tap('map.regenerate.keep');
  await colourOf(map, [-1.5, 17]).toBe(MAP_COLOR.palm);

  await user.field('map.spacing').fill('16');
  await user.tap('map.generatePalms', { count: 15 });
  await user.tap('map.regenerate.confirm');
  await user.sees('map.savePalms', { count: 15 });
  await user.tap('map.undo');
  await user.sees('map.savePalms', { count: 60 });
  await colourOf(map, [-1.5, 17]).toBe(MAP_COLOR.palm);
});

test('the grid slides and turns, with palms entering and leaving, and starts where chosen', async ({
  user,
  map,
  farm,
}) => {
  await farm.openBlank();
  await map.tap(...centredBox(76, 44));
  await map.generate(8);
  await user.sees('map.savePalms', { count: 45 });
  await map.step('grid');
  await map.drag([-10, 10], [-12.5, 12], {
    beforeLift: () => colourOf(map, [35.5, -20]).toBe(MAP_COLOR.sketch),
  });
  await user.sees('map.savePalms', { count: 60 });
  await user.tap('map.nudge.east');

  await map.turn([-12, 12], 0, 20);
  await user.tap('map.grid.turnLeft');
  await user.tap('map.grid.numbers');
  await user.radio('map.start.southEast').tap();
  await map.save();

  const { palms } = await farm.uploaded();
  const pivot = palms.findIndex((palm) => metresBetween(palm, positionAt([-12, 12])) < 0.05);
  expect(bearingBetween(palms[pivot], palms[pivot - 1])).toBeCloseTo(90 - 20.5, 0);
  expect(metresBetween(palms[pivot], palms[pivot - 1])).toBeCloseTo(8, 2);
  expect(metresBetween(palms[0], positionAt([38, -22]))).toBeLessThan(12);
});

test('palms are nudged, added and removed one, a row or an area at a time, and saved with no gaps', async ({
  user,
  map,
  farm,
}) => {
  const expectCount = (count) => user.sees('map.savePalms', { count });
  await farm.openGenerated();
  await map.tap(placeOf(2));
  await user.tap('map.palm.remove');
  await map.tap(placeOf(25));
  await user.tap('map.palm.row');
  await user.tap('map.palm.removeMany', { count: 10 });
  await user.tap('map.palm.clearArea');
  await map.tap(...box(24, 16, [8, -24]));
  await user.tap('map.palm.removeMany', { count: 6 });
  await expectCount(43);
  await colourOf(map, placeOf(57)).not.toBe(MAP_COLOR.palm);

  await user.tap('map.undo');
  await colourOf(map, placeOf(57)).toBe(MAP_COLOR.palm);
  await user.tap('map.redo');
  await map.tap(placeOf(1));
  for (const way of ['east', 'east', 'south']) await user.tap(`map.nudge.${way}`);
  await user.tap('map.done');
  await user.tap('map.palm.add');
  await map.tap([44, 0]);
  await user.sees('map.refusals.added-outside');
  await map.tap([-16, 11]);
  await user.tap('map.palm.stopAdding');
  await expectCount(44);
  await map.save();

  const { palms } = await farm.uploaded();
  expect(palms.map((palm) => palm.number)).toEqual(upTo(44));
  const places = {
    1: [-35, 19.5],
    2: placeOf(3),
    12: placeOf(13),
    13: [-16, 11],
    14: placeOf(14),
    21: placeOf(31),
  };
  for (const [number, place] of Object.entries(places)) expectAt(palms[number - 1], place);
});

test('a dragged palm shows above the thumb, and is flagged on top of another', async ({
  user,
  map,
  farm,
}) => {
  await farm.openGenerated();
  await map.drag(placeOf(45), [4.5, -12], {
    async beforeLift() {
      const loupe = await map.pin(45).locator('canvas').boundingBox();
      const [, thumb] = await map.pointAt([4.5, -12]);
      expect(thumb - loupe.y - loupe.height).toBeGreaterThan(24);
    },
  });
  await user.tap('map.flags.crowded.title', { palms: 2 });
  await user.text('palms.numbered', { number: 46 }).tap();
  await user.tap('map.palm.remove');
  await user.sees('map.savePalms', { count: 59 });
  await expect(user.button('map.flags.crowded.title', { palms: 2 })).toBeHidden();
});

test('a block is deleted after a restart, when Undo no longer reaches it', async ({
  user,
  page,
  map,
  farm,
}) => {
  await farm.openGenerated();
  await map.save();
  await map.reopen();
  await map.zoomBy(1);
  await map.addBlock(centredBox(32, 24), 3);
  await expect(user.button('map.grid.spacing')).toBeVisible();

  await page.reload();
  await user.shows(farm.name).tap();
  await user.tap('home.openMap');
  await user.tap('map.edit');
  await user.tap('map.grid.spacing');
  await user.tap('map.grid.deleteBlock');
  await expect(user.button('map.saveChanges')).toBeDisabled();
});

test('a drag pans the map even straight after a tap, and a pinch zooms it', async ({
  map,
  farm,
}) => {
  await farm.openGenerated();
  await map.step('palms');
  await colourOf(map, placeOf(1)).toBe(MAP_COLOR.palm);
  await map.tap([0, 36]);
  await map.drag([0, 36], [12, 24], {
    beforeLift: () => colourOf(map, [-24, 8]).toBe(MAP_COLOR.palm),
  });

  await map.tap([8, 0]);
  const [x] = await map.pointAt([0, 0]);
  const offset = async () => (await map.pin(15).boundingBox()).x - x;
  const before = await offset();
  await map.pinch(50, 150);
  await expect.poll(offset).toBeGreaterThan(2 * before);
});
