import { useState } from 'react';
import { useRecord } from './useUser.js';

/** What a correction is measured against. */
export function useRecordAsOpened(holderId, entity, id) {
  const [record] = useState(useRecord(holderId, entity, id));
  return record;
}
