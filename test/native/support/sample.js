import { act } from '@testing-library/react-native';
import { addRecords } from '../../../dev/sample/addRecords.js';
import { batchWriter } from '../../../dev/sample/batchWriter.js';
import { AILMENTS } from '../../../domain/ai/ailments.js';
import { addressOf } from '../../../domain/changes/recordChanges.js';
import { addDaysTo, dayOf } from '../../../domain/days.js';
import { storeAnalysis } from '../../../functions/ai/photos.js';
import { newId } from '../../support/headlessPhone.js';
import { memoryServer } from '../../support/memory/server.js';

/** One identification and one diagnosis, which share the id that this gives. */
async function addAnalyses({ server, owner, north }) {
  const { uid } = owner.account;
  const request = { id: newId(), farmId: north.id, photoPath: null, takenAt: server.clock.now() };
  const add = (entity, holderId, findings) =>
    server.inTransaction((workspace) =>
      storeAnalysis(workspace, {
        uid,
        request,
        address: addressOf(entity, holderId, request.id),
        findings: { model: 'test', confidence: 0.7, ...findings },
      }),
    );
  const alternatives = [{ variety: 'barhi', confidence: 0.2 }];
  await add('identifications', uid, { predicted: 'khalas', corrected: null, alternatives });
  await add('diagnoses', north.id, { result: Object.keys(AILMENTS)[0], part: 'trunk' });
  return request.id;
}

/** The sample farms and a user of each role, on a server in memory. */
export async function sampleFarms() {
  const server = memoryServer();
  const { clock, backend, hire } = server;
  const sample = {
    server,
    hire,
    day: (daysAhead) => addDaysTo(dayOf(clock.now()), daysAhead),

    /** A headless phone of the owner's, holding all that has reached the server. */
    async secondPhone() {
      // A save is sent a moment after it is shown.
      await act(() => clock.advance(1000));
      const phone = await server.openPhone(sample.owner.account);
      await phone.pull();
      return phone;
    },
  };
  for (const role of ['owner', 'supervisor', 'worker']) {
    const account = server.addUser(role);
    const write = batchWriter(clock, (batch) => backend.sendBatch(account.uid, batch));
    sample[role] = { account, write };
  }
  await addRecords(sample);
  sample.analysisId = await addAnalyses(sample);
  return sample;
}
