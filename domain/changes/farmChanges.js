import { recordChanges } from './recordChanges.js';

const NEW_FARM = {
  boundary: null,
  spacingM: null,
  currency: null,
  region: null,
  palmValue: null,
  soilType: 'sandyLoam',
  topUpPct: 0,
};

const farms = recordChanges('farms');

export const createFarm = (farmId, fields) =>
  farms.create(farmId, farmId, { ...NEW_FARM, ...fields });

export const updateFarm = (farmId, fields) => farms.update(farmId, farmId, fields);

export const deleteFarm = (farmId) => farms.delete(farmId, farmId);
