import { appendToRanges } from '../ranges.js';

// A block stores each field of its palms as one short string. These are the codecs.

const NANODEGREES = 1e9;

/** `[[value, ranges], …]`: which of the ascending `slots` hold each value. */
export function groupSlots(slots, valueAt) {
  const groups = new Map();
  for (const slot of slots) {
    const value = valueAt(slot);
    if (!groups.has(value)) groups.set(value, []);
    appendToRanges(groups.get(value), slot);
  }
  return [...groups];
}

/** For values that many palms share: each is written once, and the usual one not at all. */
export function sharedColumn(usual) {
  return {
    pack(values) {
      const groups = groupSlots(values.keys(), (slot) => values[slot]);
      return JSON.stringify(groups.filter(([value]) => value !== usual));
    },
    unpack(packed = '[]', size) {
      const values = new Array(size).fill(usual);
      for (const [value, ranges] of JSON.parse(packed)) {
        for (const [first, last] of ranges) values.fill(value, first, last + 1);
      }
      return values;
    },
  };
}

// Numbers mostly count up with their slots, so what they share is the distance from the slot.
const offsets = sharedColumn(0);
export const numberColumn = {
  pack: (numbers) => offsets.pack(numbers.map((number, slot) => number - slot)),
  unpack: (packed, size) => offsets.unpack(packed, size).map((offset, slot) => offset + slot),
};

/** Each position as the step from the one before, in whole nanodegrees (0.1 mm). */
export const positionColumn = {
  pack(positions) {
    const steps = [];
    let [previousLat, previousLng] = [0, 0];
    for (const position of positions) {
      const lat = Math.round(position.lat * NANODEGREES);
      const lng = Math.round(position.lng * NANODEGREES);
      steps.push(lat - previousLat, lng - previousLng);
      previousLat = lat;
      previousLng = lng;
    }
    return JSON.stringify(steps);
  },
  unpack(packed, size) {
    const steps = JSON.parse(packed);
    let [lat, lng] = [0, 0];
    return Array.from({ length: size }, (_, slot) => {
      lat += steps[2 * slot];
      lng += steps[2 * slot + 1];
      return { lat: lat / NANODEGREES, lng: lng / NANODEGREES };
    });
  },
};
