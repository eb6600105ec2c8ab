import { BATCH } from '../../domain/limits.js';
import { unsentItems } from '../store/outbox.js';

function nextBatch(state) {
  const items = [];
  let characters = 0;
  for (const item of unsentItems(state)) {
    characters += JSON.stringify(item).length;
    if (items.length === BATCH.changes || (items.length > 0 && characters > BATCH.characters))
      break;
    items.push(item);
  }
  return items;
}

/** Sends the outbox, a batch at a time, until every change that is ready has its verdict. */
export async function push(store, { backend, clock }) {
  const { account, progress } = store.getState();
  for (let items; (items = nextBatch(store.getState())).length > 0;) {
    const batch = { installId: progress.installId, sentAt: clock.now(), items };
    const verdicts = await backend.sendBatch(account.uid, batch);
    // An earlier attempt that arrived late may have replaced the batch that the server answered.
    const answers = verdicts.filter(({ seq }) => items.some((item) => item.seq === seq));
    if (answers.length === 0) throw new Error('The server answered another batch.');
    await store.saveVerdicts(answers);
  }
}
