import { chunksHolding, feedFolder, writeName } from './layout.js';
import { hasSettled, refusalOf, withVerdicts } from './outbox.js';

/** What sync does to the store, in an order that leaves it right if the app dies at any step. */
export function syncActions({ get, set, rebuild, disk }) {
  return {
    async saveVerdicts(verdicts) {
      const progress = withVerdicts(get(), verdicts);
      await disk.save('progress', progress);
      (verdicts.some((verdict) => verdict.refused) ? rebuild : set)({ progress });
    },

    async saveAccount(account) {
      await disk.save('account', account);
      set({ account });
    },

    /** Takes `{ [entity]: records }` and the revision that they bring the feed up to. */
    async saveFeed(feedId, news, cursor) {
      const feed = { ...get().pulled[feedId] };
      for (const [entity, records] of Object.entries(news)) {
        feed[entity] = new Map(feed[entity]);
        for (const record of records) feed[entity].set(record.id, record);
        const chunks = chunksHolding(feedId, entity, feed[entity], records);
        for (const [name, chunk] of chunks) await disk.save(name, chunk);
      }
      const cursors = { ...get().cursors, [feedId]: cursor };
      await disk.save('cursors', cursors);
      rebuild({ cursors, pulled: { ...get().pulled, [feedId]: feed } });
    },

    async keepOnlyFeeds(feedIds) {
      const kept = (byFeed) =>
        Object.fromEntries(Object.entries(byFeed).filter(([id]) => feedIds.includes(id)));
      const dropped = Object.keys(get().pulled).filter((id) => !feedIds.includes(id));
      if (dropped.length === 0) return;
      const cursors = kept(get().cursors);
      await disk.save('cursors', cursors);
      rebuild({ cursors, pulled: kept(get().pulled) });
      for (const feedId of dropped) await disk.removeFolder(feedFolder(feedId));
    },

    /** Until a first pull has ended, an empty phone does not mean an empty account. */
    async markPulled() {
      if (get().hasPulled) return;
      await disk.save('hasPulled', true);
      set({ hasPulled: true });
    },

    /** After a whole pull, lets go of each accepted change that has settled or lost its feed. */
    async trimOutbox() {
      const state = get();
      const stays = (item) =>
        item.seq > state.progress.answeredSeq ||
        refusalOf(state, item) ||
        (item.change.feedId in state.cursors && !hasSettled(state, item));
      if (state.writes.every((write) => write.items.every(stays))) return;

      const writes = [];
      for (const write of state.writes) {
        const rest = { ...write, items: write.items.filter(stays) };
        if (rest.items.length === 0) await disk.remove(writeName(write));
        else if (rest.items.length < write.items.length) await disk.save(writeName(write), rest);
        if (rest.items.length > 0) writes.push(rest);
      }
      rebuild({ writes });
    },
  };
}
