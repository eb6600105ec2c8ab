import { daysAt } from '../../domain/days.js';
import { statusOf } from '../../domain/team/tasks.js';
import { inTransaction } from '../sync/inTransaction.js';
import { readHead, readRecord, writeRecord } from '../sync/records.js';
import { pagesOf } from './pages.js';

const FIRST_TO_SEE_A_DAY = 'Pacific/Kiritimati';

/** Sets only the status, and no stamp, so a "done" from an offline phone still holds when it arrives. */
export async function markOverdueTasks(services) {
  const todayIn = daysAt(services.clock.now());
  const isLate = (task) => task?.status === 'open' && statusOf(task, todayIn) === 'overdue';
  const open = services.db.collectionGroup('tasks').where('status', '==', 'open');

  for await (const page of pagesOf(
    open.where('due', '<', todayIn(FIRST_TO_SEE_A_DAY)).orderBy('due'),
  )) {
    await inTransaction(services, async (workspace) => {
      for (const { address } of page.filter(({ record }) => isLate(record))) {
        const task = await readRecord(workspace, address);
        const { deleted } = await readHead(workspace, address.feedId);
        if (isLate(task) && !deleted)
          await writeRecord(workspace, address, { ...task, status: 'overdue' });
      }
    });
  }
}
