import { setOnPalms } from '../../domain/changes/palmChanges.js';
import { MAP_COLOR, PALM_MARKS } from '../../src/constants/mapTheme.js';
import { ZOOM } from '../../src/map/zoom.js';
import { crewOnFarm } from '../support/crew.js';
import { box, positionAt } from '../support/land.js';
import { palmsNumbered } from '../support/work.js';
import { expect, test } from './support/fixtures.js';
import { mapOn } from './support/map.js';
import { colourOf } from './support/mapFixtures.js';
import { openPalm } from './support/palms.js';
import { atFarmHome, deskWithFarm } from './support/user.js';

async function standAt(page, { lat, lng }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
}

test('a palm is shown on the map by health or variety, and a tap opens its neighbour', async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  for (const [numbers, fields] of [
    ['1-7', { variety: 'khalas' }],
    ['8', { variety: 'barhi', health: 'sick' }],
  ]) {
    await desk.write(
      setOnPalms(farmId, desk.grove(farmId), palmsNumbered(desk, farmId, numbers), fields).changes,
    );
  }
  await desk.sync();
  const user = await atFarmHome(openPhone, desk);
  const map = mapOn(user.page, { centre: desk.palm(farmId, 8), zoom: ZOOM.palm });
  const legend = user.page.getByRole('listitem');

  await openPalm(user, 8);
  await user.tap('palms.onMap');
  await expect(map.pin(8)).toBeAttached();
  await colourOf(map, [0, 0]).toBe(PALM_MARKS.red.color);
  await expect(legend).toHaveText(['Healthy19', 'Watch0', 'Sick1', 'Dead0']);
  await user.radio('palms.variety').tap();
  await colourOf(map, [0, 0]).toBe(PALM_MARKS.blue.color);
  await expect(legend).toHaveText(['Khalas7', 'Barhi1', 'Unknown12']);

  await map.tap([8, 2]);
  await expect(user.heading('palms.numbered', { number: 9 })).toBeVisible();
});

test('the map follows where I stand, says when it cannot, and pans rather than drag a palm', async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  const user = await atFarmHome(openPhone, desk);
  const centre = desk.palm(farmId, 8);
  const map = mapOn(user.page, { centre, zoom: ZOOM.palm });
  await user.tap('home.openMap');
  await user.tap('map.locate');
  await user.sees('map.here.denied');

  await standAt(user.page, centre);
  await user.tap('map.locate');
  await colourOf(map, [0, 0]).toBe(MAP_COLOR.here);
  await map.tap([0, 0]);
  await user.back();
  await standAt(user.page, positionAt([5, -4], { origin: centre }));
  await colourOf(map, [5, -4]).toBe(MAP_COLOR.here);

  await map.drag([0, 0], [-10, 0], {
    beforeLift: () => colourOf(map, [5, -4]).not.toBe(MAP_COLOR.here),
  });
  await user.tap('map.edit');
  await expect(user.button('map.saveChanges')).toBeDisabled();
});

test('an area chosen on the map fills the palm selector, from the selector or from the map', async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  const user = await atFarmHome(openPhone, desk);
  const centre = desk.palm(farmId, 8);
  const map = mapOn(user.page, { centre, zoom: ZOOM.palm, within: user.page.getByRole('dialog') });
  await standAt(user.page, centre);

  async function pick(corners, count) {
    await map.button('map.locate').tap();
    await colourOf(map, [0, 0]).toBe(MAP_COLOR.here);
    await map.tap(...corners);
    await user.tap('map.pick.choose', { count });
  }

  await user.tap('home.openMap');
  await user.tap('map.pick.start');
  await pick(box(22, 8, [-11, -4]), 3);
  await expect(user.field('selector.numbers')).toHaveValue('7–9');
  await user.tap('selector.onMap');
  await pick(box(14, 8, [-3, -4]), 2);
  await user.radio('bulk.subjects.health').tap();
  await user.radio('palms.healths.watch').tap();
  await user.tap('bulk.setOn', { count: 2, field: user.t('bulk.fields.health') });
  await expect(user.page.getByRole('listitem').nth(1)).toHaveText('Watch2');
});

test('a supervisor sees the map and has no way to edit it', async ({ openPhone }) => {
  const user = await atFarmHome(openPhone, (await crewOnFarm()).supervisor);
  await user.tap('home.openMap');
  await expect(user.button('map.pick.start')).toBeVisible();
  await expect(user.button('map.edit')).toBeHidden();
});
