import { foldName, toPlainText } from './text.js';
import { VARIETY_NAMES } from './varietyNames.js';

const NAME_ORDER = ['en', 'ar', 'ur'];

const SPELLINGS = new Map(
  Object.entries(VARIETY_NAMES).map(([id, names]) => [id, names.split(', ')]),
);

const IDS_BY_SPELLING = new Map(
  [...SPELLINGS].flatMap(([id, spellings]) =>
    spellings.map((spelling) => [foldName(spelling), id]),
  ),
);

// A palm's variety is a known variety's id, a name of the user's own, or null for Unknown.

export const KNOWN_VARIETIES = [...SPELLINGS.keys()];

/** Matches whole names only: many varieties differ by one letter. */
export const matchVariety = (text) => IDS_BY_SPELLING.get(foldName(text ?? '')) ?? null;

export const varietyFromText = (text) => matchVariety(text) ?? (toPlainText(text) || null);

/** The same for every spelling of a variety, known or not. */
export const varietyKey = (variety) =>
  variety && (matchVariety(variety) ?? (foldName(variety) || variety));

export const spellingsOf = (variety) => SPELLINGS.get(variety) ?? [variety];

export const varietyName = (variety, language) =>
  SPELLINGS.get(variety)?.[NAME_ORDER.indexOf(language)] ?? variety;

/** Adds up `[variety, amount]` pairs under one spelling each: `[{ variety, total }]`, largest first. */
export function totalByVariety(amounts) {
  const totals = new Map();
  for (const [variety, amount] of amounts) {
    const key = varietyKey(variety);
    if (!totals.has(key)) totals.set(key, { variety: matchVariety(variety) ?? variety, total: 0 });
    totals.get(key).total += amount;
  }
  return [...totals.values()].sort((a, b) => b.total - a.total);
}
