import { addFarms } from './farms.js';
import { addSeasons } from './seasons.js';
import { addTeam } from './team.js';

/** Takes a user for each role, `day(daysAhead)` and `hire(owner, staff, fields)`, and adds the farms to it. */
export async function addRecords(sample) {
  Object.assign(sample, await addFarms(sample));
  await addTeam(sample);
  await addSeasons(sample);
}
