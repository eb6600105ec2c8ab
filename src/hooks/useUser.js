import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { selectFarm, selectGrove } from '../store/selectors.js';

export const UserContext = createContext(null);

/** The signed-in user's `{ store, sync }`, for actions. Read through the hooks below. */
export const useUser = () => useContext(UserContext);

export const useSelector = (select, ...inputs) =>
  useStore(useUser().store, (state) => select(state, ...inputs));

export const useAccount = () => useSelector((state) => state.account);

export const useIsOwner = () => useSelector((state) => state.account.role === 'owner');

export const useFarm = (farmId) => useSelector(selectFarm, farmId);

export const useGrove = (farmId) => useSelector(selectGrove, farmId);

export const useSyncStatus = (field) => useStore(useUser().sync, (status) => status[field]);
