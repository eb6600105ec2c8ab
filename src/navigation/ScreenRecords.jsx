import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';
import { RecordsContext, useUser } from '../hooks/useUser.js';

const COVERED_LAG_MS = 150;

/** The store as one screen sees it. A covered screen follows late, so the one in sight draws first. */
export default function ScreenRecords({ isInSight, children }) {
  const { store } = useUser();
  const [records] = useState(() => createStore(store.getState));

  useLayoutEffect(() => {
    const catchUp = () => records.setState(store.getState(), true);
    catchUp();
    return store.subscribe(isInSight ? catchUp : () => setTimeout(catchUp, COVERED_LAG_MS));
  }, [store, records, isInSight]);

  return <RecordsContext value={records}>{children}</RecordsContext>;
}
