// A feed is the set of records that one audience may read. A farm's is for its owner and supervisors.

export const farmFeed = (farmId) => `farm-${farmId}`;

/** A feed is listed with the revision at which each of its collections last changed. */
export const latestRevision = (revisions) => Math.max(0, ...Object.values(revisions));

export const PATH = {
  user: (uid) => `users/${uid}`,
  outbox: (uid, installId) => `users/${uid}/outbox/${installId}`,
  receipt: (uid, installId) => `users/${uid}/receipts/${installId}`,
  feed: (feedId) => `feeds/${feedId}`,
  collection: (feedId, entity) => `feeds/${feedId}/${entity}`,
  record: ({ feedId, entity, id }) => `feeds/${feedId}/${entity}/${id}`,
};
