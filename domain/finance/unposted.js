import { dayOf } from '../days.js';
import { isInPeriod, monthOf, monthsFrom } from '../periods.js';
import { allocatePay, awaitsSalary } from '../team/payroll.js';

/** The earliest sign of someone: nobody is missed in the months before they were taken on. */
function firstMonthOf({ member, payItems }, today) {
  const knownOn = member.updatedAt ? dayOf(member.updatedAt) : today;
  return [monthOf(knownOn), ...payItems.map((item) => item.month)].sort()[0];
}

/** The months of a period, up to this one, that lack a salary which the farms would bear. */
export function unpostedMonths({ books, people }, { farmIds, period, today }) {
  const farms = books.map(({ farm }) => farm);
  const isBorne = ({ member }) =>
    allocatePay({ ...member, kind: 'salary', amount: 0 }, farms).some(({ farmId }) =>
      farmIds.includes(farmId),
    );
  const missing = (person) =>
    monthsFrom(firstMonthOf(person, today), monthOf(today)).filter(
      (month) => isInPeriod(`${month}-01`, period) && awaitsSalary(person, month),
    );
  return [...new Set(people.filter(isBorne).flatMap(missing))].sort();
}
