import { randomUUID } from 'node:crypto';

import { metresBetween, positionAt } from '../../support/land.js';
import { nameFarm, uploadedFarm } from './farms.js';
import { expect, test as base } from './fixtures.js';
import { centredBox, mapOn } from './map.js';
import { signedInUser } from './user.js';

export const FARM = centredBox(80, 48);

/** Where a palm of that farm stands at 8 m. */
export const placeOf = (number) => [
  -36 + 8 * ((number - 1) % 10),
  20 - 8 * Math.floor((number - 1) / 10),
];
export const upTo = (count) => Array.from({ length: count }, (_, at) => at + 1);
export const expectAt = (palm, place) =>
  expect(metresBetween(palm, positionAt(place))).toBeLessThan(0.05);
export const colourOf = (map, place) => expect.poll(() => map.colourAt(place));

export const test = base.extend({
  user: async ({ openPhone }, provide) => provide(await signedInUser(openPhone)),
  page: ({ user }, provide) => provide(user.page),
  map: ({ page }, provide) => provide(mapOn(page)),
  async farm({ user, page, map }, provide) {
    const name = `Grove ${randomUUID().slice(0, 8)}`;
    async function openBlank() {
      await nameFarm(page, { name });
      await map.pasteCentre();
      await map.zoomBy(1);
    }
    await provide({
      name,
      openBlank,
      async openGenerated() {
        await openBlank();
        await map.tap(...FARM);
        await map.generate(8);
      },
      async uploaded() {
        await user.untilSynced();
        return uploadedFarm(name);
      },
    });
  },
});
