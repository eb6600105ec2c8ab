import { Refusal } from '../refusal.js';
import { awaitsSalary, salaryFor } from '../team/payroll.js';
import { timeZoneOf } from '../team/tasks.js';
import { recordChanges } from './recordChanges.js';

export const memberChanges = recordChanges('members');
export const payChanges = recordChanges('payItems');
export const documentChanges = recordChanges('documents');
export const leaveChanges = recordChanges('leave');
export const taskChanges = recordChanges('tasks');
export const assignmentChanges = recordChanges('assignments');

/** A month's salary has the same id on every phone, so two cannot both post it. */
function salaryId({ usedPayIds }, month, attempt = 0) {
  const id = `salary${month.replace('-', '')}${String(attempt).padStart(4, '0')}`;
  return usedPayIds.has(id) ? salaryId({ usedPayIds }, month, attempt + 1) : id;
}

export function addPay(person, { id, ...item }) {
  const { member, payItems } = person;
  const isSalary = item.kind === 'salary';
  if (isSalary && salaryFor(payItems, item.month)) throw new Refusal('salaryPosted');
  const fields = { note: '', currency: member.currency, farmIds: member.farmIds, ...item };
  return payChanges.create(member.id, isSalary ? salaryId(person, item.month) : id, fields);
}

/** An item of another kind or month is another item, but it keeps its currency and farms. */
export function correctPay(person, item, changed, spareId) {
  const memberId = person.member.id;
  if (!changed.kind && !changed.month) return payChanges.update(memberId, item.id, changed);
  const { kind, month, amount, note, currency, farmIds } = { ...item, ...changed };
  return [
    ...payChanges.delete(memberId, item.id),
    ...addPay(person, { id: spareId, kind, month, amount, note, currency, farmIds }),
  ];
}

export const postSalaries = (people, month) =>
  people
    .filter((person) => awaitsSalary(person, month))
    .flatMap((person) =>
      addPay(person, { kind: 'salary', month, amount: person.member.baseSalary }),
    );

export const assignTask = (farm, { id, ...fields }) =>
  taskChanges.create(farm.id, id, {
    palms: null,
    doneAt: null,
    photoPath: null,
    timeZone: timeZoneOf(farm),
    ...fields,
  });
