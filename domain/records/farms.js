import { string } from 'yup';
import { farmFeed } from '../feeds.js';
import { MAX_CORNERS, SPACING_M } from '../limits.js';
import { amountSchema, currencySchema, nameSchema, numberSchema, satisfying } from '../schemas.js';
import { isPosition } from './palmFields.js';
import { plainOperations } from './plainRecord.js';

export const REGIONS = ['SA', 'EG', 'MA', 'IQ', 'other'];
export const SOIL_TYPES = ['sand', 'sandyLoam', 'loam', 'clay'];
export const MAX_TOP_UP_PCT = 100;

const isCorner = (pair) =>
  Array.isArray(pair) && pair.length === 2 && isPosition({ lng: pair[0], lat: pair[1] });

const isRing = (ring) =>
  Array.isArray(ring) &&
  ring.length >= 4 &&
  ring.every(isCorner) &&
  String(ring[0]) === String(ring[ring.length - 1]);

const isPolygon = ({ type, coordinates: rings, ...extras }) =>
  type === 'Polygon' &&
  Object.keys(extras).length === 0 &&
  Array.isArray(rings) &&
  rings.length > 0 &&
  rings.every(isRing) &&
  rings.flat().length - rings.length <= MAX_CORNERS;

// A farm is named before it is traced, so whatever comes from the map starts as null.
export const FARM_FIELDS = {
  name: nameSchema.required(),
  boundary: satisfying(isPolygon).nullable().defined(),
  spacingM: numberSchema.min(SPACING_M.min).max(SPACING_M.max).nullable().defined(),
  currency: currencySchema.nullable().defined(),
  region: string().oneOf(REGIONS).nullable().defined(),
  palmValue: amountSchema.nullable().defined(),
  soilType: string().oneOf(SOIL_TYPES).defined(),
  topUpPct: numberSchema.min(0).max(MAX_TOP_UP_PCT).defined(),
};

export const farms = {
  feedOf: farmFeed,
  holdsFeed: true,
  operations: plainOperations({ editable: FARM_FIELDS }),

  nestedFields: ['boundary'],
};
