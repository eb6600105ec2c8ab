import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { memberChanges } from '../../domain/changes/teamChanges.js';
import { selectChat } from '../../src/store/chatSelectors.js';
import { createChats } from '../../src/sync/createChats.js';
import { createSync } from '../../src/sync/createSync.js';
import { farmRecords } from '../support/assistant.js';
import { crewOnFarm } from '../support/crew.js';

const { owner, supervisor, farmId } = await crewOnFarm();
const sync = createSync(supervisor.store, supervisor.services);
const chats = createChats(supervisor.store, sync, supervisor.services);

const say = (question) =>
  chats.send(
    { question },
    { records: farmRecords(supervisor, farmId), language: 'en', history: [] },
  );
const cards = () =>
  selectChat(supervisor.state(), farmId).map(({ card }) => [card.count, card.outcome]);

test('a new card closes the one that it corrects', async () => {
  await say('Pruned all palms');
  await say('No, pruned palms 1 to 4');
  await sync.syncNow().then(settle);
  assert.deepEqual(cards(), [
    [10, 'cancelled'],
    [4, undefined],
  ]);
});

test('a chat leaves the phone of someone who is taken off its farm', async () => {
  await say('Watered all palms');
  const { memberId } = supervisor;
  await owner.write(memberChanges.update(memberId, memberId, { archived: true }));
  await owner.sync();
  await sync.syncNow().then(settle);
  assert.deepEqual(cards(), []);
});
