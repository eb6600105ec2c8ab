import { newMember } from '../../../dev/sample/records.js';
import { addressOf } from '../../../domain/changes/recordChanges.js';
import { farmFeed, PATH } from '../../../domain/feeds.js';
import { applyBatch } from '../../../functions/sync/applyBatch.js';
import { readRecord } from '../../../functions/sync/records.js';
import { createWorkspace } from '../../../functions/sync/workspace.js';
import { linkMember } from '../../../functions/team/membership.js';
import { newId, openHeadlessPhone } from '../headlessPhone.js';
import { DAY, manualClock } from './clock.js';

const overTheWire = (value) => value && JSON.parse(JSON.stringify(value));

/** The real apply code over a Map in place of Firestore, for tests that need thousands of syncs. */
export function memoryServer() {
  const documents = new Map();
  const clock = manualClock();
  const read = (path) => overTheWire(documents.get(path));

  const under = (collection) =>
    [...documents.keys()].filter((path) => path.startsWith(`${collection}/`));
  const source = {
    readAll: async (paths) => paths.map(read),
    query: async (collection) => under(collection).map((path) => [path, read(path)]),
  };

  async function inTransaction(work) {
    const workspace = createWorkspace(source, clock.now());
    const result = await work(workspace);
    for (const [path, document] of workspace.edits()) documents.set(path, document);
    return result;
  }

  const backend = {
    sendBatch: (uid, batch) =>
      inTransaction((workspace) => applyBatch(workspace, { uid, ...overTheWire(batch) })),
    readTime: async () => clock.now(),
    readUser: async (uid) => read(PATH.user(uid)),
    async readPage({ feedId, entity, after, pageSize }) {
      const news = under(PATH.collection(feedId, entity)).filter(
        (path) => documents.get(path).revision > after,
      );
      return news
        .map(read)
        .sort((a, b) => a.revision - b.revision)
        .slice(0, pageSize);
    },
  };

  return {
    documents,
    clock,
    backend,
    inTransaction,
    addUser(role = 'owner') {
      const account = { uid: newId(), role, address: `${role}@example.com` };
      const { uid, ...profile } = account;
      documents.set(PATH.user(uid), {
        ...profile,
        subscription: { tier: 'premium', expiresAt: clock.now() + 1000 * DAY },
        feeds: {},
      });
      return account;
    },
    /** Phones learn of it only at their next pull. */
    subscribe({ uid }, tier, days) {
      documents.get(PATH.user(uid)).subscription = { tier, expiresAt: clock.now() + days * DAY };
    },
    setAccess({ uid }, farmId, granted) {
      const head = documents.get(PATH.feed(farmFeed(farmId)));
      const { feeds } = documents.get(PATH.user(uid));
      head.readers = granted ? [...head.readers, uid] : head.readers.filter((id) => id !== uid);
      if (granted) feeds[farmFeed(farmId)] = head.revisions;
      else delete feeds[farmFeed(farmId)];
    },
    /** Adds the `staff` user to the team, as an accepted invitation does. */
    async hire(owner, staff, fields) {
      staff.memberId = newId();
      await owner.write(newMember(staff.memberId, { address: staff.account.address, ...fields }));
      await inTransaction(async (workspace) => {
        const member = await readRecord(workspace, addressOf('members', staff.memberId));
        await linkMember(workspace, member, staff.account.uid);
      });
      return staff.memberId;
    },
    openPhone: (account, options) => openHeadlessPhone({ backend, clock, account, ...options }),
  };
}
