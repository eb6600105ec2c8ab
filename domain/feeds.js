// A feed is the set of records that one audience may read. Its id is its kind and its holder's id.

/** For a farm's owner and supervisors. */
export const farmFeed = (farmId) => `farm-${farmId}`;
/** A farm's money, for its owner alone. */
export const booksFeed = (farmId) => `books-${farmId}`;
/** For a member of the team and their owner. */
export const memberFeed = (memberId) => `member-${memberId}`;
/** For one user alone. */
export const userFeed = (uid) => `user-${uid}`;

export const holderOf = (feedId) => feedId.slice(feedId.indexOf('-') + 1);

/** The holders of those of a user's `feeds` that are of one kind. */
export const holdersOf = (feeds, feedOf) =>
  Object.keys(feeds)
    .filter((feedId) => feedId.startsWith(feedOf('')))
    .map(holderOf);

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
