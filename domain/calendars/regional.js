import { EGYPT } from './regions/egypt.js';
import { IRAQ } from './regions/iraq.js';
import { MOROCCO } from './regions/morocco.js';
import { SAUDI_ARABIA } from './regions/saudiArabia.js';

/**
 * Each country's items: `{ months, work, text, source?, url?, onlyIn? }`. With no months an item is
 * tied to none, and with no source it is unverified. `onlyIn` is the one year in which an authority
 * said or did it, or 'unknown'. A source is `{ name, isAuthority?, viaPress? }`.
 */
export const REGIONAL_CALENDARS = { SA: SAUDI_ARABIA, EG: EGYPT, MA: MOROCCO, IQ: IRAQ };

export const CALENDAR_REGIONS = Object.keys(REGIONAL_CALENDARS);

function standingOf({ source, onlyIn }) {
  if (!source?.isAuthority) return 'practice';
  return onlyIn ? 'oneYear' : 'official';
}

/**
 * A month's items, 1 being January, by what they can claim: `official` guidance, what an authority
 * said or did in `oneYear`, and general `practice`. `anyMonth` is official guidance that names none.
 */
export function regionalMonth(region, month) {
  const groups = { official: [], oneYear: [], practice: [], anyMonth: [] };
  for (const item of REGIONAL_CALENDARS[region]) {
    if (item.months.length === 0) groups.anyMonth.push(item);
    if (item.months.includes(month)) groups[standingOf(item)].push(item);
  }
  return groups;
}
