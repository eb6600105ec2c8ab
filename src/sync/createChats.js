import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { WAIT_MS } from '../../domain/ai/limits.js';
import { preview } from '../../domain/assistant/proposals.js';
import { summarise } from '../../domain/assistant/summary.js';
import { chatDraftName, selectChat, selectOrphanedChats } from '../store/chatSelectors.js';
import { isUploaded } from '../store/selectors.js';

const MOST_EXCHANGES = 50;

/** A settled card keeps its count, but not its palms, which can be many. */
const settled = ({ card: { palms, ...card }, ...exchange }, outcome) => ({
  ...exchange,
  card: { ...card, outcome },
});

const withoutOpenCard = (exchange) =>
  exchange.card && !exchange.card.outcome ? settled(exchange, 'cancelled') : exchange;

/**
 * Each farm's chat with the assistant, kept on this phone. An exchange is `{ id, question }` with the
 * `reply` and any `card` or `doubt`, or else a `problem`. The state marks the ids being asked.
 */
export function createChats(store, sync, { backend, newId }) {
  const asking = createStore(() => ({}));
  const inTurn = pLimit(1);

  const edit = (farmId, change) =>
    inTurn(() =>
      store.saveDraft(chatDraftName(farmId), change(selectChat(store.getState(), farmId))),
    );

  async function answerTo(question, { records, language, history }) {
    const { farm, today } = records;
    if (!isUploaded(store.getState(), farm.id)) await sync.syncNow();
    const summary = summarise(records, question);
    const request = { farmId: farm.id, language, today, question, summary, history };
    const { proposal, ...reply } = await backend.call('askAssistant', request, WAIT_MS.phone);
    return { reply, ...(proposal && preview(proposal, records)) };
  }

  async function ask({ id, question }, context) {
    const outcome = await answerTo(question, context).catch(({ code = 'unexpected', details }) => ({
      problem: { code, details },
    }));
    // After "no, only the Khalas", the card that it corrects must not stay open.
    const other = outcome.card ? withoutOpenCard : (exchange) => exchange;
    await edit(context.records.farm.id, (chat) =>
      chat.map((each) => (each.id === id ? { id, question, ...outcome } : other(each))),
    );
  }

  const clear = (farmId) => edit(farmId, () => null);

  // A chat holds its farm's figures, so it goes when the farm does. A failure is met at the next sync.
  sync.subscribe(({ syncedAt }, before) => {
    if (syncedAt !== before.syncedAt)
      Promise.allSettled(selectOrphanedChats(store.getState()).map(clear));
  });

  return Object.assign(asking, {
    /** Asks a question, or with its `id`, asks it again. `onKept` is called once it is on the disk. */
    async send({ id = newId(), question }, context, onKept) {
      if (asking.getState()[id]) return;
      asking.setState({ [id]: true });
      try {
        await edit(context.records.farm.id, (chat) =>
          [...chat.filter((each) => each.id !== id), { id, question }].slice(-MOST_EXCHANGES),
        );
        onKept?.();
        await ask({ id, question }, context);
      } finally {
        asking.setState({ [id]: false });
      }
    },
    /** Closes a card as 'saved', 'undone' or 'cancelled'. */
    settle: (farmId, id, outcome) =>
      edit(farmId, (chat) => chat.map((each) => (each.id === id ? settled(each, outcome) : each))),
    clear,
  });
}
