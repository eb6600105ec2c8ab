import { rangesInclude } from '../ranges.js';
import { HEALTH_STATES, NEEDING_CARE } from '../records/palmFields.js';
import { foldName, toPlainText } from '../text.js';
import { matchVariety, spellingsOf } from '../varieties.js';
import { countByVariety, nextPalmNumber } from './grove.js';
import { parseNumberRanges } from './numberRanges.js';
import { scanPalms } from './scan.js';

// A run of numbers is one phrase, and so is each other word.
const PHRASES = /\d[^\p{L}]*|\p{L}[\p{L}\p{M}-]*/gu;

const among = (values) => (value) => values.includes(value);

/** What one phrase asks for, as tests for `scanPalms`. A word may be unfinished. */
function testsFor(grove, phrase, labels) {
  const { ranges } = parseNumberRanges(phrase, nextPalmNumber(grove) - 1);
  if (ranges?.length > 0) return { number: (number) => rangesInclude(ranges, number) };

  const typed = foldName(phrase);
  const begins = (name) =>
    [name, ...name.split(' ')].some((word) => foldName(word).startsWith(typed));
  if (typed === '') return null;
  if (typed === foldName(labels.palm)) return {};

  // A whole name means that variety alone: Ghur is not the start of Ghars.
  const known = matchVariety(phrase);
  const isMeant = (variety) =>
    known ? variety === known : spellingsOf(variety ?? labels.unknown).some(begins);
  const varieties = [...countByVariety(grove).keys()].filter(isMeant);
  if (varieties.length > 0) return { variety: among(varieties) };

  const states = HEALTH_STATES.filter((health) => [health, labels[health]].some(begins));
  if (states.length > 0) return { health: among(states) };
  return begins(labels.needCare) ? { health: among(NEEDING_CARE) } : null;
}

/** A palm must pass on every field that was named, and may match any phrase about one field. */
function combine(parts) {
  const tests = {};
  for (const [field, passes] of parts.flatMap(Object.entries)) {
    const earlier = tests[field];
    tests[field] = earlier ? (value) => earlier(value) || passes(value) : passes;
  }
  return tests;
}

/**
 * Finds palms by number, variety or health, or by several at once: "khalas sick". The `labels` are
 * the user's words for each state of health, and for `needCare`, `unknown` and `palm`.
 */
export function searchPalms(grove, query, labels) {
  // A range that is still being typed, such as "12-", finds its start.
  const typed = toPlainText(query).replace(/(?<![\s\p{P}])[\s\p{P}]+$/u, '');
  const whole = testsFor(grove, typed, labels);
  const parts = whole
    ? [whole]
    : (typed.match(PHRASES) ?? ['']).map((word) => testsFor(grove, word, labels));
  return parts.includes(null) ? [] : scanPalms(grove, combine(parts));
}
