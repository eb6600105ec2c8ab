import { minus } from '../../../domain/geometry/planar.js';
import { ARM } from '../../../src/map/controller/lever.js';
import { metresPerPoint, ZOOM } from '../../../src/map/zoom.js';
import { AL_AHSA, box, positionAt } from '../../support/land.js';
import { words } from '../../support/words.js';
import { colourAt, stroke } from './touch.js';

/** The middle of a small phone's map, clear of its hint and buttons. */
const CLEAR_POINTS = { width: 320, height: 200 };

/** Web Mercator, in points. */
const worldPoint = ({ lat, lng }, zoom) =>
  [lng / 360, -Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)].map(
    (share) => share * 512 * 2 ** zoom,
  );

export const centredBox = (widthM, heightM) => box(widthM, heightM, [-widthM / 2, -heightM / 2]);

/** The open map editor, worked by touch. Places are metres east and north of `centre`. */
export function mapOn(
  page,
  { language = 'en', centre = AL_AHSA, zoom = ZOOM.farm, within = page } = {},
) {
  const t = words(language);
  const button = (key, values) => within.getByRole('button', { name: t(key, values), exact: true });
  const canvas = within.getByRole('region', { name: t('map.label') });

  async function pointAt(place) {
    const { x, y, width, height } = await canvas.boundingBox();
    const position = positionAt(place, { origin: centre });
    const [right, down] = minus(worldPoint(position, zoom), worldPoint(centre, zoom));
    return [x + width / 2 + right, y + height / 2 + down];
  }

  async function zoomBy(steps) {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    for (let step = 0; step < Math.abs(steps); step++) {
      await button(steps > 0 ? 'map.zoomIn' : 'map.zoomOut').tap();
    }
    zoom += steps;
  }

  const map = {
    button,
    pointAt,
    zoomBy,
    colourAt: async (place) => colourAt(page, await pointAt(place)),
    pin: (number) => page.getByLabel(String(number), { exact: true }),

    /** Answers the sheet that asks where the farm is. */
    async pasteCentre(text = `${centre.lat}, ${centre.lng}`) {
      await page.getByRole('textbox', { name: t('map.place.coordinates') }).fill(text);
      await button('map.place.go').tap();
      await button('map.zoomIn').waitFor();
      zoom = ZOOM.farm;
    },

    zoomToFit(widthM, heightM) {
      const needed = Math.max(widthM / CLEAR_POINTS.width, heightM / CLEAR_POINTS.height);
      return zoomBy(Math.floor(Math.log2(metresPerPoint(zoom, centre.lat) / needed)));
    },

    async tap(...places) {
      for (const place of places) await page.touchscreen.tap(...(await pointAt(place)));
    },

    drag: async (from, to, options) =>
      stroke(page, [[await pointAt(from), await pointAt(to)]], options),

    /** Moves two fingers, each `from` so many points off the middle `to` so many. */
    async pinch(from, to) {
      const [x, y] = await pointAt([0, 0]);
      await stroke(
        page,
        [-1, 1].map((side) => [from, to].map((apart) => [x + side * apart, y])),
      );
    },

    /** Drags the lever's knob about a pivot, between two angles in degrees anticlockwise from east. */
    turn([east, north], ...degrees) {
      const armM = ARM * metresPerPoint(zoom, centre.lat);
      const angles = degrees.map((angle) => (angle * Math.PI) / 180);
      return map.drag(
        ...angles.map((angle) => [east + armM * Math.cos(angle), north + armM * Math.sin(angle)]),
      );
    },

    step: (name) => page.getByRole('radio', { name: t(`map.steps.${name}`), exact: true }).tap(),

    async generate(spacing) {
      const field = page.getByRole('textbox', { name: t('map.spacing') });
      await field.fill(String(spacing));
      // The label holds the count of palms, and Generate is the first button after the field.
      await field.locator('xpath=following::button[1]').tap();
    },

    async cutOut(corners) {
      await map.step('boundary');
      await button('map.hole.start').tap();
      await map.tap(...corners);
      await button('map.hole.finish').tap();
    },

    async addBlock(corners, spacing) {
      await map.step('grid');
      await button('map.grid.addBlock').tap();
      await map.tap(...corners);
      await map.generate(spacing);
    },

    async save() {
      // Its label holds a count too, and Save is the screen's last button.
      await page.getByRole('textbox', { name: t('map.spacing') }).waitFor({ state: 'hidden' });
      await page.getByRole('button').last().tap();
      await button('home.openMap').waitFor();
    },

    /** From Farm home to the boundary of its saved map, looking at the centre. */
    async reopen() {
      await button('home.openMap').tap();
      await button('map.edit').tap();
      await map.step('boundary');
      await button('map.find').tap();
      await map.pasteCentre();
    },
  };
  return map;
}
