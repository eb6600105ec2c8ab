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

function differences(values) {
  return values.map((value, index) => value - (index < 2 ? 0 : values[index - 2]));
}

function runningSums(values) {
  for (let index = 2; index < values.length; index += 1) values[index] += values[index - 2];
  return values;
}

/**
 * Latitudes and longitudes in turn, in whole nanodegrees (0.1 mm). Along a row each step is nearly the
 * same as the last, so only the change in step is kept, which is mostly one digit.
 */
export const positionColumn = {
  pack(positions) {
    const values = [];
    for (const { lat, lng } of positions)
      values.push(Math.round(lat * NANODEGREES), Math.round(lng * NANODEGREES));
    return JSON.stringify(differences(differences(values)));
  },
  unpack(packed, size) {
    const values = runningSums(runningSums(JSON.parse(packed)));
    return Array.from({ length: size }, (_, slot) => ({
      lat: values[2 * slot] / NANODEGREES,
      lng: values[2 * slot + 1] / NANODEGREES,
    }));
  },
};
