import assert from 'node:assert/strict';
import { test } from 'node:test';
import { collection, deleteDoc, doc, getDocs, setDoc, setLogLevel } from 'firebase/firestore/lite';
import { addressOf } from '../../../domain/changes/recordChanges.js';
import { memberChanges } from '../../../domain/changes/teamChanges.js';
import { PATH } from '../../../domain/feeds.js';
import { ENTITIES } from '../../../domain/records/entities.js';
import { signedOutClient } from '../../support/client.js';
import { crewOnFarm, hired } from '../../support/crew.js';
import { emulatorPhone } from '../../support/emulatorPhone.js';
import { newId } from '../../support/headlessPhone.js';
import { sendUnchecked } from '../../support/uncheckedBatch.js';
import { palmsNumbered } from '../../support/work.js';
import { recordTable } from './records.js';

setLogLevel('silent');

const { owner, supervisor, worker, farmId } = await crewOnFarm();
const removedSupervisor = await hired(owner, 'supervisor', [farmId]);
const anotherWorker = await hired(owner, 'worker', [farmId]);
// Their phone does not sync again, so its token still says "supervisor".
await owner.write(
  memberChanges.update(removedSupervisor.memberId, removedSupervisor.memberId, { archived: true }),
);
await owner.sync();

const PEOPLE = {
  supervisor,
  worker,
  anotherWorker,
  removedSupervisor,
  anotherOwner: await emulatorPhone(),
  owner,
};
const READERS = { ...PEOPLE, stranger: { client: signedOutClient() } };
const TABLE = recordTable({
  farm: owner.farm(farmId),
  palms: palmsNumbered(owner, farmId, '1-2'),
  memberId: worker.memberId,
});

async function whoSucceeds(people, attempt) {
  const names = [];
  for (const [name, phone] of Object.entries(people)) if (await attempt(phone)) names.push(name);
  return names.sort();
}

const isAllowed = (request) =>
  request.then(
    () => true,
    ({ code }) => assert.equal(code, 'permission-denied'),
  );

async function isAccepted(phone, changes) {
  const [outcome] = await sendUnchecked(phone, changes);
  assert.ok(['accepted', 'noAccess', 'notAllowed'].includes(outcome), outcome);
  return outcome === 'accepted';
}

async function ownersRecord(entity) {
  const { make, at, existing, analyse } = TABLE[entity];
  if (analyse) return addressOf(entity, ...(await analyse(owner)));
  if (existing) return addressOf(entity, existing);
  const [change] = make(newId());
  assert.ok(await isAccepted(owner, [change]));
  return at ? addressOf(entity, at, change.id) : { feedId: change.feedId, entity, id: change.id };
}

test('the table has every kind of record', () => {
  assert.deepEqual(Object.keys(TABLE).sort(), Object.keys(ENTITIES).sort());
});

for (const [entity, { reads, make, bodies, may }] of Object.entries(TABLE)) {
  const { operations, holdsFeed } = ENTITIES[entity];

  test(`rules: ${entity} are read by ${reads.join(' and ')}, and written by no client`, async () => {
    const address = await ownersRecord(entity);
    const viaRules = (request) =>
      whoSucceeds(READERS, ({ client: { db } }) => isAllowed(request(db)));
    assert.deepEqual(
      await viaRules((db) => getDocs(collection(db, PATH.collection(address.feedId, entity)))),
      reads,
    );
    assert.deepEqual(await viaRules((db) => setDoc(doc(db, PATH.record(address)), {})), []);
    assert.deepEqual(await viaRules((db) => deleteDoc(doc(db, PATH.record(address)))), []);
  });

  for (const op of Object.keys(operations)) {
    test(`apply: who may ${op} ${entity}`, async () => {
      const attempt = async (phone) =>
        isAccepted(
          phone,
          op === 'create'
            ? make(newId())
            : [{ ...(await ownersRecord(entity)), op, ...bodies[op] }],
        );

      if (holdsFeed && op === 'create') {
        assert.deepEqual(await whoSucceeds({ owner, supervisor, worker }, attempt), ['owner']);
      } else if (holdsFeed && op === 'delete') {
        // The owner's turn would end the feed that the other rows need.
        const { owner: _, ...others } = PEOPLE;
        assert.deepEqual(await whoSucceeds(others, attempt), []);
      } else {
        assert.deepEqual(await whoSucceeds(PEOPLE, attempt), ['owner', ...(may?.[op] ?? [])]);
      }
    });
  }
}
