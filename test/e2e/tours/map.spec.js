import { editPalms } from '../../../domain/changes/palmChanges.js';
import { HEALTH_STATES } from '../../../domain/records/palmFields.js';
import { box } from '../../support/land.js';
import { nameFarm } from '../support/farms.js';
import { inspect } from '../support/inspect.js';
import { FARM, placeOf } from '../support/mapFixtures.js';
import { tour } from '../support/tour.js';
import { atFarmHome, deskWithFarm, signedInUser } from '../support/user.js';

const VARIETIES = ['khalas', 'sukkari', 'barhi', 'ajwa', 'medjool', 'Nabta', 'Hilwa', null];

tour('map editor', async ({ openPhone, language }) => {
  const user = await signedInUser(openPhone, { language });
  const { page } = user;
  const map = await nameFarm(page, { name: 'North Grove', language });
  await map.pasteCentre();
  await map.zoomBy(1);
  await map.tap(...FARM);
  await inspect(page, 'map-boundary');
  await user.tap('map.hole.start');
  await map.tap(...box(24, 16, [-24, -8]));
  await inspect(page, 'map-hole');
  await user.tap('map.hole.finish');
  await map.generate(8);
  await map.drag(placeOf(47), [19, -12], { beforeLift: () => inspect(page, 'map-drag') });
  await inspect(page, 'map-crowded');
  await map.step('boundary');
  await map.generate(7);
  await inspect(page, 'map-regenerate');
  await user.tap('map.regenerate.keep');
  await map.addBlock(box(30, 24, [8, 0]), 6);
  await inspect(page, 'map-grid');
  await user.tap('map.grid.numbers');
  await inspect(page, 'map-start');
  await user.radio('map.start.southWest').tap();
  await map.save();

  await map.reopen();
  await map.zoomBy(1);
  await map.drag(FARM[3], [-20, 24]);
  await map.tap(FARM[0]);
  await inspect(page, 'map-redraw');
  await user.tap('map.flags.outside.title', { palms: 7 });
  await inspect(page, 'map-outside');
  await user.text('palms.numbered', { number: '2' }).tap();
  await inspect(page, 'map-palm');
});

tour('farm map', async ({ openPhone, language }) => {
  const { desk, farmId } = await deskWithFarm(84);
  const edits = desk.palms(farmId).map(({ id }, at) => ({
    id,
    variety: VARIETIES[Math.floor(at / 11)],
    health: HEALTH_STATES[(at * 7) % 23] ?? 'healthy',
  }));
  await desk.write(editPalms(farmId, edits));
  await desk.sync();
  const user = await atFarmHome(openPhone, desk, { language });
  const { page } = user;

  await user.tap('home.openMap');
  await user.tap('map.zoomIn');
  await user.tap('map.locate');
  await user.sees('map.here.denied');
  await inspect(page, 'map-health');
  await user.radio('palms.variety').tap();
  await user.tap('map.wholeFarm');
  await inspect(page, 'map-variety');

  await page.evaluate(() => delete OffscreenCanvas.prototype.transferToImageBitmap);
  await user.tap('map.pick.start');
  await page.getByRole('dialog').getByText(user.t('map.noImagery')).waitFor();
  for (const point of box(140, 110, [110, 240])) await page.touchscreen.tap(...point);
  await inspect(page, 'map-pick');
});
