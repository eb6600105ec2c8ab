import { addressOf } from '../../domain/changes/recordChanges.js';
import { dayIn } from '../../domain/days.js';
import { farmFeed, PATH } from '../../domain/feeds.js';
import { Refusal } from '../../domain/refusal.js';
import { passes } from '../../domain/schemas.js';
import { tierAt, TIERS } from '../../domain/subscription.js';
import { inTransaction } from '../sync/inTransaction.js';
import { readHead, readRecord } from '../sync/records.js';

const ROLES = ['owner', 'supervisor'];

export const allowancePath = (ownerId) => `${PATH.user(ownerId)}/usage/model`;

/**
 * Checks a request's shape and size, the caller's stored role, their place on its farm and that farm's
 * subscription. Gives the `caller`: `{ role, farm, ownerId, tier }`.
 */
export async function admit(services, uid, schema, request) {
  if (!passes(schema, request)) throw new Refusal('invalid');
  return inTransaction(services, async (workspace) => {
    const user = await workspace.get(PATH.user(uid));
    if (!user) throw new Refusal('signedOut');
    if (!ROLES.includes(user.role)) throw new Refusal('notAllowed');

    const head = await readHead(workspace, farmFeed(request.farmId));
    if (!head?.readers.includes(uid) || head.deleted) throw new Refusal('noAccess');
    const { subscription } = await workspace.get(PATH.user(head.ownerId));
    const tier = tierAt(subscription, workspace.now);
    if (tier === 'none') throw new Refusal('subscriptionLapsed');

    const farm = await readRecord(workspace, addressOf('farms', request.farmId));
    return { role: user.role, farm, ownerId: head.ownerId, tier };
  });
}

/** Asks the model, for one call of the daily allowance that an owner shares with their staff. */
export async function askModel(services, { ownerId, tier }, question) {
  if (!services.model) throw new Refusal('modelNotSetUp');
  const { aiCallsPerDay } = TIERS[tier];
  const path = allowancePath(ownerId);

  const day = await inTransaction(services, async (workspace) => {
    const today = dayIn('UTC', workspace.now);
    const stored = await workspace.get(path);
    const usage = stored?.day === today ? stored : { day: today, calls: 0, failures: 0 };
    // Failures cost the user nothing. They can still cost the publisher, so only so many are free.
    const spent = usage.calls - Math.min(usage.failures, aiCallsPerDay);
    if (spent >= aiCallsPerDay) throw new Refusal('allowanceSpent', { max: aiCallsPerDay });
    workspace.put(path, { ...usage, calls: usage.calls + 1 });
    return today;
  });

  try {
    return { ...(await services.model.ask(question)), model: services.model.name };
  } catch (error) {
    await inTransaction(services, async (workspace) => {
      const usage = await workspace.get(path);
      if (usage?.day === day) workspace.put(path, { ...usage, failures: usage.failures + 1 });
    });
    throw error;
  }
}
