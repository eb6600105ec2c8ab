import { hire } from '../../dev/sample/serverUser.js';
import { assignTask } from '../../domain/changes/teamChanges.js';
import { selectRecord } from '../../src/store/selectors.js';
import { selectPerson } from '../../src/store/teamSelectors.js';
import { admin } from './admin.js';
import { emulatorPhone } from './emulatorPhone.js';
import { newId, syncAll } from './headlessPhone.js';
import { palmsNumbered } from './work.js';

/** A headless phone of someone who has joined the owner's team. */
export async function hired(owner, role, farmIds, fields) {
  const phone = await emulatorPhone();
  phone.memberId = await hire(admin, owner, phone, {
    name: `The ${role}`,
    role,
    farmIds,
    ...fields,
  });
  await syncAll(phone, owner);
  return phone;
}

/** An owner, a supervisor and a worker on one farm, on the emulators. */
export async function crewOnFarm() {
  const owner = await emulatorPhone();
  const farmId = await owner.addFarm();
  const supervisor = await hired(owner, 'supervisor', [farmId]);
  const worker = await hired(owner, 'worker', [farmId]);
  return { owner, supervisor, worker, farmId, syncCrew: () => syncAll(owner, supervisor, worker) };
}

export async function giveTask(phone, farmId, assigneeId, fields) {
  const palms = palmsNumbered(phone, farmId, '2-4');
  const task = {
    id: newId(),
    loggedAt: Date.now(),
    title: 'Cut the dry fronds',
    due: '2099-01-01',
    assigneeId,
    palms,
    ...fields,
  };
  await phone.write(assignTask(phone.farm(farmId), task));
  return task.id;
}

export const taskOn = (phone, farmId, id) =>
  selectRecord(phone.state(), `farm-${farmId}`, 'tasks', id);

export const personOn = (phone, memberId = phone.memberId) => selectPerson(phone.state(), memberId);
