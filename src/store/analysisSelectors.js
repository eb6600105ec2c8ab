import { addressOf } from '../../domain/changes/recordChanges.js';
import { memoize } from '../../domain/memoize.js';

const FOLDER = 'photos/';

export const queuedDraftName = (id) => FOLDER + id;

const queuedIn = memoize((drafts) =>
  Object.entries(drafts)
    .filter(([name, draft]) => draft && name.startsWith(FOLDER))
    .map(([, draft]) => draft)
    .sort((a, b) => a.takenAt - b.takenAt),
);

/** The photos that have no result yet, oldest first. */
export const selectQueuedPhotos = (state) => queuedIn(state.drafts);

/** Identifications are kept by the user, and diagnoses by the farm. */
export const holderOfResults = ({ uid }, { entity, farmId }) =>
  entity === 'identifications' ? uid : farmId;

export const addressOfResult = (account, queued) =>
  addressOf(queued.entity, holderOfResults(account, queued), queued.id);
