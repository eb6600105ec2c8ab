import { addressOf } from '../../domain/changes/recordChanges.js';
import { booksFeed, farmFeed, holderOf, holdersOf, PATH } from '../../domain/feeds.js';
import { Refusal } from '../../domain/refusal.js';
import { TIERS } from '../../domain/subscription.js';
import { leaveProblem } from '../../domain/team/leave.js';
import { forgetExample } from '../ai/examples.js';
import { followMember, shareWithFarms } from '../team/membership.js';
import { checkAssignee, copyTask, copyTasks } from '../team/taskCopies.js';
import { listRecords, readHead, readRecord, writeHead } from './records.js';

/** The head stays, as the feed's tombstone. */
async function endFeed(workspace, feedId) {
  const head = await readHead(workspace, feedId);
  if (head) await writeHead(workspace, feedId, { ...head, readers: [head.ownerId], deleted: true });
}

/**
 * What a change means beyond its own record. `check` may refuse it before anything is written, `follow`
 * then updates what depends on it, and `redirect` takes a change to a copy to the record that rules.
 * A create that finds its record there changes nothing, unless `checkRepeat` refuses it.
 */
export const CONSEQUENCES = {
  farms: {
    async check(workspace, { head, before }) {
      const { subscription, feeds } = await workspace.get(PATH.user(head.ownerId));
      const isFull = holdersOf(feeds, farmFeed).length >= TIERS[subscription.tier].farms;
      if (!before && isFull) throw new Refusal('farmLimit');
    },
    async follow(workspace, { change, before, after }) {
      if (after.deleted) {
        await copyTasks(workspace, after.id);
        for (const feedId of [change.feedId, booksFeed(after.id)]) await endFeed(workspace, feedId);
      } else if (before && before.name !== after.name) {
        await copyTasks(workspace, after.id, { doneAt: null });
      }
    },
  },

  palms: {
    async follow(workspace, { change, before, after }) {
      const renumbered = before && before.number !== after.number;
      if (renumbered) await copyTasks(workspace, holderOf(change.feedId), { doneAt: null });
    },
  },

  tasks: {
    check: checkAssignee,
    async follow(workspace, { change, before, after }) {
      for (const memberId of new Set([before?.assigneeId, after.assigneeId].filter(Boolean))) {
        await copyTask(workspace, holderOf(change.feedId), after, memberId);
      }
    },
  },

  identifications: { follow: forgetExample },

  assignments: {
    redirect(change, copy) {
      if (copy.gone) throw new Refusal('taskTakenAway');
      return { ...change, ...addressOf('tasks', copy.farmId, copy.id) };
    },
  },

  members: {
    async check(workspace, { change, after }) {
      const payroll = after.deleted ? await listRecords(workspace, change.feedId, 'payItems') : [];
      if (payroll.length > 0) throw new Refusal('hasPayroll');
    },
    async follow(workspace, { change, before, after }) {
      await followMember(workspace, before, after);
      if (after.deleted) await endFeed(workspace, change.feedId);
    },
  },

  payItems: {
    // Another phone has used this month's salary id. That is harmless only if it posted the same.
    checkRepeat({ fields }, stored) {
      if (stored.amount !== fields.amount) throw new Refusal('salaryChangedElsewhere');
    },
  },

  leave: {
    async check(workspace, { change, after }) {
      const problem =
        !after.deleted && leaveProblem(after, await listRecords(workspace, change.feedId, 'leave'));
      if (problem) throw new Refusal(problem);
    },
    async follow(workspace, { change }) {
      const member = await readRecord(workspace, addressOf('members', holderOf(change.feedId)));
      await shareWithFarms(workspace, member, member.farmIds);
    },
  },
};
