import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { mayMakeChange } from '../../domain/changes/rules.js';
import { farmFeed } from '../../domain/feeds.js';
import {
  listRecords,
  selectCollection,
  selectFarm,
  selectGrove,
  selectRecord,
} from '../store/selectors.js';
import { recordFor } from '../store/view.js';

export const UserContext = createContext(null);

/** The signed-in user's `{ store, sync }`, for actions. Read through the hooks below. */
export const useUser = () => useContext(UserContext);

export const useSelector = (select, ...inputs) =>
  useStore(useUser().store, (state) => select(state, ...inputs));

export const useAccount = () => useSelector((state) => state.account);

export const useIsOwner = () => useSelector((state) => state.account.role === 'owner');

export const useFarm = (farmId) => useSelector(selectFarm, farmId);

export const useGrove = (farmId) => useSelector(selectGrove, farmId);

export const useFarmRecords = (farmId, entity) =>
  listRecords(useSelector(selectCollection, farmFeed(farmId), entity));

export const useFarmRecord = (farmId, entity, id) =>
  useSelector(selectRecord, farmFeed(farmId), entity, id);

export const useMayMake = (changes) =>
  useSelector(({ account, feeds }) =>
    changes.every((change) => mayMakeChange(account, change, recordFor(feeds, change))),
  );

export const useSyncStatus = (field) => useStore(useUser().sync, (status) => status[field]);
