import jpeg from 'jpeg-js';
import exif from 'piexifjs';
import { FRUIT_COLOURS, PALM_COLOURS } from '../../dev/model/lookAtPhotos.js';
import { STAND_IN_NAME } from '../../dev/model/standInModel.js';
import { deleteFarm } from '../../domain/changes/farmChanges.js';
import { allowancePath } from '../../functions/ai/gate.js';
import { lapse } from '../support/lapse.js';
import { photoOf } from '../support/photos.js';
import { openTool, refuseCalls } from './support/ai.js';
import { admin, expect, setAirplaneMode, test } from './support/fixtures.js';
import { doubleTap, openPalm } from './support/palms.js';
import { givePhoto } from './support/photos.js';
import { atFarmHome, deskWithFarm } from './support/user.js';

const DATE = photoOf(FRUIT_COLOURS.khalas);

async function restartAt(user, titleKey) {
  await user.page.reload();
  await user.shows('North Grove').tap();
  await openTool(user, titleKey);
}

test('check 10: a refused diagnosis shows Retry, and its photo outlives a restart', async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  const user = await atFarmHome(openPhone, desk);
  const allow = await refuseCalls(user.page, 'diagnosePalm');
  await openPalm(user, 7);
  await user.tap('diagnosis.start');
  await user.radio('diagnosis.parts.trunk').tap();
  await givePhoto(user, 'photo.camera', photoOf(PALM_COLOURS.trunk.redPalmWeevil));
  await user.sees('problems.unreachable');

  await restartAt(user, 'diagnosis.title');
  await user.text('analysis.states.failed').tap();
  await expect(user.button('photo.enlarge')).toBeVisible();
  await allow();
  await doubleTap(user.button('common.retry'));
  for (const key of ['name', 'treatment']) await user.sees(`ailments.redPalmWeevil.${key}`);
  for (const key of ['report', 'disclaimer']) await user.sees(`diagnosis.${key}`);
  await expect(user.page.getByText(STAND_IN_NAME)).toBeVisible();

  await user.tap('diagnosis.mark.sick', { number: 7 });
  await expect.poll(() => desk.sync().then(() => desk.palm(farmId, 7).health)).toBe('sick');
});

test('a date waits offline and runs once, and its correction teaches the next', async ({
  openPhone,
}) => {
  const { desk } = await deskWithFarm();
  const user = await atFarmHome(openPhone, desk);
  const named = (name) => expect(user.page.getByRole('heading', { name })).toBeVisible();
  await openTool(user, 'identify.title');
  await setAirplaneMode(user.page, true);
  await givePhoto(user, 'photo.gallery', DATE);
  await user.sees('analysis.states.waiting');
  await restartAt(user, 'identify.title');
  await user.sees('analysis.states.waiting');

  await setAirplaneMode(user.page, false);
  await user.shows('Khalas').tap();
  await user.sees('identify.alternatives');
  await user.tap('identify.correct');
  await user.picker('palms.variety').selectOption('shishi');
  await user.tap('common.save');
  await named('Shishi');
  expect((await admin.db.doc(allowancePath(desk.account.uid)).get()).get('calls')).toBe(1);

  await user.tap('analysis.another');
  await givePhoto(user, 'photo.gallery', DATE);
  await named('Shishi');
  await user.sees('analysis.confidence');
  await user.tap('common.delete');
  await expect(user.page.getByText('Shishi')).toHaveCount(1);
});

test('a date from a deleted farm is retried on another, and a lapse stops Correct', async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  const user = await atFarmHome(openPhone, desk);
  const allow = await refuseCalls(user.page, 'identifyDate');
  await openTool(user, 'identify.title');
  await givePhoto(user, 'photo.gallery', DATE);
  await user.sees('problems.unreachable');

  await desk.addFarm(5, { name: 'South Grove' });
  await desk.write(deleteFarm(farmId));
  await desk.sync();
  await user.page.reload();
  await user.shows('South Grove').tap();
  await openTool(user, 'identify.title');
  await user.text('analysis.states.failed').tap();
  await allow();
  await user.tap('common.retry');
  await expect(user.button('identify.correct')).toBeEnabled();

  await lapse(desk);
  await expect(user.button('identify.correct')).toBeDisabled({ timeout: 30_000 });
  await user.sees('problems.renewFirst');
});

test('a photo is sent upright, and without its location', async ({ openPhone }) => {
  const tags = {
    '0th': { [exif.ImageIFD.Make]: 'PalmPhone', [exif.ImageIFD.Orientation]: 6 },
    GPS: { [exif.GPSIFD.GPSLatitude]: exif.GPSHelper.degToDmsRational(25.41) },
  };
  const tagged = exif.insert(exif.dump(tags), DATE.toString('binary'));
  expect(exif.load(tagged).GPS).toEqual(tags.GPS);

  const user = await atFarmHome(openPhone, (await deskWithFarm()).desk);
  await openTool(user, 'identify.title');
  const [request] = await Promise.all([
    user.page.waitForRequest('**/identifyDate'),
    givePhoto(user, 'photo.gallery', Buffer.from(tagged, 'binary')),
  ]);
  const { photo, miniature } = request.postDataJSON().data;
  for (const uri of [photo, miniature]) {
    const sent = Buffer.from(uri.split(',')[1], 'base64');
    const { width, height } = jpeg.decode(sent);
    expect(height).toBeGreaterThan(width);
    expect(exif.load(sent.toString('binary')).GPS).toEqual({});
    expect(sent.toString('binary')).not.toMatch(/Exif|PalmPhone/);
  }
});
