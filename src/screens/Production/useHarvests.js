import { listHarvests } from '../../../domain/production/harvests.js';
import { useRecords } from '../../hooks/useUser.js';

export const useHarvests = (farmId) => listHarvests(useRecords(farmId, 'harvests'));

export const harvestKey = ({ id, palmId = '' }) => id + palmId;
