import { MOST_EXAMPLES } from '../../domain/ai/limits.js';
import { PATH } from '../../domain/feeds.js';

// An example is the miniature of an identified date. It teaches nothing until it has been corrected.

const folderOf = (ownerId) => `${PATH.user(ownerId)}/examples`;

export const examplePath = ({ ownerId, byUserId, id }) => `${folderOf(ownerId)}/${byUserId}-${id}`;

/** An owner's latest corrections as `{ photo, variety }`, the newest first. */
export async function latestExamples({ db }, ownerId) {
  const corrected = db.collection(folderOf(ownerId)).orderBy('correctedAt', 'desc');
  const { docs } = await corrected.limit(MOST_EXAMPLES).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Deleting an identification takes back what it taught. */
export async function forgetExample(workspace, { before }) {
  const path = examplePath(before);
  if (await workspace.get(path)) workspace.put(path, { deleted: true });
}
