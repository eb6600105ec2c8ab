import { farmFeed } from '../feeds.js';

const NEW_FARM = {
  boundary: null,
  spacingM: null,
  currency: null,
  region: null,
  palmValue: null,
  soilType: 'sandyLoam',
  topUpPct: 0,
};

const change = (op, id, body) => ({ feedId: farmFeed(id), entity: 'farms', op, id, ...body });

// Like every builder in this folder, these return a list of changes for the store to write.

export const createFarm = (farmId, fields) => [
  change('create', farmId, { fields: { ...NEW_FARM, ...fields } }),
];

export const updateFarm = (farmId, fields) =>
  Object.keys(fields).length > 0 ? [change('update', farmId, { fields })] : [];

export const deleteFarm = (farmId) => [change('delete', farmId)];
