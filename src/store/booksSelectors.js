import { booksFeed } from '../../domain/feeds.js';
import { memoize } from '../../domain/memoize.js';
import { recordsIn, selectFarms } from './selectors.js';

const UNOPENED = {};

const booksOf = memoize((farm) =>
  memoize((feed) => ({
    farm,
    sales: recordsIn(feed, 'sales'),
    expenses: recordsIn(feed, 'expenses'),
  })),
);

/** Each farm with its money. An item stays the same object until that farm or its money changes. */
export const selectBooks = (state) =>
  selectFarms(state).map((farm) => booksOf(farm)(state.feeds[booksFeed(farm.id)] ?? UNOPENED));
