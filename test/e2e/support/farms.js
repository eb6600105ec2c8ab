import { PATH } from '../../../domain/feeds.js';
import { listPalms } from '../../../domain/palms/grove.js';
import { fromDocument } from '../../../domain/records/entities.js';
import { admin } from '../../support/admin.js';
import { words } from '../../support/words.js';
import { centredBox, mapOn } from './map.js';

/** From the Farms list to the map of a new farm. Gives that map. */
export async function nameFarm(page, { name, language = 'en', centre }) {
  const t = words(language);
  await page.getByRole('button', { name: t('farms.create') }).tap();
  await page.getByRole('textbox', { name: t('farms.name') }).fill(name);
  await page.getByRole('button', { name: t('farms.next') }).tap();
  return mapOn(page, { language, centre });
}

/** From the Farms list, through the screens, to the home of a new rectangular farm in Al-Ahsa. */
export async function createFarm(page, { widthM = 80, heightM = 48, spacing = 8, ...farm }) {
  const map = await nameFarm(page, farm);
  await map.pasteCentre();
  await map.zoomToFit(widthM, heightM);
  await map.tap(...centredBox(widthM, heightM));
  await map.generate(spacing);
  await map.save();
}

/** What the server holds of the farm with this name, with its palms in order of number. */
export async function uploadedFarm(name) {
  const farms = await admin.db.collectionGroup('farms').get();
  const farm = farms.docs.find((document) => document.get('name') === name);
  const blocks = await admin.db
    .collection(PATH.collection(farm.ref.parent.parent.id, 'palms'))
    .get();
  const grove = new Map(
    blocks.docs.map((block) => [block.id, fromDocument('palms', block.data())]),
  );
  const palms = [...listPalms(grove)].sort((a, b) => a.number - b.number);
  return { ...fromDocument('farms', farm.data()), palms };
}
