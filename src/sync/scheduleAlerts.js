import { setHours } from 'date-fns/setHours';
import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { dateOf, dayOf } from '../../domain/days.js';
import { oldestNewsDay } from '../../domain/team/alerts.js';

const ALERT_HOUR = 7;
// iOS keeps only the next 64.
const MOST_AHEAD = 60;

const inTurn = pLimit(1);

async function reconcile(store, { notifier, clock }, alerts, describe) {
  const [now, today] = [clock.now(), dayOf(clock.now())];
  const due = alerts.filter(({ day }) => day <= today);
  const wanted = new Map(
    alerts.slice(0, due.length + MOST_AHEAD).map((alert) => [alert.key, alert]),
  );
  const saved = store.getState().drafts.alertLedger ?? {};
  const ledger = { ...saved };

  try {
    for (const [key, { id, at, words }] of Object.entries(saved)) {
      if (at <= now) {
        // One that has fired is remembered while it could be listed again. Signing out lists none.
        if (wanted.size > 0 && !wanted.has(key) && dayOf(at) < oldestNewsDay(today))
          delete ledger[key];
      } else if (!wanted.has(key) || !isEqual(words, describe(wanted.get(key)))) {
        await notifier.cancel(id);
        delete ledger[key];
      }
    }
    for (const alert of [...wanted.values()].filter(({ key }) => !(key in ledger))) {
      const at = alert.day <= today ? now : setHours(dateOf(alert.day), ALERT_HOUR).getTime();
      const words = describe(alert);
      const id = await notifier.schedule(at, words.title, words.body);
      ledger[alert.key] = at > now ? { id, at, words } : { at };
    }
  } finally {
    if (!isEqual(ledger, saved)) await store.saveDraft('alertLedger', ledger);
  }
}

/**
 * Makes the Notifier hold exactly these alerts, soonest first, each once. `describe(alert)` gives its
 * `{ title, body }`. If notifications are denied, the app's own list still shows them.
 */
export async function scheduleAlerts(store, services, alerts, describe) {
  if (services.notifier) await inTurn(reconcile, store, services, alerts, describe).catch(() => {});
}
