import { createFarm } from '../../domain/changes/farmChanges.js';
import { plantPalms, setOnPalms } from '../../domain/changes/palmChanges.js';
import { applyChange } from '../../domain/changes/rules.js';
import { logWork } from '../../domain/changes/workChanges.js';
import { planeAt } from '../../domain/geometry/localPlane.js';
import { generateGrid } from '../../domain/grid.js';
import { plantingDay } from '../../domain/palms/age.js';
import { byNumbers, selectPalms } from '../../domain/palms/selection.js';
import { newId } from './records.js';

const FARMS = {
  north: {
    fields: { name: 'North Grove', currency: 'SAR', region: 'SA', palmValue: 800 },
    origin: { lat: 25.41, lng: 49.66 },
    corners: [
      [0, 0],
      [157, 32],
      [138, 126],
      [-19, 94],
    ],
    palms: {
      '1-140': { variety: 'khalas', age: 14 },
      '141-200': { variety: 'shishi', age: 9 },
      '201-230': { variety: 'barhi', age: 3 },
      '17, 18, 64, 152': { health: 'watch' },
      63: { health: 'sick', notes: 'Brown ooze at the base of the trunk.' },
      88: { health: 'dead' },
    },
  },
  siwa: {
    fields: {
      name: 'Siwa Garden',
      currency: 'EGP',
      region: 'EG',
      palmValue: 6000,
      soilType: 'sand',
    },
    origin: { lat: 29.2, lng: 25.54 },
    corners: [
      [0, 0],
      [94, 19],
      [86, 58],
      [47, 50],
      [39, 90],
      [-16, 78],
    ],
    palms: { '1-70': { variety: 'siwi', age: 22 }, '71-99': { variety: 'medjool', age: 6 } },
  },
};

const WORK = [
  { type: 'weevilInspection', daysAgo: 3, numbers: '1-80' },
  { type: 'pruning', daysAgo: 12, numbers: '1-5', note: 'Dry fronds only.' },
  { type: 'manuring', daysAgo: 30, numbers: '1-999' },
];

async function addFarm({ owner, day }, { fields, origin, corners, palms }) {
  const id = newId();
  const ring = [...corners, corners[0]].map((corner) => planeAt(origin).toDegrees(...corner));
  const boundary = { type: 'Polygon', coordinates: [ring.map(({ lng, lat }) => [lng, lat])] };
  const planting = plantPalms(id, newId(), generateGrid(boundary, 8));
  const grove = new Map(planting.map((change) => [change.id, applyChange(undefined, change, {})]));
  const numbered = (numbers) => selectPalms(grove, byNumbers(numbers)).palms;

  const describe = ([numbers, { age, ...rest }]) =>
    setOnPalms(
      id,
      grove,
      numbered(numbers),
      age ? { ...rest, plantedOn: plantingDay(age, day(0)) } : rest,
    ).changes;
  const log = ({ type, daysAgo, numbers, note = '' }, index) =>
    logWork(id, {
      id: newId(),
      type,
      note,
      date: day(-daysAgo),
      loggedAt: Date.now() + index,
      palms: numbered(numbers),
    }).changes;

  await owner.write([
    ...createFarm(id, { ...fields, boundary, spacingM: 8 }),
    ...planting,
    ...Object.entries(palms).flatMap(describe),
    ...WORK.flatMap(log),
  ]);
  return { id, ...fields, boundary, numbered };
}

/** Gives each farm, with `numbered(text)` for a set of its palms. */
export const addFarms = async (sample) => ({
  north: await addFarm(sample, FARMS.north),
  siwa: await addFarm(sample, FARMS.siwa),
});
