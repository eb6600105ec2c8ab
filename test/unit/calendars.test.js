import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  CALENDAR_REGIONS,
  REGIONAL_CALENDARS,
  regionalMonth,
} from '../../domain/calendars/regional.js';
import { starOn, traditionalYear } from '../../domain/calendars/traditional.js';
import { addDaysTo, daysBetween } from '../../domain/days.js';
import { isInPeriod } from '../../domain/periods.js';
import { REGIONS } from '../../domain/records/farms.js';
import { WORK_TYPES } from '../../domain/records/workEntries.js';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

const DAYS = [
  ['2026-12-06', 'wasm', '2026-10-16', '2026-12-06', 1, 'Al-Zubana'],
  ['2026-12-07', 'murabbaaniya', '2026-12-07', '2027-01-14', 39, 'Al-Iklil'],
  ['2026-12-31', 'murabbaaniya', '2026-12-07', '2027-01-14', 15, 'Al-Qalb'],
  ['2027-01-01', 'murabbaaniya', '2026-12-07', '2027-01-14', 14, 'Al-Qalb'],
  ['2027-01-14', 'murabbaaniya', '2026-12-07', '2027-01-14', 1, 'Al-Shawla'],
  ['2027-02-28', 'aqarib', '2027-02-10', '2027-03-20', 21, 'Sa‘d Bula‘'],
  ['2028-02-28', 'aqarib', '2028-02-10', '2028-03-20', 22, 'Sa‘d Bula‘'],
  ['2028-02-29', 'aqarib', '2028-02-10', '2028-03-20', 21, 'Sa‘d Bula‘'],
  ['2028-08-24', 'suhail', '2028-08-24', '2028-10-15', 53, 'Al-Tarfa'],
];

for (const [today, ...expected] of DAYS) {
  test(`the period, its dates, the days left and the star on ${today}`, () => {
    const [period] = traditionalYear(today);
    const { id, from, to, daysLeft } = period;
    assert.deepEqual([id, from, to, daysLeft, starOn(today, period).name.en], expected);
  });
}

test('every star lasts 13 days, but Al-Jabha, and Sa‘d Bula‘ in a leap year', () => {
  function oddStars(year) {
    const stars = traditionalYear(`${year - 1}-12-07`).flatMap((period) => period.stars);
    assert.equal(stars.length, 28);
    const ends = [...stars.slice(1).map(({ from }) => from), `${year}-12-07`];
    const lengths = stars.map(({ name, from }, index) => [name.en, daysBetween(from, ends[index])]);
    return Object.fromEntries(lengths.filter(([, days]) => days !== 13));
  }
  assert.deepEqual(oddStars(2027), { 'Al-Jabha': 14 });
  assert.deepEqual(oddStars(2028), { 'Al-Jabha': 14, 'Sa‘d Bula‘': 14 });
});

test('from any day, the twelve periods fill one year with no gap or overlap', () => {
  const fillsAYear = (offset) => {
    const today = addDaysTo('2024-01-01', offset);
    const periods = traditionalYear(today);
    const dayAfter = (period) => addDaysTo(period.to, 1);
    assert.ok(isInPeriod(today, periods[0]));
    assert.equal(periods[0].daysLeft, periods[1].startsIn);
    periods.slice(1).forEach(({ from }, index) => assert.equal(from, dayAfter(periods[index])));
    assert.equal(dayAfter(periods[11]).slice(5), periods[0].from.slice(5));
  };
  fc.assert(fc.property(fc.nat(3000), fillsAYear), { seed: 1, numRuns: 300 });
});

test('only the months for which an authority gave a rule have official guidance', () => {
  const officialMonths = (region) =>
    MONTHS.filter((month) => regionalMonth(region, month).official.length > 0);
  assert.deepEqual(officialMonths('SA'), MONTHS.slice(1));
  assert.deepEqual(officialMonths('EG'), [1, 2, 3, 4, 9, 10, 12]);
  assert.deepEqual(officialMonths('MA'), [5, 6, 7, 8, 9, 10]);
  assert.deepEqual(officialMonths('IQ'), [9]);
});

test('campaigns keep their year, and a trial or the FAO is general practice', () => {
  const years = regionalMonth('IQ', 6).oneYear.map((item) => item.onlyIn);
  assert.deepEqual(years, [2025, 2025, 2024, 2021, 'unknown']);
  const credits = regionalMonth('MA', 2).practice.map((item) => item.source?.name.en);
  assert.match(credits.join(), /FAO.*INRA trial/);
});

test('every region has something for every month, and names the body behind each official item', () => {
  assert.deepEqual([...CALENDAR_REGIONS, 'other'], REGIONS);
  for (const region of CALENDAR_REGIONS) {
    for (const month of MONTHS) {
      const { official, oneYear, practice, anyMonth } = regionalMonth(region, month);
      assert.ok([...official, ...oneYear, ...practice].length > 0, `${region} ${month}`);
      for (const { source, text } of [...official, ...oneYear, ...anyMonth]) {
        assert.ok(source.isAuthority, text.en);
      }
    }
  }
});

test('every job has a known type of work, and every text its three languages', () => {
  const periods = traditionalYear('2027-01-01');
  const jobs = [
    ...periods.map((period) => period.jobs),
    ...Object.values(REGIONAL_CALENDARS),
  ].flat();
  const named = [
    ...periods,
    ...periods.flatMap((period) => period.stars),
    ...jobs.flatMap((job) => job.source ?? []),
  ];
  for (const { work } of jobs) assert.ok(WORK_TYPES.includes(work), work);
  for (const { en, ar, ur } of [...jobs.map((job) => job.text), ...named.map(({ name }) => name)]) {
    assert.match(en, /^\P{Script=Arabic}+$/u);
    assert.match(ar, /^[^a-zیکہے]+$/i, en);
    assert.match(ur, /^[^a-zيكة]+$/i, en);
  }
});
