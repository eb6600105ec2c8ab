import { CALENDAR_REGIONS, regionalMonth } from '../calendars/regional.js';
import { starOn, traditionalYear } from '../calendars/traditional.js';
import { monthNumberOf } from '../periods.js';

const IN_FULL = 2;

/** Both calendars from today: this period and month and the next in full, and the rest as kinds of work. */
export function calendarFacts({ region }, today, language) {
  const jobsOf = (items, index) =>
    index < IN_FULL
      ? items.map(({ text }) => text[language])
      : [...new Set(items.map(({ work }) => work))];

  const periods = traditionalYear(today);
  const traditional = periods.map(({ name, from, to, jobs }, index) => ({
    name: name[language],
    from,
    to,
    jobs: jobsOf(jobs, index),
  }));

  function monthAfter(_, index) {
    const month = ((monthNumberOf(today) + index - 1) % 12) + 1;
    const { official, practice } = regionalMonth(region, month);
    return { month, official: jobsOf(official, index), practice: jobsOf(practice, index) };
  }

  return {
    star: starOn(today, periods[0]).name[language],
    traditional,
    region,
    regional: CALENDAR_REGIONS.includes(region) ? Array.from({ length: 12 }, monthAfter) : null,
  };
}
