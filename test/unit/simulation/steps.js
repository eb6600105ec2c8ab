import { setOnPalms } from '../../../domain/changes/palmChanges.js';
import { correctWork, workChanges } from '../../../domain/changes/workChanges.js';
import { farmFeed } from '../../../domain/feeds.js';
import { selectRecord } from '../../../src/store/selectors.js';
import { deleteFrom, logOn, palmsNumbered, workLogOf } from '../../support/work.js';

// Each step tells the model only once the phone has said that it saved.

async function offerUndo(phone, offer) {
  const ending = phone.offer;
  phone.offer = offer;
  if (ending?.writeId) await phone.store.release(ending.writeId);
}

async function deleteWork({ phone, farmId, model, random }, fromOnePalm) {
  const log = workLogOf(phone, farmId);
  const id = random.pick(Object.keys(log).sort());
  if (!id) return;
  const number = fromOnePalm ? random.pick(log[id].numbers) : undefined;
  const writeId = await (number
    ? deleteFrom(phone, farmId, id, number, { hold: true })
    : phone.write(workChanges.delete(farmId, id), { hold: true }));
  const undoInModel = model.delete(id, number);
  const undo = async () => {
    await phone.store.withdraw(writeId);
    undoInModel();
    delete phone.lastSeen[id];
  };
  await offerUndo(phone, { writeId, undo });
}

export async function restart(phone) {
  Object.assign(phone, { offer: null, crashed: false });
  phone.storage.beforeWrite = () => {};
  await phone.restart();
}

export const STEPS = {
  async log({ phone, farmId, model, random }) {
    const numbers = random.numbers();
    model.log(await logOn(phone, farmId, numbers, { id: random.id() }), numbers);
  },
  async editNote({ phone, farmId, model, random }) {
    const [id, note] = [random.pick(Object.keys(workLogOf(phone, farmId)).sort()), random.id()];
    if (!id) return;
    await phone.write(workChanges.update(farmId, id, { note }));
    model.editNote(id, note);
  },
  async correctPalms({ phone, farmId, model, random }) {
    const log = workLogOf(phone, farmId);
    const id = random.pick(Object.keys(log).sort());
    if (!id) return;
    const seen = log[id].numbers;
    const wanted = random.numbers(random.pick(seen));
    const entry = selectRecord(phone.state(), farmFeed(farmId), 'workEntries', id);
    await phone.write(correctWork(farmId, entry, { palms: palmsNumbered(phone, farmId, wanted) }));
    model.add(id, wanted);
    for (const number of seen) if (!wanted.includes(number)) model.delete(id, number);
  },
  deleteFromPalm: (scene) => deleteWork(scene, true),
  deleteFromAll: (scene) => deleteWork(scene, false),
  async bulkUpdate({ phone, farmId, model, random }) {
    const [numbers, notes] = [random.numbers(), random.id()];

    const { changes, undo } = setOnPalms(
      farmId,
      phone.grove(farmId),
      palmsNumbered(phone, farmId, numbers),
      { notes },
    );
    await phone.write(changes);
    const undoInModel = model.bulk({ numbers, value: notes, by: phone.state().progress.installId });
    await offerUndo(phone, { undo: () => phone.write(undo).then(undoInModel) });
  },
  async undo({ phone }) {
    await phone.offer?.undo();
    await offerUndo(phone, null);
  },
  letUndoLapse: ({ phone }) => offerUndo(phone, null),

  sync: ({ phone }) => phone.sync(),
  push: ({ phone }) => phone.push(),
  pull: ({ phone }) => phone.pull(),
  loseReply({ phone }) {
    phone.link = 'losingReplies';
    return phone.push().finally(() => (phone.link = 'up'));
  },
  async replayOldBatch({ phone, random }) {
    const old = random.pick(phone.calls.filter((call) => call.name === 'sendBatch'));
    if (old) await phone.services.backend.sendBatch(...old.inputs);
  },

  restart: ({ phone }) => restart(phone),
  crashSoon({ phone, random }) {
    let writesLeft = random.pick([0, 1, 2, 3, 4, 5, 6]);
    phone.storage.beforeWrite = () => {
      phone.crashed = writesLeft-- <= 0;
      if (phone.crashed) throw new Error('The app was killed.');
    };
  },
  fillOrFreeStorage({ phone: { storage }, random }) {
    storage.capacity = random.pick([Infinity, Infinity, storage.size(), storage.size() + 400]);
  },
  async reinstall({ phone }) {
    if (phone.outbox().length > 0) return;
    phone.storage.values.clear();
    await restart(phone);
  },
};
