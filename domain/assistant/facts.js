import { ageInYears } from '../palms/age.js';
import { numbersOf, writeRanges } from '../palms/numberRanges.js';
import { countPalmSet } from '../palms/palmSet.js';
import { palmOfHit, palmSetOfHits, scanPalms } from '../palms/scan.js';
import { harvestsOfPalm } from '../production/harvests.js';
import { seasonsOf, yieldByVariety } from '../production/seasons.js';
import { kgOf } from '../production/weights.js';
import { HEALTH_STATES } from '../records/palmFields.js';
import { palmsOf, recordsOnPalm } from '../records/sharedRecord.js';
import { toPlainText } from '../text.js';

// Records as the model is told of them. Each field is named, so nothing else can slip in.

const MOST_RANGES = 15;
const MOST_NAMED_PALMS = 3;
const MOST_DETAILS = 8;

function palmFacts(grove, palms) {
  const ranges = numbersOf(grove, palms);
  const more = ranges.length > MOST_RANGES ? ' …' : '';
  return { count: countPalmSet(palms), numbers: writeRanges(ranges.slice(0, MOST_RANGES)) + more };
}

export function healthFacts(grove) {
  const palmsIn = (state) =>
    palmSetOfHits(scanPalms(grove, { health: (health) => health === state }));
  return Object.fromEntries(
    HEALTH_STATES.map((state) => [state, palmFacts(grove, palmsIn(state))]),
  );
}

export const workFacts = (grove, entry) => ({
  type: entry.type,
  date: entry.date,
  palms: palmFacts(grove, palmsOf(entry)),
  note: entry.note,
});

/** Takes entries newest first. */
export function lastOfEachWork(entries) {
  const byType = new Map();
  for (const { type, date } of entries) {
    if (!byType.has(type)) byType.set(type, { type, last: date, times: 0 });
    byType.get(type).times += 1;
  }
  return [...byType.values()];
}

export const taskFacts = (grove, crew, { title, due, assigneeId, palms }) => ({
  title,
  due,
  assignee: crew.byId.get(assigneeId)?.name ?? null,
  palms: palms && palmFacts(grove, palms),
});

export const seasonFacts = (grove, season) => ({
  year: season.year,
  kg: kgOf(season.weight),
  kgByGrade: Object.entries(season.grades).map(([grade, weight]) => [grade, kgOf(weight)]),
  kgOfTopVarieties: yieldByVariety(season, grove)
    .slice(0, MOST_DETAILS)
    .map(({ variety, weight }) => [variety, kgOf(weight)]),
});

/** The palms whose numbers appear in a question, each with its own history. */
export function namedPalmFacts({ grove, entries, harvests, today }, question) {
  const numbers = new Set(toPlainText(question).match(/\d+/g)?.map(Number));
  const hits = scanPalms(grove, { number: (number) => numbers.has(number) });
  return hits
    .slice(0, MOST_NAMED_PALMS)
    .map(palmOfHit)
    .map(({ id, number, variety, plantedOn, health, notes }) => ({
      ...{ number, variety, health, notes },
      ageYears: ageInYears(plantedOn, today),
      work: lastOfEachWork(recordsOnPalm(entries, id)).slice(0, MOST_DETAILS),
      kgByYear: seasonsOf(harvestsOfPalm(harvests, id))
        .slice(-MOST_DETAILS)
        .map(({ year, weight }) => [year, kgOf(weight)]),
    }));
}
