import jpeg from 'jpeg-js';
import seedrandom from 'seedrandom';
import { FRUIT_COLOURS, PALM_COLOURS } from '../../dev/model/lookAtPhotos.js';
import { newId } from '../../dev/sample/records.js';

const GROUND = [236, 232, 220];

/** A JPEG of an oval of one colour on a pale ground. `grain` makes it hard to compress. */
export function photoOf(colour, { width = 480, height = 320, grain = 0 } = {}) {
  const random = seedrandom('grain');
  const specks = Float32Array.from({ length: 2 ** 20 + 7 }, () => grain * (random() - 0.5));
  const data = new Uint8ClampedArray(4 * width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const inOval = Math.hypot((x / width - 0.5) / 0.3, (y / height - 0.5) / 0.27) < 1;
      // Four pixels wide, so that shrinking does not smooth them away.
      const speck = specks[((y >> 2) * width + (x >> 2)) % specks.length];
      for (let channel = 0; channel < 3; channel += 1)
        data[4 * (y * width + x) + channel] = (inOval ? colour : GROUND)[channel] + speck;
    }
  }
  return jpeg.encode({ width, height, data }, 90).data;
}

export const uriOf = (colour) =>
  `data:image/jpeg;base64,${photoOf(colour, { width: 96, height: 64 }).toString('base64')}`;

const requestFor = (farmId, colour) => ({
  id: newId(),
  farmId,
  photo: uriOf(colour),
  photoPath: null,
  takenAt: Date.now(),
});

export const dateRequest = (farmId, colour = FRUIT_COLOURS.khalas) => ({
  ...requestFor(farmId, colour),
  miniature: uriOf(colour),
});

export const frondRequest = (farmId, colour = PALM_COLOURS.frond.healthy) => ({
  ...requestFor(farmId, colour),
  part: 'frond',
  palmId: null,
});
