import { useDeferredValue } from 'react';
import { farmFeed } from '../../../domain/feeds.js';
import { lastLogged, listHarvests } from '../../../domain/production/harvests.js';
import { seasonsOf } from '../../../domain/production/seasons.js';
import { useRecords, useSelector } from '../../hooks/useUser.js';
import { listRecords, selectCollection } from '../../store/selectors.js';

const selectHarvests = (state, farmId) => selectCollection(state, farmFeed(farmId), 'harvests');

export const selectLastLogged = (state, farmId) => lastLogged(selectHarvests(state, farmId));

export const useHarvests = (farmId) => listHarvests(useRecords(farmId, 'harvests'));

/** A saved harvest shows first, and these sums follow a frame later. */
export function useSeasons(farmId) {
  const collection = useDeferredValue(useSelector(selectHarvests, farmId));
  return seasonsOf(listHarvests(listRecords(collection)));
}

export const harvestKey = ({ id, palmId = '' }) => id + palmId;
