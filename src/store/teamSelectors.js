import { memberFeed } from '../../domain/feeds.js';
import { memoize } from '../../domain/memoize.js';
import { recordsIn } from './selectors.js';

/** A member, with all that is kept about them. */
const personIn = memoize((feed) => {
  const [member] = recordsIn(feed, 'members');
  return (
    member && {
      id: member.id,
      member,
      payItems: recordsIn(feed, 'payItems'),
      usedPayIds: new Set(feed.payItems?.keys()),
      documents: recordsIn(feed, 'documents'),
      leave: recordsIn(feed, 'leave'),
      assignments: recordsIn(feed, 'assignments').filter((copy) => !copy.gone),
    }
  );
});

const { compare } = new Intl.Collator();

const peopleIn = memoize((feeds) =>
  Object.values(feeds)
    .map(personIn)
    .filter(Boolean)
    .sort(({ member: a }, { member: b }) => a.archived - b.archived || compare(a.name, b.name)),
);

/** By name, with those who have left at the end. Staff have only themselves. */
export const selectPeople = (state) => peopleIn(state.feeds);

export function selectPerson({ feeds }, memberId) {
  const feed = feeds[memberFeed(memberId)];
  return feed && personIn(feed);
}
