import { correctHarvest, deleteHarvest, logHarvest } from '../../domain/changes/harvestChanges.js';
import { farmFeed } from '../../domain/feeds.js';
import { harvestsOfPalm, listHarvests } from '../../domain/production/harvests.js';
import { listRecords, selectCollection } from '../../src/store/selectors.js';
import { newId } from './headlessPhone.js';
import { palmsNumbered } from './work.js';

/** A farm's harvests on a headless phone. A `target` is a palm's number, or 'group'. */
export function harvestsOn(phone, farmId) {
  const all = () =>
    listHarvests(listRecords(selectCollection(phone.state(), farmFeed(farmId), 'harvests')));
  const ofPalm = (palm) => harvestsOfPalm(all(), palm.id);
  const find = (target) =>
    target === 'group' ? all().find((one) => !one.palmId) : ofPalm(phone.palm(farmId, target))[0];
  return {
    all,
    find,
    log(numbers, kg, fields) {
      const palms = palmsNumbered(phone, farmId, numbers);
      const harvest = { id: newId(), loggedAt: 0, grade: 'A', date: '2025-09-01', palms, kg };
      return phone.write(logHarvest(farmId, { ...harvest, ...fields }).changes);
    },
    correct: (target, inputs) => phone.write(correctHarvest(farmId, find(target), inputs)),
    delete: (target) => phone.write(deleteHarvest(farmId, find(target))),
    /** One field of each palm's harvests: `{ [number]: values }`. */
    byPalm: (field = 'kg') =>
      Object.fromEntries(
        phone
          .palms(farmId)
          .map((palm) => [palm.number, ofPalm(palm).map((share) => share[field])])
          .filter(([, values]) => values.length > 0),
      ),
  };
}
