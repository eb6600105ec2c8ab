import { markOverdueTasks } from '../../functions/scheduled/markOverdueTasks.js';
import { warnOfExpiringDocuments } from '../../functions/scheduled/warnOfExpiringDocuments.js';

const EVERY_MS = 60_000;

/** The emulator has no scheduler, so the dev command calls the scheduled functions' handlers. */
export function runSchedule(services) {
  for (const check of [markOverdueTasks, warnOfExpiringDocuments]) {
    setInterval(() => check(services).catch(console.error), EVERY_MS);
  }
}
