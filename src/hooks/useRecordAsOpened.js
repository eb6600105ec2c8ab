import { useEffect, useState } from 'react';
import { endOffersOn } from '../components/toast.js';
import { useRecord } from './useUser.js';

/** What a correction is measured against. An Undo on show must not change it under the form. */
export function useRecordAsOpened(holderId, entity, id) {
  const [record] = useState(useRecord(holderId, entity, id));
  useEffect(() => endOffersOn(id), [id]);
  return record;
}
