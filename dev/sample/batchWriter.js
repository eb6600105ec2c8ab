import { BATCH } from '../../domain/limits.js';
import { newId } from './records.js';

/** A `write(changes)` that hands its batches straight to `apply`, and throws if one is refused. */
export function batchWriter(clock, apply) {
  const installId = newId();
  let seq = 0;

  return async function write(changes) {
    for (let first = 0; first < changes.length; first += BATCH.changes) {
      const sentAt = clock.now();
      const items = changes
        .slice(first, first + BATCH.changes)
        .map((change) => ({ seq: (seq += 1), updatedAt: sentAt, change }));
      const verdicts = await apply({ installId, sentAt, items });
      const index = verdicts.findIndex((verdict) => verdict.refused);
      if (index >= 0)
        throw new Error(`${verdicts[index].refused}: ${JSON.stringify(items[index].change)}`);
    }
  };
}
