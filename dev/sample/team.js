import {
  addPay,
  assignTask,
  documentChanges,
  leaveChanges,
} from '../../domain/changes/teamChanges.js';
import { addMonthsTo, monthOf, monthsFrom } from '../../domain/periods.js';
import { newId, newMember } from './records.js';
import { firstSeason } from './seasons.js';

export async function addTeam({ hire, owner, supervisor, worker, north, siwa, day }) {
  const foreman = {
    name: 'Foreman',
    role: 'supervisor',
    farmIds: [north.id],
    baseSalary: 2400,
    currency: 'SAR',
  };
  const climber = { name: 'Climber', farmIds: [north.id], baseSalary: 1500, currency: 'SAR' };
  const irrigator = { name: 'Irrigator', farmIds: [siwa.id], baseSalary: 6000, currency: 'EGP' };
  foreman.id = await hire(owner, supervisor, foreman);
  climber.id = await hire(owner, worker, climber);
  const irrigatorId = newId();
  await owner.write(newMember(irrigatorId, irrigator));
  irrigator.id = irrigatorId;

  const pay = (member, kind, amount, monthsAgo = 0) => {
    const month = addMonthsTo(monthOf(day(0)), -monthsAgo);
    return addPay(
      { member, payItems: [], usedPayIds: new Set() },
      { id: newId(), kind, amount, month },
    );
  };
  const monthsPaid = monthsFrom(`${firstSeason(day(0))}-01`, monthOf(day(0))).length - 1;
  const salaries = (member) =>
    Array.from({ length: monthsPaid }, (_, index) =>
      pay(member, 'salary', member.baseSalary, index + 1),
    ).flat();
  const paper = (member, title, days) =>
    documentChanges.create(member.id, newId(), { title, expiresOn: day(days), photoPath: null });
  const task = (farm, member, title, days, numbers) =>
    assignTask(farm, {
      id: newId(),
      loggedAt: Date.now(),
      title,
      assigneeId: member.id,
      due: day(days),
      palms: farm.numbered(numbers),
    });

  await owner.write([
    ...[foreman, climber, irrigator].flatMap(salaries),
    ...pay(climber, 'advance', 500),
    ...pay(climber, 'bonus', 200, 1),
    ...paper(climber, 'residence', 21),
    ...paper(climber, 'passport', 900),
    ...paper(foreman, 'insurance', 140),
    ...leaveChanges.create(foreman.id, newId(), { type: 'annual', from: day(20), to: day(49) }),
    ...task(north, climber, 'Check for weevil holes and ooze', -1, '60-66'),
    ...task(north, climber, 'Cut the dry fronds', 2, '6-40'),
    ...task(north, foreman, 'Flush the drip lines', 5, '201-230'),
    ...task(siwa, irrigator, 'Clear the basins', 3, '1-30'),
  ]);
}
