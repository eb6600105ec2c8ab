import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { mayMakeChange } from '../../domain/changes/rules.js';
import { ENTITIES } from '../../domain/records/entities.js';
import {
  listRecords,
  selectCollection,
  selectFarm,
  selectGrove,
  selectRecord,
} from '../store/selectors.js';
import { recordFor } from '../store/view.js';

export const UserContext = createContext(null);

export const RecordsContext = createContext(null);

/** The signed-in user's `{ store, sync }`, for actions. Read through the hooks below. */
export const useUser = () => useContext(UserContext);

export function useSelector(select, ...inputs) {
  const { store } = useUser();
  return useStore(useContext(RecordsContext) ?? store, (state) => select(state, ...inputs));
}

export const useAccount = () => useSelector((state) => state.account);

export const useIsOwner = () => useSelector((state) => state.account.role === 'owner');

export const useFarm = (farmId) => useSelector(selectFarm, farmId);

export const useGrove = (farmId) => useSelector(selectGrove, farmId);

/** The holder is the farm, member or user whose feed the records live in. */
export const useRecords = (holderId, entity) =>
  listRecords(useSelector(selectCollection, ENTITIES[entity].feedOf(holderId), entity));

export const useRecord = (holderId, entity, id) =>
  useSelector(selectRecord, ENTITIES[entity].feedOf(holderId), entity, id);

export const useMayMake = (changes) =>
  useSelector(({ account, feeds }) =>
    changes.every((change) => mayMakeChange(account, change, recordFor(feeds, change))),
  );

export const useSyncStatus = (field) => useStore(useUser().sync, (status) => status[field]);

export const useHasSynced = () => useStore(useUser().sync, ({ syncedAt }) => syncedAt !== null);
