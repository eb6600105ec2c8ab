import { number } from 'yup';
import { knowsTimeZone } from '../days.js';
import { farmFeed, memberFeed } from '../feeds.js';
import { isPalmSet } from '../palms/palmSet.js';
import { daySchema, idSchema, noteSchema, photoSchema, satisfying } from '../schemas.js';
import { plainOperations } from './plainRecord.js';
import { isOwnRecord } from './sharedRecord.js';

const moment = number().integer().min(0).max(8e15);

/** What the assignee reports. */
const PROGRESS_FIELDS = { doneAt: moment.nullable().defined(), photoPath: photoSchema };

export const TASK_FIELDS = {
  title: noteSchema.required(),
  assigneeId: idSchema,
  palms: satisfying(isPalmSet).nullable().defined(),
  due: daySchema.required(),
};

const plain = plainOperations({
  editable: { ...TASK_FIELDS, ...PROGRESS_FIELDS },
  fixed: {
    loggedAt: moment.required(),
    timeZone: satisfying(knowsTimeZone).required(),
  },
});

/** Notes who finished a task, and whose turn its photo is from. The `status` is for the server's query. */
const withStatus = (operation) => ({
  ...operation,
  apply(before, change, context) {
    const merged = operation.apply(before, change, context);
    const photoOf = before?.photoPath === merged.photoPath ? before.photoOf : merged.assigneeId;
    const task = { ...merged, photoOf };
    const stillOverdue = before?.status === 'overdue' && before.due === task.due;
    const doneBy = before?.doneAt === task.doneAt ? before.doneBy : context.author.uid;
    if (task.doneAt === null)
      return { ...task, doneBy: null, status: stillOverdue ? 'overdue' : 'open' };
    return { ...task, doneBy, status: 'done' };
  },
});

const isProgress = ({ op, fields }) =>
  op === 'update' && Object.keys(fields).every((field) => field in PROGRESS_FIELDS);

export const tasks = {
  feedOf: farmFeed,
  operations: { ...plain, create: withStatus(plain.create), update: withStatus(plain.update) },
  may: {
    supervisor: (change, task, author) =>
      isOwnRecord(change, task, author) ||
      (isProgress(change) && task?.assigneeId === author.memberId),
  },
  nestedFields: ['palms'],
};

/** The assignee's copy of a task. The server writes it, and takes a change to it to the farm's task. */
export const assignments = {
  feedOf: memberFeed,
  operations: { update: plainOperations({ editable: PROGRESS_FIELDS }).update },
  may: { worker: () => true, supervisor: () => true },
  nestedFields: ['numbers'],
  staffOnly: true,
};

/** What a farm's supervisors may know of its people. The server writes these. */
export const colleagues = { feedOf: farmFeed, operations: {} };
