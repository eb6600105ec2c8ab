import { addDaysTo, dayOf } from '../../domain/days.js';
import { PATH } from '../../domain/feeds.js';
import { addRecords } from './addRecords.js';
import { hire, serverUser } from './serverUser.js';

export const sampleAddress = (role, domain = 'sample.test') => `${role}@${domain}`;

/** An owner, a supervisor and a worker on two farms, unless that owner already has records. */
export async function addSampleData(services, domain) {
  const sample = {
    services,
    day: (daysAhead) => addDaysTo(dayOf(Date.now()), daysAhead),
    hire: (...inputs) => hire(services, ...inputs),
  };
  for (const role of ['owner', 'supervisor', 'worker'])
    sample[role] = await serverUser(services, sampleAddress(role, domain));
  const feeds = (await services.db.doc(PATH.user(sample.owner.account.uid)).get()).get('feeds');
  if (Object.keys(feeds).length === 0) await addRecords(sample);
  return sample;
}
