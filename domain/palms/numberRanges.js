import { mergeRanges, rangesOf, expandRanges } from '../ranges.js';
import { toPlainText } from '../text.js';
import { columnOf } from './block.js';
import { slotsByBlock } from './palmSet.js';

const THROUGH = / ?(?:[\p{Pd}−ـ~]+|\.{2,}|to|إلى|الى|حتى|تا|سے) ?/giu;
const BETWEEN_ITEMS = /(?:[ ,;؛+&]|and|اور|و)+/i;
const THOUSANDS_COMMA = /(\d),(\d{3})(?!\d)/g;

function readList(text) {
  const items = text.split(BETWEEN_ITEMS).filter(Boolean);
  const matches = items.map((item) => /^#?(\d{1,9})(?:-(\d{1,9}))?$/.exec(item));
  if (matches.includes(null)) return null;
  // Either end may come first, since a range reads both ways in Arabic.
  const toRange = ([, from, to = from]) => [Number(from), Number(to)].sort((a, b) => a - b);
  return mergeRanges(matches.map(toRange));
}

/** Nobody lists a palm as "000", or means 200 down to 1 in "1,200-1,205". */
const isPlainlyGrouped = (text) => /\d,0\d\d|\d,\d{3}-\d\d?,\d{3}/.test(text);

/**
 * Reads "1-5، ٤-٨, 12" as `{ ranges }`, or gives a `{ problem }`. "1,250" is a list, unless the farm
 * has numbers as high as 1250: then it could be either, and is queried.
 */
export function parseNumberRanges(text, topNumber) {
  const plain = toPlainText(text)
    .replace(/\s+/g, ' ')
    .replace(/٬/g, '')
    .replace(/،/g, ',')
    .replace(THROUGH, '-');
  const asList = isPlainlyGrouped(plain) ? null : readList(plain);
  const ungrouped = plain.replace(THOUSANDS_COMMA, '$1$2');
  const asThousands = ungrouped === plain ? null : readList(ungrouped);

  if (asList && asThousands?.at(-1)[1] <= topNumber) return { problem: 'rangesAmbiguous' };
  const ranges = asList ?? asThousands;
  return ranges ? { ranges } : { problem: 'rangesUnreadable' };
}

/** Today's numbers of a set of palms, as ranges. */
export function numbersOf(grove, palmSet) {
  const numbersIn = ([blockId, slots]) => {
    if (!grove.has(blockId)) return [];
    const numbers = columnOf(grove.get(blockId), 'number');
    return rangesOf(expandRanges(slots).map((slot) => numbers[slot]));
  };
  return mergeRanges(slotsByBlock(palmSet).flatMap(numbersIn));
}

export const writeRanges = (ranges) =>
  ranges.map(([first, last]) => (first === last ? first : `${first}–${last}`)).join(', ');
