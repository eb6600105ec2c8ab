import { applyChange, mayMakeChange } from '../../domain/changes/rules.js';
import { PATH } from '../../domain/feeds.js';
import { Refusal } from '../../domain/refusal.js';
import { coversEntry, endsAccess } from '../../domain/subscription.js';
import { CONSEQUENCES } from './consequences.js';
import { openHead } from './openHead.js';
import { recountPalms } from './palmCount.js';
import { readHead, readRecord, writeRecord } from './records.js';

async function store(workspace, head, change, { author, stamp, madeAt }) {
  const before = await readRecord(workspace, change);
  const after = applyChange(before, change, { author, stamp });
  if (after === before) return;

  const { check, follow } = CONSEQUENCES[change.entity] ?? {};
  const event = { change, head, before, after };
  await check?.(workspace, event);
  const counts = recountPalms(head, change, before, after);
  const updatedAt = Math.max(madeAt, before?.updatedAt ?? 0);
  await writeRecord(workspace, change, { ...after, updatedAt }, { ...head, ...counts });
  await follow?.(workspace, event);
}

/** Applies one valid change to the workspace, or refuses it and leaves the workspace as it was. */
export async function admitChange(workspace, change, context) {
  const head = await openHead(workspace, change, context.author);
  const record = await readRecord(workspace, change);
  if (record && change.op === 'create') CONSEQUENCES[change.entity]?.checkRepeat?.(change, record);
  if (head.deleted || record?.deleted) return;

  if (!record && change.op !== 'create') throw new Refusal('missing');
  if (!mayMakeChange(context.author, change, record)) throw new Refusal('notAllowed');
  // Staff work under their owner's subscription, in their own feed too.
  const payerId = context.author.employerId ?? head.ownerId;
  const { subscription } = await workspace.get(PATH.user(payerId));
  if (!endsAccess(change) && !coversEntry(subscription, context.madeAt, workspace.now))
    throw new Refusal('subscriptionLapsed');

  const redirected = CONSEQUENCES[change.entity]?.redirect?.(change, record);
  if (redirected)
    await store(workspace, await readHead(workspace, redirected.feedId), redirected, context);
  else await store(workspace, head, change, context);
}
