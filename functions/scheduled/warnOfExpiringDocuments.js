import { GrpcStatus } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { addressOf } from '../../domain/changes/recordChanges.js';
import { addDaysTo, dateOf, dayOf } from '../../domain/days.js';
import { holderOf, PATH } from '../../domain/feeds.js';
import { expiryWarnings } from '../../domain/team/alerts.js';
import { documentTitle, WARNING_DAYS } from '../../domain/team/documents.js';
import { isLive } from '../../domain/records/plainRecord.js';
import { notify } from '../services/notify.js';
import { EXPIRY } from '../team/messages.js';
import { pagesOf } from './pages.js';

/** A notice is claimed before it is sent, and given back if that fails, for the next run to try. */
async function sendOnce(notice, expiresAt, send) {
  try {
    await notice.create({ expiresAt });
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return;
    throw error;
  }
  await send().catch((error) => {
    warn('An expiry warning was not sent', { cause: error.code });
    return notice.delete();
  });
}

async function warnOwner(services, feedId, document, today) {
  const read = async (path) => (await services.db.doc(path).get()).data();
  const member = await read(PATH.record(addressOf('members', holderOf(feedId))));
  if (!isLive(member) || member.archived) return;

  const [{ key }] = expiryWarnings(document, today);
  await sendOnce(
    services.db.doc(`notices/${feedId}-${key}`),
    dateOf(addDaysTo(document.expiresOn, 2)),
    async () => {
      const { address, language } = await read(PATH.user((await read(PATH.feed(feedId))).ownerId));
      const facts = {
        name: member.name,
        title: documentTitle(document.title, language),
        day: document.expiresOn,
      };
      await notify(services, address, EXPIRY[language](facts));
    },
  );
}

export async function warnOfExpiringDocuments(services) {
  const today = dayOf(services.clock.now());
  const expiring = services.db
    .collectionGroup('documents')
    .where('expiresOn', '>=', today)
    .where('expiresOn', '<=', addDaysTo(today, WARNING_DAYS[0]))
    .orderBy('expiresOn');
  for await (const page of pagesOf(expiring)) {
    for (const { address, record } of page)
      await warnOwner(services, address.feedId, record, today);
  }
}
