import { farmFeed } from '../../../domain/feeds.js';
import { listHarvests } from '../../../domain/production/harvests.js';
import { useSelector } from '../../hooks/useUser.js';
import { listRecords, selectCollection } from '../../store/selectors.js';

export const selectHarvests = (state, farmId) =>
  listHarvests(listRecords(selectCollection(state, farmFeed(farmId), 'harvests')));

export const useHarvests = (farmId) => useSelector(selectHarvests, farmId);

export const harvestKey = ({ id, palmId = '' }) => id + palmId;
