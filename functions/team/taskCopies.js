import { addressOf } from '../../domain/changes/recordChanges.js';
import { farmFeed, holderOf, memberFeed, PATH } from '../../domain/feeds.js';
import { numbersOf } from '../../domain/palms/numberRanges.js';
import { slotsByBlock } from '../../domain/palms/palmSet.js';
import { Refusal } from '../../domain/refusal.js';
import { worksOn } from '../../domain/team/colleague.js';
import { listRecords, readHead, readRecord, writeCopy } from '../sync/records.js';

// A worker cannot read the farm, so each task is copied to its assignee's feed with all that it needs.

export async function checkAssignee(workspace, { change, head, before, after }) {
  if (after.deleted || after.assigneeId === before?.assigneeId) return;
  const memberHead = await readHead(workspace, memberFeed(after.assigneeId));
  if (memberHead?.ownerId !== head.ownerId) throw new Refusal('missing');
  const member = await readRecord(workspace, addressOf('members', after.assigneeId));
  if (!worksOn(member, holderOf(change.feedId))) throw new Refusal('notOnFarm');
}

async function readNumbers(workspace, farmId, palms) {
  const addresses = slotsByBlock(palms).map(([blockId]) => addressOf('palms', farmId, blockId));
  await workspace.load(addresses.map(PATH.record));
  const grove = new Map();
  for (const address of addresses) {
    const block = await readRecord(workspace, address);
    if (block) grove.set(block.id, block);
  }
  return numbersOf(grove, palms);
}

/** Brings one person's copy into line with a task. A copy that is `gone`, unlike a deleted one, can return. */
export async function copyTask(workspace, farmId, task, memberId) {
  const member = await readRecord(workspace, addressOf('members', memberId));
  if (member.deleted) return;
  const farm = await readRecord(workspace, addressOf('farms', farmId));
  const { id, title, due, timeZone, loggedAt, doneAt } = task;
  const photoPath = task.photoOf === memberId ? task.photoPath : null;
  const address = addressOf('assignments', memberId, id);

  if (task.deleted || farm.deleted) return writeCopy(workspace, address, { id, deleted: true });
  if (task.assigneeId !== memberId || !worksOn(member, farmId))
    return writeCopy(workspace, address, { id, gone: true });
  await writeCopy(workspace, address, {
    ...{ id, title, due, timeZone, loggedAt, doneAt, photoPath, farmId },
    farmName: farm.name,
    numbers: await readNumbers(workspace, farmId, task.palms ?? {}),
    assignedAt: (await readRecord(workspace, address))?.assignedAt ?? workspace.now,
  });
}

/** Does the same for each of a farm's tasks that has these field values. */
export async function copyTasks(workspace, farmId, equalities) {
  const tasks = await listRecords(workspace, farmFeed(farmId), 'tasks', equalities);
  await workspace.load(
    tasks.map(({ assigneeId, id }) => PATH.record(addressOf('assignments', assigneeId, id))),
  );
  for (const task of tasks) await copyTask(workspace, farmId, task, task.assigneeId);
}
